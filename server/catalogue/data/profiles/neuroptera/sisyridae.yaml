# Model-written. See docs/catalogue.md.
Sisyridae:
  name:
    en: Spongillaflies
    fr: Sisyridés
    es: Sisíridos
    de: Schwammhafte
  phrase:
    en: a spongillafly
    fr: un sisyre
    es: un sisírido
    de: ein Schwammhaft
  size: [3, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe]
  danger: harmless
  behaviour:
    en: These tiny lacewings stay close to lakes and slow rivers. Their larvae live under water and suck the juices of freshwater sponges.
    fr: Ces minuscules névroptères restent près des lacs et des rivières lentes. Leurs larves vivent sous l'eau et sucent des éponges d'eau douce.
    es: Estos neurópteros diminutos viven junto a lagos y ríos lentos. Sus larvas, acuáticas, chupan el jugo de esponjas de agua dulce.
    de: Diese winzigen Netzflügler bleiben nah an Seen und langsamen Flüssen. Ihre Larven leben unter Wasser und saugen an Süßwasserschwämmen.
  look: tiny brown lacewing with dark antennae and roof-like wings, near water
