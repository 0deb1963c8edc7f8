# Model-written. See docs/catalogue.md.
Silphidae:
  name:
    en: Carrion beetles
    fr: Silphes et nécrophores
    es: Escarabajos carroñeros
    de: Aaskäfer
  phrase:
    en: a carrion beetle
    fr: un silphe
    es: un escarabajo carroñero
    de: ein Aaskäfer
  size: [8, 45]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: It may nip or ooze a foul liquid, and it can carry germs. Wash your hands after touching it.
    fr: Il peut pincer ou libérer un liquide puant, et porter des microbes. Lave-toi les mains après l'avoir touché.
    es: Puede morder o soltar un líquido apestoso, y llevar microbios. Lávate las manos después de tocarlo.
    de: Er kann zwicken, eine stinkende Flüssigkeit abgeben und Keime tragen. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Most carrion beetles clear away dead animals, which they smell from far off, while a few hunt snails or caterpillars. Some pairs bury a whole mouse and feed their young like birds.
    fr: La plupart nettoient les animaux morts, qu'ils sentent de loin, et quelques-uns chassent escargots ou chenilles. Certains couples enterrent une souris entière et donnent la becquée à leurs petits.
    es: Casi todos limpian animales muertos, que huelen desde lejos, y unos pocos cazan caracoles u orugas. Algunas parejas entierran un ratón entero y alimentan a sus crías como las aves.
    de: Die meisten Aaskäfer räumen tote Tiere weg, die sie von Weitem riechen, einige jagen Schnecken oder Raupen. Manche Paare vergraben eine ganze Maus und füttern ihre Jungen wie Vögel.
  look: flat black beetle with clubbed antennae, sometimes with orange bands
  larvaLook: flat black tapering armoured larva resembling a woodlouse
