# Model-written. See docs/catalogue.md.
Keroplatidae:
  name:
    en: Predatory fungus gnats
    fr: Kéroplatidés
    es: Queroplátidos
    de: Langhornmücken
  phrase:
    en: a fungus gnat
    fr: un kéroplatidé
    es: un queroplátido
    de: eine Langhornmücke
  size: [4, 16]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: They live in damp, dark places such as forest banks and caves. The larvae spin sticky threads to trap small insects. A few kinds lure their prey with a blue-green glow.
    fr: Ils vivent dans des endroits humides et sombres, talus forestiers ou grottes. Les larves tissent des fils collants pour piéger de petits insectes. Quelques espèces attirent leurs proies avec une lueur bleu-vert.
    es: Viven en sitios húmedos y oscuros, como taludes del bosque y cuevas. Las larvas tejen hilos pegajosos para atrapar insectos pequeños. Unas pocas especies los atraen con una luz verde azulada.
    de: Sie leben an feuchten, dunklen Orten wie Waldböschungen und Höhlen. Die Larven spinnen klebrige Fäden, um kleine Insekten zu fangen. Einige Arten locken ihre Beute mit blaugrünem Licht an.
  look: delicate long-legged brown gnat with a humped thorax and slender abdomen

Arachnocampa luminosa:
  name:
    en: New Zealand Glowworm
  size: [9, 16]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [caves, woods]
  danger: harmless
  behaviour:
    en: Its larvae light up cave roofs in New Zealand like a starry sky. Each lowers sticky fishing lines to catch the insects drawn to its blue glow.
    fr: Ses larves illuminent le plafond des grottes de Nouvelle-Zélande comme un ciel étoilé. Chacune laisse pendre des fils collants pour pêcher les insectes attirés par sa lueur bleue.
    es: Sus larvas iluminan los techos de las cuevas de Nueva Zelanda como un cielo estrellado. Cada una descuelga hilos pegajosos para pescar los insectos que atrae su luz azul.
    de: Ihre Larven lassen Höhlendecken in Neuseeland wie einen Sternenhimmel leuchten. Jede lässt klebrige Angelfäden herab und fängt Insekten, die ihr blaues Licht anlockt.
  look: slender brown mosquito-like gnat with long thin legs and a banded abdomen
  larvaLook: glowing blue worm-like larva among hanging beaded silk threads on a cave roof

Macrocera scoparia:
  regions: [new-zealand-pacific]
