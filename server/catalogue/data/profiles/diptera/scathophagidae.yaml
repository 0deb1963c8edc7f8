# Model-written. See docs/catalogue.md.
Scathophagidae:
  name:
    en: Dung flies
    fr: Scathophagidés
    es: Moscas del estiércol
    de: Dungfliegen
  phrase:
    en: a dung fly
    fr: une scatophage
    es: una mosca del estiércol
    de: eine Dungfliege
  size: [4, 11]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [pastures, marshes]
  danger: harmless
  behaviour:
    en: Despite their name, the adults are hunters that catch smaller insects in meadows and woods. Some lay their eggs in dung, which the larvae help recycle. Others grow up inside leaves.
    fr: Les adultes sont des chasseurs qui attrapent de petits insectes dans les prés et les bois. Certaines espèces pondent dans les crottes, que les larves aident à recycler. D'autres grandissent dans des feuilles.
    es: A pesar de su nombre, los adultos cazan insectos más pequeños en prados y bosques. Algunas ponen sus huevos en estiércol, que las larvas ayudan a reciclar. Otras crecen dentro de hojas.
    de: Trotz ihres Namens sind sie Jäger, die auf Wiesen und in Wäldern kleinere Insekten fangen. Manche legen ihre Eier in Dung, den die Larven abbauen helfen. Andere wachsen in Blättern auf.
  look: slender long-legged bristly or furry yellowish fly with red-brown eyes

Scathophaga furcata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: slender hairy yellow-brown dung fly with orange legs and darkened wing crossveins

Scathophaga stercoraria:
  name:
    fr: Scatophage du fumier
    es: Mosca amarilla del estiércol
    de: Gelbe Dungfliege
  size: [6, 11]
  colours: [yellow, green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [pastures, meadows]
  danger: harmless
  behaviour:
    en: Golden males wait on fresh cowpats for the greener females, and catch other flies meanwhile. The eggs have little wings that keep them from drowning in the dung.
    fr: Les mâles dorés attendent les femelles, plus vertes, sur les bouses fraîches, et attrapent d'autres mouches. Les œufs ont des ailerons qui les empêchent de se noyer dans la bouse.
    es: Los machos dorados esperan a las hembras, más verdosas, en el estiércol fresco, y cazan otras moscas. Los huevos tienen unas aletas que evitan que se ahoguen.
    de: Die goldgelben Männchen warten auf frischen Kuhfladen auf die grünlichen Weibchen und fangen andere Fliegen. Die Eier haben Flügelchen, damit sie im Dung nicht ersticken.
  mark:
    en: 'Male: golden fur on body and legs; female: olive grey'
    fr: 'Mâle : corps et pattes à poils dorés ; femelle : gris olive'
    es: 'Macho: pelo dorado en cuerpo y patas; hembra: gris oliva'
    de: 'Männchen: goldener Pelz, auch an den Beinen; Weibchen: olivgrau'
  look: furry golden-yellow long-legged fly with red-brown eyes, often on dung; female greenish
  forms:
    male: furry bright golden-yellow fly with long bristly legs and red-brown eyes
    female: dull olive-grey bristly fly with red-brown eyes and yellow-tinged wings
