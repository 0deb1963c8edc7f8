# Model-written. See docs/catalogue.md.
Phaudidae:
  name:
    en: Phaudid moths
    fr: Phaudidés
    es: Fáudidos
    de: Phaudiden
  phrase:
    en: a phaudid moth
    fr: un papillon phaudidé
    es: una polilla fáudida
    de: ein Phaudiden-Falter
  size: [28, 40]
  colours: [red, black]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: mild
  dangerNote:
    en: The caterpillar's sticky coating may irritate skin. Do not put it near your mouth, and wash your hands after contact.
    fr: L'enduit collant de la chenille peut irriter la peau. Ne l'approche pas de ta bouche et lave-toi les mains après un contact.
    es: La capa pegajosa de la oruga puede irritar la piel. No la acerques a la boca y lávate las manos si la tocas.
    de: Der klebrige Überzug der Raupe kann die Haut reizen. Halte sie vom Mund fern und wasch dir nach einer Berührung die Hände.
  behaviour:
    en: These flame-red moths fly by day around fig trees in Asia. Their sticky, slug-like caterpillars can strip the trees along a whole street.
    fr: Ces papillons rouge feu volent de jour autour des ficus, en Asie. Leurs chenilles collantes, aux airs de limace, peuvent dépouiller les arbres de toute une rue.
    es: Estas polillas de color rojo fuego vuelan de día entre los ficus de Asia. Sus orugas, pegajosas como babosas, pueden pelar los árboles de una calle entera.
    de: Diese feuerroten Falter fliegen in Asien tagsüber um Feigenbäume. Ihre klebrigen, schneckenartigen Raupen können die Bäume einer ganzen Straße kahl fressen.
  look: narrow-winged orange-red moth with dark translucent wingtips and a furry red body
  larvaLook: glossy slug-like caterpillar with pale back and reddish brown sides on a fig leaf

Phauda flammans:
  regions: [southern-asia]
