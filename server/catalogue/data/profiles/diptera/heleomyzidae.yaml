# Model-written. See docs/catalogue.md.
Heleomyzidae:
  name:
    en: Heleomyzid flies
    fr: Héléomyzidés
    es: Heleomícidos
    de: Scheufliegen
  phrase:
    en: a heleomyzid fly
    fr: un héléomyzidé
    es: un heleomícido
    de: eine Scheufliege
  size: [6, 9]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These flies like cool, shady woods and are about even in winter. Many lay their eggs in mushrooms. Some truffle hunters watch where they hover to find truffles underground.
    fr: Ces mouches aiment les bois frais et sombres, et sortent même en hiver. Beaucoup pondent dans les champignons. Certains chercheurs de truffes les observent pour savoir où creuser.
    es: A estas moscas les gustan los bosques frescos y sombríos, y salen incluso en invierno. Muchas ponen sus huevos en hongos. Algunos buscadores de trufas las observan para saber dónde cavar.
    de: Diese Fliegen mögen kühle, schattige Wälder und sind selbst im Winter unterwegs. Viele legen ihre Eier in Pilze. Manche Trüffelsucher beobachten sie, um zu wissen, wo sie graben müssen.
  look: tawny fly with dark-clouded, pale-tipped wings that have a spiny front edge

Suillia variegata:
  regions: [europe, north-africa-middle-east]
  look: rusty brown fly with pale sides and dark-clouded wings with whitish tip spots
