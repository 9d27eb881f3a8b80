- id: 10601
  source: 'acf952c5'
  title: Die Zehen raten
  why: Füße sind langsamer als Finger. So bemerkt dein Kind jeden Hinweis einzeln.
  steps:
    - Zeig deinem Kind Schwamm, Löffel und Auto und verkünde, dass die Hände heute freihaben.
    - Es setzt sich auf den Boden, ein Handtuch über den nackten Füßen.
    - Schieb ein Ding darunter, das die Zehen stupsen und rollen können.
    - Befrag den großen Zeh. „Ist es kalt? Bewegt es sich? Was könnte es sein?“
    - Zum Nachsehen strampelt es das Handtuch weg.
  tip: Stützt es sich hinten auf die Hände, sind die Füße frei, und die Finger können nicht helfen.
  easier: Zur Wahl stehen nur Schwamm und Auto.
  harder: Schieb als vierte Überraschung deine Hand darunter.
- id: 10602
  source: '5d825bdf'
  title: Wem gehört der Schatten?
  why: Ohne Farbe und Einzelheiten bleibt deinem Kind nur der Umriss.
  steps:
    - Setz dein Kind in einem dämmrigen Zimmer vor eine Wand. Die Taschenlampe leuchtet von hinten an ihm vorbei.
    - Halte den Schneebesen mit der Spitze voran ins Licht, sodass ein rätselhafter Klecks entsteht.
    - Dreh ihn ganz langsam, bis es ihn erkennt.
    - Mach dasselbe mit dem Kamm und dem Tier.
    - Tauscht die Plätze und lass dir Rätsel aufgeben.
  tip: Fass alles ganz am Ende an, sonst wird deine Hand Teil des Rätsels.
  easier: Schaut euch vorher alle drei an, und du zeigst sie von der Seite.
  harder: Leg zwei Dinge zu einem Schatten übereinander.
- id: 10603
  source: '09c77bcc'
  title: Zeig auf die Grille
  why: Ohren können einen Finger erstaunlich genau lenken, und dein Kind sieht gleich den Beweis.
  steps:
    - Dein Kind sitzt mit geschlossenen Augen mitten im Zimmer.
    - Du bist eine Grille. Schleich irgendwohin und zirp dreimal.
    - Es zeigt auf das Geräusch, lässt den Arm so und öffnet die Augen.
    - Zeigt der Finger auf dich, fall um und strample mit den Beinen.
    - Zirp als Nächstes ganz unten am Boden oder auf Zehenspitzen.
  tip: Genau hinten ist es am schwersten. Heb dir das für eine Glückssträhne auf.
  easier: Zirp weiter, bis der Finger dich findet.
  harder: Zirp im Gehen, und der Finger folgt dir.
- id: 10604
  source: '16b5502e'
  title: Der Rätselhappen
  why: Ohne einen Blick vorab muss der Mund vertrautes Essen allein erkennen.
  steps:
    - Setzt euch mit etwas zerdrückter Banane, Obstmus und Joghurt hin. Dein Kind muss mit allen dreien einverstanden sein.
    - Es schließt die Augen und macht den Mund auf, wenn es bereit ist.
    - Gib ihm von einem eine kleine Kostprobe.
    - Frag nach dem Schlucken, was es war und woran die Zunge das gemerkt hat.
    - Ist sein Mund leer, bekommt es den Löffel, und du rätst.
  tip: Schmuggle nie etwas hinein, dem es nicht zugestimmt hat. Das Spiel lebt vom Vertrauen.
  easier: 'Spielt mit zweierlei und frag: „Banane oder Joghurt?“'
  harder: Wenn es einverstanden ist, kommen zwei auf denselben Löffel.
- id: 10605
  source: '01c3d7d3'
  title: Regen, Schlange oder Sonne?
  why: Dein Kind macht aus einem Gefühl am Rücken ein Bild im Kopf.
  steps:
    - 'Zeig auf der Hand deines Kindes drei Bilder: Punkte sind Regen, eine Wellenlinie ist eine Schlange, ein Kreis die Sonne.'
    - Dreh es um und mal eins davon, so groß der Rücken es erlaubt.
    - 'Es antwortet mit dem Geräusch dazu: Plitschplatsch, Zischen oder ein wohliges „Aah“.'
    - Wisch die Tafel mit der flachen Hand sauber und mal das nächste.
  tip: Fahr dieselbe Form mehrmals ohne Pause nach. Einmal reicht selten.
  easier: Lass die Sonne weg, sie fühlt sich fast wie die Schlange an.
  harder: Mal kleiner oder lass es ein viertes Bild erfinden.
- id: 10606
  source: '5bb83692'
  title: Das Raueste im Park
  why: Im Wettstreit vergleicht dein Kind jede Fläche mit der vorigen, statt sie nur anzufassen.
  steps:
    - Streicht zusammen über den Weg und erklärt ihn zum bisher Rauesten im Park.
    - Sucht etwas Raueres, etwa eine Mauer oder einen Baumstamm. Prüf vorher auf Splitter und Stacheln.
    - Dein Kind reibt sanft darüber, läuft zum Weg zurück und sagt, was rauer ist. Das gilt es jetzt zu schlagen.
    - Verkünde das Ergebnis wie in einer Sportreportage.
    - Ist der Sieger nicht mehr zu schlagen, bekommt er Applaus.
  tip: Kann man zwei Dinge gleichzeitig anfassen, mit jeder Hand eins, ist jeder Streit schnell entschieden.
  easier: Wählt Herausforderer, die eindeutig glatt oder eindeutig rau sind.
  harder: Sucht das Glatteste, da sind die Unterschiede feiner.
- id: 10607
  source: 'df6c1563'
  title: Die lebende Waage
  why: Wer sich zur schwereren Hand neigt, macht ein feines Gefühl groß und sichtbar.
  steps:
    - Dein Kind steht mit ausgestreckten Armen da, die Handflächen nach oben. Drück auf seine Nase, um die Waage einzuschalten.
    - Leg die Orange in die eine Hand und den Schwamm in die andere.
    - Es neigt sich knarrend zur schweren Seite und sagt „Klonk“.
    - Tausch immer nur ein Ding aus und wieg neu.
    - Heb dir die große leere Schachtel gegen die kleine Orange für den Schluss auf.
  tip: Lass es zwischendurch die Arme senken, denn müde Arme finden alles schwer.
  easier: Sei zuerst selbst die Waage, mit riesigem Ausschlag.
  harder: Die Waage sitzt am Boden und schließt die Augen, während du sie belädst.
- id: 10608
  source: 'c966e448'
  title: Finde deine Trommel
  why: Den Herzschlag bemerkt man kaum, bis dein Kind ihn absichtlich laut macht.
  steps:
    - Hilf deinem Kind, die flache Hand mitten auf die Brust zu legen. Schläft die Trommel da drin?
    - Weckt sie, indem ihr zweimal zu einem Baum und zurück rennt.
    - Bleibt stehen, die Hand auf der Brust, und sprecht im gefühlten Takt „Bumm, bumm“.
    - Frag, was noch anders ist. Warme Wangen? Schnaufen?
    - Setzt euch und spürt, wie die Trommel langsam wieder einschläft.
  tip: Am schnellsten findet man sie mit der Hand unter der Jacke und recht festem Druck.
  easier: Such den Herzschlag selbst und leg seine Hand unter deine.
  harder: Es fühlt bei euch beiden zugleich und sagt, welches Herz schneller ist.
- id: 10609
  source: '5e660ad5'
  title: Bilder durchs Guckloch
  why: Dein Kind setzt aus vielen kleinen Ausschnitten ein ganzes Bild zusammen.
  steps:
    - Reiß mitten ins Papier ein etwa zwei Finger breites Loch.
    - Schlag darunter ein Lieblingsbuch auf, ohne die Seite zu zeigen.
    - Dein Kind schiebt das Loch herum. „Etwas mit Fell … etwas mit einer Kralle …“
    - Ist es sicher, wer das ist, zählt bis drei und zieht das Papier weg.
  tip: Beginn mit dem Loch auf dem Hintergrund, damit es ein Stück reisen muss.
  easier: Reiß es größer und beginn nah an einem Gesicht.
  harder: Erlaube nur drei Stopps oder dreh das Buch auf den Kopf.
- id: 10610
  source: '852d1b6a'
  title: Eulenaugen
  why: Ein dunkles Zimmer füllt sich langsam wieder, wenn dein Kind seinen Augen Zeit lässt.
  steps:
    - Lass die Tür angelehnt und macht es euch bequem. Sobald dein Kind es sagt, mach das Licht aus, und ihr kuschelt euch zusammen wie zwei Eulen.
    - Frag, was es sieht. Wahrscheinlich noch nichts.
    - Erklär, dass Eulenaugen eine Minute brauchen, bis sie da sind.
    - Ruft leise „Schuhu“, wenn ihr etwas Neues erkennt, und sagt, was es ist.
    - Zählt, wie viel zurückgekommen ist, ohne dass jemand am Schalter war.
  tip: Schaut vom hellen Türspalt weg, sonst müssen die Eulenaugen von vorn anfangen.
  easier: Lass die Tür halb offen und halte dein Kind im Arm.
  harder: Halte im Dämmerlicht ein paar Finger hoch, die es nachmacht.
- id: 10612
  source: '5feb8052'
  title: Mitfahren mit geschlossenen Augen
  why: Der Körper weiß auch ohne Blick nach draußen, wann ein Fahrzeug bremst oder abbiegt.
  steps:
    - Wenn ihr beide sicher in Bus oder Bahn sitzt, bitte dein Kind, die Augen zu schließen.
    - Es murmelt „Fahren“ oder „Bremsen“, sobald es eine Veränderung spürt.
    - In der Kurve zeigt es, wohin sein Körper gedrückt wird.
    - Frag „Stehen wir schon ganz?“ und lass es zum Prüfen blinzeln.
    - Pass selbst auf und erzähl ihm, wozu jeder Halt und jede Kurve da war.
  tip: Haltet jede Runde kurz und lasst das Spiel aus, wenn dein Kind zu Reiseübelkeit neigt.
  easier: Die Augen bleiben offen, und ihr sagt bei jeder Neigung „Hui“.
  harder: Frag, welcher Körperteil es zuerst gespürt hat.
- id: 10615
  source: '8db4e6f2'
  title: Grün ist nicht gleich Grün
  why: Hinter einem einzigen Farbwort steckt eine ganze Schar von Farben.
  steps:
    - 'Leg einen Grashalm auf den Weg und erklär: Das ist Grün, und damit basta.'
    - Zeig deinem Kind eine Pflanze, von der du weißt, dass sie harmlos ist. Es legt ein Blatt davon daneben. Kann das auch Grün sein?
    - Sammelt weiter von Pflanzen, die du kennst. Erlaubt ist nur ein Grün, das ihr noch nicht habt.
    - Dein Kind gibt jedem einen Namen, etwa Froschgrün oder Alte-Erbsen-Grün.
  tip: Dreht die Blätter um. Hinten gibt es oft ein neues Grün gratis.
  easier: Findet ein helles und ein dunkles.
  harder: Sucht zwei verschiedene Pflanzen mit genau demselben Grün.
- id: 10616
  source: 'b99dec69'
  title: Mit dem Strich, gegen den Strich
  why: Manches fühlt sich verschieden an, je nachdem, wohin der Finger streicht.
  steps:
    - Dein Kind streicht deine Augenbraue von der Nase nach außen, und du schnurrst.
    - Dann streicht es zurück. Pruste wie eine zerzauste Katze.
    - Bitte es, dich wieder glatt zu streichen und es dann bei den eigenen Brauen zu probieren.
    - Sucht mehr Dinge mit einer glatten und einer struppigen Richtung, etwa Armhaare, Fleece oder einen Bussitz.
  tip: Auf samtigem Stoff bleibt gegen den Strich eine dunkle Spur. So können die Augen nachprüfen.
  easier: Es streicht mit der ganzen Hand über deinen Hinterkopf.
  harder: Es findet die glatte Richtung mit geschlossenen Augen.
- id: 10617
  source: '9445b946'
  title: Der warme Löffel
  why: Mit der Wärme, die im Metall bleibt, kann dein Kind scheinbar Gedanken lesen.
  steps:
    - Leg drei Metalllöffel hin und bitte dein Kind, sich wegzudrehen.
    - Umschließ das runde Ende eines Löffels mit der Faust, während ihr langsam bis zwanzig zählt.
    - Leg ihn zurück. Jetzt darf sich dein Zauberkind umdrehen.
    - Es hält sich jeden Löffel an die Wange und verrät, welchen du gewählt hast.
    - Verlang zu wissen, wie das geht.
  tip: Tausch den benutzten Löffel nach jeder Runde gegen einen kalten, sonst gibt es zwei richtige Antworten.
  easier: Spielt mit zwei Löffeln.
  harder: Nehmt fünf. Dann muss es schnell sein, bevor die Spur erkaltet.
- id: 10619
  source: '0566c9ed'
  title: Der Löffel des schlafenden Drachen
  why: Wer einen Schatz bewacht, hat einen Grund, auf das kleinste Rascheln zu lauschen.
  steps:
    - Dein Kind rollt sich als Drache zusammen und schließt die Augen. Daneben steht der Löffel im Becher.
    - Schleich dich vom anderen Ende des Zimmers an.
    - Bei jedem Knarren oder Klirren brüllt der Drache und sagt, was er gehört hat. Dann musst du zurück zum Start.
    - Erwischst du den Löffel, klopf damit auf den Boden. Der Drache zeigt auf das Geräusch, öffnet die Augen und fordert seinen Schatz zurück.
  tip: Ein Drache, der pausenlos brüllt, darf pro Runde nur dreimal brüllen.
  easier: Schlurf mit den Füßen und atme laut.
  harder: Schleich auf Zehenspitzen und komm jedes Mal von einer anderen Seite.
- id: 10622
  source: 'cc6951d3'
  title: Mit dem Zweig am Zaun entlang
  why: Jeder Hubbel wandert den Zweig hinauf und kommt als Kribbeln in der Hand an.
  steps:
    - Such einen stumpfen Zweig und stell dich mit deinem Kind im Park an einen Zaun, abseits vom Verkehr.
    - Es steht still und zieht den Zweig tief unten über die Stäbe. Frag, wie weit das Rattern den Arm hinaufkam.
    - Trag du den Zweig zu einer Mauer, einem Stamm und einem Stück Erde und lass es überall darüberstreichen.
    - Erfindet für jedes Gefühl ein Wort, etwa „drrrr“ oder „sssit“.
  tip: Ein trockener, steifer Zweig, locker gehalten, leitet am meisten weiter.
  easier: Haltet ihn zusammen und macht langsam.
  harder: Es schließt die Augen, du führst die Spitze auf eine Fläche, und es rät.
- id: 10623
  source: '5d54d122'
  title: Das Löffelgesicht
  why: Ein gewölbtes Spiegelbild ist vertraut und falsch zugleich. Da schaut man genauer hin.
  steps:
    - Gib deinem sitzenden Kind einen blanken Löffel und lass es in die Rückseite schauen.
    - Führ ihn langsam näher, bis fast nur noch Nase da ist.
    - Dreht den Stiel zur Seite und seht, wie das lange Gesicht breit wird.
    - Wendet ihn zur hohlen Seite. „Oje, wer hat dich denn umgedreht?“
    - Lass es alles versuchen, um das Gesicht wieder richtig herum zu bekommen.
  tip: Euer größter Löffel, am Ärmel poliert, gibt das beste Bild.
  easier: Streckt die Zunge heraus, dann sieht man leicht, wo oben und unten ist.
  harder: Winkt mit einer Hand und findet heraus, welche Seite zurückwinkt.
- id: 10624
  source: '2f465f63'
  title: Die zarteste Berührung der Welt
  why: Dein Kind merkt, wie wenig die Haut braucht, um etwas zu spüren.
  steps:
    - Prahle, du könntest seinen Arm so zart berühren, dass es nichts merkt.
    - Sind seine Augen zu, warte kurz und tupf dann mit dem Wattebausch.
    - Es sagt „Jetzt!“, sobald es etwas spürt. Sei verblüfft.
    - Zupf ein kleineres Flöckchen ab und versuch es an Hand, Ferse oder Stirn.
    - Schau, ob du irgendwo unbemerkt davonkommst.
  tip: Warte verschieden lange, sonst rät es nach der Zeit. An Ellbogen und Fersen hast du die besten Chancen.
  easier: Streich, statt zu tupfen.
  harder: Streif nur die Härchen, ohne die Haut zu berühren.
- id: 10625
  source: '5ed1f9d5'
  title: Rollt es, rutscht es, schweigt es?
  why: Wie sich etwas in einem Karton bewegt, verrät viel über seine Form.
  steps:
    - Dein Kind kippt Ball, Löffel und Socke nacheinander im offenen Karton hin und her.
    - Nimm alles hinter deinen Rücken und schließ eins davon im Karton ein.
    - Gib ihn deinem Kind, das ihn langsam von einer Seite zur anderen neigt.
    - 'Frag: „Rollt es, rutscht es oder ist es still?“'
    - Es nennt den Fahrgast und macht auf.
  tip: Beim Schütteln klingt alles gleich. Sag, dass der Fahrgast leicht seekrank wird.
  easier: Lasst den Löffel weg.
  harder: Setz zwei Fahrgäste zusammen hinein.
- id: 10626
  source: '8883b4df'
  title: Das Zimmer dreht sich weiter
  why: Nach dem Drehen spürt dein Kind ein paar Sekunden lang eine Bewegung, die längst vorbei ist.
  steps:
    - Schaff auf weichem Boden viel Platz und bleib nah genug zum Auffangen.
    - Dein Kind dreht sich dreimal und setzt sich sofort hin.
    - 'Frag: „Du hast angehalten. Das Zimmer auch?“'
    - Es zeigt das Kreisen mit dem Finger in der Luft, wird mit ihm langsamer und sagt am Ende „Stopp“.
    - Macht Pause und probiert es dann einmal andersherum.
  tip: Zwei, drei Runden genügen. Hört früher auf, wenn es still oder blass wird.
  easier: Es dreht sich im Sitzen auf dem Boden.
  harder: Findet heraus, ob das Zimmer früher anhält, wenn es auf seinen Daumen starrt.
- id: 10628
  source: '1950a2a5'
  title: Wer schleicht sich an die Nase?
  why: Dein Kind merkt, dass die Nase manches früher kommen riecht als anderes.
  steps:
    - Kratz die Orangenschale an, öffne die Banane und hol eine saubere Socke. Alle drei wollen sich an die Nase deines Kindes anschleichen.
    - Dein Kind sitzt mit geschlossenen Augen da und schnuppert.
    - Führ die Orange ganz langsam von unten näher. Sobald es sie riecht, ruft es „Stopp!“ und sagt, wer da ist.
    - Halte sie still, damit es sieht, wie nah sie kam. Lass sie grummeln, dann versucht es die Banane.
    - Schick zuletzt die Socke. Sie schafft es wohl bis ganz heran. Wie hat sie das gemacht?
  tip: Nimm eine Hand fürs Obst und die andere für die Socke, sonst verraten dich deine Finger.
  easier: Es lässt die Augen offen und sagt, wann der Duft ankommt.
  harder: Wechsle die Reihenfolge und schick manchmal gar niemanden.
- id: 10629
  source: '945d3ac2'
  title: Die Zunge auf Höhlentour
  why: Dein Kind trägt eine ganze Höhle voller Oberflächen mit sich herum und hat sie nie besichtigt.
  steps:
    - Sagt euren Zungen bei leerem Mund, dass sie auf Entdeckungsreise gehen.
    - Schickt sie oben über die Zähne. Wo sind die Felsen schmal, wo höckerig?
    - Klettert zur Decke und sucht die Rillen.
    - Besucht die glitschigen Wände und drückt euch gegenseitig von außen auf die Beule in der Wange.
    - Die Zunge kommt heraus und berichtet, wo es am weichsten war.
  tip: Niemand kann zugleich reden und forschen. Stell also deine Frage und warte.
  easier: Sucht etwas Hartes und etwas Weiches.
  harder: Berühr seine Wange, und die Zunge trifft deinen Finger von innen.
- id: 10631
  source: '91a757fd'
  title: Seegras, Rücken an Rücken
  why: Wenn dein Kind dich nicht sieht, muss es Richtung und Tempo mit dem Rücken erspüren.
  steps:
    - Setzt euch Rücken an Rücken auf den Boden, so nah, dass ihr euren Atem spürt.
    - Sag, dass ihr zwei Halme Seegras seid, die zusammenkleben.
    - Neig dich langsam zu einer Seite, ohne zu sagen, zu welcher, und lass es mitkommen.
    - Wechsle die Richtung, werde etwas schneller oder halte mittendrin an.
    - Löst ihr euch, sag „Plopp“, rückt zusammen, und jetzt ist dein Kind die Strömung.
  tip: Sitz aufrecht und trag dein Gewicht selbst, damit es Berührung spürt und keine Last.
  easier: Bleibt bei einem gleichmäßigen Hin und Her.
  harder: Wiegt euch so wenig, dass es von außen niemand sähe.
- id: 10632
  source: 'fa2140a8'
  title: Der lauteste Bissen
  why: Mit zugehaltenen Ohren wird fast alles leiser, aber eins wird viel lauter.
  steps:
    - Dein Kind sitzt beim Frühstück und hält sich die Ohren zu, während du Toast kaust. Hört es etwas?
    - Jetzt beißt es selbst ein kleines Stück ab und hält sich wieder die Ohren zu.
    - Schau ihm in die Augen, wenn das Donnern losgeht.
    - Es lauscht, bis das Knuspern ganz verklungen ist, und schluckt dann.
    - Beteuere, dass du fast nichts gehört hast, und frag, wie es da drinnen war.
  tip: Verabredet „Daumen hoch“ für „Hände runter“, denn es wird dich nicht hören.
  easier: Lasst das Essen weg und klappert sanft mit den Zähnen.
  harder: Vergleicht die Rinde mit der Mitte.
- id: 10633
  source: '9e8e2e90'
  title: Pass ich da durch?
  why: Kinder im Wachstum kennen ihre Größe nur ungefähr, und das Nachprüfen ist lustig.
  steps:
    - 'Halte die Hände ein Stück auseinander und frag: „Passt dein Kopf hier durch?“'
    - Dein Kind sagt „Weiter“ oder „Enger“, bis es glaubt, dass es genau passt.
    - Halte die Hände still, während es kommt und probiert.
    - Frag, ob und wo es deine Hände gestreift hat.
    - Mach neue Lücken für einen Fuß, die Schultern und das ganze Kind seitwärts.
  tip: Die meisten Kinder halten ihren Kopf für viel kleiner, als er ist. Lass die Ohren es ihm beibringen.
  easier: Biete Lücken an, die eindeutig riesig oder winzig sind.
  harder: Es zeigt mit beiden Händen, wie lang sein Fuß ist, und prüft nach.
- id: 10634
  source: '99de7c38'
  title: Wärme frei Haus
  why: Dein Kind macht nur durch Reiben Wärme und spürt, wie schnell sie verfliegt.
  steps:
    - Dein Kind legt die Hände an die Wangen, um zu wissen, wie sie sich vorher anfühlen.
    - Drückt die Hände zusammen und reibt, so schnell ihr könnt, während ihr bis zehn zählt.
    - Schnell zurück an die Wangen! Was ist anders?
    - Bestell eine Portion für deine kalte Nase und lass sie dir eilig liefern.
    - Stell dich für die nächste Bestellung ein paar Schritte weiter weg. Kommt sie noch warm an?
  tip: Druck zählt mehr als Tempo, und feuchte Hände werden nicht warm.
  easier: Du reibst, und es sagt, wohin geliefert wird.
  harder: Es lässt die Hände liegen und sagt dir, wann die Wärme aufgebraucht ist.
- id: 10636
  source: '1fcb5181'
  title: Das Sockenchamäleon
  why: Wenn die Farbe nicht hilft, muss dein Kind nach Kanten und Formen suchen.
  steps:
    - Stell eine Socke als Chamäleon vor. Es kriecht nie unter etwas, sitzt aber immer auf seiner eigenen Farbe.
    - Dein Kind hält sich die Augen zu. Leg die Socke gut sichtbar auf etwas fast Gleichfarbiges.
    - Es stellt sich mitten ins Zimmer und sucht nur mit den Augen.
    - Ist das Chamäleon entdeckt, frag, wodurch es sich verraten hat.
    - Dann sucht dein Kind einen Platz für eine andere Socke.
  tip: Bleib auf oder unter seiner Augenhöhe. Kinder schauen selten nach oben.
  easier: Lass die Spitze über eine andere Farbe hängen.
  harder: Lass drei Chamäleons auf einmal frei.
- id: 10637
  source: 'e85d6615'
  title: Auf Echojagd
  why: Dieselbe Stimme kommt an einem Ort groß zurück und an einem anderen klein.
  steps:
    - Einigt euch auf einen kurzen Ruf, etwa „Hopp!“.
    - Probiert ihn im Schlafzimmer, erstarrt und lauscht, ob etwas nachklingt.
    - Probiert ihn im Bad, im Flur und dicht vor den Jacken an der Garderobe.
    - Dein Kind entscheidet, wo das Echo wohnt und wo es verschluckt wird.
    - Befühlt an beiden Orten die Wände. Was mag ein Echo wohl?
  tip: Das Schwere ist das Lauschen. Leg gleich nach jedem Ruf den Finger an die Lippen.
  easier: Vergleicht nur das Bad und die Jacken.
  harder: Es rät vor jedem Ruf, ob das Echo hier zu Hause ist.
- id: 10639
  source: '49f44e25'
  title: Da knabbert was an der Angel
  why: Kleine Rucke am Tuch erzählen der Hand deines Kindes, was am anderen Ende passiert.
  steps:
    - Setzt euch gegenüber, ein Geschirrtuch zwischen euch gespannt. Dein Kind angelt mit geschlossenen Augen, du bist der Fisch.
    - Schwimm mit deinem Ende langsam nach links, rechts, oben oder unten. Es sagt oder zeigt, wohin.
    - Knabbere ein paarmal ganz zart. Darauf darf es nicht reagieren.
    - Bei einem langen, gleichmäßigen Zug ruft es „Hab dich!“ und zieht dich zappelnd an Land.
  tip: Halte das Tuch gerade eben straff. Eine schlaffe Schnur meldet nichts.
  easier: Lass das Knabbern weg, dann ist jeder Ruck ein Fang.
  harder: Frag, wie oft der Fisch vor dem Anbeißen geknabbert hat.
- id: 10641
  source: '6cb03e0d'
  title: Was von mir ist das?
  why: Jemand, den dein Kind in- und auswendig kennt, wird unter einer einzigen Fingerspitze zum Rätsel.
  steps:
    - Dein Kind schließt die Augen und streckt einen Zeigefinger aus.
    - Halte deinen Ellbogen, dein Ohrläppchen, deinen Daumennagel oder deine Nasenspitze daran.
    - Der Finger darf drücken und kreisen. „Knochig oder weich? Warm oder kühl?“
    - Es rät, schaut nach und findet dich in einer lächerlichen Verrenkung.
  tip: Beweg dich vor jeder Runde ein bisschen, damit das Rascheln deiner Kleidung nichts verrät.
  easier: Die ganze Hand ist erlaubt.
  harder: Zur Antwort sucht es dieselbe Stelle bei sich, noch mit geschlossenen Augen.
- id: 10642
  source: '80c47d61'
  title: Was ist unter meinen Schuhen?
  why: Selbst durch die Sohlen meldet der Boden, ob er weich, locker oder schräg ist.
  steps:
    - Nimm dein Kind im Park auf einer ebenen, freien Fläche an die Hand. Es schaut geradeaus und lässt die Füße aufpassen.
    - Geht langsam. Du achtest für euch beide auf den Weg.
    - Lenk vom Weg auf Gras, Erde oder Kies.
    - Es ruft „Neuer Boden!“ und stampft ein bisschen, bevor es sagt, was es ist.
    - Schaut zusammen nach unten, ob es stimmt.
  tip: Geht erst einen Bogen, damit es nicht mehr weiß, wo der Weg war.
  easier: 'Frag nur: „Hart oder weich?“'
  harder: Such ein leichtes Gefälle und frag, ob es bergauf oder bergab geht.
- id: 10644
  source: 'a7b87b1a'
  title: Streifen von den Socken
  why: Die Haut behält das Muster von allem, was auf sie gedrückt hat, gerade lange genug zum Fühlen.
  steps:
    - Schau beim Sockenausziehen genau auf die Knöchel deines Kindes. „Wer hat dir denn Streifen aufgemalt?“
    - Lass es die feinen Rillen fühlen und an der Socke die Stelle suchen, von der sie kommen.
    - Macht nun absichtlich ein Muster. Es stützt eine Hand auf ein raues Handtuch, und du zählst bis zwanzig.
    - Streicht über diese Hand und über die andere. Welche ist hubbelig, welche glatt?
    - Drückt eine Hand auf den Boden eines Plastiksiebs. Das gibt Punkte, denen ihr beim Verschwinden zuschaut.
  tip: Am Daumenballen wird das Muster am deutlichsten. Hinterlassen seine Socken keine Spuren, dann wohl deine.
  easier: Mach die Muster auf deiner Hand und lass es fühlen.
  harder: Drück deine Hand auf etwas, während es wegschaut, und lass seine Finger herausfinden, was es war.
