- id: 9011
  source: '80a4d11c'
  label: Dreht den Kopf nach deiner Stimme
- id: 9012
  source: 'a1026c6e'
  label: Wird still und lauscht, wenn du singst
- id: 9013
  source: '952a7cca'
  label: Strampelt oder rudert bei einer munteren Melodie
- id: 9014
  source: '9872989c'
  label: Kommt bei einem langsamen, gleichmäßigen Takt zur Ruhe
- id: 9015
  source: 'b997e050'
  label: Merkt, wenn deine Stimme hoch oder tief wird
- id: 9016
  source: '972aa87e'
  label: Schaut dich bei einem Lied, einem Reim oder einer Geschichte an
- id: 9021
  source: 'f14909a8'
  label: Quietscht in hohen Tönen
- id: 9022
  source: 'ae082b5e'
  label: Schlägt zwei Dinge aneinander
- id: 9023
  source: 'c5c139c2'
  label: Wippt, schaukelt oder zappelt zur Musik
- id: 9024
  source: '3089c713'
  label: Erwartet schon das Ende eines vertrauten Reims
- id: 9025
  source: 'fb89eecf'
  label: Klopft oder schüttelt etwas, damit es klingt
- id: 9026
  source: '6d3010e4'
  label: Greift nach einem Buch und patscht auf die Seiten
- id: 9027
  source: '6fa9e6bb'
  label: Stimmt mit Lauten ein, wenn du singst
- id: 9031
  source: '5d3db95c'
  label: Macht eine Bewegung aus einem Lied nach
- id: 9032
  source: '9198c2d0'
  label: Trommelt, rasselt oder ratscht mit dir zusammen
- id: 9033
  source: 'b9b0ebad'
  label: Wippt, wiegt sich oder stampft, wenn Musik beginnt
- id: 9034
  source: '23a8f291'
  label: Bringt dir ein Buch oder hilft, es aufzuschlagen
- id: 9035
  source: 'bc158ae9'
  label: Singt oder trällert in Brabbelsprache
- id: 9036
  source: '99978497'
  label: Erkennt ein Lieblingslied an den ersten Tönen
- id: 9041
  source: '19daf3e2'
  label: Schaut mit dir ein paar Seiten in einem Buch an
- id: 9042
  source: '57dee084'
  label: Ergänzt ein Wort oder einen Laut in einem vertrauten Lied
- id: 9043
  source: 'd90be90b'
  label: Tanzt mit eigenen Bewegungen
- id: 9044
  source: '542c1f06'
  label: Wünscht sich ein Lieblingslied oder Lieblingsbuch
- id: 9045
  source: '2531d0e5'
  label: Macht einen Takt mit Händen oder Füßen mit
- id: 9046
  source: 'da7bb071'
  label: Macht es nach, wenn du die Stimme verstellst
- id: 9051
  source: 'cbd96340'
  label: Singt Teile von vertrauten Liedern
- id: 9052
  source: '98ddddc1'
  label: Startet, stoppt oder ändert Bewegungen mit der Musik
- id: 9053
  source: '90226dc8'
  label: Probiert laut und leise, schnell und langsam, hoch und tief
- id: 9054
  source: '4db2afc3'
  label: Klopft oder geht ein paar Schläge lang im Takt
- id: 9055
  source: '4bfb81ac'
  label: Wiederholt Wörter, nur weil sie lustig klingen
- id: 9056
  source: '3b08878b'
  label: Spricht bei einem vertrauten Buch mit
- id: 9057
  source: '6988590d'
  label: Merkt, dass Schilder und Schrift etwas bedeuten
- id: 9061
  source: '3dfa9dd1'
  label: Singt ein kurzes Lied fast ganz
- id: 9062
  source: '813a0136'
  label: Macht einen kurzen Rhythmus nach oder mit
- id: 9063
  source: 'a6d709da'
  label: Marschiert, schwebt oder schleicht passend zur Musik
- id: 9064
  source: '4097eafa'
  label: Ändert absichtlich Lautstärke, Tempo oder Tonhöhe
- id: 9065
  source: '6cd44998'
  label: Spielt mit den Lauten in Wörtern
- id: 9066
  source: '7a521db4'
  label: Tut so, als würde es lesen oder schreiben
- id: 9067
  source: '7b0bcfd7'
  label: Erkennt seinen geschriebenen Namen oder den Anfangsbuchstaben
- id: 9071
  source: '406f3a6c'
  label: Sagt einige Wörter aus einem Lied, einer Geschichte oder einem Reim auf
- id: 9072
  source: 'e8f543e1'
  label: Hält einen einfachen Rhythmus durch
- id: 9073
  source: '289aa248'
  label: Erfindet Bewegungen, die zu einer Melodie passen
- id: 9074
  source: '56528106'
  label: Hört und macht Unterschiede in Tonhöhe, Tempo und Lautstärke
- id: 9075
  source: 'f83c53e6'
  label: Merkt, wenn Wörter gleich anfangen oder enden
- id: 9076
  source: 'd08f1bc5'
  label: Zerlegt Wörter und setzt sie wieder zusammen
- id: 9077
  source: 'dd7b1df7'
  label: Findet oder formt ein paar vertraute Buchstaben
- id: 9078
  source: '610137c3'
  label: Erfindet kleine Melodien oder neue Liedtexte
- id: 9081
  source: '94c9485a'
  label: Singt, tanzt oder spielt dir etwas vor
- id: 9082
  source: 'c2ebbd56'
  label: Bildet oder erkennt einfache Reime wie Haus und Maus
- id: 9083
  source: '9c50984b'
  label: Schreibt einige Buchstaben des eigenen Namens
- id: 9084
  source: '6d17af8d'
  label: Benennt einige Buchstaben, wenn du darauf zeigst
- id: 9085
  source: '0df52d55'
  label: Bleibt ein ganzes Lied oder einen Vers lang im Takt
- id: 9086
  source: 'dfa17134'
  label: Hört die Silben und einzelnen Laute in einem Wort
- id: 9087
  source: 'd3d93c6f'
  label: Erfindet einen Vers, eine Melodie oder einen Rhythmus
- id: 9088
  source: '7e7d14de'
  label: Verfolgt, wie eine Melodie steigt, fällt und sich ändert
