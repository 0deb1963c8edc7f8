# Model-written. See docs/catalogue.md.
Gyrinidae:
  name:
    en: Whirligig beetles
    fr: Gyrins
    es: Escribanos de agua
    de: Taumelkäfer
  phrase:
    en: a whirligig beetle
    fr: un gyrin
    es: un escribano de agua
    de: ein Taumelkäfer
  size: [3, 18]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: They whirl about in groups on the water and catch insects that fall in. Each eye is split in two, to see above and below the surface at once.
    fr: Ils tournoient en groupe sur l'eau et attrapent les insectes qui y tombent. Chaque œil est coupé en deux, pour voir à la fois dessus et dessous.
    es: Giran en grupo sobre el agua y atrapan a los insectos que caen. Cada ojo está dividido en dos, para ver a la vez por encima y por debajo.
    de: Sie kreiseln in Gruppen auf dem Wasser und fangen hineingefallene Insekten. Jedes Auge ist zweigeteilt, um zugleich über und unter Wasser zu sehen.
  look: small shiny oval black beetles circling in a group on the water surface

Dineutus assimilis:
  size: [10, 12]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  behaviour:
    en: This large whirligig floats in rafts on North American ponds and lakes. When alarmed, it oozes a milky liquid that fish dislike.
    fr: Ce grand gyrin flotte en radeaux sur les étangs et les lacs d'Amérique du Nord. Inquiété, il sécrète un liquide laiteux que les poissons détestent.
    es: Este gran escribano flota en grupos en estanques y lagos de Norteamérica. Si se alarma, suelta un líquido lechoso que desagrada a los peces.
    de: Dieser große Taumelkäfer treibt in Scharen auf Nordamerikas Teichen und Seen. Bei Gefahr sondert er eine milchige Flüssigkeit ab, die Fische nicht mögen.
  look: broad flat oval bronze-black beetles with long front legs, floating together on water

Gyrinus substriatus:
  name:
    en: Common Whirligig Beetle
    de: Gemeiner Taumelkäfer
  size: [5, 7]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  behaviour:
    en: This is the whirligig most often seen on ponds and ditches in much of Europe. It paddles with short orange legs and dives when startled.
    fr: C'est le gyrin le plus fréquent sur les mares et les fossés d'une grande partie de l'Europe. Il pagaie avec ses courtes pattes orange et plonge à la moindre alerte.
    es: Es el escribano más frecuente en charcas y acequias de gran parte de Europa. Rema con sus cortas patas naranjas y se sumerge si se asusta.
    de: In weiten Teilen Europas ist er der häufigste Taumelkäfer auf Teichen und Gräben. Er paddelt mit kurzen orangen Beinen und taucht bei Gefahr ab.
  look: small glossy blue-black oval beetle with orange legs, spinning on a pond surface
