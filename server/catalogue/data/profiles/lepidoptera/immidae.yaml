# Model-written. See docs/catalogue.md.
Immidae:
  name:
    en: Imma moths
    fr: Immidés
    es: Ímidos
    de: Immiden
  phrase:
    en: an imma moth
    fr: un petit papillon tropical
    es: una polillita tropical
    de: ein tropischer Kleinschmetterling
  size: [14, 25]
  colours: [brown, yellow]
  regions: [central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: These little moths live in warm forests and rest on leaves. Their caterpillars feed in the open on trees and shrubs. Scientists are still working out who their closest relatives are.
    fr: Ces petits papillons vivent dans les forêts chaudes et se posent sur les feuilles. Leurs chenilles mangent à découvert sur les arbres et les arbustes. Les scientifiques cherchent encore leurs plus proches parents.
    es: Estas polillitas viven en bosques cálidos y descansan en las hojas. Sus orugas comen al descubierto en árboles y arbustos. Los científicos aún buscan a sus parientes más cercanos.
    de: Diese kleinen Falter leben in warmen Wäldern und ruhen auf Blättern. Ihre Raupen fressen offen an Bäumen und Sträuchern. Wer ihre nächsten Verwandten sind, wird noch erforscht.
  look: small brown or yellow-marked moth with blunt wings held in a flat triangle

Imma loxoscia:
  regions: [australia]

Imma mylias:
  regions: [southern-asia]
