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
