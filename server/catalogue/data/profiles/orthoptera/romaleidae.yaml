# Model-written. See docs/catalogue.md.
Romaleidae:
  name:
    en: Lubber Grasshoppers
    fr: Romaléidés
    es: Romaleidos
    de: Romaleiden
  phrase:
    en: a lubber grasshopper
    fr: un criquet géant d'Amérique
    es: un saltamontes gigante americano
    de: eine amerikanische Riesenheuschrecke
  size: [20, 120]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: Its spiny legs can scratch, and some kinds give off irritating foam and are poisonous to eat. Wash your hands if you touch one.
    fr: Ses pattes épineuses griffent, et certains produisent une mousse irritante et sont toxiques si on les avale. Lave-toi les mains si tu en touches un.
    es: Sus patas espinosas arañan, y algunos sueltan espuma irritante y son tóxicos si se comen. Lávate las manos si tocas uno.
    de: Die Dornenbeine können kratzen, und manche Arten bilden reizenden Schaum und sind giftig. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: These big American grasshoppers clamber slowly over plants and eat all sorts of leaves. Many have bright colours that tell birds they taste awful. Their young often travel in groups.
    fr: Ces gros criquets d'Amérique grimpent lentement sur les plantes et mangent toutes sortes de feuilles. Les couleurs vives de beaucoup annoncent leur mauvais goût aux oiseaux. Les jeunes se déplacent souvent en groupe.
    es: Estos grandes saltamontes americanos trepan despacio por las plantas y comen todo tipo de hojas. Muchos avisan a las aves de su mal sabor con colores vivos. Las crías suelen ir en grupo.
    de: Diese großen amerikanischen Heuschrecken klettern gemächlich über Pflanzen und fressen allerlei Blätter. Viele zeigen Vögeln mit bunten Farben, dass sie scheußlich schmecken. Die Jungen ziehen oft in Gruppen umher.
  look: large heavy grasshopper, often boldly coloured, with spiny hind legs
  larvaLook: wingless black grasshopper nymphs with red or yellow stripes, often clustered

Romalea microptera:
  name:
    en: Eastern Lubber Grasshopper
    de: null
  size: [43, 80]
  colours: [yellow, orange, black]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Too heavy to fly, it plods through gardens and roadsides eating leaves. Its bright colours warn that it is poisonous. When bothered, it hisses and froths.
    fr: Trop lourd pour voler, il arpente jardins et talus en mangeant des feuilles. Ses couleurs annoncent qu'il est toxique. Dérangé, il siffle et mousse.
    es: Demasiado pesado para volar, recorre jardines y cunetas comiendo hojas. Sus colores avisan de que es tóxico. Si lo molestan, sisea y echa espuma.
    de: Zu schwer zum Fliegen stapft sie blätterfressend durch Gärten und an Wegen entlang. Ihre Farben warnen vor Gift. Bei Störung zischt und schäumt sie.
  look: huge flightless yellow-orange or black grasshopper with short pink-tinted wings
