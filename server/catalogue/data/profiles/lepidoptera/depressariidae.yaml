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
  danger: harmless
  dangerNote:
    en: The moth is harmless, but it lives on hemlock, a very poisonous plant. Leave the plant and its caterpillars alone, and never taste it.
    fr: Le papillon est inoffensif, mais il vit sur la ciguë, une plante très toxique. Ne touche ni à la plante ni à ses chenilles, et n'y goûte jamais.
    es: La polilla es inofensiva, pero vive en la cicuta, una planta muy venenosa. No toques la planta ni sus orugas, y nunca la pruebes.
    de: Der Falter ist harmlos, lebt aber am Schierling, einer sehr giftigen Pflanze. Lass die Pflanze und ihre Raupen in Ruhe, und koste nie davon.
  look: small flat whitish-tan moth with a dark square blotch touched with rusty red

Antaeotricha:
  size: [13, 30]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america]

Carcina quercana:
  name:
    fr: Phibalocère du hêtre
    de: Eichenfaulholzmotte
  size: [16, 22]
  colours: [purple, yellow, orange]
  regions: [western-north-america, europe, north-africa-middle-east]
  danger: harmless
  look: small flat pinkish moth with yellow patches and fringe and long pale antennae

Depressaria:
  size: [14, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Ethmia:
  size: [14, 32]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia]

Machimia tentoriferella:
  size: [20, 27]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  danger: harmless
  look: flat pale tan moth with two black dots and a curved dotted line on each wing

Semioscopis:
  size: [18, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
