# Model-written. See docs/catalogue.md.
Attevidae:
  name:
    en: Tropical Ermine Moths
    fr: Attévidés
    es: Atévidos
    de: Tropische Gespinstmotten
  phrase:
    en: a tropical ermine moth
    fr: un papillon attévidé
    es: una polilla armiño tropical
    de: eine Tropische Gespinstmotte
  size: [18, 30]
  colours: [orange, white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: With their spotted wings rolled tightly round them, these moths look more like beetles. They visit flowers by day and lamps by night. Their caterpillars live together in loose silk webs on trees.
    fr: Avec leurs ailes tachetées enroulées autour du corps, ces papillons ressemblent à des coléoptères. Ils visitent les fleurs le jour et les lampes la nuit. Leurs chenilles vivent ensemble dans des toiles de soie, sur les arbres.
    es: Con las alas moteadas enrolladas al cuerpo, estas polillas parecen escarabajos. Visitan flores de día y lámparas de noche. Sus orugas viven juntas en telas de seda sobre los árboles.
    de: Mit ihren eng angelegten, getupften Flügeln sehen diese Falter eher wie Käfer aus. Tagsüber besuchen sie Blüten, nachts Lampen. Ihre Raupen leben gemeinsam in lockeren Gespinsten auf Bäumen.
  look: slim tube-shaped orange moth with black-edged clusters of white spots
