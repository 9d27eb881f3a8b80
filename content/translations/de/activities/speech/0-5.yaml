- id: 30101
  source: 'fde1190b'
  title: Was du nicht sagst!
  why: Wenn jedes Glucksen eine Antwort bekommt, erlebt dein Baby zum ersten Mal, dass ihm jemand zuhört.
  steps:
    - 'Leg dein Baby auf dem Boden auf den Rücken, beug dich darüber und frag: „Na, was gibt’s Neues?“'
    - Warte auf irgendeinen Laut. Ein Grunzen oder Hicksen genügt.
    - Nimm ihn als unerhörten Klatsch auf. „Nein! Das hat die Katze gesagt?“
    - Frag, wie es weiterging, und warte still auf die Fortsetzung.
  tip: Mit Wegschauen sagt ein Baby, dass es eine Pause braucht. Warte mit der nächsten Frage, bis sein Blick zurückkommt.
  easier: Nimm ein Blinzeln oder Räkeln als Neuigkeit.
  harder: Antworte auf einen kurzen Laut kurz und auf einen langen lang.
- id: 30102
  source: 'fc42ce6c'
  title: Das langsamste Uuh
  why: Bei einem ganz langsamen Laut hat dein Baby Zeit zu sehen, woher Stimmen kommen.
  steps:
    - Halte dein Baby mit gestütztem Kopf im Arm, etwa eine Unterarmlänge von deinem Gesicht entfernt.
    - Nimm dir volle drei Sekunden, um die Lippen zu einem kleinen Kreis zu formen.
    - Lass ein leises „Uuuuh“ heraus und halte die Form dann stumm.
    - Schau auf seine Lippen. Zucken oder spitzen sie sich, lächle und mach noch eins.
  tip: Setz dich mit dem Gesicht zum Tageslicht. So ist dein Mund hell, und dein Baby muss nicht blinzeln.
  easier: Mach nur die Form, ohne Ton.
  harder: Lass das „Uuh“ in ein weites „Aah“ übergehen und schau, ob auch seine Augen weit werden.
- id: 30103
  source: '8a3f3af7'
  title: Der Ehrengast
  why: Der Blick deines Babys wählt das Thema. So passen die Wörter zu dem, was es sieht.
  steps:
    - Trag dein Baby langsam durchs Zimmer und stütz seinen Kopf.
    - Bleib stehen, wo sein Blick hängen bleibt, und sei es an einer kahlen Tür.
    - 'Mach die beiden förmlich bekannt. „Darf ich vorstellen: der Vorhang. Vorhang, das ist mein Baby.“'
    - Erzähl eine Sache über die neue Bekanntschaft und schweig dann höflich.
    - Geh weiter, wenn dein Gast das Interesse verliert.
  tip: Kleine Babys wählen meist Kanten und Schatten. Ihr dürft denselben Türrahmen ruhig dreimal kennenlernen.
  easier: Bleib sitzen und stell deine beiden Hände vor.
  harder: Geh zu einem Liebling zurück und sag seinen Namen, kurz bevor er in Sicht kommt.
- id: 30104
  source: 'dbd40f63'
  title: Achtung, es geht hoch
  why: Dieselben paar Worte vor jedem Hochnehmen sagen deinem Baby, was gleich passiert.
  steps:
    - Knie dich neben dein Baby, das am Boden liegt, und zeig ihm beide offenen Hände.
    - Sag „Achtung, es geht …“ und schieb die Hände unter Kopf und Po.
    - Halte inne und spür, ob es zappelt oder sich anspannt.
    - Heb es bei „hoch“ sanft zum Kuscheln zu dir.
    - Leg es mit einem sinkenden „ruuunter“ zurück und biete es noch einmal an.
  tip: Sag diese Worte auch sonst beim Hochnehmen. Eines Tages kommt das Zappeln vor deinen Händen.
  easier: Lass die Pause weg und sag die Worte einfach beim Heben.
  harder: Sag die Worte mit den Händen hinter dem Rücken.
- id: 30105
  source: '1372108f'
  title: Strampeln und schnalzen
  needs: Strampelt in Rückenlage
  why: Aus einem Strampeln, das Antwort bekommt, wird nach und nach eine Bitte.
  steps:
    - Lass beim Wickeln am Boden die Beine deines Babys nackt und knie dich zu seinen Füßen.
    - Schnalz bei jedem Tritt einmal mit der Zunge.
    - Sind die Beine still, schweig und schau hoffnungsvoll.
    - Schaut es dich beim Strampeln direkt an, sag „Du willst noch eins!“ und schnalz einen ganzen Pferdetrab.
  tip: Tempo zählt mehr als Lautstärke. Das Schnalzen muss kommen, solange sich das Bein noch bewegt.
  easier: Schnalz auch bei rudernden Armen.
  harder: Das linke Bein bekommt ein Schnalzen, das rechte ein Plopp.
- id: 30106
  source: 'dd311935'
  title: Gurren mit Schnörkel
  needs: Hat angefangen zu gurren
  why: Dein Baby hört seinen eigenen Laut zurückkommen, mit einer kleinen Überraschung am Ende.
  steps:
    - Setz dich mit angezogenen Knien auf den Boden und halte dein Baby längs auf den Oberschenkeln, den Kopf gestützt.
    - Sag nichts, bis ein Gurren kommt, und gib es dann so genau wie möglich zurück.
    - 'Gib auch das nächste zurück, aber zieh das Ende nach oben: „Aaah-uuu?“'
    - Bleib ein paar Runden bei diesem Schnörkel und schau, wie es ihn studiert.
  tip: Am meisten gurren Babys eine Weile nach dem Trinken, wenn sie zufrieden, aber noch nicht schläfrig sind.
  easier: Antworte ohne Schnörkel.
  harder: Erwartet es, dass der Schnörkel steigt, lass ihn stattdessen sinken.
- id: 30107
  source: '452eb9fa'
  title: Der Räkelbericht am Morgen
  why: Wörter, die genau so lange dauern wie eine Bewegung, fallen einem kleinen Baby leicht auf.
  steps:
    - Leg dein Baby nach dem Aufwachen zum Anziehen auf den Boden und schau erst einmal nur zu.
    - Gehen die Arme hoch, sag „streeeecken“, bis sie wieder sinken.
    - Zum Gähnen gibt es ein langes „gäääähn“, zum Niesen ein knappes „hatschi“.
    - Knarzt oder grunzt es, bedank dich für den Beitrag.
    - Fass den Morgen zusammen. „Zweimal gestreckt, einmal gegähnt. Ein guter Anfang.“
  tip: Das größte Räkeln kommt meist, wenn du den Schlafanzug öffnest. Halte die Stimme bereit.
  easier: Berichte nur vom Strecken.
  harder: Streck dich danach selbst, mit genau demselben Wort.
- id: 30108
  source: 'c584c5d9'
  title: In die Finger gesprochen
  needs: Öffnet die Hände
  why: Sprache pustet und brummt, und eine kleine Hand kann das auffangen.
  steps:
    - Spiel das nur, wenn du gesund bist und keinen Lippenherpes hast. Halte dein Baby mit gestütztem Kopf im Arm und beug dich vor, bis seine Finger deine Lippen berühren.
    - Sag leise „pa, pa, pa“, sodass jeder Hauch in seiner Hand landet.
    - Wechsle zu einem langsamen, brummenden „mmma“.
    - Lass die Lippen ruhen. Bewegen sich die Finger, sprich wieder hinein.
  tip: Eine Faust öffnet sich oft, wenn du über den Handrücken streichst.
  easier: Sprich gegen den Rücken der geschlossenen Faust.
  harder: Bleib knapp außer Reichweite, sodass es sich nach dem nächsten Laut streckt.
- id: 30110
  source: 'e61cf65e'
  title: Die Kuh kommt zu Besuch
  why: Der lange, offene Ruf einer Kuh ähnelt den Lauten, die dein Baby gerade entdeckt.
  steps:
    - Leg dich am Boden seitlich neben dein Baby und flüstere, dass eine Kuh da ist.
    - Schließ die Lippen und öffne sie zu einem langen, sanften „Mmmuuuh“.
    - Lass eine Pause, so lang wie das Muh, falls es ihr etwas sagen möchte.
    - Nach dreimal Muh redet eine winzige Ente mit einem „Quak“ dazwischen.
    - Lass den Besuch wiederkommen, der besser ankam.
  tip: Bei einer tiefen Stimme kann die Unterlippe zittern. Schick dann lieber ein Kälbchen.
  easier: Die Kuh kommt allein.
  harder: Bleib beim „Mmm“, bis dein Baby einen Laut macht.
- id: 30111
  source: '99e671e8'
  title: Seufzer in der Dämmerung
  why: Selbst das Schnaufen eines müden Babys kann die Hälfte eines Gesprächs sein.
  steps:
    - Stell dich in ein dämmriges Zimmer, dein Baby aufrecht an der Brust, den Kopf gestützt und das Gesicht frei.
    - Lausch auf ein Seufzen, Fiepen oder Murmeln.
    - Stimm leise brummend zu. „Mmm. Ich weiß.“
    - Mach jede Antwort leiser als die vorige, bis sie nur noch ein Atemzug ist.
    - Ist alles gesagt, leg es auf dem Rücken in sein leeres Bettchen.
  tip: Senk am Ende die Stimme. Geht sie nach oben, klingt das wie eine Einladung zum Wachbleiben.
  easier: Antworte mit einem langsamen Streichen über den Rücken.
  harder: Seufze zuerst und lausch auf eine Antwort.
