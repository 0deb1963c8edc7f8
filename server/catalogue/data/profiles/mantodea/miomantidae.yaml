# Model-written. See docs/catalogue.md.
Miomantidae:
  name:
    en: African garden mantises
    fr: Miomantidés
    es: Miomántidos
    de: Miomantiden
  phrase:
    en: an African mantis
    fr: une mante africaine
    es: una mantis africana
    de: eine afrikanische Fangschrecke
  size: [30, 55]
  colours: [green, brown]
  regions: [western-north-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [scrub, meadows, gardens]
  danger: mild
  dangerNote:
    en: It may give a small pinch if held, but has no venom. Leave it where it is.
    fr: Elle peut pincer un peu si tu la tiens, mais n'a pas de venin. Laisse-la où elle est.
    es: Puede pellizcar un poco si la sujetas, pero no tiene veneno. Déjala donde está.
    de: Sie kann leicht kneifen, wenn du sie hältst, ist aber ungiftig. Lass sie, wo sie ist.
  behaviour:
    en: First found in Africa, these mantises hunt flies and moths in grass and gardens. Some females can lay eggs that hatch without any father.
    fr: Originaires d'Afrique, ces mantes chassent mouches et papillons dans l'herbe et les jardins. Certaines femelles pondent des œufs qui éclosent sans père.
    es: Originarias de África, estas mantis cazan moscas y polillas en hierbas y jardines. Algunas hembras ponen huevos que nacen sin padre.
    de: Diese Fangschrecken stammen aus Afrika und jagen in Gras und Gärten Fliegen und Falter. Manche Weibchen legen Eier, aus denen auch ohne Vater Junge schlüpfen.
  look: pale green or brown mantis with a narrow neck and plump abdomen

Miomantis caffra:
  size: [32, 50]
  colours: [green, brown]
  regions: [western-north-america, europe, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: From southern Africa it has spread to gardens as far away as New Zealand. It hunts insects from beneath leaves. Females can have young without a male, and often eat any that come calling.
    fr: Partie d'Afrique australe, elle a gagné les jardins jusqu'en Nouvelle-Zélande. Elle chasse cachée sous les feuilles. Les femelles peuvent avoir des petits sans mâle et mangent souvent leurs prétendants.
    es: Desde el sur de África ha llegado hasta los jardines de Nueva Zelanda. Caza insectos oculta bajo las hojas. Las hembras pueden tener crías sin macho y a menudo se comen a sus pretendientes.
    de: Aus dem südlichen Afrika ist sie bis in die Gärten Neuseelands gelangt. Sie jagt von der Blattunterseite aus. Die Weibchen können ohne Männchen Junge bekommen und fressen ihre Verehrer oft auf.
  mark:
    en: Narrow neck and small dots, no blue, inside the arms
    fr: Cou étroit, petits points sans bleu au creux des bras
    es: Cuello estrecho y puntitos, sin azul, dentro de los brazos
    de: Schmaler Hals, innen an den Armen Pünktchen, kein Blau
  look: pale green or straw mantis with a narrow neck and small dots inside forelegs
  forms:
    female: plump pale green mantis with a narrow neck and wings shorter than its swollen abdomen
    male: small slender green or straw mantis with long translucent wings and long antennae
