# Model-written. See docs/catalogue.md.
Gerridae:
  name:
    en: Pond skaters
    fr: Gerris
    es: Zapateros
    de: Wasserläufer
  phrase:
    en: a pond skater
    fr: un gerris
    es: un zapatero
    de: ein Wasserläufer
  size: [3, 20]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: Pond skaters stand on the water with waterproof, hairy feet and row with their middle legs. They feel the ripples made by a fallen insect and race over to eat it.
    fr: Les gerris tiennent sur l'eau grâce à leurs pattes aux poils imperméables et rament avec celles du milieu. Ils sentent les vaguelettes d'un insecte tombé et foncent le manger.
    es: Los zapateros se sostienen sobre el agua con patas de pelos impermeables y reman con las del medio. Notan las ondas de un insecto caído y corren a comérselo.
    de: Wasserläufer stehen mit wasserabweisenden Härchen auf dem Wasser und rudern mit den Mittelbeinen. Sie spüren die Wellen eines hineingefallenen Insekts und sausen hin, um es zu fressen.
  look: slim dark bug standing on water on four long splayed legs

Aquarius:
  size: [12, 17]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Aquarius najas:
  regions: [europe, north-africa-middle-east]
  look: large slender dark water strider, usually wingless, with very long legs

Aquarius paludum:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Aquarius remigis:
  name:
    en: North American Common Water Strider
  size: [12, 16]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: Groups of these striders row against the current on quiet streams, waiting for insects to fall in. Their feet dent the water and cast round shadows on the bottom. They send each other messages in ripples.
    fr: Sur les ruisseaux calmes, ces gerris rament en groupe à contre-courant en attendant qu'un insecte tombe. Leurs pattes creusent l'eau et font des ombres rondes sur le fond. Ils se parlent par vaguelettes.
    es: En arroyos tranquilos reman en grupo contra la corriente, esperando que caiga un insecto. Sus patas hunden el agua y dibujan sombras redondas en el fondo. Se mandan mensajes con ondas.
    de: Auf ruhigen Bächen rudern sie in Gruppen gegen die Strömung und warten auf hineinfallende Insekten. Ihre Füße dellen das Wasser ein und werfen runde Schatten auf den Grund. Mit Wellen schicken sie sich Botschaften.
  mark:
    en: Sturdy dark body, usually with no wings
    fr: Corps sombre et robuste, souvent sans ailes
    es: Cuerpo oscuro y robusto, casi siempre sin alas
    de: Kräftiger dunkler Körper, meist ohne Flügel
  look: dark, usually wingless water strider standing on a stream on long legs

Gerris lacustris:
  name:
    fr: Gerris lacustre
    es: Zapatero común
  size: [8, 10]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds]
  rarity: 1
  danger: harmless
  behaviour:
    en: It is often the first insect to find a new garden pond. It rows with its middle legs, steers with the back ones and grabs fallen flies with the front pair. In winter it shelters on land.
    fr: C'est souvent le premier insecte à trouver une nouvelle mare. Il rame avec les pattes du milieu, se dirige avec celles de derrière et saisit les mouches avec celles de devant. L'hiver, il s'abrite à terre.
    es: Suele ser el primer insecto en encontrar un estanque nuevo. Rema con las patas del medio, gira con las traseras y atrapa moscas con las delanteras. En invierno se refugia en tierra.
    de: Oft findet er als erstes Insekt einen neuen Gartenteich. Er rudert mit den Mittelbeinen, lenkt mit den hinteren und packt Fliegen mit den vorderen. Den Winter verbringt er an Land.
  mark:
    en: Pale front legs with black stripes
    fr: Pattes avant pâles rayées de noir
    es: Patas delanteras claras con rayas negras
    de: Helle Vorderbeine mit schwarzen Streifen
  look: small dark brown pond skater with long splayed legs and pale black-lined forelegs

Limnoporus:
  size: [8, 20]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Limnoporus canaliculatus:
  regions: [eastern-north-america]
  look: small slender brown water strider with pale-edged body and spined abdomen tip

Limnoporus dissortis:
  regions: [western-north-america, eastern-north-america]
  mark:
    en: Slim red-brown body with very long back legs
    fr: Corps fin brun-roux, très longues pattes arrière
    es: Cuerpo fino rojizo con patas traseras muy largas
    de: Schlanker rotbrauner Körper, sehr lange Hinterbeine
  look: long slim reddish-brown water strider with very long hind legs

Limnoporus notabilis:
  regions: [western-north-america]
  look: large slender russet water strider with pale thorax line and extremely long legs

Limnoporus rufoscutellatus:
  regions: [western-north-america, europe, northern-asia]

Metrobates hesperius:
  regions: [eastern-north-america]
  look: small stubby velvety black and grey water strider with very long middle legs

Neogerris hesione:
  regions: [eastern-north-america, central-america]
  mark:
    en: One orange spot just behind the head
    fr: Une tache orange juste derrière la tête
    es: Una mancha naranja justo tras la cabeza
    de: Ein oranger Fleck gleich hinter dem Kopf
  look: small dark water strider with an orange spot just behind its head

Ptilomera tigrina:
  regions: [southern-asia]

Trepobates subnitidus:
  regions: [eastern-north-america]
  look: tiny short-bodied water strider patterned in black and yellow stripes
