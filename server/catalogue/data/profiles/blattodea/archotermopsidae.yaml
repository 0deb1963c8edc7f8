# Model-written. See docs/catalogue.md.
Archotermopsidae:
  name:
    en: Dampwood termites
    fr: Termites du bois humide
    es: Termitas de madera húmeda
    de: Feuchtholztermiten
  phrase:
    en: a dampwood termite
    fr: un termite du bois humide
    es: una termita de madera húmeda
    de: eine Feuchtholztermite
  size: [10, 20]
  colours: [brown, white]
  regions: [western-north-america, central-america]
  habitats: [dead-wood, conifer-woods]
  danger: mild
  dangerNote:
    en: The big-headed soldiers can nip. Keep your fingers out of their log.
    fr: Les soldats à grosse tête peuvent pincer. Ne mets pas les doigts dans leur tronc.
    es: Los soldados cabezones pueden morder. No metas los dedos en su tronco.
    de: Die großköpfigen Soldaten können zwicken. Steck die Finger nicht in ihren Stamm.
  behaviour:
    en: Whole families live inside damp, rotting logs and eat the wood. Winged ones fly on late-summer evenings. Soldiers sound the alarm by banging their heads on the tunnel.
    fr: Des familles entières vivent dans les troncs humides et en mangent le bois. Les ailés s'envolent les soirs de fin d'été. Les soldats donnent l'alerte en cognant leur tête contre la galerie.
    es: Familias enteras viven en troncos húmedos y se comen la madera. Las aladas vuelan en las tardes del final del verano. Los soldados dan la alarma golpeando el túnel con la cabeza.
    de: Ganze Familien leben in feuchten, morschen Stämmen und fressen das Holz. Die Geflügelten schwärmen an Spätsommerabenden. Soldaten schlagen Alarm, indem sie mit dem Kopf gegen den Gang klopfen.
  look: large cream or cinnamon termite, with long brown wings or big dark jaws

Zootermopsis angusticollis:
  regions: [western-north-america, central-america]
  look: large reddish-brown termite with long smoky veined wings and beaded antennae
