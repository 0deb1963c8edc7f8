# Model-written. See docs/catalogue.md.
Zopheridae:
  name:
    en: Ironclad beetles
    fr: Zophéridés
    es: Escarabajos acorazados
    de: Rindenkäfer
  phrase:
    en: an ironclad beetle
    fr: un coléoptère cuirassé
    es: un escarabajo acorazado
    de: ein Rindenkäfer
  size: [2.5, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: These beetles live on dead wood, where most eat fungus. The big kinds play dead when disturbed and have some of the hardest armour of any insect.
    fr: Ces coléoptères vivent sur le bois mort, où la plupart mangent des champignons. Les grandes espèces font le mort et portent l'une des armures les plus dures de tous les insectes.
    es: Estos escarabajos viven en la madera muerta, donde casi todos comen hongos. Los grandes se hacen los muertos y tienen una de las corazas más duras entre los insectos.
    de: Diese Käfer leben an Totholz, wo die meisten Pilze fressen. Die großen Arten stellen sich tot und tragen einen der härtesten Panzer aller Insekten.
  look: hard, flattened, knobbly or ridged beetle on dead wood
