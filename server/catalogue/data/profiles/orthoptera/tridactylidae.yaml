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
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [sandy-ground, streams, ponds]
  danger: harmless
  behaviour:
    en: They burrow in wet sand beside ponds and rivers and graze on algae. Little paddles on their back legs let them jump straight off the surface of the water.
    fr: Ils creusent le sable humide des rives et broutent des algues. De petites pagaies aux pattes arrière leur permettent de sauter depuis la surface de l'eau.
    es: Cavan en la arena húmeda de las orillas y comen algas. Unos pequeños remos en las patas traseras les permiten saltar desde la superficie del agua.
    de: Sie graben im nassen Ufersand und fressen Algen. Mit kleinen Paddeln an den Hinterbeinen können sie sogar von der Wasseroberfläche abspringen.
  look: minute shiny dark cricket-like insect with huge hind thighs, on wet sand

Ellipes minuta:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: minute shiny black pygmy mole cricket with pale markings and huge hind thighs

Neotridactylus apicialis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: tiny glossy tan and brown pygmy mole cricket with swollen hind thighs
