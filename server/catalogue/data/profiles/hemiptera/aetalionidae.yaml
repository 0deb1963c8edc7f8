# Model-written. See docs/catalogue.md.
Aetalionidae:
  name:
    en: Aetalionid treehoppers
    fr: Aétalionidés
    es: Etaliónidos
    de: Aetalioniden
  phrase:
    en: an aetalionid treehopper
    fr: un aétalionidé
    es: un etaliónido
    de: eine Aetalioniden-Zikade
  size: [8, 11]
  colours: [brown, orange]
  regions: [central-america, south-america]
  danger: harmless
  behaviour:
    en: They sip sap in crowds on tropical trees, and mothers sit guard on their eggs. Ants and stingless bees come to drink their sweet droplets.
    fr: Ils boivent la sève en groupe sur les arbres tropicaux, et les mères gardent leurs œufs. Fourmis et abeilles sans dard viennent lécher leurs gouttes sucrées.
    es: Chupan savia en grupo en árboles tropicales, y las madres vigilan sus huevos. Hormigas y abejas sin aguijón acuden a beber sus gotitas dulces.
    de: Sie saugen in Scharen an Tropenbäumen, und die Mütter bewachen ihre Eier. Ameisen und stachellose Bienen holen sich ihre süßen Tröpfchen.
  look: brown hopper with pale net-veined wings, clustered on a twig
