# Model-written. See docs/catalogue.md.
Calliphoridae:
  name:
    en: Blow flies
    fr: Mouches vertes et bleues
    es: Moscardones
    de: Schmeißfliegen
  phrase:
    en: a blow fly
    fr: une mouche verte ou bleue
    es: un moscardón
    de: eine Schmeißfliege
  size: [5, 15]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [towns, pastures, gardens]
  danger: mild
  dangerNote:
    en: It does not bite, but it can carry germs. Keep it off food and cuts, and wash your hands after touching it.
    fr: Elle ne pique pas, mais peut transporter des microbes. Éloigne-la des aliments et des plaies, et lave-toi les mains si tu l'as touchée.
    es: No pica, pero puede llevar microbios. No dejes que se pose en comida ni en heridas, y lávate las manos después del contacto.
    de: Sie sticht nicht, kann aber Keime verbreiten. Halte sie von Essen und Wunden fern und wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Blow flies drink from flowers and bask on sunny walls. Most lay their eggs on dead animals, which their maggots quickly clear away. Their sense of smell is so keen that they can arrive within minutes.
    fr: Ces mouches butinent et se chauffent sur les murs ensoleillés. La plupart pondent sur des animaux morts, que leurs asticots font vite disparaître. Leur odorat est si fin qu'elles arrivent parfois en quelques minutes.
    es: Los moscardones beben en las flores y toman el sol en los muros. Casi todos ponen sus huevos en animales muertos, que sus larvas hacen desaparecer enseguida. Tienen tan buen olfato que pueden llegar en minutos.
    de: Schmeißfliegen trinken an Blüten und sonnen sich an Mauern. Die meisten legen ihre Eier auf tote Tiere, die ihre Maden rasch beseitigen. Sie riechen so gut, dass sie oft schon nach Minuten da sind.
  look: stout bristly fly, usually shiny metallic green or blue, with large red eyes

Calliphora:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Calliphora hilli:
  regions: [australia, new-zealand-pacific]
  look: stout blowfly with grey thorax, golden-olive abdomen and orange-brown legs

Calliphora quadrimaculata:
  regions: [new-zealand-pacific]
  look: large blowfly with black thorax, violet-blue abdomen and orange spots on its sides

Calliphora stygia:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: stout blowfly with grey thorax, mottled golden-haired abdomen and tawny legs

Calliphora vicina:
  name:
    fr: Mouche bleue
    es: Moscardón azul
    de: Blaue Schmeißfliege
  size: [9, 13]
  colours: [blue, grey, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: mild
  behaviour:
    en: This is the big fly that buzzes loudly at the window, even in cold weather. It lays its eggs on dead animals. Detectives can tell from its maggots how long ago something died.
    fr: C'est la grosse mouche qui vrombit contre la vitre, même par temps froid. Elle pond sur les animaux morts. Ses asticots indiquent aux enquêteurs à quand remonte une mort.
    es: Es la mosca grande que zumba fuerte en la ventana, incluso con frío. Pone sus huevos en animales muertos. Por sus larvas, los detectives saben cuándo ocurrió una muerte.
    de: Das ist der dicke Brummer am Fenster, selbst bei kühlem Wetter. Er legt seine Eier auf Aas. An den Maden können Ermittler ablesen, wie lange etwas schon tot ist.
  mark:
    en: Dull blue rear and orange cheeks
    fr: Arrière bleu terne, joues orange
    es: Abdomen azul apagado y mejillas naranjas
    de: Mattblauer Hinterleib, orange Wangen
  look: stout bristly fly with grey thorax, chequered metallic blue abdomen and orange cheeks

Calliphora vomitoria:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 1
  look: large bristly blowfly with a metallic blue abdomen and ginger beard

Chrysomya:
  size: [6, 13]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Chrysomya albiceps:
  name:
    en: null
  regions: [south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: metallic green blowfly with thin black abdominal bands and a white face

Chrysomya chloropyga:
  regions: [sub-saharan-africa]

Chrysomya marginalis:
  regions: [north-africa-middle-east, sub-saharan-africa]

Chrysomya megacephala:
  size: [8, 11]
  colours: [green, blue, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [towns, houses]
  danger: mild
  behaviour:
    en: This blue-green fly with big red eyes swarms around fish markets and rubbish in warm countries. In Taiwan, mango growers breed it to pollinate their trees.
    fr: Cette mouche bleu-vert aux gros yeux rouges pullule sur les marchés aux poissons et les ordures des pays chauds. À Taïwan, on l'élève pour polliniser les manguiers.
    es: Esta mosca verde azulada de grandes ojos rojos abunda en pescaderías y basureros de países cálidos. En Taiwán la crían para polinizar los mangos.
    de: Diese blaugrüne Fliege mit großen roten Augen umschwärmt in warmen Ländern Fischmärkte und Abfall. In Taiwan züchtet man sie, damit sie Mangobäume bestäubt.
  mark:
    en: Shiny blue-green, with huge red eyes and orange cheeks
    fr: Bleu-vert brillant, énormes yeux rouges, joues orange
    es: Verde azulada, con enormes ojos rojos y mejillas naranjas
    de: Glänzend blaugrün, riesige rote Augen, orange Wangen
  look: stout metallic blue-green fly with very large bright red eyes and orange cheeks

Chrysomya rufifacies:
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: stout shiny blue-green blowfly with dark-edged abdominal segments and silvery cheeks

Cochliomyia:
  danger: mild

Cochliomyia hominivorax:
  name:
    en: New World Screwworm Fly
    fr: Lucilie bouchère
    es: Mosca del gusano barrenador
    de: Neuwelt-Schraubenwurmfliege
  phrase:
    en: a screwworm fly
    fr: une lucilie bouchère
    es: una mosca del gusano barrenador
    de: eine Schraubenwurmfliege
  size: [8, 10]
  colours: [blue, green]
  regions: [central-america, south-america]
  habitats: [pastures, on-animals]
  rarity: 3
  danger: dangerous
  dangerNote:
    en: Its larvae eat living flesh in wounds. Keep cuts clean and covered, and get a doctor at once if there are maggots in a wound.
    fr: Ses larves mangent la chair vivante dans les plaies. Garde tes coupures propres et couvertes, et vois tout de suite un médecin s'il y a des asticots dans une plaie.
    es: Sus larvas comen carne viva en las heridas. Mantén los cortes limpios y tapados, y ve al médico enseguida si hay gusanos en una herida.
    de: Ihre Larven fressen in Wunden lebendes Fleisch. Halte Wunden sauber und bedeckt, und geh sofort zum Arzt, wenn Maden darin sind.
  adultDanger: caution
  adultDangerNote:
    en: The fly does not bite, but it lays eggs in open wounds. Keep cuts covered, and tell an adult if it lands on one.
    fr: La mouche ne pique pas, mais elle pond dans les plaies. Couvre tes coupures et préviens un adulte si elle s'y pose.
    es: La mosca no pica, pero pone huevos en las heridas. Tapa los cortes y avisa a un adulto si se posa en uno.
    de: Die Fliege sticht nicht, legt aber Eier in offene Wunden. Halte Wunden bedeckt und sag es einem Erwachsenen, wenn sie darauf landet.
  behaviour:
    en: Its maggots grow in the wounds of living cattle and other animals. The female mates only once, so people fight it by releasing millions of males that cannot father young.
    fr: 'Ses asticots grandissent dans les plaies du bétail et d''autres animaux vivants. La femelle ne s''accouple qu''une fois : on la combat donc en lâchant des millions de mâles stériles.'
    es: Sus larvas crecen en las heridas del ganado y de otros animales vivos. La hembra se aparea una sola vez, por eso se combate soltando millones de machos estériles.
    de: Ihre Maden wachsen in den Wunden lebender Rinder und anderer Tiere. Das Weibchen paart sich nur einmal, darum bekämpft man sie mit Millionen unfruchtbarer Männchen.
  mark:
    en: Shiny blue, with three black stripes and an orange face
    fr: Bleu brillant, trois rayures noires, face orange
    es: Azul brillante, con tres rayas negras y cara naranja
    de: Glänzend blau, drei schwarze Streifen, oranges Gesicht
  look: metallic dark blue fly with three black thorax stripes, orange face and red eyes
  larvaLook: tapering cream maggot with screw-like rings of tiny spines and two dark breathing tubes

Cochliomyia macellaria:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2
  look: metallic blue-green blowfly with three black thorax stripes and an orange face

Compsomyiops callipes:
  regions: [western-north-america, central-america]
  look: dark metallic blue blowfly with a striped thorax and yellow-orange cheeks

Cordylobia anthropophaga:
  name:
    en: Tumbu Fly
    fr: Mouche de Cayor
    es: Mosca tumbu
    de: Tumbufliege
  phrase:
    en: a tumbu fly
    fr: une mouche de Cayor
    es: una mosca tumbu
    de: eine Tumbufliege
  size: [6, 12]
  colours: [yellow, brown]
  regions: [sub-saharan-africa]
  habitats: [towns, sandy-ground]
  rarity: 3
  danger: caution
  dangerNote:
    en: The larva grows under the skin in a painful boil. Do not squeeze it; tell an adult, who should have a doctor take it out.
    fr: La larve grandit sous la peau, dans un bouton douloureux. Ne le presse pas ; préviens un adulte, qui la fera retirer par un médecin.
    es: La larva crece bajo la piel, en un bulto doloroso. No lo aprietes; avisa a un adulto para que un médico la saque.
    de: Die Larve wächst unter der Haut in einer schmerzhaften Beule. Drück nicht daran; sag es einem Erwachsenen, damit ein Arzt sie entfernt.
  adultDanger: mild
  adultDangerNote:
    en: The fly does not bite, but it may lay eggs on damp washing. Tell an adult, so that clothes are ironed before you wear them.
    fr: La mouche ne pique pas, mais elle peut pondre sur le linge humide. Préviens un adulte, pour que les habits soient repassés avant d'être portés.
    es: La mosca no pica, pero puede poner huevos en la ropa húmeda. Avisa a un adulto para que se planche antes de usarla.
    de: Die Fliege sticht nicht, kann aber Eier auf feuchte Wäsche legen. Sag es einem Erwachsenen, damit die Kleidung vor dem Tragen gebügelt wird.
  behaviour:
    en: It lays its eggs on soiled sand or on clothes drying in the shade. The larvae grow in the skin of dogs, rats and people, and a hot iron kills the eggs.
    fr: Elle pond sur le sable souillé ou sur le linge qui sèche à l'ombre. Les larves grandissent dans la peau des chiens, des rats et des humains, et un fer chaud tue les œufs.
    es: Pone sus huevos en arena sucia o en ropa tendida a la sombra. Las larvas crecen en la piel de perros, ratas y personas, y la plancha caliente mata los huevos.
    de: Sie legt ihre Eier auf verschmutzten Sand oder auf Wäsche, die im Schatten trocknet. Die Larven wachsen in der Haut von Hunden, Ratten und Menschen; ein heißes Bügeleisen tötet die Eier.
  look: stout dull yellow-brown fly with two grey thorax stripes and a dark-tipped abdomen
  larvaLook: short barrel-shaped cream maggot dotted all over with tiny dark spines

Cynomya:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cynomya cadaverina:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: large blowfly with a dark striped thorax and polished blue abdomen

Cynomya mortuorum:
  name:
    en: null
  regions: [western-north-america, europe, northern-asia]
  look: large bristly metallic blue-green blowfly with a bright yellow face

Lucilia:
  size: [6, 11]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Lucilia coeruleiviridis:
  regions: [eastern-north-america]
  rarity: 2
  look: brilliant metallic green to blue-green blowfly with red-brown eyes

Lucilia cuprina:
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: slim coppery-green metallic blowfly with red eyes and silvery cheeks

Lucilia illustris:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: shiny blue-green blowfly with black legs, red eyes and a silver face

Lucilia sericata:
  name:
    fr: Lucilie soyeuse
    es: Mosca verde común
  size: [7, 11]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: mild
  behaviour:
    en: This shining fly visits flowers, bins and dead animals. Its maggots are so good at eating dead flesh that doctors use specially clean ones to help wounds heal.
    fr: Cette mouche brillante visite fleurs, poubelles et animaux morts. Ses asticots mangent si bien la chair morte que les médecins en utilisent, élevés très proprement, pour soigner des plaies.
    es: Esta mosca reluciente visita flores, basura y animales muertos. Sus larvas comen tan bien la carne muerta que los médicos usan algunas, criadas muy limpias, para curar heridas.
    de: Diese glänzende Fliege besucht Blüten, Mülltonnen und Aas. Ihre Maden fressen totes Gewebe so gründlich, dass Ärzte mit keimfrei gezüchteten Wunden säubern.
  mark:
    en: Shiny green or coppery, with silver cheeks and no stripes
    fr: Vert ou cuivré brillant, joues argentées, sans rayures
    es: Verde o cobriza brillante, mejillas plateadas, sin rayas
    de: Grün oder kupfern glänzend, Silberwangen, keine Streifen
  look: brilliant metallic green or coppery fly with red eyes, silvery cheeks and black bristles

Phormia regina:
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]
  look: dark metallic olive-green blowfly with a small orange spot behind the head

Protophormia terraenovae:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: glossy very dark blue blowfly with black face and legs

Sarconesia chlorogaster:
  regions: [south-america]

Stomorhina:
  size: [5, 9]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Stomorhina lunata:
  name:
    fr: null
  size: [5, 9]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: fly with striped eyes, jutting snout, grey-striped thorax and orange abdominal patches

Stomorhina obsoleta:
  regions: [northern-asia, southern-asia]
