# Model-written. See docs/catalogue.md.
Hymenopodidae:
  name:
    en: Flower mantises
    fr: Mantes-fleurs
    es: Mantis flor
    de: Blütenmantiden
  phrase:
    en: a flower mantis
    fr: une mante-fleur
    es: una mantis flor
    de: eine Blütenmantis
  size: [14, 55]
  colours: []
  regions: [sub-saharan-africa, southern-asia]
  danger: mild
  dangerNote:
    en: It has no venom, but may give a small pinch if held. Just watch it.
    fr: Elle n'a pas de venin, mais peut pincer un peu si tu la tiens. Observe-la simplement.
    es: No tiene veneno, pero puede dar un pellizquito si la sujetas. Solo obsérvala.
    de: Sie ist ungiftig, kann aber leicht kneifen, wenn du sie hältst. Schau ihr einfach zu.
  behaviour:
    en: Masters of disguise, they pose as flowers or leaves and grab insects that come close. In several kinds the newly hatched young look just like ants.
    fr: Reines du déguisement, elles imitent fleurs ou feuilles et saisissent les insectes qui approchent. Chez plusieurs espèces, les nouveau-nés ressemblent à des fourmis.
    es: Maestras del disfraz, imitan flores u hojas y atrapan a los insectos que se acercan. En varias especies, las crías recién nacidas parecen hormigas.
    de: Als Meister der Verkleidung spielen sie Blüte oder Blatt und packen Insekten, die näher kommen. Bei mehreren Arten sehen die frisch Geschlüpften wie Ameisen aus.
  look: small ornate mantis resembling a flower or dead leaf, often with lobed legs

Creobroter:
  size: [28, 42]
  regions: [southern-asia]

Creobroter gemmatus:
  look: green and white flower mantis with banded legs and a cream eyespot on its wings

Odontomantis:
  size: [14, 24]
  regions: [southern-asia]

Odontomantis planiceps:
  look: small green mantis with a flat broad head and brownish-green wings

Phyllocrania paradoxa:
  name:
    en: Ghost Mantis
    fr: Mante fantôme
    es: Mantis fantasma
    de: Geistermantis
  size: [42, 52]
  colours: [brown]
  regions: [sub-saharan-africa]
  look: brown dead-leaf mantis with a tall twisted head crest and leafy leg lobes

Pseudocreobotra wahlbergi:
  name:
    en: Spiny Flower Mantis
  size: [30, 45]
  colours: [white, green]
  regions: [sub-saharan-africa]
  look: white and green banded spiny mantis with a yellow and black spiral wing eyespot

Sibylla pretiosa:
  look: slender mottled brown mantis with green wings, head crest and long thin neck
