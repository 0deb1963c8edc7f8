# Model-written. See docs/catalogue.md.
Issidae:
  name:
    en: Issid planthoppers
    fr: Issidés
    es: Ísidos
    de: Käferzikaden
  phrase:
    en: a planthopper
    fr: un fulgore
    es: un ísido
    de: eine Käferzikade
  size: [5, 8]
  colours: [brown]
  regions: [eastern-north-america, europe]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These dumpy hoppers suck sap from bushes, trees and ivy. In some, the young have real toothed gears that make both back legs jump at the same instant.
    fr: Ces sauteurs trapus sucent la sève des buissons, des arbres et du lierre. Chez certains, les larves ont de vrais engrenages qui détendent les deux pattes arrière au même instant.
    es: Estos saltadores rechonchos chupan la savia de arbustos, árboles y hiedra. En algunos, las crías tienen auténticos engranajes para que las dos patas traseras salten a la vez.
    de: Diese gedrungenen Zikaden saugen an Büschen, Bäumen und Efeu. Bei manchen haben die Larven echte Zahnräder, damit beide Hinterbeine genau gleichzeitig abspringen.
  look: dumpy brown planthopper with leathery, strongly veined wings

Issus coleoptratus:
  regions: [europe]
  look: squat grey-brown planthopper with broad-shouldered leathery wings netted with raised veins

Thionia bullata:
  regions: [eastern-north-america]
  look: stocky tan-brown planthopper with blunt head and speckled leathery wings
