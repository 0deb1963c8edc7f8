# Model-written. See docs/catalogue.md.
Elateridae:
  name:
    en: Click beetles
    fr: Taupins
    es: Escarabajos de resorte
    de: Schnellkäfer
  phrase:
    en: a click beetle
    fr: un taupin
    es: un escarabajo de resorte
    de: ein Schnellkäfer
  size: [3, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: When they land on their backs, most of these beetles flip into the air with a loud click. Look for them on leaves and bark. Their tough larvae usually live in soil or rotten wood.
    fr: Tombés sur le dos, la plupart des taupins se catapultent en l'air avec un « clic ». Cherche-les sur les feuilles et l'écorce. Leurs larves coriaces vivent en général dans le sol ou le bois pourri.
    es: Si caen de espaldas, casi todos estos escarabajos saltan por el aire con un «clic». Búscalos en hojas y cortezas. Sus duras larvas suelen vivir en la tierra o en madera podrida.
    de: Liegen sie auf dem Rücken, schnellen sich die meisten dieser Käfer mit einem Klick in die Luft. Du findest sie auf Blättern und Rinde. Ihre harten Larven leben meist im Boden oder in morschem Holz.
  look: long narrow flattened beetle with pointed rear corners on the thorax
  larvaLook: hard shiny orange-brown wire-like larva with tiny legs, in soil or wood
