# Model-written. See docs/catalogue.md.
Megaloptera:
  name:
    en: Dobsonflies and alderflies
    fr: Mégaloptères
    es: Megalópteros
    de: Großflügler
  phrase:
    en: a dobsonfly or alderfly
    fr: un mégaloptère
    es: un megalóptero
    de: ein Großflügler
  size: [10, 70]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Large kinds and their larvae can bite hard, but have no venom. Don't pick it up, and wash any bite.
    fr: Les grandes espèces et leurs larves peuvent mordre fort, mais sans venin. Ne le prends pas en main et lave toute morsure.
    es: Las especies grandes y sus larvas pueden morder fuerte, aunque sin veneno. No lo agarres y lava cualquier mordedura.
    de: Große Arten und ihre Larven können kräftig beißen, haben aber kein Gift. Nimm das Tier nicht in die Hand und wasch Bisse aus.
  behaviour:
    en: The young hunt on the beds of streams and ponds, sometimes for years. The adults are clumsy fliers that stay near water and hardly eat.
    fr: Les larves chassent au fond des ruisseaux et des étangs, parfois pendant des années. Les adultes volent maladroitement près de l'eau et mangent à peine.
    es: Las larvas cazan en el fondo de arroyos y estanques, a veces durante años. Los adultos vuelan con torpeza cerca del agua y apenas comen.
    de: Die Larven jagen am Grund von Bächen und Teichen, manchmal jahrelang. Die erwachsenen Tiere fliegen unbeholfen am Wasser umher und fressen kaum.
  look: soft-bodied insect with large heavily veined dusky wings folded over its back
