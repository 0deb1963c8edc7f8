# Model-written. See docs/catalogue.md.
Geotrupidae:
  name:
    en: Dor beetles
    fr: Géotrupes
    es: Geotrúpidos
    de: Mistkäfer
  phrase:
    en: a dor beetle
    fr: un géotrupe
    es: un escarabajo estercolero
    de: ein Mistkäfer
  size: [6, 26]
  colours: [black, blue]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [pastures, woods]
  danger: harmless
  behaviour:
    en: These strong diggers make deep tunnels, and most stock them with dung or dead leaves for their young. You may meet one plodding along a path. Their work keeps the soil rich.
    fr: Ces puissants terrassiers creusent des galeries profondes, que la plupart garnissent de crottin ou de feuilles pour leurs larves. Tu peux en croiser sur un sentier. Leur travail enrichit le sol.
    es: Estos fuertes excavadores abren túneles hondos, y casi todos los llenan de estiércol u hojas para sus crías. Puedes encontrarlos por los senderos. Su trabajo enriquece el suelo.
    de: Diese starken Gräber bauen tiefe Gänge, und die meisten füllen sie für ihre Jungen mit Mist oder Laub. Oft stapfen sie über Wege. Ihre Arbeit hält den Boden fruchtbar.
  look: stout domed shiny black beetle with spiny digging legs and a metallic sheen

Anoplotrupes stercorosus:
  name:
    fr: Géotrupe des bois
  size: [12, 19]
  colours: [black, blue]
  regions: [europe]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: You will often meet it trundling along a forest path. It buries dung and rotting leaves as food for its young. Its underside shines blue, and tiny mites often ride there.
    fr: Tu le croiseras souvent sur un chemin forestier. Il enterre crottes et feuilles pourries pour nourrir ses larves. Son ventre brille en bleu, et de petits acariens y voyagent souvent.
    es: Es fácil encontrarlo andando por un camino del bosque. Entierra estiércol y hojas podridas para sus crías. Su vientre brilla en azul, y a menudo viajan en él pequeños ácaros.
    de: Oft siehst du ihn über einen Waldweg stapfen. Er vergräbt Kot und faules Laub als Futter für seine Jungen. Seine Unterseite glänzt blau, und häufig reisen dort winzige Milben mit.
  mark:
    en: Domed black back with fine grooves and a blue rim
    fr: Dos noir bombé à fins sillons, bord bleu
    es: Dorso negro abombado con surcos finos y borde azul
    de: Gewölbt schwarz mit feinen Rillen und blauem Rand
  look: domed black dung beetle with grooved wing cases and a metallic blue rim

Geotrupes:
  size: [11, 26]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]

Geotrupes balyi:
  regions: [eastern-north-america]
  look: stout domed glossy black dung beetle with grooved wing cases

Geotrupes mutator:
  regions: [europe]

Geotrupes opacus:
  regions: [western-north-america, eastern-north-america]

Geotrupes spiniger:
  regions: [europe, north-africa-middle-east]
  look: large domed black dung beetle with grooved wing cases and metallic blue underside

Geotrupes splendidus:
  regions: [eastern-north-america]

Lethrus:
  phrase:
    en: a big-headed dor beetle
    fr: un lèthre
    es: un escarabajo cabezón
    de: ein Rebschneider
  size: [15, 25]
  colours: [black]
  regions: [europe]
  danger: mild
  dangerNote:
    en: Its leaf-cutting jaws can give a hard pinch if you hold it.
    fr: Ses mandibules coupe-feuilles peuvent pincer fort si tu le tiens.
    es: Sus mandíbulas para cortar hojas pueden pellizcar fuerte si lo sujetas.
    de: Mit seinen Blattscheren kann er kräftig kneifen, wenn du ihn festhältst.
  look: round black flightless beetle with a huge head and big jaws

Lethrus apterus:
  regions: [europe]

Odonteus armiger:
  regions: [europe]
  look: small round glossy black or brown beetle with a long thin head horn

Trypocopris:
  size: [12, 20]
  regions: [europe, north-africa-middle-east]

Trypocopris pyrenaeus:
  regions: [europe]
  look: round mirror-smooth black dung beetle with blue, green or coppery reflections

Trypocopris vernalis:
  name:
    fr: Géotrupe printanier
    de: Frühlingsmistkäfer
  size: [12, 20]
  colours: [blue, black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: Its back is almost smooth and shines blue or violet. It walks sandy paths by day and buries the droppings of deer, sheep and rabbits for its young.
    fr: Son dos presque lisse brille de bleu ou de violet. Il parcourt de jour les chemins sableux et enterre pour ses larves des crottes de cerf, de mouton ou de lapin.
    es: Su dorso, casi liso, brilla en azul o violeta. Recorre de día los caminos arenosos y entierra excrementos de ciervo, oveja y conejo para sus crías.
    de: Sein fast glatter Rücken glänzt blau oder violett. Tagsüber läuft er über Sandwege und vergräbt für seine Brut den Kot von Rehen, Schafen und Kaninchen.
  mark:
    en: Round, glossy blue-black back with no grooves
    fr: Dos rond bleu-noir luisant, sans sillons
    es: Dorso redondo negro azulado brillante, sin surcos
    de: Runder, glänzend blauschwarzer Rücken ohne Rillen
  look: round smooth glossy blue-black dung beetle without clear grooves

Typhaeus typhoeus:
  regions: [europe, north-africa-middle-east]
  look: glossy black grooved dung beetle with three forward-pointing horns on its thorax
