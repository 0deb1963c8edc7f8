# Model-written. See docs/catalogue.md.
Heteragrionidae:
  name:
    en: Tropical flatwings
    fr: Hétéragrionidés
    es: Heteragriónidos
    de: Heteragrioniden
  phrase:
    en: a tropical flatwing damselfly
    fr: une demoiselle d'Amérique tropicale
    es: un caballito del diablo de alas planas
    de: eine tropische Flachflügellibelle
  size: [38, 55]
  colours: [red, black, yellow]
  regions: [central-america, south-america]
  habitats: [streams, tropical-forests]
  danger: harmless
  behaviour:
    en: Shady streams in the rainforests of the Americas are home to these long, thin damselflies. They perch on twig tips with their wings spread, watching for tiny insects. The bright males often keep the same spot for days.
    fr: Ces longues demoiselles habitent les ruisseaux ombragés des forêts tropicales d'Amérique. Elles guettent de minuscules insectes au bout d'une brindille, ailes ouvertes. Les mâles colorés gardent souvent la même place plusieurs jours.
    es: Estos caballitos largos y finos viven en arroyos sombreados de las selvas americanas. Acechan insectos diminutos desde una ramita, con las alas abiertas. Los vistosos machos suelen ocupar el mismo sitio durante días.
    de: An schattigen Bächen der Regenwälder Amerikas leben diese langen, dünnen Libellen. Mit offenen Flügeln lauern sie an Zweigspitzen auf winzige Insekten. Die bunten Männchen bleiben oft tagelang am selben Platz.
  look: long slender forest damselfly with a red abdomen, dark thorax and clear spread wings

Heteragrion erythrogastrum:
  regions: [central-america, south-america]
