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
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Dusted with white wax, they look like the tiniest moths and suck sap under leaves. Their young stay fixed to one spot, some inside a beautiful crown of wax.
    fr: Poudrés de cire blanche, ils ressemblent à de minuscules papillons et sucent la sève sous les feuilles. Leurs larves restent fixées sur place, parfois dans une jolie couronne de cire.
    es: Empolvadas de cera blanca, parecen polillas minúsculas y chupan savia bajo las hojas. Sus crías se quedan fijas en un sitio, algunas dentro de una bonita corona de cera.
    de: Weiß bepudert sehen sie aus wie winzigste Motten und saugen unter Blättern Saft. Ihre Larven sitzen fest an einem Fleck, manche in einer hübschen Krone aus Wachs.
  look: minute powdery white winged insect, or black scale with white wax, under a leaf
