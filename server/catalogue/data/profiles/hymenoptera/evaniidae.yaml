# Model-written. See docs/catalogue.md.
Evaniidae:
  name:
    en: Ensign wasps
    fr: Évaniidés
    es: Avispas bandera
    de: Hungerwespen
  phrase:
    en: an ensign wasp
    fr: une évanie
    es: una avispa bandera
    de: eine Hungerwespe
  size: [6, 9]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, towns, houses]
  danger: harmless
  dangerNote:
    en: This wasp does not sting or bite people.
    fr: Cette guêpe ne pique pas et ne mord pas les gens.
    es: Esta avispa no pica ni muerde a las personas.
    de: Diese Wespe sticht und beißt Menschen nicht.
  behaviour:
    en: They bob their tiny abdomen up and down as though waving a flag. Females hunt for the egg cases of cockroaches. Their larvae eat the eggs inside.
    fr: Elles agitent leur minuscule abdomen de haut en bas comme un drapeau. Les femelles recherchent les capsules d'œufs des blattes. Leurs larves mangent les œufs qui s'y trouvent.
    es: Suben y bajan su diminuto abdomen como si agitaran una bandera. Las hembras buscan las cápsulas de huevos de las cucarachas. Sus larvas se comen los huevos de dentro.
    de: Sie wippen mit ihrem winzigen Hinterleib, als schwenkten sie eine Fahne. Die Weibchen suchen die Eipakete von Schaben. Ihre Larven fressen die Eier darin.
  look: black long-legged wasp with a tiny flat flag-like abdomen on a thin stalk

Evania appendigaster:
  name:
    en: Blue-eyed Ensign Wasp
  size: [6, 9]
  colours: [black, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, towns]
  danger: harmless
  behaviour:
    en: If this blue-eyed wasp is walking on your wall, it is there to help. It searches buildings for cockroach egg cases and lays one egg in each. Out comes a single wasp instead of a dozen cockroaches.
    fr: Si cette guêpe aux yeux bleus marche sur ton mur, elle vient t'aider. Elle cherche les capsules d'œufs de blattes et pond un œuf dans chacune. Il en sort une seule guêpe au lieu d'une douzaine de blattes.
    es: Si esta avispa de ojos azules camina por tu pared, viene a ayudar. Busca cápsulas de huevos de cucaracha y pone un huevo en cada una. De ahí sale una sola avispa en vez de una docena de cucarachas.
    de: Läuft diese blauäugige Wespe über deine Wand, kommt sie zum Helfen. Sie sucht Eipakete von Schaben und legt in jedes ein Ei. Heraus kommt eine einzige Wespe statt eines Dutzends Schaben.
  mark:
    en: Black with blue eyes and a tiny flag-like rear
    fr: Noire aux yeux bleus, tout petit arrière en drapeau
    es: Negra de ojos azules, con abdomen diminuto como bandera
    de: Schwarz, blaue Augen, winziger Hinterleib wie ein Fähnchen
  look: black long-legged wasp with blue eyes and a tiny flag-like abdomen, on an indoor wall
