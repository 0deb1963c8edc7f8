# Model-written. See docs/catalogue.md.
Rhipidolestidae:
  name:
    en: Shadow flatwings
    fr: Rhipidolestidés
    es: Ripidoléstidos
    de: Rhipidolestiden
  phrase:
    en: an Asian flatwing damselfly
    fr: une demoiselle des sous-bois d'Asie
    es: un caballito del diablo del bosque asiático
    de: eine asiatische Flachflügellibelle
  size: [35, 55]
  colours: [black, yellow]
  regions: [northern-asia, southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Dripping rocks and tiny forest streams in East Asia are where these dark damselflies live. They fly little, waiting on low plants for small insects. Some have a bright face that stands out in the gloom.
    fr: Ces demoiselles sombres vivent près des roches suintantes et des ruisselets forestiers d'Asie de l'Est. Elles volent peu et attendent de petits insectes sur les plantes basses. Certaines ont une face vive qui ressort dans la pénombre.
    es: Estos caballitos oscuros viven junto a rocas que gotean y arroyitos de los bosques del este de Asia. Vuelan poco y esperan insectos pequeños en plantas bajas. Algunos tienen una cara de color vivo que destaca en la penumbra.
    de: An tropfenden Felsen und winzigen Waldbächen Ostasiens leben diese dunklen Libellen. Sie fliegen wenig und warten auf niedrigen Pflanzen auf kleine Insekten. Bei manchen leuchtet das bunte Gesicht aus dem Dämmerlicht.
  look: long dark forest damselfly with narrow clear wings and a brightly coloured face

Agriomorpha fusca:
  regions: [southern-asia]
  look: dark damselfly with a bright yellow-orange face and pale-ringed slender abdomen

Rhipidolestes aculeatus:
  regions: [southern-asia]
