# Model-written. See docs/catalogue.md.
Aleyrodidae:
  name:
    en: Whiteflies
    fr: Aleurodes
    es: Moscas blancas
    de: Mottenschildläuse
  phrase:
    en: a whitefly
    fr: un aleurode
    es: una mosca blanca
    de: eine Weiße Fliege
  size: [1, 2]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: Dusted with white wax, they suck sap under leaves. The young stay stuck in one place, and some wear a wax fringe like a crown.
    fr: Poudrés de cire blanche, ils boivent la sève sous les feuilles. Les jeunes restent collés sur place, et certains portent une frange de cire en couronne.
    es: Empolvadas de cera blanca, chupan savia bajo las hojas. Las crías se quedan pegadas en un sitio, y algunas lucen una corona de cera.
    de: Mit weißem Wachs bepudert, saugen sie unter Blättern. Die Jungen sitzen an einer Stelle fest, und manche tragen einen Wachssaum wie eine Krone.
  look: tiny powdery white winged insect, or black scale fringed with white wax, under leaves
