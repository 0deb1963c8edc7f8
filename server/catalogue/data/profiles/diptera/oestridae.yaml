# Model-written. See docs/catalogue.md.
Oestridae:
  name:
    en: Bot flies
    fr: Œstres
    es: Éstridos
    de: Dasselfliegen
  phrase:
    en: a bot fly
    fr: un œstre
    es: un éstrido
    de: eine Dasselfliege
  size: [10, 25]
  colours: [yellow, brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [pastures, on-animals, woods]
  danger: caution
  dangerNote:
    en: It cannot sting, but very rarely a female squirts larvae into a person's eye or nose. Keep it from your face; if that happens, rinse with water and have an adult call a doctor at once.
    fr: Cette mouche ne pique pas, mais, très rarement, une femelle projette des larves dans l'œil ou le nez d'une personne. Éloigne-la de ton visage ; si cela arrive, rince à l'eau et demande à un adulte d'appeler aussitôt un médecin.
    es: No pica, pero muy rara vez una hembra lanza larvas al ojo o la nariz de una persona. Aléjala de tu cara; si ocurre, enjuaga con agua y pide a un adulto que llame enseguida a un médico.
    de: Sie sticht nicht, doch ganz selten spritzt ein Weibchen Larven in Auge oder Nase eines Menschen. Halte sie vom Gesicht fern; passiert es doch, spül mit Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: Adult bot flies never eat, and many look like bumblebees. Their larvae grow inside mammals, for example in the nose and throat of deer. Males wait for females on hilltops and lookout towers.
    fr: Les œstres adultes ne mangent jamais, et beaucoup ressemblent à des bourdons. Leurs larves grandissent dans des mammifères, par exemple dans le nez et la gorge des chevreuils. Les mâles attendent les femelles au sommet des collines et des tours.
    es: Los adultos nunca comen y muchos parecen abejorros. Sus larvas crecen dentro de mamíferos, por ejemplo en la nariz y la garganta de los corzos. Los machos esperan a las hembras en cimas y torres.
    de: Erwachsene Dasselfliegen fressen nie, und viele sehen aus wie Hummeln. Ihre Larven wachsen in Säugetieren, etwa in Nase und Rachen von Rehen. Die Männchen warten auf Hügeln und Aussichtstürmen auf Weibchen.
  look: stout furry bumblebee-like fly with tiny antennae and one pair of wings

Cephenemyia stimulator:
  name:
    de: Rehrachenbremse
  size: [13, 17]
  regions: [europe, northern-asia]

Dermatobia hominis:
  name:
    en: Human Botfly
    es: Tórsalo
    de: Amerikanische Dasselfliege
  size: [12, 18]
  colours: [blue, grey, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests, pastures]
  rarity: 4
  danger: caution
  dangerNote:
    en: The larva grows under the skin in a painful boil. Do not squeeze it; tell an adult, who should have a doctor take it out.
    fr: La larve grandit sous la peau, dans un bouton douloureux. Ne le presse pas ; préviens un adulte, qui la fera retirer par un médecin.
    es: La larva crece bajo la piel, en un bulto doloroso. No lo aprietes; avisa a un adulto para que un médico la saque.
    de: Die Larve wächst unter der Haut in einer schmerzhaften Beule. Drück nicht daran; sag es einem Erwachsenen, damit ein Arzt sie entfernt.
  adultDanger: harmless
  behaviour:
    en: The female catches a mosquito and glues her eggs to it. When the mosquito lands on a cow or a person, the warmth makes them hatch.
    fr: La femelle attrape un moustique et colle ses œufs sur lui. Quand il se pose sur une vache ou une personne, la chaleur les fait éclore.
    es: La hembra atrapa un mosquito y le pega sus huevos. Cuando este se posa en una vaca o una persona, el calor los hace eclosionar.
    de: Das Weibchen fängt eine Stechmücke und klebt ihr seine Eier an. Landet die Mücke auf einer Kuh oder einem Menschen, lässt die Wärme die Larven schlüpfen.
  look: stout fly with a yellow face, grey thorax, metallic blue abdomen and orange legs
  larvaLook: plump cream pear-shaped maggot ringed with rows of small black spines
