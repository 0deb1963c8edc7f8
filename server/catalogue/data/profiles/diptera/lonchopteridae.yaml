# Model-written. See docs/catalogue.md.
Lonchopteridae:
  name:
    en: Spear-winged flies
    fr: Lonchoptéridés
    es: Loncoptéridos
    de: Lanzenfliegen
  phrase:
    en: a spear-winged fly
    fr: un lonchoptère
    es: un loncoptérido
    de: eine Lanzenfliege
  size: [2, 4]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: With wings pointed like spear tips, they scurry through damp grass. The flat larvae feed among dead leaves. In the commonest kind nearly all are females, and they lay eggs without needing a male.
    fr: Avec leurs ailes en fer de lance, ces mouches trottent dans l'herbe humide. Leurs larves plates mangent parmi les feuilles mortes. Chez l'espèce la plus répandue, il n'y a presque que des femelles, qui pondent sans mâle.
    es: Con alas en punta de lanza, corretean por la hierba húmeda. Sus larvas planas comen entre la hojarasca. En la especie más extendida casi todas son hembras y ponen huevos sin necesitar un macho.
    de: Mit Flügeln wie Lanzenspitzen huschen sie durchs feuchte Gras. Die flachen Larven fressen im Laub. Bei der häufigsten Art gibt es fast nur Weibchen, die ohne Männchen Eier legen.
  look: tiny slender yellowish bristly fly with pointed spear-shaped wings

Lonchoptera bifurcata:
  look: tiny slender yellowish-brown bristly fly with pointed spear-shaped wings
