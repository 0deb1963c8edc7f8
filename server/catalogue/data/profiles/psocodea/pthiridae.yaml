# Model-written. See docs/catalogue.md.
Pthiridae:
  name:
    en: Crab lice
    fr: Pthiridés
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
  danger: caution
  dangerNote:
    en: Its bites itch a lot, and it spreads by close contact. Tell an adult, who can ask a doctor.
    fr: Ses piqûres démangent beaucoup, et il se transmet par contact étroit. Préviens un adulte, qui pourra consulter un médecin.
    es: Sus picaduras molestan mucho y se contagia por contacto estrecho. Avisa a un adulto, que podrá consultar al médico.
    de: Ihre Stiche jucken stark, und sie wird bei engem Kontakt übertragen. Sag einem Erwachsenen Bescheid, der ärztlichen Rat holen kann.
  behaviour:
    en: Shaped like tiny crabs, these lice grip coarse body hair and sip blood. One kind lives on people and the other on gorillas.
    fr: En forme de minuscules crabes, ces poux s'accrochent aux gros poils et boivent du sang. Une espèce vit sur l'humain, l'autre sur le gorille.
    es: Con forma de cangrejos diminutos, se agarran al vello grueso y chupan sangre. Una especie vive en las personas y la otra en los gorilas.
    de: Wie winzige Krebse geformt, klammern sie sich an dicke Körperhaare und saugen Blut. Eine Art lebt auf Menschen, die andere auf Gorillas.
  look: minute broad crab-shaped wingless louse with large claws

Pthirus pubis:
  name:
    fr: Morpion
    es: Ladilla
    de: Filzlaus
  size: [1, 2]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
