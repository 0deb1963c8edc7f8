# Model-written. See docs/catalogue.md.
Sesiidae:
  name:
    en: Clearwing moths
    fr: Sésies
    es: Sésidos
    de: Glasflügler
  phrase:
    en: a clearwing moth
    fr: une sésie
    es: una polilla de alas transparentes
    de: ein Glasflügler
  size: [13, 48]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, orchards]
  danger: harmless
  dangerNote:
    en: It looks like a wasp, but it cannot sting. Real wasps are easy to mix up with it, so just look.
    fr: Ce papillon ressemble à une guêpe, mais il ne pique pas. On le confond vite avec une vraie, alors regarde seulement.
    es: Parece una avispa, pero no puede picar. Es fácil confundirla con una de verdad, así que solo mírala.
    de: Er sieht aus wie eine Wespe, kann aber nicht stechen. Man verwechselt ihn leicht mit einer echten, also schau nur hin.
  behaviour:
    en: With see-through wings and banded bodies, these moths fool birds into taking them for wasps. Most fly in sunshine. Their pale caterpillars tunnel in trunks, stems or roots.
    fr: Avec leurs ailes transparentes et leur corps rayé, ces papillons se font passer pour des guêpes auprès des oiseaux. La plupart volent au soleil. Leurs chenilles pâles creusent troncs, tiges ou racines.
    es: Con sus alas transparentes y su cuerpo a rayas, estas polillas hacen creer a las aves que son avispas. Casi todas vuelan al sol. Sus pálidas orugas excavan troncos, tallos o raíces.
    de: Mit durchsichtigen Flügeln und geringeltem Körper gaukeln diese Falter Vögeln vor, sie seien Wespen. Die meisten fliegen bei Sonne. Ihre bleichen Raupen bohren in Stämmen, Stängeln oder Wurzeln.
  look: wasp-like moth with narrow clear wings, banded abdomen, tail tuft and no narrow waist
  larvaLook: creamy white grub-like caterpillar with a brown head inside a stem or wood

Albuna fraxini:
  regions: [eastern-north-america]
  look: black wasp-like moth with dark forewings marked by a red bar and clear hindwings

Albuna pyramidalis:
  regions: [western-north-america, eastern-north-america]
  look: wasp-like moth with clear wings edged red-brown and a yellow-banded black body

Bembecia ichneumoniformis:
  regions: [europe, north-africa-middle-east]
  look: clear-winged wasp-like moth with six yellow belts and orange wing markings

Carmenta:
  size: [13, 26]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia]

Carmenta bassiformis:
  regions: [eastern-north-america]
  look: slender clear-winged moth with thin yellow bands, bronze edges and pale-tipped antennae

Carmenta ithacae:
  look: small dark clear-winged moth with thin pale bands on its abdomen

Carmenta pyralidiformis:
  regions: [eastern-north-america]
  look: small wasp-like moth with dark brown forewings and one broad yellow belt

Chamaesphecia empiformis:
  regions: [europe]
  look: small black clear-winged moth with yellow dusting, yellow bands and a fan tail

Melittia cucurbitae:
  name:
    fr: Perceur de la courge
    es: Barrenador de la calabaza
  size: [25, 32]
  colours: [orange, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This moth buzzes round pumpkin plants by day in furry orange trousers. Its caterpillar tunnels inside the stem, and the whole plant may suddenly wilt.
    fr: Ce papillon en pantalon de fourrure orange bourdonne de jour autour des courges. Sa chenille creuse la tige, et toute la plante peut faner d'un coup.
    es: Con sus pantalones peludos naranjas, zumba de día entre las calabazas. Su oruga excava el tallo y toda la planta puede marchitarse de golpe.
    de: In orangen Pelzhosen brummt dieser Falter tagsüber um Kürbisse. Seine Raupe bohrt im Stängel, und die ganze Pflanze kann plötzlich welken.
  mark:
    en: A black-dotted orange body and furry orange back legs
    fr: Corps orange à points noirs, pattes arrière orange velues
    es: Cuerpo naranja con puntos negros, patas traseras peludas
    de: Oranger Körper mit schwarzen Punkten, pelzige Hinterbeine
  look: wasp-like moth with orange black-dotted abdomen, dark forewings and furry orange legs

Paranthrene robiniae:
  regions: [western-north-america]
  look: wasp-like moth with orange-brown forewings and a mostly yellow abdomen

Paranthrene tabaniformis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: black wasp-like moth with smoky brown forewings and narrow yellow belts

Pennisetia hylaeiformis:
  regions: [europe, northern-asia]
  look: stout yellow-banded wasp-like moth with narrow brown-edged clear wings and short antennae

Pennisetia marginatum:
  name:
    en: Raspberry Crown Borer
    fr: Rhizophage du framboisier
  regions: [western-north-america, eastern-north-america]

Pyropteron chrysidiforme:
  regions: [europe]
  look: black clear-winged moth with fiery orange-red forewings and a red tail tuft

Pyropteron triannuliformis:
  regions: [europe, north-africa-middle-east]
  look: slender dark clear-winged moth with three pale rings and a yellow-streaked tail tuft

Sesia apiformis:
  name:
    fr: Sésie apiforme
    de: Hornissen-Glasflügler
  size: [33, 48]
  colours: [yellow, black]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: hornet-like moth with yellow head and shoulders, banded abdomen and clear wings

Sesia tibiale:
  regions: [western-north-america, eastern-north-america]

Synanthedon:
  size: [13, 32]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Synanthedon acerni:
  name:
    fr: Sésie de l'érable
  size: [18, 27]
  colours: [orange, black]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: It has clear wings and a bright orange-red tail tuft, and unlike most clearwings it comes to lights at night. The caterpillar bores under maple bark, often beside old wounds.
    fr: Elle a des ailes transparentes et un toupet rouge orangé au bout du corps ; contrairement à la plupart des sésies, elle vient aux lampes. Sa chenille creuse sous l'écorce des érables, près des vieilles blessures.
    es: Tiene alas transparentes y un mechón rojo anaranjado en la cola y, a diferencia de casi todas sus parientes, acude a las luces. La oruga perfora bajo la corteza del arce, junto a viejas heridas.
    de: Er hat klare Flügel und ein orangerotes Schwanzbüschel und kommt, anders als die meisten Glasflügler, nachts ans Licht. Die Raupe bohrt unter Ahornrinde, oft an alten Wunden.
  mark:
    en: Clear wings with black marks and a red-orange tail tuft
    fr: Ailes transparentes marquées de noir, touffe rouge à la queue
    es: Alas transparentes con marcas negras, mechón rojo en la cola
    de: Glasflügel mit schwarzen Flecken, orangerotes Schwanzbüschel
  look: slim clear-winged moth with black marks, orange head and red-orange tail tuft

Synanthedon acerrubri:
  regions: [eastern-north-america]
  look: black clear-winged moth with thin yellow bands and a red-orange tail tuft

Synanthedon bibionipennis:
  regions: [western-north-america]
  look: small black clear-winged moth with yellow bands and golden-streaked wingtips

Synanthedon exitiosa:
  name:
    fr: Perceur du pêcher
  regions: [western-north-america, eastern-north-america]
  habitats: [orchards, gardens]
  rarity: 2
  look: steel-blue wasp-like moth, males clear-winged, females dark-winged with an orange belt

Synanthedon formicaeformis:
  regions: [europe, northern-asia]
  look: black clear-winged moth with red wingtips and a red belt

Synanthedon myopaeformis:
  name:
    fr: Sésie du pommier
    de: Apfelbaum-Glasflügler
  regions: [western-north-america, europe, north-africa-middle-east]
  habitats: [orchards, gardens]
  look: slender black clear-winged moth with a single red belt

Synanthedon polygoni:
  regions: [western-north-america, central-america]

Synanthedon rileyana:
  regions: [eastern-north-america]
  look: yellow-banded wasp-like moth with dark-edged clear wings and a red-orange wing bar

Synanthedon scitula:
  name:
    fr: Sésie du cornouiller
  regions: [western-north-america, eastern-north-america]
  look: small blue-black clear-winged moth with two yellow belts and yellow legs

Synanthedon tipuliformis:
  name:
    fr: Sésie du groseillier
    de: Johannisbeer-Glasflügler
  regions: [western-north-america, eastern-north-america, south-america, europe, northern-asia, australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  look: small blue-black clear-winged moth with thin yellow rings and coppery wingtips

Synanthedon vespiformis:
  regions: [europe, north-africa-middle-east]
  look: black clear-winged moth with yellow bands, yellow legs and a red wing bar
