# Model-written. See docs/catalogue.md.
Hesperiidae:
  name:
    en: Skippers
    fr: Hespéries
    es: Mariposas saltarinas
    de: Dickkopffalter
  phrase:
    en: a skipper butterfly
    fr: une hespérie
    es: una mariposa saltarina
    de: ein Dickkopffalter
  size: [15, 80]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Skippers are sturdy butterflies with big heads, and they dart so fast that they seem to skip. Look for them on flowers and grasses in sunny places. Their caterpillars hide in tents that they make from leaves and silk.
    fr: Les hespéries sont des papillons trapus à grosse tête, si vifs qu'ils semblent bondir. Cherche-les sur les fleurs et les herbes, au soleil. Leurs chenilles se cachent dans des tentes faites de feuilles et de soie.
    es: Las saltarinas son mariposas robustas y cabezonas, tan rápidas que parecen dar brincos. Búscalas en flores y hierbas de lugares soleados. Sus orugas se esconden en refugios que hacen con hojas y seda.
    de: Dickkopffalter sind kräftig gebaut und schwirren so schnell, dass sie zu hüpfen scheinen. Du findest sie an sonnigen Stellen auf Blüten und Gräsern. Ihre Raupen verstecken sich in Zelten aus Blättern und Seide.
  look: small stout brown or orange butterfly with a big head and hooked antennae
  larvaLook: smooth green caterpillar with a big dark head and narrow neck, in a folded leaf
