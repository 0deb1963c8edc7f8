# Model-written. See docs/catalogue.md.
Lepismatidae:
  name:
    en: Silverfish and firebrats
    fr: Lépismes
    es: Pececillos de plata
    de: Schuppenfischchen
  phrase:
    en: a silverfish
    fr: un lépisme
    es: un pececillo de plata
    de: ein Fischchen
  size: [7, 19]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: They slip out of cracks at night to nibble crumbs, paper and glue. They can last for months without a meal.
    fr: Ils sortent des fissures la nuit pour grignoter miettes, papier et colle. Ils peuvent tenir des mois sans manger.
    es: Salen de las rendijas de noche para roer migas, papel y pegamento. Aguantan meses sin comer.
    de: Nachts schlüpfen sie aus Ritzen und knabbern Krümel, Papier und Leim. Sie halten monatelang ohne Futter durch.
  look: flat carrot-shaped wingless insect with silvery or mottled scales and three tails

Lepisma saccharina:
  name:
    fr: Poisson d'argent
    es: Pececillo de plata
  size: [7, 12]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Switch on the bathroom light and it darts into a crack. It loves damp corners and eats starch, sugar and flakes of skin. It can go months without a meal.
    fr: Allume la salle de bains, et il file dans une fente. Il aime l'humidité et mange amidon, sucre et peaux mortes. Il peut jeûner des mois.
    es: Enciende la luz del baño y correrá a una grieta. Le gusta la humedad y come almidón, azúcar y escamas de piel. Puede pasar meses sin comer.
    de: Machst du im Bad Licht, flitzt es in eine Ritze. Es liebt Feuchtigkeit und frisst Stärke, Zucker und Hautschuppen. Monatelang kann es hungern.
  look: shiny plain silver tapering wingless insect with three short tails

Thermobia domestica:
  name:
    fr: Thermobie
    es: Insecto del fuego
    de: Ofenfischchen
  size: [10, 14]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: mottled grey-brown silverfish with very long antennae and three tails
