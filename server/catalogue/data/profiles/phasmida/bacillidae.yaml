# Model-written. See docs/catalogue.md.
Bacillidae:
  name:
    en: Short-horned stick insects
    fr: Bacillidés
    es: Bacílidos
    de: Bacilliden
  phrase:
    en: a stick insect
    fr: un phasme
    es: un insecto palo
    de: eine Stabschrecke
  size: [50, 105]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [scrub, hedges]
  danger: harmless
  behaviour:
    en: Wingless and twig-thin, they hide in brambles and other shrubs and eat the leaves after dark. In many places there are only females, whose eggs hatch without a father.
    fr: Sans ailes et fins comme des brindilles, ils se cachent dans les ronces et les arbustes, qu'ils broutent la nuit. Souvent, il n'y a que des femelles, dont les œufs éclosent sans père.
    es: Sin alas y finos como ramitas, se esconden en zarzas y otros arbustos y comen sus hojas de noche. En muchos sitios solo hay hembras, cuyos huevos nacen sin padre.
    de: Flügellos und zweigdünn verstecken sie sich in Brombeeren und anderen Sträuchern und fressen nachts Blätter. Vielerorts gibt es nur Weibchen, deren Junge ohne Vater schlüpfen.
  look: wingless green or brown stick insect with very short antennae

Bacillus rossius:
  name:
    en: Mediterranean Stick Insect
    fr: Phasme de Rossi
    de: Mittelmeerstabschrecke
  size: [55, 105]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  look: smooth wingless green or brown stick insect with short antennae and reddish foreleg bases

Clonopsis gallica:
  name:
    fr: Phasme gaulois
    de: Gallische Stabschrecke
  size: [60, 72]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  look: small wingless green or brown stick insect with very short antennae and pale side line

Phalces brevis:
  regions: [sub-saharan-africa]
  look: thin wingless brown or green stick insect with short antennae and a pointed tail
