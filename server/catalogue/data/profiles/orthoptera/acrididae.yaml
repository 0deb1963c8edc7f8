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
  danger: mild
  dangerNote:
    en: It cannot sting, but may spit brown juice if held, and big ones kick with spiny legs or nip. Wash your hands afterwards.
    fr: Il ne pique pas, mais peut cracher un jus brun si tu le tiens, et les gros griffent ou mordillent. Lave-toi les mains ensuite.
    es: No pica, pero puede escupir un jugo pardo si lo sujetas, y los grandes arañan o muerden. Lávate las manos después.
    de: Sie sticht nicht, kann in der Hand aber braunen Saft spucken, und große kratzen oder zwicken. Wasch dir danach die Hände.
  behaviour:
    en: They chew grass and leaves in sunny places and leap away as you come near. Many chirp by rubbing a back leg against a wing. They hear with ears on the sides of their belly.
    fr: Ils grignotent herbes et feuilles au soleil et bondissent à ton approche. Beaucoup chantent en frottant une patte arrière contre une aile. Leurs oreilles sont sur les côtés du ventre.
    es: Mastican hierba y hojas en lugares soleados y saltan cuando te acercas. Muchos cantan frotando una pata trasera contra un ala. Tienen los oídos a los lados del vientre.
    de: Sie knabbern an sonnigen Orten Gras und Blätter und springen weg, wenn du kommst. Viele zirpen, indem sie ein Hinterbein am Flügel reiben. Ihre Ohren sitzen seitlich am Bauch.
  look: brown or green grasshopper with short antennae and big jumping hind legs
  larvaLook: small big-headed grasshopper with short wing buds instead of wings

Chorthippus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [12, 27]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless

Omocestus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [10, 24]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless

Pseudochorthippus:
  phrase:
    en: a meadow grasshopper
    fr: un criquet des prés
    es: un saltamontes de prado
    de: ein Grashüpfer
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless

Stenobothrus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [11, 27]
  regions: [europe, northern-asia]
  danger: harmless
