- id: 3011
  source: '327ec7bd'
  label: Macht kleine Laute, die kein Weinen sind
- id: 3012
  source: 'ac2df51d'
  label: Gurrt mit langen, offenen Lauten wie „uuh“
- id: 3013
  source: '4150429b'
  label: Antwortet mit eigenen Lauten, wenn du sprichst
- id: 3014
  source: '9c0de43a'
  label: Schaut dir beim Sprechen auf den Mund
- id: 3015
  source: 'a1c7acca'
  label: Hält still und lauscht, wenn du sprichst
- id: 3016
  source: 'd45a2061'
  label: Zappelt oder strampelt, damit ein Spiel weitergeht
- id: 3021
  source: '3405e527'
  label: Macht abwechselnd mit dir Laute
- id: 3022
  source: '6ba291eb'
  label: Streckt die Zunge heraus und prustet
- id: 3023
  source: 'ae4ece3b'
  label: Brabbelt verschiedene Silbenketten wie „bababa“ und „mamama“
- id: 3024
  source: 'cb8e9c77'
  label: Hebt die Arme, um hochgenommen zu werden
- id: 3025
  source: '7ff29865'
  label: Bittet mit Blick, ausgestreckter Hand oder Laut um etwas
- id: 3026
  source: '0fa5cef0'
  label: Horcht bei einem vertrauten Wort oder Satz auf
- id: 3027
  source: '4739cff0'
  label: Beobachtet deine Gesten und versucht sie manchmal selbst
- id: 3031
  source: '1e1c4e67'
  label: Winkt zum Abschied
- id: 3032
  source: '0ac7e09c'
  label: Hat einen eigenen Namen für einen Elternteil, etwa „Mama“ oder „Papa“
- id: 3033
  source: '9c5ea3b6'
  label: Hört bei „Nein“ auf oder hält kurz inne
- id: 3034
  source: '47df5978'
  label: Versucht, außer den Namen für die Eltern ein oder zwei Wörter zu sagen
- id: 3035
  source: '7a7d6906'
  label: Schaut zu einem vertrauten Ding, wenn es genannt wird
- id: 3036
  source: '6bc3f2cd'
  label: Tut, worum du mit Worten und einer Geste bittest
- id: 3037
  source: 'f6939d2d'
  label: Bittet durch Zeigen um etwas oder um Hilfe
- id: 3038
  source: '17b2475d'
  label: Meint mit Lauten wie „muh“ oder „oh-oh“ etwas Bestimmtes
- id: 3039
  source: '3d39bf19'
  label: Plappert in der Melodie echter Sprache
- id: 3041
  source: 'c4490278'
  label: Versucht, außer den Namen für die Eltern mindestens drei Wörter zu sagen
- id: 3042
  source: '42bc71a8'
  label: Befolgt eine einteilige Bitte allein auf deine Worte hin
- id: 3043
  source: 'f843b433'
  label: Beantwortet eine einfache Frage mit Ja oder Nein, gesagt oder gezeigt
- id: 3044
  source: '477db9b7'
  label: Findet mehrere Alltagsdinge, wenn du sie nennst
- id: 3045
  source: '7cc19e48'
  label: Spricht ein Wort nach, das du gerade gesagt hast
- id: 3046
  source: '5bcc408c'
  label: Benutzt ein Wort oder Zeichen, damit etwas passiert
- id: 3047
  source: '30d6eead'
  label: Verbindet ein Wort mit einer Geste oder einem zweiten Wort
- id: 3051
  source: '3da40576'
  label: Findet auf Nachfrage ein Bild im Buch und zeigt darauf
- id: 3052
  source: '6a2e689e'
  label: Verbindet zwei oder mehr Wörter, etwa „großer Bus“
- id: 3053
  source: 'ab8b5ab1'
  label: Benutzt mehr Gesten als Winken und Zeigen, etwa Nicken
- id: 3054
  source: 'd0cf5840'
  label: Benutzt etwa 50 verschiedene Wörter
- id: 3055
  source: 'ecbf7e12'
  label: Verbindet ein Tunwort mit einem anderen Wort, etwa „Teddy hüpfen“
- id: 3056
  source: '1410baaa'
  label: Benennt ein Bild im Buch, wenn du darauf zeigst und fragst
- id: 3057
  source: '24542341'
  label: Benutzt „ich“, „mich“, „wir“ oder ähnliche Wörter
- id: 3058
  source: 'e5ac8af9'
  label: Versteht kleine Wörter wie „in“, „unter“ und „nicht“
- id: 3059
  source: 'c6588417'
  label: Fügt ein beschreibendes Wort hinzu, etwa „nass“ oder „klein“
- id: 3061
  source: '86745fc9'
  label: Unterhält sich mit dir, mindestens zweimal hin und her
- id: 3062
  source: 'efd742f9'
  label: Stellt Fragen mit wer, was, wo oder warum
- id: 3063
  source: 'bc52d73f'
  label: Sagt auf Nachfrage, was jemand auf einem Bild tut
- id: 3064
  source: 'd40ce01e'
  label: Nennt auf Nachfrage seinen Vornamen
- id: 3065
  source: '407ef31f'
  label: Spricht so, dass andere es meistens verstehen
- id: 3066
  source: '11f70f1a'
  label: Sagt mit Wörtern wie „neben“, wo etwas ist
- id: 3067
  source: 'aa4d248c'
  label: Beschreibt, wie groß etwas ist, wie es aussieht oder sich anfühlt
- id: 3068
  source: 'eafac35d'
  label: Erzählt dir, was gerade passiert ist
- id: 3069
  source: '1f53945d'
  label: Achtet auf Einzelheiten in dem, was du sagst
- id: 3071
  source: '90ab5af4'
  label: Spricht in Sätzen mit mindestens vier Wörtern
- id: 3072
  source: '32158ee8'
  label: Erzählt dir mindestens eine Sache von seinem Tag
- id: 3073
  source: 'cf9aee1a'
  label: Beantwortet einfache Fragen, etwa wozu ein Löffel da ist
- id: 3074
  source: '20acaefe'
  label: Begründet etwas mit „weil“
- id: 3075
  source: '667176b0'
  label: Beschreibt etwas so, dass du es dir vorstellen kannst
- id: 3076
  source: 'b9272f01'
  label: Folgt einer mündlichen Regel oder einer mehrteiligen Anweisung
- id: 3077
  source: 'a460c97c'
  label: Fragt nach, um mehr zu erfahren
- id: 3078
  source: '5fc9a3fa'
  label: Ergänzt eine gemeinsame Geschichte passend
- id: 3079
  source: '0921ecf0'
  label: Probiert neue und genauere Wörter aus
- id: 3081
  source: 'f3481805'
  label: Erzählt eine bekannte oder erfundene Geschichte mit mindestens zwei Ereignissen
- id: 3082
  source: 'dd20718e'
  label: Beantwortet einfache Fragen zu einer eben gehörten Geschichte
- id: 3083
  source: '5dbc6c77'
  label: Bleibt im Gespräch, mehr als dreimal hin und her
- id: 3084
  source: 'cee96ae5'
  label: Gibt Hinweise, Anweisungen oder Erklärungen, denen du folgen kannst
- id: 3085
  source: 'be209ba4'
  label: Spricht darüber, was ein Wort oder eine Redensart bedeutet
- id: 3086
  source: '566a52fd'
  label: Begründet seine Meinung
- id: 3087
  source: 'f1608d50'
  label: Stellt eine Frage, die an deine letzte Antwort anknüpft
- id: 3088
  source: 'b7f30f76'
  label: Passt Stimme, Gesten oder Worte dem an, was es sagen will
- id: 3089
  source: '13996894'
  label: Bildet lange Sätze mit Wörtern wie „wenn“ und „aber“
