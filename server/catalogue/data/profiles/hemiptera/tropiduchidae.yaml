# Model-written. See docs/catalogue.md.
Tropiduchidae:
  name:
    en: Tropiduchid planthoppers
    fr: Tropiduchidés
    es: Tropidúquidos
    de: Mückenzikaden
  phrase:
    en: a planthopper
    fr: un fulgore
    es: un tropidúquido
    de: eine Mückenzikade
  size: [6, 9]
  colours: [green, brown]
  regions: [eastern-north-america, central-america]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These rather flat hoppers suck sap from trees and shrubs in warm places. They press themselves against a leaf and spring away if they are found.
    fr: Ces sauteurs assez plats sucent la sève des arbres et arbustes des régions chaudes. Ils se plaquent contre une feuille et bondissent s'ils sont découverts.
    es: Estos saltadores aplanados chupan la savia de árboles y arbustos en lugares cálidos. Se pegan a una hoja y brincan si los descubren.
    de: Diese recht flachen Zikaden saugen in warmen Gegenden an Bäumen und Sträuchern. Sie drücken sich an ein Blatt und springen weg, wenn man sie entdeckt.
  look: flattened pale planthopper with translucent dark-marked wings

Pelitropis rotulata:
  regions: [eastern-north-america]
  look: flat pale green planthopper with translucent wings and dark-marked head and thorax
