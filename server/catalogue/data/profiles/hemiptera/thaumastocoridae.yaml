# Model-written. See docs/catalogue.md.
Thaumastocoridae:
  name:
    en: Bronze bugs
    fr: Thaumastocoridés
    es: Taumastocóridos
    de: Thaumastocoriden
  phrase:
    en: a bronze bug
    fr: une punaise de l'eucalyptus
    es: una chinche del eucalipto
    de: eine Eukalyptuswanze
  size: [2, 3.5]
  colours: [brown]
  regions: [western-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [woods, towns]
  danger: mild
  dangerNote:
    en: One that lands on you may give a tiny prick that itches. Brush it off and wash the spot.
    fr: Si elle se pose sur toi, elle peut faire une minuscule piqûre qui gratte. Chasse-la et lave l'endroit.
    es: Si se posa en ti, puede dar un pinchacito que pica. Apártala y lava la zona.
    de: Landet sie auf dir, kann sie leicht piksen, und das juckt. Streif sie ab und wasch die Stelle.
  behaviour:
    en: These tiny flat bugs feed in groups on gum tree leaves. When there are lots of them, a whole tree can turn from green to bronze.
    fr: Ces minuscules punaises plates se nourrissent en groupe sur les feuilles d'eucalyptus. Quand elles sont nombreuses, tout l'arbre peut passer du vert au bronze.
    es: Estas diminutas chinches planas se alimentan en grupo en las hojas de eucalipto. Cuando hay muchas, el árbol entero puede pasar del verde al bronce.
    de: Diese winzigen flachen Wanzen saugen in Gruppen an Eukalyptusblättern. Sind es viele, kann sich ein ganzer Baum bronzebraun färben.
  look: tiny flat narrow light brown bug with stalked eyes on eucalyptus

Thaumastocoris peregrinus:
  regions: [western-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  look: tiny flat narrow light brown bug with broad head and protruding eyes
