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

Climaciella brunnea:
  size: [18, 30]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  dangerNote:
    en: It looks just like a paper wasp, but cannot sting. Unless you are sure which it is, don't touch.
    fr: Elle ressemble à une guêpe poliste, mais ne pique pas. Dans le doute, n'y touche pas.
    es: Parece una avispa papelera, pero no pica. Si no sabes seguro cuál es, no la toques.
    de: Er sieht aus wie eine Feldwespe, kann aber nicht stechen. Wenn du nicht sicher bist, fass ihn nicht an.
  look: brown and yellow banded wasp mimic with mantis front legs and half-brown wings

Dicromantispa interrupta:
  size: [14, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: brown mantis-like insect with clear wings bearing a dark edge and small brown spots

Dicromantispa sayi:
  size: [10, 20]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: small brown and yellowish mantis-like insect with clear dark-edged net-veined wings

Leptomantispa pulchella:
  look: small slender yellow and reddish mantidfly with clear wings and mantis-like forelegs

Mantispa styriaca:
  look: yellowish-brown mantidfly with long neck, grasping forelegs and clear lacy wings

Zeugomantispa minuta:
  size: [8, 14]
  colours: [green]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: tiny pale green mantis-like insect with clear lacy wings and iridescent eyes
