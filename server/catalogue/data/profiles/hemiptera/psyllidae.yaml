# Model-written. See docs/catalogue.md.
Psyllidae:
  name:
    en: Jumping plant lice
    fr: Psylles
    es: Psílidos
    de: Blattflöhe
  phrase:
    en: a jumping plant louse
    fr: un psylle
    es: un psílido
    de: ein Blattfloh
  size: [2, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: These sap-suckers look like miniature cicadas and jump like fleas. Most kinds are fussy and keep to one sort of plant. Their young trail curls of white wax.
    fr: Ces suceurs de sève ressemblent à des cigales miniatures et sautent comme des puces. La plupart s'en tiennent à une seule sorte de plante. Leurs larves traînent des filaments de cire blanche.
    es: Estos chupadores de savia parecen cigarras en miniatura y saltan como pulgas. Casi todos viven de un solo tipo de planta. Sus crías arrastran rizos de cera blanca.
    de: Diese Saftsauger sehen aus wie Minizikaden und springen wie Flöhe. Die meisten bleiben bei einer einzigen Pflanzensorte. Ihre Larven ziehen weiße Wachslocken hinter sich her.
  look: tiny cicada-like insect with roof-like wings, or nymphs in white wax

Diaphorina citri:
  name:
    fr: Psylle asiatique des agrumes
    es: Psílido asiático de los cítricos
  size: [3, 4]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, new-zealand-pacific]
  rarity: 2
  danger: harmless
  behaviour:
    en: It feeds on new orange and lemon shoots with its head down and its tail in the air. Growers fear it because it spreads a disease that kills citrus trees, though not one that people can catch.
    fr: Il se nourrit tête en bas sur les jeunes pousses d'oranger et de citronnier. Les cultivateurs le redoutent, car il répand une maladie qui tue les agrumes, sans danger pour nous.
    es: Come cabeza abajo y con la cola en alto en los brotes de naranjos y limoneros. Los agricultores lo temen porque transmite una enfermedad que mata los cítricos, aunque no afecta a las personas.
    de: Er saugt kopfunter an jungen Orangen- und Zitronentrieben. Obstbauern fürchten ihn, denn er überträgt eine Krankheit, die Zitrusbäume tötet, Menschen aber nichts tut.
  look: tiny mottled brown psyllid feeding head down with its tail raised

Psylla alni:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: green jumping plant louse with long antennae and clear green-veined wings

Psylla buxi:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny green jumping plant louse with yellowish translucent roof-like wings
