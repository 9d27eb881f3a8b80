- id: 4011
  source: '03636275'
  label: Ti segue con gli occhi quando ti sposti
- id: 4012
  source: 'b19b93a6'
  label: Si studia le mani
- id: 4013
  source: 'f97d7812'
  label: Ripete un movimento che ha fatto succedere qualcosa
- id: 4014
  source: '397d9ee9'
  label: Guarda più a lungo una cosa nuova
- id: 4015
  source: '2ebc0984'
  label: Si ferma o si dimena subito prima di un momento che conosce
- id: 4016
  source: '5c8edce5'
  label: Continua a guardare il punto in cui qualcosa è sparito
- id: 4021
  source: 'e07103e4'
  label: Allunga la mano per prendere un giocattolo che vuole
- id: 4022
  source: '326d8c10'
  label: Cerca una cosa caduta dove non si vede
- id: 4023
  source: '6a5e4dda'
  label: Scopre un giocattolo nascosto in parte
- id: 4024
  source: 'caac32ff'
  label: Rifà una cosa per ottenere lo stesso risultato
- id: 4025
  source: '51c04e6a'
  label: Tira fuori gli oggetti da un contenitore
- id: 4026
  source: '5292ac13'
  label: Sposta una cosa per raggiungerne un’altra
- id: 4027
  source: 'c5476d2a'
  label: Guarda in anticipo dove sta per comparire qualcosa
- id: 4031
  source: '233bb08c'
  label: Mette un oggetto in un bicchiere, un contenitore o una scatola
- id: 4032
  source: '71bfbcec'
  label: Cerca una cosa che hai nascosto sotto i suoi occhi
- id: 4033
  source: 'a1098600'
  label: Prova a usare gli oggetti comuni per quello a cui servono
- id: 4034
  source: '2c464cc7'
  label: Impila due o più piccoli oggetti
- id: 4035
  source: '216e03eb'
  label: Rovescia, spinge o lascia cadere le cose e guarda che succede
- id: 4036
  source: '70ab8a06'
  label: Prova in un altro modo se un giocattolo è difficile da prendere
- id: 4037
  source: '0e56265e'
  label: Ricorda dov’è una cosa o che cosa succede dopo
- id: 4041
  source: '3074610d'
  label: Mette insieme le cose che si somigliano
- id: 4042
  source: '12e7e130'
  label: Prova che cosa entra dentro che cosa
- id: 4043
  source: '3cb912e3'
  label: Continua a cercare se il primo posto è vuoto
- id: 4044
  source: '90a32157'
  label: Usa un oggetto per raggiungerne o spostarne un altro
- id: 4045
  source: '78eff17a'
  label: Mette una cosa in ogni posto
- id: 4046
  source: '4b1fe77b'
  label: Cambia un’azione per vedere che cosa succede
- id: 4047
  source: 'c7e866de'
  label: Si accorge se una cosa familiare è cambiata
- id: 4051
  source: 'a9e958b6'
  label: Prova ad azionare pulsanti, manopole o interruttori di un giocattolo
- id: 4052
  source: '95371fe4'
  label: Usa insieme due o più giocattoli
- id: 4053
  source: 'f756d115'
  label: Trova il modo di aggirare un problema semplice
- id: 4054
  source: '4e41a14e'
  label: Esegue una richiesta fatta di due azioni
- id: 4055
  source: '6f748d58'
  label: Individua almeno un colore quando lo nomini
- id: 4056
  source: '482ee6eb'
  label: Raggruppa le cose per grandezza o per tipo
- id: 4057
  source: '9a4a84b5'
  label: Distingue uno, due e tanti
- id: 4058
  source: '4055dab2'
  label: Gira o sposta un pezzo finché non entra
- id: 4059
  source: 'efa10264'
  label: Ricorda una cosa vista un attimo prima
- id: 4061
  source: 'f10cb0fe'
  label: Conta fino a cinque oggetti, un numero per ciascuno
- id: 4062
  source: '36bf6839'
  label: Divide gli oggetti secondo una regola
- id: 4063
  source: '14cfa24f'
  label: Riconosce le forme semplici e come si combinano
- id: 4064
  source: 'df9e03e3'
  label: Dice che cosa viene dopo in una sequenza o una routine semplice
- id: 4065
  source: '4d2e7922'
  label: Indovina che cosa succederà, poi sta a guardare
- id: 4066
  source: 'f1d174e5'
  label: Tiene a mente due o tre cose durante un gioco
- id: 4067
  source: '7d65d9a9'
  label: Confronta per scoprire che cosa è più lungo, più grande o di più
- id: 4068
  source: 'f6436b08'
  label: Usa un indizio o una seconda idea per risolvere un rompicapo
- id: 4071
  source: '2a07f019'
  label: Dice di che colore sono le cose, per alcuni colori
- id: 4072
  source: '104b6458'
  label: Dice che cosa succede dopo in una storia che conosce bene
- id: 4073
  source: '9e0db11c'
  label: Conta per misurare, confrontare o prendere la quantità giusta
- id: 4074
  source: '4a7e1920'
  label: Copia, continua o corregge un motivo o una sequenza
- id: 4075
  source: '359ae342'
  label: Spiega perché certe cose vanno insieme
- id: 4076
  source: '777c5472'
  label: Capisce da un modello o da una mappa dove vanno le cose
- id: 4077
  source: 'b6799f99'
  label: Tiene a mente una regola o un breve elenco
- id: 4078
  source: 'bd1454d5'
  label: Mette alla prova un’idea e dice com’è andata
- id: 4079
  source: '3742fd36'
  label: Mette insieme gli indizi per arrivare a una risposta
- id: 4081
  source: '919264fb'
  label: Dice in ordine i numeri da 1 a 10
- id: 4082
  source: '563aca92'
  label: Nomina alcuni numeri scritti da 1 a 5 quando li indichi
- id: 4083
  source: '15f9c426'
  label: Parla del tempo con parole come mattina, ieri o domani
- id: 4084
  source: '3895ac12'
  label: Si dedica per 5–10 minuti a un’attività senza schermi
- id: 4085
  source: 'ab6d8b04'
  label: Aggiunge e toglie usando le dita o degli oggetti
- id: 4086
  source: 'c7911586'
  label: Scopre la regola di un gruppo o di una sequenza
- id: 4087
  source: '1ec95545'
  label: Fa una previsione e la verifica
- id: 4088
  source: '5cd558c5'
  label: Ragiona con una mossa di anticipo in un gioco o un rompicapo
- id: 4089
  source: '993224aa'
  label: Si figura nella mente una forma o un percorso
