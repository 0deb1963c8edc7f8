# Model-written. See docs/catalogue.md.
Cleridae:
  name:
    en: Chequered beetles
    fr: Clairons
    es: Cléridos
    de: Buntkäfer
  phrase:
    en: a chequered beetle
    fr: un clairon
    es: un clérido
    de: ein Buntkäfer
  size: [4, 17]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, dead-wood]
  danger: mild
  dangerNote:
    en: It cannot sting, but it may nip if you hold it.
    fr: Il ne pique pas, mais peut pincer si tu le tiens.
    es: No tiene aguijón, pero puede morder un poco si lo sujetas.
    de: Er kann nicht stechen, aber zwicken, wenn du ihn festhältst.
  behaviour:
    en: These hairy, colourful beetles hunt on tree trunks and flowers. Many eat the beetles that bore into wood, and some grow up in the nests of wild bees.
    fr: Ces coléoptères velus et colorés chassent sur les troncs et les fleurs. Beaucoup mangent les insectes qui percent le bois, et certains grandissent dans les nids d'abeilles sauvages.
    es: Estos escarabajos peludos y coloridos cazan en troncos y flores. Muchos comen insectos que perforan la madera, y algunos crecen en nidos de abejas silvestres.
    de: Diese haarigen, bunten Käfer jagen auf Stämmen und Blüten. Viele fressen holzbohrende Käfer, und manche wachsen in Wildbienennestern heran.
  look: narrow hairy beetle with bold bands and a wide head

Chariessa pilosa:
  regions: [eastern-north-america]
  look: velvety black beetle with two black stripes on its orange-red thorax and branched antennae

Clerus mutillarius:
  regions: [europe, north-africa-middle-east]
  look: hairy black beetle with red shoulders and a bold white rear band

Cymatodera undulata:
  look: slender brown beetle with a wavy pale band and long cylindrical thorax

Eleale pulcher:
  regions: [australia]

Enoclerus:
  size: [6, 13]
  regions: [western-north-america, eastern-north-america, central-america]

Enoclerus eximius:
  regions: [western-north-america]
  look: hairy black beetle with orange-red wing markings and a greyish tip

Enoclerus ichneumoneus:
  regions: [eastern-north-america]
  look: hairy red and black beetle with a broad orange band and whitish rear band

Enoclerus nigripes:
  regions: [eastern-north-america]
  look: small ant-like red beetle with black rear crossed by whitish bands, black legs

Enoclerus quadrisignatus:
  regions: [western-north-america, eastern-north-america, central-america]

Enoclerus rosmarus:
  regions: [eastern-north-america]
  look: small hairy orange-red beetle with black and cream bands

Enoclerus spinolae:
  regions: [western-north-america, central-america]

Necrobia:
  size: [4, 6]
  colours: [blue]

Necrobia rufipes:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small bristly metallic blue-green beetle with orange-red legs

Necrobia violacea:
  look: small bristly metallic blue beetle with dark legs and clubbed antennae

Opilo mollis:
  regions: [europe, north-africa-middle-east]
  look: slender hairy brown beetle with straw shoulder marks, middle band and tips

Placopterus thoracicus:
  regions: [eastern-north-america]
  look: small hairy blue-black beetle with an orange thorax marked in black

Thanasimus formicarius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: ant-like beetle with red thorax and shoulders and two wavy white bands on black

Tillus elongatus:
  regions: [europe]
  look: long narrow hairy blue-black beetle with saw-like antennae and often a red thorax

Trichodes:
  size: [6, 18]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Trichodes alvearius:
  name:
    de: Zottiger Bienenkäfer
  colours: [red, blue, black]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: This hairy red and blue beetle hunts and eats pollen on flowers. Its larvae grow in the nests of mason bees, eating the young bees.
    fr: Ce coléoptère velu, rouge et bleu, chasse et mange du pollen sur les fleurs. Ses larves grandissent dans les nids des abeilles maçonnes, dont elles dévorent les petits.
    es: Este escarabajo peludo, rojo y azul, caza y come polen en las flores. Sus larvas crecen en nidos de abejas albañiles y se comen a las crías.
    de: Dieser haarige rot-blaue Käfer jagt auf Blüten und frisst Pollen. Seine Larven wachsen in den Nestern von Mauerbienen und fressen deren Brut.
  mark:
    en: Red and black bands, ending in a red tip
    fr: Bandes rouges et noires, bout rouge
    es: Bandas rojas y negras, con la punta roja
    de: Rot-schwarze Binden, die Spitze ist rot
  look: very hairy red and blue-black banded beetle with red wing tips

Trichodes apiarius:
  name:
    en: Bee-eating Beetle
  colours: [red, blue, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: On sunny flower heads it eats pollen and snaps up small insects. Its pink larvae grow up in the nests of wild bees, and now and then in a hive. They can go months without a meal.
    fr: Sur les ombelles ensoleillées, il mange du pollen et croque de petits insectes. Ses larves roses grandissent dans les nids d'abeilles sauvages, parfois dans une ruche. Elles peuvent jeûner des mois.
    es: En las flores soleadas come polen y atrapa insectos pequeños. Sus larvas rosadas crecen en nidos de abejas silvestres y, a veces, en colmenas. Pueden pasar meses sin comer.
    de: Auf sonnigen Dolden frisst er Pollen und schnappt kleine Insekten. Seine rosa Larven wachsen in Wildbienennestern auf, ab und zu auch im Bienenstock. Sie können monatelang hungern.
  mark:
    en: Red and black bands, ending in a black tip
    fr: Bandes rouges et noires, bout noir
    es: Bandas rojas y negras, con la punta negra
    de: Rot-schwarze Binden, die Spitze ist schwarz
  look: hairy beetle banded red and blue-black, with dark wing tips

Trichodes bibalteatus:
  regions: [western-north-america, eastern-north-america, central-america]

Trichodes favarius:
  regions: [europe, north-africa-middle-east]
  look: very hairy beetle banded red and metallic blue, with dark wing tips

Trichodes leucopsideus:
  regions: [europe, north-africa-middle-east]
  look: narrow hairy orange-red beetle with blue-black bands and a dark shoulder dot

Trichodes nuttalli:
  regions: [western-north-america, eastern-north-america]

Trichodes octopunctatus:
  regions: [europe, north-africa-middle-east]
  look: hairy dark blue beetle with red wing cases bearing eight dark spots

Trichodes ornatus:
  name:
    en: Ornate Checkered Beetle
  size: [6, 15]
  colours: [yellow, blue, black]
  regions: [western-north-america]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: It eats pollen on flowers and lays its eggs there. The tiny larva grabs hold of a visiting bee and is flown to her nest. There it eats the bee's stores and her young.
    fr: Il mange le pollen des fleurs et y pond. La minuscule larve s'agrippe à une abeille de passage, qui l'emporte dans son nid. Elle y dévore les provisions et les petits.
    es: Come polen en las flores y pone allí sus huevos. La diminuta larva se agarra a una abeja y vuela con ella hasta el nido. Allí se come sus provisiones y sus crías.
    de: Er frisst Pollen und legt seine Eier auf Blüten. Die winzige Larve klammert sich an eine Biene und fliegt mit in deren Nest. Dort frisst sie Vorräte und Brut.
  mark:
    en: Wavy yellow or red bands on hairy dark blue
    fr: Bandes ondulées jaunes ou rouges sur bleu foncé velu
    es: Bandas onduladas amarillas o rojas sobre azul peludo
    de: Wellige gelbe oder rote Binden auf haarigem Dunkelblau
  look: hairy dark blue beetle with wavy yellow or red bands, on flowers
  forms:
    yellow form: narrow hairy blue-black beetle with wavy bright yellow bands, on a flower
    red form: narrow hairy blue-black beetle with wavy orange-red bands, on a flower

Trichodes punctatus:
  regions: [europe, north-africa-middle-east]
