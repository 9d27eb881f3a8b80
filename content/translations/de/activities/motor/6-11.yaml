- id: 20201
  source: '3f7b4bdc'
  title: Die Bauchuhr
  needs: Stemmt sich in Bauchlage hoch
  why: Sich auf der Stelle zu drehen ist für Babys oft die erste Art, irgendwohin zu kommen.
  steps:
    - Leg dein Baby auf festem Boden auf den Bauch, mit Platz rundherum.
    - 'Klopf neben einer Schulter mit der Rassel auf und sag: „Tick, tack.“'
    - Wandern die Hände darauf zu, rück sie im Kreis ein Stück weiter.
    - Nach einer Vierteldrehung schlägt die Uhr „Gong!“, und dein Baby bekommt die Rassel.
    - Dreh die Uhr andersherum zurück, wenn dein Baby bereit ist.
  tip: Halte die Rassel dicht an seiner Seite. Liegt sie vorn, rudert es nur mit Armen und Beinen.
  easier: Rück sie nur eine Handbreit weiter.
  harder: Der Gong kommt erst nach einer halben Drehung.
- id: 20202
  source: '2be6908d'
  title: Bei den Seelöwen
  needs: Stützt sich in Bauchlage auf die Unterarme
  why: Folgt dein Baby deinem Gesicht nach oben, kommt es von den Ellbogen auf die gestreckten Arme.
  steps:
    - Legt euch bäuchlings auf den Boden, fast Nase an Nase.
    - Drück dich ein paar Zentimeter hoch und warte, bis dein Baby nachkommt.
    - Stupst oben die Nasen aneinander, und du machst leise „Örk, örk!“.
    - Lasst euch zusammen zum Ausruhen auf die Felsen sinken.
    - Geh bei der nächsten Vorstellung ein kleines bisschen höher.
  tip: Auf einer losen Decke rutschen die Hände weg. Nimm lieber den blanken Boden oder Teppichboden.
  easier: Reibt die Nasen auf Ellbogenhöhe.
  harder: Halte oben eine Flosse hin, auf die es mit einer Hand patschen kann.
- id: 20203
  source: 'd2e0b69b'
  title: Kuller zu mir
  needs: Fängt an, sich zu drehen
  why: Wenn du das Ziel bist, wird aus dem Drehen eine Art zu reisen.
  steps:
    - Leg dein Baby bäuchlings auf den Teppich und dich daneben, eine Drehung entfernt.
    - Klopf auf den Platz zwischen euch. „Hier drüben wird gekuschelt.“
    - Roll dich zum Vormachen selbst auf den Rücken und warte.
    - Kullert es gegen dich, sag „Bums!“ und knuddle es.
    - Rutsch eine Drehung weiter weg.
  tip: Halte dein Gesicht etwas höher als seins, denn der Blick nach hinten oben leitet die Drehung ein.
  easier: Lass es schon auf der Seite liegend beginnen.
  harder: Lass Platz für zwei Drehungen hintereinander.
- id: 20204
  source: 'c4392cb6'
  title: Theater in der ersten Reihe
  needs: Hält den Kopf sicher und sitzt mit Hilfe
  why: Eine sehenswerte Vorstellung hält den Kopf oben, während die Arme das erste Sitzen stützen.
  steps:
    - Setz dein Baby auf dem Boden zwischen deine Beine, mit dem Rücken zu dir.
    - Stell als Bühne eine umgedrehte Schüssel knapp vor seine Füße.
    - Hilf ihm, beide Hände auf den Boden zu stützen, und lass eine Hand um seinen Bauch.
    - Das Kuscheltier betritt die Bühne, tanzt und verbeugt sich.
    - In der Pause lehnst du dein Baby an dich.
  tip: Sinkt die Nase Richtung Zehen, war die Nummer zu lang.
  easier: Lass es sich auf dein Schienbein stützen, das ist höher als der Boden.
  harder: Bring den Star so nah, dass es ihn mit einer Hand tätscheln kann.
- id: 20205
  source: 'c71109dd'
  title: Froschstart
  needs: Hält in Bauchlage die Brust oben
  why: 'Dein Baby entdeckt: Drücken die Füße nach hinten, geht es für den Rest nach vorn.'
  steps:
    - Knie dich hinter dein Baby, das auf glattem, freiem Boden auf dem Bauch liegt.
    - Beugt es die Knie, leg deine Handflächen wie eine Wand an seine Sohlen.
    - Quak leise und warte. Das Schieben überlässt du ganz ihm.
    - 'Stößt es sich ab und rutscht los, ruf: „Hops!“'
    - Rück mit deiner Wand wieder an die Füße.
  tip: Nackte Füße und ein bekleideter Bauch sind die beste Mischung aus Halt und Gleiten.
  easier: Lass es nur drücken und deine Hände spüren, ohne vom Fleck zu kommen.
  harder: Biete die Wand erst dem einen Fuß an, dann dem anderen.
- id: 20206
  source: 'd5e6846e'
  title: Keine Rasseln im Tunnel
  needs: Hält ein Spielzeug und führt beide Hände zusammen
  why: Eine volle Faust passt durch keinen Ärmel. So hat dein Baby einen echten Grund, die Hand zu wechseln.
  steps:
    - Setz dich mit deinem Baby auf dem Schoß auf den Boden und gib ihm eine Rassel. Führ die leere Hand durch ihren Jackenärmel.
    - Halte den anderen Ärmel an die Rassel. „Tut, tut! Zu breit für den Tunnel.“
    - Tipp die freie Hand an und warte. Vielleicht wechselt die Rassel hinüber, womöglich mit Umweg über den Mund.
    - Ruf „Freie Fahrt!“ und zieh den Ärmel mit einem Wusch an.
    - Spielt es beim Ausziehen noch einmal.
  tip: An einer Ringrassel hat die zweite Hand viel Platz zum Zugreifen.
  easier: Schieb die Ellbogen sanft nach innen, bis beide Hände an der Rassel sind.
  harder: Fang mit der vollen Hand an, dann muss die Rassel zweimal wechseln.
- id: 20207
  source: 'c473b0cb'
  title: Tauziehen mit Waschlappen
  why: Hält dein Baby gegen leichten Widerstand fest, spürt es, wie stark sein Griff ist.
  steps:
    - Dein Baby liegt auf dem Boden. Biete ihm unten bei der Hand, weg vom Gesicht, den Zipfel eines trockenen Waschlappens an.
    - Hat es ihn, zieh ihn mit zwei Fingern straff, so leicht, dass seine Schultern am Boden bleiben.
    - Ächze und stöhne, als hättest du einen Wal an der Angel.
    - Beim ersten richtigen Ruck lässt du los. „Schon wieder gewonnen!“
    - Lass es die Trophäe von Hand zu Hand geben und bitte dann um Revanche.
  tip: Ist der Lappen im Mund, ruht der Wettkampf. Zieh nur gegen die Hände.
  easier: Dreh den Lappen zu einer Rolle, die die Faust ausfüllt.
  harder: Wackle an deinem Ende, sodass es beide Hände braucht.
- id: 20208
  source: '0ef2e12f'
  title: Ernte am Sockenbaum
  needs: Sitzt mit Hilfe
  why: Jede Socke hängt woanders, also muss bei jedem Griff neu gezielt werden.
  steps:
    - Setz dein Baby zwischen deine Beine und klemm dir drei saubere Socken von dir locker zwischen die Finger.
    - Senk den Arm vor ihm wie einen schwer behangenen Ast.
    - Lass es sich auf eine Hand stützen und mit der anderen pflücken.
    - Bei jeder gepflückten Socke schnellt der Ast hoch. „Boing!“
    - Bibbere, wenn der Baum kahl ist, und lass neue Früchte wachsen.
  tip: Halte den Ast beim Greifen still. Ein bewegtes Ziel ist viel schwerer, als es aussieht.
  easier: Es darf sich an dich lehnen und beide Hände nehmen.
  harder: Lass die Socken seitlich auf Schulterhöhe wachsen.
- id: 20210
  source: 'ff9242f9'
  title: Glitschiger Fang
  needs: Sitzt mit Hilfe
  why: Ein schwimmender Ball entwischt einer Hand, also muss dein Baby mit beiden zupacken.
  steps:
    - Halte dein Baby sitzend im flachen Badewasser. Dein Arm bleibt die ganze Zeit um seine Brust.
    - Lass einen leichten Ball zwischen seinen Knien schwimmen.
    - Flutscht er beim Greifen weg, sag „Oh, entwischt!“ und lenk ihn zurück.
    - Klemmt es ihn am Bauch oder zwischen den Händen fest, verkünde den Fang des Tages.
  tip: Spielt vor dem Waschen, solange Baby und Ball noch griffig sind.
  easier: Halte den Ball von unten fest.
  harder: Lass ihn langsam von der Seite vorbeitreiben.
- id: 20211
  source: '36f79bd6'
  title: Mütze ab!
  needs: Sitzt mit Hilfe
  why: Wenn dein Baby über Schulterhöhe greift, richtet es sich im Sitzen auf.
  steps:
    - Setz dein Baby dir zugewandt auf den Schoß, deine Hände um seinen Brustkorb.
    - Verbeug dich mit einer weichen Mütze auf dem Kopf, bis sie knapp über seiner Augenhöhe ist. „Einen schönen guten Tag.“
    - Bleib so, während es sich reckt, zupackt und sie herunterzieht.
    - Bibbere. „Brr, mein armer Kopf!“
    - Lass es die Mütze untersuchen, setz sie wieder auf und verbeug dich erneut.
  tip: Setz die Mütze nur locker auf und steck lange Haare weg, sonst kommen die gleich mit.
  easier: Verbeug dich bis zu seinen Händen.
  harder: Verbeug dich jedes Mal weniger tief.
- id: 20212
  source: '43266b29'
  title: Riesenkind auf dem Schoß
  needs: Hält den Kopf sicher und stemmt sich mit den Füßen ab
  why: Streckt dein Baby selbst die Beine, ist es ausnahmsweise mal größer als du.
  steps:
    - Setz dich auf den Boden und halte dein Baby sicher um die Brust, seine Füße auf deinen Oberschenkeln, die Knie gebeugt.
    - Schau liebevoll hinunter. „So ein winziges Baby.“
    - 'Stemmt es sich hoch, zieh den Kopf ein und piepse: „Oh! Ein Riesenkind!“'
    - Knicken die Knie ein, wirst du wieder groß und wunderst dich, wo das Riesenkind hin ist.
  tip: Dein Baby entscheidet, wann es hochkommt. Zieht es die Füße an, setz es hin und versuch es an einem anderen Tag.
  easier: Trag den größten Teil seines Gewichts selbst.
  harder: Halte es etwas tiefer, Richtung Taille.
- id: 20214
  source: 'a125dce6'
  title: Über den Baumstamm
  needs: Stemmt sich auf die Hände
  why: Dein Bein trägt den Bauch, während dein Baby den Vierfüßlerstand ausprobiert.
  steps:
    - Setz dich auf den Boden und leg dein Baby quer über dein Schienbein, die Knie auf der einen Seite, die Hände auf der anderen.
    - Halte mit einer Hand seine Hüfte.
    - Kipp dein Bein ganz leicht, sodass das Gewicht auf die Hände und wieder zurück auf die Knie geht.
    - Krabbel mit den freien Fingern über den Boden wie ein Käfer, der unter dem Stamm wohnt.
    - Lass dein Baby eine Hand heben und nach ihm patschen.
  tip: Nimm die Stelle deines Beins, an der seine Hände bei gestreckten Armen flach aufliegen.
  easier: Der Stamm liegt still, und es schaut dem Käfer nur zu.
  harder: Lass den Käfer weiter weg krabbeln und hilf deinem Baby ganz hinüber.
- id: 20215
  source: '6539ac9a'
  title: Fang das Fingermännchen
  needs: Sitzt mit Hilfe
  why: Wer etwas Bewegtes greifen will, muss zielen und den richtigen Moment erwischen.
  steps:
    - Nimm dein Baby mit Blick nach vorn auf den Schoß, einen Arm um seinen Bauch.
    - Spaziere mit zwei Fingern über deine Knie und summ sorglos vor dich hin.
    - Trödle direkt vor ihm herum.
    - Landet eine Hand auf deiner, zapple mit den Fingerbeinen. „Erwischt!“
    - Winde dich frei und schlendere aus der anderen Richtung zurück.
  tip: Bis der Zugriff organisiert ist, können fünf Sekunden vergehen. Geh also viel langsamer, als es sich richtig anfühlt.
  easier: Das Männchen bleibt stehen und tippt mit dem Fuß.
  harder: Trab vorbei, ohne anzuhalten.
- id: 20217
  source: 'b66ecca6'
  title: Paket an der Hintertür
  needs: Sitzt sicher
  why: Sich umzudrehen, ohne zu kippen, ist nach dem Stillsitzen das nächste Abenteuer.
  steps:
    - Knie dich dicht hinter dein sitzendes Baby.
    - Klopf neben seiner Hüfte mit einem Bauklotz auf den Boden. „Die Post ist da!“
    - Warte, bis es sich dreht, das Paket nimmt und nach vorn holt.
    - Lass ihm Zeit zum Untersuchen und klopf dann mit dem nächsten auf der anderen Seite.
  tip: Halte die freie Hand nah an seiner Schulter, denn meist wackelt es auf dem Rückweg.
  easier: Klopf neben seinem Knie.
  harder: Liefere etwas weiter hinten oder auf Schulterhöhe.
- id: 20218
  source: '4c64dae6'
  title: Seitwärts nach oben
  needs: Sitzt einen Moment und stemmt sich auf die Hände
  why: Babys setzen sich über die Seite auf, und nach jedem Wickeln lässt sich dieser Weg probieren.
  steps:
    - Dreh dein Baby nach dem Wickeln am Boden auf die Seite und geh mit dem Gesicht zu ihm hinunter.
    - Schieb eine Hand unter die unten liegenden Rippen und leg die andere auf die obere Hüfte.
    - Komm langsam hoch und knarre dabei lang wie eine alte Tür.
    - Halte inne, damit es sich erst auf den Ellbogen, dann auf die Hand stützen und dir folgen kann.
    - Trefft euch oben. „Oh, hallo. Nimm doch Platz.“
  tip: Leichter Druck auf die Hüfte, Richtung Füße, hilft mehr als Heben.
  easier: Beginn auf halbem Weg, wenn es seitlich an deinem Oberschenkel lehnt.
  harder: Halte nur die Hüfte und überlass ihm den Rest.
- id: 20219
  source: 'daf4f77d'
  title: Maus im Keller, Maus unterm Dach
  needs: Sitzt sicher und stützt sich nach vorn auf die Hände
  why: Folgt dein Baby einem Spielzeug von unten nach oben, kommt es aus dem Sitzen heraus und wieder hinein.
  steps:
    - Setz dich mit angezogenen Knien neben dein Baby auf den Boden. Ein kleines Kuscheltier ist die Maus, die darunter wohnt.
    - Piepse dort unten, bis dein Baby auf die Hände oder den Bauch geht, um sie zu tätscheln.
    - Lass sie dein Schienbein hochhuschen und auf dem Knie sitzen. „Jetzt bin ich oben!“
    - Gib ihm Zeit, sich wieder aufzusetzen. Deine freie Hand wartet hinter ihm.
    - Es darf die Maus knuddeln, bevor sie wieder in den Keller schlüpft.
  tip: Setz dich etwas seitlich. Geradeaus sind ihm die eigenen Beine im Weg.
  easier: Führ beim Hochstemmen seine Hüfte zurück Richtung Boden.
  harder: Dein Baby beginnt im Liegen, und die Maus ist schon oben.
- id: 20220
  source: '74fe6e70'
  title: Flucht im Schneckentempo
  needs: Krabbelt oder rutscht
  why: Bei einer Jagd, die es sicher gewinnt, krabbelt dein Baby gleich ein Stück weiter.
  steps:
    - Geh auf freiem Boden knapp vor deinem Baby auf alle viere.
    - 'Schau zurück und prahle: „Mich kriegst du nie.“'
    - Kriech im Schneckentempo davon, zieh einen Fuß nach und wackle mit den Zehen.
    - Berührt es den Fuß, sinkst du stöhnend zu Boden.
    - Lass es auf seine Beute klettern, bevor du wieder fliehst.
  tip: Bleib ihm mit dem Gesicht zugewandt. Ein Rücken, der sich entfernt, kann nach Abschied aussehen.
  easier: Bleib schon nach einem Schritt stecken.
  harder: Flieh im Bogen, sodass es lenken muss.
- id: 20221
  source: '60c9ecd2'
  title: Unter der Brücke durch
  needs: Krabbelt oder rutscht
  why: In einem Durchgang merkt dein Baby, wie viel Platz sein Körper braucht.
  steps:
    - Geh quer vor deinem Baby auf alle viere und mach einen hohen Buckel.
    - Trommle auf der anderen Seite des Bogens mit den Fingern auf den Boden.
    - Kommt es unten durch, tute lang und tief wie ein Schiff.
    - Schau unter dem anderen Arm durch und begrüß es am Ausgang.
    - Bleib für die Rückfahrt, wo du bist.
  tip: Viele Babys parken unter der Brücke und bleiben sitzen. Auch das ist ein gutes Spiel.
  easier: Bau die Brücke direkt vor ihm, sodass ein Rutscher genügt.
  harder: Stell Hände und Knie vor dem Start enger zusammen, dann wird der Bogen schmaler.
- id: 20222
  source: '75ecdcff'
  title: Der Kissenberg
  needs: Krabbelt
  why: Auf nachgiebigem, schrägem Grund haben jede Hand und jedes Knie etwas anderes zu tun.
  steps:
    - Leg zwei feste Kissen mitten auf dem Boden halb übereinander, weit weg von Möbeln.
    - Setz das Kuscheltier auf den Gipfel und lass es um Hilfe rufen.
    - Bleib daneben, eine Hand nah an der Hüfte, während dein Baby hochklettert.
    - Jodle, wenn es oben ankommt.
    - Schütz beim Abstieg seinen Kopf und setz das Kuscheltier dann wieder oben aus.
  tip: Stemm dein Knie gegen das hintere Kissen, damit der Berg nicht wandert.
  easier: Beginn mit einem flachen Kissen.
  harder: Leg ein Gebirge aus drei Kissen, mit einem Tal dazwischen.
- id: 20223
  source: 'a5fcbaf2'
  title: Klong!
  needs: Sitzt sicher
  why: Loslassen ist schwerer als Greifen, und für ein schönes Geräusch lohnt sich die Mühe.
  steps:
    - Stell einen Topf vor die Füße deines Babys auf den Boden.
    - Halte einen Bauklotz darüber und spreiz die Finger weit auf. „Klong!“
    - Gib ihm einen Klotz und schieb den Topf unter seine Faust.
    - 'Egal, wie er fällt: Zittere am ganzen Körper wie eine angeschlagene Glocke.'
    - Sorg für Nachschub.
  tip: Anfangs drücken Babys etwas gegen den Rand, um es aus der Hand zu bekommen. Halte den Topf dafür gut fest.
  easier: Heb den Topf an, bis der Klotz den Topfboden berührt.
  harder: Rück ihn zur Seite, sodass es mit gestrecktem Arm loslässt.
- id: 20224
  source: 'c9216060'
  title: Finger im Mauseloch
  why: Ein Loch, das für die ganze Hand zu klein ist, lockt einen einzelnen Finger hervor.
  steps:
    - Mach eine lockere Faust mit einer kleinen Öffnung oben.
    - 'Schau hinein und flüstere: „Da wohnt jemand.“'
    - Steck einen Finger der anderen Hand hinein und piepse.
    - Halte deinem Baby das Mauseloch hin. Kommt eine Fingerspitze herein, drück sie sanft und piepse.
    - Zieh an eine andere Stelle um und warte auf den nächsten Besuch.
  tip: Das ist leise genug fürs Wartezimmer und geht auch auf dem Schoß.
  easier: Mach das Loch groß genug für mehrere Finger.
  harder: Dreh die Öffnung zur Seite.
- id: 20228
  source: '7fc5e0da'
  title: Du bist der Kletterbaum
  needs: Fängt an, sich hochzuziehen
  why: An dir findet dein Baby besseren Halt als an jedem Möbelstück, und du kannst es auffangen.
  steps:
    - Setz dich auf den Boden, dein Baby neben deinen Beinen, und klopf dir auf die Schulter.
    - Lass die Hände an seiner Hüfte, während es sich an deiner Kleidung hochzieht.
    - Sag jede Etage an. „Erster Stock, Knie. Zweiter Stock, Bauch.“
    - Steht es, blas die Backen auf, damit es sie eindrücken kann.
    - Sag „Abwärts“ und hilf ihm zurück ins Sitzen.
  tip: Nimm vorher Brille und Ohrringe ab. Wer klettert, nimmt jeden Griff.
  easier: Es beginnt auf deinem Oberschenkel sitzend, die Füße flach am Boden.
  harder: Knie dich aufrecht hin, dann hilft kein Schoß mehr.
- id: 20229
  source: '562fdc08'
  title: Torschuss im Sitzen
  needs: Sitzt mit Hilfe
  why: Im Sitzen sieht dein Baby endlich, was die strampelnden Füße da treiben.
  steps:
    - Setz dich im Schatten auf den Boden, dein Baby auf deinem Oberschenkel, und halte es um den Bauch.
    - Leg ihm einen leichten Ball an die Zehen.
    - Raune wie in der Fußballreportage „Geht der rein?“ und warte, bis ein Bein zuckt.
    - 'Bewegt sich der Ball auch nur ein bisschen, ruf: „Tor!“'
    - Angle ihn für den nächsten Schuss mit dem Fuß zurück.
  tip: Sitzt ihr dicht vor einer Wand oder einem Baum, kommt der Ball oft von allein zurück.
  easier: Halte den Ball so, dass er leicht gegen die Sohlen drückt.
  harder: Lass eine kleine Lücke zwischen Zehen und Ball.
- id: 20232
  source: '0b0c11cc'
  title: Brötchenklau
  needs: Sitzt mit wenig Hilfe
  why: Um etwas aus einer engen Mulde zu holen, müssen sich die Finger krümmen und graben.
  steps:
    - Roll ein paar Erwachsenensocken zu Brötchen und drück sie in ein Muffinblech.
    - Stell es vor dein Baby und bleib nah genug, um es zu stützen. „Ganz frisch!“
    - Halte den Rand fest, während es eins herauspult.
    - 'Schau in die leere Mulde und japse: „Wer hat mein Brötchen stibitzt?“'
    - Macht weiter, bis das ganze Blech geplündert ist.
  tip: Hebst du die hintere Seite etwas an, sieht es auch in die letzte Reihe.
  easier: Lass eine Sockenspitze als Griff herausschauen.
  harder: Drück die Brötchen ganz hinein, und zwar nur in die hintersten Mulden.
