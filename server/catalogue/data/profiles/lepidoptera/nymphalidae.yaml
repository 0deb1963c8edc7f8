# Model-written. See docs/catalogue.md.
Nymphalidae:
  name:
    en: Brush-footed Butterflies
    fr: Nymphalidés
    es: Ninfálidos
    de: Edelfalter
  phrase:
    en: a brush-footed butterfly
    fr: un papillon nymphalidé
    es: una mariposa ninfálida
    de: ein Edelfalter
  size: [20, 170]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: 'Butterflies of this huge family drink from flowers, fallen fruit or tree sap. Many are bright on top but look like bark or a dead leaf when they close their wings. Count their legs: they stand on only four, with the front pair tucked away.'
    fr: 'Les papillons de cette immense famille boivent sur les fleurs, les fruits tombés ou la sève des arbres. Beaucoup sont colorés dessus, mais ressemblent à une écorce ou à une feuille morte quand ils ferment les ailes. Compte leurs pattes : ils se tiennent sur quatre seulement, les deux de devant restent repliées.'
    es: 'Las mariposas de esta enorme familia beben de flores, fruta caída o savia. Muchas son vistosas por arriba, pero parecen corteza o una hoja seca al cerrar las alas. Cuenta sus patas: se apoyan solo en cuatro y llevan las dos delanteras recogidas.'
    de: 'Die Falter dieser riesigen Familie saugen an Blüten, Fallobst oder Baumsaft. Viele sind oben bunt, sehen mit geschlossenen Flügeln aber wie Rinde oder ein welkes Blatt aus. Zähl ihre Beine: Sie stehen nur auf vieren, das vordere Paar ist eingeklappt.'
  look: boldly patterned or eyespotted butterfly with clubbed antennae, standing on only four legs
  larvaLook: caterpillar with rows of branched spines, or smooth with head horns and a forked tail
