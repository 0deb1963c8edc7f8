/** Names and licences, which stay the same in every language. */
export const CREDITS = {
  data: [
    'iNaturalist and its observers; iNat2021 (Van Horn et al. 2021); InsectNet (Chiranjeevi et al.); SINR (Elijah Cole, MIT)',
    'GBIF.org, doi:10.15468/dl.ljofvp (CC BY 4.0); UniProt',
    'NCBI Taxonomy, US National Library of Medicine',
    'Wikidata (CC0); Wikipedia; Taxoniq; WikiProject Biodiversity',
    'LepTraits 1.0 (Shirey et al. 2022)',
    'Odonate Phenotypic Database (Waller et al. 2019)',
    'Cook et al. 2022; Butterfly Conservation; UKCEH',
    'European Butterfly Monitoring Scheme; European Ladybirds',
    'Spipoll (MNHN, Opie)',
    'NABU Insektensommer; naturgucker.de',
    'Ding (Frank Richter)',
    'country-coder, Rapid Editor (ISC)',
  ],
  models: [
    'BioCLIP 2, Imageomics Institute (MIT)',
    'SigLIP 2 base and large, Google (Apache 2.0)',
  ],
  photos: [
    'Charles Barbin (GPL 2.0 or later)',
    'Bolly (CC BY-SA 4.0)',
    'Jakkub Mede (CC BY 4.0)',
    'Bill Kendrick and the Tux Paint contributors (GPL 2.0 or later)',
    'John Severns (public domain)',
    'Kenneth Wimer (LGPL 2.1 or later)',
    'Vincent de Groot (CC BY-SA 4.0)',
  ],
  design: ['Inter, Rasmus Andersson (SIL OFL 1.1)', 'Ionicons, Ionic (MIT)'],
  software: [
    'React Native, Expo, ONNX Runtime, Fastify (MIT)',
    'sharp (Apache 2.0), libvips (LGPL)',
    'libheif and libde265, struktur AG (LGPL); UTIF.js, Photopea (MIT)',
    'ExifReader, Mattias Wallander (MPL 2.0)',
  ],
};
