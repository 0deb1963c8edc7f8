# Model-written. See docs/catalogue.md.
Argidae:
  name:
    en: Argid sawflies
    fr: Argidés
    es: Árgidos
    de: Bürstenhornblattwespen
  phrase:
    en: an argid sawfly
    fr: une tenthrède argidée
    es: una mosca de sierra árgida
    de: eine Bürstenhornblattwespe
  size: [4, 12]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [hedges, gardens]
  danger: mild
  dangerNote:
    en: It cannot sting, but the larvae of some kinds are poisonous if eaten. Keep them away from mouths and pets.
    fr: Elle ne pique pas, mais les larves de certaines espèces sont toxiques si on les avale. Ne les porte pas à la bouche et éloigne les animaux.
    es: No pica, pero las larvas de algunas especies son tóxicas si se comen. No te las lleves a la boca y aleja a las mascotas.
    de: Sie kann nicht stechen, doch die Larven mancher Arten sind giftig, wenn man sie isst. Nimm sie nicht in den Mund und halte Haustiere fern.
  adultDanger: harmless
  behaviour:
    en: These slow, shiny cousins of wasps visit flowers in gardens and hedges. Their larvae look like caterpillars and munch the leaves of roses and other plants. When startled, many curl into an S.
    fr: Ces cousines des guêpes, lentes et luisantes, visitent les fleurs des jardins et des haies. Leurs larves ressemblent à des chenilles et grignotent les feuilles des rosiers et d'autres plantes. Surprises, beaucoup se courbent en S.
    es: Estas primas lentas y brillantes de las avispas visitan flores de jardines y setos. Sus larvas parecen orugas y mordisquean hojas de rosales y otras plantas. Si se asustan, muchas se curvan en forma de S.
    de: Diese trägen, glänzenden Verwandten der Wespen besuchen Blüten in Gärten und Hecken. Ihre Larven sehen aus wie Raupen und fressen Blätter von Rosen und anderen Pflanzen. Bei Schreck krümmen sich viele zu einem S.
  look: plump shiny blue-black or orange sawfly without a waist, with smooth unjointed-looking antennae
  larvaLook: green or yellowish black-dotted caterpillar-like larva with a round head, on a leaf edge

Aproceros leucopoda:
  regions: [eastern-north-america, europe, northern-asia]

Arge:
  size: [6, 12]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Arge berberidis:
  regions: [europe]
  look: stout glossy blue-black sawfly with dark smoky wings and black legs

Arge cyanocrocea:
  regions: [europe, north-africa-middle-east]
  look: sawfly with blue-black head and thorax, orange abdomen and a dark wing band

Arge humeralis:
  regions: [eastern-north-america]
  look: blue-black sawfly with red-orange shoulders and abdomen and dark wings

Arge melanochra:
  regions: [europe, north-africa-middle-east]
  look: sawfly with black head and thorax, yellow-orange abdomen and small dark wing spot

Arge ochropus:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: orange sawfly with black head, black-backed thorax, dark wing edges and ringed legs

Arge pagana:
  regions: [europe, northern-asia]
  look: sawfly with black head, thorax, legs and wings and a plump yellow-orange abdomen

Arge similis:
  regions: [northern-asia, southern-asia]
  look: stout metallic dark blue sawfly with blackish wings and thick antennae

Arge ustulata:
  regions: [europe, northern-asia]
  look: glossy blue-black sawfly with amber wings, dark wing spot and pale shins

Atomacera decepta:
  regions: [eastern-north-america]

Neoptilia tora:
  regions: [eastern-north-america]
