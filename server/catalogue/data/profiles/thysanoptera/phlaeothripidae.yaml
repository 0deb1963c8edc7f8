# Model-written. See docs/catalogue.md.
Phlaeothripidae:
  name:
    en: Tube-tailed thrips
    fr: Phléothripidés
    es: Fleotrípidos
    de: Röhrenthripse
  phrase:
    en: a tube-tailed thrips
    fr: un thrips
    es: un trips
    de: ein Thrips
  size: [2, 3]
  colours: [black]
  regions: [western-north-america, central-america, australia, new-zealand-pacific]
  habitats: [woods, dead-wood]
  danger: mild
  dangerNote:
    en: Once in a while it pricks the skin, which may itch. Just brush it off.
    fr: Il lui arrive de piquer la peau, ce qui peut démanger. Écarte-le simplement.
    es: De vez en cuando pincha la piel y puede dar comezón. Basta con apartarlo.
    de: Ab und zu pikst er in die Haut, was jucken kann. Streif ihn einfach ab.
  behaviour:
    en: These tiny black insects end in a little tube. Some suck young leaves and make them curl and twist, then raise their families in the folds.
    fr: Le corps de ces minuscules insectes noirs se termine par un petit tube. Certains sucent les jeunes feuilles, qui s'enroulent, puis élèvent leur famille dans les plis.
    es: El cuerpo de estos diminutos insectos negros acaba en un tubito. Algunos chupan hojas tiernas hasta que se enrollan y crían a su familia en los pliegues.
    de: Der Körper dieser schwarzen Winzlinge endet in einem Röhrchen. Manche saugen an jungen Blättern, bis sie sich kräuseln, und ziehen in den Falten ihre Familie auf.
  look: minute shiny black narrow insect with a tube-shaped tail, in curled leaves

Klambothrips myopori:
  regions: [western-north-america, australia, new-zealand-pacific]

Liothrips ilex:
  regions: [western-north-america]
