# Model-written. See docs/catalogue.md.
Lestidae:
  name:
    en: Spreadwings
    fr: Lestes
    es: Léstidos
    de: Teichjungfern
  phrase:
    en: a spreadwing damselfly
    fr: un leste
    es: un caballito del diablo de alas abiertas
    de: eine Teichjungfer
  size: [28, 62]
  colours: [green, blue, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Many of these damselflies rest with their wings half open. They hang from rushes around ponds and marshes and catch small flies. Females slip their eggs inside stems, often well above the water.
    fr: Beaucoup de lestes se reposent les ailes entrouvertes. Ils s'accrochent aux joncs des mares et des marais et attrapent des moucherons. Les femelles glissent leurs œufs dans des tiges, souvent bien au-dessus de l'eau.
    es: Muchos de estos caballitos descansan con las alas entreabiertas. Se cuelgan de los juncos en charcas y pantanos y atrapan mosquitas. Las hembras meten los huevos en los tallos, a menudo muy por encima del agua.
    de: Viele Teichjungfern ruhen mit halb geöffneten Flügeln. Sie hängen an Binsen rund um Teiche und Sümpfe und fangen kleine Fliegen. Die Weibchen stechen ihre Eier in Stängel, oft weit über dem Wasser.
  look: slender metallic green or bronze damselfly hanging on a stem with wings half open

Archilestes californicus:
  colours: [brown, white, blue]
  regions: [western-north-america, central-america]
  habitats: [streams]
  danger: harmless
  look: large brown spreadwing with blue eyes, white thorax stripe and pale wing spots

Archilestes grandis:
  colours: [brown, yellow, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: One of North America's biggest damselflies hangs from twigs over slow streams, watching for insects. The female cuts her eggs into branches high above the water, so the hatchlings begin life with a long drop.
    fr: 'C''est l''une des plus grandes demoiselles d''Amérique du Nord. Elle guette les insectes, suspendue au-dessus des ruisseaux lents. La femelle pond dans des branches bien au-dessus de l''eau : les petits commencent leur vie par un grand plongeon.'
    es: Es uno de los caballitos más grandes de Norteamérica y acecha insectos colgado sobre arroyos lentos. La hembra mete los huevos en ramas muy por encima del agua, así que las crías empiezan la vida con un gran chapuzón.
    de: Eine der größten Kleinlibellen Nordamerikas hängt über trägen Bächen und lauert auf Insekten. Das Weibchen sticht seine Eier hoch über dem Wasser in Zweige. So beginnt das Leben der Larven mit einem tiefen Sprung.
  look: very large damselfly with blue eyes, a bright yellow thorax stripe and spread wings

Austrolestes:
  size: [29, 47]
  colours: [blue, black]
  regions: [australia, new-zealand-pacific]

Austrolestes analis:
  size: [35, 42]
  colours: [blue, black, brown]
  regions: [australia]
  habitats: [ponds, marshes]
  danger: harmless
  look: slender bronze-black and pale blue damselfly with thin pale rings and closed wings

Austrolestes annulosus:
  regions: [australia]
  look: bright blue damselfly with black abdominal bands and black-striped thorax, wings closed

Austrolestes aridus:
  regions: [australia]
  look: pale blue damselfly with dark bronze markings along its back, wings closed

Austrolestes cingulatus:
  regions: [australia]
  look: metallic green-bronze damselfly with narrow pale rings along its abdomen

Austrolestes colensonis:
  name:
    en: New Zealand Blue Damselfly
  size: [40, 47]
  colours: [blue, black]
  regions: [new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  look: long blue and black ringed damselfly with dark blue eyes and closed wings

Austrolestes io:
  regions: [australia]
  look: slender blue and black damselfly with narrow blue rings and a blue tail tip

Austrolestes leda:
  size: [33, 38]
  colours: [blue, black]
  regions: [australia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: True to its name, this Australian damselfly wanders far from water and turns up in gardens to hunt gnats. You can meet it even on sunny winter days. Unlike many of its relatives, it rests with its wings shut.
    fr: Cette demoiselle australienne vagabonde loin de l'eau et vient chasser les moucherons dans les jardins. On la croise même par les belles journées d'hiver. Contrairement à beaucoup de lestes, elle se repose les ailes fermées.
    es: Este caballito australiano vaga lejos del agua y aparece en los jardines cazando mosquitas. Puedes verlo hasta en días soleados de invierno. A diferencia de muchos parientes, descansa con las alas cerradas.
    de: Diese australische Libelle streift weit vom Wasser umher und jagt Mücken in Gärten. Sogar an sonnigen Wintertagen kannst du ihr begegnen. Anders als viele Verwandte ruht sie mit geschlossenen Flügeln.
  look: slim pale blue and black ringed damselfly with a blue tip and closed wings
  forms:
    male: slim pale blue and black banded damselfly with blue eyes and closed wings
    brown form: slim pale brown damselfly with dark bronze markings and closed wings

Austrolestes minjerriba:
  regions: [australia]
  look: slender damselfly with blue-sided thorax and a dark narrowly ringed abdomen

Austrolestes psyche:
  regions: [australia]
  look: slim blue and black damselfly with narrow rings and a cup-shaped abdominal base mark

Chalcolestes:
  size: [39, 50]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]

Chalcolestes parvidens:
  name:
    en: Eastern Willow Spreadwing
    de: Östliche Weidenjungfer
  regions: [europe, north-africa-middle-east]
  look: metallic green spreadwing damselfly with brown eyes and pale brown wingtip spots

Chalcolestes viridis:
  name:
    fr: Leste vert
  size: [39, 48]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: It hangs in trees beside ponds in late summer and catches small flies. The female lays her eggs under the bark of willow twigs, leaving neat rows of bumps. In spring the young drop into the water below.
    fr: En fin d'été, il se suspend aux arbres des étangs et attrape des moucherons. La femelle pond sous l'écorce des rameaux de saule, où elle laisse des rangées de petites bosses. Au printemps, les larves se laissent tomber à l'eau.
    es: A finales del verano se cuelga de los árboles junto a las charcas y atrapa mosquitas. La hembra pone los huevos bajo la corteza de las ramitas de sauce y deja filas de bultitos. En primavera, las crías caen al agua.
    de: Im Spätsommer hängt sie in Bäumen am Teich und fängt kleine Fliegen. Das Weibchen legt seine Eier unter die Rinde von Weidenzweigen und hinterlässt Reihen kleiner Beulen. Im Frühling fallen die Larven ins Wasser.
  look: long metallic green damselfly with brown eyes, pale wing spots and no blue powder

Indolestes:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Indolestes tenuissimus:
  regions: [australia]
  look: blue and dark bronze damselfly with an extremely long thin abdomen

Lestes:
  size: [30, 60]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Lestes alacer:
  colours: [brown, blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: harmless
  look: slender spreadwing with a black central thorax stripe and wide pale blue or tan shoulders

Lestes australis:
  colours: [brown, blue]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  look: dark bronze spreadwing with blue eyes, bluish shoulder stripes and a grey tail tip
  forms:
    male: dark spread-winged damselfly with blue eyes, bluish shoulder stripes and a grey tip
    female: stout bronze-backed damselfly with tan shoulder stripes, pale sides and half-open wings

Lestes barbarus:
  name:
    fr: Leste sauvage
    de: Südliche Binsenjungfer
  colours: [green, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  look: pale metallic green spreadwing with cream sides and two-toned brown and white wing spots

Lestes concinnus:
  regions: [southern-asia, australia]
  look: plain pale sandy-brown damselfly resting with wings half spread

Lestes congener:
  name:
    fr: Leste tardif
  colours: [brown, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: When most damselflies have gone, this one still hunts midges around autumn ponds. Its eggs spend the winter inside dry stems under the snow, and survive bitter frost.
    fr: Quand la plupart des demoiselles ont disparu, celle-ci chasse encore les moucherons autour des étangs d'automne. Ses œufs passent l'hiver dans des tiges sèches sous la neige et résistent aux grands gels.
    es: Cuando casi todos los caballitos han desaparecido, este sigue cazando mosquitas en las charcas de otoño. Sus huevos pasan el invierno en tallos secos bajo la nieve y resisten fuertes heladas.
    de: Wenn die meisten Kleinlibellen verschwunden sind, jagt diese noch Mücken an herbstlichen Teichen. Ihre Eier überwintern in trockenen Stängeln unter dem Schnee und überstehen bitteren Frost.
  look: dark bronze spreadwing with blue eyes and small dark spots low on the pale thorax
  forms:
    male: dark bronze damselfly with blue eyes, a grey tail tip and half-open wings
    female: dull brown damselfly with brown eyes, pale sides and half-open wings

Lestes disjunctus:
  name:
    fr: Leste disjoint
  colours: [black, blue, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  look: dark spreadwing with blue eyes and a powdery grey-blue thorax and tail tip
  forms:
    male: dark damselfly with blue eyes, powdery grey-blue thorax and tip, and spread wings
    female: bronze-black damselfly with pale shoulder lines, creamy sides and half-open wings

Lestes dryas:
  name:
    fr: Leste dryade
    de: Glänzende Binsenjungfer
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Pools that dry up in summer suit this glittering midge hunter, because no fish can live in them. Its eggs wait in rushes until the water returns. The young then race to grow up in just a few weeks.
    fr: Les mares qui s'assèchent en été conviennent à ce brillant chasseur de moucherons, car aucun poisson n'y vit. Ses œufs attendent dans les joncs le retour de l'eau. Les larves se dépêchent alors de grandir en quelques semaines.
    es: A este reluciente cazador de mosquitas le convienen las charcas que se secan en verano, porque no tienen peces. Sus huevos esperan en los juncos a que vuelva el agua. Luego las crías crecen a toda prisa en pocas semanas.
    de: Tümpel, die im Sommer austrocknen, sind ideal für diese glitzernde Mückenjägerin, denn dort leben keine Fische. Ihre Eier warten in Binsen, bis das Wasser zurückkommt. Dann wachsen die Larven in wenigen Wochen heran.
  look: stocky brilliant metallic green spreadwing with blue eyes and powdery blue base and tip
  forms:
    male: stocky metallic green damselfly with blue eyes, powder-blue tip and spread wings
    female: stout metallic green damselfly with cream sides, brownish eyes and spread wings

Lestes elatus:
  regions: [southern-asia]
  look: brownish spreadwing damselfly with blue eyes and metallic green hockey-stick thorax stripes

Lestes eurinus:
  name:
    fr: Leste flamboyant
  colours: [green, blue, yellow]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  look: large sturdy metallic green spreadwing with amber-tinted wings and blue eyes

Lestes forcipatus:
  name:
    fr: Leste à forceps
  colours: [black, grey, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  look: dark spreadwing with blue eyes and heavy blue-grey powder on the thorax and tip

Lestes forficula:
  regions: [eastern-north-america, central-america, south-america]
  look: blue spreadwing damselfly with thin metallic green thorax stripes and pale grey tail

Lestes inaequalis:
  name:
    fr: Leste inégal
  colours: [green, yellow]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  look: large bright metallic green spreadwing with plain yellow thorax sides and blue-green eyes

Lestes macrostigma:
  name:
    fr: Leste à grands ptérostigmas
    de: Dunkle Binsenjungfer
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark spreadwing damselfly with powdery violet-blue head and thorax and large black wingtip spots

Lestes pallidus:
  regions: [sub-saharan-africa]
  look: pale buff or bluish spreadwing damselfly with variable thin dark markings

Lestes plagiatus:
  regions: [sub-saharan-africa]

Lestes praemorsus:
  regions: [southern-asia, australia]
  look: powdery pale blue spreadwing damselfly with black-dotted thorax and blue eyes

Lestes rectangularis:
  name:
    fr: Leste élancé
  colours: [brown, blue, yellow]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The male's body is so long that his wings reach only about halfway down it. He hangs in shady plants near ponds and snaps up small flies. The female lays her eggs alone, in reed leaves above the water.
    fr: Le corps du mâle est si long que ses ailes n'en atteignent guère que la moitié. Il se suspend à l'ombre près des étangs et happe des moucherons. La femelle pond seule, dans les feuilles des roseaux au-dessus de l'eau.
    es: El cuerpo del macho es tan largo que las alas le llegan poco más allá de la mitad. Se cuelga a la sombra cerca de los estanques y atrapa mosquitas. La hembra pone los huevos sola, en hojas de junco sobre el agua.
    de: Das Männchen ist so lang, dass seine Flügel nur etwa bis zur Körpermitte reichen. Es hängt im Schatten an Teichen und schnappt kleine Fliegen. Das Weibchen legt seine Eier allein in Schilfblätter über dem Wasser.
  look: extremely long thin dark damselfly with blue eyes, yellow sides and short half-open wings
  forms:
    male: extremely long thin dark damselfly with blue eyes and short half-open wings
    female: long bronze-brown damselfly with pale yellow sides, a thicker tail and half-open wings

Lestes sigma:
  regions: [eastern-north-america, central-america]
  look: spreadwing damselfly with chalky blue-grey thorax, blue eyes and pale tail

Lestes sponsa:
  name:
    fr: Leste fiancé
  colours: [green, blue]
  regions: [europe, northern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: This shiny green damselfly flutters among rushes in high summer, feeding on small flies. Pairs sometimes climb down a stem together to lay eggs underwater, wrapped in a silvery film of air.
    fr: En plein été, ce leste vert brillant volette parmi les joncs et mange des moucherons. Les couples descendent parfois ensemble le long d'une tige pour pondre sous l'eau, enveloppés d'un film d'air argenté.
    es: En pleno verano, este caballito verde brillante revolotea entre los juncos comiendo mosquitas. A veces la pareja baja por un tallo para poner los huevos bajo el agua, envuelta en una capa de aire plateada.
    de: Im Hochsommer flattert diese grün glänzende Libelle durch die Binsen und frisst kleine Fliegen. Manchmal steigen Paare zur Eiablage an einem Halm unter Wasser, umhüllt von einer silbrigen Luftschicht.
  look: metallic green damselfly with blue eyes, powder-blue base and tip, and half-open wings
  forms:
    male: metallic green damselfly with blue eyes, powder-blue base and tip, and half-open wings
    female: bronze-green damselfly with beige sides, brown eyes and half-open wings

Lestes stultus:
  regions: [western-north-america]
  look: bronze-black spreadwing damselfly with blue eyes and powdery grey tail tip

Lestes tenuatus:
  regions: [eastern-north-america, central-america, south-america]
  look: slender spreadwing damselfly with pale blue and metallic brown thorax stripes

Lestes tridens:
  regions: [sub-saharan-africa]
  look: pale blue spreadwing damselfly with dark thorax spots and a grey tail tip

Lestes undulatus:
  regions: [south-america]

Lestes unguiculatus:
  name:
    fr: Leste onguiculé
  colours: [brown, green, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  look: bronze-green spreadwing with blue eyes, pale-ended wing spots and a grey tail tip

Lestes vigilax:
  name:
    fr: Leste matinal
  colours: [green, brown]
  regions: [eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  look: long thin metallic green spreadwing with reddish-brown shoulder stripe and grey tip

Lestes virens:
  name:
    fr: Leste verdoyant
    de: Kleine Binsenjungfer
  colours: [green, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, heaths]
  danger: harmless
  look: small metallic green spreadwing with yellow behind the head and a powder-blue tip

Lestes virgatus:
  regions: [sub-saharan-africa]
  look: spreadwing damselfly with smoky amber wings and metallic green thorax stripes

Sympecma fusca:
  name:
    fr: Leste brun
    de: Gemeine Winterlibelle
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, woods]
  danger: harmless
  behaviour:
    en: This damselfly spends the winter as an adult, clinging to a dry stem even when covered in frost. Its brown colours hide it perfectly. On the first warm days of spring it hunts gnats and heads for reedy ponds.
    fr: Ce leste passe l'hiver à l'état adulte, accroché à une tige sèche, même couvert de givre. Sa couleur brune le cache à merveille. Dès les premiers beaux jours, il chasse les moucherons et gagne les étangs à roseaux.
    es: Este caballito pasa el invierno como adulto, agarrado a un tallo seco aunque lo cubra la escarcha. Su color pardo lo oculta a la perfección. En los primeros días templados caza mosquitas y vuela a las charcas con juncos.
    de: Diese Libelle überwintert ausgewachsen an einem trockenen Halm, selbst wenn Raureif sie bedeckt. Ihr Braun tarnt sie perfekt. An den ersten warmen Tagen jagt sie Mücken und fliegt zu schilfigen Teichen.
  look: pale brown damselfly with bronze torpedo marks, wings closed to one side, on dry stems

Sympecma paedisca:
  name:
    fr: Leste enfant
    de: Sibirische Winterlibelle
  colours: [brown]
  regions: [europe, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  look: straw-brown damselfly with closed wings and a bulge on the dark thorax stripe
