# Model-written. See docs/catalogue.md.
Heteragrionidae:
  name:
    en: Neotropical Flatwings
    fr: Hétéragrionidés
    es: Heteragriónidos
    de: Heteragrioniden
  phrase:
    en: a flatwing damselfly
    fr: une demoiselle d'Amérique tropicale
    es: un caballito de selva
    de: eine tropische Kleinlibelle
  size: [40, 55]
  colours: [red, black]
  regions: [central-america, south-america]
  danger: harmless
  behaviour:
    en: Beside shady rainforest streams, these damselflies hang from twig tips and wait for small flies. They rest with their wings open, which most damselflies do not.
    fr: Près des ruisseaux ombragés de la forêt tropicale, ces demoiselles guettent les moucherons au bout d'une brindille. Elles se reposent ailes ouvertes, contrairement à la plupart des autres.
    es: Junto a los arroyos sombríos de la selva, estos caballitos esperan mosquitas colgados de una ramita. Descansan con las alas abiertas, a diferencia de la mayoría.
    de: An schattigen Regenwaldbächen hängen diese Kleinlibellen an Zweigspitzen und warten auf kleine Fliegen. Anders als die meisten ruhen sie mit offenen Flügeln.
  look: long slender forest damselfly with a red abdomen, hanging with wings spread
