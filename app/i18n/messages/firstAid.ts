// Model-written. docs/first-aid.md says what each step rests on.
import {translated} from '../translated';

export const firstAid = translated({
  en: {
    firstAid: {
      title: 'First aid',
      getAdult: 'Get an adult now',
      callNumber: 'Call {{number}} at once for any of these:',
      callYourNumber: 'Call your emergency number at once for any of these:',
      inEmergency: 'In an emergency',
      byKind: 'What to do next',
      notADoctor:
        'This page does not replace a doctor. If you are unsure or worried, call a doctor or a poison centre.',
      signs: {
        breathing: 'Trouble breathing or swallowing',
        swelling: 'A swollen face, lips, tongue or throat, or a rash all over',
        faint: 'Feeling faint or passing out, dizziness, confusion or vomiting',
        mouth: 'A sting in the mouth or throat',
        many: 'Many stings: for a child, four or more from bees or wasps',
        allergy: 'A known allergy to such stings or bites',
        scorpion: 'A scorpion sting in a child',
        lonomia:
          'Touching a Lonomia, a spiny caterpillar of South and Central America',
        spider:
          'A bite from a dangerous spider: Australian funnel-web, black widow, recluse or Brazilian wandering spider',
      },
      kinds: {
        stings: 'Bee, wasp and ant stings',
        flies: 'Fly and mosquito bites',
        bugs: 'Bug bites',
        fleas: 'Fleas and bed bugs',
        caterpillars: 'Caterpillar hairs and spines',
        beetles: 'Beetles and others that blister or spray',
        ticks: 'Ticks',
        spiders: 'Spiders',
        scorpions: 'Scorpions and centipedes',
        general: 'Anything else, or not sure',
      },
      steps: {
        pen: 'For an allergic reaction, use your own adrenaline pen if you have one, without waiting. Then call an ambulance, even if you feel better.',
        lieDown:
          'If you feel faint, lie down with your legs raised, and shout for help. Sit up if breathing is hard. Don’t stand or walk.',
        passedOut:
          'If someone has passed out, call an ambulance. If they are breathing, roll them onto their side. If not, say so on the phone and start CPR (chest compressions).',
        leave:
          'Get away from the nest or swarm. Brush ants off quickly with a cloth.',
        scrape:
          'If the stinger is still in the skin, scrape it out sideways with a fingernail or a card. Don’t pinch it.',
        rings: 'Take off rings and bracelets near the sting, before it swells.',
        wash: 'Wash the skin with soap and water.',
        cool: 'Cool it for 20 minutes with a cold wet cloth, or ice wrapped in a cloth.',
        noScratching: 'Try not to scratch: it lets germs in.',
        watch:
          'Stay with an adult for two hours, and watch for the emergency signs above.',
        infection:
          'Call a doctor if it is near an eye, if redness, swelling or pain keeps growing, or if there is pus or fever.',
        fever:
          'Fever in a place with malaria or dengue, or up to a year after a trip to a place with malaria, needs a doctor at once.',
        kissingBug:
          'If it may be a kissing bug, in the Americas: don’t touch or squash it, keep its droppings out of the bite, eyes and mouth, and show a doctor the photo.',
        home: 'Wash bedding hot, and vacuum. For fleas, ask a vet about your pets. For bed bugs, call pest control.',
        lonomia:
          'In South or Central America, after touching a spiny caterpillar: rinse and go to a hospital now, even if you feel well. Take the photo with you.',
        lift: 'Lift the caterpillar off gently with a stick or a pen, never with your fingers.',
        rinse:
          'Rinse the skin under running water and let it dry in the air. Don’t rub or scratch.',
        tape: 'Pull out the hairs that are left with sticky tape.',
        clothes:
          'Change your clothes, and wash them hot. Call a doctor if the pain or rash is bad.',
        eyes: 'If anything gets in an eye, don’t rub. Rinse with clean water for 15 minutes, and call a doctor or a poison centre at once.',
        swallowed:
          'If it was put in the mouth or swallowed, call a poison centre or a doctor at once. Don’t make anyone vomit. For a sting or swelling in the mouth, call an ambulance.',
        blowOff: 'Blow or shake the insect off. Don’t slap or crush it.',
        noSpreading:
          'Wash your hands too, and keep them away from your face: the juice spreads.',
        blisters:
          'Blisters can come hours or days later. Don’t burst them, and show them to a doctor.',
        tickAllergy:
          'If you are allergic to ticks, don’t touch the tick, and get emergency help.',
        tickAustralia:
          'In Australia, don’t pull or squeeze it. Ask a pharmacist or a doctor now how to kill it without pulling it out.',
        pullTick:
          'Elsewhere, an adult removes it right away: grip it close to the skin with fine tweezers or a tick tool, and pull slowly without crushing it.',
        noBurning: 'Don’t use heat, alcohol or grease to make it let go.',
        tickWeakness:
          'If your legs go weak, you walk unsteadily or your sight blurs, go to a hospital at once.',
        tickRash:
          'If a rash or fever comes in the next three months, see a doctor that day, and mention the tick.',
        funnelWeb:
          'Bitten by a big black spider in Australia: call an ambulance, bandage the bite and the whole arm or leg firmly, keep still and wait for help. For other spiders, use no bandage and follow the steps below.',
        noCutting: 'Don’t cut it, suck it or tie off the arm or leg.',
        spiderSigns:
          'Go to a hospital at once for strong pain, sweating, cramps, feeling sick or a sore that grows. Bring the photo, not the spider.',
        scorpionHelp:
          'If a scorpion has stung a child, call an ambulance at once. If it has stung an adult, call a doctor or a poison centre at once.',
        calm: 'Stay calm and still. Don’t try to catch the animal.',
        centipede:
          'Cool a centipede bite with ice wrapped in a cloth, and call a doctor or a poison centre.',
      },
    },
  },
  fr: {
    firstAid: {
      title: 'Premiers secours',
      getAdult: 'Va tout de suite chercher un adulte',
      callNumber:
        'Appelle tout de suite le {{number}} dans chacun de ces cas :',
      callYourNumber:
        'Appelle tout de suite ton numéro d’urgence dans chacun de ces cas :',
      inEmergency: 'En cas d’urgence',
      byKind: 'Que faire ensuite',
      notADoctor:
        'Cette page ne remplace pas un médecin. En cas de doute ou d’inquiétude, appelle un médecin ou un centre antipoison.',
      signs: {
        breathing: 'Du mal à respirer ou à avaler',
        swelling:
          'Le visage, les lèvres, la langue ou la gorge qui gonflent, ou des plaques sur tout le corps',
        faint:
          'Un malaise ou un évanouissement, des vertiges, de la confusion ou des vomissements',
        mouth: 'Une piqûre dans la bouche ou la gorge',
        many: 'De nombreuses piqûres : chez un enfant, dès quatre piqûres d’abeille ou de guêpe',
        allergy: 'Une allergie connue à ces piqûres ou morsures',
        scorpion: 'Une piqûre de scorpion chez un enfant',
        lonomia:
          'Un contact avec une Lonomia, chenille épineuse d’Amérique du Sud et centrale',
        spider:
          'Une morsure d’araignée dangereuse : mygale australienne, veuve noire, recluse ou araignée-banane du Brésil',
      },
      kinds: {
        stings: 'Piqûres d’abeille, de guêpe et de fourmi',
        flies: 'Piqûres de mouche et de moustique',
        bugs: 'Piqûres de punaise',
        fleas: 'Puces et punaises de lit',
        caterpillars: 'Poils et épines de chenille',
        beetles:
          'Coléoptères et autres bêtes qui donnent des cloques ou aspergent',
        ticks: 'Tiques',
        spiders: 'Araignées',
        scorpions: 'Scorpions et mille-pattes (scolopendres)',
        general: 'Autre chose, ou tu ne sais pas',
      },
      steps: {
        pen: 'En cas de réaction allergique, utilise sans attendre ton propre stylo d’adrénaline si tu en as un. Appelle ensuite une ambulance, même si ça va mieux.',
        lieDown:
          'En cas de malaise, allonge-toi, jambes levées, et crie à l’aide. Assieds-toi si tu respires mal. Ne te lève pas et ne marche pas.',
        passedOut:
          'Si quelqu’un s’est évanoui, appelle une ambulance. S’il respire, mets-le sur le côté. Sinon, dis-le au téléphone et commence un massage cardiaque.',
        leave:
          'Éloigne-toi du nid ou de l’essaim. Balaie vite les fourmis avec un tissu.',
        scrape:
          'Si le dard est resté dans la peau, racle-le de côté avec un ongle ou une carte. Ne le pince pas.',
        rings:
          'Enlève les bagues et bracelets proches de la piqûre avant que ça gonfle.',
        wash: 'Lave la peau à l’eau et au savon.',
        cool: 'Refroidis la peau 20 minutes avec un linge mouillé froid, ou de la glace dans un tissu.',
        noScratching:
          'Essaie de ne pas te gratter : cela fait entrer des microbes.',
        watch:
          'Reste deux heures avec un adulte et surveille les signes d’urgence ci-dessus.',
        infection:
          'Appelle un médecin si c’est près d’un œil, si la rougeur, le gonflement ou la douleur augmente, ou en cas de pus ou de fièvre.',
        fever:
          'Une fièvre dans une région de paludisme ou de dengue, ou jusqu’à un an après un séjour en zone de paludisme, demande un médecin tout de suite.',
        kissingBug:
          'Si c’est peut-être un triatome, en Amérique : ne le touche pas, ne l’écrase pas, évite que ses crottes touchent la piqûre, les yeux ou la bouche, et montre la photo à un médecin.',
        home: 'Lave les draps à l’eau chaude et passe l’aspirateur. Pour les puces, parle de tes animaux à un vétérinaire. Pour les punaises de lit, appelle un spécialiste des nuisibles.',
        lonomia:
          'En Amérique du Sud ou centrale, après un contact avec une chenille épineuse : rince et va tout de suite à l’hôpital, même si tu te sens bien. Emporte la photo.',
        lift: 'Enlève doucement la chenille avec un bâton ou un stylo, jamais avec les doigts.',
        rinse:
          'Rince la peau à l’eau courante et laisse-la sécher à l’air. Ne frotte pas et ne gratte pas.',
        tape: 'Retire les poils qui restent avec du ruban adhésif.',
        clothes:
          'Change de vêtements et lave-les à chaud. Appelle un médecin si la douleur ou les plaques sont fortes.',
        eyes: 'Si quelque chose entre dans un œil, ne frotte pas. Rince 15 minutes à l’eau claire et appelle tout de suite un médecin ou un centre antipoison.',
        swallowed:
          'Si la bête a été mise en bouche ou avalée, appelle tout de suite un centre antipoison ou un médecin. Ne fais pas vomir. En cas de piqûre ou de gonflement dans la bouche, appelle une ambulance.',
        blowOff:
          'Souffle sur l’insecte ou secoue-le pour le faire tomber. Ne tape pas dessus et ne l’écrase pas.',
        noSpreading:
          'Lave-toi aussi les mains et ne te touche pas le visage : le liquide se propage.',
        blisters:
          'Des cloques peuvent venir des heures ou des jours plus tard. Ne les perce pas et montre-les à un médecin.',
        tickAllergy:
          'Si tu es allergique aux tiques, ne touche pas à la tique et appelle les secours.',
        tickAustralia:
          'En Australie, ne la tire pas et ne la presse pas. Demande tout de suite à un pharmacien ou à un médecin comment la tuer sans l’arracher.',
        pullTick:
          'Ailleurs, un adulte la retire sans tarder : il la saisit au ras de la peau avec une pince fine ou un tire-tique, et la sort lentement sans l’écraser.',
        noBurning:
          'N’utilise ni chaleur, ni alcool, ni corps gras pour la faire lâcher.',
        tickWeakness:
          'Si tes jambes deviennent faibles, si tu marches de travers ou si tu vois flou, va tout de suite à l’hôpital.',
        tickRash:
          'Si des plaques rouges ou de la fièvre apparaissent dans les trois mois, vois un médecin le jour même et parle de la tique.',
        funnelWeb:
          'Morsure d’une grosse araignée noire en Australie : appelle une ambulance, bande fermement la morsure et tout le bras ou la jambe, ne bouge plus et attends les secours. Pour les autres araignées, ne mets pas de bande et suis les étapes ci-dessous.',
        noCutting:
          'Ne coupe pas la peau, ne suce pas le venin et ne serre pas le bras ou la jambe avec un garrot.',
        spiderSigns:
          'Va tout de suite à l’hôpital en cas de forte douleur, de sueurs, de crampes, d’envie de vomir ou de plaie qui s’étend. Emporte la photo, pas l’araignée.',
        scorpionHelp:
          'Si un scorpion a piqué un enfant, appelle tout de suite une ambulance. S’il a piqué un adulte, appelle tout de suite un médecin ou un centre antipoison.',
        calm: 'Reste calme et immobile. N’essaie pas d’attraper l’animal.',
        centipede:
          'Refroidis une morsure de mille-pattes avec de la glace dans un tissu, et appelle un médecin ou un centre antipoison.',
      },
    },
  },
  es: {
    firstAid: {
      title: 'Primeros auxilios',
      getAdult: 'Busca a un adulto ahora',
      callNumber: 'Llama enseguida al {{number}} en cualquiera de estos casos:',
      callYourNumber:
        'Llama enseguida a tu número de emergencias en cualquiera de estos casos:',
      inEmergency: 'En una emergencia',
      byKind: 'Qué hacer después',
      notADoctor:
        'Esta página no sustituye a un médico. Si tienes dudas o algo te preocupa, llama a un médico o a un centro de toxicología.',
      signs: {
        breathing: 'Dificultad para respirar o tragar',
        swelling:
          'Cara, labios, lengua o garganta hinchados, o ronchas por todo el cuerpo',
        faint:
          'Sentir que te desmayas o desmayarte, mareo, confusión o vómitos',
        mouth: 'Una picadura en la boca o la garganta',
        many: 'Muchas picaduras: en un niño, cuatro o más de abeja o avispa',
        allergy: 'Alergia conocida a estas picaduras o mordeduras',
        scorpion: 'Una picadura de escorpión (alacrán) en un niño',
        lonomia:
          'Contacto con una Lonomia (taturana), oruga espinosa de Sudamérica y Centroamérica',
        spider:
          'Una mordedura de araña peligrosa: de embudo australiana, viuda negra, violinista (de rincón) o bananera de Brasil',
      },
      kinds: {
        stings: 'Picaduras de abeja, avispa y hormiga',
        flies: 'Picaduras de mosca y mosquito',
        bugs: 'Picaduras de chinche',
        fleas: 'Pulgas y chinches de cama',
        caterpillars: 'Pelos y espinas de oruga',
        beetles: 'Escarabajos y otros que causan ampollas o rocían',
        ticks: 'Garrapatas',
        spiders: 'Arañas',
        scorpions: 'Escorpiones y ciempiés',
        general: 'Otra cosa, o no lo sabes',
      },
      steps: {
        pen: 'Si hay una reacción alérgica, usa sin esperar tu propio autoinyector de adrenalina si lo tienes. Después llama a una ambulancia, aunque te sientas mejor.',
        lieDown:
          'Si sientes que te desmayas, acuéstate con las piernas en alto y pide ayuda a gritos. Siéntate si te cuesta respirar. No te pongas de pie ni camines.',
        passedOut:
          'Si alguien se ha desmayado, llama a una ambulancia. Si respira, ponlo de lado. Si no, dilo por teléfono y empieza la RCP (compresiones en el pecho).',
        leave:
          'Aléjate del nido o del enjambre. Quítate rápido las hormigas con un paño.',
        scrape:
          'Si el aguijón sigue en la piel, ráspalo de lado con una uña o una tarjeta. No lo pellizques.',
        rings:
          'Quítate los anillos y pulseras cercanos a la picadura antes de que se hinche.',
        wash: 'Lava la piel con agua y jabón.',
        cool: 'Enfría la zona 20 minutos con un paño mojado y frío, o con hielo envuelto en tela.',
        noScratching: 'Intenta no rascarte: así entran microbios.',
        watch:
          'Quédate dos horas con un adulto y vigila las señales de emergencia de arriba.',
        infection:
          'Llama a un médico si está cerca de un ojo, si el enrojecimiento, la hinchazón o el dolor van a más, o si hay pus o fiebre.',
        fever:
          'La fiebre en una zona con malaria o dengue, o hasta un año después de viajar a una zona con malaria, requiere un médico enseguida.',
        kissingBug:
          'Si puede ser una vinchuca (chinche besucona), en América: no la toques ni la aplastes, evita que sus excrementos lleguen a la picadura, los ojos o la boca, y muestra la foto a un médico.',
        home: 'Lava la ropa de cama con agua caliente y pasa la aspiradora. Si son pulgas, consulta a un veterinario por tus mascotas. Si son chinches, llama a un servicio de control de plagas.',
        lonomia:
          'En Sudamérica o Centroamérica, si tocaste una oruga espinosa: enjuágate y ve ya a un hospital, aunque te sientas bien. Lleva la foto.',
        lift: 'Retira la oruga con cuidado usando un palito o un lápiz, nunca con los dedos.',
        rinse:
          'Enjuaga la piel con agua corriente y deja que se seque al aire. No frotes ni te rasques.',
        tape: 'Quita los pelos que queden con cinta adhesiva.',
        clothes:
          'Cámbiate de ropa y lávala con agua caliente. Llama a un médico si el dolor o el sarpullido son fuertes.',
        eyes: 'Si entra algo en un ojo, no frotes. Enjuaga 15 minutos con agua limpia y llama enseguida a un médico o a un centro de toxicología.',
        swallowed:
          'Si alguien se metió el bicho en la boca o lo tragó, llama enseguida a un centro de toxicología o a un médico. No le hagas vomitar. Si hay una picadura o hinchazón en la boca, llama a una ambulancia.',
        blowOff:
          'Sopla o sacude el insecto para quitarlo. No lo golpees ni lo aplastes.',
        noSpreading:
          'Lávate también las manos y no te toques la cara: el líquido se extiende.',
        blisters:
          'Pueden salir ampollas horas o días después. No las revientes y muéstralas a un médico.',
        tickAllergy:
          'Si tienes alergia a las garrapatas, no la toques y pide ayuda de emergencia.',
        tickAustralia:
          'En Australia, no tires de ella ni la aprietes. Pregunta ya en una farmacia o a un médico cómo matarla sin quitarla.',
        pullTick:
          'En otros lugares, un adulto la quita cuanto antes: la sujeta muy cerca de la piel con pinzas finas o un extractor y tira despacio, sin aplastarla.',
        noBurning: 'No uses calor, alcohol ni grasa para que se suelte.',
        tickWeakness:
          'Si se te debilitan las piernas, te tambaleas o ves borroso, ve enseguida a un hospital.',
        tickRash:
          'Si en los próximos tres meses aparecen manchas rojas o fiebre, ve al médico ese mismo día y menciona la garrapata.',
        funnelWeb:
          'Si te muerde una araña grande y negra en Australia: llama a una ambulancia, venda con firmeza la mordedura y todo el brazo o la pierna, no te muevas y espera la ayuda. Con otras arañas, no pongas vendas y sigue los pasos de abajo.',
        noCutting:
          'No cortes la piel, no chupes el veneno ni aprietes el brazo o la pierna con un torniquete.',
        spiderSigns:
          'Ve enseguida a un hospital si hay dolor fuerte, sudor, calambres, ganas de vomitar o una llaga que crece. Lleva la foto, no la araña.',
        scorpionHelp:
          'Si un escorpión ha picado a un niño, llama enseguida a una ambulancia. Si ha picado a un adulto, llama enseguida a un médico o a un centro de toxicología.',
        calm: 'Mantén la calma y no te muevas. No intentes atrapar al animal.',
        centipede:
          'Enfría la mordedura de un ciempiés con hielo envuelto en tela, y llama a un médico o a un centro de toxicología.',
      },
    },
  },
  de: {
    firstAid: {
      title: 'Erste Hilfe',
      getAdult: 'Hol sofort einen Erwachsenen',
      callNumber: 'Ruf in jedem dieser Fälle sofort die {{number}} an:',
      callYourNumber: 'Ruf in jedem dieser Fälle sofort deine Notrufnummer an:',
      inEmergency: 'Im Notfall',
      byKind: 'Was du dann tun kannst',
      notADoctor:
        'Diese Seite ersetzt keinen Arzt. Wenn du unsicher oder besorgt bist, ruf einen Arzt oder den Giftnotruf an.',
      signs: {
        breathing: 'Atemnot oder Mühe beim Schlucken',
        swelling:
          'Gesicht, Lippen, Zunge oder Hals schwellen an, oder Ausschlag am ganzen Körper',
        faint:
          'Schwarzwerden vor den Augen oder Ohnmacht, Schwindel, Verwirrtheit oder Erbrechen',
        mouth: 'Ein Stich in Mund oder Rachen',
        many: 'Viele Stiche: bei Kindern ab vier Bienen- oder Wespenstichen',
        allergy: 'Eine bekannte Allergie gegen solche Stiche oder Bisse',
        scorpion: 'Ein Skorpionstich bei einem Kind',
        lonomia:
          'Kontakt mit einer Lonomia, einer stacheligen Raupe aus Süd- und Mittelamerika',
        spider:
          'Ein Biss einer gefährlichen Spinne: Australische Trichternetzspinne, Schwarze Witwe, Einsiedlerspinne oder Brasilianische Wanderspinne',
      },
      kinds: {
        stings: 'Stiche von Bienen, Wespen und Ameisen',
        flies: 'Stiche von Fliegen und Mücken',
        bugs: 'Wanzenstiche',
        fleas: 'Flöhe und Bettwanzen',
        caterpillars: 'Haare und Stacheln von Raupen',
        beetles: 'Käfer und andere, die Blasen machen oder spritzen',
        ticks: 'Zecken',
        spiders: 'Spinnen',
        scorpions: 'Skorpione und Hundertfüßer',
        general: 'Etwas anderes, oder du weißt es nicht',
      },
      steps: {
        pen: 'Benutze bei einer allergischen Reaktion sofort deinen eigenen Adrenalin-Pen, wenn du einen hast. Ruf danach den Rettungswagen, auch wenn es dir besser geht.',
        lieDown:
          'Wenn dir schwarz vor Augen wird, leg dich hin, leg die Beine hoch und ruf um Hilfe. Setz dich bei Atemnot auf. Steh nicht auf und lauf nicht herum.',
        passedOut:
          'Ist jemand bewusstlos, ruf den Rettungswagen. Atmet die Person, dreh sie auf die Seite. Wenn nicht, sag es am Telefon und beginn mit der Herzdruckmassage.',
        leave:
          'Geh weg vom Nest oder Schwarm. Streif Ameisen schnell mit einem Tuch ab.',
        scrape:
          'Steckt der Stachel noch in der Haut, schab ihn seitlich mit dem Fingernagel oder einer Karte heraus. Drück ihn nicht zusammen.',
        rings:
          'Nimm Ringe und Armbänder in der Nähe des Stichs ab, bevor er anschwillt.',
        wash: 'Wasch die Haut mit Wasser und Seife.',
        cool: 'Kühl die Stelle 20 Minuten mit einem kalten, nassen Tuch oder mit Eis in einem Tuch.',
        noScratching: 'Versuch, nicht zu kratzen: So kommen Keime hinein.',
        watch:
          'Bleib zwei Stunden bei einem Erwachsenen und achte auf die Notfallzeichen oben.',
        infection:
          'Ruf einen Arzt an, wenn die Stelle nah am Auge ist, wenn Rötung, Schwellung oder Schmerz zunehmen oder bei Eiter oder Fieber.',
        fever:
          'Geh bei Fieber sofort zum Arzt, wenn du in einem Gebiet mit Malaria oder Dengue bist oder in den letzten zwölf Monaten in einem Malariagebiet warst.',
        kissingBug:
          'Falls es eine Kusswanze sein kann, in Amerika: nicht anfassen oder zerdrücken, ihren Kot nicht in den Stich, die Augen oder den Mund bringen und das Foto einem Arzt zeigen.',
        home: 'Wasch die Bettwäsche heiß und saug Staub. Frag bei Flöhen den Tierarzt wegen deiner Haustiere. Ruf bei Bettwanzen die Schädlingsbekämpfung.',
        lonomia:
          'In Süd- oder Mittelamerika nach Kontakt mit einer stacheligen Raupe: abspülen und sofort ins Krankenhaus, auch wenn es dir gut geht. Nimm das Foto mit.',
        lift: 'Heb die Raupe vorsichtig mit einem Stock oder Stift ab, nie mit den Fingern.',
        rinse:
          'Spül die Haut unter fließendem Wasser ab und lass sie an der Luft trocknen. Nicht reiben oder kratzen.',
        tape: 'Zieh übrige Haare mit Klebeband ab.',
        clothes:
          'Zieh dich um und wasch die Kleidung heiß. Ruf bei starkem Schmerz oder Ausschlag einen Arzt an.',
        eyes: 'Kommt etwas ins Auge, reib nicht. Spül 15 Minuten mit klarem Wasser und ruf sofort einen Arzt oder den Giftnotruf an.',
        swallowed:
          'Wurde das Tier in den Mund genommen oder verschluckt, ruf sofort den Giftnotruf oder einen Arzt an. Bring niemanden zum Erbrechen. Ruf bei einem Stich oder einer Schwellung im Mund den Rettungswagen.',
        blowOff:
          'Puste oder schüttle das Insekt ab. Schlag nicht darauf und zerdrück es nicht.',
        noSpreading:
          'Wasch auch die Hände und fass dir nicht ins Gesicht: Der Saft verteilt sich.',
        blisters:
          'Blasen können Stunden oder Tage später kommen. Stich sie nicht auf und zeig sie einem Arzt.',
        tickAllergy:
          'Wenn du gegen Zecken allergisch bist, fass die Zecke nicht an und wähl den Notruf.',
        tickAustralia:
          'In Australien: nicht ziehen oder quetschen. Frag gleich in der Apotheke oder beim Arzt, wie man sie tötet, ohne sie herauszuziehen.',
        pullTick:
          'Anderswo entfernt ein Erwachsener sie gleich: mit einer feinen Pinzette oder Zeckenzange dicht an der Haut fassen und langsam herausziehen, ohne sie zu quetschen.',
        noBurning: 'Versuch nicht, sie mit Hitze, Alkohol oder Fett zu lösen.',
        tickWeakness:
          'Wenn deine Beine schwach werden, du schwankst oder verschwommen siehst, musst du sofort ins Krankenhaus.',
        tickRash:
          'Wenn in den nächsten drei Monaten Ausschlag oder Fieber auftritt, geh noch am selben Tag zum Arzt und erzähl von der Zecke.',
        funnelWeb:
          'Biss einer großen schwarzen Spinne in Australien: Ruf den Rettungswagen, wickle einen festen Verband um den Biss und den ganzen Arm oder das ganze Bein, halt still und warte auf Hilfe. Mach bei anderen Spinnen keinen Verband und folge den Schritten unten.',
        noCutting:
          'Schneid die Stelle nicht auf, saug sie nicht aus und bind den Arm oder das Bein nicht ab.',
        spiderSigns:
          'Bei starkem Schmerz, Schwitzen, Krämpfen, Übelkeit oder einer wachsenden Wunde musst du sofort ins Krankenhaus. Nimm das Foto mit, nicht die Spinne.',
        scorpionHelp:
          'Hat ein Skorpion ein Kind gestochen, ruf sofort den Rettungswagen. Hat er einen Erwachsenen gestochen, ruf sofort einen Arzt oder den Giftnotruf an.',
        calm: 'Bleib ruhig und halt still. Versuch nicht, das Tier zu fangen.',
        centipede:
          'Kühl den Biss eines Hundertfüßers mit Eis in einem Tuch und ruf einen Arzt oder den Giftnotruf an.',
      },
    },
  },
});
