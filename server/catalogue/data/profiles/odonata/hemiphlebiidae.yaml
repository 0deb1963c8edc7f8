# Model-written. See docs/catalogue.md.
Hemiphlebiidae:
  name:
    en: Ancient greenlings
    fr: Hémiphlébiidés
    es: Hemiflébidos
    de: Hemiphlebiiden
  phrase:
    en: an ancient greenling
    fr: une petite demoiselle australienne
    es: un caballito del diablo enano de Australia
    de: eine australische Zwerglibelle
  size: [22, 25]
  colours: [green, white]
  regions: [australia]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: These tiny green damselflies hunt midges in reedy swamps in south-eastern Australia. They signal by flicking their white-tipped tails. Their relatives flew among the dinosaurs, but only one species is left.
    fr: Ces minuscules demoiselles vertes chassent les moucherons dans les marais du sud-est de l'Australie. Elles se font signe en agitant le bout blanc de leur corps. Leurs parentes côtoyaient les dinosaures, mais il ne reste qu'une espèce.
    es: Estos diminutos caballitos verdes cazan mosquitas en pantanos del sureste de Australia. Se hacen señales agitando la punta blanca de la cola. Sus parientes volaron entre dinosaurios, pero solo queda una especie.
    de: Diese winzigen grünen Libellen jagen Mücken in Sümpfen im Südosten Australiens. Sie winken einander mit der weißen Schwanzspitze zu. Ihre Verwandten flogen schon zur Zeit der Dinosaurier, doch nur eine Art ist übrig.
  look: tiny metallic green damselfly with clear wings and white tail appendages, on a reed

Hemiphlebia mirabilis:
  regions: [australia]
  look: tiny metallic green damselfly with bright white appendages at its tail tip
