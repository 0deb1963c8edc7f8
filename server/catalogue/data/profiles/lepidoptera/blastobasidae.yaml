# Model-written. See docs/catalogue.md.
Blastobasidae:
  name:
    en: Scavenger moths
    fr: Blastobasidés
    es: Blastobásidos
    de: Welkfuttermotten
  phrase:
    en: a scavenger moth
    fr: un petit papillon blastobasidé
    es: una pequeña polilla blastobásida
    de: eine Welkfuttermotte
  size: [10, 25]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These small, drab moths fly at night and often settle near lamps. Their caterpillars live on leftovers, such as fallen seeds, dry fruit and dead leaves. Some spend their whole youth inside one acorn.
    fr: 'Ces petits papillons ternes volent la nuit et se posent souvent près des lampes. Leurs chenilles vivent de restes : graines tombées, fruits secs, feuilles mortes. Certaines passent toute leur jeunesse dans un seul gland.'
    es: Estas polillas pequeñas y apagadas vuelan de noche y suelen posarse junto a las luces. Sus orugas viven de sobras, como semillas caídas, frutos resecos y hojas muertas. Algunas pasan toda su juventud dentro de una sola bellota.
    de: Diese kleinen, schlichten Falter fliegen nachts und sitzen oft neben Lampen. Ihre Raupen leben von Resten wie abgefallenen Samen, trockenen Früchten und totem Laub. Manche verbringen ihre ganze Jugend in einer einzigen Eichel.
  look: small narrow grey-brown moth with a pale chevron and a few dark dots

Blastobasis:
  size: [13, 25]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Blastobasis adustella:
  regions: [europe]
  look: small narrow grey-brown moth with a pale angled band and dark dots

Blastobasis glandulella:
  size: [15, 25]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Its caterpillar grows up inside a fallen acorn or chestnut. It often gets in through a hole that a weevil has already made.
    fr: Sa chenille grandit dans un gland ou une châtaigne tombés au sol. Elle y entre souvent par le trou qu'un charançon a déjà percé.
    es: Su oruga crece dentro de una bellota o una castaña caída. A menudo entra por el agujero que ya hizo un gorgojo.
    de: Ihre Raupe wächst in einer herabgefallenen Eichel oder Kastanie heran. Oft schlüpft sie durch ein Loch hinein, das ein Rüsselkäfer gebohrt hat.
  mark:
    en: A pale, dark-edged V across narrow grey wings
    fr: Un V pâle bordé de sombre sur d'étroites ailes grises
    es: Una V clara de borde oscuro en alas grises estrechas
    de: Helles, dunkel gesäumtes V auf schmalen grauen Flügeln
  look: narrow grey moth with a pale angled band edged dark and a few black dots

Hypatopa punctiferella:
  regions: [eastern-north-america]
