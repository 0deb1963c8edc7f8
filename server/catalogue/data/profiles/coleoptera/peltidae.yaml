# Model-written. See docs/catalogue.md.
Peltidae:
  name:
    en: Shield bark beetles
    fr: Peltidés
    es: Péltidos
    de: Flachkäfer
  phrase:
    en: a shield bark beetle
    fr: un peltide
    es: un péltido
    de: ein Flachkäfer
  size: [7, 19]
  colours: [brown]
  regions: [europe, northern-asia]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These flat, oval beetles feed on fungus and crumbling wood under loose bark. Finding one is a sign of an old forest with plenty of dead trees.
    fr: Ces coléoptères plats et ovales mangent champignons et bois friable sous les écorces décollées. Leur présence signale une vieille forêt riche en arbres morts.
    es: Estos escarabajos planos y ovalados comen hongos y madera deshecha bajo la corteza suelta. Indican que el bosque es viejo y tiene muchos árboles muertos.
    de: Diese flachen, ovalen Käfer fressen unter loser Rinde Pilze und mürbes Holz. Wo sie leben, ist der Wald alt und reich an toten Bäumen.
  look: broad flat oval brown beetle with a rim and ridged wing cases

Peltis ferruginea:
  regions: [europe, northern-asia]

Peltis grossa:
  regions: [europe, northern-asia]
  look: broad flat oval dull brown-black beetle with ribbed wing cases and wide rims
