# Model-written. See docs/catalogue.md.
Tineidae:
  name:
    en: Fungus and clothes moths
    fr: Mites et teignes
    es: Tineidos
    de: Echte Motten
  phrase:
    en: a fungus or clothes moth
    fr: une mite
    es: una polilla tineida
    de: eine Echte Motte
  size: [7, 38]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Few of these moths' caterpillars eat green leaves. Most prefer fungi, plant scraps, feathers or fur, and live in silk tubes or cases. Only a handful of kinds nibble clothes.
    fr: Peu de chenilles de cette famille mangent des feuilles vertes. La plupart préfèrent champignons, débris, plumes ou poils, et vivent dans des tubes ou des étuis de soie. Seules quelques espèces grignotent les vêtements.
    es: Pocas orugas de esta familia comen hojas verdes. La mayoría prefiere hongos, restos, plumas o pelo, y vive en tubos o estuches de seda. Solo unas pocas especies roen la ropa.
    de: Nur wenige Raupen dieser Familie fressen grüne Blätter. Die meisten mögen Pilze, Pflanzenreste, Federn oder Fell und leben in Seidenröhren oder Köchern. Nur eine Handvoll Arten nagt an Kleidung.
  look: small buff or mottled brown moth with a shaggy head and narrow roofed wings
  larvaLook: small whitish brown-headed caterpillar in a silk tube or flat portable case
