- id: 5011
  source: '99dee403'
  label: Si calma quando sente la tua voce o viene in braccio a te
- id: 5012
  source: '13d899c7'
  label: Mostra gioia quando ti avvicini
- id: 5013
  source: '95661577'
  label: Fa una risatina quando provi a strappargliene una
- id: 5014
  source: 'e9fb5bb4'
  label: Distoglie lo sguardo per riposare, poi torna a guardarti
- id: 5015
  source: '62b32712'
  label: Si rilassa contro di te in un abbraccio
- id: 5016
  source: 'ab450d38'
  label: Mostra la sua gioia con braccia e gambe
- id: 5021
  source: '54bff5b5'
  label: Ride di gusto
- id: 5022
  source: '6e2b9a2e'
  label: Mostra timidezza o diffidenza con gli estranei, o si aggrappa a te
- id: 5023
  source: 'a3635568'
  label: Fa diverse espressioni, come gioia, tristezza, rabbia e sorpresa
- id: 5024
  source: 'c1d75533'
  label: Guarda, tende le braccia o piange quando ti allontani
- id: 5025
  source: '375ca634'
  label: Cerca conforto da te
- id: 5026
  source: 'f83629d9'
  label: Reagisce all’umore che mostri con il viso e con la voce
- id: 5027
  source: '3be527e1'
  label: Ritrova la calma con te dopo un gioco vivace
- id: 5031
  source: 'e49b9d6e'
  label: Batte le mani per l’entusiasmo
- id: 5032
  source: '3fcb415a'
  label: Abbraccia una bambola o un altro giocattolo
- id: 5033
  source: '01aacd7a'
  label: Ti fa le coccole, ti abbraccia o ti dà baci
- id: 5034
  source: '4a6e5315'
  label: Fa capire chiaramente un sì o un no
- id: 5035
  source: 'b7ee162e'
  label: Si calma con una coccola o un rituale che conosce
- id: 5036
  source: '15ef29af'
  label: Riprova dopo un piccolo intoppo
- id: 5037
  source: '1f5203f8'
  label: Ti guarda in viso per capire come ti senti
- id: 5041
  source: 'a95b9ffa'
  label: Si allontana a esplorare, controllando che tu sia ancora lì
- id: 5042
  source: '6cf2f7fb'
  label: Mostra con forza che cosa ama, non ama e vuole
- id: 5043
  source: 'b3efee51'
  label: Imita una faccia felice, triste o arrabbiata
- id: 5044
  source: '046d6dc2'
  label: Rallenta e si calma con il tuo aiuto
- id: 5045
  source: '0c19acc6'
  label: Aspetta qualche secondo per una cosa divertente
- id: 5046
  source: '23a07917'
  label: Mostra orgoglio quando riesce in qualcosa
- id: 5047
  source: 'c2d057ef'
  label: Reagisce quando cambi espressione
- id: 5051
  source: '5fe9ec27'
  label: Mostra di accorgersi che qualcuno si è fatto male o è triste
- id: 5052
  source: 'b34b147d'
  label: Ti guarda in viso per capire come reagire a una novità
- id: 5053
  source: '1d8a62c4'
  label: Ti chiama per farti vedere che cosa sa fare
- id: 5054
  source: '5a20beac'
  label: Usa una prima parola per le emozioni, come felice o triste
- id: 5055
  source: '4634a227'
  label: Prova con te un modo semplice per calmarsi
- id: 5056
  source: 'e167259c'
  label: Aspetta un attimo o riprova, con il tuo aiuto
- id: 5057
  source: '6f018544'
  label: Ti dice che cosa ama, che cosa vuole o quando ne ha abbastanza
- id: 5058
  source: '61dc9dd4'
  label: Trova conforto in un rituale che conosce
- id: 5061
  source: 'fb69d410'
  label: Si calma entro 10 minuti da quando saluti e vai via
- id: 5062
  source: 'c5495efb'
  label: Dà un nome a gioia, tristezza, rabbia e paura
- id: 5063
  source: '1c82650e'
  label: Collega un’emozione a quello che è successo
- id: 5064
  source: '3f398988'
  label: Riconosce un’emozione dal viso, dalla voce o dal corpo
- id: 5065
  source: '0f3cbb09'
  label: Rilassa il corpo con il tuo aiuto
- id: 5066
  source: 'ceb848df'
  label: Aspetta un po’ per avere una cosa che desidera
- id: 5067
  source: '4c1cb051'
  label: Si cimenta in qualcosa di nuovo o difficile
- id: 5071
  source: '4af36fa0'
  label: Sceglie un modo per calmarsi
- id: 5072
  source: '93255fe2'
  label: Parla di una preoccupazione o di che cosa aiuta a sentirsi al sicuro
- id: 5073
  source: 'ff4e358c'
  label: Riprova dopo un errore
- id: 5074
  source: 'aca98547'
  label: Descrive quanto è grande un’emozione o dove la sente
- id: 5075
  source: '076b7ecc'
  label: Capisce come si sente qualcuno e perché
- id: 5076
  source: '8eee639a'
  label: Trattiene un impulso durante un gioco
- id: 5077
  source: 'c5bb0ea3'
  label: Dice una cosa che apprezza di sé
- id: 5078
  source: 'fbcf3be3'
  label: Esprime un’emozione con parole, movimenti o disegni
- id: 5081
  source: 'a265d648'
  label: Racconta di provare due emozioni insieme
- id: 5082
  source: 'db846a8c'
  label: Capisce che la stessa cosa può dare emozioni diverse a persone diverse
- id: 5083
  source: 'd1f5953d'
  label: Affronta una sconfitta o un contrattempo, con un po’ di sostegno
- id: 5084
  source: '5d5c5080'
  label: Usa parole più precise per le emozioni, come agitazione o orgoglio
- id: 5085
  source: '25ab1c88'
  label: Usa un trucco tutto suo per calmarsi
- id: 5086
  source: 'fdcdcc6a'
  label: Si fa valere o si fa coraggio
- id: 5087
  source: '7789a30c'
  label: Coglie piccoli indizi su come si sente qualcuno
- id: 5088
  source: '9ace4743'
  label: Nomina persone, luoghi o pensieri che danno conforto
