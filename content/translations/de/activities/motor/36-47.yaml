- id: 20601
  source: 'e968efcf'
  title: Die Nudelraupe
  why: Beim Fädeln tauschen die Hände mit jedem Stück die Aufgaben.
  steps:
    - Knote eine Röhrennudel ans Ende einer höchstens 30 cm langen Schnur.
    - Stell eine Raupe vor, die nur aus Kopf besteht und so gern einen Körper hätte.
    - Dein Kind schiebt die Schnur in eine Nudel, fasst das Ende, sobald es auftaucht, und zieht.
    - Die Raupe schaut sich um und bewundert jedes neue Stück.
    - Verknote das Ende und lass die beiden klappernd spazieren gehen.
  tip: Steife Schnur geht viel leichter als weiche. Zwirble die Spitze zusammen, wenn sie ausfranst.
  easier: Halte die Schnur senkrecht, und dein Kind steckt die Nudeln darauf.
  harder: Nehmt dünnere Nudeln.
- id: 20602
  source: '677a3b0a'
  title: Blätterspieß
  why: Wer ein Blatt aufspießt, ohne es zu zerreißen, muss rechtzeitig aufhören zu drücken.
  steps:
    - Sammelt einen Haufen Laub und einen dünnen, stumpfen Zweig und setzt euch hin.
    - Bestell Mittagessen für einen Igel. „Zehn Blätter, bitte, schön dicht.“
    - Der Zweig zeigt von den Gesichtern weg. Dein Kind drückt ein Blatt auf die Spitze, bis sie durchkommt.
    - Es schiebt das Blatt weiter und nimmt das nächste.
    - Legt den fertigen Spieß für den Gast unter einen Busch.
  tip: Biegsame Blätter halten, trockene zerbröseln. Die Krümel sind ein gutes Gewürz.
  easier: Halte den Zweig, damit es beide Hände für das Blatt hat.
  harder: Jedes Blatt wird gefaltet und doppelt durchstochen.
- id: 20604
  source: '97cfda96'
  title: Klammerkrebse
  why: Dein Kind dreht und reckt sich nach jeder Klammer und muss sie dann aufdrücken.
  steps:
    - Wenn dein Kind einverstanden ist, klemm ihm sechs Wäscheklammern an Ärmel, Säume und Rücken, nur an losen Stoff.
    - Eröffne ihm, dass es voller Krebse hängt.
    - Erklär, dass ein Krebs nur loslässt, wenn man ihn am Schwanz zusammendrückt.
    - Grummle mit Krebsstimme bei jedem, der abgenommen wird.
    - Halte still, während es alle an deine Kleidung klemmt.
  tip: Probier die Klammern vorher aus und nimm die mit der schwächsten Feder.
  easier: Alle Krebse sitzen vorn.
  harder: Erlaubt sind nur der Daumen und ein Finger.
- id: 20605
  source: 'dde1d21e'
  title: Der Papiersalon
  why: Schmale Streifen sind mit einem Schnitt ab, und so fängt das Schneiden an.
  steps:
    - Mal unten auf ein Blatt ein Gesicht und reiß das Papier darüber in lange Haarsträhnen.
    - Setz dich neben dein Kind und halte die Kundschaft am Kinn hoch. „Nur die Spitzen, bitte.“
    - Lass es Strähne für Strähne Stückchen abschnippeln.
    - Plaudere über den Urlaub und werde umso unruhiger, je kürzer die Haare werden.
    - Ist nichts mehr übrig, findest du es großartig.
  tip: Knickt das Papier zwischen den Klingen, schau, ob der Daumen oben ist.
  easier: Zieh jede Strähne straff, deine Finger weit weg von der Schere.
  harder: Es hält die Kundschaft selbst und schneidet alles gleich lang.
- id: 20606
  source: 'ec4b1daa'
  title: Der Boden ist Lava
  why: Große Schritte zwischen weichen Inseln brauchen einen Plan und eine sichere Landung.
  steps:
    - Verteil vier oder fünf flache Kissen auf einem Teppich, fern von Möbeln, mit einem Kuscheltier auf dem letzten.
    - Berühr den Boden und zuck zurück. „Lava!“
    - Lass dein Kind von Insel zu Insel steigen.
    - Rutscht ein Fuß hinein, wird einfach gepustet.
    - Verschieb eine Insel ein wenig, während es das Tier holt. So ist der Heimweg neu.
  tip: Richte die Abstände nach seiner Schrittlänge und prüf mit dem Fuß, dass kein Kissen wegrutscht.
  easier: Die Inseln berühren sich.
  harder: Auf der mittleren Insel bleibt es kurz auf einem Bein stehen.
- id: 20607
  source: '7e22978f'
  title: Bei Rot stehen, bei Grün gehen
  why: Wer aus dem Lauf stoppen will, braucht gebeugte Knie und einen Moment Vorwarnung.
  steps:
    - Stell dich auf freier Wiese etwa zwanzig Schritte von deinem Kind entfernt auf.
    - Ruf „Grün!“ und lass den Arm kreisen, damit es losrennt.
    - Ruf mit erhobener Hand „Rot!“ und lass es quietschend bremsen.
    - Wechsle die Abstände. Manchmal ist nur eine Sekunde Grün.
    - Kommt es bei dir an, wird es selbst zur Ampel.
  tip: Schick niemanden zurück zum Start. Zählt zusammen, wie viele Schritte es zum Bremsen braucht, und versucht es dann mit weniger.
  easier: Brems es vor jedem Rot mit „Gelb“.
  harder: Gib nur Armzeichen.
- id: 20608
  source: '8c5fff45'
  title: Die Wackelkrone
  why: Mit etwas auf dem Kopf merkt dein Kind sofort, ob es sich ruhig bewegt.
  steps:
    - Falte ein Geschirrtuch zu einem kleinen Quadrat und kröne dein Kind damit.
    - Bitte die Majestät, zum Fenster zu schreiten und dem Volk zu winken.
    - Erbitte eine königliche Drehung und dann ein königliches Platznehmen auf dem Boden.
    - Fällt die Krone, eilst du als aufgeregte Dienerschaft herbei und setzt sie wieder auf.
    - Zum Schluss verbeugt es sich so tief, dass sie ihm in die Hände fällt.
  tip: Gib ihm etwas auf Augenhöhe zum Anschauen. Wer nach der Krone schielt, verliert sie.
  easier: Falte das Tuch locker, sodass es etwas überhängt.
  harder: Es steht mit der Krone auf dem Kopf wieder vom Boden auf.
- id: 20609
  source: '0d8034cb'
  title: Fangen und einen Schritt zurück
  why: Der Abstand wächst und schrumpft, bis er genau zu deinem Kind passt.
  steps:
    - Beginnt Zeh an Zeh und reicht euch einfach einen großen, weichen Ball.
    - Geh nach jedem Fangen einen kleinen Schritt zurück.
    - Fällt der Ball, komm einen Schritt näher.
    - Bist du weiter weg, leg die Hände an den Mund und ruf wie aus einem fernen Land.
    - Schreitet am Ende zusammen euren größten Abstand ab.
  tip: Wirf von unten Richtung Bauch. Kommt ein Ball auf Gesichtshöhe, gehen die Augen zu.
  easier: Geh immer nur einen halben Schuh zurück.
  harder: Es zählt nur, was gefangen wird, ohne die Brust zu berühren.
- id: 20610
  source: 'a7b3fa39'
  title: Der Flamingo fischt
  why: Beim Warten auf den richtigen Moment bleibt dein Kind länger auf einem Bein als beim Zählen.
  steps:
    - Erklär, dass Flamingos zum Fischen einen nackten Fuß heben und ganz still stehen.
    - Ist der Fuß oben, schlängle deine Hand über den Boden heran.
    - Flitz davon, wenn er zu früh herunterkommt.
    - Sonst halte genau darunter an und lass es den Fuß sanft auf dich senken.
    - Zapple, gib auf und schick einen Fisch für das andere Bein.
  tip: Zwei, drei Sekunden sind anfangs lang. Die ersten Fische sollten also mutig sein.
  easier: Ein Flügel darf sich an die Wand stützen.
  harder: Der Fisch zaudert, bis du bis sechs gezählt hast.
- id: 20611
  source: '623e2371'
  title: Der Fluss wird breiter
  why: An einer wachsenden Lücke merkt dein Kind, was Arme und Knie zum Sprung beitragen.
  steps:
    - Falte auf Teppich oder Gras ein Handtuch zu einem schmalen Streifen.
    - Dein Kind springt aus dem Stand mit beiden Füßen darüber.
    - Trommle mit den Fingern. „Es hat die ganze Nacht geregnet!“ Falte das Handtuch etwas auf.
    - Nach jedem Sprung regnet es weiter.
    - Landet es schließlich darin, schwimmt es ans Ufer, und die Sonne trocknet den Fluss wieder schmal.
  tip: 'So geht das Schwungholen: „Arme zurück, Knie beugen, fliegen.“ Auf hartem Boden rutscht ein Handtuch, spielt dort also nicht.'
  easier: Verbreitere den Fluss immer nur um zwei Finger.
  harder: Bei der Landung berühren die Hände nicht den Boden.
- id: 20613
  source: 'ee150e5a'
  title: Tischlein, lauf weg
  why: Mit dem Bauch nach oben auf Händen und Füßen zu laufen stellt das Krabbeln auf den Kopf.
  steps:
    - Dein Kind setzt sich, stützt die Hände hinter sich auf und hebt den Po. Fertig ist der Tisch.
    - Stell ihm einen Teller auf den Bauch und mach dich bereit zum Essen.
    - Schau kurz weg, während der Tisch davonkrabbelt.
    - 'Folge ihm und beschwer dich: „Ich war noch nicht fertig!“'
    - Zwischen den Gängen darf der Tisch zum Ausruhen zusammenklappen.
  tip: Rückwärts geht es am leichtesten. Schüttelt nach jeder Tour die Handgelenke aus.
  easier: Der Tisch darf hoppeln und sich zwischen den Schritten absetzen.
  harder: Er krabbelt seitwärts, und der Teller bleibt oben.
- id: 20614
  source: 'cb074817'
  title: Ein Ei sieht die Welt
  why: Der Löffel muss gerade bleiben, während dein Kind sich streckt, hinhockt und dreht.
  steps:
    - Dein Kind steht an einem Fleck und hält einen Kochlöffel mit einem kleinen Sockenknäuel darauf. Dieses Ei hat noch nie die Welt gesehen.
    - 'Piepse: „Zeig mir bitte deine Zehen!“ Dein Kind geht in die Hocke und senkt den Löffel, ohne die Füße zu bewegen.'
    - Dann will das Ei die Decke sehen und danach, was hinter deinem Kind ist.
    - Staune über jede Aussicht. Fällt das Ei, kichert es, bis es wieder oben liegt.
    - Roll nach der letzten Sehenswürdigkeit die Socke auseinander und lass das Küken schlüpfen.
  tip: Liegt der Daumen oben auf dem Stiel, verdreht sich der Löffel nicht.
  easier: Es hält den Löffel mit beiden Händen nah am Ei.
  harder: Der Löffel wechselt samt Ei in die andere Hand.
- id: 20615
  source: '6cf25bdf'
  title: Im Galopp zum Stall
  why: Beim Galopp ist immer derselbe Fuß vorn. Das gibt dem Laufen einen neuen, schiefen Rhythmus.
  steps:
    - Klopf deinem Kind auf ein Bein. „Das ist das vordere Pferd. Das andere darf nie überholen.“
    - 'Probiert es langsam nebeneinander: mit diesem Bein einen Schritt vor, das andere dahinter nachziehen.'
    - Werdet schneller, bis es hopst, und schnalz im Takt mit der Zunge.
    - Galoppiert zu einem Baum und ruft „Brrr!“. Dort gibt es Heu, und es wird gestriegelt.
    - Auf dem Heimweg führt das andere Bein.
  tip: Kinder lernen das viel schneller, wenn sie neben dir mitlaufen, als durch Zuschauen.
  easier: Bleibt beim langsamen Nachstellschritt.
  harder: Galoppiert im Kreis, mit unsichtbaren Zügeln in der Hand.
- id: 20616
  source: '2a759170'
  title: Gassi mit dem Ball
  why: Kleine, sanfte Stupser sind schwerer als ein großer Schuss.
  steps:
    - Dein Kind gibt dem Ball einen Namen, denn er ist jetzt ein Welpe.
    - Zieht über die Wiese, und es stupst ihn mit dem Fuß vor sich her.
    - Läuft er voraus, bell wild, bis dein Kind ihn eingeholt hat.
    - Haltet an einem Baum oder einer Bank, damit er schnüffeln kann.
    - Am Ende darf er mit einem Riesenschuss von der Leine.
  tip: In höherem Gras ist der Hund viel braver.
  easier: Geht geradeaus, du als Zaun nebenher.
  harder: Führt ihn mit beiden Füßen einmal ganz um den Baum.
- id: 20617
  source: 'db3f1217'
  title: Festgeklebt
  why: Kleben zwei Körperteile zusammen, muss dein Kind eine neue Art zu gehen erfinden.
  steps:
    - Tupf deinem Kind Fantasiekleber auf die Hand und lass es sie ans andere Knie drücken.
    - Geh auf freiem, weichem Boden ein paar Schritte weg und bitte es, langsam zu dir zu kommen.
    - Kommt es an, lös es mit einem langen Schmatzen.
    - Kleb etwas anderes, etwa beide Knie oder einen Ellbogen an den Oberschenkel.
    - Dann bekommt es den Klebertopf, und du bist dran.
  tip: Lass mindestens eine Hand frei, damit es sich abfangen kann.
  easier: Beginnt mit einer Hand, die am Bauch klebt.
  harder: Kleb eine Hand an einen Fuß.
- id: 20618
  source: '2f252432'
  title: Ab in die Suppe
  why: Weil dein Kind nicht zugreifen muss, kann es sich ganz darauf konzentrieren, richtig zu stehen.
  steps:
    - Gib deinem Kind eine große Schüssel in beide Hände und stell dich zwei Schritte entfernt hin.
    - Ruf eine Zutat für die Suppe aus. „Eine Kartoffel!“
    - Wirf ein Sockenknäuel in sanftem Bogen.
    - Weiter geht es mit einer Zwiebel, einer Rübe und einem alten Stiefel, jeweils etwas zur Seite.
    - Koste die Suppe und lass dir dann den ganzen Inhalt zurückwerfen.
  tip: Lasst die gefangenen Socken drin, dann springt die nächste nicht heraus.
  easier: Ziel selbst in die Schüssel.
  harder: Es soll das Essen fangen und den Stiefeln ausweichen.
- id: 20621
  source: '7827992d'
  title: Affenzehen
  why: Auch Zehen können greifen und loslassen, sie werden nur selten gefragt.
  steps:
    - Lass die ausgezogenen Socken auf den Boden fallen und nenn sie Bananen.
    - Setzt euch als zwei Äffchen hin und stützt euch hinten auf die Hände.
    - Krall die Zehen um eine Banane und heb sie hoch.
    - Dein Kind hebt eine auf und reicht sie dir in die Hand oder an den Fuß.
    - Kreischt und kratzt euch nach jeder Lieferung.
  tip: Eine dünne, zerknautschte Socke lässt sich am besten fassen.
  easier: Es angelt sie auf den Fußrücken.
  harder: Macht es im Stehen, eine Hand an der Wand.
- id: 20622
  source: '5a23798d'
  title: Das Po-Karussell
  why: Dein Kind balanciert mit angehobenen Füßen auf dem Po, und die Hände sorgen für den Antrieb.
  steps:
    - Setzt euch auf glatten Boden, mit viel Abstand zueinander und zu den Möbeln.
    - Beugt die Knie und hebt die Füße knapp vom Boden.
    - Paddelt mit den Händen, bis ihr euch einmal ganz gedreht habt.
    - Zieh jedes Mal eine andere Grimasse, wenn dein Kind wieder zu dir schaut.
    - Nach zwei Runden fährt das Karussell andersherum.
  tip: Kippt es immer nach hinten, soll es auf seine Knie schauen.
  easier: Die Fersen dürfen mitpaddeln.
  harder: Einmal kräftig abstoßen, die Knie umarmen und schauen, wie weit es geht.
- id: 20625
  source: 'cc4c99b9'
  title: Bleib auf der Straße
  why: Wer zwischen zwei Linien bleiben will, muss den Stift vor den Kurven bremsen.
  steps:
    - Mal eine kurvige, zwei Finger breite Straße mit einem Haus am Ende.
    - Stell ein paar Schafe an den Rand.
    - Dein Kind fährt mit dem Wachsmalstift los, und du machst den Motor.
    - Blök empört, sobald es über den Rand gerät.
    - Fahrt noch einmal in einer anderen Farbe und schaut, ob die Schafe mehr Ruhe haben.
  tip: An einem kurzen Stummel hat keine Faust Platz, also übernehmen die Finger.
  easier: Mal die Straße breit, mit nur einer sanften Kurve.
  harder: Bau eine schmale Brücke und eine Schleife ein.
- id: 20627
  source: '844b4b5f'
  title: Die lebende Slalomstange
  why: Dein Kind wechselt mitten im Lauf die Richtung, auf ein Zeichen, auf das es achten muss.
  steps:
    - Stell dich stocksteif auf eine freie Wiese, dein Kind zehn Schritte entfernt.
    - Lass es gerade auf dich zurennen.
    - Ist es auf halbem Weg, streck einen Arm aus und zeig, an welcher Seite es vorbeisoll.
    - Mach „Wusch!“ und zittere, wenn es vorbeisaust.
    - Dreh dich für den nächsten Lauf um und bleib unberechenbar.
  tip: Halte den Arm hoch, weit über seinem Kopf, und meidet nasses Gras.
  easier: Zeig die Seite schon vor dem Start.
  harder: Gib das Zeichen später und lass es ganz um dich herumlaufen.
- id: 20629
  source: 'bb9252c3'
  title: Eidechse und Habicht
  why: Beim Robben arbeitet jeder Ellbogen mit dem Knie der anderen Seite zusammen.
  steps:
    - Dein Kind legt sich an einer Seite des Zimmers flach hin. Eine Ecke gegenüber ist sein Felsen.
    - Erklär, dass du ein kurzsichtiger Habicht bist, der nur hochgestreckte Popos bemerkt.
    - Flattere umher, während es auf dem Bauch hinüberrobbt.
    - 'Hebt sich der Po, späh hin. „Ist das eine Eidechse?“ Senkt er sich, seufze: „Nur ein Ast.“'
    - Sei verblüfft, wenn es den Felsen erreicht.
  tip: Lange Ärmel schonen die Ellbogen, und nackte Zehen geben Schub.
  easier: Der Felsen ist nur zwei Körperlängen entfernt.
  harder: Heimwärts wird mit dem Schwanz voran gerobbt.
- id: 20630
  source: 'ec566f28'
  title: Spring zur Glocke
  why: Um am höchsten Punkt des Sprungs zuzulangen, müssen Arm und Beine gut abgestimmt sein.
  steps:
    - Dein Kind streckt einen Arm hoch. Lass deine Hand knapp über seinen Fingerspitzen baumeln.
    - Erzähl, dass diese Glocke seit hundert Jahren nicht geläutet hat.
    - 'Springt es und tippt sie an, mach lang: „Dongggg.“'
    - Häng sie nach jedem Läuten einen Fingerbreit höher.
    - Ist sie außer Reichweite, hol sie zum Schluss für drei schnelle Schläge herunter.
  tip: Stell dich seitlich, damit es nicht auf deinen Füßen landet.
  easier: Häng sie so, dass Zehenspitzen fast reichen.
  harder: Es läutet mit beiden Händen zugleich.
- id: 20631
  source: '28926496'
  title: Das Kängurubaby
  why: Ein Fahrgast zwischen den Knien sorgt dafür, dass beide Beine zusammen springen.
  steps:
    - Klemm deinem Kind ein kleines Kuscheltier als Kängurubaby zwischen die Knie.
    - 'Lass es piepsen: „Bring mich zur Tür!“'
    - Dein Kind hüpft in kleinen Sprüngen hin, und die Babystimme hüpft mit.
    - Purzelt es heraus, hält dein Kind an und steckt es zurück.
    - Kaum angekommen, will das Baby woandershin.
  tip: Knapp über den Knien hält es am besten. Fünf, sechs Sprünge sind eine gute Strecke.
  easier: Watscheln ist erlaubt.
  harder: Es versucht es mit weniger, dafür weiteren Sprüngen.
- id: 20634
  source: '3a00642c'
  title: Fuß drauf!
  why: Einen Ball mit der Sohle zu stoppen heißt, genau im richtigen Moment auf einem Bein zu stehen.
  steps:
    - 'Zeig deinem Kind die Siegerpose: ein Fuß leicht auf dem Ball, die Hände in den Hüften.'
    - Roll ihm den Ball aus ein paar Schritten Abstand langsam zu.
    - Es stoppt ihn sanft mit der Sohle und stellt sich in Pose. Das Gewicht bleibt auf dem anderen Bein.
    - Mach mit den Fingern ein Foto. „Klick!“
    - Lass dir den Ball für die nächste Aufnahme zurückspielen.
  tip: Spielt auf Gras und sag, der Ball sei ein Ei, das nicht zerdrückt werden darf.
  easier: Die Ferse bleibt am Boden, und der Ball wird unter den angehobenen Zehen gestoppt.
  harder: Hantier umständlich mit der Kamera, sodass die Pose länger halten muss.
- id: 20635
  source: '6f3640bf'
  title: Berge und Brunnen
  why: Flitzen, hocken und einen Becher sauber umdrehen ist in Eile gar nicht leicht.
  steps:
    - Verteil acht Becher auf freiem Boden, die Hälfte umgedreht.
    - Sag, dass du sie als Brunnen magst, nach oben offen. Dein Kind mag sie als Berge.
    - Bei „Los“ dreht ihr beide so viele Becher der anderen Sorte um, wie ihr könnt.
    - Zähl laut von zwanzig rückwärts.
    - Stoppt, schaut, ob es mehr Berge oder Brunnen gibt, und tauscht die Seiten.
  tip: Spiel auf Knien. Das gleicht die Chancen aus, und eure Köpfe stoßen nicht zusammen.
  easier: Hör bei zehn mit dem Umdrehen auf.
  harder: Nehmt nur eine Hand und stellt die Becher weiter auseinander.
- id: 20636
  source: '9631c63a'
  title: Durch den Summreifen
  why: Wer ohne Berührung durchwill, muss alle Arme und Beine im Blick haben, auch die hinteren.
  steps:
    - Setz dich hin, streck ein Bein aus und wölb einen Arm bis zum Schienbein, sodass ein großer Reifen entsteht.
    - Warn dein Kind, dass dieser Reifen summt.
    - Lass es sich Stück für Stück hindurchschieben.
    - Mach bei jeder Berührung leise „Bsst“.
    - Nach einem stillen Durchgang wird der Reifen etwas kleiner.
  tip: Lass den Reifen aufspringen, wenn ein Fuß hängen bleibt, damit niemand stolpert.
  easier: Heb die Hand weit vom Bein ab.
  harder: Es steigt mit den Füßen voran durch.
- id: 20637
  source: '0d734f02'
  title: Randvoll
  why: Wasser verrät jeden Ruck. So findet dein Kind seinen ruhigsten Gang.
  steps:
    - Sucht etwa zehn Schritte entfernt einen Baum oder eine Pflanze, die durstig aussieht.
    - Gib deinem Kind einen fast randvollen Becher.
    - Schleich nebenher, während es ihn trägt.
    - Es gießt aus, was übrig ist, und du schluckst für den Baum.
    - Geht an den Tropfen entlang zurück und versucht, nächstes Mal weniger zu verlieren.
  tip: Ein fester Becher ist am besten, denn ein weicher läuft beim Zupacken über.
  easier: Ein halber Becher, mit beiden Händen.
  harder: In jeder Hand ein Becher.
- id: 20639
  source: '30a0f314'
  title: Raupenpost
  why: Ein Ende des Körpers muss warten, während sich das andere bewegt.
  steps:
    - Dein Kind beugt sich vor und setzt die Hände vor den Füßen auf den Boden.
    - Sag „Die Hände gehen schon mal los“ und lass sie vorwandern, bis der Körper lang ist.
    - Ruf für die Füße „Wartet auf uns!“, und sie trippeln hinterher.
    - So geht es weiter, bis die Raupe mit ihrem Fantasiebrief bei dir ist.
    - Lies ihn vor und schick eine Antwort zur Wand gegenüber.
  tip: Die Knie dürfen gebeugt sein. Hängt der Bauch durch, sind die Hände zu weit gewandert.
  easier: Es geht auch auf Händen und Knien.
  harder: Die Füße gehen zuerst los, und die Raupe kriecht rückwärts.
- id: 20641
  source: '9690c6ac'
  title: Hai zwischen den Inseln
  why: Dein Kind wählt den Moment und den Weg und ändert ihn, wenn du dazwischenkommst.
  steps:
    - Wählt auf der Wiese drei sichere Inseln, etwa zwei Bäume und eine Bank.
    - Zieh dazwischen deine Bahnen, eine Hand als Flosse auf dem Kopf.
    - Dein Kind flitzt zu einer anderen Insel, sobald es sich traut.
    - Kreuz seinen Weg, sodass es ausweichen oder umkehren muss.
    - Wer erwischt wird, bekommt einen sanften Flossenstups und ist wieder frei.
  tip: Sei ein lächelnder, schusseliger Hai. Ist das noch zu viel, sei eine Ente.
  easier: Mach lange Nickerchen mit dem Rücken zu ihm.
  harder: Es versucht, alle drei Inseln ohne Pause zu besuchen.
- id: 20642
  source: 'f4e62466'
  title: Der Riesenhopser
  why: 'Dein Kind entdeckt: Je fester es den Ball nach unten wirft, desto höher springt er.'
  steps:
    - Dein Kind lässt auf hartem Boden abseits vom Verkehr einen leichten, gut springenden Ball fallen.
    - Zeig an dir, wie hoch er kam. „Nur bis zum Knie.“
    - Jetzt hebt es ihn über den Kopf und schmettert ihn auf eine Stelle einen großen Schritt vor seinen Füßen.
    - Melde jeden neuen Rekord, vom Bauch übers Kinn bis über deinen Kopf.
    - Lass es hinterherlaufen und ihn mit beiden Armen einfangen.
  tip: Zeig jedes Mal auf die Stelle. Ein Ball, der vor den Zehen aufkommt, springt an die Nase.
  easier: Knie dich hin, dann bist du leichter zu übertreffen.
  harder: Bestell einen Hopser genau bis zu deiner Hüfte.
- id: 20643
  source: '7ce98b41'
  title: Du bist mein Ball
  why: Jede Landung muss gleich der Anfang des nächsten Sprungs werden.
  steps:
    - Dein Kind liegt platt am Boden. Pump es auf, bis es steht.
    - Tipp über seinem Kopf in die Luft, damit es loshüpft.
    - Tipp schnell für winzige Hüpfer und langsam für große.
    - Geh los, sodass dein Ball mitwandert.
    - Plötzlich zischt es. Schau zu, wie er wieder zusammensackt.
  tip: Lass die Luft nach etwa zehn Hüpfern heraus, bevor die Beine schlappmachen.
  easier: Mach Pausen zwischen dem Tippen.
  harder: Dribble ihn rückwärts und um eine Ecke.
- id: 20645
  source: '637a40b3'
  title: Die Wurfbude
  why: Ein Ziel auf Brusthöhe lädt zu einem richtigen Wurf von oben ein, mit Schritt.
  steps:
    - Dein Kind baut auf einem Stuhl eine Pyramide aus drei Bechern.
    - Ruf wie auf dem Jahrmarkt „Drei Wurf! Tolle Preise!“ und reich ihm Sockenknäuel.
    - Aus drei Schritten Abstand zeigt es mit einer Hand auf die Becher und wirft mit der anderen.
    - Für jeden Treffer gibt es einen riesigen unsichtbaren Preis.
    - Den Hauptgewinn gibt es, wenn nur der oberste Becher fällt.
  tip: Vorn steht der Fuß auf der Seite der Zeigehand. Tipp ihn zur Erinnerung an.
  easier: Baut mit sechs Bechern, dann ist das Ziel breiter.
  harder: Beim Werfen macht es mit diesem Fuß einen Schritt nach vorn.
- id: 20647
  source: '4937f886'
  title: Oben Ast, unten Welle
  why: Dein Kind hat eine Sekunde, um zwischen hoch und runter zu wählen.
  steps:
    - Knie dich so weit vor dein Kind, dass dein Arm es nicht berühren kann. Es steht auf einem Surfbrett.
    - Schwenk den Arm auf Kopfhöhe und ruf „Ast!“, damit es sich duckt.
    - Schwenk ihn über den Boden und ruf „Welle!“, damit es springt.
    - Misch beides, erst langsam.
    - Wer sich vertut, platscht ins Wasser, schwimmt kurz und steigt wieder aufs Brett.
  tip: Hol weit zur Seite aus, damit es sieht, was kommt.
  easier: Wechsle beides gleichmäßig ab.
  harder: Ruf nicht mehr und schick zwei Wellen hintereinander.
- id: 20649
  source: 'd46815d6'
  title: Fingerturnen
  why: Zwei Finger machen abwechselnd Schritte, während die anderen eingeklappt bleiben.
  steps:
    - Hilf deinem Kind, zwei Finger wie Beine aufzustellen. Mit der anderen Hand drückt es die übrigen ein.
    - Halte deinen Unterarm als Schwebebalken hin.
    - Kommentiere mit gedämpfter Stimme, wie die Finger vom Ellbogen zum Handgelenk schreiten.
    - Wünsch dir einen hohen Beinschwung, einen Kniestand und einen Stand auf einem Bein.
    - Zum Schluss kommt ein Sprung auf seine andere Handfläche, und du vergibst die Note.
  tip: Rutschen die Finger zusammen vorwärts, sag, dass du jeden Schritt hören möchtest.
  easier: Alle Finger dürfen laufen, als Zirkusspinne.
  harder: Die Übung geht rückwärts oder mit der anderen Hand.
- id: 20650
  source: 'ef6f57a4'
  title: Radeln, Sohle an Sohle
  why: Ein Bein drückt, das andere gibt nach, genau wie auf echten Pedalen.
  steps:
    - Setz dich und stütz dich hinten auf die Hände. Dein Kind liegt vor dir, seine Sohlen an deinen.
    - Hebt zusammen die Füße. Dein Kind tritt in die Pedale.
    - Sag einen Berg an und halte etwas dagegen, damit es sich anstrengen muss.
    - Auf der anderen Seite geht es locker und schnell hinunter.
    - Ruf „Bremsen!“, und ihr drückt beide, bis alles steht.
  tip: Seine Beine sind halb so lang wie deine, mach also winzige Kreise.
  easier: Nimm deine Handflächen als Pedale.
  harder: Radelt rückwärts aus einer Parklücke.
- id: 20652
  source: '2bdd7cce'
  title: Startklar zum Superflug
  why: Arme und Beine vom Boden zu heben fordert die ganze Körperrückseite.
  steps:
    - Dein Kind liegt auf dem Bauch, die Arme nach vorn gestreckt.
    - 'Mach den Startcheck: Tipp nacheinander Arme und Beine an, und es hebt sie.'
    - Zähl den Countdown bis zum Abheben, bei dem alle vier zusammen hochgehen.
    - Rausch wie der Wind und beschreib, was unten vorbeizieht.
    - Landet nach etwa fünf Sekunden auf einem Dach und frag, wer als Nächstes gerettet werden muss.
  tip: Lass dir erzählen, was es sieht. Beim Sprechen atmet es locker weiter.
  easier: Nur die Arme fliegen.
  harder: Es neigt sich zur Seite, um einen Turm zu umfliegen.
- id: 20653
  source: '0e119a21'
  title: Umlaufbahn um den Bauch
  why: Die Hände müssen sich dort finden, wo die Augen nicht helfen können.
  steps:
    - Roll ein Paar Socken zusammen. Das ist eine Rakete, und dein Kind ist der Planet.
    - Es lässt sie an einer Seite vorbei hinter seinen Rücken fliegen.
    - Krächz ins Funkgerät „Kontakt verloren!“, während die andere Hand danach tastet.
    - Juble wie die Bodenstation, wenn sie vorn wieder auftaucht.
    - Versucht nach drei Runden eine um die Knie.
  tip: Dreht sich der Planet mit, stell deine Zehen sanft an seine.
  easier: Es sitzt und schiebt die Rakete am Boden herum.
  harder: Bei jedem Piep von dir wechselt die Richtung.
- id: 20654
  source: '54e6fdf4'
  title: Der Gans hinterher
  why: Dein Kind muss mithalten, stoppen und die Arme bereit machen, alles rechtzeitig zum Fangen.
  steps:
    - Klemm dir auf ebener Wiese einen weichen Ball unter den Arm. Du bist eine Gans, die ihre Eier an albernen Orten legt, und deinem Kind gehört der Hof.
    - Watschle in Kurven davon, und es eilt dir nach.
    - Bleib stehen, geh in die Knie und schnattere dreimal, immer lauter, während es die Arme unter das Ei hält.
    - Heb beim dritten Schnattern den Flügel und lass es fallen.
    - Ein gefangenes Ei kommt auf den Markt, ein heruntergefallenes wird Rührei. Klemm es wieder ein und zieh weiter.
  tip: Geh so tief, dass der Ball unter seinem Kinn ist. So fällt er in die Arme und nicht ins Gesicht.
  easier: Schnattere weiter, bis seine Hände den Ball fast berühren.
  harder: Schnattere nur einmal oder halte für einen Fehlalarm an und eile weiter.
- id: 20655
  source: 'df23e66e'
  title: Auf dem Stamm über den Fluss
  why: Auf einem weichen, runden Balken müssen die Füße ständig ausgleichen, vor allem in der Hocke.
  steps:
    - Roll ein Badetuch längs auf und leg es auf einen Teppich.
    - Setz zwei Tiere in den Fluss, auf jede Seite eins, vom Stamm aus erreichbar.
    - Dein Kind tastet sich barfuß darauf entlang.
    - Bei jedem Tier geht es in die Knie, fischt es heraus und kommt wieder hoch.
    - Nimm am anderen Ufer die tropfnassen Fahrgäste entgegen.
  tip: Seitwärts wackelt es weniger, das ist ein guter Anfang.
  easier: Falte das Tuch zu einem flachen Brett.
  harder: In der Mitte dreht es um und bringt die Tiere zum Start zurück.
- id: 20656
  source: '03b6d588'
  title: Rückwärtskegeln
  why: Zwischen den eigenen Knien hindurch zu zielen macht einfaches Rollen wieder neu.
  steps:
    - Stell eine Müslischachtel auf den Boden und dein Kind drei Schritte entfernt mit dem Rücken dazu.
    - 'Lass die Schachtel sagen: „Mir passiert nichts. Da guckt ja keiner.“'
    - Es grätscht die Beine, beugt sich vor und zielt.
    - Mit beiden Händen schiebt es den Ball nach hinten durch die Beine.
    - Die Schachtel fällt völlig verblüfft um.
  tip: Lass es nach jedem Versuch aufstehen und den Ball holen, damit der Kopf nie lange unten ist.
  easier: Stell zwei oder drei Schachteln nebeneinander.
  harder: Dreh die Schachtel mit der schmalen Seite nach vorn.
