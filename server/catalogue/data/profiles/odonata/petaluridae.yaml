# Model-written. See docs/catalogue.md.
Petaluridae:
  name:
    en: Petaltails
    fr: Pétaluridés
    es: Petalúridos
    de: Petaluriden
  phrase:
    en: a petaltail dragonfly
    fr: une libellule géante des marais
    es: una libélula de cola de pétalo
    de: eine urtümliche Riesenlibelle
  size: [53, 110]
  colours: [black, yellow, grey]
  regions: [western-north-america, eastern-north-america, australia, new-zealand-pacific]
  habitats: [marshes, streams]
  danger: mild
  dangerNote:
    en: It may land on you, but it cannot sting. It can nip if grabbed, so let it fly off by itself.
    fr: Elle peut se poser sur toi, mais n'a pas de dard. Elle peut mordre si tu la saisis, alors laisse-la repartir seule.
    es: Puede posarse sobre ti, pero no tiene aguijón. Puede morder si la agarras, así que deja que se vaya sola.
    de: Sie landet manchmal auf dir, kann aber nicht stechen. Gepackt kann sie zwicken, also lass sie von selbst wegfliegen.
  behaviour:
    en: Petaltails belong to a family as old as the dinosaurs. They bask on trunks and rocks near boggy springs and hunt large insects. Their young spend years in wet burrows or under soggy leaves instead of swimming.
    fr: Ces libellules forment une famille aussi vieille que les dinosaures. Elles se chauffent sur les troncs et les rochers près des sources et chassent de gros insectes. Leurs larves passent des années dans un terrier humide ou sous des feuilles trempées.
    es: Estas libélulas son de una familia tan antigua como los dinosaurios. Toman el sol en troncos y rocas cerca de manantiales y cazan insectos grandes. Sus crías pasan años en madrigueras húmedas o bajo hojas empapadas.
    de: Diese Libellenfamilie ist so alt wie die Dinosaurier. Die Tiere sonnen sich an Stämmen und Felsen nahe sumpfigen Quellen und jagen große Insekten. Ihre Larven leben jahrelang in nassen Erdröhren oder unter feuchtem Laub.
  look: very large dark dragonfly with separated eyes and very long wing spots, on a trunk

Petalura:
  size: [85, 110]
  regions: [australia]

Petalura gigantea:
  regions: [australia]
  look: huge brown and yellow dragonfly with separated eyes and petal-shaped tail appendages

Tachopteryx thoreyi:
  colours: [grey, black]
  regions: [eastern-north-america]
  habitats: [woods, streams]
  danger: mild
  behaviour:
    en: Grey like bark, it perches on tree trunks and sometimes mistakes a person for one. Its young live among wet leaves in hillside seeps, not in open water.
    fr: Grise comme l'écorce, elle se pose sur les troncs et prend parfois un promeneur pour un arbre. Ses larves vivent dans les feuilles mouillées des suintements, pas en eau libre.
    es: Gris como la corteza, se posa en los troncos y a veces confunde a una persona con uno. Sus crías viven entre hojas mojadas de rezumaderos, no en agua abierta.
    de: Grau wie Rinde sitzt sie an Stämmen und hält manchmal einen Menschen für einen Baum. Ihre Larven leben im nassen Laub von Hangquellen, nicht im offenen Wasser.
  mark:
    en: Grey and black all over, with eyes set apart
    fr: Tout gris et noir, aux yeux écartés
    es: Toda gris y negra, con los ojos separados
    de: Ganz grau und schwarz, Augen weit getrennt
  look: large grey and black dragonfly with separated dark eyes, flat against a tree trunk

Tanypteryx:
  size: [53, 60]
  colours: [black, yellow]
  regions: [western-north-america, northern-asia]

Tanypteryx hageni:
  regions: [western-north-america]
  look: black dragonfly with yellow spots on thorax and abdomen and separated dark eyes

Uropetala:
  size: [77, 90]
  colours: [black, yellow]
  regions: [new-zealand-pacific]

Uropetala carovei:
  regions: [new-zealand-pacific]
  look: huge blackish-brown dragonfly with yellow markings, separated eyes and leaf-shaped tail appendages

Uropetala chiltoni:
  name:
    en: Mountain Giant Dragonfly
  regions: [new-zealand-pacific]
