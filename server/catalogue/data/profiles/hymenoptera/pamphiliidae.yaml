# Model-written. See docs/catalogue.md.
Pamphiliidae:
  name:
    en: Web-spinning sawflies
    fr: Pamphiliidés
    es: Panfílidos
    de: Gespinstblattwespen
  phrase:
    en: a web-spinning sawfly
    fr: une tenthrède tisseuse
    es: una mosca de sierra tejedora
    de: eine Gespinstblattwespe
  size: [9, 14]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: These flat, stingless relatives of wasps fly in spring sunshine. Their larvae spin silk shelters on pines or fruit trees and eat the needles or leaves. Later they drop down and wait in the soil, sometimes for years.
    fr: Ces cousines des guêpes, plates et sans dard, volent au soleil du printemps. Leurs larves tissent des abris de soie sur les pins ou les arbres fruitiers et mangent aiguilles ou feuilles. Puis elles tombent et attendent dans le sol, parfois des années.
    es: Estas parientes de las avispas, planas y sin aguijón, vuelan al sol de primavera. Sus larvas tejen refugios de seda en pinos o frutales y comen las agujas u hojas. Luego caen y esperan en el suelo, a veces durante años.
    de: Diese flachen, stachellosen Verwandten der Wespen fliegen in der Frühlingssonne. Ihre Larven spinnen Gespinste an Kiefern oder Obstbäumen und fressen Nadeln oder Blätter. Später lassen sie sich fallen und warten im Boden, manchmal jahrelang.
  look: flattened broad-headed sawfly with long thread-like antennae and no waist
  larvaLook: smooth orange or grey-green larvae without belly legs, inside a silk web on twigs

Acantholyda erythrocephala:
  name:
    en: null
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: flat metallic blue-black sawfly with smoky wings, females with a bright red head

Neurotoma saltuum:
  regions: [europe]
