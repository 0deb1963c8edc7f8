# Model-written. See docs/catalogue.md.
Hyblaeidae:
  name:
    en: Teak moths
    fr: Hybléidés
    es: Hibleidos
    de: Hyblaeiden
  phrase:
    en: a teak moth
    fr: un papillon du teck
    es: una polilla de la teca
    de: ein Teakfalter
  size: [25, 40]
  colours: [brown, orange]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: These stout tropical moths hide bright hindwings under dull front ones. Their caterpillars fold over a leaf edge as a shelter. One kind can strip whole teak forests bare.
    fr: Ces papillons tropicaux trapus cachent des ailes arrière vives sous des ailes avant ternes. Leurs chenilles replient le bord d'une feuille pour s'abriter. Une espèce peut dépouiller des forêts entières de teck.
    es: Estas robustas polillas tropicales esconden unas alas traseras vistosas bajo otras apagadas. Sus orugas doblan el borde de una hoja como refugio. Una especie puede dejar sin hojas bosques enteros de teca.
    de: Diese gedrungenen Tropenfalter verbergen bunte Hinterflügel unter matten Vorderflügeln. Ihre Raupen klappen einen Blattrand als Versteck um. Eine Art kann ganze Teakwälder kahl fressen.
  look: stout brown moth with pointed snout and black hindwings patched orange or yellow

Hyblaea firmamentum:
  regions: [southern-asia]
  look: stout triangular dark brown moth with yellow-spotted black hindwings

Hyblaea ibidias:
  regions: [australia]
  look: stout triangular brown moth with a pointed head and orange-yellow marked dark hindwings

Hyblaea puera:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: stout triangular grey-brown moth with a pointed head and orange-banded black hindwings
