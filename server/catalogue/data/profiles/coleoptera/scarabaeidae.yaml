# Model-written. See docs/catalogue.md.
Scarabaeidae:
  name:
    en: Scarabs and chafers
    fr: Scarabées et hannetons
    es: Escarabeidos
    de: Blatthornkäfer
  phrase:
    en: a scarab beetle
    fr: un scarabée
    es: un escarabajo
    de: ein Blatthornkäfer
  size: [3, 150]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: Scarabs feed on flowers, leaves, fruit or dung, and smell with feelers that open like a fan. Their plump, curled grubs live in soil, dung or rotten wood. For their size, some are among the strongest animals alive.
    fr: Les scarabées mangent fleurs, feuilles, fruits ou crottin, et sentent avec des antennes qui s'ouvrent en éventail. Leurs larves dodues vivent dans le sol, le fumier ou le bois pourri. Pour leur taille, certains comptent parmi les animaux les plus forts.
    es: Estos escarabajos comen flores, hojas, fruta o estiércol, y huelen con antenas que se abren en abanico. Sus larvas gorditas viven en la tierra, el estiércol o la madera podrida. Para su tamaño, algunos están entre los animales más fuertes.
    de: Blatthornkäfer fressen Blüten, Blätter, Obst oder Mist und riechen mit Fühlern, die sich wie Fächer öffnen. Ihre Engerlinge leben in Erde, Mist oder morschem Holz. Für ihre Größe gehören manche zu den stärksten Tieren.
  look: stout oval beetle with spiny legs and short antennae ending in a fan
  larvaLook: fat white C-shaped grub with a brown head and six legs

Acrossidius tasmaniae:
  regions: [australia, new-zealand-pacific]

Acrossus rufipes:
  regions: [eastern-north-america, europe, northern-asia]

Amphimallon:
  size: [12, 18]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Amphimallon majale:
  regions: [western-north-america, eastern-north-america, europe]
  look: oval light tan chafer with a downy thorax and shallowly grooved wing cases

Amphimallon solstitiale:
  name:
    fr: Hanneton de la Saint-Jean
  size: [14, 18]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Around midsummer they swarm at dusk round trees and rooftops. They steer so badly that they may bump into you, but they mean no harm. Their grubs eat grass roots for two or three years.
    fr: Vers la Saint-Jean, ils tournoient au crépuscule autour des arbres et des toits. Ils se dirigent si mal qu'ils peuvent te heurter, sans te vouloir de mal. Leurs larves mangent des racines d'herbe pendant deux ou trois ans.
    es: Hacia San Juan revolotean al anochecer en torno a árboles y tejados. Vuelan tan mal que pueden chocar contigo, sin mala intención. Sus larvas comen raíces de hierba durante dos o tres años.
    de: Um die Sommersonnenwende schwärmen sie abends um Bäume und Dächer. Sie lenken so schlecht, dass sie dich anrempeln können, tun dir aber nichts. Ihre Engerlinge fressen zwei bis drei Jahre lang Graswurzeln.
  mark:
    en: Hairy and amber brown, with no white side marks
    fr: Velu, brun ambré, sans marques blanches aux flancs
    es: Peludo y ámbar, sin marcas blancas en los lados
    de: Haarig, bernsteinbraun, ohne weiße Seitenflecken
  look: hairy pale amber-brown chafer with faintly ribbed wing cases

Anisoplia austriaca:
  regions: [europe, north-africa-middle-east]
  look: chafer with greenish-black thorax and red-brown wing cases with a dark square patch

Anisorrhina flavomaculata:
  regions: [sub-saharan-africa]

Anomala:
  size: [9, 25]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia]

Anomala albopilosa:
  regions: [northern-asia]
  look: smooth oval glossy green chafer with a coppery white-haired underside

Anomala dubia:
  regions: [europe]
  look: rounded chafer with metallic green thorax and tan or green wing cases

Anomala flavipennis:
  regions: [eastern-north-america]

Anomala pallida:
  regions: [southern-asia]

Anoplognathus:
  name:
    en: Christmas beetles
    fr: Scarabées de Noël
    es: Escarabajos de Navidad
    de: Weihnachtskäfer
  regions: [australia]

Anoplognathus porosus:
  name:
    en: Washerwoman
  regions: [australia]
  rarity: 2
  look: glossy biscuit-brown scarab beetle with rows of dark speckled pits

Anoxia:
  size: [20, 30]
  colours: [brown]
  regions: [europe]

Anoxia australis:
  regions: [europe]

Anoxia matutinalis:
  regions: [europe]

Anoxia villosa:
  regions: [europe]

Aphodius fimetarius:
  habitats: [pastures]
  rarity: 2
  look: small oblong dung beetle with grooved red wing cases and glossy black thorax

Aplidia transversa:
  regions: [europe]

Atrichelaphinis tigrina:
  regions: [sub-saharan-africa]

Callistethus marginatus:
  size: [11, 16]
  colours: [brown, green]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This glossy brown chafer has a green sheen and a pale rim around its collar. It eats tree and vine leaves and flies to lamps on summer nights.
    fr: Ce hanneton brun et luisant a un reflet vert et un liseré clair autour du thorax. Il mange des feuilles d'arbres et de vigne, et vole vers les lampes en été.
    es: Este escarabajo pardo y brillante tiene reflejos verdes y un borde claro en el tórax. Come hojas de árboles y de vid, y vuela a las luces en verano.
    de: Dieser glänzend braune Käfer schimmert grün und hat einen hellen Saum am Halsschild. Er frisst Baum- und Weinlaub und fliegt in Sommernächten ans Licht.
  mark:
    en: Glossy greenish brown, with pale edges on the collar
    fr: Brun verdâtre luisant, col à bords pâles
    es: Pardo verdoso brillante, cuello de bordes claros
    de: Glänzend grünlich braun, Halsschild hell gerandet
  look: glossy brown chafer with a greenish sheen and pale-edged thorax

Calomacraspis splendens:
  regions: [central-america]

Cetonia aurata:
  name:
    fr: Cétoine dorée
    es: Cetonia dorada
    de: Goldglänzender Rosenkäfer
  size: [14, 21]
  colours: [green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: This flying jewel eats pollen on roses and elder blossom. It flies with its wing cases shut, sliding its wings out at the sides. Its grubs help to make compost, and crawl along on their backs.
    fr: Ce bijou volant mange le pollen des roses et du sureau. Elle vole élytres fermés, en glissant ses ailes par les côtés. Ses larves aident à faire le compost et rampent sur le dos.
    es: Esta joya voladora come polen en rosas y flores de saúco. Vuela con las cubiertas cerradas, sacando las alas por los lados. Sus larvas ayudan a hacer compost y se arrastran de espaldas.
    de: Dieses fliegende Juwel frisst Pollen auf Rosen und Holunder. Es fliegt mit geschlossenen Deckeln und schiebt die Flügel seitlich heraus. Seine Engerlinge helfen im Kompost und kriechen auf dem Rücken.
  mark:
    en: Shiny green with thin white marks like cracks
    fr: Vert brillant à fins traits blancs, comme fêlé
    es: Verde brillante con rayitas blancas como grietas
    de: Glänzend grün mit feinen weißen Strichen wie Risse
  look: broad metallic golden-green chafer with small white crosswise flecks

Chaetopteroplia segetum:
  regions: [europe]

Chalconotus convexus:
  regions: [sub-saharan-africa]

Chalcosoma:
  phrase:
    en: a three-horned rhinoceros beetle
    fr: un scarabée à trois cornes
    es: un escarabajo de tres cuernos
    de: ein Dreihorn-Riesenkäfer
  size: [45, 110]
  colours: [black]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: It can pinch a finger hard between its armour plates, and its grub bites. Do not pick it up.
    fr: Il peut pincer fort un doigt entre les plaques de sa carapace, et sa larve mord. Ne le prends pas.
    es: Puede pellizcar fuerte un dedo entre las placas de su coraza, y su larva muerde. No lo levantes.
    de: Er kann einen Finger fest zwischen seinen Panzerplatten einklemmen, und seine Larve beißt. Heb ihn nicht auf.
  look: huge glossy black beetle, males with three long curved horns
  larvaLook: huge cream C-shaped grub with a dark head and strong jaws

Chalcosoma moellenkampi:
  regions: [southern-asia]

Chilothorax distinctus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Chondropyga dorsalis:
  regions: [australia]
  look: large glossy yellow-brown flower chafer with a black centre to its thorax and seam

Chrysina:
  size: [22, 40]
  colours: [green]
  regions: [western-north-america, central-america]

Chrysina adelaida:
  regions: [central-america]

Chrysina beyeri:
  regions: [western-north-america, central-america]

Chrysina gloriosa:
  regions: [western-north-america, central-america]

Chrysina lecontei:
  regions: [western-north-america, central-america]

Chrysina woodii:
  regions: [western-north-america, central-america]

Circellium bacchus:
  regions: [sub-saharan-africa]
  look: very large round domed smooth black dung beetle with a shovel-shaped head

Coelosis bicornis:
  regions: [south-america]

Coelosis biloba:
  regions: [central-america, south-america]

Copris:
  size: [13, 45]
  colours: [black]
  regions: [eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [pastures]

Copris elphenor:
  regions: [sub-saharan-africa]

Copris fricator:
  regions: [eastern-north-america]

Copris hispanus:
  regions: [europe, north-africa-middle-east, northern-asia]

Copris lunaris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout glossy black dung beetle with an upright head horn and grooved wing cases

Cotalpa lanigera:
  regions: [eastern-north-america]
  look: plump lemon-yellow scarab beetle with a golden thorax and white woolly underside

Cotinis mutabilis:
  name:
    en: Figeater Beetle
    es: Mayate verde
  size: [20, 34]
  colours: [green, brown]
  regions: [western-north-america, central-america]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: A loud, clumsy flier, it bumps into walls and sometimes people. It feasts on figs and peaches that are already soft or split. Its fat grubs live in compost heaps.
    fr: Bruyant et maladroit en vol, il se cogne aux murs et parfois aux gens. Il se régale de figues et de pêches déjà molles ou fendues. Ses grosses larves vivent dans le compost.
    es: Ruidoso y torpe al volar, choca con las paredes y a veces con la gente. Se da banquetes de higos y duraznos ya blandos o abiertos. Sus gordas larvas viven en el compost.
    de: Laut und tollpatschig fliegt er gegen Wände und manchmal gegen Leute. Er schmaust an Feigen und Pfirsichen, die schon weich oder aufgeplatzt sind. Seine dicken Engerlinge leben im Kompost.
  mark:
    en: Velvety green, with tan wing edges but an all-green collar
    fr: Vert velours, ailes bordées de beige, col tout vert
    es: Verde terciopelo, alas de borde canela, cuello todo verde
    de: Samtgrün, Flügel gelbbraun gerandet, Halsschild ganz grün
  look: large velvety green chafer with tan edges and a brilliant green underside

Cotinis nitida:
  size: [15, 27]
  colours: [green, brown]
  regions: [eastern-north-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: It zooms low over lawns in summer, buzzing like a big bee. Soft, ripe fruit is its favourite meal. At night its grubs come out and travel on their backs, legs in the air.
    fr: En été, il file au ras des pelouses en vrombissant comme un bourdon. Il adore les fruits bien mûrs. La nuit, ses larves sortent et avancent sur le dos, pattes en l'air.
    es: En verano pasa zumbando sobre el césped como un abejorro. La fruta blanda y madura es su comida favorita. De noche sus larvas salen y avanzan de espaldas, con las patas al aire.
    de: Im Sommer saust er brummend wie eine Hummel dicht über den Rasen. Weiches, reifes Obst mag er am liebsten. Nachts kommen seine Engerlinge heraus und robben auf dem Rücken, die Beine in der Luft.
  mark:
    en: Velvety green, with tawny edges on both collar and wings
    fr: Vert velours, col et ailes bordés de fauve
    es: Verde terciopelo, con borde canela en cuello y alas
    de: Samtgrün, Halsschild und Flügel gelbbraun gerandet
  look: velvety green chafer with tawny edges and a shiny metallic underside

Cyclocephala:
  size: [9, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia]

Cyclocephala lunulata:
  regions: [central-america, south-america]
  look: tan chafer with dark wavy marks on its wing cases and thorax

Cyclocephala lurida:
  regions: [eastern-north-america]
  rarity: 2
  look: smooth yellowish-tan chafer with a dark mask across its head

Cyclocephala melanocephala:
  regions: [western-north-america, central-america, south-america]
  look: small chafer with black head, reddish thorax and pale straw wing cases

Cyclocephala signaticollis:
  regions: [south-america, australia]

Cyphonistes vallatus:
  regions: [sub-saharan-africa]

Deltochilum gibbosum:
  regions: [eastern-north-america]
  look: broad matt black dung beetle with humped wing cases and long curved hind legs

Dichelonyx albicollis:
  regions: [eastern-north-america]
  look: narrow long-legged chafer with green-glossed wing cases and a pale-haired thorax

Dichotomius:
  size: [20, 30]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]

Dichotomius carolinus:
  regions: [eastern-north-america]
  look: large bulky black dung beetle with soil-filled grooves and a steep thorax

Dichotomius colonicus:
  regions: [western-north-america, central-america]

Digitonthophagus gazella:
  size: [8, 13]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [pastures]
  danger: harmless
  behaviour:
    en: This African dung beetle was taken to Australia and America to clean up after cattle. A pair buries dung under the pat and lays an egg in each lump.
    fr: Ce bousier africain a été introduit en Australie et en Amérique pour nettoyer les pâturages. Le couple enterre la bouse sur place et pond un œuf dans chaque boulette.
    es: Este escarabajo africano se llevó a Australia y América para limpiar los pastos. La pareja entierra el estiércol bajo la boñiga y pone un huevo en cada bola.
    de: Dieser afrikanische Mistkäfer wurde nach Australien und Amerika gebracht, um Weiden zu säubern. Ein Paar vergräbt Mist unter dem Fladen und legt in jeden Klumpen ein Ei.
  mark:
    en: Dark bronze front and a lighter brown back
    fr: Avant bronze foncé, dos brun plus clair
    es: Bronce oscuro por delante y dorso pardo más claro
    de: Vorn dunkel bronzen, der Rücken heller braun
  look: stout dung beetle with a dark bronze thorax and lighter brown wing cases

Diloboderus abderus:
  regions: [south-america]

Dischista rufa:
  regions: [sub-saharan-africa]

Dynastes:
  size: [40, 150]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Dynastes grantii:
  regions: [western-north-america, central-america]
  look: huge grey-white rhinoceros beetle with dark spots and long black pincer horns

Dynastes hyllus:
  regions: [central-america]
  look: huge olive-yellow rhinoceros beetle with dark blotches and black pincer horns

Dynastes septentrionalis:
  regions: [central-america]

Dynastes tityus:
  size: [40, 60]
  colours: [green, yellow, black]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: Males grip each other between their horns in wrestling matches. They sip sap, and their grubs live in hollow trees. The shell turns dark in damp air, then pale again as it dries.
    fr: Les mâles luttent en se saisissant entre leurs cornes. Ils boivent la sève, et leurs larves vivent dans les arbres creux. Leur carapace fonce à l'humidité, puis pâlit en séchant.
    es: Los machos luchan agarrándose con los cuernos. Beben savia, y sus larvas viven en árboles huecos. Su caparazón se oscurece con la humedad y se aclara al secarse.
    de: Beim Ringkampf packen sich die Männchen mit den Hörnern. Sie trinken Baumsaft, ihre Engerlinge leben in hohlen Bäumen. Der Panzer wird in feuchter Luft dunkel und beim Trocknen wieder hell.
  mark:
    en: Dark blotches on olive-tan; male has horns like pincers
    fr: Taches sombres sur beige olive ; mâle à cornes en pince
    es: Manchas oscuras sobre oliva; macho con cuernos en pinza
    de: Dunkle Flecken auf Olivgelb; Männchen mit Zangenhörnern
  look: huge olive-tan beetle with black spots, males with two pincer-like horns
  forms:
    male: huge black-spotted olive-tan beetle with two long black horns meeting like pincers
    female: huge oval hornless beetle with olive-tan wing cases blotched with dark brown
    dark form: huge glossy mahogany beetle with dark blotches barely showing on its wing cases

Dyscinetus morator:
  regions: [eastern-north-america]
  rarity: 2
  look: smooth oval hornless black scarab beetle with a faint green sheen

Enema pan:
  regions: [central-america, south-america]

Euetheola humilis:
  regions: [eastern-north-america, central-america, south-america]
  look: small stout dull black scarab beetle with rows of fine pits

Euphoria:
  size: [8, 18]
  regions: [western-north-america, eastern-north-america, central-america]

Euphoria basalis:
  name:
    es: Mayate de la calabaza
  size: [10, 15]
  colours: [yellow, black]
  regions: [central-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: In Mexico's rainy season this yellow and black chafer dives into squash flowers to eat pollen and petals. Its grubs live in manure and rich soil.
    fr: Au Mexique, à la saison des pluies, cette cétoine jaune et noire plonge dans les fleurs de courge pour manger pollen et pétales. Ses larves vivent dans le fumier et le terreau.
    es: En la época de lluvias de México, este mayate amarillo y negro se mete en las flores de calabaza a comer polen y pétalos. Sus larvas viven en estiércol y tierra rica.
    de: In Mexikos Regenzeit taucht dieser gelb-schwarze Käfer in Kürbisblüten und frisst Pollen und Blütenblätter. Seine Engerlinge leben in Mist und fetter Erde.
  mark:
    en: Black collar and a yellow back with black markings
    fr: Col noir, dos jaune marqué de noir
    es: Cuello negro y dorso amarillo con marcas negras
    de: Schwarzer Halsschild, gelber Rücken mit schwarzem Muster
  look: black chafer with yellow wing cases crossed by black markings, in flowers

Euphoria dimidiata:
  regions: [central-america]

Euphoria fulgida:
  regions: [western-north-america, eastern-north-america]
  look: glossy emerald flower chafer with a yellow-edged thorax and small white flecks

Euphoria inda:
  size: [12, 16]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: On the first warm days of spring, this furry beetle flies low and buzzes like a bumblebee. It loves oozing sap and overripe fruit.
    fr: Aux premiers beaux jours, cette cétoine velue vole bas en bourdonnant comme un bourdon. Elle adore la sève qui suinte et les fruits trop mûrs.
    es: En los primeros días cálidos de primavera, este escarabajo peludo vuela bajo y zumba como un abejorro. Le encantan la savia y la fruta pasada.
    de: An den ersten warmen Frühlingstagen fliegt dieser pelzige Käfer tief und brummt wie eine Hummel. Er liebt Baumsaft und überreifes Obst.
  mark:
    en: Furry collar and a yellow-brown back flecked with black
    fr: Col velu, dos brun-jaune moucheté de noir
    es: Cuello peludo y dorso ocre con motas negras
    de: Pelziger Hals, gelbbrauner Rücken mit schwarzen Sprenkeln
  look: furry chafer with yellow-brown wing cases flecked with black

Euphoria kernii:
  size: [8, 12]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Peer into a prickly pear or prickly poppy flower and you may see a heap of them, covered in pollen. Some are black, some yellow and some patterned. The grubs have been found in the nests of pack rats.
    fr: Dans une fleur de cactus ou de pavot épineux, tu en verras peut-être tout un tas, couverts de pollen. Ils sont noirs, jaunes ou bariolés. On a trouvé leurs larves dans des nids de rats des bois.
    es: En una flor de nopal o de amapola espinosa puedes ver un montón, cubiertos de polen. Los hay negros, amarillos y con dibujos. Sus larvas se han hallado en nidos de ratas de campo.
    de: In einer Kaktus- oder Stachelmohnblüte siehst du manchmal einen ganzen Haufen, voller Pollen. Es gibt schwarze, gelbe und gemusterte. Ihre Larven fand man in den Nestern von Buschratten.
  mark:
    en: Stout ridged back, blotched yellow and black or all black
    fr: Dos trapu côtelé, taché jaune et noir ou tout noir
    es: Dorso robusto con costillas, amarillo y negro o todo negro
    de: Gedrungen und gerippt, gelb-schwarz gefleckt oder schwarz
  look: small chafer patterned yellow and black or all black, in cactus flowers
  forms:
    patterned form: small stout chafer beetle with yellow and black blotched back, in a flower
    black form: small stout all-black chafer beetle with ridged wing cases, dusted in pollen

Euphoria leucographa:
  regions: [western-north-america, central-america]

Euphoria pulchella:
  regions: [central-america]

Euphoria sepulcralis:
  size: [10, 14]
  colours: [black, brown, white]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This dark, bronze beetle burrows into flowers for pollen and also sips sap and ripe fruit. Its white marks look like flicks of paint. It takes off in an instant, buzzing like a bee.
    fr: Ce scarabée bronze foncé s'enfonce dans les fleurs pour leur pollen et boit aussi la sève et le jus des fruits. Ses marques blanches ressemblent à des éclaboussures. Il décolle en un instant, en bourdonnant.
    es: Este escarabajo de bronce oscuro se hunde en las flores por su polen y también sorbe savia y fruta madura. Sus marcas blancas parecen salpicaduras. Despega al instante, zumbando como una abeja.
    de: Dieser dunkel bronzene Käfer wühlt in Blüten nach Pollen und nascht auch Baumsaft und Obst. Seine weißen Zeichen sehen aus wie Farbspritzer. Er startet blitzschnell und summt dabei wie eine Biene.
  mark:
    en: Dark bronze with many wavy white flecks
    fr: Bronze foncé à nombreux tirets blancs ondulés
    es: Bronce oscuro con muchas motas blancas onduladas
    de: Dunkel bronzen mit vielen welligen weißen Strichen
  look: dark bronze chafer with small wavy white flecks, on flowers

Eupoecila australasiae:
  regions: [australia]
  rarity: 2
  look: glossy dark brown flower chafer with lime-green or yellow violin-like markings

Exomala orientalis:
  name:
    fr: Scarabée oriental
  size: [8, 12]
  colours: [brown, black]
  regions: [eastern-north-america, northern-asia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Some are straw-coloured, some blotchy and some all black. The adults nibble flowers a little, while the grubs eat grass roots. Males spread their fan-like feelers to sniff out females in the lawn.
    fr: Certains sont couleur paille, d'autres tachetés ou tout noirs. Les adultes grignotent un peu les fleurs, et les larves mangent les racines du gazon. Les mâles ouvrent leurs antennes en éventail pour flairer les femelles.
    es: Unos son de color paja, otros manchados y otros negros. Los adultos mordisquean alguna flor, y las larvas comen raíces de césped. Los machos abren sus antenas en abanico para olfatear a las hembras.
    de: Manche sind strohgelb, manche gescheckt und manche ganz schwarz. Die Käfer knabbern ein wenig an Blüten, die Engerlinge fressen Graswurzeln. Die Männchen spreizen ihre Fächerfühler, um Weibchen im Rasen zu riechen.
  mark:
    en: Grooved straw-coloured back, usually with black blotches
    fr: Dos paille rainuré, souvent taché de noir
    es: Dorso pajizo con surcos, casi siempre con manchas negras
    de: Gerillter strohgelber Rücken, meist schwarz gefleckt
  look: small oval straw-coloured chafer with variable black blotches
  forms:
    typical: small oval straw-coloured chafer beetle with black blotches and grooved wing cases
    dark form: small oval nearly black chafer beetle with grooved wing cases and spiny legs
    pale form: small oval plain straw-tan chafer beetle with finely grooved wing cases

Gametis jucunda:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: small matt green flower chafer with scattered white spots

Garreta wahlbergi:
  regions: [sub-saharan-africa]

Glycyphana stolata:
  regions: [australia]
  look: small flat-backed brown or green flower chafer with cream flecks

Gnorimus:
  size: [15, 22]
  regions: [europe]

Gnorimus nobilis:
  regions: [europe, north-africa-middle-east]
  look: metallic green chafer with wrinkled white-flecked wing cases and long legs

Gnorimus variabilis:
  regions: [europe, north-africa-middle-east]
  look: black chafer with broad wrinkled wing cases and a few small cream dots

Golofa pizarro:
  regions: [central-america]

Golofa porteri:
  regions: [south-america]

Gymnetis:
  size: [17, 25]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Gymnetis chalcipes:
  regions: [south-america]

Gymnetis pantherina:
  regions: [south-america]

Gymnetis rufilatris:
  regions: [south-america]

Gymnetis thula:
  regions: [eastern-north-america]

Hemiphileurus illatus:
  regions: [western-north-america, central-america]

Heteronychus arator:
  regions: [south-america, sub-saharan-africa, australia, new-zealand-pacific]
  rarity: 2
  look: small stout glossy black hornless scarab beetle with a reddish-brown underside

Hologymnetis cinerea:
  regions: [central-america]

Hoplia:
  size: [7, 12]
  regions: [europe]

Hoplia argentea:
  regions: [europe]
  look: small chafer coated in pale yellow-green scales, with long hooked hind legs

Hoplia coerulea:
  regions: [europe]
  mark:
    en: 'Male: shimmering sky blue all over the back'
    fr: 'Mâle : dos tout bleu ciel scintillant'
    es: 'Macho: todo el dorso azul cielo reluciente'
    de: 'Männchen: der ganze Rücken schimmert himmelblau'

Hoplia parvula:
  regions: [europe]

Hoplia philanthus:
  regions: [europe]
  look: small black chafer with reddish-brown wing cases and long single-clawed hind legs

Hylamorpha elegans:
  name:
    en: null
  regions: [south-america]
  look: bright leaf-green chafer with a white-haired underside and bronzy legs

Kheper nigroaeneus:
  regions: [sub-saharan-africa]

Lasiotrichius succinctus:
  regions: [northern-asia]

Leucocelis rubra:
  regions: [sub-saharan-africa]

Lyraphora obliquata:
  regions: [australia]

Macraspis festiva:
  regions: [south-america]

Macrodactylus:
  phrase:
    en: a rose chafer
    fr: un scarabée du rosier
    es: un frailecillo
    de: ein Blatthornkäfer
  danger: mild
  dangerNote:
    en: It does not bite, but it is poisonous to eat, above all for chickens and small pets.
    fr: Il ne mord pas, mais il est toxique si on l'avale, surtout pour les poules et les petits animaux.
    es: No muerde, pero es tóxico si se come, sobre todo para gallinas y mascotas pequeñas.
    de: Er beißt nicht, ist aber beim Verschlucken giftig, vor allem für Hühner und kleine Haustiere.

Macrodactylus subspinosus:
  name:
    fr: Scarabée du rosier
  size: [8, 12]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [gardens, sandy-ground]
  danger: mild
  behaviour:
    en: It clambers over roses and grapevines on long, spiny legs in early summer. Its grubs live in sandy soil, and the beetles can poison chickens that eat them.
    fr: Il escalade rosiers et vignes sur ses longues pattes épineuses au début de l'été. Ses larves vivent en sol sableux, et l'adulte peut empoisonner les poules qui le mangent.
    es: Trepa por rosales y vides con sus largas patas espinosas a principios del verano. Sus larvas viven en suelo arenoso, y el adulto puede envenenar a las gallinas que lo comen.
    de: Im Frühsommer klettert er auf langen, dornigen Beinen über Rosen und Reben. Seine Engerlinge leben in Sandboden, und Hühner können sich an den Käfern vergiften.
  mark:
    en: Slim tan body with very long orange legs
    fr: Corps beige mince, très longues pattes orange
    es: Cuerpo fino canela con patas naranjas muy largas
    de: Schlanker hellbrauner Körper, sehr lange orange Beine
  look: slender tan chafer with very long spiny orange legs

Maladera:
  size: [7, 11]
  colours: [brown]
  regions: [eastern-north-america, europe, northern-asia]

Maladera formosae:
  regions: [eastern-north-america, northern-asia]
  rarity: 2
  look: small plump cinnamon-brown chafer with a velvety iridescent sheen

Maladera holosericea:
  regions: [europe, northern-asia]

Mausoleopsis amabilis:
  regions: [sub-saharan-africa]

Megasoma:
  phrase:
    en: an elephant beetle
    fr: un scarabée éléphant
    es: un escarabajo elefante
    de: ein Elefantenkäfer
  size: [50, 135]
  colours: [black, brown]
  regions: [central-america, south-america]
  danger: mild
  dangerNote:
    en: It does not bite, but its strong claws can scratch if it grips your skin.
    fr: Il ne mord pas, mais ses fortes griffes peuvent égratigner s'il s'agrippe à ta peau.
    es: No muerde, pero sus fuertes uñas pueden arañar si se agarra a tu piel.
    de: Er beißt nicht, doch seine starken Krallen können kratzen, wenn er sich an dir festhält.
  look: gigantic heavy beetle, black or with golden fuzz, males with long horns

Megasoma actaeon:
  regions: [south-america]
  look: massive matt black rhinoceros beetle with a forked head horn and two thick thorax horns

Megasoma elephas:
  regions: [central-america, south-america]
  look: massive golden velvety rhinoceros beetle with a long upcurved forked black horn

Megasoma occidentale:
  regions: [central-america]

Melinopterus prodromus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small dung beetle with black thorax and straw wing cases with smoky patches

Melolontha:
  size: [20, 30]
  colours: [brown]
  regions: [europe, northern-asia]

Melolontha hippocastani:
  regions: [europe, northern-asia]
  mark:
    en: Short thin tail tip ending in a little knob
    fr: Pointe arrière courte et fine, finie en bouton
    es: Punta trasera corta y fina, acabada en botón
    de: Kurze dünne Hinterleibsspitze mit Knöpfchen
  look: large chestnut chafer with black-edged wing cases, white side triangles and a short knobbed tail

Melolontha melolontha:
  name:
    fr: Hanneton commun
    es: Escarabajo sanjuanero
  size: [23, 30]
  colours: [brown, black]
  regions: [europe]
  habitats: [woods, fields, hedges]
  danger: harmless
  behaviour:
    en: 'On May evenings it drones round treetops, where it eats leaves. It has spent three or four years underground as a grub. Count the leaves of its feelers: males have seven and females six.'
    fr: 'Les soirs de mai, il vrombit autour des arbres dont il mange les feuilles. Il a passé trois ou quatre ans sous terre, en ver blanc. Compte les lamelles de ses antennes : sept chez le mâle, six chez la femelle.'
    es: 'En las tardes de mayo zumba entre las copas, donde come hojas. Ha pasado tres o cuatro años bajo tierra como larva. Cuenta las láminas de sus antenas: el macho tiene siete y la hembra, seis.'
    de: 'An Maiabenden brummt er um Baumkronen und frisst dort Blätter. Drei bis vier Jahre hat er als Engerling im Boden gelebt. Zähl die Blättchen seiner Fühler: Männchen haben sieben, Weibchen sechs.'
  mark:
    en: Long tapering tail tip with no knob
    fr: Longue pointe arrière effilée, sans bouton
    es: Punta trasera larga y afilada, sin botón
    de: Lange, schmal auslaufende Spitze ohne Knöpfchen
  look: large chafer with ribbed brown wing cases, white side triangles and fan antennae

Mimela junii:
  regions: [europe]
  look: oval chafer with a metallic green thorax and ribbed green-glossed tan wing cases

Neoscelis dohrni:
  regions: [central-america]

Nimbus contaminatus:
  regions: [europe, north-africa-middle-east]

Onthophagus:
  size: [5, 11]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]
  habitats: [pastures]

Onthophagus coenobita:
  regions: [europe, north-africa-middle-east]
  look: small round dung beetle with coppery-green thorax and faintly mottled tan wing cases

Onthophagus hecate:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small matt black bristly dung beetle with a forked shelf jutting over its head

Onthophagus nuchicornis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small dung beetle with black thorax and tan wing cases mottled black

Onthophagus taurus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]
  rarity: 2
  look: small round black dung beetle with two long curved bull-like horns

Oryctes:
  size: [22, 55]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Oryctes boas:
  regions: [north-africa-middle-east, sub-saharan-africa]

Oryctes nasicornis:
  name:
    fr: Scarabée rhinocéros européen
    es: Escarabajo rinoceronte europeo
  size: [22, 42]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: The male uses his curved horn to shove rivals aside. It flies on warm evenings and hardly eats as an adult. Its finger-sized grubs live for years in warm heaps of compost or wood chips.
    fr: Le mâle écarte ses rivaux avec sa corne recourbée. Il vole les soirs chauds et ne mange presque plus une fois adulte. Ses larves, grosses comme un doigt, vivent des années dans le compost ou les copeaux.
    es: El macho aparta a sus rivales con su cuerno curvo. Vuela en las noches cálidas y de adulto apenas come. Sus larvas, grandes como un dedo, viven años en montones de compost o virutas.
    de: Mit dem krummen Horn schiebt das Männchen Rivalen beiseite. Er fliegt an warmen Abenden und frisst als Käfer kaum noch. Seine fingergroßen Engerlinge leben jahrelang in warmem Kompost oder Holzhäckseln.
  mark:
    en: Glossy chestnut; male has one backward-curved horn
    fr: Châtain luisant ; mâle à une corne courbée en arrière
    es: Castaño brillante; macho con un cuerno curvado hacia atrás
    de: Glänzend braun; Männchen mit nach hinten gebogenem Horn
  look: large glossy chestnut beetle, males with a backward-curved head horn
  forms:
    male: large glossy chestnut beetle with a long backward-curved horn and a raised thorax ridge
    female: large glossy chestnut hornless beetle with a rounded thorax and ginger hair beneath

Oryctes rhinoceros:
  name:
    en: Coconut Rhinoceros Beetle
  size: [30, 55]
  colours: [black, brown]
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: large blackish rhinoceros beetle with one backward-curved horn and a scooped thorax

Osmoderma:
  size: [18, 38]
  colours: [brown, black]
  regions: [eastern-north-america, europe]

Osmoderma barnabita:
  regions: [europe]
  look: large broad leathery blackish-brown chafer with a furrow down its thorax

Osmoderma eremicola:
  regions: [eastern-north-america]
  look: large broad flat-backed chafer in smooth glossy dark mahogany

Osmoderma eremita:
  name:
    fr: Pique-prune
  regions: [europe]
  look: large heavy dark bronze-brown chafer with a small head and grooved thorax

Osmoderma scabra:
  name:
    fr: Osmoderme rugueux
  size: [18, 27]
  colours: [black, brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: Its grubs live for years in the crumbly wood inside old hollow trees. The rough-backed adult gives off a strong smell like leather.
    fr: Ses larves vivent des années dans le terreau des vieux arbres creux. L'adulte, au dos rugueux, dégage une forte odeur de cuir.
    es: Sus larvas viven años en la madera deshecha de los viejos árboles huecos. El adulto, de dorso rugoso, desprende un fuerte olor a cuero.
    de: Seine Engerlinge leben jahrelang im Mulm alter, hohler Bäume. Der Käfer mit dem rauen Rücken riecht kräftig nach Leder.
  mark:
    en: Broad, flat, dark back with rough wrinkles
    fr: Large dos plat et sombre, très ridé
    es: Dorso ancho, plano y oscuro, muy rugoso
    de: Breiter, flacher dunkler Rücken mit groben Runzeln
  look: broad flat-backed dark bronze beetle with roughly wrinkled wing cases

Oxysternon conspicillatum:
  regions: [south-america]
  look: chunky glossy metallic green dung beetle with black markings and a curved horn

Oxythyrea:
  size: [8, 13]
  colours: [black, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Oxythyrea cinctella:
  regions: [europe, north-africa-middle-east, northern-asia]

Oxythyrea funesta:
  name:
    en: White-spotted Rose Beetle
    es: Escarabajo del sudario
  colours: [black, white]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: It pushes head first into thistles, daisies and roses to eat pollen. Young adults are hairy, but go bald and shiny with age. Warmer summers are helping it to spread north.
    fr: Il plonge tête la première dans les chardons, les marguerites et les roses pour manger le pollen. Velu quand il est jeune, il devient chauve et brillant avec l'âge. Les étés plus chauds l'aident à gagner le nord.
    es: Se mete de cabeza en cardos, margaritas y rosas para comer polen. De joven es peludo, pero con la edad queda calvo y brillante. Los veranos más cálidos lo ayudan a avanzar hacia el norte.
    de: Kopfüber wühlt er in Disteln, Margeriten und Rosen nach Pollen. Jung ist er behaart, im Alter wird er kahl und glänzend. Wärmere Sommer helfen ihm, sich nach Norden auszubreiten.
  mark:
    en: Black with white spots, in two rows on the collar
    fr: Noir à points blancs, en deux rangs sur le col
    es: Negro con puntos blancos, en dos filas en el cuello
    de: Schwarz mit weißen Punkten, am Halsschild in zwei Reihen
  look: black chafer with white spots and sparse hairs, in a flower

Oxythyrea marginalis:
  regions: [sub-saharan-africa]

Oxythyrea noemi:
  regions: [north-africa-middle-east]

Oxythyrea testaceoguttata:
  regions: [sub-saharan-africa]

Pachnoda sinuata:
  regions: [sub-saharan-africa]
  rarity: 2

Pachylomera femoralis:
  regions: [sub-saharan-africa]

Paracotalpa:
  size: [12, 22]
  regions: [western-north-america]

Paracotalpa granicollis:
  regions: [western-north-america]

Paracotalpa ursina:
  regions: [western-north-america]
  look: plump very hairy scarab beetle with brick-red wing cases and dark metallic thorax

Paranomala cincta:
  regions: [central-america]

Pedinorrhina trivittata:
  regions: [sub-saharan-africa]

Pegylis sommeri:
  regions: [sub-saharan-africa]

Pelidnota:
  size: [18, 28]
  regions: [eastern-north-america, central-america]

Pelidnota punctata:
  name:
    en: Grapevine Beetle
    fr: Scarabée ponctué de la vigne
  size: [18, 28]
  colours: [brown, yellow, black]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: It looks like a giant, caramel-coloured ladybird. It eats grapevine leaves and flies to lights on summer nights. Its grubs grow up in rotting stumps and roots.
    fr: On dirait une coccinelle géante couleur caramel. Il mange les feuilles de vigne et vient aux lampes les nuits d'été. Ses larves grandissent dans les souches et les racines pourries.
    es: Parece una mariquita gigante de color caramelo. Come hojas de vid y vuela a las luces en las noches de verano. Sus larvas crecen en tocones y raíces podridas.
    de: Er sieht aus wie ein riesiger karamellfarbener Marienkäfer. Er frisst Weinblätter und fliegt in Sommernächten ans Licht. Seine Engerlinge wachsen in morschen Stümpfen und Wurzeln heran.
  mark:
    en: Three black dots along each side of a tan back
    fr: Trois points noirs de chaque côté d'un dos beige
    es: Tres puntos negros a cada lado del dorso canela
    de: Drei schwarze Punkte an jeder Seite des hellbraunen Rückens
  look: large glossy tan chafer with three black dots along each side

Pelidnota virescens:
  regions: [central-america]

Pentodon:
  size: [15, 25]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]

Pentodon bidens:
  regions: [europe, north-africa-middle-east, northern-asia]

Pentodon idiota:
  regions: [europe, north-africa-middle-east]

Pericoptus truncatus:
  regions: [new-zealand-pacific]

Phanaeus:
  size: [11, 25]
  regions: [western-north-america, eastern-north-america, central-america]

Phanaeus amithaon:
  regions: [western-north-america, central-america]
  look: chunky metallic green or blue dung beetle with a long black horn

Phanaeus difformis:
  regions: [western-north-america, eastern-north-america]

Phanaeus igneus:
  regions: [eastern-north-america]
  look: chunky dung beetle with fiery copper thorax, ridged green wing cases and black horn

Phanaeus triangularis:
  regions: [western-north-america, eastern-north-america]
  look: chunky dung beetle with a flat coppery triangular shield and dark or green wing cases

Phanaeus vindex:
  size: [11, 22]
  colours: [green, red, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, sandy-ground]
  danger: harmless
  behaviour:
    en: One of America's most dazzling beetles spends its life in dung. Male and female dig a tunnel together beneath a dropping. Each egg gets its own ball of food, coated in soil.
    fr: L'un des plus éclatants scarabées d'Amérique passe sa vie dans le crottin. Mâle et femelle creusent ensemble un tunnel sous une bouse. Chaque œuf reçoit sa boule de nourriture, enrobée de terre.
    es: Uno de los escarabajos más deslumbrantes de América vive en el estiércol. Macho y hembra cavan juntos un túnel debajo. Cada huevo recibe su propia bola de comida, cubierta de tierra.
    de: Einer der prächtigsten Käfer Amerikas verbringt sein Leben im Mist. Männchen und Weibchen graben gemeinsam einen Gang darunter. Jedes Ei bekommt eine eigene Futterkugel mit Erdmantel.
  mark:
    en: Coppery-red shield and green back; male has a horn
    fr: Bouclier rouge cuivré, dos vert ; mâle cornu
    es: Escudo rojo cobrizo y dorso verde; macho con cuerno
    de: Kupferroter Schild, grüner Rücken; Männchen mit Horn
  look: metallic green dung beetle with a coppery-red shield, males with a black horn
  forms:
    male: metallic green dung beetle with a flat coppery-red shield and a long curved black horn
    female: stout hornless dung beetle with ridged metallic green wing cases and a rounded coppery thorax

Phileurus:
  size: [18, 38]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Phileurus truncatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large flattened glossy black scarab beetle with two curved head horns and furrowed thorax

Phileurus valgus:
  regions: [eastern-north-america, central-america, south-america]
  look: flattened glossy black scarab beetle with grooved wing cases and tiny head knobs

Phyllognathus excavatus:
  regions: [europe, north-africa-middle-east]

Phyllopertha horticola:
  name:
    en: Garden Chafer
    fr: Hanneton des jardins
  size: [8, 12]
  colours: [brown, green]
  regions: [europe, northern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: On sunny June mornings they swarm low over lawns and meadows. They nibble leaves and flowers, and their grubs eat grass roots. Crows and badgers dig up the turf to find them.
    fr: Les matins ensoleillés de juin, ils volent en nombre au ras des pelouses et des prés. Ils grignotent feuilles et fleurs, et leurs larves mangent les racines de l'herbe. Corneilles et blaireaux retournent le gazon pour les trouver.
    es: En las mañanas soleadas de junio vuelan en masa a ras de los prados. Mordisquean hojas y flores, y sus larvas comen raíces de hierba. Cuervos y tejones levantan el césped para buscarlas.
    de: An sonnigen Junivormittagen schwärmen sie dicht über Rasen und Wiesen. Sie knabbern Blätter und Blüten, ihre Engerlinge fressen Graswurzeln. Krähen und Dachse graben danach den Rasen um.
  mark:
    en: Hairy, green in front, chestnut behind, no white tufts
    fr: Velu, vert devant, châtain derrière, sans touffes blanches
    es: Peludo, verde delante, castaño detrás, sin mechones blancos
    de: Haarig, vorn grün, hinten braun, ohne weiße Büschel
  look: small hairy chafer with a metallic green thorax and chestnut wing cases

Phyllophaga:
  name:
    en: May beetles and June bugs
    fr: Hannetons d'Amérique
    es: Escarabajos de mayo
    de: Amerikanische Maikäfer

Phyllophaga cribrosa:
  regions: [western-north-america, eastern-north-america]
  look: plump glossy black flightless chafer with pitted thorax and furrowed wing cases

Phyllophaga lanceolata:
  regions: [western-north-america, eastern-north-america]

Phyllotocus macleayi:
  regions: [australia]

Polyphylla:
  size: [18, 38]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Polyphylla crinita:
  regions: [western-north-america]

Polyphylla decemlineata:
  size: [20, 32]
  colours: [brown, white]
  regions: [western-north-america]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: When bothered, it hisses by squeezing air from under its wings, but it is only bluffing. Males open huge fan-like feelers to smell females. It eats pine needles and flies to lights.
    fr: Dérangé, il siffle en chassant l'air de sous ses ailes, mais ce n'est que du bluff. Les mâles ouvrent d'énormes antennes en éventail pour sentir les femelles. Il mange des aiguilles de pin et vient aux lampes.
    es: Si lo molestan, sisea expulsando aire bajo las alas, pero es puro teatro. Los machos abren enormes antenas de abanico para oler a las hembras. Come agujas de pino y vuela a las luces.
    de: Wird er gestört, faucht er mit Luft unter den Flügeln, doch das ist nur Bluff. Die Männchen öffnen riesige Fächerfühler, um Weibchen zu riechen. Er frisst Kiefernnadeln und fliegt ans Licht.
  mark:
    en: Long white stripes on a brown back
    fr: Longues rayures blanches sur un dos brun
    es: Largas rayas blancas en el dorso marrón
    de: Lange weiße Streifen auf braunem Rücken
  look: large brown chafer with white stripes, males with big curved fan antennae

Polyphylla fullo:
  regions: [europe, north-africa-middle-east]
  look: very large dark brown chafer marbled with white, with huge fan antennae

Polyphylla hammondi:
  regions: [western-north-america, eastern-north-america, central-america]

Polyphylla occidentalis:
  regions: [eastern-north-america]

Polyphylla variolosa:
  regions: [eastern-north-america]
  look: large reddish-brown chafer with irregular white blotches and big fan antennae

Popillia bipunctata:
  regions: [sub-saharan-africa]

Popillia japonica:
  name:
    fr: Scarabée japonais
    es: Escarabajo japonés
  size: [8, 12]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Groups of them chew rose, vine and lime leaves until only lace is left. When alarmed, it sticks its back legs in the air. In Europe, tell an adult if you see one, as it should be reported.
    fr: En groupe, ils rongent les feuilles de rosier, de vigne et de tilleul jusqu'à la dentelle. Inquiet, il lève les pattes arrière. En Europe, préviens un adulte si tu en vois un, car il faut le signaler.
    es: En grupo roen hojas de rosal, vid y tilo hasta dejarlas como encaje. Si se asusta, levanta las patas traseras. En Europa, avisa a un adulto si ves uno, porque hay que notificarlo.
    de: In Gruppen fressen sie Rosen-, Wein- und Lindenblätter bis aufs Gerippe. Bei Gefahr streckt er die Hinterbeine in die Luft. Siehst du in Europa einen, sag es einem Erwachsenen, denn er muss gemeldet werden.
  mark:
    en: White tufts along the sides of a copper back
    fr: Touffes blanches le long d'un dos cuivré
    es: Mechones blancos a los lados del dorso cobrizo
    de: Weiße Büschel an den Seiten des Kupferrückens
  look: metallic green beetle with copper wing cases and white side tufts

Porphyronota maculatissima:
  regions: [sub-saharan-africa]

Protaetia:
  size: [13, 30]
  regions: [eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Protaetia acuminata:
  regions: [southern-asia]

Protaetia affinis:
  regions: [europe, north-africa-middle-east]
  look: glossy golden-green flower chafer with few white flecks and white knee spots

Protaetia aurichalcea:
  regions: [sub-saharan-africa, southern-asia]
  look: glossy dark bronze flower chafer with bold white patches

Protaetia cuprea:
  name:
    fr: Cétoine cuivrée
    de: Kupfer-Rosenkäfer
  size: [15, 24]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, meadows, orchards]
  danger: harmless
  behaviour:
    en: This coppery chafer feeds on flowers, sap and ripe fruit. In the north, its grubs often grow up inside the mounds of wood ants.
    fr: Cette cétoine cuivrée se nourrit de fleurs, de sève et de fruits mûrs. Dans le Nord, ses larves grandissent souvent dans les dômes des fourmis des bois.
    es: Esta cetonia cobriza se alimenta de flores, savia y fruta madura. En el norte, sus larvas suelen crecer en los hormigueros de la hormiga roja.
    de: Dieser kupferne Rosenkäfer frisst an Blüten, Baumsaft und reifem Obst. Im Norden wachsen seine Engerlinge oft in den Hügeln von Waldameisen auf.
  mark:
    en: Smooth olive or coppery shine, often with white knee spots
    fr: Reflet olive ou cuivré, souvent des points blancs aux genoux
    es: Brillo oliva o cobrizo, a menudo con puntos blancos en rodillas
    de: Oliv- oder Kupferglanz, oft weiße Flecken an den Knien
  look: broad metallic olive-green or coppery chafer with a violet underside

Protaetia fusca:
  regions: [eastern-north-america, central-america, southern-asia, australia, new-zealand-pacific]
  look: matt brown flower chafer with fine cream marbling and tiny tail spines

Protaetia marmorata:
  regions: [europe, northern-asia]

Protaetia morio:
  regions: [europe, north-africa-middle-east]

Protaetia orientalis:
  regions: [northern-asia, southern-asia, new-zealand-pacific]

Protaetia speciosissima:
  regions: [europe, north-africa-middle-east]

Protaetia ungarica:
  regions: [europe, north-africa-middle-east, northern-asia]

Pseudocotalpa giulianii:
  regions: [western-north-america]

Pseudotorynorrhina japonica:
  regions: [northern-asia]
  look: flat-backed glossy bronze or olive flower chafer with a square snout

Rhizotrogus aestivus:
  regions: [europe]
  look: yellowish-tan chafer with a darker seam and a furry chest

Rutela lineola:
  regions: [south-america]

Scarabaeus:
  size: [15, 28]
  colours: [black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [pastures, sandy-ground]

Scarabaeus convexus:
  regions: [sub-saharan-africa]

Scarabaeus laticollis:
  regions: [europe, north-africa-middle-east]

Scarabaeus rusticus:
  regions: [sub-saharan-africa]

Scarabaeus variolosus:
  regions: [europe, north-africa-middle-east]

Serica brunnea:
  regions: [europe, northern-asia]

Sisyphus schaefferi:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small matt black dung beetle with a tapered body and very long curved hind legs

Strategus:
  size: [25, 60]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Strategus aloeus:
  name:
    en: Ox Beetle
    es: Escarabajo torito
  size: [30, 60]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [woods, dead-wood, gardens]
  danger: harmless
  behaviour:
    en: Big males have three horns on their shoulders for pushing rivals away. The grubs eat rotten wood, and adults sometimes burrow into young palms.
    fr: Les grands mâles ont trois cornes sur le thorax pour repousser leurs rivaux. Les larves mangent du bois pourri, et les adultes creusent parfois les jeunes palmiers.
    es: Los machos grandes tienen tres cuernos en el tórax para empujar a sus rivales. Las larvas comen madera podrida, y los adultos a veces perforan palmas jóvenes.
    de: Große Männchen tragen drei Hörner auf dem Halsschild, um Rivalen wegzuschieben. Die Engerlinge fressen morsches Holz, die Käfer bohren sich manchmal in junge Palmen.
  mark:
    en: 'Male: three horns on the collar; female: a shallow dent'
    fr: 'Mâle : trois cornes sur le col ; femelle : un léger creux'
    es: 'Macho: tres cuernos en el cuello; hembra: un leve hoyo'
    de: 'Männchen: drei Hörner am Halsschild; Weibchen: flache Delle'
  look: large glossy dark chestnut beetle, males with three horns on the thorax
  forms:
    male: large glossy dark chestnut beetle with three horns rising from its thorax
    female: large glossy dark chestnut hornless beetle with a shallow hollow in its thorax

Strategus antaeus:
  regions: [eastern-north-america]

Strigoderma pygmaea:
  regions: [eastern-north-america]

Teuchestes fossor:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Thaumastopeus shangaicus:
  regions: [southern-asia]

Tomarus gibbosus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2

Trichiotinus:
  size: [8, 13]
  regions: [western-north-america, eastern-north-america]

Trichiotinus affinis:
  regions: [eastern-north-america]
  look: small furry bee-like chafer with dark wing cases marked brown with white slashes

Trichiotinus assimilis:
  size: [8, 12]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This furry little scarab of northern woods looks and buzzes like a bee on wild roses and daisies. Its grubs live in rotting hardwood.
    fr: Ce petit scarabée velu des forêts du Nord ressemble à une abeille et bourdonne sur les églantines et les marguerites. Ses larves vivent dans les feuillus pourris.
    es: Este pequeño escarabajo peludo de los bosques del norte parece una abeja y zumba en rosas silvestres y margaritas. Sus larvas viven en madera podrida.
    de: Dieser pelzige kleine Käfer der nördlichen Wälder sieht auf Wildrosen und Margeriten aus wie eine Biene und summt auch so. Seine Engerlinge leben in morschem Laubholz.
  mark:
    en: Furry like a bee, with slanting white lines on brown
    fr: Velu comme une abeille, traits blancs obliques sur brun
    es: Peludo como abeja, con líneas blancas oblicuas sobre pardo
    de: Pelzig wie eine Biene, schräge weiße Linien auf Braun
  look: furry bee-like scarab with brown and black wing cases and slanting white lines

Trichiotinus lunulatus:
  regions: [eastern-north-america]
  look: small metallic green or blue-green chafer with long legs and white rear patches

Trichiotinus piger:
  regions: [eastern-north-america]
  look: furry bee-like chafer with reddish-brown wing cases, white bars and white-sided rear

Trichiotinus texanus:
  size: [9, 12]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, scrub]
  danger: harmless
  behaviour:
    en: In spring it burrows head first into the wildflowers of Texas to eat pollen. White bars and a hairy rear make it pass for a bee.
    fr: Au printemps, il plonge la tête la première dans les fleurs sauvages du Texas pour manger du pollen. Ses barres blanches et ses poils le font passer pour une abeille.
    es: En primavera se mete de cabeza en las flores silvestres de Texas para comer polen. Sus barras blancas y su pelo lo hacen pasar por una abeja.
    de: Im Frühling wühlt er sich kopfüber in die Wildblumen von Texas und frisst Pollen. Mit weißen Strichen und haarigem Hinterteil geht er als Biene durch.
  mark:
    en: Short dark wings crossed by thin white lines
    fr: Ailes courtes et sombres à fins traits blancs
    es: Alas cortas y oscuras cruzadas por líneas blancas
    de: Kurze dunkle Flügel mit dünnen weißen Querlinien
  look: hairy flower scarab with short dark wing cases crossed by white lines

Trichius:
  size: [9, 13]
  colours: [yellow, black]
  regions: [europe, northern-asia]

Trichius fasciatus:
  name:
    fr: Trichie fasciée
    es: Escarabajo abeja
  size: [9, 13]
  colours: [yellow, black]
  regions: [europe, northern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Furry, striped and buzzing, it passes for a bumblebee, though it has no sting. It eats pollen on thistles and brambles in woodland clearings. Its grubs live in rotting birch.
    fr: Velue, rayée et bourdonnante, elle passe pour un bourdon, mais n'a pas de dard. Elle mange le pollen des chardons et des ronces dans les clairières. Ses larves vivent dans le bouleau pourri.
    es: Peludo, rayado y zumbón, pasa por un abejorro, aunque no tiene aguijón. Come polen en cardos y zarzas de los claros del bosque. Sus larvas viven en abedules podridos.
    de: Pelzig, gestreift und brummend geht er als Hummel durch, hat aber keinen Stachel. Auf Lichtungen frisst er Pollen an Disteln und Brombeeren. Seine Larven leben in morschen Birken.
  mark:
    en: Furry, with three black bands on a yellow back
    fr: Velu, trois bandes noires sur un dos jaune
    es: Peludo, con tres bandas negras en el dorso amarillo
    de: Pelzig, mit drei schwarzen Binden auf gelbem Rücken
  look: furry chafer with yellow wing cases barred in black, on flowers

Trichius gallicus:
  regions: [europe]

Trichogomphus mongol:
  regions: [southern-asia]

Trichostetha capensis:
  regions: [sub-saharan-africa]

Trigonopeltastes delta:
  size: [8, 11]
  colours: [orange, black, yellow]
  regions: [eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: It wears a yellow triangle, like the Greek letter delta. When disturbed on a flower, it raises its long hind legs and looks like a wasp.
    fr: Il porte un triangle jaune, comme la lettre grecque delta. Dérangé sur une fleur, il lève ses longues pattes arrière et ressemble à une guêpe.
    es: Lleva un triángulo amarillo, como la letra griega delta. Si lo molestan en una flor, levanta sus largas patas traseras y parece una avispa.
    de: Er trägt ein gelbes Dreieck wie der griechische Buchstabe Delta. Stört man ihn auf einer Blüte, hebt er die langen Hinterbeine und wirkt wie eine Wespe.
  mark:
    en: A yellow triangle on the black collar
    fr: Un triangle jaune sur le col noir
    es: Un triángulo amarillo en el cuello negro
    de: Ein gelbes Dreieck auf dem schwarzen Halsschild
  look: small scarab with a yellow triangle on a black thorax and orange wing cases

Tropinota:
  size: [8, 14]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]

Tropinota hirta:
  regions: [europe, north-africa-middle-east, northern-asia]

Tropinota squalida:
  regions: [europe, north-africa-middle-east]
  look: black flower chafer with shaggy tawny hair and small pale spots

Trypoxylus dichotomus:
  name:
    fr: Scarabée rhinocéros japonais
    es: Escarabajo rinoceronte japonés
    de: Japanischer Nashornkäfer
  size: [35, 80]
  colours: [brown, black]
  regions: [northern-asia, southern-asia]
  habitats: [oak-woods, woods]
  danger: harmless
  behaviour:
    en: The male uses his long forked horn to flip rivals off oak trees, where they drink sap at night. Children in Japan raise it as a summer pet.
    fr: Avec sa longue corne fourchue, le mâle fait basculer ses rivaux des chênes où ils boivent la sève la nuit. Au Japon, les enfants l'élèvent en été.
    es: Con su largo cuerno ahorquillado, el macho lanza a sus rivales de los robles donde beben savia de noche. En Japón, los niños lo crían en verano.
    de: Mit seinem langen Gabelhorn hebelt das Männchen Rivalen von den Eichen, an denen sie nachts Saft trinken. In Japan halten Kinder ihn im Sommer als Haustier.
  mark:
    en: 'Male: one long head horn, forked twice at the tip'
    fr: 'Mâle : longue corne deux fois fourchue au bout'
    es: 'Macho: un cuerno largo con doble horquilla en la punta'
    de: 'Männchen: langes Kopfhorn, am Ende doppelt gegabelt'
  look: large dark brown beetle, males with a long double-forked head horn

Valgus:
  size: [4, 10]
  regions: [eastern-north-america, europe, north-africa-middle-east]

Valgus canaliculatus:
  regions: [eastern-north-america]
  look: tiny flat squarish reddish-brown scarab beetle with short wing cases

Valgus hemipterus:
  colours: [black, white]
  regions: [eastern-north-america, europe, north-africa-middle-east]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: It stumbles over spring flowers and dead wood with a jerky walk. The female has a long spike at her tail. It is not a sting, but a drill for laying eggs in rotten wood.
    fr: Il avance par saccades sur les fleurs du printemps et le bois mort. La femelle porte une longue pointe à l'arrière. Ce n'est pas un dard, mais une tarière pour pondre dans le bois pourri.
    es: Camina a tropezones por las flores de primavera y la madera muerta. La hembra tiene una larga púa en la cola. No es un aguijón, sino un taladro para poner huevos en madera podrida.
    de: Ruckelnd stolpert er über Frühlingsblüten und Totholz. Das Weibchen trägt hinten einen langen Spieß. Das ist kein Giftstachel, sondern ein Bohrer, mit dem es Eier in morsches Holz legt.
  mark:
    en: Flat, short, pale-blotched black back; female has a tail spike
    fr: Dos noir plat et court, taché de clair ; femelle à pointe
    es: Dorso negro plano y corto con motas; hembra con púa trasera
    de: Flach, kurz, schwarz mit hellen Flecken; Weibchen mit Spitze
  look: small flat-backed black scarab with pale scaly patches and short wing cases

Xyloryctes:
  size: [22, 38]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]

Xyloryctes jamaicensis:
  regions: [eastern-north-america]

Xyloryctes thestalus:
  regions: [western-north-america, central-america]

Xylotrupes:
  size: [30, 70]
  colours: [black]
  regions: [southern-asia, australia]

Xylotrupes australicus:
  regions: [australia]

Xylotrupes socrates:
  regions: [southern-asia]
  look: large glossy dark brown rhinoceros beetle with two forked horns forming a pincer
