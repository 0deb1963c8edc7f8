# Model-written. See docs/catalogue.md.
Mantispidae:
  name:
    en: Mantidflies
    fr: Mantispes
    es: Mantíspidos
    de: Fanghafte
  phrase:
    en: a mantidfly
    fr: une mantispe
    es: una mantispa
    de: ein Fanghaft
  size: [7, 30]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: They look like a mantis in front and a lacewing behind, and snatch small insects from leaves and flowers. Most grow up inside a spider's egg sac, and some ride on the spider to get there.
    fr: Mantes à l'avant, chrysopes à l'arrière, elles saisissent de petits insectes sur les feuilles et les fleurs. La plupart grandissent dans un cocon d'araignée, où certaines arrivent à dos d'araignée.
    es: Parecen mantis por delante y crisopas por detrás, y atrapan insectos en hojas y flores. La mayoría crece en el saco de huevos de una araña, y algunas llegan montadas en ella.
    de: 'Vorn Gottesanbeterin, hinten Florfliege: So fangen sie kleine Insekten auf Blättern und Blüten. Die meisten wachsen im Eikokon einer Spinne auf, und manche reiten auf der Spinne dorthin.'
  look: small insect with mantis-like front legs, a long neck and net-veined wings

Climaciella brunnea:
  size: [18, 30]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows]
  danger: harmless
  dangerNote:
    en: It looks just like a paper wasp, but cannot sting. Unless you are sure which it is, don't touch.
    fr: Elle ressemble à une guêpe poliste, mais ne pique pas. Dans le doute, n'y touche pas.
    es: Parece una avispa papelera, pero no pica. Si no sabes seguro cuál es, no la toques.
    de: Er sieht aus wie eine Feldwespe, kann aber nicht stechen. Wenn du nicht sicher bist, fass ihn nicht an.
  behaviour:
    en: It looks like a paper wasp with the arms of a mantis, but has no sting. Its larva rides on a wolf spider, then slips into her egg sac to feed.
    fr: On dirait un poliste aux bras de mante, mais elle n'a pas de dard. Sa larve voyage sur une araignée-loup, puis se glisse dans son cocon pour manger les œufs.
    es: Parece una avispa papelera con brazos de mantis, pero no tiene aguijón. Su larva viaja sobre una araña lobo y se cuela en su saco de huevos para comer.
    de: Er sieht aus wie eine Feldwespe mit Fangarmen, hat aber keinen Stachel. Seine Larve reitet auf einer Wolfsspinne und schlüpft zum Fressen in deren Eikokon.
  mark:
    en: Like a wasp, with mantis arms and half-brown wings
    fr: Comme une guêpe, bras de mante, ailes à moitié brunes
    es: Como una avispa, con brazos de mantis y alas medio pardas
    de: Wie eine Wespe, mit Fangarmen und halb braunen Flügeln
  look: brown and yellow banded wasp mimic with mantis front legs and half-brown wings

Dicromantispa interrupta:
  size: [14, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Dark spots and a brown front edge mark its clear wings. It catches small insects at lamps, and its larvae eat the eggs of hunting spiders.
    fr: Des taches sombres et un bord brun marquent ses ailes claires. Elle attrape de petits insectes près des lampes, et ses larves mangent les œufs d'araignées chasseuses.
    es: Unas manchas oscuras y un borde pardo marcan sus alas transparentes. Atrapa insectos junto a las luces, y sus larvas comen huevos de arañas cazadoras.
    de: Dunkle Flecken und ein brauner Vorderrand zeichnen seine klaren Flügel. Er fängt an Lampen kleine Insekten, und seine Larven fressen die Eier von Jagdspinnen.
  mark:
    en: Mantis arms, and brown spots on dark-edged clear wings
    fr: Bras de mante, ailes claires à bord sombre et taches brunes
    es: Brazos de mantis, alas de borde oscuro con manchas pardas
    de: Fangarme, klare dunkel gerandete Flügel mit braunen Flecken
  look: brown mantis-like insect with clear wings bearing a dark edge and small brown spots

Dicromantispa sayi:
  size: [10, 20]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its tiny larva climbs onto a spider and may spend the winter there, sipping its blood. When the spider lays eggs, the larva moves in and eats them.
    fr: Sa larve minuscule grimpe sur une araignée et peut y passer l'hiver en buvant son sang. Quand l'araignée pond, elle entre dans le cocon et mange les œufs.
    es: Su larva diminuta sube a una araña y puede pasar allí el invierno, bebiendo su sangre. Cuando la araña pone huevos, se mete entre ellos y se los come.
    de: Seine winzige Larve klettert auf eine Spinne und kann dort überwintern, wobei sie deren Blut nippt. Legt die Spinne Eier, zieht die Larve ein und frisst sie.
  mark:
    en: Mantis arms, and dark-edged clear wings with no spots
    fr: Bras de mante, ailes claires à bord sombre, sans taches
    es: Brazos de mantis, alas de borde oscuro sin manchas
    de: Fangarme, klare dunkel gerandete Flügel ohne Flecken
  look: small brown and yellowish mantis-like insect with clear dark-edged net-veined wings

Ditaxis biseriata:
  regions: [australia]

Leptomantispa pulchella:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small slender yellow and reddish mantidfly with clear wings and mantis-like forelegs

Mantispa styriaca:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: yellowish-brown mantidfly with long neck, grasping forelegs and clear lacy wings

Paramantispa decorata:
  regions: [south-america]

Zeugomantispa minuta:
  size: [8, 14]
  colours: [green]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This little green mantidfly could be mistaken for a baby mantis with lacy wings. Its larvae search out spiders' egg sacs and bore into them.
    fr: On prendrait cette petite mantispe verte pour un bébé mante aux ailes de dentelle. Ses larves cherchent les cocons d'araignées et les percent.
    es: Este pequeño mantíspido verde parece una cría de mantis con alas de encaje. Sus larvas buscan sacos de huevos de araña y los perforan.
    de: Diesen kleinen grünen Fanghaft könnte man für eine junge Gottesanbeterin mit Netzflügeln halten. Seine Larven suchen Spinnenkokons und bohren sich hinein.
  mark:
    en: Green, with mantis arms and clear lacy wings
    fr: Verte, bras de mante, ailes claires en dentelle
    es: Verde, con brazos de mantis y alas de encaje
    de: Grün, mit Fangarmen und klaren Netzflügeln
  look: tiny pale green mantis-like insect with clear lacy wings and iridescent eyes
