# Model-written. See docs/catalogue.md.
Chaoboridae:
  name:
    en: Phantom midges
    fr: Chaoboridés
    es: Caobóridos
    de: Büschelmücken
  phrase:
    en: a phantom midge
    fr: un chaobore
    es: un mosquito fantasma
    de: eine Büschelmücke
  size: [3, 6]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: They swarm beside lakes and look like mosquitoes, but do not bite. Their larvae hang in the water as clear as glass. They catch water fleas with their antennae.
    fr: Ils volent en nuées près des lacs et ressemblent à des moustiques, mais ne piquent pas. Leurs larves flottent dans l'eau, transparentes comme du verre. Elles attrapent les puces d'eau avec leurs antennes.
    es: Forman nubes junto a los lagos y parecen mosquitos comunes, pero no pican. Sus larvas flotan en el agua, transparentes como el cristal. Atrapan pulgas de agua con las antenas.
    de: Sie schwärmen an Seen und ähneln Stechmücken, stechen aber nicht. Ihre Larven schweben glasklar im Wasser. Mit den Fühlern fangen sie Wasserflöhe.
  look: pale mosquito-like midge with speckled wings and legs, feathery antennae and no long proboscis

Chaoborus punctipennis:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small pale midge with spotted wings, finely dotted legs and feathery antennae
