# Model-written. See docs/catalogue.md.
Phlaeothripidae:
  name:
    en: Tube-tailed thrips
    fr: Phlaeothripidés
    es: Fleotrípidos
    de: Röhrenthripse
  phrase:
    en: a tube-tailed thrips
    fr: un thrips à queue en tube
    es: un trips de cola tubular
    de: ein Röhrenthrips
  size: [1, 3]
  colours: [black]
  regions: [western-north-america, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Once in a while it pricks the skin, which may itch. Just brush it off.
    fr: Il lui arrive de piquer la peau, ce qui peut démanger. Écarte-le simplement.
    es: De vez en cuando pincha la piel y puede dar comezón. Basta con apartarlo.
    de: Ab und zu pikst er in die Haut, was jucken kann. Streif ihn einfach ab.
  behaviour:
    en: These thrips have a body that ends in a tiny tube. Some suck young leaves until they curl up into a shelter.
    fr: Le corps de ces thrips se termine par un minuscule tube. Certains sucent les jeunes feuilles jusqu'à ce qu'elles s'enroulent en abri.
    es: El cuerpo de estos trips acaba en un tubito. Algunos chupan las hojas tiernas hasta que se enrollan y les dan refugio.
    de: Der Körper dieser Thripse endet in einer winzigen Röhre. Manche saugen an jungen Blättern, bis diese sich zu einem Versteck einrollen.
  look: minute slender black insect with a tube-shaped tail, in curled leaves
