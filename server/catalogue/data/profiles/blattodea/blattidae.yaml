# Model-written. See docs/catalogue.md.
Blattidae:
  name:
    en: Large cockroaches
    fr: Blattidés
    es: Blátidos
    de: Großschaben
  phrase:
    en: a large cockroach
    fr: une grande blatte
    es: una cucaracha grande
    de: eine Großschabe
  size: [15, 45]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, but may smell, carry germs or trigger allergies and asthma. Wash your hands, and tell an adult if it is indoors.
    fr: Elle ne pique pas, mais peut sentir mauvais, porter des microbes ou déclencher allergies et asthme. Lave-toi les mains et préviens un adulte si elle est dans la maison.
    es: No pica, pero puede oler mal, llevar microbios o provocar alergias y asma. Lávate las manos y avisa a un adulto si está en casa.
    de: Sie sticht nicht, kann aber stinken, Keime tragen oder Allergien und Asthma auslösen. Wasch dir die Hände und sag einem Erwachsenen Bescheid, wenn sie im Haus ist.
  behaviour:
    en: These fast runners come out at night to eat almost anything, in woods or in buildings. Hairs on their tail feel the slightest puff of air and warn them to flee.
    fr: Ces coureuses sortent la nuit pour manger presque tout, dans les bois ou les bâtiments. Des poils de leur queue sentent le moindre souffle et les font fuir.
    es: Estas corredoras salen de noche a comer casi de todo, en bosques o edificios. Unos pelos de la cola notan el menor soplo y las avisan para huir.
    de: Diese schnellen Läufer fressen nachts fast alles, im Wald oder in Gebäuden. Härchen am Hinterende spüren den kleinsten Luftzug und warnen sie.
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
