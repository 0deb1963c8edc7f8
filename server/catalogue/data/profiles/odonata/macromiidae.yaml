# Model-written. See docs/catalogue.md.
Macromiidae:
  name:
    en: Cruisers
    fr: Macromies
    es: Macrómidos
    de: Flussherrscher
  phrase:
    en: a cruiser dragonfly
    fr: une macromie
    es: una libélula patrullera
    de: ein Flussherrscher
  size: [55, 92]
  colours: [black, yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, northern-asia, southern-asia]
  habitats: [streams]
  danger: mild
  dangerNote:
    en: It cannot sting, but this big dragonfly may nip if you hold it. Just watch it.
    fr: Cette grande libellule n'a pas de dard, mais peut mordiller si tu la tiens. Contente-toi de l'observer.
    es: Esta gran libélula no tiene aguijón, pero puede morder si la sujetas. Solo mírala.
    de: Diese große Libelle kann nicht stechen, aber zwicken, wenn du sie festhältst. Schau ihr einfach zu.
  behaviour:
    en: Cruisers speed along rivers, lake shores and country roads, catching insects without stopping. They rest hanging from a branch. Their young have such long legs that they look like underwater spiders.
    fr: Les macromies filent le long des rivières, des lacs et des chemins en attrapant des insectes sans s'arrêter. Elles se reposent suspendues à une branche. Leurs larves ont de si longues pattes qu'on dirait des araignées aquatiques.
    es: Estas libélulas recorren a toda velocidad ríos, lagos y caminos, atrapando insectos sin detenerse. Descansan colgadas de una rama. Sus crías tienen patas tan largas que parecen arañas acuáticas.
    de: Flussherrscher sausen an Flüssen, Seeufern und Wegen entlang und fangen Insekten, ohne anzuhalten. Sie ruhen an einem Ast hängend. Ihre Larven haben so lange Beine, dass sie wie Unterwasserspinnen aussehen.
  look: large long-legged dark dragonfly with green eyes and one pale stripe on the thorax side

Didymops transversa:
  name:
    fr: Macromie brune
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: mild
  behaviour:
    en: In spring this brown dragonfly cruises fast along the banks of streams and lakes. Its long-legged young look like spiders and may walk far from the water before they transform.
    fr: Au printemps, cette libellule brune file le long des rives des ruisseaux et des lacs. Ses larves à longues pattes d'araignée marchent parfois loin de l'eau avant de se transformer.
    es: En primavera, esta libélula parda recorre veloz las orillas de arroyos y lagos. Sus crías, de patas largas como arañas, pueden alejarse mucho del agua antes de transformarse.
    de: Im Frühling kreuzt diese braune Libelle schnell an Bach- und Seeufern. Ihre langbeinigen Larven gleichen Spinnen und laufen vor dem Schlüpfen oft weit vom Wasser fort.
  mark:
    en: Brown, with one white side stripe and a pale-banded tail
    fr: Brun, une bande latérale blanche, queue annelée de clair
    es: Parda, con una franja lateral blanca y cola de bandas claras
    de: Braun, ein weißer Seitenstreif, hell gebänderter Leib
  look: long-legged brown dragonfly with one white thorax stripe and a pale-banded slightly clubbed abdomen

Epophthalmia:
  size: [76, 92]
  regions: [northern-asia, southern-asia]
  habitats: [ponds]

Epophthalmia elegans:
  regions: [northern-asia, southern-asia]
  look: very large green-eyed dragonfly with yellow-striped metallic thorax and yellow-banded black abdomen

Macromia:
  size: [65, 91]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia, southern-asia, australia]

Macromia annulata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large long-legged brown dragonfly with grey eyes and broad pale yellow bands

Macromia illinoiensis:
  name:
    fr: Macromie noire
  colours: [black, yellow, green]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: mild
  behaviour:
    en: It races down the middle of rivers and country roads, with shining green eyes and one bright yellow tail spot. To rest, it hangs from a twig.
    fr: Elle fonce au milieu des rivières et des chemins, avec ses yeux vert brillant et une tache jaune vif sur la queue. Pour se reposer, elle se suspend à une branche.
    es: Vuela a toda velocidad por el centro de ríos y caminos, con ojos verde brillante y una mancha amarilla en la cola. Para descansar se cuelga de una ramita.
    de: Sie rast mitten über Flüsse und Landstraßen, mit leuchtend grünen Augen und einem gelben Fleck am Hinterleib. Zum Ruhen hängt sie sich an einen Zweig.
  mark:
    en: Green eyes, one bold yellow spot near the tail's end
    fr: Yeux verts, une grosse tache jaune vers le bout de la queue
    es: Ojos verdes, una gran mancha amarilla casi al final de la cola
    de: Grüne Augen, ein großer gelber Fleck vor dem Leibende
  look: large black dragonfly with green eyes, one yellow thorax stripe and a yellow tail spot

Macromia magnifica:
  regions: [western-north-america, central-america]
  look: large long-legged dark dragonfly with pearly grey eyes and yellow-banded clubbed abdomen

Macromia taeniolata:
  colours: [black, yellow, green]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: mild
  behaviour:
    en: This is the largest of North America's river cruisers, and the male has no club on his tail. He flies long, steady beats over big, slow rivers.
    fr: C'est la plus grande macromie d'Amérique du Nord, et le mâle n'a pas de massue au bout de la queue. Il fait de longs allers-retours sur les grandes rivières lentes.
    es: Es la mayor de su familia en Norteamérica, y el macho no tiene maza en la cola. Hace largas rondas sobre ríos grandes y lentos.
    de: Sie ist der größte Flusskreuzer Nordamerikas, und das Männchen hat keine Keule am Hinterleib. Es fliegt lange, stete Bahnen über großen, trägen Flüssen.
  mark:
    en: Green eyes, small paired yellow spots on an unclubbed tail
    fr: Yeux verts, queue sans massue à petites taches jaunes par paires
    es: Ojos verdes, cola sin maza con pares de manchitas amarillas
    de: Grüne Augen, kleine gelbe Fleckenpaare, Leib ohne Keule
  look: very large unclubbed black dragonfly with green eyes and small paired yellow abdominal spots
