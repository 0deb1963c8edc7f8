# Model-written. See docs/catalogue.md.
Veliidae:
  name:
    en: Water crickets and ripple bugs
    fr: Véliidés
    es: Vélidos
    de: Bachläufer
  phrase:
    en: a ripple bug
    fr: une vélie
    es: una chinche de agua
    de: ein Bachläufer
  size: [1.5, 9]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: They run on the water like short-legged pond skaters, and catch tiny animals that fall in. Some spit on the surface to shoot away from danger.
    fr: Ils courent sur l'eau comme des gerris à pattes courtes et attrapent les bestioles qui y tombent. Certains crachent sur la surface pour filer loin du danger.
    es: Corren sobre el agua como zapateros de patas cortas y atrapan a los bichitos que caen. Algunos escupen en la superficie para salir disparados.
    de: Sie laufen wie kurzbeinige Wasserläufer auf dem Wasser und fangen hineingefallene Tierchen. Manche spucken auf die Oberfläche und schießen so davon.
  look: small stout dark bug with short legs standing on the surface of a stream

Velia caprai:
  name:
    en: Water Cricket
    de: Großer Bachläufer
  size: [6, 8]
  colours: [black, orange]
  regions: [europe]
  habitats: [streams]
  rarity: 2
  behaviour:
    en: Groups patrol the quiet edges of shady streams, even on mild winter days. It tastes so bad that trout spit it out.
    fr: Elle patrouille en groupe au bord des ruisseaux ombragés, même par les douces journées d'hiver. Elle a si mauvais goût que les truites la recrachent.
    es: Patrulla en grupo las orillas tranquilas de arroyos sombreados, incluso en días templados de invierno. Sabe tan mal que las truchas la escupen.
    de: Er patrouilliert in Gruppen an ruhigen Rändern schattiger Bäche, sogar an milden Wintertagen. Er schmeckt so schlecht, dass Forellen ihn ausspucken.
  look: stout wingless black bug with two orange stripes and white dots, walking on water
