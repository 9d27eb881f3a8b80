- id: 20101
  source: 'f9293f6b'
  title: Ausguck auf der Brust
  why: Dein Gesicht ist für ein kleines Baby der beste Grund, den schweren Kopf zu heben.
  steps:
    - Wenn ihr beide hellwach seid, setz dich auf den Boden und lehn dich weit zurück an eine Wand.
    - Leg dir dein Baby bäuchlings auf die Brust, Nase und Mund frei. Eine Hand ist unter dem Po, die andere hinter den Schultern, bereit, den Kopf zu stützen.
    - 'Ruf leise: „Ist da oben jemand? Was siehst du?“'
    - Hebt sich der Kopf, beschreib die Aussicht. „Ein Kinn! Und eine Nase!“
    - Lass es zum Ausruhen wieder sinken, den Kopf zur Seite gedreht.
  tip: Ein, zwei Sekunden sind schon eine ganze Runde. Wird jemand von euch schläfrig, hör auf und leg dein Baby auf dem Rücken in sein eigenes, leeres Bettchen.
  easier: Sitz fast aufrecht, dann gibt es weniger zu heben.
  harder: Leg dich flach auf den Boden, halte es mit beiden Händen und schieb ihm die Ellbogen unter die Schultern.
- id: 20102
  source: '33fd57ff'
  title: Mit dem Rad zur Bäckerei
  why: Auf einer kurzen geführten Tour spürt dein Baby, wie sich jedes Bein beugt und streckt, bevor es selbst losstrampelt.
  steps:
    - Dein Baby liegt nach dem Wickeln auf dem Rücken am Boden. Nimm seine Waden locker in die Hände.
    - Radle langsam und nur so weit, wie die Beine leicht mitgehen. „Den Berg hinauf.“
    - Auf der anderen Seite geht es etwas flotter hinunter.
    - Sag „Klingeling, wir sind da!“ und öffne die Hände.
    - Schau zu, wie die Beine allein weitermachen, und radle dann nach Hause.
  tip: Babyknie lassen sich noch nicht ganz strecken. Drückt ein Bein dagegen, lass es gewinnen.
  easier: Leg die Handflächen unter seine Füße und geh einfach mit.
  harder: Halte mitten am Berg an und warte, bis ein Strampeln das Rad wieder in Gang bringt.
- id: 20103
  source: '633c6a2b'
  title: Fäustchen, öffne dich
  why: Kleine Hände sind fast den ganzen Tag geschlossen. Eine leichte Berührung lädt die Finger ein, sich zu strecken.
  steps:
    - Halte dein Baby im Arm, den Kopf gestützt und einen Arm frei.
    - 'Flüstere: „Was hast du denn da drin?“'
    - Streich mehrmals über den Handrücken, vom Gelenk bis zu den Knöcheln, und warte.
    - Lösen sich die Finger, schau hinein und bewundere den Schatz, auch wenn gar nichts da ist.
    - Lass die Hand wieder zugehen und besuch dann die andere.
  tip: Berührst du die Handfläche, schließt sie sich noch fester. Bleib also beim Handrücken. Nach dem Trinken sind die Hände am lockersten.
  easier: Streich den ganzen Arm entlang und beobachte einfach die Hand.
  harder: Führ die offene Hand über deine Wange, bevor sie sich schließt.
- id: 20104
  source: '3be2ac86'
  title: Sehrohr ausfahren
  why: Aufrecht an dich gelehnt übt dein Baby am sanftesten, den wackligen Kopf zu halten.
  steps:
    - Setz dich mit dem Rücken zu einem Fenster ohne direkte Sonne und nimm dein Baby hoch an die Schulter.
    - Lass eine Hand hinter Kopf und Nacken.
    - Spürst du, dass sich der Kopf hebt, murmle „Sehrohr ausfahren“ und geh mit der Hand mit, fast ohne Berührung.
    - Mach leise „Ping“ wie ein U-Boot, solange dein Baby sich umschaut.
    - Wird es müde, sag „Sehrohr einfahren“ und bette seine Wange auf deine Schulter, Nase und Mund frei.
  tip: Der Kopf sinkt ganz plötzlich. Halte Kinn und Schlüsselbein aus der Landezone.
  easier: Lehn dich etwas zurück und stütz den Kopf die ganze Zeit.
  harder: Sobald es den Kopf sicher hält, dreh langsam die Schultern, damit sich die Aussicht ändert.
- id: 20106
  source: 'f03ec726'
  title: Hand trifft Hand
  why: In Seitenlage finden beide Hände zusammen, und bis zum Mund ist es nicht mehr weit.
  steps:
    - Leg dein waches Baby auf dem Boden auf die Seite, deine Hand in seinem Rücken.
    - Führ beide Arme sanft nach vorn, bis sich die Hände berühren.
    - Stell sie einander vor. „Links, das ist Rechts. Ihr wohnt, glaube ich, ganz nah beieinander.“
    - Lass die Finger sich verhaken und zum Nuckeln an den Mund wandern.
    - Probiert die andere Seite. Zum Schluss liegt dein Baby wieder auf dem Rücken.
  tip: Schlag lange Ärmel vorher um. Ist das obere Knie nach vorn gebeugt, liegt es stabiler.
  easier: Halte es mit runden Schultern im Arm, sodass sich die Hände auf der Brust treffen.
  harder: Beginn in Rückenlage und warte, bis sich die Hände dort finden.
- id: 20107
  source: '56608c11'
  title: Knisterstrampeln
  why: Knistert etwas gleich hinter den Zehen, wird aus Zappeln ein langes, kräftiges Strampeln.
  steps:
    - Zerknüll ein großes Blatt Papier und falte es wieder auf, damit die Kanten weich sind.
    - Leg dein Baby barfuß auf den Rücken und halte ihm die Mitte des Blatts an die Sohlen.
    - Halte ganz still, bis es bei einem Tritt knistert. „Warst du das?“
    - Rück das Blatt zum ruhigeren Fuß, damit beide drankommen.
  tip: Nach dem ersten Knistern erstarren Babys oft. Sie lauschen, und der nächste Tritt kommt bestimmt.
  easier: Streich zum Start mit dem Papier über die Fersen.
  harder: Halte das Blatt etwas höher, sodass sich die Beine heben müssen.
- id: 20108
  source: '03b5ca3b'
  title: Stups den Bären
  why: Vor dem gezielten Greifen kommt wildes Rudern, und bei diesem Bären zählt jeder Treffer.
  steps:
    - Dein Baby liegt auf dem Rücken. Lass ein kleines Kuscheltier in Reichweite über seiner Brust baumeln.
    - Halte es dorthin, wo die Hände ohnehin rudern.
    - Bei der kleinsten Berührung trudelt es mit einem leisen „Hu-u-uch!“ davon.
    - Bring es leicht benommen für die nächste Runde an dieselbe Stelle zurück.
  tip: Halte es über die Rippen. Über den Augen ist es schwer zu sehen und noch schwerer zu treffen.
  easier: Senk es, bis sein Fuß die Fingerknöchel streift.
  harder: Lass den Bären näher bei der Hand schweben, die dein Baby seltener benutzt.
- id: 20110
  source: '5b09e4e0'
  title: Café Ellbogen
  needs: Hebt in Bauchlage den Kopf
  why: Auf die Unterarme gestützt sieht dein Baby mehr und bekommt mit der Zeit eine Hand frei.
  steps:
    - Leg dein Baby auf festem Boden auf den Bauch und schieb ihm die Ellbogen unter die Schultern.
    - Leg dich gegenüber. „Ellbogen auf den Tisch, bitte. Wir bestehen darauf.“
    - Präsentiere das Kuscheltier auf der flachen Hand als Tagesgericht, genau auf Augenhöhe.
    - Heb es ein wenig an und setz es dann dort ab, wo eine Hand es erwischen könnte.
    - Zum Nachtisch gibt es die Rassel. Sinkt dem Gast der Kopf, schließt das Café.
  tip: Eine Hand auf dem Po verlagert das Gewicht nach hinten. So hebt sich die Brust leichter.
  easier: Schieb ihm deinen Unterarm unter die Brust.
  harder: Serviere von der Seite, sodass es sich auf nur einen Ellbogen stützt.
- id: 20111
  source: 'e16e6344'
  title: Hallo, Zehen
  needs: Hebt in Rückenlage die Beine
  why: Wer einen Fuß fangen will, muss sich gleichzeitig einrollen und greifen.
  steps:
    - Leg dein Baby mit nackten Beinen auf dem Boden auf den Rücken.
    - Schieb eine Hand unter den Po und kipp ihn gerade so weit, dass die Füße in Sicht kommen.
    - Wackle mit einem Fuß und gib ihm ein Stimmchen. „Huhu! Hier oben!“
    - 'Warte, bis die Hände danach greifen. Packen sie zu, piepse: „Du hast mich!“'
    - Senk den Po für eine Pause, bevor der andere Fuß zu rufen beginnt.
  tip: Ohne Windel rollt es sich leichter ein. Warte nach dem Trinken eine Weile, denn es drückt auf den Bauch.
  easier: Lass ein Knie rufen. Knie werden zuerst gefangen.
  harder: Nimm die Hand weg und schau, ob es beide Füße auf einmal erwischt.
- id: 20112
  source: 'f4b77c1c'
  title: Pfannkuchen in Zeitlupe
  needs: Stützt sich auf die Unterarme
  why: Das Drehen beginnt mit einem Blick über die Schulter, und der Körper folgt.
  steps:
    - Dein Baby liegt bäuchlings auf einem Teppich, einen Ellbogen dicht am Körper.
    - Fang seinen Blick mit der Rassel und führ sie langsam an der anderen Schulter vorbei nach oben.
    - Sag „Diese Seite ist gleich fertig“, wenn es zu kippen beginnt.
    - Halte die freie Hand bereit, damit der Kopf weich landet.
    - Begrüß es auf dem Rücken mit „Schwupp!“ und gib ihm die Rassel.
  tip: Die ersten Drehungen kommen oft überraschend. Lächle und warte, bevor du es zurückdrehst.
  easier: Führ die obere Hüfte mit der flachen Hand hinüber.
  harder: Lock es zu der Seite, die es selten wählt.
