# Model-written. See docs/catalogue.md.
Myrmecophilidae:
  name:
    en: Ant crickets
    fr: Grillons des fourmilières
    es: Grillos de hormiguero
    de: Ameisengrillen
  phrase:
    en: an ant cricket
    fr: un grillon des fourmilières
    es: un grillo de hormiguero
    de: eine Ameisengrille
  size: [2, 5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, dead-wood]
  danger: harmless
  behaviour:
    en: The smallest of all crickets live inside ants' nests and steal food there. They pick up the smell of the ants, so that their hosts take them for family.
    fr: Les plus petits des grillons vivent dans les fourmilières et y chapardent leur nourriture. Ils prennent l'odeur des fourmis, qui les croient de la famille.
    es: Los grillos más pequeños viven en hormigueros y roban allí su comida. Se impregnan del olor de las hormigas, que los toman por parientes.
    de: Die kleinsten aller Grillen leben in Ameisennestern und stibitzen dort Futter. Sie nehmen den Geruch der Ameisen an und gehen so als Familie durch.
  look: minute oval wingless brown cricket with fat hind legs, among ants

Myrmecophilus oregonensis:
  regions: [western-north-america]
  look: minute oval wingless amber-brown cricket with thick hind thighs

Myrmecophilus pergandei:
  regions: [eastern-north-america]
  look: minute rounded wingless brown cricket with fat hind thighs and stout tail prongs
