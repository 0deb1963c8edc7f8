# Model-written. See docs/catalogue.md.
Cimbicidae:
  name:
    en: Club-horned sawflies
    fr: Cimbicidés
    es: Cimbícidos
    de: Keulhornblattwespen
  phrase:
    en: a club-horned sawfly
    fr: un cimbex
    es: un cimbícido
    de: eine Keulhornblattwespe
  size: [9, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: mild
  dangerNote:
    en: It has no sting, but adults can nip and larvae may squirt liquid. Wash your hands after any contact.
    fr: Cet insecte n'a pas de dard, mais l'adulte peut pincer et la larve projeter un liquide. Lave-toi les mains après tout contact.
    es: No tiene aguijón, pero los adultos pueden morder y las larvas lanzar un líquido. Lávate las manos después de cualquier contacto.
    de: Sie hat keinen Stachel, kann aber zwicken, und die Larven können Flüssigkeit verspritzen. Wasch dir nach einer Berührung die Hände.
  behaviour:
    en: Heavy and buzzing, these sawflies have a knob at the end of each antenna. Their plump larvae eat the leaves of trees and other plants. They rest curled up like a snail shell.
    fr: Lourdes et bourdonnantes, ces tenthrèdes ont une boule au bout de chaque antenne. Leurs larves dodues mangent les feuilles des arbres et d'autres plantes. Elles se reposent enroulées comme une coquille d'escargot.
    es: Pesadas y zumbonas, estas moscas de sierra tienen una bolita al final de cada antena. Sus larvas rollizas comen hojas de árboles y otras plantas. Descansan enroscadas como la concha de un caracol.
    de: Diese schweren, brummenden Blattwespen haben an jedem Fühler eine Keule. Ihre dicken Larven fressen Blätter von Bäumen und anderen Pflanzen. Sie ruhen eingerollt wie ein Schneckenhaus.
  look: large stout bee-like sawfly with clubbed antennae and no waist
  larvaLook: plump pale green or yellow caterpillar-like larva, often coiled, with round head and dark back stripe

Abia:
  size: [9, 12]
  regions: [europe]

Abia fasciata:
  regions: [europe]

Abia nitens:
  regions: [europe]

Abia sericea:
  regions: [europe]
  look: plump metallic green-gold sawfly with yellow clubbed antennae and brown-marked wings

Cimbex:
  size: [18, 28]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cimbex americanus:
  name:
    fr: Tenthrède de l'orme
  size: [18, 28]
  colours: [black, yellow, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: North America's biggest sawfly looks like a hornet but has no sting. Its pale larva, with a black stripe down its back, curls up on elm and willow leaves.
    fr: La plus grande tenthrède d'Amérique du Nord ressemble à un frelon, mais n'a pas de dard. Sa larve pâle, rayée de noir sur le dos, s'enroule sur les feuilles d'orme et de saule.
    es: La mayor mosca de sierra de Norteamérica parece un avispón, pero no tiene aguijón. Su larva pálida, con una raya negra, se enrosca en hojas de olmo y sauce.
    de: Nordamerikas größte Blattwespe sieht aus wie eine Hornisse, hat aber keinen Stachel. Ihre helle Larve mit schwarzem Rückenstreif rollt sich auf Ulmen- und Weidenblättern ein.
  mark:
    en: Orange knobbed feelers, smoky wings and no thin waist
    fr: Antennes orange en massue, ailes fumées, pas de taille fine
    es: Antenas naranjas con maza, alas ahumadas, sin cintura fina
    de: Orange Keulenfühler, rauchige Flügel, keine Wespentaille
  look: very large blue-black sawfly with orange clubbed antennae, smoky wings and pale or red abdominal marks
  forms:
    female: large stout dark sawfly with pale yellow abdominal side bars and orange clubbed antennae
    male: large thick-legged sawfly with a long black or red abdomen and white spot behind the thorax
  larvaLook: large warty pale yellow, green or pink larva with a black back stripe, often coiled

Cimbex connatus:
  regions: [europe, northern-asia]
  look: very large hornet-like sawfly with brown thorax, yellow banded abdomen and clubbed antennae

Cimbex femoratus:
  regions: [europe, northern-asia]
  look: very large glossy dark sawfly with pale waist patch and yellow clubbed antennae

Trichiosoma triangulum:
  regions: [western-north-america, eastern-north-america]
