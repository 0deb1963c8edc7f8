# Model-written. See docs/catalogue.md.
Notodontidae:
  name:
    en: Prominent moths
    fr: Notodontes
    es: Notodóntidos
    de: Zahnspinner
  phrase:
    en: a prominent moth
    fr: un notodonte
    es: una polilla notodóntida
    de: ein Zahnspinner
  size: [23, 80]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: Some caterpillars of this family squirt acid or have itchy hairs. Keep them away from your face, and wash your skin after contact.
    fr: Certaines chenilles de cette famille projettent de l'acide ou ont des poils qui démangent. Tiens-les loin de ton visage et lave ta peau après un contact.
    es: Algunas orugas de esta familia lanzan ácido o tienen pelos que dan picor. Mantenlas lejos de la cara y lávate si las tocas.
    de: Manche Raupen dieser Familie verspritzen Säure oder haben juckende Haare. Halte sie vom Gesicht fern und wasch die Haut nach einer Berührung.
  behaviour:
    en: Most of these furry moths fly at night and pass for bark or broken twigs by day. Their caterpillars eat tree leaves. Many have humps, horns or tails and rear up when alarmed.
    fr: La plupart de ces papillons velus volent la nuit et passent le jour pour de l'écorce ou du bois cassé. Leurs chenilles mangent les feuilles des arbres. Beaucoup ont des bosses, des cornes ou des queues et se cabrent en cas d'alerte.
    es: Casi todas estas polillas peludas vuelan de noche y de día parecen corteza o ramitas rotas. Sus orugas comen hojas de árboles. Muchas tienen jorobas, cuernos o colas y se yerguen si se asustan.
    de: Die meisten dieser pelzigen Falter fliegen nachts und wirken tagsüber wie Rinde oder Zweigstücke. Ihre Raupen fressen Baumlaub. Viele haben Höcker, Hörner oder Schwänze und bäumen sich bei Gefahr auf.
  look: stout furry grey or brown moth with long roofed wings, often a tuft on its back
  larvaLook: green or striped caterpillar with humps or tails, resting with its rear end raised
