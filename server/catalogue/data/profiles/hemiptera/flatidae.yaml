# Model-written. See docs/catalogue.md.
Flatidae:
  name:
    en: Flatid planthoppers
    fr: Flatidés
    es: Flátidos
    de: Schmetterlingszikaden
  phrase:
    en: a flatid planthopper
    fr: un flatide
    es: un flátido
    de: eine Schmetterlingszikade
  size: [5, 25]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These hoppers line up on stems to suck sap, looking like little leaves or petals. Their young are covered in white wax, like walking bits of cotton wool.
    fr: Ces sauteurs s'alignent sur les tiges pour sucer la sève, comme de petites feuilles ou des pétales. Leurs larves, couvertes de cire blanche, ont l'air de bouts de coton qui marchent.
    es: Estos saltadores se alinean en los tallos para chupar savia, como hojitas o pétalos. Sus crías, cubiertas de cera blanca, parecen trocitos de algodón que caminan.
    de: Diese Zikaden saugen aufgereiht an Stängeln und wirken wie Blättchen oder Blüten. Ihre Larven sind voll weißem Wachs und sehen aus wie wandelnde Watte.
  look: wedge-shaped planthopper with broad powdery wings held steeply like a tent
  larvaLook: flat white nymph with a fluffy wax tail on a woolly stem
