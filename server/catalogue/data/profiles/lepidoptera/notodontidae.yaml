# Model-written. See docs/catalogue.md.
Notodontidae:
  name:
    en: Prominent moths
    fr: Notodontes
    es: Notodóntidos
    de: Zahnspinner
  phrase:
    en: a prominent moth
    fr: un notodonte
    es: una polilla notodóntida
    de: ein Zahnspinner
  size: [23, 80]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods, tropical-forests]
  danger: mild
  dangerNote:
    en: Some caterpillars of this family squirt acid or have itchy hairs. Keep them away from your face, and wash your skin after contact.
    fr: Certaines chenilles de cette famille projettent de l'acide ou ont des poils qui démangent. Tiens-les loin de ton visage et lave ta peau après un contact.
    es: Algunas orugas de esta familia lanzan ácido o tienen pelos que dan picor. Mantenlas lejos de la cara y lávate si las tocas.
    de: Manche Raupen dieser Familie verspritzen Säure oder haben juckende Haare. Halte sie vom Gesicht fern und wasch die Haut nach einer Berührung.
  adultDanger: harmless
  behaviour:
    en: Most of these furry moths fly at night and pass for bark or broken twigs by day. Their caterpillars eat tree leaves. Many have humps, horns or tails and rear up when alarmed.
    fr: La plupart de ces papillons velus volent la nuit et passent le jour pour de l'écorce ou du bois cassé. Leurs chenilles mangent les feuilles des arbres. Beaucoup ont des bosses, des cornes ou des queues et se cabrent en cas d'alerte.
    es: Casi todas estas polillas peludas vuelan de noche y de día parecen corteza o ramitas rotas. Sus orugas comen hojas de árboles. Muchas tienen jorobas, cuernos o colas y se yerguen si se asustan.
    de: Die meisten dieser pelzigen Falter fliegen nachts und wirken tagsüber wie Rinde oder Zweigstücke. Ihre Raupen fressen Baumlaub. Viele haben Höcker, Hörner oder Schwänze und bäumen sich bei Gefahr auf.
  look: stout furry grey or brown moth with long roofed wings, often a tuft on its back
  larvaLook: green or striped caterpillar with humps or tails, resting with its rear end raised

Anaphe:
  phrase:
    en: an African processionary moth
    fr: une processionnaire africaine
    es: una procesionaria africana
    de: ein afrikanischer Prozessionsspinner
  size: [35, 55]
  colours: [white, brown]
  regions: [sub-saharan-africa]
  danger: caution
  dangerNote:
    en: Hairs from the caterpillars, nests and moths can cause a strong rash. Keep away; after contact, wash and tell an adult.
    fr: Les poils des chenilles, des nids et des papillons irritent fortement. Reste à distance ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de orugas, nidos y polillas irritan mucho. Aléjate; si los tocas, lávate y avisa a un adulto.
    de: Haare von Raupen, Nestern und Faltern reizen stark. Halte Abstand; nach Kontakt waschen und einem Erwachsenen Bescheid sagen.
  larvaLook: long-haired pale caterpillars in dense clusters or processions

Anaphe reticulata:
  regions: [sub-saharan-africa]

Antithemerastis acrobela:
  regions: [australia]

Cargida pyrrha:
  regions: [western-north-america, central-america]

Cerura:
  size: [55, 80]
  colours: [white, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: If teased, the caterpillar can squirt acid that stings the eyes. Keep your face away; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Agacée, la chenille peut projeter un acide qui brûle les yeux. Éloigne ton visage ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Si la molestan, la oruga puede lanzar un ácido que irrita los ojos. Aparta la cara; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Gereizt kann die Raupe Säure spritzen, die in den Augen brennt. Halte das Gesicht fern; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  adultDanger: harmless
  larvaLook: fat green caterpillar with dark saddle, red-ringed face and two whip tails

Cerura erminea:
  name:
    en: Lesser Puss Moth
    fr: Hermine
    de: Weißer Gabelschwanz
  regions: [europe, northern-asia]
  look: large furry white moth with fine black zigzags and a black-topped abdomen

Cerura iberica:
  regions: [europe]

Cerura vinula:
  name:
    fr: Grande Queue fourchue
    es: Harpía
    de: Großer Gabelschwanz
  size: [58, 78]
  colours: [white, grey]
  regions: [europe, northern-asia]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This moth is as fluffy as a cat. Its caterpillar eats willow and poplar. When scared, it pulls a red false face and waves two pink whips from its tail.
    fr: Ce papillon est doux comme un chat. Sa chenille mange saule et peuplier. Effrayée, elle montre un faux visage rouge et agite deux fouets roses au bout de sa queue.
    es: Esta polilla es peluda como un gato. Su oruga come sauce y álamo. Si se asusta, muestra una falsa cara roja y agita dos látigos rosados con la cola.
    de: Dieser Falter ist flauschig wie eine Katze. Seine Raupe frisst Weide und Pappel. Bei Angst zeigt sie eine rote Fratze und schwenkt zwei rosa Peitschen.
  look: large fluffy greyish-white moth with looping grey zigzags and a black-spotted thorax

Clostera:
  size: [24, 40]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Clostera albosigma:
  size: [28, 38]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: A white S edges the chocolate patch at each wing tip. Its caterpillar lives alone in a shelter of aspen leaves tied with silk.
    fr: Un S blanc borde la tache chocolat au bout de chaque aile. Sa chenille vit seule dans un abri de feuilles de tremble liées par de la soie.
    es: Una S blanca bordea la mancha chocolate de la punta de cada ala. Su oruga vive sola en un refugio de hojas de álamo atadas con seda.
    de: Ein weißes S säumt den schokobraunen Fleck an jeder Flügelspitze. Die Raupe lebt allein in einem Versteck aus versponnenen Espenblättern.
  mark:
    en: A white S borders each chocolate wingtip
    fr: Un S blanc borde chaque bout d'aile chocolat
    es: Una S blanca bordea cada punta color chocolate
    de: Weißes S begrenzt jede schokobraune Flügelspitze
  look: grey-brown moth with chocolate wingtips bordered by a white S, tail raised

Clostera anachoreta:
  regions: [europe, northern-asia, southern-asia]
  look: grey moth with a dark wingtip patch crossed by a white line and black spots

Clostera anastomosis:
  regions: [europe, northern-asia]
  look: purplish-brown moth with thin pale lines, a dark thorax crest and raised tail

Clostera apicalis:
  size: [28, 33]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, woods, marshes]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Resting with its tufted tail raised, it looks like a broken twig with a rusty tip. The caterpillar folds a willow or poplar leaf into a hiding place.
    fr: Posé, sa touffe relevée, il ressemble à une brindille cassée au bout rouillé. La chenille plie une feuille de saule ou de peuplier pour s'y cacher.
    es: Posada con el penacho de la cola en alto, parece una ramita rota de punta rojiza. La oruga dobla una hoja de sauce o álamo para esconderse.
    de: Mit erhobenem Afterbusch gleicht er einem abgebrochenen Zweig mit rostiger Spitze. Die Raupe faltet sich ein Weiden- oder Pappelblatt zum Versteck.
  mark:
    en: Pale lines that meet, and a rusty wingtip patch
    fr: Lignes pâles qui se rejoignent, tache rousse vers la pointe
    es: Líneas claras que se unen y mancha rojiza junto a la punta
    de: Helle Linien, die sich treffen, Rostfleck nahe der Spitze
  look: grey-brown moth with crossing pale lines, rusty patch and raised tail

Clostera curtula:
  name:
    fr: Courtaud
    de: Erpelschwanz-Raufußspinner
  regions: [europe, northern-asia]
  look: pale grey-buff moth with sharply defined chocolate wingtips and a raised tail tuft

Clostera inclusa:
  regions: [eastern-north-america]
  look: tan-grey moth with crisscrossing pale lines, an orange wingtip patch and dark crest

Clostera pigra:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dark grey-brown moth with pale lines and a diffuse rusty wingtip patch

Clostera strigosa:
  regions: [western-north-america, eastern-north-america]
  look: streaky grey-brown moth with a short white wingtip mark and dark thorax stripe

Dasylophia anguina:
  regions: [western-north-america, eastern-north-america]
  look: streaked grey and tan moth with black spots near the rear wing corner

Dasylophia thyatiroides:
  regions: [eastern-north-america]
  look: wood-grained brown moth with a grey middle patch and curved dark lines

Datana:
  size: [35, 56]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]

Datana integerrima:
  name:
    en: Walnut Caterpillar Moth
    fr: Chenille du noyer
  size: [35, 55]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, orchards]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its caterpillars feed in crowds on walnut and pecan trees. They come down the trunk to moult together, leaving a furry patch of old skins.
    fr: Ses chenilles mangent en foule sur les noyers et les pacaniers. Elles descendent muer ensemble sur le tronc et y laissent une plaque velue de vieilles peaux.
    es: Sus orugas comen en masa en nogales y pacanas. Bajan al tronco para mudar juntas y dejan allí un parche peludo de pieles viejas.
    de: Die Raupen fressen in Scharen an Walnuss- und Pekanbäumen. Zum Häuten steigen sie gemeinsam am Stamm hinab und hinterlassen einen pelzigen Fleck alter Häute.
  mark:
    en: Pale-edged lines on rolled tan wings, dark rusty hood
    fr: Lignes bordées de clair sur ailes roulées, capuchon roux foncé
    es: Líneas de borde claro en alas enrolladas, capucha rojiza
    de: Hell gesäumte Linien auf gerollten Flügeln, rostbraune Haube
  look: rolled tan moth with thin cross lines and a dark rusty thorax
  larvaLook: black caterpillars with long white hairs, clustered and arching both ends

Datana major:
  regions: [eastern-north-america]
  look: tawny moth with thin brown crosslines, a dark spot and furry rust-brown head

Datana ministra:
  name:
    fr: Chenille à col jaune
  size: [40, 53]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, orchards]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its striped caterpillars have a yellow neck and crowd on apple, birch and oak twigs. When disturbed, they all lift head and tail into a U at once.
    fr: Ses chenilles rayées à cou jaune se serrent sur les rameaux de pommier, de bouleau et de chêne. Dérangées, elles lèvent toutes ensemble la tête et la queue en U.
    es: Sus orugas rayadas, de cuello amarillo, se apiñan en ramas de manzano, abedul y roble. Si algo las molesta, alzan a la vez cabeza y cola formando una U.
    de: Die gestreiften Raupen mit gelbem Nacken drängen sich an Apfel-, Birken- und Eichenzweigen. Bei Störung biegen alle zugleich Kopf und Ende zu einem U hoch.
  mark:
    en: Rolled reddish-tan wings with scalloped ends
    fr: Ailes fauves roulées au bout festonné
    es: Alas rojizas enrolladas con el final festoneado
    de: Gerollte rötlichbraune Flügel mit gezackten Enden
  look: rolled reddish tan moth with scalloped edges, thin lines and rusty thorax
  larvaLook: black and yellow striped caterpillars with orange neck, arching both ends

Datana perspicua:
  regions: [western-north-america, eastern-north-america]
  look: yellow-tan moth with brown crosslines, a bold brown spot and ochre head patch

Destolmia lineata:
  size: [40, 55]
  colours: [grey, brown]
  regions: [australia]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This streaky grey Australian moth is hard to spot on bark. Its caterpillar feeds on gum leaves.
    fr: Ce papillon australien gris et strié se voit mal sur l'écorce. Sa chenille mange les feuilles d'eucalyptus.
    es: Esta polilla australiana, gris y veteada, apenas se ve sobre la corteza. Su oruga come hojas de eucalipto.
    de: Der grau gestrichelte australische Falter ist auf Rinde kaum zu sehen. Seine Raupe frisst Eukalyptusblätter.
  mark:
    en: Fine dark lines on grey, crest behind the head
    fr: Fines lignes sombres sur gris, crête derrière la tête
    es: Finas líneas oscuras sobre gris, cresta tras la cabeza
    de: Feine dunkle Linien auf Grau, Schopf hinter dem Kopf
  look: furry grey moth with fine dark lines and a crested thorax

Dicranura ulmi:
  regions: [europe, north-africa-middle-east]

Didugua argentilinea:
  regions: [eastern-north-america, central-america]

Drymonia:
  size: [32, 42]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]

Drymonia dodonaea:
  regions: [europe]
  look: furry grey-brown moth with a broad whitish band and no dark crescent

Drymonia obliterata:
  regions: [europe]
  look: grey-brown moth with toothed double lines and a pale central patch

Drymonia querna:
  regions: [europe, north-africa-middle-east]
  look: dark grey-brown moth with a white crescent, white leading-edge patch and white hindwings

Drymonia ruficornis:
  regions: [europe, north-africa-middle-east]
  look: furry grey-brown moth with a white central band holding a black crescent

Ecnomodes sagittaria:
  regions: [australia]

Ellida caniplaga:
  size: [34, 44]
  colours: [grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Three short black lines mark each grey wing. Its caterpillar lives high in basswood trees and is seldom seen.
    fr: Trois courtes lignes noires marquent chaque aile grise. Sa chenille vit tout en haut des tilleuls, et on la voit rarement.
    es: Tres líneas negras cortas marcan cada ala gris. Su oruga vive en lo alto de los tilos y rara vez se ve.
    de: Drei kurze schwarze Linien zeichnen jeden grauen Flügel. Die Raupe lebt hoch in Linden und wird selten gesehen.
  mark:
    en: Three short black lines close together on each grey wing
    fr: Trois courtes lignes noires serrées par aile grise
    es: Tres líneas negras cortas y juntas en cada ala gris
    de: Drei kurze schwarze Linien dicht beisammen je grauem Flügel
  look: grey moth with three short black lines and a pale patch mid-wing

Epicoma:
  phrase:
    en: an Australian processionary moth
    fr: une processionnaire australienne
    es: una procesionaria australiana
    de: ein australischer Prozessionsspinner
  size: [28, 45]
  regions: [australia]
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause a rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille peuvent irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga pueden irritar. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare der Raupe können reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but loose hairs from the female's body can make skin itch. Leave it alone, and wash after contact.
    fr: Le papillon ne pique pas, mais les poils que perd la femelle peuvent démanger. Laisse-le tranquille et lave-toi après un contact.
    es: La polilla no pica, pero los pelos que suelta la hembra pueden dar picor. Déjala tranquila y lávate si hubo contacto.
    de: Der Falter sticht nicht, doch lose Haare des Weibchens können jucken. Lass ihn in Ruhe und wasch dich nach Kontakt.
  larvaLook: dark grey hairy tufted caterpillar, often in groups

Epicoma contristis:
  regions: [australia]
  look: shaggy moth with silvery-dusted dark wings edged by rows of orange-cream spots

Epicoma melanospila:
  regions: [australia]
  look: fluffy white moth with a black central spot, dark band and golden-spotted edges

Epicoma melanosticta:
  regions: [australia]
  look: shaggy silvery-white moth with a black spot, dark diagonal band and orange edge spots

Furcula:
  size: [30, 46]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  larvaLook: green caterpillar with a brown saddle and two long tails

Furcula bicuspis:
  regions: [europe, northern-asia]
  look: furry white moth with a pinched charcoal band edged in orange

Furcula bifida:
  name:
    fr: Petite Queue fourchue
    de: Kleiner Gabelschwanz
  regions: [europe, north-africa-middle-east, northern-asia]
  look: furry greyish-white moth with a broad grey band edged in black and orange

Furcula borealis:
  size: [31, 42]
  colours: [white, grey, black]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its caterpillar lives on wild cherry and has two long tails, which it waves at attackers. The white moth has a dark band dotted with orange.
    fr: Sa chenille vit sur les cerisiers sauvages et agite ses deux longues queues devant ses ennemis. Le papillon blanc porte une bande sombre piquée d'orange.
    es: Su oruga vive en cerezos silvestres y agita sus dos largas colas ante los atacantes. El adulto, blanco, lleva una banda oscura punteada de naranja.
    de: Die Raupe lebt auf wilden Kirschen und schwenkt zwei lange Schwänze gegen Angreifer. Der weiße Falter trägt ein dunkles, orange getupftes Band.
  mark:
    en: White wings with an orange-flecked dark band and black dots
    fr: Ailes blanches, bande sombre piquetée d'orange, points noirs
    es: Alas blancas, banda oscura con motas naranjas, puntos negros
    de: Weiße Flügel, dunkle Binde mit Orange, schwarze Punkte
  look: white moth with dark grey orange-flecked band and black dots
  larvaLook: green caterpillar with brown saddle and two long tails

Furcula cinerea:
  regions: [western-north-america, eastern-north-america]
  look: furry ash-grey moth with a faint darker band and black dots along the edge

Furcula furcula:
  name:
    fr: Harpye fourchue
    de: Buchen-Gabelschwanz
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small furry pale grey moth with an orange-edged grey band and scalloped lines

Furcula modesta:
  regions: [western-north-america, eastern-north-america]
  look: furry whitish moth with a dark grey band and dark patch near the tip

Furcula occidentalis:
  regions: [western-north-america, eastern-north-america]
  look: furry pale grey moth with a yellow-edged dark band and black marginal dots

Furcula scolopendrina:
  regions: [western-north-america, eastern-north-america]
  look: furry white moth with an hourglass-shaped dark band and fine zigzag lines

Gluphisia:
  size: [25, 42]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless

Gluphisia avimacula:
  regions: [western-north-america, eastern-north-america]
  look: stout furry grey moth with black lines and a small ochre V-shaped spot

Gluphisia crenata:
  regions: [europe, northern-asia]
  look: small furry dusky grey moth with wavy dark lines and a brownish middle band

Gluphisia lintneri:
  regions: [western-north-america, eastern-north-america]
  look: stout very furry grey moth with an orange-tinged middle band

Gluphisia septentrionis:
  size: [25, 33]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Males of this grey moth drink from puddles to collect salt. They gulp hundreds of times their own weight and squirt the water out behind. The caterpillar eats poplar.
    fr: Les mâles boivent dans les flaques pour y trouver du sel. Ils avalent des centaines de fois leur poids et rejettent l'eau en jets. La chenille mange le peuplier.
    es: Los machos beben en los charcos para conseguir sal. Tragan cientos de veces su peso y expulsan el agua a chorros. La oruga come álamo.
    de: Die Männchen trinken an Pfützen, um Salz zu sammeln. Sie schlucken das Hundertfache ihres Gewichts und spritzen das Wasser hinten hinaus. Die Raupe frisst Pappel.
  mark:
    en: Furry grey, often with a yellowish band across the middle
    fr: Gris et velu, souvent à bande jaunâtre au milieu
    es: Gris y peluda, a menudo con banda central amarillenta
    de: Pelzig grau, oft mit gelblicher Mittelbinde
  look: small furry grey moth with dark lines and a yellowish middle band

Gluphisia severa:
  regions: [western-north-america]
  look: stout furry dark grey moth with wavy black lines and small yellowish patches

Harpyia milhauseri:
  name:
    fr: Dragon
    de: Pergament-Zahnspinner
  regions: [europe, north-africa-middle-east]
  look: pale grey moth with blackish patches along the inner edge and a tawny streak

Heterocampa:
  size: [32, 62]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america]

Heterocampa astarte:
  regions: [eastern-north-america]
  look: furry mossy green and grey moth with curved black lines and pale wingtip patches

Heterocampa biundata:
  size: [38, 56]
  colours: [green, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Fresh moths are mossy green, crossed by wavy lines. The caterpillar hatches with tiny antlers and eats maple, beech, cherry and many other trees.
    fr: Tout neuf, le papillon est vert mousse, barré de lignes ondulées. La chenille naît avec de minuscules bois de cerf et mange érables, hêtres, cerisiers et bien d'autres arbres.
    es: Recién salido, el adulto es verde musgo con líneas onduladas. La oruga nace con unas astas diminutas y come arce, haya, cerezo y muchos otros árboles.
    de: Frische Falter sind moosgrün mit Wellenlinien. Die Raupe schlüpft mit einem winzigen Geweih und frisst Ahorn, Buche, Kirsche und viele andere Bäume.
  mark:
    en: Double wavy rusty lines on olive-green wings
    fr: Doubles lignes rousses ondulées sur des ailes vert olive
    es: Líneas rojizas dobles y onduladas en alas verde oliva
    de: Doppelte rostrote Wellenlinien auf olivgrünen Flügeln
  look: olive-green moth with doubled wavy rusty lines

Heterocampa guttivitta:
  name:
    fr: Hétérocampe de l'érable
  size: [32, 45]
  colours: [grey, green]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its green caterpillar often has a reddish saddle on its back. In some summers there are enough to strip whole woods of beech and sugar maple.
    fr: Sa chenille verte porte souvent une selle rougeâtre sur le dos. Certains étés, elle dépouille des forêts entières de hêtres et d'érables à sucre.
    es: Su oruga verde suele llevar una silla rojiza en el lomo. Algunos veranos hay tantas que pelan bosques enteros de haya y arce azucarero.
    de: Die grüne Raupe trägt oft einen rötlichen Sattel. In manchen Sommern frisst sie ganze Buchen- und Zuckerahornwälder kahl.
  mark:
    en: A row of dark dots on faintly marked grey-olive wings
    fr: Un rang de points sombres sur des ailes gris olive ternes
    es: Una fila de puntos oscuros en alas gris oliva apagado
    de: Dunkle Punktreihe auf schwach gezeichnetem Grauoliv
  look: mottled grey-olive moth with faint lines and a row of dark dots

Heterocampa obliqua:
  regions: [eastern-north-america]
  look: furry grey-brown moth with curved black marks and a slanting white wingtip patch

Heterocampa pulverea:
  regions: [eastern-north-america]

Heterocampa umbrata:
  size: [42, 62]
  colours: [grey, green]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This mossy grey-green moth has a pale blotch near each wing tip. Its caterpillar eats oak, and turns pinkish before going down to the ground.
    fr: Ce papillon gris-vert comme la mousse a une tache pâle près du bout de chaque aile. Sa chenille mange le chêne et rosit avant de descendre au sol.
    es: Esta polilla gris verdosa tiene una mancha clara cerca de la punta de cada ala. Su oruga come roble y se vuelve rosada antes de bajar al suelo.
    de: Der moosig graugrüne Falter hat nahe jeder Flügelspitze einen hellen Fleck. Seine Raupe frisst Eiche und wird rosa, bevor sie zum Boden steigt.
  mark:
    en: Black arcs and a whitish patch near each mossy wingtip
    fr: Arcs noirs et tache blanchâtre vers le bout de l'aile moussue
    es: Arcos negros y mancha clara junto a la punta del ala verdosa
    de: Schwarze Bögen und heller Fleck nahe der moosgrünen Spitze
  look: mossy grey-green moth with black arcs and a whitish patch near the tip

Hylaeora capucina:
  regions: [australia]

Hylaeora eucalypti:
  regions: [australia]

Hyparpax aurora:
  regions: [eastern-north-america]
  look: furry yellow moth with pink lines and broad rosy-pink borders

Leucodonta bicoloria:
  name:
    fr: Bombyx bicolore
    de: Schneeweißer Zahnspinner
  regions: [europe, northern-asia]
  look: pure white moth with an orange Y-shaped mark edged with black

Litodonta hydromeli:
  regions: [western-north-america, eastern-north-america, central-america]
  look: furry grey moth with scalloped dark lines and small orange flecks

Lochmaeus:
  phrase:
    en: an acid-spraying prominent
    fr: un notodonte à chenille cracheuse
    es: una polilla de oruga lanzaácido
    de: ein Zahnspinner mit Säureraupe
  size: [32, 50]
  colours: [grey]
  regions: [eastern-north-america]
  danger: caution
  dangerNote:
    en: The caterpillar can spray an acid that blisters skin. Do not handle it; if sprayed, wash and tell an adult.
    fr: La chenille peut projeter un acide qui donne des cloques. Ne la prends pas ; sinon, lave-toi et préviens un adulte.
    es: La oruga puede lanzar un ácido que causa ampollas. No la toques; si te salpica, lávate y avisa a un adulto.
    de: Die Raupe kann Säure spritzen, die Blasen macht. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: smooth green caterpillar with pale stripes, reddish back and dark-striped head

Lochmaeus bilineata:
  size: [32, 42]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its green caterpillar, with two pale lines down its back, feeds on elm and basswood. It defends itself with a spray of acid from under its neck.
    fr: Sa chenille verte, à deux lignes pâles sur le dos, mange l'orme et le tilleul. Elle se défend par un jet d'acide lancé de sous son cou.
    es: Su oruga verde, con dos líneas claras en el lomo, come olmo y tilo. Se defiende con un chorro de ácido que lanza desde el cuello.
    de: Die grüne Raupe mit zwei hellen Rückenlinien frisst Ulme und Linde. Sie wehrt sich mit einem Säurestrahl aus der Kehle.
  mark:
    en: Two double scalloped lines with a thin half-moon between
    fr: Deux doubles festons encadrant un fin croissant
    es: Dos festones dobles con una fina media luna en medio
    de: Zwei doppelte Bogenlinien, dazwischen ein dünner Halbmond
  look: grey moth with two doubled scalloped lines and a thin dark crescent

Lochmaeus manteo:
  name:
    en: Variable Oakleaf Caterpillar Moth
  regions: [eastern-north-america]
  rarity: 2
  look: ash-grey moth with scalloped double lines and a small pale-ringed central spot

Macrurocampa marthesia:
  size: [38, 55]
  colours: [grey, white]
  regions: [eastern-north-america]
  habitats: [oak-woods, woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its leaf-green caterpillar has a forked tail and rests along the middle of an oak leaf. The pale moth has a dark patch at the base of each wing.
    fr: Sa chenille vert feuille a la queue fourchue et se tient au milieu d'une feuille de chêne. Le papillon, clair, a une tache sombre à la base de chaque aile.
    es: Su oruga verde tiene la cola en horquilla y descansa en el centro de una hoja de roble. El adulto, claro, tiene una mancha oscura en la base de cada ala.
    de: Die blattgrüne Raupe hat einen Gabelschwanz und ruht mitten auf einem Eichenblatt. Der helle Falter hat an jeder Flügelwurzel einen dunklen Fleck.
  mark:
    en: Pale grey wings with dark greenish-grey shoulders
    fr: Ailes gris pâle aux épaules gris-vert foncé
    es: Alas gris claro con hombros gris verdoso oscuro
    de: Hellgraue Flügel mit dunkel grüngrauen Schultern
  look: pale mottled grey moth with a dark greenish grey wing base

Misogada unicolor:
  regions: [eastern-north-america]
  look: plain pale greenish-grey to tan moth with faint dotted lines

Nadata gibbosa:
  size: [38, 59]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: This golden moth has a pointed furry crest. Its green caterpillar eats oak leaves. When alarmed, it curls up and shows yellow jaws that look like staring eyes.
    fr: Ce papillon doré porte une crête de fourrure. Sa chenille verte mange le chêne. Inquiète, elle s'enroule et montre des mâchoires jaunes qui ressemblent à des yeux.
    es: Esta polilla dorada lleva una cresta peluda. Su oruga verde come roble. Si se alarma, se enrosca y enseña unas mandíbulas amarillas que parecen ojos.
    de: Dieser goldene Falter trägt einen spitzen Pelzschopf. Seine grüne Raupe frisst Eichenlaub. Bei Gefahr rollt sie sich ein und zeigt gelbe Kiefer, die wie Augen wirken.
  mark:
    en: Two small white dots per orange wing, pointed crest
    fr: Deux petits points blancs par aile orange, crête pointue
    es: Dos puntitos blancos en cada ala naranja, cresta en punta
    de: Zwei weiße Pünktchen je orangem Flügel, spitzer Schopf
  look: yellow-orange moth with a pointed thorax crest and two small white dots
  larvaLook: stout pale green caterpillar with big head, yellow jaws and faint side stripe

Neola semiaurata:
  regions: [australia]
  look: dark grey-brown mottled moth with golden-orange hindwings

Nerice bidentata:
  size: [30, 40]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The jagged back of its caterpillar matches the toothed edge of an elm leaf. It sits in the gap that it has eaten, so the leaf looks whole.
    fr: Le dos dentelé de sa chenille imite le bord d'une feuille d'orme. Elle se place dans le trou qu'elle a mangé, et la feuille paraît entière.
    es: El lomo dentado de su oruga imita el borde de una hoja de olmo. Se coloca en el hueco que ha comido, y la hoja parece entera.
    de: Der gezackte Rücken der Raupe gleicht dem Rand eines Ulmenblatts. Sie setzt sich in die Lücke, die sie gefressen hat, und das Blatt wirkt heil.
  mark:
    en: Brown and grey meet in two teeth along each wing
    fr: Brun et gris se rejoignent en deux dents sur l'aile
    es: Pardo y gris se unen en dos dientes a lo largo del ala
    de: Braun und Grau treffen sich am Flügel in zwei Zähnen
  look: moth with brown front half and grey rear half meeting in two teeth

Notodonta:
  size: [35, 55]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Notodonta dromedarius:
  name:
    fr: Chameau
    de: Dromedar-Zahnspinner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark purplish-grey moth with rusty and yellow patches and a tuft on its back

Notodonta scitipennis:
  regions: [western-north-america, eastern-north-america]
  look: furry grey moth with rusty streaks, a yellowish base and a back tuft

Notodonta torva:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: furry dark yellowish-grey moth with wavy lines and a pale-ringed central mark

Notodonta tritophus:
  regions: [europe, north-africa-middle-east]
  look: dark grey and ochre moth with a pale-ringed spot and a back tuft

Notodonta ziczac:
  name:
    fr: Bois-veiné
    de: Zickzack-Zahnspinner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tan moth with a large pebble-like oval patch at each wingtip

Ochrogaster lunifer:
  phrase:
    en: a processionary moth
    fr: une processionnaire
    es: una procesionaria
    de: ein Prozessionsspinner
  size: [38, 60]
  colours: [brown, white, orange]
  regions: [australia]
  habitats: [woods, scrub]
  danger: dangerous
  dangerNote:
    en: Hairs from the caterpillars, nests and moths can cause a severe rash and injure eyes. Keep well away; after contact, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les poils des chenilles, des nids et des papillons peuvent gravement irriter la peau et les yeux. Reste loin ; après un contact, lave-toi, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Los pelos de orugas, nidos y polillas pueden dañar mucho la piel y los ojos. Aléjate; si te tocan, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Haare von Raupen, Nestern und Faltern können Haut und Augen schwer reizen. Bleib weit weg; nach Kontakt waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: caution
  adultDangerNote:
    en: Hairs from the moth's tail can cause a rash and sore eyes. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de l'abdomen du papillon peuvent irriter la peau et les yeux. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos del abdomen de la polilla pueden causar sarpullido e irritar los ojos. No la toques; si lo hiciste, lávate y avisa a un adulto.
    de: Haare vom Hinterleib des Falters können Ausschlag auslösen und die Augen reizen. Nicht anfassen; nach Kontakt waschen und Erwachsenen Bescheid sagen.
  behaviour:
    en: Its caterpillars share a silk bag at the foot of a wattle or up in a gum tree. In autumn they leave nose to tail in long lines, shedding hairs that harm people and horses.
    fr: Ses chenilles partagent un sac de soie au pied d'un acacia ou dans un eucalyptus. En automne, elles partent en longues files et perdent des poils dangereux pour les gens et les chevaux.
    es: Sus orugas comparten una bolsa de seda al pie de una acacia o en un eucalipto. En otoño se van en largas filas y sueltan pelos que dañan a personas y caballos.
    de: Die Raupen teilen sich einen Seidensack am Fuß einer Akazie oder in einem Eukalyptus. Im Herbst ziehen sie in langen Reihen fort und verlieren Haare, die Menschen und Pferden schaden.
  mark:
    en: Shaggy brown, with an orange-banded, white-tipped body
    fr: Brun hirsute, corps annelé d'orange à bout blanc
    es: Parda y greñuda, cuerpo con bandas naranjas y punta blanca
    de: Zottig braun, Körper orange geringelt mit weißer Spitze
  look: shaggy brown moth with white spot or streaks and an orange banded white-tipped abdomen
  larvaLook: very hairy grey-brown caterpillars in a long head-to-tail line

Paradestolmia nigrolinea:
  regions: [australia]

Paraeschra georgica:
  size: [40, 50]
  colours: [grey]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Thin black streaks run along its grey wings like cracks in bark. Its blue-green caterpillar feeds on oaks.
    fr: De fins traits noirs courent sur ses ailes grises comme des fentes d'écorce. Sa chenille vert bleuté se nourrit sur les chênes.
    es: Finas rayas negras recorren sus alas grises como grietas de corteza. Su oruga verde azulada come en los robles.
    de: Feine schwarze Striche ziehen wie Rindenrisse über die grauen Flügel. Die blaugrüne Raupe frisst an Eichen.
  mark:
    en: Fine black streaks on grey, dark tuft on the back
    fr: Fines stries noires sur gris, touffe sombre sur le dos
    es: Finas rayas negras sobre gris, mechón oscuro en el dorso
    de: Feine schwarze Striche auf Grau, dunkles Rückenbüschel
  look: grey moth with fine black streaks, jagged pale lines and a back tuft

Peridea:
  size: [35, 68]
  colours: [grey]
  regions: [eastern-north-america, europe, north-africa-middle-east]

Peridea anceps:
  name:
    fr: Timide
    de: Eichen-Zahnspinner
  regions: [europe, north-africa-middle-east]
  look: large furry olive-grey moth with yellowish mottling and hindwings protruding at rest

Peridea angulosa:
  size: [35, 55]
  colours: [grey]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: At rest, a dark tuft sticks up from its back and the hindwings peep out at the sides. Its plump green caterpillar eats oak leaves.
    fr: Au repos, une touffe sombre se dresse sur son dos et les ailes arrière dépassent sur les côtés. Sa chenille verte et dodue mange les feuilles de chêne.
    es: En reposo, le sobresale un mechón oscuro del lomo y las alas traseras asoman por los lados. Su oruga verde y rolliza come hojas de roble.
    de: In Ruhe ragt ein dunkler Zahn vom Rücken auf, und die Hinterflügel schauen seitlich hervor. Die dicke grüne Raupe frisst Eichenlaub.
  mark:
    en: Orange-edged zigzags on grey, black tuft on the back
    fr: Zigzags bordés d'orange sur gris, touffe noire sur le dos
    es: Zigzags de borde naranja sobre gris, mechón dorsal negro
    de: Orange gesäumte Zacken auf Grau, schwarzes Rückenbüschel
  look: furry grey moth with orange-edged zigzag lines and a black back tuft

Peridea basitriens:
  size: [35, 50]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: A brownish oval marks the base of each silvery grey wing. It lives in leafy forests, where its caterpillar eats maple.
    fr: Un ovale brunâtre marque la base de chaque aile gris argenté. Il vit dans les forêts de feuillus, où sa chenille mange l'érable.
    es: Un óvalo pardo marca la base de cada ala gris plata. Vive en bosques frondosos, donde su oruga come arce.
    de: Ein bräunliches Oval ziert die Wurzel jedes silbergrauen Flügels. Er lebt in Laubwäldern, wo seine Raupe Ahorn frisst.
  mark:
    en: A dark-outlined brown patch at each grey wing's base
    fr: Une tache brune cernée à la base de chaque aile grise
    es: Una mancha parda perfilada en la base de cada ala gris
    de: Dunkel umrandeter brauner Fleck am Ansatz der grauen Flügel
  look: grey moth with a brown oval outlined at each wing base

Peridea ferruginea:
  size: [42, 55]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Rust and chocolate patches warm the wings of this summer moth. Its caterpillar feeds on birch leaves.
    fr: Des taches rouille et chocolat colorent les ailes de ce papillon d'été. Sa chenille mange les feuilles de bouleau.
    es: Manchas de color óxido y chocolate adornan las alas de esta polilla de verano. Su oruga come hojas de abedul.
    de: Rost- und schokobraune Flecken färben die Flügel dieses Sommerfalters. Seine Raupe frisst Birkenlaub.
  mark:
    en: Furry grey wings with rusty and whitish patches
    fr: Ailes grises velues à taches rousses et blanchâtres
    es: Alas grises peludas con manchas rojizas y blanquecinas
    de: Pelzig graue Flügel mit rostigen und weißlichen Flecken
  look: furry grey and rusty brown moth with pale patches and a back tuft

Phaeochlaena lampra:
  regions: [south-america]

Phalera bucephala:
  name:
    fr: Bucéphale
    es: Pájaro luna
  size: [45, 65]
  colours: [grey, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges, towns]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This moth looks exactly like a snapped birch twig, with pale wood at both ends. Its yellow and black caterpillars feed in crowds and strip one branch at a time.
    fr: Ce papillon imite à la perfection une brindille de bouleau cassée, claire aux deux bouts. Ses chenilles jaune et noir mangent en troupe, une branche après l'autre.
    es: Parece exactamente una ramita de abedul partida, clara por los dos extremos. Sus orugas amarillas y negras comen en grupo y pelan rama tras rama.
    de: Dieser Falter sieht genau aus wie ein abgebrochener Birkenzweig mit hellen Enden. Seine gelb-schwarzen Raupen fressen in Scharen einen Ast nach dem anderen kahl.
  mark:
    en: Silver-grey with buff ends, like a broken birch twig
    fr: Gris argent à bouts beiges, comme un rameau de bouleau cassé
    es: Gris plata con extremos beige, como una ramita de abedul rota
    de: Silbergrau mit gelben Enden, wie ein Stück Birkenzweig
  look: silver-grey rolled moth with buff head and wingtips, like a broken birch twig
  larvaLook: yellow and black chequered softly hairy caterpillars in clusters

Phalera flavescens:
  regions: [northern-asia, southern-asia]
  look: cream moth with a round grey shoulder spot and a row of dark outer blotches

Pheosia:
  size: [42, 62]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless

Pheosia californica:
  regions: [western-north-america]

Pheosia gnoma:
  name:
    fr: Faïence
    de: Birken-Zahnspinner
  regions: [europe, northern-asia]
  look: white and dark brown moth with a bold white wedge at the rear corner

Pheosia rimosa:
  size: [43, 62]
  colours: [white, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Its shiny caterpillar has a little tail horn, like a hawkmoth's, and eats poplar and willow. The white moth has a dark rim along each wing.
    fr: Sa chenille luisante a une petite corne, comme celle d'un sphinx, et mange peupliers et saules. Le papillon blanc a un bord sombre le long de chaque aile.
    es: Su oruga brillante tiene un cuernito, como el de una esfinge, y come álamo y sauce. El adulto, blanco, lleva un borde oscuro en cada ala.
    de: Die glänzende Raupe hat ein Hörnchen wie ein Schwärmer und frisst Pappel und Weide. Der weiße Falter hat an jedem Flügel einen dunklen Rand.
  mark:
    en: Long white wings rimmed with black and brown
    fr: Longues ailes blanches bordées de noir et de brun
    es: Largas alas blancas con bordes negros y pardos
    de: Lange weiße Flügel mit schwarz-braunen Rändern
  look: long whitish moth with dark brown and black wing edges

Pheosia tremula:
  name:
    fr: Porcelaine
    de: Pappel-Zahnspinner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: long whitish and brown moth with thin white streaks at the rear corner

Pheosidea elegans:
  size: [45, 60]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This sleek grey moth has a warm brown patch at the shoulder. It flies in summer among poplars and aspens, the food of its caterpillar.
    fr: Ce papillon gris et lisse a une tache brun chaud à l'épaule. Il vole en été parmi les peupliers et les trembles, dont se nourrit sa chenille.
    es: Esta polilla gris y lisa tiene una mancha parda en el hombro. Vuela en verano entre los álamos, que son el alimento de su oruga.
    de: Der glatte graue Falter hat einen warmbraunen Schulterfleck. Er fliegt im Sommer zwischen Pappeln und Espen, von denen seine Raupe lebt.
  mark:
    en: Smooth silver-grey wings with rusty shoulders
    fr: Ailes gris argent lisses aux épaules rousses
    es: Alas gris plata lisas con hombros rojizos
    de: Glatt silbergraue Flügel mit rostbraunen Schultern
  look: long smooth silver-grey moth with rusty wing bases and a dark tuft

Phryganidia californica:
  size: [25, 35]
  colours: [brown, grey]
  regions: [western-north-america]
  habitats: [oak-woods, towns]
  danger: harmless
  behaviour:
    en: Clouds of these pale moths flutter round California's live oaks by day. Every few years the caterpillars strip the trees, which usually grow new leaves.
    fr: Des nuées de ces papillons pâles volettent de jour autour des chênes verts de Californie. Certaines années, les chenilles dépouillent les arbres, qui refont en général des feuilles.
    es: Nubes de estas polillas pálidas revolotean de día en torno a los encinos de California. Cada pocos años las orugas pelan los árboles, que suelen rebrotar.
    de: Wolken dieser blassen Falter flattern tagsüber um Kaliforniens immergrüne Eichen. Alle paar Jahre fressen die Raupen die Bäume kahl, die meist neu austreiben.
  mark:
    en: Plain, slightly see-through tan wings with darker veins
    fr: Ailes beiges un peu translucides à nervures plus sombres
    es: Alas canela algo translúcidas con venas más oscuras
    de: Leicht durchscheinende beige Flügel mit dunkleren Adern
  look: plain translucent tan moth with darker veins and feathery antennae
  larvaLook: smooth black and yellow striped caterpillar with a large round brown head

Pterostoma gigantinum:
  regions: [northern-asia]

Pterostoma palpina:
  name:
    fr: Museau
    de: Palpen-Zahnspinner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: straw moth like a wood chip, with long snout, toothed back and forked tail

Ptilodon capucina:
  name:
    fr: Crête-de-coq
    de: Kamel-Zahnspinner
  regions: [europe, northern-asia]
  look: reddish-brown moth with a cream crest, scalloped wings and dark back tuft

Ptilodon cucullina:
  name:
    fr: Capuchon
    de: Ahorn-Zahnspinner
  regions: [europe]
  look: brown moth with a cream crest and a whitish-grey patch on the outer wing

Ptilophora plumigera:
  name:
    fr: Porte-plume
    de: Haarschuppen-Zahnspinner
  regions: [europe]
  look: furry thinly scaled tawny moth with pale lines and huge feathery antennae

Rifargia subrotata:
  regions: [eastern-north-america]

Schizura badia:
  regions: [eastern-north-america]
  look: grey and chestnut moth with a blackish thorax and dark central smudge

Schizura concinna:
  name:
    en: Red-humped Caterpillar Moth
    fr: Chenille à bosse rouge
  size: [30, 35]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [orchards, woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its striped caterpillars have a red head and a red hump. They feed side by side on apple, walnut and other trees, with their tails held up.
    fr: Ses chenilles rayées ont la tête rouge et une bosse rouge. Elles mangent côte à côte sur les pommiers, les noyers et d'autres arbres, la queue relevée.
    es: Sus orugas rayadas tienen la cabeza roja y una joroba roja. Comen juntas en manzanos, nogales y otros árboles, con la cola levantada.
    de: Die gestreiften Raupen haben einen roten Kopf und einen roten Buckel. Sie fressen mit erhobenem Ende nebeneinander an Apfel, Walnuss und anderen Bäumen.
  mark:
    en: Tan wings with a maroon inner edge and black dot
    fr: Ailes beiges à bord interne bordeaux et point noir
    es: Alas canela con borde interior granate y un punto negro
    de: Hellbraune Flügel mit weinrotem Innenrand und schwarzem Punkt
  look: tan moth with grey front edge, maroon inner edge and a black dot
  larvaLook: yellow, black and white striped caterpillar with red head and red hump

Schizura ipomaeae:
  size: [36, 47]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Despite its name, its caterpillar feeds on trees such as oak and maple, not on morning glory. Green and brown and humped, it passes for a torn leaf edge.
    fr: Malgré son nom savant, sa chenille mange des arbres comme le chêne et l'érable, et non l'ipomée. Verte, brune et bossue, elle passe pour un bord de feuille déchiré.
    es: Pese a su nombre científico, su oruga come árboles como el roble y el arce, y no campanillas. Verde, parda y jorobada, pasa por el borde roto de una hoja.
    de: Trotz des Fachnamens frisst die Raupe an Bäumen wie Eiche und Ahorn, nicht an Prunkwinden. Grün, braun und bucklig wirkt sie wie ein eingerissener Blattrand.
  mark:
    en: Rolled like a twig, grey-brown with a small half-moon
    fr: Roulé en brindille, gris-brun avec un petit croissant
    es: Enrollada como una ramita, parda con una pequeña media luna
    de: Gerollt wie ein Zweig, graubraun mit kleinem Halbmond
  look: rolled grey-brown twig-like moth with fine streaks and a small crescent

Schizura unicornis:
  name:
    fr: Chenille licorne
  size: [24, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, orchards]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its caterpillar has a horn on its back, like a unicorn. It sits in the gap it has eaten in a leaf and passes for the ragged brown edge.
    fr: Sa chenille porte une corne sur le dos, comme une licorne. Elle s'installe dans le trou qu'elle a grignoté et passe pour le bord bruni de la feuille.
    es: Su oruga tiene un cuerno en el lomo, como un unicornio. Se coloca en el hueco que ha comido y pasa por el borde seco de la hoja.
    de: Seine Raupe trägt ein Horn auf dem Rücken wie ein Einhorn. Sie setzt sich in die selbst gefressene Lücke und spielt den braunen Blattrand.
  mark:
    en: Rolled like a twig, with greenish and rusty patches
    fr: Roulé en brindille, à taches verdâtres et rousses
    es: Enrollada como una ramita, con manchas verdosas y rojizas
    de: Gerollt wie ein Zweig, mit grünlichen und rostigen Flecken
  look: rolled twig-like grey moth with greenish, rusty and black marks
  larvaLook: brown caterpillar with a green collar section and a horn on its back

Sorama bicolor:
  regions: [australia]

Spatalia argentina:
  name:
    fr: Argentine
    de: Silberfleck-Zahnspinner
  regions: [europe, north-africa-middle-east]
  look: olive-brown and orange moth with bright silver triangular spots and back tufts

Stauropus fagi:
  name:
    fr: Bombyx du hêtre
    es: Guerrero del haya
    de: Buchen-Zahnspinner
  size: [45, 65]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  habitats: [woods, oak-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The young caterpillar looks like an ant. Later, with long thin legs and a swollen tail, it looks like a small lobster on its beech or oak twig.
    fr: La jeune chenille ressemble à une fourmi. Plus tard, avec ses longues pattes et sa queue renflée, on dirait un petit homard sur un rameau de hêtre ou de chêne.
    es: La oruga joven parece una hormiga. Después, con sus patas largas y su cola hinchada, parece una pequeña langosta de mar en una rama de haya o roble.
    de: Die junge Raupe sieht aus wie eine Ameise. Später gleicht sie mit langen Beinen und dickem Hinterende einem kleinen Hummer am Buchen- oder Eichenzweig.
  mark:
    en: Furry grey-brown, with back wings jutting out at the sides
    fr: Gris-brun velu, ailes arrière dépassant sur les côtés
    es: Parda y peluda, con alas traseras que asoman por los lados
    de: Pelzig graubraun, Hinterflügel ragen seitlich hervor
  look: furry grey-brown moth with hindwings jutting out from under the forewings
  larvaLook: brown lobster-like caterpillar with very long front legs and swollen raised tail

Symmerista albifrons:
  regions: [eastern-north-america]
  look: grey moth with a pale head and toothed white stripe along the leading edge

Tecmessa scitiscripta:
  regions: [eastern-north-america]

Thaumetopoea:
  phrase:
    en: a processionary moth
    fr: une processionnaire
    es: una procesionaria
    de: ein Prozessionsspinner
  size: [25, 48]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  danger: dangerous
  dangerNote:
    en: Tiny hairs from the caterpillars and their nests can badly harm skin, eyes and airways, and dogs too. Keep well away; after contact, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les poils minuscules des chenilles et des nids peuvent gravement irriter la peau, les yeux et les bronches, et blesser les chiens. Reste loin ; après un contact, lave-toi, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Los pelitos de las orugas y sus nidos pueden dañar la piel, los ojos y las vías respiratorias, y también a los perros. Aléjate; si te tocan, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Winzige Haare der Raupen und Nester können Haut, Augen und Atemwegen sehr schaden, auch Hunden. Bleib weit weg; nach Kontakt waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may carry itchy hairs from its cocoon. Leave it alone, keep away from its caterpillars and their nests, and wash after contact.
    fr: Le papillon ne pique pas, mais il peut porter des poils urticants de son cocon. Laisse-le, reste loin des chenilles et de leurs nids, et lave-toi après un contact.
    es: La polilla no pica, pero puede llevar pelos urticantes de su capullo. Déjala, aléjate de sus orugas y sus nidos, y lávate si hubo contacto.
    de: Der Falter sticht nicht, kann aber Brennhaare aus dem Kokon tragen. Lass ihn in Ruhe, bleib von Raupen und Nestern weg und wasch dich nach Kontakt.
  larvaLook: hairy grey caterpillars massed together or walking head to tail

Thaumetopoea herculeana:
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, dry-grassland]
  behaviour:
    en: Unlike its relatives in the trees, this processionary lives close to the ground in Spain, Portugal and North Africa. Its caterpillars huddle on rockroses and other low plants.
    fr: Contrairement à ses cousines des arbres, cette processionnaire vit près du sol en Espagne, au Portugal et en Afrique du Nord. Ses chenilles se serrent sur les cistes et d'autres plantes basses.
    es: A diferencia de sus parientes de los árboles, esta procesionaria vive a ras de suelo en España, Portugal y el norte de África. Sus orugas se apiñan en jaras y otras plantas bajas.
    de: Anders als seine Verwandten in den Bäumen lebt dieser Prozessionsspinner in Spanien, Portugal und Nordafrika am Boden. Die Raupen drängen sich auf Zistrosen und anderen niedrigen Pflanzen.
  mark:
    en: Wavy brownish bands on pale wings, very furry back
    fr: Bandes brunâtres ondulées sur ailes pâles, dos très velu
    es: Bandas pardas onduladas en alas claras, dorso muy peludo
    de: Bräunliche Wellenbinden auf hellen Flügeln, pelziger Rücken
  larvaLook: grey caterpillars with yellowish and white hair tufts, heaped together on low plants

Thaumetopoea pinivora:
  name:
    en: Northern Pine Processionary
    de: Kiefern-Prozessionsspinner
  size: [27, 38]
  colours: [grey]
  regions: [europe]
  habitats: [conifer-woods, coasts]
  behaviour:
    en: It lives in open pine woods on sand, above all around the Baltic Sea. Its caterpillars build no big nest, but huddle on the twigs and march to the ground in summer.
    fr: 'Elle vit dans les pinèdes claires sur sable, surtout autour de la Baltique. Ses chenilles ne font pas de gros nid : elles se serrent sur les rameaux et descendent en file en été.'
    es: 'Vive en pinares abiertos sobre arena, sobre todo en torno al Báltico. Sus orugas no hacen un gran nido: se apiñan en las ramas y bajan en fila en verano.'
    de: Er lebt in lichten Kiefernwäldern auf Sand, vor allem rund um die Ostsee. Die Raupen bauen kein großes Nest, sondern drängen sich an Zweigen und ziehen im Sommer zum Boden.
  mark:
    en: Dark cross lines edged with yellowish on grey wings
    fr: Lignes sombres bordées de jaunâtre sur des ailes grises
    es: Líneas oscuras de borde amarillento en alas grises
    de: Dunkle, gelblich gesäumte Querlinien auf grauen Flügeln
  look: furry grey moth with yellowish-edged dark cross lines and whitish hindwings
  larvaLook: grey-green hairy caterpillars with orange-ringed black back spots, in file on sandy ground

Thaumetopoea pityocampa:
  name:
    en: Pine Processionary
    fr: Processionnaire du pin
    es: Procesionaria del pino
    de: Pinien-Prozessionsspinner
  size: [31, 48]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [conifer-woods, towns]
  danger: dangerous
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may carry itchy hairs from its cocoon. Leave it alone, keep away from its caterpillars and their nests, and wash after contact.
    fr: Le papillon ne pique pas, mais il peut porter des poils urticants de son cocon. Laisse-le, reste loin des chenilles et de leurs nids, et lave-toi après un contact.
    es: La polilla no pica, pero puede llevar pelos urticantes de su capullo. Déjala, aléjate de sus orugas y sus nidos, y lávate si hubo contacto.
    de: Der Falter sticht nicht, kann aber Brennhaare aus dem Kokon tragen. Lass ihn in Ruhe, bleib von Raupen und Nestern weg und wasch dich nach Kontakt.
  behaviour:
    en: The caterpillars spend the winter in white silk nests high in pine trees and eat needles at night. Towards spring they march down nose to tail to bury themselves in the soil.
    fr: Les chenilles passent l'hiver dans des nids de soie blanche en haut des pins et mangent les aiguilles la nuit. Vers le printemps, elles descendent en file indienne pour s'enterrer.
    es: Las orugas pasan el invierno en bolsones de seda en lo alto de los pinos y comen agujas de noche. Hacia la primavera bajan en fila india para enterrarse.
    de: Die Raupen überwintern in weißen Nestern hoch in Kiefern und fressen nachts Nadeln. Zum Frühling hin ziehen sie im Gänsemarsch hinab und graben sich ein.
  mark:
    en: Dark-lined grey wings; white back wings with one dark spot
    fr: Ailes grises rayées ; l'arrière blanc à une tache sombre
    es: Alas grises con líneas; traseras blancas con una mancha oscura
    de: Grau mit dunklen Linien; Hinterflügel weiß mit dunklem Fleck
  look: furry grey moth with dark cross lines and white hindwings with a dark spot
  larvaLook: orange-backed grey hairy caterpillars in a single file, or white silk nest in pine

Thaumetopoea processionea:
  name:
    fr: Processionnaire du chêne
    es: Procesionaria del roble
  size: [25, 36]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods, towns]
  danger: dangerous
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may carry itchy hairs from its cocoon. Leave it alone, keep away from its caterpillars and their nests, and wash after contact.
    fr: Le papillon ne pique pas, mais il peut porter des poils urticants de son cocon. Laisse-le, reste loin des chenilles et de leurs nids, et lave-toi après un contact.
    es: La polilla no pica, pero puede llevar pelos urticantes de su capullo. Déjala, aléjate de sus orugas y sus nidos, y lávate si hubo contacto.
    de: Der Falter sticht nicht, kann aber Brennhaare aus dem Kokon tragen. Lass ihn in Ruhe, bleib von Raupen und Nestern weg und wasch dich nach Kontakt.
  behaviour:
    en: In late spring the caterpillars march along oak branches in long lines to feed. They rest in silk nests on the trunk. Even an old, empty nest stays full of stinging hairs for years.
    fr: À la fin du printemps, les chenilles défilent sur les branches des chênes pour aller manger. Elles se reposent dans des nids de soie sur le tronc. Même vide, un nid reste urticant pendant des années.
    es: A finales de la primavera, las orugas desfilan por las ramas de los robles para comer. Descansan en nidos de seda en el tronco. Incluso vacío, un nido sigue siendo urticante durante años.
    de: Im späten Frühling ziehen die Raupen in langen Reihen zum Fressen über Eichenäste. Sie ruhen in Nestern am Stamm. Selbst ein leeres Nest bleibt jahrelang voller Brennhaare.
  mark:
    en: Blurry dark bands on grey-brown wings, paler at the base
    fr: Bandes sombres floues sur ailes gris-brun à base plus claire
    es: Bandas oscuras borrosas en alas grisáceas de base más clara
    de: Unscharfe dunkle Binden auf Graubraun, am Ansatz heller
  look: small furry grey-brown moth with blurred dark cross bands
  larvaLook: grey dark-backed caterpillars with long white hairs, massed on an oak trunk

Thaumetopoea wilkinsoni:
  name:
    en: Eastern Pine Processionary
  size: [30, 45]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [conifer-woods]
  rarity: 2
  behaviour:
    en: It takes the pine processionary's place in Cyprus, Turkey and the Near East. Its caterpillars winter in silk nests on pines and march down in long lines in spring.
    fr: Elle remplace la processionnaire du pin à Chypre, en Turquie et au Proche-Orient. Ses chenilles hivernent dans des nids de soie sur les pins et descendent en longues files au printemps.
    es: Sustituye a la procesionaria del pino en Chipre, Turquía y Oriente Próximo. Sus orugas invernan en bolsones de seda en los pinos y bajan en largas filas en primavera.
    de: Auf Zypern, in der Türkei und im Nahen Osten ersetzt er den Pinien-Prozessionsspinner. Die Raupen überwintern in Nestern auf Kiefern und ziehen im Frühling in langen Reihen hinab.
  mark:
    en: Dark cross lines on furry pale grey, white back wings
    fr: Lignes sombres sur gris pâle velu, ailes arrière blanches
    es: Líneas oscuras sobre gris claro peludo, alas traseras blancas
    de: Dunkle Querlinien auf pelzigem Hellgrau, weiße Hinterflügel
  look: furry pale grey moth with dark cross lines and white hindwings
  larvaLook: dark caterpillars with orange back tufts and white side hairs, in file under pines

Trichiocercus:
  phrase:
    en: a long-tailed bombyx
    fr: une processionnaire australienne
    es: una procesionaria australiana
    de: ein australischer Prozessionsspinner
  size: [35, 48]
  colours: [white]
  regions: [australia]
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause a rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille peuvent irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga pueden irritar. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare der Raupe können reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but loose hairs from the female's body can make skin itch. Leave it alone, and wash after contact.
    fr: Le papillon ne pique pas, mais les poils que perd la femelle peuvent démanger. Laisse-le tranquille et lave-toi après un contact.
    es: La polilla no pica, pero los pelos que suelta la hembra pueden dar picor. Déjala tranquila y lávate si hubo contacto.
    de: Der Falter sticht nicht, doch lose Haare des Weibchens können jucken. Lass ihn in Ruhe und wasch dich nach Kontakt.
  larvaLook: hairy dark caterpillar with a hump near the tail, on gum leaves

Trichiocercus sparshalli:
  regions: [australia]
  look: fluffy pure white moth with a dark thorax patch and long tail tuft
