# Model-written. See docs/catalogue.md.
Diptera:
  name:
    en: Flies and mosquitoes
    fr: Mouches et moustiques
    es: Moscas y mosquitos
    de: Zweiflügler
  phrase:
    en: a fly or mosquito
    fr: une mouche ou un moustique
    es: una mosca o un mosquito
    de: eine Fliege oder Mücke
  size: [1, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: dangerous
  dangerNote:
    en: Most are harmless, but some bite and a few carry serious diseases. Wash a bite and tell an adult, above all if a fever follows; get help at once if breathing is hard.
    fr: La plupart sont inoffensifs, mais certains piquent et quelques-uns transmettent de graves maladies. Lave la piqûre et préviens un adulte, surtout en cas de fièvre ; appelle vite les secours si tu respires mal.
    es: La mayoría son inofensivos, pero algunos pican y unos pocos transmiten enfermedades graves. Lava la picadura y avisa a un adulto, sobre todo si tienes fiebre; pide ayuda enseguida si te cuesta respirar.
    de: Die meisten sind harmlos, doch manche stechen, und einige übertragen schwere Krankheiten. Wasch den Stich und sag es einem Erwachsenen, vor allem bei Fieber; hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Flies and mosquitoes have just two wings, with two tiny knobs behind them for balance. They suck or mop up liquid food, and many pollinate flowers. Without tiny midges visiting cocoa flowers, we would have very little chocolate.
    fr: Mouches et moustiques n'ont que deux ailes, suivies de deux petits balanciers pour l'équilibre. Ils aspirent ou épongent une nourriture liquide, et beaucoup pollinisent les fleurs. Sans les moucherons qui visitent le cacaoyer, nous aurions bien peu de chocolat.
    es: Las moscas y los mosquitos tienen solo dos alas y, detrás, dos bolitas para mantener el equilibrio. Chupan alimentos líquidos y muchos polinizan flores. Sin las mosquitas que visitan las flores del cacao, tendríamos muy poco chocolate.
    de: Fliegen und Mücken haben nur zwei Flügel und dahinter zwei winzige Kölbchen fürs Gleichgewicht. Sie saugen oder tupfen flüssige Nahrung auf, und viele bestäuben Blüten. Ohne winzige Mücken an den Kakaoblüten gäbe es kaum Schokolade.
  look: insect with one pair of wings and large eyes
