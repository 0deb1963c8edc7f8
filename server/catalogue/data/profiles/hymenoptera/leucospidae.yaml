# Model-written. See docs/catalogue.md.
Leucospidae:
  name:
    en: Leucospid wasps
    fr: Leucospidés
    es: Leucóspidos
    de: Leucospiden
  phrase:
    en: a leucospid wasp
    fr: un leucospis
    es: una avispa leucóspida
    de: eine Erzwespe
  size: [6, 14]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, sandy-ground, dead-wood]
  danger: mild
  dangerNote:
    en: A female may prick if held, and some stinging wasps look much the same. Watch without touching.
    fr: Une femelle peut piquer un peu si on la tient, et des guêpes à dard lui ressemblent beaucoup. Regarde sans toucher.
    es: La hembra puede pinchar si la sujetas, y hay avispas con aguijón muy parecidas. Mírala sin tocarla.
    de: Ein Weibchen kann piksen, wenn man es festhält, und manche stechenden Wespen sehen ganz ähnlich aus. Schau zu, ohne sie anzufassen.
  behaviour:
    en: Look for them on flowers and around bee hotels. The female drills into the nest of a solitary bee, where her larva will eat the young. She carries her drill folded forwards over her back.
    fr: On les voit sur les fleurs et autour des hôtels à abeilles. La femelle perce le nid d'une abeille solitaire, où sa larve mangera le petit. Elle porte sa tarière repliée sur le dos.
    es: Se ven en las flores y junto a los hoteles de abejas. La hembra taladra el nido de una abeja solitaria, donde su larva se comerá a la cría. Lleva el taladro doblado sobre la espalda.
    de: Man sieht sie auf Blüten und an Bienenhotels. Das Weibchen bohrt das Nest einer Wildbiene an, wo seine Larve die Brut frisst. Den Bohrer trägt es nach vorn über den Rücken geklappt.
  look: humpbacked black and yellow wasp with swollen hind thighs and ovipositor curved over its back

Leucospis affinis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: humped black and yellow wasp with swollen hind thighs and ovipositor curved over its back
