- id: 10101
  source: 'bff35691'
  title: Langsame Streifen
  why: Ein kräftiges Muster aus der Nähe gehört zu dem Wenigen, was ein Neugeborenes deutlich sieht.
  steps:
    - Leg dein Baby auf dem Boden auf den Rücken und zieh dir deine auffälligste Ringelsocke oder deine dunkelste Socke über eine Hand.
    - Halte sie eine Unterarmlänge vor seinem Gesicht still, bis sein Blick darauf ruht.
    - Spreiz darin ganz langsam die Finger, sodass sich das Muster dehnt, und lass es wieder schrumpfen.
    - Lässt das Staunen nach, dreh die Hand, bis die Streifen andersherum liegen, und schau, ob es wiederkommt.
  tip: Eine gerunzelte Stirn und ganz stille Beine heißen meist, dass es gebannt ist. Wegdrehen heißt, es hat genug.
  easier: Halte die Socke ganz still vor eine einfarbige Wand.
  harder: Halte deine bloße Hand daneben und schau, was es länger betrachtet.
- id: 10102
  source: '075c3ab9'
  title: Langes Streicheln, kurze Beine
  why: Bei ruhigem, wiederholtem Streichen spürt dein Baby, wie weit seine Beine reichen.
  steps:
    - Leg dein Baby in einem warmen Zimmer mit nackten Beinen auf dem Boden auf den Rücken.
    - 'Reib vor seinen Augen die Hände aneinander und frag: „Bereit?“'
    - Umfass sanft einen Oberschenkel und gleite bis zu den Zehen. Seufze dabei, bis du unten ankommst.
    - Folge mit der anderen Hand, sodass immer eine dein Baby berührt.
    - Halte nach dem sechsten Mal kurz den Fuß und wechsle zum anderen Bein.
  tip: Federleichte Berührungen können stören. Nimm so viel Druck, wie du zum Glattstreichen einer Buchseite brauchst.
  easier: Halte einfach beide Füße durch die Kleidung.
  harder: Kreise zum Schluss mit dem Daumen über jede Sohle.
- id: 10103
  source: 'f522d9b8'
  title: Dreierlei Wellen
  why: Jede Schaukelrichtung fühlt sich anders an, und schon ganz kleine Babys haben eine liebste.
  steps:
    - Stell dich hin, dein Baby an deiner Brust. Eine Hand stützt Kopf und Nacken.
    - Wieg dich fünf langsame Atemzüge lang seitlich hin und her und halte dann still.
    - Setz einen Fuß vor und wieg dich vor und zurück. Halte wieder still.
    - Beug und streck die Knie, so weich wie die Dünung auf dem Meer.
    - Kehr zu der Welle zurück, bei der sein Körper am weichsten wurde.
  tip: Die Antwort kommt oft in der Pause. Windet es sich, wenn du aufhörst, ist das eine Stimme für diese Welle.
  easier: Probier im Sitzen nur eine Richtung.
  harder: Verbinde zwei Wellen zu einer langsamen Acht.
- id: 10104
  source: '9d235d08'
  title: Kratzen, tippen, wischen
  why: Babys blenden ein wiederholtes Geräusch aus und horchen auf, wenn es sich ändert. Du kannst dabei zusehen.
  steps:
    - Knie dich in einem ruhigen Zimmer neben dein Baby und halte die Pappe eine Armlänge entfernt.
    - Kratz immer wieder kurz und leise mit den Nägeln darüber, bis es das Interesse verliert.
    - Lass es still werden und tipp dann mit einer Fingerspitze darauf. Achte auf ein Blinzeln oder große Augen.
    - Beachtet es auch das Tippen nicht mehr, wisch mit der ganzen Hand darüber.
  tip: Ein Baby, das an der Faust nuckelt, hört zum Lauschen oft damit auf.
  easier: Bleib bei Kratzen und Stille.
  harder: Mach das neue Geräusch auf seiner anderen Seite.
- id: 10105
  source: '86ec2744'
  title: Unterm Blätterdach
  why: Dunkle Äste vor hellem Himmel sind ein riesiges Bild, das sich langsam verändert.
  steps:
    - Trag dein Baby in den vollen Schatten eines Baums, die Sonne hinter dem Stamm.
    - Halte es mit dem Gesicht nach oben, den Kopf in deiner Armbeuge.
    - 'Schau mit hinauf und sag nichts, bis sich die Blätter regen. Dann flüstere: „Da kommt der Wind.“'
    - Ist es windstill, wieg dich ein wenig, sodass die Äste zu gleiten scheinen.
  tip: Kahle Winterzweige fesseln den Blick genauso wie Blätter.
  easier: Stell dich neben eine Hecke, dort blendet es weniger.
  harder: Schlendere zu einer anderen Baumart und schau, welche es länger betrachtet.
- id: 10106
  source: '00fb1a96'
  title: Hab ich auch gehört
  why: Das alltägliche Poltern und Gluckern zu Hause ist ganz neu, und auf deinem Arm lässt es sich gut kennenlernen.
  steps:
    - Geh mit deinem Baby an der Schulter umher und stütz seinen Kopf.
    - Fällt eine Tür zu oder gluckert ein Rohr, bleib stehen und spür, ob es zuckt oder still wird.
    - 'Murmle: „Hab ich auch gehört. Das war die Tür.“'
    - Dreh dich so, dass es dorthin schaut, und wieg dich weiter bis zum nächsten Geräusch.
  tip: Du musst keine Geräusche machen. Schalte aus, was im Hintergrund dudelt, dann kommen genug.
  easier: Bleib sitzen und lass die Geräusche zu euch kommen.
  harder: Warte, ob seine Augen suchen, bevor du dich drehst.
- id: 10107
  source: '25b9a5c0'
  title: Warmer Regen auf die Zehen
  why: Ein Rinnsal lässt dein Baby immer ein kleines Stück Haut auf einmal spüren.
  steps:
    - Lass im flachen, lauwarmen Badewasser die ganze Zeit einen Arm unter Kopf und Schultern deines Babys.
    - Schöpf mit der freien Hand Wasser, sag „Es regnet auf die Zehen“ und lass es dort herabrinnen.
    - Warte, bis sich die Zehen spreizen oder einrollen.
    - Lass den Schauer zu den Knien und zum Bauch ziehen. Bleib weit unterhalb des Gesichts.
  tip: Gieß von knapp über der Haut, damit das Wasser warm ankommt und nicht spritzt.
  easier: Lass es nur auf die Füße regnen.
  harder: Warte mit voller Hand und schau, ob es danach strampelt.
- id: 10108
  source: '8f7e0ed9'
  title: Die Kauprobe
  needs: Bringt die Hände zum Mund
  why: Lippen und Zahnfleisch verraten einem Baby vorerst mehr über eine Oberfläche als die Finger.
  steps:
    - Befeuchte einen Zipfel eines sauberen Waschlappens mit kühlem Wasser und wring ihn fest aus.
    - Halte dein Baby aufrecht auf dem Schoß. Lass den Lappen nicht los, während es einen trockenen Zipfel zum Mund führt.
    - Schau ihm ins Gesicht und sag, was du darin liest. „Flauschig. Etwas langweilig.“
    - Biete den kühlen, feuchten Zipfel an und schau, was es davon hält.
    - Leg den Lappen weg und lass es die glatte Rassel probieren.
  tip: Ein Schaudern ist oft nur Überraschung. Schau, ob es noch einmal will.
  easier: Halte jedes Ding mit fest.
  harder: Halte ihm Lappen und Rassel zusammen zum Aussuchen hin.
- id: 10109
  source: '4094ef93'
  title: Erst Muschel, dann Seestern
  why: Gehalten und losgelassen zu werden zeigt deinem Baby den Unterschied zwischen eingerollt und ausgestreckt.
  steps:
    - Lass dein Baby nach dem Wickeln auf dem Rücken am Boden liegen.
    - Nimm seine Sohlen in eine warme Hand und leg die andere leicht über seine Hände.
    - Sag mit tiefer Stimme „Muschel“ und bleib drei Atemzüge so. Gib jedem Druck nach.
    - Lös deine Hände ganz langsam und schau, wie sich Arme und Beine entfalten. „Seestern!“
  tip: Heb einen Finger nach dem anderen ab, denn plötzliches Loslassen kann erschrecken.
  easier: Halte nur die Füße.
  harder: Lass deine Hand knapp hinter den Zehen, sodass es sie beim Strecken findet.
- id: 10111
  source: 'f3af2e85'
  title: Ein ganz kleines Lüftchen
  why: Bewegte Luft ist eine Berührung, die man nicht sieht, und darum sehr spannend.
  steps:
    - Knie dich am Boden über dein Baby und blas die Backen rund auf.
    - Puste die Luft in einem feinen, sanften Strom auf seine Handfläche.
    - 'Schau, was die Finger machen, und sag: „Das war deine Hand.“'
    - Blas die Backen wieder auf und besuch einen Fuß, dann den Bauch. Bleib vom Gesicht weg.
  tip: Nach ein paar Runden zappelt es vielleicht schon bei den runden Backen. Halte sie also einen Moment.
  easier: Hauch stattdessen ein warmes „Haa“ auf die Haut.
  harder: Lass das Lüftchen von der Schulter bis zu den Fingerspitzen wandern.
