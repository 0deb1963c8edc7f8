# Model-written. See docs/catalogue.md.
Psychidae:
  name:
    en: Bagworm moths
    fr: Psychés
    es: Bichos canasto
    de: Echte Sackträger
  phrase:
    en: a bagworm moth
    fr: une psyché
    es: un bicho canasto
    de: ein Sackträger
  size: [9, 55]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Each caterpillar builds a silk bag covered with twigs, leaves or grit, and drags it along as it feeds. Look for the bags on plants, walls and fences. In many kinds, the female never grows wings.
    fr: Chaque chenille bâtit un fourreau de soie couvert de brindilles, de feuilles ou de sable, et le traîne en mangeant. Cherche ces fourreaux sur les plantes, les murs et les clôtures. Chez beaucoup d'espèces, la femelle n'a jamais d'ailes.
    es: Cada oruga fabrica un saco de seda cubierto de palitos, hojas o arena, y lo arrastra mientras come. Busca los sacos en plantas, muros y cercas. En muchas especies la hembra nunca tiene alas.
    de: Jede Raupe baut einen Seidensack mit Zweigen, Blättern oder Sand darauf und schleppt ihn beim Fressen mit. Suche die Säcke an Pflanzen, Mauern und Zäunen. Bei vielen Arten bekommt das Weibchen nie Flügel.
  look: small dark furry moth with feathery antennae and smoky or clear wings
  larvaLook: hanging or crawling silk case covered in twigs, grass or leaf pieces

Cebysa leucotelus:
  regions: [australia, new-zealand-pacific]
  look: small moth, males dark with orange speckles, females metallic blue with short orange-tipped wings

Clania ignobilis:
  name:
    en: null
  regions: [australia]
  look: hairy black moth with transparent wings and feathered antennae

Cryptothelea gloverii:
  regions: [eastern-north-america, central-america]
  look: small plain sooty-brown moth with rounded wings and feathered antennae

Hyalarcta huebneri:
  regions: [australia]

Hyalarcta nigrescens:
  regions: [australia]

Kearfottia albifasciella:
  regions: [eastern-north-america]

Lepidoscia characota:
  regions: [australia]

Lepidoscia heliochares:
  regions: [australia, new-zealand-pacific]

Lepidoscia protorna:
  regions: [australia, new-zealand-pacific]

Metura elongatus:
  name:
    en: Saunders' Case Moth
  regions: [australia]
  look: narrow-winged black moth with a furry orange head and long orange-banded abdomen

Oiketicus abbotii:
  regions: [eastern-north-america]
  look: stout brown moth with narrow wings, a small clear bar and long abdomen

Oiketicus geyeri:
  regions: [south-america]

Oiketicus kirbyi:
  name:
    en: null
  regions: [central-america, south-america]
  look: furry brown moth with long narrow dark-patched wings and a long tapering abdomen

Oiketicus platensis:
  regions: [south-america]

Psyche casta:
  name:
    fr: Psyché lustrée
  size: [12, 15]
  colours: [brown, black]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: The caterpillar carries a case of grass pieces laid lengthwise, like a little bundle of straw. Only the dark male can fly; the wingless female waits on her case.
    fr: La chenille porte un fourreau de brins d'herbe posés en long, comme une petite botte de paille. Seul le mâle, sombre, peut voler ; la femelle sans ailes attend sur son fourreau.
    es: La oruga carga un estuche de briznas puestas a lo largo, como un pequeño haz de paja. Solo vuela el macho, que es oscuro; la hembra, sin alas, espera sobre su estuche.
    de: Die Raupe trägt einen Sack aus längs gelegten Grasstückchen, wie ein kleines Strohbündel. Nur das dunkle Männchen fliegt; das flügellose Weibchen wartet auf seinem Sack.
  mark:
    en: Male glossy dark brown; female on a grass-stem case
    fr: Mâle brun foncé luisant ; femelle sur un fourreau de brins
    es: Macho pardo brillante; hembra en un estuche de pajitas
    de: Männchen glänzend dunkelbraun; Weibchen an einem Halmköcher
  look: tiny glossy dark brown moth, or a small case of lengthwise grass stems

Taleporia tubulosa:
  regions: [europe]
  look: small narrow glossy grey-brown moth with faint netting and a yellowish head

Thyridopteryx ephemeraeformis:
  name:
    en: Evergreen Bagworm Moth
    fr: Chenille burcicole
  size: [20, 36]
  colours: [black, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: What looks like a little cone on a cedar may be this caterpillar's bag. It decorates its home with bits of the tree it eats. The wingless female lays her eggs inside it.
    fr: Ce qui ressemble à un petit cône sur un thuya est peut-être le sac de cette chenille. Elle le décore de morceaux de l'arbre qu'elle mange. La femelle, sans ailes, pond à l'intérieur.
    es: Lo que parece una piñita en un ciprés puede ser el saco de esta oruga. Lo adorna con trozos del árbol que come. La hembra, sin alas, pone los huevos dentro.
    de: Was wie ein Zäpfchen am Lebensbaum aussieht, kann der Sack dieser Raupe sein. Sie schmückt ihn mit Stücken ihres Futterbaums. Das flügellose Weibchen legt die Eier darin ab.
  mark:
    en: 'Male: furry black body and clear wings'
    fr: 'Mâle : corps noir velu et ailes transparentes'
    es: 'Macho: cuerpo negro peludo y alas transparentes'
    de: 'Männchen: pelzig schwarzer Körper und glasklare Flügel'
  look: furry black moth with clear wings, or a hanging cone-like bag of foliage
