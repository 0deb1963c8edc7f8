# Model-written. See docs/catalogue.md.
Phylloxeridae:
  name:
    en: Phylloxerans
    fr: Phylloxéras
    es: Filoxeras
    de: Zwergläuse
  phrase:
    en: a phylloxeran
    fr: un phylloxéra
    es: una filoxera
    de: eine Zwerglaus
  size: [0.5, 1.5]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards]
  danger: harmless
  behaviour:
    en: These tiny cousins of aphids make vines and hickory trees grow hollow bumps called galls. Each gall is both a house and a larder for a whole family.
    fr: Ces minuscules cousins des pucerons font pousser sur la vigne et les caryers des bosses creuses, les galles. Chacune sert de maison et de garde-manger à toute une famille.
    es: Estas primas diminutas de los pulgones hacen crecer bultos huecos, llamados agallas, en vides y nogales americanos. Cada agalla es casa y despensa de toda una familia.
    de: Diese winzigen Verwandten der Blattläuse lassen an Reben und Hickorybäumen hohle Beulen wachsen, die Gallen. Jede ist Haus und Speisekammer für eine ganze Familie.
  look: round or warty galls on grape or hickory leaves

Daktulosphaira vitifoliae:
  name:
    fr: Phylloxéra de la vigne
    es: Filoxera de la vid
    de: Reblaus
  size: [0.7, 1.4]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards]
  danger: harmless
  behaviour:
    en: You will see its bumpy galls on vine leaves long before you see the insect. It also sucks the roots, and once destroyed most of France's vineyards. Growers saved their vines by joining them to American roots.
    fr: Tu verras ses galles sur les feuilles de vigne bien avant de voir l'insecte. Il suce aussi les racines et a jadis détruit la plupart des vignobles français. On a sauvé la vigne en la greffant sur des racines américaines.
    es: Verás sus agallas en las hojas de la vid mucho antes que al insecto. También chupa las raíces, y llegó a destruir casi todos los viñedos de Francia. Las vides se salvaron injertándolas en raíces americanas.
    de: Ihre Gallen an Weinblättern siehst du lange vor dem Tier. Sie saugt auch an den Wurzeln und zerstörte einst die meisten Weinberge Frankreichs. Die Winzer retteten ihre Reben, indem sie sie auf amerikanische Wurzeln setzten.
  mark:
    en: Warty bumps under a grape leaf
    fr: Des verrues sous une feuille de vigne
    es: Verrugas bajo una hoja de vid
    de: Warzige Beulen unter einem Weinblatt
  look: warty green or reddish galls covering the underside of a grape leaf

Phylloxera:
  size: [0.5, 1.5]
  regions: [eastern-north-america]

Phylloxera caryaefallax:
  regions: [eastern-north-america]

Phylloxera caryaeglobuli:
  regions: [eastern-north-america]

Phylloxera caryaemagna:
  regions: [eastern-north-america]

Phylloxera caryaesemen:
  regions: [eastern-north-america]

Phylloxera spinosa:
  regions: [eastern-north-america]
