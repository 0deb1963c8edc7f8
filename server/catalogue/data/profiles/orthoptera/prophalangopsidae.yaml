# Model-written. See docs/catalogue.md.
Prophalangopsidae:
  name:
    en: Grigs
    fr: Prophalangopsidés
    es: Profalangópsidos
    de: Prophalangopsiden
  phrase:
    en: a grig
    fr: un prophalangopsidé
    es: un profalangópsido
    de: eine Prophalangopside
  size: [20, 30]
  colours: [brown, black]
  regions: [western-north-america]
  danger: mild
  dangerNote:
    en: It may nip if you hold it, but has no venom.
    fr: Il peut mordiller si tu le tiens, mais n'a pas de venin.
    es: Puede morder si lo sujetas, pero no tiene veneno.
    de: Das Tier kann zwicken, wenn du es festhältst, hat aber kein Gift.
  behaviour:
    en: Grigs climb conifers at night to feed and trill, even when it is nearly freezing. Their relatives were singing in the age of the dinosaurs.
    fr: Ces insectes grimpent la nuit dans les conifères pour manger et chanter, même quand il gèle presque. Leurs parents chantaient déjà au temps des dinosaures.
    es: Trepan de noche a las coníferas para comer y cantar, incluso cuando casi hiela. Sus parientes ya cantaban en la época de los dinosaurios.
    de: Sie klettern nachts auf Nadelbäume, um zu fressen und zu zirpen, sogar bei Eiseskälte. Ihre Verwandten sangen schon zur Zeit der Dinosaurier.
  look: stout dark cricket-like insect with short humped wings and pale legs
