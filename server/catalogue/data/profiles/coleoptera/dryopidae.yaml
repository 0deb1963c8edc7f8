# Model-written. See docs/catalogue.md.
Dryopidae:
  name:
    en: Long-toed water beetles
    fr: Dryopidés
    es: Driópidos
    de: Hakenkäfer
  phrase:
    en: a long-toed water beetle
    fr: un dryopide
    es: un driópido
    de: ein Hakenkäfer
  size: [5, 7]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: These beetles live in and beside water, but they clamber with long claws instead of swimming. They eat decaying plants. Their fine fur holds a coat of air.
    fr: Ces coléoptères vivent dans l'eau ou au bord, mais grimpent avec de longues griffes au lieu de nager. Ils mangent des plantes en décomposition. Leur fin duvet retient un manteau d'air.
    es: Estos escarabajos viven en el agua o cerca, pero trepan con largas uñas en vez de nadar. Comen plantas en descomposición. Su fino vello retiene una capa de aire.
    de: Diese Käfer leben im und am Wasser, klettern aber mit langen Krallen, statt zu schwimmen. Sie fressen faulende Pflanzen. Ihr feiner Pelz hält einen Mantel aus Luft.
  look: small oblong downy brown beetle with long claws and very short antennae

Pelonomus obscurus:
  regions: [eastern-north-america, central-america]
