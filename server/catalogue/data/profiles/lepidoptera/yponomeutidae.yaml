# Model-written. See docs/catalogue.md.
Yponomeutidae:
  name:
    en: Ermine moths
    fr: Hyponomeutes
    es: Polillas armiño
    de: Gespinstmotten
  phrase:
    en: an ermine moth
    fr: un hyponomeute
    es: una polilla armiño
    de: eine Gespinstmotte
  size: [9, 28]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, hedges, woods]
  danger: harmless
  dangerNote:
    en: 'The webs look alarming, but these smooth caterpillars do not sting. Hairy caterpillars in a web are another kind: leave those alone.'
    fr: 'Les toiles impressionnent, mais ces chenilles lisses ne piquent pas. Des chenilles poilues dans une toile sont une autre espèce : n''y touche pas.'
    es: 'Las telas asustan, pero estas orugas lisas no pican. Si ves orugas peludas en una tela, son de otra especie: no las toques.'
    de: 'Die Gespinste wirken unheimlich, doch diese glatten Raupen brennen nicht. Haarige Raupen in einem Gespinst sind eine andere Art: Lass sie in Ruhe.'
  behaviour:
    en: Many of these slim moths are white with black dots, like a king's ermine cloak. Their caterpillars often feed together under silk. They can wrap a whole bush like a ghost, yet it usually grows new leaves.
    fr: Beaucoup de ces fins papillons sont blancs à points noirs, comme un manteau d'hermine. Leurs chenilles mangent souvent en groupe sous de la soie. Elles peuvent changer tout un buisson en fantôme, mais il refait en général ses feuilles.
    es: Muchas de estas finas polillas son blancas con puntos negros, como un manto de armiño. Sus orugas suelen comer juntas bajo la seda. Pueden envolver un arbusto entero como un fantasma, pero casi siempre rebrota.
    de: Viele dieser schlanken Motten sind weiß mit schwarzen Punkten wie ein Hermelinmantel. Ihre Raupen fressen oft gemeinsam unter Gespinsten. Sie können einen ganzen Busch gespenstisch einhüllen, doch er treibt meist wieder aus.
  look: slender white or grey moth with rolled wings, often with rows of black dots
  larvaLook: hairless yellowish grey caterpillars with black dots, massed in sheets of white webbing

Scythropia crataegella:
  regions: [europe]
  look: small whitish moth speckled brown with two grey-brown cross bands

Swammerdamia caesiella:
  look: tiny slender speckled grey moth with whitish head and coppery wingtips

Yponomeuta:
  size: [15, 26]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Yponomeuta cagnagella:
  name:
    fr: Grand Hyponomeute du fusain
    de: Pfaffenhütchen-Gespinstmotte
  regions: [eastern-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: slender pure white moth with sparse rows of black dots and white fringes

Yponomeuta evonymella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slender white moth with five dense rows of tiny black dots

Yponomeuta malinellus:
  name:
    en: Apple Ermine
    fr: Hyponomeute du pommier
    es: Arañuelo del manzano
    de: Apfel-Gespinstmotte
  size: [16, 22]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [orchards, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: In spring its caterpillars live together in silk tents on apple trees. Later their white cocoons hang side by side in neat clusters.
    fr: Au printemps, ses chenilles vivent ensemble sous des tentes de soie dans les pommiers. Plus tard, leurs cocons blancs pendent côte à côte, bien rangés.
    es: En primavera, sus orugas viven juntas en tiendas de seda sobre los manzanos. Después, sus capullos blancos cuelgan uno junto a otro, bien ordenados.
    de: Im Frühling leben ihre Raupen gemeinsam in Seidenzelten auf Apfelbäumen. Später hängen ihre weißen Kokons ordentlich nebeneinander.
  look: small slender white moth with rows of black dots, on an apple tree
  larvaLook: greyish yellow black-spotted caterpillars together in a silk web on apple leaves

Yponomeuta multipunctella:
  regions: [eastern-north-america]

Yponomeuta padella:
  name:
    de: Pflaumen-Gespinstmotte
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: slender greyish-white moth with rows of black dots and grey fringes

Yponomeuta paurodes:
  regions: [australia]
  look: slender whitish moth with rows of black dots on rolled wings

Yponomeuta plumbella:
  regions: [europe]
  look: slender white black-dotted moth with a dark central smudge and wingtip mark

Yponomeuta rorrella:
  regions: [europe]
  look: slender white black-dotted moth with a grey cloud along each wing

Yponomeuta sedella:
  regions: [europe, northern-asia]
  look: slender lead-grey moth with small black dots and a dark wingtip spot

Zelleria haimbachi:
  regions: [western-north-america, eastern-north-america]
  look: tiny slender golden-tan moth with a white lengthwise stripe, resting head down

Zelleria retiniella:
  regions: [eastern-north-america]
