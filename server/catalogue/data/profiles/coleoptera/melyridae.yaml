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

Malachius bipustulatus:
  name:
    en: Common Malachite Beetle
    fr: Malachie à deux points
  size: [5, 6]
  colours: [green, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Two red tail lights mark this green beetle, which eats pollen on grasses and flowers. The male offers the female a tasty drop from his forehead. If scared, it puffs out red sacs from its sides.
    fr: Deux feux rouges à l'arrière signalent ce coléoptère vert, qui mange le pollen des herbes et des fleurs. Le mâle offre à la femelle une goutte savoureuse sur son front. Effrayé, il gonfle des sacs rouges sur ses flancs.
    es: Dos luces rojas traseras distinguen a este escarabajo verde, que come polen en hierbas y flores. El macho ofrece a la hembra una gota sabrosa de su frente. Si se asusta, infla unos sacos rojos en los costados.
    de: Zwei rote Rücklichter kennzeichnen diesen grünen Käfer, der auf Gräsern und Blüten Pollen frisst. Das Männchen bietet dem Weibchen einen leckeren Tropfen von seiner Stirn an. Bei Gefahr stülpt er rote Blasen aus.
  look: small soft metallic green beetle with two red spots at the tail
