# Model-written. See docs/catalogue.md.
Liposcelididae:
  name:
    en: Booklice
    fr: Poux des livres
    es: Piojos de los libros
    de: Bücherläuse
  phrase:
    en: a booklouse
    fr: un pou des livres
    es: un piojo de los libros
    de: eine Bücherlaus
  size: [0.7, 1.5]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  danger: harmless
  behaviour:
    en: These flat specks graze on mould under bark, in nests and between the pages of damp books. They are not true lice and never bite.
    fr: Ces minuscules insectes plats broutent les moisissures sous l'écorce, dans les nids et dans les livres humides. Ce ne sont pas de vrais poux et ils ne piquent jamais.
    es: Estas motas planas comen moho bajo la corteza, en nidos y entre las páginas de libros húmedos. No son verdaderos piojos y nunca pican.
    de: Diese flachen Winzlinge weiden Schimmel unter Rinde, in Nestern und in feuchten Büchern ab. Sie sind keine echten Läuse und stechen nie.
  look: minute flat pale wingless insect with a big head and thick hind thighs

Liposcelis bostrychophila:
  size: [0.8, 1.2]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  rarity: 2
  behaviour:
    en: It turns up in packets of flour and rice in warm, damp cupboards. The females lay eggs without any male, so one is enough to start a crowd.
    fr: 'On le trouve dans les paquets de farine et de riz des placards chauds et humides. Les femelles pondent sans mâle : une seule suffit à fonder une foule.'
    es: Aparece en paquetes de harina y arroz en alacenas cálidas y húmedas. Las hembras ponen huevos sin macho, así que basta una para formar una multitud.
    de: Sie taucht in warmen, feuchten Schränken in Mehl- und Reispackungen auf. Die Weibchen legen Eier ohne Männchen, darum genügt eines für eine ganze Schar.
  look: minute flat translucent tan wingless insect with thread antennae, on paper or flour
