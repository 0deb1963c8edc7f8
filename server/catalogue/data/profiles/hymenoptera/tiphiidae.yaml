# Model-written. See docs/catalogue.md.
Tiphiidae:
  name:
    en: Tiphiid wasps
    fr: Tiphiidés
    es: Tífidos
    de: Rollwespen
  phrase:
    en: a tiphiid wasp
    fr: une tiphie
    es: una avispa tífida
    de: eine Rollwespe
  size: [5, 15]
  colours: [black, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens]
  danger: caution
  dangerNote:
    en: Females can sting if picked up or stepped on. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Les femelles peuvent piquer si on les ramasse ou si on marche dessus. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las hembras pueden picar si las sujetas o las pisas. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Weibchen können stechen, wenn man sie aufhebt oder auf sie tritt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These shiny black wasps feed on wild carrot and similar flowers in dry meadows. Females burrow down to beetle grubs and lay an egg on each. The larva rides on the grub while feeding on it.
    fr: Ces guêpes d'un noir luisant butinent la carotte sauvage et ses cousines dans les prés secs. Les femelles creusent jusqu'aux larves de hannetons et pondent un œuf sur chacune. Leur petit reste accroché à sa proie tout en la mangeant.
    es: Estas avispas negras y brillantes comen en la zanahoria silvestre y flores parecidas de prados secos. Las hembras cavan hasta las larvas de escarabajo y ponen un huevo en cada una. La cría va montada en su presa mientras se la come.
    de: Diese glänzend schwarzen Wespen besuchen auf trockenen Wiesen Wilde Möhre und ähnliche Blüten. Die Weibchen graben sich zu Engerlingen hinab und legen an jeden ein Ei. Die Larve sitzt auf dem Engerling und frisst an ihm.
  look: shiny black ant-like winged wasp with reddish hind legs, on flat flower heads

Tiphia femorata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small shiny black wasp with red middle and hind legs
