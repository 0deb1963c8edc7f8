# Model-written. See docs/catalogue.md.
Anthelidae:
  name:
    en: Australian lappet moths
    fr: Anthélidés
    es: Antélidos
    de: Antheliden
  phrase:
    en: an Australian lappet moth
    fr: un papillon de nuit anthélidé
    es: una polilla antélida
    de: ein Falter aus der Familie der Antheliden
  size: [30, 160]
  colours: [brown, grey, yellow]
  regions: [australia]
  habitats: [woods, scrub]
  danger: caution
  dangerNote:
    en: The bristles of the caterpillars and cocoons can stick in the skin and cause pain and a rash, so do not touch them. If it happens, wash the skin and tell an adult, and get help at once if breathing is hard.
    fr: 'Les poils des chenilles et des cocons peuvent se planter dans la peau, faire mal et donner des rougeurs : n''y touche pas. Si cela arrive, lave la peau, préviens un adulte et appelle tout de suite les secours si tu respires mal.'
    es: 'Las cerdas de las orugas y los capullos pueden clavarse en la piel y causar dolor y sarpullido: no los toques. Si ocurre, lava la piel, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.'
    de: Die Borsten der Raupen und Kokons können in der Haut stecken bleiben, wehtun und Ausschlag machen, also fass sie nicht an. Wenn es doch passiert, wasch die Haut, sag einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  adultDanger: harmless
  behaviour:
    en: These furry Australian moths fly at night, and most never eat as adults. Their bristly caterpillars feed on wattles, gum trees or grasses. Some push their bristles through the wall of the cocoon, turning it into a prickly fortress.
    fr: Ces papillons velus d'Australie volent la nuit, et la plupart ne mangent plus une fois adultes. Leurs chenilles hérissées se nourrissent d'acacias, d'eucalyptus ou d'herbes. Certaines plantent leurs poils à travers leur cocon, qui devient une forteresse piquante.
    es: Estas polillas peludas de Australia vuelan de noche, y casi ninguna come de adulta. Sus orugas, llenas de cerdas, comen acacias, eucaliptos o hierbas. Algunas atraviesan el capullo con sus cerdas y lo convierten en una fortaleza espinosa.
    de: Diese pelzigen Nachtfalter leben in Australien, und die meisten fressen als Falter nichts mehr. Ihre borstigen Raupen ernähren sich von Akazien, Eukalyptus oder Gräsern. Manche schieben ihre Borsten durch den Kokon und machen ihn zur stacheligen Festung.
  look: stout furry brown or yellowish moth with broad wings, cross lines and feathery antennae
  larvaLook: large brown or grey caterpillar densely covered in long stiff bristles, with a striped face

Anthela:
  size: [30, 100]
  regions: [australia]
  larvaLook: very hairy brown or grey caterpillar with dense bristly tufts and a pale stripe down its face

Anthela acuta:
  name:
    en: Common Anthelid
  regions: [australia]
  look: furry tan moth with pointed spread wings, a straight crossline and small dark dots

Anthela excellens:
  regions: [australia]
  look: large furry orange-brown moth with a dark line across broad spread wings

Anthela ferruginosa:
  regions: [australia]
  look: furry rusty to fawn moth with two small dark-ringed spots on each forewing

Anthela nicothoe:
  name:
    en: Urticating Anthelid
  regions: [australia]
  look: large furry yellowish to reddish-brown moth with wavy grey lines and two forewing spots

Anthela ocellata:
  name:
    en: Eyespot Anthelid
  regions: [australia]
  look: furry pale buff moth with two black eyespots per forewing and dotted outer lines

Anthela repleta:
  regions: [australia]
  look: furry brown moth with wavy dark crosslines and small pale forewing spots

Anthela varia:
  name:
    en: Variable Anthelid
  regions: [australia]
  look: large furry yellow to pinkish-brown moth with a straight crossline and scalloped outer lines

Chelepteryx:
  phrase:
    en: a white-stemmed gum moth or its cousin
    fr: un grand papillon de nuit australien
    es: una polilla gigante australiana
    de: ein großer australischer Nachtfalter
  size: [90, 160]
  colours: [brown, grey]
  regions: [australia]
  danger: dangerous
  dangerNote:
    en: The bristles of the big caterpillar and its cocoon break off in the skin, hurt badly and can cause a serious allergic reaction, so never touch either. If it happens, tell an adult, and get help at once if breathing is hard or an eye is hurt.
    fr: 'Les poils de la grosse chenille et de son cocon se cassent dans la peau, font très mal et peuvent causer une grave allergie : n''y touche jamais. Si cela arrive, préviens un adulte, et appelle tout de suite les secours si tu respires mal ou si un œil est touché.'
    es: 'Las cerdas de la gran oruga y de su capullo se rompen en la piel, duelen mucho y pueden causar una alergia grave: no los toques nunca. Si ocurre, avisa a un adulto, y pide ayuda enseguida si te cuesta respirar o te afecta a un ojo.'
    de: Die Borsten der großen Raupe und ihres Kokons brechen in der Haut ab, tun sehr weh und können eine schwere Allergie auslösen, also fass beides nie an. Passiert es doch, sag einem Erwachsenen Bescheid und hol bei Atemnot oder verletztem Auge sofort Hilfe.
  adultDanger: harmless
  larvaLook: huge grey-brown banded caterpillar with yellow warts bearing tufts of stiff reddish bristles

Chelepteryx chalepteryx:
  name:
    en: White-stemmed Wattle Moth
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: This large moth of eastern Australia hides reddish hindwings beneath its brown forewings. Its bristly caterpillar feeds on wattles and sometimes on planted pines.
    fr: Ce grand papillon de l'est de l'Australie cache des ailes arrière rougeâtres sous ses ailes avant brunes. Sa chenille hérissée mange les acacias, parfois les pins plantés.
    es: Esta gran polilla del este de Australia oculta unas alas traseras rojizas bajo las delanteras pardas. Su oruga erizada come acacias y a veces pinos plantados.
    de: Dieser große Falter Ostaustraliens verbirgt rötliche Hinterflügel unter braunen Vorderflügeln. Seine borstige Raupe frisst an Akazien und manchmal an gepflanzten Kiefern.
  mark:
    en: 'Open wings: back wings flushed with red'
    fr: 'Ailes ouvertes : du rouge sur les ailes arrière'
    es: 'Alas abiertas: las traseras teñidas de rojo'
    de: 'Offene Flügel: Hinterflügel rot überlaufen'
  look: very large brown moth with wavy bands, hooked wingtips and red-flushed hindwings
  larvaLook: big reddish brown bristly caterpillar with pairs of pale yellow spots along its back, on wattle

Chelepteryx collesi:
  name:
    en: White-stemmed Gum Moth
  size: [120, 160]
  colours: [brown, grey]
  regions: [australia]
  habitats: [woods, towns]
  danger: dangerous
  adultDanger: harmless
  behaviour:
    en: This Australian moth is so big that it is mistaken for a bat around street lights. Its huge caterpillar eats gum leaves and pushes its sharp bristles out through the wall of its cocoon.
    fr: Ce papillon australien est si grand qu'on le prend pour une chauve-souris autour des lampadaires. Son énorme chenille mange l'eucalyptus et plante ses poils piquants à travers la paroi de son cocon.
    es: Esta polilla australiana es tan grande que junto a las farolas la confunden con un murciélago. Su enorme oruga come eucalipto y atraviesa su capullo con sus cerdas punzantes.
    de: Dieser australische Falter ist so groß, dass man ihn an Laternen für eine Fledermaus hält. Seine riesige Raupe frisst Eukalyptus und schiebt ihre spitzen Borsten durch die Wand des Kokons.
  mark:
    en: Wavy grey-brown bands, small see-through spots near the wingtips
    fr: Ondes gris-brun, points translucides vers le bout des ailes
    es: Ondas pardas y puntos translúcidos cerca de las puntas
    de: Graubraune Wellen, kleine Fenster nahe der Flügelspitze
  look: huge bat-like grey-brown moth with wavy bands and small translucent windows
  larvaLook: huge thick grey and black banded caterpillar with yellow warts and stiff bristles, on a gum trunk

Nataxa:
  regions: [australia]
  larvaLook: slender grey hairy caterpillar with dark tufts behind the head, on wattle

Nataxa flavescens:
  name:
    en: Yellow-headed Anthelid
  regions: [australia]
  look: small reddish-brown moth with creamy yellow bands, females grey with white patches
