# Model-written. See docs/catalogue.md.
Formicidae:
  name:
    en: Ants
    fr: Fourmis
    es: Hormigas
    de: Ameisen
  phrase:
    en: an ant
    fr: une fourmi
    es: una hormiga
    de: eine Ameise
  size: [1, 30]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Many ants bite, sting or spray acid, so keep hands and feet away from the nest. Wash any sore spot, tell an adult, and get help at once if breathing is hard.
    fr: 'Beaucoup de fourmis mordent, piquent ou projettent de l''acide : garde mains et pieds loin du nid. Lave l''endroit qui fait mal, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'Muchas hormigas muerden, pican o lanzan ácido: aleja manos y pies del nido. Lava la zona dolorida, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Viele Ameisen beißen, stechen oder spritzen Säure, also bleib mit Händen und Füßen vom Nest weg. Wasch die Stelle, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Ants live in colonies where queens lay the eggs and their daughters do the work. They collect insects, seeds or sweet juices, and many mark the way with scent. The ones with wings are young queens and males leaving home.
    fr: Les fourmis vivent en colonies où les reines pondent et où leurs filles travaillent. Elles récoltent insectes, graines ou jus sucrés, et beaucoup marquent le chemin d'une odeur. Celles qui ont des ailes sont de jeunes reines et des mâles qui quittent le nid.
    es: Las hormigas viven en colonias donde las reinas ponen los huevos y sus hijas trabajan. Recogen insectos, semillas o jugos dulces, y muchas marcan el camino con olor. Las que tienen alas son reinas jóvenes y machos que dejan el nido.
    de: Ameisen leben in Völkern, in denen Königinnen die Eier legen und ihre Töchter arbeiten. Sie sammeln Insekten, Samen oder süße Säfte, und viele markieren den Weg mit Duft. Tiere mit Flügeln sind junge Königinnen und Männchen beim Auszug.
  look: ant with elbowed antennae and a narrow knobbed waist, usually wingless
