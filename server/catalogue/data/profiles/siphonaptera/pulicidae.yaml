# Model-written. See docs/catalogue.md.
Pulicidae:
  name:
    en: Common Fleas
    fr: Pulicidés
    es: Pulícidos
    de: Puliciden
  phrase:
    en: a flea
    fr: une puce
    es: una pulga
    de: ein Floh
  size: [1, 4]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Its bites itch and can sometimes pass on germs. Wash them, try not to scratch, and tell an adult.
    fr: Ses piqûres démangent et transmettent parfois des microbes. Lave-les, évite de te gratter et préviens un adulte.
    es: Sus picaduras dan comezón y a veces transmiten microbios. Lávalas, intenta no rascarte y avisa a un adulto.
    de: Seine Stiche jucken und übertragen manchmal Keime. Wasch sie, kratz möglichst nicht und sag es einem Erwachsenen.
  behaviour:
    en: Adults drink the blood of mammals, while their worm-like young eat crumbs in bedding and dust. A flea can wait months in its cocoon, then pop out when it feels footsteps.
    fr: Les adultes boivent le sang des mammifères, et leurs larves mangent des débris dans les litières et la poussière. Une puce peut attendre des mois dans son cocon et en jaillir en sentant des pas.
    es: Los adultos beben sangre de mamíferos, y sus larvas comen restos en los lechos y el polvo. Una pulga puede esperar meses en su capullo y salir al notar pisadas.
    de: Die Erwachsenen saugen Blut von Säugetieren, ihre Larven fressen Krümel in Schlafplätzen und Staub. Ein Floh kann monatelang im Kokon warten und schlüpft, wenn er Schritte spürt.
  look: tiny glossy reddish-brown flea with a narrow bristly body and long hind legs
