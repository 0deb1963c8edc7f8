# Model-written. See docs/catalogue.md.
Acrididae:
  name:
    en: Short-horned Grasshoppers
    fr: Criquets
    es: Saltamontes y langostas
    de: Feldheuschrecken
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: eine Feldheuschrecke
  size: [10, 85]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: They chew grass and leaves in sunny places and leap away as you come near. Many chirp by rubbing a back leg against a wing. They hear with ears on the sides of their belly.
    fr: Ils grignotent herbes et feuilles au soleil et bondissent à ton approche. Beaucoup chantent en frottant une patte arrière contre une aile. Leurs oreilles sont sur les côtés du ventre.
    es: Mastican hierba y hojas en lugares soleados y saltan cuando te acercas. Muchos cantan frotando una pata trasera contra un ala. Tienen los oídos a los lados del vientre.
    de: Sie knabbern an sonnigen Orten Gras und Blätter und springen weg, wenn du kommst. Viele zirpen, indem sie ein Hinterbein am Flügel reiben. Ihre Ohren sitzen seitlich am Bauch.
  look: brown or green grasshopper with short antennae and big jumping hind legs
  larvaLook: small big-headed grasshopper with short wing buds instead of wings
