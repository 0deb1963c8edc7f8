# Model-written. See docs/catalogue.md.
Lucanidae:
  name:
    en: Stag beetles
    fr: Lucanes
    es: Ciervos volantes
    de: Schröter
  phrase:
    en: a stag beetle
    fr: un lucane
    es: un ciervo volante
    de: ein Hirschkäfer
  size: [8, 110]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Both males and females can pinch hard, but they have no venom. Keep your fingers away from the jaws.
    fr: Mâles et femelles peuvent pincer fort, mais n'ont pas de venin. Garde tes doigts loin des mandibules.
    es: Machos y hembras pueden pellizcar fuerte, pero no tienen veneno. No acerques los dedos a las mandíbulas.
    de: Männchen und Weibchen können kräftig kneifen, haben aber kein Gift. Halte die Finger von den Kiefern fern.
  behaviour:
    en: Stag beetle grubs spend years eating rotten wood. The adults lick up tree sap, if they feed at all. Many males have huge jaws for wrestling their rivals.
    fr: Les larves des lucanes mangent du bois pourri pendant des années. Les adultes lèchent la sève, quand ils se nourrissent. Beaucoup de mâles ont d'énormes mandibules pour lutter entre eux.
    es: Sus larvas pasan años comiendo madera podrida. Los adultos lamen savia, si es que comen. Muchos machos tienen mandíbulas enormes para luchar con sus rivales.
    de: Die Larven fressen jahrelang morsches Holz. Die Käfer lecken Baumsaft, wenn sie überhaupt fressen. Viele Männchen ringen mit riesigen Kiefern gegen ihre Rivalen.
  look: sturdy beetle with elbowed comb-tipped antennae, males with antler-like jaws
  larvaLook: fat C-shaped cream grub with an orange head in rotten wood
