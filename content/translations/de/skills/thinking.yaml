- id: 4011
  source: '03636275'
  label: Folgt dir mit den Augen, wenn du dich bewegst
- id: 4012
  source: 'b19b93a6'
  label: Betrachtet die eigenen Hände
- id: 4013
  source: 'f97d7812'
  label: Wiederholt eine Bewegung, die etwas bewirkt hat
- id: 4014
  source: '397d9ee9'
  label: Schaut Neues länger an
- id: 4015
  source: '2ebc0984'
  label: Hält kurz vor einem vertrauten Moment still oder zappelt
- id: 4016
  source: '5c8edce5'
  label: Schaut weiter dorthin, wo etwas verschwunden ist
- id: 4021
  source: 'e07103e4'
  label: Streckt die Hand nach einem Spielzeug aus, das es haben will
- id: 4022
  source: '326d8c10'
  label: Sucht etwas, das aus dem Blickfeld gefallen ist
- id: 4023
  source: '6a5e4dda'
  label: Deckt ein halb verstecktes Spielzeug auf
- id: 4024
  source: 'caac32ff'
  label: Wiederholt etwas, damit dasselbe noch einmal passiert
- id: 4025
  source: '51c04e6a'
  label: Räumt Dinge aus einem Behälter
- id: 4026
  source: '5292ac13'
  label: Schiebt ein Ding weg, um an ein anderes zu kommen
- id: 4027
  source: 'c5476d2a'
  label: Schaut schon dorthin, wo gleich etwas auftaucht
- id: 4031
  source: '233bb08c'
  label: Legt etwas in einen Becher, eine Dose oder Schachtel
- id: 4032
  source: '71bfbcec'
  label: Sucht etwas, das du vor seinen Augen versteckt hast
- id: 4033
  source: 'a1098600'
  label: Versucht, Alltagsdinge richtig zu benutzen
- id: 4034
  source: '2c464cc7'
  label: Stapelt zwei oder mehr kleine Dinge
- id: 4035
  source: '216e03eb'
  label: Kippt, schiebt oder lässt Dinge fallen und schaut, was passiert
- id: 4036
  source: '70ab8a06'
  label: Versucht es anders, wenn ein Spielzeug schwer zu erreichen ist
- id: 4037
  source: '0e56265e'
  label: Merkt sich, wo etwas ist oder was als Nächstes kommt
- id: 4041
  source: '3074610d'
  label: Legt Gleiches zusammen
- id: 4042
  source: '12e7e130'
  label: Probiert aus, was wo hineinpasst
- id: 4043
  source: '3cb912e3'
  label: Sucht weiter, wenn das erste Versteck leer ist
- id: 4044
  source: '90a32157'
  label: Benutzt ein Ding, um ein anderes zu erreichen oder zu bewegen
- id: 4045
  source: '78eff17a'
  label: Legt an jeden Platz ein Ding
- id: 4046
  source: '4b1fe77b'
  label: Macht etwas anders, um zu sehen, was passiert
- id: 4047
  source: 'c7e866de'
  label: Merkt, wenn sich Vertrautes verändert hat
- id: 4051
  source: 'a9e958b6'
  label: Probiert Knöpfe, Drehregler oder Schalter an einem Spielzeug aus
- id: 4052
  source: '95371fe4'
  label: Kombiniert beim Spielen zwei oder mehr Spielsachen
- id: 4053
  source: 'f756d115'
  label: Findet eine Lösung für ein einfaches Problem
- id: 4054
  source: '4e41a14e'
  label: Befolgt eine zweiteilige Bitte
- id: 4055
  source: '6f748d58'
  label: Findet mindestens eine Farbe, wenn du sie nennst
- id: 4056
  source: '482ee6eb'
  label: Ordnet Dinge nach Größe oder Art
- id: 4057
  source: '9a4a84b5'
  label: Unterscheidet eins, zwei und viele
- id: 4058
  source: '4055dab2'
  label: Dreht oder schiebt ein Teil, bis es passt
- id: 4059
  source: 'efa10264'
  label: Erinnert sich an etwas, das es eben gesehen hat
- id: 4061
  source: 'f10cb0fe'
  label: Zählt bis zu fünf Dinge, mit einer Zahl für jedes
- id: 4062
  source: '36bf6839'
  label: Sortiert Dinge nach einer Regel
- id: 4063
  source: '14cfa24f'
  label: Erkennt einfache Formen und wie sie zusammenpassen
- id: 4064
  source: 'df9e03e3'
  label: Sagt, wie ein einfaches Muster oder ein Ablauf weitergeht
- id: 4065
  source: '4d2e7922'
  label: Rät, was passieren wird, und schaut dann nach
- id: 4066
  source: 'f1d174e5'
  label: Behält im Spiel zwei oder drei Dinge im Kopf
- id: 4067
  source: '7d65d9a9'
  label: Vergleicht, was länger, größer oder mehr ist
- id: 4068
  source: 'f6436b08'
  label: Löst ein Rätsel mit einem Hinweis oder einer zweiten Idee
- id: 4071
  source: '2a07f019'
  label: Kennt ein paar Farben und sagt, welche ein Ding hat
- id: 4072
  source: '104b6458'
  label: Sagt, wie eine gut bekannte Geschichte weitergeht
- id: 4073
  source: '9e0db11c'
  label: Zählt, um zu messen, zu vergleichen oder die richtige Menge zu holen
- id: 4074
  source: '4a7e1920'
  label: Legt ein Muster oder eine Reihe nach, setzt sie fort oder berichtigt sie
- id: 4075
  source: '359ae342'
  label: Erklärt, warum Dinge zusammengehören
- id: 4076
  source: '777c5472'
  label: Erkennt an einem Modell oder Plan, wohin etwas gehört
- id: 4077
  source: 'b6799f99'
  label: Behält eine Regel oder eine kurze Liste im Kopf
- id: 4078
  source: 'bd1454d5'
  label: Probiert eine Idee aus und sagt, was passiert ist
- id: 4079
  source: '3742fd36'
  label: Kombiniert Hinweise zu einer Antwort
- id: 4081
  source: '919264fb'
  label: Sagt die Zahlen von 1 bis 10 der Reihe nach auf
- id: 4082
  source: '563aca92'
  label: Benennt einige Ziffern von 1 bis 5, wenn du darauf zeigst
- id: 4083
  source: '15f9c426'
  label: Benutzt Wörter für die Zeit, etwa morgens, gestern oder morgen
- id: 4084
  source: '3895ac12'
  label: Bleibt 5 bis 10 Minuten bei einer Beschäftigung ohne Bildschirm
- id: 4085
  source: 'ab6d8b04'
  label: Rechnet mit Fingern oder Dingen plus und minus
- id: 4086
  source: 'c7911586'
  label: Findet die Regel hinter einer Gruppe oder einem Muster
- id: 4087
  source: '1ec95545'
  label: Stellt eine Vermutung auf und überprüft sie
- id: 4088
  source: '5cd558c5'
  label: Denkt bei einem Spiel oder Rätsel einen Schritt voraus
- id: 4089
  source: '993224aa'
  label: Stellt sich eine Form oder einen Weg im Kopf vor
