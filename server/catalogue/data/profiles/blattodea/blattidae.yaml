# Model-written. See docs/catalogue.md.
Blattidae:
  name:
    en: Large Cockroaches
    fr: Blattidés
    es: Blátidos
    de: Großschaben
  phrase:
    en: a cockroach
    fr: une blatte
    es: una cucaracha
    de: eine Schabe
  size: [15, 53]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It does not sting, but it can smell, carry germs or set off allergies. Wash your hands, and tell an adult if it is indoors.
    fr: Elle ne pique pas, mais peut sentir mauvais, porter des microbes ou causer des allergies. Lave-toi les mains et préviens un adulte si elle est dans la maison.
    es: No pica, pero puede oler mal, llevar microbios o causar alergias. Lávate las manos y avisa a un adulto si está en casa.
    de: Sie sticht nicht, kann aber stinken, Keime tragen oder Allergien auslösen. Wasch dir die Hände und sag einem Erwachsenen, wenn sie im Haus ist.
  behaviour:
    en: These night runners eat almost anything, outdoors or in warm buildings. Their eggs come in a case like a tiny purse. Hairs on their tails feel the slightest puff of air.
    fr: Ces coureuses nocturnes mangent presque tout, dehors ou dans les bâtiments chauffés. Leurs œufs sont rangés dans un étui en forme de porte-monnaie. Les poils de leur queue sentent le moindre souffle.
    es: Estas corredoras nocturnas comen casi de todo, al aire libre o en edificios cálidos. Sus huevos van en un estuche como un monedero. Los pelos de su cola notan el menor soplo de aire.
    de: Diese nächtlichen Läufer fressen fast alles, draußen oder in warmen Gebäuden. Ihre Eier stecken in einer Kapsel wie in einem Täschchen. Härchen am Hinterende spüren jeden Lufthauch.
  look: large glossy brown or black cockroach with long antennae and spiny legs
  larvaLook: wingless glossy brown cockroach nymph with a segmented back and long antennae

Eurycotis:
  phrase:
    en: a Florida woods cockroach
    fr: une blatte de Floride
    es: una cucaracha de Florida
    de: eine Florida-Waldschabe
  size: [30, 40]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: caution
  dangerNote:
    en: It can spray a foul liquid that stings eyes and skin. Keep back, and rinse with water if sprayed.
    fr: Elle peut projeter un liquide puant qui irrite les yeux et la peau. Recule, et rince à l'eau en cas de jet.
    es: Puede rociar un líquido apestoso que irrita ojos y piel. Aléjate y enjuaga con agua si te rocía.
    de: Sie kann eine stinkende Flüssigkeit versprühen, die Augen und Haut reizt. Halte Abstand und spüle Spritzer mit Wasser ab.
