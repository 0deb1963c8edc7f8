# Model-written. See docs/catalogue.md.
Pulicidae:
  name:
    en: Common fleas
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
  habitats: [on-animals, houses]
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

Ctenocephalides canis:
  name:
    en: Dog Flea
    fr: Puce du chien
    es: Pulga del perro
    de: Hundefloh
  size: [2, 4]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals, houses]
  rarity: 2
  behaviour:
    en: It lives on foxes and on dogs that are kept outdoors. Its head is rounder than that of the cat flea, which is far more common on pets.
    fr: Elle vit sur les renards et les chiens qui dorment dehors. Sa tête est plus ronde que celle de la puce du chat, bien plus fréquente sur nos animaux.
    es: Vive en zorros y en perros que duermen fuera. Tiene la cabeza más redonda que la pulga del gato, mucho más común en las mascotas.
    de: Er lebt auf Füchsen und auf Hunden, die draußen gehalten werden. Sein Kopf ist runder als der des Katzenflohs, der auf Haustieren viel häufiger ist.
  look: tiny red-brown flea with a short rounded head and combs of black spines

Ctenocephalides felis:
  name:
    fr: Puce du chat
    es: Pulga del gato
    de: Katzenfloh
  size: [1, 3]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals, houses]
  rarity: 1
  danger: caution
  behaviour:
    en: Most fleas on dogs, as well as cats, are this kind. Its eggs roll off into carpets and baskets, where the young grow up.
    fr: La plupart des puces des chiens, comme des chats, sont de cette espèce. Ses œufs roulent dans les tapis et les paniers, où grandissent les larves.
    es: Casi todas las pulgas de los perros, y de los gatos, son de esta especie. Sus huevos caen en alfombras y cestas, donde crecen las larvas.
    de: Die meisten Flöhe auf Hunden wie auf Katzen gehören zu dieser Art. Ihre Eier rollen in Teppiche und Körbchen, wo die Larven aufwachsen.
  look: tiny dark reddish-brown flea with combs of black spines on head and neck

Pulex irritans:
  name:
    fr: Puce de l'homme
    es: Pulga común
    de: Menschenfloh
  size: [2, 4]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: caution
  behaviour:
    en: It drinks the blood of pigs, foxes and people, but is now rare in homes. It was once the star of flea circuses.
    fr: Elle boit le sang des porcs, des renards et des humains, mais est devenue rare dans les maisons. C'était la vedette des cirques de puces.
    es: Bebe sangre de cerdos, zorros y personas, pero hoy es rara en las casas. Fue la estrella de los circos de pulgas.
    de: Er saugt an Schweinen, Füchsen und Menschen, ist in Wohnungen aber selten geworden. Früher war er der Star im Flohzirkus.
  look: tiny reddish-brown flea with a rounded head and no combs

Xenopsylla cheopis:
  name:
    fr: Puce du rat
    es: Pulga de la rata
    de: Rattenfloh
  phrase:
    en: a rat flea
    fr: une puce du rat
    es: una pulga de la rata
    de: ein Rattenfloh
  size: [1.5, 3]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals, houses]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: In some regions its bite can pass on plague or typhus. Wash the bite and tell an adult, and get help if a fever follows.
    fr: Dans certaines régions, sa piqûre peut transmettre la peste ou le typhus. Lave-la, préviens un adulte et demande de l'aide en cas de fièvre.
    es: En algunas regiones su picadura puede transmitir peste o tifus. Lávala, avisa a un adulto y pide ayuda si aparece fiebre.
    de: In manchen Gegenden kann sein Stich Pest oder Fleckfieber übertragen. Wasch ihn, sag es einem Erwachsenen und hol bei Fieber Hilfe.
  behaviour:
    en: It lives on rats in warm places and drinks their blood, moving to people when its rat dies. This is how it spread the plague long ago.
    fr: Elle vit sur les rats des régions chaudes et boit leur sang, puis passe aux humains quand le rat meurt. C'est ainsi qu'elle a répandu la peste autrefois.
    es: Vive en las ratas de lugares cálidos y bebe su sangre, y pasa a las personas cuando la rata muere. Así propagó la peste hace mucho tiempo.
    de: Er lebt in warmen Gegenden auf Ratten, saugt ihr Blut und wechselt zum Menschen, wenn die Ratte stirbt. So verbreitete er einst die Pest.
  mark:
    en: Amber, with no dark combs on the head or neck
    fr: Ambrée, sans peignes sombres à la tête ni au cou
    es: Ámbar, sin peines oscuros en la cabeza ni el cuello
    de: Bernsteinfarben, ohne dunkle Kämme an Kopf und Hals
  look: tiny amber flea without combs of spines on its head
