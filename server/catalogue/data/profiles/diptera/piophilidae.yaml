# Model-written. See docs/catalogue.md.
Piophilidae:
  name:
    en: Skipper flies
    fr: Piophilidés
    es: Piofílidos
    de: Käsefliegen
  phrase:
    en: a skipper fly
    fr: un piophilidé
    es: un piofílido
    de: eine Käsefliege
  size: [4, 7]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, pastures, kitchens]
  danger: harmless
  behaviour:
    en: These shiny flies help clean up old bones and dried-out carcasses. Their maggots can jump! They grab their own tail, pull tight and let go.
    fr: Ces mouches luisantes aident à nettoyer les vieux os et les carcasses sèches. Leurs asticots savent sauter ! Ils attrapent leur propre queue, se tendent et lâchent tout.
    es: Estas moscas brillantes ayudan a limpiar huesos viejos y cadáveres secos. ¡Sus larvas saltan! Se sujetan la cola, se tensan y se sueltan de golpe.
    de: Diese glänzenden Fliegen helfen, alte Knochen und trockenes Aas zu säubern. Ihre Maden können springen! Sie packen ihr eigenes Hinterende, spannen sich und lassen los.
  look: small slender shiny black fly with a long cone-shaped head and long antennae

Prochyliza xanthostoma:
  regions: [western-north-america, eastern-north-america]
  look: small slim glossy black fly with conical head, long antennae and yellow face
