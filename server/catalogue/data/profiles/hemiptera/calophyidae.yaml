# Model-written. See docs/catalogue.md.
Calophyidae:
  name:
    en: Calophyid psyllids
    fr: Calophyidés
    es: Calófidos
    de: Calophyiden
  phrase:
    en: a jumping plant louse
    fr: un psylle
    es: un psílido
    de: ein Blattfloh
  size: [1, 3]
  colours: []
  regions: [western-north-america, central-america, south-america, europe, sub-saharan-africa, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These tiny jumpers suck sap from sumacs and pepper trees. The young hardly move, and some sit in a little pit that the leaf grows around them.
    fr: Ces minuscules sauteurs sucent la sève des sumacs et des faux-poivriers. Les larves bougent à peine, et certaines logent dans un petit creux que la feuille forme autour d'elles.
    es: Estos saltadores diminutos chupan la savia de zumaques y falsos pimenteros. Las crías casi no se mueven, y algunas viven en un hoyito que la hoja forma a su alrededor.
    de: Diese winzigen Springer saugen an Sumach und Pfefferbäumen. Die Larven bewegen sich kaum, und manche sitzen in einer kleinen Grube, die das Blatt um sie bildet.
  look: tiny clear-winged jumping plant louse, or pits dotting a leaflet

Calophya californica:
  regions: [western-north-america]

Calophya schini:
  regions: [western-north-america, central-america, south-america, europe, sub-saharan-africa, new-zealand-pacific]
  look: tiny yellow-green jumping plant louse with clear roof-like wings
