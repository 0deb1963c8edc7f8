# Model-written. See docs/catalogue.md.
Ecnomidae:
  name:
    en: Ecnomid caddisflies
    fr: Ecnomidés
    es: Ecnómidos
    de: Ecnomiden
  phrase:
    en: a small caddisfly
    fr: une petite phrygane
    es: una frigánea pequeña
    de: eine kleine Köcherfliege
  size: [4, 7]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Their larvae live in silk tubes fixed to stones and plants in lakes and slow rivers. They catch tiny water animals there.
    fr: Leurs larves vivent dans des tubes de soie fixés aux pierres et aux plantes des lacs et des rivières lentes. Elles y attrapent de minuscules animaux.
    es: Sus larvas viven en tubos de seda pegados a piedras y plantas de lagos y ríos lentos. Allí atrapan animalitos acuáticos.
    de: Ihre Larven wohnen in Seidenröhren an Steinen und Pflanzen in Seen und langsamen Flüssen. Dort fangen sie winzige Wassertiere.
  look: tiny narrow caddisfly with mottled greyish-yellow wings
