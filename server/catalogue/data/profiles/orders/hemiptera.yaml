# Model-written. See docs/catalogue.md.
Hemiptera:
  name:
    en: True bugs, cicadas and aphids
    fr: Punaises, cigales et pucerons
    es: Chinches, cigarras y pulgones
    de: Schnabelkerfe
  phrase:
    en: a true bug or relative
    fr: une punaise ou un de ses cousins
    es: una chinche o un pariente suyo
    de: ein Schnabelkerf
  size: [1, 110]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Most cannot hurt you, but some bite painfully and kissing bugs can carry disease. Don't touch one you don't know; wash any bite and tell an adult.
    fr: La plupart sont sans danger, mais certains piquent douloureusement et les triatomes peuvent transmettre une maladie. Ne touche pas ceux que tu ne connais pas ; lave toute piqûre et préviens un adulte.
    es: La mayoría no hace daño, pero algunos pican fuerte y las vinchucas o chinches besuconas pueden transmitir una enfermedad. No toques los que no conozcas; lava la picadura y avisa a un adulto.
    de: Die meisten tun dir nichts, doch manche stechen schmerzhaft, und einige Raubwanzen können eine Krankheit übertragen. Fass unbekannte nicht an; wasch Stiche und sag einem Erwachsenen Bescheid.
  behaviour:
    en: All of them feed through a beak that works like a sharp drinking straw. Most sip plant sap, some hunt other insects, and a few drink blood.
    fr: Tous se nourrissent par un bec qui sert de paille pointue. La plupart boivent la sève, certains chassent des insectes et quelques-uns sucent le sang.
    es: Todos se alimentan con un pico que pincha y sorbe. La mayoría bebe savia, algunos cazan insectos y unos pocos chupan sangre.
    de: Sie alle haben einen Rüssel, der wie ein spitzer Trinkhalm arbeitet. Die meisten saugen Pflanzensaft, manche jagen Insekten, und wenige trinken Blut.
  look: insect with a piercing beak and wings held flat and overlapping or like a roof
