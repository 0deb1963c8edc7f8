# Model-written. See docs/catalogue.md.
Mordellidae:
  name:
    en: Tumbling flower beetles
    fr: Mordelles
    es: Mordélidos
    de: Stachelkäfer
  phrase:
    en: a tumbling flower beetle
    fr: une mordelle
    es: un mordélido
    de: ein Stachelkäfer
  size: [4, 15]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, hedges]
  danger: harmless
  dangerNote:
    en: The pointed tail is not a sting.
    fr: Sa queue pointue n'est pas un dard.
    es: Su cola puntiaguda no es un aguijón.
    de: Mit dem spitzen Hinterende kann er nicht stechen.
  behaviour:
    en: These humpbacked beetles visit flowers and grow up in dead wood. To escape, they kick and somersault in every direction.
    fr: Ces coléoptères bossus visitent les fleurs et grandissent dans le bois mort. Pour fuir, ils ruent et font des culbutes dans tous les sens.
    es: Estos escarabajos jorobados visitan flores y crecen en la madera muerta. Para escapar, patean y dan volteretas en todas direcciones.
    de: Diese buckligen Käfer besuchen Blüten und wachsen in Totholz heran. Auf der Flucht strampeln sie und schlagen wilde Purzelbäume.
  look: humpbacked wedge-shaped dark beetle with a pointed tail spike

Glipa malaccana:
  regions: [southern-asia]

Glipa oculata:
  regions: [eastern-north-america]

Hoshihananomia leucosticta:
  regions: [australia]

Hoshihananomia octopunctata:
  regions: [eastern-north-america]
  look: humped black pin-tailed beetle with eight yellowish spots and a pale-lined thorax

Mordellochroa abdominalis:
  regions: [europe]
  look: small humped black pin-tailed beetle with an orange abdomen and often orange thorax

Tomoxia bucephala:
  regions: [europe, northern-asia]
  look: humped wedge-shaped black beetle with silky grey patches and a pointed tail
