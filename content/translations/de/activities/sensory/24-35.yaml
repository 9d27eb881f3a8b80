- id: 10501
  source: '2eb975f0'
  title: Der Fühlbeutel
  why: Finger erkennen alte Bekannte auch ohne Hilfe der Augen.
  steps:
    - Dein Kind befühlt Löffel, Ball und Socke und steckt sie in einen Beutel ohne Kordel.
    - Raff ihn oben zusammen, sodass nur ein Arm hineinpasst.
    - 'Jammere: „Mein Fuß friert so. Findet deine Hand die Socke?“'
    - Benutz, was herauskommt. Ist es der Löffel, versuch betrübt, ihn anzuziehen.
    - Steck es zurück und denk dir aus, warum du jetzt etwas anderes brauchst.
  tip: Spicken gehört anfangs dazu. Es hört auf, sobald dein Kind seinen Fingern traut.
  easier: Beginnt nur mit Ball und Socke.
  harder: Es soll sagen, was es hält, bevor es herauskommt.
- id: 10502
  source: '3a0981ae'
  title: Wo saß der Marienkäfer?
  why: Dein Kind findet eine Stelle an seinem Körper allein nach dem Gefühl.
  steps:
    - Deine Fingerspitze ist ein Marienkäfer, der zu schüchtern zum Landen ist, solange jemand guckt.
    - Schaut dein Kind zur Decke, setz ihn zwei Sekunden auf sein Knie und flieg weg.
    - Frag, wo er gelandet ist, und benenn die Stelle, auf die es zeigt.
    - Nach ein paar Landungen sucht er einen Ellbogen oder ein Kinn. Kann dein Kind ihm den Weg zeigen?
  tip: Auf dicker Kleidung muss er ein bisschen stampfen.
  easier: Er bleibt sitzen, bis die Hand deines Kindes da ist.
  harder: Lande an zwei Stellen, bevor du fragst.
- id: 10503
  source: 'c2d82f79'
  title: Socke sucht Freunde
  why: Hält dein Kind zwei Farben nebeneinander, erkennt es gleiche, lange bevor es sie benennen kann.
  steps:
    - Nimm eine einfarbige Socke in einem kräftigen Ton und erzähl, dass sie sich nach Dingen in ihrer Farbe sehnt.
    - Dein Kind trägt sie herum und hält sie an alles, was passen könnte.
    - 'Passt es, quietscht die Socke: „Rot, wie ich!“'
    - 'Sonst sagt sie höflich: „Hübsch, aber du bist blau.“'
    - Geht zum Schluss noch einmal herum und winkt allen neuen Freunden.
  tip: Buchrücken und die Obstschale sind ergiebige Reviere.
  easier: Bleib vor zwei Dingen stehen, von denen eins passt.
  harder: Die Socke bleibt am Boden sitzen, und ihr sucht aus dem Gedächtnis.
- id: 10504
  source: '9c07be98'
  title: Was war das für ein Geräusch?
  why: Schon ein Geräusch allein ruft das Ding in Erinnerung, das es gemacht hat.
  steps:
    - 'Probiert zusammen drei Geräusche: Papier knüllen, mit dem Löffel im Becher rühren, den Reißverschluss der Jacke ziehen.'
    - Bitte dein Kind, sich umzudrehen.
    - Mach eins der Geräusche und leg dann unschuldig die Hände in den Schoß.
    - Es dreht sich zurück und probiert, bis es das richtige hat. „Das war’s!“
    - Dann schaust du zur Wand.
  tip: Mach das Geräusch gut fünf Sekunden lang, denn die ersten zwei braucht es, um sich aufs Hören einzustellen.
  easier: Nehmt nur Papier und Becher.
  harder: Mach zwei Geräusche nacheinander.
- id: 10505
  source: '2adc6626'
  title: Die Spürnase
  why: Hier verrät die Nase, was die Augen nicht sehen können.
  steps:
    - Stell zerdrückte Banane und ein paar zerriebene Kräuterblätter bereit und riecht zusammen an beidem.
    - Gib heimlich etwas von einem in den Becher und spann das Tuch darüber.
    - Verkünde, dass sich da jemand versteckt und nur eine Nase herausfindet, wer.
    - Dein Kind schnuppert am Becher und zeigt auf die Banane oder die Kräuter.
    - Zieh das Tuch weg. „Erwischt, Banane!“
  tip: Versteck zuerst die Kräuter, denn Bananenduft bleibt im Becher hängen.
  easier: Riecht gleich nach dem Becher noch einmal an beiden Verdächtigen.
  harder: Lass den Becher manchmal leer.
- id: 10506
  source: '8351c0d1'
  title: Rückenpizza
  why: Jeder Belag ist eine andere Berührung, und dein Kind bestellt.
  steps:
    - Dein Kind legt sich auf den Bauch und ist die Pizza.
    - Knete sanft die Schultern und verstreich dann mit der flachen Hand in großen Kreisen die Soße.
    - Nimm Wünsche entgegen. Käse rieselt von den Fingerspitzen, Pilze werden langsam mit dem Daumen aufgedrückt.
    - Back sie unter zwei ruhigen, warmen Händen und zähl bis zehn.
    - Schneide sie mit der Handkante und futtere sie auf.
  tip: Achte darauf, welcher Belag zweimal bestellt wird. Diese Berührung kannst du dir für schwere Tage merken.
  easier: Back eine kleine auf seiner Hand, wo es zuschauen kann.
  harder: Leg wortlos einen Belag auf und frag, was es war.
- id: 10508
  source: '1127794f'
  title: Kamel, Schwan oder Krebs?
  why: Drei Arten, getragen zu werden, geben deinem Kind drei Gefühle zur Auswahl.
  steps:
    - Nimm dein Kind hoch, halte es dicht an dir und sag, dass drei Tiere einen Ritt anbieten.
    - Geh als Kamel mit langen, schaukelnden Schritten über freien Boden.
    - Komm als Schwan zurück, so sanft, dass es kaum einen Schritt spürt.
    - Trippel als Krebs seitwärts.
    - Frag, mit wem es ins Bad reisen will, und lass es unterwegs umsteigen.
  tip: Sag gleich am Anfang, wie viele Ritte es gibt, bevor die Tiere Pause brauchen.
  easier: Biete nur „holprig“ oder „sanft“ an.
  harder: Es versteckt das Gesicht an deiner Schulter und errät das Tier.
- id: 10510
  source: '4640fbef'
  title: Mein Schatten klebt an mir
  why: Wer seinen Schatten loswerden will, merkt am schnellsten, was der so macht.
  steps:
    - Zeig deinem Kind auf ebenem Boden abseits vom Verkehr, die Sonne im Rücken, den Schatten an seinen Füßen.
    - Schlag vor, ihn vom Bein zu schütteln und dann vor ihm wegzulaufen.
    - Schaut nach jedem Versuch nach. „Immer noch da!“
    - Führ es in den Schatten eines Baums oder einer Mauer und schaut euch um. Endlich weg.
    - Streckt einen Arm ins Licht und seht nach, ob er dort wartet.
  tip: Ist ihm der Verfolger unheimlich, zeig erst deinen Schatten und lass ihn winken.
  easier: Bleibt stehen, flattert und schaut, wie er zurückflattert.
  harder: Es soll seinen ganzen Schatten in deinem verstecken.
- id: 10511
  source: '3c4bbe6c'
  title: Was fühlt sich genauso an?
  why: Dein Kind behält eine Oberfläche im Kopf, während seine Hand anderswo danach sucht.
  steps:
    - Reibt zusammen über etwas Flauschiges, etwa den Teppich. Sag deinem Kind, dass das Flauschgefühl jetzt in seiner Hand ist.
    - Es macht eine Faust, damit nichts herausfällt.
    - Eilt durchs Zimmer und öffnet die Hand auf einem Ding nach dem anderen. „Gleich oder anders?“
    - Fühlt sich etwas gleich an, schüttelt die Hand leer und beginnt neu mit etwas Glattem.
  tip: Lass alles gelten, was sich für dein Kind gleich anfühlt, auch wenn du anders wählen würdest.
  easier: Trag es zu zwei sehr verschiedenen Flächen zur Auswahl.
  harder: Beginnt mit etwas Gerilltem oder Hubbeligem, dazu findet man schwerer ein Gegenstück.
- id: 10512
  source: 'a80e6605'
  title: Schmetterling oder Bär?
  why: Wer leicht und fest nacheinander spürt, kann sich beides wünschen.
  steps:
    - Streif mit einer Fingerspitze den Arm deines Kindes. „Schmetterling.“
    - Drück dieselbe Stelle langsam mit der ganzen Hand. „Bär.“
    - Frag, wer als Nächstes kommen soll, und lass dir zeigen, wohin.
    - 'Halte deinen Arm hin und bestell einen Schmetterling. Landet er schwer, sag: „Ich glaube, das ist ein Bär mit Flügeln!“'
  tip: „Schmetterlingshände“ ist später ein nützliches Wort, wenn ein Baby oder eine Torte in der Nähe ist.
  easier: Du machst alle Besuche, und es wählt aus.
  harder: Nehmt eine Katze dazu, die irgendwo dazwischenliegt.
- id: 10513
  source: 'a155b3b8'
  title: Klopf, klopf, überall
  why: Türen, Wände und Böden antworten auf ein Klopfen mit ihrer eigenen Stimme.
  steps:
    - Klopf an eine Holztür und sprich mit passender Stimme. „BUMM, BUMM, wer ist da?“
    - Klopf an die Wand und antworte mit dünner, gepresster Stimme.
    - Dein Kind geht voran und klopft an stabile Dinge, und du sprichst für sie. Meidet Glas und alles Heiße.
    - Nehmt auch etwas Weiches, das nur nuscheln kann.
    - Kehrt für ein letztes Duett dorthin zurück, wo es am meisten dröhnt.
  tip: Zeig ihm, wie man mit der Seite der Faust klopft, falls die Knöchel empfindlich werden.
  easier: Patscht mit der flachen Hand.
  harder: Klopf irgendwo, während es wegschaut, und lass es suchen, wo das war.
- id: 10514
  source: '7b11ccc0'
  title: Drei kleine Kostproben
  why: Mit Mäuseportionen wird aus dem Essen ein Erforschen.
  steps:
    - Gib je einen Tupfen Obstmus, Joghurt und weiches Gemüse in drei Mulden des Blechs.
    - Setzt euch als zwei Mäuse hin, die gehört haben, dass eins davon süß ist.
    - 'Dein Kind probiert mit der Fingerspitze in beliebiger Reihenfolge. Frag jedes Mal: „Ist es das?“'
    - Piepst über die Entdeckung und sucht dann das Saure.
    - Füll die Mulde nach, auf die es tippt.
  tip: Auch eine Maus, die nur schnuppert, spielt mit. Belass es dabei.
  easier: Kostet und benennt alles, ohne zu suchen.
  harder: Nehmt zwei Obstsorten und entscheidet, welche süßer ist.
- id: 10517
  source: 'f7c3911b'
  title: Warme Schüssel, kühle Schüssel
  why: Zwei Schüsseln Wasser sehen gleich aus. Nur ein eingetauchter Finger kann sie unterscheiden.
  steps:
    - Stell zwei Schüsseln auf ein Handtuch, eine mit etwas lauwarmem Wasser, eine mit kühlem.
    - Hol ein Tier dazu, das nur im warmen baden will.
    - Dein Kind prüft beide mit der Hand und setzt das Tier hinein. Es seufzt oder springt mit „Brrr!“ heraus.
    - Schieb die Schüsseln umeinander und lass es wieder prüfen.
  tip: Bald wird es absichtlich die kalte wählen. Das zeigt, dass es den Unterschied kennt.
  easier: Tauch in jede Schüssel gleichzeitig eine seiner Hände.
  harder: Fühlt nur außen an den Schüsseln.
- id: 10518
  source: '22c73e62'
  title: Morgen hinter geschlossenen Augen
  why: Für die meisten Kinder ist es neu, dass auch geschlossene Augen hell und dunkel unterscheiden.
  steps:
    - Setzt euch vor einem hellen, geschlossenen Fenster auf den Boden, nicht in die pralle Sonne, und macht die Augen zu.
    - Dein Kind legt die Hände auf die geschlossenen Augen. „Nacht.“
    - Es nimmt die Hände weg, die Augen bleiben zu. „Morgen!“
    - Lass nun deine Hand langsam wie eine Wolke vor seinem Gesicht vorbeiziehen. Es ruft, wenn es dunkel wird.
  tip: Zweijährige kneifen die Augen fest zu, dann kommt kein Schimmer durch. Bitte um Schlafaugen.
  easier: Bleibt dabei, dass es die eigenen Hände auflegt und wegnimmt.
  harder: Frag, welche Farbe der Morgen da drinnen hat.
- id: 10519
  source: '85e63ab7'
  title: Gute Nacht, ihr Geräusche
  why: Nachtgeräusche sind freundlichere Gesellschaft, wenn dein Kind weiß, woher sie kommen.
  steps:
    - Liegt bei gedämpftem Licht still beieinander, bis ein Geräusch kommt.
    - Flüstere „Wer war das?“ und lass ihm Zeit zum Überlegen.
    - Wünscht dem Geräusch mit Namen eine gute Nacht. „Gute Nacht, Bus. Gute Nacht, Wasser in der Leitung.“
    - Lauscht auf ein leiseres Geräusch und dann auf ein noch leiseres.
    - Zuletzt kommt das Geräusch, das euch am nächsten ist. „Gute Nacht, Atem.“
  tip: Kannst du ein Geräusch nicht einordnen, gib mit gelangweilter Stimme eine öde Erklärung.
  easier: Du nennst die Geräusche, und dein Kind sagt „Nacht“.
  harder: Entscheidet bei jedem, ob es von drinnen oder draußen kommt.
- id: 10520
  source: '70086604'
  title: Gleich fällt ein Tropfen
  why: Beim Warten auf einen Tropfen ist dein Kind ganz bei einem Fleckchen Haut.
  steps:
    - Lass dir ein Knie, eine Hand oder einen Fuß zeigen, der gern einen Regentropfen hätte.
    - Tauch einen Finger in den Becher und halte ihn über die Stelle.
    - Schaut, wie der Tropfen dicker wird und zittert. „Gleich kommt er …“
    - Ist er gelandet, verfolgt seine Kitzelspur, bis er anhält.
    - Gib den Becher weiter und halte dein Handgelenk hin.
  tip: Kühles Wasser spürt man auf trockener Haut am besten. Wählt also jedes Mal eine neue Stelle.
  easier: Tupf den Tropfen direkt auf die Haut.
  harder: Es schaut weg und sagt dir, wann er gelandet ist.
- id: 10522
  source: '9de7921d'
  title: Immer der Nase nach
  why: Ein Weg, den dein Kind vom Sehen kennt, hat für die Nase ganz eigene Wegweiser.
  steps:
    - Zieht Hand in Hand auf einem Weg abseits vom Verkehr los, als zwei Hunde mit erhobener Nase.
    - Bleibt an einem Zaun, einer Hecke oder einer Cafétür stehen und schnuppert dreimal kurz.
    - Wedelt, wenn es gut riecht, und knurrt, wenn es stinkt.
    - Dein Hündchen wählt den nächsten Halt und schnuppert mit etwas Abstand.
    - Prüft auf dem Heimweg, ob der beste Duft noch da ist.
  tip: Kurz nach dem Regen riecht alles stärker.
  easier: Steuert einen unverkennbaren Duft an, etwa frisches Brot oder gemähtes Gras.
  harder: Schnappt einen Geruch aus der Luft auf und findet heraus, woher er kommt.
- id: 10523
  source: '16672f43'
  title: Der Schubberbaum
  why: Auch ein Rücken kann Flächen vergleichen, und dein Kind bestimmt, wie fest es sich anlehnt.
  steps:
    - Wacht als zwei Bären auf, die es furchtbar zwischen den Schultern juckt.
    - 'Stellt euch rücklings an eine freie Wand und schubbert euch. Brummt: „Zu glatt.“'
    - Legt euch hin und probiert den Boden, die Tatzen in der Luft.
    - Setz dich mit angezogenen Knien hin und lass dein Bärenkind deine Schienbeine probieren.
    - Frag, welcher Baum der beste war, und schubbert euch dort noch einmal lang und stöhnend.
  tip: Durch ein dünnes Oberteil spürt man viel mehr als durch einen Pulli.
  easier: Halte deine Finger still wie Zweige, an denen es sich reiben kann.
  harder: Jetzt juckt nur eine Schulter oder Hüfte, sodass es zielen muss.
- id: 10524
  source: '95630372'
  title: Das Bauchradio
  why: In einem Menschen gibt es Geräusche, die nur ein aufgelegtes Ohr hört.
  steps:
    - Leg dich hin, erzähl von dem Radio in dir und lass dein Kind ein Ohr flach auf deinen Bauch legen.
    - Sei still, bis etwas gluckert, und lass dir das Geräusch dann vormachen.
    - Es stellt an deinem Daumen einen anderen Sender ein und rückt mit dem Ohr zur Brust, um dein Herz zu hören.
    - Setz dich auf, damit es an deinem Rücken horchen kann, während du leise die Nachrichten sprichst.
  tip: Bäuche gluckern am meisten kurz vor dem Essen oder kurz nach dem Trinken.
  easier: Beginnt mit deiner Stimme, die sendet immer.
  harder: Es soll im Takt des Pochens auf deinen Arm klopfen.
- id: 10525
  source: 'c16d217a'
  title: Schieb die Wand weg
  why: Bei einer Riesenanstrengung und der Ruhe danach spürt dein Kind, wie seine Muskeln an- und ausgehen.
  steps:
    - Beschwer dich, dass das Zimmer zu klein ist, und wählt eine feste, freie Wand zum Verschieben.
    - Versucht es mit je einem Finger. Nichts.
    - Stemmt beide Hände dagegen und schiebt zusammen. Zählt laut bis fünf.
    - 'Hört auf und lasst die Arme baumeln. Frag: „Kribbeln deine Arme? Schau mal deine Hände an!“'
    - Schreite das Zimmer ab und erklär es für ein winziges bisschen größer. Versucht es dann mit dem Rücken.
  tip: Nackte Füße geben Halt. Auf Socken rutscht dein Kind weg.
  easier: Legt euch hin und schiebt mit beiden Füßen.
  harder: Lass es deinen Arm fühlen, während du schiebst, und noch einmal danach.
- id: 10526
  source: '3ea3a05f'
  title: Woher weht der Wind?
  why: Wind kommt irgendwoher, und das Gesicht deines Kindes findet die Richtung.
  steps:
    - Stellt euch an einem windigen Tag auf eine freie Fläche fern von Verkehr und Wasser und dreht euch langsam.
    - Haltet an, wenn der Wind genau auf die Nase bläst und in beiden Ohren rauscht.
    - Dreht ihm den Rücken zu. Lass dir zeigen, wo er jetzt schiebt.
    - Lasst euch ein paar Schritte wehen.
    - Versteckt euch hinter einer Mauer, wo er euch nicht findet. Dann guckt hervor und lasst euch erwischen.
  tip: Nehmt kurz die Kapuzen ab. Ohren und Haare sind die besten Windmesser.
  easier: Nimm dein Kind auf den Arm und dreh dich selbst.
  harder: Es soll ein Versteck aussuchen, in das der Wind nicht kommt.
- id: 10528
  source: 'ead538c7'
  title: Ein Knubbel im Bett
  why: Dein Kind tastet mit dem ganzen Rücken den Boden nach einem kleinen Hubbel ab.
  steps:
    - Schieb ein Sockenknäuel unter eine gefaltete Decke am Boden, während dein Kind wegschaut.
    - Führ es zum besten Bett deines Hotels und bitte es, sich vorsichtig hinzulegen.
    - Erkundige dich, ob alles ganz bequem ist.
    - Sei entsetzt über die Beschwerde. „Ein Knubbel? Wo drückt er denn?“
    - Entferne ihn, entschuldige dich und mach das Bett genauso schlecht neu.
  tip: Zerwühl die Decke etwas, damit man den Knubbel nicht vorher sieht.
  easier: Nimm ein dickes Bündel, genau unterm Po.
  harder: Versteck zwei Knubbel oder eine dünne Socke.
- id: 10530
  source: '8dae7794'
  title: Die Finger-Straßenbahn
  why: Eine gleitende Hand merkt genau, wo eine Oberfläche in die nächste übergeht.
  steps:
    - Seid zusammen eine Straßenbahn, die nur fährt, solange eure Finger die Wand berühren.
    - Fahrt hintereinander los, die Hände auf Schulterhöhe deines Kindes.
    - Klingle „Bim, bim!“, sobald es sich anders anfühlt, und sag die Haltestelle an. „Kalte Fliesen. Raufasertapete.“
    - Dann fährt dein Kind vorn und klingelt. Umfahrt Heizkörper, Steckdosen und Türangeln.
  tip: Ein Flur mit Garderobe hat die meisten Haltestellen pro Meter.
  easier: Trag dein Kind, und es streckt einen Arm aus.
  harder: Es schaut geradeaus, sodass nur die Finger von der Haltestelle wissen.
- id: 10532
  source: '4363aef5'
  title: Da ist was in meinem Schuh
  why: Zehen können erkunden, wohin die Augen nicht kommen.
  steps:
    - Stopf eine kleine Socke in die Spitze eines deiner Schuhe.
    - Setz dein barfüßiges Kind vor das Paar und flüstere, dass in einem jemand schläft.
    - Es schiebt in jeden tief einen Fuß und wackelt mit den Zehen.
    - Hat es sich entschieden, greift es hinein und zieht die Schlafmütze heraus.
    - Schau weg, während es sie für deinen Fuß versteckt.
  tip: In Hausschuhen oder weiten Turnschuhen haben die Zehen am meisten Platz zum Stöbern.
  easier: Nimm ein dickes Knäuel, auf das der Fuß früh stößt.
  harder: Steck manchmal in beide Schuhe eine Socke oder in keinen.
- id: 10534
  source: 'f09570dd'
  title: Die Delle, die bleibt
  why: Weich ist nicht gleich weich. Manches kommt zurück, anderes bleibt eingedrückt.
  steps:
    - Leg Schwamm, Kissen und eine Kugel Knete nebeneinander.
    - 'Dein Kind drückt den Daumen in den Schwamm, lässt los und ruft: „Komm zurück!“ Und er kommt.'
    - Probiert das Kissen. Das muss man vielleicht zweimal rufen.
    - Probiert die Knete. Ruft, lockt und bettelt, aber diese Delle bleibt.
    - Findet heraus, zu welcher Sorte dein Arm gehört.
  tip: Hebt es den Daumen langsam, spürt es, wie der Schwamm nachkommt.
  easier: Nehmt die ganze Faust und nur Schwamm und Knete.
  harder: Es drückt mit geschlossenen Augen und sagt, ob die Delle wieder weggeht.
- id: 10535
  source: '81b04f58'
  title: Schnee auf dem schlafenden Fuchs
  why: Um zu merken, dass ein kleines Gewicht fehlt, muss der Körper sehr still sein.
  steps:
    - Dein Kind legt sich als dösendes Füchslein auf den Boden.
    - Leg auf jeden Arm und jedes Bein ein gefaltetes Geschirrtuch und drück es sanft an. „Schnee auf dieser Pfote.“
    - Sind die Augen zu, heb eins so langsam wie möglich ab.
    - Das Füchslein winkt mit der Pfote, auf der der Schnee geschmolzen ist.
    - Macht weiter, bis Frühling ist und es sich recken kann.
  tip: Lass die Tücher liegen, bis sie warm sind. Dann ist die kühle Stelle ein zweiter Hinweis.
  easier: Zieh den Schnee herunter, sodass er etwas schleift.
  harder: Lass zwei gleichzeitig schmelzen.
- id: 10536
  source: 'aea88420'
  title: Biene nah, Biene fern
  why: Was lauter wird, kommt näher, und das kann dein Kind ohne Hinsehen einschätzen.
  steps:
    - Setz dein Kind als Blume hin, mit dem Rücken zu dir.
    - Fang am anderen Ende des Zimmers leise und gleichmäßig an zu summen.
    - Komm näher, schwirr davon und komm wieder näher.
    - Glaubt es, die Biene sei zum Greifen nah, ruft es „Hallo, Biene!“ und dreht sich um.
    - Bist du nah, gibt es einen Nasenstups. Sonst winkst du von Weitem und summst weiter.
  tip: Summ immer gleich laut, den Rest macht der Abstand. Sind Bienen unbeliebt, sei eine Taube.
  easier: Flieg ohne Umwege heran.
  harder: Summ immer nur kurz und beweg dich in den Pausen.
- id: 10537
  source: '74e29a01'
  title: Hände, Zehen, schweben
  why: Als Brett einer ganz niedrigen Wippe spürt dein Kind sein Gewicht von einem Ende zum anderen wandern.
  steps:
    - Setz dich mit ausgestreckten Beinen auf weichen Boden. Dein Kind darf sich bäuchlings quer über deine Oberschenkel legen, die Hände zum Boden.
    - Halte seine Hüfte und heb ein Knie etwas, bis seine Hände aufdrücken. „Hände!“
    - Wechsle das Knie, sodass es langsam zur anderen Seite kippt. „Zehen!“
    - 'Sucht die Mitte, in der kein Ende schwer ist. Flüstere: „Schweben.“'
    - Frag, ob es mehr wippen oder mehr schweben möchte.
  tip: Ein paar Zentimeter Neigung fühlen sich da unten nach viel an. Spielt das erst lange nach dem Essen.
  easier: Es bleibt ganz schlaff, und du wippst sachte und gleichmäßig.
  harder: Beweg dich sehr langsam, und es ruft, sobald es sich waagerecht fühlt.
- id: 10539
  source: '460c8bd8'
  title: Das Pfützenbild
  why: Die Augen müssen umschalten, um statt der Pfütze zu sehen, was sich darin spiegelt.
  steps:
    - 'Hockt euch abseits vom Verkehr an eine flache Pfütze. Frag: „Wie kommt denn der Baum da rein?“'
    - Beugt euch vor, bis zwei Gesichter dazukommen.
    - Dein Kind tippt mit der Fußspitze ins Wasser und bringt das ganze Bild durcheinander.
    - Haltet still und schaut, wie es Stück für Stück wieder heil wird.
    - Geht auf die andere Seite und seht, was von dort aus darin ist.
  tip: Pfützen auf dunklem Grund machen die klarsten Bilder.
  easier: Wink, damit es die Hand findet, die zurückwinkt.
  harder: Entdeckt etwas im Wasser und zeigt dann auf das echte.
- id: 10540
  source: '276bac34'
  title: Der Fäustling hat keine Ahnung
  why: Ist eine Hand eingepackt, zeigt sich, wie viel die andere die ganze Zeit spürt.
  steps:
    - Zieh deinem Kind einen Fäustling an und führ diese Hand leicht über die Zinken des Kamms.
    - Sprich schläfrig für den Fäustling. „Also, ich finde das glatt.“
    - Die nackte Hand prüft nach und stellt es richtig.
    - Weiter zum kalten Löffel, den der Fäustling steif und fest für warm und wollig hält.
    - Zieht durchs Zimmer. Der Fäustling liegt bei allem daneben.
  tip: Je dicker der Fäustling, desto schöner der Streit.
  easier: Biete die Wörter an. „Ist das glatt oder piksig?“
  harder: Kann es mit geschlossenen Augen durch den Fäustling Kamm und Löffel unterscheiden?
- id: 10541
  source: 'aa68c770'
  title: Ohren auf, Ohren zu
  why: Dein Kind entdeckt, dass es einen eigenen Lautstärkeregler hat.
  steps:
    - Drück dir irgendwo mit stetem Stimmengewirr, etwa im Café, die Hände auf die Ohren und staune.
    - Dein Kind probiert es bei sich. Wo sind denn alle hin?
    - Seine Hände sind Türen. Sie gehen ganz langsam auf und lassen den Lärm wieder herein.
    - Klapp die Hände vor deinen Ohren leicht auf und zu, sodass alles „wa-wa-wa“ macht.
    - Macht sie wieder zu und summt. Dieses Geräusch ist innen!
  tip: Erinnere es beim nächsten Händetrockner an seine Ohrentüren.
  easier: Mach ein langes „Schhh“, das es aussperren kann.
  harder: Frag, welches Geräusch sich auch durch geschlossene Türen schleicht.
