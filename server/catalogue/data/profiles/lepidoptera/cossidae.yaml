# Model-written. See docs/catalogue.md.
Cossidae:
  name:
    en: Carpenter Moths
    fr: Cossidés
    es: Cósidos
    de: Holzbohrer
  phrase:
    en: a carpenter moth
    fr: un cossus
    es: una polilla carpintera
    de: ein Holzbohrer
  size: [18, 180]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: The moth is harmless, but the caterpillar has strong jaws and may nip if it is picked up. Leave it where it is, and wash the skin if it nips you.
    fr: Le papillon est inoffensif, mais la chenille a de fortes mâchoires et peut pincer si on la prend. Laisse-la où elle est, et lave la peau si elle te pince.
    es: La polilla es inofensiva, pero la oruga tiene mandíbulas fuertes y puede morder si la agarras. Déjala donde está, y lava la piel si te muerde.
    de: Der Falter ist harmlos, aber die Raupe hat starke Kiefer und kann zwicken, wenn man sie aufhebt. Lass sie, wo sie ist, und wasch die Haut, falls sie dich zwickt.
  behaviour:
    en: Carpenter moths fly at night and never eat as adults. Most of their caterpillars chew tunnels in trunks, stems or roots. Wood is such poor food that some take several years to grow up.
    fr: Ces papillons volent la nuit et ne mangent plus une fois adultes. La plupart de leurs chenilles rongent des galeries dans les troncs, les tiges ou les racines. Le bois nourrit si mal que certaines mettent plusieurs années à grandir.
    es: Las polillas carpinteras vuelan de noche y no comen de adultas. Casi todas sus orugas roen túneles en troncos, tallos o raíces. La madera alimenta tan poco que algunas tardan varios años en crecer.
    de: Holzbohrer fliegen nachts und fressen als Falter nichts mehr. Die meisten ihrer Raupen nagen Gänge in Stämme, Stängel oder Wurzeln. Holz ist so karge Kost, dass manche mehrere Jahre zum Wachsen brauchen.
  look: heavy long-bodied grey or white moth with finely netted or spotted wings held roof-like
  larvaLook: big shiny nearly hairless red, pink or cream caterpillar with a dark head
