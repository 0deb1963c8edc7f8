# Model-written. See docs/catalogue.md.
Limnephilidae:
  name:
    en: Northern caddisflies
    fr: Limnéphilidés
    es: Limnefílidos
    de: Limnephiliden
  phrase:
    en: a northern caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [8, 30]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: In ponds and streams their larvae trundle about, eating dead leaves. They build cases from sticks, leaves, stones or snail shells. Many adults sleep through summer and fly in autumn.
    fr: Dans les mares et les ruisseaux, leurs larves mangent des feuilles mortes. Elles se font un fourreau de brindilles, de feuilles, de cailloux ou de coquilles. Beaucoup d'adultes dorment l'été et volent en automne.
    es: En charcas y arroyos, sus larvas comen hojas muertas. Construyen estuches con palitos, hojas, piedras o conchas de caracol. Muchos adultos duermen en verano y vuelan en otoño.
    de: In Teichen und Bächen krabbeln ihre Larven umher und fressen Laub. Ihre Köcher bauen sie aus Stöckchen, Blättern, Steinen oder Schneckenhäusern. Viele Erwachsene verschlafen den Sommer und fliegen im Herbst.
  look: fairly large straw or brown caddisfly with patterned, parchment-like wings

Anabolia nervosa:
  regions: [europe]
  rarity: 2

Glyphopsyche irrorata:
  regions: [western-north-america, eastern-north-america]
  look: mottled grey-brown caddisfly with pale window patches and scalloped wingtips

Glyphotaelius pellucidus:
  regions: [europe]
  look: marbled brown and cream caddisfly with a notch in each wingtip

Hydatophylax argus:
  regions: [eastern-north-america]
  look: very large caddisfly with broad cream wings patterned in orange-brown and dark streaks

Limnephilus:
  size: [8, 20]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Limnephilus affinis:
  regions: [europe, north-africa-middle-east]

Limnephilus auricula:
  regions: [europe]

Limnephilus lunatus:
  regions: [europe, north-africa-middle-east]

Limnephilus ornatus:
  regions: [western-north-america, eastern-north-america]
  look: yellowish-brown caddisfly with silvery white dark-edged streaks along its wings

Limnephilus rhombicus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tawny caddisfly with pale diamond-shaped windows on its narrow wings

Nemotaulius hostilis:
  regions: [western-north-america, eastern-north-america]
  look: large mottled tan caddisfly with scalloped wingtips and dark dashes

Platycentropus radiatus:
  regions: [eastern-north-america]
  look: golden-brown caddisfly with dark brown patches and pale streaks on its wings
