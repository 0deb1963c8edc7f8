# Model-written. See docs/catalogue.md.
Synlestidae:
  name:
    en: Malachites and Needles
    fr: Synlestidés
    es: Sinléstidos
    de: Synlestiden
  phrase:
    en: a malachite or needle damselfly
    fr: une demoiselle métallique
    es: un caballito metálico
    de: eine metallische Kleinlibelle
  size: [38, 68]
  colours: [green, brown]
  regions: [sub-saharan-africa, australia]
  danger: harmless
  behaviour:
    en: Gleaming like metal, they hang from plants over cool streams, usually with open wings. They stay still for long spells, then flutter out to seize a small insect.
    fr: Brillantes comme du métal, elles se suspendent au-dessus des ruisseaux frais, souvent ailes ouvertes. Elles restent longtemps immobiles, puis s'envolent pour saisir un petit insecte.
    es: Brillantes como el metal, cuelgan sobre arroyos frescos, casi siempre con las alas abiertas. Pasan mucho rato quietos y de pronto salen a atrapar un insecto.
    de: Metallisch glänzend hängen sie über kühlen Bächen, meist mit offenen Flügeln. Lange halten sie still, dann flattern sie los und packen ein kleines Insekt.
  look: long metallic green or bronze damselfly hanging over a stream with wings spread
