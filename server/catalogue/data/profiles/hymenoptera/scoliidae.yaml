# Model-written. See docs/catalogue.md.
Scoliidae:
  name:
    en: Scoliid wasps
    fr: Scolies
    es: Escólidos
    de: Dolchwespen
  phrase:
    en: a scoliid wasp
    fr: une scolie
    es: una avispa escólida
    de: eine Dolchwespe
  size: [10, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: caution
  dangerNote:
    en: It is calm, but females sting painfully if held or stepped on. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle est calme, mais la femelle pique douloureusement si on la saisit ou si on marche dessus. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Es tranquila, pero la hembra da una picadura dolorosa si la sujetas o la pisas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist ruhig, doch Weibchen stechen schmerzhaft, wenn man sie festhält oder auf sie tritt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These burly wasps drink calmly from flowers or cruise low over lawns and compost heaps. Females tunnel into the ground to find beetle grubs. Each grub becomes the food of one wasp larva.
    fr: Ces guêpes costaudes butinent calmement ou volent au ras des pelouses et des tas de compost. Les femelles s'enfoncent dans le sol pour trouver des larves de scarabées. Chacune de ces larves nourrira un petit de la guêpe.
    es: Estas avispas robustas beben con calma en las flores o vuelan a ras del césped y del compost. Las hembras se meten bajo tierra para buscar larvas de escarabajo. Cada una alimentará a una cría de la avispa.
    de: Diese kräftigen Wespen trinken ruhig an Blüten oder kreisen tief über Rasen und Komposthaufen. Die Weibchen graben im Boden nach Engerlingen. Jeder Engerling ernährt eine Wespenlarve.
  look: large hairy black wasp with yellow or orange spots or bands, spiny legs and dark wings

Campsomeriella collaris:
  regions: [southern-asia]

Campsomeriella thoracica:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Colpa:
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Colpa octomaculata:
  regions: [western-north-america, eastern-north-america, central-america]

Colpa quinquecincta:
  name:
    fr: null
  regions: [europe, north-africa-middle-east]

Colpa sexmaculata:
  name:
    fr: null
  regions: [europe, north-africa-middle-east]

Dasyscolia ciliata:
  regions: [europe, north-africa-middle-east]
  look: stout black wasp with thick reddish-brown fur and amber wings with dark tips

Liacos erythrosoma:
  regions: [southern-asia]

Megascolia:
  size: [20, 45]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Megascolia azurea:
  regions: [southern-asia]
  look: huge hairy black wasp with violet-blue wings, orange head and red-orange abdominal marks

Megascolia bidens:
  regions: [europe, north-africa-middle-east]

Megascolia maculata:
  name:
    es: Avispa mamut
    de: Rotstirnige Dolchwespe
  size: [25, 45]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, scrub]
  danger: caution
  behaviour:
    en: Europe's biggest wasp lives alone and sips from thistles and onion flowers. The female digs into compost to lay her egg on a rhinoceros beetle grub.
    fr: La plus grande guêpe d'Europe vit seule et butine chardons et fleurs d'ail. La femelle creuse le compost pour pondre sur une larve de scarabée rhinocéros.
    es: La mayor avispa de Europa vive sola y liba en cardos y flores de cebolla. La hembra excava en el compost para poner su huevo en una larva de escarabajo rinoceronte.
    de: Europas größte Wespe lebt allein und trinkt an Disteln und Lauchblüten. Das Weibchen gräbt sich in Kompost und legt sein Ei an eine Nashornkäferlarve.
  mark:
    en: Four yellow patches on black; female has an orange-yellow head
    fr: Quatre taches jaunes sur noir ; femelle à tête jaune orangé
    es: Cuatro manchas amarillas sobre negro; hembra de cabeza anaranjada
    de: Vier gelbe Flecken auf Schwarz; Weibchen mit gelborangem Kopf
  look: enormous hairy black wasp with four yellow abdominal spots; female with yellow-orange head

Radumeris tasmaniensis:
  regions: [australia, new-zealand-pacific]

Scolia:
  size: [9, 27]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia]

Scolia bicincta:
  size: [18, 25]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Two creamy bands make this wasp easy to spot on late summer flowers. She builds no nest at all. She simply finds a beetle grub in the soil and leaves an egg on it.
    fr: Deux bandes crème rendent cette guêpe facile à repérer sur les fleurs de fin d'été. Elle ne bâtit aucun nid. Elle trouve simplement une larve de scarabée dans le sol et pond un œuf dessus.
    es: Dos bandas color crema hacen fácil reconocerla en las flores de finales del verano. No construye ningún nido. Simplemente encuentra una larva de escarabajo en el suelo y le pone un huevo encima.
    de: An zwei cremeweißen Binden erkennst du diese Wespe auf Spätsommerblüten. Ein Nest baut sie gar nicht. Sie sucht einfach einen Engerling im Boden und legt ein Ei daran.
  mark:
    en: Black with two wide ivory bands
    fr: Noire à deux larges bandes ivoire
    es: Negra con dos anchas bandas marfil
    de: Schwarz mit zwei breiten elfenbeinweißen Binden
  look: hairy black wasp with two broad ivory abdominal bands and blue-black wings

Scolia dubia:
  name:
    en: Blue-winged Wasp
  size: [18, 25]
  colours: [black, orange, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: In late summer, groups of these wasps loop low over lawns in figures of eight. Females dig down to June beetle grubs, which their larvae eat. They refuel on goldenrod and mint.
    fr: À la fin de l'été, ces guêpes dessinent des huit en groupe au ras des pelouses. Les femelles creusent jusqu'aux larves de scarabées, que mangeront leurs petits. Elles font le plein sur la verge d'or et la menthe.
    es: A finales del verano, estas avispas vuelan en grupo a ras del césped dibujando ochos. Las hembras cavan hasta las larvas de escarabajo que comerán sus crías. Recuperan fuerzas en la vara de oro y la menta.
    de: Im Spätsommer fliegen diese Wespen in Gruppen Achterschleifen dicht über dem Rasen. Die Weibchen graben nach Engerlingen, die ihre Larven fressen. An Goldrute und Minze tanken sie auf.
  mark:
    en: Blue-black wings and rusty rear, usually with two yellow spots
    fr: Ailes bleu-noir, arrière rouille, souvent deux taches jaunes
    es: Alas negro azulado, abdomen óxido, a menudo dos manchas amarillas
    de: Blauschwarze Flügel, hinten rostrot, meist zwei gelbe Flecken
  look: hairy black wasp with blue-black wings and a rusty-red abdomen bearing two yellow spots
  forms:
    spotted form: hairy black wasp with blue-black wings and two yellow spots on a rusty abdomen
    unspotted form: hairy black wasp with blue-black wings and a plain rusty-red rear abdomen

Scolia guttata:
  regions: [central-america]

Scolia hirta:
  name:
    fr: Scolie hirsute
    de: Borstige Dolchwespe
  size: [13, 25]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, gardens]
  danger: caution
  behaviour:
    en: This black wasp has two yellow bands and violet wings, and likes blue flowers. The female digs for the grubs of rose chafers, on which her larvae feed.
    fr: Cette guêpe noire à deux bandes jaunes et aux ailes violettes aime les fleurs bleues. La femelle déterre des larves de cétoines, dont se nourrissent les siennes.
    es: Esta avispa negra, con dos bandas amarillas y alas violetas, prefiere las flores azules. La hembra busca bajo tierra larvas de cetonias para sus crías.
    de: Diese schwarze Wespe mit zwei gelben Binden und violetten Flügeln mag blaue Blüten. Das Weibchen gräbt nach Rosenkäferlarven, von denen seine Brut lebt.
  mark:
    en: Two wide yellow bands and an all-black head
    fr: Deux larges bandes jaunes, tête toute noire
    es: Dos anchas bandas amarillas y cabeza toda negra
    de: Zwei breite gelbe Binden, ganz schwarzer Kopf
  look: bristly black wasp with two broad yellow abdominal bands and violet-brown wings

Scolia nobilitata:
  size: [10, 16]
  colours: [black, orange, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, meadows]
  danger: caution
  behaviour:
    en: This small, spotted wasp visits flowers in sandy fields and pine woods. Her spiny legs work as shovels. She uses them to reach the buried beetle grubs that feed her young.
    fr: Cette petite guêpe tachetée visite les fleurs des champs sableux et des pinèdes. Ses pattes épineuses lui servent de pelles. Elle atteint ainsi les larves de scarabées enterrées qui nourrissent ses petits.
    es: Esta avispita moteada visita flores en campos arenosos y pinares. Sus patas espinosas funcionan como palas. Con ellas llega a las larvas de escarabajo enterradas que alimentan a sus crías.
    de: Diese kleine gefleckte Wespe besucht Blüten auf Sandfeldern und in Kiefernwäldern. Ihre dornigen Beine dienen als Schaufeln. Damit erreicht sie die Engerlinge, von denen ihre Brut lebt.
  mark:
    en: Four or six yellow-orange spots on a dark rear
    fr: Quatre ou six taches jaune orangé sur l'arrière sombre
    es: Cuatro o seis manchas anaranjadas en el abdomen oscuro
    de: Vier oder sechs gelborange Flecken am dunklen Hinterleib
  look: small hairy dark wasp with four or six yellow-orange abdominal spots and smoky wings

Scolia sexmaculata:
  regions: [europe, north-africa-middle-east]

Scolia verticalis:
  regions: [australia]

Triscolia ardens:
  regions: [western-north-america, central-america]
  look: large hairy black wasp with a red-orange abdomen and blue-black wings
