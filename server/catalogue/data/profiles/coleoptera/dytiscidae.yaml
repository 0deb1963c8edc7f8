# Model-written. See docs/catalogue.md.
Dytiscidae:
  name:
    en: Diving beetles
    fr: Dytiques
    es: Escarabajos buceadores
    de: Schwimmkäfer
  phrase:
    en: a diving beetle
    fr: un dytique
    es: un escarabajo buceador
    de: ein Schwimmkäfer
  size: [3, 40]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Adults and larvae can give a sharp nip if held. Wash the spot.
    fr: Adultes et larves peuvent mordre vivement si on les tient. Lave l'endroit.
    es: Adultos y larvas pueden dar un buen mordisco si los sujetas. Lava la zona.
    de: Käfer und Larven können kräftig zwicken, wenn man sie festhält. Wasch die Stelle.
  behaviour:
    en: Diving beetles row through ponds after insects and tadpoles. They come up tail first to store air under their wing cases. At night they can fly off to new water.
    fr: Les dytiques rament dans les mares à la poursuite d'insectes et de têtards. Ils remontent, l'arrière en premier, faire le plein d'air sous leurs élytres. La nuit, ils peuvent s'envoler vers une autre mare.
    es: Estos escarabajos reman por las charcas tras insectos y renacuajos. Suben con la cola por delante para guardar aire bajo sus cubiertas. De noche pueden volar a otra charca.
    de: Schwimmkäfer rudern durch Teiche und jagen Insekten und Kaulquappen. Mit dem Hinterende tanken sie Luft unter ihre Flügeldecken. Nachts können sie zu neuen Gewässern fliegen.
  look: smooth streamlined oval water beetle with fringed oar-like hind legs
  larvaLook: long tapering brown underwater larva with a flat head and sickle jaws
