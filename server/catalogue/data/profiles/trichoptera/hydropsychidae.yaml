# Model-written. See docs/catalogue.md.
Hydropsychidae:
  name:
    en: Net-spinning caddisflies
    fr: Hydropsychidés
    es: Hidropsíquidos
    de: Wassergeistchen
  phrase:
    en: a net-spinning caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [4, 18]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: 'The larvae go fishing: they weave tiny silk nets between river stones and eat what the current brings. On summer nights, the adults can swarm round riverside lamps.'
    fr: 'Les larves pêchent : elles tissent de petits filets de soie entre les pierres et mangent ce qu''apporte le courant. Les nuits d''été, les adultes tournent en foule autour des lampes.'
    es: 'Las larvas pescan: tejen pequeñas redes de seda entre las piedras del río y comen lo que trae la corriente. En las noches de verano, los adultos se agolpan en las luces.'
    de: 'Die Larven gehen fischen: Sie weben winzige Seidennetze zwischen Flusssteinen und fressen, was die Strömung bringt. In Sommernächten umschwärmen die Erwachsenen die Uferlampen.'
  look: caddisfly with tan or boldly patterned wings and long thin antennae

Macrostemum zebratum:
  regions: [eastern-north-america]

Potamyia flava:
  regions: [eastern-north-america]
  look: small plain straw-yellow caddisfly with long thin antennae and dark eyes

Smicridea fasciatella:
  regions: [western-north-america, eastern-north-america, central-america]
