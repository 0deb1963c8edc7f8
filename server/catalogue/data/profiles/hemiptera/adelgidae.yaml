# Model-written. See docs/catalogue.md.
Adelgidae:
  name:
    en: Adelgids
    fr: Chermès
    es: Adélgidos
    de: Fichtengallenläuse
  phrase:
    en: an adelgid
    fr: un chermès
    es: un pulgón de las coníferas
    de: eine Fichtengallenlaus
  size: [1, 2]
  colours: [white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: These cousins of greenfly suck the sap of conifers only. Some hide under white wax wool. Others make a spruce shoot swell into a house like a tiny pineapple.
    fr: Ces cousins des pucerons ne sucent que la sève des conifères. Certains se cachent sous une laine de cire blanche. D'autres font gonfler une pousse d'épicéa en une maison pareille à un petit ananas.
    es: Estos primos de los pulgones solo chupan savia de coníferas. Unos se esconden bajo una lana de cera blanca. Otros hinchan un brote de pícea hasta formar una casa como una piña diminuta.
    de: Diese Verwandten der Blattläuse saugen nur an Nadelbäumen. Manche stecken unter weißer Wachswolle. Andere lassen einen Fichtentrieb zu einem Haus anschwellen, das einer Mini-Ananas gleicht.
  look: white woolly tufts or pineapple-shaped galls on conifer twigs

Adelges abietis:
  regions: [eastern-north-america, europe]
  rarity: 2

Adelges tsugae:
  name:
    fr: Puceron lanigère de la pruche
  size: [0.8, 1.5]
  colours: [white]
  regions: [western-north-america, eastern-north-america, northern-asia, southern-asia]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: 'Look for specks of white wool at the base of hemlock needles: each hides an insect sucking sap. Brought from Japan by accident, it has killed millions of trees in eastern North America.'
    fr: 'Cherche des flocons de laine blanche à la base des aiguilles de pruche : chacun cache un insecte qui boit la sève. Venu du Japon par accident, il a tué des millions d''arbres dans l''est de l''Amérique du Nord.'
    es: 'Busca copos de lana blanca en la base de las agujas de las tsugas: cada uno oculta un insecto que chupa savia. Llegado de Japón por accidente, ha matado millones de árboles en el este de Norteamérica.'
    de: 'Such nach weißen Wollflöckchen am Grund von Hemlocktannen-Nadeln: In jedem saugt ein Insekt. Aus Japan eingeschleppt, hat es im Osten Nordamerikas Millionen Bäume getötet.'
  mark:
    en: White woolly balls at the base of evergreen needles
    fr: Boules de laine blanche à la base des aiguilles
    es: Bolitas de lana blanca en la base de las agujas
    de: Weiße Wollkügelchen am Ansatz von Nadeln
  look: small white cottony balls lined up at the bases of hemlock needles
