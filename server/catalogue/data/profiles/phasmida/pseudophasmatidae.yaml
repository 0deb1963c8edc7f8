# Model-written. See docs/catalogue.md.
Pseudophasmatidae:
  name:
    en: Striped walkingsticks
    fr: Pseudophasmatidés
    es: Pseudofasmátidos
    de: Pseudophasmatiden
  phrase:
    en: a spraying stick insect
    fr: un phasme à jet irritant
    es: un insecto palo rociador
    de: eine sprühende Stabschrecke
  size: [35, 85]
  colours: [brown, black]
  regions: [eastern-north-america, central-america, south-america]
  danger: caution
  dangerNote:
    en: Its spray burns the eyes and nose. Keep your face away; if sprayed, rinse well and tell an adult.
    fr: Son jet brûle les yeux et le nez. Éloigne ton visage ; s'il t'atteint, rince bien et préviens un adulte.
    es: Su chorro irrita los ojos y la nariz. Aleja la cara; si te alcanza, enjuaga bien y avisa a un adulto.
    de: Ihr Strahl brennt in Augen und Nase. Halte das Gesicht fern; spüle Spritzer gut ab und sag einem Erwachsenen Bescheid.
  behaviour:
    en: These American stick insects feed on leaves at night. They drive off ants and birds with a smelly spray from behind the head.
    fr: Ces phasmes d'Amérique mangent des feuilles la nuit. Ils repoussent fourmis et oiseaux par un jet odorant lancé de derrière la tête.
    es: Estos insectos palo americanos comen hojas de noche. Ahuyentan a hormigas y aves con un chorro oloroso que sale de detrás de la cabeza.
    de: Diese amerikanischen Stabschrecken fressen nachts Blätter. Ameisen und Vögel vertreiben sie mit einem stinkenden Strahl aus Drüsen hinter dem Kopf.
  look: sturdy dark stick insect with long antennae, often striped or winged

Anisomorpha buprestoides:
  size: [39, 78]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: dangerous
  dangerNote:
    en: It aims a spray at the face that can badly hurt the eyes. Stay well back, and if it gets in an eye, rinse with lots of water and get help.
    fr: Il vise le visage avec un jet qui peut blesser gravement les yeux. Reste loin ; si un œil est touché, rince à grande eau et demande de l'aide.
    es: Apunta a la cara con un chorro que puede dañar mucho los ojos. Aléjate y, si te entra en un ojo, enjuaga con mucha agua y pide ayuda.
    de: Sie zielt mit einem Strahl aufs Gesicht, der die Augen schwer verletzen kann. Bleib weit weg, spüle ein getroffenes Auge mit viel Wasser und hol Hilfe.
  look: stout brown or black stick insect with two pale stripes, small male riding female
  larvaLook: small slim greyish-brown striped wingless stick insect
