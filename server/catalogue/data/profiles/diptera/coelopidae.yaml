# Model-written. See docs/catalogue.md.
Coelopidae:
  name:
    en: Kelp flies
    fr: Mouches du varech
    es: Moscas de las algas
    de: Tangfliegen
  phrase:
    en: a kelp fly
    fr: une mouche du varech
    es: una mosca de las algas
    de: eine Tangfliege
  size: [4, 8]
  colours: [brown, black]
  regions: [eastern-north-america, europe]
  habitats: [coasts]
  danger: harmless
  behaviour:
    en: They live in heaps of seaweed washed up on the beach, where their larvae feed. The rotting weed stays warm, so they are about even in winter. Shore birds feast on them.
    fr: Elles vivent dans les tas d'algues échouées sur la plage, où leurs larves se nourrissent. Les algues qui pourrissent restent tièdes, si bien qu'on les voit même en hiver. Les oiseaux du rivage s'en régalent.
    es: Viven en los montones de algas que el mar deja en la playa, donde comen sus larvas. Las algas podridas guardan calor, así que hay moscas hasta en invierno. Las aves de la orilla se dan un festín con ellas.
    de: Sie leben in angespülten Tanghaufen am Strand, wo ihre Larven fressen. Der faulende Tang bleibt warm, darum gibt es sie sogar im Winter. Für Küstenvögel sind sie ein Festmahl.
  look: flattened dark fly with small eyes and very bristly legs, on seaweed

Coelopa frigida:
  regions: [eastern-north-america, europe]
  rarity: 2
  look: flattened dark brown fly with a small head and stout bristly legs
