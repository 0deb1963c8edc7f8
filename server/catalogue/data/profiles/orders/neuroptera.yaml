# Model-written. See docs/catalogue.md.
Neuroptera:
  name:
    en: Lacewings and antlions
    fr: Névroptères
    es: Neurópteros
    de: Netzflügler
  phrase:
    en: a lacewing or antlion
    fr: un névroptère
    es: un neuróptero
    de: ein Netzflügler
  size: [3, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The larva can give a prickly nip that may itch. Brush it off and wash the spot.
    fr: La larve peut mordiller, ce qui démange parfois. Fais-la tomber et lave l'endroit.
    es: La larva puede dar un mordisquito que a veces pica. Quítatela y lava la zona.
    de: Die Larve kann zwicken, was manchmal juckt. Streif sie ab und wasch die Stelle.
  behaviour:
    en: Their wings are criss-crossed with veins like fine lace. The young are mostly fierce hunters that suck their prey dry through hollow jaws.
    fr: Leurs ailes sont nervurées comme une fine dentelle. Les larves sont pour la plupart de redoutables chasseuses qui vident leurs proies avec des mâchoires creuses.
    es: Sus alas tienen tantas venas que parecen de encaje. Casi todas las larvas son feroces cazadoras que sorben a sus presas con mandíbulas huecas.
    de: Ihre Flügel sind geädert wie feine Spitze. Die Larven sind meist wilde Jäger, die ihre Beute mit hohlen Kiefern aussaugen.
  look: slender insect with four large clear net-veined wings held like a roof
