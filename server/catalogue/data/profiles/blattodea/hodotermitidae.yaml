# Model-written. See docs/catalogue.md.
Hodotermitidae:
  name:
    en: Harvester termites
    fr: Termites moissonneurs
    es: Termitas cosechadoras
    de: Erntetermiten
  phrase:
    en: a harvester termite
    fr: un termite moissonneur
    es: una termita cosechadora
    de: eine Erntetermite
  size: [7, 15]
  colours: [brown]
  regions: [sub-saharan-africa]
  danger: mild
  dangerNote:
    en: Workers and soldiers can nip if handled, but cannot sting.
    fr: Ouvriers et soldats peuvent pincer si tu les prends, mais ne piquent pas.
    es: Obreras y soldados pueden morder si los agarras, pero no tienen aguijón.
    de: Arbeiter und Soldaten können beim Anfassen zwicken, aber nicht stechen.
  behaviour:
    en: They snip dry grass and drag it down to their nest. Unlike most termites, the workers have eyes and go out in daylight.
    fr: Ils coupent l'herbe sèche et la traînent jusqu'au nid. Contrairement à la plupart des termites, les ouvriers ont des yeux et sortent en plein jour.
    es: Cortan hierba seca y la arrastran al nido. A diferencia de casi todas las termitas, las obreras tienen ojos y salen de día.
    de: Sie schneiden trockenes Gras ab und ziehen es ins Nest. Anders als bei den meisten Termiten haben die Arbeiter Augen und sind bei Tageslicht unterwegs.
  look: large brown-headed termite with eyes and a banded body, carrying grass
