# Model-written. See docs/catalogue.md.
Erebidae:
  name:
    en: Tiger moths, tussock moths and underwings
    fr: Érébidés
    es: Erébidos
    de: Bärenspinner, Trägspinner und Verwandte
  phrase:
    en: a tiger moth or one of its relatives
    fr: une écaille ou une de ses cousines
    es: una polilla tigre o una pariente suya
    de: ein Bärenspinner oder ein Verwandter
  size: [10, 290]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Many moths of this family have caterpillars with itchy hairs, or are poisonous to eat. Look without touching, and wash your hands if you did touch.
    fr: Dans cette famille, beaucoup de chenilles ont des poils qui démangent, et certaines espèces sont toxiques si on les avale. Regarde sans toucher, et lave-toi les mains en cas de contact.
    es: En esta familia, muchas orugas tienen pelos que dan picor y algunas especies son tóxicas si se comen. Mira sin tocar y lávate las manos si hubo contacto.
    de: In dieser Familie haben viele Raupen juckende Haare, und manche Arten sind beim Verschlucken giftig. Schau nur hin und wasch dir nach einer Berührung die Hände.
  behaviour:
    en: Most of these moths fly at night and come to lamps. Some look like bark or dead leaves, while others wear bright warning colours. Their caterpillars eat leaves, lichens or fungi. The adults have ears that can hear bats coming.
    fr: La plupart de ces papillons volent la nuit et viennent aux lampes. Certains imitent l'écorce ou les feuilles mortes, d'autres portent de vives couleurs d'alerte. Leurs chenilles mangent feuilles, lichens ou champignons. Les adultes ont des oreilles qui entendent venir les chauves-souris.
    es: Casi todas estas polillas vuelan de noche y acuden a las luces. Unas parecen corteza u hojas secas y otras lucen vivos colores de aviso. Sus orugas comen hojas, líquenes u hongos. Los adultos tienen oídos que oyen llegar a los murciélagos.
    de: Die meisten dieser Falter fliegen nachts und kommen ans Licht. Manche sehen aus wie Rinde oder welkes Laub, andere tragen grelle Warnfarben. Ihre Raupen fressen Blätter, Flechten oder Pilze. Die Falter können Fledermäuse kommen hören.
  look: moth with broad patterned triangular wings, either bark-coloured or boldly spotted and striped
  larvaLook: densely hairy or tufted caterpillar, or a long smooth twig-coloured one
