- id: 1011
  source: '5b4f717e'
  label: Hält still oder zappelt, wenn es sanft gestreichelt wird
- id: 1012
  source: 'd1aa0c04'
  label: Schaut ein Spielzeug mehrere Sekunden lang an
- id: 1013
  source: 'c07c70e9'
  label: Reagiert auf laute Geräusche, erschrickt oder blinzelt etwa
- id: 1014
  source: '4459796b'
  label: Betrachtet kräftige Muster aus Hell und Dunkel
- id: 1015
  source: '19b20acf'
  label: Entspannt sich oder wird munter, wenn es langsam gewiegt wird
- id: 1016
  source: '8c59bf04'
  label: Merkt, wenn Hände oder Füße auf etwas treffen
- id: 1021
  source: '847157b7'
  label: Beklopft, kratzt und drückt verschiedene Oberflächen
- id: 1022
  source: '7ba97776'
  label: Folgt etwas Bewegtem mit Augen und Kopf
- id: 1023
  source: '958ef55b'
  label: Dreht sich dorthin, woher ein Geräusch kam
- id: 1024
  source: '68b0c8a1'
  label: Zeigt, was es von einem Geschmack oder Geruch hält
- id: 1025
  source: 'df9d33da'
  label: Merkt sichtlich, wenn es geneigt, gesenkt oder geschoben wird
- id: 1026
  source: '4bd10afa'
  label: Schaut oder greift dorthin, wo es berührt wird
- id: 1027
  source: '101ba473'
  label: Erkundet Dinge mit dem Mund
- id: 1031
  source: '66ff4ef4'
  label: Stupst, schmiert und planscht, um zu spüren, wie sich etwas anfühlt
- id: 1032
  source: '93255b73'
  label: Hält inne, um Licht, Schatten oder Bewegung zu beobachten
- id: 1033
  source: '18e80901'
  label: Hält inne, um einem Alltagsgeräusch zu lauschen
- id: 1034
  source: 'c63141f6'
  label: Beugt sich vor, wenn etwas gut riecht oder schmeckt
- id: 1035
  source: '82903927'
  label: Will bei Schaukel- oder Drehspielen mehr
- id: 1036
  source: '3d270c7a'
  label: Merkt, was unter den Füßen oder auf der Haut ist
- id: 1041
  source: '4fe30321'
  label: Merkt, ob etwas nass, trocken, klebrig, warm oder kühl ist
- id: 1042
  source: '9a3ba8f3'
  label: Entdeckt Kleines oder Fernes, bevor du darauf zeigst
- id: 1043
  source: '4d58d61a'
  label: Zeigt oder geht dorthin, wo es etwas hört
- id: 1044
  source: '6881131f'
  label: Zeigt deutlich, was es gern riecht und schmeckt und was nicht
- id: 1045
  source: '6c496958'
  label: Rollt, neigt oder dreht sich, einfach um es zu spüren
- id: 1046
  source: '6d7ead56'
  label: Spürt Gewicht und Druck, etwa schwere Lasten und festes Drücken
- id: 1051
  source: '317427a3'
  label: Findet zwei Dinge, die sich gleich oder verschieden anfühlen
- id: 1052
  source: '73413064'
  label: Entdeckt um sich herum eine Farbe, einen Glanz oder Schatten
- id: 1053
  source: '3a1f71b7'
  label: Erkennt vertraute Geräusche, ohne die Quelle zu sehen
- id: 1054
  source: 'f1ec517d'
  label: Schnuppert oder kostet gezielt, um etwas herauszufinden
- id: 1055
  source: '82deaf47'
  label: Wählt, wie es gewiegt, gerollt oder getragen werden will
- id: 1056
  source: '6a9591a4'
  label: Unterscheidet leichte und feste Berührungen
- id: 1057
  source: 'b29df138'
  label: Zeigt auf Nachfrage auf mindestens zwei Körperteile
- id: 1061
  source: '510a790c'
  label: Erkennt einen vertrauten Gegenstand nur durch Tasten
- id: 1062
  source: '6d25e91a'
  label: Erkennt Dinge am Ausschnitt, Umriss oder Spiegelbild
- id: 1063
  source: 'd8910d72'
  label: Sagt, was ein Geräusch gemacht hat oder woher es kam
- id: 1064
  source: '51138cc2'
  label: Benennt ein paar Lebensmittel nach Geruch oder Geschmack
- id: 1065
  source: 'fb7416e8'
  label: Spürt in Bewegung Tempo, Neigung und Richtung
- id: 1066
  source: '530819e8'
  label: Sagt, wo am Körper es etwas spürt
- id: 1067
  source: 'f563de5b'
  label: Benutzt Wörter wie rau, glatt, warm und schwer
- id: 1068
  source: '4d4e69e6'
  label: Weist darauf hin, wenn sich Farbe oder Licht ändern
- id: 1071
  source: 'ac5af739'
  label: Ertastet kleine Unterschiede mit den Fingerspitzen
- id: 1072
  source: 'd6d6f749'
  label: Schaut genau hin und beschreibt Farbton, Form oder Licht
- id: 1073
  source: 'f2cd9616'
  label: Unterscheidet ähnliche Geräusche oder findet Paare
- id: 1074
  source: '896db475'
  label: Vergleicht Geruch und Geschmack in eigenen Worten
- id: 1075
  source: '8a881650'
  label: Spürt ohne hinzusehen, wohin es sich bewegt hat
- id: 1076
  source: '0d1ba798'
  label: Beschreibt, wie sich Haut, Muskeln oder Herzschlag anfühlen
- id: 1077
  source: 'aa9dfd08'
  label: Ordnet drei Dinge nach Gewicht, Wärme oder Farbton
- id: 1081
  source: 'c766e913'
  label: Schätzt Dicke, Form oder Gewicht nur mit den Händen
- id: 1082
  source: 'd127b011'
  label: Merkt, wenn etwas anders aussieht, als es wirklich ist
- id: 1083
  source: '875b6496'
  label: Hört ein Geräusch aus mehreren heraus und beschreibt es
- id: 1084
  source: '14ee1e17'
  label: Riecht und schmeckt auch Feines oder Gemischtes heraus
- id: 1085
  source: 'bb938b12'
  label: Schätzt nach Gefühl, wie weit es sich bewegt oder gedreht hat
- id: 1086
  source: 'aa08027f'
  label: Weiß ohne hinzusehen, wo es berührt wird oder wo Arme und Beine sind
- id: 1087
  source: '1f6b0c79'
  label: Entdeckt Feinheiten, die man leicht übersieht
