# Model-written. See docs/catalogue.md.
Boreidae:
  name:
    en: Snow scorpionflies
    fr: Boréidés
    es: Boreidos
    de: Winterhafte
  phrase:
    en: a snow scorpionfly
    fr: un borée
    es: una mosca escorpión de la nieve
    de: ein Winterhaft
  size: [2, 5]
  colours: [black, brown]
  regions: [eastern-north-america, europe]
  danger: harmless
  behaviour:
    en: These moss eaters are adults in the middle of winter. They cannot fly, but you may see them hopping over the snow.
    fr: Ces mangeurs de mousse sont adultes en plein hiver. Ils ne volent pas, mais tu peux les voir sautiller sur la neige.
    es: Comen musgo y son adultas en pleno invierno. No vuelan, pero puedes verlas brincar sobre la nieve.
    de: Diese Moosfresser sind mitten im Winter erwachsen. Sie können nicht fliegen, aber du kannst sie über den Schnee hüpfen sehen.
  look: tiny dark shiny flightless insect with a long beak, walking on snow
