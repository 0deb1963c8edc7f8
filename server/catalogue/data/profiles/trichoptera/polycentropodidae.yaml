# Model-written. See docs/catalogue.md.
Polycentropodidae:
  name:
    en: Trumpet-net caddisflies
    fr: Polycentropodidés
    es: Policentropódidos
    de: Polycentropodiden
  phrase:
    en: a trumpet-net caddisfly
    fr: une phrygane à filet
    es: una frigánea de red en embudo
    de: eine netzbauende Köcherfliege
  size: [6, 11]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: Their larvae spin silk traps in gently flowing water, some shaped like trumpets. They wait inside for tiny animals, like underwater spiders.
    fr: Leurs larves tissent dans l'eau lente des pièges de soie, parfois en forme de trompette. Elles y attendent de petites proies, comme des araignées aquatiques.
    es: Sus larvas tejen trampas de seda en aguas lentas, algunas con forma de trompeta. Dentro esperan a sus presas, como arañas submarinas.
    de: Ihre Larven spinnen in sanfter Strömung Seidenfallen, manche in Trompetenform. Darin warten sie wie Unterwasserspinnen auf winzige Tiere.
  look: small brown caddisfly with rounded wings bearing two pale spots
