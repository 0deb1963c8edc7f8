# Model-written. See docs/catalogue.md.
Alydidae:
  name:
    en: Broad-headed bugs
    fr: Alydidés
    es: Alídidos
    de: Krummfühlerwanzen
  phrase:
    en: a broad-headed bug
    fr: une punaise à tête large
    es: una chinche de cabeza ancha
    de: eine Krummfühlerwanze
  size: [8, 20]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: It gives off a strong stink if handled. Wash your hands afterwards.
    fr: Elle dégage une forte puanteur si tu la prends. Lave-toi les mains ensuite.
    es: Despide un fuerte mal olor si la agarras. Lávate las manos después.
    de: Beim Anfassen stinkt sie kräftig. Wasch dir danach die Hände.
  behaviour:
    en: These slim bugs suck the seeds of beans, clovers or grasses. Many of their young look and run exactly like ants.
    fr: Ces punaises élancées sucent les graines des haricots, des trèfles ou des graminées. Beaucoup de leurs jeunes ont l'allure et la démarche des fourmis.
    es: Estas chinches esbeltas chupan semillas de legumbres, tréboles o gramíneas. Muchas de sus crías parecen hormigas y corren como ellas.
    de: Diese schlanken Wanzen saugen an Samen von Bohnen, Klee oder Gräsern. Viele ihrer Jungen sehen aus und laufen wie Ameisen.
  look: slender brown bug with a broad head, long legs and often spiny hind thighs
  larvaLook: dark ant-like nymph with a narrow waist, long antennae and a beak
