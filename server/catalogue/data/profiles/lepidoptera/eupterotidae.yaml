# Model-written. See docs/catalogue.md.
Eupterotidae:
  name:
    en: Monkey moths
    fr: Euptérotidés
    es: Eupterótidos
    de: Eupterotiden
  phrase:
    en: a monkey moth
    fr: un gros papillon de nuit velu
    es: una gran polilla peluda
    de: ein großer pelziger Nachtfalter
  size: [80, 125]
  colours: [brown, yellow]
  regions: [central-america, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods, scrub]
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause a painful rash. Do not touch it; if you did, wash your skin and tell an adult.
    fr: Les poils de la chenille peuvent causer des rougeurs douloureuses. Ne la touche pas ; en cas de contact, lave ta peau et préviens un adulte.
    es: Los pelos de la oruga pueden causar un sarpullido doloroso. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare der Raupe können schmerzhaften Ausschlag auslösen. Fass sie nicht an; falls doch, wasch die Haut und sag es einem Erwachsenen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but its loose fur may make sensitive skin itch. Wash your hands if you touched it.
    fr: Le papillon ne pique pas, mais ses poils peuvent démanger les peaux sensibles. Lave-toi les mains si tu l'as touché.
    es: La polilla no pica, pero sus pelos sueltos pueden irritar la piel sensible. Lávate las manos si la has tocado.
    de: Der Falter sticht nicht, doch seine losen Haare können auf empfindlicher Haut jucken. Wasch dir nach einer Berührung die Hände.
  behaviour:
    en: Monkey moths have furry bodies and fly slowly at night on broad wings. They rest flat, looking like dead leaves. Their shaggy caterpillars eat leaves, often in groups.
    fr: Ces papillons au corps velu volent lentement la nuit sur leurs larges ailes. Posés à plat, ils ressemblent à des feuilles mortes. Leurs chenilles hirsutes mangent des feuilles, souvent en groupe.
    es: Estas polillas peludas vuelan despacio de noche con sus anchas alas. Posadas, parecen hojas secas. Sus orugas melenudas comen hojas, a menudo en grupo.
    de: Diese pelzigen Falter fliegen nachts gemächlich auf breiten Flügeln. In Ruhe sehen sie aus wie welke Blätter. Ihre zottigen Raupen fressen Laub, oft in Gruppen.
  look: large furry buff moth with broad rounded wings crossed by fine wavy lines
  larvaLook: large dark caterpillar covered in a dense shaggy coat of long hairs

Striphnopteryx:
  regions: [sub-saharan-africa]
  larvaLook: large dark caterpillar thickly covered in long brown hairs and stiff bristles

Striphnopteryx edulis:
  name:
    en: Edible Monkey
  regions: [sub-saharan-africa]
