# Model-written. See docs/catalogue.md.
Dictyopharidae:
  name:
    en: Long-nosed planthoppers
    fr: Dictyopharidés
    es: Dictiofáridos
    de: Laternenträgerzikaden
  phrase:
    en: a long-nosed planthopper
    fr: un fulgore à long nez
    es: un dictiofárido
    de: ein Laternenträger
  size: [4, 14]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: These hoppers suck sap in sunny, weedy places and leap away when disturbed. Many seem to have a long nose, but it is really a stretched forehead.
    fr: Ces sauteurs sucent la sève dans les friches ensoleillées et bondissent à la moindre alerte. Beaucoup semblent avoir un long nez, mais c'est en fait leur front.
    es: Estos saltadores chupan savia en herbazales soleados y brincan si se asustan. Muchos parecen tener una nariz larga, pero en realidad es la frente.
    de: Diese Zikaden saugen an sonnigen, krautigen Stellen und springen bei Störung davon. Viele scheinen eine lange Nase zu haben, doch das ist ihre Stirn.
  look: green or brown planthopper, usually with a pointed snout and net-veined wings

Dictyophara europaea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: bright green planthopper with a long conical head and net-veined transparent wings

Nersia florida:
  regions: [eastern-north-america, central-america]

Orthopagus lunulifer:
  regions: [northern-asia, southern-asia]

Phylloscelis atra:
  regions: [eastern-north-america]

Rhynchomitra microrhina:
  regions: [eastern-north-america]
  look: green planthopper with pointed upturned snout and finely netted clear wings

Rhynchomitra recurva:
  regions: [eastern-north-america]

Scolops sulcipes:
  regions: [western-north-america, eastern-north-america]
