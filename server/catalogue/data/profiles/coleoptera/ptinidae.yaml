# Model-written. See docs/catalogue.md.
Ptinidae:
  name:
    en: Spider and deathwatch beetles
    fr: Vrillettes et ptines
    es: Carcomas y escarabajos araña
    de: Nage- und Diebskäfer
  phrase:
    en: a spider beetle or woodworm
    fr: une vrillette
    es: una carcoma
    de: ein Nagekäfer
  size: [2, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These little beetles live on dry things such as dead wood, seeds and crumbs, and need hardly any water. Some move into kitchen cupboards. The round, leggy kinds look like tiny spiders.
    fr: Ces petits coléoptères vivent de choses sèches, bois mort, graines ou miettes, et se passent presque d'eau. Certains s'installent dans les placards. Les espèces rondes à longues pattes ont l'air de petites araignées.
    es: Estos escarabajitos viven de cosas secas, como madera muerta, semillas y migas, y casi no necesitan agua. Algunos se instalan en la despensa. Los redondos y patilargos parecen arañitas.
    de: Diese kleinen Käfer leben von Trockenem wie Totholz, Samen und Krümeln und brauchen kaum Wasser. Manche ziehen in Küchenschränke ein. Die runden, langbeinigen Arten sehen aus wie winzige Spinnen.
  look: tiny brown beetle with a hooded head, oval or round and spider-like
