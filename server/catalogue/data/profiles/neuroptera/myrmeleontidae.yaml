# Model-written. See docs/catalogue.md.
Myrmeleontidae:
  name:
    en: Antlions and owlflies
    fr: Fourmilions et ascalaphes
    es: Hormigas león y ascaláfidos
    de: Ameisenjungfern und Schmetterlingshafte
  phrase:
    en: an antlion or owlfly
    fr: un fourmilion ou un ascalaphe
    es: una hormiga león o un ascaláfido
    de: eine Ameisenjungfer oder ein Schmetterlingshaft
  size: [18, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [sandy-ground, dry-grassland]
  danger: mild
  dangerNote:
    en: The adult cannot sting, but the larva may nip if you pick it up. Wash the spot if it does.
    fr: L'adulte ne pique pas, mais la larve peut mordre si tu la prends. Dans ce cas, lave l'endroit.
    es: El adulto no pica, pero la larva puede morder si la levantas. Si ocurre, lava la zona.
    de: Das erwachsene Tier sticht nicht, aber die Larve kann zwicken, wenn du sie aufhebst. Wasch dann die Stelle.
  adultDanger: harmless
  behaviour:
    en: The adults look like dragonflies with club-tipped feelers and like warm, dry places. Their larvae lie in wait for insects with huge open jaws. Some dig slippery pits in sand to trap ants.
    fr: Les adultes, pareils à des libellules aux antennes en massue, aiment les lieux chauds et secs. Leurs larves guettent les insectes, mâchoires grandes ouvertes. Certaines creusent des entonnoirs de sable pour piéger les fourmis.
    es: Los adultos parecen libélulas con antenas en maza y prefieren lugares cálidos y secos. Sus larvas acechan insectos con las enormes mandíbulas abiertas. Algunas cavan embudos en la arena para atrapar hormigas.
    de: Die Erwachsenen ähneln Libellen mit Keulenfühlern und mögen warme, trockene Orte. Ihre Larven lauern mit riesigen offenen Kiefern auf Insekten. Manche graben Sandtrichter als Ameisenfallen.
  look: damselfly-like insect with clubbed antennae and long net-veined, often spotted wings
  larvaLook: plump bristly sand-coloured larva with a flat head and huge sickle jaws

Ascaloptynx appendiculata:
  regions: [western-north-america, eastern-north-america]
  look: slender brown owlfly with long knobbed antennae and dark-edged narrow wings

Brachynemurus abdominalis:
  regions: [western-north-america, eastern-north-america]
  look: slender yellowish-brown antlion with very long abdomen and finely speckled wings

Creoleon lugdunensis:
  regions: [europe, north-africa-middle-east]

Dendroleon obsoletus:
  regions: [eastern-north-america]
  look: antlion with clear wings boldly marked by dark brown round blotches

Distoleon tetragrammicus:
  regions: [europe, north-africa-middle-east]
  look: large antlion with yellow-marked dark abdomen and scattered brown wing spots

Euptilon ornatum:
  regions: [eastern-north-america]
  look: grey hairy-legged antlion with dark lengthwise streaks on its wings

Euroleon nostras:
  name:
    en: Spotted-winged Antlion
    fr: Fourmilion parisien
    de: Geflecktflügelige Ameisenjungfer
  size: [25, 32]
  colours: [brown, grey]
  regions: [europe]
  look: grey-brown antlion with several dark spots on clear wings and short clubbed antennae

Glenurus gratus:
  regions: [eastern-north-america]

Hagenomyia tristis:
  regions: [sub-saharan-africa]
  look: slender dark antlion with long antennae and shimmering wings with white tip spots

Libelloides:
  size: [17, 25]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]

Libelloides baeticus:
  regions: [europe]

Libelloides coccajus:
  name:
    fr: Ascalaphe soufré
  size: [18, 25]
  colours: [black, yellow]
  regions: [europe]
  habitats: [dry-grassland, meadows]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: It looks half butterfly and half dragonfly, with yellow patches and long clubbed antennae. It catches flies over sunny slopes in spring, and lands when a cloud passes.
    fr: Mi-papillon, mi-libellule, il a des taches jaunes et de longues antennes en massue. Il chasse les mouches sur les coteaux au printemps et se pose dès qu'un nuage passe.
    es: Parece mitad mariposa y mitad libélula, con manchas amarillas y largas antenas en maza. Caza moscas en laderas soleadas en primavera y se posa si pasa una nube.
    de: Er wirkt halb wie ein Falter, halb wie eine Libelle, mit gelben Flecken und langen Keulenfühlern. Im Frühling jagt er über sonnigen Hängen Fliegen und landet, sobald eine Wolke kommt.
  mark:
    en: Long knobbed feelers, yellow or white patches on the wings
    fr: Longues antennes à bouton, ailes tachées de jaune ou de blanc
    es: Largas antenas con botón, alas con amarillo o blanco
    de: Lange Knopffühler, gelbe oder weiße Flügelflecken
  look: furry black insect with yellow or white and black wings and long knobbed antennae

Libelloides ictericus:
  regions: [europe, north-africa-middle-east]

Libelloides lacteus:
  regions: [europe, north-africa-middle-east]

Libelloides longicornis:
  regions: [europe]
  look: furry black owlfly with yellow-veined wings, black hindwing crescents and long clubbed antennae

Libelloides macaronius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: furry black owlfly with bright yellow black-blotched wings and long clubbed antennae

Macronemurus appendiculatus:
  regions: [europe, north-africa-middle-east]

Megistopus flavicornis:
  regions: [europe, north-africa-middle-east]

Myrmecaelurus trigrammus:
  regions: [europe, north-africa-middle-east, northern-asia]

Myrmeleon formicarius:
  name:
    en: Common Antlion
    fr: Fourmilion commun
    es: Hormiga león común
  size: [28, 38]
  colours: [grey, black]
  regions: [europe, northern-asia]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The larva digs a pit in dry sand and flicks grains at ants until they slide into its jaws. It later becomes a gentle, gauzy-winged night flier.
    fr: La larve creuse un entonnoir dans le sable sec et bombarde les fourmis jusqu'à ce qu'elles glissent dans ses mâchoires. Elle devient ensuite un frêle insecte nocturne aux ailes de gaze.
    es: La larva cava un embudo en la arena seca y lanza granos a las hormigas hasta que resbalan a sus mandíbulas. Después se convierte en un frágil volador nocturno.
    de: Die Larve gräbt einen Trichter in trockenen Sand und bewirft Ameisen, bis sie in ihre Zangen rutschen. Später wird sie zu einem zarten Nachtflieger.
  look: dark grey antlion with unspotted clear wings and short clubbed antennae

Palpares libelluloides:
  name:
    fr: Grand fourmilion
  size: [45, 65]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east]
  look: huge antlion with broad yellowish wings heavily blotched brown and a striped yellow body

Synclisis baetica:
  regions: [europe, north-africa-middle-east]

Ululodes:
  size: [20, 32]
  regions: [western-north-america, eastern-north-america, central-america]

Ululodes macleayanus:
  regions: [eastern-north-america, central-america]

Ululodes quadripunctatus:
  regions: [eastern-north-america]
  look: grey-brown owlfly with split eyes, long knobbed antennae and often dark hindwing spots

Vella:
  size: [40, 60]
  regions: [western-north-america, eastern-north-america, central-america]

Vella americana:
  regions: [eastern-north-america]

Vella fallax:
  regions: [western-north-america, eastern-north-america, central-america]
  look: very large hairy grey antlion with long finely mottled wings
