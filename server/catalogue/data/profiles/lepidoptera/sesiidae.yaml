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

Carmenta:
  size: [13, 26]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]

Melittia cucurbitae:
  name:
    fr: Perceur de la courge
    es: Barrenador de la calabaza
  size: [25, 32]
  colours: [orange, black]
  regions: [eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: This moth buzzes round pumpkin plants by day in furry orange trousers. Its caterpillar tunnels inside the stem, and the whole plant may suddenly wilt.
    fr: Ce papillon en pantalon de fourrure orange bourdonne de jour autour des courges. Sa chenille creuse la tige, et toute la plante peut faner d'un coup.
    es: Con sus pantalones peludos naranjas, zumba de día entre las calabazas. Su oruga excava el tallo y toda la planta puede marchitarse de golpe.
    de: In orangen Pelzhosen brummt dieser Falter tagsüber um Kürbisse. Seine Raupe bohrt im Stängel, und die ganze Pflanze kann plötzlich welken.
  look: wasp-like moth with orange black-dotted abdomen, dark forewings and furry orange legs

Sesia apiformis:
  name:
    fr: Sésie apiforme
    de: Hornissen-Glasflügler
  size: [33, 48]
  colours: [yellow, black]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: hornet-like moth with yellow head and shoulders, banded abdomen and clear wings

Synanthedon:
  size: [13, 32]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Synanthedon acerni:
  name:
    fr: Sésie de l'érable
  size: [18, 27]
  colours: [orange, black]
  regions: [eastern-north-america]
  danger: harmless
  look: slim clear-winged moth with black marks, orange head and red-orange tail tuft
