# Model-written. See docs/catalogue.md.
Tettigoniidae:
  name:
    en: Bush-crickets and katydids
    fr: Sauterelles
    es: Tetigónidos
    de: Laubheuschrecken
  phrase:
    en: a bush-cricket or katydid
    fr: une sauterelle
    es: un saltamontes de antenas largas
    de: eine Laubheuschrecke
  size: [9, 100]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It may nip if you hold it; wash the spot. The female's blade is for laying eggs and is not a sting.
    fr: Elle peut mordre si tu la tiens ; lave alors l'endroit. Le sabre de la femelle sert à pondre, ce n'est pas un dard.
    es: Puede morder si lo sujetas; lava la zona. El sable de la hembra sirve para poner huevos y no es un aguijón.
    de: Sie kann zwicken, wenn du sie festhältst; wasch dann die Stelle. Der Säbel des Weibchens dient zum Eierlegen und ist kein Stachel.
  behaviour:
    en: Hidden in grass and bushes, they eat leaves, seeds or other insects. Most males sing by rubbing their wings together. Their ears are on their front legs!
    fr: Cachées dans l'herbe et les buissons, elles mangent feuilles, graines ou insectes. La plupart des mâles chantent en frottant leurs ailes. Leurs oreilles sont sur leurs pattes avant !
    es: Ocultos en hierbas y arbustos, comen hojas, semillas o insectos. Casi todos los machos cantan frotando las alas. ¡Tienen los oídos en las patas delanteras!
    de: Versteckt in Gras und Büschen fressen sie Blätter, Samen oder Insekten. Die meisten Männchen singen, indem sie die Flügel aneinanderreiben. Ihre Ohren sitzen an den Vorderbeinen!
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
