# Model-written. See docs/catalogue.md.
Lasiocampidae:
  name:
    en: Eggars and lappet moths
    fr: Lasiocampidés
    es: Lasiocámpidos
    de: Glucken
  phrase:
    en: an eggar or lappet moth
    fr: un bombyx
    es: una polilla lasiocámpida
    de: eine Glucke
  size: [20, 130]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and its cocoon can cause a rash and hurt the eyes. Do not touch; if you did, wash your skin and tell an adult.
    fr: Les poils de la chenille et du cocon peuvent causer des rougeurs et blesser les yeux. N'y touche pas ; en cas de contact, lave ta peau et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden causar sarpullido y dañar los ojos. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare von Raupe und Kokon können Ausschlag auslösen und den Augen schaden. Fass sie nicht an; falls doch, wasch die Haut und sag es einem Erwachsenen.
  behaviour:
    en: 'These plump, furry moths never eat: they live on what they stored as caterpillars. The hairy caterpillars feed on leaves, and some share a silk tent. Males find females by smell, using their feathery antennae.'
    fr: 'Ces papillons dodus et velus ne mangent jamais : ils vivent sur leurs réserves de chenille. Les chenilles poilues se nourrissent de feuilles, et certaines partagent une tente de soie. Les mâles trouvent les femelles à l''odeur, grâce à leurs antennes plumeuses.'
    es: 'Estas polillas gorditas y peludas nunca comen: viven de lo que guardaron siendo orugas. Las orugas, muy peludas, comen hojas, y algunas comparten una tienda de seda. Los machos huelen a las hembras con sus antenas plumosas.'
    de: 'Diese dicken, pelzigen Falter fressen nie: Sie zehren von ihren Vorräten aus der Raupenzeit. Die haarigen Raupen fressen Blätter, manche teilen sich ein Seidenzelt. Die Männchen riechen die Weibchen mit ihren gefiederten Fühlern.'
  look: stout very furry brown or grey moth with roofed wings and comb-like antennae
  larvaLook: long furry caterpillar with hair fringes along the sides, sometimes grouped on a silk tent
