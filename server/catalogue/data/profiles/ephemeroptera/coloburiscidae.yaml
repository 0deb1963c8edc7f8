# Model-written. See docs/catalogue.md.
Coloburiscidae:
  name:
    en: Spiny-gilled mayflies
    fr: Coloburiscidés
    es: Coloburíscidos
    de: Coloburisciden
  phrase:
    en: a spiny-gilled mayfly
    fr: un éphémère des torrents
    es: una efímera de torrente
    de: eine Wildbach-Eintagsfliege
  size: [12, 20]
  colours: [brown, yellow]
  regions: [new-zealand-pacific]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The young wedge themselves under stones in cold, fast streams and sieve food with their hairy legs. Their gills look like tiny cactuses. Adults live just a few days.
    fr: Les larves se calent sous les pierres des torrents et filtrent leur nourriture avec leurs pattes poilues. Leurs branchies ressemblent à de petits cactus. Les adultes ne vivent que quelques jours.
    es: Las crías se encajan bajo las piedras de los torrentes y filtran su comida con las patas peludas. Sus branquias parecen pequeños cactus. Los adultos viven pocos días.
    de: Die Larven klemmen sich in kalten Wildbächen unter Steine und sieben Futter mit ihren haarigen Beinen. Ihre Kiemen sehen aus wie Minikakteen. Die Erwachsenen leben nur wenige Tage.
  look: brown mayfly with yellow-tinged wing bases and two long tails

Coloburiscus humeralis:
  regions: [new-zealand-pacific]
