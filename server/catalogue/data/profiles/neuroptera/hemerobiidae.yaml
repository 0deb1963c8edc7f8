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
    es: un hemeróbido
    de: ein Taghaft
  size: [4, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Both adults and larvae hunt aphids on trees and garden plants. When disturbed, adults often drop and play dead.
    fr: Adultes et larves chassent les pucerons sur les arbres et au jardin. Dérangés, les adultes se laissent souvent tomber et font le mort.
    es: Adultos y larvas cazan pulgones en árboles y jardines. Si los molestan, los adultos suelen dejarse caer y hacerse los muertos.
    de: Erwachsene wie Larven jagen Blattläuse auf Bäumen und im Garten. Bei Störung lassen sich die Erwachsenen oft fallen und stellen sich tot.
  look: small brown insect with finely hairy net-veined wings held like a tent
