# Model-written. See docs/catalogue.md.
Acanaloniidae:
  name:
    en: Acanaloniid planthoppers
    fr: Acanaloniidés
    es: Acanalónidos
    de: Acanaloniiden
  phrase:
    en: a leaf-like planthopper
    fr: un fulgore à allure de feuille
    es: un fulgoroideo con aspecto de hoja
    de: eine blattähnliche Zikade
  size: [5, 15]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  danger: harmless
  behaviour:
    en: They sip sap from stems while looking just like a small leaf. Their young wear a fluffy tail of white wax.
    fr: Ils boivent la sève des tiges en se faisant passer pour une petite feuille. Leurs jeunes portent un plumet de cire blanche.
    es: Chupan savia de los tallos mientras pasan por una hojita. Sus crías llevan un penacho de cera blanca.
    de: Sie saugen Saft an Stängeln und sehen dabei aus wie ein Blättchen. Ihre Jungen tragen einen flauschigen Schwanz aus weißem Wachs.
  look: small green hopper with broad net-veined wings held upright like a leaf
  larvaLook: humpbacked mottled nymph with a brush of white wax filaments at the tail
