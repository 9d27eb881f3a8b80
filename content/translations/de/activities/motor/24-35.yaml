- id: 20501
  source: '43cf05bc'
  title: Das traurige Tor
  why: Ein Tor, das sprechen kann, gibt dem Schießen eine Richtung.
  steps:
    - Leg deinem Kind den Ball vor die Füße und stell dich zwei Schritte entfernt breitbeinig hin.
    - 'Sag betrübt: „Ich bin ein Tor, und den ganzen Tag hat noch niemand bei mir reingeschossen.“'
    - Lass es so oft schießen, wie es braucht.
    - Geht der Ball durch, führ einen steifbeinigen Freudentanz auf.
    - Dreh dich dorthin, wo der Ball liegt, und werde wieder betrübt.
  tip: Stopp den Ball vor jedem Schuss ganz. Auf einen rollenden tritt man leicht.
  easier: Watschle in die Schussbahn.
  harder: Stell dich weiter weg und wünsch dir einen Schuss mit dem anderen Fuß.
- id: 20502
  source: '3f1c5719'
  title: Flaschenkegeln
  why: Kegeln braucht viel Schwung, das Aufstellen danach viel Fingerspitzengefühl.
  steps:
    - Stell drei leere Flaschen dicht zusammen und lass sie drauflosplappern. „Bla, bla, bla.“
    - Setz dein Kind drei Schritte entfernt hin, den Ball vor sich am Boden.
    - Lass es ihn mit beiden Händen anschubsen.
    - Jede umgefallene Flasche macht „Uff“, die übrigen reden weiter.
    - Genießt die Stille, wenn alle liegen. Dann stellt dein Kind sie wieder auf.
  tip: Der Flur ist die beste Kegelbahn, denn die Wände lenken verirrte Bälle zurück.
  easier: Nehmt euren größten Ball, mit einem Schritt Abstand.
  harder: Stell die Flaschen weiter auseinander und frag, welche es treffen will.
- id: 20503
  source: '48cd179a'
  title: Fütterung im Zoo
  why: Jedes Tier trägt sein Gewicht anders, und dein Kind probiert alle aus.
  steps:
    - 'Du bringst das Futter. Ruf von der anderen Seite des Zimmers: „Essenszeit für die Bären!“'
    - Zeig ein paar Schritte auf Händen und Füßen. Dann tappt dein Bärenkind herüber und bekommt einen Fantasiefisch.
    - Geh auf die andere Seite und ruf die Pinguine, die mit steifen Beinen watscheln.
    - Dann kommen die Frösche, die sich ducken und springen.
    - Frag, wer noch kein Futter hatte und wie dieses Tier läuft.
  tip: Etwa fünf Schritte pro Weg genügen. Der Bärengang ist erstaunlich anstrengend.
  easier: Bleibt bei einem Tier und geht zusammen.
  harder: Wechselt auf halbem Weg das Tier.
- id: 20504
  source: '85efb6da'
  title: Seiltanz auf Kreppband
  why: Auf einer Linie werden breite Kleinkindschritte zu einer schmaleren Spur.
  steps:
    - Kleb kurze Streifen Kreppband am Boden aneinander, zu einer etwa sechs Schritte langen Linie mit einem Knick.
    - Kündige einem unsichtbaren Publikum den großen Star auf dem Hochseil an.
    - Lass dein Kind mit ausgebreiteten Armen losgehen.
    - Raune bei jedem Wackler „Ooooh“ und klatsch am Ziel Beifall.
    - Frag, wohin das Seil weitergehen soll, und kleb ein Stück an. Zieh nach der Vorstellung alles wieder ab.
  tip: 'Ein Fuß drauf, einer daneben: So machen es die meisten Zweijährigen. Auch das liebt das Publikum.'
  easier: Kleb zwei Linien, und es geht dazwischen.
  harder: In der Mitte anhalten, den Boden berühren und weitergehen.
- id: 20505
  source: '4420c591'
  title: Drüber, drunter, rum und heim
  why: Du bist der ganze Hindernislauf, und dein Kind wechselt zwischen Steigen, Krabbeln und Rennen.
  steps:
    - Bestimmt eine Wand als Zuhause. Setz dich ein paar Schritte davor mit ausgestreckten Beinen auf den Boden.
    - Ruf „Drüber!“, wenn dein Kind über deine Schienbeine steigt.
    - 'Geh auf alle viere und ruf: „Drunter!“'
    - 'Roll dich zu einem Felsen zusammen und ruf: „Rundherum!“'
    - Ruf „Heim!“ und lass es losflitzen und die Wand abklatschen.
  tip: Bleib mehrere Runden bei derselben Reihenfolge. Der Spaß ist, schneller zu werden, als du dich verwandeln kannst.
  easier: Nehmt pro Runde nur ein Hindernis.
  harder: Bau wortlos ein Hindernis und lass es entscheiden, wie es vorbeikommt.
- id: 20506
  source: 'a2d91238'
  title: Der Toast ist fertig
  why: Mit beiden Füßen zugleich abzuspringen geht leichter, wenn man sich festhalten kann.
  steps:
    - Knie dich hin und streck die Arme links und rechts von deinem Kind aus wie den Schlitz eines Toasters.
    - Es legt die Hände auf deine Unterarme und geht in die Knie.
    - 'Tick leise, schnuppere und ruf: „Plopp!“'
    - Halte beim Sprung die Arme still und nimm das Kinn zurück.
    - Streich mit der flachen Hand Butter auf den Toast oder beschließ, dass er noch mal reinmuss.
  tip: Heben die Füße nacheinander ab, ist das ein Schritt auf dem Weg. Hör hin, wann aus zwei Plumpsern einer wird.
  easier: Halte es um den Brustkorb und heb ein klein wenig mit.
  harder: Es springt, ohne den Toaster anzufassen.
- id: 20507
  source: 'a34f8779'
  title: Mäuse unter den Fersen
  why: Auf den Zehenspitzen zu bleiben ist schwerer, als hinaufzukommen. Die Mäuse liefern den Grund dafür.
  steps:
    - Dein Kind steht barfuß mit den Händen an einer Wand. Hock dich dahinter.
    - Husch mit den Fingern zu seinen Fersen. „Piep! Dürfen wir mal durch?“
    - Heben sich die Fersen, flitzen deine Finger durch die Lücke.
    - Ruf „Alle durch“, damit es wieder herunterkann.
    - Bring beim nächsten Mal eine sehr alte, sehr langsame Maus mit.
  tip: Hebt es stattdessen den ganzen Fuß, tipp oben an die Wand und lass es nach der Stelle greifen.
  easier: Schick nur flinke Mäuse.
  harder: Es löst sich von der Wand und schleicht auf Zehenspitzen davon, die Mäuse hinterher.
- id: 20508
  source: '7b840741'
  title: Knack den Tresor
  why: 'Greifen, drehen, loslassen, wieder greifen: Genau so öffnet man auch einen Deckel.'
  steps:
    - Halte eine fest geschlossene Faust als Tresor voller Schätze hin. Der Daumen der anderen Hand ist der Drehknopf.
    - Lass dein Kind merken, dass sich der Tresor nicht aufbiegen lässt.
    - Zeig, wie es die Finger locker um den Knopf dreht, und schnalz bei jeder Drehung mit der Zunge.
    - Nach dreimal Klicken geht der Tresor knarrend auf.
    - Überreich, was darin war, etwa einen Kuss oder ein unsichtbares Kätzchen.
  tip: Bleib beim Ziehen und Rütteln stumm. So findet es bald heraus, welche Bewegung klickt.
  easier: Öffne schon nach einer Drehung.
  harder: Es braucht zwei Drehungen hin und zwei zurück.
- id: 20509
  source: 'ef24a82d'
  title: Wring die Regenwolke aus
  why: Beim Wringen kommt Wasser heraus, das beim Drücken noch drinbleibt.
  steps:
    - Setz dich an die Wanne und gib deinem Kind einen aufgerollten, triefnassen Waschlappen.
    - Halte einen Becher darunter, während es herausdrückt, so viel es kann.
    - Horch an der Wolke. „Da versteckt sich noch mehr Regen.“
    - Halte ein Ende fest und lass es das andere drehen, immer rundherum.
    - Zählt zusammen die letzten Tropfen und gießt den Becher wieder über die Wolke.
  tip: Euer dünnster, ältester Lappen passt am besten in kleine Hände.
  easier: Mach die ersten Drehungen selbst.
  harder: Es hält beide Enden und dreht sie gegeneinander.
- id: 20510
  source: '3c4da929'
  title: Wer schläft im Buch?
  why: Wer viele Seiten auf einmal umblättert, verpasst vielleicht jemanden. So wird jede Seite wichtig.
  steps:
    - Reiß drei handtellergroße Stücke Papier ab und steck sie zwischen verschiedene Seiten eines Buchs.
    - Flüstere, dass dort drei kleine Schlafmützen ins Bett gegangen sind.
    - Lass dein Kind eine Ecke anheben und Seite für Seite umblättern.
    - Schnarch leise, wenn es sich einer Schlafmütze nähert.
    - Sagt jeder Schlafmütze Gute Nacht. Dein Kind deckt sie mit der Seite zu.
  tip: Schieb einen Finger unter die obere Ecke und heb die nächste Seite einen Spalt an.
  easier: Nehmt ein Pappbilderbuch.
  harder: Nimm ein Buch mit dünnen Seiten, das es selbst auf den Knien hält.
- id: 20511
  source: '46c2f30e'
  title: Eine Seite, eine Bewegung
  why: Dein Kind wechselt zwischen großen Bewegungen und vorsichtigen Fingern hin und her.
  steps:
    - Leg ein Buch voller Menschen oder Tiere am Rand des Zimmers auf den Boden.
    - Bitte dein Kind, genau eine Seite umzublättern.
    - Such im Bild etwas, das sich bewegt. „Die hüpft ja! Können wir das auch?“
    - Macht es nach, bis zur anderen Wand und zurück.
    - Kniet euch hin, pustet zur Beruhigung auf die Finger, und dein Kind blättert weiter.
  tip: Auch ein Bild, auf dem nichts passiert, ist nützlich. Seid der Baum und verschnauft.
  easier: Bewegt euch auf der Stelle, und du hebst jede Seite schon etwas an.
  harder: Dein Kind sucht die Figur aus und überlegt, wie sie sich bewegt.
- id: 20512
  source: '75244f85'
  title: Zwei Stufen größer
  why: Bei jeder Stufe hebt ein Bein das ganze Gewicht, und zur Belohnung ist dein Kind größer als du.
  steps:
    - Leg auf Teppichboden ein dünnes, festes Kissen und ein dickes wie zwei Stufen nebeneinander an eine freie Wand.
    - 'Setz dich kerzengerade direkt daneben und dröhne: „Hallo, da unten!“'
    - Lass dein Kind erst auf das dünne, dann auf das dicke steigen. Deine Hände warten an seiner Taille.
    - Sack bei jeder Stufe mehr zusammen, bis du „Hallo, da oben!“ piepst und es dir den Kopf tätscheln kann.
    - Wachs wieder, wenn es sich umdreht und hinuntersteigt.
  tip: Tipp das Bein an, das nie anfängt, und frag, ob es auch mal möchte.
  easier: Biete deinen Unterarm als Geländer an.
  harder: Es steigt hinauf, ohne die Wand oder dich zu berühren.
- id: 20514
  source: '9d2edbf4'
  title: Durch den Vorhang
  why: Wenn es etwas zu durchbrechen gibt, rennt dein Kind bis zum Schluss mit voller Kraft.
  steps:
    - Halte auf freier Wiese ein kleines Handtuch zur Seite, die Oberkante auf Brusthöhe deines Kindes.
    - Es startet zehn Schritte entfernt und scharrt mit den Hufen.
    - Mach mit der Zunge einen Trommelwirbel, wenn es losstürmt.
    - Halte das Tuch fest und schwing es bei der Berührung weg. Dreh dich dabei, als hätte dich der Fahrtwind erfasst.
    - Halte es für den Rückweg wieder hin.
  tip: Lass hinter dem Handtuch so viel freien Platz wie davor. Kinder können früher rennen als bremsen.
  easier: Lass es erst hindurchgehen, damit es spürt, wie das Tuch nachgibt.
  harder: Geh nach dem Start ein paar Schritte zur Seite.
- id: 20515
  source: '751212d8'
  title: Eierklau
  why: In jeder Tour stecken ein Lauf, eine Hocke und eine schnelle Wende.
  steps:
    - Setz dich als schläfriges Huhn auf den Boden, um dich herum sechs Sockenknäuel als Eier.
    - Zeig deinem Kind gegenüber eine Ecke für sein eigenes Nest.
    - Nick ein, während es herläuft, ein Ei nimmt und heimrennt.
    - Wach auf, zähl deine Eier, gackere verwirrt und nick wieder ein.
    - Ist das letzte weg, watschle hinüber und frag, ob du mit ins Nest darfst.
  tip: Nimmt es einen ganzen Arm voll, erwähne, dass jedes Ei zwei Hände braucht.
  easier: Die Nester liegen vier Schritte auseinander.
  harder: Hol dir ab und zu heimlich eins zurück, sodass es schneller werden muss.
- id: 20516
  source: '4de779c4'
  title: Ein Körbchen aus Armen
  why: Das erste Fangen ist eigentlich eine Umarmung im richtigen Moment.
  steps:
    - Knie dich dicht vor dein Kind und hilf ihm, beide Arme vorzustrecken, Ellbogen am Körper, Handflächen nach oben.
    - Stell ein molliges Kuscheltier zitternd auf deine Hand. „Fängst du mich?“
    - Zähl bis drei und lass es von knapp darüber in die Arme fallen.
    - 'Sag bei der Landung: „Drücken!“'
    - Das Tier bettelt, noch mal springen zu dürfen, von ein klein wenig weiter weg.
  tip: Fällt das Tier daneben, kichert es und sagt, dass es auf dem Boden auch lustig war.
  easier: Spielt im Sitzen, dann fängt der Schoß, was den Armen entgeht.
  harder: Wirf es aus einem großen Schritt Abstand in flachem Bogen.
- id: 20518
  source: '105a49ee'
  title: Brutzeln und wenden
  why: Beim Rollen mit lang gestrecktem Körper bewegen sich Schultern und Hüfte gemeinsam.
  steps:
    - Räum ein Stück Teppich frei. Dein Kind legt sich mit den Armen über dem Kopf darauf wie ein Maiskolben auf den Grill.
    - Mach „Brutzel, brutzel“, während es zappelt.
    - Ruf „Wenden!“ und lass es sich umdrehen.
    - Piks sanft, erklär die Seite für gar und lass es bis zum Teppichende weiterrollen.
    - Puste auf dein Essen und frag, ob man es schon anknabbern darf.
  tip: Alle rollen schief. Knie dich auf die Seite, zu der es abdriftet.
  easier: Hilf der Hüfte mit der Hand hinüber.
  harder: Es soll auf der Seite liegen bleiben, damit auch der Rand gar wird.
- id: 20519
  source: 'fad71c51'
  title: Schneebälle über die Mauer
  why: Ein Ziel, das auf- und abtaucht, verlockt zu schnellen Würfen von oben.
  steps:
    - Knüllt zusammen sechs ganze Blatt Schmierpapier zu großen Schneebällen.
    - Knie dich drei Schritte entfernt hin und halte ein Kissen als Mauer hoch.
    - Guck oben oder seitlich hervor. „Du triffst mich nicht!“
    - Wirst du getroffen, bibbere von Kopf bis Fuß.
    - Gehen ihm die Schneebälle aus, wirf sie ihm locker vor die Füße zurück.
  tip: „Fang am Ohr an“ bringt bessere Würfe als jedes Vormachen.
  easier: Bleib oben und komm näher.
  harder: Zähl langsam bis drei und duck dich dann.
- id: 20522
  source: '28d06994'
  title: Tritt auf meinen Schatten
  why: Wer eine Form am Boden jagt, mischt Rennen mit plötzlichen Sprüngen.
  steps:
    - Such an einem sonnigen Morgen oder späten Nachmittag deinen Schatten auf einer sicheren, freien Fläche.
    - Lass ihn deinem Kind zuwinken. „Bitte tritt mir nicht auf den Kopf.“
    - Weich aus, wenn es kommt, aber so langsam, dass es dich erwischt.
    - Landet es darauf, quietsch und reib dir die echte Stelle.
    - Biete als Nächstes eine Schattenhand oder einen Schattenfuß an.
  tip: Habt beide die Sonne im Rücken, damit niemand blinzeln muss.
  easier: Steh still und lass es überall auf deinem Schatten herumhüpfen.
  harder: Geh im letzten Moment in die Hocke, sodass der Schatten wegschrumpft.
- id: 20523
  source: '5f64cf20'
  title: Ein Sprung, und die Erde bebt
  needs: Fängt an zu springen
  why: Dein Kind probiert kleine und große Sprünge und schaut, was sie mit dir machen.
  steps:
    - Stell dich auf trockenem, ebenem Boden abseits vom Verkehr zwei Schritte vor dein Kind und wünsch dir einen Sprung.
    - Sobald es landet, wackle von den Knien bis zu den Wangen. „Hui! Du hast die Erde beben lassen!“
    - Wünsch dir einen ganz winzigen Sprung und lass nur einen Finger zittern.
    - 'Streich dir die Haare glatt und sag: „Hoffentlich kommt jetzt kein großer.“'
    - Kommt er doch, heb selbst ab und lande mit dem Rücken zu deinem Kind.
  tip: Steh zwischen den Sprüngen ganz still, damit klar ist, wer das alles auslöst.
  easier: Ein Stampfen oder Kniewippen schüttelt dich genauso.
  harder: Die Erde bebt nur, wenn beide Füße gleichzeitig landen.
- id: 20525
  source: '9bad2eac'
  title: Das Flugzeug muss tanken
  why: Dein Kind legt sich in die Kurven und übt, vor dem Ankommen zu bremsen.
  steps:
    - Knie dich als Flughafen auf eine freie Wiese.
    - Halte deinem Kind einen Finger an die Schulter und tank gluckernd auf.
    - Schick es mit ausgebreiteten Flügeln in eine große Runde um dich herum.
    - Ruf „Der Tank ist fast leer! Langsamer, langsamer“ und wink es ein.
    - Zum Landen hält es vor dir an und geht in die Hocke. Prüf die Flügel und tank nach.
  tip: Kracht es bei jeder Landung in dich hinein, ruf viel früher zum Bremsen.
  easier: Es fliegt geradeaus, hin und zurück.
  harder: In den Kurven soll ein Flügel tief nach unten gehen.
- id: 20527
  source: '783b536a'
  title: Brücke hoch, ein Schiff!
  why: Die Hüfte zu heben und oben zu halten ist gleichmäßige Arbeit für Beine und Rücken.
  steps:
    - Dein Kind liegt auf dem Boden, die Knie gebeugt, die Füße aufgestellt.
    - Tuckere mit der Hand an seine Seite. „Tut, tut! Brücke hoch, bitte.“
    - Hebt sich der Po, fahr darunter durch und drüben wieder hinaus.
    - Ruf „Brücke runter“ und wende das Schiff.
    - Landet die Brücke auf dem Schiff, geh gluckernd unter.
  tip: Bald geht es nur noch darum, dich zu versenken. Bitte vorher um zwei sichere Durchfahrten.
  easier: Halte mit der anderen Hand seine Füße fest.
  harder: Schick ein langes, langsames Schiff durch, bis zu deinem Ellbogen.
- id: 20528
  source: '983ca13a'
  title: Fußspinnen an der Wand
  why: Im Liegen kann dein Kind zusehen, wie seine Füße kleine, genaue Schritte machen.
  steps:
    - Legt euch nebeneinander auf den Boden, die nackten Sohlen an einer Wand.
    - Krabbelt mit den Füßen in winzigen Schritten nach oben. Rücken und Po bleiben unten.
    - Oben winken sich die Spinnen mit den Zehen zu.
    - Eine spaziert seitwärts zu Besuch hinüber.
    - Gähnt und lasst alle langsam hinunter ins Bett rutschen.
  tip: Schieb dein Kind viel näher an die Wand als dich, damit seine Knie anfangs gebeugt sind.
  easier: Seine Füße wandern deine Handflächen hinauf.
  harder: Die Schritte sollen so leise sein, dass du sie nicht hörst.
- id: 20532
  source: 'ede47474'
  title: Regen für die Blumen
  why: Dein Kind zieht eine Linie, die an einer Stelle beginnt und an einer anderen aufhört.
  steps:
    - Mal oben aufs Blatt eine breite Wolke und unten fünf kahle Stängel.
    - Leg die freie Hand deines Kindes aufs Papier, damit es nicht verrutscht.
    - 'Lass einen Stängel keuchen: „Wasser, bitte!“'
    - Dein Kind zieht einen Regenstrich von der Wolke zu ihm hinunter.
    - Sobald er ankommt, schlürf und mal die Blüte dazu.
  tip: Ein Geräusch mit klarem Ende, etwa „Huiii, plitsch“, hilft dem Stift beim Anhalten.
  easier: Häng die Wolke tief und lass jeden Regen in der Nähe gelten.
  harder: Mal zwischen die Stängel eine Katze, die trocken bleiben will.
- id: 20533
  source: '422f62c7'
  title: Nasenball
  why: Wer beim Krabbeln den Kopf senkt, bringt viel Gewicht auf die Arme.
  steps:
    - Geht auf einem Teppich zusammen auf alle viere. Ihr seid Welpen, und Pfoten dürfen nicht an den Ball.
    - Stups einen großen, leichten Ball mit Nase oder Stirn vorwärts.
    - Dein Kind übernimmt und stupst ihn durchs Zimmer.
    - Krabbel voraus und bilde mit den Armen eine Hundehütte für den Ball.
    - Wedle mit allem, was du hast, wenn er hineinrollt.
  tip: Bau die Hütte frei im Raum, denn Welpen mit gesenktem Kopf sehen keine Wände.
  easier: Ab und zu ist eine Pfote erlaubt.
  harder: Der Ball muss erst einmal ganz um dich herum.
- id: 20536
  source: 'd58dee50'
  title: Baum im Wind
  why: Dein Kind findet heraus, wie weit es sich neigen kann, ohne die Füße zu bewegen.
  steps:
    - Pflanz dein Kind breitbeinig ein und klopf Fantasieerde auf seinen Zehen fest.
    - Bitte es, die Äste hochzustrecken.
    - Puste sanft von einer Seite, sodass sich der Baum wegbiegt und zurückkommt.
    - Versuch es von vorn und von der anderen Seite, bis ein Sturm daraus wird.
    - Löst sich eine Wurzel, sag „Oje“ und pflanz sie wieder ein.
  tip: Das hält ein Kind in der Warteschlange länger am Fleck als jedes Bitten.
  easier: Wieg dich mit, die Hände an seiner Taille.
  harder: Pflanz die Füße so, dass sie sich berühren.
- id: 20537
  source: 'b621c10c'
  title: Schildkröte mit Panzer
  why: Mit einer Last, die rutschen kann, lohnt sich langsames, gleichmäßiges Krabbeln.
  steps:
    - Dein Kind ist auf allen vieren. Leg ihm ein kleines Kissen auf den Rücken.
    - Setz dich ein Stück entfernt hin und wedle mit der Hand als Salatblatt.
    - Sag gedehnt „Iiimmer mit der Ruuuhe“, während es herüberkriecht.
    - Fällt der Panzer, ruf „Eine nackte Schildkröte!“ und setz ihn wieder auf.
    - Hat es sich satt gemampft, darf es ihn mit Absicht abwerfen.
  tip: Ein schlaffes, halb plattes Kissen hält viel besser als ein pralles.
  easier: Lass einen Finger auf dem Panzer.
  harder: Der nächste Salat wächst hinter ihm, sodass es wenden muss.
- id: 20539
  source: '69cd20b5'
  title: Krokodilsprünge
  needs: Springt mit beiden Füßen
  why: Die Füße müssen in der kurzen Zeit in der Luft ihren Platz wechseln.
  steps:
    - Erzähl deinem Kind, dass seine Beine ein Krokodilmaul sind.
    - Spring selbst bei „Auf“ in die Grätsche und bei „Schnapp“ wieder zusammen.
    - Macht es mit, knie dich eine Armlänge entfernt hin und lass deine Hand zu seinen Knien schwimmen.
    - Zieh sie weg, wenn das Maul zuschnappt, oder lass dich fangen und fleh um Gnade.
    - Um dich freizulassen, muss es wieder in die Grätsche springen.
  tip: Das Auseinanderspringen klappt zuerst. Die Füße wieder zusammenzuschieben ist noch wochenlang in Ordnung.
  easier: Es darf sich an einer Wand abstützen.
  harder: Dreimal ohne Pause zuschnappen.
- id: 20540
  source: '73330894'
  title: Schieß ihn den Hügel hoch
  why: Ein Hang gibt jeden Schuss zurück, langsam genug, um es mit einem rollenden Ball zu versuchen.
  steps:
    - Stellt euch an den Fuß eines sanften Hangs, hinter euch sichere, flache Wiese.
    - Lass dein Kind den Ball bergauf schießen. Wink ihm nach. „Tschüss, Ball!“
    - 'Wird er langsamer und kehrt um, stöhne: „O nein, er kommt zurück.“'
    - Dein Kind stellt sich ihm in den Weg und schickt ihn wieder hoch.
    - Verzweifle bei jeder Rückkehr ein bisschen mehr.
  tip: Warte ein paar Schritte dahinter und fang die Bälle ab, die durchrutschen.
  easier: Stopp ihn vor jedem Schuss mit dem Fuß.
  harder: Stell dich oben an den Hang und schau, ob es bis zu dir schießen kann.
- id: 20542
  source: '73aca38c'
  title: Der Daumen sagt Hallo
  why: Wenn der Daumen jede Fingerspitze besucht, bewegen sich die Finger einzeln.
  steps:
    - Heb die Hand und tipp mit einem tiefen „Hallo“ den Daumen an den Zeigefinger.
    - Besuch der Reihe nach die anderen, jeden mit höherer Stimme.
    - Frag, ob der Daumen deines Kindes auch seine Nachbarn besuchen möchte.
    - Mach die Stimme des Fingers, den es berührt, und zwar so lange, wie es ihn berührt.
    - Heb dein feinstes Piepsen für den kleinen auf.
  tip: Vielleicht biegt es einen Finger mit der anderen Hand zurecht. Das ist gut mitgedacht.
  easier: Besucht nur die ersten beiden Finger.
  harder: Geht die ganze Reihe hin und zurück.
- id: 20543
  source: '5e57ab1b'
  title: Vorsicht, Kussball!
  why: Wer ausweichen will, muss erkennen, wohin ein Ball rollt.
  steps:
    - Stell dein Kind einen Schritt vor eine Wand und setz dich mit einem weichen Ball gegenüber.
    - Verrate ihm, dass dieser Ball für sein Leben gern Zehen küsst.
    - Roll ihn ganz langsam mit Kussgeräuschen auf seine Füße zu.
    - Dein Kind kann zur Seite huschen oder ihn durch die Beine lassen.
    - Küsst er stattdessen die Wand, sag „Igitt!“ und versuch es wieder.
  tip: Will es drüberspringen, schlag vor, außen herumzugehen. Wer auf einem Ball landet, fällt hin.
  easier: Zeig auf die Seite, zu der es ausweichen soll.
  harder: Roll aus kürzerem Abstand und mit weniger Vorwarnung.
- id: 20544
  source: '667d8ba2'
  title: Der Fußaufzug
  why: Zwei Füße müssen zusammendrücken, während der Bauch das Heben übernimmt.
  steps:
    - Dein Kind liegt auf dem Rücken am Boden und hebt die nackten Füße.
    - 'Bring ein Kuscheltier an seine Sohlen. Die Füße sind ein Aufzug, und das Tier fragt: „Geht’s hier hoch zum Kuscheln?“'
    - Dein Kind klemmt es zwischen die Füße.
    - Summ, während es die Knie beugt und das Tier zu den Händen bringt. „Ping!“
    - Nach dem Kuscheln schickst du den nächsten Fahrgast.
  tip: Lange, knautschige Tiere lassen sich mit den Füßen am besten halten.
  easier: Klemm es ihm zwischen die Schienbeine.
  harder: Der Aufzug holt es vom Boden ab und bringt es auch wieder hinunter.
- id: 20545
  source: '31438977'
  title: Welpe mit Matschpfoten
  why: Hebt sich im Vierfüßlerstand ein Arm oder Bein, müssen die anderen drei das Gleichgewicht halten.
  steps:
    - Dein Kind ist auf allen vieren. Begrüß es als Hündchen, das gerade aus dem Regen kommt.
    - Lass dir eine Vorderpfote weit entgegenstrecken und rubbel sie sauber, während du bis drei zählst.
    - Dann kommt die andere, danach wird jede Hinterpfote nach hinten gestreckt.
    - Entdeck eine Pfote, die noch matschig ist. Es humpelt zur Wand, ohne sie abzusetzen.
    - Zum Schluss schüttelt es sich wie ein nasser Hund.
  tip: Berühr das Bein, das du meinst, denn die hinteren findet man ohne Hinsehen schwer.
  easier: Jede Pfote darf in deiner Hand liegen.
  harder: Bitte um eine Vorder- und eine Hinterpfote zugleich.
- id: 20546
  source: '3a4f7044'
  title: Futter fürs Vogelkind
  why: Von oben etwas fallen zu lassen heißt zielen, stillhalten und dann erst loslassen.
  steps:
    - Stell deinem Kind eine Kanne vor die Zehen und piepse hungrig für sie.
    - Gib ihm eine einzelne Socke, die wie ein Wurm an einem Ende baumelt.
    - Es soll aufrecht stehen und warten, bis der Wurm nicht mehr zappelt.
    - Dann lässt es los. Schmatz, wenn er hineinfällt, und schlürf, wenn er über den Rand hängt.
    - Piepse nach mehr.
  tip: Es wird sich immer tiefer bücken. Erinnere es daran, dass Vogeleltern von hoch oben füttern.
  easier: Es darf den Wurm senken, bis sein Schwanz schon drin ist.
  harder: Vor jedem Füttern fliegt es eine Runde durchs Zimmer und hält über dem Schnabel.
- id: 20547
  source: '81798499'
  title: Zieh sie an Land
  why: Ziehen geht am besten, wenn eine Hand festhält und die andere nach vorn greift.
  steps:
    - Leg ein Bettlaken als lange Bahn auf den Boden, mit ein paar Kuscheltieren am hinteren Ende.
    - Setz dein Kind ans vordere Ende, an den Strand.
    - 'Die Tiere rufen: „Wir sind abgetrieben! Zieh uns an Land!“'
    - Sprich im Takt „Eine Hand, andre Hand“, während es zieht und sich das Laken neben ihm türmt.
    - Trocknet die Geretteten ab und lasst sie wieder hinaustreiben.
  tip: Setz dich als Lehne dahinter, sonst steht es einfach auf und holt die Tiere.
  easier: Falte das Laken auf die halbe Länge.
  harder: Drück leicht aufs hintere Ende, das ist die starke Strömung.
- id: 20548
  source: 'c61c25cd'
  title: Papier im Fahrtwind
  needs: Rennt sicher
  why: Der Trick klappt nur mit Tempo. So hat dein Kind einen Grund weiterzurennen.
  steps:
    - Halte dir ein großes, dünnes Blatt Papier an den Bauch, lass los und schau, wie es fällt.
    - Versuch es noch einmal, während du über die Wiese läufst, und zeig, dass es hält.
    - Leg es deinem Kind an den Bauch, seine Hand darauf.
    - Lauf nebenher und ruf „Hände weg!“, sobald es schnell ist.
    - Schaut, wie weit es kommt, bevor das Blatt abrutscht.
  tip: Leichter Gegenwind erledigt die halbe Arbeit.
  easier: Ein Finger darf draufbleiben.
  harder: Es läuft eine weite Kurve, ohne das Blatt zu verlieren.
- id: 20549
  source: '75076481'
  title: Der Kletterball
  why: Die Hände müssen sich abwechseln, denn lassen beide los, stürzt der Ball ab.
  steps:
    - Dein Kind hockt sich hin und drückt einen großen Ball unten an eine freie Wand.
    - Leg deine Hand über seinem Kopf als Gipfel an die Wand.
    - Es rollt den Ball mit kleinen Patschern nach oben und richtet sich dabei auf.
    - Schnauf und keuch für den kletternden Ball.
    - Berührt er deine Hand, tritt dein Kind zurück und lässt ihn herunterhüpfen.
  tip: Trägt es ihn einfach, sag, dass der Ball ängstlich ist und gern die Wand spürt.
  easier: Beginnt auf Bauchhöhe.
  harder: Der Ball klettert auch den ganzen Weg wieder hinunter.
- id: 20551
  source: 'f06161da'
  title: Nicht auf die Fugen!
  why: Dein Kind muss jeden Schritt länger oder kürzer machen, je nach Boden.
  steps:
    - Sucht große Gehwegplatten oder Fliesen an einem Ort ohne Verkehr.
    - Tritt auf eine Fuge und quak. Guck verdutzt.
    - Schlag vor, bis zum Ende zu gehen, ohne noch mehr Enten zu wecken.
    - Geht zusammen weiter, steigt über jede Linie und quakt, wenn ein Fuß eine berührt.
    - Weckt auf dem Rückweg so viele Enten wie möglich.
  tip: Dein Kind schaut auf seine Füße, also achtest du auf andere Leute.
  easier: Bleibt auf jeder Platte mit beiden Füßen stehen.
  harder: Pro Platte ist nur ein Fuß erlaubt.
- id: 20552
  source: 'c0e9f969'
  title: Wedel den Fisch nach Hause
  why: Um etwas ohne Berührung zu bewegen, muss man kräftig und von der richtigen Stelle aus wedeln.
  steps:
    - Dreh ein Ende eines Papiertaschentuchs zur Schwanzflosse und leg den Fisch auf glatten Boden.
    - Gib deinem Kind ein Stück Pappe in beide Hände.
    - Zeig, wie der Fisch davonschießt, wenn man einmal hinter ihm wedelt.
    - Setz dich ein paar Schritte entfernt hin. Deine geöffneten Beine sind seine Höhle.
    - Dein Kind hockt sich hin, wedelt und folgt ihm, bis er hineinschwimmt.
  tip: Wind direkt von oben drückt ihn nur zu Boden. Sag, es soll der Flosse Luft zufächeln.
  easier: Jagt ihm einfach nach, wohin er auch schwimmt.
  harder: Bringt zwei Fische zusammen nach Hause.
