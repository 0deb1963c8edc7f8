# Model-written. See docs/catalogue.md.
Hybotidae:
  name:
    en: Hybotid dance flies
    fr: Hybotidés
    es: Hibótidos
    de: Buckeltanzfliegen
  phrase:
    en: a hybotid fly
    fr: un hybotidé
    es: un hibótido
    de: eine Buckeltanzfliege
  size: [2, 6]
  colours: [black]
  regions: [europe]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: These tiny hunters catch even tinier insects on leaves and tree trunks. They grip their prey with thick, spiny legs. Some would rather sprint than fly.
    fr: Ces chasseurs minuscules attrapent des insectes plus petits encore sur les feuilles et les troncs. Ils serrent leur proie entre leurs grosses pattes épineuses. Certains préfèrent courir que voler.
    es: Estos cazadores diminutos atrapan insectos aún menores en hojas y troncos. Sujetan la presa con sus patas gruesas y espinosas. Algunos prefieren correr a volar.
    de: Diese winzigen Jäger fangen auf Blättern und Stämmen noch winzigere Insekten. Sie halten die Beute mit dicken, dornigen Beinen fest. Manche rennen lieber, als zu fliegen.
  look: tiny dark humpbacked fly with a round head and thickened spiny legs

Hybos culiciformis:
  regions: [europe]
  look: small black humpbacked fly with red eyes and thick spiny hind legs

Tachypeza nubila:
  regions: [europe]
