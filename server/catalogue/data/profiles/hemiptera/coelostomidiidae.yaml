# Model-written. See docs/catalogue.md.
Coelostomidiidae:
  name:
    en: Giant southern scales
    fr: Cœlostomidiidés
    es: Celostomídidos
    de: Coelostomidiiden
  phrase:
    en: a giant scale insect
    fr: une cochenille géante
    es: una cochinilla gigante
    de: eine Riesenschildlaus
  size: [4, 20]
  colours: [red, orange]
  regions: [new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These New Zealand insects grow up inside waxy cases on bark or roots, sucking sap. Females are plump and wingless, while the small males can fly.
    fr: Ces insectes de Nouvelle-Zélande grandissent dans une coque de cire, sur l'écorce ou les racines, en suçant la sève. Les femelles sont dodues et sans ailes, mais les petits mâles volent.
    es: Estos insectos de Nueva Zelanda crecen chupando savia dentro de cápsulas de cera, en la corteza o las raíces. Las hembras son gorditas y sin alas, pero los pequeños machos vuelan.
    de: Diese Insekten aus Neuseeland wachsen in Wachskapseln an Rinde oder Wurzeln heran und saugen Saft. Die Weibchen sind dick und flügellos, die kleinen Männchen können fliegen.
  look: plump segmented pinkish-red wingless insect dusted with wax

Coelostomidia zealandica:
  regions: [new-zealand-pacific]
  look: large soft pinkish-red oval scale insect, males with smoky purple wings
