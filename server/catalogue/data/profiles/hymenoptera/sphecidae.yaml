# Model-written. See docs/catalogue.md.
Sphecidae:
  name:
    en: Thread-waisted wasps
    fr: Sphécidés
    es: Esfécidos
    de: Langstielgrabwespen
  phrase:
    en: a thread-waisted wasp
    fr: une guêpe à taille fine
    es: una avispa de cintura de hilo
    de: eine Langstielgrabwespe
  size: [12, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It seldom bothers people, but females can sting if held or trapped. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle s'en prend rarement aux gens, mais la femelle peut piquer si elle est tenue ou coincée. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Casi nunca molesta a la gente, pero la hembra puede picar si se ve atrapada. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie behelligt Menschen selten, doch Weibchen können stechen, wenn sie festgehalten oder eingeklemmt werden. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: A waist as thin as a thread marks out these wasps, which drink from flowers. Each female digs a burrow, fills a hollow stem or builds with mud. She stocks her nest with caterpillars, crickets, spiders or other prey for her young.
    fr: Une taille fine comme un fil distingue ces guêpes, qui butinent les fleurs. Chaque femelle creuse un terrier, garnit une tige creuse ou bâtit avec de la boue. Elle remplit son nid de chenilles, de grillons, d'araignées ou d'autres proies pour ses petits.
    es: Una cintura fina como un hilo distingue a estas avispas, que beben en las flores. Cada hembra cava un túnel, ocupa un tallo hueco o construye con barro. Llena el nido de orugas, grillos, arañas u otras presas para sus crías.
    de: Eine fadendünne Taille kennzeichnet diese Wespen, die an Blüten trinken. Jedes Weibchen gräbt einen Gang, füllt einen hohlen Stängel oder baut mit Lehm. Ins Nest trägt es Raupen, Grillen, Spinnen oder andere Beute für die Brut.
  look: long-legged wasp with a very thin stalk-like waist, on flowers, mud or bare ground
