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
  look: large black dragonfly with green eyes, one yellow thorax stripe and a yellow tail spot

Macromia magnifica:
  regions: [western-north-america, central-america]
  look: large long-legged dark dragonfly with pearly grey eyes and yellow-banded clubbed abdomen

Macromia taeniolata:
  colours: [black, yellow, green]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: mild
  look: very large unclubbed black dragonfly with green eyes and small paired yellow abdominal spots
