# Model-written. See docs/catalogue.md.
Drepanidae:
  name:
    en: Hook-tips and Lutestrings
    fr: Drépanidés
    es: Drepánidos
    de: Sichelflügler und Eulenspinner
  phrase:
    en: a hook-tip or lutestring moth
    fr: un papillon de nuit drépanidé
    es: una polilla drepánida
    de: ein Sichelflügler oder Eulenspinner
  size: [18, 80]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Some of these moths have hooked wing tips and look like dead leaves, while others are patterned like bark. They fly at night in woods and hedges. Their caterpillars eat the leaves of trees and shrubs, and many rest with their tails in the air.
    fr: Certains de ces papillons ont le bout des ailes crochu et imitent une feuille morte, d'autres ont des dessins d'écorce. Ils volent la nuit dans les bois et les haies. Leurs chenilles mangent les feuilles des arbres et des arbustes, et beaucoup se reposent la queue en l'air.
    es: Algunas de estas polillas tienen las puntas de las alas en gancho y parecen hojas secas; otras imitan la corteza. Vuelan de noche por bosques y setos. Sus orugas comen hojas de árboles y arbustos, y muchas descansan con la cola levantada.
    de: Manche dieser Falter haben sichelförmige Flügelspitzen und gleichen welkem Laub, andere sind wie Rinde gemustert. Sie fliegen nachts in Wäldern und Hecken. Ihre Raupen fressen Blätter von Bäumen und Sträuchern, und viele ruhen mit erhobenem Hinterende.
  look: moth with hooked wing tips held flat, or a stout one with finely lined roof-like wings
  larvaLook: knobbly brown or green caterpillar with a pointed tail end held in the air
