# Model-written. See docs/catalogue.md.
Diapheromeridae:
  name:
    en: Walkingsticks
    fr: Diaphéroméridés
    es: Diaferoméridos
    de: Diapheromeriden
  phrase:
    en: a walkingstick
    fr: un phasme
    es: un insecto palo
    de: eine Stabschrecke
  size: [45, 180]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These walking twigs feed on the leaves of trees, shrubs and herbs. To hide, they stretch their front legs straight ahead and rock gently, as if in a breeze.
    fr: Ces brindilles sur pattes mangent les feuilles des arbres, des buissons et des herbes. Pour se cacher, elles tendent les pattes avant et se balancent comme sous la brise.
    es: Estas ramitas andantes comen hojas de árboles, arbustos y hierbas. Para esconderse, estiran las patas delanteras y se mecen como con la brisa.
    de: Diese wandelnden Zweige fressen Blätter von Bäumen, Sträuchern und Kräutern. Zur Tarnung strecken sie die Vorderbeine aus und schaukeln wie im Wind.
  look: long, thin, wingless brown or green stick insect

Diapheromera femorata:
  name:
    fr: Bâtonnet ordinaire
  size: [65, 100]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It eats oak and hazel leaves at night and plays at being a twig by day. Females simply drop their eggs from the treetops. When there are many, it sounds like rain.
    fr: Il mange la nuit des feuilles de chêne et de noisetier, et joue la brindille le jour. Les femelles laissent tomber leurs œufs du haut des arbres. Quand elles sont nombreuses, on croirait entendre la pluie.
    es: De noche come hojas de roble y avellano, y de día se hace pasar por una ramita. Las hembras dejan caer los huevos desde las copas. Cuando hay muchas, suena como si lloviera.
    de: Nachts frisst sie Eichen- und Haselblätter, tagsüber spielt sie Zweig. Die Weibchen lassen ihre Eier einfach aus den Baumkronen fallen. Sind es viele, klingt das wie Regen.
  mark:
    en: Smooth and wingless like a twig, with very long feelers
    fr: Brindille lisse sans ailes, très longues antennes
    es: Liso y sin alas como una ramita, con antenas larguísimas
    de: Glatt und flügellos wie ein Zweig, sehr lange Fühler
  look: thin glossy wingless brown or green stick insect with very long antennae
  forms:
    male: very thin glossy brown stick insect with greenish legs and tail claspers
    female: thicker plain green or grey-brown stick insect with long thread-like antennae

Manomera blatchleyi:
  regions: [eastern-north-america]

Megaphasma:
  phrase:
    en: a giant walkingstick
    fr: un phasme géant d'Amérique
    es: un insecto palo gigante americano
    de: eine amerikanische Riesenstabschrecke
  danger: mild
  dangerNote:
    en: Its spiny legs can prick if you hold it, but it has no venom.
    fr: Ses pattes épineuses peuvent piquer si tu le tiens, mais il n'a pas de venin.
    es: Sus patas espinosas pueden pinchar si lo sujetas, pero no tiene veneno.
    de: Ihre dornigen Beine können piksen, wenn du sie festhältst, aber sie hat kein Gift.

Megaphasma denticrus:
  size: [90, 180]
  colours: [green, brown, red]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: It has no venom, but the spines on its legs can prick if you hold it.
    fr: Il n'a pas de venin, mais les épines de ses pattes peuvent piquer si tu le tiens.
    es: No tiene veneno, pero las espinas de sus patas pueden pinchar si lo sujetas.
    de: Sie hat kein Gift, doch die Dornen an ihren Beinen können piksen, wenn du sie festhältst.
  behaviour:
    en: The longest insect in the United States hides in oaks and grapevines, mostly in the south. Look for the big spine under each middle and hind thigh of the male.
    fr: L'insecte le plus long des États-Unis se cache dans les chênes et les vignes, surtout dans le sud. Le mâle porte une grosse épine sous les cuisses du milieu et de derrière.
    es: El insecto más largo de Estados Unidos se oculta en robles y vides, sobre todo en el sur. El macho lleva una gran espina bajo los muslos medios y traseros.
    de: Das längste Insekt der USA versteckt sich vor allem im Süden in Eichen und Wildreben. Das Männchen trägt unter den Mittel- und Hinterschenkeln je einen großen Dorn.
  mark:
    en: Rows of spines under thick middle and back thighs
    fr: Rangs d'épines sous les grosses cuisses du milieu et arrière
    es: Filas de espinas bajo los gruesos muslos medios y traseros
    de: Dornenreihen unter den dicken Mittel- und Hinterschenkeln
  look: huge wingless green and reddish-brown stick insect with thick spined thighs

Pijnackeria masettii:
  regions: [europe]
