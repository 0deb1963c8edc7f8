# Model-written. See docs/catalogue.md.
Stratiomyidae:
  name:
    en: Soldier flies
    fr: Mouches soldats
    es: Moscas soldado
    de: Waffenfliegen
  phrase:
    en: a soldier fly
    fr: une mouche soldat
    es: una mosca soldado
    de: eine Waffenfliege
  size: [3, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: Some soldier flies look like wasps, but none can sting or bite.
    fr: Certaines mouches soldats ressemblent à des guêpes, mais aucune ne pique ni ne mord.
    es: Algunas moscas soldado parecen avispas, pero ninguna pica ni muerde.
    de: Manche Waffenfliegen sehen aus wie Wespen, doch keine kann stechen oder beißen.
  behaviour:
    en: Soldier flies laze on leaves and flowers with their wings neatly folded. Many wear bright stripes or shine like a smart uniform. Their leathery larvae live in compost, soil or shallow water.
    fr: Les mouches soldats paressent sur les feuilles et les fleurs, ailes bien repliées. Beaucoup portent des rayures vives ou brillent comme un bel uniforme. Leurs larves coriaces vivent dans le compost, le sol ou l'eau peu profonde.
    es: Las moscas soldado descansan en hojas y flores con las alas bien plegadas. Muchas lucen rayas vivas o brillan como un uniforme de gala. Sus larvas, de piel dura, viven en compost, tierra o agua poco profunda.
    de: Waffenfliegen ruhen mit ordentlich gefalteten Flügeln auf Blättern und Blüten. Viele sind bunt gestreift oder glänzen wie eine schicke Uniform. Ihre ledrigen Larven leben in Kompost, Erde oder flachem Wasser.
  look: smooth flat-bodied fly, metallic or wasp-patterned, with wings folded over each other on its back
