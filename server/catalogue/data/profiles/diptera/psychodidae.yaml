# Model-written. See docs/catalogue.md.
Psychodidae:
  name:
    en: Moth flies and sand flies
    fr: Psychodidés
    es: Psicódidos
    de: Schmetterlingsmücken
  phrase:
    en: a moth fly
    fr: un moucheron-papillon
    es: una mosca de la humedad
    de: eine Schmetterlingsmücke
  size: [2, 5]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Most look like tiny furry moths and move in short hops. Their larvae eat the slime in drains, ditches and other wet places. Water drops roll right off their hairy wings.
    fr: La plupart ressemblent à de minuscules papillons poilus et avancent par petits bonds. Leurs larves mangent le dépôt gluant des canalisations, des fossés et d'autres lieux mouillés. Les gouttes d'eau roulent sur leurs ailes velues.
    es: Casi todas parecen polillas diminutas y peludas, y avanzan a saltitos. Sus larvas comen el limo de desagües, zanjas y otros sitios mojados. Las gotas de agua resbalan por sus alas peludas.
    de: Die meisten sehen aus wie winzige pelzige Motten und bewegen sich in kurzen Hüpfern. Ihre Larven fressen den Schleim in Abflüssen, Gräben und an anderen nassen Orten. Wassertropfen perlen von ihren haarigen Flügeln ab.
  look: tiny furry moth-like fly with broad leaf-shaped hairy wings
