# Model-written. See docs/catalogue.md.
Corydiidae:
  name:
    en: Sand cockroaches
    fr: Blattes des sables
    es: Cucarachas de arena
    de: Sandschaben
  phrase:
    en: a sand cockroach
    fr: une blatte des sables
    es: una cucaracha de arena
    de: eine Sandschabe
  size: [15, 40]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [deserts, sandy-ground, woods]
  danger: harmless
  behaviour:
    en: They burrow in sand, dust or dead leaves and eat plant scraps. In many kinds only the males have wings. Some desert ones can draw water straight from the air.
    fr: Elles fouissent le sable, la poussière ou les feuilles mortes et mangent des débris végétaux. Souvent, seuls les mâles ont des ailes. Certaines, au désert, tirent leur eau de l'air.
    es: Se entierran en arena, polvo u hojarasca y comen restos de plantas. En muchas, solo los machos tienen alas. Algunas del desierto sacan agua del propio aire.
    de: Sie wühlen in Sand, Staub oder Laub und fressen Pflanzenreste. Bei vielen Arten haben nur die Männchen Flügel. Manche Wüstenbewohner ziehen Wasser direkt aus der Luft.
  look: rounded, hairy-edged cockroach, sandy brown or black, sometimes with white spots

Arenivaga bolliana:
  look: flat oval cockroach with mottled grey-brown wings and a pale-fronted hairy shield

Homoeogamia mexicana:
  regions: [central-america]

Polyphaga aegyptiaca:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: round domed wingless blackish cockroach, or dark-winged with a cream-edged shield

Therea petiveriana:
  regions: [southern-asia]
  look: round velvety black cockroach with seven bold white spots
