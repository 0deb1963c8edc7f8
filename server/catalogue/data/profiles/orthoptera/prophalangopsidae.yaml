# Model-written. See docs/catalogue.md.
Prophalangopsidae:
  name:
    en: Grigs
    fr: Prophalangopsidés
    es: Profalangópsidos
    de: Prophalangopsiden
  phrase:
    en: a grig
    fr: un grillon bossu
    es: un grillo jorobado
    de: eine Buckelschrecke
  size: [20, 30]
  colours: [brown, black]
  regions: [western-north-america, northern-asia, southern-asia]
  habitats: [conifer-woods, mountains]
  danger: mild
  dangerNote:
    en: Its strong jaws can nip. Watch it without picking it up.
    fr: Ses fortes mâchoires peuvent pincer. Observe-le sans le prendre.
    es: Sus fuertes mandíbulas pueden pellizcar. Obsérvalo sin agarrarlo.
    de: Ihre starken Kiefer können zwicken. Beobachte sie, ohne sie aufzuheben.
  behaviour:
    en: After dark they climb conifers in mountain forests to feed and sing, even in the cold. During mating, the female nibbles the male's fleshy back wings.
    fr: La nuit, ils grimpent aux conifères des montagnes pour manger et chanter, même par temps froid. Pendant l'accouplement, la femelle grignote les ailes charnues du mâle.
    es: De noche trepan a las coníferas de montaña para comer y cantar, incluso con frío. Al aparearse, la hembra mordisquea las alas carnosas del macho.
    de: Nachts klettern sie in Bergwäldern auf Nadelbäume, um zu fressen und zu singen, selbst bei Kälte. Bei der Paarung knabbert das Weibchen an den fleischigen Hinterflügeln des Männchens.
  look: stout dark cricket-like insect with short humped wings, on a conifer trunk

Cyphoderris monstrosa:
  regions: [western-north-america]
  look: stout black and grey cricket with pinkish underside and short humped brown wings
