# Model-written. See docs/catalogue.md.
Silvanidae:
  name:
    en: Silvanid flat beetles
    fr: Silvanidés
    es: Silvánidos
    de: Raubplattkäfer
  phrase:
    en: a flat beetle
    fr: un silvain
    es: un escarabajo plano
    de: ein Plattkäfer
  size: [2, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These flat beetles slip under bark and dead leaves, where most eat mould. A few squeeze into packets of cereal in the kitchen.
    fr: Ces coléoptères plats se glissent sous l'écorce et les feuilles mortes, où la plupart mangent des moisissures. Quelques-uns se faufilent dans les paquets de céréales.
    es: Estos escarabajos planos se meten bajo la corteza y la hojarasca, donde casi todos comen moho. Unos pocos se cuelan en los paquetes de cereales.
    de: Diese flachen Käfer schlüpfen unter Rinde und Laub, wo die meisten Schimmel fressen. Einige zwängen sich in der Küche in Müslipackungen.
  look: tiny flat narrow brown beetle with long or clubbed antennae
