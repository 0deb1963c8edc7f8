# Model-written. See docs/catalogue.md.
Carabidae:
  name:
    en: Ground and tiger beetles
    fr: Carabes et cicindèles
    es: Carábidos
    de: Laufkäfer
  phrase:
    en: a ground beetle
    fr: un carabe
    es: un carábido
    de: ein Laufkäfer
  size: [2, 55]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It can nip, and some squirt a smelly liquid that stings. Keep it away from your eyes and wash your hands.
    fr: Il peut pincer, et certains projettent un liquide puant et irritant. Garde-le loin de tes yeux et lave-toi les mains.
    es: Puede morder, y algunos lanzan un líquido maloliente que irrita. No lo acerques a los ojos y lávate las manos.
    de: Er kann zwicken, und manche spritzen eine stinkende, brennende Flüssigkeit. Halte ihn von den Augen fern und wasch dir die Hände.
  behaviour:
    en: These fast runners mostly hunt slugs, worms and insects, and some eat seeds. Many hide under stones by day, while tiger beetles chase their prey in full sun.
    fr: Ces coureurs rapides chassent surtout limaces, vers et insectes, et certains mangent des graines. Beaucoup passent la journée sous les pierres, mais les cicindèles chassent en plein soleil.
    es: Estos veloces corredores cazan sobre todo babosas, lombrices e insectos, y algunos comen semillas. Muchos pasan el día bajo las piedras, pero los escarabajos tigre cazan a pleno sol.
    de: Diese schnellen Läufer jagen meist Schnecken, Würmer und Insekten, manche fressen Samen. Viele ruhen tagsüber unter Steinen, Sandlaufkäfer jagen dagegen in der prallen Sonne.
  look: long-legged running beetle with forward-pointing jaws and thread-like antennae
