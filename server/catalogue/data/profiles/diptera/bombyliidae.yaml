# Model-written. See docs/catalogue.md.
Bombyliidae:
  name:
    en: Bee flies
    fr: Bombyles
    es: Moscas abeja
    de: Wollschweber
  phrase:
    en: a bee fly
    fr: un bombyle
    es: una mosca abeja
    de: ein Wollschweber
  size: [5, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [dry-grassland, sandy-ground, meadows]
  danger: harmless
  dangerNote:
    en: It may look like a bee, but it cannot sting or bite.
    fr: Cette mouche ressemble parfois à une abeille, mais elle ne pique pas et ne mord pas.
    es: Puede parecer una abeja, pero no pica ni muerde.
    de: Diese Fliege sieht vielleicht wie eine Biene aus, kann aber weder stechen noch beißen.
  behaviour:
    en: Furry bee flies hover at flowers and bask on bare, sunny ground. Many females flick their eggs towards the burrows of bees or other insects. The larvae then feed on the young inside.
    fr: Les bombyles, tout velus, font du surplace devant les fleurs et se chauffent sur le sol nu. Beaucoup de femelles lancent leurs œufs vers les terriers d'abeilles ou d'autres insectes. Leurs larves y mangent ensuite les petits.
    es: Las peludas moscas abeja vuelan quietas ante las flores y toman el sol en el suelo desnudo. Muchas hembras lanzan sus huevos hacia los nidos de abejas u otros insectos. Sus larvas se comen luego a las crías.
    de: Die pelzigen Wollschweber stehen vor Blüten in der Luft und sonnen sich auf kahlem Boden. Viele Weibchen schleudern ihre Eier zu den Nestern von Bienen oder anderen Insekten. Die Larven fressen dann deren Brut.
  look: round furry fly with spread, often dark-patterned wings, sometimes with a long straight proboscis

Anthrax:
  size: [6, 14]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia]

Anthrax anthrax:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black bee fly with mostly black wings, clear tips and white abdominal flecks

Anthrax georgicus:
  regions: [western-north-america, eastern-north-america, central-america]

Anthrax irroratus:
  regions: [western-north-america, eastern-north-america, central-america]

Anthrax maculatus:
  regions: [australia]

Bombomyia discoidea:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Bombylella atra:
  name:
    fr: null
  regions: [europe, north-africa-middle-east]

Bombylius:
  size: [6, 16]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Bombylius cruciatus:
  regions: [europe, north-africa-middle-east]

Bombylius discolor:
  regions: [europe, north-africa-middle-east]
  look: furry tawny bee fly with a black rear, spotted wings and long proboscis

Bombylius major:
  name:
    fr: Grand bombyle
  size: [8, 14]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, meadows, woods]
  danger: harmless
  behaviour:
    en: In spring this ball of fluff hovers at primroses, drinking through a tongue like a straw. The female coats her eggs in dust and flicks them at the burrows of mining bees.
    fr: Au printemps, cette boule de poils plane devant les primevères et boit avec sa trompe comme avec une paille. La femelle enrobe ses œufs de poussière et les lance vers les terriers d'abeilles.
    es: En primavera, esta bolita de pelo flota ante las prímulas y bebe con su larga trompa. La hembra reboza sus huevos en polvo y los lanza a los túneles de las abejas mineras.
    de: Im Frühling schwebt diese Fellkugel vor Schlüsselblumen und trinkt wie durch einen Strohhalm. Das Weibchen paniert seine Eier mit Staub und schleudert sie zu den Nestern von Sandbienen.
  mark:
    en: Long straight beak and a dark front edge on wings
    fr: Longue trompe droite, ailes à bord avant sombre
    es: Trompa larga y recta, alas con borde delantero oscuro
    de: Langer gerader Rüssel, Flügel mit dunklem Vorderrand
  look: round furry brown fly with long straight proboscis and dark front edges to the wings

Bombylius medius:
  regions: [europe, north-africa-middle-east]

Bombylius mexicanus:
  regions: [eastern-north-america, central-america]

Bombylius pygmaeus:
  regions: [western-north-america, eastern-north-america]
  look: small furry bee fly with dark-based spotted wings and a long proboscis

Chrysanthrax cypris:
  regions: [eastern-north-america]

Conophorus fenestratus:
  regions: [western-north-america]

Exoprosopa:
  size: [9, 18]
  regions: [western-north-america, eastern-north-america]

Exoprosopa decora:
  regions: [eastern-north-america]
  look: brown bee fly with broad dark wing bands and a white-marked abdomen

Exoprosopa dorcadion:
  regions: [western-north-america, eastern-north-america]

Exoprosopa fascipennis:
  regions: [eastern-north-america]

Hemipenthes:
  size: [6, 14]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Hemipenthes celeris:
  regions: [western-north-america, central-america]

Hemipenthes jaennickeana:
  regions: [western-north-america, central-america]

Hemipenthes maura:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, northern-asia]

Hemipenthes morio:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black bee fly with wings sharply divided into black base and clear tip

Hemipenthes morioides:
  regions: [western-north-america, eastern-north-america]

Hemipenthes sinuosa:
  regions: [western-north-america, eastern-north-america, central-america]
  look: dark bee fly with black wings ending in a wavy-edged clear border

Hemipenthes velutina:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, northern-asia]

Lepidophora:
  size: [10, 16]
  regions: [eastern-north-america, central-america]

Lepidophora lepidocera:
  regions: [eastern-north-america]

Lepidophora lutea:
  regions: [eastern-north-america]
  look: hunchbacked bee fly with yellow-scaled abdomen, thick antennae and a fringed tail

Lepidophora vetusta:
  regions: [central-america]

Ligyra:
  size: [13, 22]
  regions: [western-north-america, northern-asia, southern-asia]

Ligyra gazophylax:
  regions: [western-north-america]

Ligyra tantalus:
  regions: [northern-asia, southern-asia]

Lomatia lateralis:
  regions: [europe, north-africa-middle-east]

Poecilanthrax:
  size: [9, 16]
  regions: [western-north-america, eastern-north-america, central-america]

Poecilanthrax arethusa:
  regions: [western-north-america, eastern-north-america, central-america]

Poecilanthrax lucifer:
  size: [10, 16]
  colours: [brown, orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: This bee fly with smoky wings sips from daisies in late summer and autumn. Its larvae grow inside caterpillars such as armyworms.
    fr: Ce bombyle aux ailes enfumées butine les marguerites en fin d'été et en automne. Ses larves grandissent dans des chenilles de noctuelles.
    es: Esta mosca abeja de alas ahumadas liba en margaritas a finales del verano y en otoño. Sus larvas crecen dentro de orugas como el gusano cogollero.
    de: Dieser Wollschweber mit rauchigen Flügeln saugt im Spätsommer und Herbst an Korbblüten. Seine Larven wachsen in Raupen von Eulenfaltern.
  mark:
    en: Smoky brown wings and an orange and black banded rear
    fr: Ailes brun fumé, arrière rayé orange et noir
    es: Alas pardas ahumadas, abdomen a bandas naranjas y negras
    de: Rauchbraune Flügel, orange-schwarz gebänderter Hinterleib
  look: bee fly with orange and black banded abdomen and smoky brown wings held swept back

Poecilanthrax tegminipennis:
  regions: [western-north-america, eastern-north-america]
  look: large tawny bee fly with evenly smoky brown outspread wings

Sparnopolius confusus:
  regions: [western-north-america, eastern-north-america]
  look: small golden furry bee fly with clear wings and a straight proboscis

Systoechus ctenopterus:
  regions: [europe, north-africa-middle-east, northern-asia]

Villa:
  size: [9, 17]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Villa fulviana:
  regions: [western-north-america, eastern-north-america]

Villa hottentotta:
  regions: [europe, north-africa-middle-east, northern-asia]

Villa lateralis:
  regions: [western-north-america, eastern-north-america]
  look: blunt clear-winged bee fly with yellowish side fur and a pale-banded black abdomen

Xenox tigrinus:
  size: [12, 19]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: Its wings look like stained glass in black and clear. It hovers around wooden porches looking for carpenter bee holes, where its larvae will eat the young bees.
    fr: Ses ailes ressemblent à un vitrail noir et transparent. Cette mouche inspecte les vérandas en bois à la recherche de trous d'abeilles charpentières, dont ses larves mangeront les petits.
    es: Sus alas parecen una vidriera negra y transparente. Ronda los porches de madera buscando agujeros de abeja carpintera, donde sus larvas se comerán a las crías.
    de: Ihre Flügel sehen aus wie ein schwarz gemustertes Kirchenfenster. An Holzveranden sucht sie die Löcher von Holzbienen, deren Brut ihre Larven fressen.
  mark:
    en: Clear wings with a bold black net pattern
    fr: Ailes claires à gros filet noir
    es: Alas transparentes con una red negra marcada
    de: Klare Flügel mit kräftigem schwarzem Netzmuster
  look: large black fly with white abdominal spots and clear wings heavily patterned with black
