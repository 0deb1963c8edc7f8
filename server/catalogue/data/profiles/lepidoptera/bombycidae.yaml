# Model-written. See docs/catalogue.md.
Bombycidae:
  name:
    en: Silkworm Moths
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
  regions: [central-america, south-america, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: 'These plump moths never eat: they live on what they stored as caterpillars. The caterpillars mostly feed on mulberry or fig leaves and then spin a cocoon. One of them, the silkworm, has given people silk for about five thousand years.'
    fr: 'Ces papillons dodus ne mangent jamais : ils vivent des réserves faites quand ils étaient chenilles. Celles-ci dévorent surtout des feuilles de mûrier ou de figuier, puis filent un cocon. L''une d''elles, le ver à soie, nous donne sa soie depuis environ cinq mille ans.'
    es: 'Estas polillas rechonchas nunca comen: viven de lo que guardaron cuando eran orugas. Las orugas comen sobre todo hojas de morera o de higuera y luego tejen un capullo. Una de ellas, el gusano de seda, nos da seda desde hace unos cinco mil años.'
    de: 'Diese rundlichen Falter fressen nie: Sie leben von den Vorräten aus ihrer Raupenzeit. Die Raupen fressen meist Maulbeer- oder Feigenblätter und spinnen dann einen Kokon. Eine davon, die Seidenraupe, liefert uns seit etwa fünftausend Jahren Seide.'
  look: plump furry white or brown moth with hooked wing tips and comb-like antennae
  larvaLook: smooth whitish or brown caterpillar with a humped front and a short tail horn
