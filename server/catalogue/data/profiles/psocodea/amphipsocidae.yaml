# Model-written. See docs/catalogue.md.
Amphipsocidae:
  name:
    en: Hairy-winged barklice
    fr: Amphipsocidés
    es: Anfipsócidos
    de: Amphipsociden
  phrase:
    en: a hairy-winged barklouse
    fr: un psoque aux ailes velues
    es: un psoco de alas peludas
    de: eine haarflügelige Staublaus
  size: [3, 5]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: These barklice graze tiny fungi from the undersides of leaves. Fine hairs line their broad wings.
    fr: Ces psoques broutent de minuscules champignons sous les feuilles. De fins poils bordent leurs larges ailes.
    es: Estos psocos comen hongos diminutos en el envés de las hojas. Unos pelitos bordean sus anchas alas.
    de: Diese Staubläuse weiden winzige Pilze von Blattunterseiten ab. Feine Härchen säumen ihre breiten Flügel.
  look: tiny dark barklouse with broad hairy wings, pale-tipped in the female
