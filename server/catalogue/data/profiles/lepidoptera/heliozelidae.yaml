# Model-written. See docs/catalogue.md.
Heliozelidae:
  name:
    en: Shield bearer moths
    fr: Héliozélidés
    es: Heliozélidos
    de: Erzglanzmotten
  phrase:
    en: a shield bearer moth
    fr: une minuscule teigne mineuse
    es: una polillita minadora
    de: eine Erzglanzmotte
  size: [4, 9]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These shiny specks of moths fly by day. Each caterpillar feeds inside a leaf, then cuts out an oval piece to use as a sleeping bag. It leaves a neat hole behind.
    fr: Ces papillons minuscules et brillants volent de jour. Chaque chenille mange l'intérieur d'une feuille, puis y découpe un ovale qui lui sert de sac de couchage. Il reste un trou bien net.
    es: Estas polillas diminutas y brillantes vuelan de día. Cada oruga come dentro de una hoja y luego recorta un óvalo que usa como saco de dormir. Deja un agujero perfecto.
    de: Diese glänzenden Winzlinge fliegen am Tag. Jede Raupe frisst in einem Blatt und schneidet dann ein ovales Stück als Schlafsack heraus. Zurück bleibt ein sauberes Loch.
  look: minute dark metallic moth with silvery bands and spots

Antispila freemani:
  regions: [eastern-north-america]
  look: tiny dark bronze moth with a silvery band and two triangular spots
