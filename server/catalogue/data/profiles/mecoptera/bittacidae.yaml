# Model-written. See docs/catalogue.md.
Bittacidae:
  name:
    en: Hangingflies
    fr: Bittacidés
    es: Bitácidos
    de: Mückenhafte
  phrase:
    en: a hangingfly
    fr: un bittaque
    es: una mosca colgante
    de: ein Mückenhaft
  size: [14, 25]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: They dangle from plants by their front legs and snatch insects with their back feet. A male offers his catch to a female, who prefers a big present.
    fr: Suspendus aux plantes par les pattes avant, ils attrapent des insectes avec leurs pieds arrière. Le mâle offre sa prise à une femelle, qui préfère les gros cadeaux.
    es: Cuelgan de las plantas con las patas delanteras y atrapan insectos con las traseras. El macho ofrece su presa a una hembra, que prefiere los regalos grandes.
    de: Sie baumeln an den Vorderbeinen von Pflanzen und greifen Insekten mit den Hinterfüßen. Das Männchen bietet seinen Fang einem Weibchen an, das große Geschenke bevorzugt.
  look: long-legged crane-fly-like insect with a beak, hanging by its front legs

Apterobittacus apterus:
  regions: [western-north-america]
  look: wingless greenish-brown hangingfly with long spindly legs and a beaked face

Harpobittacus:
  phrase:
    en: an Australian hangingfly
    fr: un bittaque australien
    es: un bitácido australiano
    de: ein australischer Mückenhaft
  size: [18, 28]
  colours: [orange, black]
  regions: [australia]
  danger: mild
  dangerNote:
    en: It has no sting, but might prick with its beak if held.
    fr: Il n'a pas de dard, mais peut piquer un peu du bec si tu le tiens.
    es: No tiene aguijón, pero podría pinchar con el pico si lo sujetas.
    de: Er hat keinen Stachel, könnte aber mit dem Schnabel piksen, wenn du ihn festhältst.

Harpobittacus australis:
  regions: [australia]
  look: orange and black hangingfly with long legs, beaked face and narrow smoky wings

Hylobittacus apicalis:
  regions: [eastern-north-america]
  look: yellowish long-legged hangingfly with four outspread clear wings tipped in black
