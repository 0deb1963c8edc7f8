# Model-written. See docs/catalogue.md.
Geometridae:
  name:
    en: Geometer moths
    fr: Géomètres
    es: Geómetras
    de: Spanner
  phrase:
    en: a geometer moth
    fr: une phalène
    es: una polilla geómetra
    de: ein Spanner
  size: [10, 90]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These slender moths mostly fly at night and spend the day pressed against bark or leaves. Their leaf-eating caterpillars walk in loops, as if measuring the ground. Many can freeze and look exactly like a twig.
    fr: Ces papillons fins volent surtout la nuit et passent le jour plaqués sur l'écorce ou les feuilles. Leurs chenilles mangent des feuilles et avancent en faisant des boucles, comme pour mesurer le sol. Beaucoup savent se figer et imiter une brindille.
    es: Estas esbeltas polillas vuelan sobre todo de noche y pasan el día pegadas a cortezas u hojas. Sus orugas comen hojas y caminan arqueándose, como si midieran el suelo. Muchas se quedan quietas y parecen una ramita.
    de: Diese schlanken Falter fliegen meist nachts und sitzen tagsüber flach an Rinde oder Blättern. Ihre Raupen fressen Laub und machen beim Laufen einen Buckel, als würden sie den Weg ausmessen. Viele können erstarren und sehen dann aus wie ein Zweig.
  look: slim-bodied moth resting with broad wings spread flat and crossed by fine wavy lines
  larvaLook: thin hairless green or twig-like inchworm with legs only at both ends, looping
