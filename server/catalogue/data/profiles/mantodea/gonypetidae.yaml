# Model-written. See docs/catalogue.md.
Gonypetidae:
  name:
    en: Asian ground and bark mantises
    fr: Gonypétidés
    es: Gonipétidos
    de: Gonypetiden
  phrase:
    en: a tiny ground mantis
    fr: une petite mante du sol
    es: una pequeña mantis de suelo
    de: eine kleine Bodenmantis
  size: [12, 20]
  colours: [brown]
  regions: [north-africa-middle-east, northern-asia, southern-asia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These tiny mantises dash about on the floor of Asian forests after very small insects. Speckled brown, they vanish among the dead leaves as soon as they stop.
    fr: Ces mantes minuscules courent après de tout petits insectes sur le sol des forêts d'Asie. Mouchetées de brun, elles disparaissent parmi les feuilles dès qu'elles s'arrêtent.
    es: Estas mantis diminutas corren tras insectos muy pequeños por el suelo de los bosques de Asia. Moteadas de pardo, desaparecen en la hojarasca al detenerse.
    de: Diese winzigen Fangschrecken flitzen auf Asiens Waldböden kleinsten Insekten nach. Braun gesprenkelt verschwinden sie im Laub, sobald sie anhalten.
  look: tiny mottled brown mantis with large eyes, on leaf litter

Amantis nawai:
  regions: [northern-asia, southern-asia]
  look: tiny mottled brown mantis with short thorax, large eyes and stubby wings
