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
  size: [3, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: mild
  dangerNote:
    en: The adults do no harm, but some larvae can give an itchy nip. Brush them off and wash the spot.
    fr: Les adultes sont sans danger, mais certaines larves mordillent et cela démange. Écarte-les et lave l'endroit.
    es: Los adultos no hacen daño, pero algunas larvas dan un mordisquito que pica. Apártalas y lava la zona.
    de: Die Erwachsenen tun nichts, aber manche Larven zwicken, und das juckt. Streif sie ab und wasch die Stelle.
  adultDanger: harmless
  behaviour:
    en: Their wings are criss-crossed with veins like fine lace, and many fly to lights at dusk. Most of their larvae are fierce hunters, with hollow jaws that work like drinking straws.
    fr: Leurs ailes sont nervurées comme de la dentelle, et beaucoup viennent aux lumières le soir. La plupart des larves sont de redoutables chasseuses, aux mâchoires creuses comme des pailles.
    es: Sus alas tienen venas como un encaje, y muchos acuden a las luces al anochecer. Casi todas sus larvas son cazadoras feroces, con mandíbulas huecas para sorber a sus presas.
    de: Ihre Flügel sind geädert wie feine Spitze, und viele fliegen abends ans Licht. Die meisten Larven sind wilde Jäger mit hohlen Kiefern, die wie Strohhalme wirken.
  look: delicate insect with four large, finely net-veined wings held like a roof
