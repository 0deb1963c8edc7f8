# Model-written. See docs/catalogue.md.
Melyridae:
  name:
    en: Soft-winged flower beetles
    fr: Malachies et dasytes
    es: Melíridos
    de: Zipfel- und Wollhaarkäfer
  phrase:
    en: a soft-winged flower beetle
    fr: une malachie
    es: un melírido
    de: ein Zipfelkäfer
  size: [2, 15]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: These soft little beetles eat pollen and tiny insects on flowers and grasses. When alarmed, some puff out coloured balloons from their sides.
    fr: Ces petits coléoptères mous mangent du pollen et de minuscules insectes sur les fleurs et les herbes. Inquiets, certains gonflent des ballons colorés sur leurs flancs.
    es: Estos escarabajitos blandos comen polen e insectos diminutos en flores y hierbas. Si se asustan, algunos inflan globitos de color en los costados.
    de: Diese weichen Käferchen fressen auf Blüten und Gräsern Pollen und winzige Insekten. Bei Gefahr stülpen manche bunte Bläschen an den Seiten aus.
  look: small soft beetle, metallic or marked with red, on flowers or grass

Anthocomus:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america, europe]

Anthocomus equestris:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny soft dark beetle with red shoulders and tips split by a black band

Anthocomus fasciatus:
  regions: [europe]

Anthocomus rufus:
  regions: [europe]
  look: small soft beetle with red wing cases and a dark green, red-edged thorax

Astylus:
  phrase:
    en: a pollen beetle
    fr: un mélyride
    es: un astilo
    de: ein Wollhaarkäfer
  size: [7, 16]
  regions: [south-america, sub-saharan-africa]
  danger: mild
  dangerNote:
    en: It does not bite, but it can be poisonous to eat. Wash your hands after touching it.
    fr: Il ne mord pas, mais peut être toxique si on l'avale. Lave-toi les mains après l'avoir touché.
    es: No muerde, pero puede ser tóxico si se come. Lávate las manos después de tocarlo.
    de: Er beißt nicht, kann aber beim Verschlucken giftig sein. Wasch dir nach dem Anfassen die Hände.

Astylus atromaculatus:
  regions: [south-america, sub-saharan-africa]
  rarity: 2

Astylus aulicus:
  regions: [south-america]

Astylus bourgeoisi:
  regions: [south-america]

Astylus quadrilineatus:
  regions: [south-america]

Astylus trifasciatus:
  regions: [south-america]

Astylus variegatus:
  regions: [south-america]

Astylus vittaticollis:
  regions: [south-america]

Axinotarsus pulicarius:
  regions: [europe, north-africa-middle-east]
  look: tiny soft dark green beetle with orange thorax sides and orange wing tips

Clanoptilus elegans:
  regions: [europe]
  look: small soft metallic green beetle with a yellow face and orange wing tips

Collops:
  size: [4, 8]
  regions: [western-north-america, eastern-north-america, central-america]

Collops bipunctatus:
  regions: [western-north-america, central-america]
  look: soft beetle with blue-green wing cases and two black dots on its orange thorax

Collops quadrimaculatus:
  regions: [eastern-north-america, central-america]
  rarity: 2

Collops vittatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small soft orange beetle with a broad metallic blue stripe on each wing case

Cordylepherus viridis:
  regions: [europe, northern-asia]

Dasytes:
  size: [3.5, 7]
  regions: [europe]

Dasytes caeruleus:
  regions: [europe]

Dasytes plumbeus:
  regions: [europe]
  look: small narrow hairy leaden-black beetle with long antennae and yellowish shins

Divales bipustulatus:
  regions: [europe]
  look: small bristly glossy black beetle with two red shoulder patches

Dolichosoma lineare:
  regions: [europe, northern-asia]

Malachius:
  size: [5, 8]
  colours: [green, red]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Malachius aeneus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: soft scarlet beetle with a metallic green thorax and green wedge down its back

Malachius bipustulatus:
  name:
    en: Common Malachite Beetle
    fr: Malachie à deux points
  size: [5, 6]
  colours: [green, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Two red tail lights mark this green beetle, which eats pollen on grasses and flowers. The male offers the female a tasty drop from his forehead. If scared, it puffs out red sacs from its sides.
    fr: Deux feux rouges à l'arrière signalent ce coléoptère vert, qui mange le pollen des herbes et des fleurs. Le mâle offre à la femelle une goutte savoureuse sur son front. Effrayé, il gonfle des sacs rouges sur ses flancs.
    es: Dos luces rojas traseras distinguen a este escarabajo verde, que come polen en hierbas y flores. El macho ofrece a la hembra una gota sabrosa de su frente. Si se asusta, infla unos sacos rojos en los costados.
    de: Zwei rote Rücklichter kennzeichnen diesen grünen Käfer, der auf Gräsern und Blüten Pollen frisst. Das Männchen bietet dem Weibchen einen leckeren Tropfen von seiner Stirn an. Bei Gefahr stülpt er rote Blasen aus.
  mark:
    en: Shiny green with two red spots at the tail
    fr: Vert brillant, deux taches rouges au bout
    es: Verde brillante con dos manchas rojas al final
    de: Glänzend grün mit zwei roten Flecken am Ende
  look: small soft metallic green beetle with two red spots at the tail

Psilothrix viridicoerulea:
  regions: [europe, north-africa-middle-east]
