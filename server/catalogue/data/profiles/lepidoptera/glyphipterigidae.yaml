# Model-written. See docs/catalogue.md.
Glyphipterigidae:
  name:
    en: Sedge moths
    fr: Glyphiptérigidés
    es: Glifipterígidos
    de: Rundstirnmotten
  phrase:
    en: a sedge moth
    fr: une minuscule teigne
    es: una polilla diminuta
    de: eine Rundstirnmotte
  size: [6, 16]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Many of these tiny moths visit flowers in sunshine and slowly fan their wings while sitting. Their caterpillars live inside the seeds, stems or leaves of grasses, sedges and even leeks.
    fr: Beaucoup de ces minuscules papillons visitent les fleurs au soleil et remuent doucement les ailes une fois posés. Leurs chenilles vivent dans les graines, les tiges ou les feuilles des herbes, des laîches et même des poireaux.
    es: Muchas de estas polillitas visitan flores al sol y abanican despacio las alas al posarse. Sus orugas viven dentro de semillas, tallos u hojas de hierbas, juncias e incluso puerros.
    de: Viele dieser winzigen Motten besuchen bei Sonne Blüten und wippen im Sitzen mit den Flügeln. Ihre Raupen leben in Samen, Halmen oder Blättern von Gräsern, Seggen und sogar Lauch.
  look: tiny dark bronze moth with white or metallic streaks along the wing edges

Acrolepiopsis assectella:
  name:
    fr: Teigne du poireau
    es: Polilla del puerro
    de: Lauchmotte
  size: [12, 16]
  colours: [brown, white]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [gardens, fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its small caterpillars tunnel through leeks and onions, leaving pale streaks. Each then spins a cocoon like a tiny string bag.
    fr: Ses petites chenilles creusent poireaux et oignons en laissant des traînées claires. Chacune file ensuite un cocon en forme de filet à provisions.
    es: Sus oruguitas excavan puerros y cebollas y dejan rayas claras. Luego cada una teje un capullo como una bolsita de red.
    de: Die kleinen Raupen bohren in Lauch und Zwiebeln und hinterlassen helle Streifen. Dann spinnt jede einen Kokon wie ein winziges Einkaufsnetz.
  look: tiny brown moth with a white triangle on its back

Diploschizia impigritella:
  look: tiny dark bronze moth with a curved white mark and white dashes near the tip

Glyphipterix chrysoplanetis:
  regions: [australia]
  look: tiny blackish moth with golden-yellow patches and metallic spots

Glyphipterix circumscriptella:
  regions: [eastern-north-america]

Glyphipterix meteora:
  regions: [australia]

Glyphipterix simpliciella:
  look: tiny dark bronze moth with slanting white streaks and a black wingtip spot
