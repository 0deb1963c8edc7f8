# Model-written. See docs/catalogue.md.
Coccinellidae:
  name:
    en: Ladybirds
    fr: Coccinelles
    es: Mariquitas
    de: Marienkäfer
  phrase:
    en: a ladybird
    fr: une coccinelle
    es: una mariquita
    de: ein Marienkäfer
  size: [1, 12]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Most ladybirds hunt aphids and scale insects, though some eat mildew or leaves. Their bright colours warn birds of a bitter taste. The number of spots does not tell their age.
    fr: La plupart des coccinelles chassent pucerons et cochenilles, mais certaines mangent des moisissures ou des feuilles. Leurs couleurs annoncent aux oiseaux un goût amer. Le nombre de points ne donne pas leur âge.
    es: Casi todas las mariquitas cazan pulgones y cochinillas, aunque algunas comen moho u hojas. Sus colores avisan a las aves de su sabor amargo. El número de puntos no indica su edad.
    de: Die meisten Marienkäfer jagen Blatt- und Schildläuse, manche fressen Mehltau oder Blätter. Ihre Farben warnen Vögel vor dem bitteren Geschmack. Die Zahl der Punkte verrät nicht ihr Alter.
  look: small round domed shiny beetle, usually spotted, with short legs
  larvaLook: tapered warty dark larva with orange or yellow spots, like a tiny alligator
