# Model-written. See docs/catalogue.md.
Muscidae:
  name:
    en: House flies and their relatives
    fr: Mouches domestiques et apparentées
    es: Moscas domésticas y afines
    de: Echte Fliegen
  phrase:
    en: a house fly or a relative
    fr: une mouche
    es: una mosca
    de: eine Echte Fliege
  size: [3, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [towns, pastures, gardens]
  danger: mild
  dangerNote:
    en: It does not bite, but may bring germs from dung or rotting things. Keep it off food and wash your hands after touching it.
    fr: Elle ne pique pas, mais peut apporter des microbes venus du fumier ou des déchets. Éloigne-la des aliments et lave-toi les mains si tu l'as touchée.
    es: No pica, pero puede traer microbios del estiércol o la basura. Apártala de la comida y lávate las manos si la tocas.
    de: Sie sticht nicht, kann aber Keime aus Mist oder Abfall mitbringen. Halte sie vom Essen fern und wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Most of these flies mop up liquid food with a mouth like a sponge. You meet them on flowers, fences and farm animals, and their larvae often grow in dung or compost. They taste things with their feet.
    fr: La plupart de ces mouches épongent leur nourriture liquide avec leur trompe. On les voit sur les fleurs, les clôtures et le bétail, et leurs larves grandissent souvent dans le fumier ou le compost. Elles goûtent avec leurs pattes.
    es: Casi todas estas moscas absorben líquidos con una boca como una esponja. Se ven en flores, cercas y ganado, y sus larvas suelen crecer en estiércol o compost. Prueban la comida con las patas.
    de: Die meisten dieser Fliegen tupfen flüssige Nahrung mit einem Schwammrüssel auf. Du triffst sie auf Blüten, Zäunen und Vieh, und ihre Larven wachsen oft in Mist oder Kompost. Sie schmecken mit den Füßen.
  look: medium-sized bristly grey or black fly with red-brown eyes and a striped thorax

Atherigona reversura:
  look: tiny fly with angular head, grey thorax and yellow abdomen with paired dark spots

Coenosia tigrina:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: bristly grey fly with paired dark abdominal spots and reddish shins

Eudasyphora:
  size: [6, 9]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Eudasyphora cyanella:
  regions: [europe]
  look: metallic green to bronze fly with two dark stripes on its white-dusted front thorax

Eudasyphora cyanicolor:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: dark metallic blue fly with a whitish dusted stripe behind its head

Graphomya maculata:
  look: fly with bold black and white thorax stripes and spotted grey or orange abdomen

Mesembrina:
  size: [9, 18]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Mesembrina latreillii:
  regions: [western-north-america, eastern-north-america]
  look: stout glossy black fly with bright orange wing bases

Mesembrina meridiana:
  name:
    fr: Mésembrine de midi
    de: Rinderfliege
  size: [9, 13]
  colours: [black, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [pastures, hedges]
  danger: mild
  behaviour:
    en: This big black fly with orange wing bases basks on fences near cattle. The female lays just one large egg at a time, in a fresh cowpat.
    fr: Cette grosse mouche noire, orange à la base des ailes, se chauffe sur les clôtures près des vaches. La femelle ne pond qu'un gros œuf à la fois, dans une bouse fraîche.
    es: Esta gran mosca negra, con la base de las alas naranja, toma el sol en cercas junto al ganado. La hembra pone un solo huevo grande cada vez, en una boñiga fresca.
    de: Diese große schwarze Fliege mit orangen Flügelwurzeln sonnt sich auf Zäunen bei Rindern. Das Weibchen legt immer nur ein großes Ei in einen frischen Kuhfladen.
  mark:
    en: Shiny black, with orange where the wings begin
    fr: Noir brillant, base des ailes orange
    es: Negra brillante, con la base de las alas naranja
    de: Glänzend schwarz mit orangem Flügelansatz
  look: large glossy black fly with orange wing bases and golden cheeks

Mesembrina mystacea:
  regions: [europe, northern-asia]
  look: furry bumblebee-like black fly with golden thorax, whitish tail and orange wing bases

Musca:
  size: [5, 8]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Musca autumnalis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: housefly with striped grey thorax and orange or grey abdomen with black centre line

Musca domestica:
  name:
    fr: Mouche domestique
    es: Mosca doméstica
  size: [6, 8]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens, pastures]
  danger: mild
  behaviour:
    en: The house fly has followed people all over the world. It cannot chew, so it dribbles on food and mops it up. It sees so fast that your hand seems to move in slow motion.
    fr: La mouche domestique a suivi les humains partout dans le monde. Incapable de mâcher, elle bave sur sa nourriture, puis l'éponge. Elle voit si vite que ta main lui semble bouger au ralenti.
    es: La mosca doméstica ha seguido a la gente por todo el mundo. No puede masticar, así que moja la comida con saliva y la absorbe. Ve tan rápido que tu mano le parece ir a cámara lenta.
    de: Die Stubenfliege ist den Menschen in alle Welt gefolgt. Kauen kann sie nicht, also speichelt sie ihr Futter ein und tupft es auf. Sie sieht so schnell, dass deine Hand für sie in Zeitlupe kommt.
  mark:
    en: Four dark back stripes and yellowish sides
    fr: Quatre rayures sombres sur le dos, flancs jaunâtres
    es: Cuatro rayas oscuras en el dorso y lados amarillentos
    de: Vier dunkle Rückenstreifen, gelbliche Seiten
  look: grey fly with four dark thorax stripes, red eyes and yellowish abdomen sides

Musca vetustissima:
  name:
    en: Australian Bush Fly
  size: [4, 7]
  colours: [grey]
  regions: [australia]
  habitats: [pastures, deserts]
  rarity: 1
  behaviour:
    en: It breeds in cattle dung and crowds onto faces to sip sweat and tears. Waving it away is jokingly called the Aussie salute.
    fr: Elle se reproduit dans les bouses et se presse sur les visages pour boire sueur et larmes. Le geste pour la chasser est surnommé le salut australien.
    es: Cría en el estiércol y se posa en la cara para beber sudor y lágrimas. Al gesto de espantarla lo llaman en broma el saludo australiano.
    de: Sie brütet in Kuhfladen und drängt sich auf Gesichter, um Schweiß und Tränen zu trinken. Das Wegwedeln heißt scherzhaft der australische Gruß.
  look: small grey fly with two broad black thorax stripes, gathered on a person's clothing

Muscina:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Muscina levida:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: dark grey fly with striped thorax, black legs and a reddish-tipped scutellum

Muscina stabulans:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: stout grey fly with four thorax stripes, reddish legs and pale-tipped scutellum

Neomyia cornicina:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: brilliant metallic green fly with shiny green forehead and cheeks and dark red eyes

Phaonia:
  size: [5, 11]
  regions: [europe]

Phaonia angelicae:
  regions: [europe]
  look: bristly yellowish-grey fly with striped thorax, orange legs and yellow-tinged wing bases

Phaonia pallida:
  regions: [europe]
  look: bristly orange-yellow fly with grey face, red eyes and dark feet

Phaonia subventa:
  regions: [europe]
  look: bristly fly with grey striped thorax, orange scutellum and dark-lined orange abdomen

Pygophora apicalis:
  regions: [australia, new-zealand-pacific]

Stomoxys calcitrans:
  name:
    fr: Mouche charbonneuse
    es: Mosca de los establos
  phrase:
    en: a stable fly
    fr: une mouche piqueuse
    es: una mosca de los establos
    de: ein Wadenstecher
  size: [5, 8]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [pastures, on-animals]
  danger: caution
  dangerNote:
    en: It gives a sharp bite, often on the ankles. Wash the spot and tell an adult if it swells.
    fr: Elle pique vivement, souvent aux chevilles. Lave la peau et préviens un adulte si cela enfle.
    es: Da una picadura aguda, a menudo en los tobillos. Lava la zona y avisa a un adulto si se hincha.
    de: Sie sticht schmerzhaft, oft in die Knöchel. Wasch die Stelle und sag einem Erwachsenen Bescheid, wenn sie anschwillt.
  behaviour:
    en: It looks like a house fly, but drinks the blood of cattle and horses through a stiff beak. Its larvae grow in damp straw and manure.
    fr: Elle ressemble à une mouche domestique, mais boit le sang des vaches et des chevaux avec sa trompe rigide. Ses larves grandissent dans la paille humide et le fumier.
    es: Parece una mosca doméstica, pero bebe sangre de vacas y caballos con su pico rígido. Sus larvas crecen en paja húmeda y estiércol.
    de: Sie sieht aus wie eine Stubenfliege, saugt aber mit ihrem Stechrüssel Blut von Rindern und Pferden. Ihre Larven wachsen in feuchtem Stroh und Mist.
  mark:
    en: A stiff needle-like beak pointing forward
    fr: Une trompe raide en aiguille, pointée en avant
    es: Una trompa rígida como aguja, hacia delante
    de: Steifer, nadelartiger Rüssel, der nach vorn zeigt
  look: grey fly with a stiff forward-pointing proboscis, spread wings and spotted abdomen

Thricops semicinereus:
  regions: [europe]
  look: small bristly fly with shiny black thorax, pale grey abdomen and black legs
