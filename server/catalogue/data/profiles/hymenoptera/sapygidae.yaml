# Model-written. See docs/catalogue.md.
Sapygidae:
  name:
    en: Club-horned wasps
    fr: Sapygidés
    es: Sapígidos
    de: Keulenwespen
  phrase:
    en: a club-horned wasp
    fr: une sapyge
    es: una avispa sapígida
    de: eine Keulenwespe
  size: [6, 13]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens]
  danger: caution
  dangerNote:
    en: A female can sting if held, so just watch. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Une femelle peut piquer si on la saisit, alors regarde seulement. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: La hembra puede picar si la sujetas, así que solo mira. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Ein Weibchen kann stechen, wenn man es festhält, also schau nur zu. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These slim wasps loiter around bee hotels and old posts. When a bee flies off, the female slips in and lays an egg. Her larva eats the bee's egg, then its store of pollen.
    fr: Ces guêpes minces rôdent autour des hôtels à abeilles et des vieux piquets. Dès qu'une abeille s'absente, la femelle entre pondre un œuf. Sa larve mange l'œuf de l'abeille, puis sa réserve de pollen.
    es: Estas avispas delgadas rondan hoteles de abejas y postes viejos. Cuando la abeja sale, la hembra se cuela y pone un huevo. Su larva se come el huevo de la abeja y después su reserva de polen.
    de: Diese schlanken Wespen lungern an Bienenhotels und alten Pfählen herum. Fliegt eine Biene fort, schlüpft das Weibchen hinein und legt ein Ei. Seine Larve frisst das Bienenei und dann den Pollenvorrat.
  look: slender black wasp with white or yellow abdominal spots and slightly clubbed antennae, on dead wood

Monosapyga clavicornis:
  regions: [europe]
  look: slender black wasp with narrow yellow bands and long club-tipped antennae

Sapyga quinquepunctata:
  regions: [europe, north-africa-middle-east]
  look: slender black wasp with a red-belted abdomen and white spots near the tail

Sapygina decemguttata:
  regions: [europe, north-africa-middle-east]
