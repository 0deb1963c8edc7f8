# Model-written. See docs/catalogue.md.
Phasmatidae:
  name:
    en: Giant stick insects
    fr: Phasmatidés
    es: Fasmátidos
    de: Phasmatiden
  phrase:
    en: a giant stick insect
    fr: un phasme géant
    es: un insecto palo gigante
    de: eine Riesenstabschrecke
  size: [60, 260]
  colours: [green, brown]
  regions: [south-america, europe, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no venom, but spiny legs can scratch or pinch if you hold it.
    fr: Il n'a pas de venin, mais ses pattes épineuses peuvent griffer ou pincer si tu le tiens.
    es: No tiene veneno, pero sus patas espinosas pueden arañar o pellizcar si lo sujetas.
    de: Sie hat kein Gift, doch dornige Beine können kratzen oder kneifen, wenn du sie festhältst.
  behaviour:
    en: This family holds the longest insects in the world, yet they are hard to spot in the trees that they eat. Their eggs look just like seeds.
    fr: Cette famille compte les plus longs insectes du monde, pourtant difficiles à voir dans les arbres qu'ils mangent. Leurs œufs ressemblent à des graines.
    es: Esta familia incluye los insectos más largos del mundo, aunque cuesta verlos en los árboles que comen. Sus huevos parecen semillas.
    de: Zu dieser Familie gehören die längsten Insekten der Welt, und doch sieht man sie in ihren Futterbäumen kaum. Ihre Eier gleichen Samen.
  look: very large green or brown stick insect, often with spiny legs and small wings

Megacrania:
  phrase:
    en: a peppermint stick insect
    fr: un phasme cracheur
    es: un insecto palo rociador
    de: eine sprühende Stabschrecke
  size: [70, 135]
  colours: [green]
  regions: [australia]
  danger: caution
  dangerNote:
    en: It sprays a minty liquid that can sting the eyes. Keep your face away, and rinse with water if sprayed.
    fr: Il projette un liquide à odeur de menthe qui peut brûler les yeux. Éloigne ton visage et rince à l'eau en cas de jet.
    es: Rocía un líquido con olor a menta que puede irritar los ojos. Aleja la cara y enjuaga con agua si te rocía.
    de: Sie versprüht eine minzige Flüssigkeit, die in den Augen brennen kann. Halte das Gesicht fern und spüle Spritzer mit Wasser ab.
