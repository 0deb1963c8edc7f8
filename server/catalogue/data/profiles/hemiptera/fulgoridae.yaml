# Model-written. See docs/catalogue.md.
Fulgoridae:
  name:
    en: Lanternflies
    fr: Fulgores
    es: Fulgóridos
    de: Laternenträger
  phrase:
    en: a lanternfly
    fr: un fulgore
    es: un fulgórido
    de: ein Laternenträger
  size: [10, 90]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia]
  danger: harmless
  behaviour:
    en: Lanternflies suck sap through the bark of trees, mostly in warm forests. Many have strange snouts or flash bright back wings. People once believed that they glowed, but they do not.
    fr: Les fulgores sucent la sève à travers l'écorce, surtout dans les forêts chaudes. Beaucoup ont un drôle de museau ou des ailes arrière éclatantes. On a longtemps cru, à tort, qu'ils brillaient la nuit.
    es: Los fulgóridos chupan savia a través de la corteza, sobre todo en bosques cálidos. Muchos tienen un hocico extraño o alas traseras llamativas. Antes se creía que daban luz, pero no es así.
    de: Laternenträger saugen Saft durch die Baumrinde, meist in warmen Wäldern. Viele haben seltsame Nasen oder knallbunte Hinterflügel. Früher glaubte man, sie leuchten, doch das stimmt nicht.
  look: large patterned planthopper on a trunk, often with a long snout
