- id: 6011
  source: '67efe348'
  label: Ti guarda a lungo in viso
- id: 6012
  source: '4c0065b6'
  label: Risponde con un sorriso al tuo sorriso o alla tua voce
- id: 6013
  source: 'ef4e620a'
  label: Sorride di sua iniziativa per farsi notare
- id: 6014
  source: '7c3ecaf7'
  label: Attira o trattiene la tua attenzione con sguardi, movimenti o versi
- id: 6015
  source: '4cbc35e8'
  label: Osserva con attenzione quando imiti quello che fa
- id: 6016
  source: '78a53377'
  label: Si interessa alle persone e a quello che fanno
- id: 6021
  source: 'c959d2cb'
  label: Riconosce le persone che vede spesso
- id: 6022
  source: '2c09cfaa'
  label: Si diverte a guardarsi allo specchio
- id: 6023
  source: '07b52f40'
  label: Si volta quando dici il suo nome
- id: 6024
  source: 'f26d0cea'
  label: Sorride o ride al gioco del cucù
- id: 6025
  source: '9d2a1093'
  label: Porta avanti un gioco di botta e risposta
- id: 6026
  source: '0e10b233'
  label: Imita un gesto semplice o si accorge che imiti i suoi
- id: 6027
  source: '55b1f4b6'
  label: Guarda dove guardi o indichi tu
- id: 6031
  source: 'c1bcc2a2'
  label: Partecipa a giochi con te, come «Batti batti le manine»
- id: 6032
  source: '734abf7b'
  label: Fa quello che fa un altro bambino mentre gioca
- id: 6033
  source: 'fe89733b'
  label: Solleva una cosa che apprezza per mostrartela
- id: 6034
  source: '50ffefaa'
  label: Porge un oggetto e lo riprende
- id: 6035
  source: '9a23a33c'
  label: Dà una mano quando ti serve qualcosa
- id: 6036
  source: '3a868de1'
  label: Si interessa a familiari e vicini
- id: 6041
  source: '5bbde02e'
  label: Indica qualcosa di interessante per mostrartelo
- id: 6042
  source: '69d91b72'
  label: Imita le faccende di casa che ti vede fare
- id: 6043
  source: '2d4a607b'
  label: Fa un breve turno, poi lo lascia a te
- id: 6044
  source: '2b6550e8'
  label: Saluta le persone che conosce
- id: 6045
  source: '40e81163'
  label: Va a prendere o porta qualcosa per qualcuno
- id: 6046
  source: '70b665c8'
  label: Adatta i suoi movimenti ai tuoi in un gioco
- id: 6051
  source: '41aabe66'
  label: Gioca accanto ad altri bambini, e ogni tanto con loro
- id: 6052
  source: 'cbfb1eec'
  label: Fa brevi turni con il tuo aiuto
- id: 6053
  source: '0ead99fc'
  label: Fa la sua parte in un lavoro a due
- id: 6054
  source: '56a344d5'
  label: Offre qualcosa o fa una piccola gentilezza
- id: 6055
  source: 'db873dfb'
  label: Segue e guida in un gioco di imitazione
- id: 6056
  source: '74da3d5c'
  label: Nomina o saluta le persone della sua vita
- id: 6057
  source: '80e9475f'
  label: Chiede il suo turno o propone uno scambio
- id: 6058
  source: '9a7c7a00'
  label: Segue quello che un’altra persona guarda o fa
- id: 6061
  source: '7f46094b'
  label: Nota altri bambini che giocano e si unisce a loro
- id: 6062
  source: 'e2b4c36f'
  label: Rispetta i turni in un gioco semplice
- id: 6063
  source: 'c1336a38'
  label: Collabora con qualcuno per uno scopo comune
- id: 6064
  source: 'd42e9932'
  label: Offre aiuto o fa un gesto gentile
- id: 6065
  source: '26f8cb48'
  label: Osserva chi ha davanti e fa lo stesso
- id: 6066
  source: '81e5ec56'
  label: Parla di familiari, amici e vicini
- id: 6067
  source: '00a483fd'
  label: Distribuisce le cose o rispetta una regola semplice
- id: 6071
  source: '42fb33ac'
  label: Chiede di giocare con altri bambini quando non ce ne sono
- id: 6072
  source: 'f2b63642'
  label: Consola chi è triste o si è fatto male
- id: 6073
  source: '0343cff8'
  label: Ama dare una mano e rendersi utile
- id: 6074
  source: '843f739f'
  label: Cambia comportamento secondo il luogo, come in biblioteca e al parco giochi
- id: 6075
  source: 'ba3fbee2'
  label: Passa dal guidare al seguire e viceversa
- id: 6076
  source: '4115ef66'
  label: Fa squadra in un compito difficile
- id: 6077
  source: '10bb23c4'
  label: Rispetta una regola e nota che cosa è giusto
- id: 6078
  source: 'f3ae3a11'
  label: Mostra curiosità per la vita e i gusti degli altri
- id: 6081
  source: '2ec26bd1'
  label: Rispetta le regole o i turni giocando con altri bambini
- id: 6082
  source: '03a9759e'
  label: Concorda le regole prima di cominciare un gioco
- id: 6083
  source: '155dd56e'
  label: Fa un piano con qualcuno e lo mette in pratica
- id: 6084
  source: '8c9dea84'
  label: Cerca una soluzione giusta per tutti
- id: 6085
  source: '05dfead5'
  label: Pensa a che cosa può piacere o servire a un’altra persona
- id: 6086
  source: 'c8102f02'
  label: Sa che legami ci sono tra le persone della famiglia e del quartiere
- id: 6087
  source: 'b81b9bbb'
  label: Coglie i segnali di chi ha accanto e si adatta
