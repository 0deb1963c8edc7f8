# Model-written. See docs/catalogue.md.
Ephemeridae:
  name:
    en: Burrowing mayflies
    fr: Éphéméridés
    es: Efeméridos
    de: Große Eintagsfliegen
  phrase:
    en: a burrowing mayfly
    fr: un grand éphémère
    es: una efímera excavadora
    de: eine große Eintagsfliege
  size: [12, 32]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe]
  danger: harmless
  behaviour:
    en: The young dig tunnels in the beds of rivers and lakes. Adults hatch in crowds and dance up and down in the evening air.
    fr: Les larves creusent des tunnels au fond des rivières et des lacs. Les adultes sortent en foule et dansent dans l'air du soir.
    es: Las crías excavan túneles en el fondo de ríos y lagos. Los adultos salen en multitud y bailan en el aire al atardecer.
    de: Die Larven graben Gänge im Grund von Flüssen und Seen. Die Erwachsenen schlüpfen in Scharen und tanzen abends auf und ab.
  look: large cream or yellow-brown mayfly with upright wings and very long tails
