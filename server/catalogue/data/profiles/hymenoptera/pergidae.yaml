# Model-written. See docs/catalogue.md.
Pergidae:
  name:
    en: Spitfire sawflies and their relatives
    fr: Pergidés
    es: Pérgidos
    de: Pergiden
  phrase:
    en: a spitfire sawfly
    fr: une tenthrède de l'eucalyptus
    es: una mosca de sierra del eucalipto
    de: eine Eukalyptus-Blattwespe
  size: [18, 25]
  colours: [blue, brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: mild
  dangerNote:
    en: It cannot sting, but the larvae ooze a liquid that irritates eyes. Leave them alone and wash off any that gets on you.
    fr: Elle ne pique pas, mais les larves rejettent un liquide qui irrite les yeux. Laisse-les tranquilles et lave-toi si tu en reçois.
    es: No pica, pero las larvas sueltan un líquido que irrita los ojos. Déjalas en paz y lávate si te mancha.
    de: Sie kann nicht stechen, doch die Larven sondern eine Flüssigkeit ab, die die Augen reizt. Lass sie in Ruhe und wasch Spritzer ab.
  adultDanger: harmless
  behaviour:
    en: The larvae huddle on gum trees by day and spread out to eat leaves at night. They keep in touch by tapping their tails. If bothered, they dribble a smelly goo made from eucalyptus oil.
    fr: Les larves se serrent sur les eucalyptus le jour et partent manger les feuilles la nuit. Elles restent en contact en tapant de la queue. Dérangées, elles bavent une pâte odorante faite d'huile d'eucalyptus.
    es: Las larvas se apiñan de día en los eucaliptos y de noche salen a comer hojas. Se comunican dando golpecitos con la cola. Si las molestan, sueltan una baba olorosa hecha de aceite de eucalipto.
    de: Die Larven drängen sich tagsüber an Eukalyptusbäumen zusammen und fressen nachts Blätter. Durch Klopfen mit dem Hinterende halten sie Kontakt. Bei Störung sabbern sie einen stinkenden Brei aus Eukalyptusöl.
  look: stout dark metallic sawfly with amber wings, short clubbed antennae and no waist
  larvaLook: tight cluster of fat black larvae with short white bristles and yellowish tails on eucalyptus

Perga affinis:
  regions: [australia]
  look: stout dark blue-green sawfly with yellow-orange thorax marks, amber wings and short clubbed antennae
