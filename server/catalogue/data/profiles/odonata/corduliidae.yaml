# Model-written. See docs/catalogue.md.
Corduliidae:
  name:
    en: Emerald dragonflies
    fr: Cordulies
    es: Cordúlidos
    de: Falkenlibellen
  phrase:
    en: an emerald dragonfly
    fr: une cordulie
    es: una libélula esmeralda
    de: eine Falkenlibelle
  size: [29, 75]
  colours: [green, brown, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes, streams]
  danger: harmless
  dangerNote:
    en: It has no sting and does not attack people.
    fr: Elle n'a pas de dard et n'attaque pas les gens.
    es: No tiene aguijón y no ataca a las personas.
    de: Sie hat keinen Stachel und greift keine Menschen an.
  behaviour:
    en: Many of these dragonflies have eyes that glow like green jewels. They patrol lakes, bogs and forest tracks, stopping to hover and snapping up small flies. To rest, they usually hang from a twig.
    fr: Beaucoup de cordulies ont des yeux qui brillent comme des émeraudes. Elles patrouillent au-dessus des lacs, des tourbières et des chemins forestiers en happant des moucherons. Au repos, elles se suspendent souvent à une brindille.
    es: Muchas de estas libélulas tienen ojos que brillan como joyas verdes. Patrullan lagos, turberas y caminos del bosque atrapando mosquitas. Para descansar suelen colgarse de una ramita.
    de: Bei vielen Falkenlibellen leuchten die Augen wie grüne Edelsteine. Sie fliegen Seen, Moore und Waldwege ab und schnappen dabei kleine Fliegen. Zum Ausruhen hängen sie sich meist an einen Zweig.
  look: dark dragonfly with shining green eyes and a hairy, often metallic green thorax

Cordulia aenea:
  name:
    fr: Cordulie bronzée
    de: Falkenlibelle
  colours: [green, brown]
  regions: [europe, northern-asia]
  habitats: [ponds, woods]
  danger: harmless
  behaviour:
    en: Its bronze-green chest is covered in soft down, and its eyes shine like emeralds. In late spring the males patrol the shores of woodland ponds, stopping often to hover.
    fr: Son thorax vert bronze est couvert de duvet, et ses yeux brillent comme des émeraudes. À la fin du printemps, les mâles longent les étangs boisés en s'arrêtant souvent sur place.
    es: Su tórax verde bronce está cubierto de pelusa, y sus ojos brillan como esmeraldas. A finales de primavera, los machos patrullan los estanques del bosque y se ciernen a menudo.
    de: Ihre bronzegrüne Brust ist flaumig behaart, und die Augen leuchten wie Smaragde. Im späten Frühling fliegen die Männchen Waldteichufer ab und rütteln oft auf der Stelle.
  mark:
    en: Bronze-green body with a furry chest and no yellow spots
    fr: Corps vert bronze, thorax velu, sans taches jaunes
    es: Cuerpo verde bronce, tórax peludo, sin manchas amarillas
    de: Bronzegrün mit pelziger Brust, ohne gelbe Flecken
  look: bronze-green dragonfly with a downy thorax, bright green eyes and slightly clubbed abdomen

Cordulia shurtleffii:
  name:
    en: American Emerald
    fr: Cordulie de Shurtleff
  colours: [green, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Bright green eyes give this dark dragonfly away at boggy ponds in northern forests. The male darts along the shore, hovers, then darts on again. A furry coat helps it to stay warm while it hunts flies.
    fr: Ses yeux vert vif trahissent cette libellule sombre sur les étangs tourbeux des forêts du Nord. Le mâle file le long de la rive, s'arrête en l'air, puis repart. Sa fourrure l'aide à rester au chaud quand il chasse les mouches.
    es: Sus ojos verde brillante delatan a esta libélula oscura en las charcas de los bosques del norte. El macho recorre la orilla, se detiene en el aire y sigue. Su pelusa lo ayuda a conservar el calor mientras caza moscas.
    de: Leuchtend grüne Augen verraten diese dunkle Libelle an Moorteichen nördlicher Wälder. Das Männchen saust am Ufer entlang, steht in der Luft und saust weiter. Sein Pelz hilft ihm, bei der Fliegenjagd warm zu bleiben.
  mark:
    en: Green eyes, one pale ring where the dark tail begins
    fr: Yeux verts, un anneau pâle au début de la queue sombre
    es: Ojos verdes, un anillo claro al inicio de la cola oscura
    de: Grüne Augen, ein heller Ring am Anfang des dunklen Leibs
  look: dark hairy dragonfly with brilliant green eyes and a thin pale ring at the abdomen base

Dorocordulia:
  size: [35, 43]
  regions: [eastern-north-america]

Dorocordulia lepida:
  regions: [eastern-north-america]
  look: small slim dark metallic dragonfly with glowing green eyes and slightly widened tail

Dorocordulia libera:
  name:
    fr: Cordulie écorcée
  colours: [green, black]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Its thin body ends in a wide, flat tip like a tennis racket. It lives by boggy ponds and rests on sunny leaves. It may circle around hikers to catch the biting flies that follow them.
    fr: Son corps mince se termine par un bout large et plat, comme une raquette. Elle vit près des étangs tourbeux et se repose sur les feuilles au soleil. Elle tourne parfois autour des promeneurs pour attraper les mouches qui les suivent.
    es: Su cuerpo fino acaba en una punta ancha y plana, como una raqueta. Vive junto a charcas de turbera y descansa en hojas soleadas. A veces ronda a los caminantes para atrapar las moscas que los siguen.
    de: Ihr dünner Körper endet breit und flach wie ein Tennisschläger. Sie lebt an Moorteichen und ruht auf sonnigen Blättern. Manchmal umkreist sie Wanderer und fängt die Stechfliegen, die ihnen folgen.
  mark:
    en: Thin dark tail ending in a wide flat club
    fr: Fine queue sombre finie en large massue plate
    es: Cola fina y oscura acabada en maza ancha y plana
    de: Dünner dunkler Hinterleib mit breiter, flacher Keule
  look: small dark green-eyed dragonfly with a thin abdomen ending in a wide flat club

Epitheca:
  size: [32, 75]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Epitheca bimaculata:
  name:
    fr: Épithèque bimaculée
    de: Zweifleck
  regions: [europe, northern-asia]
  look: tawny dragonfly with a black zigzag back stripe and dark hindwing base patches

Epitheca canis:
  name:
    fr: Épithèque canine
  size: [42, 48]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: It flies in spring at beaver ponds and boggy streams. Seen from the side, the tip of the male's tail looks like a dog's head, which gave it its Latin name.
    fr: Elle vole au printemps sur les étangs de castors et les ruisseaux tourbeux. De profil, le bout de la queue du mâle évoque une tête de chien, d'où son nom.
    es: Vuela en primavera en estanques de castores y arroyos de turbera. De perfil, la punta de la cola del macho parece una cabeza de perro, y de ahí su nombre latino.
    de: Sie fliegt im Frühling an Biberteichen und Moorbächen. Von der Seite gleicht das Hinterende des Männchens einem Hundekopf, daher ihr lateinischer Name.
  mark:
    en: 'Male: tail-tip claspers bent down like a dog''s head'
    fr: 'Mâle : pinces de la queue coudées en tête de chien'
    es: 'Macho: pinzas de la cola dobladas como cabeza de perro'
    de: 'Männchen: Zangen am Leibende geknickt wie ein Hundekopf'
  look: hairy brown dragonfly with blue-green eyes, orange side dashes and clear or brownish wings

Epitheca costalis:
  regions: [eastern-north-america]
  look: slim brown dragonfly with hairy thorax and yellow dashes along its narrow-waisted abdomen

Epitheca cynosura:
  name:
    fr: Épithèque à queue de beagle
  size: [36, 44]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: In spring, swarms of these brown dragonflies zigzag over clearings after midges. The female drags a ball of eggs through the pond, where it unrolls into a long string of jelly.
    fr: Au printemps, des nuées de ces libellules brunes zigzaguent dans les clairières à la poursuite des moucherons. La femelle traîne dans l'étang une boule d'œufs, qui se déroule en un long cordon de gelée.
    es: En primavera, enjambres de estas libélulas pardas zigzaguean por los claros tras las mosquitas. La hembra arrastra por el estanque una bola de huevos, que se desenrolla en un largo cordón de gelatina.
    de: Im Frühling jagen Schwärme dieser braunen Libellen im Zickzack Mücken über Lichtungen. Das Weibchen zieht eine Eikugel durch den Teich, die sich zu einer langen Gallertschnur entrollt.
  mark:
    en: Yellow side dashes, often a dark back-wing base
    fr: Tirets jaunes aux flancs, base de l'aile arrière souvent sombre
    es: Rayitas amarillas al costado, base del ala trasera a menudo oscura
    de: Gelbe Seitenstriche, Hinterflügel am Ansatz oft dunkel
  look: hairy brown dragonfly with yellow dashes along the abdomen sides and dark hindwing bases

Epitheca petechialis:
  size: [41, 44]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: Many have a row of dark dots along the front of their wings, though some have none. It patrols ponds and slow streams on the southern Great Plains in spring.
    fr: Beaucoup ont un rang de points sombres à l'avant des ailes, mais certaines n'en ont pas. Elle patrouille au printemps les mares et rivières lentes du sud des Grandes Plaines.
    es: Muchas tienen una fila de puntos oscuros en el borde de las alas, aunque algunas no. Patrulla en primavera charcas y arroyos lentos del sur de las Grandes Llanuras.
    de: Viele tragen eine Reihe dunkler Punkte am Flügelvorderrand, manche aber keine. Im Frühling patrouilliert sie an Teichen und trägen Bächen der südlichen Great Plains.
  mark:
    en: Often a row of dark dots along the wing fronts
    fr: Souvent un rang de points sombres à l'avant des ailes
    es: A menudo una fila de puntos oscuros al frente de las alas
    de: Oft eine Reihe dunkler Punkte am Flügelvorderrand
  look: slender brown dragonfly with yellow side dashes and often dark dots along the wing fronts

Epitheca princeps:
  name:
    fr: Épithèque princière
  size: [59, 75]
  colours: [brown, green]
  regions: [eastern-north-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: It flies for hours over lakes and treetops, eating small insects as it goes. Its blotched wings can make it look like a butterfly. The female carries her eggs in a ball under her tail, as if in a basket.
    fr: Elle vole pendant des heures au-dessus des lacs et des arbres en mangeant de petits insectes. Ses ailes tachées lui donnent un air de papillon. La femelle porte ses œufs en boule au bout du corps, comme dans un panier.
    es: Vuela durante horas sobre lagos y copas de árboles, comiendo insectos por el camino. Con sus alas manchadas parece una mariposa. La hembra lleva los huevos en una bola bajo la cola, como en una cesta.
    de: Stundenlang fliegt sie über Seen und Baumkronen und frisst dabei kleine Insekten. Mit den gefleckten Flügeln wirkt sie wie ein Falter. Das Weibchen trägt seine Eier als Kugel am Körperende wie in einem Korb.
  mark:
    en: Dark blotches at each wing's base, middle and tip
    fr: Taches sombres à la base, au milieu et au bout des ailes
    es: Manchas oscuras en la base, el centro y la punta de las alas
    de: Dunkle Flecken an Ansatz, Mitte und Spitze jedes Flügels
  look: long brown dragonfly with green eyes and three dark blotches on each wing

Epitheca semiaquea:
  regions: [eastern-north-america]
  look: small brown dragonfly with large dark brown patches on its hindwing bases

Epitheca spinigera:
  name:
    fr: Épithèque épineuse
  size: [43, 48]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: In late spring, thousands may climb out of a northern lake within a few days. They then hunt in swarms over roads and clearings.
    fr: À la fin du printemps, des milliers peuvent sortir d'un lac du nord en quelques jours. Elles chassent ensuite en essaims au-dessus des chemins et des clairières.
    es: A finales de primavera, miles pueden salir de un lago del norte en pocos días. Luego cazan en enjambres sobre caminos y claros.
    de: Im späten Frühling können binnen weniger Tage Tausende aus einem See des Nordens schlüpfen. Dann jagen sie in Schwärmen über Wegen und Lichtungen.
  mark:
    en: A black T on the forehead, yellow tail-side spots
    fr: Un T noir sur le front, queue à taches latérales jaunes
    es: Una T negra en la frente, manchas amarillas al lado de la cola
    de: Schwarzes T auf der Stirn, gelbe Flecken an den Leibseiten
  look: hairy dark brown dragonfly with yellow side spots and a black T on the forehead

Helocordulia:
  size: [38, 46]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [streams]

Helocordulia selysii:
  regions: [eastern-north-america]
  look: small dark dragonfly with brown wing-base spots and an orange ring on its clubbed abdomen

Helocordulia uhleri:
  regions: [eastern-north-america]
  look: small dark dragonfly with amber and black wing-base spots and orange-marked clubbed abdomen

Hemicordulia:
  size: [40, 53]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Hemicordulia australiae:
  name:
    en: Australian Emerald
  size: [44, 52]
  colours: [black, yellow, green]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: The male hangs in one spot above a pond like a guard on duty, then shoots off after a fly or a rival. This strong flier has crossed the sea from Australia and settled in New Zealand.
    fr: Le mâle reste suspendu au-dessus de l'étang comme une sentinelle, puis fonce sur une mouche ou un rival. Cette libellule endurante a traversé la mer depuis l'Australie pour s'installer en Nouvelle-Zélande.
    es: El macho se queda suspendido sobre el estanque como un centinela y sale disparado tras una mosca o un rival. Esta gran voladora cruzó el mar desde Australia y se instaló en Nueva Zelanda.
    de: Das Männchen steht wie ein Wachposten über dem Teich und schießt dann einer Fliege oder einem Rivalen nach. Diese starke Fliegerin hat von Australien aus das Meer überquert und Neuseeland besiedelt.
  mark:
    en: Bright green eyes and a metallic blue-green forehead
    fr: Yeux vert vif et front bleu-vert métallique
    es: Ojos verde vivo y frente verde azulada metálica
    de: Leuchtend grüne Augen, metallisch blaugrüne Stirn
  look: slim black and yellow dragonfly with bright green eyes and a metallic blue-green forehead

Hemicordulia continentalis:
  regions: [australia]
  look: green-eyed dark metallic dragonfly with yellow side patches on a swollen abdomen

Hemicordulia tau:
  size: [46, 53]
  colours: [black, yellow, green]
  regions: [australia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: There is a dark letter T on this Australian dragonfly's forehead. It wanders far and quickly finds new ponds after rain. Swarms sometimes gather over lawns and fields to feast on midges.
    fr: Cette libellule australienne porte un T sombre sur le front. Grande voyageuse, elle trouve vite les nouvelles mares après la pluie. Des essaims se rassemblent parfois sur les pelouses et les champs pour se gaver de moucherons.
    es: Esta libélula australiana lleva una T oscura en la frente. Viaja lejos y encuentra enseguida las charcas nuevas tras la lluvia. A veces forma enjambres sobre prados y campos para darse un banquete de mosquitas.
    de: Auf der Stirn dieser australischen Libelle steht ein dunkles T. Sie wandert weit und findet nach Regen rasch neue Tümpel. Manchmal sammeln sich Schwärme über Wiesen und Feldern zum Mückenschmaus.
  mark:
    en: A black T on the yellowish face
    fr: Un T noir sur la face jaunâtre
    es: Una T negra en la cara amarillenta
    de: Ein schwarzes T im gelblichen Gesicht
  look: black and yellow dragonfly with a dark T on the face and yellowish leading wing veins

Neurocordulia:
  size: [45, 55]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [streams]

Neurocordulia xanthosoma:
  regions: [eastern-north-america]
  look: orange-brown dragonfly with amber spots along the front of its wings

Neurocordulia yamaskanensis:
  regions: [eastern-north-america]
  look: dull brown dragonfly with olive eyes and amber-brown patches at the wing bases

Procordulia:
  size: [45, 55]
  regions: [southern-asia, australia, new-zealand-pacific]

Procordulia grayi:
  regions: [new-zealand-pacific]
  look: dark bronze dragonfly with green eyes and yellow spots along its abdomen sides

Procordulia smithii:
  regions: [new-zealand-pacific]
  look: dark metallic dragonfly with green eyes and dull orange-brown abdomen edges

Somatochlora:
  size: [39, 68]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Somatochlora albicincta:
  regions: [western-north-america, eastern-north-america]
  look: green-eyed dragonfly with brassy thorax and thin white rings on its black abdomen

Somatochlora alpestris:
  name:
    fr: Cordulie alpestre
    de: Alpen-Smaragdlibelle
  regions: [europe, northern-asia]
  look: stocky blackish dragonfly with green eyes and two thin white abdominal rings

Somatochlora arctica:
  name:
    fr: Cordulie arctique
    de: Arktische Smaragdlibelle
  regions: [europe, northern-asia]
  look: slim blackish green-eyed dragonfly with narrow waist and earwig-like claspers

Somatochlora cingulata:
  regions: [western-north-america, eastern-north-america]
  look: large dark green-eyed dragonfly with unmarked bronze thorax and white-ringed abdomen

Somatochlora elongata:
  regions: [eastern-north-america]
  look: long dark green-eyed dragonfly with a bright yellow stripe and spot on its thorax

Somatochlora filosa:
  regions: [eastern-north-america]
  look: slender dark green-eyed dragonfly with thin white lines on its thorax sides

Somatochlora flavomaculata:
  name:
    en: Yellow-spotted Emerald
    fr: Cordulie à taches jaunes
    de: Gefleckte Smaragdlibelle
  regions: [europe, northern-asia]
  look: dark metallic green dragonfly with yellow spots along its thorax and abdomen sides

Somatochlora forcipata:
  regions: [western-north-america, eastern-north-america]
  look: slender green-eyed dark dragonfly with two yellow thorax spots and arched claspers

Somatochlora franklini:
  regions: [western-north-america, eastern-north-america]
  look: green-eyed dark dragonfly with very long thin abdomen and brown hindwing bases

Somatochlora incurvata:
  regions: [eastern-north-america]
  look: long dark green-eyed dragonfly with bronze thorax and dull yellowish abdominal side spots

Somatochlora kennedyi:
  regions: [western-north-america, eastern-north-america]
  look: slender green-eyed dragonfly with hairy unmarked metallic thorax and black abdomen

Somatochlora linearis:
  regions: [eastern-north-america]
  look: large slim chocolate-brown dragonfly with green eyes, plain thorax and tinted wings

Somatochlora metallica:
  name:
    fr: Cordulie métallique
    de: Glänzende Smaragdlibelle
  colours: [green]
  regions: [europe, northern-asia]
  look: brilliant metallic green dragonfly with bright green eyes and yellow face marks

Somatochlora minor:
  regions: [western-north-america, eastern-north-america]
  look: small short dark dragonfly with green eyes and two round yellow thorax spots

Somatochlora semicircularis:
  regions: [western-north-america]
  look: green-eyed dragonfly with yellow-spotted metallic green thorax, black abdomen and pincer-like claspers

Somatochlora tenebrosa:
  name:
    fr: Cordulie ténébreuse
  colours: [black, green]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: The male's tail ends in a round clamp, like a tiny spanner. It lives along small, shady forest streams, where its green eyes glow in the gloom.
    fr: La queue du mâle finit par une pince ronde, comme une petite clé à molette. Elle vit le long des ruisselets forestiers, où ses yeux verts luisent dans la pénombre.
    es: La cola del macho acaba en una pinza redonda, como una llavecita inglesa. Vive en arroyitos sombreados del bosque, donde sus ojos verdes relucen en la penumbra.
    de: Der Hinterleib des Männchens endet in einer runden Zange wie ein winziger Schraubenschlüssel. Sie lebt an schattigen Waldbächlein, wo ihre grünen Augen im Dämmer leuchten.
  mark:
    en: 'Male: tail tip forms a round clamp, seen sideways'
    fr: 'Mâle : de profil, bout de la queue en pince ronde'
    es: 'Macho: de lado, la punta de la cola forma una pinza redonda'
    de: 'Männchen: Leibende bildet von der Seite eine runde Klammer'
  look: dark slender dragonfly with glowing green eyes and claspers forming a round clamp

Somatochlora walshii:
  regions: [western-north-america, eastern-north-america]
  look: green-eyed dragonfly with yellow thorax spots and short dark abdomen with a hairy tip

Somatochlora williamsoni:
  regions: [eastern-north-america]
  look: long dark dragonfly with green eyes and faint dull yellow thorax marks

Williamsonia:
  size: [29, 35]
  colours: [black]
  regions: [eastern-north-america]
  habitats: [marshes]

Williamsonia fletcheri:
  regions: [eastern-north-america]
  look: small black dragonfly with green eyes and white rings at the abdomen base
