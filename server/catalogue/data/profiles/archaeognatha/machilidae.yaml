# Model-written. See docs/catalogue.md.
Machilidae:
  name:
    en: Rock bristletails
    fr: Machilidés
    es: Maquílidos
    de: Machiliden
  phrase:
    en: a rock bristletail
    fr: un machilide
    es: un maquílido
    de: ein Felsenspringer
  size: [8, 15]
  colours: [brown, grey]
  regions: [eastern-north-america, europe]
  danger: harmless
  behaviour:
    en: Shimmering scales hide them on the stones and bark where they nibble lichen. When alarmed, they flick their body and spring into the air.
    fr: Leurs écailles chatoyantes les cachent sur les pierres et l'écorce, où ils grignotent du lichen. Alarmés, ils bondissent d'un coup de queue.
    es: Sus escamas brillantes los ocultan en las piedras y cortezas donde comen liquen. Si se asustan, saltan de un coletazo.
    de: Schimmernde Schuppen tarnen sie auf Steinen und Rinde, wo sie Flechten knabbern. Bei Gefahr schnellen sie mit einem Ruck in die Luft.
  look: humped wingless insect with mottled metallic scales and three tails, the middle longest
