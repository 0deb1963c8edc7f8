# Model-written. See docs/catalogue.md.
Micropterigidae:
  name:
    en: Jawed moths
    fr: Microptérigidés
    es: Micropterígidos
    de: Urmotten
  phrase:
    en: a jawed moth
    fr: un papillon à mandibules
    es: una polilla con mandíbulas
    de: eine Urmotte
  size: [6, 11]
  colours: [yellow, purple]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: These golden specks gather on buttercups and other spring flowers. Instead of a drinking tube, they have jaws for chewing pollen. Moths like them lived alongside the dinosaurs.
    fr: Ces paillettes dorées se rassemblent sur les boutons-d'or et d'autres fleurs du printemps. Au lieu d'une trompe, elles ont des mâchoires pour croquer le pollen. De tels papillons vivaient déjà au temps des dinosaures.
    es: Estas motitas doradas se reúnen en los botones de oro y otras flores de primavera. En vez de trompa tienen mandíbulas para masticar polen. Polillas así ya vivían con los dinosaurios.
    de: Diese goldenen Winzlinge sammeln sich auf Hahnenfuß und anderen Frühlingsblumen. Statt eines Rüssels haben sie Kiefer und kauen Pollen. Solche Motten lebten schon bei den Dinosauriern.
  look: minute metallic gold or purple moth with a fuzzy head, grouped on flowers

Micropterix aruncella:
  regions: [europe]
  look: minute metallic golden moth with a tufted head, males with two silver bands

Micropterix aureatella:
  regions: [europe, northern-asia]
  look: minute metallic purple moth with golden bands and a tufted yellow head

Micropterix calthella:
  regions: [europe, northern-asia]
  look: minute shiny bronze-gold moth with purple wing bases and a tufted orange head
