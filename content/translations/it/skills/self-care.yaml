- id: 8011
  source: '97da3a76'
  label: Apre la bocca davanti al seno o al biberon quando ha fame
- id: 8012
  source: 'a6a00d4c'
  label: Dà i primi segnali di fame, come cercare con la bocca o succhiarsi il pugno
- id: 8013
  source: '1b687e48'
  label: Ti guarda e ti ascolta durante le cure di ogni giorno
- id: 8014
  source: '8917891d'
  label: Si lascia lavare e pulire con calma
- id: 8015
  source: '5c6855de'
  label: Ti lascia guidare braccia e gambe nei vestiti
- id: 8016
  source: '0f1e7799'
  label: Si tranquillizza all’inizio di una routine che conosce
- id: 8021
  source: '6c8494b3'
  label: Tiene le labbra chiuse per rifiutare altro cibo
- id: 8022
  source: '7af1ad3e'
  label: Avvicina il cibo usando la mano come un rastrello
- id: 8023
  source: '22981efb'
  label: Afferra il cucchiaio o il bicchiere durante i pasti
- id: 8024
  source: 'e5cc6796'
  label: Partecipa quando pulisci il viso o spazzoli denti e capelli
- id: 8025
  source: '2fd5d112'
  label: Collabora al cambio, per esempio sfilandosi un calzino
- id: 8026
  source: 'f8cca045'
  label: Si aspetta il passo successivo di una routine quotidiana
- id: 8031
  source: 'e6aa88de'
  label: Beve a sorsi da un bicchiere senza coperchio che tieni tu
- id: 8032
  source: 'a384d72f'
  label: Prende un po’ di cibo con le mani e lo mangia
- id: 8033
  source: 'cac0cd24'
  label: Spinge o tira i vestiti durante il cambio
- id: 8034
  source: '11f3e07d'
  label: Prova a usare la lavetta o lo spazzolino
- id: 8035
  source: '5758f4d4'
  label: Va a prendere o mette via qualcosa insieme a te
- id: 8036
  source: '025c0a57'
  label: Partecipa a un momento dei preparativi per uscire o per la nanna
- id: 8041
  source: '82a177ae'
  label: Porge le mani per farsele lavare
- id: 8042
  source: '0591ef89'
  label: Alza un piede o infila il braccio nella manica per aiutare a vestirsi
- id: 8043
  source: 'd6122cb6'
  label: Riesce a bere da un bicchiere senza coperchio, magari rovesciando un po’
- id: 8044
  source: '2f28581f'
  label: Mangia con le mani senza aiuto
- id: 8045
  source: 'af89009b'
  label: Prova a usare il cucchiaio
- id: 8046
  source: '3030d9bb'
  label: Aiuta in un lavoretto, come asciugare qualcosa di rovesciato
- id: 8047
  source: '66f5e8d8'
  label: Mostra interesse per i pannolini o per il vasino
- id: 8048
  source: 'bce9d243'
  label: Fa la sua parte nella routine di denti, capelli o nanna
- id: 8049
  source: 'ed58dc78'
  label: Ti dà la mano o si ferma quando lo chiedi
- id: 8051
  source: '94be7535'
  label: Mangia con il cucchiaio
- id: 8052
  source: '3725615d'
  label: Segue su richiesta una routine semplice, come raccogliere i giochi
- id: 8053
  source: '67caa7ab'
  label: Si toglie senza aiuto qualche indumento, come pantaloni larghi o una giacca aperta
- id: 8054
  source: '881ea749'
  label: Fa in parte da sé quando si lava, si asciuga o si spazzola
- id: 8055
  source: '505c91d2'
  label: Ti dice che ha fame, caldo, sonno o bisogno del vasino
- id: 8056
  source: '3e1aa19f'
  label: Si ferma, aspetta o torna indietro quando chiami
- id: 8057
  source: '40a0f544'
  label: Aiuta a scegliere i vestiti e a infilarli
- id: 8058
  source: '1c696a28'
  label: Dà una mano con il cibo e prova nuovi utensili a tavola
- id: 8061
  source: 'b8884a8b'
  label: Sta alla larga dalle cose che scottano dopo un tuo avvertimento
- id: 8062
  source: 'b8581474'
  label: Si infila senza aiuto qualche indumento, come pantaloni larghi o una giacca
- id: 8063
  source: '0556827f'
  label: Mangia con la forchetta
- id: 8064
  source: '6aa128c0'
  label: Si accorge di dover andare in bagno, bere o riposare
- id: 8065
  source: 'e3cac46f'
  label: Prova a lavarsi, spazzolarsi o coprire uno starnuto
- id: 8066
  source: 'db8e17fe'
  label: Lavora al tuo fianco in una faccenda di casa
- id: 8067
  source: 'f9a2f399'
  label: Sa che cosa viene dopo quando si esce, si rientra o si va a nanna
- id: 8068
  source: '90a9a15f'
  label: Aiuta a preparare la merenda o la tavola
- id: 8069
  source: '2500ea20'
  label: Ricorda una semplice regola di sicurezza mentre gioca
- id: 8071
  source: '58352c62'
  label: Evita i pericoli, come i salti dall’alto al parco giochi
- id: 8072
  source: '47e6558c'
  label: Si serve il cibo o si versa l’acqua sotto i tuoi occhi
- id: 8073
  source: 'f97ef1a5'
  label: Slaccia qualche bottone
- id: 8074
  source: '07211051'
  label: Segue i passaggi per lavarsi, pulirsi o spazzolarsi
- id: 8075
  source: 'ff7e8c48'
  label: Sistema i vestiti attorcigliati, storti o al contrario
- id: 8076
  source: 'ec25c940'
  label: Dice quando ha fame, la pancia piena, troppo caldo o voglia di riposare
- id: 8077
  source: '0031dc78'
  label: Porta a termine un piccolo riordino
- id: 8078
  source: '9db43da5'
  label: Completa una routine che conosce, senza tanti richiami
- id: 8079
  source: 'd37250cb'
  label: Mostra che cosa fare se si perde, ha un dubbio o si sente a disagio
- id: 8081
  source: '6bfaec5a'
  label: Fa semplici faccende, come appaiare i calzini o sparecchiare
- id: 8082
  source: '316a63a0'
  label: Allaccia qualche bottone
- id: 8083
  source: '0bd4697b'
  label: Aggancia una cerniera o prova con i lacci
- id: 8084
  source: '1dc2441e'
  label: Prepara le sue cose per un’uscita, per la mattina o per la notte
- id: 8085
  source: '06b7df28'
  label: Sa a chi chiedere aiuto e che cosa dire
- id: 8086
  source: '532aa4e8'
  label: Prepara o taglia una merenda semplice
- id: 8087
  source: 'e6daabc0'
  label: Si lava e si spazzola mentre tu controlli
- id: 8088
  source: 'f8096a5f'
  label: Spiega di che cosa ha bisogno il suo corpo e provvede
- id: 8089
  source: 'ed22dfa8'
  label: Nota un pericolo in casa e sa che cosa fare
