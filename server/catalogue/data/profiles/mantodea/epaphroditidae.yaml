# Model-written. See docs/catalogue.md.
Epaphroditidae:
  name:
    en: Caribbean mantises
    fr: Épaphroditidés
    es: Epafrodítidos
    de: Epaphroditiden
  phrase:
    en: a lichen mantis
    fr: une mante des lichens
    es: una mantis de liquen
    de: eine Flechtenmantis
  size: [35, 40]
  colours: [grey, green]
  regions: [eastern-north-america, central-america]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: Pressed flat against tree trunks, they wait for insects to walk by. Their blotchy pattern matches lichen so well that you may notice one only when it runs.
    fr: Plaquées contre les troncs, elles attendent le passage d'un insecte. Leurs taches imitent si bien le lichen qu'on ne les remarque que lorsqu'elles courent.
    es: Pegadas a los troncos, esperan a que pase un insecto. Sus manchas imitan tan bien el liquen que solo se notan cuando corren.
    de: Flach an Baumstämme gedrückt warten sie auf Insekten. Ihr Fleckenmuster gleicht Flechten so sehr, dass du sie oft erst bemerkst, wenn sie losrennen.
  look: flat, lichen-mottled grey and green mantis on a tree trunk

Gonatista grisea:
  name:
    en: Grizzled Mantis
  regions: [eastern-north-america, central-america]
  look: flattened grey-green mantis mottled like lichen, with banded sprawling legs
