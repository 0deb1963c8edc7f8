# Model-written. See docs/catalogue.md.
Orsodacnidae:
  name:
    en: Ravenous leaf beetles
    fr: Orsodacnidés
    es: Orsodácnidos
    de: Orsodacniden
  phrase:
    en: a ravenous leaf beetle
    fr: un orsodacne
    es: un orsodácnido
    de: ein Blattkäfer
  size: [4, 8]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: These beetles gather on spring blossom to eat pollen. They come in many colours, even within one kind. How their larvae live is still mostly a mystery.
    fr: Ces coléoptères se rassemblent sur les fleurs du printemps pour manger le pollen. Leur couleur varie beaucoup, même dans une seule espèce. La vie de leurs larves reste assez mystérieuse.
    es: Estos escarabajos se reúnen en las flores de primavera para comer polen. Su color varía mucho, incluso en una misma especie. La vida de sus larvas sigue siendo casi un misterio.
    de: Diese Käfer sammeln sich auf Frühlingsblüten und fressen Pollen. Selbst eine Art kommt in vielen Farben vor. Wie ihre Larven leben, ist noch fast ein Rätsel.
  look: small narrow tan or black beetle on spring blossom

Orsodacne atra:
  regions: [western-north-america, eastern-north-america]
  look: small elongated pitted beetle with narrow thorax, black or striped with yellow-orange

Orsodacne cerasi:
  regions: [europe, northern-asia]
  look: small elongated straw-yellow beetle with a narrow orange thorax and black eyes
