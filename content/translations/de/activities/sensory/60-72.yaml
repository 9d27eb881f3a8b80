- id: 10801
  source: '6faccde2'
  title: Ein Loch in der Hand
  why: Sieht jedes Auge etwas anderes, setzt dein Kind beides zu etwas Unmöglichem zusammen.
  steps:
    - Roll das Papier zu einer Röhre. Dein sitzendes Kind schaut hindurch auf etwas am anderen Ende des Zimmers.
    - Es hält die freie Hand auf halber Länge seitlich an die Röhre, die Handfläche zu sich.
    - Jetzt öffnet es beide Augen und schaut weiter in die Ferne.
    - Quiekt es, untersuch die Hand auf Schäden.
    - Es schließt abwechselnd ein Auge und findet heraus, welches was sieht.
  tip: Erscheint kein Loch, nehmt die Röhre ans andere Auge.
  easier: Halte du die Röhre und nimm deine eigene Hand.
  harder: Es schiebt das Loch von der Handfläche in einen Finger und fängt dein Gesicht darin ein.
- id: 10802
  source: 'f6f96517'
  title: Das unentschlossene Wasser
  why: Die Haut meldet eher Veränderungen als Temperaturen. Darum können zwei Hände ehrlich uneins sein.
  steps:
    - 'Stell drei Schüsseln aufs Handtuch: außen eine mit kaltem und eine mit lauwarmem Wasser, dazwischen eine Mischung.'
    - Dein Kind badet in jeder äußeren Schüssel eine Hand, während du bis vierzig zählst.
    - Beide Hände springen zusammen in die Mitte.
    - Befrag sie einzeln. „Warm, sagst du? Deine Freundin hier sagt kalt.“
    - Sie bleiben drin, bis sie sich geeinigt haben.
  tip: Lass das kalte Wasser erst etwas laufen. Je größer der Unterschied, desto seltsamer das Gefühl.
  easier: Eine Hand wandert von kalt in die Mitte, dann von warm in die Mitte.
  harder: Bade deine eigenen Hände und lass es vorhersagen, was jede meldet.
- id: 10803
  source: '3084e737'
  title: Endstation Armbeuge
  why: Eine langsame Berührung scheint sich selbst vorauszueilen, und fast alle fallen darauf herein.
  steps:
    - Dein Kind streckt einen nackten Arm aus, die Handfläche nach oben. Zeig ihm die Armbeuge. Das ist der Bahnhof.
    - Es schließt die Augen, und du kriechst mit einer Fingerspitze in winzigem Zickzack vom Handgelenk hinauf.
    - Es sagt „Stopp“, wenn sie genau am Bahnhof ist.
    - Lass den Finger liegen, während es nachschaut, wie weit es noch gewesen wäre.
    - Halte deinen Arm hin und mach es auch nicht besser.
  tip: Nimm dir für die Fahrt volle fünfzehn Sekunden. Je langsamer, desto trügerischer.
  easier: Tipp kurz vor der Abfahrt auf den Bahnhof.
  harder: Komm von der Schulter oder fahr schnell und schaut, was leichter einzuschätzen ist.
- id: 10804
  source: '9ccb9293'
  title: Die Geräuschekarte
  why: Bekommt jedes Geräusch einen Platz auf der Pappe, hört dein Kind auf Richtung und Entfernung.
  steps:
    - Setzt euch draußen hin. Dein Kind malt mitten auf die Pappe einen Punkt. Das ist es selbst.
    - Für jedes Geräusch malt es auf der passenden Seite einen Kringel, der so aussieht, wie es klingt.
    - Nahe Geräusche kommen dicht an den Punkt, ferne an den Rand.
    - Zeig auf eine leere Stelle und lauscht zusammen in diese Richtung.
    - Lass dir die Karte erklären, mit Ton.
  tip: Die Pappe bleibt flach auf seinen Knien. So ist „hinter mir“ immer die Kante am Bauch.
  easier: Es zeigt, und du zeichnest ein.
  harder: Wandernde Geräusche bekommen eine Spur.
- id: 10806
  source: '6e4e6132'
  title: Geisterfarben
  why: Nach langem Starren sieht dein Kind eine Farbe, die niemand gemalt hat.
  steps:
    - Dein Kind malt einen satten roten Fleck, so groß wie seine Handfläche, mit einem schwarzen Punkt in der Mitte.
    - Es starrt auf den Punkt, während du langsam bis zwanzig zählst.
    - Schieb ein leeres Blatt darüber und lass es blinzeln. Was schwebt da, und welche Farbe hat es?
    - Schaut, ob der Geist mit an die Wand kommt.
    - Findet heraus, was für einen Geist Blau oder Grün hat.
  tip: Gutes Tageslicht und ein fester Blick auf den Punkt sind wichtiger als sauberes Ausmalen.
  easier: Nehmt eine schwarze Form. Sie hinterlässt eine leuchtende.
  harder: Überlegt, was man malen muss, damit der Geist ein rotes Herz ist.
- id: 10807
  source: 'd46f300c'
  title: Zwei Nasen
  why: Gekreuzte Finger senden verwirrende Signale, und eins kann sich wie zwei anfühlen.
  steps:
    - Frag dein Kind, wie viele Nasen es hat und ob es in letzter Zeit nachgezählt hat.
    - Hilf ihm, den Mittelfinger über den Zeigefinger zu legen, sodass an den Spitzen eine kleine Kerbe bleibt.
    - Mit geschlossenen Augen reibt es die Kerbe sanft über seine Nasenspitze.
    - Bitte um eine Nachzählung.
    - Versucht, einen Knöchel oder die Spitze deines kleinen Fingers zu verdoppeln.
  tip: Beide Fingerspitzen müssen zugleich aufliegen, und die Ersatznase braucht manchmal zehn Sekunden zum Wachsen.
  easier: Halte ihm die Finger gekreuzt.
  harder: Berühr die gekreuzten Spitzen mit einem oder zwei Fingern und lass es raten.
- id: 10808
  source: '84c1a485'
  title: Der Schrumpfarm
  why: Eine Schulter kann sich unbemerkt verschieben, und dein Kind kommt dieser Bewegung auf die Spur.
  steps:
    - Dein Kind steht vor einer Wand und streckt einen Arm so aus, dass die Fingerspitzen sie gerade streifen.
    - Die Füße bleiben stehen. Es beugt den Arm und reibt den Ellbogen kräftig mit unsichtbarer Schrumpfcreme ein.
    - Jetzt streckt es ihn wieder aus. Meist fehlt ein Stück. „Oje. Wir haben zu viel genommen.“
    - Es schüttelt und streckt den Arm, bis er wieder reicht.
    - Macht es noch einmal langsam. Spürt es, was da heimlich nach hinten wandert?
  tip: Beginnt ganz am Ende seiner Reichweite. Beim Reiben geht die Schulter etwas zurück, das ist der ganze Trick.
  easier: Schrumpf deinen Arm, und es schaut von der Seite zu.
  harder: Es soll so still halten, dass die Creme nicht wirkt.
- id: 10809
  source: 'e5d602f2'
  title: Drei Geräusche auf einmal
  why: Um zu merken, welches Geräusch fehlt, muss dein Kind im Lärm die einzelnen Teile hören.
  steps:
    - 'Werde zu einer Maschine aus drei Teilen: tippender Fuß, reibende Hände, schnalzende Zunge. Führ jedes einzeln vor.'
    - Dein Kind ist der Reparaturdienst und dreht sich um, während alle drei laufen.
    - Lass ein Teil ausfallen und die anderen weiterlaufen.
    - Es nennt den Schaden, kommt her und behebt ihn mit einem Klopfen auf deine Schulter.
    - Lauf wieder an und geh woanders kaputt.
  tip: Die Teile müssen nicht im Takt sein. Eine holprige Maschine ist leichter zu spielen und genauso gut zu hören.
  easier: Lauf mit zwei Teilen.
  harder: Lass ein Teil nur langsamer werden.
- id: 10812
  source: 'ae865381'
  title: Landung mit einem Auge
  why: Ein knapper Fehlversuch zeigt deinem Kind, wozu das zweite Auge da ist.
  steps:
    - Halte eine Fingerspitze als Landeplatz hoch, auf Augenhöhe deines Kindes und knapp eine Armlänge entfernt.
    - Es hält ein Auge zu und senkt einen Fingerhubschrauber gerade von oben darauf.
    - Rück den Landeplatz näher oder weiter weg und gib ihm fünf Versuche.
    - Dann fliegt es fünfmal mit beiden Augen.
    - Frag im Cockpit nach, was anders war.
  tip: Der Hubschrauber muss in einem Zug sinken. Mit Schweben und Nachbessern klappt es immer.
  easier: Biete die Oberseite deiner Faust an.
  harder: Es bleibt bei einem Auge, wiegt aber vorher den Kopf hin und her. Hilft das?
- id: 10813
  source: 'bee9b6ed'
  title: Gieß mir gleich viel ein
  why: Dein Kind spürt ein Gewicht wachsen und erkennt den Moment, in dem es einem anderen gleicht.
  steps:
    - Knie dich an die Wanne. Dein sitzendes Kind hält zwei gleiche Becher übers Wasser und schließt die Augen.
    - Füll einen aus der Kanne teilweise.
    - Lass Wasser in den anderen rinnen, bis es sagt, dass sich beide gleich anfühlen.
    - Stellt die Becher nebeneinander und vergleicht.
    - Kippt sie über euren Händen aus und beginnt mit einer neuen Menge.
  tip: Gieß an der Innenwand entlang, damit kein Geräusch etwas verrät.
  easier: Füll beide verschieden hoch und frag, in welchem mehr ist.
  harder: Nimm den ersten Becher weg, sodass es aus dem Gedächtnis vergleicht.
- id: 10814
  source: 'a69ce181'
  title: Der Schrumpfpunkt im Auge
  why: In jedem Auge gibt es eine schnelle, winzige Bewegung, die nur sieht, wer genau hinschaut.
  steps:
    - Setzt euch ans Fenster, nicht in die pralle Sonne. Dein Kind betrachtet den schwarzen Punkt in deinem Auge.
    - Schließ und bedeck beide Augen, während es bis fünfzehn zählt.
    - Sag, dass es aufpassen soll, und öffne sie. Was hat der Punkt gemacht?
    - Wiederhol es und lass dir die Veränderung mit Daumen und Finger zeigen.
    - Beobachte seine Augen und frag, ob es etwas davon gespürt hat.
  tip: Bei dunkelbraunen Augen sieht man den Pupillenrand mit Licht von der Seite besser.
  easier: Sucht einfach die Farben, die Sprenkel und das winzige gespiegelte Gesicht.
  harder: Bedeck nur ein Auge und lass es das andere beobachten.
- id: 10815
  source: 'c60dd333'
  title: Nachts sind alle Farben grau
  why: Bei sehr wenig Licht sieht dein Kind noch Formen, aber die Farben verschwinden.
  steps:
    - Misch sechs Wachsmalstifte neben dem Papier und verdunkle das Zimmer, bis ihr sie gerade noch seht.
    - Plaudert eine Minute, bis sich die Augen gewöhnt haben.
    - Bestell ein kleines Bild mit grünem Gras, rotem Haus und blauem Himmel. Dein Kind wählt die Stifte, so gut es kann.
    - Frag, wie sicher es ist.
    - Mach das Licht an und bewundere den lila Rasen.
  tip: Stimmt alles, ist es nicht dunkel genug. Schließ die Tür etwas weiter.
  easier: Es versucht nur, den roten zu finden.
  harder: Lasst nach und nach Licht herein und schaut, welche Farbe zuerst zurückkommt.
- id: 10816
  source: '3c5ff4e1'
  title: Finger findet Finger
  why: Dein Kind steuert nach dem inneren Gefühl dafür, wo seine Hände sind.
  steps:
    - Dein sitzendes Kind breitet die Arme aus. Jeder Zeigefinger ist ein Raumschiff.
    - Mit geschlossenen Augen führt es die Schiffe vor dem Bauch langsam zusammen, Spitze an Spitze.
    - Zisch beim Andocken wie eine Luftschleuse. Geht es daneben, hält es still und schaut nach.
    - Probiert es hoch über dem Kopf, dann hinter dem Rücken.
    - Schaut, ob der wartende Finger leichter zu finden ist, wenn er wackelt.
  tip: Angedockt wird immer weit weg vom Gesicht.
  easier: Ein Finger dockt an der anderen Handfläche an.
  harder: Du parkst ein Schiff an einer seltsamen Stelle und sagst, an welchem Finger angedockt wird.
- id: 10821
  source: 'd7a77d25'
  title: Der verschwundene Duft
  why: Einen Geruch, der bleibt, meldet die Nase irgendwann nicht mehr. Dein Kind kann merken, wie er verblasst.
  steps:
    - Dein Kind riecht an der Seife und zeigt mit den Fingern die Stärke, von null bis fünf.
    - Es hält sie nah an die Nase und atmet normal, während ihr ein, zwei Minuten plaudert.
    - Frag nach einer neuen Wertung. Hat es den Duft aufgebraucht?
    - Riech selbst daran und melde volle fünf Punkte.
    - Geht zusammen ans andere Ende der Wohnung und wieder zurück. Lass es noch einmal riechen.
  tip: Nimm eine milde Seife. Prüft nach dem nächsten Ausflug, ob euer Zuhause einen Geruch hat.
  easier: 'Frag nur: „Stärker oder schwächer als vorher?“'
  harder: Findet die kürzeste Pause, nach der der ganze Duft wieder da ist.
- id: 10822
  source: '8d1ed397'
  title: Die Tiefseesonde
  why: Mit etwas Übung scheint das Gefühl aus der Hand in die Spitze des Werkzeugs zu wandern.
  steps:
    - Dein Kind sitzt mit geschlossenen Augen am Boden und hält den Kochlöffel am breiten Ende. Er ist eine Sonde am dunklen Meeresgrund.
    - Leg Schwamm, Kamm oder Becher hin, halte das Ding fest und führ den Stiel heran.
    - Es stupst, schabt, fährt darum herum und funkt, was es findet. „Es hat eine Kante. Da ist ein Loch!“
    - Lass es raten und dann nachschauen.
    - Leg das nächste Rätselding hin.
  tip: Klopft es nur, schlag vor, die Spitze darüberzuziehen. Das verrät viel mehr.
  easier: Zeig die drei Dinge vorher.
  harder: Frag, wie herum der Becher steht oder wohin die Zinken zeigen.
- id: 10823
  source: '2ea61e96'
  title: Ein Geräusch am Zipfel packen
  why: Dein Kind bleibt bei einem verklingenden Geräusch, während lautere um seine Aufmerksamkeit wetteifern.
  steps:
    - Setzt euch an einen belebten Ort und wartet auf ein wanderndes Geräusch, etwa einen Rollkoffer, ein Flugzeug oder klackernde Absätze.
    - Packt es beide mit zwei Fingern in der Luft am Zipfel.
    - Schaut auf eure Knie und haltet fest, solange ihr es noch hört.
    - Öffnet die Finger, wenn es entwischt. Wer hat länger festgehalten?
    - Das nächste sucht dein Kind aus.
  tip: Vielleicht hält es wirklich länger durch, denn junge Ohren sind oft feiner.
  easier: Schaut dem Ding dabei nach.
  harder: Haltet in jeder Hand ein anderes Geräusch.
- id: 10825
  source: '807bfed7'
  title: Der Holzfinger
  why: Streicht dein Kind über deinen und seinen Finger zugleich, fühlt sich seiner seltsam hölzern an.
  steps:
    - Dein Kind hebt einen Zeigefinger und streicht mit Daumen und Finger der anderen Hand vorn und hinten darüber.
    - Leg nun deinen Zeigefinger flach an seinen, Kuppe an Kuppe, sodass ein dicker Finger entsteht.
    - Es streicht genauso an beiden auf und ab. Welche Seite ist eingeschlafen?
    - Lass es rundherum die genaue Grenze ertasten, wo es aufhört und du anfängst.
    - Zieh deinen Finger weg, um den Zauber zu lösen. Dann streichst du.
  tip: Mit Blick zur Decke wirkt es viel stärker. Wärm vorher deine Hand, damit sie als seine durchgeht.
  easier: Es streicht erst über seinen Finger, dann über deinen, und vergleicht.
  harder: Verschränkt alle Finger. Ohne hinzusehen, berührt es jeden Knöchel und sagt, wem er gehört.
- id: 10826
  source: '2f256c87'
  title: Der Hügel fährt mit
  why: Beim Fahren scheint Nahes nach hinten zu sausen, während Fernes euch begleitet.
  steps:
    - Ihr sitzt in Bus oder Bahn am Fenster. Dein Kind wählt etwas Nahes, etwas Ferneres und etwas am Horizont.
    - 'Ruf einen Wettbewerb aus: Wer bleibt am längsten bei euch?'
    - Winkt jedem nach, der ausscheidet.
    - Es soll einen Baum in mittlerer Entfernung anstarren. Wohin scheint alles dahinter zu gleiten?
    - Für die nächste Runde wählt es einen sicheren Sieger.
  tip: Das geht auch zu Fuß, mit Blick seitlich durch einen Zaun. Der Mond am Taghimmel ist unschlagbar.
  easier: Vergleicht eine Laterne mit einer Wolke.
  harder: Entscheidet am Gleiten, welches von zwei fernen Häusern näher ist.
- id: 10827
  source: '62ea0ae5'
  title: Ruhige Augen, wacklige Welt
  why: Die Augen bleiben am Ziel, wenn sich der Kopf dreht, denn der Körper spürt die Drehung und gleicht sie aus.
  steps:
    - Setzt euch. Dein Kind betrachtet die Linien in seiner Hand.
    - Es wedelt mit der Hand schnell hin und her. Wo sind die Linien hin?
    - Jetzt bleibt die Hand still, und der Kopf macht ein kleines, flinkes Nein. Die Linien bleiben scharf!
    - Mach es selbst und schau dabei auf seine Nase, damit es sieht, was deine Augen treiben.
  tip: Drei, vier kleine Drehungen genügen.
  easier: Schaut euch nur bei einem langsamen Nein in die Augen.
  harder: Ratet, ob es mit Nicken auch klappt, und probiert es.
- id: 10828
  source: '0be6afe8'
  title: Die Restaurantkritik
  why: Ein Bissen hat Anfang, Mitte und Nachgeschmack, wenn sich dein Kind genug Zeit dafür nimmt.
  steps:
    - Komm nervös aus der Küche und serviere deinem sitzenden Testgast einen Streifen Toast mit zerdrücktem Obst.
    - Erklär, dass „lecker“ und „bäh“ in dieser Zeitung nicht erlaubt sind.
    - Ist ein langsamer Bissen geschluckt, frag, was zuerst kam und was danach.
    - Wartet einen Moment. Schmeckt noch etwas nach?
    - Serviere den nächsten Bissen mit dem Obst nach unten und frag, ob sich etwas ändert.
  tip: 'Vergleiche fallen leichter als Eigenschaftswörter. Frag also: „Woran hat es dich erinnert?“'
  easier: Biete Paare zur Wahl an, etwa sauer oder süß.
  harder: Es schlägt eine Änderung am Rezept vor und bewertet dann auch die.
- id: 10829
  source: '108f0f7c'
  title: Im Boden versinken
  why: Sinken die Beine langsam genug, scheint der Boden nicht mehr da zu sein, wo dein Kind ihn verlassen hat.
  steps:
    - Dein Kind liegt mit geschlossenen Augen auf dem Rücken am Boden.
    - Knie dich hin und nimm seine Fersen in die offenen Hände. Heb sie etwa zwei Handlängen an, sein Rücken bleibt flach am Boden, und warte vierzig Sekunden.
    - Senk sie so langsam, wie du es aushältst.
    - Es sagt „Boden“, wenn es mit dem Aufsetzen rechnet. Senk weiter und weiter.
    - Frag nach der Landung, wo seine Beine dem Gefühl nach waren.
  tip: Die Beine müssen ganz schlaff sein. Schüttle sie leicht, bis du ihr ganzes Gewicht hast.
  easier: Probiert es mit einem Unterarm, der Ellbogen liegt am Boden.
  harder: Halte unterwegs an und lass es mit den Händen zeigen, wie viel noch fehlt.
- id: 10831
  source: '61353bfa'
  title: Nichts ist einfach weiß
  why: Durch ein kleines Fenster betrachtet ist Weißes oft cremefarben, grau oder blau.
  steps:
    - Reiß ein fingerkuppengroßes Loch in ein weißes Blatt.
    - Dein Kind zeigt dir fünf weiße Dinge im Zimmer.
    - Es hält das Blatt mit gestrecktem Arm, betrachtet jedes durchs Loch und vergleicht es mit dem Papier.
    - Entlarvt die Schwindler. „Aha, Tür, du warst die ganze Zeit gelblich!“
    - Prüft eine Wand am Fenster und noch einmal in der Ecke.
  tip: Stellt euch so, dass Tageslicht aufs Papier fällt.
  easier: 'Legt das Blatt direkt an jedes Ding. Frag: „Gleich oder anders?“'
  harder: Untersucht Dinge, die behaupten, schwarz zu sein.
- id: 10833
  source: 'b3fdb85a'
  title: Wo hören deine Socken auf?
  why: Den Körper berührt ständig etwas, das er nicht mehr meldet, und dein Kind kann wieder hinspüren.
  steps:
    - Wenn ihr irgendwo sitzt und wartet, haltet beide ganz still und schaut geradeaus.
    - 'Frag: „Spürst du, ohne dich zu bewegen, wo deine Socken aufhören?“'
    - Spürt noch anderen Dingen nach, etwa einem Bündchen, dem Kragen oder den Haaren auf der Stirn.
    - Versucht es mit dem mittleren Zeh. Ist er überhaupt da?
    - Erlaubt euch ein winziges Wackeln und merkt, wie auf einmal alles wieder zu spüren ist.
  tip: Lass nach jeder Frage gut zehn Sekunden Stille.
  easier: Beginnt mit dem Sitz unter dem Po.
  harder: Findet heraus, welches Nasenloch mehr Luft hereinlässt.
- id: 10834
  source: 'f0bf3c01'
  title: Die Zitrone, die es nicht gibt
  why: Schon ein erinnerter Geschmack kann das Wasser im Mund zusammenlaufen lassen.
  steps:
    - Dein Kind prüft, wie nass es unter seiner Zunge ist.
    - 'Reich ihm einen unsichtbaren Zitronenschnitz und beschreib ihn langsam: kalt, glänzend, der Saft läuft über den Daumen.'
    - Riecht daran, zählt bis drei und beißt beide hinein.
    - Es prüft noch einmal unter der Zunge. Was haben die Wangen gemacht?
    - Jetzt serviert es dir etwas Unsichtbares und beschreibt es, bis du es fast schmeckst.
  tip: Hat es noch nie Zitrone probiert, nimm das Sauerste, was es kennt.
  easier: Stellt euch vor, sein Lieblingsessen kommt auf den Tisch.
  harder: Findet ein Fantasieessen, von dem der Mund trocken oder kalt wird.
- id: 10836
  source: 'abf8b56a'
  title: Wenn Streifen schmelzen
  why: Dein Kind findet genau den Abstand, bei dem seine Augen die Einzelheiten aufgeben und zu mischen beginnen.
  steps:
    - Füllt zusammen ein kleines Quadrat mit dünnen roten und gelben Streifen, dicht an dicht.
    - Halte es an einem Ende eures längsten Zimmers hoch.
    - 'Dein Kind geht ein paar Schritte, dreht sich um und meldet: „Noch gestreift.“'
    - Es geht weiter, bis die Streifen schmelzen. Welche Farbe hat das Quadrat jetzt?
    - Es schleicht genau bis zu dem Schritt zurück, an dem die Streifen wiederkommen. Dann suchst du deinen.
  tip: Reicht der Platz nicht, malt winzige Punkte. Die schmelzen viel früher.
  easier: Mal du die Streifen und geh auch selbst.
  harder: Malt ein orangefarbenes Quadrat dazu und schaut, aus welcher Entfernung es beide unterscheiden kann.
- id: 10837
  source: 'e65ab3be'
  title: Der blinde Fleck
  why: Jedes Auge hat eine kleine Stelle, an der es nichts sieht. Darin kann dein Kind eine Fliege verstecken.
  steps:
    - Mal links aufs Papier einen kleinen Frosch und eine Handbreit rechts davon eine erbsengroße Fliege.
    - Dein Kind hält das linke Auge zu und starrt nur auf den Frosch.
    - Halte das Blatt eine Armlänge entfernt und führ es langsam näher.
    - Es sagt „Schluck!“, wenn die Fliege verschwindet.
    - Komm noch näher, und sie entwischt wieder.
  tip: Ein Blick zur Fliege holt sie zurück. Frag immer wieder nach dem Frosch, damit der Blick dort bleibt.
  easier: Mal die Fliege kleiner und mach langsamer.
  harder: Dreht das Blatt auf den Kopf und probiert das andere Auge.
- id: 10838
  source: '32230824'
  title: Duftpostkarten
  why: Selbst schwache Alltagsgerüche können einen bestimmten Ort zurückholen.
  steps:
    - Sag deinem Kind, dass es den Geruch nicht erraten soll. Es soll sagen, an welchen Ort es dabei denkt.
    - Es schließt die Augen, und du hältst ihm das offene Buch unter die Nase.
    - 'Frag: „Wo bist du? Wer ist noch da?“'
    - Reist mit dem Wachsmalstift weiter, dann mit deinem Jackenkragen.
    - Es sucht dir etwas zum Riechen aus, und du erzählst ehrlich, wo du landest.
  tip: Fang selbst an, wenn ihm nichts einfällt. Bei einer Erinnerung aus der Zeit, als du fünf warst, ist es ganz Ohr.
  easier: Frag, ob es nach drinnen oder nach draußen riecht.
  harder: Nenn einen Ort und lass es einen Geruch suchen, der dorthin führt.
- id: 10839
  source: '65ded17e'
  title: Die Finger wechseln sich ab
  why: Dein Kind spürt, wie das Gewicht von Finger zu Finger wandert, bis beide am Schwerpunkt ankommen.
  steps:
    - Dein Kind sitzt am Boden und streckt beide Zeigefinger aus. Leg den Kochlöffel quer darüber.
    - Frag, welcher Finger mehr trägt.
    - Es schiebt die Finger ganz langsam zusammen und merkt, wie einer haftet, während der andere gleitet.
    - Schaut, wo sie sich treffen. Nicht in der Mitte, und trotzdem ist der Löffel nicht gefallen.
    - Wette, dass es die Finger an keiner anderen Stelle zusammenbekommt.
  tip: Mit trockenen Händen und eurem längsten Löffel spürt man den Wechsel am besten.
  easier: Leg deine Hände unter seine, damit sie auf gleicher Höhe bleiben.
  harder: Es macht die Augen zu und sagt, welcher Finger sich gerade bewegt.
- id: 10840
  source: '17e18031'
  title: Hören wie eine Fledermaus
  why: Ein Buch ist stumm, und doch kann dein Kind es daran hören, wie seine Stimme zurückkommt.
  steps:
    - Erklär, dass Fledermäuse Dinge finden, indem sie rufen und lauschen. Setz deine Fledermaus in ein ruhiges Zimmer.
    - Sie macht leise „Schhh“, während du ein großes Buch wie eine Wand langsam auf ihr Gesicht zuführst. Halte eine Handbreit davor an. Klingt es anders?
    - Jetzt schließt sie die Augen. Halte das Buch vor sie oder lass es auf deinem Schoß.
    - Sie macht „Schhh“, entscheidet „Wand!“ oder „Freier Himmel!“ und schaut nach.
    - Nach fünf Runden bist du die Fledermaus.
  tip: Nimm einen festen Einband. Beweg vor jeder Runde die Arme, damit raschelnde Ärmel nichts verraten.
  easier: Dein Kind hält das Buch selbst und führt es vor und zurück, sodass der Klang auf- und abschwingt.
  harder: Führ die Wand während eines „Schhh“ näher. Es hebt die Hand, sobald es sie hört.
