# Model-written. See docs/catalogue.md.
Sphingidae:
  name:
    en: Hawk-moths
    fr: Sphinx
    es: Esfinges
    de: Schwärmer
  phrase:
    en: a hawk-moth
    fr: un sphinx
    es: una esfinge
    de: ein Schwärmer
  size: [30, 190]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: The moth cannot sting, and the horn that many of the caterpillars carry is not a sting either.
    fr: Le papillon ne pique pas, et la corne que portent beaucoup de chenilles n'est pas un dard.
    es: La polilla no pica, y el cuerno que llevan muchas de las orugas no es un aguijón.
    de: Der Falter kann nicht stechen, und auch das Horn vieler Raupen ist kein Stachel.
  behaviour:
    en: Hawk-moths are fast, powerful fliers, mostly seen at dusk or at lamps. Many hover like hummingbirds and drink from flowers through a very long tongue. Their big leaf-eating caterpillars usually have a horn on the tail.
    fr: Les sphinx volent vite et fort, surtout au crépuscule ou près des lampes. Beaucoup font du surplace comme des colibris et boivent dans les fleurs avec une très longue trompe. Leurs grosses chenilles mangent des feuilles et portent souvent une corne sur la queue.
    es: Las esfinges vuelan rápido y con fuerza, sobre todo al anochecer o junto a las luces. Muchas se ciernen como colibríes y beben de las flores con una trompa larguísima. Sus grandes orugas comen hojas y suelen llevar un cuerno en la cola.
    de: Schwärmer sind schnelle, kräftige Flieger, die man meist in der Dämmerung oder an Lampen sieht. Viele schwirren wie Kolibris vor Blüten und trinken mit einem sehr langen Rüssel. Ihre großen Raupen fressen Blätter und tragen meist ein Horn am Hinterende.
  look: large streamlined moth with a thick tapering body and long narrow swept-back wings
  larvaLook: big smooth caterpillar with a tail horn and slanted side stripes or eyespots
