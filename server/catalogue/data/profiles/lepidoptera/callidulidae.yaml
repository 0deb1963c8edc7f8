# Model-written. See docs/catalogue.md.
Callidulidae:
  name:
    en: Old World butterfly-moths
    fr: Callidulidés
    es: Calidúlidos
    de: Calliduliden
  phrase:
    en: a butterfly-moth
    fr: un papillon callidulidé
    es: una polilla calidúlida
    de: ein Falter aus der Familie der Calliduliden
  size: [22, 38]
  colours: [brown, orange]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: These moths behave just like butterflies, flying by day and resting with their wings closed upright. They live in shady tropical forests. Their caterpillars eat ferns, which few other caterpillars do.
    fr: 'Ces papillons de nuit font tout comme les papillons de jour : ils volent en journée et se posent les ailes dressées. Ils vivent à l''ombre des forêts tropicales. Leurs chenilles mangent des fougères, ce qui est rare chez les chenilles.'
    es: 'Estas polillas se portan como mariposas: vuelan de día y descansan con las alas cerradas hacia arriba. Viven en selvas sombrías. Sus orugas comen helechos, algo que pocas orugas hacen.'
    de: 'Diese Nachtfalter benehmen sich wie Tagfalter: Sie fliegen am Tag und ruhen mit hochgeklappten Flügeln. Sie leben in schattigen Tropenwäldern. Ihre Raupen fressen Farne, was nur wenige andere Raupen tun.'
  look: small brown and orange butterfly-like moth with thread antennae, resting with wings closed upright

Callidula attenuata:
  regions: [southern-asia]

Tetragonus catamitus:
  regions: [southern-asia]
