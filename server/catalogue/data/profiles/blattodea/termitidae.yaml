# Model-written. See docs/catalogue.md.
Termitidae:
  name:
    en: Higher termites
    fr: Termites supérieurs
    es: Termitas superiores
    de: Höhere Termiten
  phrase:
    en: a mound-building termite
    fr: un termite bâtisseur
    es: una termita constructora
    de: eine hügelbauende Termite
  size: [4, 18]
  colours: []
  regions: [sub-saharan-africa, southern-asia]
  danger: mild
  dangerNote:
    en: Soldiers bite to defend the nest. Leave the mound alone and wash any bite.
    fr: Les soldats mordent pour défendre le nid. Laisse la termitière tranquille et lave toute morsure.
    es: Los soldados muerden para defender el nido. No toques el termitero y lava cualquier mordedura.
    de: Soldaten beißen, um das Nest zu verteidigen. Lass den Hügel in Ruhe und wasch Bisse aus.
  behaviour:
    en: Many build hard mounds of earth and feed on dead plants. Some grow fungus in underground gardens.
    fr: Beaucoup bâtissent de dures termitières et mangent des plantes mortes. Certains cultivent des champignons dans des jardins souterrains.
    es: Muchas levantan duros montículos de tierra y comen plantas muertas. Algunas cultivan hongos en huertos subterráneos.
    de: Viele bauen harte Erdhügel und fressen tote Pflanzen. Manche züchten Pilze in unterirdischen Gärten.
  look: soft-bodied termite with a large head, pale or blackish, near an earth mound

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
