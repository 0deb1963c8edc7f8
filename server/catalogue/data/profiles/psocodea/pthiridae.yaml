# Model-written. See docs/catalogue.md.
Pthiridae:
  name:
    en: Crab lice
    fr: Morpions
    es: Ladillas
    de: Filzläuse
  phrase:
    en: a crab louse
    fr: un morpion
    es: una ladilla
    de: eine Filzlaus
  size: [1, 2]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals]
  danger: caution
  dangerNote:
    en: Its bites itch a lot, and it will not go away by itself. Tell an adult you trust.
    fr: Ses piqûres démangent beaucoup, et il ne part pas tout seul. Parles-en à un adulte de confiance.
    es: Sus picaduras dan mucha comezón y no se va sola. Díselo a un adulto de confianza.
    de: Ihre Stiche jucken stark, und sie verschwindet nicht von selbst. Sag es einem Erwachsenen, dem du vertraust.
  behaviour:
    en: Shaped like tiny crabs, these lice grip coarse body hair and feed on blood. They hardly move and cannot jump. Their closest relatives live on gorillas.
    fr: En forme de crabes minuscules, ces poux s'accrochent aux gros poils et se nourrissent de sang. Ils bougent à peine et ne sautent pas. Leurs plus proches cousins vivent sur les gorilles.
    es: Con forma de cangrejos diminutos, estos piojos se agarran al vello grueso y se alimentan de sangre. Apenas se mueven y no saltan. Sus parientes más cercanos viven en los gorilas.
    de: Wie winzige Krabben klammern sich diese Läuse an kräftige Körperhaare und saugen Blut. Sie bewegen sich kaum und springen nicht. Ihre nächsten Verwandten leben auf Gorillas.
  look: minute broad crab-shaped wingless louse with large claws

Pthirus pubis:
  name:
    fr: Morpion
    es: Ladilla
    de: Filzlaus
  size: [1, 2]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: caution
  look: tiny flat broad tan louse with thick crab-like clawed legs
