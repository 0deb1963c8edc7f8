# Model-written. See docs/catalogue.md.
Gryllacrididae:
  name:
    en: Leaf-rolling Crickets
    fr: Gryllacrididés
    es: Grilacrídidos
    de: Grillenschrecken
  phrase:
    en: a leaf-rolling cricket
    fr: un grillon rouleur de feuilles
    es: un grillo enrollador de hojas
    de: eine Grillenschrecke
  size: [12, 16]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  danger: mild
  dangerNote:
    en: It may nip if you hold it. Leave it on its leaf.
    fr: Il peut mordiller si tu le tiens. Laisse-le sur sa feuille.
    es: Puede mordisquear si lo sujetas. Déjalo en su hoja.
    de: Sie kann zwicken, wenn du sie festhältst. Lass sie auf ihrem Blatt.
  behaviour:
    en: At night they hunt greenfly in trees and bushes. By day each sleeps in a rolled-up leaf, which it has stitched shut with silk from its mouth.
    fr: La nuit, ils chassent les pucerons dans les arbres et les buissons. Le jour, chacun dort dans une feuille roulée, cousue avec la soie de sa bouche.
    es: De noche cazan pulgones en árboles y arbustos. De día, cada uno duerme en una hoja enrollada que cose con seda de su boca.
    de: Nachts jagen sie Blattläuse in Bäumen und Büschen. Tagsüber schläft jede in einem eingerollten Blatt, das sie mit Seide aus dem Mund zunäht.
  look: small wingless honey-brown cricket with extremely long antennae
