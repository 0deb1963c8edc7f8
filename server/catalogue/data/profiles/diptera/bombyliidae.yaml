# Model-written. See docs/catalogue.md.
Bombyliidae:
  name:
    en: Bee flies
    fr: Bombyles
    es: Moscas abeja
    de: Wollschweber
  phrase:
    en: a bee fly
    fr: un bombyle
    es: una mosca abeja
    de: ein Wollschweber
  size: [5, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: harmless
  dangerNote:
    en: It may look like a bee, but it cannot sting or bite.
    fr: Cette mouche ressemble parfois à une abeille, mais elle ne pique pas et ne mord pas.
    es: Puede parecer una abeja, pero no pica ni muerde.
    de: Diese Fliege sieht vielleicht wie eine Biene aus, kann aber weder stechen noch beißen.
  behaviour:
    en: Furry bee flies hover at flowers and bask on bare, sunny ground. Many females flick their eggs towards the burrows of bees or other insects. The larvae then feed on the young inside.
    fr: Les bombyles, tout velus, font du surplace devant les fleurs et se chauffent sur le sol nu. Beaucoup de femelles lancent leurs œufs vers les terriers d'abeilles ou d'autres insectes. Leurs larves y mangent ensuite les petits.
    es: Las peludas moscas abeja vuelan quietas ante las flores y toman el sol en el suelo desnudo. Muchas hembras lanzan sus huevos hacia los nidos de abejas u otros insectos. Sus larvas se comen luego a las crías.
    de: Die pelzigen Wollschweber stehen vor Blüten in der Luft und sonnen sich auf kahlem Boden. Viele Weibchen schleudern ihre Eier zu den Nestern von Bienen oder anderen Insekten. Die Larven fressen dann deren Brut.
  look: round furry fly with spread, often dark-patterned wings, sometimes with a long straight proboscis
