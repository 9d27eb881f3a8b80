- id: 10701
  source: '286df79a'
  title: Die Reise des Eiswürfels
  why: In wenigen Minuten spürt dein Kind, wie etwas Kantiges und Trockenes rund und glitschig wird und verschwindet.
  steps:
    - Spül einen Eiswürfel ab, leg ihn in die Schüssel und lass dein Kind mit der Fingerspitze die Ecken suchen.
    - Reicht ihn hin und her, je drei Sekunden, und wärmt die Hände dazwischen im Handtuch.
    - Fühlt wieder nach den Ecken. Wer hat sie geklaut?
    - Gieß etwas lauwarmes Wasser in die Schüssel und lass es die kalte Zone rund ums Eis erspüren.
    - Es tippt immer wieder daran und ruft, sobald nichts mehr da ist.
  tip: Seid still, wenn das Wasser dazukommt, denn oft knackt der Würfel laut.
  easier: Es schiebt ihn in der Schüssel herum, ohne ihn aufzuheben.
  harder: Es schmilzt nur mit dem Daumen eine Delle hinein, immer ein paar Sekunden lang.
- id: 10703
  source: '3ca05453'
  title: Schnupper-Schnapp
  why: Dein Kind vergleicht jeden Geruch mit der Erinnerung an den vorigen, ohne einen benennen zu müssen.
  steps:
    - Kratz die Zitrone an, zerreib die Kräuter und leg die Seife bereit. Dein Kind sitzt und schließt die Augen.
    - Halte ihm in beliebiger Reihenfolge eins nach dem anderen unter die Nase und sag jedes Mal „Schnuppern“.
    - 'Kommt derselbe Geruch zweimal hintereinander, klatscht es sich auf die Knie und ruft: „Schnapp!“'
    - Es darf nachschauen, dann geht es weiter.
    - Nach dreimal Schnapp tauscht ihr.
  tip: Leg das Ding immer ab und nimm es neu, damit eine Wiederholung so lange dauert wie ein Wechsel.
  easier: Spielt nur mit Zitrone und Seife.
  harder: Mach schneller oder halte alles weiter von der Nase weg.
- id: 10704
  source: 'c23bc019'
  title: Leicht, mittel, schwer
  why: Um von drei Gewichten das mittlere zu finden, muss man genauer fühlen als beim schwersten.
  steps:
    - Steck heimlich einen Metalllöffel in eine Tüte, drei in die zweite und sechs in die dritte. Roll sie oben zu.
    - Erklär, dass das die Pausenbrote für Maus, Hund und Elefant sind und die Namensschilder abgefallen sind.
    - Dein Kind hebt immer zwei Tüten am oberen Rand hoch und stellt sie der Reihe nach auf.
    - Packt zum Prüfen aus. Spiel vor, was die Maus sagt, wenn sie die falsche bekommt.
  tip: Langsames Auf und Ab verrät mehr als Stillhalten.
  easier: Lass die Tüte der Maus leer.
  harder: Pack zwei, drei und vier Löffel ein.
- id: 10706
  source: 'eac9a44e'
  title: Vom Rücken aufs Papier
  why: Eine Linie geht am Rücken deines Kindes hinein und kommt an seiner Hand wieder heraus.
  steps:
    - Setz dein Kind mit Papier und Wachsmalstift vor dich und denk an etwas Einfaches, etwa ein Haus.
    - Zieh mit dem Finger die erste Linie auf seinem Rücken und warte, bis es gemalt hat, was es gespürt hat.
    - Schick den Rest Linie für Linie, ohne zu spicken.
    - Mal daneben, was du gemeint hast, und freut euch darüber, wie es sich unterwegs verändert hat.
  tip: Lass den Finger am Anfang jeder Linie eine Sekunde ruhen.
  easier: Schick einzelne Zeichen, etwa ein Kreuz oder drei Punkte.
  harder: Es soll das Bild erraten, bevor die letzte Linie ankommt.
- id: 10707
  source: '202fa6f9'
  title: Arm, merk dir das!
  why: Muskeln können sich eine Haltung merken, die die Augen nie gesehen haben.
  steps:
    - Dein Kind sitzt mit geschlossenen Augen da. Führ einen Arm sanft in eine Pose.
    - Sag „Arm, merk dir das“ und zähl bis drei.
    - Es lässt ihn fallen und schüttelt ihn, bis er ganz durcheinander ist.
    - Bitte den Arm zurückzufinden, dann darf es schauen. Zeig mit Daumen und Finger, wie knapp es war.
  tip: Spielt an einer Wand und lass deinen Finger dort, wo seine Hand war.
  easier: Führ den Arm gerade nach oben oder zur Seite und lass das Schütteln weg.
  harder: Jetzt soll der andere Arm die Pose machen.
- id: 10708
  source: '65744922'
  title: Der innere Kompass
  why: Dein Kind findet sich im Zimmer zurecht, weil es spürt, wie weit es sich gedreht hat.
  steps:
    - Setzt euch mitten auf den freien Boden und wählt an jeder Wand ein Merkzeichen.
    - Dein Kind sitzt mit Blick zur Tür und schließt die Augen.
    - Leg ihm die Hände auf die Schultern und hilf ihm, sich auf dem Po langsam ein Stück zu drehen.
    - Frag „Was ist vor deiner Nase?“ und lass es nachschauen.
    - Beim nächsten Mal zeigt es zur Tür, wo immer die jetzt ist.
  tip: Nutzt es den Schimmer vom Fenster oder deine Stimme, gratuliere ihm. Seeleute haben es ähnlich gemacht.
  easier: Macht nur Vierteldrehungen.
  harder: Dreh es in eine Richtung und dann ein Stück zurück.
- id: 10709
  source: '53f6ab76'
  title: Nase aus, Nase an
  why: Geschmack ist zum großen Teil Geruch, und dein Kind erwischt den Moment, in dem er ankommt.
  steps:
    - Setzt euch mit reifem, fein zerdrücktem Obst hin, das es mag.
    - Dein Kind schaltet seine Nase aus, indem es sie sanft zuhält, und atmet durch den Mund.
    - Es leckt ein bisschen vom Löffel und sagt, was es schmeckt. Süß vielleicht, aber was für ein Süß?
    - Sag „Nase an!“. Es lässt los und atmet aus.
    - Frag, was da gerade aufgetaucht ist.
  tip: Bei Erdbeere oder Mango ist die Überraschung groß. Wartet auf einen Tag ohne Schnupfen.
  easier: Mach es zuerst selbst und staune gewaltig.
  harder: Es versucht, mit geschlossenen Augen und ausgeschalteter Nase zwei Früchte zu unterscheiden.
- id: 10711
  source: '5c918fea'
  title: Der Daumensprung
  why: Dein Kind entdeckt, dass seine beiden Augen schon immer verschiedene Bilder sehen.
  steps:
    - Dein Kind hält sich ein Auge zu und streckt die andere Hand aus, den Daumen nach oben.
    - Stell dich ein paar Schritte entfernt hin. Es soll deine Nase hinter dem Daumen verstecken.
    - Der Daumen bleibt ganz still, und die Hand wandert zum anderen Auge.
    - Wirf dem Daumen vor, gesprungen zu sein. Es wechselt hin und her, um ihn zu ertappen.
    - Jetzt kommt er näher ans Gesicht. Springt er weiter?
  tip: Mit dem Ellbogen auf dem Knie bleibt der Daumen ruhiger.
  easier: Du deckst abwechselnd die Augen ab, und es kümmert sich um den Daumen.
  harder: Es lässt ihn genau von einem fernen Fenster zum nächsten hüpfen.
- id: 10712
  source: 'f82fb815'
  title: Welcher Stein ist meiner?
  why: Steine wirken alle ähnlich, bis die Finger einen richtig kennengelernt haben.
  steps:
    - Sammelt vier etwa gleich große Steine. Dein Kind sucht sich einen aus und gibt ihm einen Namen.
    - Lass ihm eine Minute zum Kennenlernen. Hat er eine Delle, eine Kante, einen glatten Bauch?
    - Setzt euch auf den Boden. Gib ihm die Steine einzeln hinter dem Rücken in die Hände.
    - Es sagt „Kenn ich nicht“, bis sein eigener heimkommt.
    - Lass dir die Stelle zeigen, an der es ihn erkannt hat.
  tip: Sein Stein ist vom Halten warm. Wärm die anderen also inzwischen auch.
  easier: Nehmt zwei ganz verschieden geformte Steine.
  harder: Lass seinen Stein in einer Runde weg.
- id: 10713
  source: '2fa2e5db'
  title: Stopp, bevor sie voll ist
  why: Eine Flasche singt beim Füllen immer höher. So hören die Ohren, wo das Wasser steht.
  steps:
    - Knie dich an die Wanne und gieß Badewasser in dünnem Strahl in die Flasche. Dein sitzendes Kind schaut und hört zu.
    - Singt den Ton zusammen nach, von tief bis piepsig.
    - Leer sie aus und gieß noch einmal, diesmal sind seine Augen zu.
    - Es ruft „Stopp!“, so spät es sich traut. Zu spät, und es läuft ihm auf die Zehen.
    - Halte den Finger an den Wasserstand und schaut, ob es nächstes Mal noch knapper geht.
  tip: Ziel in die Mitte. Wasser, das an der Wand hinabläuft, macht keinen Ton.
  easier: Die Augen bleiben offen, und deine Hand verdeckt das obere Stück der Flasche.
  harder: Wünsch dir genau halb voll.
- id: 10714
  source: '7c404548'
  title: Wie viele Vögel sind gelandet?
  why: Manche Hautstellen können zählen, andere raten nur. Das findet dein Kind gleich heraus.
  steps:
    - Drück ein, zwei oder drei gespreizte Fingerspitzen gleichzeitig auf den Rücken deines Kindes. „Wie viele Vögel?“
    - Lass sie nach ein paar Runden dicht beieinander landen.
    - Sagt es „Einer“, zeig ihm deine Hand in genau dieser Haltung.
    - Versuch dasselbe bei geschlossenen Augen auf seiner Handfläche. Die Hand fällt nicht darauf herein!
    - Lass es auch deinen Rücken austricksen.
  tip: Sag früh, dass jeder Rücken das schlecht kann. Dann ist das Danebenliegen der Spaß.
  easier: Nimm einen Vogel oder zwei weit auseinander.
  harder: Probiert Arm, Schienbein und Fußsohle. Wer zählt am besten?
- id: 10716
  source: 'da725a0a'
  title: Aus dem Augenwinkel
  why: Dein Kind sieht viel weiter zur Seite als nur dorthin, wohin es schaut.
  steps:
    - Knie dich hinter dein sitzendes Kind und gib ihm geradeaus etwas zum Anstarren.
    - Mach mit gestrecktem Arm einen Zweifingerhasen und lass ihn hinter seinem Ohr hervorschleichen.
    - Beim ersten Zipfel ruft es „Hase!“. Halte still, damit es sich umdrehen und sehen kann, wie weit hinten er ist.
    - Versuch es von der anderen Seite und von oben.
    - Findet heraus, ob er mit stillen oder mit wackelnden Ohren weiter kommt.
  tip: Raschle mit beiden Ärmeln, sonst hört es, auf welcher Seite er ist.
  easier: Nimm die ganze, wedelnde Hand.
  harder: Komm so weit vor, bis es sagen kann, wie viele Ohren oben sind.
- id: 10717
  source: '72ea6c06'
  title: Schwebende Arme
  why: Nach langem Drücken machen die Muskeln von allein weiter. Von innen fühlt sich das wie Zauberei an.
  steps:
    - Knie dich vor dein Kind. Es steht und lässt die Arme gestreckt hängen.
    - Halte deine flachen Hände wie zwei Wände außen an seine.
    - Es drückt nach außen gegen die Wände, während ihr laut bis fünfundzwanzig zählt.
    - Sag „Jetzt ganz locker“ und nimm die Hände weg.
    - Schau, wie die Flügel steigen, und frag, wer sie da hebt.
  tip: Verrate nicht, was passieren wird. Tut sich nichts, waren wohl die Ellbogen gebeugt.
  easier: Es drückt nur bis fünfzehn und spürt einfach, wie leicht die Arme sind.
  harder: Es drückt nur mit einem Arm und vergleicht dann beide.
- id: 10718
  source: '292f5f64'
  title: Rehohren
  why: Mit hohlen Händen kann dein Kind sein Gehör ausrichten wie seinen Blick.
  steps:
    - Zeig deinem Kind, wie es hinter jedes Ohr eine hohle Hand legt und es sanft nach vorn drückt.
    - Mach aus ein paar Schritten Abstand gleichmäßig „Schhh“, während es die großen Ohren auf- und absetzt.
    - Jetzt dreht es die Hände nach hinten. Was wird aus dir, und was hört es stattdessen?
    - Grast als zwei Rehe umher und hebt ab und zu den Kopf, um einen rauschenden Baum anzupeilen.
  tip: Die Finger müssen dicht geschlossen sein und ohne Lücke am Kopf liegen.
  easier: Leih ihm deine Hände, das gibt größere Ohren.
  harder: Findet ein Geräusch, das nur Rehohren hören können.
- id: 10719
  source: '22c10150'
  title: Die lebende Kamera
  why: Was man nur drei Sekunden sieht, schaut man sich meist sehr genau an.
  steps:
    - Stell dein Kind vor etwas Sehenswertes, etwa Moos an einer Mauer. Dein Kind ist eine Kamera, und die Lider sind der Verschluss.
    - Die Füße stehen fest, der Verschluss ist zu. Dreh sanft seine Schultern zum Motiv.
    - Tipp ihm auf den Kopf und sag „Klick“. Es öffnet die Augen, zählt bis drei und schließt sie.
    - Frag, was auf dem Bild ist, auch nach den Farben und den Ecken.
    - Macht je drei Fotos und wählt das beste des Tages.
  tip: Lass auf eine Nahaufnahme einen weiten Blick folgen. Der Sprung ist verblüffend.
  easier: Der Verschluss bleibt beim Erzählen offen.
  harder: Macht dasselbe Bild zweimal und findet etwas, das auf dem ersten fehlte.
- id: 10720
  source: '81756976'
  title: Ein Platz für den Pinguin
  why: Dinge im selben Zimmer fühlen sich wärmer oder kühler an, je nachdem, woraus sie sind.
  steps:
    - Die Hand deines Kindes ist ein Pinguin mit Heimweh, der den kältesten Sitzplatz sucht.
    - Er probiert den Metalldeckel, das Buch und den Pulli.
    - Dein Kind ordnet die Plätze von eisig bis mollig.
    - Watschelt durchs Zimmer, mit Abstand zu Heizkörpern, und sucht etwas noch Kälteres.
    - Lasst den Pinguin sitzen und zählt bis zwanzig. Was ist mit seinem Eis passiert?
  tip: Der Handrücken urteilt feiner als die Handfläche.
  easier: Vergleicht nur Deckel und Pulli.
  harder: Es sagt vor dem Anfassen, wohin ein neues Ding in der Reihe gehört.
- id: 10722
  source: 'd11b5b01'
  title: Der Bautrupp in den Füßen
  why: Stillstehen steckt voller winziger Bewegungen, auf die dein Kind noch nie geachtet hat.
  steps:
    - Stellt euch barfuß frei hin. Erzähl, dass in jedem Fuß ein kleiner Trupp dein Kind aufrecht hält.
    - Halte die Hände bereit. Es schaut geradeaus, steht ganz still und spürt dem Zucken nach.
    - Es soll sich ein winziges bisschen vorlehnen. Wer arbeitet jetzt? Die Zehen!
    - Dann etwas zurück und zur Seite. Lass dir sagen, welcher Trupp ausrückt.
    - Dann legt es sich hin und beobachtet deine Knöchel, während du es probierst.
  tip: Stehen die Füße dicht zusammen, hat der Trupp viel mehr zu tun.
  easier: Es darf nach unten schauen und sehen, wie die Zehen krallen.
  harder: Es hebt einen Fuß und spürt, wie der ganze Trupp in Aufruhr gerät.
- id: 10723
  source: 'f9caa154'
  title: Der Drückregler
  why: Zwischen sanft und kräftig liegen mehrere Stufen, und dein Kind lernt, wie sich jede anfühlt.
  steps:
    - Haltet euch an der Hand. Drück ganz zart. „Das ist eins.“
    - Zeig eine feste, angenehme Fünf und geh dann die Zahlen dazwischen durch.
    - Schick einen Rätseldruck, und dein Kind nennt die Zahl.
    - Es schickt einen zurück, und du rätst.
    - Dreht den Regler zum Schluss zusammen langsam herunter, bis ihr nicht mehr wisst, ob er noch an ist.
  tip: Biete zwei Finger an, die kann eine kleine Hand ganz umfassen.
  easier: 'Nehmt nur drei Stufen: klein, mittel und groß.'
  harder: Es soll genau eine Stufe stärker zurückdrücken.
- id: 10725
  source: '644b938f'
  title: Das Tischtelefon
  why: Ein Geräusch, das für die Luft zu leise ist, kann durchs Holz dröhnen.
  steps:
    - Setzt euch an die beiden Tischenden. Kratz so leise an der Unterseite, dass dein Kind nichts hört.
    - Es legt ein Ohr flach auf die Platte, und du machst genau dasselbe noch einmal.
    - 'Stell vor, wer anrufen kann: Kratzen ist die Maus, leichtes Tippen das Huhn, Reiben die Schlange.'
    - 'Mach eins der drei Geräusche und frag: „Wer ruft an?“'
    - Leg dann selbst das Ohr auf und lass dich anrufen.
  tip: Macht aus, dass nur Fingerspitzen erlaubt sind. Ein Schlag ist für ein Ohr auf dem Tisch sehr laut.
  easier: Es hebt den Daumen, sobald es irgendetwas hört.
  harder: Lass drei nacheinander anrufen, die es der Reihe nach nennt.
- id: 10727
  source: 'fc23106d'
  title: Wo geht’s bergab?
  why: Die Knöchel spüren ein Gefälle, das kaum zu sehen ist, und ein Rinnsal zeigt, ob sie recht hatten.
  steps:
    - Stellt euch auf einem leicht abfallenden Parkweg erst mit Blick bergauf, dann bergab hin. Wann drückt es die Zehen vorn in die Schuhe?
    - Geht zu einem Stück, das fast eben aussieht.
    - Dein Kind dreht sich in jede Richtung, fragt seine Füße und zeigt, wohin das Wasser wohl läuft.
    - Es kippt etwas Wasser aus und folgt dem Rinnsal.
    - Gebt den Füßen oder dem Wasser einen Punkt und sucht für die nächste Runde eine trockene Stelle.
  tip: Die meisten Wege fallen zu einer Seite ab, damit der Regen abläuft. Oft heißt die Antwort also seitwärts.
  easier: Bleibt bei Gefälle, das man sieht.
  harder: Sucht eine so ebene Stelle, dass sich das Wasser nicht entscheiden kann.
- id: 10728
  source: 'fdc9485a'
  title: Den Schritten auf der Spur
  why: Aus etwas Knarren und Schlurfen erschließt dein Kind einen ganzen Weg.
  steps:
    - Dein Kind sitzt mit geschlossenen Augen da, du stehst daneben.
    - Geh an eine Stelle im Zimmer, klopf dort auf etwas und komm zurück.
    - 'Sag: „Ich war nirgends.“'
    - Es beweist das Gegenteil, geht deinen Weg nach und klopft auf Dinge, bis eins richtig klingt.
    - Bau beim nächsten Mal einen Hüpfer oder ein Schlurfen zum Nachmachen ein.
  tip: Vom Teppich auf harten Boden zu wechseln ist für den Anfang ein großzügiger Hinweis.
  easier: Bleib am Ziel stehen, bis es auf dich gezeigt hat.
  harder: Besuch drei Stellen, bevor du zurückkommst.
- id: 10730
  source: 'c739ec49'
  title: Fingerwirrwarr
  why: Bei gekreuzten Händen verwechseln die Augen die Finger, der Tastsinn aber nicht.
  steps:
    - Zeig auf einen Finger deines Kindes, ohne ihn zu berühren. Es soll damit wackeln. Kinderleicht.
    - Zeig ihm, wie es die Handgelenke kreuzt, die Handflächen zueinanderdreht und die Finger verschränkt.
    - Zeig wieder auf einen und begrüß den, der antwortet. „Du doch nicht!“
    - Berühr nun den gemeinten und schaut, wie er sofort aufwacht.
    - Verknote deine eigenen Hände und stell dich hoffnungslos ungeschickt an.
  tip: Mittel- und Ringfinger werden am leichtesten verwechselt.
  easier: Es verschränkt die Finger, ohne die Handgelenke zu kreuzen.
  harder: Wenn es bequem geht, dreht es die verschränkten Hände nach innen hoch bis unters Kinn.
- id: 10732
  source: '8dbdbb4e'
  title: Ein Haus zwischen den Fingern
  why: Fernes braucht im Auge sehr wenig Platz, und so wird dein Kind riesengroß.
  steps:
    - Stellt euch in einem ebenen Park mit dem Rücken zur Sonne. Dein Kind hält ein Auge zu und nimmt ein fernes Haus zwischen Daumen und Finger.
    - Lass dir zeigen, wie groß es ist. Nicht größer als eine Erbse!
    - Es darf ein paar Bäume pflücken und einstecken.
    - Geh gut sichtbar immer ein paar Schritte zurück, bis dein Kopf zwischen die Finger passt. Quietsch, wenn es zudrückt.
    - Geh auf dein Kind zu, sodass die Finger aufgehen müssen.
  tip: Je näher die Hand am Gesicht ist, desto mehr kann sie greifen.
  easier: Es verdeckt Dinge mit der ganzen Hand.
  harder: Es hält die flache Hand so, dass jemand in der Ferne darauf zu spazieren scheint.
- id: 10733
  source: '0edafa78'
  title: Zwei ungleiche Hände
  why: Dein Kind lässt seine Handfläche den Farbton wechseln und schaut genau zu, wie die Farbe zurückkommt.
  steps:
    - Dein Kind hält bei gutem Licht die Handflächen nebeneinander. Stellt fest, dass sie gleich aussehen.
    - Eine Hand fährt in den Urlaub, hoch über den Kopf, die andere baumelt. Singt ein ganzes Lied.
    - Ruf „Nach Hause!“, und die Hände kommen wieder nebeneinander. Welche ist blasser? Fühlt sie sich auch anders an?
    - Schaut hin, bis es sagt, dass beide wieder gleich sind.
    - Heb eine deiner Hände, während es sich wegdreht, und zeig dann beide. Erkennt es, welche verreist war?
  tip: Der Unterschied hält nur Sekunden, schaut also sofort.
  easier: Es drückt auf deinen Fingernagel, lässt los und sieht die Farbe zurückschießen.
  harder: Schaut stattdessen auf die Handrücken. Wo sind die Adern flach geworden?
- id: 10735
  source: '98f8b3fd'
  title: Das Meer im Becher
  why: Hohle Dinge sammeln wie eine Muschel das leise Rauschen im Raum, und jedes klingt etwas anders.
  steps:
    - Setz dich, halte dir einen leeren Becher ans Ohr und staune. „Da ist das Meer drin!“
    - Lass dein Kind horchen, den Rand so gekippt, dass am Kopf ein kleiner Spalt bleibt.
    - Zeig ihm, wie es Wellen macht, indem es den Becher langsam weg- und wieder heranführt.
    - Es probiert die Dose und die Rolle. Welches Meer klingt am tiefsten? Welches eher wie Wind?
    - Stopf die Socke in den Becher und lass es noch einmal horchen. Wer hat das Meer aufgesaugt?
  tip: Setzt euch zu etwas, das brummt, etwa zum Kühlschrank, und macht aus, dass niemand in die Rolle spricht.
  easier: Nimm nur den Becher und halte ihn selbst.
  harder: Gib ihm den Becher fürs eine Ohr und die Dose fürs andere und frag, welche Seite höher klingt.
- id: 10737
  source: '92a227b2'
  title: Die Geistermütze
  why: Die Haut spürt eine Mütze noch, wenn sie weg ist, und vergisst eine, die bleibt.
  steps:
    - Stell dich hinter dein Kind und setz ihm eine leichte, lockere Mütze auf.
    - Klopf sie rundherum sanft ab. Nimm sie dabei heimlich ab oder lass sie sitzen.
    - 'Zähl bis fünf und frag: „Mütze oder Geist?“'
    - Es muss antworten, ohne den Kopf zu bewegen, die Hände im Schoß.
    - Dann darf es nach oben fassen.
  tip: Bleibt von Spiegeln weg und achte auf deinen Schatten.
  easier: Heb sie einfach ab, ohne zu klopfen.
  harder: Frag, ob sie nach vorn, hinten oder zur Seite gerutscht ist.
- id: 10739
  source: 'c81427eb'
  title: Nachtflug
  why: Dein Kind spürt den Weg einer Bewegung allein in Schulter und Ellbogen.
  steps:
    - Setzt euch zusammen. Die Hand deines Kindes liegt als Fluggast auf deinem Handrücken.
    - Sind seine Augen zu, heb ab und flieg einen großen, langsamen Kreis.
    - Lande und lass es die Route in die Luft malen.
    - Flieg einen Zickzack, ein Viereck oder eine Treppe.
    - 'Bleib beim letzten Flug in der Luft stehen und frag: „Sind wir höher oder tiefer als deine Nase?“'
  tip: Bitte um einen schweren, schläfrigen Arm, denn Fluggäste lenken gern mit.
  easier: Flieg nur auf und ab oder hin und her.
  harder: Nimm beide Hände mit, auf zwei verschiedenen Routen.
- id: 10740
  source: '650067f6'
  title: Wo brummt es?
  why: Die Stimme lässt verschiedene Körperstellen zittern, und die Fingerspitzen können ihr folgen.
  steps:
    - Dein Kind summt ein langes „Mmm“ und sucht im Gesicht sanft die Stelle, die am meisten brummt.
    - Wechselt zu einem tiefen „Aah“. Das Brummen ist umgezogen! Probiert die Brust.
    - Schaut, wohin es bei einem hohen, dünnen „Iii“ geht.
    - Prüft Scheitel, Rücken und Knie, um zu sehen, wie weit es reisen kann.
    - Lass dich auch absuchen. Wohnt dein Brummen an denselben Stellen?
  tip: Lippen, die sich kaum berühren, kribbeln viel mehr als fest geschlossene.
  easier: Du machst die Töne, und es fühlt.
  harder: Gleitet von tief nach hoch und folgt dem Brummen mit der Hand.
- id: 10741
  source: '9cc0ce55'
  title: Die Schatten berühren sich zuerst
  why: Schatten haben weiche Ränder, und dein Kind kann zwei dabei ertappen, wie sie sich einander entgegenstrecken.
  steps:
    - Stellt euch früh oder spät an einem Sonnentag auf einen glatten Parkweg, die Sonne im Rücken.
    - Dein Kind hält eine Hand knapp über den Boden und hebt sie langsam. Wann werden die scharfen Schattenfinger pelzig?
    - Haltet beide eine Faust hoch und führt sie so langsam wie möglich zusammen. Schaut nur auf den Boden.
    - Es ruft „Stopp!“, wenn sich ein Schatten ausbeult und den anderen berührt.
    - Haltet still und schaut auf die echten Fäuste. Da ist noch eine Lücke!
  tip: Je weiter die Schatten von den Händen entfernt sind, desto größer die Beule. Auf hellem Pflaster sieht man sie am besten.
  easier: Seine Faust bleibt still, und deine schleicht sich an.
  harder: Sucht im Schatten eines Baums die schärfste und die pelzigste Stelle und findet heraus, woher sie kommen.
- id: 10742
  source: '349edd09'
  title: Erdbeine, Mondbeine
  why: Der Körper gewöhnt sich schnell an eine Last und fühlt sich ohne sie seltsam leicht.
  steps:
    - Pack drei oder vier dünne Bücher in den Rucksack und hilf deinem Kind für den Raumflug in beide Träger.
    - Lass es ein paar Minuten durchs Zimmer stapfen, mit ein paar kleinen Sprüngen.
    - Frag, wo es das Gewicht am meisten spürt.
    - 'Zähl den Countdown, nimm den Rucksack ab und verkünde: „Du bist auf dem Mond. Spring!“'
    - Es hüpft herum und sagt dir, wann die Erde zurückkommt.
  tip: Das Schwebegefühl hält nur Sekunden, lass die Träger für einen schnellen Start also locker. Dein Kind soll mit der Last mühelos aufrecht stehen.
  easier: Es umarmt die Bücher, gibt sie ab und spürt, wie die Arme steigen.
  harder: Nimm heimlich ein Buch heraus oder tu nur so und frag, was von beidem es war.
