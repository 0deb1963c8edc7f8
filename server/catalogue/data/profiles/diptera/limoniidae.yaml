# Model-written. See docs/catalogue.md.
Limoniidae:
  name:
    en: Limoniid crane flies
    fr: Limoniidés
    es: Limónidos
    de: Stelzmücken
  phrase:
    en: a small crane fly
    fr: une petite tipule
    es: una típula pequeña
    de: eine Stelzmücke
  size: [4, 18]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, marshes, streams]
  danger: harmless
  behaviour:
    en: These spindly flies rest in damp, shady places and cannot bite. Their larvae live in mud, fungi or rotten wood. Some adults bob up and down as if doing knee bends.
    fr: Ces mouches toutes en pattes se reposent à l'ombre et à l'humidité, et ne piquent pas. Leurs larves vivent dans la boue, les champignons ou le bois pourri. Certains adultes se balancent comme s'ils faisaient des flexions.
    es: Estas moscas zancudas descansan en lugares húmedos y sombríos, y no pican. Sus larvas viven en barro, hongos o madera podrida. Algunos adultos suben y bajan como si hicieran flexiones.
    de: Diese dünnbeinigen Mücken ruhen an feuchten, schattigen Stellen und können nicht stechen. Ihre Larven leben in Schlamm, Pilzen oder morschem Holz. Manche Tiere wippen auf und ab, als machten sie Kniebeugen.
  look: small slender crane fly with very long thin legs and often patterned wings

Austrolimnophila argus:
  regions: [new-zealand-pacific]

Conosia irrorata:
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Discobola australis:
  regions: [australia]

Discobola dohrni:
  regions: [new-zealand-pacific]

Epiphragma:
  size: [9, 14]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Epiphragma fasciapenne:
  regions: [eastern-north-america]
  look: brown crane fly with wings crossed by dark-edged bands of joined brown circles

Epiphragma ocellare:
  regions: [europe, northern-asia]
  look: crane fly with brown eye-like rings on its wings and dark-banded thighs

Epiphragma solatrix:
  regions: [eastern-north-america]
  look: crane fly with wings intricately marbled in brown and tan and banded thighs

Gnophomyia tristissima:
  regions: [eastern-north-america]
  look: small all-black crane fly with smoky wings and bright yellow balancing knobs

Limonia nubeculosa:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: brown crane fly with cloudy mottled wings and three dark rings on each thigh

Rhamphophila sinistra:
  regions: [new-zealand-pacific]

Symplecta pilipes:
  look: small slender grey-brown crane fly with narrow clear wings folded over its back
