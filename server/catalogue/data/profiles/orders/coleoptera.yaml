# Model-written. See docs/catalogue.md.
Coleoptera:
  name:
    en: Beetles
    fr: Coléoptères
    es: Escarabajos
    de: Käfer
  phrase:
    en: a beetle
    fr: un coléoptère
    es: un escarabajo
    de: ein Käfer
  size: [1, 150]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: dangerous
  dangerNote:
    en: Most are harmless, but some nip and a few have juices that blister skin or poison you if swallowed. Do not touch one you do not know; if you did, wash and tell an adult.
    fr: La plupart sont inoffensifs, mais certains pincent et quelques-uns ont un liquide qui donne des cloques ou empoisonne si on l'avale. Ne touche pas ceux que tu ne connais pas ; en cas de contact, lave-toi et préviens un adulte.
    es: La mayoría son inofensivos, pero algunos muerden y unos pocos tienen un líquido que causa ampollas o envenena si se traga. No toques uno que no conozcas; si lo tocaste, lávate y avisa a un adulto.
    de: Die meisten sind harmlos, doch manche zwicken, und der Saft einiger macht Blasen oder ist beim Verschlucken giftig. Fass unbekannte Käfer nicht an; wenn doch, wasch dich und sag es einem Erwachsenen.
  behaviour:
    en: Beetles fold their flying wings away under two hard covers. They start life as larvae and eat almost anything, from leaves and wood to other insects. Scientists have named more kinds of beetle than of any other insect.
    fr: 'Les coléoptères replient leurs ailes sous deux étuis durs. Ils commencent leur vie en larves et mangent presque de tout : feuilles, bois ou autres insectes. Aucun autre groupe d''insectes ne compte autant d''espèces connues.'
    es: Los escarabajos guardan sus alas bajo dos cubiertas duras. Empiezan la vida como larvas y comen casi de todo, desde hojas y madera hasta otros insectos. Ningún otro grupo de insectos tiene tantas especies conocidas.
    de: Käfer falten ihre Flügel unter zwei harte Deckel. Sie beginnen ihr Leben als Larven und fressen fast alles, von Blättern und Holz bis zu anderen Insekten. Von keiner Insektengruppe kennt man mehr Arten.
  look: insect with hard wing cases meeting in a straight line down the back
