# Model-written. See docs/catalogue.md.
Eumastacidae:
  name:
    en: Monkey grasshoppers
    fr: Eumastacidés
    es: Eumastácidos
    de: Eumastaciden
  phrase:
    en: a monkey grasshopper
    fr: un criquet-singe
    es: un saltamontes mono
    de: eine Affenschrecke
  size: [9, 22]
  colours: [brown, grey]
  regions: [western-north-america, central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: harmless
  behaviour:
    en: Monkey grasshoppers hop nimbly through bushes and feed on their leaves. Many have no wings and do not sing. They sit with their long back legs spread out, as if doing the splits.
    fr: Les criquets-singes sautent avec agilité dans les buissons, dont ils mangent les feuilles. Beaucoup n'ont pas d'ailes et ne chantent pas. Ils se posent les pattes arrière écartées, comme pour faire le grand écart.
    es: Los saltamontes mono brincan con agilidad por los arbustos y comen sus hojas. Muchos no tienen alas ni cantan. Se posan con las largas patas traseras muy abiertas, como gimnastas.
    de: Affenschrecken hüpfen geschickt durchs Gebüsch und fressen dessen Blätter. Viele haben keine Flügel und singen nicht. Sie sitzen mit abgespreizten Hinterbeinen da, als machten sie Spagat.
  look: small slim wingless grasshopper with bulging eyes, tiny antennae and long splayed hind legs

Morsea californica:
  regions: [western-north-america]
  look: small wingless grey-brown grasshopper with very short antennae and long splayed hind legs
