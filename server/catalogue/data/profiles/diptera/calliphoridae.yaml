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
