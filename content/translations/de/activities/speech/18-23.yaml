- id: 30401
  source: '7d660998'
  title: Ist das eine Banane?
  why: Kaum etwas lockt ein Wort schneller hervor, als wenn die Großen es falsch sagen.
  steps:
    - 'Halte einen Schuh hoch und sag überzeugt: „So eine schöne Banane.“'
    - Fang an zu schälen und bemerk dann das Gesicht deines Kindes. „Nein? Ist das eine Mütze?“
    - Gib auf und bitte um Hilfe. Wie es ihn auch nennt, schlag dir an die Stirn. „Ein Schuh! Natürlich.“
    - Vertu dich genauso bei einem Becher und einem Ball.
    - Lieg ab und zu richtig, damit es auch Ja sagen kann.
  tip: Nimm nur Dinge, deren Namen es sicher kennt, sonst ist es verwirrend statt lustig.
  easier: Ein Kopfschütteln genügt, und du findest den richtigen Namen selbst.
  harder: Lieg nur knapp daneben und nenn den Schuh etwa Socke.
- id: 30402
  source: '3b00d830'
  title: Sag’s meinen Beinen
  why: Tunwörter lohnen sich, wenn zwei lange Beine ihnen sofort gehorchen.
  steps:
    - Sag auf einer Wiese zu deinen Beinen „Gehen“ und geh im Kreis um dein Kind.
    - Zeig genauso „Hüpfen“ und „Stopp“.
    - 'Verkünde, dass die Beine nicht mehr auf dich hören. Frag: „Gehen oder hüpfen?“'
    - Tu, was dein Kind sagt, und mach schnaufend weiter, bis es etwas anderes sagt.
  tip: Kinder wiederholen oft das zuletzt Gehörte. Nenn also zuletzt, wofür du noch Kraft hast.
  easier: Nimm ein Kniewippen als Befehl zum Hüpfen.
  harder: Warte, bis es sagt, wer es tun soll, etwa „Mama hüpfen“ oder „Papa hüpfen“.
- id: 30403
  source: '81ea77f9'
  title: Der Packesel
  why: Ein Esel hat keine Finger zum Zeigen. Dein Kind muss sich also ganz auf die Wörter verlassen.
  steps:
    - Verteil Mütze, Socke, Teddy und Kissen und geh tief auf Knie und Ellbogen.
    - Ruf mit Eselstimme „Bring das Kissen!“ und lass es dir auf den Rücken legen.
    - Bitte nacheinander um die anderen Dinge und schwank bei jedem etwas mehr.
    - Bist du voll beladen, trotte zwei Schritte und verlier alles. „I-ah! Oje.“
  tip: Kommt das Falsche, benenn es freudig, lass es aufladen und bitte noch einmal um das Erste.
  easier: Leg nur zwei Dinge ganz in die Nähe.
  harder: Bestell zwei auf einmal oder etwas vom anderen Ende des Zimmers.
- id: 30404
  source: '7ea347c7'
  title: Der verirrte Waschlappen
  why: Wenn dein Kind einem Waschlappen den Weg zeigt, geht es die Namen seiner Körperteile durch.
  steps:
    - Steck an der Wanne die Hand in einen Waschlappen und lass ihn sich umsehen. „Entschuldigung, ich suche die Zehen.“
    - Warte, bis dein Kind den Weg zeigt. Dann schwimm hin und wasch sie dankbar.
    - Frag nach dem Bauch, lande aber auf einem Arm. „Bin ich hier richtig?“
    - Lass dich verbessern.
    - Nimm zum Schluss eine Stelle, die es vielleicht noch nicht kennt, etwa das Kinn, und sucht sie zusammen.
  tip: Bei drei bekannten Körperteilen auf einen neuen fühlt es sich weiter ortskundig.
  easier: Schweb beim Fragen schon nah an der richtigen Stelle.
  harder: Der Lappen fragt „Wohin jetzt?“ und geht nur dorthin, wohin man ihn schickt.
- id: 30405
  source: '6c358169'
  title: Noch ein Wagen dran
  why: Zwei Fäuste, die zusammenstoßen, zeigen deinem Kind, wie sich ein Wort ans andere hängt.
  steps:
    - Setzt euch zusammen. Warte, bis dein Kind irgendein Wort sagt, etwa „Tür“.
    - Fang es in einer Faust und wiederhol es.
    - Heb die andere Faust mit einem passenden Wort, etwa „zu“.
    - 'Kupple die Fäuste aneinander und lass sie sein Bein hinaufdampfen: „Tür zu, Tür zu, tut, tut!“'
    - Öffne die Hände, bereit für das nächste Wort.
  tip: Du musst es nicht zum Nachsprechen auffordern. Der Singsang steckt meist von allein an.
  easier: Nimm in beide Fäuste dasselbe Wort.
  harder: Halte die zweite Faust leer hoch und lass es wählen, was hineinkommt.
- id: 30406
  source: '45f7881c'
  title: Hops macht das Wort
  why: Jedes Ding springt, wenn es seinen Namen hört. So fühlt sich Benennen wie Zauberkraft an.
  steps:
    - Setz dich auf den Boden und reih ein Kuscheltier, eine Socke und eine Mütze auf deinen Beinen auf.
    - Sag „Mütze“ und schnips sie deinem Kind in den Schoß. „Hops!“
    - Leg sie zurück und lass alle drei zittern, weil sie gerufen werden wollen.
    - Lass das springen, an dessen Namen sich dein Kind versucht.
    - Sind alle drei gelandet, ruf jedes heim, und dein Kind wirft.
  tip: Ein halbes Wort reicht völlig. Sag das ganze im Flug, ohne einen besseren Versuch zu verlangen.
  easier: Zeigen genügt, und du sagst den Namen.
  harder: Nimm eine zweite Socke dazu, sodass es „große Socke“ oder „meine Socke“ braucht.
- id: 30407
  source: '5849fea6'
  title: Mütze auf, Mütze ab
  why: Ein kleines Wort ändert, was du tust, so oft dein Kind will.
  steps:
    - 'Setz eine Mütze auf und sag: „Mütze auf.“ Fang bald an, zu fächeln und zu hecheln.'
    - Sag „Mütze ab“, nimm sie ab und fang an zu bibbern.
    - 'Frag zähneklappernd: „Was soll ich machen? Mütze …?“'
    - Befolg jeden Befehl sofort. Jedes Mal ist dir zu warm oder zu kalt.
    - Werden die Befehle schneller, komm hoffnungslos durcheinander.
  tip: Verstehst du nicht, welches Wort es war, nimm das, was du gerade nicht tust.
  easier: Es patscht sich für „auf“ auf den Kopf und zeigt für „ab“ weg.
  harder: Es sagt, wohin sie soll, etwa „auf Fuß“ oder „auf mich“.
- id: 30408
  source: 'd1f9d155'
  title: Die Fingermaus hat sich verlaufen
  why: Auf ein Bild zu zeigen ist eine gute Tat, wenn jemand Kleines dorthin muss.
  steps:
    - Schlag ein Bilderbuch auf und stell zwei Finger als Maus an den Rand.
    - 'Piepse: „Ich soll beim Baum schlafen. Wo ist der Baum?“'
    - Zeigt dein Kind hin, husch an seinem Finger entlang und roll dich dort zusammen.
    - Finde etwas auszusetzen. „Zu windig! Gibt es ein Boot?“
    - Nach ein paar Seiten lässt sich die Maus endgültig in der Hand deines Kindes nieder.
  tip: Seiten mit vier, fünf klaren Dingen eignen sich besser als sehr volle.
  easier: Frag nach dem Größten auf der Seite.
  harder: Frag nach etwas Winzigem im Hintergrund oder nach einem Ort, „wo es nass ist“.
- id: 30409
  source: '375fbfa9'
  title: Der Papagei auf meinem Knie
  why: Plappert zuerst jemand deinem Kind nach, gehört das Nachsprechen bald einfach zum Spaß.
  steps:
    - Setz eine Hand als Schnabel auf dein Knie.
    - Was dein Kind auch sagt, der Papagei krächzt es zweimal. „Saft! Saft!“
    - Füttert es ihn absichtlich mit Wörtern, setz es aufs andere Knie und bewundere deinen zweiten Papagei.
    - Biete diesem ein leckeres Wort an, etwa „Blubber“ oder „Nudel“.
    - Für jedes Krächzen wird ihm das Gefieder gekrault.
  tip: Der Handpapagei sagt die Wörter richtig. So hört dein Kind das ganze Wort, ohne verbessert zu werden.
  easier: Tauscht Geräusche wie „hui“ und „plopp“.
  harder: Biete zwei Wörter zusammen an, etwa „Hallo, Zehen“.
- id: 30411
  source: 'f5f14576'
  title: Küssen, streicheln, plattmachen
  why: Das Kissen bleibt gleich. Dein Kind muss also nur auf das Tunwort hören.
  steps:
    - Leg ein Kissen zwischen euch auf den Boden und setz dich auf deine Hände.
    - 'Sag: „Streicheln.“ Tut dein Kind das, lass das Kissen schnurren.'
    - Probier „Küssen“, da kichert es, und „Umarmen“, da seufzt es.
    - 'Senk die Stimme, warte und sag: „Plattmachen!“ Das Kissen stöhnt großartig.'
    - Misch die Befehle, sodass es nie weiß, wann das Plattmachen kommt.
  tip: Sagt ihm ein Wort nichts, sag es, mach es einmal vor und bring es zwei Runden später wieder.
  easier: Nimm nur „streicheln“ und „plattmachen“.
  harder: Nimm das Kissen selbst und frag, was du damit tun sollst.
- id: 30412
  source: 'f9ac2730'
  title: Gute Nacht, Knie
  why: Ein Gruß, den dein Kind schon kann, lässt sich mit immer neuen Wörtern verbinden, und jedes schickt ein Stück von dir schlafen.
  steps:
    - Setz dich zu deinem Kind. Deine Füße wippen, die Hände flattern, der Kopf nickt.
    - Sag „Gute Nacht, Füße“ und lass sie still werden.
    - Frag, wer noch wach ist. Wem es Gute Nacht sagt, der sinkt mit einem kleinen Schnarcher herab.
    - Sagt es nur „Nacht“, frag „Hände oder Kopf?“ und sag dann beides zusammen.
    - Ist alles an dir ruhig, flüstere es seinen Knien, seinem Bauch und seiner Nase zu.
  tip: Zapple nur langsam und wenig, sonst werden alle wieder wach.
  easier: Es tätschelt den Körperteil, und du sagst die Worte.
  harder: Nehmt Ellbogen, Daumen und Augenbrauen dazu.
- id: 30413
  source: '2e4a41b4'
  title: Wer ist unter meiner Hand?
  why: Kleinkinder werden den ganzen Tag etwas gefragt. Hier dürfen sie selbst fragen.
  steps:
    - Deck eine Hand mit der anderen zu und lass die versteckte scharren und fiepen.
    - 'Starr hin und frag: „Wer ist das?“ Deck einen Fingerhasen mit zwei Ohren auf. Er sagt: „Hase!“'
    - Versteck die Hand wieder und lass sie zischen.
    - Schau dein Kind mit hochgezogenen Brauen an und deck erst auf, wenn es irgendwie fragt.
    - Hol eine Schlange hervor, dann eine Spinne, dann eine Ente.
  tip: Die erste Frage ist oft nur ein „Das?“, bei dem die Stimme hochgeht.
  easier: Deck auf, wenn es auf deine Hand tippt.
  harder: Das Tier huscht hinter deinen Rücken, sodass es ein „Wo?“ braucht.
- id: 30415
  source: '5cd1a32e'
  title: Der Plumpsbericht
  why: Dir zu berichten, was du verpasst hast, ist der allererste Anfang des Erzählens.
  steps:
    - Setz einen Teddy auf ein Kissen am Boden, sag ihm, er soll sitzen bleiben, und schau zur Wand.
    - Schubs ihn mit dem Ellbogen herunter oder überlass das deinem Kind.
    - Dreh dich zurück und japse. „Was ist passiert?“
    - Hör dir den ganzen Bericht an, mit allem Zeigen und „Bumm“.
    - Gib ihn als kleine Geschichte zurück. „Teddy ist runtergefallen. Bumm!“ Setz Teddy wieder hin und schau weg.
  tip: Sei jedes Mal ehrlich ratlos. Beim fünften Mal erzählt es besser als beim ersten.
  easier: 'Frag: „Ist Teddy runtergefallen?“'
  harder: 'Frag weiter: „Wer war das?“ und „Wo ist er gelandet?“'
- id: 30416
  source: 'a650c368'
  title: Keine Flügel!
  why: Nein sagt dein Kind schon gern. Mit „keine“ und einem Wort dazu kann es sagen, was fehlt.
  steps:
    - Schaut euch ein Spielzeugtier mit Flügeln an, etwa eine Ente, bis dein Kind die Flügel findet. Tipp sie an. „Flügel!“
    - 'Frag: „Und wo sind meine Flügel?“ Dreh dich auf den Knien und versuch, hinter dich zu sehen.'
    - Lass dein Kind nachschauen und breite dann die leeren Hände aus. „Keine Flügel!“
    - Sucht den Ball rundherum ab, und dein Kind schaut auch hinter sich. Warte jedes Mal auf seine Meldung.
    - Sucht am Tier einen anderen Teil, etwa die Augen, und findet heraus, wer so etwas hat.
  tip: Hörst du nur „nein“ oder nur „Flügel“, stimm betrübt mit beiden Wörtern zu.
  easier: Es schüttelt den Kopf, und du sagst die Worte.
  harder: Frag, wer keine hat. Dann kommen Antworten wie „Ball keine Flügel“.
- id: 30417
  source: '0f498edf'
  title: Ab in den Einkaufswagen
  why: Ein Einkauf ist eine Parade von Dingen mit Namen, und jemand muss sie ankündigen.
  steps:
    - Dein Kind sitzt angeschnallt im Einkaufswagen. Halte das Nächste von deiner Liste hoch.
    - Verrate hinter vorgehaltener Hand den Namen, als käme ein Gast auf einen Ball. „Brokkoli.“
    - Warte, bis es ihn auf seine Art ankündigt.
    - Der Gast verneigt sich und rauscht in den Wagen.
    - Schau beim Ausladen an der Kasse, welche Gäste es noch einmal begrüßen kann.
  tip: Lange Namen machen oft am meisten Spaß. Man muss „Blumenkohl“ nicht richtig sagen, um sich daran zu freuen.
  easier: Kündigt nur drei, vier Dinge an, die es gut kennt.
  harder: Halte etwas hoch, das ihr oft kauft, ohne vorzusagen.
- id: 30419
  source: '09b64b92'
  title: Joghurt ohne Löffel
  why: Eine kleine Lücke im vertrauten Ablauf gibt deinem Kind etwas, das wirklich gesagt werden muss.
  steps:
    - 'Setz dein Kind an den Tisch, stell ihm eine leere Schüssel hin und sag: „Lass dir den Joghurt schmecken!“'
    - Lächle und warte auf die Beschwerde. Ruf dann „Kein Joghurt! Na, so was“ und füll welchen ein.
    - Lehn dich zufrieden zurück. Den Löffel hast du vergessen.
    - Macht es dich darauf aufmerksam, fass es in zwei Wörter, „Löffel fehlt!“, und hol ihn schnell.
    - Bedank dich fürs Aufpassen.
  tip: Spiel das an einem Tag mit guter Laune und behebe jeden Fehler beim ersten Versuch, ihn zu melden.
  easier: Lass den Löffel gut sichtbar liegen, damit es darauf zeigen kann.
  harder: Bring den Löffel, aber gib ihn dir selbst.
- id: 30420
  source: 'c4946622'
  title: Nein, so was!
  why: Gut zuzuhören ist das halbe Gespräch, und dein Kind schafft das mit einem geliehenen Wort.
  steps:
    - Setz dich dicht dazu, schau über beide Schultern und vertrau ihm eine winzige Neuigkeit an. „Heute früh kam … ein Bus.“
    - Schlag die Hände an die Wangen und zeig, wie man so etwas aufnimmt. „Ein Bus!“
    - Erzähl mehr. „Und im Kühlschrank ist … Milch.“ Heb schon die Hände und warte auf sein „Milch!“.
    - 'Nick ernst. „Wirklich wahr.“ Dann frag: „Und was gibt’s bei dir Neues?“'
    - 'Was es auch sagt oder zeigt: Sei wie vom Donner gerührt und frag, ob es noch mehr gibt.'
  tip: Stell das wichtige Wort ans Ende, wo es am leichtesten aufzuschnappen ist, und nimm Wörter, die es fast kann.
  easier: Ein Japsen mit den Händen an den Wangen ist eine vollständige Antwort.
  harder: Setz zwei Wörter zum Staunen ans Ende, etwa „nasse Socken“.
- id: 30421
  source: '8b81f7cc'
  title: Langsam kommt das Bild
  why: Vor Spannung platzt ein Name heraus, ohne dass jemand danach fragen muss.
  steps:
    - Schlag ein Lieblingsbuch auf, in dem schon ein Blatt Papier die Seite verdeckt.
    - 'Schieb es Stückchen für Stückchen nach unten und murmle: „Ich sehe Ohren … ich sehe eine Nase … das ist ein …“'
    - Sobald dein Kind den Namen sagt oder das Geräusch macht, zieh das Papier weg.
    - Begrüßt das Bild zusammen. Dann schmuggle das Papier auf eine andere Seite.
  tip: Will es selbst schieben, dauert das eine halbe Sekunde. Rate, so schnell du kannst.
  easier: Deck fast alles auf und sag den ersten Laut des Worts.
  harder: Fang bei den Füßen an.
- id: 30423
  source: 'f93a4439'
  title: Zuständig für Geräusche
  why: Um das richtige Geräusch einzusetzen, muss dein Kind der Geschichte folgen.
  steps:
    - Beginn eine Geschichte, wo ihr gerade sitzt. „Ein Hund steigt ins Auto. Das Auto macht …“
    - Halte deinem Kind ein unsichtbares Mikrofon hin und warte auf den Motor.
    - Erzähl weiter, mit einem Geräusch in jedem Satz. Sie treffen eine Kuh, es fängt an zu regnen, der Hund niest.
    - Kommt ein anderes Geräusch, pass die Handlung an. „Ein Löwe? Im Auto?“
    - Am Ende schlafen alle, und ihr schnarcht beide.
  tip: Geh die Geräusche durch, die es schon kann, und bau daraus die Geschichte.
  easier: Mach jedes Geräusch vor und lass es einstimmen.
  harder: Mach selbst ein Geräusch und frag, wer da gekommen ist.
- id: 30424
  source: 'b302900d'
  title: Mehr wovon?
  why: Wenn es zwei schöne Dinge gibt, braucht „mehr“ ein zweites Wort.
  steps:
    - 'Setz dich auf den Boden, dein Kind auf den Knien, und halte es um den Bauch. Wipp sanft und sag: „Hoppe, hoppe.“'
    - Hör auf und puste ihm sanft in die Haare. „Pusten!“
    - Will es mehr, guck bereitwillig, aber unsicher. „Mehr hoppe oder mehr pusten?“
    - Gib ihm sofort, was es wählt, und sprich dabei beide Wörter.
    - Halte jede Portion klein, damit es bald nachbestellen kann.
  tip: Zwischen den beiden Wörtern kann eine lange Pause liegen. Warte sie ab, bevor du loslegst.
  easier: Nimm „mehr“ und ein Wippen oder Pusten als ganzen Satz.
  harder: Biete etwas Drittes an, etwa Drücken.
- id: 30426
  source: 'bab32371'
  title: Meine Socke!
  why: Kleinkindern ist sehr wichtig, was ihnen gehört, und hier wirkt es jedes Mal, das zu sagen.
  steps:
    - Leg die Kleidung deines Kindes bereit und lass deine Hand als Krebs seitwärts herankrabbeln.
    - Er schnappt sich eine Socke und schleicht unschuldig summend davon.
    - 'Flüstere deinem Kind zu: „Sag ihm: meine Socke!“'
    - Bei seinem Wort zuckt der Krebs zusammen, entschuldigt sich und hilft beim Anziehen.
    - Gleich darauf schielt er nach dem T-Shirt.
  tip: Der Krebs ist langsam und leicht zu besiegen. Schaut dein Kind besorgt, lass ihn erst fragen und ein Nein hören.
  easier: Schon ein „Nein“ oder „Meins“ verjagt ihn.
  harder: Er zupft auch an deinem Ärmel, damit es ihm sagen kann, wem der gehört.
