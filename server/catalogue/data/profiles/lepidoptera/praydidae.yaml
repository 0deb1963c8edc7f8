# Model-written. See docs/catalogue.md.
Praydidae:
  name:
    en: False ermine moths
    fr: Praydidés
    es: Práididos
    de: Praydiden
  phrase:
    en: a false ermine moth
    fr: une teigne des bourgeons
    es: una polilla de los brotes
    de: eine Knospenmotte
  size: [14, 18]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These small moths fly around ash trees on summer nights. Their caterpillars tunnel into leaves, then buds and shoots. A drooping shoot tip in spring may give one away.
    fr: Ces petits papillons volent autour des frênes les nuits d'été. Leurs chenilles creusent les feuilles, puis les bourgeons et les pousses. Au printemps, une pousse flétrie peut les trahir.
    es: Estas polillitas vuelan entre los fresnos en las noches de verano. Sus orugas excavan hojas y después yemas y brotes. En primavera, un brote marchito puede delatarlas.
    de: Diese kleinen Motten fliegen in Sommernächten um Eschen. Ihre Raupen bohren sich in Blätter, später in Knospen und Triebe. Im Frühling kann eine welke Triebspitze sie verraten.
  look: small white moth with a dark brown blotch along the back and dusky tips

Prays fraxinella:
  regions: [europe, north-africa-middle-east]
  look: tiny white moth with a large blackish patch and dark-mottled tips
