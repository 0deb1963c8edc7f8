# Model-written. See docs/catalogue.md.
Timematidae:
  name:
    en: Timemas
    fr: Timématidés
    es: Timemátidos
    de: Timematiden
  phrase:
    en: a timema
    fr: un phasme timéma
    es: un insecto palo timema
    de: eine Timema-Gespenstschrecke
  size: [12, 25]
  colours: [green, brown]
  regions: [western-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: These short, wingless stick insects eat leaves in the hills of western North America and match their plant's colour. A male may ride on a female's back for days.
    fr: Ces phasmes courts et sans ailes broutent dans les collines de l'ouest américain, de la même couleur que leur plante. Un mâle peut rester des jours sur le dos d'une femelle.
    es: Estos insectos palo, cortos y sin alas, comen hojas en las colinas del oeste de Norteamérica y tienen el color de su planta. El macho puede pasar días sobre la hembra.
    de: Diese kurzen, flügellosen Gespenstschrecken fressen Laub in den Hügeln des westlichen Nordamerikas und sind gefärbt wie ihre Pflanze. Ein Männchen reitet oft tagelang auf einem Weibchen.
  look: short, stout, wingless green insect with long antennae and tail claspers

Timema californicum:
  regions: [western-north-america]
  look: small stubby wingless green stick insect with long antennae and short legs
