# Model-written. See docs/catalogue.md.
Termitidae:
  name:
    en: Mound-building termites
    fr: Termitidés
    es: Termítidos
    de: Höhere Termiten
  phrase:
    en: a mound-building termite
    fr: un termite bâtisseur
    es: una termita constructora
    de: eine Hügeltermite
  size: [4, 18]
  colours: []
  regions: [sub-saharan-africa, southern-asia]
  habitats: [tropical-forests, dry-grassland, dead-wood]
  danger: mild
  dangerNote:
    en: The soldiers may bite. Leave the mound and its trails alone.
    fr: Les soldats peuvent mordre. Ne dérange ni la termitière ni ses pistes.
    es: Los soldados pueden morder. No toques el termitero ni sus caminos.
    de: Die Soldaten können beißen. Lass den Hügel und seine Straßen in Ruhe.
  behaviour:
    en: From soil and spit they build hard mounds for their enormous families. They feed on dead plants, and some grow fungus gardens indoors. One queen lays all the eggs for years.
    fr: Avec de la terre et de la salive, ils bâtissent de solides termitières pour leurs immenses familles. Ils mangent des plantes mortes, et certains cultivent des champignons. Une reine y pond pendant des années.
    es: Con tierra y saliva levantan duros montículos para sus enormes familias. Comen plantas muertas y algunas cultivan hongos. Una reina pone huevos allí durante años.
    de: Aus Erde und Speichel bauen sie harte Hügel für ihre riesigen Familien. Sie fressen tote Pflanzen, manche züchten Pilze. Eine Königin legt darin jahrelang Eier.
  look: pale or black termites with large-headed soldiers, near an earth mound

Amitermes hastatus:
  regions: [sub-saharan-africa]

Macrotermes:
  phrase:
    en: a giant termite
    fr: un grand termite
    es: una termita gigante
    de: eine Riesentermite
  size: [8, 18]
  colours: [black]
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: The big soldiers bite hard enough to cut the skin. Keep clear of their trails, and wash any bite.
    fr: Les gros soldats mordent au point de couper la peau. Évite leurs pistes et lave toute morsure.
    es: Los grandes soldados muerden hasta cortar la piel. Evita sus caminos y lava cualquier mordedura.
    de: Die großen Soldaten beißen so fest, dass die Haut aufreißt. Meide ihre Straßen und wasch einen Biss aus.

Macrotermes carbonarius:
  regions: [southern-asia]
  look: large blackish termite with a massive glossy head and curved jaws
