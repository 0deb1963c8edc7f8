# Model-written. See docs/catalogue.md.
Batrachedridae:
  name:
    en: Batrachedrid moths
    fr: Batrachédridés
    es: Batraquédridos
    de: Batrachedriden
  phrase:
    en: a slender batrachedrid moth
    fr: un petit papillon batrachédridé
    es: una pequeña polilla batraquédrida
    de: ein Kleinfalter aus der Familie der Batrachedriden
  size: [13, 16]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: So thin are these moths that they pass for splinters of bark. They sit on tree trunks with their front ends propped up. The best known kind grows up in the catkins of poplars and willows.
    fr: Ces papillons sont si fins qu'on les prend pour des échardes. Ils se posent sur les troncs, l'avant du corps relevé. L'espèce la plus connue grandit dans les chatons des peupliers et des saules.
    es: Estas polillas son tan finas que pasan por astillas de corteza. Se posan en los troncos con la parte delantera levantada. La especie más conocida crece en las flores colgantes de álamos y sauces.
    de: Diese Falter sind so dünn, dass man sie für Rindensplitter hält. Sie sitzen mit aufgerichtetem Vorderkörper an Baumstämmen. Die bekannteste Art wächst in den Kätzchen von Pappeln und Weiden heran.
  look: very slender mottled grey moth with wings rolled tight and front end raised

Batrachedra praeangusta:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny very narrow moth mottled dark grey and whitish, resting with its front raised
