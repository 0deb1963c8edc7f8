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
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: Female soft scales settle on a plant and suck its sap, looking more like bumps than insects. Ants visit them for the sweet drops they give off.
    fr: Les femelles se fixent sur une plante pour en sucer la sève et ressemblent plus à des bosses qu'à des insectes. Les fourmis viennent lécher leurs gouttes sucrées.
    es: Las hembras se fijan a una planta para chupar savia y parecen más bultitos que insectos. Las hormigas las visitan por las gotas dulces que sueltan.
    de: Die Weibchen setzen sich an einer Pflanze fest, saugen Saft und sehen eher wie Pocken aus als wie Insekten. Ameisen holen sich ihre süßen Tropfen.
  look: waxy or shiny legless-looking bumps stuck to a stem or leaf

Ceroplastes sinensis:
  rarity: 2

Coccus hesperidum:
  name:
    en: Brown Soft Scale
    fr: Cochenille plate
  size: [2, 5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, gardens, orchards]
  rarity: 2
  behaviour:
    en: The females sit like flat freckles along the leaf veins of lemon trees, bay and house plants. Sticky leaves and window sills give them away.
    fr: Les femelles forment des taches plates le long des nervures des citronniers, des lauriers et des plantes d'intérieur. Des feuilles collantes les trahissent.
    es: Las hembras parecen pecas planas junto a los nervios de limoneros, laureles y plantas de interior. Las hojas pegajosas las delatan.
    de: Die Weibchen sitzen wie flache Sommersprossen an den Blattadern von Zitrone, Lorbeer und Zimmerpflanzen. Klebrige Blätter verraten sie.
  look: flat oval yellow-brown speckled scales stuck along the midrib of a leaf

Cryptes baccatus:
  regions: [australia]

Pulvinariella mesembryanthemi:
  look: oval green to brown scale insect perched on a cottony white egg sac
