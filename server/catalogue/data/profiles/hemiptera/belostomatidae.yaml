# Model-written. See docs/catalogue.md.
Belostomatidae:
  name:
    en: Giant water bugs
    fr: Punaises d'eau géantes
    es: Chinches acuáticas gigantes
    de: Riesenwanzen
  phrase:
    en: a giant water bug
    fr: une punaise d'eau géante
    es: una chinche acuática gigante
    de: eine Riesenwanze
  size: [27, 65]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: caution
  dangerNote:
    en: Its bite is very painful, so do not pick it up, even if it looks dead. Wash a bite and tell an adult; get help at once if breathing is hard.
    fr: 'Sa piqûre est très douloureuse : ne la ramasse pas, même si elle semble morte. Lave la piqûre et préviens un adulte ; appelle vite les secours si tu respires mal.'
    es: 'Su picadura duele mucho: no la levantes aunque parezca muerta. Lava la picadura y avisa a un adulto; pide ayuda enseguida si te cuesta respirar.'
    de: Ihr Stich tut sehr weh, also heb sie nicht auf, auch wenn sie tot aussieht. Wasch den Stich und sag es einem Erwachsenen; hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Giant water bugs lie in wait in ponds and streams for tadpoles, insects and even fish. The fathers look after the eggs, and some carry them on their backs.
    fr: Ces punaises guettent têtards, insectes et même poissons dans les mares et les ruisseaux. Ce sont les pères qui veillent sur les œufs, et certains les portent sur leur dos.
    es: Estas chinches acechan renacuajos, insectos y hasta peces en charcas y arroyos. Los padres cuidan los huevos, y algunos los llevan sobre la espalda.
    de: Riesenwanzen lauern in Teichen und Bächen auf Kaulquappen, Insekten und sogar Fische. Um die Eier kümmern sich die Väter, manche tragen sie auf dem Rücken.
  look: large flat brown oval water bug with thick grasping front legs

Abedus:
  size: [27, 37]
  regions: [western-north-america, central-america]

Abedus indentatus:
  regions: [western-north-america]
  look: broad flat oval dark brown water bug with grasping front legs, often carrying eggs

Lethocerus:
  size: [40, 65]
  regions: [western-north-america, eastern-north-america, central-america]

Lethocerus americanus:
  name:
    fr: Léthocère d'Amérique
  size: [47, 60]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: caution
  behaviour:
    en: It lurks in North American ponds and seizes tadpoles and small fish. The male guards the eggs on a stem above the water, and at night adults fly to bright lights.
    fr: Elle guette dans les étangs d'Amérique du Nord et saisit têtards et petits poissons. Le mâle garde les œufs sur une tige hors de l'eau, et la nuit les adultes volent vers les lampes.
    es: Acecha en los estanques de Norteamérica y atrapa renacuajos y pececillos. El macho cuida los huevos en un tallo sobre el agua, y de noche los adultos vuelan a las luces.
    de: Sie lauert in Nordamerikas Teichen und packt Kaulquappen und kleine Fische. Das Männchen bewacht die Eier an einem Halm über dem Wasser, und nachts fliegt sie ans Licht.
  mark:
    en: Flat brown oval with hooked arms and paddle-like back legs
    fr: Ovale brun plat, bras en crochets, pattes arrière en rames
    es: Óvalo pardo plano, brazos de gancho, patas traseras de remo
    de: Flaches braunes Oval mit Fangarmen und Paddelbeinen
  look: huge flat brown oval water bug with hooked front legs and flattened hind legs

Lethocerus medius:
  regions: [western-north-america, central-america]
  look: huge flat brown water bug with thick grasping front legs and paddle-like hind legs

Lethocerus uhleri:
  regions: [eastern-north-america]
  look: huge flat brown water bug with dark-banded legs and powerful grasping forelegs
