- id: 30701
  source: '077a282c'
  title: Kommando Schummel
  why: Sagt dein Körper etwas anderes als deine Stimme, muss dein Kind den Worten trauen.
  steps:
    - Gib Befehle und mach sie mit. Dein Kind folgt nur denen, die mit „Kommando“ beginnen.
    - Klappt das gut, warn es, dass jetzt geschummelt wird.
    - 'Sag „Kommando: Hände an die Knie“ und fass dir dabei an die Ohren.'
    - Niemand scheidet aus. Wer hereinfällt, flattert einmal wie ein Huhn und spielt weiter.
    - Nach fünf Befehlen übernimmt dein Kind das Kommando.
  tip: Etwas zu sagen und etwas anderes zu tun ist noch schwerer, als zu folgen. Rechne also mit Gekicher, wenn es dran ist.
  easier: Beginn jeden Befehl mit „Kommando“ und schummle nur bei den Bewegungen.
  harder: Nenn in jedem Befehl zwei Bewegungen und mach nur eine davon falsch.
- id: 30702
  source: 'd2b7ba84'
  title: Was wäre dir lieber?
  why: Es gibt keine richtige Antwort. Spannend ist also nur der Grund.
  steps:
    - Stell etwas zur Wahl. „Hättest du lieber Flügel oder einen Rüssel?“
    - Frag nach dem Grund und denk ernsthaft über die Antwort nach.
    - Bau einen Haken ein. „Die Flügel sind so groß wie bei einer Biene. Immer noch Flügel?“
    - Es bleibt dabei oder wechselt. Dann nennst du deine Wahl und deinen Grund.
    - Wünsch dir eine Frage, die dir richtig schwerfällt.
  tip: Kommt nur „darum“, frag, was es morgen früh als Erstes damit machen würde.
  easier: Wählt zwischen echten Dingen, etwa Rutsche und Sandkasten.
  harder: Es sagt voraus, was jemand anderes aus der Familie wählen würde und warum.
- id: 30703
  source: 'c2b9b674'
  title: Besuch vom Mond
  why: In jeder Erklärung steckt ein neues Wort, das der Besuch noch nie gehört hat.
  steps:
    - Wackle mit zwei Fingern als Fühler und erklär, dass du vor einer Minute gelandet bist.
    - Zeig auf etwas Alltägliches. „Wozu ist das?“
    - Hör zu und greif ein Wort heraus. „Zum Sitzen. Was ist Sitzen?“
    - Probier es nach der Beschreibung, nicht ganz richtig, und lass dir helfen.
    - Funk nach drei Dingen nach Hause, was du gelernt hast. Dein Kind prüft, ob alles stimmt.
  tip: Zwei Nachfragen sind lustig, fünf anstrengend. Versteh plötzlich, wenn es müde wird.
  easier: Es darf beim Erklären auch vormachen.
  harder: Frag nach Dingen, auf die man nicht zeigen kann, etwa Geburtstag oder Dienstag.
- id: 30704
  source: 'dae78426'
  title: Der Und-dann-Löffel
  why: Niemand kann vorausplanen. Ihr müsst also beide hören, was gerade dazugekommen ist.
  steps:
    - Setzt euch mit einem Kochlöffel hin. Wer ihn hält, erzählt.
    - Rühr in der Luft und beginn. „Eine Ziege fand eine Tür in einem Baum, und dann …“
    - Gib ihn weiter und schweig, bis er zurückkommt.
    - Greif etwas aus seinem Teil auf, so seltsam es auch war.
    - Ist die Geschichte gar, sag „Noch dreimal rühren“ und überlass ihm das letzte Mal.
  tip: Lässt es immer alle von einem Monster fressen, erzähl munter im Monster weiter.
  easier: Gib mit einer Frage ab, etwa „Wer war dahinter?“.
  harder: Im Schluss muss etwas aus dem allerersten Satz vorkommen.
- id: 30705
  source: '0b404b86'
  title: Zwei wahr, eins geflunkert
  why: Um eine Erfindung zu verstecken, muss dein Kind dir zwei wahre Dinge von seinem Tag erzählen.
  steps:
    - Heb drei Finger und erzähl drei Dinge, die du heute gemacht hast. Eins ist erfunden.
    - Dein Kind darf zu allem nachfragen, bevor es nach dem Flunkerfinger greift.
    - Gib ihm einen Moment, um sich selbst drei zu überlegen.
    - Frag bei jedem nach Einzelheiten, reib dir das Kinn und entscheide dich.
    - Komm auf eins der wahren zurück und lass dir den Rest erzählen.
  tip: Im erfundenen kommt wahrscheinlich ein Drache vor. Grüble trotzdem.
  easier: Spielt mit einem wahren und einem erfundenen.
  harder: Das Erfundene muss etwas sein, das hätte passieren können.
- id: 30706
  source: 'c33f2914'
  title: Bauen hinter dem Buch
  why: Geht die Wand hoch, sieht man sofort, wie gut die Beschreibung war.
  steps:
    - Setzt euch nebeneinander, ein Buch steht zwischen euch. Nehmt je einen Becher, einen Löffel und zwei Bauklötze.
    - Bau Stück für Stück auf und sag, was du tust. Dein Kind versucht, es nachzubauen.
    - Zählt bis drei und hebt das Buch.
    - Freut euch über Unterschiede und überlegt, was du hättest sagen müssen. „Ich hab gar nicht gesagt, wie herum!“
    - Stellt die Wand wieder auf. Jetzt erklärt dein Kind.
  tip: Nebeneinander ist wichtig. Sitzt ihr euch gegenüber, bedeutet „davor“ zweierlei.
  easier: Nehmt nur den Becher und einen Klotz.
  harder: Wer zuhört, darf nicht nachfragen.
- id: 30707
  source: '02e0a4dd'
  title: Drei-Finger-Rätsel
  why: Drei Finger geben deinem Kind ein Rezept für eigene Rätsel.
  steps:
    - Heb einen Finger dafür, was für ein Ding es ist. „Ich bin ein Tier.“
    - 'Der zweite sagt, wo man es findet, der dritte etwas Besonderes. Für eine Schnecke: „Ich lebe im Garten. Ich trage mein Haus.“'
    - Geraten wird erst, wenn alle drei oben sind.
    - Nimm nach ein paar Rätseln die Finger deines Kindes und heb sie einzeln, während es Hinweise gibt.
  tip: Lass es die Lösung erst in die andere Faust flüstern. Dann rutscht sie nicht so leicht als erster Hinweis heraus.
  easier: Stell die drei Fragen laut, und es antwortet.
  harder: Versucht Hinweise, die bis zum letzten auf vieles passen.
- id: 30708
  source: '53299337'
  title: Kam in deinem Tag eine Tür vor?
  why: Ein ganzer Tag ist zu groß zum Erzählen, aber ein einzelnes Wort holt ein Stück davon zurück.
  steps:
    - Prahle beim Wiedersehen, dass in deinem Tag einfach alles vorkam. Dein Kind soll irgendetwas nennen.
    - Kram im Gedächtnis und erzähl etwas Wahres dazu. „Wasser? Ja! Mir ist der Stift in eine Pfütze gefallen.“
    - Nenn nun etwas für seinen Tag, etwa eine Tür oder etwas Klebriges.
    - Kam es vor, lass dir davon erzählen. Sonst staune. „Ein ganzer Tag ohne etwas Klebriges?“
    - Wechselt euch ab, bis ihr etwas findet, das in beiden Tagen vorkam.
  tip: Es wird dich mit „Dinosaurier“ schlagen wollen. Ein Bild von einem zählt, und aufgeben darfst du auch.
  easier: Nenn Dinge, die sicher vorkamen, etwa eine Jacke oder ein Lied.
  harder: Probiert, was man nicht anfassen kann, etwa eine Überraschung, einen Fehler oder langes Warten.
- id: 30709
  source: '2aa2f6b9'
  title: Der Gummisatz
  why: Dein Kind kann einen Satz in Schritten messen und ihn wachsen sehen.
  steps:
    - Stellt euch zusammen an eine Wand. Macht für jedes Wort von „Die Katze sitzt“ einen Schritt.
    - Schaut, wie weit die andere Wand noch ist, und geht zurück.
    - Frag, was für eine Katze es ist, und schreite mit deinem Kind den neuen Satz ab.
    - Kehrt immer wieder um und ergänzt, wo sie sitzt, mit wem und warum.
    - 'Bringt euch ein Satz ganz hinüber, klatscht an die Wand und ruft: „Punkt!“'
  tip: Schritte und Wörter passen nicht genau, und das macht nichts. Pro Spiel ist ein „sehr, sehr, sehr“ erlaubt.
  easier: Sprich mit, und macht große Schritte.
  harder: Geht Ferse an Spitze.
- id: 30710
  source: '4189f764'
  title: Lauter Ausreden
  why: Wer Unmögliches erklären will, braucht ein „weil“ und viel Fantasie.
  steps:
    - 'Stemm augenzwinkernd die Hände in die Hüften und frag: „Warum steht eine Giraffe in unserer Küche?“'
    - Hör dir die Ausrede an und finde sie völlig einleuchtend.
    - Bemerk noch etwas. „Aber warum hat sie meine Jacke an?“
    - Mach weiter, bis alles geklärt ist, und erzähl dann die ganze Sache nach.
    - Jetzt darf es von dir eine Erklärung verlangen.
  tip: Die Vorwürfe bleiben eindeutig unmöglich, damit es sich nie nach echtem Ärger anfühlt.
  easier: Rede dich zuerst selbst heraus, um zu zeigen, dass alles erlaubt ist.
  harder: Nenn drei Merkwürdigkeiten auf einmal, für die eine einzige Ausrede reichen muss.
- id: 30711
  source: 'c6f58b21'
  title: Schlendern, stapfen, schleichen
  why: Es gibt Dutzende Wörter fürs Vorwärtskommen, und die Beine merken sie sich gut.
  steps:
    - Verkünde auf einem Parkweg, dass normales Gehen leider aus ist. Bis zur nächsten Bank müsst ihr trotten.
    - Dein Kind rät nach dem Klang, was Trotten ist. Dann machst du es vor.
    - Wechselt an jeder Wegmarke, etwa zu huschen, stolzieren, schlurfen oder pirschen.
    - Mach eins vor, ohne es zu nennen, und lass es das Wort rufen.
    - Auf dem letzten Stück bestimmt dein Kind.
  tip: Gib jedem Wort eine Figur. Ein müder Riese trottet, eine verspätete Maus huscht.
  easier: Nehmt marschieren, schleichen und stampfen.
  harder: Frag nach dem Unterschied zwischen zwei ähnlichen, etwa schleichen und pirschen.
- id: 30713
  source: 'c455269d'
  title: Als du vier warst
  why: Dein Kind moderiert eine Talkshow, und zu Gast bist du in seinem Alter.
  steps:
    - Mach dich klein, baumle mit den Beinen und stell dich vor, wie du mit vier oder fünf warst.
    - Dein Kind darf fragen, was es will. Schlag als Starthilfe Spielzeug, Essen oder Streiche vor.
    - Antworte ehrlich und kurz, als wäre alles gerade jetzt.
    - Lass in jeder Antwort etwas offen. „Ich teile mein Zimmer, aber das gefällt mir nicht.“
    - Frag, bevor du wieder groß wirst, ob ihr zwei befreundet gewesen wärt.
  tip: Kleine Pannen kommen am besten an. Nach deinem verlorenen Schuh wird noch jahrelang gefragt.
  easier: Wechselt euch ab, damit es deine Frage gleich zurückgeben kann.
  harder: Am Ende der Sendung erzählt es dem Publikum drei Dinge über den Gast.
- id: 30715
  source: 'ca4177fb'
  title: Monster entlaufen
  why: Das Monster gibt es nur im Kopf deines Kindes, und nur Wörter können es herausholen.
  steps:
    - Sag, wie leid es dir tut, dass sein Hausmonster weggelaufen ist. Du machst ein Suchplakat.
    - Halte das Blatt verdeckt, bitte um eine Beschreibung und mal genau, was du hörst.
    - Wo es nichts sagt, entscheide falsch. Drei Beine, aber sie wachsen aus dem Kopf.
    - Zeig das Bild und nimm die Korrekturen für einen zweiten Versuch auf.
    - Ergänzt, worauf es hört und was es gern frisst. Dann entdeckt ihr es hinter der Tür.
  tip: Legt beide Fassungen nebeneinander. Kinder sehen gern, was ihre zusätzlichen Wörter bewirkt haben.
  easier: Es darf beim Malen zuschauen.
  harder: Frag nichts außer „Sonst noch was?“.
- id: 30716
  source: '1c3e2bfa'
  title: Auftrag in drei Teilen
  why: Dein Kind übt, Anweisungen zu wiederholen und nachzufragen, wenn ein Stück fehlt.
  steps:
    - Sprich im Park in deine Faust wie in ein Funkgerät. Alle Ziele sind nah und in Sicht. „Berühr den Baum, lauf um die Bank, dann setz dich ins Gras. Kommen.“
    - Dein Kind wiederholt es in seine Faust, bevor es losläuft.
    - Beim nächsten Auftrag verschluckt das Rauschen ein Wort. „Hüpf zum krrrch. Kommen.“
    - Warte, bis es nach dem fehlenden Stück fragt, und lob das als erstklassiges Funken.
    - Tauscht, und du bekommst einen Auftrag.
  tip: Viele Kinder wissen nicht, dass man um Wiederholung bitten darf. Lass es hören, wie du es tust.
  easier: Funk zwei Teile, bei gutem Empfang.
  harder: Funk auf halbem Weg eine Planänderung.
- id: 30718
  source: '49964338'
  title: So langsam wie was?
  why: Aus dem Meckern wird die Suche nach dem treffendsten Vergleich.
  steps:
    - 'Murmle in der Warteschlange: „Das geht so langsam wie eine Schnecke.“'
    - Frag, ob deinem Kind etwas noch Langsameres einfällt.
    - Bau darauf auf. „So langsam wie eine Schildkröte … mit Einkaufstüten.“
    - Macht weiter, bis ihr euch einig seid, dass es langsamer nicht geht.
    - Beginnt von vorn damit, wie hungrig, durchgefroren oder müde ihr seid.
  tip: Benutz seinen besten Vergleich ein paar Tage später ganz ernsthaft. Vielleicht wird ein Familienspruch daraus.
  easier: Frag „Was ist richtig langsam?“ und bilde den Satz selbst.
  harder: Nennt nur den Vergleich und lasst das fehlende Wort erraten.
- id: 30719
  source: 'ca06c1cc'
  title: Ja ist verboten
  why: Ist die leichteste Antwort verboten, muss dein Kind längere Wege zum Zustimmen finden.
  steps:
    - Erklär, dass es alles sagen darf außer „Ja“. Übt ein paar Auswege, etwa „Das stimmt“ und „Habe ich“.
    - Stell leichte Fragen. „Hast du Füße? Magst du Pudding?“
    - 'Plaudere, bis es sich sicher fühlt, und frag dann: „Das kannst du gut, oder?“'
    - Rutscht das Wort heraus, mach „Gong“, und ihr tauscht.
  tip: Fragen zu finden, die zu einem Ja führen, ist der kniffligere Teil. Lass es dir also lange Fallen stellen.
  easier: Frag langsam und hör nach fünf Fragen auf, damit es gewinnt.
  harder: Auch „Nein“ und Nicken sind verboten.
- id: 30721
  source: 'e196f40e'
  title: Überrede den Fuß
  why: Dein Kind übernimmt deine übliche Rolle im Streit und muss jeden Einwand beantworten.
  steps:
    - 'Willst du deinen Schuh anziehen, weicht dein Fuß aus und quengelt: „Ich will nicht.“'
    - Sag, du hättest schon alles versucht, und bitte dein Kind, mit ihm zu reden.
    - Der Fuß hat seine Gründe. Da drin ist es dunkel, und er sieht nicht ein, warum er raussoll.
    - Bei jeder guten Antwort rückt er näher. Wird er nur angeschrien, zieht er sich zurück.
    - Ist er überzeugt, will er erst sehen, wie die Füße deines Kindes es machen.
  tip: Hör hin, welche deiner Sätze zurückkommen. Wahrscheinlich sind es die, die bei deinem Kind wirken.
  easier: Der Fuß gibt beim ersten Grund nach.
  harder: Der andere Fuß kennt das alles schon und braucht neue Argumente.
- id: 30722
  source: 'ef2f78eb'
  title: Wo bin ich gelandet?
  why: Dein Kind setzt aus Bruchstücken einen Ort zusammen und beschreibt dir dann selbst einen.
  steps:
    - Setzt euch zusammen, und du rufst mit der Hand an. Ein Sturm hat dich irgendwo abgesetzt, und du weißt nicht, wo.
    - 'Sag, was dir auffällt, ohne es zu verstehen. Fürs Schwimmbad etwa: „Es hallt. Alle sind nass. Niemand hat Schuhe an.“'
    - Es fragt, was du noch siehst, hörst oder riechst.
    - Sagt es dir, wo du bist, fleh darum, abgeholt zu werden.
    - Jetzt trägt der Wind dein Kind fort, und es ruft dich an.
  tip: Nimm Orte, an denen es kürzlich war. Ist es dran, bringt „Was machen die Leute?“ am meisten.
  easier: Lande in Zimmern bei euch zu Hause.
  harder: Lande winzig klein in etwas, etwa in einem Schuh oder einem Butterbrot.
- id: 30723
  source: 'd207cf2c'
  title: Kauderwelsch übersetzen
  why: Dein Kind deutet Tonfall und Gesten und macht richtige Sätze daraus.
  steps:
    - Setz ein Kuscheltier ins Publikum. Du kommst von einer berühmten Expedition und sprichst nur Blibbelisch. Dein Kind übersetzt.
    - Sag einen Satz Unsinn mit großen Gesten, etwa Bibbern und Rudern.
    - Warte, bis es dem Tier erklärt hat, was du gesagt hast. Es hat immer recht.
    - Lass auf eine sehr lange Rede eine sehr kurze folgen und auf eine traurige ein Kichern.
    - Tauscht, und du übersetzt sein Blibbelisch in deinem förmlichsten Ton.
  tip: Richte deinen nächsten Satz nach der Übersetzung, dann entsteht von selbst eine Geschichte.
  easier: Spiel einfache Wünsche vor, etwa trinken oder schlafen.
  harder: Halte die Hände still, sodass nur die Stimme etwas verrät.
- id: 30724
  source: '4da125b7'
  title: Den Tag zurückspulen
  why: Wer vom Jetzt aus fragt „Was war davor?“, holt entfallene Stücke des Tages zurück.
  steps:
    - Drück einen unsichtbaren Knopf auf der Schulter deines Kindes und mach ein leises Spulgeräusch.
    - Mach den Anfang. „Du bist rückwärts aus dem Bett gestiegen und hast dir die Zähne entputzt.“
    - Frag, was davor war, und hilf beim Umdrehen. Das Essen kommt zurück auf den Teller, und dein Kind rutscht die Rutsche hinauf.
    - Drück bei einem schönen Moment auf Pause und lass ihn dir richtig erzählen.
    - Spult zurück bis heute früh, als dein Kind genau hier lag und fest schlief.
  tip: Ihr dürft ruhig Stunden überspringen. Bei den Mahlzeiten findet man den Faden gut wieder.
  easier: Spult nur bis zur letzten Mahlzeit zurück.
  harder: Spielt ein Stück im Schnelldurchlauf wieder vorwärts ab, in der richtigen Reihenfolge.
- id: 30725
  source: '8ed8ed39'
  title: Die Geschichten-Kissen
  why: Drei Plätze geben einer Geschichte ihre drei Teile, und dein Kind spürt, bei welchem es gerade ist.
  steps:
    - Leg drei Kissen in einer Reihe auf den Boden. Sie heißen Jemand, Oje und Puh.
    - Mach es vor und setz dich nacheinander auf jedes. „Es war einmal ein Huhn. Sein Haus flog weg. Da zog es in einen Stiefel.“
    - Erzählt eine zusammen. Dein Kind sitzt auf Oje.
    - Dann wandert es die ganze Reihe entlang, und du fieberst hörbar mit.
  tip: Sitzt es auf Oje fest, frag, wer vorbeikommen könnte oder was das Huhn in der Tasche hat.
  easier: Nehmt etwas, das es wirklich erlebt hat.
  harder: Legt ein zweites Oje dazu, bei dem der erste Plan scheitert.
- id: 30727
  source: '7239ddf4'
  title: Heute Abend bist du ich
  why: Um dich richtig zu spielen, muss dein Kind erst herausfinden, was du den ganzen Tag gemacht hast.
  steps:
    - Sag vor dem Essen, dass ihr euch gleich ineinander verwandelt und besser eure Rollen lernt.
    - Frag dein Kind drei Dinge zu seinem Tag, etwa wo und mit wem es gespielt hat.
    - Es stellt drei Fragen zu deinem. Schlag als Starthilfe „wo“, „wer“ oder „was ging schief“ vor.
    - Tauscht die Plätze. Sitz wie dein Kind und erzähl seinen Tag als deinen. „Ich habe einen Riesenturm gebaut.“ Es darf dich verbessern.
    - 'Sprich es nun mit deinem Namen an und frag: „Und was hast du heute gemacht?“'
  tip: Spiel es als interessanten, fähigen Menschen, ohne Babystimme. Erwarte umgekehrt weniger Gnade.
  easier: Lernt nur je eine Neuigkeit.
  harder: Frag etwas, das es vergessen hat zu fragen. Vor der Antwort muss es flüsternd bei dir nachfragen.
- id: 30729
  source: '58ef46b3'
  title: Welche Zunge spricht nie?
  why: Dein Kind entdeckt, dass sich Alltagsdinge die Wörter für Körperteile geliehen haben.
  steps:
    - Leg einen Schnürschuh, einen Kamm und eine leere Flasche neben einem Stuhl auf den Boden.
    - 'Flüstere: „Etwas in diesem Zimmer hat Beine, und wir sind es nicht.“ Dein Kind sucht, bis es beim Stuhl ist.'
    - Lass es etwas mit Zähnen suchen, dann mit einem Hals, dann mit einer Zunge. Es sind der Kamm, die Flasche und der Schuh.
    - Frag bei jedem Fund, warum dieser Teil wohl so heißt.
    - Lass das Ding angeben. Der Schuh streckt die Zunge heraus, und dein Kind darf es ihm nachmachen.
  tip: Eine falsche Antwort mit gutem Grund zählt. Auch ein Schuh könnte einen Hals haben.
  easier: 'Halte ein Ding hoch und frag: „Wo sind seine Zähne?“'
  harder: Es benennt selbst einen Teil, etwa die Nase der Tür, und du musst ihn finden.
- id: 30731
  source: '97ff6347'
  title: Armes altes Papier
  why: Dein Kind darf mit diesem Blatt fast alles machen, solange es das Wort dafür findet.
  steps:
    - 'Halte ein Schmierblatt hoch und sag: „Ich werde dich falten.“ Tu es und mach für das Papier leise „Uff!“.'
    - Gib es weiter. Dein Kind muss ihm vorher sagen, was kommt, und kein Wort darf zweimal vorkommen.
    - Bring neue Wörter ein, wenn du dran bist, etwa knüllen, glätten, zwirbeln und wedeln.
    - Kann es etwas zeigen, aber nicht benennen, sucht das Wort zusammen.
    - 'Sind nur noch Fetzen übrig, fragt einer matt: „Was ist mit mir passiert?“ Schau, wie viel es ihm erzählen kann.'
  tip: Hebt Reißen und Zerfetzen für den Schluss auf, sonst wird das Spiel sehr kurz.
  easier: Du sagst das Wort, und es macht es.
  harder: Es zeigt den Unterschied zwischen zwei ähnlichen Wörtern, etwa knicken und knüllen.
- id: 30732
  source: 'b92fbe71'
  title: Wer prahlt am besten?
  why: Gutes Prahlen braucht einen langen Satz, und wer es übertrumpfen will, einen längeren.
  steps:
    - 'Stolzier daher und sag: „Ich bin so stark, dass ich ein Schaf heben kann.“'
    - Dein Kind soll das überbieten.
    - Taumle vor Staunen, fang dich wieder, greif seine Idee auf und setz noch eins drauf. „Einen Bus? Ich kann einen Bus voller Schafe heben.“
    - Lässt sich etwas nicht mehr überbieten, gibt es dafür eine Verbeugung.
    - Wer gewonnen hat, wählt den nächsten Wettstreit, etwa am größten, schnellsten oder müdesten.
  tip: Sobald „unendlich“ fällt, leg fest, dass Zahlen nicht gelten und man es sich vorstellen können muss.
  easier: Sag jedes Mal die erste Hälfte vor.
  harder: Prahlt damit, winzig, leise oder langsam zu sein. Da muss man mehr überlegen.
- id: 30733
  source: 'fd100d0c'
  title: Mach es mürrisch
  why: In diesem alten Gesellschaftsspiel geht es um Wörter, die sagen, wie man etwas tut.
  steps:
    - Probiert zusammen verschiedene Arten zu winken, etwa stolz, heimlich, sanft und hektisch.
    - Such dir eins dieser Wörter aus und behalte es für dich.
    - Dein Kind stellt dir Aufgaben. „Kratz dich so am Kopf. Jetzt setz dich so hin.“
    - Mach alles auf die Art deines Worts, bis es das Wort nennt.
    - Dann wählt es ein Wort, und du denkst dir Aufgaben aus.
  tip: Sagt es „wie ein Einbrecher“, hat es verstanden. Stimm zu und gib ihm das Wort „heimlich“ dazu.
  easier: Wählt zwischen langsam, schnell und müde.
  harder: Verbindet zwei, etwa höflich und wütend.
- id: 30734
  source: 'b3681cf8'
  title: Die Kochshow in der Wanne
  why: Wer im Fernsehen kocht, muss für die Leute zu Hause jeden Schritt der Reihe nach ansagen.
  steps:
    - Lass eine Schüssel in der Wanne schwimmen und reich Becher und Löffel. Bleib daneben und nimm dein Kind mit den Fingern ins Bild.
    - Zähl herunter und frag, was es heute für uns kocht.
    - 'Arbeitet es stumm, flüstere: „Das Publikum weiß nicht, was das ist.“'
    - Ruf mit einer Frage an. „Wie lange muss ich rühren? Und wenn ich keine Frösche habe?“
    - Lass dir das ganze Rezept kurz wiederholen und koste nur zum Schein.
  tip: Benutz Küchenwörter wie bestreuen, quirlen und träufeln und schau, wie sich die Bewegungen ändern.
  easier: 'Moderier mit und frag immer wieder: „Was kommt jetzt hinein?“'
  harder: Koch es danach selbst nach seinem gesprochenen Rezept.
- id: 30736
  source: '685f9504'
  title: Beim Vorlesen eingenickt
  why: Dich auf den neuesten Stand zu bringen ist ein echter Grund, eine Geschichte nachzuerzählen.
  steps:
    - Lies ein paar Seiten vor, werde langsamer und nick für einen kleinen Schnarcher ein.
    - Wach verwirrt auf. „Wer ist dieser Hase? Warum sitzt er im Baum?“
    - Dein Kind klärt dich auf, wenn es geht, ohne zurückzublättern.
    - Frag nach etwas, das du vielleicht geträumt hast. „Und kam ein U-Boot vor?“
    - Lies weiter und dös vor dem Ende nur noch einmal ein.
  tip: Schlaf gleich nach etwas Wichtigem ein, solange es frisch ist.
  easier: Blättert beim Erklären durch die Bilder zurück.
  harder: Versucht es mit einem Buch, das es noch nicht kennt.
- id: 30738
  source: '1bac4b6e'
  title: Das Piepwort
  why: Ein Wort aus seinen Nachbarn zu erschließen, das tun Kinder bei jedem neuen Wort.
  steps:
    - Warn dein Kind, dass eins deiner Wörter kaputt ist und nur noch piept.
    - Wähl ein Wort, etwa „Wanne“, und plaudere los. „Gestern lag ich in der Piep. Die Piep war zu voll. In meiner Piep schwamm eine Ente.“
    - Setz jeden Vorschlag in alle Sätze ein. Hört, ob er passt.
    - Hat es das Wort, sag es immer wieder, glücklich über die Reparatur.
    - Frag, ob bei ihm auch eins kaputt ist.
  tip: Mittendrin wird ihm das echte Wort herausrutschen. Schau in dem Moment gerade aus dem Fenster.
  easier: Beginn mit dem Satz, der am meisten verrät.
  harder: Lass ein Tunwort kaputtgehen, sodass du piepst und gepiept hast.
- id: 30739
  source: '3adc16cc'
  title: Das Ding auf das Ding
  why: Dein Kind merkt, was in einer Bitte fehlt, und fragt genau danach.
  steps:
    - Verteil Socken, Bücher und Kissen. Fläz dich hin wie eine sehr faule Hoheit, mit einem genauen Wunsch im Kopf.
    - 'Näsle: „Leg das Ding auf das Ding.“'
    - 'Rät es, seufze: „Nein, nein, das andere Ding.“ Fragt es, antworte ehrlich.'
    - Lass es eingrenzen, welches Ding, welches davon und wohin.
    - Ist es geschafft, sag „Genau wie ich sagte“ und lass dein Kind die Hoheit sein.
  tip: Will es nächstes Mal „das Ding da“, antworte mit der Hoheitsstimme. Es wird wissen, was fehlt.
  easier: Bleib nur bei einem Teil vage.
  harder: Es soll mit vier Fragen auskommen.
- id: 30740
  source: 'db55bac8'
  title: Das Museum mit nur einem Stück
  why: Ein kleiner Vortrag kommt von selbst, wenn es um etwas geht, das dein Kind liebt.
  steps:
    - Dein Kind setzt ein abgeliebtes Kuscheltier auf ein Kissen und stellt sich für die Führung daneben.
    - Schlurf mit den Händen auf dem Rücken herein und sag, dass du dafür von weit her kommst.
    - Hör dir den Vortrag an, ohne zu unterbrechen.
    - Melde dich mit Fragen. Wo wurde es gefunden? Was ist mit dem Ohr passiert?
    - Frag, ob Gäste es auch mal halten dürfen.
  tip: Weißt du etwas aus seiner Geschichte, das dein Kind nicht weiß, erzähl es, als hättest du es mal gelesen.
  easier: Lasst den Vortrag weg und beginnt mit den Fragen.
  harder: Komm noch einmal als ganz kleines Kind, dem man es anders erklären muss.
- id: 30741
  source: 'f2a7aa6a'
  title: Leihst du mir deine Ellbogen?
  why: Um Ohren und Knie zu behalten, muss dein Kind sagen, wozu sie da sind.
  steps:
    - 'Frag höflich: „Leihst du mir bis Freitag deine Ohren? Du brauchst sie doch gerade nicht.“'
    - Lehnt es ab, frag, wofür es sie braucht.
    - Nimm den Grund betrübt hin und versuch es mit Daumen, Knien oder Augenbrauen.
    - Fällt ihm zu Ellbogen nichts ein, soll es sich mit gestrecktem Arm an der Nase kratzen.
    - Leiht es dir etwas, erklär, wofür du es brauchst, und versprich, es sauber zurückzubringen.
  tip: Lass die Hände im Schoß. Lustig ist das Fragen, und manche Kinder mögen kein gespieltes Zugreifen.
  easier: Bleibt bei Augen, Mund und Füßen.
  harder: Frag, warum es zwei davon braucht.
