- id: 10401
  source: '5e960a81'
  title: Einer Seifenblase nach
  why: Bis zum Ende bei etwas fast Unsichtbarem zu bleiben ist eine echte Leistung für die Augen.
  steps:
    - Puste eine einzelne Seifenblase, weg vom Gesicht deines Kindes.
    - Zeigt zusammen darauf, wohin sie auch schwebt. „Noch da … noch da …“
    - Sag „Weg!“, sobald sie platzt.
    - Mach seinen Handrücken nass und setz die nächste Blase zum Bestaunen darauf.
  tip: Auf trockener Haut platzen Blasen, auf nasser halten sie. Am längsten leben sie an feuchten, trüben Tagen.
  easier: Lass die Blase am Stab und beweg ihn langsam.
  harder: Überlass es deinem Kind, „Weg“ zu sagen.
- id: 10402
  source: '4ad2401b'
  title: Der durstige Schwamm
  why: Die Pfütze scheint zu verschwinden, aber die Hand deines Kindes spürt genau, wo sie hin ist.
  steps:
    - Gib deinem Kind einen sauberen, trockenen Schwamm, damit es fühlt, wie leicht er ist.
    - Gieß eine kleine Pfütze aufs Tablett und sag, dass der Schwamm so gern etwas trinken würde.
    - Schlürf laut, während es ihn durchs Wasser schiebt.
    - Frag, wo die Pfütze hin ist, und lass es den kalten, schweren Schwamm heben.
    - Drückt zusammen, bis die Pfütze wieder da ist.
  tip: Gieß nur so viel, wie der Schwamm auf einmal schafft, sonst misslingt der Zaubertrick.
  easier: Es drückt ihn mit der flachen Hand aus.
  harder: Biete zwei Schwämme an und frag, welcher getrunken hat.
- id: 10403
  source: '7513b066'
  title: Uff oder Hui
  why: Die Augen sehen nicht, welche Schachtel schwer ist. Das müssen die Arme herausfinden.
  steps:
    - Steck zwei kleine Bücher in eine leere Müslischachtel, lass eine zweite leer und mach beide zu.
    - Setzt euch auf den Boden, und dein Kind darf eine hochheben.
    - Ächze bei der schweren „Uff!“ und sing „Hui!“, wenn die leichte hochfliegt.
    - Vertausch die Schachteln hinter deinem Rücken und biete sie wieder an.
    - Öffnet sie zum Schluss und schaut, woher das Uff kam.
  tip: Bleibt sitzen, dann kann eine Schachtel nicht tief fallen.
  easier: Schiebt die Schachteln stattdessen über den Boden.
  harder: Bleib still und lass dir sagen, welches Geräusch passt.
- id: 10405
  source: 'e751dba2'
  title: Welche Socke ist nass?
  why: Feuchtigkeit sieht man schlecht und fühlt man gut. Hier sind also die Hände die Profis.
  steps:
    - Mach zwei Socken nass, wring sie aus und misch sie unter vier trockene.
    - Erzähl, dass ein paar dieser Socken in Pfützen gesprungen sind.
    - Dein Kind drückt eine nach der anderen. Sag gemütlich „Trocken“ und mit einem Schaudern „Nass!“.
    - Die nassen wirft es in die Schüssel, wo sie klatschend landen.
  tip: Schwarze oder weiße Socken verbergen Nässe am besten. Graue verraten sie.
  easier: Nehmt eine tropfnasse und eine trockene Socke.
  harder: Mach nur die Spitze nass, sodass es die ganze Socke abtasten muss.
- id: 10406
  source: '7a26296a'
  title: Das Pappfernrohr
  why: Eine Rolle blendet das übrige Zimmer aus und lässt nur eins zum Anschauen übrig.
  steps:
    - Schau dein Kind durch die Rolle an. „Ich sehe … ein Ohr!“
    - Setz es hin und hilf ihm, die Rolle sanft unter einer Augenbraue anzusetzen.
    - Halte dein Lächeln ans andere Ende, damit es etwas zu finden gibt.
    - Geh nach und nach winkend zurück, während es dich im Kreis behält.
    - Im Sitzen kann es auch die Türklinke oder seinen Fuß anpeilen. Nimm die Rolle zurück, bevor es aufsteht.
  tip: Kleinkinder setzen die Rolle oft zwischen die Augen. Schieb sie kommentarlos zur Seite.
  easier: Schaut euch von beiden Enden aus an.
  harder: Schleich zur Seite, sodass das Fernrohr folgen muss.
- id: 10407
  source: '2de74c0c'
  title: Sonnenfleck, Schattenfleck
  why: Der Rand eines Schattens ist eine Linie, die dein Kind sehen und fühlen kann.
  steps:
    - Sucht an einem milden Morgen abseits vom Verkehr den Schatten einer Mauer am Boden. Prüf, dass die Sonnenseite nur warm ist.
    - Hockt euch hin und legt die Hände auf die helle Seite. „Waaarm.“
    - Rutscht über die Linie und fühlt noch einmal. „Kühl!“
    - Ruf eins der beiden Wörter und eilt zusammen hin, um zu prüfen, ob es noch stimmt.
  tip: Auf dunklem Pflaster spürt man den Unterschied viel früher als im Gras.
  easier: Setzt euch auf die Linie, auf jeder Seite eine Hand.
  harder: Sucht eine Bank oder einen Baum mit einer warmen und einer kühlen Seite.
- id: 10408
  source: '0d74905b'
  title: Die Ohren gehen spazieren
  why: Wenn die Schritte verstummen, kommen alle Geräusche hervor, die sie übertönt haben.
  steps:
    - Dreh auf einem Weg fern von Verkehr und Wasser kurz an deinen Ohrläppchen, um sie einzuschalten. Dein Kind schaltet seine ein.
    - Geht, bis ihr etwas hört, und bleib dann mit der Hand hinterm Ohr stehen.
    - Frag „Wo?“ und lass es zeigen.
    - Macht das Geräusch zusammen nach und geht ein paar Schritte darauf zu.
    - Bleib genauso prompt stehen, wenn dein Kind die Hand ans Ohr legt.
  tip: Plötzliche Geräusche wie Bellen fallen viel eher auf als gleichmäßige wie Verkehr.
  easier: Wählt Geräusche, deren Quelle gut zu sehen ist.
  harder: Verfolgt einen versteckten Vogel bis zu seinem Baum.
- id: 10409
  source: '3bec090b'
  title: Gemütlich eingerollt
  why: Dein Kind wird rundherum gedrückt und kullert dann langsam wieder heraus.
  steps:
    - Dein Kind darf sich auf weichem Boden quer auf ein Ende einer Decke legen. Kopf und Arme ragen über den Rand.
    - Roll es ein- oder zweimal herum, sodass es von den Achseln bis zu den Knöcheln locker eingewickelt ist.
    - 'Klopf das Päckchen ab und frag: „Drin oder raus?“'
    - Bei „raus“ oder beim kleinsten Zappeln rollst du es sanft mit den Händen zurück, bis es frei ist.
  tip: Falte die Decke vorher auf die richtige Breite, damit nichts Richtung Gesicht rutscht.
  easier: Schlag sie nur über seine Beine, ohne zu rollen.
  harder: Halte das lose Ende fest und lass es sich selbst ausrollen.
- id: 10410
  source: 'a0e7abdc'
  title: Unsichtbare Farbe
  why: Langsames Streichen lenkt die Aufmerksamkeit deines Kindes auf einen Körperteil nach dem anderen.
  steps:
    - Tauch zwei Finger in deine leere, hohle Hand und sag, dass die Farbe heute Abend Blau ist.
    - Frag, wo sie hinsoll, und bemal die Stelle, die es dir zeigt.
    - Sei gründlich, auch zwischen den Zehen und rund um die Ferse.
    - Puste sie trocken, prüf mit der flachen Hand und frag, was als Nächstes dran ist.
  tip: Streich Arme und Beine abwärts, so wie die Härchen liegen. Aufwärts kitzelt eher, als dass es beruhigt.
  easier: Bemal erst deine eigene Hand, dann eine von ihm.
  harder: Sag „Jetzt die Knie“ und warte, bis es dir zeigt, wo sie sind.
- id: 10411
  source: '6dc5e66e'
  title: Welches Blatt knistert?
  why: Manche Blätter sind laut, andere stumm, und dein Kind erkennt das allmählich mit Augen und Händen.
  steps:
    - Hockt euch zu sauberem Laub und sucht ein paar Blätter aus, manche kraus und trocken, manche flach und weich.
    - Leg die Hand ans Ohr, wenn dein Kind das erste in der Faust zerdrückt.
    - 'Juble, wenn es knistert. Bei einem stillen flüsterst du: „Das schläft tief und fest.“'
    - Versteck von jeder Sorte eins in deinen Fäusten, halte sie weit auseinander und drück zu. Welche Hand hat geknistert?
    - Sucht zusammen noch mehr von der lauten Sorte.
  tip: Unter einem großen Baum liegen meist auch im Sommer trockene Blätter.
  easier: Zerknüllt zusammen eine ganze trockene Handvoll.
  harder: Lass dir ein Knisterblatt zeigen, bevor es eins anfasst.
- id: 10413
  source: '2f4a0635'
  title: Das Zitronengesicht
  why: Dein Kind darf zu Gerüchen eine Meinung haben, und die muss nicht deine sein.
  steps:
    - Kratz an der Zitronenschale und halte sie deinem Kind ein Stück unter die Nase.
    - Verzieh selbst keine Miene und warte auf seine.
    - Mach nach, was du siehst. „Das ist also dein Zitronengesicht!“
    - Entdeckt auch sein Seifengesicht und sein Kräutergesicht. Behalte dabei alles selbst in der Hand.
    - Leg alle drei nebeneinander und lass es zeigen, woran es noch mal riechen will.
  tip: Reagierst du zuerst, bekommst du nur dein eigenes Gesicht zurück.
  easier: Nimm nur die Zitrone, erst nah, dann fern.
  harder: Mach eins seiner Gesichter und frag, zu welchem Geruch es gehörte.
- id: 10415
  source: '767c4783'
  title: Die Winzlingswache
  why: Ein Boden, der leer aussieht, kommt in Bewegung, wenn man eine Weile hinschaut.
  steps:
    - Hockt euch an einen Riss im Parkweg, die Hände auf den Knien. So hält man Wache.
    - Flüstere „Ist da jemand?“ und wartet.
    - Wer eine Ameise oder ein zitterndes Pünktchen sieht, zeigt mit etwas Abstand darauf.
    - Folgt ihm, bis es außer Sicht ist, und wünscht ihm einen schönen Tag.
  tip: Mit den Händen auf den Knien landen keine Funde im Mund und keine Tierchen in der Faust.
  easier: Beginnt mit einer Schnecke. Die ist größer und wartet.
  harder: Sucht einen Baumstamm ab, wo alles gleich braun ist.
- id: 10416
  source: '8560a668'
  title: Der Klick-Liegestuhl
  why: Nach hinten zu kippen fühlt sich seltsam an, und hier bestimmt dein Kind, wie viel es davon will.
  steps:
    - Setz dich auf den Boden, hinter dir freier Platz. Dein Kind sitzt auf deinem Schoß, den Rücken an deiner Brust.
    - Halte es die ganze Zeit mit einem Arm und stütz dich auf den anderen. „Ich bin ein Liegestuhl. Lehn dich an.“
    - Immer wenn es nach hinten drückt, sag „Klick“ und geh eine kleine Stufe zurück.
    - Bewundert bei jedem Halt die neue Aussicht, von der Wand über den Türrahmen bis zur Decke.
    - Sobald es sich vorbeugt, richtest du dich knarrend langsam auf.
  tip: Dreh das Kinn zur Seite, denn manche Gäste lehnen sich mit Schwung an.
  easier: Sei ein Stuhl mit nur zwei Stufen.
  harder: Der Stuhl neigt sich auch etwas zur Seite, je nachdem, wohin es sich lehnt.
- id: 10417
  source: 'e542ba70'
  title: Wer wohnt in der Türklinke?
  why: Dein Kind lernt, wie eine Fläche aussieht, die zurückschaut.
  steps:
    - Trag dein Kind zu einer glänzenden Klinke und schau hinein. „Da ist jemand drin!“
    - Lass es nah herangehen, dem winzigen Besuch winken und den Mund aufsperren.
    - Schau genauso hoffnungsvoll auf die Wand. Niemand zu Hause.
    - Geh, wohin es zeigt, und schaut, wer im Wasserhahn oder in der Kühlschranktür wohnt.
  tip: Gesichter sieht man am besten, wenn das Licht auf dein Kind fällt statt aufs Metall.
  easier: Wackle neben der Klinke mit den Fingern, denn Bewegung fällt zuerst auf.
  harder: Frag „Ist da jemand drin?“, bevor es nah genug ist, um es zu sehen.
- id: 10418
  source: '06dea463'
  title: Tunken, tunken, schlecken
  why: Dein Kind macht aus zwei Geschmäckern einen dritten und mischt ihn, wie es ihn mag.
  steps:
    - Gib einen Klecks Naturjoghurt und einen Klecks Obstmus weit auseinander auf den Teller.
    - Dein sitzendes Kind tunkt einen sauberen Finger in den einen, schleckt ihn ab und probiert dann den anderen.
    - 'Zeig ihm das Doppeltunken: erst hier, dann da, dann schlecken. „Oh, was Neues!“'
    - Lass es die Kleckse zusammenziehen und kosten, während sich die Farbe ändert.
  tip: Manche Kinder mögen es gar nicht, wenn sich Essen berührt. Lass von beidem etwas ungemischt am Rand.
  easier: Gib auf jeden Zeigefinger einen Geschmack.
  harder: Frag, ob es süßer oder saurer werden soll, und gib dazu, worauf es zeigt.
- id: 10419
  source: '67fa922e'
  title: Gras zwischen den Zehen
  why: Dasselbe Gras kitzelt, wenn man es streift, und wird kühl und flach, wenn man daraufdrückt.
  steps:
    - Such ein Stück Wiese nach Kot, Abfall, Insekten und allem Scharfen oder Spitzen ab. Dann setzt euch barfuß hin.
    - Streift mit den Sohlen über die Spitzen. „Das kitzelt!“
    - Drückt fest auf und merkt, dass das Kitzeln weg ist.
    - Streu gerupftes Gras über die Füße deines Kindes, bis sie verschwunden sind.
    - Schaut, wann die Zehen wie Würmer herauskommen.
  tip: Zieht dein Kind die Füße hoch, kann es auf deinem Schoß sitzen und eine Ferse senken, wenn es so weit ist.
  easier: Lass deine Füße verschwinden, und dein Kind streut.
  harder: Greift mit den Zehen ein paar Halme und zieht.
- id: 10421
  source: '34194bd6'
  title: Wackelpudding
  why: Klingt ein Wackeln langsam aus, spürt dein Kind dem allerletzten Rest nach.
  steps:
    - Setz dich auf den Boden, dein Kind auf deinen ausgestreckten Beinen, und halte es um den Bauch.
    - Erklär, dass du ein Wackelpudding bist und man dich besser nicht anstupst.
    - Stupst es, wackle mit den Beinen sanft hin und her.
    - 'Lass das Wackeln zu einem Zittern werden, dann zu fast nichts. Flüstere: „Hat es aufgehört?“'
    - Bleib bis zum nächsten Stups ganz fest.
  tip: Beweg nur die Beine, und nur so wenig, dass sein Kopf ruhig bleibt.
  easier: Drück es an dich und wackelt zusammen.
  harder: 'Pass das Wackeln dem Stups an: winzig bei einem winzigen.'
- id: 10422
  source: 'd9b5dab9'
  title: Kalte Nase, warmer Bauch
  why: Gleich nach dem Spaziergang gibt es an einem kleinen Körper mehrere Temperaturen zu entdecken.
  steps:
    - 'Fass dir beim Hereinkommen an die Nase und quiek: „Kalt!“'
    - Bitte dein Kind, seine Nase zu suchen und nachzufühlen.
    - Weiter geht es mit Ohren, Wangen und Bauch. Es fühlt, du machst die Geräusche.
    - Leg die Hände über die kälteste Stelle und zähl bis zehn.
    - Lass es noch einmal fühlen. Schon aufgewärmt?
  tip: Sucht an einem warmen Tag stattdessen den sonnenwarmen Scheitel.
  easier: Vergleicht nur seine Finger und deinen Hals.
  harder: Findet heraus, wer von euch die kälteren Ohren hat.
- id: 10423
  source: 'e48a6dca'
  title: Was scheppert im Topf?
  why: Dein Kind ahnt allmählich, wie etwas klingen wird, wenn es das Ding in der Hand fühlt.
  steps:
    - Setzt euch hin und stellt den Topf zwischen euch. Dein Kind lässt erst den Klotz, dann den Löffel hineinfallen.
    - Gib ihm die Socke, zieh die Schultern hoch und halte dir die Ohren zu, bereit für einen furchtbaren Krach.
    - Sie landet lautlos. Guck verdutzt und bitte um einen neuen Versuch.
    - 'Ab jetzt drückt es jedes Ding vorher. Frag vor dem Fallenlassen: „Laut oder leise?“'
  tip: Stell den Topf auf einen Teppich, damit das Scheppern angenehm bleibt.
  easier: Nehmt nur Klotz und Socke, eins nach dem anderen.
  harder: Steckt den Klotz in die Socke und hört, was er jetzt sagt.
- id: 10424
  source: 'e6d995a9'
  title: Der unsichtbare Fisch
  why: Bewegtes Wasser kann ein Bein anstupsen, obwohl nichts es berührt hat.
  steps:
    - Schieb deine flache Hand unter Wasser, ein Stück vom Schienbein deines sitzenden Kindes entfernt.
    - Schlag damit wie mit einer Flosse, sodass eine Strömung vorbeistreicht. „War das ein Fisch?“
    - Lass dir zeigen, wo es ihn gespürt hat.
    - Schick den nächsten zu den Zehen, zum anderen Bein oder um den Rücken herum.
    - Lass deinen Arm im Wasser, damit es dir Fische schicken kann.
  tip: Bleib unter der Oberfläche, ein Platscher verrät den Trick. Machen Fische Angst, nenn es eine Welle.
  easier: Wedle ganz nah, wo es deine Hand sehen kann.
  harder: Schick ihn vom anderen Ende los und wartet, bis er ankommt.
- id: 10425
  source: '11576d0d'
  title: Ebbe in der Wanne
  why: Wenn das Wasser sinkt, spürt dein Kind die Grenze zwischen warm und kühl über seine Haut wandern.
  steps:
    - 'Setz dein Kind am Ende des Bads weg vom Abfluss und bleib daneben. Frag: „Sollen wir Ebbe machen?“'
    - Zieh den Stöpsel. Wartet, bis das erste Stück Bein auftaucht. „Eine Insel!“
    - Puste sanft darauf. Dann fühlt es dort und unter Wasser. „Hier oben kühl. Da unten warm.“
    - Frag immer wieder, was noch im Meer ist, bis nur Fersen und Po übrig sind.
    - Heb dein gestrandetes Kind in ein Handtuch.
  tip: Macht ihm das Gurgeln Angst, steck den Stöpsel wieder ein und lass den Rest ab, wenn es draußen ist.
  easier: Lass den Stöpsel drin und heb und senk ein Knie.
  harder: Es bleibt mit der Fingerspitze am sinkenden Wasserrand.
- id: 10428
  source: '6fc5a9f6'
  title: Der anhängliche Waschlappen
  why: Einmal eingetaucht wird ein leichter, lockerer Lappen schwer, warm und anhänglich.
  steps:
    - Leg deinem sitzenden Kind den trockenen Waschlappen auf den Arm und lass es ihn ins Wasser schütteln.
    - Schaut zu, wie er dunkel wird und sinkt.
    - Heb ihn tropfend heraus und schmieg ihn um denselben Arm. „Jetzt will er kuscheln.“
    - Lass es noch einmal schütteln und zieh ihn dann langsam ab.
    - Frag, welches Knie oder welche Schulter als Nächstes umarmt wird.
  tip: Tauch ihn jedes Mal neu ein, denn ein nasser Lappen wird in Sekunden kalt.
  easier: Breite ihn auf dem Bauch aus und lass ihn liegen.
  harder: Es wringt ihn aus und spürt, wie er leichter wird.
