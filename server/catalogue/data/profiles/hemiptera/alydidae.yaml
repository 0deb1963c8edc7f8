# Model-written. See docs/catalogue.md.
Alydidae:
  name:
    en: Broad-headed bugs
    fr: Alydidés
    es: Alídidos
    de: Krummfühlerwanzen
  phrase:
    en: a broad-headed bug
    fr: une punaise à tête large
    es: una chinche de cabeza ancha
    de: eine Krummfühlerwanze
  size: [9, 19]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows]
  danger: mild
  dangerNote:
    en: It can give off a strong smell if handled. Wash your hands afterwards.
    fr: Elle peut dégager une forte odeur si tu la manipules. Lave-toi les mains ensuite.
    es: Puede soltar un olor fuerte si la tocas. Lávate las manos después.
    de: Sie kann stark riechen, wenn du sie anfasst. Wasch dir danach die Hände.
  behaviour:
    en: Quick to fly, these slim bugs suck the seeds of beans, clover or grasses in sunny places. The young of many kinds look and run just like ants.
    fr: Promptes à s'envoler, ces fines punaises piquent les graines de légumineuses ou de graminées au soleil. Chez beaucoup, les jeunes ont l'allure et la démarche des fourmis.
    es: De vuelo rápido, estas chinches esbeltas chupan semillas de legumbres o gramíneas en sitios soleados. Las crías de muchas parecen hormigas y corren como ellas.
    de: Diese schlanken Wanzen fliegen schnell auf und saugen an sonnigen Orten an Samen von Bohnen, Klee oder Gräsern. Bei vielen Arten sehen die Jungen aus wie Ameisen und laufen auch so.
  look: slender brown bug with a wide head, long legs and often spiny hind thighs
  larvaLook: dark wingless ant-like nymph with a narrow waist and a beak

Alydus:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Alydus calcaratus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: narrow blackish bug with broad head, spiny hind thighs and orange back under its wings

Alydus eurinus:
  regions: [western-north-america, eastern-north-america]
  look: slender hairy black bug with broad triangular head and spiny hind thighs

Alydus pilosulus:
  regions: [western-north-america, eastern-north-america]
  look: slender hairy brown broad-headed bug with pale edges and pointed shoulders

Burtinus notatipennis:
  regions: [eastern-north-america, central-america, south-america]
  look: narrow tan broad-headed bug with small dark marks and spiny hind thighs

Camptopus lateralis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow brown broad-headed bug with cream edges, thick spiny thighs and curved hind shins

Daclera levana:
  regions: [southern-asia]

Esperanza texana:
  regions: [eastern-north-america, central-america]

Hyalymenus tarsatus:
  size: [12, 17]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, gardens]
  danger: mild
  behaviour:
    en: The male has thick, spiny, bowed hind legs. The young look and move just like ants, and feed on seeds as the adults do.
    fr: Le mâle a des pattes arrière épaisses, épineuses et arquées. Les jeunes ont l'allure et la démarche des fourmis, et piquent des graines comme les adultes.
    es: El macho tiene las patas traseras gruesas, espinosas y arqueadas. Las crías parecen hormigas y se mueven como ellas, y chupan semillas como los adultos.
    de: Das Männchen hat dicke, dornige, krumme Hinterbeine. Die Jungen sehen aus und laufen wie Ameisen und saugen wie die Erwachsenen an Samen.
  mark:
    en: Spiny shoulders and thick back legs with curved shins
    fr: Épaules épineuses, grosses pattes arrière à tibias courbes
    es: Hombros con espina, patas traseras gruesas de tibia curva
    de: Schulterdornen, dicke Hinterbeine mit krummen Schienen
  look: slender reddish-brown bug with spined shoulders and thick bowed hind legs
  larvaLook: dark ant-like nymph with a narrow waist, long antennae and a beak

Leptocorisa acuta:
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: very slender green and brown bug with long thin legs and antennae

Megalotomus quinquespinosus:
  regions: [western-north-america, eastern-north-america]
  look: slender reddish-brown broad-headed bug with white-banded antennae and spiny hind thighs

Micrelytra fossularum:
  regions: [europe, north-africa-middle-east]

Mutusca brevicornis:
  regions: [australia]

Neomegalotomus parvus:
  regions: [central-america, south-america]

Protenor belfragei:
  regions: [eastern-north-america]
  look: very narrow straw-coloured bug with pointed head and long reddish antennae

Riptortus:
  size: [13, 18]
  regions: [northern-asia, southern-asia, australia]

Riptortus linearis:
  regions: [southern-asia]
  look: slender brown bug with yellow side stripe, spined shoulders and thick hind thighs

Riptortus pedestris:
  size: [14, 17]
  colours: [brown]
  regions: [northern-asia, southern-asia]
  habitats: [fields, meadows]
  danger: mild
  behaviour:
    en: It sucks the pods of soya beans in East Asia. Its ant-like young pick up helpful bacteria from the soil and keep them in their gut.
    fr: Elle pique les gousses de soja en Asie de l'Est. Ses jeunes, pareils à des fourmis, prennent dans le sol des bactéries utiles qu'ils gardent dans leur intestin.
    es: Chupa las vainas de la soja en Asia oriental. Sus crías, parecidas a hormigas, toman del suelo bacterias útiles y las guardan en el intestino.
    de: Sie saugt in Ostasien an Sojahülsen. Ihre ameisenähnlichen Jungen nehmen aus dem Boden nützliche Bakterien auf und behalten sie im Darm.
  mark:
    en: Slim brown body with a waist and spiny back thighs
    fr: Corps brun à taille fine, cuisses arrière épineuses
    es: Cuerpo pardo con cintura y muslos traseros espinosos
    de: Schlank und braun, mit Taille und dornigen Hinterschenkeln
  look: slim brown narrow-waisted bug with pointed shoulders and thick spiny hind thighs
  larvaLook: dark brown ant-like nymph with long legs on a bean plant

Riptortus serripes:
  regions: [australia]
