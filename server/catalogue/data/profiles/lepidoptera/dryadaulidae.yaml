# Model-written. See docs/catalogue.md.
Dryadaulidae:
  name:
    en: Dancing moths
    fr: Dryadaulidés
    es: Driadáulidos
    de: Dryadauliden
  phrase:
    en: a dancing moth
    fr: un petit papillon dryadaulidé
    es: una pequeña polilla driadáulida
    de: ein Kleinfalter aus der Familie der Dryadauliden
  size: [7, 11]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: These tiny moths are easy to miss among dead leaves, where their caterpillars live. They sometimes turn up on walls near lamps. The best known kind runs in little circles after landing, as if it were dancing.
    fr: Ces minuscules papillons passent inaperçus parmi les feuilles mortes, où vivent leurs chenilles. On les trouve parfois sur les murs près des lampes. L'espèce la plus connue tourne en petits cercles après s'être posée, comme si elle dansait.
    es: Estas polillas diminutas pasan inadvertidas entre las hojas muertas, donde viven sus orugas. A veces aparecen en paredes junto a las luces. La especie más conocida corre en pequeños círculos al posarse, como si bailara.
    de: Diese winzigen Falter übersieht man leicht zwischen totem Laub, wo ihre Raupen leben. Manchmal sitzen sie an Wänden neben Lampen. Die bekannteste Art läuft nach der Landung in kleinen Kreisen, als würde sie tanzen.
  look: tiny cream moth with brown and ochre patches and a tufted head

Dryadaula terpsichorella:
  regions: [western-north-america, new-zealand-pacific]
  look: tiny cream moth with slanting tan and blackish markings
