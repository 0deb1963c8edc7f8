# Model-written. See docs/catalogue.md.
Sciaridae:
  name:
    en: Dark-winged fungus gnats
    fr: Sciarides
    es: Esciáridos
    de: Trauermücken
  phrase:
    en: a dark-winged fungus gnat
    fr: une sciaride
    es: un mosquito del mantillo
    de: eine Trauermücke
  size: [4, 7]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: These sooty little gnats visit flowers or run over damp soil, and do not bite. Their larvae eat fungi and rotting leaves. You can tell them by their clear bodies and shiny black heads.
    fr: Ces moucherons couleur de suie visitent les fleurs ou courent sur la terre humide, et ne piquent pas. Leurs larves mangent champignons et feuilles pourries. On les reconnaît à leur corps transparent et à leur tête noire brillante.
    es: Estos mosquitos color hollín visitan flores o corren por la tierra húmeda, y no pican. Sus larvas comen hongos y hojas podridas. Se reconocen por su cuerpo transparente y su cabeza negra brillante.
    de: Diese rußschwarzen Mücken besuchen Blüten oder laufen über feuchte Erde und stechen nicht. Ihre Larven fressen Pilze und faules Laub. Du erkennst sie am glasigen Körper und am glänzend schwarzen Kopf.
  look: small black gnat with smoky black wings and yellow sides to the abdomen

Bradysia impatiens:
  size: [2, 3]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, sub-saharan-africa, northern-asia, australia]
  habitats: [houses, gardens]
  rarity: 1
  behaviour:
    en: This is one of the little black gnats that run over the soil of pot plants. Its see-through larvae eat mould and fine roots when the soil stays wet.
    fr: C'est l'un des petits moucherons noirs qui courent sur le terreau des plantes en pot. Ses larves translucides mangent moisissures et radicelles quand la terre reste mouillée.
    es: Es uno de los mosquitos negros que corretean por la tierra de las macetas. Sus larvas transparentes comen moho y raíces finas si la tierra sigue mojada.
    de: Sie ist eine der schwarzen Mücken, die über die Erde von Topfpflanzen laufen. Ihre glasigen Larven fressen Schimmel und feine Wurzeln, wenn die Erde nass bleibt.
  look: tiny slender black gnat with smoky wings and long legs and antennae, on potting soil

Sciara hemerobioides:
  regions: [europe]
  look: black gnat with dark smoky wings and a bright yellow-sided abdomen
