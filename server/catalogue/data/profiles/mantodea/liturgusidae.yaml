# Model-written. See docs/catalogue.md.
Liturgusidae:
  name:
    en: Lichen mantises
    fr: Liturgusidés
    es: Liturgúsidos
    de: Liturgusiden
  phrase:
    en: a lichen mantis
    fr: une mante des écorces
    es: una mantis de corteza
    de: eine Rindenmantis
  size: [19, 35]
  colours: [brown, grey, green]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: These flat mantises chase insects over tree trunks. If they spot you, they whisk round to the far side like a squirrel.
    fr: Ces mantes aplaties poursuivent les insectes sur les troncs. Si elles te voient, elles filent de l'autre côté comme un écureuil.
    es: Estas mantis aplanadas persiguen insectos por los troncos. Si te ven, corren al otro lado como una ardilla.
    de: Diese flachen Fangschrecken jagen Insekten auf Baumstämmen. Entdecken sie dich, huschen sie wie ein Eichhörnchen auf die Rückseite.
  look: flat mottled long-legged mantis facing downward on a tree trunk
