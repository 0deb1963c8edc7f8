# Model-written. See docs/catalogue.md.
Rhaphidophoridae:
  name:
    en: Camel and cave crickets
    fr: Sauterelles cavernicoles
    es: Grillos camello
    de: Höhlenschrecken
  phrase:
    en: a camel cricket
    fr: une sauterelle cavernicole
    es: un grillo camello
    de: eine Höhlenschrecke
  size: [10, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Humpbacked and wingless, they live in caves, cellars and damp woods and eat scraps. Their very long antennae feel the way in the dark.
    fr: Bossues et sans ailes, elles vivent dans les grottes, les caves et les bois humides et mangent des débris. Leurs très longues antennes les guident dans le noir.
    es: Jorobados y sin alas, viven en cuevas, sótanos y bosques húmedos y comen restos. Con sus larguísimas antenas tantean el camino a oscuras.
    de: Bucklig und flügellos leben sie in Höhlen, Kellern und feuchten Wäldern und fressen Reste. Mit sehr langen Fühlern ertasten sie im Dunkeln den Weg.
  look: wingless humpbacked brown cricket with very long legs and antennae
