# Model-written. See docs/catalogue.md.
Ampulicidae:
  name:
    en: Cockroach wasps
    fr: Ampulicidés
    es: Avispas de las cucarachas
    de: Schabenwespen
  phrase:
    en: a cockroach wasp
    fr: une guêpe chasseuse de blattes
    es: una avispa de las cucarachas
    de: eine Schabenwespe
  size: [15, 25]
  colours: [green, blue]
  regions: [south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: caution
  dangerNote:
    en: Females can sting if held, so just watch. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Les femelles peuvent piquer si on les saisit, alors regarde seulement. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las hembras pueden picar si las sujetas, así que solo mira. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Weibchen können stechen, wenn man sie festhält, also schau nur zu. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These quick wasps search walls and tree trunks for cockroaches. A sting makes the cockroach too dazed to run away. The wasp then leads it by one antenna to a hole, as food for her larva.
    fr: Ces guêpes vives cherchent des blattes sur les murs et les troncs. Une piqûre laisse la blatte trop étourdie pour fuir. La guêpe la mène alors par une antenne jusqu'à un trou, pour nourrir sa larve.
    es: Estas avispas veloces buscan cucarachas por muros y troncos. Un aguijonazo deja a la cucaracha tan aturdida que no huye. La avispa la lleva entonces de una antena hasta un agujero, como comida para su larva.
    de: Diese flinken Wespen suchen an Mauern und Stämmen nach Schaben. Nach einem Stich ist die Schabe zu benommen zum Fliehen. Die Wespe führt sie dann am Fühler in ein Loch, als Futter für ihre Larve.
  look: slender brilliant metallic blue-green wasp with red thighs and a long neck

Ampulex compressa:
  name:
    fr: Guêpe émeraude
    es: Avispa esmeralda
    de: Juwelwespe
  size: [15, 25]
  regions: [sub-saharan-africa, southern-asia, new-zealand-pacific]
  look: slender metallic blue-green wasp with red thighs on its middle and hind legs
