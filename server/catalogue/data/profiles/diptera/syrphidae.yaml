# Model-written. See docs/catalogue.md.
Syrphidae:
  name:
    en: Hoverflies
    fr: Syrphes
    es: Sírfidos
    de: Schwebfliegen
  phrase:
    en: a hoverfly
    fr: un syrphe
    es: una mosca de las flores
    de: eine Schwebfliege
  size: [4, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: Hoverflies cannot sting, though many look like wasps or bees. If you are not sure which it is, just watch.
    fr: Les syrphes ne piquent pas, même si beaucoup ressemblent à des guêpes ou à des abeilles. Dans le doute, contente-toi de regarder.
    es: Los sírfidos no pican, aunque muchos parecen avispas o abejas. Si tienes dudas, solo mira.
    de: Schwebfliegen können nicht stechen, auch wenn viele wie Wespen oder Bienen aussehen. Wenn du unsicher bist, schau nur zu.
  behaviour:
    en: Hoverflies can hang still in the air, then dart away in any direction. They feed on nectar and pollen, and many fool birds by dressing as wasps or bees. Some larvae gobble aphids, while others live in water, plants or rotten wood.
    fr: Les syrphes savent rester immobiles en l'air, puis filer dans n'importe quel sens. Ils mangent nectar et pollen, et beaucoup trompent les oiseaux en se déguisant en guêpes ou en abeilles. Certaines larves dévorent les pucerons, d'autres vivent dans l'eau, les plantes ou le bois pourri.
    es: Los sírfidos pueden quedarse quietos en el aire y salir disparados en cualquier dirección. Comen néctar y polen, y muchos engañan a las aves disfrazados de avispa o abeja. Unas larvas devoran pulgones y otras viven en agua, plantas o madera podrida.
    de: Schwebfliegen können in der Luft stehen und dann in jede Richtung davonflitzen. Sie fressen Nektar und Pollen, und viele täuschen Vögel mit einem Wespen- oder Bienenkostüm. Manche Larven vertilgen Blattläuse, andere leben in Wasser, Pflanzen oder morschem Holz.
  look: fly with big eyes, short antennae and often a yellow and black banded abdomen, on a flower
