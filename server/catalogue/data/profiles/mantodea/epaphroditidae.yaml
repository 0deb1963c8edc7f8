# Model-written. See docs/catalogue.md.
Epaphroditidae:
  name:
    en: Caribbean mantises
    fr: Épaphroditidés
    es: Epafrodítidos
    de: Epaphroditiden
  phrase:
    en: a Caribbean mantis
    fr: une mante des Caraïbes
    es: una mantis caribeña
    de: eine karibische Fangschrecke
  size: [35, 42]
  colours: [grey, green]
  regions: [eastern-north-america, central-america]
  danger: mild
  behaviour:
    en: These mantises of Florida and the Caribbean hunt insects on trees. Some match lichen so well that you see them only when they run.
    fr: Ces mantes de Floride et des Caraïbes chassent les insectes sur les arbres. Certaines imitent si bien le lichen qu'on ne les voit que quand elles courent.
    es: Estas mantis de Florida y el Caribe cazan insectos en los árboles. Algunas imitan tan bien el liquen que solo las ves cuando corren.
    de: Diese Fangschrecken aus Florida und der Karibik jagen Insekten auf Bäumen. Manche gleichen Flechten so sehr, dass du sie erst siehst, wenn sie losrennen.
  look: flat mottled grey-green mantis pressed against lichen-covered bark
