- id: 10301
  source: 'bb5158ef'
  title: Der Barfußpfad
  needs: Geht mit Unterstützung
  why: Nackte Sohlen erleben alle paar Schritte eine Überraschung.
  steps:
    - Leg ein Handtuch, flache Pappe und einen Pulli hintereinander auf einen Teppich, wo nichts rutscht.
    - Halte dein barfüßiges Kind den ganzen Weg um die Brust, falls doch etwas wegrutscht, und geht los.
    - Gib jedem Schritt das Geräusch seines Untergrunds, etwa „fuff, fuff“, „tock, tock“ und „mmm, mmm“.
    - Bleib stehen, wenn es anhält und auf seine Füße schaut. Dreht am Ende für den Heimweg um.
  tip: Viele Kinder gehen an einem Übergang immer wieder hin und her. Das ist das Beste daran, also lass es.
  easier: Es krabbelt den Pfad entlang und fühlt mit Händen und Knien.
  harder: Ändere die Reihenfolge, während es wegschaut.
- id: 10302
  source: '8dde5670'
  title: Der Klebefinger-Kran
  needs: Sitzt aufrecht und isst schon Haferbrei
  why: Klebrigkeit ist eine seltsame Entdeckung, denn die eigenen Finger halten ungefragt fest.
  steps:
    - Tupf dir gegen Ende des Frühstücks etwas abgekühlten Brei auf die Fingerspitze und lass dein Kind dasselbe tun.
    - Drückt die Fingerspitzen zusammen. Heb deine langsam und surrend wie ein Kran, sodass seine mitkommt.
    - Löst euch mit einem „Tck!“.
    - Zeig ihm, wie es Finger und Daumen zusammenklebt.
    - Wisch mit einem nassen Lappen darüber und versucht es wieder. Der Kran hält nicht mehr.
  tip: Halb angetrocknete Reste kleben viel besser als ein frischer Löffel voll.
  easier: Klebt die ganzen Handflächen zusammen.
  harder: Wisch nur eine Hand ab und lass es herausfinden, welche noch klebt.
- id: 10303
  source: '879e5c4a'
  title: Wolkenbruch aus dem Sieb
  needs: Sitzt sicher
  why: Ein dicker Strahl und hundert dünne fühlen sich ganz verschieden an, obwohl es dasselbe Wasser ist.
  steps:
    - Gieß deinem Kind einen Becher Badewasser über die Knie. „Schwapp.“
    - Gieß den nächsten durch das Nudelsieb. „Plitsch, plitsch, plitsch!“
    - Halte es ruhig, damit dein Kind daruntergreifen und das Prickeln auf den Händen spüren kann.
    - Biete vor jedem Becher das Sieb an. Es kann es für Regen heranziehen oder für einen Schwapp wegschieben.
  tip: Je höher das Sieb, desto härter die Tropfen. Bleib unterhalb des Kinns.
  easier: Lass es auf deinen Arm regnen, und dein Kind schaut zu.
  harder: Gib ihm den Becher und halte das Sieb über seinen anderen Arm.
- id: 10304
  source: '0adc7d3e'
  title: Kratz an der Orange
  why: Dein Kind merkt, dass sich ein Duft in etwas verstecken und aufs Freilassen warten kann.
  steps:
    - Lass dein Kind eine gewaschene Orange halten und die kühlen Grübchen fühlen. Nimm sie zurück, wenn es hineinbeißen will.
    - Schnuppere laut daran und zuck mit den Schultern. Nicht viel los.
    - Dreh sie von seinen Augen weg und kratz mit dem Nagel an der Schale.
    - Schnuppere wieder, staune und halte ihm die Stelle knapp unter die Nase.
    - Nimm sie ein Stück weg und schau, ob es sich vorbeugt, weil es mehr will.
  tip: In diesem Alter pusten die meisten Kinder durch die Nase, wenn sie schnuppern wollen. Sie riechen trotzdem etwas.
  easier: Lass es an deiner Orangenfingerspitze riechen.
  harder: Gib ihm die Frucht zum Drehen, bis es die duftende Seite findet.
- id: 10305
  source: '5f8ed746'
  title: Patsch auf den Schatten
  needs: Sitzt sicher
  why: 'Ein Schatten hält sich an keine Regel: Er landet immer oben auf der Hand, die ihn fängt.'
  steps:
    - Setzt euch früh oder spät an einem Sonnentag abseits vom Verkehr auf sauberes, kühles Pflaster, die Sonne im Rücken.
    - Lass eine Hand flattern, sodass ihr Schatten vor deinem Kind tanzt.
    - Lass ihn landen und lade dein Kind ein, daraufzupatschen.
    - Staune, wenn er auf seinem Handrücken auftaucht, und husch an eine neue Stelle.
  tip: Halte die Hand recht tief, damit der Umriss scharf ist, und außer Sicht, damit es auf den Boden schaut.
  easier: Lass den Schatten auf seinem Bein landen.
  harder: Schick ihn eine Wand hinauf, sodass es aufstehen und sich recken muss.
- id: 10306
  source: '118eec99'
  title: Welches Kissen rasselt?
  needs: Krabbelt oder läuft
  why: Wenn nichts zu sehen ist, muss sich dein Kind bei der Richtung auf seine Ohren verlassen.
  steps:
    - Knie dich hin, links und rechts ein Kissen, so weit auseinander, wie du reichst.
    - Schieb unter jedes eine Hand, während dein Kind wegschaut. In einer ist die Rassel.
    - Rassle immer wieder kurz und guck ratlos.
    - Rassle weiter, während es herkommt und ein Kissen weghievt. Eine leere Hand winkt nur.
  tip: Wackle mit beiden Händen, sonst verrät das zitternde Kissen alles.
  easier: Lass die Spitze der Rassel herausschauen.
  harder: Rassle nur zweimal und bleib dann still.
- id: 10307
  source: '320e9a7b'
  title: Der Deckenkahn
  why: Still liegend dahinzugleiten ist ein seltenes Gefühl, und oben zieht die Zimmerdecke vorbei.
  steps:
    - Breite eine dicke Decke auf glattem, freiem Boden aus und leg dein Kind in der Mitte auf den Rücken.
    - Fass die Ecken am Fußende, lass den Rest flach am Boden und tute wie ein Schiff.
    - Geh ganz langsam rückwärts und zieh es mit. Halte sofort an, wenn es sich dreht oder aufsetzt.
    - Stopp nach ein paar Schritten und warte auf ein Strampeln oder Tuten, bevor es weitergeht.
  tip: Bleib bei der ersten Fahrt mit dem Gesicht in seinem Blickfeld.
  easier: Zieh nur eine Handlänge hin und her.
  harder: Fahr eine weite, langsame Kurve.
- id: 10308
  source: '1328f351'
  title: Gibt das nach?
  needs: Pikst mit einem Finger
  why: Ein Finger genügt, um die Welt in Dinge zu teilen, die nachgeben, und solche, die es nicht tun.
  steps:
    - Heb einen Finger und drück ihn dir in den Bauch. „Knaaautsch.“
    - Versuch es am harten Boden. „Tock.“
    - Folge deinem Kind, während es pikst, was es mag, und mach jedes Mal das passende Geräusch.
    - 'Zum Schluss kommt dein Gesicht: Die Wange macht „knautsch“, die Stirn „tock“. Führ den Finger von deinen Augen weg.'
  tip: Lass das „Knautsch“ genau so lange dauern, wie es drückt. Dann drückt es bald absichtlich länger.
  easier: Es darf mit der ganzen Hand patschen.
  harder: Halte dein Geräusch zurück und schau, ob es selbst eins macht.
- id: 10309
  source: '4f7978fa'
  title: Tropfen auf der Flucht
  needs: Sitzt sicher
  why: Ein einzelner Tropfen ist winzig, und er stoppt und startet ohne Vorwarnung.
  steps:
    - Drück deine nassen Fingerspitzen neben deinem sitzenden Kind oben an die trockene Innenwand der Wanne.
    - Zeig auf einen dicken Tropfen, der sich sammelt.
    - 'Vertone seine Reise: schleichend, wenn er schleicht, und quietschend, wenn er flitzt.'
    - Den nächsten darf dein Kind mit dem Finger stoppen. Sucht dann, wo er geblieben ist.
  tip: Auf trockener Fläche laufen Tropfen am besten. Rück also jedes Mal ein Stück weiter.
  easier: Lass eine ganze Handvoll laufen, dann gibt es viel zu wischen.
  harder: Schlag vor, unten mit dem Finger zu warten.
- id: 10310
  source: '2f37c283'
  title: Rundherum und zurück
  why: Dein Kind spürt, wie eine Drehung beginnt und endet, und entscheidet, ob es noch eine gibt.
  steps:
    - Stell dich frei in den Raum und halte dein Kind Brust an Brust.
    - 'Dreh dich einmal langsam im Kreis und sprich: „Rundherum, rundherum und stopp.“'
    - Steh still, bis auch das Zimmer wieder steht.
    - Dreh dich einmal andersherum zurück.
    - Warte nun und dreh dich in die Richtung, in die es sich lehnt.
  tip: Schwindel kommt mit Verspätung. Hör auf, solange es noch Lust hat, und sitzt kurz, bevor es lostapst.
  easier: Dreh nur den Oberkörper, die Füße bleiben stehen.
  harder: Geh dabei in die Knie, sodass der Kreis sinkt und steigt.
- id: 10312
  source: 'df33b613'
  title: Da brummt doch was
  why: Jedes Brummen im Hintergrund kommt irgendwoher, und manches kann man auch fühlen.
  steps:
    - 'Nimm dein Kind hoch, leg den Kopf schief und flüstere: „Da brummt doch was.“'
    - Schleicht zum Kühlschrank oder zu einem anderen kühlen, geschlossenen Gerät, das gerade läuft.
    - Leg die Hand auf eine freie, kühle Stelle der Tür und mach Platz für seine.
    - Brumm denselben Ton und lass es deine Brust fühlen. Du brummst auch!
    - Lauscht auf das nächste Brummen und geht es suchen.
  tip: Macht ihm ein lautes Gerät Angst, bestaunt es von der Zimmertür aus und geht nicht näher.
  easier: Besucht nur ein Brummen und bleibt dort.
  harder: Lass dich von seinem Zeigefinger zum Geräusch führen.
- id: 10313
  source: '250c5f84'
  title: Flutschfinger
  needs: Sitzt sicher
  why: Dein Kind spürt, wie der Halt verschwindet und nach einmal Abspülen wieder da ist.
  steps:
    - Lass die ganze Zeit eine Hand hinter dem Rücken deines sitzenden Kindes. Gib ihm zwei Finger der anderen Hand zum Festhalten und tu so, als kämst du nicht los.
    - Reib diese Finger an der Seife, bis sie glitschig sind.
    - Biete die Finger wieder an und lass sie herausgleiten. „Flutsch!“
    - Spül alle Hände ab, bevor es sich an Augen oder Mund fasst, und lass dich wieder fangen.
  tip: Müh dich nur mit Gesicht und Stimme ab, damit du dein Kind nie aus dem Gleichgewicht ziehst.
  easier: Lass es deine seifigen Finger einfach nur streicheln.
  harder: Seif einen Finger ein und lass den Daumen sauber. Dein Kind probiert beide aus.
- id: 10314
  source: '35cbf582'
  title: Kreise im Wasser
  needs: Sitzt sicher
  why: Die kleinste Berührung schickt Ringe bis zum Rand, wenn das Wasser vorher still war.
  steps:
    - Stell das Tablett nah am Fenster auf ein Handtuch und bedeck den Boden knapp mit Wasser.
    - Kuschle mit deinem Kind auf dem Schoß, bis die Oberfläche glatt ist. „Das Wasser schläft.“
    - Tauch eine Fingerspitze ein und schaut, wie sich die Ringe ausbreiten.
    - Jetzt darf dein Kind. Wahrscheinlich gibt es Sturm.
    - Lehnt euch zurück und schaut zu, wie das Wasser wieder einschläft.
  tip: Auf einem dunklen Tablett sieht man die Ringe viel besser als auf einem hellen.
  easier: Lass Tropfen von deinem Finger fallen, und es schaut zu.
  harder: Taucht an beiden Enden ein und seht, wie sich die Ringe treffen.
- id: 10315
  source: '9af8720d'
  title: Die Schienbein-Rutsche
  needs: Sitzt sicher
  why: Dieselbe kurze Rutsche fühlt sich ganz anders an, wenn es glatt, holprig oder sehr langsam geht.
  steps:
    - Setz dich auf einen Teppich, die Knie geschlossen und leicht gebeugt.
    - Setz dein Kind mit Blick zu deinen Füßen auf deine Knie. Halte es die ganze Fahrt um die Brust.
    - Lass es mit „Huiii“ die Schienbeine hinuntergleiten, bis seine Füße am Boden sind.
    - Beim nächsten Mal geht es in drei sanften Hopsern hinunter, danach so langsam wie möglich.
    - Warte unten, bis es noch einmal will.
  tip: Mit langen Hosen rutscht es am besten, nackte Beine kleben eher.
  easier: Senk die Knie, bis kaum noch Gefälle da ist.
  harder: Halte auf halbem Weg an, bis es zappelt, damit es weitergeht.
- id: 10316
  source: '9136070d'
  title: Der Brummelberg
  why: Wenn dein Kind auf dir liegt, spürt es Atem und Stimme als Bewegung.
  steps:
    - Leg dich auf dem Boden auf den Rücken, dein Kind bäuchlings auf deiner Brust, deine Arme um es herum.
    - Du bist ein Berg. Atme tief, sodass es mit dir steigt und sinkt.
    - Brumm, so tief du kannst, und spür, wie es innehält.
    - Mach mit einem langsamen „Ho, ho, ho“ ein kleines Erdbeben.
    - Sei still, bis es den Berg wach patscht.
  tip: Je tiefer dein Ton, desto mehr spürt es davon in den Rippen.
  easier: Sitz zurückgelehnt und halte es aufrecht an dir.
  harder: Neig den Berg beim Brummen etwas zu beiden Seiten.
- id: 10317
  source: '377f9a3c'
  title: Die Wange wählt
  why: Wangen spüren feine Unterschiede, über die eifrige Hände hinweghuschen.
  steps:
    - Hol Handtuch, Schlafanzug und ein Kuscheltier und nimm dein Kind auf den Schoß.
    - Streich dir das Handtuch über die Wange und halte es dann deinem Kind an die Wange. „Hm. Kratzig.“
    - Probiert einen Schlafanzugärmel, dann das Ohr des Tiers, jedes Mal langsamer.
    - Leg ihm alle drei auf die Knie und schau, was es ans Gesicht hebt. Frag, ob deine Wange auch mal darf.
  tip: Vielleicht gewinnt das seidige Etikett. Viele Kinder mögen das am allerliebsten.
  easier: Nehmt seinen Handrücken und nur zwei Dinge.
  harder: Vergleicht Innen- und Außenseite desselben Ärmels.
- id: 10318
  source: '0a189162'
  title: Himmelsgucker
  why: Vor leerem Himmel fällt selbst ein fernes, bewegtes Pünktchen auf.
  steps:
    - Such einen Schattenplatz mit freiem Blick, von der Sonne abgewandt, und lehn dich mit deinem Kind an der Brust zurück.
    - 'Schau hinauf und murmle: „Nichts … nichts …“'
    - Taucht ein Vogel oder Flugzeug auf, streck den Arm aus und folge ihm, bis es weg ist.
    - Kehr zum „Nichts“ zurück und gib deinem Kind die Chance, das Nächste zuerst zu sehen.
  tip: In der Stunde vor der Dämmerung ist bei den Vögeln Berufsverkehr.
  easier: Schaut Tauben zu, die in der Nähe auffliegen.
  harder: Hört ihr einen Motor, sucht zusammen das Flugzeug.
- id: 10319
  source: '846e281b'
  title: Knusper und Pst
  needs: Kaut schon Fingerfood
  why: Essen schmeckt nicht nur, es klingt auch, und dein Kind hört es von innen.
  steps:
    - Gib deinem sitzenden Kind je einen dünnen Streifen hellen Toast und Banane. Nimm dir dasselbe.
    - Beug dich zu ihm, beiß in den Toast und reiß die Augen auf. „Knusper!“
    - 'Beiß in die Banane, lausch angestrengt und flüstere: „Pst.“'
    - Leg bei jedem seiner Bissen die Hand ans Ohr und sag, was du gehört hast, sobald es geschluckt hat.
  tip: Treib den Spaß nicht zu weit, damit niemand mit vollem Mund lacht.
  easier: Brich beides mit den Fingern durch und hört dabei hin.
  harder: 'Frag: „Wo ist das Laute?“'
- id: 10320
  source: '7b0f63a8'
  title: Mit einer Socke
  needs: Sitzt sicher
  why: Mitten im Anziehen lässt sich prima herausfinden, wie viel eine Socke vor dem Fuß verbirgt.
  steps:
    - Hör auf, wenn dein Kind eine Socke anhat, und setz es dir gegenüber auf den Boden.
    - Puste auf den angezogenen Fuß. „Nichts.“ Puste auf den nackten. „Huch!“
    - Halte jeden Fuß an den kühlen Boden, an deine Haare und an deine warme Hand.
    - Lass es die Socke ausziehen. Zieh sie dem anderen Fuß an und beginnt von vorn.
  tip: Nimm immer zuerst den angezogenen Fuß, dann bringt der nackte die Überraschung.
  easier: Bleib beim Pusten.
  harder: Frag, welcher Fuß dran sein möchte, und warte, bis sich einer vorstreckt.
- id: 10321
  source: '369fac51'
  title: Die Flasche macht gluck
  needs: Sitzt sicher
  why: Jedes Gluck kann man im selben Moment hören, sehen und fühlen.
  steps:
    - Leg eine kleine, offene Flasche aufs Wasser und drück sie unter, die Hände deines Kindes neben deinen.
    - Hört, wie sie schluckt, und macht mit. „Gluck, gluck, gluck.“
    - Richte den Hals auf sein Bein, sodass die Blasen dagegenstupsen.
    - Verstummt sie, heb sie heraus und dreh sie für die zweite Runde Gluckern um.
  tip: Stell sie zum Leeren ganz auf den Kopf. Leicht geneigt läuft sie lautlos aus.
  easier: Du versenkst die Flasche, und es fängt die Blasen.
  harder: Zeig, wie eine Hand auf der Öffnung das Geräusch stoppt.
- id: 10322
  source: 'db2811f5'
  title: Beinbrot
  why: Breiten, gleichmäßigen Druck suchen viele Kleinkinder von sich aus.
  steps:
    - Setz dein Kind auf den Boden, die Beine auf einem Kissen. Das ist die untere Scheibe.
    - Bestreich die Beine in langen Zügen mit Butter.
    - Leg ein zweites Kissen auf die Schienbeine, frag „Drücken?“ und drück sanft, während du bis drei zählst.
    - Knabbere zum Schein an den herausschauenden Zehen und sei bestürzt, wenn der Belag davonzappelt.
  tip: Legt es das obere Kissen selbst zurück, weißt du, ob es noch eine Runde will.
  easier: Belegt das Brot nur mit einer Hand.
  harder: Biete deine Beine an und lass es sich mit ganzem Gewicht darauflehnen.
- id: 10323
  source: '89041069'
  title: Tag, Dämmerung, Tag
  why: Dein Kind sieht ein vertrautes Zimmer verblassen und das Tageslicht zu einem Streifen schrumpfen.
  steps:
    - Nimm dein Kind an einem geschlossenen Fenster auf die Hüfte, weit weg von allem, was herabhängt, und schaut ins Zimmer.
    - Zieh ganz langsam die Vorhänge zu und lass deine Stimme mit dem Licht sinken.
    - Lass einen Spalt offen und sucht, wo der letzte helle Streifen gelandet ist.
    - Tauch deine Hand hinein, dann darf dein Kind.
    - Geht zurück und lasst den Tag nach und nach wieder herein.
  tip: Nimm das Zimmer, in das die Sonne scheint. Dort ist der Streifen am schärfsten.
  easier: Zieh die Vorhänge nur halb zu.
  harder: Beweg den Stoff, sodass der Streifen wandert, und schau, ob es das bemerkt.
- id: 10324
  source: 'c3b79009'
  title: Kräuterklatschen
  needs: Klatscht oder patscht
  why: Ein Duft kann vom Blatt auf die Hand wandern und bleiben, wenn das Blatt längst weg ist.
  steps:
    - 'Schnuppere an den Händen deines Kindes und melde: „Nur Hände.“'
    - Leg dir einen Zweig Minze oder Basilikum auf die Hand und lass es mehrmals daraufklatschen.
    - Leg den Zweig außer Reichweite.
    - Schnuppere wieder an seinen Händen und gerate ins Schwärmen.
    - Zeig ihm, wie es die hohlen Hände an die eigene Nase hält.
  tip: Schnuppert zehn Minuten später noch einmal. Oft staunt es, dass der Duft noch da ist.
  easier: Klatsch selbst und halte ihm deine Hände hin.
  harder: Lass nur eine deiner Hände duften. Findet seine Nase sie?
- id: 10326
  source: '41abf786'
  title: Hügel aus Luft
  needs: Krabbelt oder rutscht
  why: Es sieht fest aus wie ein Kissen, aber die Hand deines Kindes sinkt bis zum Boden durch.
  steps:
    - Setz dein Kind neben dich auf einen Teppich, knie dich hin und fass eine Kante eines gefalteten Lakens.
    - Schwing es über dem leeren Boden aus und drück deine Kante schnell herunter, sodass ein Lufthügel bleibt.
    - Patsch auf den Hügel und schaut, wie er sich woanders wölbt.
    - Lass dein Kind darüberkrabbeln und jede Beule platt drücken.
    - Ruf es an deine Seite zurück, bevor du den nächsten aufschüttelst.
  tip: Ein dicht gewebtes Baumwolllaken hält die Luft viel länger als ein dehnbares.
  easier: Mach einen kleinen Hügel, auf den es von deinem Schoß aus patschen kann.
  harder: Zeig, wie man eine Beule bis zum Rand streicht und spürt, wie die Luft herauspufft.
