# Model-written. See docs/catalogue.md.
Culicidae:
  name:
    en: Mosquitoes
    fr: Moustiques
    es: Mosquitos
    de: Stechmücken
  phrase:
    en: a mosquito
    fr: un moustique
    es: un mosquito
    de: eine Stechmücke
  size: [2, 15]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Females leave itchy bites and in some places pass on illness. Cover your skin, and tell an adult if you feel ill after a bite.
    fr: Les piqûres des femelles démangent et, dans certaines régions, transmettent des maladies. Couvre ta peau et préviens un adulte si tu te sens malade après une piqûre.
    es: Las picaduras de las hembras dan comezón y en algunos lugares transmiten enfermedades. Cúbrete la piel y avisa a un adulto si te sientes mal después.
    de: Die Stiche der Weibchen jucken und übertragen mancherorts Krankheiten. Bedecke deine Haut und sag einem Erwachsenen Bescheid, wenn du dich danach krank fühlst.
  behaviour:
    en: Mosquitoes drink nectar, but most females also need blood to make their eggs. They find you by following your breath. Their larvae wriggle in still water and breathe air through their tail end.
    fr: Les moustiques boivent du nectar, mais la plupart des femelles ont aussi besoin de sang pour leurs œufs. Elles te trouvent en suivant ton souffle. Leurs larves gigotent dans l'eau calme et respirent par le bout de la queue.
    es: Los mosquitos beben néctar, pero casi todas las hembras necesitan además sangre para sus huevos. Te encuentran siguiendo tu aliento. Sus larvas se retuercen en el agua quieta y respiran por la cola.
    de: Stechmücken trinken Nektar, doch die meisten Weibchen brauchen für ihre Eier auch Blut. Sie finden dich, indem sie deinem Atem folgen. Ihre Larven zappeln in stillem Wasser und atmen mit dem Hinterende.
  look: slender long-legged fly with narrow scaly wings and a long needle-like proboscis
  larvaLook: wriggling aquatic larva with swollen thorax, hanging head down from the water surface
