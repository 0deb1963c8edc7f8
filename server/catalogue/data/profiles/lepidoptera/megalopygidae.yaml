# Model-written. See docs/catalogue.md.
Megalopygidae:
  name:
    en: Flannel moths
    fr: Mégalopygidés
    es: Megalopígidos
    de: Flanellmotten
  phrase:
    en: a flannel moth
    fr: un papillon flanelle
    es: una polilla de franela
    de: eine Flanellmotte
  size: [22, 75]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: dangerous
  dangerNote:
    en: The caterpillar's hidden spines give a very painful sting that can need a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines cachées de la chenille causent une piqûre très douloureuse, qui peut nécessiter un médecin. N'y touche jamais ; en cas de piqûre, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas ocultas de la oruga causan una picadura muy dolorosa que puede requerir un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die versteckten Stacheln der Raupe stechen sehr schmerzhaft, manchmal ist ein Arzt nötig. Fass sie nie an; wasch einen Stich ab, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These woolly moths fly at night in the Americas. Their caterpillars eat the leaves of trees and shrubs. Many look like a tuft of soft fur, but venomous spines hide underneath.
    fr: Ces papillons laineux volent la nuit en Amérique. Leurs chenilles mangent les feuilles des arbres et des arbustes. Beaucoup ressemblent à une touffe de fourrure douce, mais des épines venimeuses se cachent dessous.
    es: Estas polillas lanudas vuelan de noche en América. Sus orugas comen hojas de árboles y arbustos. Muchas parecen un mechón de pelo suave, pero debajo esconden espinas venenosas.
    de: Diese wolligen Falter fliegen nachts in Amerika. Ihre Raupen fressen Laub von Bäumen und Sträuchern. Viele sehen aus wie ein weiches Fellbüschel, doch darunter stecken Giftstacheln.
  look: stout woolly cream, white or orange-brown moth with wavy fur on wings and fluffy legs
  larvaLook: plump caterpillar hidden under long silky fur, or dotted with tufts of bristles
