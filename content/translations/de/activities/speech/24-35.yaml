- id: 30501
  source: '17ae33f1'
  title: Teddy trifft den Stuhl nicht
  why: Ein Bär, der sich nicht richtig hinsetzen kann, muss sehr oft „auf“ und „unter“ hören.
  steps:
    - Sag einem Teddy, er soll sich auf den Stuhl setzen. Er nimmt Anlauf und landet zufrieden darunter.
    - 'Frag dein Kind: „Ist er auf dem Stuhl? Wo ist er?“'
    - Stimm zu. „Unter dem Stuhl! Nein, Teddy, auf den Stuhl!“ Dein Kind darf es ihm auch sagen.
    - Er versucht es hinter dem Stuhl und auf deinem Kopf, bevor es klappt.
    - Gib den Bären weiter und nenn Orte, an die dein Kind ihn setzt.
  tip: Betone das kleine Wort, denn nur das ändert sich. Den Rest sagst du leicht dahin.
  easier: Bleibt bei „auf“ und „unter“, und es darf es ihm zeigen.
  harder: Teddy sieht nicht, wohin man zeigt, und bewegt sich nur auf Worte hin.
- id: 30502
  source: '4b31645d'
  title: Wer ist auf dem Foto?
  why: Zu einem Bild aus dem eigenen Leben hat dein Kind etwas zu erzählen, womit es sich auskennt.
  steps:
    - Nimm ein ausgedrucktes Foto mit deinem Kind und verdeck es darauf mit dem Daumen.
    - Sprecht darüber, wer und was noch zu sehen ist. Rätsle dann, wer diese letzte Person sein mag.
    - Heb den Daumen. „Wer ist das?“ Freu dich über das „Ich!“.
    - Rate falsch, was es da gemacht hat, und lass es dir erzählen.
    - Ergänze etwas, das nicht auf dem Bild ist, etwa was gleich danach geschah.
  tip: 'Viele Zweijährige nennen sich beim Namen. Antworte: „Ja, das bist du, und das bin ich.“'
  easier: Es zeigt auf jede Person, die du nennst.
  harder: Stellt das Bild nach und frag, was alle gerade gesagt haben.
- id: 30503
  source: '483c13bf'
  title: Ich! Ich! Ich!
  why: Dein Kind muss jedes Angebot zu Ende hören, bevor es sich meldet.
  steps:
    - 'Kram in einem unsichtbaren Sack und ruf: „Wer will … eine Erdbeere?“'
    - Bei „Ich!“ reichst du sie zum Verputzen hinüber.
    - Biete ein Kätzchen an, dann eine Krone, und werde schneller.
    - Biete genauso verlockend einen alten Stinkstiefel an. Zeig, wie man „Ich nicht!“ ruft.
    - Gib ihm den Sack und fall selbst herein.
  tip: Will es den Stiefel unbedingt, überreich ihn mit ausgestrecktem Arm und zugehaltener Nase. Vielleicht wird das der ganze Witz.
  easier: Lass dir ansehen, welche Angebote eklig sind.
  harder: Antwortet länger, etwa „Das will ich“ und „Das kriegst du“.
- id: 30504
  source: 'edd44dc3'
  title: Lass das Pferd tanzen
  why: Wenn zwei auf ihren Auftritt warten, muss dein Kind sagen, wer was tun soll.
  steps:
    - Nimm in jede Hand ein Spielzeugtier. Dein Kind leitet den Zirkus.
    - Zeig, wie es geht. Sag „Pferd, tanzen“, und es tanzt. Sag „Schwein, schlafen“, und es fällt um.
    - 'Warte auf ein Kommando. Hörst du nur „hüpfen“, schauen sich beide um: „Wer? Ich?“'
    - 'Hörst du nur „Schwein“, tritt es vor und fragt: „Was soll ich tun?“'
    - Hast du beide Wörter, sag sie zusammen und biete eine grandiose Nummer.
  tip: Umfallen ist fast immer die beliebteste Nummer. Schlag sie vor, wenn die Ideen ausgehen.
  easier: Beginnt mit einem Tier und zwei Kunststücken zur Wahl.
  harder: Dazu kommt das Wo, etwa „Schwein auf Knie hüpfen“.
- id: 30505
  source: '06442ea6'
  title: Ich kann nicht mehr lesen
  why: Die Geschichte heute Abend besteht aus dem, was dein Kind zu den Bildern erzählt.
  steps:
    - Schlag ein vertrautes Buch auf, starr hinein und gesteh, dass du vergessen hast, wie es geht.
    - Zeig auf jemanden im Bild. „Wer ist das?“
    - Lies die Antwort mit deiner schönsten Märchenstimme vor. „Es war einmal … ein Bär.“
    - Frag, was noch da ist, und bau es ein.
    - Klapp das Buch zu und bedank dich fürs Vorlesen.
  tip: Manche Kinder wollen nur den richtigen Text. Lass dein Gedächtnis zurückkehren und versuch es mit einem weniger heiligen Buch.
  easier: Vergiss auf jeder Seite nur eine Sache.
  harder: Frag, was der Bär macht und was er sagt.
- id: 30506
  source: '2e7f41e9'
  title: Wettlauf im Bilderbuch
  why: Ein Wort hören und sein Bild finden wird zum Sport, und dein Kind hat die besten Chancen.
  steps:
    - Schlag eine volle Seite auf. Legt beide einen Zeigefinger an die eigene Nase.
    - 'Ruf: „Wer ist zuerst bei der … Ente?“'
    - Dein Finger zieht langsame, ziellose Kreise, während seiner hinsaust.
    - Lande keuchend obendrauf. „Schon wieder zu spät!“
    - Zurück an die Nasen. Nach ein paar Rennen bestimmt, wer gewonnen hat, das Ziel.
  tip: Kommt es nicht weiter, lass deinen Finger zur richtigen Ecke treiben und kurz davor stocken.
  easier: Nimm eine Seite mit drei, vier Dingen.
  harder: Rennt zu „etwas zum Essen“ oder „jemandem, der schläft“.
- id: 30507
  source: '1e31d629'
  title: Frühstück ohne Stimme
  why: Ein paar Minuten lang müssen Nicken, Daumen und Bauchreiben alles sagen.
  steps:
    - Pflück dir beim Essen die Stimme aus dem Mund und steck sie in die Tasche.
    - Zeig auf das Essen deines Kindes und frag mit den Augenbrauen, ob es schmeckt. Zeig auf deins und reib dir den Bauch.
    - Spiel mehr vor, etwa dass du Durst hast oder dass es etwas am Kinn hat.
    - Beantworte jede Geste mit deutlichem Nicken, Schulterzucken oder Daumen hoch.
    - Es angelt deine Stimme wieder heraus, und du sagst, was ihr beide wohl gesagt habt.
  tip: Vielleicht redet dein Kind die ganze Zeit und rät laut, was du meinst. Auch so ist es gut gespielt.
  easier: Behalte dein Brummen, damit „mmm“ und „m-m“ helfen können.
  harder: Es steckt seine Stimme auch ein und bittet dich um etwas.
- id: 30508
  source: '7c8357fb'
  title: Trägt ein Fisch Stiefel?
  why: Dein Kind stellt sich etwas nur nach Worten vor und erklärt dir dann, wie es wirklich ist.
  steps:
    - 'Frag, als grübeltest du schon den ganzen Tag: „Trägt ein Fisch Stiefel?“'
    - Staune über die Antwort. „Ach! Wer denn dann?“
    - Frag weiter. Geht ein Bus in die Badewanne? Fährt ein Baby Auto? Fliegt ein Vogel?
    - Heißt die Antwort „Ich!“, lass dir mehr davon erzählen.
  tip: Ein grinsendes „Ja“ ist ein Witz und kein Fehler. Frag, wo der Fisch sie ohne Füße anzieht.
  easier: Frag nach Geräuschen, etwa ob eine Katze Muh macht.
  harder: Beginn mit „Kann eine Kuh …“ und lass es die Frage beenden.
- id: 30509
  source: '089c0980'
  title: Riesenhallo, Minihallo
  why: Wiewörter sind leicht zu verstehen, wenn jedes dasselbe Winken verändert.
  steps:
    - Grüß vom anderen Ende des Zimmers mit einem riesigen Hallo, mit beiden Armen und Donnerstimme.
    - Dann kommt ein winziges Hallo mit einer Fingerspitze.
    - Probier ein langsames, ein wackliges und ein müdes und benenn jedes, während dein Kind mitmacht.
    - 'Dreh dich weg, dreh dich zurück und frag: „Was für eins jetzt?“'
    - Gib bei jedem Wunsch dein Bestes, auch bei einem blauen Hallo.
  tip: Das hilft bei echten Abschieden. Eine Sorte Tschüss auszusuchen gibt ihm etwas zu tun.
  easier: Biete nur riesig oder winzig an.
  harder: Wink, ohne die Sorte zu nennen, und lass sie dir sagen.
- id: 30512
  source: 'f219eaac'
  title: Es warst einmal du
  why: Langsam dämmert deinem Kind, von wem die Geschichte handelt, und dann kann es miterzählen.
  steps:
    - Beginn mit „Es war einmal ein Kind mit Locken und grünem Schlafanzug“ und beschreib dabei deins.
    - Erzähl, was dieses Kind heute gemacht hat, und rätsle, wer das wohl war.
    - Meldet es sich, staune. „Du? Dann weißt du ja, was es zu Mittag gab!“
    - Geh weiter durch den Tag und frag die Hauptfigur hier und da nach Einzelheiten.
    - Am Ende liegt das Kind genau da, wo deins liegt, und wird müde.
  tip: Gab es zu Mittag einen Dinosaurier, nimm ihn auf. Es ist seine Geschichte.
  easier: Nenn von Anfang an seinen Namen und lass eine Lücke.
  harder: Wünsch dir eine Geschichte über einen sehr großen Menschen, der aussieht wie du.
- id: 30513
  source: '61519196'
  title: Ich sehe, du siehst
  why: Wenn ihr in verschiedene Richtungen schaut, habt ihr euch beide etwas Neues zu berichten.
  steps:
    - Setzt euch Hüfte an Hüfte ins Gras, mit Blick in entgegengesetzte Richtungen, dein Arm über dem Schoß deines Kindes.
    - 'Melde: „Ich sehe ein Tor. Was siehst du?“'
    - Frag bei jeder Antwort nach, „Wirklich? Einen Hund?“, und dreh dich um. „Tatsächlich!“
    - Wechselt euch ab, bis die Aussicht aufgebraucht ist.
    - Rutscht auf dem Po zu einer neuen herum.
  tip: Beginn immer mit denselben zwei Wörtern, dann übernimmt es sie bald.
  easier: Nimm es auf den Schoß, mit Blick über deine Schulter.
  harder: Frag vor dem Umdrehen, welche Farbe es hat oder was es macht.
- id: 30514
  source: 'fe065341'
  title: Was mache ich da?
  why: Die ersten Wörter sind meist Namen von Dingen. Hier sind die Tunwörter gefragt.
  steps:
    - 'Putz dir mit einer unsichtbaren Bürste die Zähne und ruf: „Hilfe, ich kann nicht aufhören! Was mache ich da?“'
    - Mach immer schneller weiter, bis dein Kind es benennt.
    - Sack erleichtert zusammen. „Putzen! Ich habe geputzt.“
    - Ertapp dich bald beim Essen, Fahren, Schwimmen oder Fegen.
    - Frag, ob das ansteckend ist, und rette dein Kind aus allem, womit es anfängt.
  tip: Sagt es „Zähne“, werde etwas langsamer und hilf weiter. „Ja, Zähne pu…“
  easier: Mach die Geräusche dazu und biete zwei Antworten an.
  harder: Es muss auch sagen, was du isst oder wäschst.
- id: 30516
  source: 'ea9c209c'
  title: Sehr erfreut, Herr Knöchel
  why: Sich vorzustellen übt man gern, wenn nur eine Faust fragt.
  steps:
    - Lass deine Faust zu deinem Kind rollen und sich räuspern. „Guten Tag. Ich bin Herr Knöchel. Und wer bist du?“
    - Nimm jede Antwort an und reich den Daumen zum Händeschütteln.
    - Frag „Wie geht es dir?“ und hör zu. Ihm selbst geht es „etwas knubbelig, danke“.
    - Verabschiede dich und roll ihn davon.
    - Jetzt kommt die andere Faust, seine piepsige Schwester, die auch vorgestellt werden möchte.
  tip: Bleib bei allen Verwandten bei derselben Reihenfolge, damit dein Kind dir zuvorkommen kann.
  easier: Er errät den Namen, sodass ein Nicken genügt.
  harder: Schick einen schüchternen Cousin, der erst spricht, wenn dein Kind anfängt.
- id: 30517
  source: '47318c4a'
  title: Noch mal von vorn
  why: Was passiert ist, erzählt sich leichter, wenn der Körper es dabei noch einmal tut.
  steps:
    - Wähl ein kleines Drama von heute, etwa einen Hund, der euch angebellt hat. „Das spielen wir noch mal. Ich bin der Hund.“
    - Frag, wo du stehen sollst und was dein Kind gerade gemacht hat.
    - Lass dir deine Rolle sagen. „Was habe ich gemacht? Und was hast du gesagt?“
    - Spielt es genau so durch, wie es erzählt.
    - Tauscht die Rollen und spielt noch einmal. Dein Kind erklärt dir, wie du es spielen sollst.
  tip: Nimm einen Moment, der ihm gefallen hat oder den es schon erwähnt hat. Ein heruntergefallener Löffel ist Drama genug.
  easier: Du erzählst beim Spielen, und es steuert das beste Wort bei.
  harder: Frag, was kurz davor war, und verbindet beide Szenen.
- id: 30518
  source: 'd82666ba'
  title: Sag’s der Taube
  why: Ein Vogel tut gut erkennbar eins nach dem anderen, und alles lässt sich mit zwei Wörtern sagen.
  steps:
    - Sucht einen Vogel, den ihr aus ein paar Schritten Abstand beobachten könnt.
    - Sag, was er gerade tut. „Die Taube läuft. Die Taube pickt.“
    - Befiehl ihr nun, was sie sowieso tut. „Lauf, Taube!“ Sei stolz, wie gut sie hört.
    - Lass dein Kind die Befehle geben.
    - Gehorcht sie nicht, frag, was sie stattdessen gemacht hat.
  tip: Früher oder später klappt „Flieg, Taube!“, und davon hörst du noch tagelang.
  easier: Ruft zusammen nur das Tunwort.
  harder: Sagt ihr, wohin sie soll, etwa unter die Bank oder auf den Baum.
- id: 30519
  source: 'ad1eb1cd'
  title: Ich kann das, du auch?
  why: Zum Angeben gibt es einen fertigen Satz, in den jedes Mal ein neues Ende passt.
  steps:
    - 'Stemm die Hände in die Hüften und verkünde: „Ich kann stampfen. Du auch?“'
    - 'Hat dein Kind es bewiesen, frag: „Und was kannst du?“'
    - Zeigt es nur, schau genau hin und frag, wie das heißt. Ohne Namen kannst du es nicht probieren.
    - 'Versuch es, nicht sehr gut, und gib zu: „Du kannst kreiseln. Ich nicht!“'
    - Prahlt euch so abwechselnd über die Wiese.
  tip: Erfundene Namen sind willkommen. „Ich kann wuppeln“ ist ein tadellos gebauter Satz.
  easier: Es antwortet jedes Mal nur „Ich auch!“.
  harder: Dazu kommt wie oder wohin, etwa „Ich kann zum Baum rennen“.
- id: 30521
  source: 'fdb0ff6d'
  title: Eine Hand, andere Hand, keine Hand
  why: Kleine Wörter wie „andere“ und „beide“ sagen deinem Kind, wie es den nächsten Wasserfall fängt.
  steps:
    - Knie in Reichweite deines sitzenden Kindes und halte einen Becher Badewasser tief über seine Knie.
    - Ruf „Eine Hand!“ und gieß, sobald eine Hand kommt.
    - Schöpf neu für „Die andere Hand!“ und dann „Beide Hände!“. Der Becher zittert und wartet, bis er die richtigen sieht.
    - Ruf „Keine Hand!“ und lass es auf die Knie platschen, während sich die Hände verstecken.
    - Gib ihm den Becher und halte hin, was es verlangt.
  tip: Halte nach der ersten Runde deine freie Hand still, damit es sich nach deinen Worten richtet.
  easier: Nimm nur „eine“ und „beide“ und zeig es dazu.
  harder: 'Probier: „Eine von dir und eine von mir.“'
- id: 30522
  source: '0d72861b'
  title: Mal, was ich sage
  why: Jedes Wort deines Kindes steht eine Sekunde später als Bild auf dem Papier.
  steps:
    - 'Mal einen leeren Kreis und sag: „So. Eine Katze. Fertig!“'
    - Die Katze beschwert sich mit geschlossenen Lippen, dass etwas fehlt.
    - Mal nur, was dein Kind nennt. Sagt es „Auge“, mal nur eins.
    - Frag vor jedem Teil genau nach. „Langer Schwanz oder kurzer? Geringelt oder gerade?“
    - Sagt es „fertig“, geht das Bild zusammen durch und benennt alles, was es bestellt hat.
  tip: Schlecht zu malen ist hier ein Vorteil. Mach schnell, damit die Wörter weiterfließen.
  easier: Fass dir als Hinweis an Nase oder Ohr.
  harder: Frag, was die Katze noch braucht, etwa ein Bett, Futter oder einen Freund.
- id: 30523
  source: 'd21ac56f'
  title: Erzähl’s deinen Schuhen
  why: Zwei Wörter wie „Park gehen“ sind aufregende Neuigkeiten für einen Schuh, der die ganze Nacht drinnen war.
  steps:
    - Setzt euch vor dem Rausgehen hin. Flüstere ein, zwei Dinge, die ihr vorhabt.
    - Halte den Schuh deines Kindes hoch. „Dem armen Schuh sagt nie jemand was. Was machen wir gleich?“
    - Es spricht in die Öffnung. Hörst du „Enten“, gib es als „Enten gucken!“ weiter.
    - Der Schuh japst, tanzt vor Freude und stürzt sich auf den Fuß.
    - Der andere Schuh hat nichts mitbekommen und braucht eigene Neuigkeiten.
  tip: Schuhe freuen sich genauso aufs Milchkaufen. Das hilft bei langweiligen Besorgungen.
  easier: Biete zwei zur Wahl an, etwa „Einkaufen gehen oder spielen gehen?“.
  harder: Beim Ausziehen erinnert dein Kind die Schuhe daran, was sie erlebt haben.
- id: 30524
  source: 'ae701aa3'
  title: Die Wörtertasche
  why: Einen Bagger kann man vom Spaziergang nicht mitbringen, seinen Namen aber schon.
  steps:
    - Bestaunt dein Kind draußen etwas, sprich den Namen in deine hohle Hand.
    - Es spricht ihn in seine, macht die Faust zu und schiebt ihn tief in die Tasche oder den Ärmel.
    - Sammelt drei oder vier. Wank ein bisschen unter den schweren.
    - 'Holt sie an der Haustür einzeln heraus. Frag: „Welches ist das?“'
    - Überlegt zusammen, wo jedes Wort bei euch wohnen soll.
  tip: Will eins nicht heraus, halte es ans Ohr und mach das Geräusch nach, das du hörst.
  easier: Tragt nur ein Wort und schaut unterwegs oft danach.
  harder: Sammelt Paare, etwa „nasser Hund“.
- id: 30525
  source: 'df69600a'
  title: Sag meinen Satz zu Ende
  why: Dein Kind erschließt aus dem Anfang eines Satzes, wie er endet.
  steps:
    - 'Setzt euch zusammen. Sag immer langsamer: „Die Schuhe kommen an die …“'
    - Bleib mit offenem Mund und erhobenem Finger stecken.
    - Rühr dich nicht, bis dein Kind ein Wort liefert, und erwach dann mit einem Ruck. „Füße! Danke.“
    - Bleib wieder stecken. „Wir schlafen im … Zum Frühstück mag ich …“
  tip: Ist es ein Quatschwort, sag den ganzen Satz damit und stutz erst dann.
  easier: Zeig beim Erstarren auf die Antwort.
  harder: Stopp früher, bei „Im Park wollen wir …“, sodass es mehrere Wörter zum Neustart braucht.
- id: 30528
  source: 'b0340884'
  title: Es macht Muh und frisst Gras
  why: Dein Kind baut sich aus deinen Worten ein Bild und findet den passenden Namen.
  steps:
    - Schaut euch drei Spielzeugtiere an. Dann nimmst du sie hinter den Rücken.
    - 'Greif eins und halte es mit Mühe zurück. Bei einem Hasen sagst du: „Das hier hat lange Ohren. Es hoppelt.“'
    - Nenn weiter einfache Merkmale und heb dir das Geräusch bis zuletzt auf.
    - Sobald sein Name fällt, reißt es sich los und springt zu deinem Kind.
  tip: 'Rät es falsch, ruft dieses Tier von hinten: „Ich nicht, ich hab einen Ringelschwanz!“'
  easier: Die Tiere bleiben sichtbar, und es darf zeigen.
  harder: Es versteckt eins und verrät dir eine Sache darüber.
- id: 30529
  source: '3714ac6d'
  title: Das Und-Monster
  why: Mit einem gefräßigen kleinen Wort baut dein Kind den längsten Satz seines Lebens.
  steps:
    - 'Mach aus deinen Armen ein großes Maul und knurr: „Was gibt’s zu essen?“'
    - Nennt dein Kind etwas, öffne das Maul ein Stück weiter. „Brot und …?“
    - Wiederhol jedes Mal die ganze Liste. „Brot und Erbsen und einen Bus und …?“
    - Gehen die Arme nicht weiter auf, schließ sie mit einem Happs, um dein Kind herum, wenn es umarmt werden mag.
    - 'Rülps leise und frag: „Und zum Nachtisch?“'
  tip: Merkt es, dass es nichts Essbares sein muss, kann es sich einfach im Zimmer Ideen holen.
  easier: Das Monster ist nach zwei Dingen satt.
  harder: Das Maul geht nur weiter auf, wenn dein Kind selbst „und“ sagt.
- id: 30531
  source: '3e118ac2'
  title: Wer steht am Hoftor?
  why: Der Besuch ist nicht zu sehen. Nur wer fragt, erfährt also etwas.
  steps:
    - Stell ein Kissen als Tor zum Bauernhof auf, mit ein paar Spielzeugtieren auf deiner Seite.
    - 'Klopf auf den Boden und sag flüsternd vor: „Wer ist da?“'
    - 'Antworte als Tier und schweig dann, bis dein Kind fragt: „Was willst du?“'
    - Äußere einen Wunsch. Das Schaf will ein Nickerchen machen, das Schwein alle Socken fressen.
    - Dein Kind entscheidet, ob das Tor aufgeht.
  tip: Wer abgewiesen wird, kommt mit schlecht verstellter Stimme wieder.
  easier: Ein „Wer?“ genügt zum Einlass.
  harder: Tauscht die Seiten, sodass es für die Tiere spricht.
- id: 30532
  source: '1b4fd7cb'
  title: Wo will der Laster hin?
  why: Wer über Vorbeifahrende rätselt, spricht schon über mehr als das, was zu sehen ist.
  steps:
    - Setzt euch im Café oder Bus an ein geschlossenes Fenster mit Blick auf die Straße.
    - 'Such dir etwas aus, das sich bewegt, und überleg laut: „Wo der Laster wohl hinfährt?“'
    - 'Lass eine lange Pause. Kommt nichts, schlag vor: zum Einkaufen oder zu seiner Oma.'
    - Greif seine Idee auf und spinn sie weiter. „Nach Hause! Bestimmt zum Mittagessen. Was essen Laster?“
    - Wünscht ihm gute Fahrt und sucht euch den Nächsten aus.
  tip: Lautes Überlegen bekommt mehr Antworten als eine direkte Frage, weil man nichts falsch machen kann.
  easier: Entscheidet nur, ob etwas schnell oder langsam fährt.
  harder: Frag, was passiert, wenn er ankommt.
- id: 30533
  source: '4b4341a6'
  title: Und dann? Und dann?
  why: 'Dein Kind lernt, was man beim Zuhören tut: dafür sorgen, dass die Geschichte weitergeht.'
  steps:
    - Beginn ganz alltäglich. „Heute früh mache ich den Kühlschrank auf, und du glaubst es nicht.“
    - 'Verschränk die Arme und guck, als würdest du gleich platzen. Flüstere: „Frag mal: Und dann?“'
    - Rück bei jeder Frage einen Satz heraus. „Da saß ein Pinguin. Und der hatte etwas dabei.“
    - Stopp an jeder spannenden Stelle, bis es nachbohrt.
    - Frag gegen Ende selbst „Und dann?“ und schau, wohin es führt.
  tip: Du brauchst keinen Plan. Die Pausen sind deine Bedenkzeit.
  easier: Ein Patscher auf dein Knie bringt den nächsten Satz.
  harder: Lass Lücken, die nach „Wer?“, „Was?“ oder „Wo?“ verlangen.
- id: 30534
  source: '94cba117'
  title: Eine Nachricht für die Tür
  why: Dein Kind trägt ein paar Wörter im Kopf durchs Zimmer und richtet sie laut aus.
  steps:
    - 'Setz dich so, dass du das ganze Zimmer siehst, und bitte: „Geh und sag der Tür: Aufwachen!“'
    - Schau zu, wie es hintrabt und es ausrichtet.
    - 'Frag, wenn es zurückkommt: „Was hat sie gesagt?“'
    - 'Reagier darauf und schick die nächste Nachricht. „So was! Sag der Wand: Nicht schnarchen!“'
    - 'Die letzte Nachricht geht an dein Kind selbst. „Sag deinem Bauch: Ich hab dich lieb.“'
  tip: Geht die Nachricht unterwegs verloren, flüstere sie noch einmal, als wäre sie ganz neu.
  easier: Schick nur ein Wort und sprich selbst für die Tür.
  harder: Schick eine Frage, etwa was der Boden zum Abendessen möchte.
- id: 30535
  source: '80c807b3'
  title: Frag das Buch
  why: Das Bild, das dein Kind benennt, wird zur Antwort, und die ist meist herrlich albern.
  steps:
    - Klopf an ein geschlossenes Buch voller Bilder. „Buch, was soll ich heute auf den Kopf setzen?“
    - Dein Kind schlägt es irgendwo auf und tippt auf etwas.
    - 'Frag: „Was ist das? Was sagt das Buch?“'
    - Nimm den Rat ernst. „Einen Traktor? Na gut.“ Wank unter dem Gewicht.
    - Klapp das Buch zu und frag, was du zu Mittag essen oder womit du dir die Ohren waschen sollst.
  tip: Kennt es das Wort nicht, flüstere es ihm zu, damit es die Antwort trotzdem selbst verkünden kann.
  easier: Nimm ein Buch mit einem vertrauten Ding pro Seite.
  harder: Frag, was für einer es ist, sodass du einen großen oder einen dreckigen Traktor bekommst.
- id: 30537
  source: 'f4248415'
  title: Eine Socke, alle Socken
  why: Wörter wie „eine“, „noch eine“ und „alle“ bestimmen, wie viel Wäsche auf dir landet.
  steps:
    - Leg dich neben dein Kind und einen Haufen sauberer Socken auf den Boden.
    - 'Bitte vornehm: „Eine Socke auf meinen Bauch, bitte.“'
    - Wünsch dir noch eine. Dann wünsch dir keine und bewundere das Nichts, das du bekommst.
    - 'Hol Luft und ruf: „Alle Socken!“ Pruste unter dem Wolkenbruch.'
    - Tauscht die Plätze. Führ seine Wünsche wortgetreu aus und lass die Socken auf seine Beine fallen.
  tip: Willst du eine und bekommst alle, sag „Das sind ja alle! Das hier ist eine“ und gib den Rest zurück.
  easier: Heb für „eine“ einen Finger und breite für „alle“ die Arme aus.
  harder: Misch „zwei“, „ein paar“ und „den Rest“ darunter.
- id: 30538
  source: '0266ea54'
  title: Was hat Teddy gemacht?
  why: Dein Kind sieht etwas, das du nicht siehst, und muss Worte finden, um dich zu überzeugen.
  steps:
    - Halte einen Teddy knapp hinter deine Schulter und erklär, dass er tief schläft.
    - Während du redest, richtet er sich auf und tanzt.
    - Kreischt dein Kind, schau dich um. Teddy hängt wieder schlaff. „Was? Was hat er gemacht?“
    - Zweifle. „Getanzt? Der kann nicht tanzen.“ Inzwischen winkt er oder tätschelt deine Haare.
    - Dreh dich nach ein paar Meldungen rechtzeitig um, ertapp ihn und entschuldige dich bei deinem Kind.
  tip: Jeder Streich ist eine große, klare Bewegung, für die es ein Wort hat.
  easier: Es macht es dir vor, und du benennst es.
  harder: Teddy macht zwei Dinge hintereinander.
- id: 30539
  source: '92feb23f'
  title: Nicht irgendeine Socke
  why: Wenn es nur Socken gibt, braucht man ein Wort mehr, um die richtige zu bekommen.
  steps:
    - Leg dir außer Reichweite drei ganz verschiedene Socken über den Arm und stell sie vor. „Geringelt, lang, flauschig.“
    - Frag, welche es heute sein darf.
    - Bei „die da“ schwebt deine andere Hand wie ein Kran heran und greift die falsche.
    - 'Frag: „Nicht die lange? Welche dann?“ Zu jeder beschriebenen Socke fährt der Kran sofort.'
    - Senk sie surrend auf seinen Fuß.
  tip: Mit zwei gehen Farbnamen oft noch durcheinander. Nimm also Socken, die sich nicht nur in der Farbe unterscheiden. Es kann ungleiche Paare geben.
  easier: Biete eine von dir und eine von ihm an, für groß oder klein.
  harder: Nimm zwei geringelte dazu.
- id: 30541
  source: '90fe818e'
  title: Ich weiß, was du magst
  why: Bei diesem Thema kennt sich nur dein Kind aus. Es muss dich also aufklären.
  steps:
    - Nimm seine Hand, studier die Linien und behaupte, da stehe alles, was es mag.
    - 'Verkünde: „Zum Frühstück magst du … Laub.“'
    - 'Widerspricht es, wisch die Hand sauber und frag: „Was magst du denn dann?“'
    - Schau noch einmal. „Ach ja, da steht’s. Haferbrei. Den mag ich auch.“
    - Verlies dich bei Lieblingstier, Lieblingsspiel und Lieblingsmensch und halte dann deine Hand hin.
  tip: Mal beim Lesen kleine Kreise. Das hält ein zappeliges Kind noch eine Runde bei dir.
  easier: Biete nach dem falschen Tipp zwei wahrscheinliche an.
  harder: Lies aus der anderen Hand, was es nicht mag.
