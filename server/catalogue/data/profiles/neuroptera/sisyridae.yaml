# Model-written. See docs/catalogue.md.
Sisyridae:
  name:
    en: Spongillaflies
    fr: Sisyridés
    es: Sisíridos
    de: Schwammhafte
  phrase:
    en: a spongillafly
    fr: un sisyre
    es: un sisírido
    de: ein Schwammhaft
  size: [3, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: Look for these tiny lacewings beside lakes and rivers at dusk. Their larvae live underwater and sip the juices of freshwater sponges.
    fr: Cherche ces minuscules névroptères au bord des lacs et des rivières, le soir. Leurs larves vivent sous l'eau et sirotent le jus des éponges d'eau douce.
    es: Busca estos neurópteros diminutos junto a lagos y ríos al anochecer. Sus larvas viven bajo el agua y sorben el jugo de las esponjas de agua dulce.
    de: Diese winzigen Netzflügler findest du abends an Seen und Flüssen. Ihre Larven leben unter Wasser und saugen an Süßwasserschwämmen.
  look: tiny brown lacewing with dark antennae, near water

Climacia areolaris:
  regions: [eastern-north-america]
  look: tiny spongillafly with yellowish wings patched and streaked with brown

Sisyra nigra:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny plain dark brown spongillafly with roofed wings and black antennae
