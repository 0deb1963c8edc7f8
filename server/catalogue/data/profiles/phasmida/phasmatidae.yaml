# Model-written. See docs/catalogue.md.
Phasmatidae:
  name:
    en: Giant stick insects
    fr: Phasmatidés
    es: Fasmátidos
    de: Phasmatiden
  phrase:
    en: a giant stick insect
    fr: un grand phasme
    es: un insecto palo gigante
    de: eine große Stabschrecke
  size: [65, 260]
  colours: [green, brown]
  regions: [central-america, south-america, europe, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, tropical-forests, scrub]
  danger: mild
  dangerNote:
    en: Some have spiny legs that can prick or pinch. Leave it on its branch.
    fr: Certains ont des pattes épineuses qui piquent ou pincent. Laisse-le sur sa branche.
    es: Algunos tienen patas espinosas que pinchan o pellizcan. Déjalo en su rama.
    de: Manche haben Dornen an den Beinen, die piksen oder kneifen. Lass das Tier auf seinem Ast.
  behaviour:
    en: The longest insects in the world belong to this family. They eat leaves in trees and shrubs, mostly at night. Females simply drop or flick their seed-like eggs to the ground.
    fr: Les plus longs insectes du monde sont de cette famille. Ils mangent les feuilles des arbres et des arbustes, surtout la nuit. Les femelles laissent tomber ou lancent leurs œufs, pareils à des graines.
    es: Los insectos más largos del mundo son de esta familia. Comen hojas de árboles y arbustos, sobre todo de noche. Las hembras dejan caer o lanzan sus huevos, parecidos a semillas.
    de: Die längsten Insekten der Welt gehören zu dieser Familie. Sie fressen meist nachts Laub von Bäumen und Sträuchern. Die Weibchen lassen ihre samenartigen Eier fallen oder schleudern sie weg.
  look: very large green or brown stick insect, often with spiny legs and folded wings

Acrophylla:
  size: [130, 260]
  regions: [australia]

Acrophylla titan:
  regions: [australia]
  look: giant grey-brown stick insect with spiny thorax, chequered wings and wavy tail appendages

Acrophylla wuelfingi:
  regions: [australia]

Anchiale austrotessulata:
  regions: [australia]
  look: long grey-brown stick insect with small thorax spines and chequered wings

Anchiale briareus:
  regions: [australia]
  look: large robust brown or green stick insect with spiny thorax and mottled wings

Argosarchus horridus:
  regions: [new-zealand-pacific]
  look: large wingless grey-brown stick insect with sharp spines on its thorax

Cladomorphus phyllinus:
  regions: [south-america]
  look: huge thick brown stick insect with rough bark-like body, males thin and winged

Clitarchus hookeri:
  size: [65, 105]
  colours: [green, brown]
  regions: [europe, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This green or brown New Zealander feeds on mānuka and kānuka leaves. In the south there are often no males, and females lay eggs that hatch all the same.
    fr: Vert ou brun, ce phasme de Nouvelle-Zélande mange les feuilles du manuka et du kanuka. Dans le sud, il n'y a souvent aucun mâle, et les œufs des femelles éclosent quand même.
    es: Verde o pardo, este insecto palo neozelandés come hojas de manuka y kanuka. En el sur a menudo no hay machos, y los huevos de las hembras eclosionan igualmente.
    de: Diese grüne oder braune Neuseeländerin frisst Manuka- und Kanukablätter. Im Süden gibt es oft keine Männchen, und aus den Eiern der Weibchen schlüpfen trotzdem Junge.
  mark:
    en: Green or brown twig shape with no big spines
    fr: Brindille verte ou brune, sans grosses épines
    es: Ramita verde o parda, sin espinas grandes
    de: Grüne oder braune Zweigform ohne große Dornen
  look: smooth wingless bright green or brown stick insect with pinkish front leg bases

Ctenomorpha marginipennis:
  regions: [australia]
  look: long brown twig-like stick insect with pale-edged wings and long tail appendages

Didymuria violescens:
  regions: [australia]
  look: green or brown stick insect with violet wings, males with thick spurred hind thighs

Eurycnema:
  size: [115, 230]
  regions: [southern-asia, australia]

Eurycnema goliath:
  regions: [australia]
  look: huge green stick insect with yellow-banded thorax, spiny legs and red beneath its wings

Eurycnema osiris:
  regions: [australia]

Extatosoma tiaratum:
  name:
    fr: Phasme à tiare
    es: Insecto palo espinoso australiano
    de: Australische Gespenstschrecke
  size: [75, 160]
  colours: [brown]
  regions: [australia]
  danger: mild
  behaviour:
    en: It hangs in eucalyptus trees like a dry, curled leaf. Ants carry its seed-like eggs home, and the hatchlings look like ants themselves.
    fr: Il pend dans les eucalyptus comme une feuille sèche. Les fourmis emportent ses œufs pareils à des graines, et les nouveau-nés ressemblent eux-mêmes à des fourmis.
    es: Cuelga de los eucaliptos como una hoja seca. Las hormigas se llevan sus huevos, que parecen semillas, y las crías parecen hormigas al nacer.
    de: Sie hängt wie ein welkes Blatt in Eukalyptusbäumen. Ameisen tragen ihre samenähnlichen Eier heim, und die Schlüpflinge sehen selbst wie Ameisen aus.
  look: fat spiny tan insect with leafy legs and abdomen curled over its back

Megacrania:
  phrase:
    en: a peppermint stick insect
    fr: un phasme cracheur
    es: un insecto palo rociador
    de: eine sprühende Stabschrecke
  size: [70, 135]
  colours: [green]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: caution
  dangerNote:
    en: It sprays a minty liquid that can sting the eyes. Keep your face away; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il projette un liquide à odeur de menthe qui peut brûler les yeux. N'approche pas ton visage ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Rocía un líquido con olor a menta que puede irritar los ojos. No acerques la cara; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Sie versprüht eine minzige Flüssigkeit, die in den Augen brennen kann. Halte das Gesicht fern; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.

Megacrania batesii:
  regions: [australia]
  look: smooth glossy blue-green stick insect with stout body and short wings

Podacanthus viridiroseus:
  regions: [australia]
  look: stout green stick insect with short spiny thorax and large rose-pink wings

Ramulus:
  size: [70, 130]
  regions: [northern-asia, southern-asia]

Ramulus mikado:
  regions: [northern-asia]

Ramulus rotundus:
  regions: [southern-asia]

Tropidoderus childrenii:
  regions: [australia]
  look: large green stick insect with leaf-like wings and flattened serrated thighs
