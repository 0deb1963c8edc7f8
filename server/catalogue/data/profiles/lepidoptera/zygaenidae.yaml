# Model-written. See docs/catalogue.md.
Zygaenidae:
  name:
    en: Burnets and foresters
    fr: Zygènes
    es: Zigenas
    de: Widderchen
  phrase:
    en: a burnet or forester moth
    fr: une zygène
    es: una zigena
    de: ein Widderchen
  size: [14, 85]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: The moth and its caterpillar are poisonous to eat, and some caterpillars irritate the skin. Keep them away from your mouth and wash your hands after contact.
    fr: Le papillon et sa chenille sont toxiques si on les avale, et certaines chenilles irritent la peau. Ne les porte pas à la bouche et lave-toi les mains après un contact.
    es: La polilla y su oruga son tóxicas si se comen, y algunas orugas irritan la piel. No te las lleves a la boca y lávate las manos si las tocas.
    de: Falter und Raupe sind beim Verschlucken giftig, und manche Raupen reizen die Haut. Nimm sie nicht in den Mund und wasch dir nach einer Berührung die Hände.
  behaviour:
    en: These shiny moths fly slowly by day and sit boldly on flowers. They have no need to hide, because they make their own poison and birds soon learn their colours. Their stubby caterpillars eat leaves.
    fr: 'Ces papillons brillants volent lentement de jour et s''affichent sur les fleurs. Inutile de se cacher : ils fabriquent leur propre poison et les oiseaux retiennent vite leurs couleurs. Leurs chenilles trapues mangent des feuilles.'
    es: 'Estas polillas brillantes vuelan despacio de día y se posan sin miedo en las flores. No necesitan esconderse: fabrican su propio veneno y las aves aprenden pronto sus colores. Sus orugas rechonchas comen hojas.'
    de: Diese glänzenden Falter fliegen langsam am Tag und sitzen offen auf Blüten. Verstecken müssen sie sich nicht, denn sie bilden ihr eigenes Gift, und Vögel merken sich ihre Farben. Ihre gedrungenen Raupen fressen Blätter.
  look: day-flying moth with glossy black red-spotted or metallic wings and thick antennae
  larvaLook: short plump yellow or green caterpillar with rows of black spots and short bristles

Artona:
  phrase:
    en: a bamboo moth
    fr: une zygène du bambou
    es: una zigena del bambú
    de: ein Bambuswidderchen
  size: [16, 24]
  colours: [black]
  regions: [europe, northern-asia, southern-asia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: The caterpillar's bristles sting and leave an itchy rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille piquent et donnent des boutons. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Las cerdas de la oruga pican y dejan sarpullido. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Borsten der Raupe brennen und machen Ausschlag. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  larvaLook: orange-yellow caterpillar with black bristly warts on bamboo

Harrisina:
  size: [18, 30]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  dangerNote:
    en: The caterpillar's bristles can cause an itchy rash, and it is poisonous to eat. Do not handle it; wash after contact.
    fr: Les poils de la chenille peuvent donner des boutons, et elle est toxique si on l'avale. Ne la prends pas ; lave-toi après un contact.
    es: Las cerdas de la oruga pueden causar sarpullido, y es tóxica si se come. No la toques; lávate si hay contacto.
    de: Die Borsten der Raupe können Ausschlag auslösen, und sie ist beim Verschlucken giftig. Nicht anfassen; sonst waschen.
  larvaLook: yellow caterpillars with black or purple bands, lined up on a grape leaf

Harrisina americana:
  size: [18, 28]
  colours: [black, orange]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Its yellow caterpillars line up side by side on a grape leaf and eat until only the veins are left. The black moth with an orange collar flies by day.
    fr: Ses chenilles jaunes s'alignent côte à côte sur une feuille de vigne et n'en laissent que les nervures. Le papillon noir à col orange vole de jour.
    es: Sus orugas amarillas se alinean en una hoja de vid y comen hasta dejar solo los nervios. La polilla, negra con collar naranja, vuela de día.
    de: Die gelben Raupen reihen sich auf einem Weinblatt auf und lassen nur die Adern übrig. Der schwarze Falter mit orangem Kragen fliegt am Tag.
  look: narrow-winged blue-black moth with an orange collar and fan-tipped abdomen

Pyromorpha dimidiata:
  size: [18, 28]
  colours: [black, orange]
  regions: [eastern-north-america]
  danger: mild
  look: smoky translucent black moth with an orange patch on the front wing half

Zygaena:
  size: [22, 42]
  colours: [black, red]
  regions: [europe, north-africa-middle-east, northern-asia]

Zygaena filipendulae:
  name:
    fr: Zygène de la filipendule
    es: Zigena de seis puntos
    de: Sechsfleck-Widderchen
  size: [30, 40]
  colours: [black, red]
  regions: [europe, north-africa-middle-east]
  danger: mild
  behaviour:
    en: Six red spots on each wing warn that it is poisonous, so it can laze on meadow flowers. The caterpillar eats bird's-foot trefoil. Look for its papery yellow cocoon on grass stems.
    fr: 'Six taches rouges par aile annoncent son poison : elle peut donc paresser sur les fleurs. La chenille mange le lotier. Cherche son cocon jaune sur les tiges d''herbe.'
    es: Seis manchas rojas por ala avisan de su veneno, así que descansa tranquila en las flores. La oruga come cuernecillo. Busca su capullo amarillo en los tallos de hierba.
    de: Sechs rote Flecken je Flügel warnen vor seinem Gift, darum kann es auf Blüten faulenzen. Die Raupe frisst Hornklee. Such ihren gelben Kokon an Grashalmen.
  look: glossy black moth with six red spots per forewing and clubbed antennae

Zygaena lonicerae:
  name:
    fr: Zygène du chèvrefeuille
    de: Klee-Widderchen
  size: [30, 42]
  colours: [black, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  look: glossy black moth with five red spots per forewing and red hindwings

Zygaena transalpina:
  name:
    fr: Zygène transalpine
    de: Hufeisenklee-Widderchen
  size: [28, 36]
  colours: [black, red]
  regions: [europe]
  danger: mild
  look: blue-black moth with six small red spots and white-tipped clubbed antennae
