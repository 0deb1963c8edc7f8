# Model-written. See docs/catalogue.md.
Cantharidae:
  name:
    en: Soldier beetles
    fr: Téléphores
    es: Escarabajos soldado
    de: Weichkäfer
  phrase:
    en: a soldier beetle
    fr: un téléphore
    es: un escarabajo soldado
    de: ein Weichkäfer
  size: [4, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Soldier beetles patrol flowers and leaves for pollen, nectar and small insects. Their wing cases are soft, like leather. Their velvety larvae hunt on the ground.
    fr: Les téléphores parcourent fleurs et feuilles en quête de pollen, de nectar et de petits insectes. Leurs élytres sont souples comme du cuir. Leurs larves veloutées chassent au sol.
    es: Los escarabajos soldado recorren flores y hojas en busca de polen, néctar e insectos pequeños. Sus cubiertas son blandas como el cuero. Sus larvas aterciopeladas cazan en el suelo.
    de: Weichkäfer suchen auf Blüten und Blättern nach Pollen, Nektar und kleinen Insekten. Ihre Flügeldecken sind weich wie Leder. Die samtigen Larven jagen am Boden.
  look: narrow soft-winged beetle, often red, orange or yellow with black, on flowers
  larvaLook: velvety dark brown segmented larva with a flat head on the ground

Atalantycha bilineata:
  size: [6, 8]
  colours: [black, orange]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: One of the first beetles of spring, it appears on woodland leaves and early blossom. It takes nectar and tiny insects. Two black dashes on its orange collar give it its name.
    fr: C'est l'un des premiers coléoptères du printemps, sur les feuilles des bois et les fleurs précoces. Il se nourrit de nectar et de petits insectes. Il doit son nom aux deux traits noirs de son col orange.
    es: Es uno de los primeros escarabajos de la primavera, en hojas del bosque y flores tempranas. Toma néctar e insectos diminutos. Debe su nombre a las dos rayitas negras de su cuello naranja.
    de: Als einer der ersten Frühlingskäfer zeigt er sich im Wald auf Blättern und frühen Blüten. Er frisst Nektar und winzige Insekten. Zwei schwarze Striche auf dem orangen Halsschild gaben ihm den Namen.
  mark:
    en: Two black bars on an orange collar
    fr: Deux barres noires sur un col orange
    es: Dos barras negras en el cuello naranja
    de: Zwei schwarze Balken auf orangem Halsschild
  look: small black soldier beetle with two black bars on an orange thorax

Atalantycha neglecta:
  regions: [eastern-north-america]
  look: soft black soldier beetle with an orange-red thorax marked black in the centre

Cantharis:
  size: [5, 17]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Cantharis cryptica:
  regions: [europe]
  look: small slender yellowish-orange soldier beetle with finely downy wing cases

Cantharis decipiens:
  regions: [europe]

Cantharis figurata:
  regions: [europe, northern-asia]
  look: small tawny soldier beetle with an angular black mark on its orange thorax

Cantharis flavilabris:
  regions: [europe, northern-asia]

Cantharis fusca:
  name:
    fr: Téléphore sombre
  size: [11, 15]
  colours: [black, red]
  regions: [europe, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Meadows and hedges are where it hunts small insects in late spring. Its velvety black larvae stay awake in the cold. They sometimes crawl over snow, and so are called snow worms.
    fr: À la fin du printemps, il chasse de petits insectes dans les prés et les haies. Ses larves de velours noir restent actives par temps froid. Elles rampent parfois sur la neige, d'où leur surnom de vers des neiges.
    es: A finales de primavera caza insectos pequeños en prados y setos. Sus larvas de terciopelo negro siguen activas con el frío. A veces andan sobre la nieve, y las llaman gusanos de nieve.
    de: Im späten Frühling jagt er auf Wiesen und Hecken kleine Insekten. Seine samtschwarzen Larven bleiben auch bei Kälte munter. Manchmal kriechen sie über Schnee und heißen darum Schneewürmer.
  mark:
    en: Black legs, black spot touching the red collar's front edge
    fr: Pattes noires, tache noire au bord avant du col rouge
    es: Patas negras, mancha negra al frente del cuello rojo
    de: Schwarze Beine, schwarzer Fleck vorn am roten Halsschild
  look: black soldier beetle with black legs and a dark spot at the red thorax's front

Cantharis lateralis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small soldier beetle with red thorax and dark grey wing cases thinly edged yellow

Cantharis livida:
  name:
    fr: Téléphore livide
  size: [10, 15]
  colours: [orange, brown, black]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: It comes in two outfits, with wing cases of either honey-brown or black. In early summer it hunts aphids on bushes and flowers. Its larvae eat small snails and worms.
    fr: Il existe en deux tenues, aux élytres couleur de miel ou noirs. Au début de l'été, il chasse les pucerons sur les buissons et les fleurs. Ses larves mangent de petits escargots et des vers.
    es: 'Tiene dos trajes: con cubiertas de color miel o negras. A principios del verano caza pulgones en arbustos y flores. Sus larvas comen caracolitos y lombrices.'
    de: Es gibt ihn in zwei Kleidern, mit honigbraunen oder schwarzen Flügeldecken. Im Frühsommer jagt er Blattläuse auf Büschen und Blüten. Seine Larven fressen kleine Schnecken und Würmer.
  mark:
    en: Orange head with a dark spot between the eyes
    fr: Tête orange, tache sombre entre les yeux
    es: Cabeza naranja con mancha oscura entre los ojos
    de: Oranger Kopf mit dunklem Fleck zwischen den Augen
  look: orange soldier beetle with tan or black wing cases and a dark head spot
  forms:
    pale form: long soft orange beetle with tan wing cases and a dark spot on the head
    dark form: long soft beetle with black wing cases, plain orange thorax and orange head

Cantharis nigricans:
  regions: [europe, northern-asia]
  look: soldier beetle with downy grey-black wing cases, orange thorax and dark hind knees

Cantharis obscura:
  regions: [europe, northern-asia]
  look: black soldier beetle with black legs and orange side edges to its thorax

Cantharis pellucida:
  regions: [europe]
  look: soldier beetle with black wing cases, plain orange-red thorax and orange legs

Cantharis rufa:
  regions: [eastern-north-america, europe, northern-asia]
  look: long soft-bodied soldier beetle, orange-tawny all over with black eyes

Cantharis rustica:
  name:
    fr: Téléphore moine
  size: [11, 15]
  colours: [black, red]
  regions: [europe]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: In May and June it patrols long grass and flowers, catching small insects. Look for the dark spot, often heart-shaped, in the middle of its red collar.
    fr: En mai et juin, il patrouille dans les hautes herbes et sur les fleurs pour attraper de petits insectes. Repère la tache sombre, souvent en cœur, au milieu de son col rouge.
    es: En mayo y junio patrulla hierbas altas y flores, atrapando insectos pequeños. Fíjate en la mancha oscura, a menudo con forma de corazón, en el centro de su cuello rojo.
    de: Im Mai und Juni streift er durch hohes Gras und über Blüten und fängt kleine Insekten. Achte auf den dunklen, oft herzförmigen Fleck mitten auf seinem roten Halsschild.
  mark:
    en: Red thighs, black spot in the red collar's middle
    fr: Cuisses rouges, tache noire au centre du col rouge
    es: Muslos rojos, mancha negra en el centro del cuello rojo
    de: Rote Schenkel, schwarzer Fleck mitten im roten Halsschild
  look: black soldier beetle with a central black spot on a red thorax and red thighs

Chauliognathus:
  size: [8, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia]

Chauliognathus basalis:
  size: [9, 14]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: In late summer it gathers on sunflowers and other yellow blooms of the high plains. It has a black triangle at the base of its orange wing cases.
    fr: À la fin de l'été, il se rassemble sur les tournesols et d'autres fleurs jaunes des hautes plaines. Il porte un triangle noir à la base de ses élytres orange.
    es: A finales del verano se reúne en girasoles y otras flores amarillas de las altas llanuras. Tiene un triángulo negro en la base de sus alas naranjas.
    de: Im Spätsommer sammelt er sich auf Sonnenblumen und anderen gelben Blüten der Hochebenen. Am Ansatz der orangen Flügeldecken trägt er ein schwarzes Dreieck.
  mark:
    en: Often a black triangle where the orange wings begin
    fr: Souvent un triangle noir à la base des ailes orange
    es: A menudo, un triángulo negro en la base de las alas
    de: Oft ein schwarzes Dreieck am Ansatz der orangen Flügel
  look: orange soldier beetle with a black triangle at the wing base and black tips

Chauliognathus distinguendus:
  regions: [central-america]

Chauliognathus flavipes:
  regions: [south-america]

Chauliognathus forreri:
  regions: [central-america]

Chauliognathus imperialis:
  regions: [australia]

Chauliognathus lecontei:
  regions: [western-north-america, central-america]

Chauliognathus lewisi:
  regions: [western-north-america, central-america]

Chauliognathus limbicollis:
  regions: [western-north-america, central-america]

Chauliognathus lugubris:
  regions: [australia]
  rarity: 2
  look: soldier beetle with dark olive wing cases, yellow-orange collar and yellow abdomen

Chauliognathus marginatus:
  size: [8, 14]
  colours: [orange, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This beetle visits hydrangeas, milkweeds and other flowers in early summer. It mops up nectar with soft, stretchy mouthparts. Some are nearly all orange, and others nearly all black.
    fr: Au début de l'été, il visite hortensias, asclépiades et autres fleurs. Il éponge le nectar avec des pièces buccales souples et extensibles. Certains sont presque tout orange, d'autres presque tout noirs.
    es: A principios del verano visita hortensias, algodoncillos y otras flores. Recoge el néctar con una boca blanda y extensible. Unos son casi todo naranjas y otros casi todo negros.
    de: Im Frühsommer besucht er Hortensien, Seidenpflanzen und andere Blüten. Nektar tupft er mit weichen, dehnbaren Mundteilen auf. Manche sind fast ganz orange, andere fast ganz schwarz.
  mark:
    en: A black stripe running lengthwise on the orange collar
    fr: Une bande noire en long sur le col orange
    es: Una franja negra a lo largo del cuello naranja
    de: Schwarzer Längsstreif auf orangem Halsschild
  look: soft orange beetle with a lengthwise black thorax stripe and variable dark wings
  forms:
    pale form: narrow orange soldier beetle with a black thorax stripe and two small dark rear spots
    dark form: narrow soldier beetle with black wing cases thinly edged orange and a black thorax stripe

Chauliognathus misellus:
  regions: [western-north-america, central-america]

Chauliognathus pensylvanicus:
  name:
    fr: Cantharide de Pennsylvanie
  size: [9, 14]
  colours: [orange, yellow, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: When goldenrod blooms in late summer, these beetles arrive in crowds. They eat pollen and nectar, and carry pollen from plant to plant. In flight they can pass for wasps, but they have no sting.
    fr: Quand la verge d'or fleurit en fin d'été, ils arrivent en foule. Ils mangent pollen et nectar, et pollinisent au passage. En vol, on les prend pour des guêpes, mais ils n'ont pas de dard.
    es: Cuando florece la vara de oro, a finales del verano, llegan en multitud. Comen polen y néctar, y polinizan de paso. En vuelo parecen avispas, pero no tienen aguijón.
    de: Wenn im Spätsommer die Goldrute blüht, kommen sie in Scharen. Sie fressen Pollen und Nektar und bestäuben dabei die Blüten. Im Flug wirken sie wie Wespen, haben aber keinen Stachel.
  mark:
    en: All-black head and a wide black spot on the collar
    fr: Tête toute noire, large tache noire au col
    es: Cabeza toda negra y mancha negra ancha en el cuello
    de: Ganz schwarzer Kopf, breiter schwarzer Halsfleck
  look: soft yellow-orange beetle with two long black wing spots, on goldenrod

Chauliognathus scriptus:
  regions: [south-america]

Chauliognathus scutellaris:
  regions: [western-north-america, eastern-north-america, central-america]

Chauliognathus tricolor:
  regions: [australia]

Cultellunguis americanus:
  regions: [western-north-america]

Discodon normale:
  regions: [central-america]

Malthinus flaveolus:
  regions: [europe]
  look: tiny slender yellowish soldier beetle with short greyish wing cases tipped bright yellow

Pacificanthia consors:
  regions: [western-north-america]

Pacificanthia rotundicollis:
  regions: [eastern-north-america]
  look: soldier beetle with grey wing cases and orange head, legs and rounded thorax

Podabrus:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Podabrus alpinus:
  regions: [europe, northern-asia]
  look: long soldier beetle with tan wing cases, dark-centred thorax and narrow-necked black head

Podabrus cavicollis:
  regions: [western-north-america]

Podabrus flavicollis:
  regions: [eastern-north-america]
  look: slender dark soldier beetle with a broad yellow thorax and narrow neck

Podabrus pruinosus:
  regions: [western-north-america]
  look: soldier beetle with frosted grey wing cases and orange head and thorax

Podabrus rugosulus:
  regions: [eastern-north-america]
  look: slender black soldier beetle with yellow face and yellow sides to its thorax

Podabrus tomentosus:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: soldier beetle with downy blue-grey wing cases and yellow-orange head and thorax

Podabrus tricostatus:
  regions: [eastern-north-america]
  look: soldier beetle with broad ribbed blackish wing cases and a wide orange-sided thorax

Polemius laticornis:
  regions: [eastern-north-america]
  look: black soldier beetle with flattened antennae and orange-red stripes on its thorax

Rhagonycha:
  size: [5, 11]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Rhagonycha fulva:
  name:
    fr: Téléphore fauve
    es: Coracero
    de: Roter Weichkäfer
  size: [7, 11]
  colours: [orange, red, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: In midsummer almost every hogweed flower has some, very often in pairs. They eat pollen, nectar and small insects. Their colour earned them the nickname bloodsucker, but they never drink blood.
    fr: En plein été, presque chaque ombelle de berce en porte, très souvent en couples. Ils mangent pollen, nectar et petits insectes. Les Anglais les surnomment « suceurs de sang » pour leur couleur, mais ils n'en boivent jamais.
    es: En pleno verano llenan las flores blancas de los caminos, muy a menudo en pareja. Comen polen, néctar e insectos pequeños. En inglés los apodan «chupasangres» por su color, pero nunca beben sangre.
    de: Im Hochsommer sitzen sie auf fast jeder Bärenklaudolde, sehr oft paarweise. Sie fressen Pollen, Nektar und kleine Insekten. In England heißen sie wegen ihrer Farbe „Blutsauger“, doch Blut trinken sie nie.
  mark:
    en: Orange-red with black wingtips
    fr: Rouge orangé, bout des ailes noir
    es: Rojo anaranjado con la punta de las alas negra
    de: Orangerot mit schwarzen Flügelspitzen
  look: soft orange-red beetle with black wing tips, often paired on white flowers

Rhagonycha lignosa:
  regions: [europe]
  look: slender soldier beetle with straw wing cases and legs, black head and thorax

Rhagonycha lineola:
  regions: [eastern-north-america]
  look: small black soldier beetle with an orange thorax split by a black stripe

Rhagonycha lutea:
  regions: [europe]

Rhagonycha nigriventris:
  regions: [europe, northern-asia]

Rhaxonycha carolina:
  regions: [eastern-north-america]
  look: dull black soldier beetle with a broad black-centred orange thorax

Silis ruficollis:
  regions: [europe]
