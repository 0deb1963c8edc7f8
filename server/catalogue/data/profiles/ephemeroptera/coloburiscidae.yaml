# Model-written. See docs/catalogue.md.
Coloburiscidae:
  name:
    en: Spiny-gilled mayflies
    fr: Coloburiscidés
    es: Coloburíscidos
    de: Coloburisciden
  phrase:
    en: a spiny-gilled mayfly
    fr: un éphémère à branchies épineuses
    es: una efímera de branquias espinosas
    de: eine Eintagsfliege mit Stachelkiemen
  size: [10, 20]
  colours: [brown, yellow]
  regions: [new-zealand-pacific]
  danger: harmless
  behaviour:
    en: The young wedge themselves under stones in fast, clean streams. They sieve food from the current with their hairy legs.
    fr: Les larves se calent sous les pierres des torrents propres. Elles filtrent leur nourriture dans le courant avec leurs pattes poilues.
    es: Las crías se encajan bajo las piedras de arroyos rápidos y limpios. Cuelan la comida de la corriente con sus patas peludas.
    de: Die Larven klemmen sich in schnellen, sauberen Bächen unter Steine. Mit ihren haarigen Beinen sieben sie Futter aus der Strömung.
  look: brown mayfly with upright wings tinted yellow at the base and long tails
