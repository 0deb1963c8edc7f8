# Model-written. See docs/catalogue.md.
Forficulidae:
  name:
    en: Common earwigs
    fr: Forficules
    es: Forficúlidos
    de: Eigentliche Ohrwürmer
  phrase:
    en: a common earwig
    fr: une forficule
    es: una tijereta común
    de: ein Ohrwurm
  size: [6, 22]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: At most it gives a tiny pinch if squeezed. It has no venom and does not go looking for ears.
    fr: Au pire, il pince un peu si tu le serres. Il n'a pas de venin et ne cherche pas les oreilles.
    es: Como mucho da un pellizquito si la aprietas. No tiene veneno ni busca los oídos.
    de: Er kneift höchstens ein wenig, wenn du ihn drückst. Er ist ungiftig und will nicht in deine Ohren.
  behaviour:
    en: Tucked into flowers or under bark by day, they come out to eat aphids, pollen and petals. The mothers guard their eggs, which few insects do.
    fr: Blottis le jour dans les fleurs ou sous l'écorce, ils sortent manger pucerons, pollen et pétales. Les mères veillent sur leurs œufs, chose rare chez les insectes.
    es: Metidas de día en flores o bajo cortezas, salen a comer pulgones, polen y pétalos. Las madres cuidan sus huevos, algo raro en los insectos.
    de: Tagsüber stecken sie in Blüten oder unter Rinde, später fressen sie Blattläuse, Pollen und Blütenblätter. Die Mütter bewachen ihre Eier, was nur wenige Insekten tun.
  look: reddish-brown earwig with short paler wing cases and curved pincers
