# Model-written. See docs/catalogue.md.
Nemestrinidae:
  name:
    en: Tangle-veined flies
    fr: Némestrinidés
    es: Nemestrínidos
    de: Netzfliegen
  phrase:
    en: a tangle-veined fly
    fr: un némestrinidé
    es: un nemestrínido
    de: eine Netzfliege
  size: [9, 14]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: A high-pitched hum gives them away as they hover in dry, flowery fields. They drink nectar through a long tongue. The larvae of many kinds grow inside grasshoppers.
    fr: Un bourdonnement aigu trahit ces mouches quand elles font du surplace dans les prés secs et fleuris. Elles boivent le nectar avec une longue trompe. Les larves de nombreuses espèces grandissent dans des criquets.
    es: Un zumbido agudo delata a estas moscas cuando vuelan quietas en campos secos y floridos. Beben néctar con una trompa larga. Las larvas de muchas especies crecen dentro de saltamontes.
    de: Ein hohes Summen verrät sie, wenn sie über trockenen Blumenwiesen schweben. Mit langem Rüssel trinken sie Nektar. Die Larven vieler Arten wachsen in Heuschrecken heran.
  look: stout furry bee-like fly with pale abdominal bands, wide head and long proboscis

Neorhynchocephalus volaticus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: furry tan bee-like fly with banded abdomen, long proboscis and narrow wings
