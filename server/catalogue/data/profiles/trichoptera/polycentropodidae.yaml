# Model-written. See docs/catalogue.md.
Polycentropodidae:
  name:
    en: Trumpet-net caddisflies
    fr: Polycentropodidés
    es: Policentropódidos
    de: Polycentropodiden
  phrase:
    en: a trumpet-net caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [6, 10]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: In gently flowing water, the larvae spin silk nets shaped like trumpets. Each waits at the narrow end, like an underwater spider, for tiny animals to drift in.
    fr: Dans les eaux lentes, les larves tissent des filets de soie en trompette. Chacune attend au fond, comme une araignée aquatique, que le courant lui apporte de petites proies.
    es: En aguas de corriente suave, las larvas tejen redes de seda con forma de trompeta. Cada una espera al fondo, como una araña acuática, a que entren animalitos.
    de: In sanft fließendem Wasser spinnen die Larven trompetenförmige Netze. Jede wartet wie eine Unterwasserspinne am engen Ende, bis winzige Tiere hineintreiben.
  look: small brown caddisfly with two pale spots on each wing

Neureclipsis bimaculata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small brown caddisfly with two pale yellowish spots on each wing
