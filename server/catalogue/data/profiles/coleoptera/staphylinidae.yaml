# Model-written. See docs/catalogue.md.
Staphylinidae:
  name:
    en: Rove beetles
    fr: Staphylins
    es: Estafilínidos
    de: Kurzflügler
  phrase:
    en: a rove beetle
    fr: un staphylin
    es: un estafilínido
    de: ein Kurzflügler
  size: [3, 32]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no sting, but it may nip or give off an irritating liquid. Never squash one on your skin, and wash if you touch it.
    fr: Il n'a pas de dard, mais peut mordre ou libérer un liquide irritant. Ne l'écrase jamais sur ta peau, et lave-toi si tu le touches.
    es: No tiene aguijón, pero puede morder o soltar un líquido irritante. Nunca lo aplastes sobre la piel, y lávate si lo tocas.
    de: Er hat keinen Stachel, kann aber zwicken oder eine reizende Flüssigkeit abgeben. Zerdrück ihn nie auf der Haut und wasch dich nach dem Berühren.
  behaviour:
    en: Most rove beetles hunt among dead leaves, dung and compost. Their bendy bodies fit through tight gaps. Many can fly, and fold their wings like origami under very short covers.
    fr: La plupart des staphylins chassent dans les feuilles mortes, le crottin et le compost. Leur corps souple passe partout. Beaucoup volent et plient leurs ailes comme un origami sous des étuis très courts.
    es: Casi todos cazan entre hojarasca, estiércol y compost. Su cuerpo flexible pasa por huecos estrechos. Muchos vuelan y pliegan las alas como un origami bajo cubiertas muy cortas.
    de: Die meisten Kurzflügler jagen in Laub, Mist und Kompost. Ihr biegsamer Körper passt durch enge Spalten. Viele können fliegen und falten die Flügel wie Origami unter ganz kurze Deckel.
  look: long narrow flexible beetle with very short wing cases and an exposed abdomen
