- id: 10201
  source: '9eebeae3'
  title: Ein Topf voller Schätze
  needs: Sitzt mit Stütze
  why: Wenn niemand etwas vormacht, vergleicht dein Baby hart, weich und hohl im eigenen Tempo.
  steps:
    - Leg einen Bauklotz, einen Waschlappen und einen Messbecher in den Topf, alles sauber.
    - Setz dein Baby zwischen deine Beine und neig ihm den Schatz entgegen.
    - 'Jetzt kommt das Schwierige: Sei still, während es wählt, dreht und lutscht.'
    - Schaut es sich nach dir um, lächle nur und lass es weitermachen.
  tip: Fünf Minuten mit einem einzigen Ding sind ein gutes Spiel. Vielleicht ist der Topf selbst der Hauptgewinn.
  easier: Häng den Lappen über den Rand, wo er leicht zu greifen ist.
  harder: Steck den Klotz in den Lappen, sodass im Weichen etwas Hartes ist.
- id: 10202
  source: '70bebae5'
  title: Ein Lichtfleck geht spazieren
  needs: Sitzt mit Stütze
  why: Dein Baby folgt einem Licht mit den Augen und trifft auf etwas, das man sehen, aber nie aufheben kann.
  steps:
    - Setz dich in einem dämmrigen Zimmer auf den Boden, dein Baby mit Blick nach vorn auf dem Schoß.
    - Leuchte vor euch auf den Boden und wackle mit dem Fleck, bis es ihn bemerkt.
    - Lass ihn heranspazieren, mit einer Rast unterwegs, und summ ein Wanderlied dazu.
    - Er klettert auf den Babyfuß und bleibt dort zum Grapschen sitzen.
  tip: Verliert es den Fleck aus den Augen, hol seinen Blick dort ab, wo er gerade ist.
  easier: Bleib mit dem Licht höchstens eine Handbreit vor den Zehen.
  harder: Park es eine kurze Krabbelstrecke entfernt.
- id: 10203
  source: '9042c99c'
  title: Wo klopft es denn?
  needs: Sitzt mit Stütze
  why: Um sich zu einem Geräusch zu drehen, braucht man beide Ohren, und hier wird jede Drehung belohnt.
  steps:
    - Setz dich auf harten Boden. Dein Baby lehnt mit dem Rücken an dir, ein Arm liegt um seinen Bauch.
    - Streck die freie Hand zur Seite und trommle mit den Nägeln auf den Boden.
    - Mach weiter, bis sich sein Kopf dreht. Dann springen die Finger auf und tanzen.
    - Wechsle leise den Arm und trommle auf der anderen Seite.
  tip: Schau selbst geradeaus, sonst folgt es deinem Kinn statt dem Geräusch.
  easier: Trommle gerade am Rand seines Blickfelds.
  harder: Klopf zweimal hintereinander auf derselben Seite, etwas weiter hinten.
- id: 10204
  source: '7d5affb2'
  title: Pfütze am Hochstuhl
  needs: Sitzt aufrecht im Hochstuhl
  why: Eine vertraute Fläche fühlt sich plötzlich ganz anders an und klingt auch so.
  steps:
    - Patscht zusammen auf das saubere, trockene Tischchen. „Tapp, tapp, tapp.“
    - Lass eine Handvoll Wasser in die Mitte tröpfeln.
    - 'Warte, bis der nächste Patscher darin landet, und sag jetzt: „Platsch!“'
    - Lass es klatschen und schmieren, bis die Pfütze verteilt ist, und schieb sie mit der Handkante wieder zusammen.
  tip: Schieb ihm vorher die Ärmel hoch und setz dich etwas weiter weg, als du für nötig hältst.
  easier: Leite ein kleines Rinnsal zu seinen ruhenden Fingern.
  harder: Mach die Pfütze in eine hintere Ecke, sodass es zielen muss.
- id: 10205
  source: 'efc522b3'
  title: Das Schoßschiff
  needs: Hält den Kopf sicher
  why: Beim langsamen Neigen spürt dein Baby den Moment, in dem aus aufrecht schräg wird.
  steps:
    - Setz dich auf den Boden, dein Baby dir zugewandt auf den Oberschenkeln, deine Hände um seine Brust.
    - Legt bei spiegelglatter See ab, fast ohne Bewegung.
    - Heb einen Oberschenkel, sodass sich das Schiff neigt, verweil mit einem „Oooh“ und komm zurück.
    - Neig es zur anderen Seite und lass die Wellen etwas wachsen.
    - Ruf „Hafen!“ und zieh dein Baby an dich.
  tip: Achte auf den Kopf. Richtet er sich von selbst wieder auf, hat die Welle die richtige Größe.
  easier: Halte es an deiner Brust und neigt euch zusammen.
  harder: Heb zwischendurch beide Knie für eine Welle von vorn.
- id: 10206
  source: '4c96697b'
  title: Süßer Löffel, saurer Löffel
  needs: Sitzt aufrecht und isst schon beides
  why: Zwei Geschmäcker lassen sich direkt nacheinander leichter unterscheiden als mit einem Tag dazwischen.
  steps:
    - Gib etwas zerdrückte Banane auf einen Löffel und etwas Naturjoghurt auf einen anderen.
    - Biete deinem sitzenden Baby die Banane an und warte, bis der Mund aufgeht. „Süß.“
    - Hat es geschluckt, biete den Joghurt an und genieß das Gesicht. „Sauer!“
    - Füll beide Löffel neu, halte sie hoch und gib ihm den, zu dem es sich beugt. Geschlossene Lippen beenden die Kostprobe.
  tip: Ein verzogenes Gesicht und danach ein offener Mund heißen Ja.
  easier: Tupf ihm etwas zum Ablutschen auf die Finger.
  harder: Gib beides auf einen Löffel und schau ihm beim Rätseln zu.
- id: 10207
  source: '057ff46d'
  title: Der Flickenboden
  needs: Stützt sich in Bauchlage auf die Unterarme
  why: Liegt unter jeder Hand etwas anderes, fühlt dein Baby zweierlei zugleich.
  steps:
    - Breite ein Handtuch und den Rücken einer glatten Jacke Kante an Kante flach auf dem Boden aus. Nimm eine dünne Jacke und schlag Kapuze und Verschlüsse darunter.
    - Leg dein hellwaches Baby bäuchlings auf die Grenze.
    - Leg dich gegenüber und kratz abwechselnd an beiden Seiten. Die eine ist leise, die andere macht „sipp, sipp“.
    - Lass seine Finger übernehmen und nimm es hoch, wenn der Kopf zu sinken beginnt.
  tip: Schieb ihm die Ärmel hoch, damit auch die Unterarme etwas spüren.
  easier: Setz es auf deinen Schoß, über jedem Knie einen Stoff.
  harder: Dreh es andersherum, sodass die Hände die Seiten tauschen.
- id: 10208
  source: '4d9262b2'
  title: Wetterbericht von der Haustür
  why: Ein Schritt über die Schwelle verändert Luft, Licht und Klang in einer Sekunde.
  steps:
    - 'Stell dich mit deinem Baby drinnen an die Tür und sag an: „Wir schalten jetzt nach draußen.“'
    - Tritt hinaus in den Schatten und steh ganz still.
    - Achte auf ein Blinzeln, ein Japsen oder die Zungenspitze und übersetze. „Frisch an den Wangen, dazu etwas Wind.“
    - Geh wieder hinein, lass es die Zimmerluft spüren und tritt für die neueste Meldung noch einmal hinaus.
  tip: Milder Nieselregen gibt den besten Bericht. Bleibt unterm Dach und lass ein Händchen hinausschauen.
  easier: Bleibt drinnen und öffne die Tür einen Spalt.
  harder: Geh um eine Ecke, wo der Wind von einer anderen Seite kommt.
- id: 10209
  source: '5a02c24b'
  title: Kinn, Haare, Ärmel
  why: An dir gibt es mehr zu fühlen als an jedem Spielzeug, und du bist immer zur Hand.
  steps:
    - Setz dein Baby dir gegenüber, halte es gut fest und streck ihm dein Kinn hin.
    - Halte still, während die Finger arbeiten, und sag ein gedehntes Wort dazu, etwa „Glaaatt“ oder „Stoppelig“.
    - Biete als Nächstes eine Augenbraue oder deinen Scheitel an.
    - Dann ein Bündchen, dann die warme Innenseite deines Handgelenks. Verweil, wo dein Baby verweilt.
  tip: Krallt sich eine Faust in deine Haare, streich über ihren Handrücken. Meist geht sie dann auf.
  easier: Schieb deine Wange unter seine ruhende Hand.
  harder: Biete einen nackten Arm und einen mit Ärmel zugleich an.
- id: 10210
  source: '50b259fe'
  title: Die Tropfwolke
  needs: Sitzt mit Stütze
  why: Ein Wasserstrahl sieht aus, als könnte man ihn festhalten. Dein Baby merkt, dass das nicht geht.
  steps:
    - Halte dein Baby in der Wanne immer mit einer Hand und tauch mit der anderen den Waschlappen ein.
    - Halte ihn auf Brusthöhe vor dein Baby und drück einen gleichmäßigen Faden heraus.
    - Lass es danach greifen und die leere Faust untersuchen.
    - Wird die Wolke leer, sprich passend langsamer. „Tropf … tropf … tropf.“
  tip: Hängt ein Zipfel herunter, gibt es einen sauberen Strahl statt Gespritze.
  easier: Lass es auf seinen Handrücken tropfen.
  harder: Lass die Wolke beim Regnen zur Seite ziehen.
- id: 10211
  source: 'bec3a266'
  title: Abwärts, Erdgeschoss
  needs: Hält den Kopf sicher
  why: Dein Baby spürt, wie das Sinken beginnt und endet, und hat jedes Mal eine neue Aussicht.
  steps:
    - Sei der Aufzug in einem Hochhaus. Halte dein Baby mit Blick nach vorn an dir, einen Arm unter dem Po, einen vor der Brust.
    - Sag „Abwärts“ und geh weich in die Knie. Halte mit einem „Ding!“ an.
    - Sag an, was es auf dieser Etage gibt. „Türklinken und Tischplatten.“
    - Sink für „Füße und Fusseln“ auf die Knie und fahr dann langsam wieder ganz nach oben.
  tip: Warte nach der Ansage einen Moment. Vielleicht spürst du, wie es sich schon bereit macht.
  easier: Beginn im Knien und sink nur auf die Fersen.
  harder: Fahr halb hinunter und überleg es dir dann anders.
- id: 10212
  source: '23ba59e2'
  title: Kühler Löffel, warmer Löffel
  needs: Sitzt mit Stütze
  why: Zwei Löffel, die gleich aussehen, können die Haut trotzdem überraschen.
  steps:
    - Halte einen Metalllöffel unter kaltes Wasser und wärm einen zweiten in der Faust.
    - Dein Baby sitzt auf deinem Schoß. Leg ihm den Rücken des warmen Löffels auf den Arm. „Schön warm.“
    - Berühr dieselbe Stelle mit dem kühlen. „Huch, kühl!“
    - Halte die Stiele fest, während es jedes runde Ende zum Prüfen an die Lippen zieht.
  tip: Ein zahnendes Baby gibt den kühlen vielleicht nicht mehr her. Halte also noch einen bereit.
  easier: Nimm nur den warmen Löffel, an Händen und Füßen.
  harder: Berühr einen Fuß, wenn es woandershin schaut, und sieh, ob es die Stelle findet.
- id: 10214
  source: '35400ab1'
  title: Die Handtuch-Maultasche
  why: Drückst du gleichmäßig durchs Handtuch, spürt dein Baby jeden Arm und jedes Bein einzeln.
  steps:
    - Leg dein Baby nach dem Baden am Boden auf ein Handtuch und schlag es von den Schultern abwärts locker ein.
    - Taste nach einem Arm. „Was ist wohl in dieser Maultasche?“
    - Drück ihn mit der ganzen Hand dreimal sanft von oben nach unten trocken.
    - Schlag den Rand zurück und entdeck die Füllung. „Eine Hand!“
    - Mach weiter, bis beide Arme und beide Beine gefunden sind.
  tip: Babys, die nicht trocken gerubbelt werden wollen, lassen sich oft gern trocken drücken.
  easier: Spiel es auf deinem Schoß, nur mit den Beinen.
  harder: Drück einen versteckten Fuß und warte, bis es ihn freistrampelt.
- id: 10215
  source: '421dc520'
  title: Da liegt was auf meinem Knie
  needs: Sitzt sicher
  why: Eine Berührung zu spüren ist das eine. Herauszufinden, wo sie ist, etwas anderes.
  steps:
    - Setz dein Baby mit nackten Armen und Beinen auf den Boden.
    - Leg ihm eine deiner Socken übers Knie, während es dir ins Gesicht schaut.
    - Warte auf das Stutzen, den Blick nach unten und den Griff. „Die war auf deinem Knie!“
    - Hol sie dir zurück und leg sie auf einen Fuß, einen Unterarm oder eine Schulter.
  tip: Bleibt sie unbemerkt, verschieb sie etwas. Die Haut spürt Bewegung eher als Gewicht.
  easier: Lass es zusehen, wie die Socke landet.
  harder: Leg sie oben auf die Haare, wo nur eine Hand sie finden kann.
- id: 10217
  source: '26b2b131'
  title: Das Schwebetuch
  needs: Sitzt mit Stütze
  why: Das meiste fällt für Babyaugen zu schnell, aber ein dünnes Tuch lässt sich Zeit.
  steps:
    - Setz dich auf den Boden, dein barfüßiges Baby aufrecht zwischen den Beinen, einen Arm um seinen Bauch.
    - Halte ein kleines Mulltuch mit gestrecktem Arm ein Stück vor seinen Füßen hoch und lass es flattern, bis es aufschaut.
    - Lass los, mit einem langen, sinkenden „Huiii“.
    - Zieh es zum Wegstrampeln über seine Zehen und heb es für den nächsten Flug auf.
  tip: Schüttle es beim Loslassen kurz auf. Ein zerknülltes Tuch plumpst einfach herunter.
  easier: Halte einen Zipfel fest und senk es langsam.
  harder: Lass es etwas seitlich fallen, sodass sich der Kopf drehen muss.
- id: 10218
  source: 'ee825c69'
  title: Zehenlandung
  needs: Hält den Kopf sicher
  why: Füße, die noch nirgends gelaufen sind, finden heraus, wie sich der Boden anfühlt.
  steps:
    - Zieh deinem Baby die Socken aus, knie dich hin und halte es aufrecht um die Brust.
    - Zähl von drei rückwärts und senk es, bis die Sohlen gerade den Boden streifen. Sein Gewicht bleibt in deinen Händen.
    - Lass die Zehen krallen und paddeln. „Wir sind an einem kalten Ort gelandet.“
    - Hebt ab und landet auf Teppich, auf deinem Oberschenkel oder auf deinem nackten Fuß.
  tip: Hochgezogene Beine heißen „da nicht“. Fliegt woandershin.
  easier: Setz es auf dein Knie, sodass die Füße bis zum Boden baumeln.
  harder: Landet auf einer Türschwelle, jeder Fuß auf einem anderen Boden.
- id: 10219
  source: 'e22fabaa'
  title: Der Trudeldeckel
  needs: Sitzt mit Stütze
  why: Klang und Bild werden zusammen schneller und hören zusammen auf. So merkt dein Baby, dass sie zusammengehören.
  steps:
    - Setz dich auf harten Boden, dein Baby zwischen den Beinen.
    - Stell einen runden Plastikdeckel auf die Kante und lass ihn kreiseln.
    - Hört zu, wie er sinkt, immer schneller klappert und liegen bleibt. Genießt die Stille.
    - Dreh ihn näher bei euch, wo eine kleine Hand ihn still patschen kann.
  tip: Je größer der Deckel, desto länger und prächtiger trudelt er aus.
  easier: Schaut nur zu, der Deckel genau vor euch.
  harder: Lass ihn seitlich außer Sicht kreiseln, sodass die Ohren ihn zuerst finden.
- id: 10220
  source: '1f2292f1'
  title: Die Nase zuerst
  needs: Sitzt aufrecht und bekommt schon Beikost
  why: Ein Duft kurz vor dem Geschmack verrät, was gleich kommt.
  steps:
    - Zerdrück reifes Obst in der Schüssel, während dein Baby vom Hochstuhl aus zuschaut.
    - Führ die Schüssel unter deiner Nase vorbei und schnuppere lang und selig.
    - Halte sie ihm zwei, drei Atemzüge lang knapp unter die Nase.
    - Schmatzt es oder rudert mit den Armen, kommt ein Löffel voll. „Das hast du gerochen!“
  tip: Babys können noch nicht absichtlich schnuppern. Normales Atmen genügt, wenn du ihm Zeit lässt.
  easier: Halte jeden vollen Löffel kurz unter seine Nase.
  harder: Verdeck die Schüssel mit der Hand, sodass nur der Duft etwas verrät.
- id: 10221
  source: 'd1e3f559'
  title: Rinde, Mauer, Geländer
  needs: Greift vom Arm aus nach Dingen
  why: Die großen Dinge, an denen dein Baby sonst vorbeigetragen wird, fühlen sich alle anders an.
  steps:
    - Trag dein Baby zu einem Baumstamm und leg selbst die Hand darauf.
    - 'Beug dich vor, bis es hinreicht, und lass es patschen und kratzen. Sag mit rauer Stimme: „Rau.“'
    - Geht weiter zu einer Mauer, dann zu einem glatten Geländer im Schatten. Fühl immer zuerst selbst.
    - Schau unterwegs nach, ob lose Stückchen in den Fäusten stecken, und wascht zu Hause die Hände.
  tip: Stell dich seitlich, sodass sein freier Arm der Fläche am nächsten ist.
  easier: Lass seine Hand auf deiner mitfahren.
  harder: Stell dich zwischen zwei Flächen und geh zu der, nach der es greift.
- id: 10224
  source: '75c8c551'
  title: Da kommt was, weg ist es
  needs: Sitzt mit Stütze
  why: Etwas im Blick zu behalten, das näher kommt, vorbeizieht und kleiner wird, fordert Augen und Kopf gemeinsam.
  steps:
    - Setz dich ein paar Schritte neben einen Parkweg, dein Baby mit Blick nach vorn auf dem Schoß.
    - Kommt jemand angejoggt oder angeradelt, fang ganz leise an. „Da kommt jemand …“
    - Lass deine Stimme beim Vorbeiziehen anschwellen und danach verklingen. „Und weg.“
    - Schau, wie sich das Köpfchen mitdreht, und wartet zusammen, wer als Nächstes kommt.
  tip: Leuten, die in bunten Jacken langsam gehen, kann es am leichtesten folgen.
  easier: Dreh deine Knie mit, sodass sein ganzer Körper folgt.
  harder: Bleib still und schau, ob es schon bei den Schritten hinsieht.
- id: 10225
  source: 'd71258d1'
  title: Der Ball macht eine Spritztour
  needs: Stützt sich in Bauchlage auf die Unterarme
  why: Eine rollende Berührung erzählt deinem Baby von der Körperseite, die es nie sieht.
  steps:
    - Zeig deinem Baby den Ball, wenn es wach am Boden auf dem Bauch liegt.
    - Setz ihn auf eine Ferse und roll ihn leicht das Bein hinauf. Brumm dabei wie ein Motor.
    - Fahr über den Po-Hügel, quer über den Rücken und einen Arm hinunter.
    - Park ihn zum Begutachten neben der Hand, bevor die nächste Fahrt an der anderen Ferse beginnt.
  tip: Der Ball bleibt die ganze Zeit am Körper, damit es die Reise verfolgen kann.
  easier: Leg dein Baby quer über deine Oberschenkel.
  harder: Bleib auf einer Schulter stehen und schau, zu welcher Seite es sich umdreht.
- id: 10226
  source: '5925df3e'
  title: Regen auf dem Dach
  needs: Sitzt sicher
  why: Dasselbe Wasser plätschert, trommelt oder verstummt, je nachdem, worauf es trifft.
  steps:
    - Halte dein Baby im flachen Badewasser immer mit einer Hand. Gieß mit der anderen knapp vor seinen Knien einen dünnen Strahl aus dem Becher.
    - Stell die Dose umgedreht ins Wasser und gieß darauf. Zieh beim Trommeln die Augenbrauen hoch.
    - Leg den Waschlappen über die Dose und gieß noch einmal. Wo ist das Geräusch hin?
    - Lass es den Lappen wegziehen, während du gießt, und das Trommeln ist wieder da.
  tip: Stell vorher Wasserhahn und Lüfter ab, denn es sind leise Geräusche.
  easier: Schwenk den Strahl auf die Dose und wieder weg.
  harder: Lass es neben seiner Hüfte auf die Dose regnen, sodass es sich danach umdreht.
