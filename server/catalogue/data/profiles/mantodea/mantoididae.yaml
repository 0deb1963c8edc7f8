# Model-written. See docs/catalogue.md.
Mantoididae:
  name:
    en: Little wasp mantises
    fr: Mantoïdidés
    es: Mantoídidos
    de: Mantoididen
  phrase:
    en: a tiny mantis
    fr: une mante minuscule
    es: una mantis diminuta
    de: eine winzige Fangschrecke
  size: [14, 20]
  colours: [brown, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: Instead of lying in wait, these tiny American mantises run after small insects. With their quick, jerky moves they can pass for ants or wasps.
    fr: Au lieu de rester à l'affût, ces minuscules mantes d'Amérique courent après les petits insectes. Leurs gestes saccadés les font passer pour des fourmis ou des guêpes.
    es: En vez de esperar, estas diminutas mantis americanas corren tras los insectos. Con sus movimientos bruscos pasan por hormigas o avispas.
    de: Statt zu lauern, rennen diese winzigen amerikanischen Fangschrecken kleinen Insekten nach. Mit ihren ruckartigen Bewegungen wirken sie wie Ameisen oder Wespen.
  look: tiny wasp-like mantis with a short neck, big eyes and glossy wings

Mantoida maya:
  regions: [eastern-north-america, central-america]
