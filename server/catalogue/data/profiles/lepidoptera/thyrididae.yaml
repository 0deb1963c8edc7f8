# Model-written. See docs/catalogue.md.
Thyrididae:
  name:
    en: Window-winged moths
    fr: Thyrididés
    es: Tirídidos
    de: Fensterfleckchen
  phrase:
    en: a window-winged moth
    fr: un papillon à fenêtres
    es: una polilla de ventanas
    de: ein Fensterfleckchen
  size: [12, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: Some of these moths have little clear windows in their wings, and others look like dry leaves. Several visit flowers by day. Their caterpillars live in rolled leaves or inside stems.
    fr: Certains de ces papillons ont de petites fenêtres dans les ailes, d'autres imitent des feuilles sèches. Plusieurs butinent de jour. Leurs chenilles vivent dans des feuilles roulées ou dans des tiges.
    es: Algunas de estas polillas tienen ventanitas en las alas y otras parecen hojas secas. Varias visitan flores de día. Sus orugas viven en hojas enrolladas o dentro de tallos.
    de: Manche dieser Falter haben kleine Fenster in den Flügeln, andere sehen aus wie trockenes Laub. Einige besuchen tagsüber Blüten. Ihre Raupen leben in Blattrollen oder Stängeln.
  look: small stout moth with spread wings bearing clear window spots or a netted leaf pattern

Addaea subtessellata:
  regions: [australia]

Aglaopus pyrrhata:
  regions: [australia]
  look: small reddish-brown leaf-like moth with finely netted spread wings and yellowish patches

Morova subfasciata:
  regions: [new-zealand-pacific]
  look: small orange-brown moth with net-patterned wavy-edged wings and a darker band

Thyris fenestrella:
  name:
    de: Waldreben-Fensterfleckchen
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny blackish moth with orange speckles, translucent white windows and white-ringed abdomen

Thyris maculata:
  size: [12, 16]
  colours: [black, orange, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This tiny dark moth has orange specks and clear windows in its wings. It basks on flowers by day, and its caterpillar feeds on clematis.
    fr: Ce minuscule papillon sombre a des points orange et des fenêtres claires sur les ailes. Il se chauffe de jour sur les fleurs, et sa chenille mange la clématite.
    es: Esta diminuta polilla oscura tiene motas naranjas y ventanas claras en las alas. De día toma el sol en las flores, y su oruga come clemátide.
    de: Dieser winzige dunkle Falter hat orange Tupfen und klare Fenster in den Flügeln. Er sonnt sich tags auf Blüten, und seine Raupe frisst Waldrebe.
  mark:
    en: Dark wings with orange flecks and clear window spots
    fr: Ailes sombres à mouchetures orange et petites fenêtres
    es: Alas oscuras con motas naranjas y ventanitas
    de: Dunkle Flügel mit orangen Tupfen und kleinen Fenstern
  look: tiny stout dark moth with orange flecks and clear window spots

Thyris sepulchralis:
  size: [15, 23]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Black with white spots, it flies by day and sips from damp soil along woodland paths. Its caterpillar lives on clematis and grapevines.
    fr: Noir à taches blanches, il vole de jour et boit sur la terre humide des chemins forestiers. Sa chenille vit sur la clématite et la vigne.
    es: Negra con manchas blancas, vuela de día y bebe en la tierra húmeda de los senderos del bosque. Su oruga vive en clemátides y vides.
    de: Schwarz mit weißen Flecken fliegt er am Tag und saugt an feuchter Erde auf Waldwegen. Seine Raupe lebt an Waldrebe und Wein.
  mark:
    en: Black wings with many white spots and no orange
    fr: Ailes noires à nombreuses taches blanches, sans orange
    es: Alas negras con muchas manchas blancas, sin naranja
    de: Schwarze Flügel mit vielen weißen Flecken, ohne Orange
  look: small black day-flying moth with many white spots
