- id: 1011
  source: '5b4f717e'
  label: Si ferma o si dimena a una carezza leggera
- id: 1012
  source: 'd1aa0c04'
  label: Tiene lo sguardo su un giocattolo per diversi secondi
- id: 1013
  source: 'c07c70e9'
  label: Sussulta, sbatte le palpebre o reagisce in altro modo a un rumore forte
- id: 1014
  source: '4459796b'
  label: Fissa i forti contrasti di chiaro e scuro
- id: 1015
  source: '19b20acf'
  label: Si rilassa o si anima con un dondolio lento
- id: 1016
  source: '8c59bf04'
  label: Si accorge di quando mani o piedi toccano qualcosa
- id: 1021
  source: '847157b7'
  label: Batte, gratta e stringe superfici diverse
- id: 1022
  source: '7ba97776'
  label: Segue con gli occhi e con la testa una cosa che si muove
- id: 1023
  source: '958ef55b'
  label: Si gira per capire da dove viene un suono
- id: 1024
  source: '68b0c8a1'
  label: Fa capire che cosa pensa di un sapore o di un odore
- id: 1025
  source: 'df9d33da'
  label: Mostra di accorgersi quando lo si inclina, lo si abbassa o lo si fa scivolare
- id: 1026
  source: '4bd10afa'
  label: Guarda o cerca con la mano il punto del corpo che tocchi
- id: 1027
  source: '101ba473'
  label: Scopre le cose portandole alla bocca
- id: 1031
  source: '66ff4ef4'
  label: Tocca, spalma e schizza per sentire come sono le cose
- id: 1032
  source: '93255b73'
  label: Si ferma a guardare luci, ombre o qualcosa che si muove
- id: 1033
  source: '18e80901'
  label: Si ferma ad ascoltare un rumore di tutti i giorni
- id: 1034
  source: 'c63141f6'
  label: Si sporge verso un odore o un sapore che gradisce
- id: 1035
  source: '82903927'
  label: Chiede di continuare un gioco in cui si dondola o si gira
- id: 1036
  source: '3d270c7a'
  label: Nota che cosa ha sotto i piedi o sulla pelle
- id: 1041
  source: '4fe30321'
  label: Nota le cose bagnate, asciutte, appiccicose, tiepide o fresche
- id: 1042
  source: '9a3ba8f3'
  label: Scorge cose piccole o lontane prima che tu le indichi
- id: 1043
  source: '4d58d61a'
  label: Indica o va verso un suono che sente
- id: 1044
  source: '6881131f'
  label: Mostra gusti ben chiari in fatto di odori e sapori
- id: 1045
  source: '6c496958'
  label: Rotola, si inclina o gira solo per il piacere di farlo
- id: 1046
  source: '6d7ead56'
  label: Nota il peso e la pressione, come un carico pesante o una stretta
- id: 1051
  source: '317427a3'
  label: Trova due cose uguali o diverse al tatto
- id: 1052
  source: '73413064'
  label: Individua intorno a sé un colore, un luccichio o un’ombra
- id: 1053
  source: '3a1f71b7'
  label: Riconosce suoni familiari senza vedere che cosa li produce
- id: 1054
  source: 'f1ec517d'
  label: Annusa o assaggia apposta per scoprire com’è una cosa
- id: 1055
  source: '82deaf47'
  label: Sceglie come farsi cullare, rotolare o portare
- id: 1056
  source: '6a9591a4'
  label: Distingue un tocco leggero da uno deciso
- id: 1057
  source: 'b29df138'
  label: Indica due o più parti del corpo quando lo chiedi
- id: 1061
  source: '510a790c'
  label: Riconosce un oggetto familiare solo toccandolo
- id: 1062
  source: '6d25e91a'
  label: Riconosce le cose da uno scorcio, una sagoma o un riflesso
- id: 1063
  source: 'd8910d72'
  label: Dice che cosa ha prodotto un suono o da dove veniva
- id: 1064
  source: '51138cc2'
  label: Dice il nome di alcuni cibi dall’odore o dal sapore
- id: 1065
  source: 'fb7416e8'
  label: Nota velocità, pendenza e direzione mentre si muove
- id: 1066
  source: '530819e8'
  label: Dice in quale punto del corpo sente qualcosa
- id: 1067
  source: 'f563de5b'
  label: Usa parole come ruvido, liscio, caldo e pesante
- id: 1068
  source: '4d4e69e6'
  label: Fa notare i cambiamenti di colore e di luce
- id: 1071
  source: 'ac5af739'
  label: Trova piccole differenze con i polpastrelli
- id: 1072
  source: 'd6d6f749'
  label: Guarda da vicino e descrive dettagli di sfumatura, forma o luce
- id: 1073
  source: 'f2cd9616'
  label: Distingue o abbina suoni che si somigliano
- id: 1074
  source: '896db475'
  label: Confronta odori e sapori con parole sue
- id: 1075
  source: '8a881650'
  label: Sente in che direzione si sposta senza guardare
- id: 1076
  source: '0d1ba798'
  label: Descrive le sensazioni di pelle, muscoli o battito del cuore
- id: 1077
  source: 'aa9dfd08'
  label: Ordina tre cose per peso, calore o sfumatura
- id: 1081
  source: 'c766e913'
  label: Valuta spessore, forma o peso con le sole mani
- id: 1082
  source: 'd127b011'
  label: Nota quando le cose sembrano diverse da come sono
- id: 1083
  source: '875b6496'
  label: Isola un suono tra tanti e lo descrive
- id: 1084
  source: '14ee1e17'
  label: Coglie odori e sapori leggeri o mescolati
- id: 1085
  source: 'bb938b12'
  label: Valuta a sensazione di quanto si sposta o si gira
- id: 1086
  source: 'aa08027f'
  label: Sa senza guardare dov’è un tocco, un braccio o una gamba
- id: 1087
  source: '1f6b0c79'
  label: Scorge piccoli dettagli che sfuggono facilmente
