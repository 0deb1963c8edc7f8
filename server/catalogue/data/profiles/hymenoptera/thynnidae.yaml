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
