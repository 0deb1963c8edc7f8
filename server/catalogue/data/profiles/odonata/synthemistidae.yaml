# Model-written. See docs/catalogue.md.
Synthemistidae:
  name:
    en: Tigertails
    fr: Synthémistidés
    es: Sintemístidos
    de: Synthemistiden
  phrase:
    en: a tigertail dragonfly
    fr: une libellule d'Australie
    es: una libélula australiana
    de: eine australische Großlibelle
  size: [38, 58]
  colours: [black, yellow]
  regions: [australia]
  danger: harmless
  behaviour:
    en: These slim dragonflies hunt small insects along Australian streams and swamps. Their hairy young hide in the silt, and some can survive there when the water dries up.
    fr: Ces fines libellules chassent de petits insectes le long des ruisseaux et des marais d'Australie. Leurs larves poilues se cachent dans la vase, où certaines survivent même à la sécheresse.
    es: Estas libélulas esbeltas cazan insectos por los arroyos y pantanos de Australia. Sus crías peludas se esconden en el fango, donde algunas sobreviven aunque se seque el agua.
    de: Diese schlanken Libellen jagen an Australiens Bächen und Sümpfen kleine Insekten. Ihre haarigen Larven stecken im Schlamm, wo manche sogar das Austrocknen überstehen.
  look: slim dark dragonfly with paired yellow spots along the abdomen
