# Model-written. See docs/catalogue.md.
Timematidae:
  name:
    en: Timemas
    fr: Timématidés
    es: Timemátidos
    de: Timematiden
  phrase:
    en: a timema
    fr: un timéma
    es: un timema
    de: eine Timema-Gespenstschrecke
  size: [12, 25]
  colours: [green]
  regions: [western-north-america]
  danger: harmless
  behaviour:
    en: These short stick insects match the shrubs that they eat in western North America. The male often rides on the female's back for days.
    fr: Ces phasmes courts ont la couleur des arbustes qu'ils mangent, dans l'ouest de l'Amérique du Nord. Le mâle reste souvent des jours sur le dos de la femelle.
    es: Estos insectos palo cortos tienen el color de los arbustos que comen en el oeste de Norteamérica. El macho suele pasar días sobre la hembra.
    de: Diese kurzen Gespenstschrecken aus dem Westen Nordamerikas sind gefärbt wie ihre Futtersträucher. Das Männchen reitet oft tagelang auf dem Weibchen.
  look: small stout wingless green insect with long antennae, on shrub leaves
