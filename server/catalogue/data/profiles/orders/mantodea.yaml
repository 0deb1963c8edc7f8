# Model-written. See docs/catalogue.md.
Mantodea:
  name:
    en: Mantises
    fr: Mantes
    es: Mantis
    de: Fangschrecken
  phrase:
    en: a mantis
    fr: une mante
    es: una mantis
    de: eine Fangschrecke
  size: [10, 120]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no venom, but may pinch with its spiny legs or nip if held. Wash any scratch.
    fr: Elle n'a pas de venin, mais peut pincer avec ses pattes épineuses ou mordiller si tu la tiens. Lave toute égratignure.
    es: No tiene veneno, pero puede pellizcar con sus patas espinosas o morder si la sujetas. Lava cualquier rasguño.
    de: Sie hat kein Gift, kann aber mit den Dornenbeinen kneifen oder zubeißen, wenn du sie festhältst. Wasch Kratzer aus.
  behaviour:
    en: Mantises wait without moving, then snatch an insect with their spiny front legs. They can turn their head to watch you go by.
    fr: Les mantes attendent sans bouger, puis saisissent un insecte avec leurs pattes avant épineuses. Elles peuvent tourner la tête pour te regarder passer.
    es: Las mantis esperan inmóviles y de pronto atrapan un insecto con sus patas delanteras espinosas. Pueden girar la cabeza para verte pasar.
    de: Fangschrecken warten reglos und packen dann ein Insekt mit ihren dornigen Vorderbeinen. Sie können den Kopf drehen und dir nachschauen.
  look: long insect with a triangular head, big eyes and folded spiny grasping front legs
