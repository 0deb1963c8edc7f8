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

Cerura:
  size: [55, 80]
  colours: [white, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: If teased, the caterpillar can squirt acid that stings the eyes. Keep your face away, and rinse with water if splashed.
    fr: Agacée, la chenille peut projeter un acide qui brûle les yeux. Éloigne ton visage et rince à l'eau en cas d'éclaboussure.
    es: Si la molestan, la oruga puede lanzar un ácido que irrita los ojos. Aparta la cara y enjuágate con agua si te salpica.
    de: Gereizt kann die Raupe Säure spritzen, die in den Augen brennt. Halte das Gesicht fern und spül Spritzer mit Wasser ab.
  adultDanger: harmless
  larvaLook: fat green caterpillar with dark saddle, red-ringed face and two whip tails

Cerura erminea:
  name:
    en: Lesser Puss Moth
    fr: Hermine
    de: Weißer Gabelschwanz
  look: large furry white moth with fine black zigzags and a black-topped abdomen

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
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Clostera albosigma:
  size: [28, 38]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: grey-brown moth with chocolate wingtips bordered by a white S, tail raised

Clostera anachoreta:
  look: grey moth with a dark wingtip patch crossed by a white line and black spots

Clostera anastomosis:
  look: purplish-brown moth with thin pale lines, a dark thorax crest and raised tail

Clostera apicalis:
  size: [28, 33]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: grey-brown moth with crossing pale lines, rusty patch and raised tail

Clostera curtula:
  name:
    fr: Courtaud
    de: Erpelschwanz-Raufußspinner
  look: pale grey-buff moth with sharply defined chocolate wingtips and a raised tail tuft

Clostera inclusa:
  look: tan-grey moth with crisscrossing pale lines, an orange wingtip patch and dark crest

Clostera pigra:
  look: small dark grey-brown moth with pale lines and a diffuse rusty wingtip patch

Clostera strigosa:
  look: streaky grey-brown moth with a short white wingtip mark and dark thorax stripe

Dasylophia anguina:
  look: streaked grey and tan moth with black spots near the rear wing corner

Dasylophia thyatiroides:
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
  danger: mild
  adultDanger: harmless
  look: rolled tan moth with thin cross lines and a dark rusty thorax
  larvaLook: black caterpillars with long white hairs, clustered and arching both ends

Datana major:
  look: tawny moth with thin brown crosslines, a dark spot and furry rust-brown head

Datana ministra:
  name:
    fr: Chenille à col jaune
  size: [40, 53]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: rolled reddish tan moth with scalloped edges, thin lines and rusty thorax
  larvaLook: black and yellow striped caterpillars with orange neck, arching both ends

Datana perspicua:
  look: yellow-tan moth with brown crosslines, a bold brown spot and ochre head patch

Destolmia lineata:
  size: [40, 55]
  colours: [grey, brown]
  regions: [australia]
  danger: mild
  adultDanger: harmless
  look: furry grey moth with fine dark lines and a crested thorax

Drymonia:
  size: [32, 42]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]

Drymonia dodonaea:
  look: furry grey-brown moth with a broad whitish band and no dark crescent

Drymonia obliterata:
  look: grey-brown moth with toothed double lines and a pale central patch

Drymonia querna:
  look: dark grey-brown moth with a white crescent, white leading-edge patch and white hindwings

Drymonia ruficornis:
  look: furry grey-brown moth with a white central band holding a black crescent

Ellida caniplaga:
  size: [34, 44]
  colours: [grey]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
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
  look: shaggy moth with silvery-dusted dark wings edged by rows of orange-cream spots

Epicoma melanospila:
  look: fluffy white moth with a black central spot, dark band and golden-spotted edges

Epicoma melanosticta:
  look: shaggy silvery-white moth with a black spot, dark diagonal band and orange edge spots

Furcula:
  size: [30, 46]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  larvaLook: green caterpillar with a brown saddle and two long tails

Furcula bicuspis:
  look: furry white moth with a pinched charcoal band edged in orange

Furcula bifida:
  name:
    fr: Petite Queue fourchue
    de: Kleiner Gabelschwanz
  look: furry greyish-white moth with a broad grey band edged in black and orange

Furcula borealis:
  size: [31, 42]
  colours: [white, grey, black]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: white moth with dark grey orange-flecked band and black dots
  larvaLook: green caterpillar with brown saddle and two long tails

Furcula cinerea:
  look: furry ash-grey moth with a faint darker band and black dots along the edge

Furcula furcula:
  name:
    fr: Harpye fourchue
    de: Buchen-Gabelschwanz
  look: small furry pale grey moth with an orange-edged grey band and scalloped lines

Furcula modesta:
  look: furry whitish moth with a dark grey band and dark patch near the tip

Furcula occidentalis:
  look: furry pale grey moth with a yellow-edged dark band and black marginal dots

Furcula scolopendrina:
  look: furry white moth with an hourglass-shaped dark band and fine zigzag lines

Gluphisia:
  size: [25, 42]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless

Gluphisia avimacula:
  look: stout furry grey moth with black lines and a small ochre V-shaped spot

Gluphisia crenata:
  look: small furry dusky grey moth with wavy dark lines and a brownish middle band

Gluphisia lintneri:
  look: stout very furry grey moth with an orange-tinged middle band

Gluphisia septentrionis:
  size: [25, 33]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Males of this grey moth drink from puddles to collect salt. They gulp hundreds of times their own weight and squirt the water out behind. The caterpillar eats poplar.
    fr: Les mâles boivent dans les flaques pour y trouver du sel. Ils avalent des centaines de fois leur poids et rejettent l'eau en jets. La chenille mange le peuplier.
    es: Los machos beben en los charcos para conseguir sal. Tragan cientos de veces su peso y expulsan el agua a chorros. La oruga come álamo.
    de: Die Männchen trinken an Pfützen, um Salz zu sammeln. Sie schlucken das Hundertfache ihres Gewichts und spritzen das Wasser hinten hinaus. Die Raupe frisst Pappel.
  look: small furry grey moth with dark lines and a yellowish middle band

Gluphisia severa:
  look: stout furry dark grey moth with wavy black lines and small yellowish patches

Harpyia milhauseri:
  name:
    fr: Dragon
    de: Pergament-Zahnspinner
  look: pale grey moth with blackish patches along the inner edge and a tawny streak

Heterocampa:
  size: [32, 62]
  colours: [grey]
  regions: [eastern-north-america]

Heterocampa astarte:
  look: furry mossy green and grey moth with curved black lines and pale wingtip patches

Heterocampa biundata:
  size: [38, 56]
  colours: [green, grey]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: olive-green moth with doubled wavy rusty lines

Heterocampa guttivitta:
  name:
    fr: Hétérocampe de l'érable
  size: [32, 45]
  colours: [grey, green]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: mottled grey-olive moth with faint lines and a row of dark dots

Heterocampa obliqua:
  look: furry grey-brown moth with curved black marks and a slanting white wingtip patch

Heterocampa umbrata:
  size: [42, 62]
  colours: [grey, green]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: mossy grey-green moth with black arcs and a whitish patch near the tip

Hyparpax aurora:
  look: furry yellow moth with pink lines and broad rosy-pink borders

Leucodonta bicoloria:
  look: pure white moth with an orange Y-shaped mark edged with black

Litodonta hydromeli:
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
  danger: caution
  adultDanger: harmless
  look: grey moth with two doubled scalloped lines and a thin dark crescent

Lochmaeus manteo:
  name:
    en: Variable Oakleaf Caterpillar Moth
  look: ash-grey moth with scalloped double lines and a small pale-ringed central spot

Macrurocampa marthesia:
  size: [38, 55]
  colours: [grey, white]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: pale mottled grey moth with a dark greenish grey wing base

Misogada unicolor:
  look: plain pale greenish-grey to tan moth with faint dotted lines

Nadata gibbosa:
  size: [38, 59]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: This golden moth has a pointed furry crest. Its green caterpillar eats oak leaves. When alarmed, it curls up and shows yellow jaws that look like staring eyes.
    fr: Ce papillon doré porte une crête de fourrure. Sa chenille verte mange le chêne. Inquiète, elle s'enroule et montre des mâchoires jaunes qui ressemblent à des yeux.
    es: Esta polilla dorada lleva una cresta peluda. Su oruga verde come roble. Si se alarma, se enrosca y enseña unas mandíbulas amarillas que parecen ojos.
    de: Dieser goldene Falter trägt einen spitzen Pelzschopf. Seine grüne Raupe frisst Eichenlaub. Bei Gefahr rollt sie sich ein und zeigt gelbe Kiefer, die wie Augen wirken.
  look: yellow-orange moth with a pointed thorax crest and two small white dots
  larvaLook: stout pale green caterpillar with big head, yellow jaws and faint side stripe

Neola semiaurata:
  look: dark grey-brown mottled moth with golden-orange hindwings

Nerice bidentata:
  size: [30, 40]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: moth with brown front half and grey rear half meeting in two teeth

Notodonta:
  size: [35, 55]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Notodonta dromedarius:
  name:
    fr: Chameau
    de: Dromedar-Zahnspinner
  look: dark purplish-grey moth with rusty and yellow patches and a tuft on its back

Notodonta scitipennis:
  look: furry grey moth with rusty streaks, a yellowish base and a back tuft

Notodonta torva:
  look: furry dark yellowish-grey moth with wavy lines and a pale-ringed central mark

Notodonta tritophus:
  look: dark grey and ochre moth with a pale-ringed spot and a back tuft

Notodonta ziczac:
  name:
    fr: Bois-veiné
    de: Zickzack-Zahnspinner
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
  look: shaggy brown moth with white spot or streaks and an orange banded white-tipped abdomen
  larvaLook: very hairy grey-brown caterpillars in a long head-to-tail line

Paraeschra georgica:
  size: [40, 50]
  colours: [grey]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: grey moth with fine black streaks, jagged pale lines and a back tuft

Peridea:
  size: [35, 68]
  colours: [grey]
  regions: [eastern-north-america, europe]

Peridea anceps:
  name:
    fr: Timide
    de: Eichen-Zahnspinner
  look: large furry olive-grey moth with yellowish mottling and hindwings protruding at rest

Peridea angulosa:
  size: [35, 55]
  colours: [grey]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: furry grey moth with orange-edged zigzag lines and a black back tuft

Peridea basitriens:
  size: [35, 50]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: grey moth with a brown oval outlined at each wing base

Peridea ferruginea:
  size: [42, 55]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: furry grey and rusty brown moth with pale patches and a back tuft

Phalera bucephala:
  name:
    fr: Bucéphale
    es: Pájaro luna
  size: [45, 65]
  colours: [grey, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This moth looks exactly like a snapped birch twig, with pale wood at both ends. Its yellow and black caterpillars feed in crowds and strip one branch at a time.
    fr: Ce papillon imite à la perfection une brindille de bouleau cassée, claire aux deux bouts. Ses chenilles jaune et noir mangent en troupe, une branche après l'autre.
    es: Parece exactamente una ramita de abedul partida, clara por los dos extremos. Sus orugas amarillas y negras comen en grupo y pelan rama tras rama.
    de: Dieser Falter sieht genau aus wie ein abgebrochener Birkenzweig mit hellen Enden. Seine gelb-schwarzen Raupen fressen in Scharen einen Ast nach dem anderen kahl.
  look: silver-grey rolled moth with buff head and wingtips, like a broken birch twig
  larvaLook: yellow and black chequered softly hairy caterpillars in clusters

Phalera flavescens:
  look: cream moth with a round grey shoulder spot and a row of dark outer blotches

Pheosia:
  size: [42, 62]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless

Pheosia gnoma:
  name:
    fr: Faïence
    de: Birken-Zahnspinner
  look: white and dark brown moth with a bold white wedge at the rear corner

Pheosia rimosa:
  size: [43, 62]
  colours: [white, black, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: long whitish moth with dark brown and black wing edges

Pheosia tremula:
  name:
    fr: Porcelaine
    de: Pappel-Zahnspinner
  look: long whitish and brown moth with thin white streaks at the rear corner

Pheosidea elegans:
  size: [45, 60]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: long smooth silver-grey moth with rusty wing bases and a dark tuft

Phryganidia californica:
  size: [25, 35]
  colours: [brown, grey]
  regions: [western-north-america]
  danger: harmless
  look: plain translucent tan moth with darker veins and feathery antennae
  larvaLook: smooth black and yellow striped caterpillar with a large round brown head

Pterostoma palpina:
  name:
    fr: Museau
    de: Palpen-Zahnspinner
  look: straw moth like a wood chip, with long snout, toothed back and forked tail

Ptilodon capucina:
  name:
    fr: Crête-de-coq
    de: Kamel-Zahnspinner
  look: reddish-brown moth with a cream crest, scalloped wings and dark back tuft

Ptilodon cucullina:
  look: brown moth with a cream crest and a whitish-grey patch on the outer wing

Ptilophora plumigera:
  look: furry thinly scaled tawny moth with pale lines and huge feathery antennae

Schizura badia:
  look: grey and chestnut moth with a blackish thorax and dark central smudge

Schizura concinna:
  name:
    en: Red-humped Caterpillar Moth
    fr: Chenille à bosse rouge
  size: [30, 35]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: tan moth with grey front edge, maroon inner edge and a black dot
  larvaLook: yellow, black and white striped caterpillar with red head and red hump

Schizura ipomaeae:
  size: [36, 47]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: rolled grey-brown twig-like moth with fine streaks and a small crescent

Schizura unicornis:
  name:
    fr: Chenille licorne
  size: [24, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its caterpillar has a horn on its back, like a unicorn. It sits in the gap it has eaten in a leaf and passes for the ragged brown edge.
    fr: Sa chenille porte une corne sur le dos, comme une licorne. Elle s'installe dans le trou qu'elle a grignoté et passe pour le bord bruni de la feuille.
    es: Su oruga tiene un cuerno en el lomo, como un unicornio. Se coloca en el hueco que ha comido y pasa por el borde seco de la hoja.
    de: Seine Raupe trägt ein Horn auf dem Rücken wie ein Einhorn. Sie setzt sich in die selbst gefressene Lücke und spielt den braunen Blattrand.
  look: rolled twig-like grey moth with greenish, rusty and black marks
  larvaLook: brown caterpillar with a green collar section and a horn on its back

Spatalia argentina:
  name:
    fr: Argentine
    de: Silberfleck-Zahnspinner
  look: olive-brown and orange moth with bright silver triangular spots and back tufts

Stauropus fagi:
  name:
    fr: Bombyx du hêtre
    es: Guerrero del haya
    de: Buchen-Zahnspinner
  size: [45, 65]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  danger: mild
  adultDanger: harmless
  look: furry grey-brown moth with hindwings jutting out from under the forewings
  larvaLook: brown lobster-like caterpillar with very long front legs and swollen raised tail

Symmerista albifrons:
  look: grey moth with a pale head and toothed white stripe along the leading edge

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
  larvaLook: grey caterpillars with yellowish and white hair tufts, heaped together on low plants

Thaumetopoea pinivora:
  name:
    en: Northern Pine Processionary
    de: Kiefern-Prozessionsspinner
  size: [27, 38]
  colours: [grey]
  regions: [europe]
  habitats: [conifer-woods, coasts]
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
  look: furry grey moth with dark cross lines and white hindwings with a dark spot
  larvaLook: orange-backed grey hairy caterpillars in a single file, or white silk nest in pine

Thaumetopoea processionea:
  name:
    fr: Processionnaire du chêne
    es: Procesionaria del roble
  size: [25, 36]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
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
  look: small furry grey-brown moth with blurred dark cross bands
  larvaLook: grey dark-backed caterpillars with long white hairs, massed on an oak trunk

Thaumetopoea wilkinsoni:
  name:
    en: Eastern Pine Processionary
  size: [30, 45]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [conifer-woods]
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
  look: fluffy pure white moth with a dark thorax patch and long tail tuft
