# Model-written. See docs/catalogue.md.
Polleniidae:
  name:
    en: Cluster flies
    fr: Pollénies
    es: Polénidos
    de: Polleniiden
  phrase:
    en: a cluster fly
    fr: une pollénie
    es: un polénido
    de: eine Polleniide
  size: [6, 12]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: In autumn these sleepy flies crowd into attics and window frames to pass the winter. They visit flowers and take little interest in your food. The larvae of many kinds feed on earthworms.
    fr: En automne, ces mouches somnolentes s'entassent dans les greniers et les cadres de fenêtre pour passer l'hiver. Elles butinent et ne s'intéressent guère à tes repas. Les larves de nombreuses espèces mangent des vers de terre.
    es: En otoño, estas moscas soñolientas se amontonan en desvanes y marcos de ventanas para pasar el invierno. Visitan flores y apenas les interesa tu comida. Las larvas de muchas especies comen lombrices.
    de: Im Herbst drängen sich diese schläfrigen Fliegen zum Überwintern auf Dachböden und in Fensterrahmen. Sie besuchen Blüten und kümmern sich kaum um dein Essen. Die Larven vieler Arten fressen Regenwürmer.
  look: dark grey fly with crinkly golden hairs on the thorax and a chequered abdomen

Pollenia rudis:
  name:
    en: Common Cluster Fly
    fr: Mouche des greniers
  size: [6, 10]
  colours: [grey, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [houses, meadows]
  rarity: 1
  behaviour:
    en: Its larvae grow inside earthworms. In autumn the adults crowd into attics to sleep, and on sunny winter days they crawl drowsily on the windows.
    fr: Ses larves grandissent dans des vers de terre. En automne, les adultes s'entassent dans les greniers, et par beau temps d'hiver ils se traînent sur les vitres.
    es: Sus larvas crecen dentro de lombrices. En otoño los adultos se amontonan en los desvanes, y en días soleados de invierno andan adormilados por las ventanas.
    de: Ihre Larven wachsen in Regenwürmern. Im Herbst drängen sich die Fliegen auf Dachböden, und an sonnigen Wintertagen krabbeln sie träge an den Fenstern.
  look: dull grey fly with crinkly golden hairs on the thorax and a chequered abdomen

Pollenia vagabunda:
  regions: [western-north-america, eastern-north-america, europe]
  look: dark grey fly with crinkly golden thorax hairs and a dark central stripe
