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
  regions: [sub-saharan-africa, northern-asia, southern-asia]
  habitats: [tropical-forests]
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
  regions: [southern-asia]
  look: green and white flower mantis with banded legs and a cream eyespot on its wings

Hymenopus coronatus:
  name:
    en: Orchid Mantis
    fr: Mante orchidée
    es: Mantis orquídea
    de: Orchideenmantis
  size: [25, 70]
  colours: [white]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: With legs shaped like petals, the young look so much like a flower that bees fly straight to them. It lives in the rainforests of South-East Asia, and males are far smaller than females.
    fr: Avec leurs pattes en pétales, les jeunes imitent si bien une fleur que les abeilles volent droit vers eux. Elle vit dans les forêts d'Asie du Sud-Est, et le mâle est bien plus petit que la femelle.
    es: Con sus patas como pétalos, las jóvenes se parecen tanto a una flor que las abejas vuelan directas a ellas. Vive en las selvas del Sudeste Asiático, y el macho es mucho menor que la hembra.
    de: Mit Beinen wie Blütenblättern gleichen die Jungen so sehr einer Blume, dass Bienen direkt auf sie zufliegen. Sie lebt in Südostasiens Regenwäldern, und Männchen sind viel kleiner als Weibchen.
  look: white or pink mantis with petal-shaped lobes on its legs and pointed eyes
  larvaLook: pink and white wingless mantis with petal-like legs and abdomen curled up like a flower

Odontomantis:
  size: [14, 24]
  regions: [southern-asia]

Odontomantis planiceps:
  regions: [southern-asia]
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
  regions: [sub-saharan-africa]
  look: slender mottled brown mantis with green wings, head crest and long thin neck
