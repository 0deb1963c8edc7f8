# Model-written. See docs/catalogue.md.
Rhyparochromidae:
  name:
    en: Dirt-coloured seed bugs
    fr: Rhyparochromidés
    es: Riparocrómidos
    de: Rhyparochromiden
  phrase:
    en: a ground bug
    fr: une punaise des graines
    es: una chinche de las semillas
    de: eine Bodenwanze
  size: [3, 12]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, under-stones, woods]
  danger: harmless
  behaviour:
    en: These earth-coloured bugs mostly scurry among dead leaves looking for fallen seeds. Some carry a seed off on the tip of their beak to drink it in peace.
    fr: Ces punaises couleur de terre courent surtout parmi les feuilles mortes à la recherche de graines. Certaines en emportent une au bout de leur rostre pour la boire tranquillement.
    es: Estas chinches de color tierra suelen correr entre la hojarasca buscando semillas caídas. Algunas se llevan una en la punta del pico para sorberla en paz.
    de: Diese erdfarbenen Wanzen suchen meist im Laub nach herabgefallenen Samen. Manche tragen einen Samen an der Rüsselspitze fort, um ihn in Ruhe auszusaugen.
  look: small oblong brown and black ground bug with thickened front thighs

Aellopus atratus:
  regions: [europe, north-africa-middle-east]
  look: flat oval dull black ground bug with black legs and antennae

Aphanus rolandri:
  regions: [europe, north-africa-middle-east]
  look: matt black ground bug with a single orange spot near its wingtips

Beosus:
  size: [6, 8]
  regions: [europe, north-africa-middle-east]

Beosus maritimus:
  regions: [europe, north-africa-middle-east]
  look: slim tan and black ground bug with white spots near its wingtips

Beosus quadripunctatus:
  regions: [europe, north-africa-middle-east]

Cnemodus mavortius:
  regions: [eastern-north-america]
  look: slender dark ant-like seed bug with pinched thorax and long orange legs

Dieuches notatus:
  regions: [australia, new-zealand-pacific]

Drymus:
  size: [3.5, 5.5]
  regions: [europe, northern-asia]

Drymus brunneus:
  regions: [europe, northern-asia]
  look: small pear-shaped brown ground bug with dark head and a pale wing spot

Drymus sylvaticus:
  regions: [europe, northern-asia]

Eremocoris:
  size: [5, 8]
  regions: [europe, north-africa-middle-east, northern-asia]

Eremocoris abietis:
  regions: [europe, northern-asia]

Eremocoris fenestratus:
  regions: [europe, north-africa-middle-east]
  look: dark brown ground bug with pale wing bases and two white wingtip spots

Gastrodes:
  size: [5, 8]
  regions: [europe, northern-asia]

Gastrodes abietum:
  regions: [europe]
  look: very flat pear-shaped brown bug with black head and pale-edged thorax

Gastrodes grossipes:
  regions: [europe, northern-asia]
  look: flat pear-shaped chestnut bug with black head and swollen front thighs

Heraeus plebejus:
  regions: [eastern-north-america]
  look: small slender brown seed bug with necked dark head and pale legs

Horridipamera nietneri:
  regions: [southern-asia, australia]

Megalonotus praetextatus:
  regions: [europe, north-africa-middle-east]
  look: glossy black ground bug with pale dark-banded wings and orange legs

Megalonotus sabulicola:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small bristly ground bug with black thorax, mottled brown wings and yellowish shins

Metochus:
  size: [10, 13]
  regions: [northern-asia, southern-asia]

Metochus abbreviatus:
  regions: [northern-asia, southern-asia]

Metochus hainanensis:
  regions: [southern-asia]

Myodocha serripes:
  size: [8, 10]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Its head sits on a neck so long that it looks like a tiny giraffe. It hunts for seeds on the ground and is fond of those on strawberries. At night it comes to lights.
    fr: Sa tête est perchée sur un cou si long qu'on dirait une girafe miniature. Elle cherche des graines au sol et raffole de celles des fraises. La nuit, elle vient aux lumières.
    es: Tiene un cuello tan largo que parece una jirafa diminuta. Busca semillas por el suelo y le encantan las de las fresas. De noche acude a las luces.
    de: Ihr Kopf sitzt auf einem so langen Hals, dass sie wie eine Minigiraffe aussieht. Sie sucht am Boden nach Samen und mag besonders die von Erdbeeren. Nachts kommt sie ans Licht.
  mark:
    en: A tiny head on a very long, thin neck
    fr: Une petite tête sur un très long cou fin
    es: Una cabecita sobre un cuello muy largo y fino
    de: Ein winziger Kopf auf sehr langem, dünnem Hals
  look: slender brown bug with a tiny black head on a very long neck

Naphius apicalis:
  regions: [sub-saharan-africa]

Neopamera:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Neopamera albocincta:
  regions: [eastern-north-america, central-america, south-america]

Neopamera bilobata:
  regions: [eastern-north-america, central-america, south-america]
  look: slender seed bug with dark pinched thorax and pale wings barred dark brown

Ozophora picturata:
  regions: [eastern-north-america]
  look: slim mottled brown seed bug with pale legs and white-banded antennae

Panaorus csikii:
  regions: [northern-asia]

Paromius gracilis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Paromius longulus:
  regions: [eastern-north-america, central-america, south-america]
  look: long narrow tan seed bug with darker pinched thorax and thick front thighs

Peritrechus gracilicornis:
  regions: [europe, north-africa-middle-east]

Pseudopachybrachius basalis:
  regions: [eastern-north-america]
  look: small seed bug with dark two-lobed thorax and speckled brown wings

Pseudopachybrachius vinctus:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny seed bug with black head and thorax and pale straw wings

Pseudopamera nitidula:
  regions: [western-north-america, central-america]

Pterotmetus staphyliniformis:
  regions: [europe, northern-asia]
  look: narrow black ground bug with very short orange-brown wings, resembling a rove beetle

Ptochiomera nodosa:
  regions: [eastern-north-america]

Raglius:
  size: [5, 7]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]

Raglius alboacuminatus:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: black and brown ground bug with three white spots at its rear

Raglius confusus:
  regions: [europe, north-africa-middle-east]

Rhyparochromus pini:
  regions: [europe, northern-asia]
  look: black ground bug with grey-brown wings bearing two black diamond spots

Rhyparochromus vulgaris:
  size: [7, 8]
  colours: [brown, black, white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [dry-grassland, under-stones, woods]
  danger: harmless
  behaviour:
    en: This quick runner searches for fallen seeds at the edges of woods and gardens. It seldom sits still in the open. In autumn, groups squeeze under bark or into woodpiles for the winter.
    fr: Cette coureuse cherche des graines tombées en lisière des bois et dans les jardins. Elle reste rarement à découvert. En automne, des groupes se glissent sous l'écorce ou dans les tas de bois pour l'hiver.
    es: Esta veloz corredora busca semillas caídas en jardines y bordes de bosque. Rara vez se queda quieta al descubierto. En otoño se mete en grupo bajo la corteza o entre la leña para invernar.
    de: Diese flinke Läuferin sucht an Waldrändern und in Gärten nach Samen. Im Freien sitzt sie selten still. Im Herbst zwängen sich Gruppen zum Überwintern unter Rinde oder in Holzstapel.
  mark:
    en: Tan wings with black patches and a white tail spot
    fr: Ailes beiges à taches noires, point blanc au bout
    es: Alas canela con manchas negras y punto blanco al final
    de: Hellbraune Flügel, schwarze Flecken, weißer Endfleck
  look: black and tan ground bug with black wing patches and a white tail spot

Scolopostethus:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Scolopostethus pictus:
  regions: [europe, north-africa-middle-east]
  look: small black, cream and brown ground bug with entirely orange antennae

Scolopostethus thomsoni:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: tiny brown, black and cream ground bug with dark-tipped antennae and often short wings

Sphragisticus nebulosus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small ground bug with black head and pale tan wings clouded with dark specks

Xanthochilus:
  size: [5, 8]
  regions: [western-north-america, europe, north-africa-middle-east]

Xanthochilus quadratus:
  regions: [europe, north-africa-middle-east]

Xanthochilus saturnius:
  regions: [western-north-america, europe, north-africa-middle-east]
