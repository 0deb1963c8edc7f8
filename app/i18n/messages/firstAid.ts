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
        faint: 'Feeling faint, dizzy or confused, or vomiting',
        mouth: 'A sting in the mouth or throat',
        many: 'Many stings: for a child, four or more from bees or wasps',
        allergy: 'A known allergy to such stings or bites',
        scorpion: 'A scorpion sting in a child',
        lonomia:
          'Touching a Lonomia, a spiny caterpillar of South and Central America',
        spider:
          'A bite from a dangerous spider: funnel-web, black widow, recluse or Brazilian wandering spider',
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
        pen: 'For an allergic reaction, use your own adrenaline pen if you have one, without waiting. Then call, even if you feel better.',
        lieDown:
          'If you feel faint, lie down with your legs raised, and shout for help. Sit up if breathing is hard. Don’t stand or walk. Roll someone who has passed out onto their side.',
        leave:
          'Get away from the nest or swarm. Brush ants off quickly with a cloth.',
        scrape:
          'If the stinger is still in the skin, scrape it out sideways with a fingernail or a card. Don’t pinch it.',
        rings: 'Take off rings and bracelets near the sting, before it swells.',
        wash: 'Wash the skin with soap and water.',
        cool: 'Cool it for 10 to 20 minutes with a cold wet cloth, or ice wrapped in a cloth.',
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
        eyes: 'In an eye: don’t rub. Rinse with clean water for 15 minutes, and call a doctor or a poison centre at once.',
        swallowed:
          'In the mouth or swallowed: call a poison centre or a doctor at once. Don’t make anyone vomit.',
        blowOff: 'Blow or shake the insect off. Don’t slap or crush it.',
        noSpreading:
          'Wash your hands too, and keep them away from your face: the juice spreads.',
        blisters:
          'Blisters can come a day or more later. Don’t burst them, and show them to a doctor.',
        tickAllergy:
          'If you are allergic to ticks, leave it alone and get emergency help.',
        tickAustralia:
          'In Australia, don’t pull or squeeze it. Ask a pharmacist or a doctor now how to kill it where it is.',
        pullTick:
          'Elsewhere, an adult removes it right away: grip it close to the skin with fine tweezers or a tick tool, and pull slowly without crushing it.',
        noBurning: 'Don’t use heat, alcohol or grease to make it let go.',
        tickRash:
          'See a doctor if a rash, fever or weakness comes in the next three months, and mention the tick.',
        funnelWeb:
          'A big black spider in Australia: call an ambulance, bandage the bite and the whole limb firmly, and keep still. Don’t bandage other spiders’ bites.',
        noCutting: 'Don’t cut it, suck it or tie the limb off.',
        spiderSigns:
          'Go to a hospital for strong pain, sweating, cramps or sickness, or a sore that grows. Take the photo, not the spider.',
        scorpionHelp:
          'After a scorpion sting, a child needs emergency help at once. An adult calls a doctor or a poison centre straight away.',
        calm: 'Stay calm and still. Don’t try to catch the animal.',
        centipede:
          'After a centipede bite, call a doctor or a poison centre if the pain is strong or the swelling spreads.',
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
        faint: 'Un malaise, des vertiges, de la confusion ou des vomissements',
        mouth: 'Une piqûre dans la bouche ou la gorge',
        many: 'De nombreuses piqûres : chez un enfant, dès quatre piqûres d’abeille ou de guêpe',
        allergy: 'Une allergie connue à ces piqûres ou morsures',
        scorpion: 'Une piqûre de scorpion chez un enfant',
        lonomia:
          'Un contact avec une Lonomia, chenille épineuse d’Amérique du Sud et centrale',
        spider:
          'Une morsure d’araignée dangereuse : mygale australienne, veuve noire, recluse ou araignée-banane',
      },
      kinds: {
        stings: 'Piqûres d’abeille, de guêpe et de fourmi',
        flies: 'Piqûres de mouche et de moustique',
        bugs: 'Piqûres de punaise',
        fleas: 'Puces et punaises de lit',
        caterpillars: 'Poils et épines de chenille',
        beetles: 'Coléoptères et autres insectes qui brûlent ou aspergent',
        ticks: 'Tiques',
        spiders: 'Araignées',
        scorpions: 'Scorpions et scolopendres',
        general: 'Autre chose, ou tu ne sais pas',
      },
      steps: {
        pen: 'En cas de réaction allergique, utilise sans attendre ton propre stylo d’adrénaline si tu en as un. Appelle ensuite, même si ça va mieux.',
        lieDown:
          'En cas de malaise, allonge-toi, jambes levées, et appelle à l’aide. Assieds-toi si tu respires mal. Ne te lève pas et ne marche pas. Mets une personne évanouie sur le côté.',
        leave:
          'Éloigne-toi du nid ou de l’essaim. Balaie vite les fourmis avec un tissu.',
        scrape:
          'Si le dard est resté dans la peau, racle-le de côté avec un ongle ou une carte. Ne le pince pas.',
        rings:
          'Enlève les bagues et bracelets proches de la piqûre avant que ça gonfle.',
        wash: 'Lave la peau à l’eau et au savon.',
        cool: 'Refroidis 10 à 20 minutes avec un linge mouillé froid, ou de la glace dans un tissu.',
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
        home: 'Lave la literie à chaud et passe l’aspirateur. Pour les puces, demande conseil à un vétérinaire. Pour les punaises de lit, appelle un désinsectiseur.',
        lonomia:
          'En Amérique du Sud ou centrale, après un contact avec une chenille épineuse : rince et va tout de suite à l’hôpital, même si tu te sens bien. Emporte la photo.',
        lift: 'Enlève doucement la chenille avec un bâton ou un stylo, jamais avec les doigts.',
        rinse:
          'Rince la peau à l’eau courante et laisse-la sécher à l’air. Ne frotte pas et ne gratte pas.',
        tape: 'Retire les poils qui restent avec du ruban adhésif.',
        clothes:
          'Change de vêtements et lave-les à chaud. Appelle un médecin si la douleur ou les plaques sont fortes.',
        eyes: 'Dans un œil : ne frotte pas. Rince 15 minutes à l’eau claire et appelle tout de suite un médecin ou un centre antipoison.',
        swallowed:
          'Mis en bouche ou avalé : appelle tout de suite un centre antipoison ou un médecin. Ne fais pas vomir.',
        blowOff:
          'Souffle sur l’insecte ou secoue-le pour le faire tomber. Ne l’écrase pas.',
        noSpreading:
          'Lave-toi aussi les mains et ne te touche pas le visage : le liquide se propage.',
        blisters:
          'Des cloques peuvent venir un jour plus tard, ou après. Ne les perce pas et montre-les à un médecin.',
        tickAllergy:
          'Si tu es allergique aux tiques, n’y touche pas et appelle les secours.',
        tickAustralia:
          'En Australie, ne la tire pas et ne la presse pas. Demande tout de suite à un pharmacien ou à un médecin comment la tuer sur place.',
        pullTick:
          'Ailleurs, un adulte la retire sans tarder : il la saisit au ras de la peau avec une pince fine ou un tire-tique, et la sort lentement sans l’écraser.',
        noBurning:
          'N’utilise ni chaleur, ni alcool, ni corps gras pour la faire lâcher.',
        tickRash:
          'Vois un médecin si une rougeur, de la fièvre ou une faiblesse apparaît dans les trois mois, et parle de la tique.',
        funnelWeb:
          'Une grosse araignée noire en Australie : appelle une ambulance, bande fermement la morsure et tout le membre, et ne bouge plus. Ne bande pas les morsures d’autres araignées.',
        noCutting: 'N’incise pas, n’aspire pas et ne pose pas de garrot.',
        spiderSigns:
          'Va à l’hôpital en cas de forte douleur, de sueurs, de crampes, de nausées ou de plaie qui s’étend. Emporte la photo, pas l’araignée.',
        scorpionHelp:
          'Après une piqûre de scorpion, un enfant a besoin des secours tout de suite. Un adulte appelle sans attendre un médecin ou un centre antipoison.',
        calm: 'Reste calme et immobile. N’essaie pas d’attraper l’animal.',
        centipede:
          'Après une morsure de scolopendre, appelle un médecin ou un centre antipoison si la douleur est forte ou si le gonflement s’étend.',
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
        faint: 'Desmayo, mareo, confusión o vómitos',
        mouth: 'Una picadura en la boca o la garganta',
        many: 'Muchas picaduras: en un niño, cuatro o más de abeja o avispa',
        allergy: 'Alergia conocida a estas picaduras',
        scorpion: 'Una picadura de escorpión (alacrán) en un niño',
        lonomia:
          'Contacto con una Lonomia (taturana), oruga espinosa de Sudamérica y Centroamérica',
        spider:
          'Una mordedura de araña peligrosa: de embudo australiana, viuda negra, violinista (de rincón) o bananera',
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
        pen: 'Si hay una reacción alérgica, usa sin esperar tu propio autoinyector de adrenalina si lo tienes. Después llama, aunque te sientas mejor.',
        lieDown:
          'Si te mareas, acuéstate con las piernas en alto y pide ayuda a gritos. Siéntate si te cuesta respirar. No te pongas de pie ni camines. Pon de lado a quien se haya desmayado.',
        leave:
          'Aléjate del nido o del enjambre. Quítate rápido las hormigas con un paño.',
        scrape:
          'Si el aguijón sigue en la piel, ráspalo de lado con una uña o una tarjeta. No lo pellizques.',
        rings:
          'Quítate los anillos y pulseras cercanos a la picadura antes de que se hinche.',
        wash: 'Lava la piel con agua y jabón.',
        cool: 'Enfría la zona de 10 a 20 minutos con un paño mojado y frío, o con hielo envuelto en tela.',
        noScratching: 'Intenta no rascarte: así entran microbios.',
        watch:
          'Quédate dos horas con un adulto y vigila las señales de emergencia de arriba.',
        infection:
          'Llama a un médico si está cerca de un ojo, si el enrojecimiento, la hinchazón o el dolor van a más, o si hay pus o fiebre.',
        fever:
          'La fiebre en una zona con malaria o dengue, o hasta un año después de viajar a una zona con malaria, requiere un médico enseguida.',
        kissingBug:
          'Si puede ser una vinchuca (chinche besucona), en América: no la toques ni la aplastes, evita que sus heces lleguen a la picadura, los ojos o la boca, y muestra la foto a un médico.',
        home: 'Lava la ropa de cama con agua caliente y pasa la aspiradora. Si son pulgas, consulta a un veterinario. Si son chinches, llama a un servicio de control de plagas.',
        lonomia:
          'En Sudamérica o Centroamérica, si tocaste una oruga espinosa: enjuágate y ve ya a un hospital, aunque te sientas bien. Lleva la foto.',
        lift: 'Retira la oruga con cuidado usando un palito o un lápiz, nunca con los dedos.',
        rinse:
          'Enjuaga la piel con agua corriente y deja que se seque al aire. No frotes ni te rasques.',
        tape: 'Quita los pelos que queden con cinta adhesiva.',
        clothes:
          'Cámbiate de ropa y lávala con agua caliente. Llama a un médico si el dolor o el sarpullido son fuertes.',
        eyes: 'En un ojo: no frotes. Enjuaga 15 minutos con agua limpia y llama enseguida a un médico o a un centro de toxicología.',
        swallowed:
          'En la boca o tragado: llama enseguida a un centro de toxicología o a un médico. No provoques el vómito.',
        blowOff:
          'Sopla o sacude el insecto para quitarlo. No lo golpees ni lo aplastes.',
        noSpreading:
          'Lávate también las manos y no te toques la cara: el líquido se extiende.',
        blisters:
          'Pueden salir ampollas un día después o más tarde. No las revientes y muéstralas a un médico.',
        tickAllergy:
          'Si tienes alergia a las garrapatas, no la toques y pide ayuda de emergencia.',
        tickAustralia:
          'En Australia, no tires de ella ni la aprietes. Pregunta ya en una farmacia o a un médico cómo matarla sin quitarla.',
        pullTick:
          'En otros lugares, un adulto la quita cuanto antes: la sujeta pegada a la piel con pinzas finas o un extractor y tira despacio, sin aplastarla.',
        noBurning: 'No uses calor, alcohol ni grasa para que se suelte.',
        tickRash:
          'Ve al médico si en los próximos tres meses aparece una mancha roja, fiebre o debilidad, y menciona la garrapata.',
        funnelWeb:
          'Una araña grande y negra en Australia: llama a una ambulancia, venda con firmeza la mordedura y toda la extremidad, y no te muevas. No vendes mordeduras de otras arañas.',
        noCutting: 'No cortes, no chupes ni hagas un torniquete.',
        spiderSigns:
          'Ve a un hospital si hay dolor fuerte, sudor, calambres, náuseas o una llaga que crece. Lleva la foto, no la araña.',
        scorpionHelp:
          'Tras una picadura de escorpión, un niño necesita ayuda de emergencia enseguida. Un adulto debe llamar ya a un médico o a un centro de toxicología.',
        calm: 'Mantén la calma y no te muevas. No intentes atrapar al animal.',
        centipede:
          'Tras una mordedura de ciempiés, llama a un médico o a un centro de toxicología si el dolor es fuerte o la hinchazón se extiende.',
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
        faint: 'Ohnmacht, Schwindel, Verwirrtheit oder Erbrechen',
        mouth: 'Ein Stich in Mund oder Rachen',
        many: 'Viele Stiche: bei Kindern ab vier Bienen- oder Wespenstichen',
        allergy: 'Eine bekannte Allergie gegen solche Stiche oder Bisse',
        scorpion: 'Ein Skorpionstich bei einem Kind',
        lonomia:
          'Kontakt mit einer Lonomia, einer stacheligen Raupe aus Süd- und Mittelamerika',
        spider:
          'Ein Biss einer gefährlichen Spinne: Trichternetzspinne, Schwarze Witwe, Einsiedler- oder Bananenspinne',
      },
      kinds: {
        stings: 'Stiche von Bienen, Wespen und Ameisen',
        flies: 'Stiche von Fliegen und Mücken',
        bugs: 'Wanzenstiche',
        fleas: 'Flöhe und Bettwanzen',
        caterpillars: 'Haare und Stacheln von Raupen',
        beetles: 'Käfer und andere, die ätzen oder spritzen',
        ticks: 'Zecken',
        spiders: 'Spinnen',
        scorpions: 'Skorpione und Hundertfüßer',
        general: 'Etwas anderes, oder du weißt es nicht',
      },
      steps: {
        pen: 'Benutze bei einer allergischen Reaktion sofort deinen eigenen Adrenalin-Pen, wenn du einen hast. Ruf danach an, auch wenn es dir besser geht.',
        lieDown:
          'Wenn dir schwindlig ist, leg dich hin, lagere die Beine hoch und ruf um Hilfe. Setz dich bei Atemnot auf. Steh nicht auf und lauf nicht herum. Dreh Bewusstlose auf die Seite.',
        leave:
          'Geh weg vom Nest oder Schwarm. Streif Ameisen schnell mit einem Tuch ab.',
        scrape:
          'Steckt der Stachel noch in der Haut, schab ihn seitlich mit dem Fingernagel oder einer Karte heraus. Drück ihn nicht zusammen.',
        rings:
          'Nimm Ringe und Armbänder in der Nähe des Stichs ab, bevor er anschwillt.',
        wash: 'Wasch die Haut mit Wasser und Seife.',
        cool: 'Kühl die Stelle 10 bis 20 Minuten mit einem kalten, nassen Tuch oder mit Eis in einem Tuch.',
        noScratching: 'Versuch, nicht zu kratzen: So kommen Keime hinein.',
        watch:
          'Bleib zwei Stunden bei einem Erwachsenen und achte auf die Notfallzeichen oben.',
        infection:
          'Ruf einen Arzt an, wenn die Stelle nah am Auge ist, wenn Rötung, Schwellung oder Schmerz zunehmen oder bei Eiter oder Fieber.',
        fever:
          'Fieber in einem Gebiet mit Malaria oder Dengue, oder bis zu ein Jahr nach einer Reise in ein Malariagebiet, muss sofort zum Arzt.',
        kissingBug:
          'Falls es eine Kusswanze sein kann, in Amerika: nicht anfassen oder zerdrücken, ihren Kot nicht in den Stich, die Augen oder den Mund bringen und das Foto einem Arzt zeigen.',
        home: 'Wasch die Bettwäsche heiß und saug Staub. Frag bei Flöhen den Tierarzt. Ruf bei Bettwanzen die Schädlingsbekämpfung.',
        lonomia:
          'In Süd- oder Mittelamerika nach Kontakt mit einer stacheligen Raupe: abspülen und sofort ins Krankenhaus, auch wenn es dir gut geht. Nimm das Foto mit.',
        lift: 'Heb die Raupe vorsichtig mit einem Stock oder Stift ab, nie mit den Fingern.',
        rinse:
          'Spül die Haut unter fließendem Wasser ab und lass sie an der Luft trocknen. Nicht reiben oder kratzen.',
        tape: 'Zieh übrige Haare mit Klebeband ab.',
        clothes:
          'Zieh dich um und wasch die Kleidung heiß. Ruf bei starkem Schmerz oder Ausschlag einen Arzt an.',
        eyes: 'Im Auge: nicht reiben. Spül 15 Minuten mit klarem Wasser und ruf sofort einen Arzt oder den Giftnotruf an.',
        swallowed:
          'In den Mund genommen oder verschluckt: Ruf sofort den Giftnotruf oder einen Arzt an. Kein Erbrechen auslösen.',
        blowOff:
          'Puste oder schüttle das Insekt ab. Schlag nicht darauf und zerdrück es nicht.',
        noSpreading:
          'Wasch auch die Hände und fass dir nicht ins Gesicht: Der Saft verteilt sich.',
        blisters:
          'Blasen können einen Tag später oder danach kommen. Stich sie nicht auf und zeig sie einem Arzt.',
        tickAllergy:
          'Wenn du gegen Zecken allergisch bist, lass sie in Ruhe und ruf den Notruf.',
        tickAustralia:
          'In Australien: nicht ziehen oder quetschen. Frag gleich in der Apotheke oder beim Arzt, wie man sie an Ort und Stelle abtötet.',
        pullTick:
          'Anderswo entfernt ein Erwachsener sie gleich: mit einer feinen Pinzette oder Zeckenzange dicht an der Haut fassen und langsam herausziehen, ohne sie zu quetschen.',
        noBurning:
          'Nimm weder Hitze noch Alkohol oder Fett, damit sie loslässt.',
        tickRash:
          'Geh zum Arzt, wenn in den nächsten drei Monaten Ausschlag, Fieber oder Schwäche auftreten, und erzähl von der Zecke.',
        funnelWeb:
          'Eine große schwarze Spinne in Australien: Ruf den Rettungswagen, bandagiere den Biss und den ganzen Arm oder das Bein fest und halt still. Bisse anderer Spinnen nicht bandagieren.',
        noCutting: 'Nicht aufschneiden, nicht aussaugen und nicht abbinden.',
        spiderSigns:
          'Fahr ins Krankenhaus bei starkem Schmerz, Schwitzen, Krämpfen, Übelkeit oder einer wachsenden Wunde. Nimm das Foto mit, nicht die Spinne.',
        scorpionHelp:
          'Nach einem Skorpionstich braucht ein Kind sofort den Notruf. Erwachsene rufen gleich einen Arzt oder den Giftnotruf an.',
        calm: 'Bleib ruhig und halt still. Versuch nicht, das Tier zu fangen.',
        centipede:
          'Ruf nach dem Biss eines Hundertfüßers einen Arzt oder den Giftnotruf an, wenn es stark schmerzt oder die Schwellung wächst.',
      },
    },
  },
});
