# Model-written. See docs/catalogue.md.
Ptychopteridae:
  name:
    en: Phantom crane flies
    fr: Ptychoptéridés
    es: Pticoptéridos
    de: Faltenmücken
  phrase:
    en: a phantom crane fly
    fr: un ptychoptère
    es: una típula fantasma
    de: eine Faltenmücke
  size: [8, 16]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [streams, marshes]
  danger: harmless
  behaviour:
    en: These leggy flies live along marshy edges and do not bite. Their larvae eat rotting scraps in the mud. They breathe through a long tail that works like a snorkel.
    fr: Ces mouches à longues pattes vivent au bord des marais et ne piquent pas. Leurs larves mangent des débris dans la vase. Elles respirent par une longue queue qui sert de tuba.
    es: Estas moscas de patas largas viven en orillas pantanosas y no pican. Sus larvas comen restos podridos en el fango. Respiran por una cola larga que funciona como un tubo de buceo.
    de: Diese langbeinigen Mücken leben an sumpfigen Ufern und stechen nicht. Ihre Larven fressen Reste im Schlamm. Sie atmen durch einen langen Schwanz wie durch einen Schnorchel.
  look: glossy black crane-fly-like insect with long legs, either white-banded legs or spotted wings

Bittacomorpha clavipes:
  size: [12, 16]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, streams]
  danger: harmless
  behaviour:
    en: It drifts through shady swamps with its black and white legs spread like spokes. Its swollen, air-filled feet help it float on the breeze.
    fr: Elle dérive dans les marais ombragés, ses pattes noires et blanches écartées comme des rayons. Ses pieds renflés, pleins d'air, l'aident à flotter dans la brise.
    es: Flota por los pantanos sombríos con sus patas blancas y negras abiertas como radios. Sus pies hinchados, llenos de aire, la ayudan a dejarse llevar.
    de: Sie schwebt durch schattige Sümpfe, die schwarz-weißen Beine wie Speichen gespreizt. Ihre verdickten, luftgefüllten Füße helfen ihr, im Wind zu treiben.
  mark:
    en: Long black and white legs with swollen feet
    fr: Longues pattes noir et blanc aux pieds renflés
    es: Largas patas blancas y negras con pies hinchados
    de: Lange schwarz-weiße Beine mit verdickten Füßen
  look: delicate crane fly with long black and white banded legs and swollen feet

Ptychoptera contaminata:
  regions: [europe]
  look: glossy black crane fly with dark-spotted wings and orange abdominal markings
