- id: 2011
  source: '5a28206e'
  label: Tiene la testa sollevata stando a pancia in giù
- id: 2012
  source: '7f2fb032'
  label: Agita entrambe le braccia e scalcia con entrambe le gambe
- id: 2013
  source: '0856f093'
  label: Apre i pugni per un momento
- id: 2014
  source: 'dc320206'
  label: Tiene la testa ferma, senza sostegno, quando è in braccio
- id: 2015
  source: '34f01a89'
  label: Tiene stretto un giocattolo che metti nella sua mano
- id: 2016
  source: '2b1110e4'
  label: Dà manate ai giocattoli muovendo il braccio
- id: 2017
  source: 'ca4eb5df'
  label: Porta le mani alla bocca
- id: 2018
  source: 'f4f68df0'
  label: Si solleva su gomiti o avambracci stando a pancia in giù
- id: 2021
  source: 'b733af47'
  label: Si gira dalla pancia alla schiena
- id: 2022
  source: '109e796a'
  label: Solleva il petto a braccia tese stando a pancia in giù
- id: 2023
  source: '8e9f86bb'
  label: Sta a sedere puntellandosi sulle mani
- id: 2024
  source: '5b6f0fa0'
  label: Si mette a sedere senza aiuto
- id: 2025
  source: 'd8c609f1'
  label: Passa gli oggetti da una mano all’altra
- id: 2026
  source: 'a33b0170'
  label: Sta a sedere senza alcun sostegno
- id: 2027
  source: '5d089136'
  label: Si sposta sul pavimento gattonando, strisciando o rotolando
- id: 2028
  source: '2a9b81e6'
  label: Afferra, tocca con un dito e lascia andare le cose apposta
- id: 2029
  source: 'd05a7195'
  label: Spinge con i piedi o regge il peso sulle gambe
- id: 2031
  source: 'edb18616'
  label: Fa qualche passo senza aiuto
- id: 2032
  source: '49c6bccd'
  label: Si tira su in piedi
- id: 2033
  source: 'c4351221'
  label: Cammina tenendosi ai mobili
- id: 2034
  source: '0ab5a292'
  label: Raccoglie le cose con pollice e indice
- id: 2035
  source: '6b10cd69'
  label: Si china, si accovaccia o si allunga, poi ritrova l’equilibrio
- id: 2036
  source: 'c95d488c'
  label: Spinge, tira o trasporta oggetti per la stanza
- id: 2037
  source: '7f4a7f35'
  label: Lascia cadere, colpisce o lancia apposta una palla
- id: 2038
  source: '62af0b28'
  label: Incastra le cose e le separa
- id: 2039
  source: '90db0878'
  label: Passa sopra, sotto e attraverso ostacoli bassi
- id: 2041
  source: 'c79f5332'
  label: Cammina senza tenersi a una mano o ai mobili
- id: 2042
  source: 'f992eac6'
  label: Sale e scende da un divano o da una sedia senza aiuto
- id: 2043
  source: '3f4fb77f'
  label: Accelera, si ferma e cambia direzione
- id: 2044
  source: 'd638b0e8'
  label: Manda avanti una palla con la mano o con il piede
- id: 2045
  source: '99b08486'
  label: Si accovaccia, si sporge o alza un piede senza cadere
- id: 2046
  source: '2f5339f2'
  label: Stacca, pizzica e posa le cose con la punta delle dita
- id: 2047
  source: 'c98455b3'
  label: Usa due mani per strappare, schiacciare o tirare
- id: 2048
  source: 'c24cc86a'
  label: Raccoglie, batte o spinge con un attrezzo semplice
- id: 2051
  source: 'ac0f837d'
  label: Tiene fermo un oggetto con una mano mentre l’altra lavora
- id: 2052
  source: '247f4820'
  label: Dà un calcio a una palla
- id: 2053
  source: 'f5b9e2d8'
  label: Si mette a correre
- id: 2054
  source: '14ab2dec'
  label: Sale qualche gradino stando in piedi, con o senza aiuto
- id: 2055
  source: 'a4eb98b2'
  label: Gira le cose con la mano, come un coperchio o una manopola
- id: 2056
  source: 'd50b7798'
  label: Salta staccando da terra entrambi i piedi
- id: 2057
  source: '63fe5ffa'
  label: Gira le pagine una alla volta mentre leggete
- id: 2058
  source: '678a2425'
  label: Resta in equilibrio sulle punte o in una posizione nuova
- id: 2059
  source: '708dcb67'
  label: Lancia, fa rotolare o blocca una palla con un po’ di mira
- id: 2061
  source: '5ad830e4'
  label: Infila oggetti su un filo, per esempio grossi rigatoni
- id: 2062
  source: '9f793f7d'
  label: Sta un attimo in equilibrio su un piede o su un percorso stretto
- id: 2063
  source: '45f5280d'
  label: Salta in avanti o oltre un ostacolo e atterra su due piedi
- id: 2064
  source: 'dfd5d67d'
  label: Scarta, si ferma e riparte mentre corre
- id: 2065
  source: '1adab128'
  label: Lancia, calcia o colpisce verso un bersaglio
- id: 2066
  source: '5d8be040'
  label: Blocca un lancio leggero con le braccia o con le mani
- id: 2067
  source: '7b1c3fcf'
  label: Maneggia pinze, mollette, un pastello o forbici per bambini
- id: 2068
  source: '6d07a22e'
  label: Arrotola, avvolge o preme con due mani
- id: 2069
  source: '8b3eeaba'
  label: Gattona, rotola e striscia in modi diversi
- id: 2071
  source: '89f01b66'
  label: Prende al volo una palla grande il più delle volte
- id: 2072
  source: '34541bf3'
  label: Impugna pastello o matita tra pollice e dita, non nel pugno
- id: 2073
  source: '7532a45d'
  label: Mantiene per qualche secondo un equilibrio difficile
- id: 2074
  source: 'cf6350d8'
  label: Salta di lato, all’indietro o girando, e prova su un piede solo
- id: 2075
  source: '6ddc9f2a'
  label: Schiva, si sposta di lato e avanza in modi insoliti
- id: 2076
  source: 'b5ebc5c3'
  label: Dosa la forza di un lancio, un calcio o un colpetto
- id: 2077
  source: 'fe0e856c'
  label: Taglia o strappa lungo una linea
- id: 2078
  source: '0986599a'
  label: Muove le dita una per una nei lavori di precisione
- id: 2079
  source: '05f9c8df'
  label: Porta o guida con mano ferma qualcosa che traballa
- id: 2081
  source: '813f1784'
  label: Riesce a saltellare su una gamba sola
- id: 2082
  source: 'fbe41fbe'
  label: Avanza a saltelli o unisce passi e salti in sequenza
- id: 2083
  source: '50dbc13e'
  label: Resta in equilibrio nei movimenti lenti, come camminare tacco-punta
- id: 2084
  source: '22159d0c'
  label: Fa rimbalzare o lancia in aria una palla e la riprende
- id: 2085
  source: 'eb4b79e5'
  label: Indirizza e controlla una palla con mano, piede o racchetta
- id: 2086
  source: '3a8b7d81'
  label: Piega o taglia la carta con cura
- id: 2087
  source: '41c0428c'
  label: Annoda, intreccia o attorciglia
- id: 2088
  source: 'd9809675'
  label: Guida una matita o un piccolo oggetto con le sole dita
- id: 2089
  source: '590a671a'
  label: Cambia in un lampo velocità, altezza o direzione
