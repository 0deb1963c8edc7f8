# Model-written. See docs/catalogue.md.
Chlorocyphidae:
  name:
    en: Jewel damselflies
    fr: Chlorocyphidés
    es: Clorocífidos
    de: Juwelenlibellen
  phrase:
    en: a jewel damselfly
    fr: une demoiselle joyau
    es: un caballito joya
    de: eine Juwelenlibelle
  size: [19, 36]
  colours: []
  regions: [sub-saharan-africa, southern-asia]
  habitats: [streams, tropical-forests]
  danger: harmless
  behaviour:
    en: Jewels sit on rocks and twigs in tropical streams, watching for tiny insects. Rival males hover face to face in long flying duels. Many court a female by dangling their brightly coloured legs.
    fr: Posées sur les pierres et les branches des ruisseaux tropicaux, ces demoiselles guettent de minuscules insectes. Les mâles rivaux s'affrontent en vol, face à face. Beaucoup séduisent la femelle en agitant leurs pattes éclatantes.
    es: Posados en rocas y ramas de arroyos tropicales, estos caballitos acechan insectos diminutos. Los machos rivales se baten en el aire, cara a cara. Muchos cortejan a la hembra agitando sus vistosas patas.
    de: Auf Steinen und Zweigen in tropischen Bächen lauern diese Libellen auf winzige Insekten. Rivalen schweben in langen Duellen voreinander. Viele Männchen werben, indem sie ihre leuchtenden Beine zeigen.
  look: stubby brightly coloured damselfly with a snout and wings longer than its abdomen

Aristocypha fenestrella:
  regions: [southern-asia]

Heliocypha:
  size: [24, 32]
  colours: [black]
  regions: [southern-asia]

Heliocypha biforata:
  regions: [southern-asia]

Heliocypha bisignata:
  name:
    en: Stream Ruby
  regions: [southern-asia]
  look: short black damselfly with pinkish-orange thorax marks and iridescent coppery dark wingtips

Heliocypha fenestrata:
  regions: [southern-asia]

Heliocypha perforata:
  size: [25, 30]
  colours: [black, blue, purple]
  regions: [southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Rival males hover face to face over a stream, flashing the purple windows in their wings. To court a female, a male dangles his white legs in front of her.
    fr: Les mâles rivaux volent face à face au-dessus du ruisseau en faisant briller le violet de leurs ailes. Pour séduire une femelle, ils lui montrent leurs pattes blanches.
    es: Los machos rivales se ciernen cara a cara sobre el arroyo, luciendo el morado de sus alas. Para cortejar a una hembra le enseñan sus patas blancas.
    de: Rivalen schweben Kopf an Kopf über dem Bach und lassen die violetten Flügelfenster blitzen. Bei der Balz zeigt das Männchen dem Weibchen seine weißen Beine.
  mark:
    en: 'Male: blue side marks and shiny purple wing patches'
    fr: 'Mâle : flancs marqués de bleu, taches violettes sur les ailes'
    es: 'Macho: marcas azules al costado y brillos morados en las alas'
    de: 'Männchen: blaue Seitenflecken, violett glänzende Flügelflecken'
  look: stubby black damselfly with blue side marks and iridescent purple wing patches

Libellago indica:
  regions: [southern-asia]
  look: small stubby yellow and black damselfly with wings longer than its abdomen

Libellago lineata:
  colours: [yellow, black]
  regions: [southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: This stubby golden gem has wings longer than its body. It perches on floating twigs in slow rivers, where the males hold hovering duels without touching.
    fr: Ce petit bijou doré a les ailes plus longues que le corps. Il se pose sur les brindilles flottantes des rivières lentes, où les mâles se défient en vol sans se toucher.
    es: Esta joyita dorada tiene las alas más largas que el cuerpo. Se posa en ramitas flotantes de ríos lentos, donde los machos se baten en el aire sin tocarse.
    de: Bei diesem gedrungenen Goldjuwel sind die Flügel länger als der Hinterleib. Es sitzt auf Treibholz in trägen Flüssen, wo sich die Männchen im Schwebflug ohne Berührung duellieren.
  mark:
    en: 'Male: a stubby golden tail with a black tip'
    fr: 'Mâle : queue trapue dorée à bout noir'
    es: 'Macho: cola corta y dorada con punta negra'
    de: 'Männchen: gedrungener goldener Hinterleib mit schwarzem Ende'
  look: tiny stubby damselfly with golden black-tipped abdomen and dark forewing tips

Platycypha:
  size: [28, 36]
  regions: [sub-saharan-africa]

Platycypha caligata:
  regions: [sub-saharan-africa]
  look: stubby damselfly with sky-blue abdomen and flattened red and white legs

Platycypha fitzsimonsi:
  regions: [sub-saharan-africa]
  look: stubby damselfly with red, black and blue abdomen and flattened red and white legs
