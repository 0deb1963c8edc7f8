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
  size: [15, 25]
  colours: [black]
  regions: [western-north-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: mild
  dangerNote:
    en: It may pinch if held, but has no venom. Let it run.
    fr: Il peut pincer si tu le tiens, mais n'a pas de venin. Laisse-le filer.
    es: Puede pellizcar si la sujetas, pero no tiene veneno. Déjala correr.
    de: Er kann kneifen, wenn du ihn hältst, ist aber ungiftig. Lass ihn laufen.
  behaviour:
    en: These lively tropical earwigs run over palms and banana plants and hide where the leaves join. They eat ripe fruit and many insects that harm crops.
    fr: Ces vifs perce-oreilles tropicaux courent sur les palmiers et les bananiers et se cachent à la base des feuilles. Ils mangent des fruits mûrs et bien des insectes nuisibles aux cultures.
    es: Estas vivaces tijeretas tropicales corren por palmeras y bananos y se esconden en la base de las hojas. Comen fruta madura y muchos insectos que dañan los cultivos.
    de: Diese flinken Tropenohrwürmer laufen über Palmen und Bananenstauden und verstecken sich in den Blattachseln. Sie fressen reifes Obst und viele Schädlinge.
  look: glossy jet-black earwig with a white band near each antenna tip

Chelisoches morio:
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: glossy jet-black earwig with a white band near its antenna tips
