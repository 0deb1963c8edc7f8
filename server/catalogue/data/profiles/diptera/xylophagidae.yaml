# Model-written. See docs/catalogue.md.
Xylophagidae:
  name:
    en: Awl flies
    fr: Xylophagidés
    es: Xilofágidos
    de: Holzfliegen
  phrase:
    en: an awl fly
    fr: un xylophagidé
    es: un xilofágido
    de: eine Holzfliege
  size: [14, 22]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: They rest on plants in damp woods and seldom hurry. Their pointy-headed larvae hunt grubs in soil or rotten wood. One big, rusty kind smells of herb cheese.
    fr: Ces mouches peu pressées se reposent sur les plantes des bois humides. Leurs larves à tête pointue en chassent d'autres dans le sol ou le bois pourri. Une grosse espèce rousse sent le fromage aux herbes.
    es: Estas moscas tranquilas descansan en plantas de bosques húmedos. Sus larvas de cabeza puntiaguda cazan otras larvas en el suelo o la madera podrida. Una especie grande y rojiza huele a queso de hierbas.
    de: Sie ruhen in feuchten Wäldern auf Pflanzen und haben es selten eilig. Ihre spitzköpfigen Larven jagen andere Larven im Boden oder in morschem Holz. Eine große rostrote Art riecht nach Kräuterkäse.
  look: large heavy rusty-brown fly with a small head and amber wings

Coenomyia ferruginea:
  regions: [eastern-north-america, europe, northern-asia]
  look: large heavy rusty brown fly with a small head and amber wings
