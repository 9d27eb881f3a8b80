- id: 20301
  source: '18240d74'
  title: Die Sofabahn
  needs: Steht mit Festhalten
  why: Fahrgäste knapp außer Reichweite geben den Seitwärtsschritten ein Ziel.
  steps:
    - Verteil drei Kuscheltiere an der Vorderkante des Sofas.
    - Lass dein Kind sich an einem Ende hochziehen und knie dich dahinter.
    - 'Das erste Tier winkt und ruft: „Ist das mein Zug?“'
    - Mach bei jedem Schritt „Tsch“ und pfeif bei der Ankunft.
    - Nimm den Fahrgast auf deinen Schoß, und weiter geht die Fahrt.
  tip: Die meisten Kinder haben eine Lieblingsrichtung. Fahrt auch zurück, mit kürzeren Abständen zwischen den Halten.
  easier: Der erste Halt ist so nah, dass Hinüberlehnen reicht.
  harder: Verlängere die Strecke um die Armlehne herum.
- id: 20302
  source: '0c9b9346'
  title: Die Fähre ist da
  needs: Geht an Möbeln entlang
  why: Beim Umgreifen von einem Halt zum nächsten gibt es einen mutigen Moment, in dem dein Kind fast frei steht.
  steps:
    - Dein Kind steht am Sofa. Knie dich eine Armlänge dahinter und stell ein Bein auf.
    - Klopf auf dein Knie. „Die Fähre ist da!“
    - Lass es sich drehen, herübergreifen und umsteigen. Deine Hände warten links und rechts.
    - Schaukle sanft wie ein Boot und zeig dann zurück zum Ufer.
    - Knie dich bei jeder Fahrt ein paar Zentimeter weiter weg.
  tip: Vielleicht hält es sich ewig an beiden Seiten fest. Lass es selbst loslassen.
  easier: Knie so nah, dass kein Schritt nötig ist.
  harder: Mach die Lücke knapp breiter als seine ausgestreckten Arme.
- id: 20303
  source: '70e62327'
  title: Drei Schritte in deine Arme
  needs: Steht einen Moment frei
  why: 'Hinten die Wand, vorne du: ein sehr kurzer Weg mit einem sehr guten Ende.'
  steps:
    - Stell dein Kind barfuß mit dem Rücken an eine freie Wand.
    - Knie dich zwei, drei kleine Schritte entfernt hin, die Arme weit und tief ausgebreitet.
    - 'Sag: „Wer kommt in meine Arme?“'
    - Fang es am Körper auf, ob es geht, torkelt oder sich fallen lässt.
    - Drück es schön lange, dann geht es von vorn los.
  tip: Halte dein Versprechen und bleib, wo du bist. Rückst du weg, traut sich dein Kind nicht mehr recht loszugehen.
  easier: Knie so nah, dass es direkt in deine Arme kippen kann.
  harder: Die nächste Runde beginnt fünf Schritte entfernt.
- id: 20304
  source: '92e3c72e'
  title: Guck mal, freihändig
  needs: Steht und hält sich mit einer Hand fest
  why: Kinder stehen oft zum ersten Mal frei, wenn die Hände zu beschäftigt zum Festhalten sind.
  steps:
    - Setz dich auf den Boden und lass dein Kind sich an deiner Schulter hochziehen.
    - Halte ihm einen großen, leichten Ball auf Brusthöhe hin und trommle darauf.
    - Biete ihn an und halte ihn fest, bis beide Kinderhände daran sind.
    - Lockere deinen Griff für ein, zwei Sekunden, einen Arm hinter seinem Rücken.
    - Plumpst es hin, sag „Und sitzen!“, als wäre das der Plan gewesen.
  tip: Heb dir den Jubel für danach auf. Merkt es, was es da tut, ist es meist vorbei.
  easier: Sein Rücken darf an deinem Arm lehnen.
  harder: Lass den Ball ganz los und zähl, wie lange es steht.
- id: 20305
  source: '624636fe'
  title: Der Wäschekorb-Bus
  needs: Geht mit Festhalten
  why: Wer Bus fährt, muss auch anhalten können, und das ist der schwierige Teil.
  steps:
    - Verteil drei Kuscheltiere auf freiem, ebenem Boden.
    - Halte den Korb vorn fest, damit er nicht kippt oder wegsaust, während dein Kind dahinter aufsteht.
    - Rutsch rückwärts, während es schiebt.
    - Ruf bei jedem Tier „Haltestelle!“. Dein Kind bückt sich und lässt den Fahrgast hineinpurzeln.
    - An der Endstation werden alle ausgekippt.
  tip: Du bist die Bremse. Drück auf den Rand, sobald die Füße den Händen nicht mehr nachkommen.
  easier: Es darf auf den Knien fahren.
  harder: Eine Haltestelle liegt um die Ecke.
- id: 20306
  source: '6a4d73e7'
  title: Der rülpsende Karton
  needs: Sitzt sicher
  why: Etwas Flaches passt nur durch einen Schlitz, wenn das Handgelenk es richtig dreht.
  steps:
    - Halte den Deckel eines Schuhkartons etwas versetzt, sodass ein langer Spalt als Maul bleibt.
    - Lass den Karton nuscheln, dass er Hunger hat, und gib deinem Kind ein paar Plastikdeckel.
    - Halte still, während es einen hineindreht und -ruckelt.
    - Schluck, warte und rülpse leise. „Verzeihung.“
    - Nach dem letzten Deckel bekommt er Schluckauf, bis alle herausfallen.
  tip: Kommt Frust auf, dreh den Karton unauffällig passend zur Hand.
  easier: Öffne das Maul drei Finger breit.
  harder: Dreh den Schlitz nach jedem Happen in einen neuen Winkel.
- id: 20308
  source: '783c02bf'
  title: Stups die Wolke
  needs: Steht mit einer freien Hand
  why: Wenn dein Kind hochschaut und sich reckt, verlagert sich sein Gewicht zu den Zehen.
  steps:
    - Knie dich neben dein stehendes Kind, sodass es sich an deiner Schulter halten kann, wenn es mag.
    - Lass eine Hand über seinem Kopf schweben. „Da kommt ein Wölkchen.“
    - Sie bleibt dort hängen, wo es gerade noch hinkommt.
    - Stupst es sie an, lass deine Finger über Haare und Rücken regnen.
    - Über dem anderen Arm zieht eine neue Wolke auf.
  tip: Halte sie etwas vor ihm. Ist sie genau über dem Kopf, kippt es nach hinten.
  easier: Lass sie auf Stirnhöhe schweben.
  harder: Heb sie so hoch, dass die Fersen abheben müssen.
- id: 20309
  source: '1e5f7b19'
  title: Rückwärts wie ein Laster
  needs: Krabbelt auf niedrige Dinge
  why: Sich zum Absteigen umzudrehen ist eine gute Gewohnheit. Am besten übt man dort, wo man nicht fallen kann.
  steps:
    - Leg ein großes, festes Sitzkissen auf den Boden und lass dein Kind hinaufkrabbeln.
    - Steuert es auf den Rand zu, sag „Umdrehen, Füße zuerst“ und hilf ihm, sich auf den Bauch zu drehen.
    - Piep gleichmäßig, solange es zurücksetzt.
    - Berühren die Zehen den Boden, zisch wie eine Lasterbremse und klopf ihm auf den Rücken.
    - Wink den Laster zur nächsten Runde heran.
  tip: Nimm immer genau dieselben Worte. Dann helfen sie später auch bei echten Möbeln.
  easier: Es setzt von deinem Schoß zurück, und du lenkst die Hüfte.
  harder: Sag nur die Worte und schau, ob es sich umdreht.
- id: 20310
  source: '615836e0'
  title: Klatsch in der Wanne
  needs: Sitzt sicher
  why: Ein nasser Lappen ist leicht zu greifen und meldet laut, wenn dein Kind im richtigen Moment losgelassen hat.
  steps:
    - Dein Kind sitzt in der Wanne, du bist direkt daneben. Drück einen Waschlappen zur Kugel.
    - Wirf ihn innen an die Wannenwand. „Klatsch!“
    - Schaut zusammen zu, wie er klebt, rutscht und abfällt.
    - Knüll ihn wieder zusammen und lass dein Kind werfen.
    - Klebt er in Reichweite, darf es ihn abziehen.
  tip: Ziel tief und weg vom Wasserhahn, damit es keinen Grund zum Aufstehen gibt.
  easier: Es lässt ihn von weit oben ins Wasser fallen. Das platscht auch schön.
  harder: Leg deine gespreizte Hand als Ziel an die Wanne.
- id: 20312
  source: 'e57ebf00'
  title: Plopp, auseinander
  needs: Sitzt sicher
  why: Die Hände deines Kindes ziehen in entgegengesetzte Richtungen und schieben dann wieder zusammen.
  steps:
    - Drück deine Fäuste Knöchel an Knöchel zusammen, beide Daumen nach oben.
    - Müh dich ein bisschen ab. „Oje. Festgeklebt.“
    - Dein Kind darf in jede Hand einen Daumen nehmen und ziehen.
    - Halte kurz dagegen und lass die Fäuste dann mit einem lauten „Plopp“ auseinanderfliegen.
    - Lass es die Fäuste zurückschieben, bis sie schmatzend wieder kleben.
  tip: Öffne nur so weit, wie seine Schultern breit sind, denn es hält ja noch fest.
  easier: Lös dich schon, wenn es mit einer Hand zieht.
  harder: Setz die Fäuste übereinander, sodass eine nach oben und eine nach unten muss.
- id: 20313
  source: '1320c3bf'
  title: Wer schlüpft denn da?
  needs: Sitzt sicher
  why: Für eine zerknüllte Schale braucht es eine Hand zum Halten und zwei Finger zum Zupfen.
  steps:
    - Lass dein Kind zuschauen, wie du ein Blatt Papier um ein Spielzeugtier zu einem Ei knüllst.
    - Horch daran und piepse gedämpft.
    - Gib es ihm, eine Ecke schon angehoben.
    - Piepse lauter, während es die Schale aufzieht, und sammle abgerissene Fetzen gleich ein.
    - Das frisch geschlüpfte Tier reckt sich, schaut dein Kind an und schmiegt sich an.
  tip: Dasselbe Blatt wird mit jedem Schlüpfen weicher und leichter zu öffnen.
  easier: Lass den Kopf herausschauen.
  harder: Gib dem Ei zwei Schichten.
- id: 20315
  source: '0ef58ea4'
  title: Rein in den Karton, raus aus dem Karton
  needs: Steht und geht mit Festhalten
  why: Wer über eine niedrige Wand will, muss auf einem Bein stehen und daran denken, das andere mitzunehmen.
  steps:
    - Nimm einen geräumigen Karton, dessen Wände deinem Kind nicht bis zum Knie reichen, und halte ihn mit einer Hand am Boden fest.
    - Biete deine Schulter als Geländer an. „Nur herein.“
    - 'Sag beim Hinübersteigen: „Ein Bein … anderes Bein.“'
    - Freu dich riesig über den Besuch und sei untröstlich, wenn er zwei Sekunden später geht.
    - Freu dich beim nächsten Mal genauso.
  tip: Hängen bleibt immer der hintere Fuß. Klapp die Laschen nach innen, damit sie nicht stören.
  easier: Drück eine Seite als Tür flach.
  harder: Lass es ohne Geländer einsteigen, deinen Arm ganz in der Nähe.
- id: 20316
  source: '3944581e'
  title: Fische über Bord
  needs: Sitzt sicher
  why: Ausnahmsweise ist es genau richtig, alles hinauszuwerfen.
  steps:
    - Setz dein Kind in einen niedrigen Wäschekorb am Boden und lass eine Hand am Rand.
    - Wirf fünf oder sechs Paar zusammengerollte Erwachsenensocken hinein. „Fische im Boot!“
    - 'Wirf zum Vormachen einen hinaus und ruf bei jedem, den es wirft: „Platsch!“'
    - Lass den nächstliegenden Fisch wieder hineinspringen.
    - Werde am Ende langsamer, damit dein Kind sein Boot leer bekommt.
  tip: Die ersten Würfe gehen oft nach hinten. Schau also, was hinter dem Boot steht.
  easier: Halte die Hand gleich hinter den Rand, damit es die Fische hineinfallen lassen kann.
  harder: Lass dir die Fische an den Bauch werfen.
- id: 20317
  source: '6188879f'
  title: Teddys Schlitten
  needs: Geht ohne Hilfe
  why: Wer etwas zieht, geht in die eine Richtung, während ein Arm und die halbe Aufmerksamkeit in die andere zeigen.
  steps:
    - Leg auf freiem Boden einen Teddy auf das Ende eines Handtuchs.
    - Raff das andere Ende zusammen und gib es deinem Kind in die Hand.
    - Geh voraus, wink es heran und juchze für Teddy.
    - 'Kullert er herunter, ruf mit seiner Stimme: „Warte auf mich!“'
    - Lass dein Kind zurückgehen, aufladen und weiterziehen.
  tip: Falte das Handtuch längs, dann tritt es in den Kurven nicht so leicht darauf.
  easier: Nehmt je einen Zipfel und zieht zusammen.
  harder: Setz Teddy aufrecht hin, sodass er nur bei sanfter Fahrt oben bleibt.
- id: 20319
  source: '36ed139c'
  title: Kuckuck durch die Beine
  needs: Steht ohne Hilfe
  why: Zusammenklappen und wieder hochkommen ist viel Arbeit fürs Gleichgewicht, mit sehr lustiger Aussicht.
  steps:
    - Stell dich auf weichem Boden breitbeinig hin und begrüß dein Kind zwischen den Knien hindurch.
    - 'Hock dich hinter dein Kind und ruf von weit unten: „Hier durch, hier bin ich!“'
    - Warte, bis die Hände am Boden sind und das Gesicht auftaucht.
    - Wink dem Gesicht zwischen den Beinen. „Hallo! Du bist ja verkehrt herum!“
    - Stütz beim Aufrichten wenn nötig seine Hüfte.
  tip: Wackelst du zwischen seinen Füßen mit den Fingern, weiß es, wohin es schauen soll. Das Gewicht gehört auf Hände und Füße, der Kopf bleibt in der Luft.
  easier: Guck seitlich an seinen Beinen vorbei.
  harder: Schau, ob es eine Hand zum Zurückwinken übrig hat.
- id: 20321
  source: '26ef8475'
  title: Der Schnattersitz
  needs: Steht mit Festhalten
  why: Viele Kinder kommen hoch, bevor sie wissen, wie man sanft wieder hinunterkommt.
  steps:
    - Setz dich auf den Boden und stell dein Kind zwischen deine Beine, einen Oberschenkel dicht hinter seinen Knien.
    - Halte ihm deinen Unterarm als Geländer hin.
    - Führ seine Hüfte nach hinten, bis es auf deinem Bein sitzt, und schnattere wie eine Gans.
    - Schau dich nach dem Geräusch um, während es sich wieder hochzieht.
    - Schnattere bei jeder Landung, laut bei einem Plumps, leise bei einer sanften.
  tip: Aufstehen geht am leichtesten, wenn die Füße flach und etwas unter dem Körper stehen.
  easier: Beug dein Knie, dann ist der Sitz höher.
  harder: Nimm das Geländer weg.
- id: 20322
  source: '3486adba'
  title: Runter vom Sockel
  needs: Sitzt sicher
  why: Wer mit einer Papprolle schlägt, muss einen plötzlich längeren Arm einschätzen.
  steps:
    - Leg vor deinem sitzenden Kind einen leichten Ball auf einen Becher.
    - 'Lass ihn selbstgefällig singen: „La la la, mich kriegt keiner.“'
    - Gib deinem Kind eine lange Papprolle und lehn dich außer Reichweite.
    - Sing bei jedem Fehlschlag weiter und verstumm beim Treffer mit einem Krächzen.
    - Setz den Sänger zurück auf seinen Sockel.
  tip: Die ersten Schläge kommen von oben wie ein Hammer. Ein Ball, der viel breiter ist als der Becher, fällt trotzdem.
  easier: Es darf mit der Hand schlagen.
  harder: Stell ihn so, dass nur die Spitze der Rolle hinreicht, und lass dein Kind den Ball zurücklegen.
- id: 20324
  source: '143b7525'
  title: Der endlose Ärmel
  needs: Sitzt sicher
  why: Es beginnt mit spitzen Fingern und endet mit Ziehen, Hand über Hand.
  steps:
    - Stopf dir ein Mulltuch in den Ärmel und lass am Bündchen einen kleinen Zipfel herausschauen.
    - Entdeck ihn stirnrunzelnd. „Was ist das denn?“
    - Lass dein Kind den Zipfel fassen und ziehen.
    - Reicht der Arm nicht mehr, warte, bis die andere Hand übernimmt. „Noch mehr? Und noch mehr?“
    - Schüttle dich, wenn das Ende herausflutscht, und dreh dich zum Nachladen weg.
  tip: Bei kurzen Ärmeln versteckst du das Tuch in den hohlen Händen.
  easier: Lass eine gute Handvoll herausschauen.
  harder: Richte das Bündchen zum Boden, sodass es nach unten ziehen muss.
- id: 20325
  source: '1a66a727'
  title: Aufstehen, Flasche!
  needs: Sitzt sicher
  why: Damit etwas Leichtes stehen bleibt, braucht es eine langsame Hand und Finger, die sich sanft öffnen.
  steps:
    - Stell eine leere Flasche auf hartem Boden zwischen euch.
    - Gähne, kipp sie mit einem Finger um und schnarche.
    - 'Frag dein Kind: „Kannst du sie wieder aufstellen?“'
    - Schnarch bei jedem Umfallen weiter, bis sie stehen bleibt. „Guten Morgen!“
    - Dein Kind darf sie umstupsen, damit sie wieder einschläft.
  tip: Eine kurze, breite Flasche verzeiht viel. Auf Teppich ist es fast unmöglich.
  easier: Leg deine Hand als Halterung um den Flaschenboden.
  harder: Zeig, wie man sie mit Daumen und Finger am Hals hochhebt.
- id: 20326
  source: '271ce88f'
  title: Immer dem Ball nach
  needs: Geht ein paar Schritte allein
  why: 'Werfen, tapsen, bücken, wieder werfen: So wird aus kurzen Wegen ein ganzer Spaziergang.'
  steps:
    - Gib deinem Kind auf einer freien Wiese, fern von Verkehr und Wasser, einen Ball, den es mit beiden Händen halten kann.
    - Frag den Ball „Wohin gehen wir?“ und lass dein Kind ihn werfen.
    - Geht zusammen hinterher, egal, wohin er gerollt ist.
    - Schaut, was er dort gefunden hat, vielleicht eine Kuhle oder einen Schattenfleck.
    - Warte, bis dein Kind ihn aufgehoben hat, und frag ihn wieder.
  tip: Ein etwas schlaffer Ball bleibt früher liegen und wird beim Bücken nicht so leicht weggekickt.
  easier: Hinterherkrabbeln gilt auch.
  harder: Wirf auch mal selbst und schick ihn über holprigeren Boden.
- id: 20327
  source: 'e6a8cf0c'
  title: Holterdiepolter über die Beine
  needs: Geht ein Stück ohne Hilfe
  why: Deine Beine sind weiche Hürden, an denen dein Kind lernt, jeden Fuß hoch anzuheben.
  steps:
    - Setz dich mit weit gegrätschten Beinen auf den Boden. Dein Kind steht außen neben einem Knie.
    - Sag ihm, dass es ein Zug ist, und halte ihm den Unterarm als Stütze hin.
    - Sag beim ersten Bein „Holterdie“ und beim zweiten „polter“.
    - Schick es weiter hinter deinem Rücken herum, das ist der Tunnel.
    - Tute, wenn es zur nächsten Runde wieder auftaucht.
  tip: An den Füßen sind deine Beine am niedrigsten. Beug dich also vor und lass die Strecke dort beginnen.
  easier: Es darf hinüberkrabbeln.
  harder: Nimm die Beine enger zusammen, sodass dazwischen nur ein Schritt Platz hat.
- id: 20329
  source: 'f750d573'
  title: Schubs mich um
  needs: Steht ohne Hilfe
  why: Zum Schieben braucht es einen festen Stand, und man muss sich schnell fangen, wenn etwas nachgibt.
  steps:
    - 'Setz dich auf den Boden, hinter dir freier Platz, und verkünde: „Ich bin ein Fels. Mich bewegt nichts.“'
    - Leg die Hände deines Kindes an deine Schulter.
    - Stemmt es sich dagegen, halte kurz stand und fang dann an zu wanken.
    - Kipp ganz langsam um, einen Arm bereit, falls es mitkommt.
    - Bitte es, dich wieder aufzurichten.
  tip: Beginn immer mit dem Felsspruch, damit Schubsen etwas bleibt, wozu du einlädst.
  easier: Dein Kind kniet, und du fällst schon bei einem Tätscheln.
  harder: Halte durch, bis es richtig aus den Beinen schiebt.
- id: 20330
  source: '075602f2'
  title: Rundherum um den Stuhl
  needs: Krabbelt oder geht an Möbeln entlang
  why: Ecken und Kehrtwenden sind schwerer als Geraden, und diese Jagd besteht nur aus Ecken.
  steps:
    - Stell einen schweren, standfesten Stuhl frei in den Raum und lass eine Hand auf der Sitzfläche.
    - Rutsch auf Knien um ihn herum, knapp vor deinem Kind. Es hangelt sich hinterher oder krabbelt.
    - 'Bleib halb in Sicht und ruf: „Hier entlang!“'
    - Mach nach einer Runde kehrt und triff es Nase an Nase.
    - Schnapp nach Luft und flieh in die neue Richtung, bis du gefangen bist.
  tip: Warte an jeder Ecke, denn dort brauchen die Hände Zeit zum Umgreifen.
  easier: Geh nur bis zur nächsten Seite.
  harder: Wechsle in einer Runde zweimal die Richtung.
- id: 20332
  source: 'fb252df1'
  title: Gewitter im Topf
  needs: Sitzt sicher
  why: Immer im Kreis ist ein neuer Weg für einen Arm, der sonst meistens haut.
  steps:
    - Setzt euch mit einem Topf zusammen und legt einen Bauklotz hinein.
    - Jag den Klotz mit dem Kochlöffel herum, bis es rumpelt. „Es donnert!“
    - Gib den Löffel weiter und leg die andere Hand deines Kindes an den Rand.
    - Wieg dich und rausche wie der Wind, solange sich der Klotz bewegt.
    - Bleibt er liegen, schau nach oben, ob die Sonne scheint.
  tip: In der Mitte gefasst lässt sich der Löffel viel besser führen als am Ende.
  easier: Hin und her schrubben donnert auch schön.
  harder: Wünsch dir ein Gewitter, das sich andersherum dreht.
- id: 20333
  source: 'cbc2fd3c'
  title: Wachse, kleine Blume
  needs: Steht einen Moment frei
  why: Wer ohne Hochziehen aufstehen kann, läuft nach jeder Landung einfach weiter.
  steps:
    - Sitzt dein Kind frei im Raum, besprenkle es mit Fantasiewasser von deinen Fingerspitzen.
    - 'Zeig, wie eine Pflanze wächst: Hände am Boden, Po hoch, dann langsam aufrichten.'
    - 'Gieß noch einmal und sprich: „Wachse, wachse, wachse.“'
    - Steht es, komm näher und schnuppere an deiner schönen Blume.
    - Nies, plumps auf den Po und schau, ob es mitmacht.
  tip: Mit weit auseinandergestellten Füßen wackelt es viel weniger, wenn die Hände den Boden verlassen.
  easier: Leg dein Bein zum Abstützen vor dein Kind.
  harder: Die Blume kommt zum Beschnuppern zu dir gelaufen.
- id: 20334
  source: '216313e6'
  title: Das Fingerklavier
  why: Kleine Ziele verlangen erst einen Zeigefinger, dann Finger und Daumen.
  steps:
    - Kuschelt euch aneinander. Halte die Hand mit gespreizten Fingern hin.
    - Drück auf eine Fingerspitze, sing leise „Pling“ und klapp den Finger ein.
    - Dein Kind drückt die anderen, und jeder hat seinen eigenen leisen Ton.
    - Sind alle eingeklappt, zeig, wie man einen mit zwei Fingern fasst und wieder aufstellt.
    - Schließ in der letzten Runde deine Hand sanft um seine.
  tip: Stütz den Ellbogen auf, damit deine Hand ruhig bleibt.
  easier: Streck nur den Daumen hoch.
  harder: Halte die Finger dicht zusammen und reagiere nur auf eine einzelne Fingerspitze.
