# Model-written. See docs/catalogue.md.
Tenebrionidae:
  name:
    en: Darkling beetles
    fr: Ténébrions
    es: Tenebriónidos
    de: Schwarzkäfer
  phrase:
    en: a darkling beetle
    fr: un ténébrion
    es: un tenebriónido
    de: ein Schwarzkäfer
  size: [3, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It may give off a smelly liquid that stains skin and stings eyes. Keep it away from your face and wash your hands.
    fr: Il peut libérer un liquide puant qui tache la peau et pique les yeux. Garde-le loin de ton visage et lave-toi les mains.
    es: Puede soltar un líquido maloliente que mancha la piel e irrita los ojos. No lo acerques a la cara y lávate las manos.
    de: Er kann eine stinkende Flüssigkeit abgeben, die die Haut färbt und in den Augen brennt. Halte ihn vom Gesicht fern und wasch dir die Hände.
  behaviour:
    en: Darkling beetles mostly eat dead plants, rotten wood and fungi, and a few visit flowers. Many come out after dark. The desert kinds can live almost without drinking.
    fr: Les ténébrions mangent surtout plantes mortes, bois pourri et champignons, et quelques-uns visitent les fleurs. Beaucoup sortent la nuit. Ceux des déserts vivent presque sans boire.
    es: Los tenebriónidos comen sobre todo plantas muertas, madera podrida y hongos, y algunos visitan flores. Muchos salen de noche. Los del desierto viven casi sin beber.
    de: Schwarzkäfer fressen meist tote Pflanzen, morsches Holz und Pilze, einige besuchen Blüten. Viele kommen erst im Dunkeln hervor. Die Wüstenarten leben fast ohne zu trinken.
  look: hard, usually black or brown beetle with bead-like antennae, walking slowly
