- id: 6011
  source: '67efe348'
  label: Betrachtet dein Gesicht
- id: 6012
  source: '4c0065b6'
  label: Lächelt zurück, wenn du lächelst oder sprichst
- id: 6013
  source: 'ef4e620a'
  label: Lächelt von sich aus, damit du aufmerksam wirst
- id: 6014
  source: '7c3ecaf7'
  label: Gewinnt oder hält deine Aufmerksamkeit mit Blicken, Zappeln oder Lauten
- id: 6015
  source: '4cbc35e8'
  label: Schaut genau hin, wenn du es nachahmst
- id: 6016
  source: '78a53377'
  label: Interessiert sich für Menschen und ihr Tun
- id: 6021
  source: 'c959d2cb'
  label: Erkennt Menschen, die es oft sieht
- id: 6022
  source: '2c09cfaa'
  label: Freut sich über sein Spiegelbild
- id: 6023
  source: '07b52f40'
  label: Schaut her, wenn du seinen Namen sagst
- id: 6024
  source: 'f26d0cea'
  label: Lächelt oder lacht beim Kuckuck-Spiel
- id: 6025
  source: '9d2a1093'
  label: Hält ein Hin-und-her-Spiel in Gang
- id: 6026
  source: '0e10b233'
  label: Macht etwas Einfaches nach oder merkt, wenn es nachgeahmt wird
- id: 6027
  source: '55b1f4b6'
  label: Schaut dorthin, wohin du schaust oder zeigst
- id: 6031
  source: 'c1bcc2a2'
  label: Macht bei Spielen wie „Backe, backe Kuchen“ mit
- id: 6032
  source: '734abf7b'
  label: Macht beim Spielen ein anderes Kind nach
- id: 6033
  source: 'fe89733b'
  label: Hält dir etwas hin, das ihm gefällt
- id: 6034
  source: '50ffefaa'
  label: Gibt etwas her und nimmt es zurück
- id: 6035
  source: '9a23a33c'
  label: Hilft dir, wenn du etwas brauchst
- id: 6036
  source: '3a868de1'
  label: Interessiert sich für Familie und Nachbarschaft
- id: 6041
  source: '5bbde02e'
  label: Zeigt auf etwas Spannendes, damit du es siehst
- id: 6042
  source: '69d91b72'
  label: Ahmt nach, was du im Haushalt tust
- id: 6043
  source: '2d4a607b'
  label: Ist kurz dran und lässt dann dich an die Reihe
- id: 6044
  source: '2b6550e8'
  label: Begrüßt Menschen, die es kennt
- id: 6045
  source: '40e81163'
  label: Holt oder trägt etwas für jemanden
- id: 6046
  source: '70b665c8'
  label: Passt im Spiel seine Bewegungen deinen an
- id: 6051
  source: '41aabe66'
  label: Spielt neben anderen Kindern und ab und zu mit ihnen
- id: 6052
  source: 'cbfb1eec'
  label: Wechselt sich mit deiner Hilfe kurz ab
- id: 6053
  source: '0ead99fc'
  label: Übernimmt seinen Teil einer Aufgabe für zwei
- id: 6054
  source: '56a344d5'
  label: Bietet etwas an oder tut jemandem etwas Liebes
- id: 6055
  source: 'db873dfb'
  label: Macht im Spiel mal nach und mal vor
- id: 6056
  source: '74da3d5c'
  label: Benennt oder begrüßt Menschen aus seinem Leben
- id: 6057
  source: '80e9475f'
  label: Fragt, ob es auch mal darf, oder bietet einen Tausch an
- id: 6058
  source: '9a7c7a00'
  label: Verfolgt, was jemand anderes anschaut oder tut
- id: 6061
  source: '7f46094b'
  label: Bemerkt spielende Kinder und macht mit
- id: 6062
  source: 'e2b4c36f'
  label: Wechselt sich in einem einfachen Spiel ab
- id: 6063
  source: 'c1336a38'
  label: Arbeitet zu zweit auf ein Ziel hin
- id: 6064
  source: 'd42e9932'
  label: Bietet Hilfe an oder tut etwas Nettes
- id: 6065
  source: '26f8cb48'
  label: Beobachtet sein Gegenüber und macht es genauso
- id: 6066
  source: '81e5ec56'
  label: Erzählt von Familie, Freunden und Nachbarschaft
- id: 6067
  source: '00a483fd'
  label: Verteilt etwas oder hält eine einfache Regel ein
- id: 6071
  source: '42fb33ac'
  label: Fragt nach Kindern zum Spielen, wenn keine da sind
- id: 6072
  source: 'f2b63642'
  label: Tröstet, wenn jemand traurig ist oder sich wehgetan hat
- id: 6073
  source: '0343cff8'
  label: Hilft gern
- id: 6074
  source: '843f739f'
  label: Verhält sich je nach Ort anders, etwa in der Bücherei und auf dem Spielplatz
- id: 6075
  source: 'ba3fbee2'
  label: Wechselt zwischen Führen und Folgen
- id: 6076
  source: '4115ef66'
  label: Löst eine knifflige Aufgabe im Team
- id: 6077
  source: '10bb23c4'
  label: Hält sich an eine Regel und merkt, was gerecht ist
- id: 6078
  source: 'f3ae3a11'
  label: Ist neugierig, wie andere leben und was sie mögen
- id: 6081
  source: '2ec26bd1'
  label: Hält im Spiel mit anderen Kindern Regeln ein oder wechselt sich ab
- id: 6082
  source: '03a9759e'
  label: Spricht vor dem Spiel die Regeln ab
- id: 6083
  source: '155dd56e'
  label: Macht zu zweit einen Plan und setzt ihn um
- id: 6084
  source: '8c9dea84'
  label: Sucht eine Lösung, die für alle gerecht ist
- id: 6085
  source: '05dfead5'
  label: Überlegt, was jemand anderes mag oder braucht
- id: 6086
  source: 'c8102f02'
  label: Weiß, wer in Familie und Nachbarschaft wie zusammengehört
- id: 6087
  source: 'b81b9bbb'
  label: Bemerkt die Signale seines Gegenübers und stellt sich darauf ein
