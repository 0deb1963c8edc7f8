# Model-written. See docs/catalogue.md.
Raphidiidae:
  name:
    en: Common snakeflies
    fr: Raphidiidés
    es: Rafídidos
    de: Raphidiiden
  phrase:
    en: a snakefly
    fr: une raphidie
    es: una mosca serpiente
    de: eine Kamelhalsfliege
  size: [8, 15]
  colours: [black]
  regions: [europe, northern-asia]
  habitats: [conifer-woods, woods]
  danger: harmless
  dangerNote:
    en: The female's long 'needle' is for laying eggs and cannot sting.
    fr: La longue « aiguille » de la femelle sert à pondre et ne pique pas.
    es: La larga «aguja» de la hembra sirve para poner huevos y no pica.
    de: Die lange „Nadel“ des Weibchens dient zum Eierlegen und sticht nicht.
  behaviour:
    en: In early summer these long-necked hunters eat small insects at woodland edges. Their flat larvae live under bark or in the soil, and can sprint backwards.
    fr: Au début de l'été, ces chasseuses au long cou mangent de petits insectes en lisière de forêt. Leurs larves plates vivent sous l'écorce ou dans le sol et savent courir à reculons.
    es: A principios del verano, estas cazadoras de cuello largo comen insectos en los bordes del bosque. Sus larvas planas viven bajo la corteza o en el suelo y saben correr hacia atrás.
    de: Im Frühsommer fressen diese langhalsigen Jäger am Waldrand kleine Insekten. Ihre flachen Larven leben unter Rinde oder im Boden und können rückwärts rennen.
  look: shiny black long-necked insect with clear wings, females with a needle-like tail

Dichrostigma flavipes:
  regions: [europe]
  look: black snakefly with long neck, yellow legs and two-toned spots on clear wings

Phaeostigma notata:
  regions: [europe]

Xanthostigma xanthostigma:
  regions: [europe, northern-asia]
