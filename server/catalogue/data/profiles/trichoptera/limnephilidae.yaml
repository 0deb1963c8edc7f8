# Model-written. See docs/catalogue.md.
Limnephilidae:
  name:
    en: Northern caddisflies
    fr: Limnéphilidés
    es: Limnefílidos
    de: Limnephiliden
  phrase:
    en: a northern caddisfly
    fr: un limnéphile
    es: una frigánea limnefílida
    de: eine Limnephiliden-Köcherfliege
  size: [8, 34]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: Their larvae trundle through ponds and streams eating dead leaves. Each drags a case made of twigs, leaves, grit or even tiny snail shells.
    fr: Leurs larves arpentent mares et ruisseaux en mangeant des feuilles mortes. Chacune traîne un fourreau de brindilles, de feuilles, de gravier ou même de petites coquilles.
    es: Sus larvas recorren charcas y arroyos comiendo hojas muertas. Cada una arrastra un estuche de ramitas, hojas, arena o hasta caracolitos.
    de: Ihre Larven wandern durch Teiche und Bäche und fressen totes Laub. Jede schleppt einen Köcher aus Zweigen, Blättern, Steinchen oder sogar Schneckenhäusern.
  look: medium to large straw-brown caddisfly with blotched tent-like wings and spiny legs
