# Model-written. See docs/catalogue.md.
Chelisochidae:
  name:
    en: Black earwigs
    fr: Chélisochidés
    es: Quelisóquidos
    de: Chelisochiden
  phrase:
    en: a black earwig
    fr: un perce-oreille noir
    es: una tijereta negra
    de: ein schwarzer Ohrwurm
  size: [14, 25]
  colours: [black]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It may pinch if held, but has no venom. Let it run.
    fr: Il peut pincer si tu le tiens, mais n'a pas de venin. Laisse-le filer.
    es: Puede pellizcar si la sujetas, pero no tiene veneno. Déjala correr.
    de: Er kann kneifen, wenn du ihn hältst, ist aber ungiftig. Lass ihn laufen.
  behaviour:
    en: These lively tropical earwigs climb over palms and banana plants. They help growers by eating insect pests.
    fr: Ces vifs perce-oreilles tropicaux grimpent sur les palmiers et les bananiers. Ils aident les cultivateurs en mangeant des ravageurs.
    es: Estas ágiles tijeretas tropicales trepan por palmeras y bananos. Ayudan a los agricultores comiendo plagas.
    de: Diese lebhaften tropischen Ohrwürmer klettern auf Palmen und Bananenstauden. Sie helfen den Bauern, indem sie Schädlinge fressen.
  look: glossy jet-black earwig with a pale band near each antenna tip
