# Model-written. See docs/catalogue.md.
Diaspididae:
  name:
    en: Armoured scales
    fr: Cochenilles à bouclier
    es: Escamas armadas
    de: Deckelschildläuse
  phrase:
    en: a scale insect
    fr: une cochenille
    es: una cochinilla
    de: eine Schildlaus
  size: [1, 2]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: Armoured scales suck plants from under a shield made of wax and their own old skins. They look like specks on leaves and twigs. Once settled, a female never walks again.
    fr: Ces cochenilles sucent les plantes sous un bouclier fait de cire et de leurs vieilles peaux. On dirait des points sur les feuilles et les rameaux. Une fois installée, la femelle ne marche plus jamais.
    es: Estas cochinillas chupan las plantas bajo un escudo de cera y de sus propias pieles viejas. Parecen motitas en hojas y ramas. Una vez instalada, la hembra no vuelve a caminar.
    de: Deckelschildläuse saugen unter einem Schild aus Wachs und ihren alten Häuten. Sie sehen aus wie Krümel auf Blättern und Zweigen. Sitzt ein Weibchen erst fest, läuft es nie wieder.
  look: tiny flat white and brown scales crusting leaves, needles or twigs

Fiorinia externa:
  regions: [eastern-north-america, northern-asia]
  look: tiny elongate yellow-brown or white scale insect on the underside of needles

Unaspis euonymi:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: tiny brown oyster-shaped scale insects mixed with narrow white ones
