# Model-written. See docs/catalogue.md.
Pterophoridae:
  name:
    en: Plume moths
    fr: Ptérophores
    es: Polillas pluma
    de: Federmotten
  phrase:
    en: a plume moth
    fr: un ptérophore
    es: una polilla pluma
    de: eine Federmotte
  size: [10, 42]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Resting plume moths look like a letter T on walls and plants. Their wings are split into feathery fingers, which most roll up. The caterpillars eat leaves and flowers or bore into stems.
    fr: Au repos, les ptérophores dessinent un T sur les murs et les plantes. Leurs ailes sont découpées en plumes, que la plupart enroulent. Les chenilles mangent feuilles et fleurs ou creusent les tiges.
    es: Posadas en muros y plantas, las polillas pluma parecen una letra T. Sus alas se dividen en plumas, que casi todas enrollan. Las orugas comen hojas y flores o perforan tallos.
    de: Ruhende Federmotten sehen an Wänden und Pflanzen aus wie ein T. Ihre Flügel sind in Federn gespalten, die die meisten einrollen. Die Raupen fressen Blätter und Blüten oder bohren in Stängeln.
  look: thin T-shaped moth with narrow rolled or feathery wings and long spurred legs
