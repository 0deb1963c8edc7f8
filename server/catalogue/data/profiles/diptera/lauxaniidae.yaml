# Model-written. See docs/catalogue.md.
Lauxaniidae:
  name:
    en: Lauxaniid flies
    fr: Lauxaniidés
    es: Lauxánidos
    de: Faulfliegen
  phrase:
    en: a lauxaniid fly
    fr: un lauxaniidé
    es: un lauxánido
    de: eine Faulfliege
  size: [3, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Look for them sitting quietly on leaves in the shade. They graze on moulds too small for you to see. Their larvae help turn fallen leaves into soil.
    fr: Cherche ces mouches posées tranquillement sur les feuilles, à l'ombre. Elles broutent des moisissures trop petites pour être vues. Leurs larves aident à changer les feuilles mortes en terre.
    es: Busca estas moscas posadas tranquilamente en hojas a la sombra. Comen mohos tan pequeños que no se ven. Sus larvas ayudan a convertir la hojarasca en tierra.
    de: Du findest sie still auf Blättern im Schatten sitzend. Sie weiden Pilze ab, die zu klein für deine Augen sind. Ihre Larven helfen, Laub in Erde zu verwandeln.
  look: small plump yellow or dark fly with reddish eyes, resting on a shaded leaf

Minettia longipennis:
  look: small stout black fly with red eyes and yellow wings dark at the base

Neogriphoneura sordida:
  regions: [eastern-north-america, central-america, south-america]
  look: small yellow-orange fly with iridescent eyes and plain yellowish wings

Sapromyza neozelandica:
  regions: [new-zealand-pacific]

Steganopsis melanogaster:
  regions: [australia]
  look: tiny fly with orange-brown thorax, black abdomen and dark wings bent down over it
