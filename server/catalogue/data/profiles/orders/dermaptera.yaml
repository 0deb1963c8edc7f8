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
  size: [4, 30]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Its pincers can give a small pinch if you hold it. It has no sting and no venom.
    fr: Ses pinces peuvent serrer un peu si tu le tiens. Il n'a ni dard ni venin.
    es: Sus pinzas pueden darte un pellizco si la sujetas. No tiene aguijón ni veneno.
    de: Mit seiner Zange kann er etwas kneifen, wenn du ihn festhältst. Er hat weder Stachel noch Gift.
  behaviour:
    en: Earwigs hide in cracks by day and eat plants and small creatures at night. Despite the old story, they have no interest in your ears.
    fr: Les perce-oreilles se cachent le jour dans des fentes et mangent la nuit plantes et petites bêtes. Malgré leur nom, tes oreilles ne les intéressent pas.
    es: Las tijeretas se esconden de día en grietas y de noche comen plantas y bichitos. Diga lo que diga la leyenda, tus oídos no les interesan.
    de: Ohrwürmer verstecken sich tagsüber in Ritzen und fressen nachts Pflanzen und kleine Tiere. Trotz ihres Namens interessieren sie sich nicht für deine Ohren.
  look: long flat shiny insect with short wing cases and pincers at the tail
