# Model-written. See docs/catalogue.md.
Melyridae:
  name:
    en: Soft-winged flower beetles
    fr: Malachies et dasytes
    es: Melíridos
    de: Zipfel- und Wollhaarkäfer
  phrase:
    en: a soft-winged flower beetle
    fr: une malachie
    es: un melírido
    de: ein Zipfelkäfer
  size: [2, 15]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  danger: harmless
  behaviour:
    en: These soft little beetles eat pollen and tiny insects on flowers and grasses. When alarmed, some puff out coloured balloons from their sides.
    fr: Ces petits coléoptères mous mangent du pollen et de minuscules insectes sur les fleurs et les herbes. Inquiets, certains gonflent des ballons colorés sur leurs flancs.
    es: Estos escarabajitos blandos comen polen e insectos diminutos en flores y hierbas. Si se asustan, algunos inflan globitos de color en los costados.
    de: Diese weichen Käferchen fressen auf Blüten und Gräsern Pollen und winzige Insekten. Bei Gefahr stülpen manche bunte Bläschen an den Seiten aus.
  look: small soft beetle, metallic or marked with red, on flowers or grass
