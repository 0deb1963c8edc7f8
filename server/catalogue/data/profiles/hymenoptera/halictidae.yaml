# Model-written. See docs/catalogue.md.
Halictidae:
  name:
    en: Sweat bees
    fr: Halictes
    es: Abejas del sudor
    de: Furchenbienen
  phrase:
    en: a sweat bee
    fr: un halicte
    es: una abeja del sudor
    de: eine Furchenbiene
  size: [3, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Females can sting if pressed against your skin, so let them fly off. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Les femelles peuvent piquer si on les presse contre la peau : laisse-les s''envoler. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: Las hembras pueden picar si las aprietas contra la piel, así que deja que se vayan. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Weibchen können stechen, wenn man sie auf die Haut drückt, also lass sie wegfliegen. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Most of these small bees nest in bare ground, alone or in little families. They visit all sorts of flowers, and some shine like green metal. A few land on people to lick salty sweat.
    fr: La plupart de ces petites abeilles nichent dans le sol nu, seules ou en petites familles. Elles visitent toutes sortes de fleurs, et certaines brillent comme du métal vert. Quelques-unes se posent sur nous pour lécher la sueur salée.
    es: Casi todas estas abejitas anidan en suelo desnudo, solas o en familias pequeñas. Visitan toda clase de flores y algunas brillan como metal verde. Unas pocas se posan en la gente para lamer el sudor salado.
    de: Die meisten dieser kleinen Bienen nisten in kahlem Boden, allein oder in kleinen Familien. Sie besuchen allerlei Blüten, und manche glänzen wie grünes Metall. Einige landen auf Menschen, um salzigen Schweiß zu lecken.
  look: small slender bee, metallic green or dark with pale abdominal bands, on a flower
