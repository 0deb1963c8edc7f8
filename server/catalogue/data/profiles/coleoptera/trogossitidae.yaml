# Model-written. See docs/catalogue.md.
Trogossitidae:
  name:
    en: Bark-gnawing beetles
    fr: Trogossitidés
    es: Trogosítidos
    de: Jagdkäfer
  phrase:
    en: a bark-gnawing beetle
    fr: un trogossite
    es: un trogosítido
    de: ein Jagdkäfer
  size: [9, 20]
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dead-wood, woods]
  danger: mild
  dangerNote:
    en: Its strong jaws can give a sharp nip, so do not hold it.
    fr: 'Ses fortes mandibules peuvent pincer vivement : ne le prends pas.'
    es: 'Sus fuertes mandíbulas pueden dar un buen mordisco: no lo sujetes.'
    de: Mit seinen starken Kiefern kann er kräftig zwicken, also halte ihn nicht fest.
  behaviour:
    en: These gleaming hunters chase wood-boring beetles on and under bark. They find them by following the very scent that their prey use to call each other.
    fr: Ces chasseurs étincelants poursuivent les insectes du bois sur l'écorce et dessous. Ils les trouvent en suivant l'odeur que leurs proies utilisent pour s'appeler.
    es: Estos relucientes cazadores persiguen escarabajos de la madera por la corteza. Los encuentran siguiendo el olor que sus presas usan para llamarse.
    de: Diese schillernden Jäger verfolgen Borkenkäfer auf und unter der Rinde. Sie folgen dabei dem Duft, mit dem ihre Beutetiere einander anlocken.
  look: elongate metallic green or blue beetle with a big head and narrow waist

Temnoscheila chlorodia:
  regions: [western-north-america]
  look: long metallic green or blue beetle with a large head and narrow waist

Temnoscheila virescens:
  regions: [eastern-north-america]
