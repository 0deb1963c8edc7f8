# Model-written. See docs/catalogue.md.
Thysanoptera:
  name:
    en: Thrips
    fr: Thrips
    es: Trips
    de: Fransenflügler
  phrase:
    en: a thrips
    fr: un thrips
    es: un trips
    de: ein Thrips
  size: [1, 4]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It may give a tiny prick that itches for a while. Wash the spot.
    fr: Il peut faire une minuscule piqûre qui démange un moment. Lave l'endroit.
    es: Puede dar un pinchacito que molesta un rato. Lava la zona.
    de: Er kann ein wenig piksen, was eine Weile juckt. Wasch die Stelle.
  behaviour:
    en: Thrips look like moving commas on flowers and leaves, where most suck plant juice. Their wings are fringed like tiny feathers.
    fr: Les thrips ressemblent à des virgules qui marchent sur les fleurs et les feuilles, dont la plupart sucent le suc. Leurs ailes sont frangées comme de petites plumes.
    es: Los trips parecen comas que caminan por flores y hojas, donde casi todos chupan jugos. Sus alas tienen flecos, como plumas diminutas.
    de: Thripse sehen aus wie wandernde Kommas auf Blüten und Blättern, wo die meisten Saft saugen. Ihre Flügel sind gefranst wie winzige Federn.
  look: minute very slender insect with narrow fringed wings, on a leaf or flower
