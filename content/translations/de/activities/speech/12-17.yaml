- id: 30301
  source: '77a4d84c'
  title: Achtung, fertig …
  needs: Sitzt sicher
  why: Der Anlauf ist so vertraut, dass sich das letzte Wort fast von selbst sagt.
  steps:
    - Setz dich neben dein Kind und lass ein Spielzeugauto am Boden vor und zurück aufheulen.
    - Ruf „Achtung, fertig, los!“ und schick es durchs Zimmer. Mach das dreimal.
    - Sag beim vierten Mal „Achtung, fertig …“ und halte das Auto fest, das vor Eifer zittert.
    - 'Lass es bei jedem Laut oder Zeichen deines Kindes sausen und ruf mit ihm: „Los!“'
  tip: Halte das Auto beim Warten neben deine Wange, damit es auch dich anschaut.
  easier: Ein Blick in dein Gesicht genügt als Startsignal.
  harder: Sag nur „Achtung …“ und überlass ihm den Rest.
- id: 30302
  source: '434b374f'
  title: Es ist für dich
  needs: Hält Dinge fest und brabbelt
  why: Ein gespielter Anruf hat die ganze Form eines Gesprächs und braucht keine echten Wörter.
  steps:
    - 'Lass einen Bauklotz klingeln, halte ihn ans Ohr und sag: „Hallo? Ja. Ja. Einen Moment.“'
    - Reich ihn weiter. „Für dich. Es ist eine Ente.“
    - Halte dir die Hand ans Ohr, sei die Ente und quak kurz, wenn dein Kind eine Pause macht.
    - Verabschiede dich mit einem deutlichen „Tschüss!“ und nimm die Hand herunter.
    - Seufze, wenn es gleich wieder klingelt.
  tip: Kleinkinder halten den Hörer oft irgendwo hinter den Kopf. Die Verbindung ist auch dort bestens.
  easier: Halte du den Klotz, und ihr sagt nur Hallo.
  harder: Es geht selbst ran und entscheidet, wann es dir den Hörer gibt.
- id: 30303
  source: 'd83fb746'
  title: Wer wohnt im Karton?
  needs: Ahmt einige Laute nach
  why: Tierlaute sind oft leichter als Tiernamen, und zum Rufen taugen sie genauso.
  steps:
    - Setz zwei oder drei Spielzeugtiere in einen Schuhkarton und ruckle daran.
    - Mach gedämpft „Mäh“ und staune. „Da ist jemand drin!“
    - Ruf „Mäh“ zurück und lass nur eine Nase herausschauen.
    - Das Tier traut sich erst weiter, wenn auch dein Kind ruft. Dann galoppiert es auf seinen Schoß.
    - Horcht am Karton, wer noch dort wohnt.
  tip: Heißt gerade jedes Tier „Wauwau“, kommt das Schaf trotzdem heraus und sagt sein eigenes „Mäh“.
  easier: Nimm ein Tier, das immer wieder hineinläuft.
  harder: Dein Kind ruft zuerst, und du schickst das passende Tier heraus.
- id: 30304
  source: '87641aef'
  title: Das Zeigetaxi
  needs: Greift oder zeigt nach Dingen
  why: Ein kleiner Finger darf einen ganzen großen Menschen lenken.
  steps:
    - 'Stell dich mit deinem Kind auf der Hüfte mitten ins Zimmer und frag: „Wohin soll’s gehen?“'
    - Brumm wie ein Motor auf der Stelle, bis es zeigt oder sich in eine Richtung lehnt.
    - Fahr direkt hin und sag den Halt an. „Die Jacken!“
    - Es darf anfassen, wenn das ungefährlich ist. Sonst bestaunt ihr es mit Abstand.
    - 'Dreh dich zum Zimmer und frag: „Und jetzt?“'
  tip: Fahr einmal knapp daneben. Das zweite Zeigen ist meist viel bestimmter, und oft kommt ein Laut dazu.
  easier: Fahr dorthin, wohin es schaut.
  harder: 'Halte zwischen zwei Dingen und frag: „Uhr oder Jacken?“'
- id: 30305
  source: 'f5476e62'
  title: Ahoi, Badeflotte
  needs: Sitzt sicher
  why: Jedes Spielzeug abzugeben und ihm nachzuwinken macht das Ende des Bads feierlich.
  steps:
    - 'Knie in Reichweite deines sitzenden Kindes, halte die Hand auf und sag: „Gib mir bitte die Ente.“'
    - Fahr mit ihr eine letzte Runde um dein Kind und tute wie ein Schiff.
    - Halte auf dem Wannenrand. Sie kann erst abfahren, wenn jemand winkt.
    - Hat dein Kind gewinkt, lass sie verschwinden und bitte um das nächste Spielzeug.
    - Heb dein Kind heraus und zieh den Stöpsel. Winkt zusammen dem Wasser nach.
  tip: Das Lieblingsstück kommt zuletzt und darf mit zum Abtrocknen.
  easier: Sammle die Sachen selbst ein und überlass ihm nur das Winken.
  harder: Warte, bis zum Winken ein „Tschüss“ kommt.
- id: 30306
  source: 'c0576223'
  title: Ruf mich, dann bin ich da
  needs: Brabbelt Silben wie „mama“ oder „papa“
  why: Dein Name erweist sich als Wort mit gewaltiger Wirkung.
  steps:
    - Knie dich vor dein Kind und sink lächelnd in dich zusammen, bis dein Kopf hängt.
    - Ruf mit leiser Stimme deinen Namen, „Mama!“ oder „Papa!“, und richte dich mit einem Ruck auf. „Das bin ja ich!“
    - Sink wieder zusammen und blinzle mit einem Auge zu ihm.
    - Spring bei allem, was wie dein Name klingt, mit ausgebreiteten Armen hoch.
    - 'Pass dich an: Ein Flüstern hebt dich langsam, ein Ruf lässt dich hochschießen.'
  tip: Hebt es deinen Kopf mit der Hand, sag dabei den Namen für dein Kind.
  easier: Komm bei jedem Laut hoch.
  harder: Sink am anderen Ende des Zimmers zusammen, sodass es richtig rufen muss.
- id: 30307
  source: 'a0613ab2'
  title: Nein, nein, Teddy!
  why: Das Wort „Nein“ lernt man leichter kennen, wenn es jemand anderem gilt.
  steps:
    - Lass einen Teddy zu einem sauberen Schuh laufen und sich zum Knabbern vorbeugen.
    - 'Schüttle den Kopf und sag ruhig: „Nein, Teddy. Schuhe sind für die Füße.“ Teddy erstarrt.'
    - Er summt, schaut sich um und schleicht sich wieder an.
    - Wende dich deinem Kind zu. Jedes Kopfschütteln, Fingerwackeln oder „Nei!“ stoppt Teddy sofort.
    - Gibt Teddy endlich auf, füttere ihn mit einem Häppchen Fantasieessen.
  tip: Sag Nein wie im Alltag und überlass Teddy das Herumalbern. So klingt das Wort gleich, wenn es darauf ankommt.
  easier: Du stoppst Teddy, und es schaut zu.
  harder: Teddy hat auch gute Ideen, etwa eine Umarmung, und bekommt dafür ein „Ja“.
- id: 30308
  source: 'e35db462'
  title: Der Deckel klemmt
  needs: Reicht dir Dinge
  why: Um Hilfe zu bitten wirkt hier schnell und ist auch noch lustig.
  steps:
    - Lass dein Kind sehen, wie ein Spielzeugtier in eine durchsichtige Dose hüpft. Drück den Deckel zu und gib ihm die Dose.
    - Sitz nah dabei, die offenen Hände auf den Knien, während es probiert.
    - 'Sobald es zeigt, ächzt oder dir die Dose hinschiebt, sag: „Helfen? Ja, ich helfe!“'
    - Zerrt stöhnend zusammen am Deckel, bis er aufploppt und das Tier herausspringt.
    - Das alberne Tier hüpft gleich wieder hinein.
  tip: Hilf beim ersten Blick zu dir, lange bevor aus ratlos wütend wird.
  easier: 'Halte die Hand hin und frag: „Helfen?“'
  harder: Nimm die Dose und warte, bis es dir zeigt oder sagt, was du tun sollst.
- id: 30309
  source: '604860de'
  title: Schuh, wo bist du?
  why: Dein Kind zeigt schon mit einer Kopfdrehung, welche Wörter es kennt.
  steps:
    - Leg vor dem Rausgehen Schuhe, Mütze und Jacke weit auseinander auf den Boden.
    - 'Schau zur Decke und ruf: „Schuh! Wo bist du, Schuh?“'
    - 'Sobald dein Kind hinschaut, lass ihn piepsen: „Hier bin ich!“'
    - Lass ihn herhüpfen, bedank dich fürs Finden und zieh ihn deinem Kind an.
    - Ruf die anderen, bis alle da sind.
  tip: Lass nach dem Namen gut fünf Sekunden Zeit. In diesem Alter dauert es, bis ein Wort zu seinem Ding findet.
  easier: Leg nur ein Ding hin und lass es zucken.
  harder: Leg die Mütze hinter dein Kind, sodass es sich ganz umdrehen muss.
- id: 30310
  source: 'b6f4bd87'
  title: Komm her und stopp
  needs: Krabbelt oder läuft durchs Zimmer
  why: Mit zwei klaren Handzeichen kann dein Kind Anweisungen folgen und selbst welche geben.
  steps:
    - Knie dich ans andere Ende des Zimmers und wink es mit dem ganzen Arm heran. „Komm, komm, komm!“
    - 'Zeig auf halbem Weg die flache Hand und sing: „Und stopp!“ Staune über das kleinste Zögern.'
    - Wink es den Rest des Wegs in deine Arme.
    - Geh nun zurück und warte auf allen vieren. Krabbel los, wenn seine Hand wedelt, und brems quietschend, wenn sie hochgeht.
  tip: Die meisten Kleinkinder überfahren das Stoppzeichen wochenlang. Oft verstehen sie es zuerst, wenn sie dich anhalten.
  easier: Nehmt nur das Heranwinken.
  harder: Dazu kommt ein Klopfen auf den Boden, das „hinsetzen“ heißt.
- id: 30311
  source: '7eab8318'
  title: Pst … aufwachen!
  needs: Macht einfache Bewegungen nach
  why: Eine Geste sorgt für Ruhe, ein Ruf macht sie zunichte, und über beides bestimmt dein Kind.
  steps:
    - Leg ein Kuscheltier auf den Boden und lass es pfeifend schnarchen.
    - Leg den Finger an die Lippen. Macht zusammen lang „Pssst“.
    - 'Hol tief Luft, fang den Blick deines Kindes und ruf: „Aufwachen!“'
    - Das Tier springt auf, brabbelt verwirrt, gähnt und kippt wieder um.
    - Mach in der nächsten Runde das „Pssst“ und lass dein Kind den Moment wählen.
  tip: Der Pst-Finger landet oft auf der Nase oder darin. Er heißt trotzdem „Pst“.
  easier: Ein Patscher weckt das Tier genauso.
  harder: Das Tier bleibt wach, bis jemand „heia“ sagt.
- id: 30312
  source: '627c4972'
  title: Wie groß bist du?
  needs: Sitzt sicher und hat beide Hände frei
  why: Diese Frage kann dein Kind vollständig mit den Armen beantworten.
  steps:
    - 'Frag im Singsang: „Wie groß bist du?“'
    - 'Wirf selbst die Arme hoch und antworte: „Sooo groß!“'
    - Frag noch einmal und warte. Gehen die Arme hoch, lehn dich zurück, um diese Größe ganz zu erfassen.
    - 'Frag nun: „Wie groß ist eine Ameise?“ Drück Daumen und Finger zusammen und piepse: „So klein.“'
    - Kehr fürs große Finale zur ersten Frage zurück.
  tip: Ist die Frage erst vertraut, holt sie auch beim Pulli-Ausziehen die Arme hoch.
  easier: Halte deine Hände als Ziel über seinen Kopf.
  harder: Frag nach einem Bus, einem Krümel und einem Elefanten und lass es zuerst antworten.
- id: 30313
  source: 'a699a1b7'
  title: Die Tischrede
  needs: Brabbelt in langen Ketten
  why: Mit langem Geplapper proben Kleinkinder das Auf und Ab echter Sprache.
  steps:
    - Ist das Essen vorbei und der Mund leer, klopf aufs Tischchen und bitte deinen Gast um ein paar Worte.
    - Falte die Hände und sei ganz Ohr.
    - Folge der Melodie. Murmle an ernsten Stellen „Wie wahr“ und schmunzle an heiteren.
    - Zitier den besten Satz, Laut für Laut und tief bewegt.
    - Applaudiere am Ende und bitte um eine Zugabe.
  tip: Stockt die Rede unter deinem Blick, geht sie vielleicht weiter, wenn du das Tischchen abwischst.
  easier: Eröffne selbst mit einem Satz Geplapper.
  harder: Stell eine Frage aus dem Publikum und warte auf die Antwort.
- id: 30314
  source: '75e5edef'
  title: Klopf, klopf, auf!
  why: Dein Kind probiert „auf“ aus, ein Wort, das es den ganzen Tag brauchen kann.
  steps:
    - Falte die Hände zu einem Häuschen und späh zwischen den Daumen hinein. „Oh!“
    - Halte es deinem Kind zum Anklopfen hin.
    - Sag langsam „Aaauf“ und öffne es. Zehn Zappelfinger flitzen heraus und seinen Arm hinauf.
    - Klapp das Haus zu. „Zu!“
    - Form nach dem nächsten Klopfen stumm ein weites „A“ und gib ihm Zeit, es zu versuchen.
  tip: Lass „a“, „au“ oder auseinandergehende Hände gelten und sag das ganze Wort, wenn die Tür aufschwingt.
  easier: Öffne schon beim Klopfen.
  harder: Warte heute kurz vor echten Türen und Deckeln, falls das Wort auftaucht.
- id: 30316
  source: 'b3135f3b'
  title: Wirf mir ein Küsschen zu
  needs: Macht einfache Bewegungen nach
  why: Eine Kusshand ist eine ganze Botschaft, verschickt mit einer Hand und einem „Mmma“.
  steps:
    - Setz dich ein Stück entfernt hin. Küss mit lautem „Mmm-ma“ deine Hand und schwing sie zu deinem Kind.
    - 'Tipp dir an die Wange und frag: „Krieg ich auch eins?“'
    - Kommt seine Hand auch nur in die Nähe des Munds, schau dem Küsschen beim Schweben zu und kipp zurück, wenn es landet.
    - Wünsch dir eins aufs Knie und eins auf den Ellbogen. Beide zucken, wenn es ankommt.
    - Bitte um ein letztes, ganz zartes und leg es dir für die Nacht unter die Wange.
  tip: Anfangs bleibt die Hand oft am Mund kleben. Reagier auf das „Mmm“, das Werfen kommt später.
  easier: Hol dir das Küsschen selbst von seiner Hand ab.
  harder: Sag, wer oder was im Zimmer noch eins bekommen soll.
- id: 30318
  source: 'c8cfb076'
  title: Staunen am Fenster
  needs: Greift oder zeigt nach Dingen
  why: Zeigen heißt oft „Erzähl mir davon“, und hier gibt es immer eine Antwort.
  steps:
    - Nimm dein Kind im Bus oder Café an einem geschlossenen Fenster auf den Schoß.
    - Schaut still hinaus, bis es zeigt oder ruft.
    - Sag „Oh!“ und gib dem Ding einen Namen und ein Geräusch. „Fahrrad. Klingeling!“
    - Sei wieder still, sodass dich erst das nächste Zeigen einschaltet.
    - Kommt ein zweites Fahrrad, sag den Namen und überlass ihm das Geräusch.
  tip: Halte deinen Kopf neben seinen und prüf die Blickrichtung. Vielleicht meint es den Mülleimer und nicht die Feuerwehr.
  easier: Benenn, was seine Augen verfolgen.
  harder: Sag „Ich sehe einen Hund“ und lass es ihn finden.
- id: 30319
  source: '182bcd78'
  title: Das große Schulterzucken
  needs: Zeigt oder greift nach Dingen
  why: Schulterzucken fragt, Zeigen antwortet. So führt ihr ein ganzes Gespräch ohne Worte.
  steps:
    - Leg dir vor den Augen deines Kindes eine Socke auf den Kopf.
    - 'Zieh die Schultern hoch, breite die Hände aus und frag: „Wo ist die Socke?“'
    - Schau unter deinen Fuß. Zuck noch deutlicher mit den Schultern.
    - Zeigt es, folge genau dem Finger, neig den Kopf und lass sie fallen. „Da!“
    - Verlier sie als Nächstes auf der Schulter oder im Kragen.
  tip: Sitz knapp außer Reichweite, sonst holt es sie einfach herunter, ohne dir etwas mitteilen zu müssen.
  easier: Lass sie über eine Augenbraue baumeln und nimm ein Lachen als Hinweis.
  harder: Versteck sie ganz und schau, ob es dich mit Schulterzucken fragt.
- id: 30320
  source: 'fe5517d0'
  title: Hoch, runter, platsch
  needs: Sitzt sicher
  why: Mit zwei kurzen Wörtern kann dein Kind einen tropfenden Lappen heben und fallen lassen.
  steps:
    - Bleib direkt an der Wanne und fass einen nassen Waschlappen in der Mitte.
    - Heb ihn ruckweise über die Zehen deines Kindes, und deine Stimme klettert mit. „Hoch, hoch, hoch.“
    - Sag „Runter!“ und lass ihn platschen.
    - Beim nächsten Mal baumelt er oben, bis es „runter“ sagt oder zeigt.
    - Dann bleibt er im Wasser liegen, bis du ein „hoch“ bekommst.
  tip: Viele Kleinkinder nehmen ein Wort für beide Richtungen. Tu, was gemeint ist, und sag das passende.
  easier: Übernimm das „hoch“ selbst und warte nur oben.
  harder: Geh für jedes „hoch“ eine Stufe höher. So bestimmt es, wie groß der Platsch wird.
- id: 30321
  source: 'fcd7ddf7'
  title: Hallo, Baum
  why: Bäume und Bänke drängeln beim Grüßen nie und starren auch niemanden an.
  steps:
    - Geh mit deinem Kind auf dem Arm oder zu Fuß durch einen Park und bleib genau vor einem Baum stehen.
    - 'Wink und sag: „Hallo, Baum!“ Antworte für ihn mit langsamer, knarrender Stimme.'
    - Bewegen sich die Blätter, zeig, dass er zurückwinkt.
    - Verabschiedet euch und winkt im Weitergehen über die Schulter.
    - Dein Kind wählt, wen ihr als Nächstes trefft. Gib dem Mülleimer oder dem Tor eine eigene Stimme.
  tip: Ein Kind, das verstummt, wenn Leute grüßen, kann bei einer Laterne sehr gesellig sein.
  easier: Du redest, und es winkt.
  harder: Bleib stehen und sag nichts. Der Baum spricht nur, wenn man ihn anspricht.
- id: 30322
  source: '4fc8f2ff'
  title: Die Bauchklingel
  needs: Pikst mit einem Finger
  why: Wer den genannten Körperteil findet, wird mit einem albernen Geräusch belohnt.
  steps:
    - 'Drück dir mitten im Anziehen auf den Bauch und sag: „Bauch. Ding-dong!“'
    - 'Zeig auf seinen und frag: „Kannst du an deinem Bauch klingeln?“ Läute, sobald es ihn berührt.'
    - Bau an der Nase eine zweite Klingel ein, die hupt.
    - Frag mal nach der einen, mal nach der anderen.
    - Ist das Oberteil an, prüft, ob der Bauch noch geht. Er klingt jetzt etwas dumpf.
  tip: Drückt es woanders, benenn diese Stelle und gib ihr ein kleines Klonk. Kein Drücken ist umsonst.
  easier: Es klingelt bei dir, da sieht man alles besser.
  harder: Frag, ohne zu zeigen, und schließ auch Knie und Ohren an.
- id: 30326
  source: '8ca90cb0'
  title: Dieselbe winzige Geschichte
  why: Drei Sätze über etwas, das wirklich passiert ist, sind eine Geschichte, die dein Kind miterzählen kann.
  steps:
    - Kuschelt euch zusammen. Wähl einen Moment von heute, in dem ein Geräusch vorkam.
    - Erzähl ihn ganz einfach. „Wir waren draußen. Da war eine Katze. Die Katze machte miau.“
    - Erzähl ihn noch einmal mit genau denselben Worten.
    - Werde beim dritten Mal langsamer und stopp bei „Die Katze machte …“.
    - 'Nimm alles als Schluss, was es anbietet, und flüstere: „Genau so war’s.“'
  tip: Kommt eine Geschichte gut an, behalte sie die ganze Woche. Es macht nichts, dass die Katze am Montag war.
  easier: Macht das Geräusch zusammen.
  harder: Frag „Und dann?“ und hör dir die Fortsetzung an, in welcher Sprache auch immer.
