# Model-written. See docs/catalogue.md.
Mogoplistidae:
  name:
    en: Scaly crickets
    fr: Grillons écailleux
    es: Grillos escamosos
    de: Schuppengrillen
  phrase:
    en: a scaly cricket
    fr: un grillon écailleux
    es: un grillo escamoso
    de: eine Schuppengrille
  size: [6, 16]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [scrub, coasts]
  danger: harmless
  behaviour:
    en: These little crickets scuttle through bushes and dead leaves, nibbling scraps. They cannot fly. Their bodies are dusted with tiny scales, like a butterfly's wings.
    fr: Ces petits grillons courent dans les buissons et les feuilles mortes et grignotent des débris. Ils ne volent pas. Leur corps est poudré d'écailles, comme une aile de papillon.
    es: Estos grillitos corretean por arbustos y hojarasca comiendo restos. No vuelan. Su cuerpo está cubierto de escamas diminutas, como las alas de una mariposa.
    de: Diese kleinen Grillen huschen durch Büsche und Laub und knabbern Reste. Fliegen können sie nicht. Ihr Körper ist fein beschuppt wie ein Schmetterlingsflügel.
  look: small flat scaly cricket with tiny or no wings and long tails

Arachnocephalus vestitus:
  regions: [europe, north-africa-middle-east]

Hoplosphyrum boreale:
  regions: [western-north-america, central-america]
  look: small flat scaly grey-brown cricket with long tail bristles, males short-winged

Mogoplistes brunneus:
  regions: [europe, north-africa-middle-east]
  look: small wingless dark brown cricket covered with fine shiny scales

Ornebius aperta:
  regions: [australia, new-zealand-pacific]

Ornebius fuscicerci:
  regions: [southern-asia]

Ornebius kanetataki:
  regions: [northern-asia, southern-asia]
