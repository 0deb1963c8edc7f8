# Model-written. See docs/catalogue.md.
Xenidae:
  name:
    en: Wasp twisted-wing insects
    fr: Xénidés
    es: Xénidos
    de: Xeniden
  phrase:
    en: a twisted-wing insect
    fr: un strepsiptère
    es: un estrepsíptero
    de: ein Fächerflügler
  size: [3, 8]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east]
  habitats: [on-animals]
  danger: harmless
  dangerNote:
    en: It is harmless, but the wasp that it lives in can sting. Keep your distance.
    fr: Il est inoffensif, mais la guêpe où il vit peut piquer. Garde tes distances.
    es: Es inofensivo, pero la avispa en la que vive puede picar. Mantén la distancia.
    de: Er ist harmlos, aber die Wespe, in der er lebt, kann stechen. Halte Abstand.
  behaviour:
    en: 'These parasites live inside wasps and peep out between the rings of the belly. They even change the wasp''s mind: it stops working and leaves its nest.'
    fr: Ces parasites vivent dans des guêpes et dépassent entre les anneaux de leur ventre. Ils changent même le comportement de la guêpe, qui cesse de travailler et quitte son nid.
    es: 'Estos parásitos viven dentro de avispas y asoman entre los anillos del vientre. Hasta cambian su conducta: la avispa deja de trabajar y abandona el nido.'
    de: 'Diese Parasiten leben in Wespen und lugen zwischen den Hinterleibsringen hervor. Sie ändern sogar deren Verhalten: Die Wespe hört auf zu arbeiten und verlässt ihr Nest.'
  look: small brown capsule poking out between the abdominal segments of a paper wasp

Xenos vesparum:
  regions: [europe, north-africa-middle-east]
  look: tiny black insect with fan-shaped milky wings, berry-like eyes and forked antennae
