# Model-written. See docs/catalogue.md.
Chrysopidae:
  name:
    en: Green lacewings
    fr: Chrysopes
    es: Crisopas
    de: Florfliegen
  phrase:
    en: a green lacewing
    fr: une chrysope
    es: una crisopa
    de: eine Florfliege
  size: [7, 22]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows, woods]
  danger: mild
  dangerNote:
    en: The larva may give an itchy nip. Brush it off and wash the spot.
    fr: La larve peut pincer, et cela démange. Chasse-la et lave l'endroit.
    es: La larva puede dar un mordisquito que pica. Sacúdela y lava la zona.
    de: Die Larve kann zwicken, und das juckt. Streif sie ab und wasch die Stelle.
  adultDanger: harmless
  behaviour:
    en: They flutter through gardens and woods at dusk and lay each egg on a hair-thin stalk. Most of their larvae gobble greenfly. Some hide under a backpack of rubbish.
    fr: Elles volettent au crépuscule dans les jardins et les bois et pondent chaque œuf au bout d'un fil. La plupart des larves dévorent des pucerons. Certaines se cachent sous un sac à dos de débris.
    es: Revolotean al anochecer por jardines y bosques y ponen cada huevo en la punta de un hilo. Casi todas sus larvas devoran pulgones. Algunas se ocultan bajo una mochila de desechos.
    de: In der Dämmerung flattern sie durch Gärten und Wälder und setzen jedes Ei auf einen haarfeinen Stiel. Die meisten Larven vertilgen Blattläuse. Manche tarnen sich mit einem Rucksack aus Abfall.
  look: delicate green insect with clear net-veined wings, long antennae and golden eyes
  larvaLook: small mottled alligator-shaped larva with sickle jaws, sometimes under a pile of debris

Abachrysa eureka:
  regions: [eastern-north-america]

Apertochrysa edwardsi:
  regions: [australia]

Apochrysa lutea:
  regions: [australia]

Ceraeochrysa lineaticornis:
  regions: [eastern-north-america]
  look: green lacewing with red thorax side stripes and dark-lined antenna bases

Chrysopa:
  size: [9, 16]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Chrysopa chi:
  regions: [western-north-america, eastern-north-america]
  look: green lacewing with black cross veins and a black X between its antennae

Chrysopa coloradensis:
  regions: [western-north-america]
  look: bright green lacewing with dark face marks and orange-brown thorax spots

Chrysopa nigricornis:
  regions: [western-north-america, eastern-north-america]
  look: large green lacewing with antennae blackened near the base

Chrysopa oculata:
  name:
    fr: Chrysope aux yeux d'or
  size: [10, 15]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, meadows, woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its eyes shine like drops of gold. Both the adult and its larva hunt aphids in meadows and gardens. It can hear bats coming, and folds its wings to drop out of their way.
    fr: Ses yeux brillent comme des gouttes d'or. L'adulte et sa larve chassent les pucerons dans les prés et les jardins. Elle entend venir les chauves-souris et replie ses ailes pour se laisser tomber.
    es: Sus ojos brillan como gotas de oro. Tanto el adulto como la larva cazan pulgones en prados y jardines. Oye venir a los murciélagos y pliega las alas para dejarse caer.
    de: Ihre Augen glänzen wie Goldtropfen. Sie und ihre Larve jagen Blattläuse auf Wiesen und in Gärten. Hört sie eine Fledermaus kommen, klappt sie die Flügel zu und lässt sich fallen.
  mark:
    en: Green, with black and red rings on the face
    fr: Verte, anneaux noirs et rouges sur la face
    es: Verde, con anillos negros y rojos en la cara
    de: Grün, mit schwarzen und roten Ringen im Gesicht
  look: pale green lacewing with golden eyes and black and red rings on its face

Chrysopa perla:
  name:
    en: Pearly Green Lacewing
    de: Perlauge
  size: [10, 13]
  colours: [green, black]
  regions: [europe, northern-asia]
  look: blue-green lacewing with black cross veins and heavy black head and body markings

Chrysopa quadripunctata:
  regions: [western-north-america, eastern-north-america]
  look: pale green lacewing with paired orange spots on its thorax

Chrysopa walkeri:
  regions: [europe, northern-asia]

Chrysoperla:
  size: [8, 13]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Chrysoperla carnea:
  name:
    en: Common Green Lacewing
    es: Crisopa verde
    de: Gemeine Florfliege
  size: [10, 15]
  colours: [green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, fields, houses]
  rarity: 1
  behaviour:
    en: It often spends the winter in attics and sheds, turning from green to pinkish brown. Pairs court by shaking a leaf, and the larvae eat hundreds of aphids.
    fr: Elle passe souvent l'hiver dans les greniers, où elle vire du vert au brun rosé. Les couples se courtisent en faisant vibrer une feuille, et les larves mangent des centaines de pucerons.
    es: Suele pasar el invierno en desvanes, donde cambia de verde a pardo rosado. Las parejas se cortejan haciendo vibrar una hoja, y las larvas comen cientos de pulgones.
    de: Sie überwintert oft auf Dachböden und färbt sich dabei von Grün zu Rötlichbraun. Paare werben, indem sie ein Blatt zittern lassen, und die Larven fressen Hunderte Blattläuse.
  look: pale green lacewing with golden eyes, a yellow back stripe and clear net-veined wings

Chrysoperla comanche:
  regions: [western-north-america, central-america]

Chrysoperla rufilabris:
  regions: [eastern-north-america, central-america]
  rarity: 2
  look: slim green lacewing with a pale yellow back stripe and red cheeks

Dictyochrysa peterseni:
  regions: [australia]

Eremochrysa punctinervis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small greyish-tan lacewing with dark dotted wing veins

Hypochrysa elegans:
  regions: [europe]

Italochrysa insignis:
  regions: [australia]

Italochrysa italica:
  regions: [europe, north-africa-middle-east]

Leucochrysa insularis:
  regions: [eastern-north-america, central-america]
  look: pale green lacewing with very long antennae and dark thorax and wing spots

Leucochrysa pavida:
  regions: [eastern-north-america, central-america]

Mallada basalis:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: small green lacewing with yellow back stripe and clear green-veined wings

Mallada signatus:
  regions: [australia]
  rarity: 2
  look: green lacewing with a pale back stripe, metallic eyes and clear wings

Nothochrysa californica:
  regions: [western-north-america]
  look: blackish lacewing with orange-marked head and clear black-veined wings
