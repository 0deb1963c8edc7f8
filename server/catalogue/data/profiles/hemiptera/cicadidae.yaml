# Model-written. See docs/catalogue.md.
Cicadidae:
  name:
    en: Cicadas
    fr: Cigales
    es: Cigarras
    de: Singzikaden
  phrase:
    en: a cicada
    fr: une cigale
    es: una cigarra
    de: eine Singzikade
  size: [12, 55]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It can buzz very loudly, but it has no sting.
    fr: Elle peut faire beaucoup de bruit, mais elle n'a pas de dard.
    es: Puede zumbar muy fuerte, pero no tiene aguijón.
    de: Sie kann sehr laut schnarren, hat aber keinen Stachel.
  behaviour:
    en: Young cicadas spend years underground sucking sap from roots. Then they climb out and leave their empty skins on trunks and stems. The males sing with two little drums on their sides.
    fr: Les jeunes cigales passent des années sous terre à sucer la sève des racines. Puis elles sortent et laissent leur peau vide sur un tronc ou une tige. Les mâles chantent grâce à deux petites cymbales sur leurs flancs.
    es: Las cigarras jóvenes pasan años bajo tierra chupando savia de las raíces. Luego salen y dejan su piel vacía en troncos y tallos. Los machos cantan con dos tamborcitos que tienen en los costados.
    de: Junge Singzikaden saugen jahrelang unter der Erde an Wurzeln. Dann klettern sie heraus und lassen ihre leere Haut an Stämmen und Halmen zurück. Die Männchen singen mit zwei kleinen Trommeln an den Seiten.
  look: stout insect with wide-set eyes and long veined wings held like a roof
  larvaLook: hunched brown nymph or split empty shell with digging claws, clinging to bark
