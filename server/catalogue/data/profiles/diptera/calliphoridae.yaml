# Model-written. See docs/catalogue.md.
Calliphoridae:
  name:
    en: Blow flies
    fr: Mouches vertes et bleues
    es: Moscardones
    de: Schmeißfliegen
  phrase:
    en: a blow fly
    fr: une mouche verte ou bleue
    es: un moscardón
    de: eine Schmeißfliege
  size: [5, 15]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It does not bite, but it can carry germs. Keep it off food and cuts, and wash your hands after touching it.
    fr: Elle ne pique pas, mais peut transporter des microbes. Éloigne-la des aliments et des plaies, et lave-toi les mains si tu l'as touchée.
    es: No pica, pero puede llevar microbios. No dejes que se pose en comida ni en heridas, y lávate las manos después del contacto.
    de: Sie sticht nicht, kann aber Keime verbreiten. Halte sie von Essen und Wunden fern und wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Blow flies drink from flowers and bask on sunny walls. Most lay their eggs on dead animals, which their maggots quickly clear away. Their sense of smell is so keen that they can arrive within minutes.
    fr: Ces mouches butinent et se chauffent sur les murs ensoleillés. La plupart pondent sur des animaux morts, que leurs asticots font vite disparaître. Leur odorat est si fin qu'elles arrivent parfois en quelques minutes.
    es: Los moscardones beben en las flores y toman el sol en los muros. Casi todos ponen sus huevos en animales muertos, que sus larvas hacen desaparecer enseguida. Tienen tan buen olfato que pueden llegar en minutos.
    de: Schmeißfliegen trinken an Blüten und sonnen sich an Mauern. Die meisten legen ihre Eier auf tote Tiere, die ihre Maden rasch beseitigen. Sie riechen so gut, dass sie oft schon nach Minuten da sind.
  look: stout bristly fly, usually shiny metallic green or blue, with large red eyes

Calliphora:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Calliphora hilli:
  look: stout blowfly with grey thorax, golden-olive abdomen and orange-brown legs

Calliphora quadrimaculata:
  look: large blowfly with black thorax, violet-blue abdomen and orange spots on its sides

Calliphora stygia:
  look: stout blowfly with grey thorax, mottled golden-haired abdomen and tawny legs

Calliphora vicina:
  name:
    fr: Mouche bleue
    es: Moscardón azul
    de: Blaue Schmeißfliege
  size: [9, 13]
  colours: [blue, grey, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  behaviour:
    en: This is the big fly that buzzes loudly at the window, even in cold weather. It lays its eggs on dead animals. Detectives can tell from its maggots how long ago something died.
    fr: C'est la grosse mouche qui vrombit contre la vitre, même par temps froid. Elle pond sur les animaux morts. Ses asticots indiquent aux enquêteurs à quand remonte une mort.
    es: Es la mosca grande que zumba fuerte en la ventana, incluso con frío. Pone sus huevos en animales muertos. Por sus larvas, los detectives saben cuándo ocurrió una muerte.
    de: Das ist der dicke Brummer am Fenster, selbst bei kühlem Wetter. Er legt seine Eier auf Aas. An den Maden können Ermittler ablesen, wie lange etwas schon tot ist.
  look: stout bristly fly with grey thorax, chequered metallic blue abdomen and orange cheeks

Calliphora vomitoria:
  look: large bristly blowfly with a metallic blue abdomen and ginger beard

Chrysomya:
  size: [6, 13]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Chrysomya albiceps:
  name:
    en: null
  look: metallic green blowfly with thin black abdominal bands and a white face

Chrysomya megacephala:
  size: [8, 11]
  colours: [green, blue, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  look: stout metallic blue-green fly with very large bright red eyes and orange cheeks

Chrysomya rufifacies:
  look: stout shiny blue-green blowfly with dark-edged abdominal segments and silvery cheeks

Cochliomyia macellaria:
  look: metallic blue-green blowfly with three black thorax stripes and an orange face

Compsomyiops callipes:
  look: dark metallic blue blowfly with a striped thorax and yellow-orange cheeks

Cynomya:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cynomya cadaverina:
  look: large blowfly with a dark striped thorax and polished blue abdomen

Cynomya mortuorum:
  name:
    en: null
  look: large bristly metallic blue-green blowfly with a bright yellow face

Lucilia:
  size: [6, 11]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Lucilia coeruleiviridis:
  look: brilliant metallic green to blue-green blowfly with red-brown eyes

Lucilia cuprina:
  look: slim coppery-green metallic blowfly with red eyes and silvery cheeks

Lucilia illustris:
  look: shiny blue-green blowfly with black legs, red eyes and a silver face

Lucilia sericata:
  name:
    fr: Lucilie soyeuse
    es: Mosca verde común
  size: [7, 11]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  behaviour:
    en: This shining fly visits flowers, bins and dead animals. Its maggots are so good at eating dead flesh that doctors use specially clean ones to help wounds heal.
    fr: Cette mouche brillante visite fleurs, poubelles et animaux morts. Ses asticots mangent si bien la chair morte que les médecins en utilisent, élevés très proprement, pour soigner des plaies.
    es: Esta mosca reluciente visita flores, basura y animales muertos. Sus larvas comen tan bien la carne muerta que los médicos usan algunas, criadas muy limpias, para curar heridas.
    de: Diese glänzende Fliege besucht Blüten, Mülltonnen und Aas. Ihre Maden fressen totes Gewebe so gründlich, dass Ärzte mit keimfrei gezüchteten Wunden säubern.
  look: brilliant metallic green or coppery fly with red eyes, silvery cheeks and black bristles

Phormia regina:
  look: dark metallic olive-green blowfly with a small orange spot behind the head

Protophormia terraenovae:
  look: glossy very dark blue blowfly with black face and legs

Stomorhina:
  size: [5, 9]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Stomorhina lunata:
  name:
    fr: null
  size: [5, 9]
  look: fly with striped eyes, jutting snout, grey-striped thorax and orange abdominal patches
