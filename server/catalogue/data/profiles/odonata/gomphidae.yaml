# Model-written. See docs/catalogue.md.
Gomphidae:
  name:
    en: Clubtails
    fr: Gomphes
    es: Gónfidos
    de: Flussjungfern
  phrase:
    en: a clubtail dragonfly
    fr: un gomphe
    es: una libélula de cola de maza
    de: eine Flussjungfer
  size: [30, 90]
  colours: [black, yellow, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: It cannot sting, but a big one may nip if you hold it. Just watch it.
    fr: Il ne pique pas, mais un gros peut mordiller si tu le tiens. Observe-le simplement.
    es: No pica, pero una grande puede mordisquear si la sujetas. Solo obsérvala.
    de: Sie sticht nicht, aber eine große kann zwicken, wenn du sie hältst. Schau nur zu.
  behaviour:
    en: They wait on stones, sand or leaves near rivers and lakes, then dash after flying insects. Most of their young burrow in the bottom. Unlike those of most dragonflies, their eyes do not touch.
    fr: Posés sur une pierre, du sable ou une feuille près des rivières et des lacs, ils foncent sur les insectes volants. La plupart des larves s'enfouissent au fond. Leurs yeux ne se touchent pas, ce qui est rare chez les libellules.
    es: Esperan sobre piedras, arena u hojas junto a ríos y lagos, y se lanzan tras insectos voladores. Casi todas sus crías se entierran en el fondo. Sus ojos no se tocan, algo raro entre las libélulas.
    de: Sie warten an Flüssen und Seen auf Steinen, Sand oder Blättern und schießen dann auf Fluginsekten los. Die meisten Larven graben sich im Grund ein. Anders als bei den meisten Großlibellen berühren sich ihre Augen nicht.
  look: black and yellow or green dragonfly with separated eyes and a clubbed tail
