# Model-written. See docs/catalogue.md.
Rhaphidophoridae:
  name:
    en: Camel and cave crickets
    fr: Sauterelles cavernicoles
    es: Grillos de cueva
    de: Höhlenschrecken
  phrase:
    en: a camel cricket
    fr: une sauterelle cavernicole
    es: un grillo de cueva
    de: eine Höhlenschrecke
  size: [10, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [caves, woods, under-stones]
  danger: harmless
  behaviour:
    en: Most live in dark, damp places such as caves, cellars and hollow logs, and eat scraps. They have no wings and never chirp. Enormous feelers guide them through the dark.
    fr: La plupart vivent dans les grottes, les caves et les troncs creux, et mangent des débris. Sans ailes, elles ne chantent pas. D'immenses antennes les guident dans le noir.
    es: La mayoría vive en cuevas, sótanos y troncos huecos, y come restos. No tienen alas ni cantan. Sus enormes antenas los guían en la oscuridad.
    de: Die meisten leben in Höhlen, Kellern und hohlen Stämmen und fressen Reste. Sie haben keine Flügel und zirpen nie. Riesige Fühler leiten sie durchs Dunkel.
  look: wingless humpbacked brown cricket with very long legs and antennae

Ceuthophilus californianus:
  regions: [western-north-america]
  look: shiny brown humpbacked wingless cricket with stout hind legs and long antennae

Diestrammena japanica:
  regions: [eastern-north-america, northern-asia]
  look: humpbacked wingless cricket boldly mottled black and tan, with very long banded legs

Gammarotettix genitalis:
  regions: [western-north-america]
  look: small mottled brown humpbacked wingless cricket with fairly short legs

Pachyrhamma:
  phrase:
    en: a cave wētā
    fr: un wéta des cavernes
    es: un weta de las cuevas
    de: eine Höhlenweta
  size: [25, 40]
  colours: [brown]
  regions: [new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no venom, but its spiny legs may scratch if you hold it.
    fr: Il n'a pas de venin, mais ses pattes épineuses peuvent griffer si tu le tiens.
    es: No tiene veneno, pero sus patas espinosas pueden arañar si lo sujetas.
    de: Sie hat kein Gift, doch ihre dornigen Beine können kratzen, wenn du sie festhältst.

Pachyrhamma edwardsii:
  regions: [new-zealand-pacific]
  look: brown banded wingless cave weta with extremely long legs and antennae

Pachyrhamma longipes:
  regions: [new-zealand-pacific]

Tachycines asynamorus:
  name:
    fr: Sauterelle des serres
    de: Gewächshausschrecke
  size: [13, 19]
  colours: [brown]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [houses, caves]
  danger: harmless
  behaviour:
    en: This humpbacked, wingless cricket came from Asia and lives in greenhouses and damp cellars. It never sings, and feels its way in the dark with very long antennae.
    fr: Bossue et sans ailes, cette sauterelle venue d'Asie vit dans les serres et les caves humides. Elle ne chante jamais et se guide dans le noir avec ses très longues antennes.
    es: Este grillo jorobado y sin alas vino de Asia y vive en invernaderos y sótanos húmedos. Nunca canta, y se orienta a oscuras con sus larguísimas antenas.
    de: Diese buckelige, flügellose Schrecke stammt aus Asien und lebt in Gewächshäusern und feuchten Kellern. Sie singt nie und tastet sich mit sehr langen Fühlern durchs Dunkel.
  mark:
    en: Humped, wingless and mottled, with very long banded legs
    fr: Bossue, marbrée, sans ailes, très longues pattes annelées
    es: Jorobado, moteado, sin alas, con larguísimas patas anilladas
    de: Bucklig, gefleckt, flügellos, sehr lange geringelte Beine
  look: mottled tan wingless humpbacked cricket with very long banded legs and antennae

Tropidischia xanthostoma:
  regions: [western-north-america]
