# Model-written. See docs/catalogue.md.
Aphrophoridae:
  name:
    en: Spittlebugs
    fr: Aphrophores
    es: Salivazos
    de: Schaumzikaden
  phrase:
    en: a spittlebug
    fr: un cercope
    es: un salivazo
    de: eine Schaumzikade
  size: [5, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Young spittlebugs suck sap inside a blob of foam that they whip up themselves. Look for the froth on stems and twigs. The adults leave it behind and escape danger with huge jumps.
    fr: Les larves sucent la sève, cachées dans une mousse qu'elles fabriquent elles-mêmes. Cherche ces « crachats de coucou » sur les tiges. Les adultes, eux, échappent au danger par des bonds énormes.
    es: Las crías chupan savia dentro de una espuma que fabrican ellas mismas. Búscala en tallos y ramitas. Los adultos la abandonan y huyen del peligro con saltos enormes.
    de: Die Larven saugen Pflanzensaft in einem Schaumnest, das sie selbst aufblasen. Such den „Kuckucksspeichel“ an Stängeln und Zweigen. Die erwachsenen Tiere retten sich mit riesigen Sprüngen.
  look: small brown hopper with a blunt head and wings held like a roof
  larvaLook: blob of white spit-like froth on a plant stem hiding a soft nymph

Aphrophora:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Aphrophora alni:
  name:
    en: European Alder Spittlebug
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: grey-brown froghopper with two whitish patches along the edge of each wing

Aphrophora cribrata:
  regions: [eastern-north-america]
  look: mottled brown and cream pitted spittlebug with a pointed flattened head

Aphrophora saratogensis:
  regions: [eastern-north-america]
  look: tan-brown spittlebug with a white arrow-like stripe on head and thorax

Bathyllus albicinctus:
  regions: [australia]

Cephisus siccifolius:
  regions: [south-america]

Clovia conifera:
  regions: [southern-asia]

Lepyronia:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Lepyronia coleoptrata:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: rounded grey-tan froghopper with a dark brown V on each domed wing

Lepyronia gibbosa:
  regions: [western-north-america, eastern-north-america]
  look: squat humped grey-tan spittlebug with faint dark V-shaped wing markings

Lepyronia quadrangularis:
  regions: [western-north-america, eastern-north-america]
  look: squat brown spittlebug with dark diagonal bands forming a diamond on its back

Philaenus spumarius:
  name:
    fr: Cercope des prés
  size: [5, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: The blobs of froth on meadow plants in spring often hide this insect's young, sipping sap. The adult is a champion jumper. It can leap a hundred times its own length.
    fr: 'Au printemps, les « crachats de coucou » des prés cachent souvent ses larves, occupées à boire la sève. L''adulte est un champion du saut : il bondit à cent fois sa longueur.'
    es: 'La espuma que ves en primavera en las plantas del prado suele esconder a sus crías, que beben savia. El adulto es un campeón de salto: brinca cien veces su propio largo.'
    de: Im „Kuckucksspeichel“ auf Frühlingswiesen stecken oft ihre Larven und trinken Pflanzensaft. Die erwachsene Zikade ist eine Meisterspringerin. Sie schafft das Hundertfache ihrer Länge.
  mark:
    en: Blunt frog-like face and wings held like a roof
    fr: Face ronde de grenouille, ailes en toit
    es: Cara roma de rana y alas en tejado
    de: Stumpfes Froschgesicht, Flügel wie ein Dach
  look: small blunt frog-faced hopper, mottled brown, straw or black and white
  forms:
    mottled form: small blunt frog-faced hopper mottled brown with pale patches along the wing edges
    pale form: small blunt plain straw-coloured hopper with a broad head and roof-like wings
    dark form: small blunt blackish hopper with a cream head or whitish wing edge marks
  larvaLook: blob of white froth on a meadow plant hiding a pale green nymph

Philagra parva:
  regions: [australia]
