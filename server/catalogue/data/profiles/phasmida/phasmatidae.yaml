# Model-written. See docs/catalogue.md.
Phasmatidae:
  name:
    en: Giant Stick Insects
    fr: Phasmatidés
    es: Fasmátidos
    de: Phasmatiden
  phrase:
    en: a giant stick insect
    fr: un grand phasme
    es: un insecto palo gigante
    de: eine große Stabschrecke
  size: [65, 260]
  colours: [green, brown]
  regions: [south-america, europe, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Some have spiny legs that can prick or pinch. Leave it on its branch.
    fr: Certains ont des pattes épineuses qui piquent ou pincent. Laisse-le sur sa branche.
    es: Algunos tienen patas espinosas que pinchan o pellizcan. Déjalo en su rama.
    de: Manche haben Dornen an den Beinen, die piksen oder kneifen. Lass das Tier auf seinem Ast.
  behaviour:
    en: The longest insects in the world belong to this family. They eat leaves in trees and shrubs, mostly at night. Females simply drop or flick their seed-like eggs to the ground.
    fr: Les plus longs insectes du monde sont de cette famille. Ils mangent les feuilles des arbres et des arbustes, surtout la nuit. Les femelles laissent tomber ou lancent leurs œufs, pareils à des graines.
    es: Los insectos más largos del mundo son de esta familia. Comen hojas de árboles y arbustos, sobre todo de noche. Las hembras dejan caer o lanzan sus huevos, parecidos a semillas.
    de: Die längsten Insekten der Welt gehören zu dieser Familie. Sie fressen meist nachts Laub von Bäumen und Sträuchern. Die Weibchen lassen ihre samenartigen Eier fallen oder schleudern sie weg.
  look: very large green or brown stick insect, often with spiny legs and folded wings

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
