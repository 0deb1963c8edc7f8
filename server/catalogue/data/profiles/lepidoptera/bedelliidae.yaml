# Model-written. See docs/catalogue.md.
Bedelliidae:
  name:
    en: Bedelliid moths
    fr: Bédelliidés
    es: Bedélidos
    de: Bedelliiden
  phrase:
    en: a leaf-mining moth
    fr: une petite mineuse des feuilles
    es: una polilla minadora de hojas
    de: eine kleine Miniermotte
  size: [8, 11]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: The caterpillars of these tiny moths live inside the leaves of bindweed and sweet potato. They eat the green middle and leave see-through windows. Afterwards each one changes into a moth while hanging in a hammock of silk threads.
    fr: Les chenilles de ces minuscules papillons vivent dans les feuilles du liseron et de la patate douce. Elles mangent le vert du milieu et laissent des fenêtres transparentes. Puis chacune se transforme en papillon dans un hamac de fils de soie.
    es: Las orugas de estas polillas diminutas viven dentro de las hojas de la correhuela y la batata. Se comen lo verde y dejan ventanas transparentes. Después, cada una se transforma colgada en una hamaca de hilos de seda.
    de: Die Raupen dieser winzigen Falter leben in den Blättern von Winden und Süßkartoffeln. Sie fressen das grüne Innere und hinterlassen durchsichtige Fenster. Danach verwandelt sich jede in einer Hängematte aus Seidenfäden.
  look: tiny narrow speckled tan moth with a tufted head, resting with its front raised

Bedellia somnulentella:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: tiny slender speckled grey-tan moth resting propped up on its front legs
