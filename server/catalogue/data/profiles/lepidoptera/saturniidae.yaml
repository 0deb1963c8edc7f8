# Model-written. See docs/catalogue.md.
Saturniidae:
  name:
    en: Giant silk moths
    fr: Saturnidés
    es: Satúrnidos
    de: Pfauenspinner
  phrase:
    en: a giant silk moth
    fr: un paon de nuit
    es: una polilla gigante de la seda
    de: ein Pfauenspinner
  size: [30, 280]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The caterpillar's bristles or spines may prick or irritate skin, and some look-alikes sting badly. Leave spiny caterpillars alone, and wash after contact.
    fr: Les soies ou les épines de la chenille peuvent piquer ou irriter, et certains sosies font très mal. Laisse les chenilles épineuses tranquilles et lave-toi après un contact.
    es: Las cerdas o espinas de la oruga pueden pinchar o irritar, y otras parecidas pican muy fuerte. Deja en paz a las orugas con espinas y lávate si las tocas.
    de: Borsten oder Dornen der Raupe können piksen oder die Haut reizen, und manche ähnliche Raupen brennen heftig. Lass stachelige Raupen in Ruhe und wasch dich nach einer Berührung.
  behaviour:
    en: This family holds some of the biggest moths in the world. The caterpillars eat huge amounts of leaves, because the adults cannot eat at all. A male's feathery antennae can smell a female from far away.
    fr: Cette famille compte certains des plus grands papillons du monde. Les chenilles dévorent des masses de feuilles, car les adultes ne peuvent pas manger. Avec ses antennes plumeuses, le mâle sent une femelle de très loin.
    es: En esta familia están algunas de las polillas más grandes del mundo. Las orugas devoran montones de hojas, porque los adultos no pueden comer. Con sus antenas plumosas, el macho huele a una hembra desde muy lejos.
    de: Zu dieser Familie gehören einige der größten Falter der Welt. Die Raupen fressen Unmengen Laub, denn die Falter können nichts fressen. Mit seinen gefiederten Fühlern riecht ein Männchen ein Weibchen von Weitem.
  look: very large furry moth with broad wings, eyespots or clear windows, and feathery antennae
  larvaLook: very large plump caterpillar, often green, with coloured knobs, horns or branched spines
