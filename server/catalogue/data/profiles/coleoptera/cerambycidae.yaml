# Model-written. See docs/catalogue.md.
Cerambycidae:
  name:
    en: Longhorn beetles
    fr: Longicornes
    es: Escarabajos longicornios
    de: Bockkäfer
  phrase:
    en: a longhorn beetle
    fr: un longicorne
    es: un escarabajo longicornio
    de: ein Bockkäfer
  size: [3, 110]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, dead-wood]
  danger: mild
  dangerNote:
    en: It has no sting, but it can nip if held, and big ones nip hard. Wash the spot if the skin is broken.
    fr: Il n'a pas de dard, mais peut pincer si on le tient, et les gros pincent fort. Lave l'endroit si la peau est entamée.
    es: No tiene aguijón, pero puede morder si lo sujetas, y los grandes muerden fuerte. Lava la zona si hay herida.
    de: Er hat keinen Stachel, kann aber zwicken, wenn man ihn festhält, große Arten sogar kräftig. Wasch die Stelle, wenn die Haut verletzt ist.
  behaviour:
    en: Longhorn grubs chew through wood or stems, sometimes for years. Look for the adults on logs and flowers. Their feelers can be longer than their bodies, and many squeak when alarmed.
    fr: Les larves des longicornes rongent le bois ou les tiges, parfois des années. Cherche les adultes sur les troncs et les fleurs. Leurs antennes peuvent être plus longues que leur corps, et beaucoup grincent quand ils ont peur.
    es: Las larvas de los longicornios roen madera o tallos, a veces durante años. Busca a los adultos en troncos y flores. Sus antenas pueden ser más largas que el cuerpo, y muchos chirrían si se asustan.
    de: Bockkäferlarven nagen sich durch Holz oder Stängel, manchmal jahrelang. Die Käfer findest du auf Stämmen und Blüten. Ihre Fühler können länger sein als der Körper, und viele zirpen bei Gefahr.
  look: elongate beetle with very long antennae, on wood or flowers
  larvaLook: plump cream legless-looking ringed grub with small dark jaws, in wood

Acalolepta rusticatrix:
  regions: [southern-asia]
  look: dusty mottled grey-brown longhorn beetle with spined thorax and very long antennae

Acanthinodera cumingii:
  regions: [south-america]
  look: huge longhorn beetle with spiny thorax, either bulky black or furry tawny brown

Acanthocinus:
  size: [8, 28]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Acanthocinus aedilis:
  regions: [europe, northern-asia]
  look: flat grey-brown longhorn beetle with four yellow thorax dots and enormously long banded antennae

Acanthocinus griseus:
  regions: [europe, northern-asia]
  look: slim speckled grey longhorn beetle with two dark bands and very long ringed antennae

Acanthocinus nodosus:
  regions: [eastern-north-america]

Acanthocinus obsoletus:
  regions: [eastern-north-america]
  look: grey longhorn beetle with dark speckles, broken zigzag bands and very long banded antennae

Achryson surinamum:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Acmaeops pratensis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Acrocinus longimanus:
  name:
    en: Harlequin Beetle
    fr: Arlequin de Cayenne
    es: Escarabajo arlequín
    de: Harlekinbock
  size: [43, 78]
  colours: [black, red, grey]
  regions: [central-america, south-america]
  look: huge longhorn beetle patterned in black, coral and olive with extremely long front legs

Aegolipton marginale:
  regions: [southern-asia]

Aegomorphus:
  size: [7, 18]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Aegomorphus circumflexus:
  regions: [central-america, south-america]

Aegomorphus clavipes:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout grey longhorn beetle with broken black bands, swollen thighs and ringed antennae

Aegomorphus jaspideus:
  regions: [south-america]
  look: broad bark-like grey-brown longhorn beetle with dark zigzags and a knobbly thorax

Aegomorphus modestus:
  regions: [eastern-north-america]
  look: stout speckled grey longhorn beetle with a black zigzag and clubbed thighs

Aegomorphus quadrigibbus:
  regions: [eastern-north-america, central-america]
  look: stout brown longhorn beetle with a jagged whitish band and knobbly thorax

Aegosoma:
  size: [30, 55]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Aegosoma scabricorne:
  regions: [europe, north-africa-middle-east]
  look: large long matt reddish-brown longhorn beetle with faint ribs and rough antennae

Aegosoma sinicum:
  regions: [northern-asia, southern-asia]

Africophanes amicus:
  regions: [sub-saharan-africa]

Agapanthia:
  size: [7, 23]
  regions: [europe, north-africa-middle-east, northern-asia]

Agapanthia amurensis:
  regions: [northern-asia]
  look: narrow metallic blue longhorn beetle with black tufts on its ringed antennae

Agapanthia annularis:
  regions: [europe, north-africa-middle-east]

Agapanthia asphodeli:
  regions: [europe, north-africa-middle-east]

Agapanthia cardui:
  regions: [europe]
  mark:
    en: One pale stripe down the whole back
    fr: Une ligne pâle tout le long du dos
    es: Una línea clara por todo el dorso
    de: Ein heller Streif über den ganzen Rücken
  look: narrow dark olive longhorn beetle with a pale centre stripe and ringed antennae

Agapanthia dahli:
  regions: [europe, north-africa-middle-east, northern-asia]

Agapanthia intermedia:
  regions: [europe]
  look: small narrow metallic blue-green longhorn beetle with fine dark hairs

Agapanthia suturalis:
  regions: [europe, north-africa-middle-east]
  look: slender dark longhorn beetle with yellowish centre and side stripes and banded antennae

Agapanthia villosoviridescens:
  name:
    fr: Agapanthie à pilosité verdâtre
  size: [10, 22]
  colours: [grey, yellow, green]
  regions: [europe, northern-asia]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: Its long feelers are ringed like stripy socks. It sits on thistles, nettles and hogweed in early summer. Unlike most longhorns, it grows up inside their stems instead of in wood.
    fr: Ses longues antennes sont annelées comme des chaussettes rayées. Au début de l'été, elle se pose sur les chardons, les orties et les berces. Elle grandit dans leurs tiges, et non dans le bois comme la plupart des longicornes.
    es: Sus largas antenas tienen anillos como calcetines de rayas. A principios del verano se posa en cardos y ortigas. Crece dentro de sus tallos, y no en la madera como casi todos los longicornios.
    de: Seine langen Fühler sind geringelt wie Ringelsocken. Im Frühsommer sitzt er auf Disteln, Brennnesseln und Bärenklau. Anders als die meisten Bockkäfer wächst er in deren Stängeln heran statt im Holz.
  mark:
    en: Back mottled all over with golden fuzz
    fr: Dos tout marbré de duvet doré
    es: Dorso moteado de pelusa dorada
    de: Rücken überall goldfilzig gefleckt
  look: longhorn mottled with golden down, with blue-grey and black ringed antennae

Agrianome spinicollis:
  regions: [australia]

Alosterna tabacicolor:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small slim longhorn beetle with tobacco-brown wing cases, black thorax and amber legs

Ambonus distinctus:
  regions: [south-america]

Amphirhoe sloanei:
  regions: [australia]

Anaglyptus mysticus:
  regions: [europe, north-africa-middle-east]
  look: black longhorn beetle with red-brown shoulders, thin white chevrons and grey tip

Analeptura lineola:
  size: [6, 12]
  colours: [yellow, brown, black]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: This slim, striped longhorn visits woodland flowers in early summer. Its larvae grow in the rotting wood of birch and hornbeam.
    fr: Ce longicorne mince et rayé visite les fleurs des bois au début de l'été. Ses larves grandissent dans le bois pourri des bouleaux et des charmes.
    es: Este longicornio delgado y rayado visita las flores del bosque a principios del verano. Sus larvas crecen en madera podrida de abedul y carpe.
    de: Dieser schlanke, gestreifte Bock besucht im Frühsommer Waldblumen. Seine Larven wachsen im morschen Holz von Birken und Hainbuchen.
  mark:
    en: Black lines along a slim tan back, yellow legs
    fr: Lignes noires sur un dos beige étroit, pattes jaunes
    es: Líneas negras en un dorso fino y canela, patas amarillas
    de: Schwarze Linien auf schmalem hellem Rücken, gelbe Beine
  look: small slender flower longhorn with black lines on tan wings and yellow legs

Anastrangalia:
  size: [8, 15]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]

Anastrangalia dubia:
  regions: [europe, north-africa-middle-east]
  look: tapering longhorn beetle with black thorax and black-edged tan or red wing cases

Anastrangalia laetifica:
  regions: [western-north-america]

Anastrangalia reyi:
  regions: [europe]
  look: tapered black longhorn beetle with ochre or dull red wing cases, darkened along the sides

Anastrangalia sanguinolenta:
  regions: [europe, north-africa-middle-east]
  look: slim black longhorn beetle with wing cases blood-red or tan with black tips

Anelaphus:
  size: [7, 18]
  regions: [western-north-america, eastern-north-america, central-america]

Anelaphus moestus:
  regions: [western-north-america, eastern-north-america, central-america]

Anelaphus pumilus:
  regions: [eastern-north-america]
  look: small narrow plain brown longhorn beetle with fine greyish down

Anelaphus villosus:
  regions: [eastern-north-america]
  look: long narrow brown longhorn beetle mottled with patches of greyish hair

Anoplodera sexguttata:
  regions: [europe, north-africa-middle-east]

Anoplophora:
  size: [21, 45]
  regions: [europe, northern-asia, southern-asia]

Anoplophora chinensis:
  name:
    en: Citrus Longhorn Beetle
    fr: Capricorne asiatique des agrumes
    de: Citrusbockkäfer
  size: [21, 37]
  colours: [black, white]
  regions: [europe, northern-asia, southern-asia]
  danger: mild
  behaviour:
    en: Its grubs tunnel in the base of living trees, and sometimes travel abroad inside potted ones. It comes from East Asia. If you see one elsewhere, tell an adult, as it should be reported.
    fr: Ses larves creusent le pied des arbres vivants et voyagent parfois dans des arbres en pot. Il vient d'Asie de l'Est. Si tu en vois un ailleurs, préviens un adulte, car il faut le signaler.
    es: Sus larvas excavan en la base de árboles vivos, y a veces viajan dentro de arbolitos en maceta. Viene de Asia oriental. Si lo ves en otro lugar, avisa a un adulto, porque hay que notificarlo.
    de: Seine Larven bohren im Fuß lebender Bäume und reisen manchmal in Topfbäumchen mit. Er stammt aus Ostasien. Siehst du ihn woanders, sag es einem Erwachsenen, denn er muss gemeldet werden.
  look: glossy black longhorn with white spots and blue-white banded antennae

Anoplophora horsfieldii:
  regions: [southern-asia]

Anthophylax attenuatus:
  regions: [eastern-north-america]
  look: broad-shouldered longhorn beetle with brown wing cases marbled in grey and a dark thorax

Anthophylax cyaneus:
  regions: [eastern-north-america]
  look: brilliant metallic green or blue broad-shouldered longhorn beetle, often with orange legs

Apriona rugicollis:
  regions: [northern-asia]
  look: large olive-ochre longhorn beetle with black granules on its shoulders and banded antennae

Archodontes melanopus:
  regions: [eastern-north-america]

Arhopalus:
  size: [10, 30]
  colours: [brown]

Arhopalus asperatus:
  regions: [western-north-america]
  look: long dull dark brown longhorn beetle with a roughened dimpled thorax

Arhopalus ferus:
  regions: [europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  look: long flattish matt blackish-brown longhorn beetle with rounded thorax and faint ribs

Arhopalus foveicollis:
  regions: [western-north-america, eastern-north-america]
  look: long sooty-brown longhorn beetle with ribbed wing cases and two thorax pits

Arhopalus rusticus:
  look: long flattish rusty-brown longhorn beetle with rounded thorax and finely ribbed wing cases

Aridaeus thoracicus:
  regions: [australia, new-zealand-pacific]
  look: wasp-like orange longhorn beetle with black chevron bands and clubbed thighs

Aromia moschata:
  name:
    es: Macuba
  colours: [green, blue, purple]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, streams]
  danger: mild
  behaviour:
    en: This gleaming beetle gives off a sweet, musky perfume. It grows up inside willows and visits flowers along rivers. People once put it in their tobacco boxes for the scent.
    fr: Ce coléoptère étincelant dégage un doux parfum de musc. Il grandit dans les saules et visite les fleurs au bord des rivières. Autrefois, on le glissait dans les boîtes à tabac pour les parfumer.
    es: Este escarabajo reluciente despide un dulce perfume de almizcle. Crece dentro de los sauces y visita flores junto a los ríos. Antes lo metían en las cajas de tabaco para perfumarlas.
    de: Dieser schillernde Käfer verströmt süßen Moschusduft. Er wächst in Weiden heran und besucht Blüten an Flüssen. Früher legte man ihn wegen seines Duftes in Tabakdosen.
  mark:
    en: Long, shiny green or coppery back with no spots
    fr: Long dos vert ou cuivré brillant, sans taches
    es: Dorso largo verde o cobrizo brillante, sin manchas
    de: Langer, grün oder kupfern glänzender Rücken ohne Flecken
  look: long metallic green or coppery longhorn, thorax red in the south
  forms:
    green form: long slender longhorn beetle, metallic green or coppery all over, with bluish antennae
    red-necked form: long metallic green longhorn beetle with a red thorax and long dark antennae

Asemum striatum:
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]
  look: flattish dull black longhorn beetle with ribbed wing cases and short antennae

Astyleiopus variegatus:
  regions: [eastern-north-america]

Astylopsis:
  size: [6, 10]
  regions: [eastern-north-america]

Astylopsis macula:
  regions: [eastern-north-america]
  look: small stout speckled brown longhorn beetle with a chalky band and white-sided thorax

Astylopsis sexguttata:
  regions: [eastern-north-america]

Ataxia crypta:
  regions: [eastern-north-america, central-america]

Ataxia hubbardi:
  regions: [eastern-north-america, central-america]

Batocera:
  size: [25, 60]
  regions: [central-america, north-africa-middle-east, sub-saharan-africa, southern-asia]

Batocera rubus:
  regions: [southern-asia]
  look: large grey-brown longhorn beetle with white wing spots and two orange thorax marks

Batocera rufomaculata:
  regions: [central-america, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: huge greyish longhorn beetle with yellow-orange spots and two red kidney-shaped thorax marks

Batyle ignicollis:
  regions: [western-north-america, eastern-north-america]
  look: small black longhorn beetle with a rounded bright red-orange thorax

Batyle suturalis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small slim glossy red longhorn beetle with black antennae and a dark seam

Bellamira scalaris:
  regions: [eastern-north-america]

Bethelium signiferum:
  regions: [australia, new-zealand-pacific]

Brachyleptura rubrica:
  regions: [eastern-north-america]
  look: short tapering longhorn beetle with reddish-brown wing cases and black thorax

Brachysomida californica:
  regions: [western-north-america]

Brachyta interrogationis:
  regions: [europe, northern-asia]
  look: stout black longhorn beetle with yellow wing cases marked by black curves and spots

Calamobius filum:
  regions: [europe, north-africa-middle-east]

Callidium violaceum:
  regions: [eastern-north-america, europe, northern-asia]
  look: flat metallic violet-blue longhorn beetle with rough wing cases and swollen thighs

Callipogon:
  size: [50, 100]
  colours: [brown]
  regions: [central-america, south-america]

Callipogon lemoinei:
  regions: [central-america, south-america]
  look: huge brown longhorn beetle with white-patched thorax and large furry orange jaws

Callipogon senex:
  regions: [central-america]

Centrodera decolorata:
  regions: [eastern-north-america]
  look: long tawny-brown longhorn beetle with broad shoulders and a narrow knobbed thorax

Centrodera spurca:
  regions: [western-north-america]
  look: large pale amber longhorn beetle with black eyes and a small dark side spot

Cerambyx:
  size: [17, 58]
  regions: [europe, north-africa-middle-east]

Cerambyx cerdo:
  name:
    en: Great Capricorn Beetle
    fr: Grand Capricorne
    es: Gran capricornio
  size: [25, 55]
  colours: [black, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods, dead-wood]
  look: huge black longhorn beetle with wrinkled thorax, reddish wing tips and long knotted antennae

Cerambyx scopolii:
  name:
    en: Lesser Capricorn Beetle
    es: Capricornio menor
    de: Kleiner Eichenbock
  colours: [black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, orchards, hedges]
  danger: mild
  behaviour:
    en: Unlike its bigger night-flying cousins, it feeds in the sun on elder and hawthorn blossom. Its larvae tunnel in beech, oak and old fruit trees.
    fr: Contrairement à ses grands cousins nocturnes, il butine au soleil le sureau et l'aubépine. Ses larves creusent les hêtres, les chênes et les vieux fruitiers.
    es: A diferencia de sus grandes primos nocturnos, come al sol en flores de saúco y espino. Sus larvas excavan hayas, robles y frutales viejos.
    de: Anders als seine großen, nachtaktiven Vettern frisst er in der Sonne an Holunder- und Weißdornblüten. Seine Larven bohren in Buchen, Eichen und alten Obstbäumen.
  mark:
    en: All black and wrinkled, with long knobbly feelers
    fr: Tout noir et ridé, longues antennes noueuses
    es: Todo negro y rugoso, con largas antenas nudosas
    de: Ganz schwarz und runzlig, lange knotige Fühler
  look: all-black wrinkled longhorn with long knobbly antennae, often on blossom

Cerambyx welensii:
  regions: [europe, north-africa-middle-east]
  look: huge dusty brown longhorn beetle with a wrinkled thorax and very long antennae

Ceroplesis:
  size: [20, 38]
  regions: [sub-saharan-africa]

Ceroplesis aethiops:
  regions: [sub-saharan-africa]

Ceroplesis sumptuosa:
  regions: [sub-saharan-africa]

Certallum ebulinum:
  regions: [europe, north-africa-middle-east]

Chlorida festiva:
  regions: [eastern-north-america, central-america, south-america]
  look: longhorn beetle with green wing cases edged yellow and an orange head and thorax

Chlorophorus:
  size: [6, 16]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]

Chlorophorus annularis:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  look: yellow longhorn beetle with black loops on its shoulders and round black rear patches

Chlorophorus figuratus:
  regions: [europe, northern-asia]
  look: black longhorn beetle with curved grey-white shoulder lines, a grey band and tip

Chlorophorus glabromaculatus:
  regions: [europe]

Chlorophorus herbstii:
  name:
    fr: null
  regions: [europe, northern-asia]

Chlorophorus macaumensis:
  regions: [southern-asia]

Chlorophorus sartor:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small black longhorn beetle with thin white slanting bands and a globular thorax

Chlorophorus trifasciatus:
  regions: [europe, north-africa-middle-east]
  look: black longhorn beetle with a round red thorax and three whitish bands

Chlorophorus varius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: greenish-yellow longhorn beetle with black bands and C-shaped black shoulder marks

Chydarteres striatus:
  regions: [south-america]
  look: glossy longhorn beetle with yellow and dark striped wing cases and banded antennae

Clytus:
  size: [6, 15]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Clytus arietis:
  name:
    fr: Clyte bélier
    es: Escarabajo avispa
  size: [7, 15]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, gardens]
  danger: harmless
  dangerNote:
    en: It looks like a wasp, but it cannot sting.
    fr: Il ressemble à une guêpe, mais ne peut pas piquer.
    es: Parece una avispa, pero no puede picar.
    de: Er sieht aus wie eine Wespe, kann aber nicht stechen.
  behaviour:
    en: It not only looks like a wasp, it also runs in jerks and twitches its feelers like one. Watch for it on logs and hedge flowers in early summer. Its grubs live in dry dead wood, even fence posts.
    fr: 'Il ne fait pas que ressembler à une guêpe : il court par saccades et agite ses antennes comme elle. Guette-le sur les bûches et les fleurs des haies au début de l''été. Ses larves vivent dans le bois sec, même celui des piquets.'
    es: 'No solo parece una avispa: también corre a tirones y agita las antenas como ella. Búscalo en troncos y flores de setos a principios del verano. Sus larvas viven en madera seca, incluso en postes.'
    de: Er sieht nicht nur aus wie eine Wespe, er läuft auch so ruckartig und zuckt mit den Fühlern. Im Frühsommer findest du ihn auf Holz und Heckenblüten. Seine Larven leben in trockenem Totholz, sogar in Zaunpfählen.
  mark:
    en: Thin yellow bands, and orange feelers with dark ends
    fr: Fines bandes jaunes, antennes orange à bout sombre
    es: Bandas amarillas finas, antenas naranjas de punta oscura
    de: Dünne gelbe Binden, orange Fühler mit dunklem Ende
  look: black longhorn with narrow yellow bands, orange legs and shortish antennae

Clytus lama:
  regions: [europe]

Clytus rhamni:
  regions: [europe, north-africa-middle-east]
  look: small wasp-like black longhorn beetle with thin yellow bands and reddish legs

Clytus ruricola:
  size: [8, 14]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  dangerNote:
    en: It is dressed like a wasp, but it has no sting.
    fr: Il est déguisé en guêpe, mais n'a pas de dard.
    es: Va vestido de avispa, pero no tiene aguijón.
    de: Er ist wie eine Wespe gefärbt, hat aber keinen Stachel.
  behaviour:
    en: It runs jerkily over logs in early summer, looking just like a wasp. Its larvae grow in rotting hardwood, especially maple.
    fr: Il court par saccades sur les troncs au début de l'été, tout comme une guêpe. Ses larves grandissent dans les feuillus pourris, surtout l'érable.
    es: Corre a tirones sobre los troncos a principios del verano, igual que una avispa. Sus larvas crecen en madera podrida, sobre todo de arce.
    de: Er läuft im Frühsommer ruckartig über Stämme und sieht aus wie eine Wespe. Seine Larven wachsen in morschem Laubholz, vor allem in Ahorn.
  mark:
    en: Yellow loops in the middle of a black back
    fr: Des boucles jaunes au milieu d'un dos noir
    es: Curvas amarillas en medio del dorso negro
    de: Gelbe Bögen mitten auf dem schwarzen Rücken
  look: black wasp-like longhorn with looping yellow marks and reddish legs

Compsocerus violaceus:
  regions: [south-america]
  look: orange-red longhorn beetle with metallic blue-green wing cases and black antenna pompoms

Coptomma variegatum:
  regions: [new-zealand-pacific]

Coptops aedificator:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, new-zealand-pacific]
  look: stout grey-brown longhorn beetle mottled with dark zigzags, with banded legs and antennae

Cortodera flavimana:
  regions: [europe, north-africa-middle-east]

Cortodera humeralis:
  regions: [europe]

Crossidius coralinus:
  regions: [western-north-america, central-america]

Crossidius suturalis:
  regions: [western-north-america, central-america]

Cyrtoclytus capra:
  regions: [europe, northern-asia]

Cyrtophorus verrucosus:
  regions: [eastern-north-america]
  look: ant-like black longhorn beetle with reddish shoulders and thin slanting white lines

Dectes texanus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small plain ash-grey longhorn beetle with long black-ringed antennae

Deilus fugax:
  regions: [europe, north-africa-middle-east]

Dendrobias mandibularis:
  size: [17, 33]
  colours: [black, yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, deserts]
  danger: mild
  behaviour:
    en: Big males use their long jaws to fight over oozing sap on desert shrubs. Small males have short jaws and look for females elsewhere on the plant.
    fr: Les grands mâles se battent avec leurs longues mandibules pour la sève qui suinte des arbustes. Les petits, aux mandibules courtes, cherchent les femelles ailleurs sur la plante.
    es: Los machos grandes pelean con sus largas mandíbulas por la savia que rezuma de los arbustos. Los pequeños, de mandíbulas cortas, buscan hembras en otras partes de la planta.
    de: Große Männchen kämpfen mit langen Kiefern um Saftstellen an Wüstensträuchern. Kleine haben kurze Kiefer und suchen anderswo auf der Pflanze nach Weibchen.
  mark:
    en: Glossy yellow and black, with orange-banded feelers
    fr: Jaune et noir luisant, antennes annelées d'orange
    es: Amarillo y negro brillante, antenas con bandas naranjas
    de: Glänzend gelb-schwarz, orange geringelte Fühler
  look: glossy black and yellow longhorn with orange-banded antennae, males with large jaws

Derobrachus:
  size: [45, 85]
  colours: [brown]
  regions: [western-north-america, central-america]

Derobrachus hovorei:
  regions: [western-north-america, central-america]

Desmocerus palliatus:
  name:
    fr: Desmocère à manteau
  size: [17, 26]
  colours: [blue, yellow]
  regions: [eastern-north-america]
  habitats: [marshes, hedges]
  danger: mild
  behaviour:
    en: This blue beetle with a yellow cloak spends its life on elder bushes. The adults eat the flowers, and the larvae bore down the stems to the roots.
    fr: Ce coléoptère bleu à manteau jaune passe sa vie sur les sureaux. Les adultes mangent les fleurs, et les larves creusent les tiges jusqu'aux racines.
    es: Este escarabajo azul de capa amarilla pasa la vida en los saúcos. Los adultos comen las flores y las larvas perforan los tallos hasta la raíz.
    de: Dieser blaue Käfer mit gelbem Umhang verbringt sein Leben am Holunder. Die Käfer fressen die Blüten, die Larven bohren sich durch die Stängel bis zur Wurzel.
  mark:
    en: A yellow cloak across a dark blue back
    fr: Une cape jaune sur un dos bleu foncé
    es: Una capa amarilla sobre el dorso azul oscuro
    de: Ein gelber Umhang auf dunkelblauem Rücken
  look: metallic dark blue longhorn with a golden-yellow cloak over its shoulders

Dinoptera collaris:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small longhorn beetle with blue-black wing cases and a rounded red thorax

Dorcacerus barbatus:
  regions: [central-america, south-america]

Dorcadion:
  size: [10, 22]
  regions: [europe]

Dorcadion aethiops:
  regions: [europe]
  look: plain black oval flightless longhorn beetle with short thick antennae

Dorcadion equestre:
  regions: [europe]
  look: velvety black or brown oval longhorn beetle with a white cross on its back

Dorcadion fulvum:
  regions: [europe]
  look: flightless longhorn beetle with oval tawny-brown wing cases and black head and thorax

Dorcadion holosericeum:
  regions: [europe]
  look: velvety brown-black oval longhorn beetle with a white stripe down the middle

Dorcadion pedestre:
  regions: [europe]
  look: shiny black oval longhorn beetle with a white seam and red legs

Dorcaschema alternatum:
  regions: [eastern-north-america]
  look: narrow grey-brown longhorn beetle with tawny flecks and very long thin antennae

Dorcasta cinerea:
  regions: [eastern-north-america, central-america]
  look: tiny twig-like grey longhorn beetle with bristly antennae held together in front

Dryobius sexnotatus:
  regions: [eastern-north-america]
  look: black longhorn beetle with bold bright yellow bands and long reddish antennae

Eburia:
  size: [12, 30]
  regions: [western-north-america, eastern-north-america, central-america]

Eburia haldemani:
  regions: [western-north-america, eastern-north-america, central-america]

Eburia mutica:
  regions: [eastern-north-america, central-america]

Eburia ovicollis:
  regions: [eastern-north-america, central-america]

Eburia quadrigeminata:
  size: [12, 25]
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: It has four pairs of ivory spots. Its larvae live in the heartwood of oak and hickory, and beetles have crawled out of furniture many years after it was made.
    fr: Il porte quatre paires de taches ivoire. Ses larves vivent au cœur des chênes et des caryers, et des adultes sont sortis de meubles fabriqués bien des années avant.
    es: Tiene cuatro pares de manchas de marfil. Sus larvas viven en el corazón de robles y nogales, y han salido adultos de muebles hechos muchos años antes.
    de: Er trägt vier Paar Elfenbeinflecken. Seine Larven leben im Kernholz von Eiche und Hickory, und Käfer sind schon aus viele Jahre alten Möbeln gekrochen.
  mark:
    en: Four pairs of ivory spots on a tan back
    fr: Quatre paires de taches ivoire sur un dos beige
    es: Cuatro pares de manchas marfil en el dorso canela
    de: Vier Paar weiße Flecken auf hellbraunem Rücken
  look: tan longhorn with four pairs of raised ivory spots

Eburia stigma:
  regions: [eastern-north-america, central-america]

Ecyrus dasycerus:
  regions: [eastern-north-america]
  look: small grey-brown longhorn beetle with a black arc across its shoulders and fringed antennae

Elaphidion irroratum:
  regions: [eastern-north-america, central-america]

Elaphidion mucronatum:
  size: [13, 20]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: It has sharp little spines on its antennae and wing tips. Its larvae eat the dead branches of almost any broadleaved tree, and adults come to lamps.
    fr: Il a de petites épines sur les antennes et au bout des élytres. Ses larves mangent les branches mortes de presque tous les feuillus, et l'adulte vient aux lampes.
    es: Tiene espinitas en las antenas y en la punta de las alas. Sus larvas comen ramas muertas de casi cualquier árbol de hoja ancha, y el adulto acude a las luces.
    de: Er hat spitze Dörnchen an Fühlern und Flügelenden. Seine Larven fressen tote Äste fast aller Laubbäume, und die Käfer kommen ans Licht.
  mark:
    en: Mottled brown, with spines on the feelers and wingtips
    fr: Brun marbré, épines aux antennes et au bout des ailes
    es: Pardo moteado, con espinas en antenas y punta de las alas
    de: Braun gefleckt, Dornen an Fühlern und Flügelspitzen
  look: mottled brown longhorn with spines on its antennae and wing tips

Enaphalodes:
  size: [18, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Enaphalodes atomarius:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large dark brown longhorn beetle dusted with fine greyish hair patches

Enaphalodes hispicornis:
  regions: [western-north-america, eastern-north-america, central-america]

Enaphalodes rufulus:
  regions: [eastern-north-america]
  look: large reddish-brown longhorn beetle mottled with patches of golden hair

Enoplocerus armillatus:
  regions: [central-america, south-america]
  look: giant longhorn beetle with black-edged cinnamon wing cases and a spiny grey thorax

Epepeotes luscus:
  regions: [southern-asia]

Ergates:
  size: [27, 60]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Ergates faber:
  regions: [europe, north-africa-middle-east]
  look: very large dark brown longhorn beetle with a broad rough thorax

Etorofus obliteratus:
  regions: [western-north-america]

Etorofus propinquus:
  regions: [western-north-america]

Etorofus subhamatus:
  regions: [eastern-north-america]
  look: tapering longhorn beetle with hooked yellow-and-black markings on its wing cases

Euderces:
  size: [4, 9]
  regions: [eastern-north-america]

Euderces picipes:
  regions: [eastern-north-america]
  look: tiny glossy black ant-like longhorn beetle with a slanting white bar

Euderces pini:
  regions: [eastern-north-america]
  look: tiny ant-like reddish longhorn beetle with a white bar and black rear

Euderces reichei:
  regions: [eastern-north-america]

Eupogonius pauper:
  regions: [eastern-north-america]
  look: small bristly reddish-brown longhorn beetle speckled with yellowish-grey hair

Eupogonius tomentosus:
  regions: [eastern-north-america]

Evodinus monticola:
  regions: [eastern-north-america]
  look: longhorn beetle with dark thorax and pale yellow wing cases with black side spots

Evodinus vancouveri:
  regions: [western-north-america]

Exocentrus:
  size: [4, 8]
  regions: [europe]

Exocentrus adspersus:
  regions: [europe, north-africa-middle-east]
  look: tiny bristly brown longhorn beetle with rows of white flecks and a dark band

Exocentrus lusitanus:
  regions: [europe]
  look: tiny bristly grey-tan longhorn beetle with dark brown side patches and spined thorax

Exocentrus punctipennis:
  regions: [europe, north-africa-middle-east]
  look: tiny bristly grey longhorn beetle with dark dots and a dark rear band

Gaurotes cyanipennis:
  regions: [eastern-north-america]
  look: longhorn beetle with glossy green wing cases, narrow black thorax and amber legs

Gaurotes virginea:
  regions: [europe, northern-asia]
  look: stubby longhorn beetle with metallic blue wing cases and a red or black thorax

Gerania bosci:
  regions: [southern-asia]

Glenea cantor:
  regions: [southern-asia]
  look: longhorn beetle with black-spotted whitish thorax, tan wing cases and black-and-white tip

Glycobius speciosus:
  regions: [eastern-north-america]
  look: large black and yellow longhorn beetle with a W mark and yellow legs

Gnaphalodes trachyderoides:
  regions: [eastern-north-america, central-america]

Goes tigrinus:
  regions: [eastern-north-america]
  look: large longhorn beetle frosted with white hair and two dark brown bands

Grammoptera:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america, europe]

Grammoptera ruficornis:
  regions: [europe, north-africa-middle-east]
  look: small slim black longhorn beetle with silky sheen and red-ringed antennae

Grammoptera subargentata:
  regions: [western-north-america, eastern-north-america]
  look: small narrow blackish longhorn beetle with fine silvery down

Graphisurus fasciatus:
  size: [8, 15]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Its mottled grey back hides it on freshly dead oaks and other hardwoods. The female has a long tube at her tail for laying eggs in bark.
    fr: Son dos gris marbré le cache sur les chênes et autres feuillus morts depuis peu. La femelle a un long tube à l'arrière pour pondre dans l'écorce.
    es: Su dorso gris jaspeado lo oculta en robles y otros árboles recién muertos. La hembra tiene un largo tubo en la cola para poner huevos en la corteza.
    de: Sein grau gescheckter Rücken tarnt ihn auf frisch abgestorbenen Eichen und anderen Laubbäumen. Das Weibchen hat hinten eine lange Röhre, um Eier in die Rinde zu legen.
  mark:
    en: Dark zigzags on speckled grey; female has a tail spike
    fr: Zigzags sombres sur gris ; femelle à queue pointue
    es: Zigzags oscuros sobre gris; hembra con cola en punta
    de: Dunkle Zacken auf Grau; Weibchen mit Schwanzspitze
  look: speckled grey-brown longhorn with dark zigzag bands, females with a tail spike

Graphisurus triangulifer:
  regions: [eastern-north-america]

Herophila tristis:
  regions: [europe, north-africa-middle-east]
  look: stout flightless grey-brown longhorn beetle with four velvety black patches and shortish antennae

Hesperophanes pubescens:
  regions: [eastern-north-america]

Hexatricha pulverulenta:
  regions: [new-zealand-pacific]

Hippopsis lemniscata:
  regions: [eastern-north-america, central-america]
  look: very thin brown longhorn beetle with pale lengthwise stripes and hair-thin antennae

Hylotrupes bajulus:
  name:
    en: House Longhorn Beetle
    fr: Capricorne des maisons
    es: Carcoma grande
  size: [8, 22]
  colours: [brown, black, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, dead-wood]
  danger: mild
  behaviour:
    en: Its grubs tunnel in the pine beams of roofs, sometimes for ten years. In a quiet attic you can hear them scraping. Oval holes in the wood show where the beetles came out.
    fr: Ses larves creusent les charpentes en résineux, parfois pendant dix ans. Dans un grenier silencieux, on les entend gratter. Des trous ovales montrent par où les adultes sont sortis.
    es: Sus larvas excavan en las vigas de pino de los tejados, a veces durante diez años. En un desván silencioso se las oye raspar. Unos agujeros ovalados muestran por dónde salieron los adultos.
    de: Seine Larven bohren in Dachbalken aus Nadelholz, manchmal zehn Jahre lang. Auf einem stillen Dachboden hörst du sie schaben. Ovale Löcher zeigen, wo die Käfer geschlüpft sind.
  look: flat dark longhorn with grey wing patches and two shiny thorax bumps

Hyperplatys aspersus:
  regions: [eastern-north-america]

Judolia:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Judolia cerambyciformis:
  regions: [europe, north-africa-middle-east]

Judolia cordifera:
  regions: [eastern-north-america]
  look: stout tapering longhorn beetle with yellow wing cases, black spots and dark tips

Judolia erratica:
  regions: [europe, north-africa-middle-east, northern-asia]

Judolia instabilis:
  regions: [western-north-america]
  look: stout humped black longhorn beetle with yellow wing cases variably blotched in black

Judolia montivagans:
  regions: [western-north-america, eastern-north-america]
  look: tapering black longhorn beetle with irregular straw-yellow bands and patches

Judolia sexmaculata:
  regions: [europe, northern-asia]
  look: small black longhorn beetle with three wavy pale yellow bands

Judolia sexspilota:
  regions: [western-north-america]

Knulliana cincta:
  size: [15, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Its larvae tunnel in dead hickory, pecan and oak, so it sometimes comes indoors with firewood. Many adults have a pale slash on each wing case.
    fr: 'Ses larves creusent les caryers, les pacaniers et les chênes morts : il entre donc parfois avec le bois de chauffage. Beaucoup d''adultes ont un trait clair sur chaque élytre.'
    es: Sus larvas excavan nogales, pecanos y robles muertos, así que a veces entra en casa con la leña. Muchos adultos tienen una raya clara en cada ala.
    de: Seine Larven bohren in totem Hickory-, Pekan- und Eichenholz, darum kommt er manchmal mit Brennholz ins Haus. Viele Käfer haben einen hellen Strich auf jeder Flügeldecke.
  mark:
    en: Often two slanting orange marks on a grey-brown back
    fr: Souvent deux traits orange obliques sur un dos gris-brun
    es: A menudo, dos marcas naranjas oblicuas en el dorso gris
    de: Oft zwei schräge orange Flecken auf graubraunem Rücken
  look: grey-brown longhorn with two slanting orange shoulder marks and spined wing tips

Lagocheirus araneiformis:
  regions: [eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: broad grey-brown longhorn beetle with dark side patches, swollen thighs and long antennae

Lamia textor:
  regions: [europe, northern-asia]
  look: heavy dull black longhorn beetle with grainy wing cases and short thick antennae

Leiopus femoratus:
  regions: [europe, north-africa-middle-east]
  look: small mottled grey-brown longhorn beetle with swollen thighs and long ringed antennae

Leptostylus:
  size: [6, 14]
  regions: [eastern-north-america]

Leptostylus asperatus:
  regions: [eastern-north-america]
  look: squat warty longhorn beetle mottled whitish-grey and brown like lichen

Leptostylus transversus:
  regions: [eastern-north-america]
  look: small squat bumpy grey-brown longhorn beetle with a pale and dark rear bar

Leptura:
  size: [11, 23]
  regions: [europe, north-africa-middle-east, northern-asia]

Leptura aethiops:
  regions: [europe, northern-asia]
  look: slender tapering all-black longhorn beetle with a bell-shaped thorax

Leptura annularis:
  regions: [europe, northern-asia]
  look: tapering black longhorn beetle with yellow bands, the first arched like a horseshoe

Leptura aurulenta:
  regions: [europe, north-africa-middle-east]
  look: orange-yellow and black banded longhorn beetle with reddish legs and golden-fringed thorax

Leptura quadrifasciata:
  name:
    fr: Lepture à quatre bandes
  size: [11, 20]
  colours: [black, yellow, orange]
  regions: [europe, northern-asia]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Count the four yellow bands as it eats pollen on flowers in damp woods. It is a quick flier in sunshine. Its grubs are especially fond of old, rotting birch.
    fr: Compte ses quatre bandes jaunes pendant qu'elle mange du pollen dans les bois humides. Au soleil, elle vole vite. Ses larves aiment surtout les vieux bouleaux pourris.
    es: Cuenta sus cuatro bandas amarillas mientras come polen en los bosques húmedos. Con sol vuela deprisa. A sus larvas les gustan sobre todo los abedules viejos y podridos.
    de: Zähl die vier gelben Binden, während er in feuchten Wäldern auf Blüten Pollen frisst. Bei Sonne fliegt er flink. Seine Larven mögen besonders alte, morsche Birken.
  mark:
    en: Four jagged yellow bands and black legs
    fr: Quatre bandes jaunes dentelées, pattes noires
    es: Cuatro bandas amarillas dentadas y patas negras
    de: Vier gezackte gelbe Binden, schwarze Beine
  look: tapering black longhorn with four jagged orange-yellow bands and black legs

Lepturges:
  size: [6, 9]
  regions: [eastern-north-america, central-america]

Lepturges angulatus:
  regions: [eastern-north-america, central-america]
  look: small flat pale grey longhorn beetle with angular dark patches and very long antennae

Lepturges confluens:
  regions: [eastern-north-america, central-america]

Lepturobosca chrysocoma:
  size: [10, 20]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, meadows]
  danger: mild
  behaviour:
    en: A coat of golden hair makes it look like velvet. It eats pollen in the flowery clearings of northern and mountain forests.
    fr: Une toison dorée lui donne un air de velours. Il mange du pollen dans les clairières fleuries des forêts du Nord et des montagnes.
    es: Un manto de pelo dorado lo hace parecer de terciopelo. Come polen en los claros floridos de los bosques del norte y de montaña.
    de: Ein goldenes Haarkleid lässt ihn wie Samt aussehen. Er frisst Pollen auf blütenreichen Lichtungen in Berg- und Nordwäldern.
  mark:
    en: Covered in shining golden velvet
    fr: Couvert de velours doré brillant
    es: Cubierto de terciopelo dorado brillante
    de: Mit glänzendem Goldsamt bedeckt
  look: tapering flower longhorn covered in shining golden velvet hair

Lepturobosca virens:
  regions: [europe, northern-asia]
  look: tapering longhorn beetle covered in grey-green fur with black and yellow ringed antennae

Lepturopsis biforis:
  regions: [eastern-north-america]

Lissonotus flavocinctus:
  regions: [western-north-america, central-america, south-america]

Litopus latipes:
  regions: [sub-saharan-africa]

Macrotoma natala:
  regions: [sub-saharan-africa]

Macrotoma palmata:
  regions: [north-africa-middle-east, sub-saharan-africa]

Malacopterus tenellus:
  regions: [central-america, south-america]
  look: slender pale straw-coloured longhorn beetle with dark eyes and long antennae

Mallodon:
  size: [25, 65]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa]

Mallodon dasystomus:
  size: [25, 50]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Its larvae spend years in the heart of stumps and wounded trees. Its name means "hairy mouth", after the golden fur inside its big jaws.
    fr: Ses larves passent des années au cœur des souches et des arbres blessés. Son nom signifie « bouche velue », à cause des poils dorés de ses grosses mandibules.
    es: Sus larvas pasan años dentro de tocones y árboles heridos. Su nombre significa «boca peluda», por el pelo dorado de sus grandes mandíbulas.
    de: Seine Larven leben jahrelang im Kern von Stümpfen und verletzten Bäumen. Sein Name bedeutet „Haarmund“, nach dem goldenen Pelz an den großen Kiefern.
  mark:
    en: Big jaws and a wide collar with saw-like edges
    fr: Grosses mâchoires, large col aux bords en scie
    es: Grandes mandíbulas y cuello ancho de bordes aserrados
    de: Große Kiefer, breiter Halsschild mit Sägerand
  look: large flat glossy dark brown longhorn with big jaws and saw-edged thorax

Mallodon downesii:
  regions: [sub-saharan-africa]
  look: large flat glossy dark brown longhorn beetle with big jaws and saw-edged thorax

Mallodon spinibarbis:
  regions: [central-america, south-america]

Mannophorus laetus:
  regions: [eastern-north-america, central-america]

Megacyllene:
  size: [10, 25]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Megacyllene acuta:
  regions: [south-america]

Megacyllene antennata:
  regions: [western-north-america, central-america]

Megacyllene caryae:
  regions: [eastern-north-america]
  look: black longhorn beetle with narrow yellow bands, a W mark and reddish legs

Megacyllene decora:
  regions: [eastern-north-america]

Megacyllene robiniae:
  name:
    fr: Cyllène du robinier
  size: [12, 25]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  rarity: 2
  danger: mild
  behaviour:
    en: In autumn it eats goldenrod pollen, dressed up as a wasp. Look for a yellow W on its back. Its grubs grow only in black locust trees.
    fr: En automne, déguisé en guêpe, il mange le pollen des verges d'or. Repère le W jaune sur son dos. Ses larves ne grandissent que dans les robiniers.
    es: En otoño come polen de vara de oro, disfrazado de avispa. Busca la W amarilla de su espalda. Sus larvas solo crecen en la falsa acacia.
    de: Im Herbst frisst er als Wespe verkleidet Goldrutenpollen. Achte auf das gelbe W auf seinem Rücken. Seine Larven wachsen nur in Robinien heran.
  mark:
    en: Bright yellow bands, one shaped like a W
    fr: Bandes jaune vif, dont une en W
    es: Bandas amarillo vivo, una en forma de W
    de: Leuchtend gelbe Binden, eine davon wie ein W
  look: black longhorn with yellow bands, a yellow W and reddish legs, on goldenrod

Mesolita lineolata:
  regions: [australia]

Mesosa:
  size: [9, 17]
  regions: [europe, north-africa-middle-east, northern-asia]

Mesosa curculionoides:
  regions: [europe, north-africa-middle-east]
  look: stout grey longhorn beetle with yellow-ringed black eyespots on thorax and wing cases

Mesosa myops:
  regions: [europe, northern-asia]
  look: stout grey longhorn beetle flecked ochre with four yellow-edged black thorax spots

Mesosa nebulosa:
  regions: [europe, north-africa-middle-east]
  look: stout marbled brown longhorn beetle with a whitish cloudy band and ringed antennae

Metacmaeops vittata:
  regions: [eastern-north-america]
  look: small longhorn beetle with orange thorax and black and yellow striped wing cases

Moechotypa diphysis:
  regions: [northern-asia]
  look: stout blackish longhorn beetle mottled pinkish-brown with black shoulder tufts

Molorchus bimaculatus:
  regions: [eastern-north-america]
  look: small slender dark longhorn beetle with very short pale-patched wing cases and clubbed thighs

Molorchus minor:
  regions: [europe, northern-asia]

Moneilema gigas:
  regions: [western-north-america, central-america]
  look: bulky glossy black flightless longhorn beetle with a white band on its antennae

Monochamus:
  size: [13, 35]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Monochamus carolinensis:
  regions: [eastern-north-america]
  look: reddish-brown longhorn beetle mottled black and white with very long antennae

Monochamus clamator:
  size: [14, 29]
  colours: [grey, brown, black]
  regions: [western-north-america, central-america]
  habitats: [conifer-woods]
  danger: mild
  behaviour:
    en: It breeds in dying pines in the dry mountains of western North America, including pinyons. The scent of bark beetles leads it to a weakened tree.
    fr: Il se reproduit dans les pins mourants des montagnes sèches de l'Ouest américain, dont les pins pignons. L'odeur des scolytes le guide vers un arbre affaibli.
    es: Cría en pinos moribundos, como los piñoneros, en las montañas secas del oeste de Norteamérica. El olor de los descortezadores lo guía a un árbol débil.
    de: Er brütet in absterbenden Kiefern in den trockenen Bergen des amerikanischen Westens. Der Duft von Borkenkäfern führt ihn zu geschwächten Bäumen.
  mark:
    en: Dark back blotched with grey-white, very long feelers
    fr: Dos sombre taché de gris-blanc, très longues antennes
    es: Dorso oscuro con manchas blancuzcas, antenas larguísimas
    de: Dunkler, grauweiß gefleckter Rücken, sehr lange Fühler
  look: dark longhorn blotched with grey-white and brown, with very long antennae

Monochamus galloprovincialis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark bronze longhorn beetle with ochre-grey patches and long reddish antennae

Monochamus marmorator:
  regions: [eastern-north-america]
  look: large brown longhorn beetle marbled with ochre and grey, with very long antennae

Monochamus notatus:
  name:
    fr: Longicorne gris
  size: [23, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, dead-wood]
  danger: mild
  behaviour:
    en: The male of this big grey sawyer has antennae more than twice as long as his body. Its larvae chew so loudly in pine logs that you can hear them.
    fr: Le mâle de ce grand longicorne gris a des antennes deux fois plus longues que son corps. Ses larves rongent si fort les troncs de pin qu'on les entend.
    es: El macho de este gran longicornio gris tiene antenas del doble de largo que su cuerpo. Sus larvas roen tan fuerte los troncos de pino que se oyen.
    de: Das Männchen dieses großen grauen Bocks hat Fühler, die doppelt so lang sind wie sein Körper. Seine Larven nagen so laut in Kiefernstämmen, dass man sie hört.
  mark:
    en: Grey-brown with small dark dashes and very long feelers
    fr: Gris-brun à tirets sombres, très longues antennes
    es: Gris pardo con rayitas oscuras y antenas larguísimas
    de: Graubraun mit dunklen Strichen, sehr lange Fühler
  look: large mottled grey-brown longhorn with extremely long antennae

Monochamus obtusus:
  regions: [western-north-america]
  look: stout reddish-brown longhorn beetle with greyish mottling and very long antennae

Monochamus sartor:
  regions: [europe]
  look: large bronze-black longhorn beetle with a pale dot behind its thorax and huge antennae

Monochamus scutellatus:
  name:
    fr: Longicorne noir
  size: [15, 27]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, dead-wood]
  danger: mild
  behaviour:
    en: The smell of freshly cut or burnt pine and spruce brings it flying in. The male's feelers are twice as long as his body. Its grubs chew so loudly that you can hear them inside a log.
    fr: L'odeur des pins et des épinettes coupés ou brûlés l'attire de loin. Les antennes du mâle font deux fois son corps. Ses larves rongent si fort qu'on les entend dans les bûches.
    es: El olor a pino o abeto recién cortado o quemado lo atrae desde lejos. Las antenas del macho miden el doble que su cuerpo. Sus larvas roen tan fuerte que se oyen dentro del tronco.
    de: Der Duft frisch gefällter oder verbrannter Kiefern und Fichten lockt ihn an. Die Fühler des Männchens sind doppelt so lang wie sein Körper. Die Larven nagen so laut, dass du sie im Stamm hörst.
  mark:
    en: One white dot at the top of the black back
    fr: Un point blanc en haut du dos noir
    es: Un punto blanco al inicio del dorso negro
    de: Ein weißer Punkt vorn auf dem schwarzen Rücken
  look: bronze-black longhorn with one white spot behind the thorax and very long antennae
  forms:
    male: glossy black longhorn beetle with one white dot and antennae twice its body length
    female: bronze-black longhorn beetle flecked with white patches, with grey and black banded antennae

Monochamus spectabilis:
  regions: [sub-saharan-africa]

Monochamus sutor:
  regions: [europe, northern-asia]
  look: black longhorn beetle with scattered yellowish flecks and very long antennae

Morimus:
  size: [16, 38]
  regions: [europe, north-africa-middle-east]

Morimus asper:
  name:
    fr: Morime rugueux
    de: Trauerbock
  size: [16, 38]
  colours: [black, grey]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Its wing cases are joined together, so it walks everywhere. Males wait on freshly fallen beech and oak trunks and fight for the females.
    fr: 'Ses élytres sont soudés : il se déplace donc toujours à pied. Les mâles attendent sur les troncs de hêtre et de chêne tombés depuis peu et se battent pour les femelles.'
    es: Tiene los élitros soldados, así que va a pie a todas partes. Los machos esperan en troncos recién caídos de haya y roble y pelean por las hembras.
    de: Seine Flügeldecken sind verwachsen, darum geht er überallhin zu Fuß. Die Männchen warten auf frisch gefallenen Buchen und Eichen und kämpfen um die Weibchen.
  mark:
    en: Stout, grainy grey back with four dark patches
    fr: Dos gris trapu et grenu à quatre taches sombres
    es: Dorso gris robusto y granuloso, con cuatro manchas oscuras
    de: Gedrungener, körnig grauer Rücken mit vier dunklen Flecken
  look: stout grainy grey-black flightless longhorn with faint dark spots and long antennae

Morimus funereus:
  regions: [europe]
  look: heavy grainy blue-grey longhorn beetle with four velvety black spots

Neandra brunnea:
  regions: [eastern-north-america, europe]
  look: glossy chestnut flattened beetle with short antennae and prominent jaws

Necydalis major:
  regions: [europe, northern-asia]

Neoclytus:
  size: [6, 20]
  regions: [western-north-america, eastern-north-america, central-america, europe]

Neoclytus acuminatus:
  size: [6, 18]
  colours: [red, brown, yellow]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: It scurries over fresh logs on long legs, like a red and yellow wasp. It travelled from North America to Europe inside ash timber.
    fr: Il court sur les troncs frais avec ses longues pattes, comme une guêpe rouge et jaune. Il est passé d'Amérique du Nord en Europe dans du bois de frêne.
    es: Corretea por troncos recién cortados con sus largas patas, como una avispa roja y amarilla. Viajó de Norteamérica a Europa en madera de fresno.
    de: Er huscht langbeinig über frische Stämme, wie eine rot-gelbe Wespe. In Eschenholz reiste er von Nordamerika nach Europa.
  mark:
    en: Red head and collar, four thin yellow bands behind
    fr: Tête et col roux, puis quatre fines bandes jaunes
    es: Cabeza y cuello rojos; detrás, cuatro bandas amarillas
    de: Kopf und Hals rot, dahinter vier dünne gelbe Binden
  look: narrow reddish wasp-like longhorn with four yellow bands and very long hind legs

Neoclytus caprea:
  regions: [western-north-america, eastern-north-america]
  look: black longhorn beetle with white or yellow bands forming loops at the shoulders

Neoclytus mucronatus:
  regions: [eastern-north-america, central-america]
  look: long-legged reddish-brown longhorn beetle with yellow chevron bands and clubbed thighs

Neoclytus scutellaris:
  regions: [eastern-north-america]

Neoptychodes trilineatus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: long grey-brown longhorn beetle with three white stripes, orange dots and huge antennae

Niphona picticornis:
  regions: [europe, north-africa-middle-east]
  look: mottled grey-brown longhorn beetle with a rough thorax and pale side patches

Nustera distigma:
  regions: [europe, north-africa-middle-east]

Oberea:
  size: [8, 21]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Oberea oculata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow longhorn beetle with grey wing cases and orange thorax with two black dots

Oberea tripunctata:
  regions: [eastern-north-america]
  look: very narrow longhorn beetle with black-dotted yellow thorax and dark-edged pale wing cases

Obrida fascialis:
  regions: [australia]

Obrium:
  size: [4, 10]
  regions: [eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Obrium brunneum:
  regions: [europe, north-africa-middle-east]

Obrium cantharinum:
  regions: [europe, northern-asia]

Obrium maculatum:
  regions: [eastern-north-america, central-america]
  look: tiny slender tan longhorn beetle with brown bands and clubbed thighs

Obrium rufulum:
  regions: [eastern-north-america]
  look: tiny slender plain amber longhorn beetle with large black eyes

Ochraethes sommeri:
  regions: [central-america]

Oedecnema gebleri:
  regions: [europe, northern-asia]

Oeme rigida:
  regions: [eastern-north-america]
  look: narrow plain reddish-tan longhorn beetle with long rough antennae

Oemona hirta:
  regions: [new-zealand-pacific]
  rarity: 2
  look: slender brown longhorn beetle with fine yellowish hair and a cross-wrinkled thorax

Olenecamptus bilobus:
  regions: [southern-asia, australia]
  look: slender tan longhorn beetle with round white spots and extremely long antennae

Oncideres:
  size: [11, 28]
  regions: [western-north-america, eastern-north-america, central-america]

Oncideres cingulata:
  regions: [eastern-north-america]
  look: cylindrical brown longhorn beetle with a broad ash-grey band and tiny orange dots

Oncideres pustulata:
  regions: [eastern-north-america, central-america]
  look: stout cylindrical grey-brown longhorn beetle peppered with shiny black dots

Oncideres rhodosticta:
  regions: [western-north-america, central-america]
  look: cylindrical dark grey longhorn beetle with a pale band and rusty orange speckles

Ortholeptura valida:
  regions: [western-north-america]
  look: large straw-yellow tapering longhorn beetle with smudged brown blotches

Orthosoma brunneum:
  name:
    fr: Prione brun
  size: [24, 48]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: On hot summer nights this big brown beetle bumps against lit windows. It grew up in a wet, rotting log, eating the wood for years. It never harms dry timber.
    fr: Par les chaudes nuits d'été, ce grand coléoptère brun se cogne aux fenêtres éclairées. Il a grandi des années dans un tronc pourri et humide, dont il mangeait le bois. Il ne touche jamais au bois sec.
    es: En las noches calurosas, este gran escarabajo marrón choca con las ventanas iluminadas. Creció durante años comiendo un tronco húmedo y podrido. Nunca daña la madera seca.
    de: In heißen Sommernächten prallt dieser große braune Käfer gegen helle Fenster. Jahrelang hat er als Larve an einem nassen, morschen Stamm gefressen. Trockenem Holz schadet er nie.
  mark:
    en: Long, flat chestnut back with straight sides
    fr: Long dos plat châtain aux côtés droits
    es: Dorso castaño largo y plano, de lados rectos
    de: Langer, flacher brauner Rücken mit geraden Seiten
  look: long flat parallel-sided chestnut longhorn with toothed thorax edges

Oxymirus cursor:
  regions: [europe, northern-asia]
  look: long-legged longhorn beetle with spined thorax, all black or striped reddish-brown and black

Pachyta armata:
  regions: [western-north-america]

Pachyta quadrimaculata:
  regions: [europe, northern-asia]
  look: broad-shouldered black longhorn beetle with four black patches on straw-yellow wing cases

Paracorymbia:
  size: [8, 14]
  regions: [europe]

Paracorymbia fulva:
  regions: [europe, north-africa-middle-east]

Paracorymbia hybrida:
  regions: [europe]

Paracorymbia maculicornis:
  regions: [europe]
  look: small black longhorn beetle with tan wing cases and yellow-ringed antennae

Paraglenea fortunei:
  regions: [northern-asia, southern-asia]
  look: pale blue-green and black longhorn beetle with two round black thorax spots

Pedostrangalia pubescens:
  regions: [europe]

Pempsamacra dispersa:
  regions: [australia]

Phoracantha:
  size: [14, 30]
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]

Phoracantha punctata:
  regions: [australia]

Phoracantha recurva:
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  rarity: 2
  look: brown longhorn beetle with mostly cream wing cases, small dark spots and dark rear band

Phoracantha semipunctata:
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  rarity: 2
  look: glossy dark brown longhorn beetle with cream band split by a zigzag, cream tip spots

Phryneta spinator:
  regions: [sub-saharan-africa]

Phymatodes testaceus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: flat longhorn beetle with orange thorax, tan or blue wing cases and swollen thighs

Phytoecia:
  size: [5, 16]
  regions: [europe, north-africa-middle-east, northern-asia]

Phytoecia affinis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow black longhorn beetle with a black-dotted orange thorax and orange legs

Phytoecia caerulescens:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow longhorn beetle evenly covered in grey-green or bluish down

Phytoecia cylindrica:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow cylindrical grey-black longhorn beetle with orange front legs

Phytoecia nigricornis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow slate-grey longhorn beetle with a pale line down its thorax

Phytoecia pustulata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small narrow grey-black longhorn beetle with a red spot on its thorax

Pidonia puziloi:
  regions: [northern-asia]

Pidonia scripta:
  regions: [western-north-america]

Placosternus difficilis:
  regions: [eastern-north-america, central-america]

Placosternus erythropus:
  regions: [eastern-north-america, central-america]

Plagionotus:
  size: [8, 20]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]

Plagionotus arcuatus:
  regions: [europe, north-africa-middle-east]
  look: wasp-like black longhorn beetle with arched yellow bands, yellow spots and orange legs

Plagionotus detritus:
  regions: [europe, north-africa-middle-east]

Plagionotus floralis:
  regions: [europe, north-africa-middle-east, northern-asia]

Plectrodera scalator:
  size: [25, 40]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: mild
  behaviour:
    en: This big black and white beetle lives on cottonwoods and willows, whose roots its larvae bore. The white pattern is made of tiny hairs.
    fr: Ce gros coléoptère noir et blanc vit sur les peupliers et les saules, dont ses larves creusent les racines. Son dessin blanc est fait de poils minuscules.
    es: Este gran escarabajo blanco y negro vive en álamos y sauces, cuyas raíces perforan sus larvas. Su dibujo blanco está hecho de pelitos.
    de: Dieser große schwarz-weiße Käfer lebt an Pappeln und Weiden, in deren Wurzeln seine Larven bohren. Das weiße Muster besteht aus winzigen Haaren.
  mark:
    en: Boldly chequered in black and white
    fr: Damier noir et blanc très net
    es: A cuadros blancos y negros muy marcados
    de: Kräftig schwarz-weiß gewürfelt
  look: large glossy longhorn boldly chequered in black and white

Plectrura spinicauda:
  regions: [western-north-america]
  look: small knobbly brown flightless longhorn beetle with two spines at its tail

Plinthocoelium suaveolens:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large brilliant metallic green longhorn beetle with red thighs and long black hind legs

Pogonocherus:
  size: [4, 8]
  regions: [europe, north-africa-middle-east, northern-asia]

Pogonocherus fasciculatus:
  regions: [europe, northern-asia]
  look: tiny grey-brown longhorn beetle with a slanting whitish band and black tufts

Pogonocherus hispidulus:
  regions: [europe, north-africa-middle-east]
  look: tiny dark longhorn beetle with a broad white shoulder band and thorny wing tips

Pogonocherus hispidus:
  regions: [europe, north-africa-middle-east]
  look: tiny brown longhorn beetle with a dirty pale slanting band and thorn-tipped wing cases

Prionoplus reticularis:
  name:
    en: Huhu Beetle
  size: [25, 50]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: New Zealand's heaviest beetle crashes into lighted windows on summer nights. Its fat grubs live in dead wood and are a traditional Māori food.
    fr: Le plus lourd coléoptère de Nouvelle-Zélande se cogne aux fenêtres éclairées les nuits d'été. Ses grosses larves vivent dans le bois mort et sont un mets traditionnel maori.
    es: El escarabajo más pesado de Nueva Zelanda choca con las ventanas iluminadas en verano. Sus gordas larvas viven en madera muerta y son un alimento tradicional maorí.
    de: Neuseelands schwerster Käfer prallt in Sommernächten gegen helle Fenster. Seine dicken Larven leben in totem Holz und sind eine traditionelle Speise der Māori.
  mark:
    en: A pale net pattern on a brown back
    fr: Un filet pâle sur un dos brun
    es: Una red clara sobre el dorso marrón
    de: Helles Netzmuster auf braunem Rücken
  look: large brown longhorn with a pale net pattern and a furry thorax

Prionus:
  size: [19, 57]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Prionus californicus:
  size: [25, 57]
  colours: [brown]
  regions: [western-north-america, central-america]
  habitats: [woods, orchards]
  danger: mild
  behaviour:
    en: Its huge larvae spend years underground, chewing the roots of oaks, fruit trees and hops. The adults do not eat, and males follow the females' scent at dusk.
    fr: Ses énormes larves passent des années sous terre à ronger les racines des chênes, des fruitiers et du houblon. Les adultes ne mangent pas, et les mâles suivent le soir l'odeur des femelles.
    es: Sus enormes larvas pasan años bajo tierra royendo raíces de robles, frutales y lúpulo. Los adultos no comen, y los machos siguen el olor de las hembras al anochecer.
    de: Seine riesigen Larven nagen jahrelang an den Wurzeln von Eichen, Obstbäumen und Hopfen. Die Käfer fressen nicht, und die Männchen folgen abends dem Duft der Weibchen.
  mark:
    en: Shiny red-brown, with three sharp spines on each collar side
    fr: Brun-roux luisant, trois épines de chaque côté du col
    es: Rojizo brillante, con tres espinas a cada lado del cuello
    de: Glänzend rotbraun, drei spitze Dornen an jeder Halsseite
  look: huge shiny reddish-brown longhorn with saw-like antennae and three thorax spines

Prionus coriarius:
  name:
    en: Tanner Beetle
    fr: Prione tanneur
  size: [19, 45]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: It flies heavily through old European woods on late summer evenings. When alarmed, it rasps its hind legs against its wing cases.
    fr: Il vole lourdement dans les vieilles forêts d'Europe les soirs de fin d'été. Inquiet, il grince en frottant ses pattes arrière contre ses élytres.
    es: Vuela pesadamente por los bosques viejos de Europa al anochecer, a finales del verano. Si se alarma, chirría frotando las patas traseras contra las alas.
    de: An Spätsommerabenden fliegt er schwerfällig durch alte Wälder. Bei Gefahr zirpt er, indem er die Hinterbeine an den Flügeldecken reibt.
  mark:
    en: Broad leathery back and thick, saw-like feelers
    fr: Large dos comme du cuir, antennes épaisses en scie
    es: Dorso ancho como cuero, antenas gruesas aserradas
    de: Breiter ledriger Rücken, dicke gesägte Fühler
  look: broad leathery dark brown longhorn with saw-toothed antennae and spiny thorax

Prionus imbricornis:
  size: [24, 50]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [oak-woods, woods]
  danger: mild
  behaviour:
    en: The male's thick antennae have about eighteen pieces that overlap like roof tiles. The larvae feed for years on the roots of oaks and chestnuts.
    fr: Les grosses antennes du mâle ont environ dix-huit articles qui se recouvrent comme des tuiles. Les larves mangent pendant des années les racines des chênes et des châtaigniers.
    es: Las gruesas antenas del macho tienen unas dieciocho piezas solapadas como tejas. Las larvas comen durante años raíces de robles y castaños.
    de: Die dicken Fühler des Männchens haben etwa achtzehn Glieder, die wie Dachziegel übereinanderliegen. Die Larven fressen jahrelang an Eichen- und Kastanienwurzeln.
  mark:
    en: Feelers with many joints that overlap like roof tiles
    fr: Antennes à nombreux anneaux posés comme des tuiles
    es: Antenas de muchas piezas montadas como tejas
    de: Fühler aus vielen Gliedern, gestapelt wie Dachziegel
  look: large dark chestnut longhorn with thick antennae of overlapping segments

Prionus laticollis:
  size: [22, 47]
  colours: [black, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: Its huge grubs spend about three years underground eating tree roots. Males fly at dusk, but females are too heavy. The spike at a female's tail is for laying eggs, not for stinging.
    fr: Ses énormes larves passent environ trois ans sous terre à manger des racines d'arbres. Les mâles volent le soir, mais les femelles sont trop lourdes. Leur pointe arrière sert à pondre, pas à piquer.
    es: Sus enormes larvas pasan unos tres años bajo tierra comiendo raíces. Los machos vuelan al anochecer, pero las hembras pesan demasiado. La punta de su cola sirve para poner huevos, no para picar.
    de: Seine riesigen Larven fressen etwa drei Jahre lang an Baumwurzeln. Die Männchen fliegen in der Dämmerung, die Weibchen sind zu schwer. Die Spitze an ihrem Hinterleib dient zum Eierlegen, nicht zum Stechen.
  mark:
    en: Nearly black, with a collar as wide as the back
    fr: Presque noir, col aussi large que le dos
    es: Casi negro, con el cuello tan ancho como el dorso
    de: Fast schwarz, Halsschild so breit wie der Rücken
  look: broad heavy shiny black longhorn with saw-like antennae and a toothed thorax

Prionus pocularis:
  regions: [eastern-north-america]

Promeces longipes:
  regions: [sub-saharan-africa]

Prosoplus bankii:
  regions: [southern-asia, australia, new-zealand-pacific]

Psacothea hilaris:
  regions: [europe, northern-asia, southern-asia]
  look: grey-black longhorn beetle with many pale yellow spots and very long antennae

Psenocerus supernotatus:
  regions: [eastern-north-america]

Pseudogaurotina cressoni:
  regions: [western-north-america]
  look: broad-shouldered longhorn beetle with shiny blue-green wing cases and red and black legs

Pseudovadonia livida:
  name:
    fr: Lepture havane
    de: Bleicher Halsbock
  size: [5, 9]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: This little longhorn sits on daisies and yarrow in summer. Its larvae live not in wood but in soil, among the threads of the fairy ring mushroom.
    fr: Ce petit longicorne se pose en été sur les marguerites et les achillées. Ses larves ne vivent pas dans le bois, mais dans le sol, parmi les filaments du faux mousseron.
    es: Este pequeño longicornio se posa en verano en margaritas y milenrama. Sus larvas no viven en la madera, sino en el suelo, entre los hilos de la senderuela.
    de: Dieser kleine Bock sitzt im Sommer auf Margeriten und Schafgarbe. Seine Larven leben nicht im Holz, sondern im Boden, im Geflecht des Nelkenschwindlings.
  mark:
    en: Stubby, with a plain tawny back and black front
    fr: Trapu, dos fauve uni, avant noir
    es: Rechoncho, de dorso canela liso y negro por delante
    de: Gedrungen, einfarbig gelbbrauner Rücken, vorn schwarz
  look: small stubby black flower longhorn with plain tawny wing cases

Psyrassa unicolor:
  regions: [eastern-north-america]
  look: very narrow shiny longhorn beetle in uniform light reddish-brown

Purpuricenus:
  size: [10, 21]
  colours: [red, black]
  regions: [europe, north-africa-middle-east]

Purpuricenus budensis:
  regions: [europe, north-africa-middle-east]

Purpuricenus kaehleri:
  regions: [europe, north-africa-middle-east]

Pyrodes nitidus:
  regions: [south-america]

Pyrrhidium sanguineum:
  regions: [europe, north-africa-middle-east]
  look: flat velvety scarlet longhorn beetle with black legs and antennae

Retrachydes thoracicus:
  regions: [south-america]
  look: glossy dark longhorn beetle with a pale-banded knobbly thorax and orange-and-black antennae

Rhagium:
  size: [10, 26]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Rhagium bifasciatum:
  regions: [europe, north-africa-middle-east]
  look: dark red-edged longhorn beetle with two pairs of slanting cream bars and short antennae

Rhagium inquisitor:
  name:
    fr: Rhagie inquisitrice
    de: Schrotbock
  size: [10, 21]
  colours: [grey, brown, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods, dead-wood]
  danger: mild
  behaviour:
    en: Under the bark of a dead conifer, its larva builds a neat ring of wood splinters. The new beetle waits in this cradle all winter.
    fr: Sous l'écorce d'un conifère mort, sa larve bâtit une jolie couronne de copeaux. Le jeune adulte attend tout l'hiver dans ce berceau.
    es: Bajo la corteza de una conífera muerta, su larva construye un anillo de astillas. El nuevo escarabajo espera todo el invierno en esa cuna.
    de: Unter der Rinde toter Nadelbäume baut seine Larve einen Kranz aus Holzspänen. In dieser Wiege wartet der fertige Käfer den ganzen Winter.
  mark:
    en: Ribbed, mottled grey back and short feelers
    fr: Dos gris marbré et côtelé, antennes courtes
    es: Dorso gris moteado con costillas, antenas cortas
    de: Gerippter, grau gefleckter Rücken, kurze Fühler
  look: mottled grey ribbed longhorn with short antennae and a spined thorax

Rhagium mordax:
  name:
    fr: Rhagie mordante
    de: Schwarzfleckiger Zangenbock
  size: [13, 22]
  colours: [yellow, grey, black]
  regions: [europe, northern-asia]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: It has short antennae for a longhorn, and a black spot like an eye on each side. It grows up under the bark of oak and beech stumps and visits hawthorn blossom.
    fr: Il a des antennes courtes pour un longicorne, et une tache noire de chaque côté. Il grandit sous l'écorce des souches de chêne et de hêtre, et visite l'aubépine.
    es: Tiene antenas cortas para ser un longicornio y una mancha negra a cada lado. Crece bajo la corteza de tocones de roble y haya, y visita las flores del espino.
    de: Für einen Bockkäfer hat er kurze Fühler, dazu einen schwarzen Fleck auf jeder Seite. Er wächst unter der Rinde von Eichen- und Buchenstümpfen auf und besucht Weißdornblüten.
  mark:
    en: Two black spots like eyes between yellowish bands
    fr: Deux taches noires comme des yeux entre des bandes jaunâtres
    es: Dos manchas negras como ojos entre bandas amarillentas
    de: Zwei schwarze Augenflecken zwischen gelblichen Binden
  look: mottled yellow-grey longhorn with short antennae and two black eye-like spots

Rhagium sycophanta:
  regions: [europe, north-africa-middle-east]
  look: stout big-headed longhorn beetle mottled ochre with two reddish bands and short antennae

Rhopalophora longipes:
  regions: [eastern-north-america]

Rhopalophora meeskei:
  regions: [western-north-america, central-america]
  look: very slender grey-black longhorn beetle with red thorax and long clubbed thighs

Rhytiphora nigrovirens:
  regions: [australia]

Ropalopus clavipes:
  regions: [europe, north-africa-middle-east]

Rosalia alpina:
  name:
    fr: Rosalie des Alpes
    es: Rosalía alpina
    de: Alpenbock
  size: [15, 38]
  colours: [blue, grey, black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, mountains, dead-wood]
  danger: mild
  behaviour:
    en: This rare blue beetle basks on dead beech trees in summer, where its grubs grow up. Its feelers carry little black pompoms. It is protected by law, so leave it where it is.
    fr: 'En été, ce rare coléoptère bleu se chauffe sur les hêtres morts où grandissent ses larves. Ses antennes portent de petits pompons noirs. Il est protégé par la loi : laisse-le où il est.'
    es: 'En verano, este raro escarabajo azul toma el sol en las hayas muertas donde crecen sus larvas. Sus antenas llevan pompones negros. Está protegido por la ley: déjalo donde está.'
    de: Dieser seltene blaue Käfer sonnt sich im Sommer auf toten Buchen, in denen seine Larven leben. Seine Fühler tragen schwarze Puschel. Er ist streng geschützt, also lass ihn, wo er ist.
  look: ash-blue longhorn with velvety black patches and black-tufted antennae

Rosalia funebris:
  size: [23, 40]
  colours: [black, white]
  regions: [western-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Its larvae live in dead alder, ash and California laurel. The banded adults sometimes gather on freshly painted walls, drawn by the smell.
    fr: Ses larves vivent dans les aulnes, les frênes et les lauriers de Californie morts. Les adultes rayés se rassemblent parfois sur les murs fraîchement peints, attirés par l'odeur.
    es: Sus larvas viven en alisos, fresnos y laureles de California muertos. Los adultos, a bandas, se reúnen a veces en paredes recién pintadas, atraídos por el olor.
    de: Seine Larven leben in toten Erlen, Eschen und Berglorbeer. Die gebänderten Käfer sammeln sich manchmal an frisch gestrichenen Wänden, angelockt vom Geruch.
  mark:
    en: Black and white bands, one black spot on the collar
    fr: Bandes noires et blanches, une tache noire au col
    es: Bandas negras y blancas, una mancha negra en el cuello
    de: Schwarz-weiße Binden, ein schwarzer Halsfleck
  look: longhorn banded black and bluish-white, with banded antennae and a black thorax spot

Rutpela maculata:
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, meadows]
  rarity: 1
  danger: mild
  behaviour:
    en: Wasp colours protect this stingless beetle while it eats pollen on bramble and hogweed. No two have quite the same spots. It spends years as a grub in rotten wood, and only weeks as an adult.
    fr: Sans dard, elle compte sur ses couleurs de guêpe pendant qu'elle mange le pollen des ronces et des berces. Chacune a ses propres taches. Elle vit des années en larve dans le bois pourri, et quelques semaines en adulte.
    es: Sin aguijón, confía en sus colores de avispa mientras come polen en zarzas y otras flores. No hay dos con las mismas manchas. Pasa años como larva en madera podrida y solo semanas como adulto.
    de: Wespenfarben schützen diesen stachellosen Käfer, wenn er auf Brombeere und Bärenklau Pollen frisst. Keine zwei haben dieselben Flecken. Er lebt jahrelang als Larve in morschem Holz und nur Wochen als Käfer.
  mark:
    en: Yellow-ringed feelers; black spots in front, bands behind
    fr: Antennes annelées de jaune ; points noirs, puis bandes
    es: Antenas con anillos amarillos; puntos negros y luego bandas
    de: Gelb geringelte Fühler; vorn schwarze Punkte, hinten Binden
  look: tapering yellow longhorn with black spots and bands and yellow-ringed antennae

Saperda:
  size: [8, 31]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Saperda calcarata:
  regions: [western-north-america, eastern-north-america]
  look: large pale grey longhorn beetle with ochre-yellow patches and tiny black dots

Saperda candida:
  regions: [eastern-north-america]
  look: brown longhorn beetle with two bold white stripes running its full length

Saperda carcharias:
  regions: [europe, northern-asia]
  look: large ochre or greyish downy longhorn beetle peppered with black dots

Saperda imitans:
  regions: [eastern-north-america]
  look: narrow dark grey longhorn beetle with orange side stripes and thin slanting crossbars

Saperda lateralis:
  regions: [eastern-north-america]
  look: narrow black longhorn beetle with a red-orange stripe along each side

Saperda obliqua:
  regions: [eastern-north-america]
  look: reddish-brown longhorn beetle with slanting darker bands and a striped thorax

Saperda perforata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale grey-yellow longhorn beetle with two rows of black spots

Saperda populnea:
  look: narrow dark longhorn beetle with paired yellowish spots and ringed antennae

Saperda punctata:
  regions: [europe, north-africa-middle-east]
  look: mint-green longhorn beetle with black dots on thorax and wing cases

Saperda scalaris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black longhorn beetle with a yellow-green ladder pattern down its back

Saperda tridentata:
  regions: [eastern-north-america]
  look: grey longhorn beetle with orange side stripes sending three teeth across each wing case

Saperda vestita:
  regions: [eastern-north-america]
  look: olive-yellow downy longhorn beetle with three small black dots on each wing case

Sarosesthes fulminans:
  regions: [eastern-north-america]

Smodicum cucujiforme:
  regions: [eastern-north-america]
  look: small very flat narrow glossy yellow-brown longhorn beetle

Sphaenothecus bilineatus:
  size: [10, 20]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub]
  danger: mild
  behaviour:
    en: Two pale lines run down its shiny dark back. It visits flowers in autumn in Texas and Mexico, and its larvae bore in dead mesquite branches.
    fr: Deux lignes claires parcourent son dos sombre et brillant. Il visite les fleurs en automne au Texas et au Mexique, et ses larves creusent les branches mortes de mesquite.
    es: Dos líneas claras recorren su dorso oscuro y brillante. Visita flores en otoño en Texas y México, y sus larvas perforan ramas muertas de mezquite.
    de: Zwei helle Linien laufen über seinen dunkel glänzenden Rücken. Im Herbst besucht er in Texas und Mexiko Blüten, seine Larven bohren in toten Mesquite-Ästen.
  mark:
    en: Pale stripes along a dark, tapering back
    fr: Rayures pâles le long d'un dos sombre effilé
    es: Rayas claras a lo largo de un dorso oscuro y afilado
    de: Helle Längsstreifen auf dunklem, spitzem Rücken
  look: tapering glossy dark longhorn with pale lengthwise stripes and very long antennae

Sphaenothecus trilineatus:
  regions: [central-america]

Spondylis buprestoides:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: cylindrical black beetle with a rounded thorax, strong jaws and short beaded antennae

Steirastoma breve:
  regions: [south-america]

Stenaspis solitaria:
  regions: [western-north-america, central-america]
  look: large smooth satin black longhorn beetle with a broad angular thorax

Stenaspis verticalis:
  regions: [western-north-america, central-america]

Stenelytrana emarginata:
  regions: [eastern-north-america]
  look: large black longhorn beetle with velvety orange-red wing cases tipped black

Stenelytrana gigas:
  regions: [western-north-america, eastern-north-america, central-america]

Stenocorus:
  size: [10, 27]
  regions: [eastern-north-america, europe, northern-asia]

Stenocorus cinnamopterus:
  regions: [eastern-north-america]
  look: tapering long-legged longhorn beetle with silky cinnamon wing cases

Stenocorus meridianus:
  regions: [europe, northern-asia]
  look: large long-legged tapering longhorn beetle, silky tawny or blackish with a knobbed thorax

Stenocorus schaumii:
  regions: [eastern-north-america]

Stenoderus suturalis:
  regions: [australia]

Stenopterus:
  size: [8, 16]
  regions: [europe, north-africa-middle-east]

Stenopterus ater:
  regions: [europe, north-africa-middle-east]
  look: small black or tan longhorn beetle with narrowed wing cases and swollen black thighs

Stenopterus mauritanicus:
  regions: [europe, north-africa-middle-east]

Stenopterus rufus:
  regions: [europe, north-africa-middle-east]
  look: small longhorn beetle with narrowed orange wing cases, swollen thighs and yellow-banded abdomen

Stenurella:
  size: [6, 12]
  regions: [europe, north-africa-middle-east, northern-asia]

Stenurella bifasciata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slim black longhorn beetle with red wing cases marked with black band and tip

Stenurella melanura:
  colours: [red, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Several often share one daisy or bramble flower at the edge of a wood, eating pollen. Females look as if a stripe of black ink had run down their backs. The grubs live in thin, rotting branches.
    fr: En lisière, elles sont souvent plusieurs à manger le pollen d'une même marguerite ou fleur de ronce. Chez la femelle, un trait d'encre noire semble avoir coulé sur le dos. Les larves vivent dans de fines branches pourries.
    es: Al borde del bosque, varios suelen compartir una margarita o una flor de zarza para comer polen. A la hembra parece haberle caído una raya de tinta negra por la espalda. Las larvas viven en ramitas podridas.
    de: Am Waldrand teilen sich oft mehrere eine Margerite oder Brombeerblüte und fressen Pollen. Dem Weibchen scheint schwarze Tinte über den Rücken gelaufen zu sein. Die Larven leben in dünnen, morschen Ästen.
  mark:
    en: Slim red-brown or tan back with black seam and tip
    fr: Dos fin roux ou beige, milieu et bout noirs
    es: Dorso fino rojizo o canela, con línea y punta negras
    de: Schmaler rot- oder gelbbrauner Rücken, Naht und Spitze schwarz
  look: small slim black longhorn with red-brown wing cases, dark seam and tip
  forms:
    male: small slim black longhorn beetle with dull yellow-brown wing cases, darker at the tip
    female: small black longhorn beetle with red wing cases, a broad black seam and black tip

Stenurella nigra:
  regions: [europe, north-africa-middle-east]

Stenurella septempunctata:
  regions: [europe, north-africa-middle-east]

Sternidius alpha:
  regions: [eastern-north-america]

Stictoleptura:
  size: [10, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Stictoleptura canadensis:
  size: [10, 20]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, meadows]
  danger: mild
  behaviour:
    en: This black longhorn with red shoulders often has pale rings on its antennae. It visits flowers in summer, after growing up in dead pines and firs.
    fr: Ce longicorne noir aux épaules rouges a souvent des anneaux clairs aux antennes. Il visite les fleurs en été, après avoir grandi dans des pins et des sapins morts.
    es: Este longicornio negro de hombros rojos suele tener anillos claros en las antenas. Visita flores en verano, tras crecer en pinos y abetos muertos.
    de: Dieser schwarze Bock mit roten Schultern hat oft helle Ringe an den Fühlern. Im Sommer besucht er Blüten, aufgewachsen ist er in toten Kiefern und Tannen.
  mark:
    en: Usually red shoulders on black, often with pale-ringed feelers
    fr: Souvent épaules rouges sur noir et antennes annelées
    es: Suele tener hombros rojos sobre negro y antenas anilladas
    de: Meist rote Schultern auf Schwarz, oft hell geringelte Fühler
  look: black flower longhorn with red shoulders and often pale-ringed antennae

Stictoleptura cordigera:
  regions: [europe, north-africa-middle-east]
  look: black longhorn beetle with red wing cases bearing a black heart and black tips

Stictoleptura dichroa:
  regions: [northern-asia]
  look: tapering longhorn beetle with brick-red wing cases and thorax often red, black head

Stictoleptura rubra:
  colours: [red, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods, dead-wood]
  danger: mild
  behaviour:
    en: The female is brick-red and the male is tan and black, so they look like two different beetles. Both eat pollen in forest clearings. Their grubs turn old pine and spruce stumps back into soil.
    fr: 'La femelle est rouge brique, le mâle fauve et noir : on dirait deux espèces. Tous deux mangent du pollen dans les clairières. Leurs larves changent en terreau les vieilles souches de pin et d''épicéa.'
    es: 'La hembra es rojo ladrillo y el macho, ocre y negro: parecen dos especies. Ambos comen polen en los claros del bosque. Sus larvas convierten en tierra los viejos tocones de pino y abeto.'
    de: Das Weibchen ist ziegelrot, das Männchen ocker und schwarz, als wären es zwei Arten. Beide fressen auf Lichtungen Pollen. Ihre Larven machen aus alten Kiefern- und Fichtenstümpfen wieder Erde.
  mark:
    en: Plain red or tan back, black thighs and pale shins
    fr: Dos uni rouge ou beige, cuisses noires, tibias pâles
    es: Dorso liso rojo o canela, muslos negros, tibias claras
    de: Rücken rot oder gelbbraun, Schenkel schwarz, Schienen hell
  look: tapering longhorn, brick-red in females, tan with a black thorax in males
  forms:
    male: slim tapering longhorn beetle with ochre wing cases, black thorax and saw-toothed antennae
    female: stout longhorn beetle with brick-red wing cases and thorax and a black head

Stictoleptura scutellata:
  regions: [europe, north-africa-middle-east]

Stictoleptura variicornis:
  regions: [europe, northern-asia]
  look: black longhorn beetle with red-brown wing cases and pale-banded antennae

Strangalepta abbreviata:
  name:
    en: null
  size: [10, 15]
  colours: [black, brown]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: A tawny stripe runs along each of its black wing cases. It is common on summer flowers at wood edges, and its larvae live in damp, rotten logs.
    fr: Une bande fauve longe chacun de ses élytres noirs. Il est commun sur les fleurs des lisières en été, et ses larves vivent dans les troncs pourris et humides.
    es: Una franja leonada recorre cada una de sus alas negras. Es común en las flores de los linderos en verano, y sus larvas viven en troncos podridos y húmedos.
    de: Über jede seiner schwarzen Flügeldecken läuft ein gelbbrauner Streif. Im Sommer ist er auf Blüten am Waldrand häufig, seine Larven leben in feuchten, morschen Stämmen.
  mark:
    en: A tawny stripe along each side of a black back
    fr: Une bande fauve de chaque côté du dos noir
    es: Una franja canela a cada lado del dorso negro
    de: Ein gelbbrauner Streif auf jeder Seite des schwarzen Rückens
  look: slim black flower longhorn with a tawny stripe along each wing case

Strangalia:
  size: [8, 19]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Strangalia attenuata:
  regions: [europe, north-africa-middle-east, northern-asia]

Strangalia famelica:
  regions: [eastern-north-america]

Strangalia luteicornis:
  size: [9, 14]
  colours: [yellow, orange, black]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Its body tapers to a point like a wasp's, and its antennae are yellow, unlike those of its close relatives. It feeds on sumac and wild hydrangea flowers.
    fr: Son corps finit en pointe comme celui d'une guêpe, et ses antennes sont jaunes, contrairement à celles de ses proches cousins. Il butine le sumac et l'hortensia sauvage.
    es: Su cuerpo acaba en punta como el de una avispa, y sus antenas son amarillas, a diferencia de las de sus parientes. Come en flores de zumaque y hortensia silvestre.
    de: Sein Körper läuft spitz zu wie bei einer Wespe, und seine Fühler sind anders als bei nahen Verwandten gelb. Er frisst an Blüten von Sumach und wilden Hortensien.
  mark:
    en: Very slim and amber, with black bands and yellow feelers
    fr: Très fin, ambré à bandes noires, antennes jaunes
    es: Muy fino, ámbar con bandas negras y antenas amarillas
    de: Sehr schlank, bernsteingelb-schwarz, gelbe Fühler
  look: very slender tapering amber longhorn with black bands and yellow antennae

Strangalia sexnotata:
  regions: [eastern-north-america]

Strangalia virilis:
  regions: [eastern-north-america]

Stromatium auratum:
  regions: [europe, north-africa-middle-east]

Strophiona nitens:
  regions: [eastern-north-america]
  look: tapering longhorn beetle with velvety golden and black bands and orange legs

Strophiona tigrina:
  regions: [western-north-america]

Syllitus rectus:
  regions: [australia]

Synaphaeta guexi:
  regions: [western-north-america]
  look: broad grey longhorn beetle with two black zigzag bands and orange flecks

Taeniotes scalatus:
  regions: [central-america, south-america]
  look: long dark longhorn beetle with a jagged yellow centre stripe and very long antennae

Temnosternus planiusculus:
  regions: [australia]

Tetraopes:
  phrase:
    en: a milkweed longhorn
    fr: un longicorne de l'asclépiade
    es: un longicornio del algodoncillo
    de: ein Seidenpflanzenbock
  size: [8, 19]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  dangerNote:
    en: It may nip, and it is poisonous to eat. Wash your hands after touching it or its plant.
    fr: Il peut pincer et il est toxique si on l'avale. Lave-toi les mains après l'avoir touché, lui ou sa plante.
    es: Puede morder y es tóxico si se come. Lávate las manos después de tocarlo o de tocar su planta.
    de: Er kann zwicken und ist beim Verschlucken giftig. Wasch dir die Hände, wenn du ihn oder seine Pflanze angefasst hast.

Tetraopes annulatus:
  regions: [western-north-america, eastern-north-america]
  look: grey-dusted red longhorn beetle with black dots and pale-ringed antennae

Tetraopes basalis:
  regions: [western-north-america]
  look: red longhorn beetle with small black dots, greyish down and ringed antennae

Tetraopes femoratus:
  size: [8, 19]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, dry-grassland]
  danger: mild
  behaviour:
    en: This red beetle lives on the showy milkweed of western prairies. Thin pale rings on its antennae tell it from its eastern cousin.
    fr: Ce coléoptère rouge vit sur la belle asclépiade des prairies de l'Ouest. De fins anneaux clairs aux antennes le distinguent de son cousin de l'Est.
    es: Este escarabajo rojo vive en los algodoncillos de las praderas del oeste. Unos finos anillos claros en las antenas lo distinguen de su primo del este.
    de: Dieser rote Käfer lebt auf Seidenpflanzen der westlichen Prärien. Feine helle Ringe an den Fühlern unterscheiden ihn von seinem östlichen Vetter.
  mark:
    en: Red with small black dots and grey-ringed feelers
    fr: Rouge à petits points noirs, antennes annelées de gris
    es: Rojo con puntitos negros y antenas con anillos grises
    de: Rot mit schwarzen Pünktchen, grau geringelte Fühler
  look: red longhorn with small black spots and grey-ringed antennae, on milkweed

Tetraopes melanurus:
  regions: [eastern-north-america]
  look: red longhorn beetle with a black heart-shaped patch and black wing tips

Tetraopes tetrophthalmus:
  name:
    en: Red Milkweed Beetle
    fr: Longicorne de l'asclépiade
  size: [8, 15]
  colours: [red, black]
  regions: [eastern-north-america]
  habitats: [meadows]
  danger: mild
  behaviour:
    en: Each feeler grows right through an eye, so this beetle has four eyes instead of two. It lives on milkweed. Before eating a leaf, it snips the vein to drain the sticky sap.
    fr: 'Chaque antenne lui coupe un œil en deux : il a donc quatre yeux. Il vit sur l''asclépiade. Avant de manger une feuille, il en sectionne la nervure pour vider le lait collant.'
    es: Cada antena le parte un ojo en dos, así que tiene cuatro ojos. Vive en el algodoncillo. Antes de comer una hoja, corta la vena para vaciar la savia pegajosa.
    de: Jeder Fühler teilt ein Auge in zwei, darum hat dieser Käfer vier Augen. Er lebt auf Seidenpflanzen. Bevor er ein Blatt frisst, beißt er die Ader durch und lässt den klebrigen Saft ab.
  mark:
    en: Red with long black spots and feelers without rings
    fr: Rouge à taches noires allongées, antennes sans anneaux
    es: Rojo con manchas negras alargadas, antenas sin anillos
    de: Rot mit länglichen schwarzen Flecken, Fühler ohne Ringe
  look: red cylindrical beetle with black spots and long black antennae, on milkweed

Tetraopes texanus:
  regions: [eastern-north-america]
  look: red longhorn beetle with four black thorax dots and black-patched, black-tipped wing cases

Tetrops praeustus:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: tiny hairy black longhorn beetle with tan wing cases tipped black

Tetrorea cilipes:
  regions: [new-zealand-pacific]

Thyestilla gebleri:
  regions: [northern-asia]
  look: black downy longhorn beetle with three grey-white lengthwise stripes

Tithoes confinis:
  regions: [sub-saharan-africa]
  look: huge brown longhorn beetle mottled with grey hair, with spiny thorax and big jaws

Trachyderes:
  size: [15, 32]
  regions: [central-america, south-america]

Trachyderes elegans:
  regions: [central-america, south-america]

Trachyderes succinctus:
  regions: [central-america, south-america]
  look: glossy chestnut longhorn beetle with one cream crossband and orange-and-black antennae

Trachysida mutabilis:
  regions: [western-north-america, eastern-north-america]
  look: slim black longhorn beetle with dull tan or black wing cases

Tragidion coquus:
  regions: [western-north-america, eastern-north-america]
  look: velvety black longhorn beetle with orange patches on corrugated wing cases

Tragosoma harrisii:
  regions: [western-north-america, eastern-north-america]
  look: large chestnut-brown longhorn beetle with ribbed wing cases and a furry thorax

Trichocnemis spiculatus:
  size: [40, 65]
  colours: [brown]
  regions: [western-north-america, central-america]
  habitats: [conifer-woods, dead-wood]
  danger: mild
  behaviour:
    en: It is one of the biggest beetles of western North America, and grows up in dead ponderosa pines. A logger who watched its grubs chew invented a better saw chain.
    fr: C'est l'un des plus gros coléoptères de l'Ouest américain ; il grandit dans les pins ponderosa morts. Un bûcheron a inventé une meilleure chaîne de scie en regardant ses larves ronger.
    es: Es uno de los mayores escarabajos del oeste de Norteamérica y crece en pinos ponderosa muertos. Un leñador inventó una cadena de sierra mejor al ver roer a sus larvas.
    de: Er ist einer der größten Käfer im Westen Nordamerikas und wächst in toten Gelbkiefern auf. Ein Holzfäller sah seinen Larven beim Nagen zu und erfand eine bessere Sägekette.
  mark:
    en: Many tiny spines along the collar's edges
    fr: Plein de petites épines aux bords du col
    es: Muchas espinitas en los bordes del cuello
    de: Viele winzige Dornen am Rand des Halsschilds
  look: huge long reddish-brown longhorn with many tiny spines along the thorax

Trichoferus campestris:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: long brown longhorn beetle with rounded thorax and faint patchy pale hair

Tylonotus bimaculatus:
  regions: [eastern-north-america]
  look: dark brown longhorn beetle with four pale tan patches and swollen thighs

Tylosis maculatus:
  regions: [western-north-america, central-america]

Tylosis puncticollis:
  regions: [central-america]

Typocerus:
  size: [9, 16]
  regions: [western-north-america, eastern-north-america]

Typocerus lunulatus:
  regions: [eastern-north-america]

Typocerus octonotatus:
  regions: [western-north-america, eastern-north-america]

Typocerus sinuatus:
  regions: [western-north-america, eastern-north-america]
  look: tapering yellow longhorn beetle with wavy black bands and spots

Typocerus velutinus:
  size: [9, 16]
  colours: [brown, yellow, red]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Broad at the shoulders and narrow at the tail, it feeds on summer flowers near woods. Pollen sticks to its fine velvet and rides to the next bloom. Its grubs eat decaying oak and hickory.
    fr: Large d'épaules et fin du bout, il butine les fleurs d'été près des bois. Le pollen s'accroche à son fin velours et voyage jusqu'à la fleur suivante. Ses larves mangent le chêne et le caryer pourris.
    es: Ancho de hombros y estrecho de cola, come en las flores de verano cerca del bosque. El polen se pega a su fino terciopelo y viaja a la siguiente flor. Sus larvas comen roble y nogal podridos.
    de: Vorn breit und hinten schmal, frisst er auf Sommerblumen in Waldnähe. Pollen bleibt an seinem feinen Samt hängen und reist zur nächsten Blüte. Die Larven fressen morsche Eichen und Hickorys.
  mark:
    en: Yellow bands across a tapering red-brown back
    fr: Bandes jaunes sur un dos brun-roux effilé
    es: Bandas amarillas en un dorso rojizo y afilado
    de: Gelbe Binden auf spitzem rotbraunem Rücken
  look: tapering red-brown longhorn with yellow bands and black antennae, on flowers

Typocerus zebra:
  size: [10, 16]
  colours: [yellow, black]
  regions: [eastern-north-america]
  habitats: [conifer-woods, meadows]
  danger: mild
  behaviour:
    en: This yellow and black longhorn visits spring flowers in the pinewoods of the south-eastern United States. Its larvae feed in old pine stumps.
    fr: Ce longicorne jaune et noir visite les fleurs du printemps dans les pinèdes du sud-est des États-Unis. Ses larves vivent dans les vieilles souches de pin.
    es: Este longicornio amarillo y negro visita flores de primavera en los pinares del sureste de Estados Unidos. Sus larvas comen en tocones viejos de pino.
    de: Dieser gelb-schwarze Bock besucht Frühlingsblüten in den Kiefernwäldern im Südosten der USA. Seine Larven fressen in alten Kiefernstümpfen.
  mark:
    en: Yellow bands across a tapering black back
    fr: Bandes jaunes sur un dos noir effilé
    es: Bandas amarillas en un dorso negro y afilado
    de: Gelbe Binden auf spitzem schwarzem Rücken
  look: tapering black flower longhorn with bold yellow bands and orange legs

Urgleptes querci:
  regions: [eastern-north-america]
  look: tiny grey longhorn beetle with dark brown blotches and long hair-thin antennae

Vadonia unipunctata:
  regions: [europe, north-africa-middle-east]

Xestoleptura crassipes:
  regions: [western-north-america]
  look: tapering longhorn beetle with yellow and dark bands and orange legs and antennae

Xylotoles griseus:
  regions: [new-zealand-pacific]

Xylotrechus:
  size: [7, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Xylotrechus antilope:
  regions: [europe, north-africa-middle-east]

Xylotrechus arvicola:
  regions: [europe, north-africa-middle-east]

Xylotrechus colonus:
  size: [8, 15]
  colours: [grey, brown, black]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: It runs over freshly cut oak and hickory logs towards evening. Wavy grey bands hide it on the bark, under which its larvae feed.
    fr: Il court le soir sur les troncs de chêne et de caryer fraîchement coupés. Des bandes grises ondulées le cachent sur l'écorce, sous laquelle mangent ses larves.
    es: Corre al atardecer por troncos recién cortados de roble y nogal. Unas bandas grises onduladas lo ocultan en la corteza, bajo la cual comen sus larvas.
    de: Gegen Abend läuft er über frisch gefällte Eichen und Hickorys. Graue Wellenbinden tarnen ihn auf der Rinde, unter der seine Larven fressen.
  mark:
    en: Wavy grey bands on a dark back, short feelers
    fr: Bandes grises ondulées sur dos sombre, antennes courtes
    es: Bandas grises onduladas en dorso oscuro, antenas cortas
    de: Wellige graue Binden auf dunklem Rücken, kurze Fühler
  look: dark longhorn with wavy grey and yellowish bands and short antennae

Xylotrechus nauticus:
  regions: [western-north-america]
  look: grey-brown longhorn beetle with thin whitish zigzag bands and short antennae

Xylotrechus rusticus:
  regions: [europe, north-africa-middle-east, northern-asia]

Xylotrechus sagittatus:
  regions: [eastern-north-america]
  look: reddish-brown longhorn beetle with greyish-white streaks forming arrowheads along the seam

Xylotrechus smei:
  regions: [southern-asia]

Xylotrechus undulatus:
  regions: [western-north-america, eastern-north-america]
  look: dark longhorn beetle with wavy cream bands, a round thorax and short antennae

Xystrocera:
  size: [15, 35]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Xystrocera dispar:
  regions: [north-africa-middle-east, sub-saharan-africa]

Xystrocera erosa:
  regions: [sub-saharan-africa]

Xystrocera globosa:
  look: amber-brown longhorn beetle with a dark metallic green stripe along each wing case

Xystrocera virescens:
  regions: [australia]

Zamium bimaculatum:
  regions: [sub-saharan-africa]

Zorion:
  size: [4, 7]
  regions: [new-zealand-pacific]

Zorion australe:
  regions: [new-zealand-pacific]

Zorion guttigerum:
  regions: [new-zealand-pacific]
