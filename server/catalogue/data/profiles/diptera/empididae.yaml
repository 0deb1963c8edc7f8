# Model-written. See docs/catalogue.md.
Empididae:
  name:
    en: Dance flies
    fr: Empididés
    es: Moscas danzarinas
    de: Tanzfliegen
  phrase:
    en: a dance fly
    fr: un empis
    es: una mosca danzarina
    de: eine Tanzfliege
  size: [6, 12]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Swarms of them bob up and down along hedges and streams. They drink nectar and catch other flies. A male often brings the female a freshly caught insect as a present.
    fr: Leurs essaims montent et descendent le long des haies et des ruisseaux. Ils boivent du nectar et attrapent d'autres mouches. Le mâle offre souvent à la femelle un insecte tout juste capturé.
    es: Sus enjambres suben y bajan junto a setos y arroyos. Beben néctar y cazan otras moscas. El macho suele llevarle a la hembra un insecto recién cazado como regalo.
    de: Ihre Schwärme tanzen an Hecken und Bächen auf und ab. Sie trinken Nektar und fangen andere Fliegen. Oft bringt das Männchen dem Weibchen ein frisch erbeutetes Insekt als Geschenk.
  look: slender humpbacked fly with a small round head and long downward-pointing beak

Empis:
  size: [7, 12]
  regions: [europe, north-africa-middle-east, northern-asia]

Empis livida:
  regions: [europe]
  rarity: 2
  look: slender brownish dance fly with striped thorax, orange legs and long downward proboscis

Empis tessellata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: bristly grey dance fly with amber-brown wings, chequered abdomen and dagger-like proboscis

Rhamphomyia longicauda:
  regions: [eastern-north-america]
  look: black dance fly with orange-red eyes, broad dark wings and feathery fringed legs
