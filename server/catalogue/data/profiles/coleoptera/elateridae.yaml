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
  habitats: [meadows, woods, fields]
  danger: harmless
  behaviour:
    en: When they land on their backs, most of these beetles flip into the air with a loud click. Look for them on leaves and bark. Their tough larvae usually live in soil or rotten wood.
    fr: Tombés sur le dos, la plupart des taupins se catapultent en l'air avec un « clic ». Cherche-les sur les feuilles et l'écorce. Leurs larves coriaces vivent en général dans le sol ou le bois pourri.
    es: Si caen de espaldas, casi todos estos escarabajos saltan por el aire con un «clic». Búscalos en hojas y cortezas. Sus duras larvas suelen vivir en la tierra o en madera podrida.
    de: Liegen sie auf dem Rücken, schnellen sich die meisten dieser Käfer mit einem Klick in die Luft. Du findest sie auf Blättern und Rinde. Ihre harten Larven leben meist im Boden oder in morschem Holz.
  look: long narrow flattened beetle with pointed rear corners on the thorax
  larvaLook: hard shiny orange-brown wire-like larva with tiny legs, in soil or wood

Actenicerus siaelandicus:
  regions: [europe, northern-asia]

Aeolus mellillus:
  regions: [western-north-america, eastern-north-america]

Agriotes:
  size: [7, 17]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Agriotes lineatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: brown click beetle with alternating pale and dark lengthwise lines

Agriotes obscurus:
  name:
    en: Dusky Click Beetle
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: stout dull dark brown click beetle with a broad domed thorax

Agriotes pilosellus:
  regions: [europe]

Agriotes ustulatus:
  regions: [europe, north-africa-middle-east]

Agrypnus argillaceus:
  regions: [northern-asia]

Agrypnus murinus:
  name:
    fr: Lacon souris
  size: [12, 17]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Its mottled coat is as grey as a mouse. It climbs grasses and bushes in early summer, while its larvae live among roots. On its back it plays dead, then suddenly flips up with a click.
    fr: Son habit marbré est gris comme une souris. Il grimpe sur les herbes et les buissons au début de l'été, et ses larves vivent parmi les racines. Sur le dos, il fait le mort, puis saute soudain avec un « clic ».
    es: Su abrigo jaspeado es gris como un ratón. Trepa por hierbas y arbustos a principios del verano, y sus larvas viven entre raíces. De espaldas se hace el muerto y de pronto salta con un «clic».
    de: Sein scheckiges Kleid ist grau wie eine Maus. Im Frühsommer klettert er auf Gräser und Büsche, seine Larven leben zwischen Wurzeln. Auf dem Rücken stellt er sich tot und schnellt dann plötzlich hoch.
  mark:
    en: Broad body marbled grey and brown
    fr: Corps large marbré de gris et de brun
    es: Cuerpo ancho jaspeado de gris y pardo
    de: Breiter, grau-braun marmorierter Körper
  look: broad click beetle marbled with grey and brown scales

Agrypnus rectangularis:
  regions: [eastern-north-america]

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
  mark:
    en: Two round false eyes and big white blotches
    fr: Deux faux yeux ronds et de grosses taches blanches
    es: Dos ojos falsos redondos y grandes manchas blancas
    de: Zwei runde Scheinaugen und große weiße Flecken
  look: large black click beetle with white blotches and two round eyespots

Alaus melanops:
  regions: [western-north-america]

Alaus myops:
  regions: [eastern-north-america]
  look: large mottled grey-brown click beetle with two small black oval eyespots

Alaus oculatus:
  name:
    fr: Taupin grand-ocelle
  size: [25, 45]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: The two huge eyes on its back are false, and may startle birds. If that fails, it snaps into the air with a loud click. Its larva hunts other grubs inside rotting logs.
    fr: Les deux grands yeux de son dos sont faux et peuvent effrayer les oiseaux. Sinon, il se catapulte en l'air avec un grand « clic ». Sa larve chasse d'autres larves dans les troncs pourris.
    es: Los dos ojazos de su espalda son falsos y pueden asustar a las aves. Si no basta, salta por el aire con un fuerte «clic». Su larva caza otras larvas en troncos podridos.
    de: Die zwei riesigen Augen auf seinem Rücken sind unecht und können Vögel erschrecken. Hilft das nicht, schnellt er mit lautem Klick hoch. Seine Larve jagt in morschen Stämmen andere Larven.
  mark:
    en: Two big oval false eyes and fine white speckles
    fr: Deux grands faux yeux ovales, fines mouchetures blanches
    es: Dos grandes ojos falsos ovalados y motitas blancas
    de: Zwei große ovale Scheinaugen, feine weiße Sprenkel
  look: long black white-speckled beetle with two big white-ringed eyespots on the thorax

Ampedus:
  size: [4, 18]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Ampedus areolatus:
  regions: [eastern-north-america]

Ampedus balteatus:
  regions: [europe, northern-asia]
  mark:
    en: Red-brown back with a black rear third
    fr: Dos brun-roux, dernier tiers noir
    es: Dorso rojizo con el último tercio negro
    de: Rotbrauner Rücken, das hintere Drittel schwarz
  look: black click beetle with red-brown wing cases blackened on the rear third

Ampedus nigricollis:
  regions: [eastern-north-america]

Ampedus sanguineus:
  regions: [europe, northern-asia]
  mark:
    en: Back bright red to the tip, front part black
    fr: Dos rouge vif jusqu'au bout, avant noir
    es: Dorso rojo vivo hasta la punta, negro por delante
    de: Rücken bis zur Spitze leuchtend rot, vorn schwarz

Ampedus sanguinolentus:
  regions: [europe, northern-asia]

Anostirus castaneus:
  regions: [europe, northern-asia]

Anostirus purpureus:
  regions: [europe, north-africa-middle-east]
  look: scarlet click beetle with ribbed wing cases and black comb-like antennae

Athous:
  size: [8, 15]
  colours: [brown]
  regions: [europe, northern-asia]

Athous haemorrhoidalis:
  regions: [europe]
  look: long downy click beetle with brown wing cases and blackish head and thorax

Athous subfuscus:
  regions: [europe]
  look: slender yellowish-brown click beetle with a darker head and thorax

Campsosternus auratus:
  regions: [southern-asia]

Chalcolepidius apacheanus:
  regions: [western-north-america, central-america]

Cidnopus pilosus:
  regions: [europe]
  look: bronze-black click beetle with grey down and a convex thorax

Conoderus:
  size: [3, 17]
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia, new-zealand-pacific]

Conoderus bellus:
  regions: [eastern-north-america, central-america]

Conoderus exsul:
  regions: [western-north-america, australia, new-zealand-pacific]
  look: plain dull brown click beetle with pale legs and sharp thorax corners

Conoderus lividus:
  regions: [eastern-north-america]

Conoderus vespertinus:
  regions: [eastern-north-america]

Ctenicera:
  size: [11, 18]
  regions: [europe, northern-asia]

Ctenicera cuprea:
  regions: [europe, northern-asia]
  look: metallic purple-copper click beetle with comb-like antennae and often straw wing cases

Ctenicera pectinicornis:
  regions: [europe, northern-asia]

Dalopius marginatus:
  regions: [europe, northern-asia]
  look: slender brown click beetle with a dark seam stripe and pale-edged thorax

Danosoma brevicorne:
  regions: [western-north-america, eastern-north-america]

Denticollis linearis:
  regions: [europe, northern-asia]
  look: narrow click beetle with bulging eyes, orange-red thorax and straw or black wing cases

Drasterius bimaculatus:
  regions: [europe, north-africa-middle-east, northern-asia]

Drilus flavescens:
  regions: [europe]
  look: small hairy black beetle with tawny wing cases and comb-like antennae

Ectinus aterrimus:
  regions: [europe]

Hemicrepidius nemnonius:
  regions: [western-north-america, eastern-north-america]

Hemicrepidius niger:
  regions: [europe, northern-asia]
  look: long shiny black click beetle with fine grey hair

Heteroderes amplicollis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Horistonotus curiatus:
  regions: [eastern-north-america]

Lacon discoideus:
  regions: [eastern-north-america]

Lacon punctatus:
  regions: [europe, north-africa-middle-east]
  look: flat matt black click beetle sprinkled with tiny white scales

Limonius quercinus:
  regions: [eastern-north-america]

Megapenthes limbalis:
  regions: [eastern-north-america]

Megapenthes rufilabris:
  regions: [eastern-north-america]

Melanactes piceus:
  regions: [eastern-north-america]

Melanotus castanipes:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: long tapering blackish-brown click beetle with reddish legs

Neopristilophus aethiops:
  regions: [eastern-north-america]

Nitidolimonius resplendens:
  regions: [western-north-america, eastern-north-america]

Orthostethus infuscatus:
  regions: [eastern-north-america]
  look: very large tapering dark brown click beetle with silky down and saw-like antennae

Parallelostethus attenuatus:
  regions: [eastern-north-america]

Pherhimius fascicularis:
  regions: [eastern-north-america]

Prosternon tessellatum:
  regions: [europe, northern-asia]
  look: stout dark click beetle with a shifting patchwork of golden hair

Pseudanostirus triundulatus:
  regions: [western-north-america, eastern-north-america]

Selatosomus:
  size: [9, 18]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Selatosomus aeneus:
  regions: [europe, northern-asia]
  look: broad shiny metallic bronze, green or blue click beetle, often red-legged

Selatosomus cruciatus:
  regions: [europe, northern-asia]

Selatosomus pulcher:
  regions: [eastern-north-america]

Selatosomus suckleyi:
  regions: [western-north-america]

Semiotus ligneus:
  regions: [central-america, south-america]

Stenagostus rhombeus:
  regions: [europe]

Sylvanelater cylindriformis:
  regions: [eastern-north-america]
  look: long narrow dark bronze-brown click beetle with fine grey down
