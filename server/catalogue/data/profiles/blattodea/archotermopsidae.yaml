# Model-written. See docs/catalogue.md.
Archotermopsidae:
  name:
    en: Dampwood termites
    fr: Termites du bois humide
    es: Termitas de la madera húmeda
    de: Feuchtholztermiten
  phrase:
    en: a dampwood termite
    fr: un termite du bois humide
    es: una termita de la madera húmeda
    de: eine Feuchtholztermite
  size: [10, 25]
  colours: [brown, orange]
  regions: [western-north-america]
  danger: mild
  dangerNote:
    en: Soldiers can nip with their big jaws, but have no venom.
    fr: Les soldats peuvent pincer avec leurs grosses mâchoires, mais n'ont pas de venin.
    es: Los soldados pueden morder con sus grandes mandíbulas, pero no tienen veneno.
    de: Soldaten können mit ihren großen Kiefern zwicken, haben aber kein Gift.
  behaviour:
    en: These big termites eat their way through wet, rotting logs. Soldiers sound the alarm by banging their heads on the wood.
    fr: Ces gros termites rongent les troncs humides et pourris. Les soldats donnent l'alerte en se cognant la tête contre le bois.
    es: Estas grandes termitas se comen por dentro los troncos húmedos y podridos. Los soldados dan la alarma golpeando la madera con la cabeza.
    de: Diese großen Termiten fressen sich durch nasse, morsche Stämme. Soldaten schlagen Alarm, indem sie mit dem Kopf aufs Holz klopfen.
  look: large cream or reddish-brown termite, with long equal wings or big black jaws
