# Model-written. See docs/catalogue.md.
Limacodidae:
  name:
    en: Slug moths
    fr: Limacodidés
    es: Limacódidos
    de: Schneckenspinner
  phrase:
    en: a slug moth
    fr: un papillon à chenille-limace
    es: una polilla de oruga babosa
    de: ein Schneckenspinner
  size: [14, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: caution
  dangerNote:
    en: Many caterpillars of this family have spines that sting painfully. Do not touch; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Beaucoup de chenilles de cette famille ont des épines très douloureuses. N'y touche pas ; en cas de piqûre, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Muchas orugas de esta familia tienen espinas que causan mucho dolor. No las toques; si te pican, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Viele Raupen dieser Familie haben schmerzhaft brennende Stacheln. Fass sie nicht an; wasch einen Stich ab, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These chubby moths fly at night near trees and shrubs. Their strange caterpillars glide over leaves on suckers, like slugs. Each spins a hard little cocoon that opens with a lid.
    fr: Ces papillons trapus volent la nuit près des arbres et des arbustes. Leurs étranges chenilles glissent sur les feuilles grâce à des ventouses, comme des limaces. Chacune file un petit cocon dur qui s'ouvre par un couvercle.
    es: Estas polillas rechonchas vuelan de noche cerca de árboles y arbustos. Sus extrañas orugas se deslizan por las hojas con ventosas, como babosas. Cada una teje un capullito duro que se abre con una tapa.
    de: Diese pummeligen Falter fliegen nachts um Bäume und Sträucher. Ihre seltsamen Raupen gleiten auf Saugnäpfen wie Schnecken über die Blätter. Jede spinnt einen harten kleinen Kokon mit Deckel.
  look: small stout furry moth with rounded tented wings, brown or green-patched, abdomen often raised
  larvaLook: squat slug-like green or brightly patterned caterpillar without visible legs, often with spiny horns
