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
  size: [13, 17]
  colours: [yellow, brown, black]
  regions: [europe, northern-asia]
  danger: caution
  dangerNote:
    en: It cannot sting, but very rarely a female squirts larvae into a person's eye or nose. Keep it from your face, and tell an adult at once if that happens.
    fr: Cette mouche ne pique pas, mais, très rarement, une femelle projette des larves dans l'œil ou le nez d'une personne. Éloigne-la de ton visage et préviens vite un adulte si cela arrive.
    es: No pica, pero muy rara vez una hembra lanza larvas al ojo o la nariz de una persona. Aléjala de tu cara y avisa enseguida a un adulto si ocurre.
    de: Sie sticht nicht, doch ganz selten spritzt ein Weibchen Larven in Auge oder Nase eines Menschen. Halte sie vom Gesicht fern und sag sofort einem Erwachsenen Bescheid, falls es passiert.
  behaviour:
    en: Adult bot flies never eat, and many look like bumblebees. Their larvae grow inside mammals, for example in the nose and throat of deer. Males wait for females on hilltops and lookout towers.
    fr: Les œstres adultes ne mangent jamais, et beaucoup ressemblent à des bourdons. Leurs larves grandissent dans des mammifères, par exemple dans le nez et la gorge des chevreuils. Les mâles attendent les femelles au sommet des collines et des tours.
    es: Los adultos nunca comen y muchos parecen abejorros. Sus larvas crecen dentro de mamíferos, por ejemplo en la nariz y la garganta de los corzos. Los machos esperan a las hembras en cimas y torres.
    de: Erwachsene Dasselfliegen fressen nie, und viele sehen aus wie Hummeln. Ihre Larven wachsen in Säugetieren, etwa in Nase und Rachen von Rehen. Die Männchen warten auf Hügeln und Aussichtstürmen auf Weibchen.
  look: stout furry bumblebee-like fly with tiny antennae and one pair of wings
