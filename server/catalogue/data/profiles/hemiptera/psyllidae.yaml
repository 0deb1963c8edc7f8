# Model-written. See docs/catalogue.md.
Psyllidae:
  name:
    en: Jumping plant lice
    fr: Psylles
    es: Psílidos
    de: Blattflöhe
  phrase:
    en: a jumping plant louse
    fr: un psylle
    es: un psílido
    de: ein Blattfloh
  size: [2, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These sap-suckers look like miniature cicadas and jump like fleas. Most kinds are fussy and keep to one sort of plant. Their young trail curls of white wax.
    fr: Ces suceurs de sève ressemblent à des cigales miniatures et sautent comme des puces. La plupart s'en tiennent à une seule sorte de plante. Leurs larves traînent des filaments de cire blanche.
    es: Estos chupadores de savia parecen cigarras en miniatura y saltan como pulgas. Casi todos viven de un solo tipo de planta. Sus crías arrastran rizos de cera blanca.
    de: Diese Saftsauger sehen aus wie Minizikaden und springen wie Flöhe. Die meisten bleiben bei einer einzigen Pflanzensorte. Ihre Larven ziehen weiße Wachslocken hinter sich her.
  look: tiny cicada-like insect with roof-like wings, or nymphs in white wax
