# Model-written. See docs/catalogue.md.
Lacturidae:
  name:
    en: Tropical burnet moths
    fr: Lacturidés
    es: Lactúridos
    de: Lacturiden
  phrase:
    en: a tropical burnet moth
    fr: un papillon lacturidé
    es: una polilla lactúrida
    de: ein Lacturiden-Falter
  size: [16, 35]
  colours: [white, red]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia]
  habitats: [woods, scrub]
  danger: mild
  dangerNote:
    en: The caterpillar can give off a sticky defensive fluid. Keep it away from your mouth and wash your hands after contact.
    fr: La chenille peut produire un liquide collant pour se défendre. Ne la porte pas à la bouche et lave-toi les mains après un contact.
    es: La oruga puede soltar un líquido pegajoso para defenderse. No te la lleves a la boca y lávate las manos si la tocas.
    de: Die Raupe kann eine klebrige Abwehrflüssigkeit abgeben. Nimm sie nicht in den Mund und wasch dir nach einer Berührung die Hände.
  adultDanger: harmless
  behaviour:
    en: These neatly patterned moths live in warm woods and come to lights. Many hide rosy red hindwings. Their sticky, slug-like caterpillars eat the leaves of trees with milky sap.
    fr: Ces papillons aux jolis motifs vivent dans les bois chauds et viennent aux lumières. Beaucoup cachent des ailes arrière rouge rosé. Leurs chenilles collantes, aux airs de limace, mangent les feuilles d'arbres à sève laiteuse.
    es: Estas polillas de bonitos dibujos viven en bosques cálidos y acuden a las luces. Muchas esconden unas alas traseras rojizas. Sus orugas, pegajosas como babosas, comen hojas de árboles de savia lechosa.
    de: Diese hübsch gemusterten Falter leben in warmen Wäldern und kommen ans Licht. Viele verbergen rosarote Hinterflügel. Ihre klebrigen, schneckenartigen Raupen fressen an Bäumen mit Milchsaft.
  look: small glossy moth with dotted or red-patterned forewings and pinkish red hindwings

Lactura panopsia:
  regions: [australia]

Lactura pupula:
  regions: [eastern-north-america]

Lactura subfervens:
  size: [18, 26]
  colours: [white, red]
  regions: [eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Reddish speckles dust its white forewings, and the hindwings are coral red. It flies in spring, and its caterpillar eats the leaves of gum bumelia trees.
    fr: Ses ailes avant blanches sont saupoudrées de roux, et ses ailes arrière sont rouge corail. Il vole au printemps, et sa chenille mange les feuilles d'un arbuste épineux, le bumélia.
    es: Sus alas delanteras blancas están salpicadas de rojizo, y las traseras son de color coral. Vuela en primavera, y su oruga come hojas de bumelia, un arbolito espinoso.
    de: Rötliche Sprenkel bestäuben die weißen Vorderflügel, die Hinterflügel sind korallenrot. Er fliegt im Frühling, und seine Raupe frisst am dornigen Bumelia-Strauch.
  mark:
    en: White wings speckled and streaked with red-brown
    fr: Ailes blanches mouchetées et striées de brun-rouge
    es: Alas blancas con motas y rayas rojizas
    de: Weiße Flügel, rotbraun gesprenkelt und gestrichelt
  look: white moth speckled and streaked red-brown, with pinkish red hindwings
