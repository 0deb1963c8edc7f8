# Model-written. See docs/catalogue.md.
Trichopsocidae:
  name:
    en: Lash-faced barklice
    fr: Trichopsocidés
    es: Tricopsócidos
    de: Trichopsociden
  phrase:
    en: a lash-faced barklouse
    fr: un psoque trichopsocidé
    es: un psoco tricopsócido
    de: eine Trichopsociden-Staublaus
  size: [2, 3]
  colours: [yellow]
  regions: [western-north-america, europe, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These pale barklice feed on the fungi on evergreen leaves. They have travelled the world on garden and greenhouse plants.
    fr: Ces psoques pâles mangent les champignons des feuilles persistantes. Ils ont fait le tour du monde sur des plantes de jardin et de serre.
    es: Estos pálidos psocos comen hongos de las hojas perennes. Han viajado por el mundo en plantas de jardín y de invernadero.
    de: Diese blassen Staubläuse fressen Pilze auf immergrünen Blättern. Mit Garten- und Gewächshauspflanzen sind sie um die Welt gereist.
  look: minute pale yellow barklouse with clear finely fringed wings
