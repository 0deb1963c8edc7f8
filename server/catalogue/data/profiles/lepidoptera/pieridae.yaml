# Model-written. See docs/catalogue.md.
Pieridae:
  name:
    en: Whites and Yellows
    fr: Piérides
    es: Piéridos
    de: Weißlinge
  phrase:
    en: a white or yellow butterfly
    fr: une piéride
    es: una mariposa blanca o amarilla
    de: ein Weißling
  size: [20, 100]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Most of these butterflies are white, yellow or orange, and they love sunshine and flowers. Crowds of them sometimes drink together at the edge of a puddle. Their wings often carry patterns in ultraviolet, a colour that they can see and we cannot.
    fr: La plupart de ces papillons sont blancs, jaunes ou orange, et ils aiment le soleil et les fleurs. Ils boivent parfois en foule au bord d'une flaque. Leurs ailes portent souvent des dessins ultraviolets, une couleur qu'ils voient et nous non.
    es: Casi todas estas mariposas son blancas, amarillas o anaranjadas, y les encantan el sol y las flores. A veces beben en multitud a la orilla de un charco. Sus alas suelen llevar dibujos ultravioletas, un color que ellas ven y nosotros no.
    de: Die meisten dieser Falter sind weiß, gelb oder orange und lieben Sonne und Blüten. Manchmal trinken sie in Scharen am Rand einer Pfütze. Ihre Flügel tragen oft Muster in Ultraviolett, einer Farbe, die sie sehen können und wir nicht.
  look: white, yellow or orange butterfly with rounded wings and dark tips or borders
  larvaLook: slender velvety green caterpillar with a pale side stripe and no spines
