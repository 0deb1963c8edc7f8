# Model-written. See docs/catalogue.md.
Chrysomelidae:
  name:
    en: Leaf beetles
    fr: Chrysomèles
    es: Escarabajos de las hojas
    de: Blattkäfer
  phrase:
    en: a leaf beetle
    fr: une chrysomèle
    es: un escarabajo de las hojas
    de: ein Blattkäfer
  size: [1.5, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no sting, but many leaf beetles and their larvae have bitter or poisonous juices. Keep it away from your mouth and wash your hands.
    fr: Pas de dard, mais beaucoup de chrysomèles et leurs larves ont un jus amer ou toxique. Ne la porte pas à la bouche et lave-toi les mains.
    es: No tiene aguijón, pero muchos de estos escarabajos y sus larvas tienen jugos amargos o tóxicos. No te lo lleves a la boca y lávate las manos.
    de: Er hat keinen Stachel, doch viele Blattkäfer und ihre Larven haben bittere oder giftige Säfte. Nimm ihn nicht in den Mund und wasch dir die Hände.
  behaviour:
    en: Leaf beetles nibble plants, and most kinds keep to a few favourites. Look for them near leaves full of holes. Many shine like metal, and some jump like fleas.
    fr: Les chrysomèles grignotent les plantes, et la plupart ont leurs préférées. Cherche-les près des feuilles pleines de trous. Beaucoup brillent comme du métal, et certaines sautent comme des puces.
    es: Estos escarabajos mordisquean plantas, y casi todos tienen sus favoritas. Búscalos cerca de hojas llenas de agujeros. Muchos brillan como el metal y algunos saltan como pulgas.
    de: Blattkäfer knabbern an Pflanzen, und die meisten haben ihre Lieblingssorten. Such sie bei durchlöcherten Blättern. Viele glänzen wie Metall, und manche springen wie Flöhe.
  look: small rounded or oval, shiny or brightly patterned beetle on a leaf
