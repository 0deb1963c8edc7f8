# Model-written. See docs/catalogue.md.
Encyrtidae:
  name:
    en: Encyrtid wasps
    fr: Encyrtidés
    es: Encírtidos
    de: Encyrtiden
  phrase:
    en: an encyrtid wasp
    fr: un encyrtidé
    es: una avispa encírtida
    de: eine Erzwespe
  size: [1, 2]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, meadows, woods]
  danger: harmless
  behaviour:
    en: These specks of wasps grow up inside other insects or their eggs. One moth egg can be a whole nursery. People have carried them around the world to protect trees and crops.
    fr: Ces guêpes grosses comme une poussière grandissent dans d'autres insectes ou dans leurs œufs. Un seul œuf de papillon peut leur servir de berceau. On les a transportées dans le monde entier pour protéger arbres et cultures.
    es: Estas avispas, como motas de polvo, crecen dentro de otros insectos o de sus huevos. Un solo huevo de polilla les basta como cuna. Se han llevado por todo el mundo para proteger árboles y cultivos.
    de: Diese staubkorngroßen Wespen wachsen in anderen Insekten oder deren Eiern heran. Ein einziges Falterei reicht als Kinderstube. Menschen haben sie in alle Welt gebracht, um Bäume und Felder zu schützen.
  look: minute stocky black wasp on a felt-like moth egg mass

Ooencyrtus kuvanae:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: minute stocky black wasp with clear wings and elbowed antennae
