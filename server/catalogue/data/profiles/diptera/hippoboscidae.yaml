# Model-written. See docs/catalogue.md.
Hippoboscidae:
  name:
    en: Louse flies
    fr: Hippoboscidés
    es: Moscas piojo
    de: Lausfliegen
  phrase:
    en: a louse fly
    fr: un hippobosque
    es: una mosca piojo
    de: eine Lausfliege
  size: [4, 9]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals]
  danger: caution
  dangerNote:
    en: It sometimes bites people, and the spot can itch for days or weeks. Brush it off, wash the bite and tell an adult.
    fr: Cette mouche pique parfois les gens, et le bouton peut démanger des jours ou des semaines. Chasse-la, lave la piqûre et préviens un adulte.
    es: A veces pica a las personas, y la comezón puede durar días o semanas. Quítatela de encima, lava la picadura y avisa a un adulto.
    de: Sie sticht manchmal Menschen, und die Stelle kann tage- oder wochenlang jucken. Streif sie ab, wasch den Stich und sag es einem Erwachsenen.
  behaviour:
    en: Flat and tough, they scuttle through fur or feathers and drink the blood of deer, horses or birds. Hooked claws keep them from falling off. Some snap off their own wings once they have found a host.
    fr: Plats et coriaces, ils se faufilent dans les poils ou les plumes et boivent le sang des cerfs, des chevaux ou des oiseaux. Leurs griffes les empêchent de tomber. Certains perdent leurs ailes une fois leur hôte trouvé.
    es: Planas y duras, corretean entre pelos o plumas y beben la sangre de ciervos, caballos o aves. Sus garras evitan que se caigan. Algunas se desprenden de las alas al encontrar un animal donde vivir.
    de: Flach und zäh krabbeln sie durch Fell oder Federn und saugen Blut von Hirschen, Pferden oder Vögeln. Mit Hakenkrallen halten sie sich fest. Manche werfen ihre Flügel ab, sobald sie einen Wirt gefunden haben.
  look: flat leathery brown fly with sprawling hooked legs, sometimes without wings

Crataerina pallida:
  regions: [europe, north-africa-middle-east]
  look: flat brown louse fly with short narrow pointed wings and thick clawed legs

Hippobosca equina:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: flat glossy red-brown louse fly with yellow markings, splayed legs and long wings

Lipoptena cervi:
  name:
    en: Deer Ked
    fr: Mouche du cerf
    de: Hirschlausfliege
  size: [4, 7]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: flat shiny brown tick-like fly with stout clawed legs and clear or shed wings

Pseudolynchia canariensis:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: flat dark brown louse fly with long overlapping wings and sprawling clawed legs
