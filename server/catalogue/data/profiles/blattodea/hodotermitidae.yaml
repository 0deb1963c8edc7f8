# Model-written. See docs/catalogue.md.
Hodotermitidae:
  name:
    en: Harvester termites
    fr: Termites moissonneurs
    es: Termitas cosechadoras
    de: Erntetermiten
  phrase:
    en: a harvester termite
    fr: un termite moissonneur
    es: una termita cosechadora
    de: eine Erntetermite
  size: [7, 15]
  colours: [brown]
  regions: [sub-saharan-africa]
  habitats: [dry-grassland, deserts]
  danger: mild
  dangerNote:
    en: Its jaws can nip. Watch without touching.
    fr: Ses mâchoires peuvent pincer. Observe sans toucher.
    es: Sus mandíbulas pueden pellizcar. Observa sin tocar.
    de: Ihre Kiefer können zwicken. Schau zu, ohne sie anzufassen.
  behaviour:
    en: On African grasslands they snip dry grass and drag it down to deep nests. Unlike most termite workers, they have eyes and work in daylight.
    fr: Dans les savanes d'Afrique, ils coupent l'herbe sèche et la traînent dans leurs nids profonds. Contrairement à la plupart des termites, les ouvriers ont des yeux et sortent en plein jour.
    es: En las sabanas de África cortan hierba seca y la arrastran a nidos profundos. A diferencia de casi todas las termitas, las obreras tienen ojos y trabajan de día.
    de: In Afrikas Grasland schneiden sie dürre Halme und schleppen sie in tiefe Nester. Anders als bei den meisten Termiten haben die Arbeiter Augen und schuften bei Tageslicht.
  look: termite with a dark brown head, eyes and banded abdomen, carrying cut grass

Hodotermes mossambicus:
  regions: [sub-saharan-africa]
  rarity: 2
