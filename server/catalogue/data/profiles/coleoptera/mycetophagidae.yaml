# Model-written. See docs/catalogue.md.
Mycetophagidae:
  name:
    en: Hairy fungus beetles
    fr: Mycétophagidés
    es: Micetofágidos
    de: Baumschwammkäfer
  phrase:
    en: a hairy fungus beetle
    fr: un mycétophage
    es: un escarabajo de los hongos
    de: ein Baumschwammkäfer
  size: [2, 6]
  colours: [brown, black]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These downy beetles live in tree fungi and under mouldy bark. Adults and larvae eat the very fungus that they live in.
    fr: Ces coléoptères duveteux vivent dans les champignons des arbres et sous l'écorce moisie. Adultes et larves mangent le champignon qui leur sert de maison.
    es: Estos escarabajos vellosos viven en los hongos de los árboles y bajo la corteza mohosa. Adultos y larvas se comen el hongo que les sirve de casa.
    de: Diese flaumigen Käfer leben in Baumpilzen und unter schimmeliger Rinde. Käfer und Larven fressen den Pilz, in dem sie wohnen.
  look: small oval downy dark beetle with orange or yellow blotches

Litargus connexus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny oval downy black beetle with wavy yellow-orange bands

Mycetophagus punctatus:
  regions: [eastern-north-america]

Mycetophagus quadripustulatus:
  regions: [europe, north-africa-middle-east, northern-asia]
