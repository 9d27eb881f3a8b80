- id: 30801
  source: 'ee35d74e'
  title: Zehn Finger, zehn Fragen
  why: Bei nur zehn Fragen muss jede auf dem aufbauen, was schon bekannt ist.
  steps:
    - Denk an ein Tier oder ein Essen, sag, was von beidem, und heb zehn Finger.
    - Klapp für jede Frage, die sich mit Ja oder Nein beantworten lässt, einen ein.
    - Halte bei fünf an und lass dein Kind zusammenfassen, was es schon weiß.
    - Gehen die Finger aus, leih ihm einen Zeh und einen Tipp.
    - Denk laut, wenn du dran bist. „Es kann nicht fliegen, also brauche ich nicht nach der Eule zu fragen.“
  tip: Anfangs raten Kinder einfach drauflos und verbrauchen so alle Fragen. Gib für jede Frage, die vieles auf einmal ausschließt, einen Finger zurück.
  easier: Wählt unter Dingen, die ihr beide seht.
  harder: Es darf alles auf der Welt sein.
- id: 30802
  source: '318edc05'
  title: Leider, zum Glück
  why: Jeder Satz muss auf den vorigen antworten. So bekommt die Geschichte ganz von selbst eine Handlung.
  steps:
    - Beginn mit einer schlechten Nachricht. „Leider war unser Bus voller Pudding.“
    - Dein Kind rettet die Lage mit einem Satz, der mit „Zum Glück“ beginnt.
    - Verdirb die Rettung. „Leider waren die Löffel aus Papier.“
    - Kämpft weiter und tauscht dann, damit es auch mal Ärger machen darf.
    - Macht aus, dass „Zum Glück“ immer das letzte Wort hat.
  tip: Erlaub Zauberei nur einmal pro Geschichte, sonst ist sie die Antwort auf alles.
  easier: Bleib bei Alltagspannen wie Regen oder einem verlorenen Schuh.
  harder: Jede Rettung muss etwas nutzen, das schon vorkam.
- id: 30803
  source: '239fbd4f'
  title: Sag’s, ohne es zu sagen
  why: Ist das naheliegende Wort weggesperrt, muss dein Kind einen Umweg finden.
  steps:
    - Dein Kind sucht in einem Buch etwas aus, ohne es dir zu zeigen.
    - Es muss dich dazu bringen, es zu sagen, ohne Namen, ohne Geräusche und ohne Hände.
    - Rate ehrlich nach dem, was du hörst, damit es merkt, was noch fehlt.
    - Dann bist du dran, und es hupt, wenn dir ein verbotenes Wort herausrutscht.
    - Schaut, wie viele ihr zusammen bis zur letzten Seite schafft.
  tip: Spielt als Team. Verliert es, wenn du richtig rätst, macht es die Hinweise absichtlich nutzlos.
  easier: Hände sind erlaubt.
  harder: Verbietet auch Farben oder erlaubt nur fünf Wörter pro Bild.
- id: 30804
  source: '20fc97e7'
  title: Jetzt spricht der Wolf
  why: Die Ereignisse bleiben gleich, aber dein Kind erzählt sie so, wie jemand anderes sie erlebt hat.
  steps:
    - Wählt ein Märchen mit einem Bösewicht, das ihr beide kennt, und erinnert euch kurz, wie es geht.
    - Begrüß dein Kind als den Bösewicht. „Man hat Schlimmes über Sie gesagt. Was ist wirklich passiert?“
    - Hör mitfühlend zu.
    - Sprich die heiklen Punkte einzeln an. „Und warum ist dann das Haus umgefallen?“
    - Verkünde dein Urteil und frag, ob es den anderen aus dem Märchen etwas ausrichten möchte.
  tip: Manche Kinder sind lieber richtig böse als missverstanden. Auch ein stolzes Geständnis ist eine Nacherzählung.
  easier: Sei selbst der Wolf, und es sagt dir, was du verschweigst.
  harder: Befragt als Nächstes eine Randfigur, etwa den Mann, der die Ziegel verkauft hat.
- id: 30805
  source: '45f55c9e'
  title: Teekesselchen
  why: Dass ein Wort zweierlei bedeuten kann, ist der Schlüssel zur Hälfte aller Witze, die dein Kind hören wird.
  steps:
    - Stellt euch Rücken an Rücken. Ruf ein Wort mit zwei Bedeutungen, etwa „Hahn“.
    - Zählt bis drei, dreht euch um und spielt es beide vor.
    - Habt ihr Verschiedenes gespielt, erklärt dein Kind beides. War es dasselbe, sucht zusammen die andere Bedeutung.
    - Macht weiter mit Schlange, Birne, Schloss, Decke und Fliege.
    - Versucht, beide Bedeutungen in einen Satz zu packen. „Die Schlange steht in der Schlange.“
  tip: Wörter, die nur gleich klingen, etwa „Meer“ und „mehr“, zählen fürs Ohr genauso.
  easier: Spiel beide Bedeutungen selbst vor und lass es das Wort finden.
  harder: Es hält den ganzen Tag die Ohren nach einem neuen offen, an dem du zu knabbern hast.
- id: 30806
  source: '97aef3dc'
  title: Die große Löffeldebatte
  why: Dein Kind übt, höflich zu widersprechen, bei etwas völlig Unwichtigem.
  steps:
    - Verkünde, dass die Welt Löffel oder Gabeln behalten darf, aber nicht beides. Dein Kind wählt eine Seite.
    - Nennt abwechselnd je einen Grund.
    - Vor jeder Antwort muss man das Argument der Gegenseite wiederholen. „Du sagst, Gabeln können Erbsen aufspießen, aber …“
    - Ruf nach drei Runden „Seitenwechsel!“, und ihr tauscht.
    - Nennt zum Schluss beide das Beste, was die Gegenseite gesagt hat.
  tip: Lass dich ab und zu sichtbar von einem guten Argument überzeugen. Das zeigt, dass man seine Meinung ändern kann.
  easier: Sammelt zusammen Gründe für beide Seiten.
  harder: Macht weiter mit Baden gegen Duschen oder Sommer gegen Winter.
- id: 30807
  source: '5da725a5'
  title: Hier ist die Antwort
  why: Bei einem umgekehrten Quiz baut dein Kind die passenden Fragen.
  steps:
    - Erklär, dass dir alle Fragen heruntergefallen sind und du nur noch die Antworten hast.
    - 'Lies eine von deiner Hand ab. „Die Antwort lautet: eine Banane.“'
    - Dein Kind überlegt sich eine passende Frage. Es stellt sie richtig, und du läutest beim Antworten ein Glöckchen.
    - Probiert „unter dem Bett“, „sieben“ und „weil es geregnet hat“.
    - Lass dir Antworten geben und finde dazu möglichst überraschende Fragen.
  tip: Gibt es stattdessen einen Hinweis wie „Sie ist gelb“, hilf mit „Was ist …“.
  easier: Nimm Namen von Menschen und Tieren, die es kennt.
  harder: Findet zu einer Antwort drei ganz verschiedene Fragen.
- id: 30808
  source: '70cf8757'
  title: Leiharme
  why: Die Stimme kommt von vorn, die Hände von hinten. Worte und Gesten müssen also zueinanderfinden.
  steps:
    - Dein Kind sitzt am Boden, die Hände auf dem Rücken. Knie dich dahinter und steck deine Arme unter seinen durch.
    - Bitte um eine Rede über einen Ausflug. Deine Hände winken, zeigen und kratzen es passend am Kopf.
    - Die Hände haben eine eigene Idee und zeigen etwa etwas Riesiges. Dein Kind muss es einbauen.
    - Tauscht. Dein Kind greift seitlich um dich herum.
    - Gib seinen Händen viel zu tun. „Ich klopfte dreimal. Ich flehte. Da sah ich einen klitzekleinen Krebs.“
  tip: Reicht es nicht um dich herum, gestikuliert es von deinem Schoß aus.
  easier: Beginnt mit einzelnen Sätzen wie „Hallo“, „Stopp!“ und „Keine Ahnung“.
  harder: Die Hände führen die ganze Zeit, und wer spricht, muss jede Bewegung erklären.
- id: 30810
  source: 'd1c84108'
  title: Quiz für die Großen
  why: Wer die Fragen stellt, muss genauer zuhören, als wer antwortet, und hat viel mehr Spaß.
  steps:
    - Prahle vor dem Vorlesen, dass du nie etwas aus einer Geschichte vergisst.
    - Gib danach das Buch ab, sodass dein Kind die Seiten sieht und du nicht.
    - Lass dir fünf Fragen stellen. Lieg mal richtig und mal voller Überzeugung falsch.
    - Verlang bei jedem Fehler die richtige Antwort, mit Beweis.
    - Bitte darum, mit einer Warum-Frage an dein Kind einen Punkt zurückgewinnen zu dürfen.
  tip: Fragt es, wie viele Punkte der Marienkäfer hatte, musst du nicht einmal schauspielern.
  easier: Haltet nach jeder Seite für eine Frage an.
  harder: Gefragt wird nur, was die Bilder nicht zeigen.
- id: 30812
  source: 'd7c7526f'
  title: Zwei Köpfe, eine Stimme
  why: Wenn dein Kind jedes zweite Wort sagt, spürt es, was für ein Wort als Nächstes kommen muss.
  steps:
    - Steckt die Köpfe zusammen. Ihr seid jetzt ein sehr weises Wesen, das abwechselnd aus jedem Mund ein Wort spricht.
    - Wärmt euch mit etwas Leichtem auf, etwa „Hallo … mein … Name … ist …“.
    - Denkt euch eine große Frage aus, etwa warum Katzen Schnurrhaare haben.
    - Beantwortet sie Wort für Wort, ohne dem anderen Kopf vorzusagen.
    - Klingt der Satz fertig, verschränkt beide die Arme und nickt.
  tip: Übernimm die langweiligen Wörter wie „der“ und „von“, dann bleiben ihm die saftigen.
  easier: Sag mehrere Wörter, und es ergänzt eins.
  harder: Sprecht so ein ganzes Rezept oder eine Wegbeschreibung.
- id: 30813
  source: '0b248562'
  title: Der Fall mit dem Kissen
  why: Wer ermittelt, hört auf jede Antwort und findet darin die nächste Frage.
  steps:
    - Wirf ein Kissen mitten auf den Boden, reih drei Kuscheltiere auf und bestimm heimlich, wer es war.
    - Dein Kind verhört sie nacheinander, und du machst die Stimmen.
    - Die Unschuldigen liefern je ein Stückchen. „Ich habe geschlafen, aber etwas hat mich geweckt. So ein Hoppeln.“
    - Der Täter weiß zu viel. „Ich habe es nie angefasst. Außerdem war es sehr schwer.“
    - Dein Kind nennt den Verdächtigen und seine Gründe. Das Tier gesteht und erklärt, warum.
  tip: Rück einen Hinweis erst auf Nachfrage heraus, etwa „Was hat dich geweckt?“.
  easier: Es gibt zwei Verdächtige, und einer lügt miserabel.
  harder: Dein Kind macht die Stimmen und hält für dich drei Geschichten auseinander.
- id: 30815
  source: '625f88e7'
  title: Wo ist der Unterschied?
  why: Um ein Wort vor dem Müll zu retten, muss dein Kind sagen, was dieses Wort kann und das andere nicht.
  steps:
    - Verkünde, dass es zu viele Wörter gibt und du jetzt ausmistest.
    - Halte in jeder Hand eins. „Jacke und Pulli. Ist dasselbe. Eins werfe ich weg.“
    - Lass dein Kind den Unterschied erklären.
    - Wink ab, wenn der erste Versuch auf beide passt. „Hält warm? Das hier auch.“
    - Leg das Wort zurück, wenn du überzeugt bist, und nimm dir Stiefel und Schuh oder Hügel und Berg vor.
  tip: Fliegt ein Wort wirklich raus, kommt den Rest des Ausflugs ohne aus. Dein Kind will es bestimmt bald zurück.
  easier: Nimm Paare, die ihr sehen und vergleichen könnt.
  harder: Probiert springen und hüpfen oder leihen und nehmen.
- id: 30816
  source: '00cb30a8'
  title: Lotse mich in den Hafen
  why: Eine Wegangabe braucht ein Wohin und ein Wieweit, und die Linie zeigt, wenn eins fehlt.
  steps:
    - Malt zusammen einen Hafen in eine Ecke des Blatts und ein paar Inseln in den Weg.
    - Setz deinen Stift in die Ecke gegenüber. Er ist ein Schiff im dichten Nebel, also schaust du zur Decke.
    - Dein Kind lotst dich mit Worten. Fahr langsam immer in die zuletzt genannte Richtung.
    - Meldet es einen Rums, frag, was du gerammt hast und wie du wieder loskommst.
    - Schaut euch die Fahrt an. Dann übernimmt es das Schiff.
  tip: Sitzen links und rechts noch nicht, mal als Ziel eine Sonne an den einen Rand und einen Mond an den anderen.
  easier: Es gibt nur eine Insel.
  harder: Holt unterwegs von jeder Insel einen Fahrgast ab.
- id: 30817
  source: '363c58d0'
  title: Wenn, dann, dann
  why: Jeder Satz greift das Ende des vorigen auf, und ein kleines Ereignis rollt sehr weit.
  steps:
    - 'Überleg laut, während du an der Wanne sitzt: „Wenn ein Wal aus dem Abfluss käme, würde das Wasser überlaufen.“'
    - Dein Kind macht dein Ende zu seinem Anfang. „Wenn das Wasser überlaufen würde, dann …“
    - Macht abwechselnd weiter und zählt die Glieder an nassen Fingern.
    - Verbindet bei zehn die beiden Enden. „Wenn also ein Wal aus dem Abfluss käme, wäre Oma Königin.“
    - Schaut, ob ihr zurückverfolgen könnt, wie es dazu kam.
  tip: 'Stockt die Kette, frag: „Wer würde das merken?“ Eine neue Figur bringt sie immer in Gang.'
  easier: Sag du die Wenn-Hälfte.
  harder: Versucht, die Kette wieder zur Wanne zurückzuführen.
- id: 30818
  source: '30a9ae5f'
  title: Dreimal anders fragen
  why: Die Bitte bleibt gleich, aber die Worte müssen zum Gegenüber passen.
  steps:
    - Setz dich mit einem Ball hin. Dein Kind hat ihn über eine Mauer geschossen und muss darum bitten.
    - Sei zuerst ein Baby, das nur ganz kurze, freundliche Sätze versteht.
    - Sei dann eine kaiserliche Hoheit, die nur hört, was äußerst vornehm klingt.
    - Dann ein ängstliches Kaninchen oder ein Riese, dessen Ohren sehr weit oben sind.
    - Gib den Ball zurück, sobald die Bitte zu dir passt. Danach wohnt dein Kind nebenan.
  tip: Wenn du fragst, sprich mit der Hoheit in Babysprache und lass dir den Fehler erklären.
  easier: Sag vorher, was man nebenan gern hört.
  harder: Verrate nicht, wer du bist. Es muss das an deinem Hallo erkennen.
- id: 30820
  source: '3502cb2e'
  title: Plaudertennis
  why: Antworten und dann zurückfragen ist der Schlag, der ein Gespräch im Spiel hält.
  steps:
    - Stellt euch mit unsichtbaren Schlägern gegenüber. Schlag mit einer Frage auf. „Worauf kann man am besten klettern?“
    - Dein Kind stoppt den Ball mit einer Antwort und schlägt ihn mit einer Frage zum selben Thema zurück.
    - Spiel genauso zurück und zähl laut mit.
    - Antwortet jemand und vergisst zu fragen, schaut dem wegrollenden Ball nach und schlagt neu auf.
    - Versucht, euren Rekord zu brechen.
  tip: „Und du?“ ist pro Ballwechsel einmal erlaubt. Danach muss es eine neue Frage sein.
  easier: Es ist jedes Mal erlaubt.
  harder: Jede Frage muss ein Wort aus der letzten Antwort enthalten.
- id: 30821
  source: 'b1b13d04'
  title: Verkauf mir diese Socke
  why: Wer zweifelnde Kundschaft gewinnen will, muss herausfinden, was ihr wichtig ist.
  steps:
    - Gib deinem Kind eine einzelne Socke zum Verkaufen und schlendere ohne Kauflust vorbei.
    - Lass dir erzählen, was an ihr so wunderbar ist.
    - Äußere Zweifel. „Aber das ist nur eine, und ich habe zwei Füße.“
    - Verrate nebenbei etwas über dich, etwa dass deine Schlange leicht friert, und schau, ob es das nutzt.
    - Feilsch um den Preis, zahl mit Klatschern und versuch, sie zurückzuverkaufen.
  tip: Zehn Sekunden Marktschreierei von dir zeigen am Anfang, wie dreist man sein darf.
  easier: Lass dir drei Vorzüge nennen und kauf sofort.
  harder: Komm als Fisch vorbei, der gar keine Füße hat.
- id: 30824
  source: '0e1814b7'
  title: Durch dicke Scheiben
  why: Eine ganze Nachricht muss in Stücke zerlegt werden, die Hände zeigen können.
  steps:
    - Setzt euch an zwei Seiten des Zimmers, in zwei Züge am Bahnhof. Durch die Fenster dringt kein Ton.
    - Spiel Stück für Stück etwas Dringendes vor, etwa „Eine Ziege … frisst … deine Mütze“.
    - Dein Kind rät laut vor sich hin, und du nickst oder versuchst es anders.
    - Hat es den ganzen Satz, schieb das Fenster herunter und bestätige ihn.
    - Am nächsten Bahnhof hat es dir etwas zu sagen.
  tip: 'Wiederholt es dieselbe Geste immer heftiger, guck ratlos und bedeute ihm: „Zeig es anders.“'
  easier: Schickt Nachrichten aus zwei Teilen, etwa „Ich friere“.
  harder: Spiel eine Frage vor und lass dir die Antwort vorspielen, bevor die Züge abfahren.
- id: 30825
  source: 'f914f3f1'
  title: Das Sorgentelefon
  why: Guter Rat beginnt damit, so lange zu fragen, bis das eigentliche Problem klar ist.
  steps:
    - Ruf als Drache bei der Beratung deines Kindes an. „Ich kann nicht einschlafen.“
    - Denk dir eine Ursache aus, etwa dass du auf einem Haufen spitzer Kronen liegst, aber verrate sie nicht.
    - Kommt sofort ein Rat, sag, das hättest du schon versucht. „Müssen Sie mich nicht noch etwas fragen?“
    - Beantworte arglos alle Fragen, bis es der Sache auf den Grund kommt.
    - Nimm den Rat an und ruf wieder an, als Hexe, deren Besen nur rückwärts fliegt.
  tip: Ruf später noch einmal an und erzähl, wie es lief. Wer berät, hört das gern.
  easier: Schildere das ganze Problem und frag nur, was du tun sollst.
  harder: Vor dem Rat muss es dein Problem zu deiner Zufriedenheit zusammenfassen.
- id: 30826
  source: 'fe3139c1'
  title: Das abgenutzte Wort
  why: Dein Kind hört eine öde Geschichte lebendig werden, wenn es ein müdes Wort gegen bessere tauscht.
  steps:
    - 'Leiere: „Es war ein schöner Tag, da fraß ein schöner Hund ein schönes Essen.“ Das Wort wird immer schwächer und gibt hustend auf.'
    - Erklär, dass es zu oft benutzt wurde und sich hinlegen muss.
    - Beginn neu und halte an jeder Lücke, damit dein Kind etwas anderes einsetzt.
    - Kein Ersatz darf zweimal vorkommen, sonst nutzt er sich auch ab.
    - Trag die neue Fassung mit Gefühl vor und nutz dann „ging“ oder „sagte“ ab.
  tip: Das neue Wort muss nicht dasselbe bedeuten. Ein ekliges Essen gibt die bessere Geschichte.
  easier: Biete an jeder Lücke zwei Wörter an.
  harder: Gönnt dem Wort eine ganze Mahlzeit lang Ruhe und ertappt euch gegenseitig damit.
- id: 30827
  source: '8988168d'
  title: Da stimmt doch was nicht
  why: Jeder Satz klingt für sich richtig. Um dich zu ertappen, muss dein Kind die früheren im Kopf behalten.
  steps:
    - Stell dich als weit gereiste Berühmtheit vor, die niemals flunkert.
    - Erzähl ein Abenteuer, das über sich selbst stolpert. „Ich zog ganz allein los. Der Weg war lang. Mittags kochte mein Bruder.“
    - Dein Kind ruft „Moment mal!“ und erklärt, welche zwei Dinge nicht beide stimmen können.
    - Plustere dich auf, flick die Geschichte und steuere auf den nächsten Widerspruch zu. Vielleicht trocknest du im Regen.
    - Lass dir auch eine Geschichte mit einem Widerspruch erzählen.
  tip: Drachen und Fliegen sind erlaubt. Verboten ist nur, sich selbst zu widersprechen.
  easier: Bring die beiden Teile, die sich widersprechen, direkt nacheinander.
  harder: Bring den ersten ganz am Anfang und den zweiten kurz vor Schluss.
- id: 30828
  source: '50913dec'
  title: Rätsel in zwei Sätzen
  why: Das Spannendste an diesen Geschichten ist das, was niemand sagt.
  steps:
    - Erzähl Anfang und Ende. „Mina ging mit zwei Stiefeln los. Heim kam sie auf einem Bein gehüpft.“
    - Frag, was dazwischen passiert ist.
    - Dein Kind fragt dich aus, und du antwortest nach der Fassung in deinem Kopf, in der tiefer Matsch vorkommt.
    - Hat es eine Lösung, frag, welche Wörter es darauf gebracht haben.
    - Versucht noch eins. „Opa stellte den Kuchen zum Abkühlen hin. Der Hund wollte abends nichts fressen.“
  tip: Passt seine Antwort zu beiden Sätzen, ist sie richtig, auch wenn es nicht deine ist.
  easier: Gib einen dritten Satz dazu, der es fast verrät.
  harder: Findet eine zweite Erklärung, in der der Hund unschuldig ist.
- id: 30830
  source: 'cd8d4503'
  title: Der listige Flaschengeist
  why: Wer jedes Schlupfloch stopfen will, bildet mit fünf Jahren erstaunlich lange Sätze.
  steps:
    - Dein Kind reibt an deinem Ellbogen. Steig wallend auf und gewähre einen Wunsch.
    - Erfüll genau das Gesagte, so nutzlos wie möglich. „Ein Welpe? Bitte sehr. Er ist auf dem Mond.“
    - Es darf noch einmal wünschen, diesmal genauer.
    - Finde die nächste Lücke. Jetzt ist er hier, aber so groß wie ein Bus.
    - Findest du keine mehr, knirsch mit den Zähnen und erfüll den Wunsch richtig.
  tip: Die Wendungen sind albern und nie traurig, und beim dritten oder vierten Versuch gibst du nach.
  easier: 'Frag: „Sicher? Du hast nicht gesagt, wo.“'
  harder: Wünsch dir selbst etwas und lass es die Schlupflöcher finden.
- id: 30831
  source: '413fdd09'
  title: Die Familien-Nachrichten
  why: In den Nachrichten kommt erst das Wichtigste, dann das Wer, Wo und Wie.
  steps:
    - Wählt in einer kurzen Sitzung zwei Meldungen von heute. Ein verlorener Handschuh reicht völlig.
    - Hilf, aus jeder eine Schlagzeile zu machen.
    - Setz dein Kind mit ein paar Blättern zum Rascheln an einen Tisch und summ die Erkennungsmelodie.
    - Es bringt erst die Schlagzeilen, dann jede Meldung ausführlich, und befragt dich bei Bedarf, was du gesehen hast.
    - Zum Schluss kommt die Vorhersage für morgen, fürs Wetter oder fürs Frühstück.
  tip: Hat es noch nie Nachrichten gesehen, verlies zuerst selbst todernst eine Meldung über die Wäsche.
  easier: Moderier daneben mit und frag, wie es weiterging.
  harder: Flüstere ihm eine Eilmeldung zu, die es in eigene Worte fasst.
- id: 30832
  source: '6023644b'
  title: Ist Suppe ein Getränk?
  why: Alltagswörter haben unscharfe Ränder, und dein Kind darf entscheiden, wo sie verlaufen.
  steps:
    - 'Ernenn dein Kind zum Hohen Gericht und stell die Frage: Ist Suppe ein Getränk?'
    - Bitte um die Begründung des Urteils.
    - Bring einen schwierigen Fall. „Sie ist Essen wegen des Löffels? Und wenn ich sie in eine Tasse fülle?“
    - Das Gericht darf die Regel beliebig oft ändern und besiegelt sie dann mit einem Klatschen.
    - Ruf den nächsten Fall auf. Ist eine Kapuze eine Mütze? Ist die Wanne ein sehr kleines Schwimmbad?
  tip: Langes Schweigen heißt, dass es wirkt. Iss weiter und lass es nachdenken.
  easier: Beginnt mit klaren Fällen, etwa ob eine Katze ein Mensch ist.
  harder: Stell selbst eine Regel auf und lass es den Fall finden, der sie sprengt.
- id: 30833
  source: '9d97149b'
  title: Die Witzewerkstatt
  why: Ein Witz braucht genaue Worte, eine Pause und einen Blick fürs Publikum.
  steps:
    - Erzähl einen kurzen Witz. „Wohin gehen Kühe am Sonntag? Ins Muh-seum.“
    - Nehmt ihn zusammen auseinander und sucht die Stelle, die ihn lustig macht.
    - Dein Kind erzählt ihn nach. Übt, auf „Weiß ich nicht“ zu warten und vor der Pointe bis zwei zu zählen.
    - Baut genauso einen neuen. Wozu tanzen Kühe? Zu Muh-sik. Und was sammeln sie am Strand?
    - Sag den Auftritt an und sei ein wunderbares Publikum.
  tip: Selbst gemachte Witze ohne Sinn gehören dazu. Die Form sitzt schon, die Pointe kommt später.
  easier: Du stellst die Frage, und es liefert die Pointe.
  harder: Nehmt einen anderen Tierlaut und sucht Wörter, in denen er steckt, wie das „Mäh“ im Märchen.
- id: 30835
  source: '1aecb84c'
  title: Ein Gewackel Puddinge
  why: Um eine ganze Gruppe zu benennen, sucht dein Kind das eine Wort, das alles über sie sagt.
  steps:
    - Erzähl, dass viele Schafe eine Herde sind und viele Ameisen ein Gewimmel. Warum sagt man das wohl bei Ameisen?
    - Verrate, dass vieles noch auf sein Wort wartet. Du findest, es sollte ein Gewackel Puddinge heißen.
    - Sucht eine echte Gruppe, etwa Tauben, Einkaufswagen oder Babys. Frag, was sie alle tun oder wie sie klingen.
    - Probiert jede Antwort laut. „Ein Geklapper Einkaufswagen? Ein Gequietsche Einkaufswagen?“ Dein Kind wählt das beste und sagt, warum.
    - Findet zum Schluss das Wort für eure Familie.
  tip: Benutz sein Wort morgen mit ernster Miene, dann hält es sich vielleicht jahrelang.
  easier: Macht jeden Namen aus einem Geräusch, etwa ein Geschnatter Enten.
  harder: Nenn nur das neue Wort, etwa „ein Gesabber“, und lass es die Gruppe erraten.
- id: 30836
  source: 'c0738f10'
  title: Ist hier noch frei?
  why: Als jemand anderes kann dein Kind ausprobieren, ein Gespräch zu beginnen, zu führen und zu beenden.
  steps:
    - Überlegt euch beide heimlich, wer ihr seid, etwa ein Pirat im Ruhestand oder jemand, der Elefanten wäscht.
    - Setzt euch an die beiden Enden einer Bank und sagt etwas übers Wetter.
    - Lernt euch mit ganz normalen, höflichen Fragen kennen. „Kommen Sie von weit her? Und ist das schwere Arbeit?“
    - Macht weiter, bis ihr eine Gemeinsamkeit entdeckt.
    - Verabschiedet euch ordentlich, geht um die Bank und trefft euch als zwei neue Leute.
  tip: Halte ab und zu eine Stille aus. Mit etwas Zeit wird dein Kind sie füllen.
  easier: Es bleibt es selbst, und nur du bist jemand Neues.
  harder: Erzählt euch danach als ihr selbst von der seltsamen Person, die ihr gerade getroffen habt.
- id: 30838
  source: 'e8c1034c'
  title: Im Kopf durch die Wohnung
  why: Dein Kind folgt einem Weg und beschreibt dann selbst einen, durch einen Ort, der nur in euren Köpfen ist.
  steps:
    - 'Sag, wenn ihr irgendwo wartet: „Wir stehen vor unserer Tür. Wir gehen rein.“'
    - Beschreib einen Weg, ohne Zimmer zu nennen. „An den Jacken vorbei, durch die zweite Tür, und dann den unteren Schrank auf.“
    - 'Frag: „Was sehen wir?“'
    - Seid ihr an verschiedenen Orten gelandet, geht zurück und sucht, wo ihr euch verloren habt.
    - Lass dich zu etwas führen und bleib stehen, sobald die Angaben ausgehen.
  tip: Laufen zwei Finger auf dem Knie mit, behält es das Abbiegen besser im Blick.
  easier: Erwähne, woran ihr vorbeikommt, etwa am brummenden Kühlschrank.
  harder: Geht zur Tür hinaus und bis zu einem Ort in der Nachbarschaft.
- id: 30840
  source: '551c69a5'
  title: Die geerbte Geschichte
  why: Eine Familiengeschichte gehört deinem Kind, sobald es sie jemandem weitererzählt hat.
  steps:
    - Erzähl eine kurze wahre Geschichte, die dir mal jemand erzählt hat, oder eine aus deiner Kindheit.
    - Dein Kind darf alles fragen, was es noch genauer wissen muss.
    - Nimm die Geschichte in die hohlen Hände und reich sie hinüber. Jetzt hütet dein Kind sie.
    - Hol ein Kuscheltier dazu, das sie verpasst hat, und hör zu, wie dein Kind sie auf seine Art erzählt.
    - Das Tier stellt eine Frage, und die Antwort überlässt du deinem Kind.
  tip: Gib der Geschichte einen Satz, den jemand laut sagt. Mit diesem Satz behält dein Kind die ganze Geschichte.
  easier: Erzähl sie an zwei, drei Abenden, bevor du sie übergibst.
  harder: Es holt sich bei Verwandten oder Freunden eine Geschichte und bringt sie dir mit.
