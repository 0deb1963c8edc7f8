# Model-written. See docs/catalogue.md.
Anisolabididae:
  name:
    en: Seaside and ring-legged earwigs
    fr: Anisolabididés
    es: Anisolabídidos
    de: Anisolabididen
  phrase:
    en: a wingless earwig
    fr: un perce-oreille sans ailes
    es: una tijereta sin alas
    de: ein flügelloser Ohrwurm
  size: [10, 35]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, coasts]
  danger: mild
  dangerNote:
    en: It can pinch with its tail if you pick it up. There is no venom.
    fr: Il peut pincer avec sa queue si tu le prends. Il n'a pas de venin.
    es: Puede pellizcar con la cola si la levantas. No tiene veneno.
    de: Er kann mit der Zange kneifen, wenn du ihn aufhebst. Gift hat er nicht.
  behaviour:
    en: Mostly wingless, these dark earwigs shelter under stones, pots or washed-up seaweed. At night they hunt small creatures, sometimes grabbing them with their pincers.
    fr: Souvent sans ailes, ces perce-oreilles sombres s'abritent sous les pierres, les pots ou les algues échouées. La nuit, ils chassent de petites bêtes, parfois avec leurs pinces.
    es: Casi siempre sin alas, estas tijeretas oscuras se refugian bajo piedras, macetas o algas varadas. De noche cazan bichitos, a veces con las pinzas.
    de: Diese dunklen, meist flügellosen Ohrwürmer sitzen unter Steinen, Töpfen oder angespültem Tang. Nachts jagen sie kleine Tiere, manchmal mit der Zange.
  look: shiny dark, usually wingless earwig with pale legs and stout pincers

Anisolabis:
  size: [18, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]

Anisolabis littorea:
  regions: [new-zealand-pacific]
  look: large wingless blackish-brown earwig with pale legs and stout uneven pincers

Anisolabis maritima:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  look: wingless glossy black earwig with plain yellow legs and thick curved pincers

Euborellia annulipes:
  size: [10, 18]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, under-stones]
  danger: mild
  behaviour:
    en: This wingless earwig has dark rings on its pale legs. It has travelled the world with cargo, and hunts small insects under pots and stones.
    fr: Ce perce-oreille sans ailes a des anneaux sombres sur ses pattes claires. Il a fait le tour du monde avec les marchandises et chasse sous les pots et les pierres.
    es: Esta tijereta sin alas tiene anillos oscuros en sus patas claras. Ha viajado por el mundo con las mercancías y caza bajo macetas y piedras.
    de: Dieser flügellose Ohrwurm hat dunkle Ringe an den hellen Beinen. Mit Fracht reiste er um die Welt, und er jagt unter Töpfen und Steinen kleine Insekten.
  mark:
    en: No wings, and dark rings on pale legs
    fr: Sans ailes, pattes pâles à anneaux sombres
    es: Sin alas, con anillos oscuros en las patas claras
    de: Keine Flügel, dunkle Ringe an hellen Beinen
  look: wingless dark earwig with dark-ringed pale legs and white segments near antenna tips

Euborellia moesta:
  regions: [europe, north-africa-middle-east]
  look: glossy black earwig with dark legs, tiny wing flaps and short stout pincers
