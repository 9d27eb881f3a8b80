- id: 30601
  source: '2f83d5d5'
  title: Ich sehe was, und das kann …
  why: Bei diesem „Ich sehe was“ geht es nicht um Farben. Dein Kind hört darauf, was ein Ding tut und wie es aussieht.
  steps:
    - 'Wähl etwas gut Sichtbares, etwa eine Tür, und sag: „Ich sehe was, was du nicht siehst, und das geht auf und zu.“'
    - Sag nach jedem Versuch, was daran stimmte. „Dein Mund auch! Aber meins ist aus Holz.“
    - Gib weitere Hinweise, bis es daraufkommt.
    - 'Dann ist dein Kind dran. Frag als Starthilfe: „Was kann es denn?“'
  tip: Dreijährige starren ihr Ding meist direkt an oder verraten es gleich. Rate trotzdem einmal falsch.
  easier: Wählt unter drei Dingen direkt vor euch.
  harder: Nimm etwas hinter ihm, das es ohne Umdrehen erraten soll.
- id: 30602
  source: 'e65bb2a9'
  title: Durcheinander am Einlass
  why: Dein Kind nennt seinen Namen und ein paar Dinge über sich, um auf ein sehr feines Fest zu kommen.
  steps:
    - Knie dich in eine Tür und lies die Gästeliste auf deiner Hand. „Ihr Name, bitte?“
    - Fahr mit dem Finger hinunter. „Ich habe hier Käpt’n Kohlkopf. Sind Sie das? Noch einmal, bitte.“
    - Finde endlich den Namen und frag dann nach Alter und Begleitung.
    - Dreh dich um und verkünde alles mit Fanfare dem Saal, während es hineinrauscht.
    - Eil zur nächsten Tür und mach dort als jemand anderes den Einlass.
  tip: Schuld an jeder Verwechslung ist die Liste, nie seine Aussprache.
  easier: Biete zwei Namen von der Liste an, darunter den richtigen.
  harder: Frag nach seinem Nachnamen und auch nach deinem Vornamen.
- id: 30604
  source: 'f0cab4fd'
  title: Der Gegenteil-Papagei
  why: Hier darf dein Kind dir bei allem widersprechen, solange es das Gegenteil findet.
  steps:
    - Erzähl, du hättest einen Papagei gekauft, der alles andersherum sagt. Dein Kind ist der Papagei.
    - Lock ihn. „Sag mal groß.“ Hilf ihm, „Klein!“ zu krächzen.
    - Versuch oben, nass, schnell und laut und verzweifle immer mehr.
    - Werde listig und sag „klein“, damit er „groß“ sagt.
    - Sag zum Schluss „Dieses Spiel ist ganz schlecht“, sodass der Papagei es gut finden muss.
  tip: „Nicht nass“ ist ein guter Anfang. Stöhn „Trocken, sagt er!“, dann ist das Wort fürs nächste Mal da.
  easier: Spiel jedes Wort vor, damit es das Gegenteil erst machen und dann sagen kann.
  harder: Gib ihm ganze Sätze, etwa „Der große Mann ist fröhlich“.
- id: 30605
  source: '57566458'
  title: Ich seh das Bild nicht
  why: Du kannst die Seite wirklich nicht sehen und hast nur die Worte deines Kindes.
  steps:
    - Dein Kind sitzt dir gegenüber und hält ein Buch so, dass nur es selbst hineinsieht.
    - Es sucht jemanden im Bild aus und sagt dir, was die Figur tut.
    - Spiel es nach und frag, was du wissen musst. „Was isst sie? Im Stehen oder im Sitzen?“
    - Bleib in deiner Pose, während es das Buch umdreht, und vergleicht.
    - Lass dir etwas Schwereres heraussuchen.
  tip: Es wird das Buch immer wieder zu dir kippen. Auf den angezogenen Knien hält es besser.
  easier: 'Frag: „Rennt die Figur oder schläft sie?“'
  harder: Frag auch nach dem Gesicht und den Händen.
- id: 30606
  source: '461bf3aa'
  title: Lotse mich zu meiner Mütze
  why: Ohne Zeigefinger muss aus „da drüben“ ein „hinter der Tür“ werden.
  steps:
    - Schau zur Wand, während dein Kind deine Mütze irgendwo weit unten im Zimmer ablegt.
    - Dann setzt es sich auf seine Hände.
    - Frag, wo sie ist. Sagt es „da“, zieh hoffnungsvoll in die falsche Richtung los.
    - Folge jeder echten Angabe sofort, aber nicht weiter, als sie reicht. „Ich bin an der Tür. Davor oder dahinter?“
    - Setz die Mütze freudig auf und verlier sie gleich wieder.
  tip: Es wird versuchen, mit Nase und Füßen zu zeigen. Warte kurz, denn danach kommen die Wörter.
  easier: Stell Fragen, die zwei Orte anbieten.
  harder: Es muss dich hinlotsen, ohne das nächste Möbelstück zu nennen.
- id: 30607
  source: '767c85b1'
  title: Frag den Nachbarshund
  why: Kinder hätten viele Fragen an ein Tier, wenn es nur antworten würde.
  steps:
    - Beobachtet mit höflichem Abstand einen Hund, eine Katze oder eine Schnecke. Erwähne, dass du die Sprache sprichst.
    - Frag, was dein Kind wissen möchte.
    - Stell die Frage mit leisem Wuff, hör zu und übersetze. „Er sagt, er schnüffelt nach seinem verlorenen Butterbrot.“
    - Mach jede Antwort etwas rätselhaft, sodass sie nach einer neuen Frage verlangt.
    - Sag, dass das Tier auch eine Frage hat.
  tip: Erzählt es, statt zu fragen, mach eine Frage daraus. „Er ist dreckig. Sollen wir fragen, warum?“
  easier: Biete einen Anfang an, etwa „Wo hast du …“.
  harder: Versucht ein Wer, ein Wo und ein Warum, bevor das Tier geht.
- id: 30608
  source: '5527e18e'
  title: Die Warum-Kette
  why: Die Frage, die du den ganzen Tag hörst, wird zum Wettkampf, und dein Kind darf auch mal antworten.
  steps:
    - Stell dich aufrecht hin und sag etwas Langweiliges. „Ich habe Socken an.“ Ob dein Kind sich traut, warum zu fragen?
    - Antworte ehrlich und sack ein wenig zusammen.
    - 'Sink mit jedem weiteren „Warum“ tiefer, bis du am Boden liegst und stöhnst: „Ich weiß es nicht!“'
    - Jetzt steht dein Kind auf und sagt etwas, und du fragst.
    - Zählt, wer länger durchgehalten hat.
  tip: Jeder Grund hält es auf den Beinen, auch „wegen Dinos“.
  easier: Frag nur einmal warum und fall vor Bewunderung über die Antwort um.
  harder: Ein bloßes „Warum“ wirkt nicht. Es muss die ganze Frage sein.
- id: 30609
  source: '5376a58c'
  title: Der sprechende Knubbel
  why: Gucken und Tasten sind verboten. Bleibt nur Fragen.
  steps:
    - Leg heimlich einen Schuh unter ein zerknautschtes Handtuch. Der Knubbel wünscht einen guten Morgen.
    - Erklär, dass er alles verrät, nur nicht seinen Namen.
    - 'Hilf bei der ersten Frage, etwa „Wo wohnst du?“. Er antwortet: „An der Tür, mit meinem Zwilling.“'
    - Dein Kind fragt weiter, bis es ihn errät und das Handtuch wegzieht.
    - Der zweite Knubbel ist eine Zahnbürste, die klagt, dass sie zweimal am Tag nass wird.
  tip: Gib dem Knubbel Charakter. Ein mürrischer wird mehr gefragt.
  easier: Zeig erst drei Dinge und versteck dann eins davon.
  harder: Es versteckt etwas und antwortet als Knubbel.
- id: 30610
  source: 'bfb465ee'
  title: Der Flüsterauftrag
  why: Beim Flüstern hören Kinder besser hin als bei jeder lauten Stimme.
  steps:
    - 'Wink dein Kind heran, schau über beide Schultern und flüstere: „Geh und streichle die Wand mit dem Ellbogen.“'
    - Es flüstert den Auftrag zurück, damit sicher ist, dass er heil ankam.
    - Tu ganz unbeteiligt, während es losschleicht und ihn erledigt.
    - Nickt euch langsam zu.
    - Leih ihm dein Ohr und führ aus, was du zu hören glaubst.
  tip: Flüstern ist mit drei schwer und oft nur Hauchen. Eine ganz leise Stimme tut es auch.
  easier: Bleib bei gewöhnlichen Aufträgen, etwa die Tür zu berühren.
  harder: Flüstere jedes Mal aus einem Schritt mehr Abstand.
- id: 30613
  source: '6a201715'
  title: Spähtrupp, bitte melden!
  why: Dein Kind sieht etwas an einem Ort und erzählt an einem anderen davon.
  steps:
    - Schlagt im Park euer Lager auf. Wähl ganz in der Nähe einen Baum oder eine Bank, wo du dein Kind im Blick hast.
    - Schick es los, um nur mit den Augen zu erkunden, was dort am Boden ist.
    - Kommt es zurückgerannt, salutiere und bitte um Meldung.
    - Verlang eine Einzelheit mehr. „Eine Feder? Welche Farbe?“ Vielleicht muss es noch einmal nachsehen.
    - Geht zusammen hin, und du bestätigst, dass alles genau so ist.
  tip: Gemeldete Tiger sind ernst zu nehmen. Frag, wie viele.
  easier: Schick es mit einer Ja-Nein-Frage los, etwa ob dort Blätter liegen.
  harder: Lass dir nach einem einzigen Erkundungsgang drei Dinge melden.
- id: 30614
  source: 'c4966633'
  title: Im Fundbüro
  why: Am Schalter kennt niemand die Tiere deines Kindes. Ein Name nützt also nichts ohne Beschreibung.
  steps:
    - Leg vier Kuscheltiere in einen Karton und setz dich dahinter. Nimm den Namen der Kundschaft auf.
    - Frag, was verloren ging. „Bobo? Und wie sieht Bobo aus?“
    - Hol etwas hervor, das bisher passt, aber falsch ist. „Braun, sagten Sie. Ist er das?“
    - Frag nach Ohren, Größe und besonderen Kennzeichen, bis nur noch ein Tier passt.
    - Inszenier ein rührendes Wiedersehen.
  tip: Das Kuscheltier zum Einschlafen kommt nur in den Karton, wenn dein Kind es selbst hineinlegt.
  easier: Stell Entweder-oder-Fragen, etwa lange oder runde Ohren.
  harder: Sei selbst die Kundschaft und antworte so vage, dass es nachfragen muss.
- id: 30615
  source: '6068f543'
  title: Tierpantomime
  why: Jede Lösung hat zwei Hälften, wer es ist und was er tut. So wird in Sätzen geraten.
  steps:
    - Sei lautlos ein Elefant, bis dein Kind es errät.
    - Bleib Elefant und fang an, etwas zu tun, etwa Haare waschen.
    - Hat es auch das, sagt es alles zusammen. „Der Elefant wäscht sich die Haare!“
    - Verbeug dich und gib die Bühne frei.
    - Rate laut und beschreib dabei, was du siehst.
  tip: Sehen alle seine Tiere nach Krabbeln aus, lass dir zeigen, wie das Tier frisst.
  easier: Geräusche sind erlaubt, und nur das Tier wird geraten.
  harder: Dazu kommt etwas Drittes, etwa dass der Elefant dabei sauer ist.
- id: 30616
  source: 'aa4f35fe'
  title: Schnapp mit zwei Büchern
  why: Ein Bär und ein Baby können ein Paar sein, wenn dein Kind sagen kann, was beide tun.
  steps:
    - Setzt euch nebeneinander, mit zwei verschiedenen Bilderbüchern.
    - Such in deinem etwas Alltägliches und sag es an. „Bei mir schläft jemand. Bei dir auch?“
    - Dein Kind durchsucht sein Buch und ruft „Schnapp!“, wenn dort jemand schläft.
    - Legt die Seiten nebeneinander und lass es erzählen. „Der Hund schläft im Korb.“
    - Jetzt sagt es, was jemand tut, und du suchst. Findest du nichts, hat es gewonnen.
  tip: Gib ihm das Buch, das es am besten kennt. Gegessen, gerannt und gelächelt wird in fast jeder Geschichte.
  easier: Schlag in seinem Buch eine Seite auf, auf der das Passende zu sehen ist.
  harder: Nach jedem Schnapp nennt es einen Unterschied zwischen den Bildern.
- id: 30618
  source: '533d2c5c'
  title: Stell die Statue auf
  why: Dein Kind muss sagen, welcher Teil wohin soll, denn Anfassen ist im Museum verboten.
  steps:
    - Setz dich steif auf den Boden und erklär, dass sich diese Statue durch Sprechen bewegen lässt.
    - Gib ein Beispiel. „Leg die Hand hinter den Kopf.“
    - Befolg jede Anweisung knirschend und behalte alle früheren bei.
    - Sagt es „Mach so“, antworte mit starren Lippen, dass Statuen nicht sehen können.
    - Bist du gründlich verknotet, frag, wie die Statue heißt, und zerbröckle dann.
  tip: Stockt es, frag „Darauf, darunter oder daneben?“. So liegen die Wörter bereit.
  easier: Stell zuerst dein Kind auf, damit es ein paar Anweisungen hört.
  harder: Es stellt sich hinter deinem Rücken in Pose und beschreibt sie, bis du genauso aussiehst.
- id: 30619
  source: 'b48c72c2'
  title: Drei gegen den Käfer
  why: Dein Kind durchstöbert seine Wörter nach solchen, die zusammengehören.
  steps:
    - Stell zwei Finger aufs Handgelenk deines Kindes. Dieser Käfer will zur Schulter.
    - Sag „Nur drei Tiere können mich aufhalten!“ und stapf los.
    - Taumle bei jedem genannten und purzle beim dritten ganz hinunter.
    - Zieh wieder los. Jetzt fürchtest du nur drei Obstsorten oder drei Dinge mit Rädern.
    - Halte deinen Arm hin und lass es das Thema wählen.
  tip: Der Käfer kann am Ellbogen rasten, wenn mehr Bedenkzeit nötig ist.
  easier: Frag nach zwei Dingen, die es sehen kann.
  harder: An Hund und Katze hat sich der Käfer gewöhnt. Es braucht Tiere, von denen er nie gehört hat.
- id: 30620
  source: '72eb6510'
  title: Ich auch, ich nicht
  why: 'Etwas von sich erzählen und die andere Seite hören: Daraus bestehen Gespräche.'
  steps:
    - Stellt euch an entgegengesetzte Enden des Zimmers.
    - Sag etwas Wahres. „Ich springe gern in Pfützen.“
    - Kann dein Kind „Ich auch“ sagen, geht ihr beide einen Schritt vor. Bei „Ich nicht“ sagt es, was es lieber mag.
    - Jetzt erzählt es, und du antwortest.
    - Macht weiter, bis sich eure Zehen treffen.
  tip: Sei ehrlich mit deinem „Ich nicht“. Bald wählt es Dinge, die wohl auf dich zutreffen, und das ist eine echte Leistung.
  easier: Bleibt beim Thema Essen.
  harder: Beginnt jedes Mal mit „Ich habe schon mal …“ und erzählt etwas Erlebtes.
- id: 30621
  source: '34c7de71'
  title: Teddy allein zu Haus
  why: Ein Kind, das nichts von seinem Tag erzählen mag, tauscht vielleicht gern mit einem Bären Neuigkeiten aus.
  steps:
    - Nimm beim Heimkommen einen Teddy hoch und stell fest, dass er außer Atem ist.
    - Schlag vor, dass dein Kind ihn fragt, was er gemacht hat.
    - Er gesteht stückchenweise. „Ich war weit weg.“ Wo? „Auf dem Mond.“ Warum?
    - 'Ist alles heraus, fragt Teddy: „Warst du heute auch auf dem Mond? Was hast du denn dann gemacht?“'
    - Er findet diese Neuigkeiten viel aufregender als seine eigenen.
  tip: Schau den Bären an und nicht dein Kind, während es ihm antwortet.
  easier: Flüstere ihm Fragen zum Weitergeben zu.
  harder: Morgen spricht es für Teddy, und du ermittelst.
- id: 30622
  source: '40a094e3'
  title: Das Dingsda
  why: Dein Kind schließt vom Zweck eines Dings auf seinen Namen.
  steps:
    - 'Schnips vor dem Rausgehen mit den Fingern und sag: „Wir brauchen deine Dingsdas. Du weißt schon. Die Fußhäuser.“ Das Wort „Schuhe“ ist dir entfallen.'
    - Erklär weiter, bis dein Kind dir das Wort gibt.
    - Wiederhol es sehr erleichtert und drück es dir an die Stirn, damit es hält.
    - Vergiss noch mehr Wörter. Der Schirm wird zum „Regenstopper“, die Tür zur „großen Klappe, durch die wir rausgehen“.
    - Frag, ob ihm auch Wörter herausgefallen sind, und errate sie.
  tip: Das bringt einen trägen Morgen in Schwung, denn meist holt es das Ding, um es dir zu zeigen.
  easier: Spiel beim Reden vor, wie man es benutzt.
  harder: Verlier auch Tunwörter. „Wir müssen mit dem Bus dingsen.“
- id: 30624
  source: '411c7c94'
  title: O nein, ich hab geblinzelt
  why: Ist ein Kunststück vorbei, lässt es sich nur in der Vergangenheit erzählen.
  steps:
    - Stell dich auf ebener Wiese nah zu deinem Kind und wünsch dir ein tolles Kunststück auf der Stelle.
    - Tu genau dann so, als müsstest du niesen, oder blinzle einmal gewaltig.
    - 'Jammere: „Verpasst! Erzähl, was du gemacht hast.“'
    - Wiederhol es ehrfürchtig. „Du bist gesprungen und umgefallen?“ Versuch es nach seiner Beschreibung selbst.
    - Verpass noch ein, zwei. Dann reiß die Augen auf und sieh das letzte in voller Pracht.
  tip: „Ich bin gespringt“ zeigt, dass es eine Regel entdeckt hat. Antworte einfach „Du bist gesprungen!“ und mach weiter.
  easier: 'Frag: „Bist du gehüpft oder gerollt?“'
  harder: Verpass eine Folge aus drei Kunststücken und frag, was zuerst kam.
- id: 30625
  source: '3cfbaae5'
  title: Wusste ich’s doch
  why: Um dich hereinzulegen, muss dein Kind einen Satz planen und das Ende zurückhalten.
  steps:
    - Setzt euch gegenüber. Prahle, dass du alles, was dein Kind sagt, gleichzeitig mitsprechen kannst.
    - Gib ihm einen Anfang, etwa „Zu Mittag gab es …“, und bitte es, langsam zu sprechen.
    - Schau auf seinen Mund und sprich gedehnt mit. Rate beim letzten Wort voller Überzeugung. „… gab … es … Socken!“
    - 'Starrt euch an. Lass dir den ganzen Satz noch einmal sagen und beharre: „Genau das habe ich gesagt.“'
    - Beginn nach ein paar Runden selbst einen langsamen Satz und lass es mitsprechen.
  tip: Triff ab und zu genau. Das nächste Ende wird dann viel wilder.
  easier: Bleibt immer beim selben kurzen Anfang, etwa „Ich mag …“.
  harder: Es denkt sich den ganzen Satz aus, mit einer Überraschung in der Mitte und einer am Ende.
- id: 30627
  source: '1e611bc9'
  title: Nur wer Socken anhat
  why: Dein Kind prüft die erste Satzhälfte, bevor es die zweite ausführt.
  steps:
    - Sprich ins Zimmer, als wäre es voller Leute. „Wer eine Nase hat, hüpft!“
    - Nenn noch ein paar Dinge, die auf dein Kind zutreffen.
    - 'Dann versuch: „Wer einen Rüssel hat, dreht sich.“ Lass es nachsehen.'
    - Misch etwas zum Nachdenken darunter, etwa wer heute Toast gegessen hat oder älter ist als ein Baby.
    - 'Sag zum Schluss: „Wenn ich dich lieb habe, komm her.“'
  tip: Stillstehen ist das Schwere, also mach eine Aufgabe daraus. Es kann die Arme verschränken und „Ich nicht“ sagen.
  easier: Stell erst die Frage und nenn dann die Bewegung.
  harder: Nimm „Wer keine …“ oder lass dein Kind ansagen.
- id: 30629
  source: '4e92a069'
  title: Jeder Fleck hat eine Geschichte
  why: Die Spuren auf der Kleidung eines Tages erinnern an Erzählenswertes.
  steps:
    - Breite beim Ausziehen Oberteil und Hose deines Kindes aus und untersuch sie wie die Spurensicherung.
    - Finde einen Fleck. „Aha. Grün, am linken Knie. Dich hat ein Frosch geküsst.“
    - Lass dir erzählen, wie er wirklich dahin kam.
    - Frag, wer noch dabei war und was dann geschah.
    - Zeig einen eigenen Fleck oder Knick und erzähl auch seine Geschichte.
  tip: Freu dich hörbar über jeden Fleck. Klingt es nach Schimpfen, kann sich niemand an etwas erinnern.
  easier: Nimm einen Fleck, bei dem du dabei warst, und erzählt zusammen.
  harder: Bringt drei Flecken in die Reihenfolge, in der sie entstanden sind.
- id: 30630
  source: 'c9f6ede8'
  title: Der Plauderturm
  why: Bei einem Thema zu bleiben fällt leichter, wenn man sieht, wie sich die Beiträge stapeln.
  steps:
    - Setz eine Faust auf dein Knie und sag etwas zu einem Lieblingsthema deines Kindes. „Bagger sind laut.“
    - Es setzt eine Faust darauf, indem es noch etwas über Bagger sagt.
    - Setz deine mit einem passenden Satz obendrauf. Gehen die Hände aus, zieh die unterste heraus.
    - Der Turm hebt vom Knie ab und wächst an euren Nasen vorbei.
    - Wechselt jemand das Thema, wankt und fällt er, und mit dem neuen Thema beginnt der nächste.
  tip: Erzähl mehr, als du fragst. Auf „Ich saß noch nie in einem“ kommt mehr als auf „Welche Farbe haben sie?“.
  easier: Versucht vier Fäuste.
  harder: Wählt abwechselnd, sodass es auch über dein Thema reden muss.
- id: 30631
  source: '760e4f72'
  title: Die große Reise der Ameise
  why: Auf einem gedeckten Tisch geht es überall drüber, drumherum und dazwischen hindurch.
  steps:
    - Stell beim Warten aufs Essen eine Fingerspitze an den hinteren Rand. Diese Ameise will dein Kind besuchen.
    - Marschier bis zum Löffel und halte an. „Ein Baumstamm! Soll ich drüber oder drunter durch?“
    - Tu mit viel Mühe, was es sagt.
    - 'Frag an Becher und Teller nur: „Und jetzt?“'
    - Am Ziel ist die Ameise zu müde, um sich an den Weg zu erinnern. Für den Heimweg muss man ihn ihr erklären.
  tip: Sagt es „durch“ den Becher, versuch es und stoß dir den Kopf. Unmögliche Ratschläge sind der halbe Spaß.
  easier: Sein Finger geht voraus, und du sagst die Wörter.
  harder: Nehmt zwischen, entlang und ganz herum dazu.
- id: 30632
  source: '5dd389bd'
  title: Wer hat das gesagt?
  why: Dein Kind erkennt allein an dem, was gesagt wird, wer da spricht.
  steps:
    - Pflück einen Satz aus der Luft, halte ihn ans Ohr und sprich ihn nach. „Weit aufmachen, ich zähle deine Zähne.“
    - Frag, wer den wohl verloren hat.
    - Fang weitere, von einer Busfahrerin, einer hungrigen Katze oder jemandem aus der Familie.
    - Nimm auch einen Spruch deines Kindes dazu.
    - Dann fängt es einen, und du rätst.
  tip: Mach dich darauf gefasst, dass es dich nachmacht. Es wird treffend sein.
  easier: Mach die Stimme dazu und biete zwei Personen an.
  harder: Frag, zu wem das gesagt wurde und was die Antwort war.
- id: 30633
  source: '5d32567c'
  title: Majestät, darf ich?
  why: Wer über die Wiese will, braucht jedes Mal eine ganze Frage und etwas Verhandlungsgeschick.
  steps:
    - Stell dich zehn Schritte entfernt auf, die Finger als Krone auf dem Kopf.
    - Dein Kind fragt, wie es näher kommen darf. „Darf ich bitte drei Froschsprünge machen?“
    - 'Gewähre das meiste. Sag ab und zu: „Frösche erschrecken mich. Was hast du sonst zu bieten?“'
    - Es denkt sich etwas anderes aus und fragt neu.
    - Wer die Majestät erreicht, bekommt die Krone.
  tip: Wünsch dir selbst ausgefallene Schritte, etwa Wackelpudding rückwärts. Es wird sie übernehmen.
  easier: „Darf ich hüpfen?“ genügt bei Hofe.
  harder: Die Majestät will auch wissen, warum.
- id: 30635
  source: 'b5927b35'
  title: Halt, Bär, weil …
  why: Ein Nein beachtet dieser Bär nicht, aber auf einen Grund hört er immer.
  steps:
    - 'Lass einen Teddy über den Boden marschieren und verkünden: „Ich gehe meine Bücher in der Wanne waschen.“'
    - Protestiert dein Kind, wird er langsamer, geht aber weiter. „Warum nicht?“
    - Bei jedem Grund bleibt er stehen. „Die weichen auf? Daran habe ich gar nicht gedacht.“
    - Er fragt, was er stattdessen tun soll, und bedankt sich.
    - Dann hat er die nächste Idee, etwa Suppe in der Hosentasche aufzubewahren.
  tip: Hilf mit einem langen „weiiil“ und lass den Bären auf der Stelle gehen, bis der Rest kommt.
  easier: 'Er fragt: „Werden die dann nass?“'
  harder: Für den ersten Grund findet er eine Lösung, sodass es einen zweiten braucht.
- id: 30637
  source: 'f62dd038'
  title: Unsere eigenen Handzeichen
  why: Dein Kind merkt, dass jede Bewegung etwas bedeuten kann, wenn sich zwei darauf einigen.
  steps:
    - Frag am Eingang zum Spielplatz, wie man von Weitem „Guck mal“ sagen könnte, ohne zu rufen.
    - Übernimm, was es erfindet, und denkt euch noch zwei aus, für „Komm her“ und „Ich hab dich lieb“.
    - Testet sie aus drei Schritten Abstand, dann aus zehn.
    - Lass es in deinem Blickfeld spielen und beantworte jedes Zeichen sofort.
    - Frag auf dem Heimweg, welches Zeichen euch noch gefehlt hat.
  tip: Ein selbst erfundenes Zeichen für „noch zweimal“ stößt auf weniger Widerspruch als die Worte.
  easier: Nehmt ein Zeichen, das ihr hin- und herschickt.
  harder: Verbindet zwei Zeichen zu einer längeren Nachricht.
- id: 30639
  source: '9502e24e'
  title: Wir treffen uns im Traum
  why: Eine Verabredung braucht echtes Hin und Her, auch wenn sie mitten in der Nacht ist.
  steps:
    - 'Frag bei gedämpftem Licht: „Wo treffen wir uns heute im Traum?“'
    - Klärt den Ort genau. „Der Strand ist groß. Neben dem Boot oder obendrauf?“
    - Sag, wie du anreisen willst, und frag, wie es kommt.
    - Macht aus, wer was mitbringt.
    - 'Geh den Plan flüsternd durch und sag: „Bis gleich.“'
  tip: Entschuldige dich am Morgen für die Verspätung und frag, was du verpasst hast.
  easier: Biete zwei Orte an, die es gut kennt.
  harder: Es wiederholt die Verabredung, damit du dich nicht verläufst.
- id: 30640
  source: 'b6d184e8'
  title: Bitte zum Diktat
  why: Hört dein Kind seine Worte genau so vorgelesen, merkt es, was es gesagt und was es ausgelassen hat.
  steps:
    - Setz dich kerzengerade hin, den Bleistift gezückt, und frag, an wen der Brief geht.
    - Frag, was diese Person von heute erfahren soll.
    - Schreib alles auf, auch „äh“ und „das nicht schreiben“.
    - Lies es mit ernster Stimme vor.
    - Frag, ob man beim Lesen weiß, wer „er“ ist oder wo es war. Trag Änderungen ein und lass unterschreiben.
  tip: Sprich jedes Wort beim Schreiben mit. Dann wird es langsamer und denkt weiter voraus.
  easier: Gib Anfänge vor, etwa „Heute habe ich …“.
  harder: Schreibt eine Frage dazu und stellt den Brief zu, damit Antwort kommt.
- id: 30641
  source: '533a5c92'
  title: Wer von uns bin ich?
  why: Um deine Verwirrung zu klären, muss dein Kind Unterschiede in Worte fassen.
  steps:
    - 'Schaut zusammen in einen Spiegel. Erschrick: Ihr seid euch so ähnlich, dass du nicht mehr weißt, wer du bist.'
    - Zähl die Beweise auf. „Zwei Augen, zwei Augen. Eine Nase, eine Nase. Ich bin wohl das Kind.“
    - Frag, ob es irgendeinen Unterschied findet.
    - Prüf jede Behauptung genau und sag sie im ganzen Satz. „Stimmt, deine Haare sind lockiger als meine.“
    - Sieh nach vier oder fünf Unterschieden mit Bedauern ein, dass du erwachsen bist.
  tip: Vielleicht hörst du sehr ehrliche Worte über dein Gesicht. Dein Kind nimmt es nur genau.
  easier: Haltet die Hände nebeneinander und frag, wessen Hand größer ist.
  harder: Frag nach Unterschieden, die kein Spiegel zeigt.
- id: 30642
  source: 'c0d6155f'
  title: Quatsch oder richtig?
  why: Dein Kind prüft einen ganzen Satz und baut ihn so um, dass er stimmt.
  steps:
    - 'Setz dich in Reichweite an die Wanne. Macht aus: Bei einem Quatschsatz wird geplatscht, bei einem richtigen genickt.'
    - 'Sag mit ernster Miene: „Fische schwimmen im Meer.“ Dann: „Ich putze meine Zähne mit einer Banane.“'
    - Bitte es nach dem Platscher, den Satz zu reparieren.
    - Probier auch verdrehte, etwa „Der Knochen frisst den Hund“.
    - Dann denkt es sich welche aus, und du plätscherst dein Urteil mit einer Hand.
  tip: Es gibt mehr als eine Reparatur. „Ich füttere meinen Affen mit einer Banane“ ist genauso gut.
  easier: Stell das Quatschwort ans Ende.
  harder: Lass denselben Satz auf zwei Arten reparieren.
- id: 30643
  source: '92e795b9'
  title: Die Ente kennt die Geschichte nicht
  why: Dein Kind erzählt eine vertraute Geschichte für eine Theatertruppe, die sie nie gehört hat.
  steps:
    - Knie in Reichweite deines sitzenden Kindes. Verkünde, dass zwei Badetiere eine Lieblingsgeschichte aufführen wollen, und frag, welche.
    - Dein Kind verteilt die Rollen. Der Becher kann Haus oder Boot sein.
    - 'Das erste Tier schwimmt vor und flüstert: „Was muss ich machen? Was muss ich sagen?“'
    - 'Spiel mit einem kleinen Platscher genau, was dein Kind sagt. Dann fragt das andere Tier: „Und wie geht’s weiter?“'
    - Ist die Geschichte aus, verbeugen sich beide so tief, dass sie ins Wasser fallen.
  tip: Springt es gleich zur besten Stelle, spiel die zuerst.
  easier: Erzähl selbst, und das Tier vergisst nur den berühmtesten Satz.
  harder: Ein Tier will zu früh den Schluss spielen und muss erfahren, was davor kommt.
