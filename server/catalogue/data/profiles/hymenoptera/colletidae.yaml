# Model-written. See docs/catalogue.md.
Colletidae:
  name:
    en: Plasterer and masked bees
    fr: Collétidés
    es: Colétidos
    de: Seiden- und Maskenbienen
  phrase:
    en: a plasterer or masked bee
    fr: une collète ou une abeille masquée
    es: una abeja colétida
    de: eine Seiden- oder Maskenbiene
  size: [4, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: caution
  dangerNote:
    en: It is peaceful, but a female can sting if held or stepped on. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle est paisible, mais une femelle peut piquer si on la saisit ou si on marche dessus. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Es pacífica, pero la hembra puede picar si la sujetas o la pisas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist friedlich, doch ein Weibchen kann stechen, wenn man es festhält oder darauf tritt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Each female makes her own nest in the ground or in a hollow stem. She paints the walls with a liquid that dries like clear plastic. This waterproof bag holds runny pollen and nectar for her larva.
    fr: Chaque femelle fait son propre nid dans le sol ou une tige creuse. Elle en peint les parois avec un liquide qui sèche comme du plastique transparent. Ce sac étanche garde une bouillie de pollen et de nectar pour sa larve.
    es: Cada hembra hace su propio nido en el suelo o en un tallo hueco. Pinta las paredes con un líquido que al secarse parece plástico transparente. Esa bolsa impermeable guarda una papilla de polen y néctar para su larva.
    de: Jedes Weibchen baut sein eigenes Nest im Boden oder in einem hohlen Stängel. Es bestreicht die Wände mit einer Flüssigkeit, die wie klare Folie trocknet. Dieser wasserdichte Beutel hält Pollenbrei für die Larve bereit.
  look: furry bee with pale abdominal bands, or tiny hairless black bee with a pale face mask

Cadeguala occidentalis:
  regions: [south-america]

Colletes:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Colletes cunicularius:
  regions: [europe, northern-asia]
  look: large dark bee with dense brown thorax fur and faintly banded hairy abdomen

Colletes hederae:
  regions: [europe]
  look: bee with ginger furry thorax and broad crisp buff bands on black abdomen

Colletes inaequalis:
  size: [10, 14]
  colours: [black, brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [sandy-ground, gardens]
  danger: caution
  behaviour:
    en: One of spring's first bees, it visits maples and willows and nests in sandy ground. It lines each nursery with a clear, waterproof film like a sandwich bag.
    fr: Parmi les premières du printemps, cette abeille visite érables et saules et niche dans le sable. Elle tapisse chaque berceau d'un film transparent et étanche, comme un sachet.
    es: Es de las primeras abejas de la primavera, visita arces y sauces y anida en suelo arenoso. Forra cada cuna con una película transparente e impermeable, como una bolsita.
    de: Als eine der ersten Frühlingsbienen besucht sie Ahorn und Weiden und nistet im Sand. Jede Brutkammer kleidet sie mit klarer, wasserdichter Folie aus.
  mark:
    en: Heart-shaped face and neat pale bands on black
    fr: Face en cœur, bandes pâles nettes sur noir
    es: Cara de corazón y bandas claras nítidas sobre negro
    de: Herzförmiges Gesicht, saubere helle Binden auf Schwarz
  look: bee with tan furry thorax, heart-shaped face and neat pale bands on a black abdomen

Colletes thoracicus:
  regions: [eastern-north-america]
  look: bee with bright rusty orange thorax fur and shiny black abdomen

Diphaglossa gayi:
  regions: [south-america]

Hylaeus:
  size: [4, 9]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Hylaeus communis:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: tiny slender hairless black bee with small yellow face marks

Hylaeus euxanthus:
  regions: [australia]
  look: tiny hairless black bee with bright yellow collar and yellow face marks

Hylaeus hyalinatus:
  name:
    en: Hairy Yellow-face Bee
  regions: [eastern-north-america, europe]
  look: tiny shiny black bee with whitish-yellow face marks and pale-ringed legs

Hylaeus leptocephalus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny slender black bee with narrow ivory-marked face and white leg bands

Hylaeus littleri:
  regions: [australia]

Hylaeus modestus:
  size: [5, 7]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This tiny, almost hairless bee has yellow marks on its face. It carries pollen in its stomach and nests in hollow twigs, such as sumac.
    fr: Cette abeille minuscule et presque sans poils a des marques jaunes sur la face. Elle transporte le pollen dans son jabot et niche dans des tiges creuses, comme celles du sumac.
    es: Esta abejita casi sin pelo tiene marcas amarillas en la cara. Lleva el polen en el buche y anida en ramitas huecas, como las del zumaque.
    de: Diese winzige, fast kahle Biene hat gelbe Flecken im Gesicht. Sie trägt Pollen im Kropf und nistet in hohlen Zweigen, etwa von Sumach.
  mark:
    en: Hairless black, with yellow on the face, collar and legs
    fr: Noire sans poils, du jaune à la face, au col et aux pattes
    es: Negra sin pelo, con amarillo en cara, cuello y patas
    de: Kahl und schwarz, Gelb an Gesicht, Kragen und Beinen
  look: tiny hairless black wasp-like bee with yellow marks on the face, collar and legs

Hylaeus punctatus:
  regions: [western-north-america, eastern-north-america, south-america, europe]
  look: tiny pitted black bee with ivory marks on face, collar and legs

Hylaeus relegatus:
  regions: [new-zealand-pacific]

Hylaeus variegatus:
  regions: [europe, north-africa-middle-east, northern-asia]

Hyleoides concinna:
  regions: [australia, new-zealand-pacific]
