# Model-written. See docs/catalogue.md.
Lepidoptera:
  name:
    en: Butterflies and moths
    fr: Papillons
    es: Mariposas y polillas
    de: Schmetterlinge
  phrase:
    en: a butterfly or moth
    fr: un papillon
    es: una mariposa o polilla
    de: ein Schmetterling
  size: [4, 280]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods, gardens]
  danger: dangerous
  dangerNote:
    en: Most are harmless, but some hairy or spiny caterpillars sting badly enough to need a doctor, so do not touch one that you do not know. If you are stung, wash the skin and tell an adult, and get help at once if breathing is hard.
    fr: 'La plupart sont inoffensifs, mais certaines chenilles à poils ou à épines piquent au point qu''il faut un médecin : ne touche pas celles que tu ne connais pas. En cas de piqûre, lave la peau, préviens un adulte et appelle tout de suite les secours si tu respires mal.'
    es: 'La mayoría son inofensivas, pero algunas orugas con pelos o espinas pican tanto que hace falta un médico: no toques las que no conozcas. Si te pica una, lava la piel, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.'
    de: 'Die meisten sind harmlos, doch manche haarigen oder stacheligen Raupen brennen so stark, dass man zum Arzt muss: Fass keine an, die du nicht kennst. Wenn es doch passiert, wasch die Haut, sag einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.'
  behaviour:
    en: Butterflies and moths begin life as caterpillars, and most of them eat leaves. The adults usually sip nectar through a tongue that rolls up like a spring. Their colours come from thousands of tiny scales, laid out like tiles on a roof.
    fr: Les papillons commencent leur vie en chenilles, et la plupart mangent alors des feuilles. Les adultes boivent en général du nectar avec une trompe qui s'enroule comme un ressort. Leurs couleurs viennent de milliers de petites écailles, rangées comme les tuiles d'un toit.
    es: Las mariposas y las polillas empiezan su vida como orugas, y casi todas comen hojas. Los adultos suelen beber néctar con una trompa que se enrolla como un resorte. Sus colores vienen de miles de escamas diminutas, colocadas como las tejas de un tejado.
    de: Schmetterlinge beginnen ihr Leben als Raupen, und die meisten fressen Blätter. Die Falter trinken meist Nektar mit einem Rüssel, der sich wie eine Feder aufrollt. Ihre Farben stammen von Tausenden winziger Schuppen, die wie Dachziegel liegen.
  look: butterfly or moth with four broad wings covered in tiny coloured scales
  larvaLook: soft long caterpillar with a round head, six small legs and stubby belly feet
