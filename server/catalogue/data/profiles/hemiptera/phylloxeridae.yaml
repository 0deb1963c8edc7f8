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
  danger: harmless
  behaviour:
    en: These tiny cousins of aphids make vines and hickory trees grow hollow bumps called galls. Each gall is both a house and a larder for a whole family.
    fr: Ces minuscules cousins des pucerons font pousser sur la vigne et les caryers des bosses creuses, les galles. Chacune sert de maison et de garde-manger à toute une famille.
    es: Estas primas diminutas de los pulgones hacen crecer bultos huecos, llamados agallas, en vides y nogales americanos. Cada agalla es casa y despensa de toda una familia.
    de: Diese winzigen Verwandten der Blattläuse lassen an Reben und Hickorybäumen hohle Beulen wachsen, die Gallen. Jede ist Haus und Speisekammer für eine ganze Familie.
  look: round or warty galls on grape or hickory leaves
