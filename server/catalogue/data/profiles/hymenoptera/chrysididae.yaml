# Model-written. See docs/catalogue.md.
Chrysididae:
  name:
    en: Cuckoo wasps
    fr: Guêpes-coucous
    es: Avispas cuco
    de: Goldwespen
  phrase:
    en: a cuckoo wasp
    fr: une guêpe-coucou
    es: una avispa cuco
    de: eine Goldwespe
  size: [3, 18]
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, sandy-ground, dead-wood]
  danger: mild
  dangerNote:
    en: At most it gives a tiny prick if held. Some shiny green bees and wasps do sting, so just watch.
    fr: Elle pique tout au plus très légèrement si on la tient. Certaines abeilles et guêpes vert brillant piquent vraiment, alors regarde seulement.
    es: Como mucho da un pinchacito si la sujetas. Algunas abejas y avispas de color verde brillante sí pican, así que solo mira.
    de: Sie pikst höchstens ganz leicht, wenn man sie festhält. Manche grün glänzenden Bienen und Wespen stechen aber richtig, also schau nur zu.
  behaviour:
    en: Sparkling like jewels, they run over sunny walls and dead wood. They slip their eggs into the nests of other wasps or bees. If caught by the owner, they roll up into an armoured ball.
    fr: Étincelantes comme des bijoux, elles courent sur les murs et le bois mort au soleil. Elles glissent leurs œufs dans les nids d'autres guêpes ou d'abeilles. Surprises par la propriétaire, elles se roulent en boule dans leur armure.
    es: Relucientes como joyas, corren por muros y madera muerta al sol. Cuelan sus huevos en nidos de otras avispas o de abejas. Si la dueña las sorprende, se hacen una bola acorazada.
    de: Funkelnd wie Edelsteine laufen sie über sonnige Mauern und totes Holz. Sie schmuggeln ihre Eier in die Nester anderer Wespen oder Bienen. Werden sie erwischt, rollen sie sich zu einer gepanzerten Kugel ein.
  look: small brilliantly metallic green, blue or red wasp with a pitted armoured body

Chrysis angolensis:
  size: [7, 12]
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: mild
  behaviour:
    en: This living jewel hangs around the mud nests of mud dauber wasps. She lays an egg inside, and her larva eats the stored spiders. Hidden in nests stuck to ships, her kind has travelled around the world.
    fr: Ce bijou vivant rôde près des nids de boue des guêpes maçonnes. La femelle y pond un œuf, et sa larve mange les araignées en réserve. Cachée dans des nids collés aux bateaux, l'espèce a fait le tour du monde.
    es: Esta joya viviente ronda los nidos de las avispas del barro. Pone un huevo dentro y su larva se come las arañas almacenadas. Oculta en nidos pegados a los barcos, la especie ha dado la vuelta al mundo.
    de: Dieser lebende Edelstein treibt sich an den Lehmnestern von Mörtelwespen herum. Das Weibchen legt ein Ei hinein, und die Larve frisst die eingelagerten Spinnen. In Nestern an Schiffen ist die Art um die Welt gereist.
  mark:
    en: Pitted, shiny blue-green body with no red
    fr: Corps bleu-vert brillant criblé de creux, sans rouge
    es: Cuerpo verde azulado brillante con hoyitos, sin rojo
    de: Narbiger, blaugrün glänzender Körper ohne Rot
  look: deeply pitted metallic green-blue wasp with dusky wings and a toothed abdomen tip

Chrysis fulgida:
  regions: [europe, northern-asia]
  look: metallic cuckoo wasp with blue-green thorax and abdomen base and crimson rear

Hedychrum rutilans:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout metallic cuckoo wasp with coppery red back and abdomen and green-blue sides

Pseudomalus auratus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny rounded cuckoo wasp with metallic blue-green thorax and gleaming red abdomen

Stilbum cyanurum:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: large coarsely pitted metallic green cuckoo wasp with violet-blue toothed tail

Trichrysis cyanea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small slim cuckoo wasp, entirely metallic blue and green
