# Model-written. See docs/catalogue.md.
Colletidae:
  name:
    en: Plasterer and masked bees
    fr: Collétidés
    es: Colétidos
    de: Seiden- und Maskenbienen
  phrase:
    en: a plasterer or masked bee
    fr: une collète ou une abeille masquée
    es: una abeja colétida
    de: eine Seiden- oder Maskenbiene
  size: [4, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It is peaceful, but a female can sting if held or stepped on. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle est paisible, mais une femelle peut piquer si on la saisit ou si on marche dessus. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Es pacífica, pero la hembra puede picar si la sujetas o la pisas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist friedlich, doch ein Weibchen kann stechen, wenn man es festhält oder darauf tritt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Each female makes her own nest in the ground or in a hollow stem. She paints the walls with a liquid that dries like clear plastic. This waterproof bag holds runny pollen and nectar for her larva.
    fr: Chaque femelle fait son propre nid dans le sol ou une tige creuse. Elle en peint les parois avec un liquide qui sèche comme du plastique transparent. Ce sac étanche garde une bouillie de pollen et de nectar pour sa larve.
    es: Cada hembra hace su propio nido en el suelo o en un tallo hueco. Pinta las paredes con un líquido que al secarse parece plástico transparente. Esa bolsa impermeable guarda una papilla de polen y néctar para su larva.
    de: Jedes Weibchen baut sein eigenes Nest im Boden oder in einem hohlen Stängel. Es bestreicht die Wände mit einer Flüssigkeit, die wie klare Folie trocknet. Dieser wasserdichte Beutel hält Pollenbrei für die Larve bereit.
  look: furry bee with pale abdominal bands, or tiny hairless black bee with a pale face mask
