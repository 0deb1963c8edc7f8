# Model-written. See docs/catalogue.md.
Corydiidae:
  name:
    en: Sand cockroaches
    fr: Corydiidés
    es: Corídidos
    de: Sandschaben
  phrase:
    en: a sand cockroach
    fr: une blatte des sables
    es: una cucaracha de la arena
    de: eine Sandschabe
  size: [12, 40]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It does not sting, but some give off a smell or carry germs. Wash your hands after touching one.
    fr: Elle ne pique pas, mais certaines sentent mauvais ou portent des microbes. Lave-toi les mains si tu en touches une.
    es: No pica, pero algunas huelen mal o llevan microbios. Lávate las manos si tocas una.
    de: Sie sticht nicht, doch manche riechen streng oder tragen Keime. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: They burrow through sand or loose soil and eat dead leaves. Some desert kinds can draw water straight from damp air.
    fr: Elles s'enfouissent dans le sable ou la terre meuble et mangent des feuilles mortes. Certaines espèces du désert tirent leur eau de l'air humide.
    es: Se entierran en arena o tierra suelta y comen hojas muertas. Algunas especies del desierto obtienen agua del aire húmedo.
    de: Sie wühlen in Sand oder lockerer Erde und fressen totes Laub. Manche Wüstenarten gewinnen Wasser direkt aus feuchter Luft.
  look: rounded hairy-edged cockroach, winged in males and woodlouse-like in many females
