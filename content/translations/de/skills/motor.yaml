- id: 2011
  source: '5a28206e'
  label: Hält in Bauchlage den Kopf hoch
- id: 2012
  source: '7f2fb032'
  label: Rudert mit beiden Armen und strampelt mit beiden Beinen
- id: 2013
  source: '0856f093'
  label: Öffnet kurz die Fäuste
- id: 2014
  source: 'dc320206'
  label: Hält auf deinem Arm den Kopf ohne Stütze ruhig
- id: 2015
  source: '34f01a89'
  label: Hält ein Spielzeug fest, das du ihm in die Hand gibst
- id: 2016
  source: '2b1110e4'
  label: Schlägt mit dem Arm nach Spielzeug
- id: 2017
  source: 'ca4eb5df'
  label: Bringt die Hände zum Mund
- id: 2018
  source: 'f4f68df0'
  label: Stützt sich in Bauchlage auf Ellbogen oder Unterarme
- id: 2021
  source: 'b733af47'
  label: Dreht sich vom Bauch auf den Rücken
- id: 2022
  source: '109e796a'
  label: Stemmt sich in Bauchlage mit gestreckten Armen hoch
- id: 2023
  source: '8e9f86bb'
  label: Sitzt und stützt sich dabei auf die Hände
- id: 2024
  source: '5b6f0fa0'
  label: Setzt sich ohne Hilfe auf
- id: 2025
  source: 'd8c609f1'
  label: Gibt Dinge von einer Hand in die andere
- id: 2026
  source: 'a33b0170'
  label: Sitzt frei, ohne Stütze
- id: 2027
  source: '5d089136'
  label: Kommt krabbelnd, rutschend oder rollend voran
- id: 2028
  source: '2a9b81e6'
  label: Greift, stupst und lässt Dinge gezielt los
- id: 2029
  source: 'd05a7195'
  label: Stößt sich mit den Füßen ab oder belastet die Beine
- id: 2031
  source: 'edb18616'
  label: Geht ein paar Schritte ohne Hilfe
- id: 2032
  source: '49c6bccd'
  label: Zieht sich in den Stand
- id: 2033
  source: 'c4351221'
  label: Geht an Möbeln entlang
- id: 2034
  source: '0ab5a292'
  label: Hebt Dinge mit Daumen und Zeigefinger auf
- id: 2035
  source: '6b10cd69'
  label: Bückt sich, hockt sich hin oder streckt sich und steht dann wieder sicher
- id: 2036
  source: 'c95d488c'
  label: Schiebt, zieht oder trägt Dinge durchs Zimmer
- id: 2037
  source: '7f4a7f35'
  label: Lässt einen Ball gezielt fallen, schlägt oder wirft ihn
- id: 2038
  source: '62af0b28'
  label: Steckt Dinge zusammen und zieht sie auseinander
- id: 2039
  source: '90db0878'
  label: Klettert über, unter und durch niedrige Hindernisse
- id: 2041
  source: 'c79f5332'
  label: Geht, ohne sich an einer Hand oder an Möbeln festzuhalten
- id: 2042
  source: 'f992eac6'
  label: Kommt allein auf ein Sofa oder einen Stuhl und wieder herunter
- id: 2043
  source: '3f4fb77f'
  label: Eilt los, stoppt und wechselt die Richtung
- id: 2044
  source: 'd638b0e8'
  label: Spielt einen Ball mit Hand oder Fuß nach vorn
- id: 2045
  source: '99b08486'
  label: Hockt, beugt sich oder hebt einen Fuß, ohne umzufallen
- id: 2046
  source: '2f5339f2'
  label: Löst, zupft und platziert Dinge mit den Fingerspitzen
- id: 2047
  source: 'c98455b3'
  label: Reißt, knautscht oder zieht mit beiden Händen
- id: 2048
  source: 'c24cc86a'
  label: Schöpft, klopft oder schiebt mit einem einfachen Werkzeug
- id: 2051
  source: 'ac0f837d'
  label: Hält etwas mit einer Hand fest, während die andere arbeitet
- id: 2052
  source: '247f4820'
  label: Kickt einen Ball
- id: 2053
  source: 'f5b9e2d8'
  label: Rennt
- id: 2054
  source: '14ab2dec'
  label: Geht aufrecht ein paar Stufen hoch, mit oder ohne Hilfe
- id: 2055
  source: 'a4eb98b2'
  label: Dreht etwas mit der Hand, etwa einen Deckel oder Knauf
- id: 2056
  source: 'd50b7798'
  label: Springt mit beiden Füßen vom Boden ab
- id: 2057
  source: '63fe5ffa'
  label: Blättert beim Vorlesen einzelne Seiten um
- id: 2058
  source: '678a2425'
  label: Hält auf Zehenspitzen oder in neuer Haltung das Gleichgewicht
- id: 2059
  source: '708dcb67'
  label: Wirft, rollt oder stoppt einen Ball halbwegs gezielt
- id: 2061
  source: '5ad830e4'
  label: Fädelt Dinge auf, etwa große Röhrennudeln
- id: 2062
  source: '9f793f7d'
  label: Balanciert kurz auf einem Bein oder einem schmalen Weg
- id: 2063
  source: '45f5280d'
  label: Springt vorwärts oder über etwas und landet auf beiden Füßen
- id: 2064
  source: 'dfd5d67d'
  label: Weicht beim Rennen aus, stoppt und startet wieder
- id: 2065
  source: '1adab128'
  label: Wirft, kickt oder schlägt einen Ball auf ein Ziel zu
- id: 2066
  source: '5d8be040'
  label: Fängt einen sanften Wurf mit Armen oder Händen
- id: 2067
  source: '7b1c3fcf'
  label: Benutzt Zange, Klammern, Wachsmalstift oder Kinderschere
- id: 2068
  source: '6d07a22e'
  label: Rollt, wickelt oder drückt etwas mit beiden Händen
- id: 2069
  source: '8b3eeaba'
  label: Krabbelt, rollt und robbt auf verschiedene Arten
- id: 2071
  source: '89f01b66'
  label: Fängt einen großen Ball meistens
- id: 2072
  source: '34541bf3'
  label: Hält einen Stift mit Daumen und Fingern statt in der Faust
- id: 2073
  source: '7532a45d'
  label: Hält in kniffliger Haltung ein paar Sekunden die Balance
- id: 2074
  source: 'cf6350d8'
  label: Springt seitwärts, rückwärts oder mit Drehung und versucht es auf einem Bein
- id: 2075
  source: '6ddc9f2a'
  label: Weicht aus, geht seitwärts und probiert ausgefallene Gangarten aus
- id: 2076
  source: 'b5ebc5c3'
  label: Dosiert die Kraft beim Werfen, Kicken oder Schnipsen
- id: 2077
  source: 'fe0e856c'
  label: Schneidet oder reißt an einer Linie entlang
- id: 2078
  source: '0986599a'
  label: Bewegt für feine Arbeiten die Finger einzeln
- id: 2079
  source: '05f9c8df'
  label: Trägt oder lenkt etwas Wackliges mit ruhiger Hand
- id: 2081
  source: '813f1784'
  label: Hüpft auf einem Bein
- id: 2082
  source: 'fbe41fbe'
  label: Kann den Hopserlauf oder verbindet Schritte und Sprünge
- id: 2083
  source: '50dbc13e'
  label: Hält bei langsamen Bewegungen die Balance, etwa Ferse an Spitze
- id: 2084
  source: '22159d0c'
  label: Prellt oder wirft einen Ball und fängt ihn wieder
- id: 2085
  source: 'eb4b79e5'
  label: Zielt und führt einen Ball mit Hand, Fuß oder Schläger
- id: 2086
  source: '3a8b7d81'
  label: Faltet oder schneidet Papier sorgfältig
- id: 2087
  source: '41c0428c'
  label: Knotet, webt oder dreht Dinge zusammen
- id: 2088
  source: 'd9809675'
  label: Führt einen Stift oder ein kleines Ding nur mit den Fingern
- id: 2089
  source: '590a671a'
  label: Wechselt blitzschnell Tempo, Höhe oder Richtung
