# Model-written. See docs/catalogue.md.
Tettigoniidae:
  name:
    en: Bush-crickets and Katydids
    fr: Sauterelles
    es: Esperanzas y grillos de matorral
    de: Laubheuschrecken
  phrase:
    en: a bush-cricket or katydid
    fr: une sauterelle
    es: un saltamontes de antenas largas
    de: eine Laubheuschrecke
  size: [10, 105]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It may nip if you hold it, so just watch. The female's 'sword' is for laying eggs and cannot sting.
    fr: Elle peut mordre si tu la tiens, alors observe-la seulement. Le « sabre » de la femelle sert à pondre et ne pique pas.
    es: Puede morder si lo sujetas, así que solo míralo. La «espada» de la hembra sirve para poner huevos y no pica.
    de: Sie kann zwicken, wenn du sie festhältst, also schau nur zu. Der „Säbel“ des Weibchens dient zum Eierlegen und sticht nicht.
  behaviour:
    en: Hidden in grass, bushes and trees, they eat plants, and many hunt insects too. Males sing by rubbing their wings together. They listen with ears just below their front knees.
    fr: Cachées dans l'herbe, les buissons et les arbres, elles mangent des plantes et souvent des insectes. Les mâles chantent en frottant leurs ailes. Leurs oreilles sont juste sous les genoux avant.
    es: Ocultos en hierbas, arbustos y árboles, comen plantas y muchos también cazan insectos. Los machos cantan frotando las alas. Tienen los oídos justo bajo las rodillas delanteras.
    de: Versteckt in Gras, Büschen und Bäumen fressen sie Pflanzen, viele auch Insekten. Die Männchen singen, indem sie die Flügel aneinanderreiben. Ihre Ohren sitzen unter den Vorderknien.
  look: green or brown grasshopper-like insect with thread-like antennae longer than its body
  larvaLook: tiny wingless long-legged hopper with very long, often banded antennae
