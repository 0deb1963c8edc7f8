# Model-written. See docs/catalogue.md.
Apidae:
  name:
    en: Honey bees, bumblebees and their relatives
    fr: Abeilles, bourdons et apparentés
    es: Abejas, abejorros y afines
    de: Echte Bienen
  phrase:
    en: a bee
    fr: une abeille
    es: una abeja
    de: eine Biene
  size: [3, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Females can sting painfully if held, stepped on or disturbed at the nest. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Les femelles peuvent piquer douloureusement si on les saisit, si on marche dessus ou si on dérange leur nid. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las hembras pueden dar una picadura dolorosa si las sujetas, las pisas o molestas su nido. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Weibchen können schmerzhaft stechen, wenn man sie festhält, auf sie tritt oder ihr Nest stört. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These bees fly from flower to flower for nectar, carrying the pollen that plants need to make seeds. Some live in colonies, many nest alone, and a few sneak their eggs into other bees' nests. They can see ultraviolet patterns on petals that are invisible to you.
    fr: Ces abeilles vont de fleur en fleur chercher du nectar et transportent le pollen dont les plantes ont besoin pour faire des graines. Certaines vivent en colonie, beaucoup nichent seules, et quelques-unes pondent en cachette chez les autres. Elles voient sur les pétales des dessins ultraviolets invisibles pour toi.
    es: Estas abejas van de flor en flor buscando néctar y llevan el polen que las plantas necesitan para dar semillas. Unas viven en colonias, muchas anidan solas y algunas cuelan sus huevos en nidos ajenos. Ven en los pétalos dibujos ultravioletas invisibles para ti.
    de: Diese Bienen fliegen für Nektar von Blüte zu Blüte und tragen dabei den Pollen weiter, den Pflanzen für ihre Samen brauchen. Manche leben in Völkern, viele nisten allein, einige schmuggeln ihre Eier in fremde Nester. Sie sehen auf Blüten ultraviolette Muster, die für dich unsichtbar sind.
  look: robust, often furry bee with elbowed antennae, visiting a flower
