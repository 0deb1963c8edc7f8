# Model-written. See docs/catalogue.md.
Bostrichidae:
  name:
    en: Auger beetles
    fr: Bostryches
    es: Bostríquidos
    de: Bohrkäfer
  phrase:
    en: an auger beetle
    fr: un bostryche
    es: un escarabajo barrenador
    de: ein Bohrkäfer
  size: [4, 23]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dead-wood, houses]
  danger: mild
  dangerNote:
    en: Its wood-cutting jaws can nip if you hold it.
    fr: Ses mandibules faites pour le bois peuvent pincer si tu le tiens.
    es: Sus mandíbulas para cortar madera pueden pellizcar si lo sujetas.
    de: Mit seinen Holzkiefern kann er zwicken, wenn du ihn festhältst.
  behaviour:
    en: Auger beetles drill round holes in dry wood, and their grubs chew it to powder. Most keep their heads tucked under a bumpy hood.
    fr: Les bostryches percent des trous ronds dans le bois sec, que leurs larves réduisent en poudre. La plupart cachent leur tête sous un capuchon râpeux.
    es: Estos escarabajos taladran agujeros redondos en la madera seca, y sus larvas la convierten en polvo. Casi todos esconden la cabeza bajo una capucha rugosa.
    de: Bohrkäfer nagen runde Löcher in trockenes Holz, und ihre Larven zerkauen es zu Mehl. Die meisten tragen den Kopf unter einer höckerigen Kapuze.
  look: cylindrical dark beetle with its head usually hidden under a rough hood

Apatides fortis:
  regions: [western-north-america, central-america]
  look: cylindrical dark brown beetle with a rough hooded thorax bearing two small horns

Bostrichus capucinus:
  regions: [europe, north-africa-middle-east, northern-asia]

Lichenophanes bicornis:
  regions: [eastern-north-america]

Polycaon stoutii:
  regions: [western-north-america]
  look: long cylindrical dull black beetle with a large protruding head and narrow waist

Xylobiops basilaris:
  regions: [eastern-north-america]
  look: small cylindrical hooded black beetle with reddish shoulders and a spiny sloping rear
