# Model-written. See docs/catalogue.md.
Stenocephalidae:
  name:
    en: Spurge bugs
    fr: Sténocéphalidés
    es: Estenocefálidos
    de: Wolfsmilchwanzen
  phrase:
    en: a spurge bug
    fr: une punaise des euphorbes
    es: una chinche de las euforbias
    de: eine Wolfsmilchwanze
  size: [10, 14]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Spurge bugs run and fly quickly in dry, sunny places. They feed on spurges, plants whose milky sap puts most other animals off.
    fr: Ces punaises courent et volent vite dans les lieux secs et ensoleillés. Elles se nourrissent d'euphorbes, dont le lait repousse la plupart des animaux.
    es: Estas chinches corren y vuelan deprisa en lugares secos y soleados. Se alimentan de euforbias, cuya savia lechosa ahuyenta a casi todos los animales.
    de: Wolfsmilchwanzen laufen und fliegen flink an trockenen, sonnigen Orten. Sie saugen an Wolfsmilch, deren weißer Saft die meisten Tiere abschreckt.
  look: narrow dark brown bug with pale-banded antennae and legs on spurge

Dicranocephalus agilis:
  regions: [europe, north-africa-middle-east, northern-asia]

Dicranocephalus albipes:
  regions: [europe, north-africa-middle-east]
