# Model-written. See docs/catalogue.md.
Scarabaeidae:
  name:
    en: Scarabs and chafers
    fr: Scarabées et hannetons
    es: Escarabeidos
    de: Blatthornkäfer
  phrase:
    en: a scarab beetle
    fr: un scarabée
    es: un escarabajo
    de: ein Blatthornkäfer
  size: [3, 130]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Scarabs feed on flowers, leaves, fruit or dung, and smell with feelers that open like a fan. Their plump, curled grubs live in soil, dung or rotten wood. For their size, some are among the strongest animals alive.
    fr: Les scarabées mangent fleurs, feuilles, fruits ou crottin, et sentent avec des antennes qui s'ouvrent en éventail. Leurs larves dodues vivent dans le sol, le fumier ou le bois pourri. Pour leur taille, certains comptent parmi les animaux les plus forts.
    es: Estos escarabajos comen flores, hojas, fruta o estiércol, y huelen con antenas que se abren en abanico. Sus larvas gorditas viven en la tierra, el estiércol o la madera podrida. Para su tamaño, algunos están entre los animales más fuertes.
    de: Blatthornkäfer fressen Blüten, Blätter, Obst oder Mist und riechen mit Fühlern, die sich wie Fächer öffnen. Ihre Engerlinge leben in Erde, Mist oder morschem Holz. Für ihre Größe gehören manche zu den stärksten Tieren.
  look: stout oval beetle with spiny legs and short antennae ending in a fan
  larvaLook: fat white C-shaped grub with a brown head and six legs
