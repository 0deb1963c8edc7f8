# Model-written. See docs/catalogue.md.
Uraniidae:
  name:
    en: Swallowtail moths and scoopwings
    fr: Uraniidés
    es: Uránidos
    de: Uraniafalter
  phrase:
    en: a swallowtail moth or scoopwing
    fr: une uranie ou une de ses cousines
    es: una urania o una pariente suya
    de: ein Uraniafalter
  size: [14, 160]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: It cannot sting, but several moths of this family store poisons from the plants they ate as caterpillars. Never put one in your mouth.
    fr: Il ne pique pas, mais plusieurs papillons de cette famille gardent le poison des plantes mangées par la chenille. Ne le mets jamais à la bouche.
    es: No pica, pero varias polillas de esta familia guardan el veneno de las plantas que comieron de orugas. Nunca te la lleves a la boca.
    de: Er sticht nicht, aber mehrere Falter dieser Familie speichern Gift aus ihren Raupenpflanzen. Nimm nie einen in den Mund.
  behaviour:
    en: Some of these moths have tails and shimmering stripes, and fly by day like butterflies. Others are white or brown night fliers that rest on leaves. Their caterpillars eat the leaves of shrubs, trees and vines.
    fr: Certains de ces papillons ont des queues et des bandes chatoyantes, et volent en plein jour. D'autres, blancs ou bruns, volent la nuit et se posent sur les feuilles. Leurs chenilles mangent le feuillage d'arbustes, d'arbres et de lianes.
    es: Algunas de estas polillas tienen colas y franjas brillantes, y vuelan de día como mariposas. Otras, blancas o pardas, son nocturnas y descansan en las hojas. Sus orugas comen hojas de arbustos, árboles y lianas.
    de: Manche dieser Falter haben Schwänze und schillernde Streifen und fliegen am Tag. Andere sind weiß oder braun, fliegen nachts und ruhen auf Blättern. Ihre Raupen fressen an Sträuchern, Bäumen und Lianen.
  look: tailed butterfly-like moth with green or white bands, or a small one with creased wings

Acropteris iphiata:
  look: white moth with slanting grey lines converging on a rusty wingtip spot

Alcides metaurus:
  name:
    en: Zodiac Moth
  look: large black butterfly-like moth with iridescent pinkish-green bands and pale scalloped tails

Calledapteryx dryopterata:
  size: [18, 22]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: small orange-brown moth with scooped wing edges and a gap between wings

Callizzia amorata:
  size: [15, 22]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small grey moth with dark lines and creased hindwings held apart

Lyssa:
  size: [100, 160]
  colours: [brown, white]
  regions: [southern-asia]

Lyssa zampa:
  size: [100, 160]
  colours: [brown, white]
  regions: [southern-asia]
  danger: mild
  look: huge grey-brown moth with a straight white band and white-tipped tails

Micronia aculeata:
  size: [38, 50]
  colours: [white, grey]
  regions: [southern-asia, australia]
  danger: mild
  look: white moth with fine grey ripples and pointed black-dotted hindwings

Phazaca:
  size: [14, 24]
  regions: [southern-asia, australia]

Phazaca interrupta:
  look: small grey-brown moth holding rolled forewings straight out, apart from its folded hindwings

Urania:
  size: [70, 95]
  colours: [black, green]
  regions: [central-america, south-america]

Urania fulgens:
  name:
    es: Colipato verde
  size: [70, 85]
  colours: [black, green]
  regions: [central-america, south-america]
  danger: mild
  look: black swallowtail-like moth with metallic green stripes and white tails

Urania leilus:
  name:
    en: Green-banded Urania
  look: black swallowtail-like moth with iridescent green stripes and long white tails

Urapteroides astheniata:
  look: white moth with straight grey-brown stripes and short black-spotted tails
