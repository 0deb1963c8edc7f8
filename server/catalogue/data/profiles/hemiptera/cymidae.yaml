# Model-written. See docs/catalogue.md.
Cymidae:
  name:
    en: Sedge bugs
    fr: Cymidés
    es: Címidos
    de: Cymiden
  phrase:
    en: a sedge bug
    fr: une punaise des laîches
    es: una chinche de los juncos
    de: eine Seggenwanze
  size: [3, 5]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: These bugs suck the seeds of sedges and rushes in damp meadows. They look so much like the seeds that they are hard to spot.
    fr: Ces punaises sucent les graines des laîches et des joncs dans les prés humides. Elles ressemblent tant à ces graines qu'on a du mal à les voir.
    es: Estas chinches chupan semillas de juncos y plantas parecidas en prados húmedos. Se parecen tanto a las semillas que cuesta verlas.
    de: Diese Wanzen saugen auf feuchten Wiesen an den Samen von Seggen und Binsen. Sie sehen den Samen so ähnlich, dass man sie kaum entdeckt.
  look: tiny pitted straw-coloured oval bug on a sedge head

Cymus glandicolor:
  regions: [europe, northern-asia]

Cymus melanocephalus:
  regions: [europe, north-africa-middle-east]
  look: tiny pitted yellow-brown seed bug with darker head and teardrop shape
