- id: 7011
  source: '16981225'
  label: Guarda una mano o un giocattolo a cui dai vita
- id: 7012
  source: '1eae3a5a'
  label: Guarda certe cose più a lungo di altre
- id: 7013
  source: '930b7ced'
  label: Ti osserva mentre fai un segno o una forma
- id: 7014
  source: 'f67a0496'
  label: Cambia qualcosa con un calcio, una manata o una stretta
- id: 7015
  source: '4deb3b4f'
  label: Si ferma o sorride al suono di una voce che racconta
- id: 7016
  source: '1e9df059'
  label: Partecipa al tuo gioco con un movimento o un verso
- id: 7021
  source: 'bd302200'
  label: Prova più azioni diverse sullo stesso oggetto
- id: 7022
  source: 'e1dc06da'
  label: Butta giù o smonta quello che hai costruito
- id: 7023
  source: '0f6632b9'
  label: Batte o spalma, poi guarda la traccia
- id: 7024
  source: '21da025e'
  label: Si allunga verso un burattino o una mano che gioca
- id: 7025
  source: '770568bb'
  label: Sceglie la prossima cosa da esplorare
- id: 7026
  source: '23afd7f5'
  label: Ripete un’azione perché tu continui a far finta
- id: 7031
  source: '3c8133a1'
  label: Fa un segno e si ferma a guardarlo
- id: 7032
  source: '9b596de7'
  label: Mima un gesto che conosce, come bere o mescolare
- id: 7033
  source: '593af3e2'
  label: Mette le cose in piedi o le ammucchia
- id: 7034
  source: '2722b32b'
  label: Porta un giocattolo a fare un giro, una passeggiata o un ballo
- id: 7035
  source: 'a2910299'
  label: Trova un uso inatteso per un oggetto di casa
- id: 7036
  source: '73833e9f'
  label: Schiaccia o piega qualcosa fino a cambiarne la forma
- id: 7037
  source: '0617a049'
  label: Sta al gioco quando fai finta
- id: 7041
  source: '7a399f03'
  label: Fa scarabocchi
- id: 7042
  source: '62a4b4ba'
  label: Usa i giocattoli in modo semplice, per esempio spinge una macchinina
- id: 7043
  source: '2fb5f832'
  label: Mette in scena un pezzetto di vita dei grandi
- id: 7044
  source: '1626aba7'
  label: Picchietta e spennella con un pennello o una spugna
- id: 7045
  source: '577a7cd2'
  label: Allinea, impila o dispone oggetti per creare qualcosa
- id: 7046
  source: 'd3c79711'
  label: Aggiunge un suono o un gesto al gioco del far finta
- id: 7047
  source: 'a927d483'
  label: Prova a usare in modo nuovo una cosa che conosce
- id: 7051
  source: 'ea0879f6'
  label: Fa finta che una cosa sia un’altra, per esempio che un cubo sia cibo
- id: 7052
  source: '2bbc23b7'
  label: Ti dice che cosa rappresenta un segno o una forma
- id: 7053
  source: '90c0f578'
  label: Arrotola, schiaccia o dispone materiali per creare qualcosa
- id: 7054
  source: 'a3b82ec1'
  label: Costruisce un semplice posticino per un giocattolo
- id: 7055
  source: '46f5ccb0'
  label: Mette in scena due o tre azioni di fila, per finta
- id: 7056
  source: '37000823'
  label: Aggiunge un’idea a una storia inventata
- id: 7057
  source: 'bf1ecedc'
  label: Sperimenta modi diversi di lasciare segni
- id: 7061
  source: '3157c3b7'
  label: Disegna un cerchio dopo averlo visto fare a te
- id: 7062
  source: 'ab23e312'
  label: Fa un disegno e te lo racconta
- id: 7063
  source: '5151def3'
  label: Costruisce muri, ponti o recinti con dello spazio dentro
- id: 7064
  source: 'a2e1cbf1'
  label: Modella o unisce dei pezzi per fare un modellino o un collage
- id: 7065
  source: '2a440814'
  label: Porta avanti per qualche minuto una scena di fantasia
- id: 7066
  source: '59861cf0'
  label: Inventa che cosa succede dopo
- id: 7067
  source: '1336fd2f'
  label: Immagina che cos’altro potrebbe essere un oggetto comune
- id: 7071
  source: 'a28585b0'
  label: Gioca a essere qualcun altro o qualcos’altro
- id: 7072
  source: '4f08981b'
  label: Disegna persone con almeno tre parti del corpo
- id: 7073
  source: '842525f1'
  label: Inventa un personaggio e te ne parla
- id: 7074
  source: 'c3a4b693'
  label: Crea un accessorio o un modellino con cui giocare
- id: 7075
  source: '5dfc5556'
  label: Decide che cosa disegnare prima di cominciare
- id: 7076
  source: '2a0a6708'
  label: Costruisce qualcosa che serva a uno scopo preciso
- id: 7077
  source: '5da9a8cf'
  label: Trova più idee per lo stesso problema
- id: 7078
  source: '2194d577'
  label: Inventa una storia per spiegare qualcosa
- id: 7081
  source: '9b898a7a'
  label: Fa un progetto, lo prova e lo modifica
- id: 7082
  source: '85a73c05'
  label: Disegna una scena con diversi elementi
- id: 7083
  source: 'c629e13a'
  label: Inventa un breve spettacolo e lo mette in scena
- id: 7084
  source: '1381a00f'
  label: Inventa una storia con un problema e un finale
- id: 7085
  source: '648a68ca'
  label: Costruisce un modellino che sta in piedi o si muove
- id: 7086
  source: 'edee58be'
  label: Unisce idee note per crearne una nuova
- id: 7087
  source: '0b005c96'
  label: Inventa un luogo o un ruolo di fantasia e ne rispetta le regole
