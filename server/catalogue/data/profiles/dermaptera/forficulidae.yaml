# Model-written. See docs/catalogue.md.
Forficulidae:
  name:
    en: Common earwigs
    fr: Forficules
    es: Forficúlidos
    de: Eigentliche Ohrwürmer
  phrase:
    en: an earwig
    fr: un perce-oreille
    es: una tijereta
    de: ein Ohrwurm
  size: [6, 22]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, gardens, woods]
  danger: mild
  dangerNote:
    en: At most it gives a tiny pinch if squeezed. It has no venom and does not go looking for ears.
    fr: Au pire, il pince un peu si tu le serres. Il n'a pas de venin et ne cherche pas les oreilles.
    es: Como mucho da un pellizquito si la aprietas. No tiene veneno ni busca los oídos.
    de: Er kneift höchstens ein wenig, wenn du ihn drückst. Er ist ungiftig und will nicht in deine Ohren.
  behaviour:
    en: After dark they climb plants to eat greenfly, pollen and petals. Males have more strongly curved pincers than females. Many keep large wings folded like origami under tiny covers.
    fr: La nuit, ils grimpent aux plantes pour manger pucerons, pollen et pétales. Les pinces des mâles sont plus courbes que celles des femelles. Beaucoup cachent de grandes ailes pliées comme un origami.
    es: De noche trepan a las plantas para comer pulgones, polen y pétalos. Los machos tienen pinzas más curvas que las hembras. Muchas guardan grandes alas plegadas como un origami.
    de: Nachts klettern sie auf Pflanzen und fressen Blattläuse, Pollen und Blüten. Die Zangen der Männchen sind stärker gebogen als die der Weibchen. Viele tragen große Flügel, gefaltet wie Origami.
  look: shiny reddish-brown earwig with pale legs and curved tail pincers

Anechura bipunctata:
  regions: [europe, northern-asia]
  look: dark earwig with two yellow wing spots, reddish head and twisted pincers

Apterygida:
  size: [6, 12]
  regions: [europe]

Apterygida albipennis:
  regions: [europe]

Apterygida media:
  name:
    en: Short-winged Earwig
    de: Gebüsch-Ohrwurm
  regions: [europe]
  look: small reddish-brown earwig with short yellowish wing cases and slender widely spaced pincers

Chelidurella acanthopygia:
  regions: [europe]
  look: wingless reddish-brown earwig with a widening abdomen and thin bowed pincers

Doru taeniatum:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2

Forficula auricularia:
  name:
    fr: Perce-oreille commun
    es: Tijereta común
  size: [11, 18]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens, under-stones]
  danger: mild
  behaviour:
    en: By day it squeezes into flowers and cracks, and by night it eats aphids, petals and fruit. The mother spends the winter licking her eggs clean, then feeds her babies. Males have curved pincers, and females nearly straight ones.
    fr: Le jour, il se glisse dans les fleurs et les fentes ; la nuit, il mange pucerons, pétales et fruits. La mère passe l'hiver à lécher ses œufs, puis nourrit ses petits. Les pinces du mâle sont courbes, celles de la femelle presque droites.
    es: De día se mete en flores y grietas, y de noche come pulgones, pétalos y fruta. La madre pasa el invierno lamiendo sus huevos y luego alimenta a las crías. El macho tiene pinzas curvas, y la hembra, casi rectas.
    de: Tagsüber zwängt er sich in Blüten und Ritzen, nachts frisst er Blattläuse, Blütenblätter und Obst. Die Mutter leckt im Winter ihre Eier sauber und füttert dann die Jungen. Männchen haben gebogene Zangen, Weibchen fast gerade.
  mark:
    en: Reddish head, pale-edged collar and small wing tips showing
    fr: Tête rousse, col à bords pâles, bouts d'ailes visibles
    es: Cabeza rojiza, cuello de borde claro, asoman puntas de alas
    de: Rötlicher Kopf, hell gerandeter Hals, sichtbare Flügelspitzen
  look: shiny chestnut earwig with a reddish head, yellowish legs and curved pincers

Forficula dentata:
  look: chestnut earwig with reddish head, pale legs and curved pincers toothed at the base

Forficula smyrnensis:
  regions: [europe, north-africa-middle-east]

Forficula tomis:
  regions: [europe, northern-asia]

Guanchia pubescens:
  regions: [europe, north-africa-middle-east]

Timomenus komarowi:
  regions: [northern-asia, southern-asia]
  look: slender black earwig with reddish-brown wing cases and very long toothed pincers
