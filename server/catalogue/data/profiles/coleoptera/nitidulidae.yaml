# Model-written. See docs/catalogue.md.
Nitidulidae:
  name:
    en: Sap beetles
    fr: Nitidules
    es: Nitidúlidos
    de: Glanzkäfer
  phrase:
    en: a sap beetle
    fr: une nitidule
    es: un escarabajo de la savia
    de: ein Glanzkäfer
  size: [2, 12]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: Sap beetles sniff out oozing trees, overripe fruit, fungi or flowers. Some turn up uninvited at picnics, and others land on yellow clothes, mistaking them for blossom.
    fr: Les nitidules flairent la sève qui coule, les fruits trop mûrs, les champignons ou les fleurs. Certaines s'invitent aux pique-niques, d'autres prennent les habits jaunes pour des fleurs.
    es: Estos escarabajos olfatean savia, fruta pasada, hongos o flores. Algunos se cuelan en las meriendas al aire libre, y otros confunden la ropa amarilla con flores.
    de: Glanzkäfer erschnuppern Baumsaft, überreifes Obst, Pilze oder Blüten. Manche kommen ungebeten zum Picknick, andere halten gelbe Kleidung für Blumen.
  look: small oval beetle with ball-tipped antennae, often with orange spots

Amphicrossus ciliatus:
  regions: [eastern-north-america]
  look: small broad oval brown sap beetle with fringed edges and faint orange patches

Brassicogethes aeneus:
  name:
    en: Common Pollen Beetle
    fr: Méligèthe du colza
    de: Rapsglanzkäfer
  size: [2, 3]
  colours: [black, green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 1
  danger: harmless
  behaviour:
    en: It eats pollen and buds in fields of oilseed rape. Anything yellow attracts it. Wear a yellow shirt nearby in summer and you may be covered in harmless black dots.
    fr: Il mange le pollen et les boutons du colza. Tout ce qui est jaune l'attire. Porte un tee-shirt jaune près d'un champ en été, et te voilà couvert de points noirs inoffensifs.
    es: Come polen y capullos en los campos de colza. Lo atrae todo lo amarillo. Si llevas una camiseta amarilla cerca en verano, puede llenarse de puntitos negros inofensivos.
    de: Er frisst Pollen und Knospen in Rapsfeldern. Alles Gelbe zieht ihn an. Trägst du im Sommer dort ein gelbes Shirt, ist es bald voller harmloser schwarzer Punkte.
  look: tiny oval black beetle with a brassy green sheen, in yellow flowers

Carpophilus hemipterus:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny dark brown sap beetle with short wing cases patched with amber

Cryptarcha ampla:
  regions: [western-north-america, eastern-north-america]
  look: broad oval convex dull brown sap beetle with a wide head

Cychramus luteus:
  name:
    en: null
  regions: [europe, northern-asia]

Glischrochilus:
  size: [3, 8]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Glischrochilus fasciatus:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: glossy black sap beetle with large lobed orange shoulder patches and rear bars

Glischrochilus grandis:
  regions: [europe, northern-asia]

Glischrochilus hortensis:
  regions: [europe, northern-asia]
  look: small stout glossy black sap beetle with four orange-red spots

Glischrochilus quadripunctatus:
  regions: [europe, northern-asia]
  look: narrow flat glossy black sap beetle with four orange spots

Glischrochilus quadrisignatus:
  regions: [western-north-america, eastern-north-america, europe]
  rarity: 2
  look: oblong glossy black sap beetle with four cream-yellow spots and knobbed antennae

Glischrochilus sanguinolentus:
  regions: [western-north-america, eastern-north-america]
  look: glossy black sap beetle with red wing cases bearing black spots and tips

Prometopia sexmaculata:
  regions: [eastern-north-america]

Stelidota geminata:
  regions: [eastern-north-america, central-america, south-america, europe]
  rarity: 2
  look: tiny oval brown sap beetle with fine ridges and faint pale blotches
