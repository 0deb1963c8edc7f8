# Model-written. See docs/catalogue.md.
Synchroidae:
  name:
    en: Synchroa bark beetles
    fr: Synchroïdés
    es: Sincroidos
    de: Synchroiden
  phrase:
    en: a synchroa beetle
    fr: un synchroïde
    es: un sincroido
    de: ein Synchroide
  size: [10, 13]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These narrow beetles grow up under the bark of dead trees and come out at night. They look like click beetles, but they cannot click.
    fr: Ces coléoptères étroits grandissent sous l'écorce des arbres morts et sortent la nuit. Ils ressemblent à des taupins, mais ne savent pas faire « clic ».
    es: Estos escarabajos estrechos crecen bajo la corteza de árboles muertos y salen de noche. Parecen escarabajos de resorte, pero no saben hacer «clic».
    de: Diese schmalen Käfer wachsen unter der Rinde toter Bäume heran und kommen nachts hervor. Sie sehen aus wie Schnellkäfer, können aber nicht klicken.
  look: narrow tapering brown beetle with fine grey hair, like a click beetle

Synchroa punctata:
  regions: [eastern-north-america]
  look: slender tapering dark brown beetle with fine grey down and thin antennae
