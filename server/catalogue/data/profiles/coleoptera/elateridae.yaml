# Model-written. See docs/catalogue.md.
Elateridae:
  name:
    en: Click beetles
    fr: Taupins
    es: Escarabajos de resorte
    de: Schnellkäfer
  phrase:
    en: a click beetle
    fr: un taupin
    es: un escarabajo de resorte
    de: ein Schnellkäfer
  size: [3, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: When they land on their backs, most of these beetles flip into the air with a loud click. Look for them on leaves and bark. Their tough larvae usually live in soil or rotten wood.
    fr: Tombés sur le dos, la plupart des taupins se catapultent en l'air avec un « clic ». Cherche-les sur les feuilles et l'écorce. Leurs larves coriaces vivent en général dans le sol ou le bois pourri.
    es: Si caen de espaldas, casi todos estos escarabajos saltan por el aire con un «clic». Búscalos en hojas y cortezas. Sus duras larvas suelen vivir en la tierra o en madera podrida.
    de: Liegen sie auf dem Rücken, schnellen sich die meisten dieser Käfer mit einem Klick in die Luft. Du findest sie auf Blättern und Rinde. Ihre harten Larven leben meist im Boden oder in morschem Holz.
  look: long narrow flattened beetle with pointed rear corners on the thorax
  larvaLook: hard shiny orange-brown wire-like larva with tiny legs, in soil or wood

Agriotes:
  size: [7, 17]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Agriotes lineatus:
  look: brown click beetle with alternating pale and dark lengthwise lines

Agriotes obscurus:
  name:
    en: Dusky Click Beetle
  look: stout dull dark brown click beetle with a broad domed thorax

Agrypnus murinus:
  name:
    fr: Lacon souris
  size: [12, 17]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Its mottled coat is as grey as a mouse. It climbs grasses and bushes in early summer, while its larvae live among roots. On its back it plays dead, then suddenly flips up with a click.
    fr: Son habit marbré est gris comme une souris. Il grimpe sur les herbes et les buissons au début de l'été, et ses larves vivent parmi les racines. Sur le dos, il fait le mort, puis saute soudain avec un « clic ».
    es: Su abrigo jaspeado es gris como un ratón. Trepa por hierbas y arbustos a principios del verano, y sus larvas viven entre raíces. De espaldas se hace el muerto y de pronto salta con un «clic».
    de: Sein scheckiges Kleid ist grau wie eine Maus. Im Frühsommer klettert er auf Gräser und Büsche, seine Larven leben zwischen Wurzeln. Auf dem Rücken stellt er sich tot und schnellt dann plötzlich hoch.
  look: broad click beetle marbled with grey and brown scales

Alaus:
  size: [20, 48]
  regions: [western-north-america, eastern-north-america, central-america]

Alaus lusciosus:
  size: [30, 48]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: This big click beetle of Texas and Mexico has two round false eyes ringed with white. Its larvae hunt other grubs in rotting wood.
    fr: Ce grand taupin du Texas et du Mexique porte deux faux yeux ronds cerclés de blanc. Ses larves chassent d'autres larves dans le bois pourri.
    es: Este gran escarabajo de resorte de Texas y México tiene dos falsos ojos redondos con borde blanco. Sus larvas cazan otras larvas en la madera podrida.
    de: Dieser große Schnellkäfer aus Texas und Mexiko hat zwei runde, weiß umrandete Scheinaugen. Seine Larven jagen in morschem Holz andere Larven.
  look: large black click beetle with white blotches and two round eyespots

Alaus myops:
  look: large mottled grey-brown click beetle with two small black oval eyespots

Alaus oculatus:
  name:
    fr: Taupin grand-ocelle
  size: [25, 45]
  colours: [black, white]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: The two huge eyes on its back are false, and may startle birds. If that fails, it snaps into the air with a loud click. Its larva hunts other grubs inside rotting logs.
    fr: Les deux grands yeux de son dos sont faux et peuvent effrayer les oiseaux. Sinon, il se catapulte en l'air avec un grand « clic ». Sa larve chasse d'autres larves dans les troncs pourris.
    es: Los dos ojazos de su espalda son falsos y pueden asustar a las aves. Si no basta, salta por el aire con un fuerte «clic». Su larva caza otras larvas en troncos podridos.
    de: Die zwei riesigen Augen auf seinem Rücken sind unecht und können Vögel erschrecken. Hilft das nicht, schnellt er mit lautem Klick hoch. Seine Larve jagt in morschen Stämmen andere Larven.
  look: long black white-speckled beetle with two big white-ringed eyespots on the thorax

Ampedus:
  size: [4, 18]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Ampedus balteatus:
  look: black click beetle with red-brown wing cases blackened on the rear third

Anostirus purpureus:
  look: scarlet click beetle with ribbed wing cases and black comb-like antennae

Athous:
  size: [8, 15]
  colours: [brown]
  regions: [europe, northern-asia]

Athous haemorrhoidalis:
  look: long downy click beetle with brown wing cases and blackish head and thorax

Athous subfuscus:
  look: slender yellowish-brown click beetle with a darker head and thorax

Cidnopus pilosus:
  look: bronze-black click beetle with grey down and a convex thorax

Conoderus:
  size: [3, 17]
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia, new-zealand-pacific]

Conoderus exsul:
  look: plain dull brown click beetle with pale legs and sharp thorax corners

Ctenicera:
  size: [11, 18]
  regions: [europe, northern-asia]

Ctenicera cuprea:
  look: metallic purple-copper click beetle with comb-like antennae and often straw wing cases

Dalopius marginatus:
  look: slender brown click beetle with a dark seam stripe and pale-edged thorax

Denticollis linearis:
  look: narrow click beetle with bulging eyes, orange-red thorax and straw or black wing cases

Drilus flavescens:
  look: small hairy black beetle with tawny wing cases and comb-like antennae

Hemicrepidius niger:
  look: long shiny black click beetle with fine grey hair

Lacon punctatus:
  look: flat matt black click beetle sprinkled with tiny white scales

Melanotus castanipes:
  look: long tapering blackish-brown click beetle with reddish legs

Orthostethus infuscatus:
  look: very large tapering dark brown click beetle with silky down and saw-like antennae

Prosternon tessellatum:
  look: stout dark click beetle with a shifting patchwork of golden hair

Selatosomus:
  size: [9, 18]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Selatosomus aeneus:
  look: broad shiny metallic bronze, green or blue click beetle, often red-legged

Sylvanelater cylindriformis:
  look: long narrow dark bronze-brown click beetle with fine grey down
