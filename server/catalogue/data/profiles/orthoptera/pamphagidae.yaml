# Model-written. See docs/catalogue.md.
Pamphagidae:
  name:
    en: Stone grasshoppers
    fr: Pamphagidés
    es: Panfágidos
    de: Steinschrecken
  phrase:
    en: a stone grasshopper
    fr: un criquet pamphagidé
    es: un saltamontes panfágido
    de: eine Steinschrecke
  size: [25, 60]
  colours: [grey, brown]
  regions: [europe]
  danger: harmless
  behaviour:
    en: Stout and slow, these grasshoppers nibble plants in dry, rocky places. Many cannot fly, and rely on looking like a pebble.
    fr: Trapus et lents, ces criquets grignotent les plantes des lieux secs et rocheux. Beaucoup ne volent pas et comptent sur leur allure de caillou.
    es: Robustos y lentos, estos saltamontes comen plantas en lugares secos y rocosos. Muchos no vuelan y confían en parecer una piedra.
    de: Diese plumpen, langsamen Heuschrecken fressen Pflanzen an trockenen, felsigen Orten. Viele können nicht fliegen und tarnen sich als Kiesel.
  look: heavy rough stone-coloured grasshopper with a ridged back and tiny wing stubs
