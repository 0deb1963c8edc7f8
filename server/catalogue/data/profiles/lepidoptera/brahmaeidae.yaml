# Model-written. See docs/catalogue.md.
Brahmaeidae:
  name:
    en: Brahmin moths
    fr: Brahmaéidés
    es: Bramaeidos
    de: Brahmaspinner
  phrase:
    en: a brahmin moth
    fr: un papillon de nuit brahmaéidé
    es: una polilla bramaeida
    de: ein Wiesenspinner
  size: [40, 65]
  colours: [yellow, orange]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland, woods]
  danger: mild
  dangerNote:
    en: The hairy caterpillar may make sensitive skin itch. Look without touching, and wash your hands if you did touch it.
    fr: La chenille poilue peut irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: La oruga peluda puede irritar la piel sensible. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Die haarige Raupe kann empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless
  behaviour:
    en: The European members of this family are furry moths of flowery meadows. They fly late in the year and do not eat at all. Their eggs wait out the winter, and in spring the caterpillars feed on dandelions and similar plants.
    fr: En Europe, les membres de cette famille sont des papillons velus des prés fleuris. Ils volent tard dans l'année et ne mangent rien. Leurs œufs attendent la fin de l'hiver, puis les chenilles se nourrissent de pissenlits et de plantes voisines.
    es: En Europa, los miembros de esta familia son polillas peludas de prados floridos. Vuelan ya avanzado el año y no comen nada. Sus huevos aguantan el invierno, y en primavera las orugas comen dientes de león y plantas parecidas.
    de: Die europäischen Mitglieder dieser Familie sind pelzige Falter blütenreicher Wiesen. Sie fliegen spät im Jahr und fressen gar nichts. Ihre Eier überdauern den Winter, und im Frühling fressen die Raupen Löwenzahn und ähnliche Pflanzen.
  look: stout furry ochre-yellow moth with a small dark dot on each forewing
  larvaLook: dark velvety caterpillar with short brownish hair and rows of yellow-orange spots

Lemonia taraxaci:
  regions: [europe]
  look: stout furry ochre-yellow moth with one small black dot on each forewing
