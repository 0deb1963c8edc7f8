# Model-written. See docs/catalogue.md.
Pteronarcyidae:
  name:
    en: Giant stoneflies
    fr: Ptéronarcyidés
    es: Pteronárcidos
    de: Riesensteinfliegen
  phrase:
    en: a giant stonefly
    fr: une perle géante
    es: una mosca de las piedras gigante
    de: eine Riesensteinfliege
  size: [30, 50]
  colours: [grey, orange]
  regions: [western-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The young spend about three years shredding dead leaves in rocky rivers. In early summer, crowds of adults clamber over the banks, and the trout have a feast.
    fr: Les larves passent environ trois ans à déchiqueter des feuilles mortes dans les rivières. Au début de l'été, les adultes envahissent les rives, et les truites se régalent.
    es: Las crías pasan unos tres años triturando hojas muertas en ríos pedregosos. A principios del verano los adultos llenan las orillas, y las truchas se dan un banquete.
    de: Die Larven zerkleinern etwa drei Jahre lang Laub in steinigen Flüssen. Im Frühsommer krabbeln die Erwachsenen in Scharen am Ufer, und die Forellen haben ein Festmahl.
  look: very large dark stonefly with net-veined wings and orange at the neck
  larvaLook: large dark armoured underwater nymph with two short tails

Pteronarcys californica:
  regions: [western-north-america]
  look: large dark stonefly with orange collar and belly and flat heavily veined wings
