# Model-written. See docs/catalogue.md.
Tenthredinidae:
  name:
    en: Common sawflies
    fr: Tenthrèdes
    es: Moscas de sierra
    de: Echte Blattwespen
  phrase:
    en: a sawfly
    fr: une tenthrède
    es: una mosca de sierra
    de: eine Blattwespe
  size: [3, 15]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: Sawflies cannot sting, even those that look like wasps. If you are not sure which it is, just watch.
    fr: Les tenthrèdes ne piquent pas, même celles qui ressemblent à des guêpes. Dans le doute, contente-toi de regarder.
    es: Las moscas de sierra no pican, ni siquiera las que parecen avispas. Si tienes dudas, solo mira.
    de: Blattwespen können nicht stechen, auch wenn manche wie Wespen aussehen. Wenn du unsicher bist, schau nur zu.
  behaviour:
    en: Sawflies are relatives of wasps with no narrow waist. The female has a tiny saw for cutting slits in plants, where she lays her eggs. The larvae eat leaves, and many look like caterpillars with extra legs.
    fr: Les tenthrèdes sont des cousines des guêpes, sans taille fine. La femelle possède une petite scie pour entailler les plantes et y pondre. Les larves mangent des feuilles, et beaucoup ressemblent à des chenilles avec des pattes en plus.
    es: Las moscas de sierra son parientes de las avispas, sin cintura estrecha. La hembra tiene una sierrita para hacer cortes en las plantas y poner allí sus huevos. Las larvas comen hojas y muchas parecen orugas con patas de más.
    de: Blattwespen sind Verwandte der Wespen ohne Wespentaille. Das Weibchen ritzt mit einer winzigen Säge Pflanzen an und legt die Eier hinein. Die Larven fressen Blätter, und viele sehen aus wie Raupen mit zusätzlichen Beinen.
  look: soft-bodied wasp-like insect with no waist and thread-like antennae, black, green or orange
  larvaLook: smooth caterpillar-like larva with round head and many belly legs, curled on a leaf edge
