# Model-written. See docs/catalogue.md.
Macromiidae:
  name:
    en: Cruisers
    fr: Macromies
    es: Macrómidos
    de: Flussherrscher
  phrase:
    en: a cruiser dragonfly
    fr: une macromie
    es: una libélula patrullera
    de: ein Flussherrscher
  size: [55, 92]
  colours: [black, yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It has no sting, but its jaws can pinch if you catch it. Let it fly.
    fr: Elle n'a pas de dard, mais ses mâchoires pincent si tu l'attrapes. Laisse-la voler.
    es: No tiene aguijón, pero sus mandíbulas pellizcan si la atrapas. Déjala volar.
    de: Einen Stachel hat diese Libelle nicht, aber sie kneift, wenn du sie fängst. Lass sie fliegen.
  behaviour:
    en: They race along rivers, lake shores and even roads, catching insects as they go. To rest, they hang from a branch. Their long-legged young look like underwater spiders.
    fr: Elles filent le long des rivières, des lacs et même des routes en happant des insectes. Pour se reposer, elles se suspendent à une branche. Leurs larves à longues pattes ressemblent à des araignées.
    es: Recorren a toda velocidad ríos, lagos y hasta caminos, cazando insectos. Para descansar se cuelgan de una rama. Sus crías, de patas largas, parecen arañas acuáticas.
    de: Sie rasen Flüsse, Seeufer und sogar Straßen entlang und fangen dabei Insekten. Zum Ruhen hängen sie sich an einen Ast. Ihre langbeinigen Larven sehen aus wie Unterwasserspinnen.
  look: large long-legged dark dragonfly with green eyes and one pale stripe on the thorax
