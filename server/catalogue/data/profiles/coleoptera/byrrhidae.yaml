# Model-written. See docs/catalogue.md.
Byrrhidae:
  name:
    en: Pill beetles
    fr: Byrrhes
    es: Escarabajos píldora
    de: Pillenkäfer
  phrase:
    en: a pill beetle
    fr: un byrrhe
    es: un escarabajo píldora
    de: ein Pillenkäfer
  size: [4, 6]
  colours: [green, brown]
  regions: [europe, northern-asia]
  habitats: [under-stones, mountains, heaths]
  danger: harmless
  behaviour:
    en: Pill beetles graze on moss in damp places. When frightened, they fold their legs into grooves and look just like a seed.
    fr: Les byrrhes broutent la mousse dans les lieux humides. Effrayés, ils rangent leurs pattes dans des rainures et ressemblent à une graine.
    es: Estos escarabajos comen musgo en lugares húmedos. Si se asustan, guardan las patas en unas ranuras y parecen una semilla.
    de: Pillenkäfer weiden an feuchten Stellen Moos ab. Bei Gefahr klappen sie die Beine in Rillen und sehen aus wie ein Samenkorn.
  look: small domed oval beetle with velvety chequered bronze-green stripes

Cytilus sericeus:
  regions: [europe, northern-asia]
