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

Abraxas:
  phrase:
    en: a magpie moth
    fr: une zérène
    es: una polilla urraca
    de: ein Harlekin-Spanner
  size: [32, 48]
  colours: [white]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: It cannot sting, but it is bitter and bad to eat. Keep it out of your mouth.
    fr: Il ne pique pas, mais il est amer et mauvais à avaler. Ne le mets pas à la bouche.
    es: No pica, pero es amarga y sienta mal. No te la lleves a la boca.
    de: Er sticht nicht, ist aber bitter und ungenießbar. Nimm ihn nicht in den Mund.
  larvaLook: white or yellow looper with black spots or stripes

Dysphania:
  phrase:
    en: a false tiger moth
    fr: une phalène tigrée
    es: una falsa polilla tigre
    de: ein Tigerspanner
  size: [65, 95]
  regions: [southern-asia, australia]
  danger: mild
  dangerNote:
    en: Its colours warn that it is bad to eat. Keep it out of your mouth.
    fr: Ses couleurs préviennent qu'il est mauvais à avaler. Ne le mets pas à la bouche.
    es: Sus colores avisan de que no se puede comer. No te la lleves a la boca.
    de: Seine Farben warnen, dass er ungenießbar ist. Nimm ihn nicht in den Mund.
  larvaLook: bright yellow looper with rows of black or bluish spots

Milionia zonea:
  size: [50, 60]
  colours: [black, orange, blue]
  regions: [northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It stores poison from the trees it ate as a caterpillar. Keep it out of your mouth.
    fr: Il garde le poison des arbres mangés par sa chenille. Ne le mets pas à la bouche.
    es: Guarda el veneno de los árboles que comió de oruga. No te la lleves a la boca.
    de: Er speichert Gift aus seinen Raupenbäumen. Nimm ihn nicht in den Mund.
  look: velvety black moth with metallic blue streaks and orange bands
