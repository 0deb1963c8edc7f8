# Model-written. See docs/catalogue.md.
Pseudococcidae:
  name:
    en: Mealybugs
    fr: Cochenilles farineuses
    es: Cochinillas harinosas
    de: Schmierläuse
  phrase:
    en: a mealybug
    fr: une cochenille farineuse
    es: una cochinilla harinosa
    de: eine Schmierlaus
  size: [1, 5]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, houses, orchards]
  danger: harmless
  behaviour:
    en: The wingless females suck sap under a coat of white wax that looks like flour. They huddle in the corners of house plants, and ants come for their sweet droplets.
    fr: Les femelles, sans ailes, sucent la sève sous une cire blanche pareille à de la farine. Elles se serrent dans les recoins des plantes, et les fourmis viennent boire leur miellat.
    es: Las hembras, sin alas, chupan savia bajo una cera blanca que parece harina. Se apiñan en los rincones de las plantas, y las hormigas acuden por sus gotas dulces.
    de: Die flügellosen Weibchen saugen Pflanzensaft unter weißem Wachs, das wie Mehl aussieht. Sie drängen sich in den Blattachseln, und Ameisen holen ihre süßen Tropfen.
  look: tiny oval segmented insects dusted with white wax and fringed, clustered on a stem

Planococcus citri:
  name:
    en: Citrus Mealybug
    fr: Cochenille farineuse des agrumes
    es: Cotonet
    de: Zitrusschmierlaus
  size: [2, 4]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 1
  behaviour:
    en: It feeds on orange trees and on many house plants, and has a faint grey line down its back. The female lays hundreds of eggs in a tuft like cotton wool.
    fr: Elle vit sur les orangers et bien des plantes d'intérieur, et porte une fine ligne grise sur le dos. La femelle pond des centaines d'œufs dans un flocon cotonneux.
    es: Vive en naranjos y en muchas plantas de interior, y tiene una tenue línea gris en el dorso. La hembra pone cientos de huevos en un copo algodonoso.
    de: Sie saugt an Orangenbäumen und vielen Zimmerpflanzen und hat eine zarte graue Rückenlinie. Das Weibchen legt Hunderte Eier in einen Bausch wie aus Watte.
  look: tiny oval white powdery insect with a short fringe and grey back line, among cottony tufts

Pseudococcus longispinus:
  name:
    en: Long-tailed Mealybug
    de: Langschwänzige Schmierlaus
  size: [2, 4]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  behaviour:
    en: Its wax tail threads are as long as its body. It lives on orchids, palms and vines, and makes no woolly egg sac.
    fr: Ses fils de cire, à l'arrière, sont aussi longs que son corps. Elle vit sur les orchidées, les palmiers et la vigne, et ne fait pas de sac d'œufs cotonneux.
    es: Los hilos de cera de su cola son tan largos como su cuerpo. Vive en orquídeas, palmeras y vides, y no hace un saco algodonoso para los huevos.
    de: Ihre Schwanzfäden aus Wachs sind so lang wie der Körper. Sie lebt an Orchideen, Palmen und Reben und baut keinen wolligen Eisack.
  look: tiny oval white waxy insect with a spiky fringe and two very long tail threads
