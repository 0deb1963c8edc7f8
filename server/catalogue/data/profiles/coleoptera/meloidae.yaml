# Model-written. See docs/catalogue.md.
Meloidae:
  name:
    en: Blister beetles
    fr: Méloïdés
    es: Escarabajos vesicantes
    de: Ölkäfer
  phrase:
    en: a blister beetle
    fr: un méloé
    es: un escarabajo aceitero
    de: ein Ölkäfer
  size: [6, 70]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: caution
  dangerNote:
    en: 'Do not touch it: its juice blisters skin and is very poisonous to swallow. Wash skin or eyes and tell an adult; if one was swallowed, get help at once.'
    fr: 'N''y touche pas : son liquide donne des cloques et il est très toxique si on l''avale. Rince la peau ou les yeux et préviens un adulte ; s''il a été avalé, appelle vite les secours.'
    es: 'No lo toques: su líquido causa ampollas y es muy venenoso si se traga. Lava la piel o los ojos y avisa a un adulto; si alguien lo tragó, pide ayuda enseguida.'
    de: 'Nicht anfassen: Sein Saft macht Blasen und ist beim Verschlucken sehr giftig. Spül Haut oder Augen und sag es einem Erwachsenen; wurde er verschluckt, hol sofort Hilfe.'
  behaviour:
    en: Blister beetles munch flowers and leaves in the open, protected by poison. Their larvae eat grasshopper eggs or grow up in the nests of wild bees. Some get there by riding on a bee.
    fr: Protégés par leur poison, les méloïdés mangent fleurs et feuilles sans se cacher. Leurs larves dévorent des œufs de criquets ou grandissent dans les nids d'abeilles sauvages. Certaines y arrivent à dos d'abeille.
    es: Protegidos por su veneno, estos escarabajos comen flores y hojas sin esconderse. Sus larvas devoran huevos de saltamontes o crecen en nidos de abejas silvestres. Algunas llegan montadas en una abeja.
    de: Durch Gift geschützt, fressen Ölkäfer ganz offen Blüten und Blätter. Ihre Larven fressen Heuschreckeneier oder wachsen in Wildbienennestern auf. Manche reisen auf einer Biene dorthin.
  look: soft-bodied beetle with a broad head, narrow neck and long or swollen abdomen
