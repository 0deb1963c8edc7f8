# Model-written. See docs/catalogue.md.
Diopsidae:
  name:
    en: Stalk-eyed flies
    fr: Diopsidés
    es: Diópsidos
    de: Stielaugenfliegen
  phrase:
    en: a stalk-eyed fly
    fr: une mouche aux yeux pédonculés
    es: una mosca de ojos pedunculados
    de: eine Stielaugenfliege
  size: [5, 9]
  colours: [brown, black]
  regions: [sub-saharan-africa, southern-asia]
  habitats: [tropical-forests, streams]
  danger: harmless
  behaviour:
    en: Their eyes sit at the ends of long stalks. They graze on rotting plants beside tropical streams. Rival males stand face to face to compare stalks, and the wider one usually wins.
    fr: Leurs yeux sont placés au bout de longues tiges. Elles broutent les plantes pourries au bord des ruisseaux tropicaux. Les mâles rivaux se mesurent face à face, et celui qui a les yeux les plus écartés gagne souvent.
    es: Tienen los ojos en la punta de unas largas varillas. Comen plantas podridas junto a los arroyos tropicales. Los machos rivales se miden cara a cara y suele ganar el de ojos más separados.
    de: Ihre Augen sitzen am Ende langer Stiele. An tropischen Bächen weiden sie faulende Pflanzen ab. Rivalen messen sich Kopf an Kopf, und meist gewinnt das Männchen mit den längeren Stielen.
  look: small fly with its eyes at the tips of long sideways stalks

Diasemopsis meigenii:
  regions: [sub-saharan-africa]

Teleopsis quadriguttata:
  regions: [southern-asia]
