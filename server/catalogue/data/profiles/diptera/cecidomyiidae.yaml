# Model-written. See docs/catalogue.md.
Cecidomyiidae:
  name:
    en: Gall midges
    fr: Cécidomyies
    es: Mosquitos de las agallas
    de: Gallmücken
  phrase:
    en: a gall midge
    fr: une cécidomyie
    es: un mosquito de las agallas
    de: eine Gallmücke
  size: [1, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: You will spot their homes more easily than the midges themselves. Each larva makes a plant grow a lump, blister or tuft, called a gall, and feeds safely inside. The shape of the gall tells you which kind made it.
    fr: Tu verras plus facilement leurs maisons que les moucherons eux-mêmes. Chaque larve fait pousser sur une plante une bosse, une cloque ou une touffe, appelée galle, et s'y nourrit à l'abri. La forme de la galle révèle l'espèce.
    es: Verás antes sus casas que a los propios mosquitos. Cada larva hace que la planta forme un bulto, una ampolla o un penacho, llamado agalla, y come dentro a salvo. La forma de la agalla revela qué especie la hizo.
    de: Ihre Wohnungen entdeckst du leichter als die Mücken selbst. Jede Larve lässt an einer Pflanze eine Beule, Blase oder Rosette wachsen, eine Galle, und frisst geschützt darin. Die Form der Galle verrät die Art.
  look: swollen gall, leafy rosette or blister on a plant; rarely the tiny delicate midge
