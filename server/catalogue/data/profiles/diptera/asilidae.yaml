# Model-written. See docs/catalogue.md.
Asilidae:
  name:
    en: Robber flies
    fr: Asiles
    es: Moscas asesinas
    de: Raubfliegen
  phrase:
    en: a robber fly
    fr: un asile
    es: una mosca asesina
    de: eine Raubfliege
  size: [5, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It leaves people alone, but can give a painful bite if held. Watch without touching, and wash any bite.
    fr: Cette mouche ne s'en prend pas aux gens, mais sa piqûre fait mal si on la saisit. Regarde sans toucher, et lave la peau en cas de piqûre.
    es: No ataca a las personas, pero puede dar un picotazo doloroso si la sujetas. Mírala sin tocarla y, si te pica, lava la zona.
    de: Sie lässt Menschen in Ruhe, kann aber schmerzhaft zustechen, wenn man sie festhält. Schau nur zu und wasch einen Stich ab.
  behaviour:
    en: Robber flies wait on a sunny perch, then dart out and seize other insects in mid-air. They suck their catch dry through a stiff beak. A bristly moustache shields their face from kicking prey.
    fr: Les asiles guettent depuis un perchoir ensoleillé, puis foncent saisir d'autres insectes en plein vol. Ils vident leur proie avec leur trompe rigide. Une moustache de poils raides protège leur face des coups de patte.
    es: Las moscas asesinas esperan posadas al sol y se lanzan a atrapar otros insectos en el aire. Sorben a su presa con un pico rígido. Un bigote de cerdas les protege la cara de las patadas.
    de: Raubfliegen lauern an einem sonnigen Platz und packen andere Insekten mitten im Flug. Mit ihrem harten Rüssel saugen sie die Beute aus. Ein borstiger Bart schützt ihr Gesicht vor Tritten.
  look: bristly fly with bearded face, stout beak, spiny legs and long tapering abdomen, often holding prey
