# Model-written. See docs/catalogue.md.
Coptopterygidae:
  name:
    en: American stick mantises
    fr: Coptoptérygidés
    es: Coptopterígidos
    de: Coptopterygiden
  phrase:
    en: a stick mantis
    fr: une mante des herbes
    es: una mantis de pastizal
    de: eine Grasmantis
  size: [50, 95]
  colours: [green, brown]
  regions: [eastern-north-america, south-america]
  habitats: [dry-grassland, scrub]
  danger: mild
  dangerNote:
    en: Its spiny front legs can pinch if you hold it. Leave it in the grass.
    fr: Ses pattes épineuses peuvent pincer si tu la tiens. Laisse-la dans l'herbe.
    es: Sus patas espinosas pueden pellizcar si la sujetas. Déjala en la hierba.
    de: Ihre Dornenbeine können kneifen, wenn du sie hältst. Lass sie im Gras.
  behaviour:
    en: These slim mantises ambush grasshoppers and other insects in American grasslands. The females cannot fly. One kind has no males at all, and every baby is a copy of its mother.
    fr: 'Ces mantes élancées guettent criquets et autres insectes dans les prairies d''Amérique. Les femelles ne volent pas. Une espèce n''a aucun mâle : chaque petit est la copie de sa mère.'
    es: 'Estas mantis esbeltas acechan saltamontes y otros insectos en los pastizales de América. Las hembras no vuelan. Una especie no tiene machos: cada cría es una copia de su madre.'
    de: 'Diese schlanken Fangschrecken lauern in Amerikas Grasland auf Heuschrecken und andere Insekten. Die Weibchen fliegen nicht. Bei einer Art gibt es keine Männchen: Jedes Junge ist eine Kopie der Mutter.'
  look: long, slender green or brown mantis, females with tiny wings

Brunneria:
  size: [65, 90]
  regions: [eastern-north-america, south-america]

Brunneria borealis:
  name:
    en: Brunner's Mantis
  regions: [eastern-north-america]
  look: very thin green stick-like mantis with tiny wings and thick-based antennae

Coptopteryx:
  size: [50, 80]
  regions: [south-america]

Coptopteryx argentina:
  regions: [south-america]

Coptopteryx gayi:
  regions: [south-america]
