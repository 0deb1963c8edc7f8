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
  size: [8, 30]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, australia]
  danger: harmless
  behaviour:
    en: They look half mantis and half lacewing, and grab small insects with their front legs. Many grow up inside a spider's egg sac, eating the eggs.
    fr: Mi-mantes, mi-chrysopes en apparence, elles saisissent de petits insectes avec leurs pattes avant. Beaucoup grandissent dans un cocon d'araignée, dont elles mangent les œufs.
    es: Parecen mitad mantis y mitad crisopa, y atrapan insectos con las patas delanteras. Muchas crecen dentro del saco de huevos de una araña y se los comen.
    de: Sie wirken halb wie Gottesanbeterin, halb wie Florfliege und packen kleine Insekten mit den Vorderbeinen. Viele wachsen im Kokon einer Spinne auf und fressen deren Eier.
  look: small insect with mantis-like grasping front legs, long neck and net-veined wings
