# Model-written. See docs/catalogue.md.
Ithonidae:
  name:
    en: Giant lacewings
    fr: Ithonidés
    es: Itónidos
    de: Ithoniden
  phrase:
    en: a giant lacewing
    fr: un ithonidé
    es: un itónido
    de: eine Ithonide
  size: [15, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: These big, moth-like lacewings fly at night and come to lights. One kind was not seen in eastern North America for about fifty years.
    fr: Ces grands névroptères à allure de papillon volent la nuit et viennent aux lumières. Une espèce n'a pas été vue dans l'est de l'Amérique du Nord pendant environ cinquante ans.
    es: Estos grandes neurópteros con aspecto de polilla vuelan de noche y acuden a la luz. Una especie pasó unos cincuenta años sin verse en el este de Norteamérica.
    de: Diese großen, falterähnlichen Netzflügler fliegen nachts ans Licht. Eine Art wurde im Osten Nordamerikas rund fünfzig Jahre lang nicht gesehen.
  look: large moth-like lacewing with broad dark-speckled grey wings
