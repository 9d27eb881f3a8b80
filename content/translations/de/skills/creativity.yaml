- id: 7011
  source: '16981225'
  label: Beobachtet eine Hand oder ein Spielzeug, das du lebendig werden lässt
- id: 7012
  source: '1eae3a5a'
  label: Schaut manche Dinge länger an als andere
- id: 7013
  source: '930b7ced'
  label: Schaut zu, wie du eine Spur oder Form entstehen lässt
- id: 7014
  source: 'f67a0496'
  label: Verändert etwas durch Strampeln, Fuchteln oder Knautschen
- id: 7015
  source: '4deb3b4f'
  label: Wird still oder lächelt, wenn jemand erzählt
- id: 7016
  source: '1e9df059'
  label: Macht bei deinem Spiel mit Zappeln oder Lauten mit
- id: 7021
  source: 'bd302200'
  label: Probiert mit einem Ding Verschiedenes aus
- id: 7022
  source: 'e1dc06da'
  label: Wirft um oder zerlegt, was du gebaut hast
- id: 7023
  source: '0f6632b9'
  label: Patscht oder schmiert und betrachtet dann die Spur
- id: 7024
  source: '21da025e'
  label: Greift nach einer Handpuppe oder einer spielenden Hand
- id: 7025
  source: '770568bb'
  label: Sucht sich aus, was es als Nächstes erkundet
- id: 7026
  source: '23afd7f5'
  label: Wiederholt etwas, damit du weiter Theater spielst
- id: 7031
  source: '3c8133a1'
  label: Hinterlässt eine Spur und hält inne, um sie anzuschauen
- id: 7032
  source: '9b596de7'
  label: Spielt Vertrautes nach, etwa Trinken oder Rühren
- id: 7033
  source: '593af3e2'
  label: Stellt Dinge auf oder häuft sie an
- id: 7034
  source: '2722b32b'
  label: Lässt ein Spielzeug mitfahren, spazieren oder tanzen
- id: 7035
  source: 'a2910299'
  label: Benutzt einen Alltagsgegenstand auf überraschende Weise
- id: 7036
  source: '73833e9f'
  label: Drückt oder biegt etwas in eine neue Form
- id: 7037
  source: '0617a049'
  label: Spielt mit, wenn du so tust, als ob
- id: 7041
  source: '7a399f03'
  label: Kritzelt
- id: 7042
  source: '62a4b4ba'
  label: Spielt auf einfache Weise mit Spielzeug, schiebt etwa ein Auto
- id: 7043
  source: '2fb5f832'
  label: Spielt ein Stückchen Erwachsenenalltag nach
- id: 7044
  source: '1626aba7'
  label: Tupft und streicht mit Pinsel oder Schwamm
- id: 7045
  source: '577a7cd2'
  label: Reiht, stapelt oder ordnet Dinge, sodass etwas entsteht
- id: 7046
  source: 'd3c79711'
  label: Steuert zum Fantasiespiel ein Geräusch oder eine Bewegung bei
- id: 7047
  source: 'a927d483'
  label: Probiert Vertrautes auf neue Weise aus
- id: 7051
  source: 'ea0879f6'
  label: Tut so, als wäre ein Ding etwas anderes, macht etwa einen Bauklotz zum Essen
- id: 7052
  source: '2bbc23b7'
  label: Sagt dir, was ein Strich oder eine Form sein soll
- id: 7053
  source: '90c0f578'
  label: Rollt, klopft oder legt Material so, dass etwas entsteht
- id: 7054
  source: 'a3b82ec1'
  label: Baut einen einfachen Platz für ein Spielzeug
- id: 7055
  source: '46f5ccb0'
  label: Spielt zwei oder drei Handlungen hintereinander nach
- id: 7056
  source: '37000823'
  label: Bringt eine Idee in eine erfundene Geschichte ein
- id: 7057
  source: 'bf1ecedc'
  label: Probiert verschiedene Arten aus, Spuren zu machen
- id: 7061
  source: '3157c3b7'
  label: Malt einen Kreis, nachdem du es vorgemacht hast
- id: 7062
  source: 'ab23e312'
  label: Malt ein Bild und erzählt dir davon
- id: 7063
  source: '5151def3'
  label: Baut Mauern, Brücken oder Räume, in die etwas hineinpasst
- id: 7064
  source: 'a2e1cbf1'
  label: Formt oder verbindet Teile zu einem Modell oder einer Collage
- id: 7065
  source: '2a440814'
  label: Bleibt ein paar Minuten in einem Rollenspiel
- id: 7066
  source: '59861cf0'
  label: Denkt sich aus, wie es weitergeht
- id: 7067
  source: '1336fd2f'
  label: Sieht, was ein Alltagsding noch sein könnte
- id: 7071
  source: 'a28585b0'
  label: Spielt, jemand oder etwas anderes zu sein
- id: 7072
  source: '4f08981b'
  label: Malt Menschen mit mindestens drei Körperteilen
- id: 7073
  source: '842525f1'
  label: Erfindet eine Figur und erzählt dir von ihr
- id: 7074
  source: 'c3a4b693'
  label: Bastelt Zubehör oder ein Modell zum Spielen
- id: 7075
  source: '5dfc5556'
  label: Überlegt sich vorher, was es malen will
- id: 7076
  source: '2a0a6708'
  label: Baut etwas für einen bestimmten Zweck
- id: 7077
  source: '5da9a8cf'
  label: Hat mehrere Ideen für ein Problem
- id: 7078
  source: '2194d577'
  label: Erfindet eine Geschichte, um etwas zu erklären
- id: 7081
  source: '9b898a7a'
  label: Macht einen Entwurf, probiert ihn aus und ändert ihn
- id: 7082
  source: '85a73c05'
  label: Malt eine Szene mit mehreren Dingen
- id: 7083
  source: 'c629e13a'
  label: Denkt sich eine kurze Vorstellung aus und führt sie auf
- id: 7084
  source: '1381a00f'
  label: Erfindet eine Geschichte mit einem Problem und einem Schluss
- id: 7085
  source: '648a68ca'
  label: Baut ein Modell, das steht oder sich bewegt
- id: 7086
  source: 'edee58be'
  label: Verbindet bekannte Ideen zu einer neuen
- id: 7087
  source: '0b005c96'
  label: Erfindet einen Ort oder eine Rolle und hält sich an deren Regeln
