# Model-written. See docs/catalogue.md.
Tridactylidae:
  name:
    en: Pygmy mole crickets
    fr: Tridactyles
    es: Tridactílidos
    de: Grabschrecken
  phrase:
    en: a pygmy mole cricket
    fr: un tridactyle
    es: un grillo topo pigmeo
    de: eine Grabschrecke
  size: [3, 10]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: They burrow in wet sand beside ponds and rivers and eat algae. Paddles on their hind legs let them jump off the surface of water.
    fr: Ils creusent le sable humide des rives et mangent des algues. Grâce aux palettes de leurs pattes arrière, ils peuvent sauter depuis la surface de l'eau.
    es: Excavan en la arena húmeda de las orillas y comen algas. Con las paletas de sus patas traseras pueden saltar desde la superficie del agua.
    de: Sie graben im nassen Ufersand und fressen Algen. Mit Paddeln an den Hinterbeinen können sie sogar von der Wasseroberfläche abspringen.
  look: tiny shiny dark cricket-like insect with huge hind thighs, on wet sand
