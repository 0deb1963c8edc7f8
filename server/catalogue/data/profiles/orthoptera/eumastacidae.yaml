# Model-written. See docs/catalogue.md.
Eumastacidae:
  name:
    en: Monkey Grasshoppers
    fr: Eumastacidés
    es: Eumastácidos
    de: Eumastaciden
  phrase:
    en: a monkey grasshopper
    fr: un criquet-singe
    es: un saltamontes mono
    de: eine Affenschrecke
  size: [8, 20]
  colours: [brown, grey]
  regions: [western-north-america]
  danger: harmless
  behaviour:
    en: Nimble as monkeys, they leap about in bushes and feed on the leaves. They cannot sing. At rest, their long back legs stick out like the wings of a plane.
    fr: Agiles comme des singes, ils sautent dans les buissons et en mangent les feuilles. Ils ne chantent pas. Au repos, leurs longues pattes s'écartent comme des ailes d'avion.
    es: Ágiles como monos, saltan por los arbustos y comen sus hojas. No cantan. En reposo, abren sus largas patas como las alas de un avión.
    de: Flink wie Affen springen sie durchs Gebüsch und fressen Blätter. Singen können sie nicht. In Ruhe stehen ihre langen Hinterbeine ab wie Flugzeugflügel.
  look: small wingless grasshopper with tiny antennae and thin hind legs splayed sideways
