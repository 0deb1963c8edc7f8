# Model-written. See docs/catalogue.md.
Megaloptera:
  name:
    en: Dobsonflies and alderflies
    fr: Mégaloptères
    es: Megalópteros
    de: Großflügler
  phrase:
    en: a dobsonfly or alderfly
    fr: un mégaloptère
    es: un megalóptero
    de: ein Großflügler
  size: [10, 80]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [streams, ponds]
  danger: caution
  dangerNote:
    en: The big kinds and their larvae can bite painfully, though without venom. Do not pick them up.
    fr: Les grandes espèces et leurs larves peuvent mordre douloureusement, mais sans venin. Ne les prends pas.
    es: Las especies grandes y sus larvas dan mordiscos dolorosos, aunque sin veneno. No las agarres.
    de: Die großen Arten und ihre Larven können schmerzhaft beißen, sind aber ungiftig. Heb sie nicht auf.
  behaviour:
    en: Their young hunt underwater for a year or more, then crawl ashore to change. The adults flutter clumsily near water, hardly eat and live only days.
    fr: Leurs larves chassent sous l'eau un an ou plus, puis gagnent la rive pour se transformer. Les adultes volettent près de l'eau, mangent à peine et ne vivent que quelques jours.
    es: Sus larvas cazan bajo el agua un año o más y luego salen a la orilla para transformarse. Los adultos revolotean torpes junto al agua, apenas comen y viven pocos días.
    de: Ihre Larven jagen ein Jahr oder länger im Wasser und verwandeln sich dann an Land. Die Erwachsenen flattern unbeholfen am Ufer, fressen kaum und leben nur Tage.
  look: large soft-bodied insect with long, heavily veined grey-brown wings
