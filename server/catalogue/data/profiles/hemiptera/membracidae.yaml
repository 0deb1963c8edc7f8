# Model-written. See docs/catalogue.md.
Membracidae:
  name:
    en: Treehoppers
    fr: Membracides
    es: Membrácidos
    de: Buckelzikaden
  phrase:
    en: a treehopper
    fr: un membracide
    es: un membrácido
    de: eine Buckelzikade
  size: [3, 17]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Treehoppers suck sap from stems, disguised by helmets shaped like thorns, leaves or buds. Ants often guard them in return for sweet drops.
    fr: Les membracides sucent la sève des tiges, déguisés par un casque en forme d'épine, de feuille ou de bourgeon. Les fourmis les protègent souvent en échange de gouttes sucrées.
    es: Los membrácidos chupan la savia de los tallos, disfrazados con cascos en forma de espina, hoja o yema. Las hormigas suelen cuidarlos a cambio de gotas dulces.
    de: Buckelzikaden saugen an Stängeln, getarnt mit Helmen in Form von Dornen, Blättern oder Knospen. Oft bewachen Ameisen sie und bekommen dafür süße Tropfen.
  look: small hopper with a thorn-shaped, horned or crested hood over its back
