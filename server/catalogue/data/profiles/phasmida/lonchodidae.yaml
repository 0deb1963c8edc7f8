# Model-written. See docs/catalogue.md.
Lonchodidae:
  name:
    en: Lonchodid stick insects
    fr: Lonchodidés
    es: Loncódidos
    de: Lonchodiden
  phrase:
    en: an Asian stick insect
    fr: un phasme d'Asie
    es: un insecto palo asiático
    de: eine asiatische Stabschrecke
  size: [40, 120]
  colours: [brown, green]
  regions: [western-north-america, europe, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: harmless
  behaviour:
    en: These leaf eaters come mostly from Asia and Australia, and some are classroom pets. When startled, many drop and lie as stiff as a stick.
    fr: Ces mangeurs de feuilles viennent surtout d'Asie et d'Australie, et certains sont élevés à l'école. Surpris, beaucoup se laissent tomber, raides comme un bâton.
    es: Comen hojas y proceden sobre todo de Asia y Australia; algunos se crían en escuelas. Si se asustan, muchos se dejan caer tiesos como un palo.
    de: Diese Blattfresser stammen meist aus Asien und Australien, manche leben in Klassenzimmern. Bei Schreck lassen sich viele fallen und bleiben stocksteif liegen.
  look: slender brown or green stick insect with long antennae
