# Model-written. See docs/catalogue.md.
Coccidae:
  name:
    en: Soft scales
    fr: Cochenilles à carapace
    es: Escamas blandas
    de: Napfschildläuse
  phrase:
    en: a scale insect
    fr: une cochenille
    es: una cochinilla
    de: eine Schildlaus
  size: [2, 7]
  colours: [white, brown]
  regions: [western-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Female soft scales settle on a plant and suck its sap, looking more like bumps than insects. Ants visit them for the sweet drops they give off.
    fr: Les femelles se fixent sur une plante pour en sucer la sève et ressemblent plus à des bosses qu'à des insectes. Les fourmis viennent lécher leurs gouttes sucrées.
    es: Las hembras se fijan a una planta para chupar savia y parecen más bultitos que insectos. Las hormigas las visitan por las gotas dulces que sueltan.
    de: Die Weibchen setzen sich an einer Pflanze fest, saugen Saft und sehen eher wie Pocken aus als wie Insekten. Ameisen holen sich ihre süßen Tropfen.
  look: waxy or shiny legless-looking bumps stuck to a stem or leaf

Pulvinariella mesembryanthemi:
  look: oval green to brown scale insect perched on a cottony white egg sac
