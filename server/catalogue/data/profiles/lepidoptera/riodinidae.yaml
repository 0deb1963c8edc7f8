# Model-written. See docs/catalogue.md.
Riodinidae:
  name:
    en: Metalmarks
    fr: Riodinidés
    es: Riodínidos
    de: Würfelfalter
  phrase:
    en: a metalmark butterfly
    fr: un papillon riodinidé
    es: una mariposa riodínida
    de: ein Würfelfalter
  size: [15, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, southern-asia]
  habitats: [tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: Many metalmarks have shiny flecks on their wings, like drops of silver paint. They make short, quick flights and sip from flowers or damp ground. Most live in warm countries, where they often rest flat on the underside of a leaf.
    fr: Beaucoup de ces papillons ont des paillettes sur les ailes, comme des gouttes de peinture argentée. Ils font de petits vols rapides et boivent sur les fleurs ou le sol humide. La plupart vivent dans les pays chauds, où ils se posent souvent à plat sous une feuille.
    es: Muchas de estas mariposas tienen motas brillantes en las alas, como gotas de pintura plateada. Hacen vuelos cortos y rápidos y beben de las flores o del suelo húmedo. La mayoría vive en países cálidos, donde suelen posarse extendidas debajo de una hoja.
    de: Viele Würfelfalter haben glänzende Tupfen auf den Flügeln, wie Tropfen aus Silberfarbe. Sie fliegen kurz und schnell und saugen an Blüten oder feuchtem Boden. Die meisten leben in warmen Ländern und ruhen dort oft flach unter einem Blatt.
  look: small butterfly with long antennae and metallic flecks or bright bands, resting with wings spread

Abisara:
  size: [38, 60]
  colours: [brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia]
  habitats: [tropical-forests]

Abisara bifasciata:
  regions: [southern-asia]
  look: plum-brown butterfly with two pale bands, green eyes and black spots on angled hindwings

Abisara echerius:
  colours: [brown, purple, red]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  look: plum-brown green-eyed butterfly with angled hindwings and small black spots, perching half open

Abisara fylla:
  regions: [southern-asia]
  look: dark brown butterfly with a cream-yellow forewing band and small hindwing eyespots

Abisara neophron:
  regions: [southern-asia]
  look: brown butterfly with a white forewing band and white-tipped tails

Abisara savitri:
  regions: [southern-asia]
  look: tawny-brown butterfly with two pale forewing stripes and long white tails

Amarynthis meneria:
  regions: [south-america]

Anteros carausius:
  regions: [central-america]

Apodemia:
  size: [18, 36]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, deserts]

Apodemia mejicanus:
  regions: [western-north-america, central-america]
  look: small orange and dark brown butterfly chequered with black-edged white spots

Apodemia mormo:
  regions: [western-north-america, central-america]
  look: small dark butterfly with white square spots, rusty forewing patches and green eyes

Apodemia nais:
  regions: [western-north-america, central-america]
  look: small coppery-orange butterfly with black spots and chequered fringes

Apodemia palmerii:
  regions: [western-north-america, central-america]
  look: tiny grey-brown butterfly with white spots and copper-orange margins

Apodemia virgulti:
  colours: [orange, black, white]
  regions: [western-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: Orange, black and spangled with white, this small butterfly basks on dry hillsides in California and Mexico. It rarely strays far from wild buckwheat, which feeds both adults and caterpillars. Look closely and you will see its green eyes.
    fr: Orange, noir et pailleté de blanc, ce petit papillon se chauffe sur les collines sèches de Californie et du Mexique. Il s'éloigne peu du sarrasin sauvage, qui nourrit adultes et chenilles. De près, tu verras ses yeux verts.
    es: Naranja, negra y salpicada de blanco, esta mariposita toma el sol en laderas secas de California y México. Se aleja poco del alforfón silvestre, que alimenta a adultos y orugas. De cerca verás sus ojos verdes.
    de: Orange, schwarz und weiß getupft sonnt sich dieser kleine Falter an trockenen Hängen in Kalifornien und Mexiko. Er bleibt beim wilden Buchweizen, der Falter und Raupen ernährt. Aus der Nähe siehst du seine grünen Augen.
  look: small orange and dark brown butterfly with many white spots and green eyes

Apodemia walkeri:
  regions: [central-america]
  look: tiny pale grey-brown butterfly with fine dark marks and whitish undersides

Apodemia zela:
  regions: [western-north-america, central-america]

Aricoris signata:
  regions: [south-america]

Baeotis zonata:
  regions: [central-america, south-america]

Calephelis:
  size: [14, 30]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, meadows]

Calephelis arizonensis:
  regions: [western-north-america, central-america]
  look: small reddish-brown butterfly with two silver lines and rows of dark dashes

Calephelis borealis:
  regions: [eastern-north-america]
  look: small dark chestnut butterfly with a dusky middle band and two silver lines

Calephelis muticum:
  regions: [eastern-north-america]
  look: small bright red-brown butterfly with rows of black dots and two metallic lines

Calephelis nemesis:
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, streams]
  danger: harmless
  look: small flat-winged brown butterfly with a darker middle band and two thin metallic lines
  forms:
    upperside: small flat-winged brown butterfly with a darker band and two thin metallic lines
    underside: small orange butterfly with rows of fine black dashes and silvery dots

Calephelis perditalis:
  regions: [eastern-north-america, central-america]
  look: tiny round-winged brown butterfly with thin silver lines and an orange underside

Calephelis virginiensis:
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [conifer-woods, meadows]
  danger: harmless
  look: tiny flat-winged rusty-orange butterfly with dark dashes and two silver lines

Calephelis wrighti:
  regions: [western-north-america, central-america]
  look: small smooth reddish-grey butterfly with silver lines and white-chequered fringes

Caria ino:
  colours: [brown, orange, red]
  regions: [eastern-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  look: small dark brown butterfly with reddish borders, metallic flecks and an orange underside

Chalodeta theodora:
  regions: [south-america]

Charis cadytis:
  regions: [south-america]

Detritivora barnesi:
  regions: [central-america]

Dodona:
  size: [30, 48]
  colours: [brown, orange]
  regions: [northern-asia, southern-asia]
  habitats: [woods, mountains]

Dodona durga:
  regions: [southern-asia]
  look: small dark brown butterfly with ochre-orange spots and lobed hindwings

Dodona egeon:
  regions: [southern-asia]
  look: orange and black tailed butterfly with silver-white stripes on chestnut undersides

Emesis:
  size: [26, 42]
  colours: [brown, orange]
  regions: [eastern-north-america, central-america, south-america]

Emesis emesia:
  colours: [brown, orange]
  regions: [central-america]
  habitats: [tropical-forests, scrub]
  danger: harmless
  look: small tawny flat-winged butterfly with curved, hooked forewings and a pale front patch

Emesis russula:
  regions: [south-america]

Emesis tenedia:
  regions: [central-america, south-america]
  look: small brown or ochre butterfly with fine dark dashes and slightly hooked forewings

Eurybia lycisca:
  regions: [central-america, south-america]
  look: dark butterfly with an orange-ringed forewing eyespot and brilliant blue hindwings

Hades noctula:
  regions: [central-america, south-america]

Hamearis lucina:
  name:
    es: Perico
  colours: [brown, orange, white]
  regions: [europe]
  habitats: [dry-grassland, woods]
  danger: harmless
  look: small dark butterfly chequered orange, with two rows of white spots under the hindwing

Helicopis cupido:
  regions: [south-america]
  look: cream and orange butterfly with many thin tails and metallic silver hindwing spots

Juditha caucana:
  regions: [central-america, south-america]

Lasaia:
  size: [22, 32]
  colours: [blue]
  regions: [eastern-north-america, central-america, south-america]

Lasaia agesilas:
  regions: [central-america, south-america]
  look: small glittering turquoise-blue butterfly with short black dashes

Lasaia sula:
  regions: [eastern-north-america, central-america]
  look: small metallic blue-green butterfly with fine black marks and chequered fringes

Lemonias zygia:
  regions: [south-america]

Melanis:
  size: [32, 48]
  colours: [black]
  regions: [eastern-north-america, central-america, south-america]

Melanis acroleuca:
  regions: [central-america]

Melanis aegates:
  regions: [south-america]

Melanis cephise:
  size: [36, 46]
  colours: [black, white, red]
  regions: [central-america]
  habitats: [tropical-forests]
  danger: harmless
  look: black butterfly with whitish rays on the outer wings and red dots at the base

Melanis electron:
  regions: [central-america, south-america]

Melanis pixe:
  colours: [black, red, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [tropical-forests, gardens]
  danger: harmless
  look: black butterfly with yellow-orange tips, red basal dots and red spots along the hindwing

Mesosemia:
  size: [28, 42]
  regions: [central-america, south-america]

Mesosemia lamachus:
  regions: [central-america, south-america]
  look: small purple-washed brown butterfly with dark lines and a central forewing eyespot

Mesosemia mevania:
  regions: [south-america]

Necyria bellona:
  regions: [south-america]
  look: black butterfly with iridescent blue rays and a red band

Notheme erota:
  regions: [central-america, south-america]

Parcella amarynthina:
  regions: [central-america, south-america]

Rhetus:
  size: [32, 45]
  colours: [blue, black]
  regions: [central-america, south-america]

Rhetus arcius:
  colours: [black, blue, red]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  look: black butterfly with two white stripes, red spots and very long shining blue tails

Rhetus dysonii:
  regions: [central-america, south-america]

Rhetus periander:
  regions: [central-america, south-america]
  look: brilliant blue and black butterfly with short broad tails and red hindwing spots

Riodina:
  size: [28, 40]
  colours: [black, orange]
  regions: [south-america]

Riodina lycisca:
  regions: [south-america]

Riodina lysippoides:
  regions: [south-america]

Riodina lysippus:
  regions: [south-america]
  look: small black butterfly with a narrow orange diagonal band and angled hindwings

Stalachtis phlegia:
  regions: [south-america]
  look: orange and black butterfly dotted all over with white spots

Synargis mycone:
  regions: [central-america, south-america]

Taxila haquinus:
  regions: [southern-asia]
  look: small dark butterfly with red-brown undersides marked with black and silvery-blue spots

Thisbe lycorias:
  regions: [central-america, south-america]
  look: tailed black butterfly with white bands, white spots and red marks

Zemeros flegyas:
  colours: [brown, red, white]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  look: small reddish-brown butterfly sprinkled with tiny black-edged white dots
