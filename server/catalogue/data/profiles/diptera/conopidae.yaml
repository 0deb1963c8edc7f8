# Model-written. See docs/catalogue.md.
Conopidae:
  name:
    en: Thick-headed flies
    fr: Conopidés
    es: Conópidos
    de: Dickkopffliegen
  phrase:
    en: a thick-headed fly
    fr: un conopidé
    es: un conópido
    de: eine Dickkopffliege
  size: [7, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  dangerNote:
    en: This fly cannot sting. Some wasps look just like it, so watch without touching.
    fr: Cette mouche ne pique pas. Certaines guêpes lui ressemblent beaucoup, alors regarde sans toucher.
    es: Esta mosca no pica. Algunas avispas se le parecen mucho, así que mírala sin tocarla.
    de: Diese Fliege kann nicht stechen. Manche Wespen sehen aber genauso aus, also schau lieber nur zu.
  behaviour:
    en: Many of these flies are disguised as wasps and sip nectar on summer flowers. Females pounce on a bee or another insect and lay an egg on it in a flash. The larva then grows inside its host.
    fr: Souvent déguisées en guêpes, ces mouches butinent les fleurs d'été. Les femelles fondent sur une abeille ou un autre insecte et y pondent un œuf en un éclair. La larve grandit ensuite dans son hôte.
    es: Muchas de estas moscas van disfrazadas de avispa y beben néctar en verano. Las hembras se lanzan sobre una abeja u otro insecto y le ponen un huevo en un instante. La larva crece luego en su interior.
    de: Viele dieser Fliegen sind als Wespen verkleidet und trinken an Sommerblumen. Die Weibchen stürzen sich auf eine Biene oder ein anderes Insekt und legen blitzschnell ein Ei ab. Die Larve wächst dann in ihrem Wirt heran.
  look: wasp-like fly with a broad swollen head, narrow waist and down-curled abdomen, on flowers

Conops:
  size: [9, 15]
  regions: [europe, northern-asia]

Conops flavipes:
  regions: [europe, northern-asia]
  look: wasp-like black fly with narrow yellow bands, yellow shoulders and black-and-yellow legs

Conops quadrifasciatus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: wasp-like fly with yellow-banded black abdomen, big head and orange-yellow legs

Physocephala:
  size: [9, 18]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Physocephala burgessi:
  regions: [western-north-america]
  look: reddish-brown wasp-like fly with a thin waist and dark front wing edges

Physocephala furcillata:
  regions: [eastern-north-america]
  look: black wasp-like fly with a thin waist, yellow face and narrow pale bands

Physocephala marginata:
  regions: [western-north-america, eastern-north-america]
  look: dark thread-waisted fly with thin yellow bands and brown front halves to its wings

Physocephala rufipes:
  regions: [europe, northern-asia]
  look: wasp-like fly with long reddish waist, clubbed dark abdomen and red legs

Physocephala sagittaria:
  regions: [eastern-north-america]
  look: blackish or reddish wasp-like fly with stalked abdomen, yellow face and dark-fronted wings

Physocephala texana:
  regions: [western-north-america, eastern-north-america, central-america]

Physocephala tibialis:
  size: [11, 16]
  colours: [black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: It looks just like a potter wasp as it sips nectar. The female lays an egg in a bumblebee, and later the larva makes the bee dig itself into the soil.
    fr: Quand elle butine, cette mouche a tout d'une guêpe potière. La femelle pond dans un bourdon, et plus tard la larve le pousse à s'enterrer.
    es: Mientras bebe néctar parece una avispa alfarera. La hembra pone un huevo dentro de un abejorro, y más tarde la larva hace que este se entierre.
    de: Beim Nektartrinken sieht sie genau wie eine Töpferwespe aus. Das Weibchen legt ein Ei in eine Hummel, und später bringt die Larve diese dazu, sich einzugraben.
  mark:
    en: Black and wasp-waisted, with a big pale-faced head
    fr: Noire à taille de guêpe, grosse tête à face pâle
    es: Negra con cintura de avispa, cabeza grande de cara clara
    de: Schwarz mit Wespentaille, großer Kopf mit hellem Gesicht
  look: black wasp-like fly with thin waist, pale face, dark wing fronts and narrow pale rings

Physocephala vittata:
  regions: [europe, north-africa-middle-east, northern-asia]

Sicus ferrugineus:
  regions: [europe, northern-asia]
  look: rusty-brown fly with a broad yellow face and abdomen curled underneath

Stylogaster neglecta:
  regions: [eastern-north-america]
  look: slender yellowish fly with long banded legs, long proboscis and thin tail
