# Model-written. See docs/catalogue.md.
Hydropsychidae:
  name:
    en: Net-spinning caddisflies
    fr: Hydropsychidés
    es: Hidropsíquidos
    de: Wassergeistchen
  phrase:
    en: a net-spinning caddisfly
    fr: un hydropsyché
    es: una frigánea tejedora
    de: ein Wassergeistchen
  size: [4, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: The larvae weave tiny fishing nets between river stones and eat what the current brings. Adults may swarm round riverside lamps.
    fr: Les larves tissent de minuscules filets entre les pierres des rivières et mangent ce qu'apporte le courant. Les adultes tournent parfois en nuées autour des lampes.
    es: Las larvas tejen pequeñas redes entre las piedras del río y comen lo que trae la corriente. Los adultos pueden formar nubes junto a las lámparas.
    de: Die Larven weben winzige Fangnetze zwischen Flusssteinen und fressen, was die Strömung bringt. Die Erwachsenen umschwärmen manchmal Lampen am Ufer.
  look: caddisfly with tent-like plain or boldly patterned wings and long thin antennae
