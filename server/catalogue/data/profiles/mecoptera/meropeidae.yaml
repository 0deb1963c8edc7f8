# Model-written. See docs/catalogue.md.
Meropeidae:
  name:
    en: Earwigflies
    fr: Méropéidés
    es: Meropeidos
    de: Meropeiden
  phrase:
    en: an earwigfly
    fr: un mécoptère à pinces
    es: un mecóptero de pinzas
    de: eine Zangen-Schnabelfliege
  size: [8, 15]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Flat and shy, they hide in woods near streams and sometimes come to lights. Males carry long pincers. Their young are still a mystery to scientists.
    fr: Plats et discrets, ils se cachent dans les bois près des ruisseaux et viennent parfois aux lumières. Les mâles portent de longues pinces. Leurs larves restent un mystère pour la science.
    es: Planos y tímidos, se esconden en bosques con arroyos y a veces acuden a las luces. Los machos llevan largas pinzas. Sus larvas siguen siendo un misterio para la ciencia.
    de: Flach und scheu verstecken sie sich in Wäldern an Bächen und kommen manchmal ans Licht. Die Männchen tragen lange Zangen. Ihre Larven sind der Forschung noch ein Rätsel.
  look: flat tan insect with broad net-veined wings, males with long tail forceps

Merope tuber:
  regions: [eastern-north-america]
  look: flat yellowish-brown earwigfly with broad net-veined wings, males with long tail forceps
