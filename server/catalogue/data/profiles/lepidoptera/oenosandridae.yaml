# Model-written. See docs/catalogue.md.
Oenosandridae:
  name:
    en: Oenosandrid moths
    fr: Œnosandridés
    es: Enosándridos
    de: Oenosandriden
  phrase:
    en: an oenosandrid moth
    fr: un papillon de nuit australien
    es: una polilla australiana
    de: ein australischer Nachtfalter
  size: [35, 60]
  colours: [grey, white, black]
  regions: [australia]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: Loose hairs from the moth or its caterpillar may irritate sensitive skin. Wash your hands after contact.
    fr: Les poils du papillon ou de sa chenille peuvent irriter les peaux sensibles. Lave-toi les mains après un contact.
    es: Los pelos de la polilla o de su oruga pueden irritar la piel sensible. Lávate las manos si las tocas.
    de: Lose Haare von Falter oder Raupe können empfindliche Haut reizen. Wasch dir nach einer Berührung die Hände.
  behaviour:
    en: These night-flying moths live only in Australia, where their caterpillars eat gum leaves. In one kind, the male is speckled grey and the female is white with a black stripe.
    fr: Ces papillons de nuit ne vivent qu'en Australie, où leurs chenilles mangent des feuilles d'eucalyptus. Chez une espèce, le mâle est gris moucheté et la femelle blanche à bande noire.
    es: Estas polillas nocturnas solo viven en Australia, donde sus orugas comen hojas de eucalipto. En una especie, el macho es gris moteado y la hembra, blanca con una raya negra.
    de: Diese Nachtfalter leben nur in Australien, wo ihre Raupen Eukalyptusblätter fressen. Bei einer Art ist das Männchen grau gesprenkelt und das Weibchen weiß mit schwarzem Streifen.
  look: furry grey or white moth with long wings and often a black and orange banded abdomen

Discophlebia celaena:
  regions: [australia]

Oenosandra boisduvalii:
  regions: [australia]
