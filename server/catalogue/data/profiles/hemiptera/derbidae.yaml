# Model-written. See docs/catalogue.md.
Derbidae:
  name:
    en: Derbid planthoppers
    fr: Derbidés
    es: Dérbidos
    de: Derbiden
  phrase:
    en: a planthopper
    fr: un fulgore
    es: un dérbido
    de: eine Spitzkopfzikade
  size: [3, 12]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, sub-saharan-africa, southern-asia, australia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These delicate hoppers rest under leaves, looking like tiny moths. The adults suck sap, but their young are thought to feed on fungus in rotting wood.
    fr: Ces sauteurs délicats se reposent sous les feuilles, pareils à de petits papillons de nuit. Les adultes sucent la sève, mais leurs larves mangeraient des champignons dans le bois pourri.
    es: Estos delicados saltadores descansan bajo las hojas y parecen polillas diminutas. Los adultos chupan savia, pero se cree que sus crías comen hongos en la madera podrida.
    de: Diese zarten Zikaden ruhen unter Blättern und sehen aus wie kleine Motten. Sie saugen Pflanzensaft, ihre Larven leben wohl von Pilzen in morschem Holz.
  look: delicate moth-like planthopper with very long wings and a narrow head

Anotia:
  size: [4, 7]
  regions: [eastern-north-america]

Anotia kirkaldyi:
  regions: [eastern-north-america]

Anotia robertsonii:
  regions: [eastern-north-america]

Anotia uhleri:
  regions: [eastern-north-america]

Apache degeeri:
  regions: [western-north-america, eastern-north-america]

Cedusa maculata:
  regions: [eastern-north-america]

Omolicna uhleri:
  regions: [eastern-north-america]

Otiocerus wolfii:
  regions: [eastern-north-america]
  look: pale long-winged planthopper with flattened projecting head, dark streak and black dots

Paramysidia mississippiensis:
  regions: [eastern-north-america]

Proutista moesta:
  regions: [southern-asia]
  look: small dark planthopper with narrow white-spotted black wings raised in a V
