# Model-written. See docs/catalogue.md.
Dermaptera:
  name:
    en: Earwigs
    fr: Perce-oreilles
    es: Tijeretas
    de: Ohrwürmer
  phrase:
    en: an earwig
    fr: un perce-oreille
    es: una tijereta
    de: ein Ohrwurm
  size: [4, 35]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, gardens, woods]
  danger: mild
  dangerNote:
    en: Its pincers have no venom, but may give a small pinch. Do not squeeze it.
    fr: Ses pinces n'ont pas de venin, mais peuvent serrer un peu. Ne le presse pas.
    es: Sus pinzas no tienen veneno, pero pueden dar un pellizquito. No la aprietes.
    de: Seine Zange ist ungiftig, kann aber leicht kneifen. Drück ihn nicht.
  behaviour:
    en: They squeeze into cracks by day and eat plants, scraps and small insects at night. Mothers guard their eggs and lick them clean. The tale that they burrow into ears is not true.
    fr: Ils se glissent dans les fentes le jour et mangent plantes, débris et petits insectes la nuit. Les mères gardent leurs œufs et les lèchent. Malgré leur nom, ils ne percent pas les oreilles.
    es: De día se meten en grietas y de noche comen plantas, restos e insectos pequeños. Las madres cuidan sus huevos y los limpian lamiéndolos. No es cierto que perforen los oídos.
    de: Tagsüber zwängen sie sich in Ritzen, nachts fressen sie Pflanzen, Reste und kleine Insekten. Die Mütter bewachen ihre Eier und lecken sie sauber. Dass sie sich in Ohren bohren, ist ein Märchen.
  look: long flat brown insect with short wing cases and pincers on its tail
