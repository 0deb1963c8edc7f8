# Model-written. See docs/catalogue.md.
Curculionidae:
  name:
    en: Weevils
    fr: Charançons
    es: Gorgojos
    de: Rüsselkäfer
  phrase:
    en: a weevil
    fr: un charançon
    es: un gorgojo
    de: ein Rüsselkäfer
  size: [1.5, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Weevils eat plants, and most have their tiny jaws at the tip of a snout. Their legless grubs live in seeds, stems, wood or soil. Many drop off a leaf and play dead when disturbed.
    fr: Les charançons mangent des plantes, et la plupart ont leurs petites mâchoires au bout d'un museau. Leurs larves sans pattes vivent dans les graines, les tiges, le bois ou le sol. Dérangés, beaucoup se laissent tomber et font le mort.
    es: Los gorgojos comen plantas, y casi todos tienen las mandíbulas en la punta de un hocico. Sus larvas sin patas viven en semillas, tallos, madera o tierra. Muchos se dejan caer y se hacen los muertos.
    de: Rüsselkäfer fressen Pflanzen, und bei den meisten sitzen die Kiefer an der Spitze eines Rüssels. Die beinlosen Larven leben in Samen, Stängeln, Holz oder Erde. Viele lassen sich bei Störung fallen und stellen sich tot.
  look: hard-bodied beetle with a snout and elbowed, clubbed antennae
