# Model-written. See docs/catalogue.md.
Gryllotalpidae:
  name:
    en: Mole crickets
    fr: Courtilières
    es: Grillos topo
    de: Maulwurfsgrillen
  phrase:
    en: a mole cricket
    fr: une courtilière
    es: un grillo topo
    de: eine Maulwurfsgrille
  size: [20, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, marshes, gardens]
  danger: mild
  dangerNote:
    en: It looks fierce but has no sting or venom. It may nip or squirt a smelly liquid if held, so wash your hands.
    fr: 'Elle impressionne, mais n''a ni dard ni venin. Si tu la tiens, elle peut pincer ou lâcher un liquide malodorant : lave-toi les mains.'
    es: Parece feroz, pero no tiene aguijón ni veneno. Si lo sujetas puede morder o soltar un líquido maloliente, así que lávate las manos.
    de: Sie sieht wild aus, hat aber weder Stachel noch Gift. Festgehalten kann sie zwicken oder eine stinkende Flüssigkeit spritzen, also wasch dir die Hände.
  behaviour:
    en: Mole crickets tunnel through damp soil with front legs like shovels, eating roots, worms and grubs. Males sing at dusk from a burrow that works like a trumpet. Many can fly, and come to lights at night.
    fr: Les courtilières creusent la terre humide avec leurs pattes en forme de pelle et mangent racines, vers et larves. Le soir, les mâles chantent dans un terrier qui sert de trompette. Beaucoup savent voler et viennent aux lumières.
    es: Los grillos topo excavan la tierra húmeda con patas como palas y comen raíces, lombrices y larvas. Al anochecer, los machos cantan desde un túnel que hace de trompeta. Muchos vuelan y acuden a las luces.
    de: Maulwurfsgrillen graben sich mit Schaufelbeinen durch feuchte Erde und fressen Wurzeln, Würmer und Larven. Abends singen die Männchen in einer Höhle, die wie eine Trompete wirkt. Viele können fliegen und kommen nachts ans Licht.
  look: velvety brown cylindrical cricket with a large shield and broad clawed digging front legs

Gryllotalpa:
  size: [25, 50]
  regions: [eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Gryllotalpa africana:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: velvety tan-brown mole cricket with shovel-like forelegs and long folded hindwings

Gryllotalpa australis:
  regions: [australia]

Gryllotalpa gryllotalpa:
  name:
    fr: Courtilière commune
    es: Grillo topo europeo
  size: [35, 50]
  colours: [brown]
  regions: [eastern-north-america, europe, north-africa-middle-east]
  danger: mild
  behaviour:
    en: It digs through damp gardens and meadows like a mole, eating worms, grubs and roots. On spring evenings the male purrs loudly from his tunnel. The mother guards her eggs underground and licks them clean.
    fr: Elle creuse les jardins et les prés humides comme une taupe et mange vers, larves et racines. Les soirs de printemps, le mâle ronronne fort dans sa galerie. La mère garde ses œufs sous terre et les lèche pour les nettoyer.
    es: Excava huertos y prados húmedos como un topo y come lombrices, larvas y raíces. En las noches de primavera, el macho zumba con fuerza desde su túnel. La madre cuida sus huevos bajo tierra y los lame para limpiarlos.
    de: Wie ein Maulwurf gräbt sie sich durch feuchte Gärten und Wiesen und frisst Würmer, Larven und Wurzeln. An Frühlingsabenden surrt das Männchen laut aus seinem Gang. Die Mutter bewacht ihre Eier unter der Erde und leckt sie sauber.
  look: large velvety brown cricket with short forewings and broad toothed digging front legs

Gryllotalpa orientalis:
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  rarity: 2
  look: velvety brown mole cricket with dark oval thorax, short forewings and digging claws

Gryllotalpa vineae:
  regions: [europe]

Neocurtilla:
  size: [20, 35]
  regions: [eastern-north-america, central-america, south-america]

Neocurtilla hexadactyla:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: dark reddish-brown mole cricket with short wings and four-clawed digging forelegs

Neoscapteriscus:
  size: [25, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia]

Neoscapteriscus borellii:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2
  look: grey-brown mole cricket with four pale thorax dots and two-clawed digging forelegs

Neoscapteriscus vicinus:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: stout golden-tan mole cricket with mottled thorax and two-clawed digging forelegs
