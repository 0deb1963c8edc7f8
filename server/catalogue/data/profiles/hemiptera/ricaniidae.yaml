# Model-written. See docs/catalogue.md.
Ricaniidae:
  name:
    en: Ricaniid planthoppers
    fr: Ricaniidés
    es: Ricánidos
    de: Breitflügelzikaden
  phrase:
    en: a broad-winged planthopper
    fr: un fulgore à larges ailes
    es: un ricánido
    de: eine Breitflügelzikade
  size: [5, 12]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: These hoppers look like small moths as they sit on stems sucking sap. Their young carry a fan of wax threads, like a tiny peacock's tail.
    fr: Posés sur les tiges dont ils sucent la sève, ces sauteurs ressemblent à de petits papillons de nuit. Leurs larves portent un éventail de fils de cire, comme une queue de paon.
    es: Posados en los tallos para chupar savia, estos saltadores parecen pequeñas polillas. Sus crías llevan un abanico de hilos de cera, como una cola de pavo real.
    de: Diese Zikaden sehen aus wie kleine Falter, wenn sie an Stängeln saugen. Ihre Larven tragen einen Fächer aus Wachsfäden wie ein winziges Pfauenrad.
  look: moth-like planthopper with broad triangular wings, often with clear patches

Euricania ocellus:
  regions: [northern-asia, southern-asia]

Orosanga japonicus:
  regions: [europe, north-africa-middle-east, northern-asia]

Ricania guttata:
  regions: [southern-asia]

Ricania simulans:
  regions: [northern-asia, southern-asia]

Ricania speculum:
  regions: [europe, northern-asia, southern-asia]
  look: dark brown moth-like planthopper with broad triangular wings with clear window patches

Ricania taeniata:
  regions: [southern-asia]

Ricanula stigmatica:
  regions: [southern-asia]

Ricanula sublimata:
  regions: [northern-asia, southern-asia]

Scolypopa australis:
  size: [5, 8]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: It lines up on stems with its lacy wings spread, and its young have fluffy tails. In New Zealand, its honeydew from the tutu shrub can make honey poisonous.
    fr: Elle s'aligne sur les tiges, ses ailes de dentelle étalées, et ses jeunes ont une queue en plumeau. En Nouvelle-Zélande, son miellat pris sur l'arbuste tutu peut rendre le miel toxique.
    es: Se alinea en los tallos con sus alas de encaje abiertas, y sus crías tienen cola de plumero. En Nueva Zelanda, su melaza del arbusto tutu puede volver tóxica la miel.
    de: Sie reiht sich mit ausgebreiteten Spitzenflügeln an Stängeln auf, ihre Jungen haben Puschelschwänze. In Neuseeland kann ihr Honigtau vom Tutu-Strauch Honig giftig machen.
  mark:
    en: Clear triangular wings with brown edges and bars
    fr: Ailes claires en triangle, bordées et barrées de brun
    es: Alas triangulares transparentes con bordes y barras pardos
    de: Klare Dreiecksflügel mit braunen Rändern und Binden
  look: moth-like hopper with clear triangular wings bordered and barred in brown
  larvaLook: small pale nymph with an upright fluffy fan of wax at its tail
