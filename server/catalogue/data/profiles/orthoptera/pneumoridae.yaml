# Model-written. See docs/catalogue.md.
Pneumoridae:
  name:
    en: Bladder grasshoppers
    fr: Pneumoridés
    es: Neumóridos
    de: Blasenschrecken
  phrase:
    en: a bladder grasshopper
    fr: un criquet-ballon
    es: un saltamontes globo
    de: eine Blasenschrecke
  size: [35, 55]
  colours: [green, white]
  regions: [sub-saharan-africa]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: They feed on shrubs in southern Africa and call at night. The male's belly is a hollow balloon, which makes his song carry a very long way.
    fr: Ils broutent les buissons d'Afrique australe et chantent la nuit. Le ventre du mâle est un ballon creux qui fait porter son chant très loin.
    es: Comen arbustos en el sur de África y cantan de noche. El vientre del macho es un globo hueco que hace llegar su canto muy lejos.
    de: Sie fressen an Sträuchern im südlichen Afrika und rufen nachts. Der Bauch des Männchens ist ein hohler Ballon, der seinen Gesang sehr weit trägt.
  look: green grasshopper with silvery spots and a balloon-like inflated abdomen

Physemacris variolosa:
  regions: [sub-saharan-africa]
