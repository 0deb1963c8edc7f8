# Model-written. See docs/catalogue.md.
Hemerobiidae:
  name:
    en: Brown lacewings
    fr: Hémérobes
    es: Hemeróbidos
    de: Taghafte
  phrase:
    en: a brown lacewing
    fr: un hémérobe
    es: una crisopa parda
    de: ein Taghaft
  size: [4, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows, woods]
  danger: harmless
  behaviour:
    en: Both young and adults hunt greenfly on trees and garden plants. They are busiest at dusk. When startled, they tuck in their heads, drop and play dead.
    fr: Larves et adultes chassent les pucerons sur les arbres et les plantes du jardin, surtout le soir. Surpris, ils rentrent la tête, se laissent tomber et font le mort.
    es: Larvas y adultos cazan pulgones en árboles y plantas de jardín, sobre todo al anochecer. Si se asustan, esconden la cabeza, se dejan caer y se hacen los muertos.
    de: Larven und Erwachsene jagen Blattläuse auf Bäumen und Gartenpflanzen, vor allem abends. Erschrecken sie, ziehen sie den Kopf ein, lassen sich fallen und stellen sich tot.
  look: small brown lacewing with hairy mottled wings held like a tent

Drepanacra binocula:
  regions: [australia, new-zealand-pacific]
  look: small brown lacewing with hooked wingtips, sometimes a dark round wing spot

Drepanepteryx phalaenoides:
  regions: [europe, northern-asia]

Hemerobius micans:
  regions: [europe]

Hemerobius stigma:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small reddish-brown lacewing with dotted veins and a reddish wing-edge mark

Micromus:
  size: [4, 10]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Micromus angulatus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small tawny lacewing with oval wings crossed by thin dark brown lines

Micromus posticus:
  regions: [eastern-north-america]
  rarity: 2
  look: small pale brown lacewing with mottled wings and stepped dark cross veins

Micromus subanticus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small brown lacewing with long narrow faintly streaked wings

Micromus tasmaniae:
  size: [5, 9]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This small brown lacewing eats aphids both as a larva and as an adult. It stays active in cool weather, which helps farmers in Australia and New Zealand.
    fr: Ce petit hémérobe brun mange des pucerons, larve comme adulte. Il reste actif par temps frais, ce qui aide les cultivateurs d'Australie et de Nouvelle-Zélande.
    es: Esta pequeña crisopa parda come pulgones de larva y de adulta. Sigue activa con tiempo fresco, lo que ayuda a los agricultores de Australia y Nueva Zelanda.
    de: Dieser kleine braune Taghaft frisst als Larve und als erwachsenes Tier Blattläuse. Er bleibt bei kühlem Wetter aktiv und hilft so Bauern in Australien und Neuseeland.
  mark:
    en: Narrow, hairy, pale brown wings with fine speckles
    fr: Ailes étroites et velues, brun pâle moucheté
    es: Alas estrechas y peludas, pardo claro con motitas
    de: Schmale, haarige hellbraune Flügel mit feinen Sprenkeln
  look: small narrow pale brown lacewing with finely speckled hairy wings

Micromus variegatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny lacewing with narrow whitish wings blotched with dark brown

Psectra nakaharai:
  regions: [australia, new-zealand-pacific]

Sympherobius barberi:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny lacewing with brown-mottled hairy wings and a yellowish back stripe
