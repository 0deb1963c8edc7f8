# Model-written. See docs/catalogue.md.
Naucoridae:
  name:
    en: Saucer bugs
    fr: Naucores
    es: Naucóridos
    de: Schwimmwanzen
  phrase:
    en: a saucer bug
    fr: une naucore
    es: una chinche de agua
    de: eine Schwimmwanze
  size: [12, 16]
  colours: [brown, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, streams]
  danger: caution
  dangerNote:
    en: Its bite hurts like a bee sting, so do not hold it. Wash a bite and tell an adult.
    fr: 'Sa piqûre fait mal comme celle d''une abeille : ne la prends pas. Lave la piqûre et préviens un adulte.'
    es: 'Su picadura duele como la de una abeja: no la toques. Lava la picadura y avisa a un adulto.'
    de: Ihr Stich schmerzt wie ein Bienenstich, also fass sie nicht an. Wasch den Stich und sag es einem Erwachsenen.
  behaviour:
    en: Saucer bugs swim among pond weed and grab small animals with their hooked front legs. They dive with a bubble of air to breathe from.
    fr: Les naucores nagent parmi les plantes des mares et saisissent de petits animaux avec leurs pattes avant crochues. Elles plongent avec une bulle d'air pour respirer.
    es: Estas chinches nadan entre las plantas de las charcas y atrapan animalitos con sus patas de gancho. Bucean con una burbuja de aire para respirar.
    de: Schwimmwanzen jagen zwischen Wasserpflanzen und packen kleine Tiere mit ihren hakigen Vorderbeinen. Zum Atmen nehmen sie eine Luftblase mit hinab.
  look: flat oval olive-brown water bug with thick pincer-like front legs

Ilyocoris cimicoides:
  regions: [europe, north-africa-middle-east, northern-asia]
