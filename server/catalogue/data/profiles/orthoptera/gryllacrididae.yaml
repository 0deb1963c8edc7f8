# Model-written. See docs/catalogue.md.
Gryllacrididae:
  name:
    en: Leaf-rolling crickets
    fr: Gryllacrididés
    es: Grilacrídidos
    de: Grillenschrecken
  phrase:
    en: a leaf-rolling cricket
    fr: un grillon enrouleur de feuilles
    es: un grillo enrollador de hojas
    de: eine Grillenschrecke
  size: [12, 18]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: mild
  dangerNote:
    en: It may nip if you pick it up. The female's curved spike lays eggs and is not a sting.
    fr: Il peut mordiller si tu le prends. La pointe courbe de la femelle sert à pondre, ce n'est pas un dard.
    es: Puede morder si lo agarras. La punta curva de la hembra sirve para poner huevos y no es un aguijón.
    de: Sie kann zwicken, wenn du sie anfasst. Die gebogene Spitze des Weibchens dient zum Eierlegen und ist kein Stachel.
  behaviour:
    en: At night these crickets search bushes and trees for aphids and other small prey. By day they sleep in a rolled-up leaf, which they fasten with silk from their own mouths.
    fr: La nuit, ces grillons cherchent des pucerons et d'autres petites proies dans les buissons et les arbres. Le jour, ils dorment dans une feuille enroulée, qu'ils ferment avec de la soie sortie de leur bouche.
    es: De noche, estos grillos buscan pulgones y otras presas pequeñas en arbustos y árboles. De día duermen en una hoja enrollada, que cierran con seda de su propia boca.
    de: Nachts suchen diese Schrecken in Büschen und Bäumen nach Blattläusen und anderer kleiner Beute. Tagsüber schlafen sie in einem eingerollten Blatt, das sie mit Seide aus ihrem Mund verschließen.
  look: small glossy amber wingless cricket with a round head and extremely long antennae

Camptonotus carolinensis:
  regions: [eastern-north-america]
  look: wingless shiny honey-brown cricket with plump body and extremely long antennae
