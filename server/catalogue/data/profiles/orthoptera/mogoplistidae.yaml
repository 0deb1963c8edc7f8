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
  size: [5, 14]
  colours: [brown, grey]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Tiny scales cover these crickets like the dust on a moth's wing. They hide in bushes or fallen leaves, and none can fly.
    fr: De fines écailles couvrent ces grillons, comme la poudre d'une aile de papillon. Ils se cachent dans les buissons ou les feuilles mortes et ne volent pas.
    es: Unas escamitas cubren a estos grillos como el polvo del ala de una polilla. Se esconden en arbustos u hojarasca y no vuelan.
    de: Winzige Schuppen bedecken diese Grillen wie Staub einen Falterflügel. Sie verstecken sich in Büschen oder im Laub und können nicht fliegen.
  look: small flat scale-covered cricket with tiny or no wings and long tail feelers
