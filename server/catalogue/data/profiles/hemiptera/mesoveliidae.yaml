# Model-written. See docs/catalogue.md.
Mesoveliidae:
  name:
    en: Water treaders
    fr: Mésovéliidés
    es: Mesovélidos
    de: Hüftwasserläufer
  phrase:
    en: a water treader
    fr: une punaise marcheuse d'eau
    es: una chinche caminadora de agua
    de: ein Hüftwasserläufer
  size: [2.5, 4]
  colours: [green, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Water treaders scamper across duckweed and lily pads, and can run on open water too. They feed on tiny animals stuck at the surface.
    fr: Ces punaises trottent sur les lentilles d'eau et les nénuphars, et savent aussi courir sur l'eau. Elles mangent de minuscules animaux pris à la surface.
    es: Estas chinches corretean sobre lentejas de agua y nenúfares, y también saben correr sobre el agua. Comen animalitos atrapados en la superficie.
    de: Hüftwasserläufer huschen über Wasserlinsen und Seerosenblätter und können auch auf offenem Wasser rennen. Sie fressen winzige Tiere, die an der Oberfläche festhängen.
  look: tiny slender greenish bug on floating pond leaves

Mesovelia mulsanti:
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: tiny slender yellow-green water bug with long legs, often wingless
