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
  habitats: [dead-wood, kitchens]
  danger: harmless
  behaviour:
    en: These flat beetles slip under bark and dead leaves, where most eat mould. A few squeeze into packets of cereal in the kitchen.
    fr: Ces coléoptères plats se glissent sous l'écorce et les feuilles mortes, où la plupart mangent des moisissures. Quelques-uns se faufilent dans les paquets de céréales.
    es: Estos escarabajos planos se meten bajo la corteza y la hojarasca, donde casi todos comen moho. Unos pocos se cuelan en los paquetes de cereales.
    de: Diese flachen Käfer schlüpfen unter Rinde und Laub, wo die meisten Schimmel fressen. Einige zwängen sich in der Küche in Müslipackungen.
  look: tiny flat narrow brown beetle with long or clubbed antennae

Oryzaephilus surinamensis:
  name:
    fr: Silvain dentelé
    es: Carcoma dentada de los granos
    de: Getreideplattkäfer
  size: [2.5, 3.5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: It is flat enough to creep into closed boxes of oats, flour and dried fruit. Under a magnifying glass, its sides look like two little saws. A tight jar keeps it out.
    fr: Il est assez plat pour entrer dans les boîtes fermées de flocons, de farine et de fruits secs. À la loupe, ses côtés ressemblent à deux petites scies. Un bocal bien fermé l'arrête.
    es: Es tan plana que entra en cajas cerradas de avena, harina y fruta seca. Con lupa, sus costados parecen dos sierritas. Un frasco bien cerrado la deja fuera.
    de: Er ist so flach, dass er in geschlossene Packungen mit Haferflocken, Mehl und Trockenobst kriecht. Unter der Lupe sehen seine Seiten aus wie zwei Sägen. Ein dichtes Glas hält ihn fern.
  look: tiny flat slender brown beetle with six saw teeth on each thorax side

Telephanus atricapillus:
  regions: [eastern-north-america]

Uleiota planata:
  regions: [europe, north-africa-middle-east]
