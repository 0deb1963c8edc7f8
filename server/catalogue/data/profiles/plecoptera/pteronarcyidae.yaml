# Model-written. See docs/catalogue.md.
Pteronarcyidae:
  name:
    en: Giant stoneflies
    fr: Ptéronarcyidés
    es: Pteronárcidos
    de: Riesensteinfliegen
  phrase:
    en: a giant stonefly
    fr: une perle géante
    es: una mosca de las piedras gigante
    de: eine Riesensteinfliege
  size: [30, 50]
  colours: [grey, orange]
  regions: [western-north-america]
  danger: harmless
  behaviour:
    en: The young spend several years shredding dead leaves in cold rivers. When they all come out together, trout and birds have a feast.
    fr: Les larves passent plusieurs années à déchiqueter des feuilles mortes dans les rivières froides. Quand elles sortent toutes ensemble, truites et oiseaux se régalent.
    es: Las crías pasan varios años triturando hojas muertas en ríos fríos. Cuando salen todas juntas, truchas y aves se dan un banquete.
    de: Die Larven zerkleinern mehrere Jahre lang Laub in kalten Flüssen. Schlüpfen alle zugleich, ist das ein Festmahl für Forellen und Vögel.
  look: very large dark stonefly with orange neck and belly and flat net-veined wings
  larvaLook: large dark armoured underwater nymph with two short tails
