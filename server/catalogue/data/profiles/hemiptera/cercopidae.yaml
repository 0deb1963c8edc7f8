# Model-written. See docs/catalogue.md.
Cercopidae:
  name:
    en: Froghoppers
    fr: Cercopes
    es: Cercópidos
    de: Blutzikaden
  phrase:
    en: a froghopper
    fr: un cercope
    es: un salivazo
    de: eine Blutzikade
  size: [6, 17]
  colours: [black, red]
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Froghoppers sit on grasses and bushes sucking sap, then vanish with one mighty leap. Their young hide in foam, often down among the roots. Bright colours tell birds to leave the adults alone.
    fr: Les cercopes sucent la sève des herbes et des buissons, puis disparaissent d'un bond. Leurs larves se cachent dans de la mousse, souvent près des racines. Les couleurs vives des adultes découragent les oiseaux.
    es: Los cercópidos chupan savia en hierbas y arbustos, y desaparecen de un gran salto. Sus crías se esconden en espuma, a menudo junto a las raíces. Los colores vivos de los adultos alejan a las aves.
    de: Blutzikaden saugen an Gräsern und Sträuchern und verschwinden mit einem gewaltigen Satz. Ihre Larven stecken in Schaum, oft an den Wurzeln. Die grellen Farben warnen Vögel.
  look: boldly marked red and black hopper with roof-like wings

Callitettix versicolor:
  regions: [southern-asia]

Cercopis:
  size: [7, 11]
  regions: [europe, north-africa-middle-east]

Cercopis arcuata:
  regions: [europe]

Cercopis intermedia:
  regions: [europe, north-africa-middle-east]

Cercopis sanguinolenta:
  regions: [europe, north-africa-middle-east]

Cercopis vulnerata:
  name:
    en: Red-and-black Froghopper
    fr: Cercope sanguin
  size: [9, 11]
  colours: [black, red]
  regions: [europe]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: You can spot this bright hopper on tall grass along woodland edges in late spring. It sucks sap and jumps off with a click. Its young live underground, in froth around roots.
    fr: À la fin du printemps, ce sauteur coloré se voit sur les hautes herbes des lisières. Il suce la sève et s'enfuit d'un bond sec. Ses larves vivent sous terre, dans de la mousse autour des racines.
    es: A finales de primavera se ve en las hierbas altas del borde del bosque. Chupa savia y huye de un salto seco. Sus crías viven bajo tierra, en espuma alrededor de las raíces.
    de: Im späten Frühling sitzt sie gut sichtbar im hohen Gras am Waldrand. Sie saugt Pflanzensaft und springt mit einem Knips davon. Ihre Larven leben unter der Erde in Schaum an Wurzeln.
  mark:
    en: Red patches on black, the rear band deeply curved
    fr: Taches rouges sur noir, bande arrière très courbée
    es: Manchas rojas sobre negro, la banda trasera muy curva
    de: Rote Flecken auf Schwarz, hintere Binde tief gebuchtet
  look: glossy black hopper with red patches and a deeply curved red rear band

Cosmoscarta abdominalis:
  regions: [southern-asia]

Deois flavopicta:
  regions: [south-america]
  look: black froghopper with yellow crossbands and shoulder streaks, red legs and belly

Haematoloma dorsata:
  regions: [europe]

Huaina inca:
  regions: [central-america]

Locris arithmetica:
  regions: [sub-saharan-africa]

Prosapia:
  size: [7, 10]
  regions: [eastern-north-america, central-america, south-america]

Prosapia bicincta:
  size: [8, 10]
  colours: [black, red, orange]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: On lawns the young hide in froth at the foot of the grass. The adults also sip from holly leaves. If a bird grabs one, it leaks a bad-tasting liquid from its feet.
    fr: Dans les pelouses, les larves se cachent dans la mousse au pied de l'herbe. Les adultes sucent aussi le houx. Saisi par un oiseau, il laisse couler de ses pattes un liquide au mauvais goût.
    es: En el césped, las crías se esconden en espuma al pie de la hierba. Los adultos también chupan hojas de acebo. Si un ave lo atrapa, suelta por las patas un líquido de mal sabor.
    de: Im Rasen verstecken sich die Larven in Schaum am Fuß der Gräser. Die erwachsenen Tiere saugen auch an Stechpalmen. Packt ein Vogel zu, tritt an den Füßen eine eklige Flüssigkeit aus.
  mark:
    en: Usually two thin orange lines across black wings
    fr: Souvent deux fines lignes orange en travers d'ailes noires
    es: Suele tener dos líneas naranjas cruzando las alas negras
    de: Meist zwei dünne orange Querlinien auf schwarzen Flügeln
  look: black wedge-shaped hopper with two orange-red crossbands and red eyes

Prosapia simulans:
  regions: [central-america, south-america]

Rhinaulax analis:
  regions: [sub-saharan-africa]

Sphenorhina rubra:
  regions: [central-america, south-america]
