# Model-written. See docs/catalogue.md.
Simuliidae:
  name:
    en: Black flies
    fr: Simulies
    es: Jejenes y moscas negras
    de: Kriebelmücken
  phrase:
    en: a black fly
    fr: une simulie
    es: una mosca negra
    de: eine Kriebelmücke
  size: [2, 4]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [streams]
  danger: caution
  dangerNote:
    en: Its bites can bleed, itch and swell for days. Cover your skin near rivers, wash bites, and tell an adult if they swell a lot or you feel ill.
    fr: Ses piqûres peuvent saigner, gratter et enfler pendant des jours. Couvre ta peau près des rivières, lave les piqûres et préviens un adulte si elles enflent beaucoup ou si tu te sens mal.
    es: Sus picaduras pueden sangrar, picar e hincharse durante días. Cúbrete cerca de los ríos, lávalas y avisa a un adulto si se hinchan mucho o te sientes mal.
    de: Ihre Bisse können bluten, jucken und tagelang anschwellen. Bedecke an Flüssen deine Haut, wasch die Bisse und sag einem Erwachsenen Bescheid, wenn sie stark anschwellen oder du dich krank fühlst.
  behaviour:
    en: The females of these humpbacked little flies drink blood by day, near rivers. Their larvae cling to stones in rushing water. They sieve out food with two fans on their head.
    fr: Les femelles de ces moucherons bossus boivent du sang le jour, près des rivières. Leurs larves s'accrochent aux pierres dans le courant. Elles filtrent leur nourriture avec deux éventails placés sur la tête.
    es: Las hembras de estas mosquitas jorobadas beben sangre de día, cerca de los ríos. Sus larvas se aferran a las piedras en plena corriente. Filtran la comida con dos abanicos que llevan en la cabeza.
    de: Die Weibchen dieser buckligen kleinen Mücken saugen tagsüber an Flüssen Blut. Ihre Larven haften in der Strömung an Steinen. Mit zwei Fächern am Kopf sieben sie Futter aus dem Wasser.
  look: tiny stout humpbacked black fly with short legs and broad clear wings

Austrosimulium australense:
  name:
    en: New Zealand Black Fly
  size: [2, 3]
  colours: [black]
  regions: [new-zealand-pacific]
  rarity: 2
  behaviour:
    en: New Zealanders call it a sandfly, though it grows up in streams and not in sand. The females bite by day and stop when it gets dark.
    fr: Les Néo-Zélandais l'appellent « mouche des sables », mais elle grandit dans les ruisseaux. Les femelles piquent le jour et s'arrêtent à la nuit.
    es: En Nueva Zelanda la llaman «mosca de la arena», aunque crece en los arroyos. Las hembras pican de día y paran al oscurecer.
    de: In Neuseeland heißt sie Sandfliege, obwohl sie in Bächen aufwächst. Die Weibchen beißen am Tag und hören bei Dunkelheit auf.
  look: tiny stout humpbacked grey-black fly with rounded clear wings, biting an ankle

Simulium:
  danger: caution

Simulium damnosum:
  name:
    en: null
  phrase:
    en: a black fly
    fr: une simulie
    es: una mosca negra
    de: eine Kriebelmücke
  size: [2, 3]
  colours: [black]
  regions: [north-africa-middle-east, sub-saharan-africa]
  habitats: [streams]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: Bites itch and swell, and in tropical Africa many bites can pass on river blindness. Cover your skin near rivers and tell an adult if bitten.
    fr: Les piqûres grattent et enflent et, en Afrique tropicale, des piqûres répétées peuvent transmettre la cécité des rivières. Couvre ta peau près des cours d'eau et préviens un adulte en cas de piqûre.
    es: Las picaduras se hinchan y, en África tropical, si son muchas, pueden transmitir la ceguera de los ríos. Cúbrete la piel cerca del agua y avisa a un adulto si te pican.
    de: Die Bisse jucken und schwellen an, und im tropischen Afrika können viele Bisse die Flussblindheit übertragen. Bedecke an Flüssen deine Haut und sag nach Bissen einem Erwachsenen Bescheid.
  behaviour:
    en: It breeds in the rapids of African rivers. Its bites spread the worm that causes river blindness, which once drove whole villages out of fertile valleys.
    fr: Elle se reproduit dans les rapides des fleuves africains. Ses piqûres transmettent le ver de la cécité des rivières, qui a chassé des villages entiers de vallées fertiles.
    es: Cría en los rápidos de los ríos africanos. Transmite el gusano de la ceguera de los ríos, que obligó a aldeas enteras a dejar valles fértiles.
    de: Sie brütet in den Stromschnellen afrikanischer Flüsse. Sie überträgt den Wurm der Flussblindheit, die einst ganze Dörfer aus fruchtbaren Tälern vertrieb.
  mark:
    en: Stout, dark and humped, with broad clear wings
    fr: Trapue, sombre et bossue, larges ailes claires
    es: Robusta, oscura y jorobada, con alas anchas transparentes
    de: Gedrungen, dunkel, bucklig, mit breiten klaren Flügeln

Simulium posticatum:
  name:
    en: Blandford Fly
  size: [2, 3]
  colours: [black]
  regions: [europe, northern-asia]
  rarity: 3
  behaviour:
    en: Its English name comes from a town on the River Stour where it bit hundreds of people each spring. It flies low and mostly goes for legs and ankles.
    fr: Son nom anglais vient d'une ville de la rivière Stour où elle piquait des centaines de gens chaque printemps. Elle vole bas et vise surtout les jambes et les chevilles.
    es: Su nombre inglés viene de un pueblo del río Stour donde picaba a cientos de personas cada primavera. Vuela bajo y busca piernas y tobillos.
    de: Ihr englischer Name stammt von einer Stadt am Fluss Stour, wo sie jedes Frühjahr Hunderte Menschen biss. Sie fliegt tief und sucht vor allem Beine und Knöchel.
  look: tiny stout humpbacked dull black fly with short antennae and clear wings, on a leg

Simulium venustum:
  name:
    en: White-stockinged Black Fly
  size: [2, 3]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, conifer-woods]
  rarity: 2
  behaviour:
    en: In late spring it swarms around campers and anglers in Canada's forests. The females have white bands on their legs and crawl under collars to bite.
    fr: À la fin du printemps, elle tourbillonne autour des campeurs et des pêcheurs dans les forêts du Canada. Les femelles, aux pattes marquées de blanc, se glissent sous les cols pour piquer.
    es: A finales de primavera rodea a campistas y pescadores en los bosques de Canadá. Las hembras, con bandas blancas en las patas, se meten bajo la ropa para picar.
    de: Im späten Frühling umschwärmt sie Camper und Angler in Kanadas Wäldern. Die Weibchen haben weiß gebänderte Beine und kriechen zum Beißen unter den Kragen.
  look: tiny stout humpbacked black fly with white-banded legs and broad clear wings, on skin
