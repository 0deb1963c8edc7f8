# Model-written. See docs/catalogue.md.
Oedemeridae:
  name:
    en: False blister beetles
    fr: Œdémères
    es: Edeméridos
    de: Scheinbockkäfer
  phrase:
    en: a false blister beetle
    fr: un œdémère
    es: un edemérido
    de: ein Scheinbockkäfer
  size: [5, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, hedges]
  danger: caution
  dangerNote:
    en: If squashed on skin, its juice can raise blisters, and it is poisonous to eat. Blow it off gently, wash the spot and tell an adult.
    fr: Écrasé sur la peau, il peut donner des cloques, et il est toxique si on l'avale. Souffle dessus pour le chasser, lave l'endroit et préviens un adulte.
    es: Aplastado sobre la piel puede causar ampollas, y es tóxico si se come. Sopla para apartarlo, lava la zona y avisa a un adulto.
    de: Auf der Haut zerdrückt, kann er Blasen machen, und verschluckt ist er giftig. Puste ihn weg, wasch die Stelle und sag es einem Erwachsenen.
  behaviour:
    en: Most of these slim beetles eat pollen on open flowers. Their larvae live in dry stems or damp, rotten wood. In some kinds the males have bulging thighs, yet they do not jump.
    fr: La plupart de ces minces coléoptères mangent le pollen des fleurs. Leurs larves vivent dans les tiges sèches ou le bois pourri humide. Certains mâles ont des cuisses énormes, mais ne sautent pas.
    es: Casi todos estos esbeltos escarabajos comen polen en las flores. Sus larvas viven en tallos secos o en madera húmeda y podrida. Algunos machos tienen muslos enormes, pero no saltan.
    de: Die meisten dieser schlanken Käfer fressen Pollen auf offenen Blüten. Ihre Larven leben in dürren Stängeln oder feuchtem, morschem Holz. Manche Männchen haben dicke Schenkel, springen aber nicht.
  look: slender soft beetle with long antennae on flowers, some males with swollen thighs

Chrysanthia:
  size: [5, 10]
  colours: [green]
  regions: [europe, northern-asia]

Chrysanthia geniculata:
  regions: [europe, northern-asia]

Chrysanthia viridissima:
  regions: [europe, northern-asia]
  look: slender metallic golden-green beetle with finely ribbed soft wing cases

Ischnomera puncticollis:
  regions: [eastern-north-america]

Ischnomera ruficollis:
  regions: [eastern-north-america]

Nacerdes carniolica:
  regions: [europe]

Nacerdes melanura:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  look: slender soft orange-tan beetle with black wing tips and long antennae

Oedemera:
  size: [5, 18]
  regions: [europe, north-africa-middle-east, northern-asia]

Oedemera barbara:
  regions: [europe, north-africa-middle-east]

Oedemera croceicollis:
  regions: [europe]
  look: slender dark blue-green beetle with an orange thorax and often swollen hind thighs

Oedemera femoralis:
  regions: [europe, north-africa-middle-east]

Oedemera femorata:
  size: [8, 10]
  colours: [brown, black, yellow]
  regions: [europe, northern-asia]
  habitats: [meadows, woods]
  danger: caution
  behaviour:
    en: This slim straw-coloured beetle is most active at dusk and comes to lamps. It eats pollen, and only the male has swollen hind thighs.
    fr: Ce mince coléoptère couleur paille est surtout actif le soir et vient aux lampes. Il mange du pollen, et seul le mâle a les cuisses arrière renflées.
    es: Este escarabajo delgado de color paja está más activo al anochecer y acude a las luces. Come polen, y solo el macho tiene los muslos traseros hinchados.
    de: Dieser schlanke strohfarbene Käfer ist vor allem abends aktiv und kommt ans Licht. Er frisst Pollen, und nur das Männchen hat verdickte Hinterschenkel.
  mark:
    en: Narrowing straw-yellow wings and dark legs
    fr: Ailes jaune paille effilées, pattes sombres
    es: Alas pajizas que se estrechan y patas oscuras
    de: Spitz zulaufende strohgelbe Flügel, dunkle Beine
  look: slim dark beetle with narrowing straw-yellow wing cases, males with swollen black thighs

Oedemera flavipes:
  regions: [europe, north-africa-middle-east]
  look: slender dark bronze-green beetle with yellow front legs and swollen hind thighs

Oedemera lurida:
  regions: [europe, north-africa-middle-east]
  look: small slender dull sage-green beetle with thin legs and narrow wing cases

Oedemera nobilis:
  name:
    fr: Œdémère noble
  size: [8, 11]
  colours: [green]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: The male has back legs like a bodybuilder's, but the female's are slim. Both eat pollen on daisies and other open flowers in the sun. Their wing cases never quite close, like a tailcoat.
    fr: Le mâle a des cuisses de culturiste, la femelle des pattes fines. Tous deux mangent au soleil le pollen des marguerites et d'autres fleurs. Leurs élytres ne ferment jamais tout à fait, comme une queue-de-pie.
    es: El macho tiene muslos de culturista, y la hembra, patas finas. Ambos comen polen al sol en margaritas y otras flores abiertas. Sus cubiertas nunca cierran del todo, como un frac.
    de: Das Männchen hat Hinterbeine wie ein Bodybuilder, das Weibchen schlanke. Beide fressen in der Sonne Pollen auf Margeriten und anderen offenen Blüten. Ihre Flügeldecken klaffen wie ein Frack.
  mark:
    en: Shiny green with gaping wings; male has fat thighs
    fr: Vert brillant, ailes écartées ; mâle à grosses cuisses
    es: Verde brillante, alas entreabiertas; macho de muslos gordos
    de: Glänzend grün, klaffende Flügel; Männchen mit dicken Schenkeln
  look: slim metallic green beetle with gaping wing cases, males with swollen hind thighs
  forms:
    male: slim metallic green beetle with hugely swollen hind thighs and gaping wing cases
    female: slender metallic green or coppery beetle with thin legs and narrow gaping wing cases

Oedemera podagrariae:
  regions: [europe, north-africa-middle-east]
  look: slender beetle with gaping straw-yellow wing cases and often swollen hind thighs

Oedemera pthysica:
  regions: [europe, north-africa-middle-east]

Oedemera simplex:
  regions: [europe, north-africa-middle-east]

Oedemera virescens:
  regions: [europe, northern-asia]

Thelyphassa lineata:
  regions: [new-zealand-pacific]
