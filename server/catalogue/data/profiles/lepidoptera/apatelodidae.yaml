# Model-written. See docs/catalogue.md.
Apatelodidae:
  name:
    en: American silkworm moths
    fr: Apatélodidés
    es: Apatelódidos
    de: Apatelodiden
  phrase:
    en: an American silkworm moth
    fr: un papillon de nuit apatélodidé
    es: una polilla apatelódida
    de: ein Falter aus der Familie der Apatelodiden
  size: [28, 45]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make sensitive skin itch, and it is easily confused with furry caterpillars that sting. Look without touching, and wash your hands if you did touch it.
    fr: Les poils de la chenille peuvent irriter les peaux sensibles, et on la confond facilement avec des chenilles velues qui piquent. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: Los pelos de la oruga pueden irritar la piel sensible, y es fácil confundirla con orugas peludas que sí pican. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Die Haare der Raupe können empfindliche Haut reizen, und man verwechselt sie leicht mit pelzigen Raupen, die brennen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless
  behaviour:
    en: At rest, these American moths look like scraps of dried leaf. They fly at night and come to lamps near woods. Their shaggy caterpillars eat the leaves of trees and shrubs.
    fr: Au repos, ces papillons d'Amérique ressemblent à des bouts de feuille sèche. Ils volent la nuit et viennent aux lampes près des bois. Leurs chenilles ébouriffées mangent les feuilles des arbres et des arbustes.
    es: En reposo, estas polillas americanas parecen trozos de hoja seca. Vuelan de noche y acuden a las luces cerca de los bosques. Sus orugas melenudas comen hojas de árboles y arbustos.
    de: In Ruhe sehen diese amerikanischen Falter wie Stücke von trockenem Laub aus. Sie fliegen nachts und kommen in Waldnähe ans Licht. Ihre zottigen Raupen fressen die Blätter von Bäumen und Sträuchern.
  look: furry grey-brown moth with angular wings, dark patches and a raised, curled abdomen
  larvaLook: shaggy white, yellow or grey caterpillar with long soft hair and dark upright tufts

Apatelodes:
  size: [30, 45]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Apatelodes pudefacta:
  regions: [western-north-america, central-america]
  look: grey-brown moth with angular wings, dark basal patches and an upcurled abdomen

Apatelodes torrefacta:
  size: [32, 42]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: At rest, this moth looks like a tiny jet plane cut from a dead leaf. Its caterpillar is a mop of white or yellow hair with a few dark tufts, and eats cherry, ash and maple leaves. Under all that fur it has bright red feet.
    fr: Au repos, ce papillon ressemble à un petit avion découpé dans une feuille morte. Sa chenille, une touffe de poils blancs ou jaunes à mèches sombres, mange du cerisier, du frêne et de l'érable. Sous sa fourrure, elle a les pieds rouge vif.
    es: En reposo, esta polilla parece un avioncito recortado en una hoja seca. Su oruga es una melena blanca o amarilla con mechones oscuros, y come cerezo, fresno y arce. Bajo tanto pelo tiene los pies de un rojo vivo.
    de: In Ruhe gleicht dieser Falter einem kleinen Düsenjet aus welkem Laub. Seine Raupe ist ein weißer oder gelber Wuschel mit dunklen Strähnen und frisst an Kirsche, Esche und Ahorn. Unter all dem Pelz hat sie knallrote Füße.
  mark:
    en: Grey wings with a dark brown patch near the body
    fr: Ailes grises à tache brun foncé près du corps
    es: Alas grises con una mancha parda cerca del cuerpo
    de: Graue Flügel mit dunkelbraunem Fleck nahe am Körper
  look: grey moth with swept angular wings, dark brown patches near the base and an upturned abdomen
  larvaLook: shaggy white or lemon-yellow caterpillar with a few long black tufts and red feet

Olceclostera:
  size: [28, 42]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Olceclostera angelica:
  regions: [eastern-north-america]
