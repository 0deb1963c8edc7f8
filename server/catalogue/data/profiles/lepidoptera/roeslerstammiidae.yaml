# Model-written. See docs/catalogue.md.
Roeslerstammiidae:
  name:
    en: Double-eye moths
    fr: Roeslerstammiidés
    es: Roeslerstámidos
    de: Roeslerstammiiden
  phrase:
    en: a double-eye moth
    fr: une petite teigne luisante
    es: una polillita brillante
    de: eine kleine glänzende Motte
  size: [11, 18]
  colours: [brown, white]
  regions: [europe, northern-asia, southern-asia, australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These glossy little moths have long antennae and live among trees and shrubs. In this family, young caterpillars usually tunnel inside a leaf before feeding on its surface.
    fr: Ces petits papillons luisants aux longues antennes vivent parmi les arbres et les arbustes. Dans cette famille, les jeunes chenilles creusent en général une feuille avant d'en manger la surface.
    es: Estas polillitas brillantes de largas antenas viven entre árboles y arbustos. En esta familia, las orugas jóvenes suelen excavar una hoja antes de comer por fuera.
    de: Diese glänzenden kleinen Motten mit langen Fühlern leben an Bäumen und Sträuchern. In dieser Familie fressen junge Raupen meist erst im Blatt und später außen daran.
  look: tiny narrow glossy moth with very long antennae and pale wing patches

Amphithera heteroleuca:
  regions: [australia]
