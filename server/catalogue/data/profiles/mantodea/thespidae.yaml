# Model-written. See docs/catalogue.md.
Thespidae:
  name:
    en: Grass mantises
    fr: Thespidés
    es: Téspidos
    de: Thespiden
  phrase:
    en: a grass mantis
    fr: une mante des herbes
    es: una mantis de la hierba
    de: eine Grasmantis
  size: [25, 60]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, meadows]
  danger: harmless
  behaviour:
    en: Thin as dry grass, these American mantises wait for small insects near the ground. Males fly to lamps at night, but the females have no wings.
    fr: Fines comme des brins d'herbe sèche, ces mantes d'Amérique guettent de petits insectes près du sol. Les mâles volent vers les lampes, mais les femelles n'ont pas d'ailes.
    es: Finas como hierba seca, estas mantis americanas esperan insectos cerca del suelo. Los machos vuelan a las luces de noche, pero las hembras no tienen alas.
    de: Dünn wie dürres Gras warten diese amerikanischen Fangschrecken in Bodennähe auf Insekten. Die Männchen fliegen nachts ans Licht, die Weibchen sind flügellos.
  look: extremely thin brown mantis like a dry grass stem

Oligonicella scudderi:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny very thin brown stick-like mantis with thread-like legs

Thesprotia graminis:
  name:
    en: American Grass Mantis
  size: [45, 58]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [conifer-woods, meadows]
  danger: harmless
  behaviour:
    en: So thin that it passes for a fallen pine needle, it hunts in the grass of the south-eastern United States. The female has no wings and can have young without a male.
    fr: Si fine qu'elle passe pour une aiguille de pin tombée, elle chasse dans les herbes du sud-est des États-Unis. La femelle n'a pas d'ailes et peut avoir des petits sans mâle.
    es: Tan fina que pasa por una aguja de pino caída, caza entre la hierba del sureste de Estados Unidos. La hembra no tiene alas y puede tener crías sin macho.
    de: Dünn wie eine abgefallene Kiefernnadel jagt sie im Gras im Südosten der USA. Das Weibchen ist flügellos und kann ohne Männchen Junge bekommen.
  mark:
    en: As thin and brown as a dry pine needle
    fr: Fine et brune comme une aiguille de pin sèche
    es: Fina y parda como una aguja de pino seca
    de: Dünn und braun wie eine trockene Kiefernnadel
  look: extremely thin straw-brown mantis resembling a pine needle, front legs stretched forward
