# Model-written. See docs/catalogue.md.
Heteroceridae:
  name:
    en: Mud-loving beetles
    fr: Hétérocéridés
    es: Heterocéridos
    de: Sägekäfer
  phrase:
    en: a mud-loving beetle
    fr: un hétérocère des vases
    es: un escarabajo del barro
    de: ein Sägekäfer
  size: [3, 5]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: These beetles shovel tunnels in the wet mud beside ponds and rivers, eating tiny scraps and algae. Their burrows show on top like miniature mole runs.
    fr: Ces coléoptères creusent la vase au bord des mares et des rivières, où ils mangent débris et algues. Leurs galeries se voient comme celles de taupes miniatures.
    es: Estos escarabajos cavan en el barro de charcas y ríos, donde comen restos y algas. Sus galerías se ven como las de topos en miniatura.
    de: Diese Käfer schaufeln Gänge in den Uferschlamm und fressen winzige Reste und Algen. Von oben sehen ihre Tunnel aus wie die von Minimaulwürfen.
  look: small downy brown beetle with yellowish blotches and spiny front legs

Heterocerus fenestratus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small oblong downy dark beetle with wavy yellowish markings and spiny digging legs
