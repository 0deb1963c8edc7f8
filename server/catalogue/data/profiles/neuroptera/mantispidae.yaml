# Model-written. See docs/catalogue.md.
Mantispidae:
  name:
    en: Mantidflies
    fr: Mantispes
    es: Mantíspidos
    de: Fanghafte
  phrase:
    en: a mantidfly
    fr: une mantispe
    es: una mantispa
    de: ein Fanghaft
  size: [7, 30]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, australia]
  danger: harmless
  behaviour:
    en: They look like a mantis in front and a lacewing behind, and snatch small insects from leaves and flowers. Most grow up inside a spider's egg sac, and some ride on the spider to get there.
    fr: Mantes à l'avant, chrysopes à l'arrière, elles saisissent de petits insectes sur les feuilles et les fleurs. La plupart grandissent dans un cocon d'araignée, où certaines arrivent à dos d'araignée.
    es: Parecen mantis por delante y crisopas por detrás, y atrapan insectos en hojas y flores. La mayoría crece en el saco de huevos de una araña, y algunas llegan montadas en ella.
    de: 'Vorn Gottesanbeterin, hinten Florfliege: So fangen sie kleine Insekten auf Blättern und Blüten. Die meisten wachsen im Eikokon einer Spinne auf, und manche reiten auf der Spinne dorthin.'
  look: small insect with mantis-like front legs, a long neck and net-veined wings
