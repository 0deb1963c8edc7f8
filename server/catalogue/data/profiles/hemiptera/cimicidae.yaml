# Model-written. See docs/catalogue.md.
Cimicidae:
  name:
    en: Bed bugs
    fr: Punaises de lit
    es: Chinches de cama
    de: Plattwanzen
  phrase:
    en: a bed bug
    fr: une punaise de lit
    es: una chinche de cama
    de: eine Bettwanze
  size: [4, 7]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, on-animals]
  danger: caution
  dangerNote:
    en: Its bites leave itchy bumps, but are not known to spread disease. Wash them and tell an adult, because more bugs may be hiding nearby.
    fr: Ses piqûres font des boutons qui grattent, sans transmettre de maladie connue. Lave-les et préviens un adulte, car d'autres punaises se cachent peut-être.
    es: Sus picaduras dejan ronchas que pican, pero no se sabe que transmitan enfermedades. Lávalas y avisa a un adulto, porque puede haber más chinches escondidas.
    de: Ihre Stiche jucken, übertragen aber nach heutigem Wissen keine Krankheiten. Wasch sie und sag es einem Erwachsenen, denn es können noch mehr Wanzen da sein.
  behaviour:
    en: Bed bugs hide in cracks by day and come out at night to drink blood. They can neither fly nor jump, so they travel by hitching a lift.
    fr: Les punaises de lit se cachent dans les fentes le jour et sortent la nuit pour boire du sang. Incapables de voler ou de sauter, elles voyagent en passagères clandestines.
    es: Las chinches de cama se esconden en grietas de día y salen de noche a beber sangre. No vuelan ni saltan, así que viajan de polizones.
    de: Plattwanzen verstecken sich tagsüber in Ritzen und saugen nachts Blut. Sie können weder fliegen noch springen und reisen darum als blinde Passagiere.
  look: flat oval wingless reddish-brown bug with a banded abdomen

Cimex hemipterus:
  name:
    en: Tropical Bed Bug
    fr: Punaise de lit tropicale
    es: Chinche de cama tropical
    de: Tropische Bettwanze
  size: [5, 7]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  rarity: 2
  behaviour:
    en: In hot countries it takes the place of the common bed bug, hiding in mattresses and mosquito nets. The shield behind its head is narrower than its cousin's.
    fr: Dans les pays chauds, elle remplace la punaise de lit commune et se cache dans les matelas et les moustiquaires. Le bouclier derrière sa tête est plus étroit que chez sa cousine.
    es: En los países cálidos sustituye a la chinche de cama común y se oculta en colchones y mosquiteros. El escudo tras su cabeza es más estrecho que el de su prima.
    de: In heißen Ländern ersetzt sie die Gemeine Bettwanze und versteckt sich in Matratzen und Moskitonetzen. Ihr Halsschild ist schmaler als bei ihrer Verwandten.
  look: small flat oval wingless red-brown bug with a banded abdomen, on bedding

Cimex lectularius:
  name:
    fr: Punaise de lit
    es: Chinche de cama
    de: Bettwanze
  size: [4, 7]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  danger: caution
  behaviour:
    en: By day it hides in mattress seams and bed frames, and by night it drinks blood. It can wait months between meals. It travels in luggage, so finding one does not mean that a home is dirty.
    fr: 'Le jour, elle se cache dans les coutures du matelas et le sommier ; la nuit, elle boit du sang. Elle peut jeûner des mois. Elle voyage dans les bagages : en trouver ne veut pas dire qu''une maison est sale.'
    es: De día se esconde en las costuras del colchón y en la cama, y de noche bebe sangre. Puede pasar meses sin comer. Viaja en las maletas, así que no es señal de una casa sucia.
    de: Tagsüber steckt sie in Matratzennähten und Bettgestellen, nachts saugt sie Blut. Sie kann monatelang hungern. Sie reist im Gepäck und ist kein Zeichen für eine schmutzige Wohnung.
  look: flat oval wingless reddish-brown bug like an apple seed, with banded abdomen
  larvaLook: tiny flat translucent straw-coloured nymph, red inside after feeding
