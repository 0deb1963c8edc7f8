# Model-written. See docs/catalogue.md.
Cerambycidae:
  name:
    en: Longhorn beetles
    fr: Longicornes
    es: Escarabajos longicornios
    de: Bockkäfer
  phrase:
    en: a longhorn beetle
    fr: un longicorne
    es: un escarabajo longicornio
    de: ein Bockkäfer
  size: [3, 110]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no sting, but it can nip if held, and big ones nip hard. Wash the spot if the skin is broken.
    fr: Il n'a pas de dard, mais peut pincer si on le tient, et les gros pincent fort. Lave l'endroit si la peau est entamée.
    es: No tiene aguijón, pero puede morder si lo sujetas, y los grandes muerden fuerte. Lava la zona si hay herida.
    de: Er hat keinen Stachel, kann aber zwicken, wenn man ihn festhält, große Arten sogar kräftig. Wasch die Stelle, wenn die Haut verletzt ist.
  behaviour:
    en: Longhorn grubs chew through wood or stems, sometimes for years. Look for the adults on logs and flowers. Their feelers can be longer than their bodies, and many squeak when alarmed.
    fr: Les larves des longicornes rongent le bois ou les tiges, parfois des années. Cherche les adultes sur les troncs et les fleurs. Leurs antennes peuvent être plus longues que leur corps, et beaucoup grincent quand ils ont peur.
    es: Las larvas de los longicornios roen madera o tallos, a veces durante años. Busca a los adultos en troncos y flores. Sus antenas pueden ser más largas que el cuerpo, y muchos chirrían si se asustan.
    de: Bockkäferlarven nagen sich durch Holz oder Stängel, manchmal jahrelang. Die Käfer findest du auf Stämmen und Blüten. Ihre Fühler können länger sein als der Körper, und viele zirpen bei Gefahr.
  look: elongate beetle with very long antennae, on wood or flowers
  larvaLook: plump cream legless-looking ringed grub with small dark jaws, in wood
