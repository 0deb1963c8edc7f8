# Model-written. See docs/catalogue.md.
Rhyparochromidae:
  name:
    en: Dirt-coloured seed bugs
    fr: Rhyparochromidés
    es: Riparocrómidos
    de: Rhyparochromiden
  phrase:
    en: a ground bug
    fr: une punaise des graines
    es: una chinche de las semillas
    de: eine Bodenwanze
  size: [3, 12]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These earth-coloured bugs mostly scurry among dead leaves looking for fallen seeds. Some carry a seed off on the tip of their beak to drink it in peace.
    fr: Ces punaises couleur de terre courent surtout parmi les feuilles mortes à la recherche de graines. Certaines en emportent une au bout de leur rostre pour la boire tranquillement.
    es: Estas chinches de color tierra suelen correr entre la hojarasca buscando semillas caídas. Algunas se llevan una en la punta del pico para sorberla en paz.
    de: Diese erdfarbenen Wanzen suchen meist im Laub nach herabgefallenen Samen. Manche tragen einen Samen an der Rüsselspitze fort, um ihn in Ruhe auszusaugen.
  look: small oblong brown and black ground bug with thickened front thighs
