- id: 20801
  source: '44e209f7'
  title: Himmel und Hölle
  why: Das alte Hüpfspiel wechselt zwischen einem Bein und zweien, mit einem Balanceakt mittendrin.
  steps:
    - 'Mal abseits vom Verkehr mit Kreide eine Reihe Kästchen: einzeln, einzeln, doppelt, einzeln, doppelt.'
    - Dein Kind wirft ein Sockenknäuel ins erste Kästchen.
    - Es hüpft auf einem Bein darüber und weiter bis zum Ende. In den Doppelkästchen landet es auf beiden Füßen.
    - Auf dem Rückweg hält es an, bückt sich und hebt die Socke auf.
    - In jeder Runde wird auf das nächste Kästchen gezielt.
  tip: Mal die Kästchen etwa doppelt so lang wie seinen Schuh. In Erwachsenengröße sind sie zu weit zum Hüpfen.
  easier: Lasst die Socke weg, bis das Hüpfen flüssig geht.
  harder: Zurück geht es auf dem anderen Bein.
- id: 20802
  source: '9868e3d4'
  title: Flughafen für Papierflieger
  why: Sorgfältiges Falten lohnt sich sofort, denn der Flieger fliegt gerader.
  steps:
    - Nehmt je ein Blatt, faltet es längs in der Mitte und klappt es wieder auf.
    - Faltet die beiden oberen Ecken zum Knick und klappt das Blatt zu, die Ecken innen.
    - Faltet jede Seite als Flügel herunter und knickt die Spitze ein, damit sie stumpf ist.
    - Legt ein Handtuch als Landebahn aus und startet nebeneinander.
    - Lotse jeden Flug vom Tower aus zur Landung.
  tip: Setz dich zum Falten daneben, gegenüber ist alles seitenverkehrt. Den schärfsten Knick macht der Daumennagel.
  easier: Leg jede Falte zurecht und lass dein Kind sie festdrücken.
  harder: Biegt einen Flügel hinten hoch und landet aus der Kurve.
- id: 20803
  source: '4eab603f'
  title: Schritt, Hopp, Hopserlauf
  why: Der Hopserlauf ist nur ein Schritt und ein Hüpfer, so schnell, dass es von selbst läuft.
  steps:
    - Stellt euch auf einer langen, freien Strecke als zwei rostige Maschinen nebeneinander.
    - Macht quietschend einen Schritt und einen Hüpfer auf einem Fuß, dann auf dem anderen.
    - Haltet an, ölt euch gegenseitig die Knie und werdet etwas schneller.
    - Ölt weiter, bis aus dem Scheppern ein Hopserlauf wird.
    - Versucht auf dem Rückweg, mit fliegenden Armen hoch hinauszukommen.
  tip: Viele Kinder hopsen eine Zeit lang nur auf einer Seite. Gib dem anderen Knie extra Öl.
  easier: Halte jedem Knie eine Hand hin, an die es beim Hochkommen stupst.
  harder: Hopst eine Acht.
- id: 20804
  source: '28ea6aa3'
  title: Tipp, Topp
  why: Mit einem Fuß genau vor dem anderen zu warten ist schon ein Balanceakt.
  steps:
    - Stellt euch abseits vom Verkehr etwa fünf große Schritte entfernt gegenüber.
    - Dein Kind sagt „Tipp“ und setzt eine Ferse an die andere Fußspitze.
    - Du sagst „Topp“ und machst es genauso.
    - Kommt euch abwechselnd näher und steht dazwischen still.
    - Wessen Fuß nicht mehr in die Lücke passt, tippt auf die Fußspitze gegenüber und gewinnt.
  tip: So lässt sich auch gut auslosen, wer bei etwas anderem anfängt.
  easier: Folgt einer Linie neben einer Wand.
  harder: Verschränkt die Arme. Ihr dürft den Fuß je einmal quer setzen, als halben Schritt.
- id: 20805
  source: '078be01e'
  title: Erst klatschen, dann fangen
  why: Für ein Klatschen zwischendurch muss der Ball gerade hochfliegen und der Blick bei ihm bleiben.
  steps:
    - Dein Kind wirft einen weichen Ball ein paarmal knapp über Kopfhöhe und fängt ihn.
    - Frag, ob da wohl ein Klatschen dazwischenpasst.
    - Vor jedem Wurf sagt es an, wie oft es klatschen wird.
    - Dann bist du dran, kündigst viel zu viel an und scheiterst.
    - Merkt euch einen Familienrekord für das nächste Mal.
  tip: Fliegt der Ball nach vorn, wurde er zu früh losgelassen. Die Hände enden auf Höhe der Augenbrauen.
  easier: Er darf vor dem Fangen einmal aufspringen.
  harder: Einmal wird hinter dem Rücken geklatscht.
- id: 20806
  source: 'cfbec632'
  title: Ballprobe an der Wand
  why: Auf jeder Stufe fliegt der Ball anders, also müssen die Hände immer woanders sein.
  steps:
    - Sucht eine kahle Wand mit hartem Boden davor, weit weg vom Verkehr.
    - Dein Kind wirft an die Wand, lässt den Ball aufspringen und fängt ihn, fünfmal.
    - Dann viermal ohne Aufspringen und dreimal so, dass er zuerst den Boden trifft.
    - Danach zweimal mit einem Griff an die Knie vor dem Fangen.
    - Zuletzt kommt ein selbst erfundenes Kunststück, das du auch versuchen musst.
  tip: Fällt der Ball, geht es an derselben Stelle weiter. Wer über Kopfhöhe zielt, hat mehr Zeit.
  easier: Der Ball darf auf jeder Stufe aufspringen.
  harder: Das Ganze noch einmal, einen Schritt weiter hinten.
- id: 20807
  source: '6135aea9'
  title: Halt den Ball wach
  why: Prellen heißt, den steigenden Ball abzuholen und wieder hinunterzudrücken.
  steps:
    - Lass auf einem Spielplatz einen gut springenden Ball fallen. Schaut zu, wie seine Hüpfer immer kleiner werden. „Eingeschlafen.“
    - Dein Kind lässt ihn wieder fallen und prellt ihn mit einer Hand weiter.
    - Gähne zur Warnung, sobald er nur noch niedrig springt.
    - Zählt, wie oft er springt, bevor er einschläft.
    - Schafft es zehn, geht es langsam mit ihm spazieren.
  tip: Mit gespreizten Fingern klappt es, mit flachem Patschen nicht. Hört man die Hand, patscht sie.
  easier: Es prellt und fängt mit beiden Händen, in gleichmäßigem Takt.
  harder: Es lässt ihn ganz schläfrig werden und prellt ihn dann wieder auf Hüfthöhe.
- id: 20808
  source: 'c3d07710'
  title: Tellertennis
  why: Der Ball fliegt dorthin, wohin der Schläger zeigt, und dein Kind lernt, ihn auszurichten.
  steps:
    - Leg ein gerolltes Handtuch als Netz auf den Boden und knüll einen lockeren Papierball.
    - Nehmt je einen Teller und stellt euch auf beiden Seiten einen Schritt dahinter.
    - Zum Aufschlag wird der Ball vom Teller geworfen.
    - Spielt ihn euch von unten zu und zählt die Schläge als Team.
    - Stöhnt wie die Profis und gebt euch am Ende übers Netz die Hand.
  tip: Spreizt die Finger unter dem Teller, dann knickt er nicht weg.
  easier: Fangt den Ball auf dem Teller und werft ihn dann zurück.
  harder: Spielt ihn vor jedem Rückschlag einmal für euch selbst hoch.
- id: 20809
  source: '38704122'
  title: Socken-Schlagball
  why: Einen fliegenden Ball treffen und sofort losrennen verbindet zwei Fähigkeiten.
  steps:
    - Roll eine Zeitschrift zum Schläger. Sucht einen Baum als Laufziel aus.
    - Dein Kind steht seitlich, den Schläger hinten an der Schulter.
    - Wirf ihm aus vier Schritten ein Sockenknäuel auf Hüfthöhe zu, so oft wie nötig.
    - Trifft es, lässt es den Schläger fallen und rennt zum Baum und zurück.
    - Du versuchst, die Socke zu holen und vor ihm wieder da zu sein.
  tip: Schau, wo sein Schläger meistens entlangsaust, und wirf dorthin.
  easier: Aufgeklappt ist die Zeitschrift ein breiterer Schläger.
  harder: Es soll auf die Seite zielen, auf der du nicht stehst.
- id: 20810
  source: '2a5e5978'
  title: Abschlag aus der Hand
  why: Beim Schuss aus der Hand bleibt dem Fuß nur ein Augenblick, um den fallenden Ball zu treffen.
  steps:
    - Dein Kind hält auf einer großen, freien Fläche einen leichten Ball auf Hüfthöhe vor sich.
    - Es macht einen Schritt, lässt ihn fallen und schießt mit dem Spann.
    - Tritte ins Leere gelten als hervorragende Probeschwünge.
    - Stell dich dorthin, wo der beste Schuss zuerst aufkam.
    - Fordere es heraus, den nächsten über deinen Kopf zu schießen.
  tip: Fast alle werfen den Ball erst hoch. Sag, es soll einfach die Hände öffnen.
  easier: Der Ball springt einmal auf und wird im Fallen geschossen.
  harder: Es lupft dir einen sanft in die Arme.
- id: 20814
  source: '69025ff4'
  title: Jonglieren für den Anfang
  why: Papiertaschentücher machen echtes Jonglieren so langsam, dass dein Kind mitdenken kann.
  steps:
    - Es fasst ein Tuch in der Mitte, die Handfläche nach unten.
    - Es wirft es schräg vor dem Körper hoch und schnappt es mit der anderen Hand von oben aus der Luft.
    - Nehmt ein zweites dazu, sodass in jeder Hand eins ist.
    - Sprich „Werfen, werfen, fangen, fangen“, während sich die beiden kreuzen.
    - Klappt es, sag die Nummer an und lass es auftreten.
  tip: Man will das zweite immer hinüberreichen. Übt erst zwei Würfe und lasst beide Tücher fallen.
  easier: Es wirft beide gerade hoch und fängt auf derselben Seite.
  harder: Drei Runden ohne Pause.
- id: 20815
  source: '4369c1ad'
  title: Ein Zopf fürs Pferd
  why: Beim Flechten führen zwei Hände drei Stränge in fester Reihenfolge.
  steps:
    - Halte drei lange, verschiedenfarbige Socken an den Enden fest und leg sie zu deinem Kind hin aus.
    - Wiehere, dass gleich das Turnier beginnt und dein Schweif ganz zerzaust ist.
    - Erklär, dass die äußeren immer in die Mitte wollen.
    - Es legt eine von links hinüber, dann eine von rechts, und so weiter bis unten.
    - Halte beide Enden fest und wedle stolz mit dem Ergebnis.
  tip: Lasst alles flach am Boden, dann bleiben die Stränge beim Loslassen liegen.
  easier: Sag die Farbe an, die als Nächstes kommt.
  harder: Jede Kreuzung wird festgezogen, sodass keine Lücken bleiben.
- id: 20816
  source: '5f176974'
  title: Knotentausch
  why: Beim Aufknoten sieht man, wie ein Knoten gemacht ist, und einen für dich zu binden ist süße Rache.
  steps:
    - Nehmt je ein Stück Band, höchstens 30 cm lang.
    - Zeig, wie man die Enden kreuzt, eins durch die Schlaufe steckt und zieht.
    - Macht beide zwei Knoten in euer Band. Deine bleiben locker.
    - Tauscht und knotet um die Wette auf.
    - Jammere ausgiebig, wie gemein seine Knoten sind.
  tip: Schiebt man beide Seiten zum Knoten hin, geht er auf. Ziehen macht ihn nur fester.
  easier: Leg die Schlaufe fertig auf den Boden, sodass es nur das Ende durchstecken muss.
  harder: Verbindet beide Bänder mit einem Knoten, der einen Ruck aushält.
- id: 20818
  source: '7aa77aa7'
  title: Die endlose Fingerleiter
  why: Ein Fingerpaar hält fest, während das andere loslässt und sich vorbeidreht.
  steps:
    - Dein Kind legt jeden Daumen an den Zeigefinger der anderen Hand, sodass ein Fenster entsteht.
    - Das untere Paar lässt los, dreht sich hoch und trifft sich oben wieder.
    - So geht es weiter, und die Finger klettern vom Schoß aus in die Höhe.
    - Beschreib, woran sie vorbeikommen, von den Dächern über die Wolken bis zum Mond ganz oben.
    - Lösen sich beide Paare, schweben sie sanft hinunter und fangen neu an.
  tip: Tipp das Paar an, das sich als Nächstes öffnet, denn man kommt leicht durcheinander.
  easier: Bildet das Fenster aus einer Hand von ihm und einer von dir.
  harder: Klettert wieder hinunter oder nehmt für jede Sprosse den nächsten Finger.
- id: 20821
  source: 'b22eca74'
  title: Das Kartenhaus
  why: Beide Hände müssen im selben Augenblick loslassen, ohne den kleinsten Stups.
  steps:
    - Legt euch auf einen Teppich. Lehn zwei Karten zu einem Zelt aneinander.
    - 'Lass dein Kind probieren: Oben berühren sie sich, unten sind drei Finger Abstand.'
    - Sobald eins steht, wird nur noch geflüstert.
    - Baut dicht daneben ein zweites und legt eine Karte flach über beide.
    - Wer gebaut hat, darf alles umpusten.
  tip: Alte, abgegriffene Karten stehen viel besser als glatte neue.
  easier: Lehnt einzelne Karten an die Wand oder knickt sie in der Mitte.
  harder: Stellt noch ein Zelt aufs Dach.
- id: 20822
  source: '56062385'
  title: Die Bleistiftraupe
  why: Drei Finger wandern ohne Hilfe der anderen Hand einen Bleistift entlang.
  steps:
    - Setzt euch hin. Dein Kind hält einen stumpfen Bleistift wie zum Schreiben.
    - Erzähl, dass seine Finger eine Raupe sind und das leckerste Blatt am anderen Ende wächst.
    - Sie kriechen in winzigen Schritten hin.
    - Nach dem Mampfen kriechen sie zurück.
    - Mach ein Wettrennen mit, aber mit deiner schwächeren Hand.
  tip: Waagerecht gehalten rutscht der Stift nicht einfach durch.
  easier: Das hintere Ende liegt auf deinem Finger.
  harder: Oben wird der Stift wie ein Windmühlenflügel umgedreht.
- id: 20825
  source: 'e912b654'
  title: Klopfen und reiben
  why: Jede Hand will die andere nachmachen, und sie daran zu hindern ist ein lustiger Kampf.
  steps:
    - Dein Kind klopft sich leicht auf den Kopf.
    - Läuft das gut, reibt die andere Hand dazu Kreise auf dem Bauch.
    - Mach mit und lass es zusehen, wie du durcheinanderkommst.
    - Ruf „Wechsel!“, dann wird der Kopf gerieben und der Bauch geklopft.
    - Frag, was es zum Frühstück gab, und schau, was die Hände machen.
  tip: Manchen Kindern fällt es leichter, mit den Kreisen anzufangen. Probiert beides.
  easier: Es klopft auf ein Knie und streichelt das andere.
  harder: Es marschiert dazu auf der Stelle.
- id: 20826
  source: '684830f4'
  title: Reiherduell
  why: Wer bei einem Schubs stehen bleiben will, muss ebenso nachgeben wie drücken.
  steps:
    - Stellt euch auf weichem Boden gegenüber, hinter euch beiden Platz.
    - Dein Kind steht auf zwei Beinen, du auf einem.
    - Legt die Handflächen aneinander, ohne die Finger zu verschränken.
    - Ihr seid zwei Reiher und wollt denselben Fisch. Drück sanft und gib nach, bereit, dein Kind zu stützen. Wer zuerst einen Fuß bewegt, hat den Fisch verloren.
    - Wer gewinnt, nimmt in der nächsten Runde einen schwereren Stand ein.
  tip: Gebeugte Knie und lockere Ellbogen schlagen Kraft. Lass es das selbst entdecken.
  easier: Es steht breitbeinig, und du hältst nur dagegen.
  harder: Es steht Ferse an Spitze.
- id: 20827
  source: 'cb498f0d'
  title: Dreisprung
  why: Drei verschiedene Absprünge müssen ineinanderfließen.
  steps:
    - Wählt auf trockenem Gras einen Startpunkt. Dein Kind stellt sich auf ein Bein.
    - 'Geht die Landungen zusammen durch: „Gleicher Fuß, anderer Fuß, beide Füße.“'
    - Lass es das mit etwas Schwung versuchen.
    - Stell dich als Markierung auf die Höhe seiner Landung.
    - Klatsch für den Rekordversuch langsam im Takt.
  tip: 'Nach einem riesigen ersten Hüpfer bricht der Rest ein. Schlag vor: klein, mittel, riesig.'
  easier: Es macht nur einen Hüpfer und einen Sprung.
  harder: Dazu kommen drei Schritte Anlauf.
- id: 20828
  source: '68062783'
  title: Der Hüpfcode
  why: Die Füße landen jedes Mal anders, ohne Pause zum Sortieren.
  steps:
    - Versperr mit dem Arm den Weg und erklär, dass diese Tür ein Tastenfeld im Boden hat.
    - Zeig den Code in drei Sprüngen, etwa Füße auseinander, Füße zusammen, ein Fuß vor.
    - Dein Kind muss ihn in gleichmäßigem Takt nachspringen.
    - Piep bei jeder richtigen Landung und gleite am Ende auf.
    - Für deinen Rückweg bestimmt es den Code.
  tip: Wer die Figuren laut mitspricht, hilft den Beinen mitzukommen.
  easier: Nehmt zwei Figuren, die sich wiederholen.
  harder: Nehmt fünf, auch mit gekreuzten Füßen und einer Landung auf einem Bein.
- id: 20829
  source: 'c1db2c88'
  title: Pilzernte auf einem Bein
  why: Dein Kind muss anhalten, sich bücken und weiterhüpfen, alles auf demselben Bein.
  steps:
    - Verteil sechs umgedrehte Becher als Pilze auf freiem Boden.
    - Dein Kind hüpft auf einem Bein von dir los, pflückt einen und stapelt ihn in der Hand.
    - Es kann zurückhüpfen und ihn bei dir in Sicherheit bringen oder es wagen und weitersammeln.
    - Kommt der andere Fuß herunter, werden die Pilze aus der Hand wieder eingepflanzt.
    - Bei jeder Tour wird das Bein gewechselt, bis alles geerntet ist.
  tip: Barfuß geht es am besten. Nach acht bis zehn Hüpfern ist ein Bein meist müde.
  easier: Beim Pflücken dürfen beide Füße stehen.
  harder: Der letzte Pilz wächst in der hintersten Ecke.
- id: 20830
  source: '4d3cea5a'
  title: Klatschen, springen, Fuß vor
  why: In dieser einfachen Form von Ampe, einem Schulhofspiel aus Ghana, wählt dein Kind noch in der Luft, wie es landet.
  steps:
    - Stellt euch auf ebenem Boden mit zwei großen Schritten Abstand gegenüber.
    - 'Übt zusammen: klatschen, springen und mit einem Fuß nach vorn landen.'
    - Springt nun gleichzeitig und wählt beide heimlich einen Fuß.
    - Sind beide Füße auf derselben Seite wie im Spiegel, punktet dein Kind. Sonst punktest du.
    - Springt gleich weiter und spielt, bis jemand fünf Punkte hat.
  tip: Mit „Klatsch und spring und zeig!“ bleibt ihr im Takt, und niemand kann abwarten und spicken.
  easier: Landet erst auf beiden Füßen und streckt dann einen vor.
  harder: Verfall in ein Muster, etwa links, links, rechts, und schau, ob seine Füße das ausnutzen.
- id: 20831
  source: 'c7ad03e4'
  title: In geheimer Mission
  why: Die Füße zu kreuzen, ohne sich zu verheddern, verlangt etwas Planung aus der Hüfte.
  steps:
    - Stellt euch mit dem Rücken nah an eine lange Wand und schaut euch verstohlen um.
    - Macht einen Schritt zur Seite und kreuzt den anderen Fuß davor.
    - Noch ein Schritt, und diesmal kreuzt er dahinter.
    - Sobald du „Wache!“ zischst, erstarrt ihr beide, egal wie verdreht die Beine sind.
    - Holt an der Ecke die unsichtbaren Pläne und schleicht zurück, mit dem anderen Fuß voran.
  tip: Murmle „Seite, vorn, Seite, hinten“ wie eine Parole.
  easier: Kreuzt nur vorn.
  harder: Flieht im Laufschritt.
- id: 20833
  source: 'ae702c59'
  title: Schnapp die Socke
  why: Eine gute Finte und eine schnelle Wende zählen hier mehr als Tempo.
  steps:
    - Leg eine Socke ins Gras und bestimmt für euch beide je ein Zuhause, deins doppelt so weit weg.
    - Lauert auf beiden Seiten, eine Armlänge entfernt. Greift seitlich und mit erhobenem Kopf zu, damit die Köpfe weit auseinanderbleiben.
    - Ihr dürft sie beide schnappen und nach Hause rennen.
    - Abgeschlagen werden darf erst, wer sie berührt hat.
    - Heimkommen gibt einen Punkt, Abschlagen auch. Spielt bis drei.
  tip: Fall auf sein erstes Antäuschen voll herein, dann will es gar nicht mehr aufhören zu bluffen.
  easier: Dreh dich einmal im Kreis, bevor du losjagst.
  harder: Ihr habt es beide gleich weit nach Hause.
- id: 20834
  source: '43eabe9f'
  title: Alle an Deck!
  why: Dein Kind kommt so schnell es kann vom Liegen ins Strecken und wieder zurück.
  steps:
    - 'Schaff Platz und bring der Crew die Kommandos bei. Das erste ist „Große Welle“: auf den Bauch legen.'
    - Dazu kommen „Auf den Mast“, also auf der Stelle klettern, und „Rudern“, also mit angehobenen Füßen sitzen.
    - 'Das letzte ist „Krebs am Zeh“: auf einem Bein hüpfen.'
    - Ruf sie durcheinander, immer schneller, je stärker der Sturm wird.
    - Zum Schluss heißt es „Ruhige See“, und ihr treibt auf dem Rücken.
  tip: Bei der Welle gehen die Hände zuerst zu Boden. Zeig das einmal langsam, den Knien zuliebe.
  easier: Segelt mit nur zwei Kommandos.
  harder: Dazu kommt ein Spurt zu der Schiffsseite, auf die du zeigst.
- id: 20836
  source: 'e60affc8'
  title: Der Korkenzieher
  why: Mit diesem Tanztrick dreht sich dein Kind ganz um, ohne einen einzigen Schritt.
  steps:
    - Spring in die Grätsche und dann mit gekreuzten Füßen zusammen.
    - Geh auf die Zehen und dreh dich, bis die Beine entwirrt sind. Jetzt schaust du nach hinten.
    - Lass dein Kind langsam ausprobieren und die einzige Richtung finden, in der es aufgeht.
    - Sprich „Auf, kreuz, dreh“, wenn es schneller wird.
    - Jede Drehung endet mit einer Pose und einem neuen Gesicht.
  tip: Gedreht wird zu dem Fuß, der hinten steht.
  easier: Es kreuzt mit einem Schritt statt mit einem Sprung.
  harder: Zwei hintereinander, im Takt mit dir.
- id: 20837
  source: 'b2d03878'
  title: Durch die eigenen Arme
  why: Eine Entfesselungsnummer braucht ein hohes Knie, einen runden Rücken und gar keine Eile.
  steps:
    - Dein Kind steht barfuß auf einem Teppich und legt die Fingerspitzen tief unten zu einem Ring zusammen.
    - Bleib nah dabei, wenn es einen Fuß hebt und hindurchsteckt.
    - Der andere Fuß folgt, sodass die Hände am Ende hinten sind.
    - Bitte das Publikum um Ruhe, während es rückwärts wieder aussteigt.
    - Versuch es selbst und bleib hoffnungslos stecken.
  tip: Die Finger dürfen sich nur berühren, damit der Ring beim Wackeln aufspringt.
  easier: Es liegt dabei auf dem Rücken.
  harder: Es bleibt auf halbem Weg auf einem Bein stehen und zählt bis drei.
- id: 20838
  source: 'b998b8f5'
  title: Zwei Bälle auf einmal
  why: Die Hände müssen sofort vom Werfen aufs Fangen umschalten.
  steps:
    - Stellt euch drei Schritte auseinander, beide mit einem weichen Ball.
    - Macht aus, dass deiner hoch fliegt und seiner tief, mit Aufsetzer.
    - Zählt „Eins, zwei, Tausch“ und werft beide.
    - Einen Punkt gibt es nur, wenn beide gefangen werden.
    - Versucht nach fünf Punkten, sie absichtlich in der Mitte zusammenprallen zu lassen.
  tip: Es wird dem eigenen Ball nachschauen wollen. Sag ihm, dass der nach dem Abwurf dein Problem ist.
  easier: Ein Ball wird gerollt, der andere geworfen.
  harder: Lasst das Zählen weg und bleibt im Rhythmus.
- id: 20842
  source: '3e5c7d81'
  title: Fliegender Wechsel
  why: Beim Staffellauf muss man starten, sich dem Tempo anpassen und dann davonziehen.
  steps:
    - Zeig deinem Kind auf flacher, freier Wiese eine Socke als Staffelstab. Er muss bis ins Ziel in Bewegung bleiben.
    - Stell es zehn Schritte vor dich, etwas seitlich versetzt.
    - 'Trab heran und ruf: „Los!“ Es läuft an, den Blick nach vorn, eine Hand ausgestreckt.'
    - Schließ auf und drück ihm die Socke in die Hand. Das ist das Zeichen zum Sprint.
    - Besprecht es wie ein Team. Dann bringt es dir den Stab.
  tip: Anfangs bleiben fast alle zum Annehmen stehen. Eine Probe in Zeitlupe hilft.
  easier: Übergebt im Gehen und rennt erst danach.
  harder: Lauft nebeneinander eine große Runde mit vier Wechseln, ohne dass der Stab fällt.
- id: 20843
  source: '6e5a01f6'
  title: Der Langschläfer-Finger
  why: Einen Finger zu heben, während die Nachbarn liegen bleiben, ist schwerer, als es klingt.
  steps:
    - 'Dein Kind legt eine Hand flach aufs Knie: fünf Schlafmützen in einem Bett.'
    - Zeig auf einen Finger und kräh wie ein Hahn. Nur dieser darf sich heben.
    - Weck alle der Reihe nach, dann zwei zusammen.
    - Jetzt klappt es den Mittelfinger unter die Hand, sodass der Fingerknöchel auf dem Knie liegt.
    - Kräh für den Ringfinger und genieß das Gesicht, wenn er sich kaum rührt.
  tip: Zeig, dass deiner genauso faul ist, denn so ist jede Hand gebaut.
  easier: Leg deine Finger leicht auf die, die noch schlafen.
  harder: Nehmt beide Hände und weck an jeder einen anderen Finger.
- id: 20844
  source: 'b14c9708'
  title: Linienfangen
  why: Wer auf schmalen Gleisen flieht, muss die Füße genau setzen und scharf abbiegen.
  steps:
    - Sucht einen leeren Schulhof oder Sportplatz mit aufgemalten Linien.
    - Erklär, dass ihr beide Züge seid und nur auf den Linien fahren könnt.
    - Verfolg dein Kind in flottem Gehtempo. Wo sich zwei Gleise treffen, darf man wechseln.
    - Wer entgleist, bleibt stehen und zählt bis drei.
    - Nach dem Abschlagen tauscht ihr die Rollen.
  tip: Aufgemalte Linien sind nach Regen rutschig. Wartet also auf einen trockenen Tag.
  easier: Gib ihm einen Bahnhof, in dem es sicher ist.
  harder: Auf gebogenen Linien geht man Ferse an Spitze.
- id: 20845
  source: '5dcf5fd9'
  title: Der Papier-Hubschrauber
  why: Mit etwas Schneiden und Falten entsteht ein Wirbelding, das richtig schwer zu fangen ist.
  steps:
    - Setz dich dazu, während dein Kind einen Streifen schneidet, zwei Finger breit und so lang wie deine Hand.
    - Es schneidet ihn von einem Ende her längs ein, bis kurz vor der Hälfte.
    - Faltet eine Lasche nach vorn, eine nach hinten und das untere Ende als Gewicht dreimal hoch.
    - Ist die Schere weggeräumt, lass ihn von so hoch fallen, wie du reichst.
    - Dein Kind versucht, den Hubschrauber auf der flachen Hand landen zu lassen.
  tip: Flattert er, ohne sich zu drehen, falte unten mehr hoch.
  easier: Es fängt ihn mit beiden hohlen Händen.
  harder: Bastelt einen zweiten, und es fängt mit jeder Hand einen.
- id: 20847
  source: '4f6be3f1'
  title: Der Tischdeckentrick
  why: Das klappt nur mit einem plötzlichen, beherzten Ruck.
  steps:
    - Leg ein Blatt Papier halb über die Kante eines leeren Tischs und stell einen Bauklotz darauf.
    - Lass dein Kind langsam ziehen und sehen, wie der Klotz mitfährt.
    - Baut neu auf. Jetzt fasst es den Rand und reißt das Blatt nach unten weg.
    - Probiert, bis der Klotz stehen bleibt.
    - Macht dann eine Vorführung daraus, mit einer Rede über die unbezahlbare Vase.
  tip: Schon ein leichter Zug nach oben schleudert den Klotz weg. Es soll Richtung Knie ziehen.
  easier: Stell den Klotz nah an den hinteren Rand des Blatts.
  harder: Stapelt zwei oder drei.
- id: 20848
  source: '4ad135cc'
  title: Knie, fangen, Knie
  why: Das Ballhochhalten der Fußballprofis beginnt mit einmal Berühren und Fangen.
  steps:
    - Dein Kind hebt ein Knie, bis der Oberschenkel flach wie ein Tisch ist.
    - Es hält einen leichten Ball knapp darüber, lässt los und stößt ihn zurück in die Hände.
    - Dann kommt das andere Bein.
    - Es startet fünf Schritte entfernt und darf für jeden sauberen Fang einen Schritt auf dich zu.
    - Kommt es an, schüttle ihm die Hand und begrüß es in deinem Team.
  tip: Schießt der Ball nach vorn, hat er die Kniescheibe getroffen. Ziel ist der weiche Teil des Oberschenkels.
  easier: Das Bein bleibt still, und der Ball prallt nur ab.
  harder: Zweimal hochstoßen, dann fangen.
- id: 20850
  source: '1578caa8'
  title: Der Sockenkomet
  why: Beim Schleudern entscheidet der Moment des Loslassens über alles.
  steps:
    - Stopf ein zusammengerolltes Paar Socken in die Spitze eines langen Strumpfs.
    - Dein Kind hält auf freier Fläche den Schweif und lässt ihn neben dem Bein vor- und zurückpendeln.
    - Beim dritten Schwung nach vorn lässt es los.
    - Probiert aus, wann man loslassen muss, damit er hoch fliegt, und wann, damit er weit fliegt.
    - Wirf ihn zum Fangen zurück. Am Kopf gefangen gibt einen Punkt, am Schweif drei.
  tip: Bleibt weit weg von Bäumen und Dächern oder nehmt Socken, die ihr nicht vermisst.
  easier: Es fängt mit beiden Armen.
  harder: Du gehst weit zurück, und es schwingt die Socke vor dem Abwurf einmal ganz im Kreis.
- id: 20852
  source: '90a4f408'
  title: Hand-und-Fuß-Salat
  why: Bewegt sich ein Arm oder Bein und die anderen drei bleiben stehen, wird es herrlich verdreht.
  steps:
    - Mal abseits vom Verkehr mit Kreide je drei Kreise, Vierecke und Sterne dicht beieinander auf glattes Pflaster.
    - Dein Kind beginnt mit Händen und Füßen auf vier beliebigen.
    - Tipp einen Arm oder ein Bein an und nenn die Form, die als Nächstes dran ist.
    - Macht weiter, während es sich immer mehr verknotet, und zählt die Züge.
    - Landet ein Knie oder der Po, darf dein Kind ansagen.
  tip: Mal das ganze Feld nicht breiter als seine ausgestreckten Arme.
  easier: Es darf selbst wählen, welche Hand oder welcher Fuß wandert.
  harder: Finde einen Zug, der seinen Bauch nach oben dreht.
- id: 20853
  source: '6144b21f'
  title: Die Stuntschule
  why: Dein Kind zeigt in der Luft ein Kunststück und bekommt trotzdem die Füße wieder unter sich.
  steps:
    - Übt auf ebener Wiese zuerst die Landung, mit gebeugten Knien und den Armen nach vorn.
    - Stunt eins ist ein Stern, der sich vor dem Aufkommen wieder schließt.
    - Bei Stunt zwei klatscht es sich ganz oben auf beide Knie.
    - Stunt drei beginnt breitbeinig, und die Fersen schlagen in der Luft zusammen.
    - Ruf „Und bitte!“ und lass es alle drei für den Film zeigen.
  tip: Die Aufnahme zählt nur, wenn die Landung zwei Sekunden gehalten wird. So wird es nicht zu wild.
  easier: Es klatscht im Sprung nur über dem Kopf.
  harder: Die Fersen schlagen seitlich zusammen.
- id: 20854
  source: 'e6fbd96b'
  title: Fang mich mit drei Hüpfern
  why: Sind die Hüpfer abgezählt, muss jeder weit und gut gezielt sein.
  steps:
    - Stellt euch auf der Wiese etwa sechs große Schritte auseinander.
    - Dein Kind hüpft auf einem Bein dreimal auf dich zu und stellt dann beide Füße ab.
    - Du hüpfst einmal weg, egal wohin.
    - So geht es abwechselnd weiter, und es wechselt jedes Mal das Bein.
    - Kann es dich am Ende seines Zugs mit ausgestrecktem Arm berühren, bist du gefangen.
  tip: Schwingt das gehobene Knie nach vorn, wird ein Hüpfer erstaunlich viel weiter.
  easier: Es bekommt fünf Hüpfer, du einen.
  harder: Es muss dich noch auf einem Bein abschlagen.
