# Model-written. See docs/catalogue.md.
Megalopygidae:
  name:
    en: Flannel moths
    fr: Mégalopygidés
    es: Megalopígidos
    de: Flanellmotten
  phrase:
    en: a flannel moth
    fr: un papillon flanelle
    es: una polilla de franela
    de: eine Flanellmotte
  size: [22, 75]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, woods, scrub]
  danger: dangerous
  dangerNote:
    en: The caterpillar's hidden spines give a very painful sting that can need a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines cachées de la chenille causent une piqûre très douloureuse, qui peut nécessiter un médecin. N'y touche jamais ; en cas de piqûre, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas ocultas de la oruga causan una picadura muy dolorosa que puede requerir un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die versteckten Stacheln der Raupe stechen sehr schmerzhaft, manchmal ist ein Arzt nötig. Fass sie nie an; wasch einen Stich ab, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  adultDanger: harmless
  behaviour:
    en: These woolly moths fly at night in the Americas. Their caterpillars eat the leaves of trees and shrubs. Many look like a tuft of soft fur, but venomous spines hide underneath.
    fr: Ces papillons laineux volent la nuit en Amérique. Leurs chenilles mangent les feuilles des arbres et des arbustes. Beaucoup ressemblent à une touffe de fourrure douce, mais des épines venimeuses se cachent dessous.
    es: Estas polillas lanudas vuelan de noche en América. Sus orugas comen hojas de árboles y arbustos. Muchas parecen un mechón de pelo suave, pero debajo esconden espinas venenosas.
    de: Diese wolligen Falter fliegen nachts in Amerika. Ihre Raupen fressen Laub von Bäumen und Sträuchern. Viele sehen aus wie ein weiches Fellbüschel, doch darunter stecken Giftstacheln.
  look: stout woolly cream, white or orange-brown moth with wavy fur on wings and fluffy legs
  larvaLook: plump caterpillar hidden under long silky fur, or dotted with tufts of bristles

Megalopyge:
  size: [24, 75]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Megalopyge albicollis:
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  behaviour:
    en: This woolly moth of the American tropics is named for its white collar. As in its relatives, the caterpillar's hair hides venomous spines.
    fr: Ce papillon laineux d'Amérique tropicale doit son nom à son col blanc. Comme chez ses cousins, les poils de la chenille cachent des épines venimeuses.
    es: Esta polilla lanuda de la América tropical debe su nombre a su cuello blanco. Como en sus parientes, el pelo de la oruga oculta espinas venenosas.
    de: Der wollige Falter aus den Tropen Amerikas ist nach seinem weißen Kragen benannt. Wie bei seinen Verwandten verbirgt das Haar der Raupe Giftstacheln.
  mark:
    en: Woolly brown wings with white streaks, white collar
    fr: Ailes brunes laineuses striées de blanc, col blanc
    es: Alas pardas lanudas con rayas blancas, collar blanco
    de: Wollig braune Flügel mit weißen Streifen, weißer Kragen
  look: stout woolly brown moth with white streaks and a white collar
  larvaLook: plump caterpillar wholly hidden under a shaggy coat of long silky fur

Megalopyge crispata:
  size: [25, 40]
  colours: [white, yellow]
  regions: [eastern-north-america]
  habitats: [woods, scrub]
  danger: dangerous
  adultDanger: harmless
  behaviour:
    en: The young caterpillar looks like a wisp of white cotton, and later grows a neat brown coat over its venomous spines. The moth is named for the crinkled black hair on its cream wings.
    fr: La jeune chenille ressemble à un flocon de coton, puis un pelage brun bien lisse cache ses épines venimeuses. Le papillon porte des poils noirs frisés sur ses ailes crème.
    es: La oruga joven parece un copo de algodón, y luego un pelaje pardo y liso cubre sus espinas venenosas. El adulto tiene pelos negros rizados en sus alas color crema.
    de: Die junge Raupe gleicht einem Wattebausch, später deckt ein glatter brauner Pelz ihre Giftstacheln. Der Falter trägt gekräuselte schwarze Haare auf cremefarbenen Flügeln.
  mark:
    en: Crinkled black and brown waves on woolly cream wings
    fr: Ondes frisées noires et brunes sur ailes crème laineuses
    es: Ondas rizadas negras y pardas en alas crema lanudas
    de: Krause schwarze und braune Wellen auf wolligem Cremeweiß
  look: woolly cream moth with crinkled black and brown waves
  larvaLook: oval caterpillar under wispy white or dense tan fur

Megalopyge lacyi:
  habitats: [scrub]
  mark:
    en: A stout woolly body and furry tented wings
    fr: Corps trapu et laineux, ailes velues en toit
    es: Cuerpo robusto y lanudo, alas peludas en tejado
    de: Dicker wolliger Körper, pelziges Flügeldach
  larvaLook: small oval caterpillar covered in dense soft tan or greyish fur, on a twig

Megalopyge lanata:
  regions: [central-america, south-america]
  habitats: [tropical-forests, orchards, gardens]
  rarity: 2
  behaviour:
    en: Its big white caterpillar, ringed with dark bands and tufts, stings fiercely. It feeds on cashew, mango and many other tropical trees.
    fr: Sa grosse chenille blanche, annelée de sombre et garnie de touffes, pique très fort. Elle vit sur l'anacardier, le manguier et bien d'autres arbres tropicaux.
    es: Su gran oruga blanca, con anillos oscuros y mechones, pica con mucha fuerza. Come en el marañón, el mango y muchos otros árboles tropicales.
    de: Die große weiße Raupe mit dunklen Ringen und Haarbüscheln sticht heftig. Sie frisst an Cashew, Mango und vielen anderen Tropenbäumen.
  mark:
    en: Grey-streaked wings and a body banded pink and black
    fr: Ailes striées de gris, corps annelé de rose et de noir
    es: Alas con rayas grises, cuerpo con bandas rosas y negras
    de: Grau gestreifte Flügel, rosa-schwarz geringelter Körper
  look: large woolly moth with grey-streaked wings and a pink and black banded body
  larvaLook: fat white caterpillar with dark rings, red warts and sparse tufts of long dark hair

Megalopyge opercularis:
  name:
    es: Oruga peluche
  phrase:
    en: a puss caterpillar
    fr: une chenille-peluche venimeuse
    es: una oruga peluche
    de: eine giftige Pelzraupe
  size: [24, 40]
  colours: [yellow, orange, brown]
  regions: [eastern-north-america, central-america]
  habitats: [oak-woods, towns, gardens]
  danger: dangerous
  dangerNote:
    en: Spines under the caterpillar's soft fur cause intense pain and can make you ill enough to need a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Sous sa douce fourrure, les épines de la chenille causent une douleur intense et parfois un malaise à montrer au médecin. N'y touche jamais ; sinon, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Bajo su suave pelo, las espinas de la oruga causan un dolor intenso y un malestar que puede requerir un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Stacheln unter dem weichen Pelz der Raupe schmerzen heftig und können so krank machen, dass ein Arzt nötig ist. Nie anfassen; nach einem Stich waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: harmless
  behaviour:
    en: Its caterpillar looks like a tiny wig lying on an oak or elm leaf. It is one of the most venomous in North America. Its tough cocoon has a little trapdoor for the moth.
    fr: Sa chenille ressemble à une perruque miniature posée sur une feuille de chêne ou d'orme. C'est l'une des plus venimeuses d'Amérique du Nord. Son solide cocon a une petite trappe de sortie.
    es: Su oruga parece una peluca diminuta sobre una hoja de roble u olmo. Es de las más venenosas de Norteamérica. Su duro capullo tiene una puertecita para la polilla.
    de: Die Raupe sieht aus wie eine winzige Perücke auf einem Eichen- oder Ulmenblatt. Sie gehört zu den giftigsten Nordamerikas. Ihr fester Kokon hat eine kleine Falltür für den Falter.
  mark:
    en: Woolly orange and cream, with fluffy black feet
    fr: Laineux, orange et crème, aux pieds noirs duveteux
    es: Lanuda, naranja y crema, con pies negros peludos
    de: Wollig orange und cremefarben, mit schwarzen Pelzfüßen
  look: very woolly orange and cream moth with wavy fur and black fluffy feet
  larvaLook: teardrop-shaped caterpillar hidden under combed grey or tan fur with a tail

Norape:
  size: [22, 38]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Norape cretata:
  habitats: [woods]
  mark:
    en: Plain white wings and a woolly white body
    fr: Ailes blanc uni et corps blanc laineux
    es: Alas blancas lisas y cuerpo blanco lanudo
    de: Schlicht weiße Flügel, wolliger weißer Körper
  larvaLook: stubby dark-backed caterpillar with rows of yellow warts bearing short bristles and long hairs

Norape ovina:
  size: [27, 33]
  colours: [white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [woods, towns]
  danger: dangerous
  adultDanger: harmless
  behaviour:
    en: The moth is as white as a lamb. Its spotted, stinging caterpillars feed in late summer, most often on redbud trees.
    fr: Le papillon est blanc comme un agneau. Ses chenilles tachetées et urticantes se nourrissent en fin d'été, le plus souvent sur le gainier.
    es: El adulto es blanco como un cordero. Sus orugas, moteadas y urticantes, comen a finales del verano, casi siempre en el árbol del amor americano.
    de: Der Falter ist weiß wie ein Lamm. Seine gefleckten, brennenden Raupen fressen im Spätsommer, meist am Kanadischen Judasbaum.
  mark:
    en: Pure white and fluffy, with orange feelers
    fr: Blanc pur et duveteux, aux antennes orange
    es: Blanco puro y peluda, con antenas naranjas
    de: Reinweiß und flauschig, mit orangen Fühlern
  look: pure white fluffy moth with orange feathery antennae
  larvaLook: black and orange caterpillar with rows of yellow bristly spots

Norape tener:
  name:
    en: Mesquite Stinger Moth
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  behaviour:
    en: This small pale moth lives in the dry country of Arizona and Mexico. Its stinging caterpillar feeds on mesquite and acacia.
    fr: Ce petit papillon pâle vit dans les régions sèches d'Arizona et du Mexique. Sa chenille urticante mange le mesquite et l'acacia.
    es: Esta pequeña polilla pálida vive en las tierras secas de Arizona y México. Su oruga urticante come mezquite y acacia.
    de: Der kleine helle Falter lebt in den Trockengebieten Arizonas und Mexikos. Seine brennende Raupe frisst an Mesquite und Akazien.
  mark:
    en: Pale tented wings and a furry body
    fr: Ailes pâles en toit et corps velu
    es: Alas claras en tejado y cuerpo peludo
    de: Helles Flügeldach und pelziger Körper
  look: furry white moth with a yellow-tinged abdomen and feathery antennae
  larvaLook: stubby yellowish caterpillar with reddish markings and tufts of pale bristles, on mesquite

Norape virgo:
  habitats: [woods, scrub]
  mark:
    en: Unmarked white wings and a fluffy white back
    fr: Ailes blanches sans dessin, dos blanc duveteux
    es: Alas blancas sin dibujos y dorso blanco peludo
    de: Weiße Flügel ohne Zeichnung, flauschig weißer Rücken
  larvaLook: short black and yellow caterpillar with orange ends and small tufts of bristles

Podalia orsilochus:
  regions: [central-america, south-america]
  habitats: [tropical-forests, gardens]
  behaviour:
    en: Its shaggy caterpillar looks like a tiny long-haired pet, but the fur hides venomous spines. It causes many painful stings in northern Argentina and southern Brazil.
    fr: Sa chenille hirsute ressemble à une minuscule peluche, mais sa fourrure cache des épines venimeuses. Elle cause beaucoup de piqûres douloureuses dans le nord de l'Argentine et le sud du Brésil.
    es: Su oruga melenuda parece un peluche diminuto, pero el pelo oculta espinas venenosas. Causa muchas picaduras dolorosas en el norte de Argentina y el sur de Brasil.
    de: Die zottelige Raupe sieht aus wie ein winziges Kuscheltier, doch im Pelz stecken Giftstacheln. In Nordargentinien und Südbrasilien verursacht sie viele schmerzhafte Stiche.
  mark:
    en: A stout, very woolly body and brownish wings
    fr: Corps trapu très laineux, ailes brunâtres
    es: Cuerpo robusto muy lanudo y alas parduscas
    de: Dicker, sehr wolliger Körper und bräunliche Flügel
  larvaLook: plump caterpillar like a little wig of long wavy brown, ginger or grey hair
