# Model-written. See docs/catalogue.md.
Aphalaridae:
  name:
    en: Gall and lerp psyllids
    fr: Aphalaridés
    es: Afaláridos
    de: Aphalariden
  phrase:
    en: a psyllid
    fr: un psylle
    es: un psílido
    de: ein Blattfloh
  size: [1.5, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: They look like miniature cicadas, suck sap and jump when disturbed. Many grow up inside a leaf swelling or under a roof of sugar.
    fr: Pareils à des cigales miniatures, ils boivent la sève et sautent au moindre dérangement. Beaucoup grandissent dans une galle ou sous un toit de sucre.
    es: Parecen cigarras en miniatura, chupan savia y saltan si los molestan. Muchos crecen dentro de una agalla o bajo un techo de azúcar.
    de: Sie ähneln Mini-Zikaden, saugen Pflanzensaft und springen bei Störung davon. Viele wachsen in einer Blattgalle oder unter einem Zuckerdach heran.
  look: tiny cicada-like insect, or round galls or white caps on leaves
