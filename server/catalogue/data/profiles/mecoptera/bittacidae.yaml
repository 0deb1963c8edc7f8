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
  danger: harmless
  behaviour:
    en: They dangle from plants by their front legs and snatch insects with their back feet. A male offers his catch to a female, who prefers a big present.
    fr: Suspendus aux plantes par les pattes avant, ils attrapent des insectes avec leurs pieds arrière. Le mâle offre sa prise à une femelle, qui préfère les gros cadeaux.
    es: Cuelgan de las plantas con las patas delanteras y atrapan insectos con las traseras. El macho ofrece su presa a una hembra, que prefiere los regalos grandes.
    de: Sie baumeln an den Vorderbeinen von Pflanzen und greifen Insekten mit den Hinterfüßen. Das Männchen bietet seinen Fang einem Weibchen an, das große Geschenke bevorzugt.
  look: long-legged crane-fly-like insect with a beak, hanging by its front legs
