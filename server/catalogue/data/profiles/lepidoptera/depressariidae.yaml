# Model-written. See docs/catalogue.md.
Depressariidae:
  name:
    en: Flat-bodied moths
    fr: Dépressariidés
    es: Depresáridos
    de: Flachleibmotten
  phrase:
    en: a flat-bodied moth
    fr: un petit papillon dépressariidé
    es: una polilla de cuerpo plano
    de: eine Flachleibmotte
  size: [10, 32]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Many of these moths are so flat that they can slip into a crack in bark, and some sleep there all winter. They come out at night and visit lamps. Their caterpillars mostly feed in leaves or flowers tied together with silk.
    fr: Beaucoup de ces papillons sont si plats qu'ils se glissent dans une fente d'écorce, et certains y dorment tout l'hiver. Ils sortent la nuit et viennent aux lampes. Leurs chenilles mangent surtout dans des feuilles ou des fleurs attachées avec de la soie.
    es: Muchas de estas polillas son tan planas que caben en una grieta de la corteza, y algunas duermen allí todo el invierno. Salen de noche y acuden a las luces. Sus orugas suelen comer entre hojas o flores unidas con seda.
    de: Viele dieser Falter sind so flach, dass sie in eine Rindenritze passen, und manche verschlafen dort den Winter. Nachts kommen sie heraus und fliegen ans Licht. Ihre Raupen fressen meist in Blättern oder Blüten, die sie mit Seide zusammenbinden.
  look: small flat moth with rounded overlapping wings and long upcurved palps, often brown and speckled

Agonopterix:
  size: [15, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Agonopterix alstroemeriana:
  size: [17, 20]
  colours: [white, brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, new-zealand-pacific]
  habitats: [meadows, hedges]
  danger: harmless
  dangerNote:
    en: The moth is harmless, but it lives on hemlock, a very poisonous plant. Leave the plant and its caterpillars alone, and never taste it.
    fr: Le papillon est inoffensif, mais il vit sur la ciguë, une plante très toxique. Ne touche ni à la plante ni à ses chenilles, et n'y goûte jamais.
    es: La polilla es inofensiva, pero vive en la cicuta, una planta muy venenosa. No toques la planta ni sus orugas, y nunca la pruebes.
    de: Der Falter ist harmlos, lebt aber am Schierling, einer sehr giftigen Pflanze. Lass die Pflanze und ihre Raupen in Ruhe, und koste nie davon.
  behaviour:
    en: Its caterpillars eat only poison hemlock, rolling the leaves into little tubes. This European moth reached North America by accident and now helps to keep that weed down.
    fr: Ses chenilles ne mangent que la grande ciguë, dont elles roulent les feuilles en petits tubes. Arrivé d'Europe en Amérique du Nord par accident, il aide à y freiner cette plante toxique.
    es: Sus orugas solo comen cicuta, cuyas hojas enrollan en tubitos. Esta polilla europea llegó a Norteamérica por accidente y hoy ayuda a frenar esa planta venenosa.
    de: Ihre Raupen fressen nur den giftigen Schierling und rollen seine Blätter zu Röhrchen. Die europäische Motte kam zufällig nach Nordamerika und hilft dort, ihn einzudämmen.
  mark:
    en: A dark blotch touched with red on each pale wing
    fr: Une tache sombre teintée de rouge par aile pâle
    es: Una mancha oscura con algo de rojo en cada ala clara
    de: Dunkler Fleck mit etwas Rot auf jedem hellen Flügel
  look: small flat whitish-tan moth with a dark square blotch touched with rusty red

Agonopterix arenella:
  regions: [europe, north-africa-middle-east]
  look: flat oblong sandy moth with brown mottling, black dots and a dusky blotch

Agonopterix atrodorsella:
  regions: [eastern-north-america]
  look: flat pale tan moth with a blackish thorax and a rusty dark smudge

Agonopterix canadensis:
  regions: [western-north-america, eastern-north-america]
  look: flat grey-buff speckled moth with black dots and a dusky central blotch

Agonopterix curvilineella:
  regions: [eastern-north-america]
  look: flat grey-brown moth with a short curved black line on each wing

Agonopterix heracliana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: flat oblong speckled grey-brown moth with tiny black and white dots

Agonopterix nervosa:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: flat pale ochre moth with reddish fringes, pointed tips and a dark spot

Agonopterix ocellana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: flat sandy moth with a red streak, black marks and a small eyespot

Agonopterix pulvipennella:
  regions: [western-north-america, eastern-north-america]
  look: flat streaky tan moth with a dark smudge and a white dot

Agonopterix robiniella:
  regions: [eastern-north-america]
  look: flat yellow moth mottled brick red with a dusky slanting band

Agonopterix thelmae:
  regions: [eastern-north-america]

Agonopterix umbellana:
  regions: [europe, new-zealand-pacific]
  look: flat straw moth with dark brown streaks along the veins

Agriophara:
  regions: [southern-asia, australia, new-zealand-pacific]

Agriophara confertella:
  regions: [australia]
  look: flat pale grey moth with fine dark streaks and specks

Agriophara plagiosema:
  regions: [australia]
  look: flat whitish-grey moth with slanting dark brown marks

Antaeotricha:
  size: [13, 30]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Antaeotricha albulella:
  regions: [eastern-north-america]

Antaeotricha humilis:
  regions: [eastern-north-america]
  look: small greyish-white moth with brown smudges, resembling a bird dropping

Antaeotricha leucillana:
  regions: [western-north-america, eastern-north-america]
  look: white bird-dropping moth with grey clouding and a dark thorax tuft

Antaeotricha schlaegeri:
  regions: [western-north-america, eastern-north-america]
  look: long white and grey bird-dropping moth with a blackish hump behind its head

Bibarrambla allenella:
  regions: [western-north-america, eastern-north-america]
  look: flat pale grey moth with small dark dots and raised tufts

Carcina quercana:
  name:
    fr: Phibalocère du hêtre
    de: Eichenfaulholzmotte
  size: [16, 22]
  colours: [purple, yellow, orange]
  regions: [western-north-america, europe, north-africa-middle-east]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This pink and yellow moth has antennae as long as its wings. Its green caterpillar lives under a flat silk web beneath an oak or beech leaf.
    fr: Ce papillon rose et jaune a des antennes aussi longues que ses ailes. Sa chenille verte vit sous une toile plate, au revers d'une feuille de chêne ou de hêtre.
    es: Esta polilla rosa y amarilla tiene las antenas tan largas como las alas. Su oruga verde vive bajo una tela plana en el envés de una hoja de roble o haya.
    de: Dieser rosa-gelbe Falter hat Fühler, so lang wie seine Flügel. Seine grüne Raupe lebt in einem flachen Gespinst unter einem Eichen- oder Buchenblatt.
  mark:
    en: Pinkish wings with yellow patches, long pale feelers
    fr: Ailes rosées à taches jaunes, longues antennes pâles
    es: Alas rosadas con manchas amarillas, largas antenas claras
    de: Rosa Flügel mit gelben Flecken, lange helle Fühler
  look: small flat pinkish moth with yellow patches and fringe and long pale antennae

Depressaria:
  size: [14, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Depressaria daucella:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: long flat brown moth with many fine dark dashes

Depressaria depressana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small flat dark reddish-brown moth with a cream head and thorax

Depressaria radiella:
  regions: [western-north-america, eastern-north-america, europe, new-zealand-pacific]
  look: long flat greyish-buff moth with radiating dark streaks and a pale chevron

Enchocrates glaucopis:
  regions: [australia]

Ethmia:
  size: [14, 32]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Ethmia bipunctella:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: narrow moth split lengthwise into black and white with a yellow abdomen

Ethmia bittenella:
  regions: [eastern-north-america, central-america]

Ethmia clytodoxa:
  regions: [australia]
  look: narrow white moth with irregular black blotches and spots

Ethmia delliella:
  regions: [eastern-north-america, central-america]
  look: narrow satin white moth with black bars and golden-orange wing ends

Ethmia discostrigella:
  regions: [western-north-america, central-america]
  look: narrow moth with streaky dark grey sides and a whitish back

Ethmia heptasema:
  regions: [australia]
  look: narrow whitish moth with scattered blackish spots on its wings

Ethmia hodgesella:
  regions: [western-north-america, eastern-north-america, central-america]
  look: narrow moth with dark grey-brown sides and a wavy-edged white back

Ethmia longimaculella:
  regions: [eastern-north-america]
  look: narrow white moth with long black dashes and dots

Ethmia quadrillella:
  regions: [europe, north-africa-middle-east]
  look: small white moth with large merging black blotches

Ethmia semilugens:
  regions: [western-north-america, eastern-north-america, central-america]
  look: narrow moth with blackish sides and a white back marked with black dots

Ethmia sphaerosticha:
  regions: [australia]
  look: narrow pale grey-white moth with round black spots

Ethmia zelleriella:
  regions: [eastern-north-america]
  look: narrow white moth with black dashes and dots and yellow-orange abdomen

Eupselia carpocapsella:
  regions: [australia]

Eutorna tricasis:
  regions: [australia]

Exaeretia ciniflonella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Hypertropha chlaenota:
  regions: [australia]
  look: small dark brown moth with metallic speckles and black-bordered yellow hindwings

Machimia tentoriferella:
  size: [20, 27]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The caterpillar stretches a silk tent under a leaf of maple, oak, ash or another tree. The pale, dotted moth appears in early autumn.
    fr: La chenille tend une tente de soie sous une feuille d'érable, de chêne, de frêne ou d'un autre arbre. Le papillon, pâle et pointillé, paraît au début de l'automne.
    es: La oruga tiende un toldo de seda bajo una hoja de arce, roble, fresno u otro árbol. La polilla, pálida y punteada, aparece a principios del otoño.
    de: Die Raupe spannt ein Seidenzelt unter ein Blatt von Ahorn, Eiche, Esche oder einem anderen Baum. Der blasse, gepunktete Falter erscheint im Frühherbst.
  mark:
    en: Two black dots and a curved dotted line on tan
    fr: Deux points noirs et un arc pointillé sur fond beige
    es: Dos puntos negros y un arco punteado sobre canela
    de: Zwei schwarze Punkte und ein Punktbogen auf Beige
  look: flat pale tan moth with two black dots and a curved dotted line on each wing

Peritropha oligodrachma:
  regions: [australia]

Phylomictis maligna:
  regions: [australia]

Psilocorsis reflexella:
  regions: [eastern-north-america]
  look: flat square-winged tan moth finely rippled with dark brown

Rectiostoma xanthobasis:
  regions: [eastern-north-america]
  look: small dark moth with a bright lemon-yellow front third

Scythropiodes issikii:
  regions: [eastern-north-america, northern-asia]

Semioscopis:
  size: [18, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Semioscopis aurorella:
  regions: [eastern-north-america]
  look: long-winged pale grey moth with small dark streaks and dots

Semioscopis avellanella:
  regions: [europe, northern-asia]
  look: long-winged grey-buff moth with a bent dark basal streak and a chevron

Semioscopis inornata:
  regions: [western-north-america, eastern-north-america]
  look: long-winged plain grey moth with faint dark mottling

Semioscopis megamicrella:
  regions: [western-north-america, eastern-north-america]
  look: pale grey flat moth with small blackish marks and dotted edges

Semioscopis packardella:
  regions: [western-north-america, eastern-north-america]
  look: pale grey moth with a long curved black line on each wing

Semioscopis steinkellneriana:
  regions: [europe]
  look: grey-brown moth with a curved black dash and a dark angled mark
