# Model-written. See docs/catalogue.md.
Bombycidae:
  name:
    en: Silkworm moths
    fr: Bombycidés
    es: Bombícidos
    de: Echte Spinner
  phrase:
    en: a silkworm moth
    fr: un bombyx
    es: una mariposa de la seda
    de: ein Seidenspinner
  size: [18, 55]
  colours: []
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: 'These plump moths never eat: they live on what they stored as caterpillars. The caterpillars mostly feed on mulberry or fig leaves and then spin a cocoon. One of them, the silkworm, has given people silk for about five thousand years.'
    fr: 'Ces papillons dodus ne mangent jamais : ils vivent des réserves faites quand ils étaient chenilles. Celles-ci dévorent surtout des feuilles de mûrier ou de figuier, puis filent un cocon. L''une d''elles, le ver à soie, nous donne sa soie depuis environ cinq mille ans.'
    es: 'Estas polillas rechonchas nunca comen: viven de lo que guardaron cuando eran orugas. Las orugas comen sobre todo hojas de morera o de higuera y luego tejen un capullo. Una de ellas, el gusano de seda, nos da seda desde hace unos cinco mil años.'
    de: 'Diese rundlichen Falter fressen nie: Sie leben von den Vorräten aus ihrer Raupenzeit. Die Raupen fressen meist Maulbeer- oder Feigenblätter und spinnen dann einen Kokon. Eine davon, die Seidenraupe, liefert uns seit etwa fünftausend Jahren Seide.'
  look: plump furry white or brown moth with hooked wing tips and comb-like antennae
  larvaLook: smooth whitish or brown caterpillar with a humped front and a short tail horn

Anticla antica:
  regions: [central-america, south-america]

Bombyx:
  size: [32, 50]
  regions: [south-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Bombyx mandarina:
  name:
    en: Wild Silk Moth
  regions: [northern-asia, southern-asia]
  look: stout brown moth with curved crosslines and dark-edged hooked wingtips

Bombyx mori:
  name:
    en: Domestic Silk Moth
    fr: Bombyx du mûrier
    es: Mariposa de la seda
    de: Seidenspinner
  size: [35, 50]
  colours: [white]
  regions: [south-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: People have raised this moth for about five thousand years, and it can no longer fly or live in the wild. Its caterpillar, the silkworm, eats mulberry leaves. It spins its cocoon from one thread that can be a kilometre long.
    fr: On élève ce papillon depuis environ cinq mille ans, et il ne sait plus ni voler ni vivre dans la nature. Sa chenille, le ver à soie, mange des feuilles de mûrier. Elle file son cocon d'un seul fil, qui peut mesurer un kilomètre.
    es: Se cría desde hace unos cinco mil años y ya no puede volar ni vivir en libertad. Su oruga, el gusano de seda, come hojas de morera. Teje su capullo con un solo hilo que puede medir un kilómetro.
    de: Menschen züchten diesen Falter seit etwa fünftausend Jahren, und er kann weder fliegen noch in der Natur leben. Seine Raupe, die Seidenraupe, frisst Maulbeerblätter. Sie spinnt ihren Kokon aus einem einzigen Faden, der einen Kilometer lang sein kann.
  look: plump furry cream-white moth with small faintly lined wings and dark comb-like antennae
  larvaLook: smooth chalk-white caterpillar with a wrinkled humped front and short tail horn, on mulberry leaves

Epia muscosa:
  regions: [central-america, south-america]
  look: stout furry moth mottled moss green and brown, with its abdomen curled

Ernolatia moorei:
  regions: [southern-asia]
  look: furry white moth with faint grey wavy lines and wings held out sideways

Ocinara albicollis:
  regions: [southern-asia]

Trilocha:
  size: [18, 28]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Trilocha varians:
  look: small stout reddish-tan moth with outstretched wings and an upcurled abdomen
