# Model-written. See docs/catalogue.md.
Brachodidae:
  name:
    en: Little bear moths
    fr: Brachodidés
    es: Bracódidos
    de: Brachodiden
  phrase:
    en: a little bear moth
    fr: un petit papillon brachodidé
    es: una pequeña polilla bracódida
    de: ein Kleinfalter aus der Familie der Brachodiden
  size: [12, 22]
  colours: [grey, black]
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [dry-grassland, woods]
  danger: harmless
  behaviour:
    en: Unlike most moths, these sturdy little ones fly in bright sunshine. Some have a metallic gleam and visit flowers. In Asia, certain kinds grow up on fig trees, hidden among leaves tied with silk.
    fr: Contrairement à la plupart des papillons de nuit, ces petits costauds volent en plein soleil. Certains ont des reflets de métal et butinent les fleurs. En Asie, quelques espèces grandissent sur les figuiers, cachées entre des feuilles liées de soie.
    es: A diferencia de casi todas las polillas, estas, pequeñas y robustas, vuelan a pleno sol. Algunas tienen brillo metálico y visitan flores. En Asia, ciertas especies crecen en las higueras, ocultas entre hojas unidas con seda.
    de: Anders als die meisten Nachtfalter fliegen diese kräftigen Winzlinge im hellen Sonnenschein. Manche schimmern metallisch und besuchen Blüten. In Asien wachsen einige Arten auf Feigenbäumen heran, versteckt zwischen versponnenen Blättern.
  look: small stout glossy grey moth with dark bands, active in daylight

Phycodes minor:
  look: small stout glossy grey moth with a black-edged orange crossband
