# Model-written. See docs/catalogue.md.
Panorpidae:
  name:
    en: Scorpionflies
    fr: Panorpes
    es: Moscas escorpión
    de: Skorpionsfliegen
  phrase:
    en: a scorpionfly
    fr: une mouche-scorpion
    es: una mosca escorpión
    de: eine Skorpionsfliege
  size: [10, 25]
  colours: [black, yellow, red]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  dangerNote:
    en: Its tail may look like a scorpion's, but it cannot sting.
    fr: Sa queue rappelle celle d'un scorpion, mais elle ne pique pas.
    es: Su cola recuerda a la de un escorpión, pero no pica.
    de: Das Hinterende erinnert an einen Skorpion, kann aber nicht stechen.
  behaviour:
    en: On hedges and low plants they search for dead insects and ripe fruit. Some even steal meals from spiders' webs. The male's curled tail is only for holding his mate.
    fr: Dans les haies et les plantes basses, elles cherchent insectes morts et fruits mûrs. Certaines chapardent même dans les toiles d'araignée. La queue recourbée du mâle ne sert qu'à tenir sa partenaire.
    es: En setos y plantas bajas buscan insectos muertos y fruta madura. Algunas hasta roban comida de las telarañas. La cola curvada del macho solo sirve para sujetar a su pareja.
    de: In Hecken und Stauden suchen sie tote Insekten und reife Früchte. Manche stehlen sogar aus Spinnennetzen. Mit dem gebogenen Hinterende hält das Männchen nur seine Partnerin fest.
  look: beaked insect with black-spotted wings, males with an upcurled red scorpion-like tail

Panorpa:
  size: [10, 25]
  regions: [eastern-north-america, central-america, europe, northern-asia]

Panorpa alpina:
  regions: [europe]

Panorpa cognata:
  regions: [europe]
  look: yellowish scorpionfly with reddish head, long beak and sparsely brown-spotted wings

Panorpa communis:
  name:
    fr: Panorpe commune
    es: Mosca escorpión común
  size: [11, 18]
  colours: [black, yellow, red]
  regions: [europe, northern-asia]
  habitats: [hedges, woods]
  danger: harmless
  behaviour:
    en: It eats dead insects in shady hedges, and even steals them from spiders' webs. The male courts a female with a gift of dried spit.
    fr: Elle mange des insectes morts dans les haies ombragées et en vole même dans les toiles d'araignée. Le mâle courtise la femelle en lui offrant une boulette de salive.
    es: Come insectos muertos en setos sombríos, y hasta los roba de las telarañas. El macho corteja a la hembra con un regalo de saliva.
    de: Sie frisst in schattigen Hecken tote Insekten und stiehlt sie sogar aus Spinnennetzen. Das Männchen wirbt mit einem Geschenk aus Speichel.
  mark:
    en: Long beak, black-banded clear wings and a red tail tip
    fr: Long bec, ailes claires barrées de noir, bout rouge
    es: Pico largo, alas transparentes con negro, cola de punta roja
    de: Langer Schnabel, klare Flügel mit Schwarz, rotes Hinterende
  look: black and yellow long-beaked insect with black-banded wings and a red tail tip

Panorpa germanica:
  regions: [europe]
  look: black and yellow scorpionfly with lightly spotted wings, long beak and reddish tail

Panorpa meridionalis:
  regions: [europe]

Panorpa nuptialis:
  size: [18, 25]
  colours: [orange, black, red]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This big red scorpionfly has orange wings with black bands. Unlike its woodland relatives, it lives in open fields, and flies in late autumn.
    fr: Cette grande panorpe rouge a des ailes orange barrées de noir. Contrairement à ses cousines des bois, elle vit dans les champs et vole en fin d'automne.
    es: Esta gran mosca escorpión roja tiene alas naranjas con bandas negras. A diferencia de sus parientes del bosque, vive en campo abierto y vuela a finales del otoño.
    de: Diese große rote Skorpionsfliege hat orange Flügel mit schwarzen Binden. Anders als ihre Verwandten im Wald lebt sie auf offenen Feldern und fliegt im Spätherbst.
  mark:
    en: Red body and orange wings with wide black bands
    fr: Corps rouge, ailes orange à larges bandes noires
    es: Cuerpo rojo y alas naranjas con anchas bandas negras
    de: Roter Körper, orange Flügel mit breiten schwarzen Binden
  look: red-bodied scorpionfly with orange-yellow wings crossed by broad black bands

Panorpa vulgaris:
  regions: [europe]
  look: black and yellow scorpionfly with heavily black-banded spotted wings and a red tail
