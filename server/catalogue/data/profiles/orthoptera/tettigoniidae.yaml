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

Acanthoplus:
  phrase:
    en: an armoured cricket
    fr: une sauterelle cuirassée
    es: un grillo acorazado
    de: eine Panzerschrecke
  size: [35, 50]
  regions: [sub-saharan-africa]
  danger: caution
  dangerNote:
    en: It can bite hard and squirt a bitter liquid. Do not touch it, and wash if it splashes you.
    fr: Elle peut mordre fort et projeter un liquide âcre. Ne la touche pas, et lave-toi si elle t'éclabousse.
    es: Puede morder fuerte y lanzar un líquido amargo. No lo toques y lávate si te salpica.
    de: Sie kann fest beißen und eine bittere Flüssigkeit verspritzen. Fass sie nicht an und wasch Spritzer ab.

Copiphora:
  phrase:
    en: a horned katydid
    fr: une sauterelle à corne
    es: una esperanza con cuerno
    de: eine gehörnte Laubheuschrecke
  size: [35, 60]
  regions: [central-america]
  danger: caution
  dangerNote:
    en: Its powerful jaws can bite painfully. Do not pick it up, and wash any bite.
    fr: Ses puissantes mâchoires mordent douloureusement. Ne la prends pas et lave toute morsure.
    es: Sus potentes mandíbulas dan mordiscos dolorosos. No la agarres y lava cualquier mordedura.
    de: Ihre kräftigen Kiefer können schmerzhaft beißen. Heb sie nicht auf und wasch einen Biss aus.

Decticus:
  phrase:
    en: a wart-biter
    fr: un dectique
    es: un grillo de matorral
    de: ein Warzenbeißer
  size: [24, 44]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: Its strong jaws can give a painful bite if you hold it. It has no venom, so just wash the spot.
    fr: 'Ses fortes mâchoires peuvent mordre douloureusement si tu le tiens. Il n''a pas de venin : lave simplement l''endroit.'
    es: 'Sus fuertes mandíbulas dan un mordisco doloroso si lo sujetas. No tiene veneno: basta con lavar la zona.'
    de: Seine starken Kiefer können schmerzhaft beißen, wenn du ihn hältst. Er ist ungiftig, wasch die Stelle einfach.

Neobarrettia:
  phrase:
    en: a predatory katydid
    fr: une sauterelle prédatrice
    es: una esperanza depredadora
    de: eine räuberische Laubheuschrecke
  size: [34, 52]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: caution
  dangerNote:
    en: It defends itself with a painful bite that can bleed. Keep your fingers away, and wash any bite.
    fr: Elle se défend par une morsure douloureuse qui peut saigner. Éloigne tes doigts et lave toute morsure.
    es: Se defiende con un mordisco doloroso que puede sangrar. Aleja los dedos y lava cualquier mordedura.
    de: Sie wehrt sich mit einem schmerzhaften Biss, der bluten kann. Halte die Finger fern und wasch einen Biss aus.

Saga:
  phrase:
    en: a predatory bush-cricket
    fr: une magicienne
    es: un grillo depredador
    de: eine Sägeschrecke
  size: [55, 105]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: This big hunter has no venom, but its bite hurts and its legs are spiny. Do not pick it up.
    fr: Cette grande chasseuse n'a pas de venin, mais sa morsure fait mal et ses pattes sont épineuses. Ne la prends pas.
    es: Este gran cazador no tiene veneno, pero su mordedura duele y sus patas pinchan. No lo agarres.
    de: Diese große Jägerin ist ungiftig, aber ihr Biss tut weh und ihre Beine sind dornig. Heb sie nicht auf.
