# Model-written. See docs/catalogue.md.
Pyrgomorphidae:
  name:
    en: Gaudy grasshoppers
    fr: Pyrgomorphidés
    es: Pirgomórfidos
    de: Kegelkopfschrecken
  phrase:
    en: a gaudy grasshopper
    fr: un criquet pyrgomorphe
    es: un saltamontes pirgomórfido
    de: eine Kegelkopfschrecke
  size: [12, 85]
  colours: []
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Some ooze a smelly liquid and are poisonous to eat. Keep it away from mouths and pets, and wash your hands.
    fr: Certains suintent un liquide malodorant et sont toxiques à avaler. Tiens-le loin de la bouche et des animaux, et lave-toi les mains.
    es: Algunos sueltan un líquido maloliente y son tóxicos si se comen. Aléjalo de la boca y de las mascotas, y lávate las manos.
    de: Manche sondern stinkenden Saft ab und sind giftig, wenn man sie isst. Halte sie von Mund und Haustieren fern und wasch dir die Hände.
  behaviour:
    en: These cone-headed grasshoppers chew leaves in warm countries. The plain ones hide, while the bright ones often store plant poisons and stroll about in full view.
    fr: Ces criquets à tête conique mangent des feuilles dans les pays chauds. Les plus ternes se cachent ; les plus colorés stockent souvent le poison des plantes et se promènent à découvert.
    es: Estos saltamontes de cabeza cónica comen hojas en países cálidos. Los discretos se esconden; los vistosos suelen guardar veneno de las plantas y pasean a la vista.
    de: Diese spitzköpfigen Heuschrecken fressen Blätter in warmen Ländern. Die schlichten verstecken sich, die bunten speichern oft Pflanzengift und zeigen sich offen.
  look: grasshopper with a cone-shaped head, either slim and green or stout and gaudy

Aularches:
  phrase:
    en: a foam grasshopper
    fr: un criquet toxique
    es: un saltamontes venenoso
    de: eine giftige Kegelkopfschrecke
  size: [40, 70]
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: It oozes bitter foam and is very poisonous to eat. Do not touch it, and get help at once if anyone swallows one.
    fr: Il produit une mousse amère et est très toxique si on l'avale. Ne le touche pas, et appelle vite les secours si quelqu'un en avale un.
    es: Suelta espuma amarga y es muy venenoso si se come. No lo toques y pide ayuda enseguida si alguien se traga uno.
    de: Sie bildet bitteren Schaum und ist beim Verschlucken sehr giftig. Fass sie nicht an und hol sofort Hilfe, wenn jemand eine verschluckt.

Dictyophorus spumans:
  size: [45, 80]
  colours: [black, red]
  regions: [sub-saharan-africa]
  danger: dangerous
  dangerNote:
    en: Its foam and body hold a heart poison. Do not touch it, and get help at once if a child or pet puts one in their mouth.
    fr: Sa mousse et son corps contiennent un poison pour le cœur. Ne le touche pas, et appelle vite les secours si un enfant ou un animal le met en bouche.
    es: Su espuma y su cuerpo contienen un veneno para el corazón. No lo toques y pide ayuda enseguida si un niño o una mascota se lo mete en la boca.
    de: Schaum und Körper enthalten ein Herzgift. Fass sie nicht an und hol sofort Hilfe, wenn ein Kind oder Haustier sie in den Mund nimmt.
  look: heavy flightless black and red grasshopper with a warty neck shield and short wings

Phymateus:
  phrase:
    en: a milkweed locust
    fr: un criquet toxique
    es: un saltamontes venenoso
    de: eine giftige Kegelkopfschrecke
  size: [45, 85]
  regions: [sub-saharan-africa]
  danger: dangerous
  dangerNote:
    en: It is very poisonous to eat, and its foam can irritate. Do not touch it, and get help at once if anyone puts one in their mouth.
    fr: Il est très toxique si on l'avale, et sa mousse peut irriter. Ne le touche pas, et appelle vite les secours si quelqu'un le met en bouche.
    es: Es muy venenoso si se come, y su espuma puede irritar. No lo toques y pide ayuda enseguida si alguien se lo mete en la boca.
    de: Sie ist beim Verschlucken sehr giftig, und ihr Schaum kann reizen. Fass sie nicht an und hol sofort Hilfe, wenn jemand sie in den Mund nimmt.
  larvaLook: clustered wingless grasshopper nymphs, brightly spotted in black and yellow or green

Poekilocerus:
  phrase:
    en: a painted grasshopper
    fr: un criquet toxique
    es: un saltamontes venenoso
    de: eine giftige Kegelkopfschrecke
  size: [43, 65]
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: It is poisonous to eat, and the young can squirt an irritating liquid. Keep your face away, and rinse with water if splashed.
    fr: Il est toxique si on l'avale, et les jeunes projettent un liquide irritant. Éloigne ton visage et rince à l'eau en cas d'éclaboussure.
    es: Es venenoso si se come, y las crías lanzan un líquido irritante. Aleja la cara y enjuaga con agua si te salpica.
    de: Sie ist beim Verschlucken giftig, und die Jungen verspritzen eine reizende Flüssigkeit. Halte das Gesicht fern und spüle Spritzer mit Wasser ab.
  larvaLook: yellow wingless grasshopper nymph with black and orange speckles
