# Model-written. See docs/catalogue.md.
Lepismatidae:
  name:
    en: Silverfish and Firebrats
    fr: Lépismes
    es: Pececillos de plata
    de: Schuppenfischchen
  phrase:
    en: a silverfish
    fr: un poisson d'argent
    es: un pececillo de plata
    de: ein Silberfischchen
  size: [7, 18]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many share our homes, where they nibble crumbs, paper and glue in the dark. Their slippery scales rub off, which helps them to escape from spiders.
    fr: Beaucoup partagent nos maisons et grignotent miettes, papier et colle dans le noir. Leurs écailles glissantes se détachent, ce qui les aide à échapper aux araignées.
    es: Muchos comparten nuestras casas y roen migas, papel y pegamento a oscuras. Sus escamas resbaladizas se desprenden, y así escapan de las arañas.
    de: Viele wohnen bei uns und knabbern im Dunkeln Krümel, Papier und Leim. Ihre glatten Schuppen lösen sich leicht, und so entwischen sie Spinnen.
  look: flat tapering scaly grey insect with three tails, on a wall or floor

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
