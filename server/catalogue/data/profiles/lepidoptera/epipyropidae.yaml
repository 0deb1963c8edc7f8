# Model-written. See docs/catalogue.md.
Epipyropidae:
  name:
    en: Planthopper parasite moths
    fr: Épipyropidés
    es: Epipirópidos
    de: Epipyropiden
  phrase:
    en: a planthopper parasite moth
    fr: un petit papillon épipyropidé
    es: una pequeña polilla epipirópida
    de: ein Kleinfalter aus der Familie der Epipyropiden
  size: [8, 13]
  colours: [black, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The caterpillars of these little moths do not eat leaves. Each one rides on a planthopper and sucks its juices, wrapped in a coat of fluffy white wax. The dark adults live only a short time and sometimes come to lamps.
    fr: Les chenilles de ces petits papillons ne mangent pas de feuilles. Chacune voyage sur un insecte sauteur, cousin des cigales, et boit ses sucs sous un manteau de cire blanche. Les adultes, sombres, vivent peu de temps et viennent parfois aux lampes.
    es: Las orugas de estas pequeñas polillas no comen hojas. Cada una viaja sobre una chicharrita y chupa sus jugos, envuelta en un abrigo de cera blanca. Los adultos, oscuros, viven poco y a veces acuden a las luces.
    de: Die Raupen dieser kleinen Falter fressen keine Blätter. Jede reitet auf einer Zikade und saugt deren Säfte, eingehüllt in flauschiges weißes Wachs. Die dunklen Falter leben nur kurz und kommen manchmal ans Licht.
  look: tiny dark grey moth with broad rounded wings and large comb-like antennae
  larvaLook: fluffy white waxy blob clinging to the abdomen of a planthopper

Fulgoraecia exigua:
  regions: [western-north-america, eastern-north-america]
