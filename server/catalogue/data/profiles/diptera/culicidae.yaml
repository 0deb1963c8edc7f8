# Model-written. See docs/catalogue.md.
Culicidae:
  name:
    en: Mosquitoes
    fr: Moustiques
    es: Mosquitos
    de: Stechmücken
  phrase:
    en: a mosquito
    fr: un moustique
    es: un mosquito
    de: eine Stechmücke
  size: [2, 15]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Females leave itchy bites and in some places pass on illness. Cover your skin, and tell an adult if you feel ill after a bite.
    fr: Les piqûres des femelles démangent et, dans certaines régions, transmettent des maladies. Couvre ta peau et préviens un adulte si tu te sens malade après une piqûre.
    es: Las picaduras de las hembras dan comezón y en algunos lugares transmiten enfermedades. Cúbrete la piel y avisa a un adulto si te sientes mal después.
    de: Die Stiche der Weibchen jucken und übertragen mancherorts Krankheiten. Bedecke deine Haut und sag einem Erwachsenen Bescheid, wenn du dich danach krank fühlst.
  behaviour:
    en: Mosquitoes drink nectar, but most females also need blood to make their eggs. They find you by following your breath. Their larvae wriggle in still water and breathe air through their tail end.
    fr: Les moustiques boivent du nectar, mais la plupart des femelles ont aussi besoin de sang pour leurs œufs. Elles te trouvent en suivant ton souffle. Leurs larves gigotent dans l'eau calme et respirent par le bout de la queue.
    es: Los mosquitos beben néctar, pero casi todas las hembras necesitan además sangre para sus huevos. Te encuentran siguiendo tu aliento. Sus larvas se retuercen en el agua quieta y respiran por la cola.
    de: Stechmücken trinken Nektar, doch die meisten Weibchen brauchen für ihre Eier auch Blut. Sie finden dich, indem sie deinem Atem folgen. Ihre Larven zappeln in stillem Wasser und atmen mit dem Hinterende.
  look: slender long-legged fly with narrow scaly wings and a long needle-like proboscis
  larvaLook: wriggling aquatic larva with swollen thorax, hanging head down from the water surface

Aedes:
  size: [3, 9]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution

Aedes aegypti:
  name:
    fr: Moustique de la fièvre jaune
    es: Mosquito de la fiebre amarilla
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  size: [3, 7]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: It is the main carrier of dengue, and also spreads Zika and yellow fever. Avoid bites, and see a doctor quickly if you get a fever.
    fr: C'est le principal porteur de la dengue, et il transmet aussi le Zika et la fièvre jaune. Évite les piqûres et vois vite un médecin en cas de fièvre.
    es: Es el principal transmisor del dengue, y también del zika y la fiebre amarilla. Evita las picaduras y ve pronto al médico si tienes fiebre.
    de: Sie ist die wichtigste Überträgerin von Dengue und verbreitet auch Zika und Gelbfieber. Meide Stiche und geh bei Fieber rasch zum Arzt.
  behaviour:
    en: It lives around houses in warm countries and sneaks up on ankles by day. Its eggs can wait for months in a dry pot, then hatch when the rain comes.
    fr: Il vit près des maisons des pays chauds et s'approche des chevilles en plein jour. Ses œufs peuvent attendre des mois dans un pot sec, puis éclore à la première pluie.
    es: Vive junto a las casas en países cálidos y se acerca a los tobillos de día. Sus huevos pueden esperar meses en un recipiente seco y abrirse cuando llueve.
    de: Sie lebt in warmen Ländern an Häusern und schleicht sich tagsüber an Knöchel heran. Ihre Eier können monatelang in einem trockenen Topf warten, bis Regen kommt.
  look: dark mosquito with white-banded legs and a silver lyre-shaped pattern on the thorax

Aedes albopictus:
  name:
    fr: Moustique tigre
    es: Mosquito tigre
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  size: [3, 7]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: It can pass on dengue, chikungunya and Zika. Cover your skin, and see a doctor if fever or a rash follows a bite.
    fr: Il peut transmettre la dengue, le chikungunya et le Zika. Couvre ta peau et vois un médecin en cas de fièvre ou d'éruption après une piqûre.
    es: Puede transmitir dengue, chikunguña y zika. Cúbrete la piel y ve al médico si después tienes fiebre o sarpullido.
    de: Sie kann Dengue, Chikungunya und Zika übertragen. Bedecke deine Haut und geh zum Arzt, wenn Fieber oder Ausschlag folgt.
  behaviour:
    en: This striped mosquito bites by day and has travelled the world in used tyres. Its larvae can grow in a bottle cap of water, so emptying saucers and buckets keeps it away.
    fr: 'Ce moustique rayé pique le jour et a fait le tour du monde dans de vieux pneus. Un bouchon plein d''eau suffit à ses larves : vider soucoupes et seaux le tient à distance.'
    es: Este mosquito rayado pica de día y ha recorrido el mundo en neumáticos usados. A sus larvas les basta un tapón con agua, así que vaciar platos y cubos lo mantiene lejos.
    de: Diese gestreifte Mücke sticht tagsüber und ist in Altreifen um die Welt gereist. Ihren Larven genügt ein Flaschendeckel voll Wasser, darum hilft es, Untersetzer und Eimer zu leeren.
  look: black mosquito with white-banded legs and a single white stripe down the thorax

Aedes alternans:
  size: [7, 11]
  regions: [australia, new-zealand-pacific]

Aedes camptorhynchus:
  name:
    en: Southern Saltmarsh Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [australia]
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.

Aedes geniculatus:
  look: blackish mosquito with white knee spots, cream-striped thorax and white abdominal side patches

Aedes japonicus:
  name:
    en: Asian Bush Mosquito
    fr: Moustique japonais
    es: Mosquito del Japón
    de: Asiatische Buschmücke
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [western-north-america, eastern-north-america, europe, northern-asia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  look: dark mosquito with golden thorax stripes and white-banded legs

Aedes notoscriptus:
  name:
    en: Australian Backyard Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [western-north-america, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  look: dark mosquito with a silvery lyre pattern, banded legs and white-ringed proboscis

Aedes triseriatus:
  name:
    en: Eastern Treehole Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [eastern-north-america]
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  look: dark mosquito with silvery-white thorax sides and plain dark legs

Aedes vexans:
  name:
    de: Rheinschnake
  size: [4, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Its bites are very itchy and only rarely pass on illness. Cover your skin, and tell an adult if you feel ill afterwards.
    fr: Ses piqûres grattent beaucoup, mais transmettent rarement des maladies. Couvre ta peau et préviens un adulte si tu te sens malade ensuite.
    es: Sus picaduras dan mucha comezón y rara vez transmiten enfermedades. Cúbrete la piel y avisa a un adulto si luego te sientes mal.
    de: Ihre Stiche jucken stark, übertragen aber nur selten Krankheiten. Bedecke deine Haut und sag Bescheid, wenn du dich danach krank fühlst.
  look: brown mosquito with narrow pale leg rings and notched pale bands on the abdomen

Aedes vigilax:
  name:
    en: Northern Saltmarsh Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.

Anopheles:
  phrase:
    en: a malaria mosquito
    fr: un anophèle
    es: un mosquito anófeles
    de: eine Malariamücke
  size: [3, 7]
  regions: [western-north-america, eastern-north-america, central-america, north-africa-middle-east, sub-saharan-africa, southern-asia]
  danger: dangerous
  dangerNote:
    en: Where malaria occurs, its bite can pass it on. Sleep under a net there, and see a doctor at once about any fever, even weeks later.
    fr: Là où sévit le paludisme, sa piqûre peut le transmettre. Dors alors sous une moustiquaire et vois tout de suite un médecin en cas de fièvre, même des semaines après.
    es: Donde hay malaria, su picadura puede transmitirla. Allí duerme con mosquitero y ve al médico enseguida si tienes fiebre, aunque sea semanas después.
    de: Wo es Malaria gibt, kann ihr Stich sie übertragen. Schlaf dort unter einem Netz und geh bei Fieber sofort zum Arzt, auch Wochen später.
  behaviour:
    en: These mosquitoes feed from dusk to dawn and rest with their tail tipped up in the air. Their larvae lie flat just under the surface of still water.
    fr: Ces moustiques piquent du soir au matin et se posent l'arrière du corps en l'air. Leurs larves flottent à plat sous la surface de l'eau calme.
    es: Estos mosquitos pican del anochecer al amanecer y se posan con la cola levantada. Sus larvas flotan tumbadas bajo la superficie del agua quieta.
    de: Diese Mücken stechen von abends bis morgens und sitzen mit schräg erhobenem Hinterleib. Ihre Larven liegen flach unter der Oberfläche stiller Gewässer.

Anopheles darlingi:
  size: [4, 6]
  colours: [brown, white]
  regions: [central-america, south-america]
  habitats: [tropical-forests, streams]
  rarity: 2
  behaviour:
    en: It is the main carrier of malaria in the Amazon. Its larvae live along calm river edges and in ponds where forest has been cleared.
    fr: C'est le principal vecteur du paludisme en Amazonie. Ses larves vivent au bord des rivières calmes et dans les mares des zones déboisées.
    es: Es el principal transmisor de la malaria en la Amazonia. Sus larvas viven en orillas tranquilas de ríos y en charcas de zonas taladas.
    de: Sie ist die wichtigste Malariaüberträgerin am Amazonas. Ihre Larven leben an ruhigen Flussufern und in Teichen auf gerodetem Land.
  look: slender dark mosquito with pale-patched wings and white hind feet, resting tail-up

Anopheles funestus:
  size: [3, 5]
  colours: [black, brown]
  regions: [sub-saharan-africa]
  habitats: [marshes, houses]
  rarity: 2
  behaviour:
    en: It breeds in lasting swamps full of plants, so it keeps biting through the dry season. It is one of Africa's chief carriers of malaria.
    fr: Il se reproduit dans les marais permanents pleins de plantes et pique donc même en saison sèche. C'est l'un des principaux vecteurs du paludisme en Afrique.
    es: Cría en pantanos permanentes llenos de plantas, así que sigue picando en la estación seca. Es uno de los principales transmisores de la malaria en África.
    de: Sie brütet in dauerhaften, pflanzenreichen Sümpfen und sticht darum auch in der Trockenzeit. Sie ist eine der wichtigsten Malariaüberträgerinnen Afrikas.
  look: small dark mosquito with pale-spotted wings and plain dark legs, resting tail-up

Anopheles gambiae:
  regions: [sub-saharan-africa]
  look: pale brown mosquito with cream and black spotted wings, resting tail up

Anopheles maculipennis:
  size: [5, 8]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  habitats: [ponds, pastures]
  rarity: 2
  behaviour:
    en: It prefers cattle to people and often rests in stables. With its close relatives, it spread malaria in Europe until the last century.
    fr: Il préfère le bétail aux humains et se repose souvent dans les étables. Avec ses proches cousins, il a transmis le paludisme en Europe jusqu'au siècle dernier.
    es: Prefiere el ganado a las personas y suele descansar en los establos. Junto con sus parientes cercanos, transmitió la malaria en Europa hasta el siglo pasado.
    de: Sie zieht Rinder den Menschen vor und ruht oft in Ställen. Mit ihren nächsten Verwandten übertrug sie bis ins letzte Jahrhundert in Europa die Malaria.
  look: long-legged brown mosquito with several dark spots on each wing, resting tail-up

Anopheles punctipennis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: brown long-legged mosquito with cream patches on dark wings, resting tail up

Anopheles stephensi:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: slender grey-brown mosquito with spotted wings, speckled legs and tilted stance

Armigeres subalbatus:
  look: large dark mosquito with white belly bands, pale-rimmed thorax and a drooping proboscis

Coquillettidia perturbans:
  look: salt-and-pepper speckled mosquito with banded legs and a pale-ringed proboscis

Culex:
  phrase:
    en: a house mosquito
    fr: un moustique commun
    es: un mosquito común
    de: eine Hausmücke
  size: [3, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Most bites only itch, but it can pass on West Nile virus and other illnesses. Cover up at dusk, and see a doctor if fever or a bad headache follows.
    fr: En général, la piqûre ne fait que gratter, mais elle peut transmettre le virus du Nil occidental et d'autres maladies. Couvre-toi le soir et vois un médecin en cas de fièvre ou de fort mal de tête.
    es: Casi siempre solo da comezón, pero puede transmitir el virus del Nilo Occidental y otras enfermedades. Cúbrete al anochecer y ve al médico si tienes fiebre o te duele mucho la cabeza.
    de: Meist juckt der Stich nur, doch er kann das West-Nil-Virus und andere Erreger übertragen. Bedecke abends deine Haut und geh bei Fieber oder starkem Kopfweh zum Arzt.

Culex erraticus:
  regions: [eastern-north-america, central-america, south-america]
  look: small dark brown mosquito with plain dark legs and thin pale abdominal bands

Culex pipiens:
  name:
    fr: Moustique commun
    es: Mosquito común
  size: [4, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  danger: dangerous
  behaviour:
    en: This is the mosquito that whines in bedrooms at night, though it often prefers birds. It lays its eggs on still water in tiny floating rafts.
    fr: C'est le moustique qui siffle la nuit dans les chambres, même s'il préfère souvent les oiseaux. Il pond sur l'eau calme de minuscules radeaux d'œufs.
    es: Es el mosquito que zumba de noche en los dormitorios, aunque suele preferir a las aves. Pone sus huevos en agua quieta, en diminutas balsas flotantes.
    de: Diese Mücke sirrt nachts im Schlafzimmer, obwohl sie oft Vögel bevorzugt. Ihre Eier legt sie als winzige Schiffchen auf stilles Wasser.
  look: plain light brown mosquito with a pale-banded blunt abdomen and unbanded legs

Culex quinquefasciatus:
  size: [4, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  look: plain light brown mosquito with unbanded legs and a blunt pale-banded abdomen

Culex tarsalis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: brown mosquito with a white-ringed proboscis and white-banded legs

Culiseta:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa]

Culiseta annulata:
  look: large grey-brown mosquito with white-ringed legs and dark-spotted wings

Culiseta incidens:
  look: large dark mosquito with spotted wings, white abdominal bands and faintly ringed legs

Culiseta inornata:
  look: large dusty tan mosquito with unspotted wings and speckled unbanded legs

Culiseta longiareolata:
  look: large brown mosquito with white thorax lines and white-spotted legs

Mansonia titillans:
  look: dark brown mosquito with broad speckled wing scales, banded legs and blunt abdomen

Psorophora:
  size: [4, 12]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Psorophora ciliata:
  size: [7, 12]
  colours: [brown, yellow, black]
  regions: [eastern-north-america, central-america, south-america]
  danger: caution
  look: very large yellowish-brown mosquito with shaggy banded legs and a golden thorax stripe

Psorophora columbiae:
  look: dark mosquito peppered with white, with banded legs and a pale-banded proboscis

Psorophora cyanescens:
  look: mosquito with golden-dusted thorax, yellowish thighs and iridescent purple legs

Psorophora ferox:
  look: iridescent purple mosquito with gold-flecked thorax and white hind feet

Psorophora howardii:
  look: very large blue-black mosquito with white-sided thorax and long yellowish legs

Toxorhynchites:
  phrase:
    en: an elephant mosquito
    fr: un moustique éléphant
    es: un mosquito elefante
    de: eine Elefantenmücke
  size: [8, 15]
  colours: [blue, black]
  regions: [eastern-north-america, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: This mosquito cannot bite and never drinks blood.
    fr: Ce moustique ne pique pas et ne boit jamais de sang.
    es: Este mosquito no pica y nunca bebe sangre.
    de: Diese Mücke kann nicht stechen und saugt nie Blut.
  behaviour:
    en: These giant, glittering mosquitoes drink only nectar. Their larvae live in water-filled tree holes and eat the larvae of biting mosquitoes.
    fr: Ces moustiques géants et scintillants ne boivent que du nectar. Leurs larves vivent dans l'eau des arbres creux et mangent celles des moustiques piqueurs.
    es: Estos mosquitos gigantes y relucientes solo beben néctar. Sus larvas viven en huecos de árboles con agua y se comen las de los mosquitos que pican.
    de: Diese glitzernden Riesenmücken trinken nur Nektar. Ihre Larven leben in wassergefüllten Baumhöhlen und fressen die Larven stechender Mücken.

Toxorhynchites rutilus:
  look: giant metallic blue and gold mosquito with down-curved proboscis and white feet

Toxorhynchites speciosus:
  look: giant metallic blue-green mosquito with bent proboscis, white-banded legs and golden tail tufts

Toxorhynchites splendens:
  look: giant iridescent green and purple mosquito with bent proboscis and orange-black tail tufts

Uranotaenia sapphirina:
  look: tiny brown mosquito with lines of shining sapphire blue scales on its thorax
