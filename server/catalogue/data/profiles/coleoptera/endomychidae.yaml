# Model-written. See docs/catalogue.md.
Endomychidae:
  name:
    en: Handsome fungus beetles
    fr: Endomychidés
    es: Endomíquidos
    de: Stäublingskäfer
  phrase:
    en: a handsome fungus beetle
    fr: une fausse coccinelle
    es: un escarabajo de los hongos
    de: ein Stäublingskäfer
  size: [3, 8]
  colours: [red, black]
  regions: [eastern-north-america, europe]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These glossy beetles graze on fungus on dead wood and under bark. Some look like ladybirds, but their longer feelers give them away.
    fr: Ces coléoptères luisants broutent les champignons du bois mort et des écorces. Certains ressemblent à des coccinelles, mais leurs antennes plus longues les trahissent.
    es: Estos escarabajos brillantes comen hongos en la madera muerta y bajo la corteza. Algunos parecen mariquitas, pero los delatan sus antenas más largas.
    de: Diese glänzenden Käfer weiden Pilze an Totholz und unter Rinde ab. Manche sehen aus wie Marienkäfer, doch ihre längeren Fühler verraten sie.
  look: small glossy red and black beetle with longish clubbed antennae, on fungus

Aphorista vittata:
  regions: [eastern-north-america]
  look: small glossy orange beetle with a black centre stripe and black side stripes

Endomychus biguttatus:
  name:
    en: null
  regions: [eastern-north-america]
  look: glossy beetle with black thorax and red wing cases with four black spots

Endomychus coccineus:
  regions: [europe]
  look: glossy scarlet beetle with four large black spots and a black thorax stripe

Mycetina cruciata:
  regions: [europe]
  look: small glossy orange-red beetle with a black cross on its wing cases
