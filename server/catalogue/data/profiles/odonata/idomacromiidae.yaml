# Model-written. See docs/catalogue.md.
Idomacromiidae:
  name:
    en: Orange-spotted emeralds and relatives
    fr: Idomacromiidés
    es: Idomacrómidos
    de: Idomacromiiden
  phrase:
    en: an orange-spotted emerald
    fr: une cordulie à corps fin
    es: una libélula esmeralda de río
    de: eine Flussfalkenlibelle
  size: [47, 54]
  colours: [green, orange, black]
  regions: [europe, north-africa-middle-east]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: These green-eyed dragonflies patrol slow rivers lined with trees and hunt small insects in nearby clearings. Each male guards a short stretch of bank. The young hide among tree roots that dangle in the water.
    fr: Ces libellules aux yeux verts longent les rivières lentes bordées d'arbres et chassent de petits insectes dans les clairières. Chaque mâle surveille un bout de berge. Les larves se cachent parmi les racines qui plongent dans l'eau.
    es: Estas libélulas de ojos verdes patrullan ríos lentos con árboles y cazan insectos pequeños en los claros. Cada macho vigila un tramo de orilla. Las crías se esconden entre las raíces sumergidas.
    de: Diese grünäugigen Libellen fliegen an ruhigen, von Bäumen gesäumten Flüssen und jagen auf Lichtungen kleine Insekten. Jedes Männchen bewacht ein Stück Ufer. Die Larven verstecken sich zwischen Baumwurzeln im Wasser.
  look: slim dark metallic green dragonfly with green eyes and orange spots along the back

Oxygastra curtisii:
  name:
    en: Orange-spotted Emerald
    fr: Cordulie à corps fin
    de: Gekielter Flussfalke
  regions: [europe, north-africa-middle-east]
  look: slim metallic green dragonfly with green eyes and orange-yellow dashes along its back
