# Model-written. See docs/catalogue.md.
Ormyridae:
  name:
    en: Ormyrid wasps
    fr: Ormyridés
    es: Ormíridos
    de: Ormyriden
  phrase:
    en: an ormyrid wasp
    fr: un ormyridé
    es: una avispa ormírida
    de: eine Erzwespe
  size: [2, 3]
  colours: [black]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods, hedges]
  danger: harmless
  behaviour:
    en: These tiny wasps grow up inside plant galls. Most move into galls made by other insects. One makes its own on blueberry stems, shaped like a bean and shared by several larvae.
    fr: Ces guêpes minuscules grandissent dans les galles des plantes. La plupart occupent celles d'autres insectes. L'une fait la sienne sur les tiges de bleuet, en forme de haricot, et plusieurs larves la partagent.
    es: Estas avispitas crecen dentro de las agallas de las plantas. Casi todas ocupan agallas de otros insectos. Una hace la suya en tallos de arándano, con forma de riñón, y la comparten varias larvas.
    de: Diese winzigen Wespen wachsen in Pflanzengallen auf. Die meisten ziehen in die Gallen anderer Insekten ein. Eine bildet an Blaubeerzweigen ihre eigene, bohnenförmig und von mehreren Larven bewohnt.
  look: kidney-shaped green or reddish-brown gall on a blueberry stem; tiny black wasp

Hemadas nubilipennis:
  regions: [eastern-north-america]
