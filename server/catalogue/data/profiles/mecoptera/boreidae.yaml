# Model-written. See docs/catalogue.md.
Boreidae:
  name:
    en: Snow scorpionflies
    fr: Boréidés
    es: Boreidos
    de: Winterhafte
  phrase:
    en: a snow scorpionfly
    fr: une puce des neiges
    es: una mosca escorpión de las nieves
    de: ein Winterhaft
  size: [2, 5]
  colours: [black, brown]
  regions: [eastern-north-america, europe]
  habitats: [mountains, woods]
  danger: harmless
  behaviour:
    en: These tiny moss eaters come out in winter, when most insects are hiding. They cannot fly, but you may see them walking and hopping over the snow.
    fr: Ces minuscules mangeurs de mousse sortent en hiver, quand les autres insectes se cachent. Ils ne volent pas, mais tu peux les voir marcher et sauter sur la neige.
    es: Estos diminutos comedores de musgo salen en invierno, cuando casi todos los insectos se esconden. No vuelan, pero puedes verlos caminar y saltar por la nieve.
    de: Diese winzigen Moosfresser kommen im Winter heraus, wenn sich die meisten Insekten verstecken. Fliegen können sie nicht, aber sie laufen und hüpfen über den Schnee.
  look: tiny dark glossy flightless insect with a long beak, on snow or moss

Boreus brumalis:
  regions: [eastern-north-america]
  look: tiny shiny black flightless snow scorpionfly with long beak and long legs

Boreus nivoriundus:
  regions: [eastern-north-america]
  look: tiny bronze-brown flightless snow scorpionfly with a long downward beak

Boreus westwoodi:
  regions: [europe]
