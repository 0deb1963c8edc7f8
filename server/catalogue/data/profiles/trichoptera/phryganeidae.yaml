# Model-written. See docs/catalogue.md.
Phryganeidae:
  name:
    en: Giant casemaker caddisflies
    fr: Phryganéidés
    es: Friganeidos
    de: Phryganeiden
  phrase:
    en: a casemaker caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [10, 18]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: These patterned caddisflies fly at night near marshes and lakes. Their lively larvae eat plants and small animals, and wind strips of leaf into a spiral case.
    fr: Ces phryganes à motifs volent la nuit près des marais et des lacs. Leurs larves vives mangent plantes et petites bêtes, et assemblent des bouts de feuille en un fourreau spiralé.
    es: Estas frigáneas con dibujos vuelan de noche cerca de pantanos y lagos. Sus ágiles larvas comen plantas y animalitos, y hacen un estuche en espiral con tiras de hoja.
    de: Diese gemusterten Köcherfliegen fliegen nachts an Sümpfen und Seen. Ihre lebhaften Larven fressen Pflanzen und kleine Tiere und wickeln Blattstreifen zu einem Spiralköcher.
  look: caddisfly with yellowish wings covered in a dark brown network pattern

Banksiola dossuaria:
  regions: [eastern-north-america]
  look: straw-yellow caddisfly with a bold dark brown network across its wings
