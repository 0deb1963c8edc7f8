# Model-written. See docs/catalogue.md.
Fulgoridae:
  name:
    en: Lanternflies
    fr: Fulgores
    es: Fulgóridos
    de: Laternenträger
  phrase:
    en: a lanternfly
    fr: un fulgore
    es: un fulgórido
    de: ein Laternenträger
  size: [10, 90]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: Lanternflies suck sap through the bark of trees, mostly in warm forests. Many have strange snouts or flash bright back wings. People once believed that they glowed, but they do not.
    fr: Les fulgores sucent la sève à travers l'écorce, surtout dans les forêts chaudes. Beaucoup ont un drôle de museau ou des ailes arrière éclatantes. On a longtemps cru, à tort, qu'ils brillaient la nuit.
    es: Los fulgóridos chupan savia a través de la corteza, sobre todo en bosques cálidos. Muchos tienen un hocico extraño o alas traseras llamativas. Antes se creía que daban luz, pero no es así.
    de: Laternenträger saugen Saft durch die Baumrinde, meist in warmen Wäldern. Viele haben seltsame Nasen oder knallbunte Hinterflügel. Früher glaubte man, sie leuchten, doch das stimmt nicht.
  look: large patterned planthopper on a trunk, often with a long snout

Acraephia perspicillata:
  regions: [central-america]

Calyptoproctus marmoratus:
  regions: [eastern-north-america]
  look: flat-headed planthopper marbled grey, green and black like lichen

Cerogenes auricoma:
  regions: [central-america]

Desudaba psittacus:
  regions: [australia]

Fulgora laternaria:
  name:
    en: Peanut-headed Lanternfly
    fr: Fulgore porte-lanterne
    es: Machaca
  size: [75, 95]
  colours: [brown, yellow]
  regions: [central-america, south-america]
  danger: harmless
  dangerNote:
    en: Legends call its bite deadly, but it has no venom and no sting.
    fr: Des légendes le disent mortel, mais il n'a ni venin ni dard.
    es: Las leyendas dicen que su picadura mata, pero no tiene veneno ni aguijón.
    de: Legenden nennen sie tödlich, doch sie hat weder Gift noch Stachel.
  behaviour:
    en: Its hollow head looks like a peanut, or a tiny alligator. It sucks sap on rainforest trunks. When startled, it opens its wings to show two big false eyes.
    fr: Sa tête creuse ressemble à une cacahuète ou à un petit alligator. Il suce la sève sur les troncs de la forêt tropicale. Surpris, il ouvre les ailes et montre deux grands faux yeux.
    es: Su cabeza hueca parece un maní o un pequeño caimán. Chupa savia en los troncos de la selva. Si se asusta, abre las alas y enseña dos grandes ojos falsos.
    de: Ihr hohler Kopf sieht aus wie eine Erdnuss oder ein kleiner Alligator. Sie saugt an Stämmen im Regenwald. Erschrickt sie, zeigt sie auf den Flügeln zwei große falsche Augen.
  look: huge mottled planthopper with a peanut-shaped head and eyespots on the hindwings

Kalidasa lanata:
  regions: [southern-asia]
  look: reddish dark-spotted lanternfly with thin upright head spike and white waxy tail

Lycorma delicatula:
  name:
    fr: Fulgore tacheté
    es: Mosca linterna con manchas
    de: Gepunktete Laternenträgerzikade
  size: [20, 27]
  colours: [grey, red, black]
  regions: [eastern-north-america, northern-asia, southern-asia]
  habitats: [towns, woods, orchards]
  danger: harmless
  behaviour:
    en: Crowds of them suck sap from vines and trees, above all the tree of heaven. It flashes red wings when it leaps. Its eggs look like smears of mud, and travel on cars and trains to new places.
    fr: Ils sucent en foule la sève des vignes et des arbres, surtout de l'ailante. Leurs ailes rouges éclatent quand ils sautent. Leurs pontes ressemblent à de la boue et voyagent sur les voitures et les trains.
    es: Chupan en multitud la savia de vides y árboles, sobre todo del ailanto. Al saltar enseñan sus alas rojas. Sus huevos parecen manchas de barro y viajan en autos y trenes a nuevos lugares.
    de: In Scharen saugt sie an Reben und Bäumen, vor allem am Götterbaum. Beim Sprung blitzen rote Flügel auf. Ihre Gelege sehen aus wie Schlammspritzer und reisen auf Autos und Zügen mit.
  mark:
    en: Black spots on pinkish-grey wings, with red underneath
    fr: Points noirs sur ailes gris rosé, du rouge dessous
    es: Puntos negros en alas gris rosado, con rojo debajo
    de: Schwarze Punkte auf rosagrauen Flügeln, darunter Rot
  look: planthopper with pinkish-grey black-spotted forewings and scarlet hindwings
  forms:
    wings folded: large planthopper with tented pinkish-grey wings, black spots and finely speckled tips
    wings spread: moth-like planthopper showing scarlet, white and black hindwings and a yellow-sided black abdomen
  larvaLook: long-legged wingless nymph, black or red and black, with white dots

Lystra lanata:
  regions: [south-america]
  look: black planthopper with blue-white dots, red-sided head and long white wax plumes

Phenax variegata:
  regions: [south-america]

Poblicia fuliginosa:
  regions: [western-north-america, eastern-north-america]
  look: blackish planthopper with fine pale speckles, broad blunt head and red abdomen

Pterodictya reticularis:
  regions: [central-america, south-america]

Pyrops:
  size: [30, 55]
  regions: [southern-asia]

Pyrops candelaria:
  name:
    en: null
  size: [35, 45]
  colours: [green, yellow, red]
  regions: [southern-asia]
  habitats: [orchards, tropical-forests]
  danger: harmless
  behaviour:
    en: It sits on the trunks of longan and lychee trees, sucking sap. People once believed that its long red snout glowed, but it gives no light.
    fr: Il se tient sur les troncs des longaniers et des litchis, dont il suce la sève. On croyait que son long nez rouge brillait, mais il n'émet aucune lumière.
    es: Se posa en los troncos de longanes y lichis y chupa su savia. Antes se creía que su largo morro rojo brillaba, pero no da luz.
    de: Sie sitzt an den Stämmen von Longan- und Litschibäumen und saugt Saft. Früher glaubte man, ihre lange rote Nase leuchte, doch sie gibt kein Licht.
  mark:
    en: Long upturned red snout and yellow-spotted green wings
    fr: Long nez rouge relevé, ailes vertes tachées de jaune
    es: Larga trompa roja alzada, alas verdes con amarillo
    de: Lange aufgebogene rote Nase, grüne Flügel mit Gelb
  look: planthopper with a long upturned red snout and green wings with yellow spots

Pyrops sultanus:
  regions: [southern-asia]

Pyrops watanabei:
  regions: [southern-asia]
  look: whitish spotted lanternfly with a long yellow snout ending in a bulb

Pyrops whiteheadi:
  regions: [southern-asia]

Rentinus dilatatus:
  regions: [australia]
