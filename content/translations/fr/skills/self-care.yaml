- id: 8011
  source: '97da3a76'
  label: Ouvre la bouche en voyant le sein ou le biberon quand la faim est là
- id: 8012
  source: 'a6a00d4c'
  label: Montre les premiers signes de faim, comme chercher à téter ou sucer son poing
- id: 8013
  source: '1b687e48'
  label: Te regarde et t’écoute pendant les soins de tous les jours
- id: 8014
  source: '8917891d'
  label: Se laisse laver et essuyer calmement
- id: 8015
  source: '5c6855de'
  label: Te laisse guider ses bras et ses jambes dans les vêtements
- id: 8016
  source: '0f1e7799'
  label: S’apaise au début d’un rituel familier
- id: 8021
  source: '6c8494b3'
  label: Ferme les lèvres pour refuser de manger davantage
- id: 8022
  source: '7af1ad3e'
  label: Ramène la nourriture avec les doigts en râteau
- id: 8023
  source: '22981efb'
  label: Saisit une cuillère ou un gobelet pendant le repas
- id: 8024
  source: 'e5cc6796'
  label: Participe quand tu lui essuies le visage ou lui brosses les dents ou les cheveux
- id: 8025
  source: '2fd5d112'
  label: Participe au change, par exemple en tirant sur une chaussette
- id: 8026
  source: 'f8cca045'
  label: S’attend à la suite d’un rituel quotidien
- id: 8031
  source: 'e6aa88de'
  label: Boit dans un gobelet sans couvercle que tu tiens
- id: 8032
  source: 'a384d72f'
  label: Prend et mange certains aliments avec les doigts
- id: 8033
  source: 'cac0cd24'
  label: Pousse ou tire sur ses vêtements pendant le change
- id: 8034
  source: '11f3e07d'
  label: S’essaie au gant de toilette ou à la brosse à dents
- id: 8035
  source: '5758f4d4'
  label: Va chercher un objet ou le range avec toi
- id: 8036
  source: '025c0a57'
  label: Participe à une étape du départ ou du coucher
- id: 8041
  source: '82a177ae'
  label: Tend les mains pour que tu les laves
- id: 8042
  source: '0591ef89'
  label: Lève un pied ou passe le bras dans la manche pour aider à l’habillage
- id: 8043
  source: 'd6122cb6'
  label: Arrive à boire dans un gobelet sans couvercle, quitte à en renverser
- id: 8044
  source: '2f28581f'
  label: Mange avec les doigts sans aide
- id: 8045
  source: 'af89009b'
  label: Essaie de se servir d’une cuillère
- id: 8046
  source: '3030d9bb'
  label: Aide à une petite tâche, comme essuyer ce qui s’est renversé
- id: 8047
  source: '66f5e8d8'
  label: S’intéresse aux couches ou au pot
- id: 8048
  source: 'bce9d243'
  label: Prend part au brossage des dents, au coiffage ou au rituel du coucher
- id: 8049
  source: 'ed58dc78'
  label: Te donne la main ou s’arrête quand tu le demandes
- id: 8051
  source: '94be7535'
  label: Mange à la cuillère
- id: 8052
  source: '3725615d'
  label: Suit une routine simple quand on le lui demande, comme ramasser les jouets
- id: 8053
  source: '67caa7ab'
  label: Enlève certains vêtements sans aide, comme un pantalon ample ou un manteau ouvert
- id: 8054
  source: '881ea749'
  label: Fait une partie du lavage, du séchage ou du brossage
- id: 8055
  source: '505c91d2'
  label: Te dit avoir faim, chaud, sommeil ou envie d’aller sur le pot
- id: 8056
  source: '3e1aa19f'
  label: S’arrête, attend ou revient quand tu l’appelles
- id: 8057
  source: '40a0f544'
  label: Aide à choisir ses vêtements et à les enfiler
- id: 8058
  source: '1c696a28'
  label: Donne un coup de main pour le repas et essaie de nouveaux ustensiles
- id: 8061
  source: 'b8884a8b'
  label: Évite de toucher ce qui est chaud après ton avertissement
- id: 8062
  source: 'b8581474'
  label: Enfile certains vêtements sans aide, comme un pantalon ample ou un manteau
- id: 8063
  source: '0556827f'
  label: Mange à la fourchette
- id: 8064
  source: '6aa128c0'
  label: Sent son besoin d’aller aux toilettes, de boire ou de se reposer
- id: 8065
  source: 'e3cac46f'
  label: S’essaie à se laver, à se brosser ou à couvrir un éternuement
- id: 8066
  source: 'db8e17fe'
  label: Fait une tâche de la maison à tes côtés
- id: 8067
  source: 'f9a2f399'
  label: Sait ce qui vient ensuite au moment de sortir, de rentrer ou de se coucher
- id: 8068
  source: '90a9a15f'
  label: Aide à préparer un goûter ou à mettre la table
- id: 8069
  source: '2500ea20'
  label: Se souvient d’une règle de sécurité simple en jouant
- id: 8071
  source: '58352c62'
  label: Évite les dangers, comme les sauts de très haut à l’aire de jeux
- id: 8072
  source: '47e6558c'
  label: Se sert à manger ou se verse de l’eau sous ta surveillance
- id: 8073
  source: 'f97ef1a5'
  label: Défait certains boutons
- id: 8074
  source: '07211051'
  label: Suit les étapes pour se laver, s’essuyer ou se brosser
- id: 8075
  source: 'ff7e8c48'
  label: Remet en place un vêtement tordu, de travers ou à l’envers
- id: 8076
  source: 'ec25c940'
  label: Dit avoir faim, ne plus avoir faim, avoir trop chaud ou besoin de repos
- id: 8077
  source: '0031dc78'
  label: Mène un petit rangement jusqu’au bout
- id: 8078
  source: '9db43da5'
  label: Suit une routine familière presque sans rappel
- id: 8079
  source: 'd37250cb'
  label: Montre quoi faire quand on se perd, qu’on hésite ou qu’on est mal à l’aise
- id: 8081
  source: '6bfaec5a'
  label: Fait de petites tâches à la maison, comme assortir les chaussettes ou débarrasser
- id: 8082
  source: '316a63a0'
  label: Ferme certains boutons
- id: 8083
  source: '0bd4697b'
  label: Enclenche une fermeture éclair ou s’essaie aux lacets
- id: 8084
  source: '1dc2441e'
  label: Prépare ses affaires pour une sortie, pour le matin ou pour la nuit
- id: 8085
  source: '06b7df28'
  label: Sait à qui demander de l’aide et quoi lui dire
- id: 8086
  source: '532aa4e8'
  label: Prépare ou découpe un goûter simple
- id: 8087
  source: 'e6daabc0'
  label: Se lave et se brosse les dents pendant que tu vérifies
- id: 8088
  source: 'f8096a5f'
  label: Décrit ce dont son corps a besoin et fait ce qu’il faut
- id: 8089
  source: 'ed22dfa8'
  label: Repère un danger à la maison et sait quoi faire
