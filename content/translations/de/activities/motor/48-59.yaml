- id: 20701
  source: '36b7d930'
  title: Das Stehaufmännchen
  why: Zurück ins Sitzen schaukelt nur, wer rund wie eine Kugel bleibt.
  steps:
    - Dein Kind sitzt auf dickem Teppich oder Gras, mit freiem Platz hinter sich. Es umarmt die Knie und nimmt das Kinn zur Brust.
    - Knie dich daneben, eine Hand hinter seinem Kopf bereit. „Zeit zum Hinlegen, kleines Spielzeug.“
    - Es rollt bis zu den Schulterblättern zurück und gleich wieder hoch ins Sitzen.
    - Staune, versuch es mit höflichem Bitten, dann mit einem Schlaflied. Jedes Mal kommt es wieder hoch.
    - Schaut nach fünf, sechs Schwüngen, ob es oben anhalten kann, ohne die Füße abzusetzen.
  tip: Mit Blick auf den eigenen Bauch bleibt der Rücken rund und der Kopf weg vom Boden.
  easier: Es fasst hinter die Oberschenkel und schwingt zum Hochkommen die Füße nach vorn.
  harder: Es balanciert oben und winkt dir mit beiden Händen.
- id: 20702
  source: '331f6758'
  title: Heiße Kartoffel
  why: Fangen und Werfen werden allmählich zu einer Bewegung.
  steps:
    - Hol einen weichen Ball aus einem Fantasieofen, wirf ihn von Hand zu Hand und puste. „Uh! Ah!“
    - Wirf ihn deinem Kind aus zwei Schritten zu. Es muss ihn sofort wieder loswerden.
    - Lasst ihn hin und her fliegen, mit viel Gejaule.
    - Nach insgesamt zehnmal Fangen ist er abgekühlt, und wer ihn hat, beißt zum Schein kräftig hinein.
    - Schiebt die nächste Kartoffel in den Ofen.
  tip: In der Eile werden Würfe wild. Wirf also langsam, egal wie hektisch du klingst.
  easier: Setzt euch nah zusammen und reicht ihn von Hand zu Hand.
  harder: Fällt er, wird er wieder heiß, und ihr zählt von vorn.
- id: 20703
  source: '25767d9d'
  title: Ball verloren, Knie verloren
  why: Nach jedem Patzer wird in neuer Haltung gefangen. So ist Fallenlassen der halbe Spaß.
  steps:
    - Werft euch auf der Wiese einen großen Ball zu.
    - Wer ihn fallen lässt, geht auf ein Knie.
    - Beim nächsten Mal auf beide Knie, danach heißt es hinsetzen.
    - Jedes Fangen bringt eine Stufe zurück.
    - Schluss ist, wenn ihr beide wieder gleichzeitig steht.
  tip: Patz anfangs ein paarmal, damit du zuerst unten bist. Schlechte Würfe werden immer wiederholt.
  easier: Einmal fangen, und dein Kind darf ganz aufstehen.
  harder: Wer dreimal in Folge fängt, darf es auf einem Bein versuchen.
- id: 20704
  source: 'de1e2ed7'
  title: Paket mit Aufsetzer
  why: Beim Bodenpass zielt man auf eine Stelle, damit der Ball an einer anderen ankommt.
  steps:
    - Mal abseits vom Verkehr mit Kreide eine große, viereckige Briefmarke auf harten Boden.
    - Stellt euch gegenüber auf, je zwei Schritte davon entfernt.
    - Erklär, dass das Paket erst die Marke treffen muss, bevor es zugestellt wird.
    - Dein Kind stößt es mit beiden Händen von der Brust weg.
    - Fang es, schüttle es, rate, was drin ist, und schick eins zurück.
  tip: Aufsetzer kommen von unten. Es wartet also am besten mit den Fingern nach unten.
  easier: Das Paket darf unterwegs zweimal aufkommen.
  harder: Mal für Eilpost eine kleinere Marke hinein.
- id: 20705
  source: 'e1e3bd83'
  title: Rettung an der Tischkante
  why: Dein Kind erkennt die Bahn einer rollenden Kugel und ist mit dem Becher vor ihr da.
  steps:
    - Drück aus Alufolie drei runde Kugeln.
    - Dein Kind steht an einem Tischende und hält einen Becher knapp unter die Kante.
    - 'Roll vom anderen Ende eine Kugel los und ruf: „Ich kann nicht bremsen!“'
    - Es führt den Becher an der Kante entlang und lässt sie hineinfallen.
    - Schick die anderen zu verschiedenen Stellen der Kante und tauscht dann die Plätze.
  tip: Beulige Kugeln eiern. Roll sie für den Anfang schön glatt.
  easier: Roll langsam von der Tischmitte aus.
  harder: Gib ihm in jede Hand einen Becher und schick zwei kurz hintereinander.
- id: 20706
  source: '0d6d0503'
  title: Die Spiralschlange
  why: In der Kurve lenkt die Hand, die das Papier hält.
  steps:
    - Mal eine tellergroße Spirale mit zwei Fingern Abstand zwischen den Linien und zwei Augen in der Mitte.
    - Setz dich zu deinem Kind und sag, dass hier jemand zusammengerollt schläft.
    - Es schneidet von außen nach innen und dreht dabei das Blatt.
    - Lasst alles flach liegen, bis es bei den Augen ist und die Schere weggelegt hat.
    - Dann fasst es den Kopf und hebt ihn langsam hoch.
  tip: Mit links schneidet es sich leichter, wenn die Spirale im Uhrzeigersinn nach innen läuft. Ein Schnitt mittendurch ergibt einfach zwei Schlangen.
  easier: Mal nur zwei breite Windungen.
  harder: Mit einem Finger Abstand wird die Schlange viel länger.
- id: 20708
  source: 'fac6191f'
  title: Die längste Schale
  why: Einen Riss lenkt man mit winzigen Bewegungen, die Daumen dicht beieinander.
  steps:
    - Nehmt euch je ein Blatt Schmierpapier.
    - Reißt an einer Kante entlang einen Streifen und biegt kurz vor der Ecke ab.
    - Macht rundherum nach innen weiter, als würdet ihr einen Apfel am Stück schälen.
    - Reißt ein Streifen ab, ist er fertig.
    - Legt den längsten auf den Boden und dein Kind daneben. Wer ist größer?
  tip: Nenn es Knabbern. Bei einem großen Ruck reißt der Streifen immer ab.
  easier: Der Streifen bleibt so breit wie seine Hand.
  harder: Versucht eine Schale, die länger ist als du.
- id: 20709
  source: '4e9cc23a'
  title: Flug durchs Asteroidenfeld
  why: Dein Kind wählt einen Weg und führt den Stift durch immer engere Lücken.
  steps:
    - Setzt euch hin. Verteil zehn Kleckse auf einem Blatt und mal in zwei gegenüberliegende Ecken je einen Planeten.
    - Dein Kind fliegt von einem Planeten zum anderen, ohne den Stift abzusetzen.
    - Scheppere, sobald die Linie einen Brocken berührt.
    - Mal drei neue Brocken genau auf seine Route.
    - Fliegt weiter, bis im Weltall kein Durchkommen mehr ist.
  tip: Liegt die Handkante auf dem Blatt, fliegt das Raumschiff ruhiger.
  easier: Beginnt mit fünf Brocken weit auseinander.
  harder: Auf jedem Flug wird ein Brocken ganz umkreist.
- id: 20711
  source: '7dc906fb'
  title: Socken-Boccia
  why: Wer am nächsten liegt, gewinnt. Dein Kind muss also abschätzen, wie fest es wirft.
  steps:
    - Nehmt je drei Sockenknäuel. Dein Kind lässt einen Deckel über den Boden schlittern.
    - Werft abwechselnd von derselben Stelle von unten, möglichst nah heran.
    - 'Frag nach jedem Wurf: „Zu viel, zu wenig oder genau richtig?“'
    - Schlendert mit den Händen auf dem Rücken hin und begutachtet das Ergebnis.
    - Wer weiter weg lag, platziert als Nächstes den Deckel.
  tip: Am Ende zeigt die Hand zum Deckel, die Handfläche nach oben.
  easier: Dein Kind darf zwei Schritte näher heran als du.
  harder: Legt den Deckel eine Runde ganz nah und die nächste ganz weit weg.
- id: 20714
  source: '5bc69540'
  title: Kompasssprünge
  why: Eine Drehung in der Luft braucht Schwung, das Anhalten eine feste Landung.
  steps:
    - Dein Kind steht frei im Raum. Einigt euch für jede Wand auf ein Ding zum Anschauen.
    - Ruf eins aus. „Fenster!“
    - Es springt und landet mit Blick dorthin. Beide Arme zeigen wie eine Kompassnadel darauf.
    - Beginn mit den Nachbarwänden und ruf dann die Wand genau hinter ihm.
    - Ruf ab und zu die, zu der es schon schaut.
  tip: Schaut es zuerst zum Ziel, folgt der Körper meist nach.
  easier: Es darf mehrere kleine Sprünge machen.
  harder: Ruf drei nacheinander, die es aus dem Gedächtnis springt.
- id: 20715
  source: '5915340a'
  title: Ab auf die Piste
  why: Seitliches Springen fordert die Fußkanten, wie es Vorwärtssprünge nie tun.
  steps:
    - Such auf trockenem, ebenem Boden abseits vom Verkehr eine lange Linie und stell dein Kind neben ein Ende.
    - Schnall ihm Fantasieskier an, Füße zusammen, und reich ihm zwei unsichtbare Stöcke.
    - Es springt seitwärts über die Linie und zurück, jedes Mal ein Stück weiter vorwärts.
    - Zisch bei jedem Schwung und läute kurz vor dem Ziel die Kuhglocke.
    - Schlurft zusammen im Schlepplift wieder nach oben.
  tip: Die Zehen zeigen immer ins Tal. Stell dich unten hin, dann kann es zu dir schauen.
  easier: Es steigt Ski für Ski hinüber.
  harder: Die ganze Abfahrt geht ohne Zwischenhüpfer.
- id: 20716
  source: '6469e5a6'
  title: Lautlos landen
  why: Wer leise landet, landet weich, über die Zehen in die gebeugten Knie.
  steps:
    - Prahle, dass du jeden Sprung der Welt hören kannst.
    - Schau zur Decke, während dein Kind barfuß neben dir ein- bis fünfmal springt.
    - Sag, wie viele Sprünge du gehört hast.
    - Hat es einen an dir vorbeigeschmuggelt, gewinnt es die Runde.
    - Tauscht und lass dir beibringen, wie du leiser wirst.
  tip: Frag, wie eine Katze es machen würde, bevor du Tipps gibst.
  easier: Spielt auf dickem Teppich und summ vor dich hin.
  harder: Die Sprünge müssen rückwärts gehen.
- id: 20717
  source: '83e99563'
  title: Hüpfen mit einem Schuh
  needs: Fängt an, auf einem Bein zu hüpfen
  why: Mit nur einem Schuh ist völlig klar, welcher Fuß oben bleibt.
  steps:
    - Wenn ein Schuh fest sitzt, stell den anderen drei Hüpfer entfernt auf freien Boden, weit weg von Treppen.
    - Verkünde, dass der Boden überschwemmt ist und der Fuß ohne Schuh trocken bleiben muss.
    - Lass dein Kind hinüberhüpfen.
    - Taucht der Fuß ein, wring ihn aus, und weiter geht’s.
    - Fangt morgen mit dem anderen Schuh an.
  tip: Der gehobene Fuß lässt sich hinten leichter halten als vorn ausgestreckt.
  easier: Es darf sich den ganzen Weg auf deinen Unterarm stützen.
  harder: Die Flut treibt den Schuh ein Stück weiter weg.
- id: 20718
  source: '36ed9bb2'
  title: Drei am Boden
  why: Dein Kind erfindet zu einer Zahl eigene Balancefiguren.
  steps:
    - Erklär, dass Hände, Füße, Knie, Ellbogen und Po den Boden berühren dürfen. Der Kopf bleibt oben.
    - Ruf „Drei!“ und lass es sich auf genau so viele Körperteile stützen.
    - Geh prüfend herum und zähl langsam nach.
    - Wünsch dir drei andere und versucht dann fünf, zwei und eins.
    - Lass dir auch eine Zahl geben.
  tip: Je länger du prüfst, desto schwerer wird es. Beeil dich also, wenn du ein Zittern siehst.
  easier: Sag, welche Körperteile es nehmen soll.
  harder: Wünsch dir zwei, aber ohne Füße.
- id: 20719
  source: '978b2fd5'
  title: An der Vogeltränke
  why: Neigt sich der Kopf nach vorn, muss zum Ausgleich ein Bein nach hinten.
  steps:
    - Halte deinem Kind auf Brusthöhe die hohlen Hände als Vogeltränke hin.
    - Es breitet die Flügel aus und hebt ein Bein als Schwanzfeder nach hinten.
    - Es neigt sich vor, schlürft laut und richtet sich wieder auf.
    - Senk die Hände ein wenig, denn jetzt ist ja weniger drin.
    - Beim Nachfüllen wird das Bein gewechselt.
  tip: Deine Hände sind genau am richtigen Platz, um einen kippenden Vogel aufzufangen.
  easier: Die Schwanzfeder darf mit einem Zeh am Boden bleiben.
  harder: Drei Schlucke, ohne den Fuß abzusetzen.
- id: 20720
  source: '229a5854'
  title: Der Laden für unsichtbare Stühle
  why: Auf nichts zu sitzen ist ein guter Trick und braucht sehr standfeste Beine.
  steps:
    - Begrüß dein barfüßiges Kind in deinem Laden und zeig stolz auf eine freie Wand. „Unser bester Stuhl. Probieren Sie ihn aus.“
    - Es lehnt den Rücken an die Wand, setzt die Füße einen Schritt vor und rutscht hinunter, bis es zu sitzen scheint.
    - Setz ihm ein Kuscheltier als Ladenkatze auf den Schoß und schnurre, solange sie oben bleibt.
    - Zählt etwa bis fünf. Dann steht es auf oder rutscht sanft zu Boden.
    - Zeig ihm einen höheren und einen niedrigeren Stuhl und probier dann selbst seinen liebsten.
  tip: Stell deinen Fuß vor seine Zehen, damit die Füße nicht wegrutschen.
  easier: Nehmt einen hohen Stuhl, die Knie nur leicht gebeugt und die Katze im Arm.
  harder: Es legt einen Fuß kurz auf einen unsichtbaren Hocker.
- id: 20721
  source: 'a1d162a2'
  title: Kniefangen
  why: Wer zugleich angreift und ausweicht, tänzelt in alle Richtungen.
  steps:
    - Stellt euch auf freier Fläche gegenüber und verbeugt euch.
    - Dein Kind punktet, wenn es dein Knie antippt, du, wenn du seine Schulter antippst.
    - Umkreist euch, schnellt vor und springt zurück. Abwehren und Weglaufen gelten nicht.
    - Geht nach jeder Berührung auseinander.
    - Spielt bis fünf und verbeugt euch wieder.
  tip: Durch die verschiedenen Ziele bleibt dein Kopf weit über seinem. Bleib also aufrecht.
  easier: Einer deiner Füße bleibt fest am Platz.
  harder: Nur deine Kniekehle zählt.
- id: 20722
  source: 'd923e9af'
  title: Seitwärts im Tor
  why: Mit Seitschritten kommt dein Kind hin und her und behält den Ball im Blick.
  steps:
    - Leg zwei Pullis vier Kinderschritte auseinander. Dein Kind steht dazwischen.
    - Trag den Ball nach links und rechts, und es geht seitwärts mit.
    - Roll ihn ohne Vorwarnung auf eine Ecke zu.
    - Es läuft hinüber und nimmt ihn mit den Händen auf.
    - Spielt die beste Parade in Zeitlupe nach.
  tip: Sag „Schritt, ran“, wenn sich die Beine zu kreuzen beginnen.
  easier: Mach das Tor schmaler und schau dorthin, wohin du rollen wirst.
  harder: Misch ein paar sanfte Aufsetzer darunter.
- id: 20725
  source: '33ffb97e'
  title: Das Fingerschloss
  why: Für jede Handform müssen manche Finger hoch und andere fest unten bleiben.
  steps:
    - Halte deine Hand als Schloss hoch, nur Zeigefinger und kleiner Finger gestreckt.
    - Dein Kind macht dieselbe Form und legt seine Fingerspitzen an deine.
    - Passt es, surre und lass die Hand aufspringen.
    - Stell ein neues Schloss ein, etwa Daumen und kleiner Finger oder die drei mittleren.
    - Nach drei Schlössern erfindet es eins, an dem du scheitern sollst.
  tip: Der Daumen kann Finger festhalten, die nicht unten bleiben wollen.
  easier: Die andere Hand darf den Schlüssel zurechtbiegen.
  harder: Zeig mit jeder Hand gleichzeitig ein anderes Schloss.
- id: 20726
  source: 'c5f8fc37'
  title: Eine fleißige Pfote
  why: Dinge zwischen Fingerspitzen und Handfläche zu bewegen kann eine Hand ganz allein lernen.
  steps:
    - Verstreu ein paar kleine Nudeln. Dein Kind nimmt eine Hand auf den Rücken.
    - Die andere ist eine Eichhörnchenpfote, die eine Nudel aufhebt und in der Handfläche verstaut.
    - Sie sammelt weiter, bis sie drei oder vier hält.
    - Nun schiebt sie die Nudeln einzeln zurück zu den Fingerspitzen und lässt sie als Wintervorrat in die Flasche fallen.
    - Rasselt mit dem Vorrat und zieht wieder los.
  tip: Heraus ist viel schwerer als hinein. Zeigt die Handfläche nach oben, kann der Daumen schieben.
  easier: Es sammelt nur zwei auf einmal.
  harder: Jetzt ist die andere Hand das Eichhörnchen.
- id: 20729
  source: '0eb3bb6f'
  title: Daumenringen
  why: Der Daumen duckt sich und kreist, während der Rest der Hand stillhält.
  steps:
    - Hakt die Finger eurer rechten Hände ineinander, die Daumen oben.
    - Die Daumen verbeugen sich und hüpfen dreimal übereinander hin und her.
    - Jetzt versucht jeder, auf dem anderen zu liegen, bis ihr bis drei gezählt habt.
    - Lass deinen angeben, sich zum Ausruhen hinlegen und erwischt werden.
    - Wechselt für die nächste Runde die Hand.
  tip: Hak nur zwei Finger ein, dann ist dein Daumen eher auf der Höhe des Kinderdaumens.
  easier: Wer einmal auf den Nagel tippt, gewinnt.
  harder: Kreuzt die Arme und ringt mit beiden Händen zugleich.
- id: 20731
  source: '9de5b482'
  title: Ufo im Anflug
  why: Ein Rückhandwurf kommt aus dem Handgelenk und ist damit ganz anders als ein Ballwurf.
  steps:
    - Breite eine Jacke als Erde auf der Wiese aus. Geht zehn Schritte weg.
    - Dein Kind stellt sich seitlich und hält einen umgedrehten Pappteller waagerecht an den Bauch.
    - Es streckt den Arm mit Schwung und lässt den Teller fliegen.
    - Wo er landet, ist ein fremder Mond, und dort startet der nächste Flug.
    - Begrüß die Außerirdischen, wenn sie endlich die Erde erreichen.
  tip: Zwei, drei Teller ineinander fliegen besser. Das Ufo soll so gerade bleiben, dass die Suppe an Bord nicht überschwappt.
  easier: Beginnt vier Schritte vor der Erde.
  harder: Schafft es mit höchstens drei Flügen.
- id: 20733
  source: 'ce978c44'
  title: Doppelpass mit der Wand
  why: Eine Wand gibt genau den Schuss zurück, den sie bekommen hat.
  steps:
    - Such eine Wand ohne Fenster und Verkehr in der Nähe und stell sie als Fußballstar vor, der noch nie danebengeschossen hat.
    - Dein Kind steht drei Schritte entfernt und passt mit der Innenseite des Fußes.
    - Es läuft dem Abpraller entgegen und passt wieder.
    - Zählt, wie oft es hin und her geht.
    - Interview danach beide. Die Wand sagt sehr wenig.
  tip: Ist der Fuß wie bei einem Pinguin nach außen gedreht, hat er eine flache Seite zum Schießen.
  easier: Es stoppt den Ball zwischendurch mit den Händen.
  harder: Es passt schräg, sodass der Ball zu dir abprallt.
- id: 20734
  source: '79d3cdb7'
  title: Aufstehen ohne Hände
  why: Ohne Abstützen vom Boden hochzukommen ist ein Rätsel für den ganzen Körper.
  steps:
    - Setzt euch auf einen Teppich und streicht euch gegenseitig die Hände mit nasser Fantasiefarbe an.
    - Es klingelt an der Tür. Ihr müsst beide aufstehen, ohne Flecken zu machen.
    - Lass dein Kind einen Weg finden, übers Knien, mit Schwung oder aus dem Schneidersitz.
    - Zeig entsetzt auf jeden Handabdruck, vor allem auf deine eigenen.
    - Setzt euch nun genauso sauber wieder hin.
  tip: Weit vorgestreckte Arme bringen das Gewicht über die Füße.
  easier: Streicht nur eine Hand an.
  harder: Beginnt flach auf dem Rücken.
- id: 20735
  source: '5a965cd1'
  title: Der fliegende Teppich
  why: Die Arme müssen das Gewicht des ganzen Körpers ziehen.
  steps:
    - Falte ein Handtuch auf glattem, freiem Boden, weit weg von Stufen.
    - Dein Kind legt sich bäuchlings darauf und hebt die Füße.
    - Es setzt beide Hände vorn auf und zieht, sodass der Teppich gleitet.
    - Nenn Reiseziele im Zimmer und spiel an jedem jemanden, der dort wohnt.
    - Vor dem Aufstehen rollt es sich erst auf den Boden.
  tip: Die Vorderkante bleibt unter der Brust, sonst landen die Hände darauf, und nichts geht voran.
  easier: Die Zehen dürfen mitschieben.
  harder: Es dreht auf der Stelle und fliegt rückwärts heim.
- id: 20736
  source: 'e913ae05'
  title: Die Eisscholle schmilzt
  why: Immer weniger Platz bringt dein Kind von zwei Füßen auf einen und dann auf die Zehenspitzen.
  steps:
    - Leg ein großes Blatt Papier fern von Möbeln auf einen Teppich. Dein barfüßiger Pinguin stellt sich darauf.
    - Umkreis ihn als neugierige Robbe und zähl bis fünf.
    - Schick den Pinguin schwimmen und falte die Scholle zur Hälfte.
    - Er steigt wieder darauf, ohne das Meer zu berühren, und du zählst erneut.
    - Lass sie weiterschmelzen, bis ein Fuß ins Meer muss. Platsch!
  tip: Einen Punkt an der Wand anzuschauen hilft mehr als der Blick nach unten.
  easier: Die Robbe bietet ihren Kopf zum Abstützen an.
  harder: Beim Balancieren muss er einen Fantasiefisch fangen und schlucken.
- id: 20737
  source: 'b948b12d'
  title: Endspurt in Zeitlupe
  why: Einen sehr langsamen Schritt verbringt man fast ganz auf einem Bein.
  steps:
    - Stellt euch fünf Schritte vor der Schlafzimmertür auf.
    - Erklär, dass gewinnt, wer zuletzt ankommt. Ihr müsst aber beide immer vorwärtsgehen.
    - Startet mit riesigen, traumhaft langsamen Schritten, die Knie hoch, die Arme schwingen mit.
    - 'Dreh langsam den Kopf und leiere: „Ooo neiiin, ich bin vooorn.“'
    - Wer gewinnt, jubelt im selben Tempo.
  tip: Besteh auf großen Schritten, sonst trippelt ein schlaues Kind bis zum Morgen.
  easier: Eine Hand streift an der Wand entlang.
  harder: Jeder Fuß bleibt oben, bis ihr bis vier gezählt habt.
- id: 20738
  source: 'ff96f75d'
  title: Spring über meinen Schatten
  why: Beim Laufsprung hebt man mit einem Fuß ab und landet auf dem anderen, ohne anzuhalten.
  steps:
    - Stell dich bei tiefer Sonne so auf eine ebene Wiese, dass dein Schatten quer über dem Weg deines Kindes liegt.
    - Nenn ihn eine bodenlose Erdspalte.
    - Es nimmt Anlauf, streckt ein Bein vor, segelt hinüber und rennt weiter.
    - Stemm die Hände in die Hüften, dann wird die Spalte breiter.
    - Heb beide Arme weit auseinander, dann sind es zwei Spalten hintereinander.
  tip: Hält es an, um beidbeinig zu springen, gib ihm dahinter ein Ziel zum Weiterrennen.
  easier: Dreh dich seitlich, dann wird sie schmal.
  harder: Es springt mit dem anderen Fuß ab.
- id: 20739
  source: '8073ef3b'
  title: Strohhalm-Mikado
  why: Wer einen Halm aus dem Gewirr ziehen will, braucht einen guten Blick und eine sehr ruhige Hand.
  steps:
    - Setzt euch auf den Boden. Halte ein Dutzend Strohhalme aufrecht im Bündel und lass sie fallen.
    - Sag, der Haufen sei ein schlafendes Stachelschwein.
    - Dein Kind zieht Stachel um Stachel heraus, solange sich kein anderer bewegt.
    - Wackelt es, schnaubt das Stachelschwein, und du bist dran.
    - Macht weiter, bis es ganz kahl ist.
  tip: Drückt man auf ein Ende eines Halms, hebt sich das andere und lässt sich greifen.
  easier: Zieh den Haufen auseinander und übersieh kleine Wackler.
  harder: Hebt sie mit einem anderen Halm ab.
- id: 20740
  source: '2103f8e3'
  title: Die Spinne frisst das Tuch
  why: Die Finger raffen alles zusammen, während das Handgelenk liegen bleibt.
  steps:
    - Breitet vor euch beiden je ein Blatt Küchenpapier auf dem Tisch aus.
    - Legt einen Handballen an die vordere Kante, die Fingerspitzen aufs Papier. Diese Hand ist eine hungrige Spinne.
    - Bei „Mahlzeit!“ krabbeln die Finger los und ziehen es unter die Hand.
    - Mampft weiter, bis nichts mehr zu sehen ist.
    - Dieselbe Hand streicht es für den Nachschlag wieder glatt.
  tip: Die andere Hand wird heimlich helfen wollen. Gib ihr die Aufgabe, ein Ohr zu halten.
  easier: Serviere ein halbes Blatt.
  harder: Zum Ende der Mahlzeit hebt die Hand vom Tisch ab.
- id: 20741
  source: '087d0037'
  title: Klavier im Liegestütz
  why: Hebt sich im Stütz eine Hand, muss die Körpermitte alles stabil halten.
  steps:
    - Dein Kind macht sich auf einem Teppich auf Händen und Zehen lang und gerade.
    - Leg deine Hände als zwei Klaviertasten knapp vor seine auf den Boden.
    - Sing einen tiefen Ton, wenn es die eine antippt, und einen hohen bei der anderen.
    - Es spielt eine Melodie, solange es oben bleiben kann.
    - Wird es müde, kommen zuerst die Knie herunter, und du lässt alle Töne auf einmal erklingen.
  tip: Mit weit auseinandergestellten Füßen kippt die Hüfte nicht. Zehn Sekunden sind ein ganzes Konzert.
  easier: Die Knie bleiben am Boden.
  harder: Jede Hand spielt die Taste auf der anderen Seite.
- id: 20744
  source: '2f1577d9'
  title: Füße im Karamell
  why: Verlagert dein Kind das Gewicht zwischen Fersen und Zehen, kommt es ohne einen Schritt voran.
  steps:
    - Stellt euch mit etwas Abstand nebeneinander auf glatten Boden und merkt, dass sich die Füße nicht heben lassen.
    - Entdeckt, dass sich die Fersen zur Seite drehen können.
    - Und dann, dass die Zehen nachkommen.
    - Sprecht „Hacke, Spitze, Hacke, Spitze“, während ihr aufeinander zuwackelt.
    - Klatscht ab, wenn ihr euch trefft, und wackelt wieder davon.
  tip: Schwingen die Arme entgegengesetzt zu den Fersen, läuft es flüssiger.
  easier: Stellt euch vor eine Wand und stützt beide Hände daran ab.
  harder: Dreht die Füße gegeneinander, sodass sich erst die Zehen und dann die Fersen treffen.
- id: 20745
  source: '230be87f'
  title: Deckenmalerei mit den Füßen
  why: Beide Beine langsam durch eine Form zu führen ist stille Arbeit für den Bauch.
  steps:
    - Legt euch mit ausgebreiteten Armen auf dem Boden auf den Rücken.
    - Drückt die Füße zu einem Pinsel zusammen und taucht ihn in einen Fantasietopf.
    - Hebt die Beine und malt langsam einen großen Mond über euch.
    - Dein Kind ergänzt einen Zickzack, Tupfen als Sterne und was die Nacht sonst noch braucht.
    - Senkt die Pinsel lautlos, damit nichts spritzt.
  tip: Geht es ins Hohlkreuz, soll es die Knie beugen und kleiner malen.
  easier: Ein Bein malt, der andere Fuß steht am Boden.
  harder: Malt zwei Kreise zugleich, in entgegengesetzte Richtungen.
- id: 20749
  source: '2f7882ec'
  title: Schneller als der Ball
  why: Dein Kind bestimmt selbst das Tempo seines Gegners und muss ihn dann überholen.
  steps:
    - Dein Kind rollt den Ball auf einer weiten, flachen Wiese von sich weg.
    - Es sprintet mit reichlich Abstand an ihm vorbei.
    - Ist es vorn, dreht es sich um und stellt sich breitbeinig hin.
    - Es zählt, wenn der Ball durchrollt.
    - Lass es selbst überlegen, was es ändern muss, wenn er zu früh liegen blieb oder entwischt ist.
  tip: Es muss mehrere Schritte weiter laufen als der Ball, damit Zeit zum Umdrehen bleibt.
  easier: Du rollst langsam, und es muss nur überholen.
  harder: Der Ball wird nur einmal losgerollt und soll zweimal durch die Beine.
- id: 20750
  source: '73bff472'
  title: Mit zwei Tüchern durch den Sumpf
  why: Sich auf ganz kleiner Fläche nach dem hinteren Tuch umzudrehen braucht Vorsicht und Gleichgewicht.
  steps:
    - Falte auf Teppich oder Gras, wo nichts rutscht, zwei Geschirrtücher zu Quadraten. Ringsum ist Sumpf.
    - Dein Kind steht auf dem einen und legt das andere vor sich.
    - Es steigt hinüber, dreht sich um und hebt das hintere auf.
    - Gluckere hoffnungsvoll, sobald eine Ferse über den Rand ragt.
    - Zählt die Züge bis zur anderen Seite.
  tip: Lass es selbst merken, dass es nicht mehr ans hintere Tuch kommt, wenn das vordere zu weit weg liegt.
  easier: Falte die Tücher weiter auf.
  harder: Nur eine Hand ist erlaubt.
- id: 20751
  source: '5cf246c5'
  title: Die Hand mit Alarmanlage
  why: Nah an etwas vorbeizumalen, ohne es zu berühren, braucht einen gut geführten Stift.
  steps:
    - Leg die gespreizte Hand auf ein Blatt Papier und schalte sie mit einem Piep scharf.
    - Dein Kind soll einmal ganz herummalen, um jeden Finger.
    - Streift der Stift deine Haut, heul los wie ein kleiner Autoalarm.
    - Es drückt zum Ausschalten auf deinen Fingerknöchel und malt weiter.
    - Heb die Hand und schaut euch den dicken Handschuh an, den es gemalt hat.
  tip: In die Täler passt der Stift nur senkrecht. Das geht am leichtesten, wenn man ihn nah an der Spitze hält.
  easier: Schließ die Finger zu einem Fäustling.
  harder: Es malt eine zweite Linie zwischen die erste und deine Hand.
- id: 20752
  source: '15a5e032'
  title: Rückwärts in die Bärenhöhle
  why: Wer auf Händen und Füßen rückwärtsgeht, lenkt mit dem Ende, das nichts sieht.
  steps:
    - Stell dich breitbeinig hin, als Höhle, die zu eng zum Umdrehen ist.
    - Dein Kind geht ein paar Schritte entfernt auf Hände und Füße, von dir abgewandt.
    - Es tappt rückwärts auf dich zu und schaut dabei zwischen den Knien durch.
    - Poltere wie Steinschlag, wenn es eine Wand streift.
    - Ist es durch, hält es Winterschlaf. Der dauert drei Sekunden, und die Höhle zieht um.
  tip: Nackte Füße geben den besten Halt, und kurze Wege schonen die Handgelenke.
  easier: Es krabbelt auf Händen und Knien rückwärts.
  harder: Dreh die Höhle zur Seite, sodass es rückwärts um die Ecke muss.
- id: 20753
  source: '7ef18b15'
  title: Der springende Delfin
  why: Einen Ball unter Wasser zu halten ist wacklig, und ihn danach zu fangen muss schnell gehen.
  steps:
    - Bleib an der Wanne und gib deinem sitzenden Kind einen kleinen, hohlen Ball.
    - Es drückt ihn vorn bei den Knien auf den Grund.
    - Aufrecht sitzend zählt es bis drei und zieht die Hände weg.
    - Springt er hoch, bleibt es sitzen und versucht, ihn vor dem Eintauchen zu schnappen.
    - Belohnt den Delfin mit einem Fantasiefisch.
  tip: Ein nur knapp bedeckter Ball springt oft am höchsten. Flaches Wasser genügt also.
  easier: Du lässt los, und dein Kind fängt.
  harder: Es hält ihn mit nur einem Finger unten.
- id: 20754
  source: '3dff1aba'
  title: Schnapp, Schildkröte!
  why: Dein Kind bewegt eine Hand langsam und ruhig und muss doch bereit sein, sie wegzuziehen.
  steps:
    - Halte deine Handflächen schulterbreit gegenüber, als offenes Maul.
    - Dein Kind lässt eine flache Hand hineinschwimmen und dort schweben.
    - Guck schläfrig und klapp dann sanft zu.
    - Es versucht, den Fisch rechtzeitig herauszuziehen.
    - Ist er dreimal entwischt oder dreimal gefangen, tauscht ihr die Rollen.
  tip: Wölb die Hände, damit sich Gefangenwerden wie Zudecken anfühlt.
  easier: Schnüffle vor jedem Schnappen laut.
  harder: Mach das Maul enger. Der Fisch muss es antippen, bevor er flieht.
