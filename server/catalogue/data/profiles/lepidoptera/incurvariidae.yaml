# Model-written. See docs/catalogue.md.
Incurvariidae:
  name:
    en: Leafcutter moths
    fr: Incurvariidés
    es: Incurváridos
    de: Miniersackmotten
  phrase:
    en: a leafcutter moth
    fr: une teigne coupe-feuille
    es: una polilla cortahojas
    de: eine Miniersackmotte
  size: [8, 16]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These tiny moths fly by day in spring woods and hedges. A caterpillar starts life inside a leaf. Later it cuts out round pieces and carries them about as a home.
    fr: Ces tout petits papillons volent de jour au printemps, dans les bois et les haies. La chenille commence sa vie dans une feuille. Ensuite, elle y découpe des rondelles et s'en fait une maison portable.
    es: Estas polillitas vuelan de día en primavera por bosques y setos. La oruga empieza su vida dentro de una hoja. Después recorta trozos redondos y los lleva a cuestas como casa.
    de: Diese winzigen Motten fliegen an Frühlingstagen in Wäldern und Hecken. Die Raupe lebt zuerst in einem Blatt. Später schneidet sie runde Stücke aus und trägt sie als Haus herum.
  look: tiny glossy brown or steel-blue moth with tented wings and a tufted yellowish head

Incurvaria masculella:
  regions: [europe]
  look: small bronze-brown moth with two white marks along its back and comb-like antennae

Paraclemensia acerifoliella:
  name:
    fr: Coupe-feuille de l'érable
  regions: [western-north-america, eastern-north-america]
  look: tiny metallic steel-blue moth with a fuzzy orange head
