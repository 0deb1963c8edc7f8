# Model-written. See docs/catalogue.md.
Plataspidae:
  name:
    en: Globular stink bugs
    fr: Plataspidés
    es: Chinches globosas
    de: Kugelwanzen
  phrase:
    en: a globular stink bug
    fr: une punaise globuleuse
    es: una chinche globosa
    de: eine Kugelwanze
  size: [3, 6]
  colours: [black, brown]
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [fields, tropical-forests]
  danger: mild
  dangerNote:
    en: Its smelly liquid can stain or irritate skin and eyes. Do not squash it, and wash your hands.
    fr: Son liquide puant peut tacher ou irriter la peau et les yeux. Ne l'écrase pas et lave-toi les mains.
    es: Su líquido maloliente puede manchar o irritar la piel y los ojos. No la aplastes y lávate las manos.
    de: Ihre stinkende Flüssigkeit kann Haut und Augen reizen und Flecken machen. Zerdrück sie nicht und wasch dir die Hände.
  behaviour:
    en: These round bugs look like beetles and suck sap from plants of the pea family. Mothers leave little packets of helpful bacteria beside their eggs as the babies' first meal.
    fr: 'Ces punaises rondes aux airs de coléoptères sucent la sève des plantes de la famille du pois. Près des œufs, la mère laisse des capsules de bonnes bactéries : le premier repas des petits.'
    es: 'Estas chinches redondas parecen escarabajos y chupan la savia de las legumbres. Junto a los huevos, la madre deja cápsulas de bacterias útiles: la primera comida de las crías.'
    de: Diese runden Wanzen sehen aus wie Käfer und saugen an Verwandten der Erbse. Neben die Eier legt die Mutter Päckchen mit nützlichen Bakterien, die erste Mahlzeit der Jungen.
  look: small shiny squarish dome-shaped bug, widest at the rear

Brachyplatys subaeneus:
  regions: [eastern-north-america, central-america, south-america, southern-asia]
  look: round glossy black beetle-like bug with thin yellow lines on head and edges

Coptosoma scutellatum:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny glossy black globular bug, widest at its blunt rear

Megacopta cribraria:
  name:
    en: Kudzu Bug
    fr: Punaise du kudzu
    es: Chinche del kudzu
  size: [3.5, 6]
  colours: [brown, green]
  regions: [eastern-north-america, northern-asia, southern-asia]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: These square little bugs pack the stems of kudzu and soya beans to drink sap. They love pale colours. In autumn they land in crowds on white walls, cars and shirts.
    fr: Ces petites punaises carrées s'entassent sur les tiges du kudzu et du soja pour boire la sève. Elles adorent les couleurs claires. En automne, elles se posent en foule sur les murs, les voitures et les habits blancs.
    es: Estas chinchitas cuadradas llenan los tallos del kudzu y la soja para beber savia. Les encantan los colores claros. En otoño se posan en masa en paredes, autos y camisas blancas.
    de: Diese eckigen Wänzchen sitzen dicht an dicht an Kudzu und Soja und saugen. Sie lieben helle Farben. Im Herbst landen sie scharenweise auf weißen Wänden, Autos und Hemden.
  mark:
    en: Squarish speckled olive dome, widest at the rear
    fr: Dôme olive moucheté, presque carré, plus large à l'arrière
    es: Cúpula oliva moteada, casi cuadrada, más ancha detrás
    de: Fast eckige, oliv gesprenkelte Kuppel, hinten am breitesten
  look: small squarish glossy olive-brown speckled bug, clustered on stems

Megacopta punctatissima:
  regions: [northern-asia]
  look: small squarish domed olive-brown bug densely dotted with dark pits
