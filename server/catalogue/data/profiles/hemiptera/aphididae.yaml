# Model-written. See docs/catalogue.md.
Aphididae:
  name:
    en: Aphids
    fr: Pucerons
    es: Pulgones
    de: Blattläuse
  phrase:
    en: an aphid
    fr: un puceron
    es: un pulgón
    de: eine Blattlaus
  size: [1, 7]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows, woods]
  danger: harmless
  behaviour:
    en: They crowd on plants to drink sap, and some make leaves swell into hollow homes. In summer, mothers give birth without needing a male. Ants often guard them for their sweet honeydew.
    fr: Ils se serrent sur les plantes pour boire la sève, et certains font gonfler les feuilles en abris creux. L'été, les mères ont des petits sans mâle. Les fourmis les protègent souvent pour leur miellat.
    es: Se apiñan en las plantas para beber savia, y algunos hinchan las hojas para vivir dentro. En verano, las madres tienen crías sin macho. Las hormigas suelen cuidarlos por su dulce melaza.
    de: Sie drängen sich auf Pflanzen und trinken Saft, manche lassen Blätter zu hohlen Wohnungen anschwellen. Im Sommer bekommen die Mütter Junge ohne Männchen. Ameisen bewachen sie oft wegen ihres Honigtaus.
  look: tiny soft pear-shaped insects clustered on a stem, or their leaf galls

Aphis:
  phrase:
    en: an aphid
    fr: un puceron
    es: un pulgón
    de: eine Blattlaus
  size: [1, 3]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Aphis craccivora:
  name:
    fr: Puceron noir de la luzerne
    es: Pulgón negro de las leguminosas
  size: [1.4, 2.2]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: harmless
  look: shiny black aphids with whitish legs clustered on pea-family shoots

Aphis fabae:
  name:
    fr: Puceron noir de la fève
    es: Pulgón negro de las habas
  size: [1.5, 3]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  rarity: 1
  danger: harmless
  behaviour:
    en: It blackens the tips of beans, poppies and nasturtiums in summer. Ants stand guard and stroke it for drops of sweet honeydew.
    fr: En été, il noircit le bout des fèves, des coquelicots et des capucines. Les fourmis le gardent et le caressent pour obtenir du miellat sucré.
    es: En verano ennegrece los brotes de habas, amapolas y capuchinas. Las hormigas lo vigilan y lo acarician para obtener gotas de melaza.
    de: Im Sommer färbt sie die Spitzen von Bohnen, Mohn und Kapuzinerkresse schwarz. Ameisen bewachen und betrillern sie, um Honigtau zu bekommen.
  look: dense clusters of matt black aphids with white wax flecks on shoot tips

Aphis gossypii:
  name:
    fr: Puceron du cotonnier
    es: Pulgón del algodón
    de: Gurkenblattlaus
  size: [1, 2]
  colours: [green, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 1
  danger: harmless
  behaviour:
    en: It sucks sap under the leaves of cotton, melons and hundreds of other plants. In warm weather a newborn can be a mother within a week.
    fr: Il boit la sève sous les feuilles du coton, du melon et de centaines d'autres plantes. Par temps chaud, un nouveau-né peut être mère en une semaine.
    es: Chupa savia bajo las hojas del algodón, el melón y cientos de plantas más. Con calor, una recién nacida puede ser madre en una semana.
    de: Sie saugt unter den Blättern von Baumwolle, Melonen und Hunderten anderer Pflanzen. Bei Wärme kann ein Neugeborenes nach einer Woche selbst Mutter sein.
  look: tiny yellow to dark green aphids with black tail tubes under leaves

Aphis nerii:
  name:
    en: Oleander Aphid
    fr: Puceron du laurier-rose
    es: Pulgón de la adelfa
    de: Oleanderblattlaus
  phrase:
    en: an oleander aphid
    fr: un puceron du laurier-rose
    es: un pulgón de la adelfa
    de: eine Oleanderblattlaus
  size: [1.5, 2.6]
  colours: [yellow, orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: mild
  dangerNote:
    en: It cannot bite you, but it and the plants that it lives on are poisonous to eat. Wash your hands after touching either.
    fr: Il ne te piquera pas, mais lui et ses plantes sont toxiques à avaler. Lave-toi les mains après les avoir touchés.
    es: No te pica, pero él y las plantas donde vive son tóxicos si se comen. Lávate las manos después de tocarlos.
    de: Sie sticht dich nicht, aber sie und ihre Futterpflanzen sind beim Verschlucken giftig. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: These bright yellow aphids crowd on oleander and milkweed and store the plants' poison to put off birds. Nearly all are females that give birth to copies of themselves. When disturbed, a whole colony may kick at once.
    fr: Ces pucerons jaune vif se pressent sur les lauriers-roses et les asclépiades, dont ils stockent le poison contre les oiseaux. Presque tous sont des femelles qui donnent naissance à leurs copies. Dérangée, toute la colonie peut gigoter en même temps.
    es: Estos pulgones amarillos se amontonan en adelfas y algodoncillos y guardan su veneno para ahuyentar a las aves. Casi todos son hembras que paren copias de sí mismas. Si la molestan, toda la colonia puede patalear a la vez.
    de: Diese knallgelben Läuse drängen sich an Oleander und Seidenpflanzen und speichern deren Gift gegen Vögel. Fast alle sind Weibchen, die Kopien von sich gebären. Bei Störung zuckt oft die ganze Kolonie zugleich.
  mark:
    en: Bright yellow with black legs and two black tubes
    fr: Jaune vif, pattes noires et deux tubes noirs
    es: Amarillo vivo, con patas negras y dos tubitos negros
    de: Leuchtend gelb, schwarze Beine, zwei schwarze Röhrchen
  look: clusters of bright yellow aphids with black legs and tail tubes on stems

Aphis sambuci:
  name:
    en: Elder Aphid
    fr: Puceron noir du sureau
    es: Pulgón del saúco
    de: Schwarze Holunderblattlaus
  size: [2, 3.5]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  danger: harmless
  look: thick sleeves of dark grey aphids around elder stems

Aphis spiraecola:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: small bright yellow-green aphid with black tail tubes and black tail

Aploneura lentisci:
  regions: [europe, north-africa-middle-east, australia, new-zealand-pacific]

Baizongia pistaciae:
  name:
    en: Pistachio Horn Gall Aphid
  regions: [europe, north-africa-middle-east]

Brevicoryne brassicae:
  name:
    fr: Puceron cendré du chou
    es: Pulgón ceroso de la col
  size: [1.6, 2.6]
  colours: [grey, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Dusted with grey wax, it crowds on cabbages and their relatives. It stores their mustard flavour to give ladybirds a nasty surprise.
    fr: Poudré de cire grise, il envahit les choux et leurs cousins. Il stocke leur goût de moutarde pour faire une mauvaise surprise aux coccinelles.
    es: Cubierto de cera gris, se amontona en las coles y sus parientes. Guarda su sabor a mostaza para dar un disgusto a las mariquitas.
    de: Mit grauem Wachs bepudert, drängt sie sich an Kohl und dessen Verwandten. Sie speichert deren Senfschärfe als böse Überraschung für Marienkäfer.
  look: dense colonies of powdery grey-green aphids on cabbage leaves and stalks

Colopha ulmicola:
  regions: [eastern-north-america]

Cryptomyzus ribis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: delicate pale yellow-green aphid with long thin antennae and tail tubes

Eriosoma lanuginosum:
  regions: [europe, north-africa-middle-east]

Eucallipterus tiliae:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, new-zealand-pacific]
  look: yellow aphid with black side stripes, rows of black spots and dark-edged wings

Grylloprociphilus imbricator:
  size: [2, 5]
  colours: [white]
  regions: [eastern-north-america]
  rarity: 2
  danger: harmless
  behaviour:
    en: They cover beech twigs like snow as they sip sap. When disturbed, they all wave their woolly tails as if dancing.
    fr: Ils couvrent les rameaux de hêtre comme de la neige et boivent la sève. Dérangés, ils agitent tous leur plumet comme s'ils dansaient.
    es: Cubren las ramas del haya como nieve mientras chupan savia. Si los molestan, todos agitan su cola lanosa como si bailaran.
    de: Wie Schnee bedecken sie Buchenzweige und saugen Saft. Bei Störung schwenken alle ihre Wollschwänze, als würden sie tanzen.
  look: masses of fluffy white aphids waving wax plumes on a beech branch

Hamamelistes spinosus:
  regions: [eastern-north-america]

Hormaphis hamamelidis:
  size: [1, 2]
  colours: [green, red]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: In spring, one mother makes a witch-hazel leaf grow a pointed house around her, shaped like a witch's hat. Her daughters sip sap inside, then fly off to birch trees.
    fr: Au printemps, une mère fait pousser autour d'elle, sur une feuille d'hamamélis, une maison en chapeau de sorcière. Ses filles y boivent la sève, puis s'envolent vers les bouleaux.
    es: En primavera, una madre hace que una hoja de hamamelis forme a su alrededor una casa como un sombrero de bruja. Sus hijas chupan savia dentro y luego vuelan a los abedules.
    de: Im Frühling lässt eine Mutter auf einem Zaubernussblatt ein Haus um sich wachsen, spitz wie ein Hexenhut. Ihre Töchter saugen darin Saft und fliegen später zu Birken.
  mark:
    en: Pointed cones like witches' hats on top of a leaf
    fr: Cônes en chapeau de sorcière sur une feuille
    es: Conos como sombreros de bruja sobre una hoja
    de: Spitze Kegel wie Hexenhüte oben auf einem Blatt
  look: pointed green or red cone-shaped galls on top of witch-hazel leaves

Hyalopterus pruni:
  name:
    fr: Puceron farineux du prunier
    es: Pulgón harinoso del ciruelo
    de: Mehlige Pflaumenblattlaus
  size: [1.5, 2.6]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: harmless
  look: elongate pale green aphid dusted with white mealy wax

Longistigma caryae:
  regions: [eastern-north-america]
  look: very large grey aphid with black spots and long reddish and black legs

Macrosiphum euphorbiae:
  name:
    fr: Puceron vert et rose de la pomme de terre
    es: Pulgón verde de la patata
    de: Grünstreifige Kartoffelblattlaus
  size: [2, 4]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: harmless
  behaviour:
    en: This long-legged aphid feeds on potatoes, tomatoes and many garden flowers. When danger comes, it often just lets go and drops.
    fr: Ce puceron aux longues pattes vit sur les pommes de terre, les tomates et bien des fleurs. En cas de danger, il se laisse souvent tomber.
    es: Este pulgón patilargo se alimenta de papas, tomates y muchas flores. Ante el peligro, a menudo se suelta y se deja caer.
    de: Diese langbeinige Laus saugt an Kartoffeln, Tomaten und vielen Gartenblumen. Bei Gefahr lässt sie sich oft einfach fallen.
  look: elongated green or pink long-legged aphid with red eyes and long pale tail tubes

Macrosiphum rosae:
  name:
    fr: Puceron du rosier
    es: Pulgón del rosal
    de: Große Rosenblattlaus
  size: [2, 4]
  colours: [green, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 1
  danger: harmless
  behaviour:
    en: Green and pink ones sit side by side on rosebuds, sipping sap. Watch for a while and you may see a ladybird arrive for lunch.
    fr: 'Des verts et des roses boivent la sève côte à côte sur les boutons de rosier. Observe un moment : une coccinelle viendra peut-être déjeuner.'
    es: Verdes y rosados chupan savia juntos en los capullos del rosal. Observa un rato y quizá llegue una mariquita a comer.
    de: Grüne und rosafarbene saugen nebeneinander an Rosenknospen. Schau eine Weile zu, vielleicht kommt ein Marienkäfer zum Mittagessen.
  look: long-legged green or pink aphids with long black tail tubes on rosebuds

Melaphis rhois:
  size: [1, 2]
  colours: [green, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [hedges, scrub]
  danger: harmless
  behaviour:
    en: It makes sumac leaves grow hollow pouches, like small red tomatoes, full of aphids. In autumn their winged young fly off to live on moss.
    fr: Il fait pousser sur les feuilles de sumac des poches creuses, comme de petites tomates, pleines de pucerons. En automne, les ailés partent vivre sur la mousse.
    es: Hace que las hojas del zumaque formen bolsas huecas, como tomatitos, llenas de pulgones. En otoño, los alados se van a vivir al musgo.
    de: Sie lässt an Sumachblättern hohle Beutel wachsen, wie kleine Tomaten voller Läuse. Im Herbst fliegen die Geflügelten fort und leben auf Moos.
  mark:
    en: Green and red pouches hanging under sumac leaves
    fr: Poches vertes et rouges sous des feuilles de sumac
    es: Bolsas verdes y rojas bajo hojas de zumaque
    de: Grün-rote Beutel unter Sumachblättern
  look: swollen pale green and red pouch-like galls hanging under sumac leaves

Mordwilkoja vagabunda:
  regions: [western-north-america, eastern-north-america]

Myzus cerasi:
  name:
    fr: Puceron noir du cerisier
    es: Pulgón negro del cerezo
    de: Schwarze Kirschenblattlaus
  size: [1.5, 2.6]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: harmless
  look: glossy black aphids inside curled cherry leaves

Myzus persicae:
  name:
    en: Green Peach Aphid
    fr: Puceron vert du pêcher
    es: Pulgón verde del melocotonero
    de: Grüne Pfirsichblattlaus
  size: [1.2, 2.3]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields, orchards]
  rarity: 1
  behaviour:
    en: Its eggs spend the winter on peach trees. In summer it moves to potatoes, peppers and hundreds of other plants, carrying plant viruses with it.
    fr: Ses œufs passent l'hiver sur les pêchers. En été, il gagne les pommes de terre, les poivrons et des centaines d'autres plantes, et leur transmet des virus.
    es: Sus huevos pasan el invierno en los melocotoneros. En verano se muda a cientos de plantas, como el pimiento, y les transmite virus.
    de: Ihre Eier überwintern an Pfirsichbäumen. Im Sommer wechselt sie auf Kartoffeln, Paprika und Hunderte andere Pflanzen und überträgt dabei Pflanzenviren.
  look: tiny translucent pale yellow-green pear-shaped aphids on the underside of a leaf

Panaphis juglandis:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]

Pemphigus:
  size: [1.5, 3]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]

Pemphigus populicaulis:
  regions: [western-north-america, eastern-north-america]

Pemphigus populitransversus:
  regions: [western-north-america, eastern-north-america]

Pemphigus spyrothecae:
  regions: [western-north-america, europe]

Phyllaphis fagi:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  rarity: 2
  look: pale yellow-green aphid covered in fluffy bluish-white wax wool

Prociphilus tessellatus:
  regions: [eastern-north-america]
  look: plump grey aphid covered in white waxy squares and long woolly tufts

Shivaphis celti:
  regions: [western-north-america, eastern-north-america, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: tiny aphid covered in fluffy white wax, with banded antennae and dark-marked wings

Sipha maydis:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia]
  look: tiny shiny dark brown to black pear-shaped aphid with pale bristles

Tamalia coweni:
  regions: [western-north-america]

Tetraneura ulmi:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Thecabius populimonilis:
  regions: [western-north-america]

Tuberolachnus salignus:
  name:
    fr: Grand puceron du saule
    es: Pulgón gigante del sauce
    de: Große Weidenrindenlaus
  size: [4, 6]
  colours: [grey, brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: This giant aphid has a bump like a shark's fin on its back, and crowds on willow twigs. No male has ever been found.
    fr: Ce puceron géant a sur le dos une bosse en aileron de requin et se presse sur les rameaux de saule. On n'a jamais trouvé de mâle.
    es: Este pulgón gigante tiene en el dorso un bulto como una aleta de tiburón y se apiña en ramas de sauce. Nunca se ha encontrado un macho.
    de: Diese Riesenblattlaus hat einen Höcker wie eine Haiflosse und drängt sich auf Weidenzweigen. Ein Männchen hat man noch nie gefunden.
  mark:
    en: A spike like a shark's fin on the back
    fr: Une pointe en aileron de requin sur le dos
    es: Una punta como aleta de tiburón en el dorso
    de: Ein Zacken wie eine Haiflosse auf dem Rücken
  look: large grey-brown black-dotted aphid with a shark-fin spike on its back, on willow
