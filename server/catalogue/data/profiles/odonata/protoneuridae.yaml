# Model-written. See docs/catalogue.md.
Protoneuridae:
  name:
    en: American threadtails
    fr: Protoneuridés
    es: Protonéuridos
    de: Protoneuriden
  phrase:
    en: a threadtail damselfly
    fr: une demoiselle filiforme
    es: un caballito del diablo de cola de hilo
    de: eine Fadenlibelle
  size: [29, 38]
  colours: [orange, black]
  regions: [eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Threadtails hover for ages just above shady streams and feed on tiny insects. Their bodies are so thin that you may see only a floating spot of orange. They lay their eggs in floating bits of wood and plants.
    fr: Ces demoiselles font longuement du surplace au ras des ruisseaux ombragés et mangent de minuscules insectes. Elles sont si fines qu'on ne voit parfois qu'un point orange. Elles pondent dans des bouts de bois et de plantes qui flottent.
    es: Estos caballitos pasan largo rato suspendidos sobre arroyos sombreados y comen insectos diminutos. Son tan finos que a veces solo ves un punto naranja. Ponen los huevos en trozos flotantes de madera y plantas.
    de: Diese Libellen schweben lange dicht über schattigen Bächen und fressen winzige Insekten. Sie sind so dünn, dass du oft nur einen orangen Punkt siehst. Ihre Eier legen sie in treibende Holz- und Pflanzenstückchen.
  look: thread-thin dark damselfly with an orange or red thorax, hovering over shaded water

Neoneura amelia:
  regions: [eastern-north-america, central-america]
  look: slim damselfly with bright orange-red head, thorax and abdomen base and dark rear

Protoneura cara:
  regions: [eastern-north-america, central-america]
  look: damselfly with orange-striped black thorax and an extremely thin pale-ringed abdomen
