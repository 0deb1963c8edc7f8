# Model-written. See docs/catalogue.md.
Thynnidae:
  name:
    en: Thynnid flower wasps
    fr: Thynnidés
    es: Tínidos
    de: Thynniden
  phrase:
    en: a thynnid wasp
    fr: une guêpe thynnidée
    es: una avispa tínida
    de: eine Rollwespe
  size: [10, 25]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods, meadows]
  danger: caution
  dangerNote:
    en: Females can sting painfully if held, and males can prick. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Si on les saisit, les femelles piquent douloureusement et les mâles égratignent. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Si las sujetas, las hembras dan una picadura dolorosa y los machos pinchan. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Festgehaltene Weibchen können schmerzhaft stechen, Männchen piksen. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: In late summer these wasps crowd onto meadow flowers. The sturdy females dig for beetle grubs to feed their young. The thin males have a curved hook at the tail that only pretends to be a sting.
    fr: À la fin de l'été, ces guêpes se pressent sur les fleurs des prés. Les femelles, robustes, creusent pour trouver des larves de scarabées pour leurs petits. Les mâles, très minces, ont au bout du corps un crochet qui imite un dard.
    es: A finales del verano, estas avispas llenan las flores de los prados. Las hembras, robustas, cavan en busca de larvas de escarabajo para sus crías. Los machos, delgados, tienen en la cola un gancho que solo imita un aguijón.
    de: Im Spätsommer drängen sich diese Wespen auf Wiesenblumen. Die kräftigen Weibchen graben nach Engerlingen für ihre Brut. Die dünnen Männchen tragen hinten einen Haken, der einen Stachel nur vortäuscht.
  look: long slender black wasp with narrow yellow bands, males with an upturned hook at the tail

Myzinum:
  size: [10, 25]
  regions: [western-north-america, eastern-north-america, central-america]

Myzinum carolinianum:
  regions: [eastern-north-america]

Myzinum maculatum:
  regions: [eastern-north-america, central-america]

Myzinum obscurum:
  regions: [eastern-north-america]

Myzinum quinquecinctum:
  size: [14, 24]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: The thin males and stout females look like two different species. Both feed on late summer flowers, and females dig for beetle grubs for their young. In the evening, males gather on plants to sleep side by side.
    fr: Mâles tout minces et femelles trapues semblent de deux espèces différentes. Tous butinent à la fin de l'été, et les femelles déterrent des larves de hannetons pour leurs petits. Le soir, les mâles se réunissent sur les plantes pour dormir côte à côte.
    es: Los machos delgados y las hembras robustas parecen especies distintas. Ambos visitan flores a finales del verano, y ellas buscan larvas de escarabajo para sus crías. Al atardecer, los machos se juntan en las plantas para dormir.
    de: Die dünnen Männchen und die kräftigen Weibchen wirken wie zwei Arten. Beide trinken an Spätsommerblüten, und die Weibchen graben nach Engerlingen für die Brut. Abends sammeln sich die Männchen auf Pflanzen und schlafen Seite an Seite.
  mark:
    en: Yellow bands; male is very thin, with a tail hook
    fr: Bandes jaunes ; mâle très fin, à crochet au bout
    es: Bandas amarillas; macho muy fino, con gancho en la cola
    de: Gelbe Binden; Männchen sehr dünn, mit Haken am Ende
  look: black wasp with yellow bands; males very slender with upcurved tail hook, females stout with reddish legs
  forms:
    male: very slender yellow-banded black wasp with long straight antennae and an upturned tail hook
    female: stout yellow-banded black wasp with short curled antennae, thick reddish legs and amber wings
