# Model-written. See docs/catalogue.md.
Amelidae:
  name:
    en: Dwarf and ground mantises
    fr: Mantes naines
    es: Mantis enanas
    de: Kleine Fangschrecken
  phrase:
    en: a dwarf mantis
    fr: une mante naine
    es: una mantis enana
    de: eine kleine Fangschrecke
  size: [15, 35]
  colours: [brown, grey, green]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: In dry grass and on stony ground, these little mantises stalk flies and other small prey. The females cannot fly, but they run and jump very well.
    fr: Dans l'herbe sèche et la rocaille, ces petites mantes traquent mouches et autres proies menues. Les femelles ne volent pas, mais courent et sautent très bien.
    es: En la hierba seca y entre piedras, estas pequeñas mantis acechan moscas y otras presas menudas. Las hembras no vuelan, pero corren y saltan muy bien.
    de: In trockenem Gras und auf steinigem Boden pirschen sich diese kleinen Fangschrecken an Fliegen und andere Beute an. Die Weibchen fliegen nicht, laufen und springen aber sehr gut.
  look: very small mantis with big eyes, females short-winged with a plump abdomen

Ameles:
  size: [18, 30]
  regions: [europe, north-africa-middle-east]

Ameles decolor:
  name:
    fr: Mante décolorée
  regions: [europe]
  look: small slender grey-brown mantis with rounded eyes, females with stubby wings

Ameles heldreichi:
  regions: [europe, north-africa-middle-east]

Ameles spallanzania:
  name:
    fr: Mante de Spallanzani
    es: Mantis enana europea
    de: Kleine Fangschrecke
  size: [18, 30]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: This tiny Mediterranean mantis hunts in low, dry plants. The plump female cannot fly and curls her tail upwards, while the slim male has full wings.
    fr: Cette toute petite mante méditerranéenne chasse dans les plantes basses et sèches. La femelle dodue ne vole pas et relève son ventre ; le mâle, mince, a de longues ailes.
    es: Esta diminuta mantis mediterránea caza entre plantas bajas y secas. La hembra, rechoncha, no vuela y curva el abdomen hacia arriba; el macho, delgado, tiene alas largas.
    de: Diese winzige Mittelmeer-Fangschrecke jagt in niedrigen, trockenen Pflanzen. Das dicke Weibchen kann nicht fliegen und krümmt den Hinterleib hoch, das schlanke Männchen hat lange Flügel.
  mark:
    en: Pointed eyes; female has a fat, upcurled tail
    fr: Yeux pointus ; femelle à gros ventre retroussé
    es: Ojos puntiagudos; hembra con abdomen grueso y enroscado
    de: Spitze Augen; Weibchen mit dickem, hochgebogenem Hinterleib
  look: tiny mantis with conical eyes, the female with a fat upcurled abdomen

Litaneutria:
  size: [20, 35]
  regions: [western-north-america, eastern-north-america, central-america]

Litaneutria minor:
  look: small grey-brown ground mantis with slightly pointed eyes and long thin legs

Litaneutria ocularis:
  regions: [western-north-america, central-america]

Litaneutria pacifica:
  regions: [western-north-america]

Yersinia mexicana:
  regions: [central-america]
