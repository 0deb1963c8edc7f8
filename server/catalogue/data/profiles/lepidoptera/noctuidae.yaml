# Model-written. See docs/catalogue.md.
Noctuidae:
  name:
    en: Owlet moths
    fr: Noctuelles
    es: Noctuidos
    de: Eulenfalter
  phrase:
    en: an owlet moth
    fr: une noctuelle
    es: una polilla noctuida
    de: ein Eulenfalter
  size: [10, 85]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Most owlet moths hide by day and come out at night to sip nectar, sap or ripe fruit. Their caterpillars eat plants, often after dark. The moths have ears on their chest and dive away when they hear a bat.
    fr: La plupart des noctuelles se cachent le jour et sortent la nuit boire du nectar, de la sève ou du jus de fruit. Leurs chenilles mangent des plantes, souvent dans le noir. Les adultes ont des oreilles sur le thorax et plongent en entendant une chauve-souris.
    es: Casi todos los noctuidos se esconden de día y salen de noche a beber néctar, savia o fruta madura. Sus orugas comen plantas, a menudo a oscuras. Los adultos tienen oídos en el pecho y se lanzan en picado al oír un murciélago.
    de: Die meisten Eulenfalter verstecken sich tagsüber und saugen nachts Nektar, Baumsaft oder reifes Obst. Ihre Raupen fressen Pflanzen, oft im Dunkeln. Die Falter haben Ohren an der Brust und tauchen ab, wenn sie eine Fledermaus hören.
  look: stout moth with narrow mottled forewings bearing a kidney mark and a round spot
  larvaLook: plump smooth green or brown caterpillar with lengthwise stripes, often curled into a C
