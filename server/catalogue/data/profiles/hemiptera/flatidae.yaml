# Model-written. See docs/catalogue.md.
Flatidae:
  name:
    en: Flatid planthoppers
    fr: Flatidés
    es: Flátidos
    de: Schmetterlingszikaden
  phrase:
    en: a flatid planthopper
    fr: un flatide
    es: un flátido
    de: eine Schmetterlingszikade
  size: [5, 25]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: These hoppers line up on stems to suck sap, looking like little leaves or petals. Their young are covered in white wax, like walking bits of cotton wool.
    fr: Ces sauteurs s'alignent sur les tiges pour sucer la sève, comme de petites feuilles ou des pétales. Leurs larves, couvertes de cire blanche, ont l'air de bouts de coton qui marchent.
    es: Estos saltadores se alinean en los tallos para chupar savia, como hojitas o pétalos. Sus crías, cubiertas de cera blanca, parecen trocitos de algodón que caminan.
    de: Diese Zikaden saugen aufgereiht an Stängeln und wirken wie Blättchen oder Blüten. Ihre Larven sind voll weißem Wachs und sehen aus wie wandelnde Watte.
  look: wedge-shaped planthopper with broad powdery wings held steeply like a tent
  larvaLook: flat white nymph with a fluffy wax tail on a woolly stem

Anzora unicolor:
  regions: [australia, new-zealand-pacific]

Flatida rosea:
  regions: [sub-saharan-africa]

Flatoidinus punctatus:
  regions: [eastern-north-america, central-america]

Flatormenis:
  size: [7, 10]
  regions: [western-north-america, eastern-north-america, central-america]

Flatormenis proxima:
  size: [8, 10]
  colours: [green, white]
  regions: [eastern-north-america]
  habitats: [hedges, gardens]
  danger: harmless
  behaviour:
    en: Sitting still on a stem, it passes for a pale new leaf while it drinks sap. Look in hedges and on vines in late summer. Come too close and the leaf springs away.
    fr: Immobile sur une tige, il passe pour une jeune feuille pâle pendant qu'il boit la sève. Cherche-le dans les haies et sur les lianes en fin d'été. Approche trop, et la feuille bondit.
    es: Quieto en un tallo, pasa por una hojita pálida mientras bebe savia. Búscalo en setos y enredaderas a finales del verano. Si te acercas mucho, la hoja salta.
    de: Reglos am Stängel wirkt sie beim Saugen wie ein blasses junges Blatt. Such sie im Spätsommer in Hecken und an Ranken. Kommst du zu nah, springt das Blatt davon.
  mark:
    en: Pale powdery green wings, cut square at the end
    fr: Ailes vert pâle poudré, coupées droit au bout
    es: Alas verde pálido empolvado, de final recto
    de: Blassgrün bepuderte Flügel, hinten gerade abgeschnitten
  look: pale powdery green planthopper with square-ended wings held like a tent

Flatormenis saucia:
  regions: [western-north-america, central-america]

Geisha distinctissima:
  regions: [northern-asia, southern-asia]
  look: pale green planthopper with broad square-ended upright wings thinly edged pink

Lawana conspersa:
  regions: [southern-asia]

Lawana imitata:
  regions: [southern-asia]

Melormenis basalis:
  regions: [eastern-north-america, central-america, new-zealand-pacific]

Metcalfa pruinosa:
  name:
    fr: Cicadelle blanche
    de: Bläulingszikade
  size: [5.5, 8]
  colours: [grey, white, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: White fluff on a stem is often the work of this hopper's young. It sucks sap from hundreds of kinds of plants. Bees collect its sweet droplets and turn them into a dark honey.
    fr: Un duvet blanc sur une tige est souvent l'œuvre de ses larves. Elle suce la sève de centaines de plantes. Les abeilles récoltent ses gouttes sucrées et en font un miel foncé.
    es: La pelusa blanca de un tallo suele ser obra de sus crías. Chupa la savia de cientos de plantas distintas. Las abejas recogen sus gotas dulces y hacen con ellas una miel oscura.
    de: Weißer Flaum an einem Stängel stammt oft von ihren Larven. Sie saugt an Hunderten Pflanzenarten. Bienen sammeln ihre süßen Tropfen und machen daraus dunklen Honig.
  mark:
    en: Powdery grey with dark wing spots and orange eyes
    fr: Gris poudré, points sombres aux ailes, yeux orange
    es: Gris empolvado, con puntos oscuros y ojos naranjas
    de: Grau bepudert, dunkle Flügelpunkte, orange Augen
  look: powdery grey wedge-shaped planthopper with orange eyes and dark wing spots

Ormenaria rufifascia:
  regions: [eastern-north-america]
  look: pale blue-green planthopper with orange-red stripes on head and thorax and yellow-edged wings

Ormenoides venusta:
  size: [6, 8]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This pale green planthopper has rounded wings with a thin orange edge. It lines up on the stems of shrubs, where its young leave white fluff.
    fr: Ce petit insecte vert pâle a des ailes arrondies finement bordées d'orange. Il s'aligne sur les tiges des arbustes, où ses jeunes laissent un duvet blanc.
    es: Este saltaplantas verde claro tiene alas redondeadas con un fino borde naranja. Se alinea en los tallos de los arbustos, donde sus crías dejan pelusa blanca.
    de: Diese blassgrüne Zikade hat runde Flügel mit feinem orangem Saum. Sie reiht sich an Zweigen von Sträuchern auf, wo ihre Jungen weißen Flaum hinterlassen.
  mark:
    en: Rounded pale green wings with a thin orange edge
    fr: Ailes rondes vert pâle à fin bord orange
    es: Alas redondeadas verde pálido con fino borde naranja
    de: Runde blassgrüne Flügel mit dünnem orangem Saum
  look: pale green planthopper with rounded wings thinly edged in orange

Salurnis marginella:
  regions: [northern-asia, southern-asia]

Siphanta acuta:
  size: [8, 12]
  colours: [green]
  regions: [western-north-america, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: This Australian planthopper looks like a small, pointed green leaf. It sits still on a stem, then shoots away in one big jump.
    fr: Cet insecte australien ressemble à une petite feuille verte et pointue. Il reste immobile sur une tige, puis file d'un seul grand bond.
    es: Este saltaplantas australiano parece una hojita verde y puntiaguda. Se queda quieto en un tallo y de pronto sale disparado de un salto.
    de: Diese australische Zikade sieht aus wie ein spitzes grünes Blättchen. Sie sitzt still am Stängel und schießt dann mit einem großen Satz davon.
  mark:
    en: A bright green triangle with a pointed head
    fr: Un triangle vert vif à tête pointue
    es: Un triángulo verde vivo con cabeza puntiaguda
    de: Ein leuchtend grünes Dreieck mit spitzem Kopf
  look: bright green triangular leaf-like planthopper with a pointed head
