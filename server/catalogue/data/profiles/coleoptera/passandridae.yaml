# Model-written. See docs/catalogue.md.
Passandridae:
  name:
    en: Parasitic flat bark beetles
    fr: Passandridés
    es: Pasándridos
    de: Passandriden
  phrase:
    en: a flat bark beetle
    fr: un coléoptère plat des écorces
    es: un escarabajo plano
    de: ein Plattkäfer
  size: [4, 13]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These flat beetles live under bark. Their larvae feed on young wood-boring insects, and the bigger the meal, the bigger the beetle.
    fr: Ces coléoptères plats vivent sous l'écorce. Leurs larves se nourrissent de jeunes insectes du bois, et plus le repas est gros, plus l'adulte sera grand.
    es: Estos escarabajos planos viven bajo la corteza. Sus larvas se alimentan de crías de insectos de la madera, y cuanto mayor es la comida, mayor sale el adulto.
    de: Diese flachen Käfer leben unter Rinde. Ihre Larven fressen den Nachwuchs von Holzinsekten, und je größer die Mahlzeit, desto größer wird der Käfer.
  look: flat narrow shiny chestnut beetle with bead-like antennae

Catogenus rufus:
  regions: [eastern-north-america]
  look: long flat reddish-brown beetle with grooved wing cases and beaded antennae
