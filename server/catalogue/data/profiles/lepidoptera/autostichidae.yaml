# Model-written. See docs/catalogue.md.
Autostichidae:
  name:
    en: Autostichid moths
    fr: Autostichidés
    es: Autostíquidos
    de: Autostichiden
  phrase:
    en: a small autostichid moth
    fr: un petit papillon autostichidé
    es: una pequeña polilla autostíquida
    de: ein Kleinfalter aus der Familie der Autostichiden
  size: [9, 20]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: These quiet little moths hide by day and come to lamps at night. Many of their caterpillars eat dead leaves and other dry scraps of plants. That makes them part of nature's clean-up team.
    fr: Ces petits papillons discrets se cachent le jour et viennent aux lampes la nuit. Beaucoup de leurs chenilles mangent des feuilles mortes et d'autres débris de plantes. Elles font ainsi partie de l'équipe de nettoyage de la nature.
    es: Estas polillas pequeñas y discretas se esconden de día y acuden a las luces de noche. Muchas de sus orugas comen hojas muertas y otros restos secos de plantas. Así forman parte del equipo de limpieza de la naturaleza.
    de: Diese unauffälligen kleinen Falter verstecken sich am Tag und kommen nachts ans Licht. Viele ihrer Raupen fressen totes Laub und andere trockene Pflanzenreste. So gehören sie zum Putztrupp der Natur.
  look: small flat grey or brown moth with dark dots or cream bands and upcurved palps

Autosticha kyotensis:
  regions: [eastern-north-america, northern-asia]

Gerdana caritella:
  regions: [western-north-america, eastern-north-america]
  look: small yellowish-tan moth with diffuse brown bands and dark spots

Glyphidocera:
  size: [12, 20]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Glyphidocera juniperella:
  regions: [eastern-north-america]
  look: small flat grey-brown speckled moth with a few blackish dots

Glyphidocera lactiflosella:
  regions: [eastern-north-america]
  look: small creamy pale yellow moth with a few brown dots

Glyphidocera lithodoxa:
  regions: [eastern-north-america]
  look: small narrow dark grey-brown moth with faint darker spots

Oegoconia:
  size: [11, 17]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, new-zealand-pacific]

Oegoconia deauratella:
  look: small blackish-brown moth with irregular creamy yellow crossbands

Oegoconia novimundi:
  look: small narrow dark brown moth with a cream middle band and cream patches

Stibaromacha ratella:
  regions: [europe]

Symmoca signatella:
  look: small narrow pale grey moth with dusting and short blackish marks

Taygete attributella:
  regions: [eastern-north-america]
  look: tiny whitish-grey moth with black spots along the wing edge
