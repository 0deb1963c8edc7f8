# Model-written. See docs/catalogue.md.
Lucanidae:
  name:
    en: Stag beetles
    fr: Lucanes
    es: Ciervos volantes
    de: Schröter
  phrase:
    en: a stag beetle
    fr: un lucane
    es: un ciervo volante
    de: ein Hirschkäfer
  size: [8, 110]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dead-wood, woods]
  danger: mild
  dangerNote:
    en: Both males and females can pinch hard, but they have no venom. Keep your fingers away from the jaws.
    fr: Mâles et femelles peuvent pincer fort, mais n'ont pas de venin. Garde tes doigts loin des mandibules.
    es: Machos y hembras pueden pellizcar fuerte, pero no tienen veneno. No acerques los dedos a las mandíbulas.
    de: Männchen und Weibchen können kräftig kneifen, haben aber kein Gift. Halte die Finger von den Kiefern fern.
  behaviour:
    en: Stag beetle grubs spend years eating rotten wood. The adults lick up tree sap, if they feed at all. Many males have huge jaws for wrestling their rivals.
    fr: Les larves des lucanes mangent du bois pourri pendant des années. Les adultes lèchent la sève, quand ils se nourrissent. Beaucoup de mâles ont d'énormes mandibules pour lutter entre eux.
    es: Sus larvas pasan años comiendo madera podrida. Los adultos lamen savia, si es que comen. Muchos machos tienen mandíbulas enormes para luchar con sus rivales.
    de: Die Larven fressen jahrelang morsches Holz. Die Käfer lecken Baumsaft, wenn sie überhaupt fressen. Viele Männchen ringen mit riesigen Kiefern gegen ihre Rivalen.
  look: sturdy beetle with elbowed comb-tipped antennae, males with antler-like jaws
  larvaLook: fat C-shaped cream grub with an orange head in rotten wood

Apterodorcus bacchus:
  regions: [south-america]

Ceruchus:
  size: [10, 18]
  colours: [black]
  regions: [western-north-america, eastern-north-america]

Ceruchus piceus:
  regions: [eastern-north-america]
  look: small glossy black stag beetle with a broad head and short toothed jaws

Ceruchus striatus:
  regions: [western-north-america]
  look: small shiny black stag beetle with deeply grooved wing cases and a big head

Chiasognathus grantii:
  regions: [south-america]

Dorcus:
  size: [15, 55]
  colours: [black]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Dorcus parallelipipedus:
  name:
    es: Ciervo volante menor
  size: [18, 32]
  colours: [black]
  regions: [europe, north-africa-middle-east]
  habitats: [dead-wood, woods]
  danger: mild
  behaviour:
    en: Matt black all over, it looks like a stag beetle that forgot its antlers. It licks sap and hides in rotting stumps of ash and beech. Unlike its big cousin, the adult can live for more than a year.
    fr: Toute noire et mate, elle a l'air d'un lucane qui aurait oublié ses bois. Elle lèche la sève et se cache dans les souches pourries de frêne et de hêtre. Contrairement à son grand cousin, l'adulte peut vivre plus d'un an.
    es: Todo negro mate, parece un ciervo volante que olvidó sus astas. Lame savia y se esconde en tocones podridos de fresno y haya. A diferencia de su primo grande, el adulto puede vivir más de un año.
    de: Ganz mattschwarz sieht er aus wie ein Hirschkäfer, der sein Geweih vergessen hat. Er leckt Baumsaft und versteckt sich in morschen Eschen- und Buchenstümpfen. Anders als sein großer Vetter kann er als Käfer über ein Jahr leben.
  mark:
    en: Dull black all over, with short jaws
    fr: Tout noir mat, mâchoires courtes
    es: Todo negro mate, con mandíbulas cortas
    de: Ganz mattschwarz, mit kurzen Kiefern
  look: flat matt black stag beetle with a broad head and short curved jaws

Dorcus parallelus:
  regions: [eastern-north-america]
  look: parallel-sided dull black stag beetle with lined wing cases and short toothed jaws

Dorcus rectus:
  regions: [northern-asia]
  look: flat matt black stag beetle with slender jaws bearing one inner tooth

Erichius caelatus:
  regions: [south-america]

Geodorcus helmsi:
  regions: [new-zealand-pacific]
  look: stout black stag beetle with a very broad head and curved toothed jaws

Lamprima:
  size: [15, 35]
  colours: [green]
  regions: [australia]

Lamprima aurata:
  regions: [australia]

Lucanus:
  size: [22, 85]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Lucanus barbarossa:
  regions: [europe, north-africa-middle-east]
  look: blackish-brown stag beetle with fairly short curved jaws and large comb-tipped antennae

Lucanus capreolus:
  size: [22, 36]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: On summer nights it flies to porch lights near old trees. It drinks sap, and males wrestle with their curved jaws. Look for the orange patch at the top of each leg.
    fr: Les nuits d'été, il vient aux lampes près des vieux arbres. Il boit la sève, et les mâles luttent avec leurs mandibules courbes. Repère la tache orange en haut de chaque patte.
    es: En las noches de verano vuela a las luces cerca de árboles viejos. Bebe savia, y los machos luchan con sus mandíbulas curvas. Fíjate en la mancha naranja en lo alto de cada pata.
    de: In Sommernächten fliegt er nahe alter Bäume ans Licht. Er trinkt Baumsaft, und die Männchen ringen mit ihren krummen Kiefern. Achte auf den orangen Fleck oben an jedem Bein.
  mark:
    en: Orange patches on the thighs
    fr: Des taches orange sur les cuisses
    es: Manchas naranjas en los muslos
    de: Orange Flecken an den Schenkeln
  look: glossy reddish-brown stag beetle with sickle jaws and orange thigh patches
  forms:
    male: large glossy reddish-brown beetle with long sickle-shaped jaws and orange thigh patches
    female: large smooth dark reddish-brown beetle with a small head, short jaws and orange thigh patches

Lucanus cervus:
  name:
    fr: Lucane cerf-volant
    es: Ciervo volante
  size: [30, 85]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods, gardens, dead-wood]
  danger: mild
  behaviour:
    en: Males use their antlers to lift rivals off a branch. They fly upright on warm summer evenings, buzzing loudly near old oaks. After up to six years as a grub in rotting roots, they live just a few weeks.
    fr: Les mâles soulèvent leurs rivaux avec leurs « bois » pour les jeter de la branche. Les soirs d'été, ils volent dressés, en vrombissant près des vieux chênes. Après jusqu'à six ans de vie de larve dans les racines pourries, ils ne vivent que quelques semaines.
    es: Los machos usan sus «astas» para tirar a los rivales de la rama. En las tardes de verano vuelan erguidos y zumbando cerca de robles viejos. Tras hasta seis años como larva en raíces podridas, viven solo unas semanas.
    de: Mit dem Geweih heben die Männchen Rivalen vom Ast. An warmen Sommerabenden fliegen sie aufrecht und laut brummend um alte Eichen. Nach bis zu sechs Jahren als Larve in morschen Wurzeln leben sie nur wenige Wochen.
  mark:
    en: Black head and collar, chestnut back; male has antlers
    fr: Tête et col noirs, dos châtain ; mâle à bois de cerf
    es: Cabeza y cuello negros, dorso castaño; macho con astas
    de: Kopf und Hals schwarz, Rücken braun; Männchen mit Geweih
  look: huge black beetle with chestnut wing cases, males with antler-like jaws
  forms:
    male: huge beetle with reddish antler-like jaws, a wide black head and chestnut wing cases
    female: large glossy black beetle with dark chestnut wing cases and short pincer jaws

Lucanus elaphus:
  size: [28, 60]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: The male has the longest jaws of any North American stag beetle, for wrestling rivals. The larvae live in damp, rotting logs in lowland forests.
    fr: Le mâle a les plus longues mandibules des lucanes d'Amérique du Nord, pour lutter contre ses rivaux. Les larves vivent dans les troncs pourris des forêts de plaine.
    es: El macho tiene las mandíbulas más largas de los ciervos volantes de Norteamérica, para luchar con sus rivales. Las larvas viven en troncos podridos de bosques húmedos.
    de: Das Männchen hat die längsten Kiefer aller Hirschkäfer Nordamerikas und ringt damit gegen Rivalen. Die Larven leben in feuchten, morschen Stämmen im Tiefland.
  mark:
    en: 'Male: very long forked jaws on an all-chestnut body'
    fr: 'Mâle : très longues mâchoires fourchues, corps tout châtain'
    es: 'Macho: mandíbulas larguísimas y ahorquilladas, todo castaño'
    de: 'Männchen: sehr lange Gabelkiefer, ganz kastanienbraun'
  look: glossy chestnut stag beetle, males with very long forked jaws and crested head

Lucanus mazama:
  regions: [western-north-america, central-america]
  look: dark brown-black stag beetle with short sickle-shaped jaws

Lucanus placidus:
  regions: [eastern-north-america]
  look: blackish satin stag beetle with dark legs and short many-toothed jaws

Lucanus tetraodon:
  regions: [europe, north-africa-middle-east]
  look: dark chestnut stag beetle with evenly curved jaws toothed near the base

Mitophyllus irroratus:
  regions: [new-zealand-pacific]

Neolucanus swinhoei:
  regions: [southern-asia]

Paralissotes reticulatus:
  regions: [new-zealand-pacific]

Platycerus:
  size: [8, 15]
  regions: [western-north-america, eastern-north-america, europe]

Platycerus caprea:
  regions: [europe]
  look: small flattish metallic blue-green stag beetle with short jaws

Platycerus caraboides:
  regions: [europe, north-africa-middle-east]
  look: small shiny steel-blue or green stag beetle with stubby jaws and elbowed antennae

Platycerus oregonensis:
  regions: [western-north-america]
  look: small bluish-black stag beetle with pitted wing cases and short upcurved jaws

Platycerus quercus:
  regions: [eastern-north-america]

Prosopocoilus:
  size: [20, 75]
  regions: [northern-asia, southern-asia]

Prosopocoilus biplagiatus:
  regions: [southern-asia]

Prosopocoilus inclinatus:
  regions: [northern-asia]
  look: reddish-brown stag beetle with long down-curved saw-toothed jaws

Ryssonotus nebulosus:
  regions: [australia]

Serrognathus titanus:
  name:
    en: null
  size: [35, 105]
  colours: [black]
  regions: [northern-asia, southern-asia]
  habitats: [woods, tropical-forests]
  danger: mild
  behaviour:
    en: Its flat body slips into cracks in trees, where it guards a flow of sap. It can live for more than a year, and is a popular pet in Japan and Korea.
    fr: Son corps plat se glisse dans les fentes des arbres, où il garde un écoulement de sève. Il peut vivre plus d'un an, et on l'élève beaucoup au Japon et en Corée.
    es: Su cuerpo plano se cuela en las grietas de los árboles, donde defiende la savia. Puede vivir más de un año y es una mascota popular en Japón y Corea.
    de: Sein flacher Körper passt in Baumspalten, wo er eine Saftstelle bewacht. Er kann über ein Jahr alt werden und ist in Japan und Korea ein beliebtes Haustier.
  mark:
    en: 'Male: flat and black, with long, straight, toothed jaws'
    fr: 'Mâle : plat et noir, longues mâchoires droites dentées'
    es: 'Macho: plano y negro, con mandíbulas largas, rectas y dentadas'
    de: 'Männchen: flach, schwarz, lange gerade gezähnte Kiefer'
  look: large flat black stag beetle with long straight toothed jaws

Sinodendron:
  size: [10, 18]
  colours: [black]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]

Sinodendron cylindricum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: cylindrical glossy black pitted beetle with a short rhinoceros horn and scooped thorax

Sinodendron rugosum:
  regions: [western-north-america]
  look: small cylindrical coarsely pitted black beetle with a single head horn

Syndesus cornutus:
  regions: [australia]
