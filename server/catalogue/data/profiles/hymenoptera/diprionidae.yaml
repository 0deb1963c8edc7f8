# Model-written. See docs/catalogue.md.
Diprionidae:
  name:
    en: Conifer sawflies
    fr: Diprions
    es: Moscas de sierra de los pinos
    de: Buschhornblattwespen
  phrase:
    en: a conifer sawfly
    fr: un diprion
    es: una mosca de sierra de los pinos
    de: eine Buschhornblattwespe
  size: [5, 10]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [conifer-woods]
  danger: mild
  dangerNote:
    en: It cannot sting, but larvae spit sticky resin, so wash your hands. Never touch hairy caterpillars on pines, which can be dangerous.
    fr: 'Cet insecte ne pique pas, mais ses larves crachent de la résine : lave-toi les mains. Ne touche jamais les chenilles poilues des pins, qui peuvent être dangereuses.'
    es: 'No pica, pero las larvas escupen resina pegajosa, así que lávate las manos. Nunca toques orugas peludas en los pinos: pueden ser peligrosas.'
    de: Sie kann nicht stechen, doch die Larven spucken Harz, also wasch dir die Hände. Fass nie haarige Raupen an Kiefern an, sie können gefährlich sein.
  adultDanger: harmless
  behaviour:
    en: Their larvae look like caterpillars and eat pine needles in crowds. When a bird comes near, they all jerk upright together. Each offers a drop of sticky resin saved from its meals.
    fr: Leurs larves ressemblent à des chenilles et mangent en bande les aiguilles de pin. Quand un oiseau approche, elles se redressent toutes d'un coup. Chacune présente une goutte de résine collante gardée de ses repas.
    es: Sus larvas parecen orugas y comen agujas de pino en grupo. Cuando se acerca un ave, se yerguen todas a la vez. Cada una saca una gota de resina pegajosa guardada de sus comidas.
    de: Ihre Larven sehen aus wie Raupen und fressen in Scharen Kiefernnadeln. Kommt ein Vogel, schnellen alle zugleich hoch. Jede zeigt einen Tropfen klebriges Harz, den sie vom Fressen aufgespart hat.
  look: stout waistless sawfly on pine, males black with feathery antennae, females brown or yellowish
  larvaLook: hairless striped or spotted caterpillar-like larvae with shiny round heads, clustered on pine needles

Diprion similis:
  name:
    fr: Diprion importé du pin
  size: [7, 10]
  colours: [black, yellow]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [conifer-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This European sawfly now also lives in North America, where it prefers white pine. Its larvae, marbled yellow and black, eat the needles.
    fr: Cette tenthrède européenne vit aussi en Amérique du Nord, où elle préfère le pin blanc. Ses larves marbrées de jaune et de noir mangent les aiguilles.
    es: Esta mosca de sierra europea vive también en Norteamérica, donde prefiere el pino blanco. Sus larvas, jaspeadas de amarillo y negro, comen las agujas.
    de: Diese europäische Blattwespe lebt auch in Nordamerika, wo sie die Weymouthskiefer bevorzugt. Ihre gelb-schwarz marmorierten Larven fressen die Nadeln.
  mark:
    en: 'Male: black, feathery feelers; female: plump, yellow and black'
    fr: 'Mâle : noir, antennes plumeuses ; femelle : dodue, jaune et noire'
    es: 'Macho: negro, antenas plumosas; hembra: gruesa, amarilla y negra'
    de: 'Männchen: schwarz, Federfühler; Weibchen: plump, gelb-schwarz'
  look: stout sawfly on pine; male black with feathery antennae, female yellow and black
  forms:
    male: small stout black sawfly with broad feathery antennae and clear wings
    female: plump yellow and black sawfly with short saw-toothed antennae, on pine needles
  larvaLook: black-headed larva with a double black back stripe and yellow and white mottled sides, on pine

Neodiprion:
  size: [5, 10]
  regions: [eastern-north-america, europe, northern-asia]

Neodiprion lecontei:
  regions: [eastern-north-america]
  look: stout sawfly with reddish head and thorax, males black with feathery antennae

Neodiprion sertifer:
  regions: [eastern-north-america, europe, northern-asia]
  look: stout orange-brown sawfly, males smaller and black with feathery antennae
