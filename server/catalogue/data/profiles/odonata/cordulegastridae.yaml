# Model-written. See docs/catalogue.md.
Cordulegastridae:
  name:
    en: Spiketails
    fr: Cordulégastres
    es: Cordulegástridos
    de: Quelljungfern
  phrase:
    en: a spiketail dragonfly
    fr: un cordulégastre
    es: una libélula tigre
    de: eine Quelljungfer
  size: [55, 110]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [streams, woods]
  danger: mild
  dangerNote:
    en: 'It cannot sting: the female''s spike only lays eggs. It may nip if you hold it, so just watch.'
    fr: 'Il ne pique pas : la pointe de la femelle ne sert qu''à pondre. Il peut mordiller si tu le tiens, alors contente-toi de l''observer.'
    es: 'No pica: la punta de la hembra solo sirve para poner huevos. Puede morder si la sujetas, así que solo mírala.'
    de: 'Sie kann nicht stechen: Die Spitze des Weibchens dient nur zum Eierlegen. Festgehalten kann sie zwicken, also schau nur zu.'
  behaviour:
    en: Spiketails cruise low along small, clear streams and catch insects in flight. The female lays her eggs by bobbing upright over the shallows like a sewing machine. The young lie buried in the stream bed for years.
    fr: Les cordulégastres longent les petits ruisseaux clairs et attrapent des insectes en vol. La femelle pond à la verticale dans l'eau peu profonde, comme une machine à coudre. Les larves restent enfouies dans le fond pendant des années.
    es: Estas libélulas recorren arroyos pequeños y limpios y atrapan insectos al vuelo. La hembra pone los huevos subiendo y bajando sobre el agua como una máquina de coser. Las crías pasan años enterradas en el fondo.
    de: Quelljungfern fliegen tief über kleinen, klaren Bächen und fangen Insekten im Flug. Bei der Eiablage wippt das Weibchen senkrecht auf und ab wie eine Nähmaschine. Die Larven leben jahrelang eingegraben im Bachgrund.
  look: large black dragonfly with yellow rings or spots and green or blue eyes barely touching

Anotogaster:
  size: [80, 110]
  regions: [northern-asia, southern-asia]

Anotogaster klossi:
  regions: [southern-asia]

Anotogaster sieboldii:
  regions: [northern-asia]
  look: huge black dragonfly with narrow yellow rings and emerald green eyes

Cordulegaster:
  size: [55, 88]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Cordulegaster bidentata:
  name:
    fr: Cordulégastre bidenté
    de: Gestreifte Quelljungfer
  regions: [europe]
  look: large black dragonfly with green eyes and one yellow ring per abdominal segment

Cordulegaster bilineata:
  regions: [eastern-north-america]
  look: brown dragonfly with two yellow thorax stripes and paired yellow triangular abdominal spots

Cordulegaster boltonii:
  name:
    fr: Cordulégastre annelé
    es: Libélula tigre
    de: Zweigestreifte Quelljungfer
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east]
  habitats: [streams, heaths]
  danger: mild
  look: very large black dragonfly with paired yellow rings and green eyes meeting at a point

Cordulegaster charpentieri:
  regions: [north-africa-middle-east]

Cordulegaster diadema:
  regions: [western-north-america, central-america]
  look: large black dragonfly with yellow abdominal bands and pale blue-green eyes

Cordulegaster diastatops:
  name:
    fr: Cordulégastre aux yeux séparés
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams, marshes]
  danger: mild
  look: black dragonfly with green eyes and yellow triangles along each side of the abdomen

Cordulegaster dorsalis:
  colours: [black, yellow]
  regions: [western-north-america, central-america]
  habitats: [streams]
  danger: mild
  look: large dark dragonfly with blue eyes and yellow saddle spots along the abdomen

Cordulegaster erronea:
  regions: [eastern-north-america]
  look: large black dragonfly with thin yellow rings, two yellow thorax stripes and green eyes

Cordulegaster maculata:
  name:
    fr: Cordulégastre maculé
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: mild
  look: large dark dragonfly with blue-green eyes and pairs of rounded yellow spots down the abdomen

Cordulegaster obliqua:
  name:
    fr: Cordulégastre oblique
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: mild
  look: large black dragonfly with a row of yellow arrowheads along the top of the abdomen
