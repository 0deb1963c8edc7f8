# Model-written. See docs/catalogue.md.
Blattodea:
  name:
    en: Cockroaches and termites
    fr: Blattes et termites
    es: Cucarachas y termitas
    de: Schaben und Termiten
  phrase:
    en: a cockroach or termite
    fr: une blatte ou un termite
    es: una cucaracha o una termita
    de: eine Schabe oder Termite
  size: [3, 90]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Some cockroaches carry germs, trigger asthma or spray a burning liquid, and termite soldiers can bite. Leave it alone and wash after any contact.
    fr: Certaines blattes portent des microbes, déclenchent de l'asthme ou projettent un liquide irritant, et les soldats termites peuvent mordre. N'y touche pas et lave-toi après tout contact.
    es: Algunas cucarachas llevan microbios, provocan asma o rocían un líquido irritante, y las termitas soldado pueden morder. No la toques y lávate tras cualquier contacto.
    de: Manche Schaben tragen Keime, lösen Asthma aus oder versprühen brennenden Saft, und Termitensoldaten können beißen. Fass das Tier nicht an und wasch dich nach einer Berührung.
  behaviour:
    en: Cockroaches and termites are close relatives that recycle dead leaves and wood. Of thousands of kinds, only a few ever move into houses.
    fr: Blattes et termites sont de proches parents qui recyclent les feuilles et le bois morts. Sur des milliers d'espèces, très peu s'installent dans les maisons.
    es: Cucarachas y termitas son parientes cercanas que reciclan hojas y madera muertas. De miles de especies, solo unas pocas se meten en las casas.
    de: Schaben und Termiten sind nahe Verwandte, die totes Laub und Holz verwerten. Von Tausenden Arten ziehen nur wenige in Häuser ein.
  look: flat oval insect with long antennae, spiny legs and head hidden under a shield
