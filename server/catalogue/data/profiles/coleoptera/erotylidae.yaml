# Model-written. See docs/catalogue.md.
Erotylidae:
  name:
    en: Pleasing fungus beetles
    fr: Érotylidés
    es: Erotílidos
    de: Pilzkäfer
  phrase:
    en: a pleasing fungus beetle
    fr: un érotyle
    es: un escarabajo de los hongos
    de: ein Pilzkäfer
  size: [3, 23]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: Most of these shiny beetles feed on fungi growing on logs and stumps, often in little groups. A few long, thin kinds grow up inside plant stems instead.
    fr: La plupart de ces coléoptères brillants mangent les champignons des troncs et des souches, souvent en petits groupes. Quelques espèces longues et fines grandissent plutôt dans les tiges.
    es: Casi todos estos escarabajos brillantes comen hongos de troncos y tocones, a menudo en grupitos. Unos pocos, largos y finos, crecen dentro de los tallos.
    de: Die meisten dieser glänzenden Käfer fressen Pilze an Stämmen und Stümpfen, oft in kleinen Gruppen. Einige lange, dünne Arten wachsen stattdessen in Stängeln heran.
  look: smooth glossy beetle with bold orange, red or blue and black pattern

Acropteroxys gracilis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: very narrow glossy black beetle with red on its thorax and clubbed antennae

Cypherotylus californicus:
  size: [12, 18]
  colours: [blue, grey, black]
  regions: [western-north-america, central-america]
  habitats: [conifer-woods, mountains, dead-wood]
  danger: harmless
  behaviour:
    en: This blue beetle with black dots eats bracket fungi on fallen logs in mountain forests. It appears with the summer rains, and its blue fades to grey.
    fr: Ce coléoptère bleu à points noirs mange les polypores des troncs tombés, en forêt de montagne. Il paraît avec les pluies d'été, et son bleu finit par tourner au gris.
    es: Este escarabajo azul con puntos negros come hongos de repisa en troncos caídos de la sierra. Aparece con las lluvias de verano, y su azul acaba volviéndose gris.
    de: Dieser blaue Käfer mit schwarzen Punkten frisst Baumpilze an liegenden Stämmen im Bergwald. Er erscheint mit dem Sommerregen, und sein Blau verblasst zu Grau.
  mark:
    en: Humped blue-grey back with black dimples
    fr: Dos bossu gris-bleu à fossettes noires
    es: Dorso jorobado gris azulado con hoyitos negros
    de: Buckliger blaugrauer Rücken mit schwarzen Grübchen
  look: humped pale blue or lilac-grey beetle with black dimples and a black thorax

Ischyrus quadripunctatus:
  regions: [eastern-north-america, central-america, south-america]
  look: oval orange beetle with jagged black bands and four black dots across its thorax

Megalodacne:
  size: [9, 22]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america]

Megalodacne fasciata:
  regions: [eastern-north-america]
  look: oblong glossy black beetle with two jagged orange-red bands

Megalodacne heros:
  name:
    en: null
  size: [18, 22]
  colours: [black, orange]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: It gathers at night on the big, shiny bracket fungi of hemlocks and other trees. Its larvae grow inside the same fungus.
    fr: Il se rassemble la nuit sur les gros polypores vernis des pruches et d'autres arbres. Ses larves grandissent dans le même champignon.
    es: Se reúne de noche en los grandes hongos de repisa brillantes de las tsugas y otros árboles. Sus larvas crecen dentro del mismo hongo.
    de: Nachts sammelt er sich auf großen Lackporlingen an Hemlocktannen und anderen Bäumen. Seine Larven wachsen im selben Pilz.
  mark:
    en: Two jagged orange bands on a smooth, glossy black oval
    fr: Deux bandes orange dentelées sur un ovale noir luisant
    es: Dos bandas naranjas dentadas en un óvalo negro brillante
    de: Zwei gezackte orange Binden auf glänzend schwarzem Oval
  look: glossy black oval beetle with two jagged orange bands, on bracket fungus

Triplax festiva:
  regions: [eastern-north-america]
  look: small glossy black beetle with an orange thorax and broad orange middle band

Tritoma bipustulata:
  regions: [europe]

Tritoma sanguinipennis:
  regions: [eastern-north-america]
  look: small egg-shaped glossy beetle with red wing cases and black thorax
