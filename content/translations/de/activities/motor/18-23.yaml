- id: 20401
  source: '818b3708'
  title: Befrei die Tiere
  why: Zum Abziehen braucht es Finger, die fest zupacken und bis zum Schluss nicht loslassen.
  steps:
    - Kleb vor den Augen deines Kindes drei Tiere auf ein Tablett, jedes mit einem höchstens handlangen Streifen Kreppband.
    - 'Lass die Tiere jammern: „Wir kleben fest! Wir können die Beine nicht bewegen!“'
    - Zeig auf das Ende eines Streifens und lass dein Kind knibbeln und ziehen.
    - Jedes befreite Tier galoppiert zum Dank seinen Arm hinauf.
    - Sammle die benutzten Streifen auf deinem Handrücken.
  tip: Klapp an jedem Streifen ein Ende als Lasche um.
  easier: Kleb nur eine Seite fest.
  harder: Kleb zwei Streifen über Kreuz, sodass der obere zuerst abmuss.
- id: 20402
  source: '4a07f833'
  title: Seifenblasen-Alarm
  why: Seifenblasen schlagen Haken, steigen und sinken, und dein Kind muss es ihnen nachtun.
  steps:
    - Puste auf ebener Wiese ein paar Seifenblasen seitlich an deinem Kind vorbei.
    - Schlag Alarm. „Sie hauen ab!“
    - Es darf sie jagen und platzen lassen, wie es mag.
    - Zeig bei der nächsten Ladung, wie man sie mit einem Finger anpikst, danach, wie man sie zerklatscht.
    - Zum Schluss werden die gelandeten zertreten.
  tip: Drei Blasen lassen sich besser jagen als dreißig. Stell dich so, dass der Wind sie auf die freie Fläche trägt.
  easier: Fang eine mit dem Stab und halte sie hin.
  harder: Jetzt sollen Ellbogen oder Knie sie platzen lassen.
- id: 20403
  source: '68ea5119'
  title: Ritsch, ratsch, Schnee
  why: Papier reißt nur, wenn sich zwei Hände einig sind, in verschiedene Richtungen zu gehen.
  steps:
    - Reiß ein Stück Schmierpapier am Rand mehrmals ein wenig ein.
    - 'Leg die Hände deines Kindes links und rechts an einen Riss und sag beim Reißen: „Rrratsch!“'
    - Sammelt die Schnipsel in einer Schüssel, bis es ein ordentlicher Haufen ist. Pass auf, dass keiner im Mund landet.
    - Bibbere, schau zur Decke und lass dein Kind alles hochwerfen.
    - Schaufelt den Schnee zusammen, damit es noch einmal schneit.
  tip: Papier reißt meist in einer Richtung leichter. Wehrt es sich, dreh das Blatt um ein Viertel.
  easier: Du hältst eine Seite, dein Kind zieht an der anderen.
  harder: Gib ihm ein ganzes Blatt ohne Anriss.
- id: 20404
  source: 'a60b7af3'
  title: Da kommen die Schlurffüße
  why: Wenn jemand so hoffnungslos schlecht fängt, wird aus schnellem Gehen Rennen.
  steps:
    - 'Frag an einem sicheren, freien Ort lächelnd: „Soll ich dich fangen?“'
    - Stapf mit großen, langsamen Schritten hinter deinem Kind her.
    - Greif knapp hinter ihm ins Leere. „Daneben!“
    - Greif noch zweimal daneben und nimm es dann kurz in den Arm.
    - Setz es gleich wieder ab und warte, bis es noch einmal will.
  tip: Kleine Kinder schauen beim Weglaufen nach hinten, also bleib etwas seitlich. Läuft es auf dich zu, will es die Umarmung sofort.
  easier: Jag es auf Knien.
  harder: Komm von vorn, sodass es abdrehen muss.
- id: 20405
  source: 'a3144b9f'
  title: Hoppla, ein Ball
  why: Der erste Schuss ist meist nur ein Schritt, dem ein Ball im Weg liegt.
  steps:
    - Leg einen großen, leichten Ball mitten auf den freien Boden.
    - 'Schlendere los, stoß mit dem Fuß dagegen und sag: „Oh! Entschuldige, Ball.“'
    - Leg ihn deinem Kind in den Weg und ruf es zu dir.
    - Trifft ihn ein Fuß, entschuldige dich im Namen deines Kindes.
    - Leg ihn immer wieder in den Weg, während aus Versehen langsam Absicht wird.
  tip: Hebt es ihn immer auf, lass es mit den Händen auf dem Bauch gehen. Auf einen kniehohen Ball tritt man nicht so leicht.
  easier: Geh nebenher und gib ihm einen Finger zum Festhalten.
  harder: Es bleibt hinter dem Ball stehen und schwingt dann ein Bein.
- id: 20406
  source: 'af3dad0e'
  title: Auf den Thron
  why: 'Hochklettern, umdrehen, hinsetzen: Das sind drei Bewegungen, und die Reihenfolge zählt.'
  steps:
    - Leg ein dickes Sitzkissen an einer Wand auf den Boden und knie dich daneben.
    - Verkünde, dass der Thron frei ist.
    - Trommle auf deine Oberschenkel, während dein Kind hinaufsteigt und herausfindet, wie es nach vorn schauen kann.
    - Sobald der Po landet, schmettere eine Fanfare und verneig dich tief.
    - 'Steigt es ab, jammere: „Kommt zurück, Majestät!“'
  tip: 'Erst die Knie, dann umdrehen: So setzen sich die meisten Kleinkinder überallhin. Lass ihm den Umweg.'
  easier: Nimm ein dünneres Kissen.
  harder: Stapel zwei und halte sie gut zusammen.
- id: 20407
  source: '7d4d568a'
  title: Über den schlafenden Wal
  why: Dein Kind übt, hinauf- und drüben wieder hinunterzukommen, und du darfst liegen.
  steps:
    - Streck dich auf einem Teppich auf dem Rücken aus, fern von harten Kanten und mit freien Händen.
    - 'Murmle: „Hoffentlich krabbelt niemand über diesen Wal.“'
    - Lieg still, während es sich auf allen vieren über deine Oberschenkel zieht.
    - Halte es um den Bauch, heb die Knie ein wenig und blas eine Fontäne. „Pfffff!“
    - Halte es weiter mit einer Hand, wenn es sich dreht und mit den Füßen voran ins Meer rutscht.
  tip: Will es oben aufstehen, gähnt der Wal und hebt es herunter. Die Fontäne gibt es nur fürs Krabbeln.
  easier: Biete nur die Schienbeine an, das ist die Schwanzflosse.
  harder: Schlag die Beine übereinander, dann ist der Wal höher.
- id: 20408
  source: 'a216cb90'
  title: Volltreffer im Wäschekorb
  why: Wer direkt am Rand anfängt, kommt nach und nach vom Fallenlassen zum Werfen.
  steps:
    - Häuf ein paar Sockenknäuel neben deinem Kind auf und neig ihm einen Korb entgegen.
    - Lass es eins hochheben und hineinpfeffern.
    - Rüttle am Korb und juble wie ein ganzes Stadion.
    - Schieb ihn alle paar Treffer eine Handbreit zurück.
    - Ist der Haufen weg, schütte ihm die Socken über die Füße.
  tip: Wenn es kann, geht es hin und legt sie hinein. Leg dein Bein zwischen Kind und Korb auf den Boden.
  easier: Fang mit dem Korb alles auf, was es wirft.
  harder: Stell ihn zwei Schritte entfernt aufrecht hin.
- id: 20410
  source: '34762804'
  title: Maulwurfshügel plattmachen
  why: Bei jedem gezielten Stampfen steht man einen Moment auf einem Bein.
  steps:
    - Knüll vier Blatt Schmierpapier ganz locker und verteil sie auf einem Teppichboden.
    - Stemm die Hände in die Hüften. „Maulwurfshügel! Auf meinem Rasen!“
    - Heb ein Knie hoch und tritt den ersten knirschend platt.
    - Die anderen überlässt du deinem Kind.
    - Bausch die platten hinter seinem Rücken wieder auf und entdeck sie voller Entsetzen.
  tip: Plattes Papier rutscht auf hartem Boden. Spielt das also nur auf Teppich.
  easier: Es darf sich beim Stampfen an deinem Bein festhalten.
  harder: Leg zwei nebeneinander, für jeden Fuß einen.
- id: 20411
  source: '1c5685e9'
  title: Rückwärts einkuscheln
  why: Wer rückwärtsgeht, vertraut darauf, dass die Füße den Boden auch ungesehen finden.
  steps:
    - Setz dich in den Schneidersitz. Dein Kind steht einen Schritt vor dir, mit dem Rücken zu dir.
    - Weis es leise ein. „Noch ein Stück. Noch ein Stück.“
    - Berühren die Fersen deine Beine, sag „Und runter“ und zieh es auf deinen Schoß.
    - Wiegt euch einen Moment.
    - Lass es etwas weiter weggehen und wieder einparken.
  tip: Sprich die ganze Zeit weiter, denn es lenkt nach deiner Stimme.
  easier: Lass die Hände an seiner Hüfte.
  harder: Beginnt mit fünf Schritten Abstand.
- id: 20412
  source: '7a3644b0'
  title: Unter der Schranke durch
  why: Wer gleichzeitig geht und sich duckt, muss gut wissen, wo der eigene Kopf aufhört.
  steps:
    - Knie dich hin und leg eine Hand an die Wand, den Arm auf Stirnhöhe deines Kindes.
    - 'Sag mit wichtiger Miene: „Hier kommt niemand durch.“'
    - Schau in die andere Richtung, während es sich darunter durchduckt.
    - Entdeck es auf der anderen Seite. „Wie kommst du denn dahin?“
    - Senk die Schranke etwas und bewach sie noch strenger.
  tip: Kleine Kinder ducken sich zu früh und richten sich zu früh auf. Lass den Arm also locker.
  easier: Halte sie so, dass sie nur die Haare streift.
  harder: Geh so tief, dass Drübersteigen der bessere Plan ist.
- id: 20416
  source: 'd71e52a9'
  title: Der Vogel im Schneebesen
  why: Zwischen die Drähte passen nur Fingerspitzen. Hier hat das Zupfen also einen Zweck.
  steps:
    - Stopf eine saubere, dünne Erwachsenensocke in einen Schneebesen. Das ist der Vogel im Käfig.
    - Gib ihn deinem sitzenden Kind mit einem kleinen, hoffnungsvollen „Piep?“.
    - Lass es den Griff halten und die Socke zwischen den Drähten herauszupfen.
    - Flieg damit einmal um seinen Kopf und lande auf der Schulter.
    - Bitte es, den Vogel für die nächste Flucht wieder hineinzustopfen.
  tip: Das verschafft dir am Tisch etwa fünf Minuten, während das Essen abkühlt.
  easier: Lass den Schwanz herausschauen und halte den Schneebesen selbst.
  harder: Steck zwei Vögel zusammen hinein.
- id: 20418
  source: '219bfa04'
  title: Schnell unters Dach!
  why: Ein gespielter Schauer macht aus dem Bummeln ein Wenden, Flitzen und Stoppen.
  steps:
    - Schlendere auf ebener Wiese, fern von Verkehr und Wasser, ein paar Schritte von deinem Kind entfernt. „So ein sonniger Tag.“
    - Streck die Hand aus. „Tropf, tropf. Regen! Schnell unters Dach!“
    - Beug dich vor, die Arme zum Spitzdach gelegt, und lass es darunterflitzen.
    - Mach kurz „Plitsch, platsch“, guck dann hinaus und verkünde, dass die Sonne wieder scheint.
    - Bummelt weiter. Das nächste Dach baust du auf seiner anderen Seite.
  tip: Bring das Dach beim ersten Schauer zu ihm, damit es merkt, wozu es gut ist.
  easier: Bau das Dach zwei Schritte entfernt direkt vor ihm.
  harder: Der Wind weht das Dach langsam zur Seite, und wer trocken bleiben will, muss mit.
- id: 20419
  source: '5e75a124'
  title: Zum Baum und zurück
  why: Wer hin- und zurückflitzt, muss starten, stoppen und wenden, und am Ende wartest immer du.
  steps:
    - Hock dich im Park, weit weg von Verkehr und Wasser, etwa fünf Schritte vor einen Baum.
    - Puste deinem Kind einen Kuss in die Hand. „Bring den zum Baum!“
    - Lass es hinflitzen und ihn an den Stamm patschen.
    - Breite für den Rückweg die Arme aus.
    - Frag, ob der Baum etwas mitgegeben hat, und such dann eine neue Adresse.
  tip: Schau vorher nach Wurzeln, denn eilige Kleinkinder tun das nie.
  easier: Geht zusammen hin, und du läufst knapp vor ihm zurück.
  harder: Belade beide Hände, für zwei Bäume auf einer Tour.
- id: 20421
  source: '867ecc99'
  title: Springteufelchen
  why: Tief hocken und schnell strecken sind die Zutaten eines Sprungs, lange bevor die Füße abheben.
  steps:
    - Hockt euch gegenüber, die Hände als Deckel auf dem Kopf.
    - 'Flüstere: „In der Kiste, klitzeklein.“'
    - Wipp ein wenig auf den Fersen, während sich die Feder spannt.
    - Schieß mit erhobenen Armen in die Höhe. „Boing!“
    - Wackelt auf euren Federn und drückt dann die Deckel wieder zu.
  tip: Dein Kind wird glauben, dass es springt. Gib ihm recht.
  easier: Geht nur halb in die Knie, seine Hände auf deinen Knien.
  harder: Schnellt bis auf die Zehenspitzen und bleibt kurz oben.
- id: 20422
  source: '014543ea'
  title: Hau ruck!
  why: Einen Ball über den Kopf zu stemmen und danach stehen zu bleiben fordert den ganzen Körper.
  steps:
    - Setz dich quer vor deinem Kind ins Gras, die Knie als Mauer aufgestellt.
    - Gib ihm einen großen, sehr leichten Ball.
    - Ächze „Haaau“, wenn es ihn über den Kopf hebt, und „ruck!“, wenn es wirft.
    - Fliegt er über deine Knie, schau ihm nach, als flöge er kilometerweit.
    - Trifft er, stürzt die Mauer ein. So ist beides ein Erfolg.
  tip: Anfangs fällt der Ball oft nach hinten. Sag das „ruck!“ etwas später, dann hält es länger fest.
  easier: Leg die Beine flach hin.
  harder: Halte einen Arm über die Knie, dann ist die Mauer höher.
- id: 20423
  source: '83f06c50'
  title: Ritt auf dem Wackelstamm
  why: Sich weit hinauszulehnen und zurück zur Mitte zu ziehen ist Arbeit für Bauch und Flanken.
  steps:
    - Setz dich auf den Boden. Dein Kind reitet auf deinem Oberschenkel, die Füße am Boden, deine Hand an seiner Taille.
    - Erzähl, dass es einen Fluss hinuntertreibt, und roll dein Bein ein wenig.
    - Lass die freie Hand tief an einer Seite vorbeischwimmen. „Ein Fisch!“
    - Lass es sich hinauslehnen, zupacken und ihn hochziehen.
    - Zapple, flutsch zurück ins Wasser und wechsle die Hand, um drüben aufzutauchen.
  tip: Halte es weit unten. Je höher deine Hand, desto weniger muss es selbst balancieren.
  easier: Der Fluss bleibt ruhig und der Fisch auf Kniehöhe.
  harder: Lass den Fisch etwas hinter ihm auftauchen.
- id: 20425
  source: 'bec9dee7'
  title: Ziehen und schnalzen
  why: Beide Hände müssen kräftig festhalten und sich dann im selben Moment öffnen.
  steps:
    - Setz dein Kind dir zugewandt dicht zwischen deine Beine und halte dir die Spitze einer dehnbaren Socke an den Bauch.
    - Das andere Ende nimmt dein Kind in beide Fäuste. Leg deinen freien Arm hinter seinen Rücken.
    - 'Sag beim Ziehen: „Laaang, laaang, laaang.“'
    - 'Ruf: „Loslassen!“ Schnalzt die Socke zu dir zurück, juchze überrascht.'
    - Lass das Ende wieder baumeln und fleh es an, das bloß nicht noch mal zu machen.
  tip: Halte dein Ende immer fest, damit die Socke nur in deine Richtung fliegt.
  easier: Es hält nur fest, und du lehnst dich zurück, bis sie ihm aus den Fingern rutscht.
  harder: Wünsch dir erst ein winziges Ziehen und Schnalzen, dann ein riesiges.
- id: 20426
  source: 'ecf67788'
  title: Abklatschen mit dem Fuß
  why: Den Fuß zu einem Ziel zu heben braucht dasselbe Gleichgewicht wie der Einstieg in die Hose.
  steps:
    - Knie dich vor dein barfüßiges Kind und lass es sich an deiner Schulter halten.
    - Halte die flache Hand knapp über den Boden. „Schlag ein, mit dem Fuß!“
    - Tippt die Sohle darauf, puste auf deine Hand, als würde sie brennen.
    - Halte sie dem anderen Fuß hin.
    - Wandere umher, etwas zur Seite, etwas höher, dann ganz tief.
  tip: Knöchelhöhe reicht völlig. Über Kniehöhe lehnt es sich zu weit zurück.
  easier: Dein Kind sitzt dabei auf dem Boden.
  harder: Versucht ein schnelles Antippen ohne Festhalten.
- id: 20428
  source: '91e83d9c'
  title: Die enge Schlucht
  why: Wird eine Lücke zu schmal zum Durchgehen, entdeckt dein Kind das Seitwärtsgehen.
  steps:
    - Knie dich seitlich zu einer Wand, lass einen breiten Weg frei und wink dein Kind durch.
    - Rutsch etwas näher an die Wand, bevor es zurückkommt.
    - Mach den Weg immer enger, bis es sich drehen und seitwärts gehen muss.
    - Sag „Gaaanz eng“, während es sich durchschiebt. Es muss sich dabei immer frei bewegen können.
    - Lass die Backe ploppen, wenn es herauskommt.
  tip: Schlag „Bauch zur Wand“ vor, wenn es immer frontal durchdrängeln will.
  easier: Hör bei Schulterbreite auf.
  harder: Setz dich mit den Beinen längs zur Wand, dann wird die Schlucht viel länger.
- id: 20429
  source: '1dd07484'
  title: Die lange Straße
  why: Um die Räder auf der Linie zu halten, kommt dein Kind in einem Zug vom Krabbeln ins Hocken und Strecken.
  steps:
    - Kleb kurze Streifen Kreppband aneinander über den Boden und weiter eine Wand hinauf, so hoch dein Kind reicht.
    - Stell ein Auto an den Start und lass dein Kind es schieben.
    - 'Sag an der Wand: „Da kommt es doch nie hoch.“'
    - Lass den Motor ächzen, während dein Kind mit dem Auto aufsteht.
    - Saust wieder hinunter und zieht die Straße am Ende zusammen ab. Du sammelst jedes Stück ein.
  tip: Drück das Band erst auf deine Kleidung, dann schont es den Anstrich.
  easier: Die ganze Straße bleibt am Boden.
  harder: Bau eine scharfe Kurve und eine Nebenstraße an der Wand entlang.
- id: 20430
  source: '85a3b7f1'
  title: Schaum schlagen
  why: Langsames Rühren bringt nichts. So merkt dein Kind, wie schnell ein Handgelenk wackeln kann.
  steps:
    - Schöpf etwas Badewasser in eine Schüssel, gib einen Klecks der gewohnten milden Seife dazu und stell den Rest außer Reichweite.
    - Halte die Schüssel tief vor dein sitzendes Kind und gib ihm den Schneebesen.
    - Zeig ein schnelles Hin und Her. „Quirle-quirle-quirl!“
    - Schau bei jeder Pause hinein. „Drei Blasen. Jetzt ganz viele!“
    - Häuf ihm den Schaum auf die Knie, lass es ihn wegplanschen und schlagt dann neuen Schaum.
  tip: Nenn ihn Schnee oder Wolke. Sagst du Sahne, will es probieren.
  easier: Es darf stattdessen mit den Fingern in der Schüssel wirbeln.
  harder: Es hält mit einer Hand den Rand und schlägt mit der anderen.
- id: 20431
  source: 'd9846099'
  title: Fuchsschwanz klauen
  why: Wer etwas Bewegtes schnappen will, muss gleichzeitig laufen und greifen.
  steps:
    - Steck dir den Zipfel eines Geschirrtuchs hinten in den Hosenbund.
    - Stolziere durch ein freigeräumtes Zimmer und prahle mit deinem prächtigen Fuchsschwanz.
    - Trab in sanften Kurven davon, wenn dein Kind ihn holen will.
    - Ist er geklaut, prahl weiter, taste dann nach hinten und schnapp nach Luft.
    - Bettle ihn zurück und lass dir einen neuen wachsen.
  tip: Bleib nicht plötzlich stehen, dein Kind ist direkt hinter deinen Knien.
  easier: Geh auf allen vieren.
  harder: Dreh dich langsam auf der Stelle, sodass es um dich herumlaufen muss.
- id: 20433
  source: 'e5c97586'
  title: Rutschboote
  why: Die Fersen aufsetzen und den Rest nachziehen ist eine ganz neue Art, durchs Zimmer zu kommen.
  steps:
    - Setz dich auf glatten Boden und zeig, wie man die Knie anzieht und so auf dem Po vorwärtsrutscht. Tuckere dabei wie ein Schlepper.
    - Rutsch ein Stück weg und öffne die Beine als Hafen.
    - Ruf dein Kind mit dem Nebelhorn herein.
    - Legt es an, schließ den Hafen um es herum und schaukle.
    - Lass es rückwärts ablegen und wieder in See stechen.
  tip: Lange Hosen rutschen gut, nackte Fersen geben Halt.
  easier: Die Hände dürfen als Ruder am Boden mitschieben.
  harder: Verleg den Hafen zur Seite, sodass das Boot wenden muss.
- id: 20434
  source: 'c8b6855c'
  title: Ein Tuch fällt vom Himmel
  why: Ein Papiertaschentuch fällt so langsam, dass kleine Hände rechtzeitig da sind.
  steps:
    - Falte ein Taschentuch auf und halte es ein Stück vor deinem Kind in die Höhe.
    - Sag „Hände bereit“ und warte, bis beide ausgestreckt sind.
    - Lass los und sing einen Ton, der mit dem Tuch nach unten gleitet.
    - Jedes Klatschen, Grapschen oder Umarmen gilt als gefangen.
    - Streich es glatt und lass es wieder segeln.
  tip: Zieh die Lagen auseinander. Eine einzelne fällt halb so schnell.
  easier: Lass es knapp über seinen Armen los.
  harder: Lass es einen Schritt entfernt los, sodass dein Kind hingehen muss.
