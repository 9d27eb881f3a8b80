- id: 9011
  source: '80a4d11c'
  label: Gira la testa per cercare la tua voce
- id: 9012
  source: 'a1026c6e'
  label: Fa silenzio e ascolta quando canti
- id: 9013
  source: '952a7cca'
  label: Scalcia o agita le braccia con una melodia allegra
- id: 9014
  source: '9872989c'
  label: Si calma con un ritmo lento e regolare
- id: 9015
  source: 'b997e050'
  label: Si accorge di quando la tua voce si fa acuta o grave
- id: 9016
  source: '972aa87e'
  label: Ti guarda in viso per tutta una canzone, una filastrocca o una storia
- id: 9021
  source: 'f14909a8'
  label: Lancia gridolini acuti
- id: 9022
  source: 'ae082b5e'
  label: Batte due oggetti l’uno contro l’altro
- id: 9023
  source: 'c5c139c2'
  label: Molleggia, dondola o si dimena con la musica
- id: 9024
  source: '3089c713'
  label: Si prepara al finale di una filastrocca che conosce
- id: 9025
  source: 'fb89eecf'
  label: Batte o scuote un oggetto per farlo suonare
- id: 9026
  source: '6d3010e4'
  label: Si allunga verso un libro e batte la mano sulle pagine
- id: 9027
  source: '6fa9e6bb'
  label: Si unisce con i suoi versi quando canti
- id: 9031
  source: '5d3db95c'
  label: Imita un gesto di una canzone
- id: 9032
  source: '9198c2d0'
  label: Tamburella, scuote o gratta insieme a te
- id: 9033
  source: 'b9b0ebad'
  label: Si piega, ondeggia o pesta i piedi quando parte una musica
- id: 9034
  source: '23a8f291'
  label: Ti porta un libro o aiuta ad aprirlo
- id: 9035
  source: 'bc158ae9'
  label: Canta o cantilena con le sue sillabe
- id: 9036
  source: '99978497'
  label: Riconosce una canzone preferita dalle prime note
- id: 9041
  source: '19daf3e2'
  label: Si ferma a guardare con te qualche pagina di un libro
- id: 9042
  source: '57dee084'
  label: Completa una canzone nota con una parola o un suono
- id: 9043
  source: 'd90be90b'
  label: Balla con mosse tutte sue
- id: 9044
  source: '542c1f06'
  label: Chiede una canzone o un libro del cuore
- id: 9045
  source: '2531d0e5'
  label: Accompagna un ritmo con le mani o con i piedi
- id: 9046
  source: 'da7bb071'
  label: Ti imita quando cambi voce per gioco
- id: 9051
  source: 'cbd96340'
  label: Canta pezzetti di canzoni che conosce
- id: 9052
  source: '98ddddc1'
  label: Parte, si ferma o cambia movimento con la musica
- id: 9053
  source: '90226dc8'
  label: Prova forte e piano, veloce e lento, acuto e grave
- id: 9054
  source: '4db2afc3'
  label: Tiene il tempo per qualche istante, battendo o camminando
- id: 9055
  source: '4bfb81ac'
  label: Ripete parole solo per il loro suono buffo
- id: 9056
  source: '3b08878b'
  label: Partecipa alla lettura di un libro che conosce bene
- id: 9057
  source: '6988590d'
  label: Si accorge che cartelli e scritte dicono qualcosa
- id: 9061
  source: '3dfa9dd1'
  label: Canta quasi per intero una canzoncina
- id: 9062
  source: '813a0136'
  label: Ripete o accompagna un breve ritmo
- id: 9063
  source: 'a6d709da'
  label: Marcia, scivola o va in punta di piedi secondo la musica
- id: 9064
  source: '4097eafa'
  label: Cambia apposta volume, velocità o altezza del suono
- id: 9065
  source: '6cd44998'
  label: Gioca con i suoni delle parole
- id: 9066
  source: '7a521db4'
  label: Fa finta di leggere o scrivere
- id: 9067
  source: '7b0bcfd7'
  label: Riconosce il proprio nome scritto o la sua iniziale
- id: 9071
  source: '406f3a6c'
  label: Ripete alcune parole di una canzone, una storia o una filastrocca
- id: 9072
  source: 'e8f543e1'
  label: Mantiene un ritmo semplice
- id: 9073
  source: '289aa248'
  label: Inventa movimenti adatti a una melodia
- id: 9074
  source: '56528106'
  label: Sente e produce cambi di altezza, velocità e volume
- id: 9075
  source: 'f83c53e6'
  label: Nota le parole che cominciano o finiscono allo stesso modo
- id: 9076
  source: 'd08f1bc5'
  label: Divide le parole in pezzi e le ricompone
- id: 9077
  source: 'dd7b1df7'
  label: Riconosce o traccia qualche lettera familiare
- id: 9078
  source: '610137c3'
  label: Inventa motivetti o nuove parole per le canzoni
- id: 9081
  source: '94c9485a'
  label: Canta, balla o recita per te
- id: 9082
  source: 'c2ebbd56'
  label: Crea o riconosce rime semplici, come cane e pane
- id: 9083
  source: '9c50984b'
  label: Riesce a scrivere alcune lettere del proprio nome
- id: 9084
  source: '6d17af8d'
  label: Dice il nome di alcune lettere quando le indichi
- id: 9085
  source: '0df52d55'
  label: Tiene il tempo per tutta una canzone o una cantilena
- id: 9086
  source: 'dfa17134'
  label: Sente le sillabe e i singoli suoni di una parola
- id: 9087
  source: 'd3d93c6f'
  label: Inventa una strofa, una melodia o un ritmo
- id: 9088
  source: '7e7d14de'
  label: Segue una melodia che sale, scende e cambia
