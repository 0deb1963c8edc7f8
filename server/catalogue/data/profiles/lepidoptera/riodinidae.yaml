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
  regions: [southern-asia]

Abisara echerius:
  colours: [brown, purple, red]
  regions: [southern-asia]
  danger: harmless
  look: plum-brown green-eyed butterfly with angled hindwings and small black spots, perching half open

Apodemia:
  size: [18, 36]
  regions: [western-north-america, eastern-north-america, central-america]

Apodemia virgulti:
  colours: [orange, black, white]
  regions: [western-north-america, central-america]
  danger: harmless
  behaviour:
    en: Orange, black and spangled with white, this small butterfly basks on dry hillsides in California and Mexico. It rarely strays far from wild buckwheat, which feeds both adults and caterpillars. Look closely and you will see its green eyes.
    fr: Orange, noir et pailleté de blanc, ce petit papillon se chauffe sur les collines sèches de Californie et du Mexique. Il s'éloigne peu du sarrasin sauvage, qui nourrit adultes et chenilles. De près, tu verras ses yeux verts.
    es: Naranja, negra y salpicada de blanco, esta mariposita toma el sol en laderas secas de California y México. Se aleja poco del alforfón silvestre, que alimenta a adultos y orugas. De cerca verás sus ojos verdes.
    de: Orange, schwarz und weiß getupft sonnt sich dieser kleine Falter an trockenen Hängen in Kalifornien und Mexiko. Er bleibt beim wilden Buchweizen, der Falter und Raupen ernährt. Aus der Nähe siehst du seine grünen Augen.
  look: small orange and dark brown butterfly with many white spots and green eyes

Calephelis:
  size: [14, 30]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]

Calephelis nemesis:
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: small flat-winged brown butterfly with a darker middle band and two thin metallic lines

Calephelis virginiensis:
  colours: [orange, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: tiny flat-winged rusty-orange butterfly with dark dashes and two silver lines

Caria ino:
  colours: [brown, orange, red]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: small dark brown butterfly with reddish borders, metallic flecks and an orange underside

Dodona:
  size: [30, 48]
  colours: [brown, orange]
  regions: [southern-asia]

Emesis:
  size: [26, 42]
  colours: [brown, orange]
  regions: [eastern-north-america, central-america, south-america]

Emesis emesia:
  colours: [brown, orange]
  regions: [central-america]
  danger: harmless
  look: small tawny flat-winged butterfly with curved, hooked forewings and a pale front patch

Hamearis lucina:
  name:
    es: Perico
  colours: [brown, orange, white]
  regions: [europe]
  danger: harmless
  look: small dark butterfly chequered orange, with two rows of white spots under the hindwing

Lasaia:
  size: [22, 32]
  colours: [blue]
  regions: [eastern-north-america, central-america, south-america]

Melanis:
  size: [32, 48]
  colours: [black]
  regions: [eastern-north-america, central-america, south-america]

Melanis cephise:
  size: [36, 46]
  colours: [black, white, red]
  regions: [central-america]
  danger: harmless
  look: black butterfly with whitish rays on the outer wings and red dots at the base

Melanis pixe:
  colours: [black, red, yellow]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: black butterfly with yellow-orange tips, red basal dots and red spots along the hindwing

Mesosemia:
  size: [28, 42]
  regions: [central-america, south-america]

Rhetus:
  size: [32, 45]
  colours: [blue, black]
  regions: [central-america, south-america]

Rhetus arcius:
  colours: [black, blue, red]
  regions: [central-america, south-america]
  danger: harmless
  look: black butterfly with two white stripes, red spots and very long shining blue tails

Riodina:
  size: [28, 40]
  colours: [black, orange]
  regions: [south-america]

Zemeros flegyas:
  colours: [brown, red, white]
  regions: [southern-asia]
  danger: harmless
  look: small reddish-brown butterfly sprinkled with tiny black-edged white dots
