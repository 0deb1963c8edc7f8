# Model-written. See docs/catalogue.md.
Schreckensteiniidae:
  name:
    en: Bristle-legged moths
    fr: Schreckensteiniidés
    es: Schreckensteínidos
    de: Schreckensteiniiden
  phrase:
    en: a bristle-legged moth
    fr: une teigne des ronces
    es: una polillita de las zarzas
    de: eine kleine Brombeermotte
  size: [10, 12]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: These tiny moths sit with their bristly back legs held up in the air. Their caterpillars scrape the leaves of brambles and raspberries, then spin a net-like cocoon.
    fr: Ces minuscules papillons se posent en levant leurs pattes arrière hérissées. Leurs chenilles rongent les feuilles des ronces et des framboisiers, puis filent un cocon en résille.
    es: Estas polillas diminutas se posan con sus espinosas patas traseras en alto. Sus orugas raspan hojas de zarzas y frambuesos y luego tejen un capullo de malla.
    de: Diese winzigen Motten strecken im Sitzen ihre borstigen Hinterbeine in die Luft. Ihre Raupen schaben an Brombeer- und Himbeerblättern und spinnen dann einen Netzkokon.
  look: tiny narrow bronze moth with dark streaks, resting with spiny hind legs raised

Schreckensteinia festaliella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny narrow bronze moth with dark streaks and raised spiny hind legs
