- id: 30201
  source: '40afaa68'
  title: Ein Ba für ein Ba
  why: Nachgeahmt zu werden ist herrlich und gibt deinem Baby einen Grund, es noch einmal zu sagen.
  steps:
    - Geh auf Augenhöhe mit deinem Baby und hör, was es heute zu sagen hat.
    - Gib es genau zurück. Für ein „ba“ gibt es ein „ba“, für drei gibt es drei.
    - Tauscht so weiter, bis es auf deine Antwort wartet.
    - Jetzt leg etwas drauf. Antworte auf ein „ba“ mit einem langen, purzelnden „ba-ba-ba-ba-ba“ und guck so überrascht wie dein Baby.
    - Hör, ob sein nächstes auch länger wird.
  tip: Viele Babys verstummen und starren, wenn sie zum ersten Mal nachgeahmt werden. Sie denken nach, also lass deinem Baby zehn Sekunden.
  easier: Mach Quietscher und einfache Vokale nach.
  harder: Biete zweimal einen anderen Laut an und schau, ob es ihn übernimmt.
- id: 30202
  source: '1fb7ff1f'
  title: Prustgespräch
  why: Für ein richtig unanständiges Geräusch müssen Lippen, Zunge und Atem zusammenarbeiten.
  steps:
    - Schau dein Baby an, streck die Zungenspitze heraus und pruste einmal kurz.
    - Sag „Oh, ich bitte um Verzeihung“ und warte.
    - Prustet es zurück, antworte mit einem längeren Prusten, dem langsam die Luft ausgeht.
    - Probier ein quietschendes auf deinem Handrücken und überlass ihm dann das letzte Wort.
  tip: Spielt das mit viel Abstand zum Essen, sonst bekommst du es mit vollem Mund vorgeführt.
  easier: Nimm eine herausgestreckte Zunge oder eine Spuckeblase als volle Antwort.
  harder: Pruste zweimal kurz und hör, wie oft es zurückkommt.
- id: 30203
  source: '2f863108'
  title: Der Wind wartet
  why: Etwas Schönes hört auf, und dein Baby merkt, dass es darum bitten kann.
  steps:
    - Mach es deinem Baby barfuß auf dem Boden bequem.
    - Fächle ihm aus einer Armlänge Abstand mit einem Stück Pappe Luft an Zehen und Bauch. „Huuusch!“
    - Hol zum nächsten Windstoß aus und erstarre.
    - Sag beim ersten Strampeln, Krähen oder Rudern „Mehr Wind!“ und lass es wehen.
    - Bittet es nicht mehr, sag „Fertig“ und leg die Pappe hin.
  tip: Achte darauf, welches Zeichen dein Baby benutzt. Beim Essen siehst du es wahrscheinlich wieder.
  easier: Mach weiter, sobald es zur Pappe schaut.
  harder: Halte sie zur Seite, sodass es von ihr zu dir schauen muss.
- id: 30204
  source: '476d8e0a'
  title: Dies oder das?
  needs: Greift nach Spielzeug
  why: Ein Blick oder ein ausgestreckter Arm wird zur Botschaft, wenn jemand darauf eingeht.
  steps:
    - Zeig deinem Baby ein Kuscheltier und benenn es, dann ebenso einen Ball.
    - Halte beide weit auseinander, knapp außer Reichweite und ganz still.
    - Wozu es sich beugt oder was es am längsten anschaut, wird lebendig. „Ball! Du hast mich ausgesucht!“
    - Lass ihn in seine Arme tanzen und dein Baby sich daran freuen.
    - Lässt es ihn fallen, tausch die Hände und biete wieder beides an.
  tip: Wählt es immer dieselbe Seite, ist das vielleicht nur sein geschickterer Arm. Nimm die Wahl trotzdem ernst.
  easier: Biete ein Spielzeug und eine leere Hand an.
  harder: Rück weiter weg, sodass das Greifen schon wie Zeigen aussieht.
- id: 30205
  source: 'dd7dc391'
  title: Arme hoch zum Abflug
  needs: Sitzt sicher
  why: Erhobene Arme sind eins der ersten Zeichen eines Babys, und hier bucht es damit einen Flug.
  steps:
    - 'Hock dich vor dein sitzendes Baby, streck die Hände aus und frag: „Hoch?“'
    - Warte, bis sich die Ellbogen heben, und sei es nur ein bisschen.
    - Nimm es unter den Armen hoch, halte es an dir und gleite brummend einmal durchs Zimmer.
    - Lande an derselben Stelle und bedank dich für den Flug.
    - Zeig wieder deine Hände und schau, ob es einen Rückflug möchte.
  tip: Zehn Sekunden pro Flug genügen. Bei kurzen Flügen kann es viel öfter fragen.
  easier: Berühr leicht seine Seiten, dann gehen die Arme oft von selbst hoch.
  harder: Lass beim Fragen die Hände auf den Knien.
- id: 30206
  source: '061df048'
  title: Die Dröhnschüssel
  needs: Sitzt mit Stütze
  why: Gebrabbel, das größer zurückkommt, probiert man gern immer wieder.
  steps:
    - Setz dein Baby seitlich auf deinen Schoß und sag ganz normal „bo, bo, bo“.
    - Sag es noch einmal in eine große, leere Schüssel, so gekippt, dass es deinen Mund noch sieht.
    - Schau hinein, wer das wohl war.
    - Halte die Schüssel eine Handlänge vor dein Baby und warte, bis ein Laut hineinfällt.
    - Was es auch ist, lass denselben zurückdröhnen.
  tip: Zuerst will es den Rand kosten. Oft kommen die Laute beim Kauen.
  easier: Dröhn nur selbst und lass es auf die Schüssel patschen.
  harder: Führ die Schüssel bei einem langen Brabbeln heran und weg, damit es den Unterschied hört.
- id: 30207
  source: '91db65d2'
  title: Die Wabbelstimme
  why: Für diesen Trick braucht es zwei, und dein Baby muss dabei den Ton halten.
  steps:
    - Sing ein langes „Aaah“ und lass einen sauberen Finger an deiner Unterlippe flattern, sodass „abba-wabba“ daraus wird.
    - Macht dein Baby selbst einen langen Laut, flattere ganz leicht an seiner Unterlippe.
    - Hör sofort auf, wenn seine Stimme aufhört.
    - Lass den Finger sichtbar warten und komm zurück, sobald der Ton wieder beginnt.
  tip: Ein Baby, das sich wegdreht, will nicht am Mund berührt werden. Biete ihm stattdessen deine Lippe an.
  easier: Wackle beim Singen mit seiner Hand an deinem Mund.
  harder: Führ seinen eigenen Handrücken zum Wabbeln.
- id: 30208
  source: '7df99b17'
  title: Der Badebootmotor
  needs: Sitzt mit Stütze
  why: Nasse Lippen prusten leicht, und hier bringt ein Prusten etwas in Fahrt.
  steps:
    - Halte dein Baby im flachen Badewasser die ganze Zeit im Arm und setz bei seinen Füßen ein Spielzeug aufs Wasser.
    - Pruste gleichmäßig und fahr das Spielzeug mit der freien Hand herum.
    - Der Motor hustet und geht aus. Das Spielzeug treibt und bleibt stehen.
    - 'Frag: „Kriegst du ihn wieder an?“ Bei jedem Prusten deines Babys tuckert es heran und stupst an seinen Bauch.'
  tip: Lass den Motor immer an derselben Stelle ausgehen, damit es seinen Einsatz kommen sieht.
  easier: Der Motor springt bei jedem Laut oder Platscher an.
  harder: Beweg das Spielzeug nur so lange, wie sein Laut dauert.
- id: 30209
  source: '45a24512'
  title: Alle-alle!
  needs: Sitzt sicher und isst weiches Fingerfood
  why: Ein leeres Tischchen ist eine große Neuigkeit, und zwei offene Hände können sie erzählen.
  steps:
    - Leg einen einzelnen weichen, dünnen Streifen Banane aufs Tischchen des Hochstuhls.
    - Ist er gegessen und geschluckt, such erstaunt das Tischchen ab.
    - 'Dreh beide Handflächen nach oben und sing: „Alle-alle!“'
    - Bleib einen Moment so, falls seine Hände auch aufgehen.
    - Serviere das nächste Stück, solange es Hunger hat.
  tip: Bleib bei derselben Melodie aus zwei Tönen. Babys singen sie oft lange, bevor sie die Wörter können.
  easier: Lass es auf deine leeren Hände patschen.
  harder: Frag „Wo ist die Banane?“ und lass deine Hände unten.
- id: 30210
  source: '6599d6b3'
  title: Tschüss, Fuß
  needs: Sitzt mit Stütze
  why: Echte Abschiede sind zum Mitmachen zu schnell vorbei, aber ein Fuß kann zwanzigmal gehen.
  steps:
    - Setz dich auf den Boden, dein Baby auf dem Schoß und eine Decke über deinen Schienbeinen.
    - Streck einen nackten Fuß heraus und wackle damit. „Hallo, Fuß!“
    - 'Verkünde, dass er gehen muss. Wink so, dass dein Baby die Hand sieht, und ruf: „Tschüss, Fuß!“'
    - Zieh ihn ganz langsam unter die Decke. Die Zehen winken zurück.
    - Gleich darauf ist er wieder da, weil er etwas vergessen hat.
  tip: Das erste Winken geht oft verkehrt herum oder mit dem ganzen Arm. Der Fuß ist von beidem begeistert.
  easier: Der Fuß geht bei jedem Armwedeln.
  harder: Sag die Worte, ohne zu winken, und schau, wer zuerst winkt.
- id: 30211
  source: 'f140a3ac'
  title: Wo ist das Licht?
  why: Diese Frage kann dein Baby mit den Augen beantworten, lange bevor es das Wort sagen kann.
  steps:
    - Stell dich mit deinem Baby auf der Hüfte an den Schalter einer sanften Lampe mit Schirm.
    - 'Mach sie an, schau hin und sag: „Licht!“ Mach sie nach einer Weile aus.'
    - Wiederhol das in Ruhe noch zweimal.
    - Frag nun „Wo ist das Licht?“ und schau in sein Gesicht.
    - Sobald es in die richtige Richtung blickt, lass die Lampe leuchten.
  tip: Der späte Nachmittag ist ideal. Dann ist es dämmrig genug für einen Unterschied, aber nie dunkel.
  easier: Dreh dich beim Fragen ganz zum Licht.
  harder: Frag in einem anderen Zimmer, mit einer anderen Lampe.
- id: 30212
  source: 'c4bf522e'
  title: Die Hatschi-Mütze
  why: Ein stecken gebliebener Nieser lässt eine Lücke, in die genau eine Babystimme passt.
  steps:
    - Setz dich deinem Baby am Boden gegenüber, eine weiche Mütze locker auf dem Kopf.
    - 'Hol aus: „Ha … ha …“, und nick bei einem sanften „tschi!“ so, dass sie neben seine Füße fällt.'
    - Nies sie dreimal genau gleich herunter.
    - Bleib beim nächsten Mal nach dem zweiten „Ha“ mit gerümpfter Nase stecken.
    - Erst ein Laut deines Babys lässt den Nieser heraus.
  tip: Der Witz ist die fallende Mütze, das „tschi“ darf also winzig sein. Ein lautes kann erschrecken.
  easier: Auch ein aufgeregtes Zappeln löst ihn aus.
  harder: Sagt abwechselnd „Ha“, bevor die Mütze endlich fällt.
- id: 30213
  source: '2465b43c'
  title: Oh-oh, abgestürzt
  needs: Sitzt sicher
  why: Mit zwei leichten Tönen und klarer Bedeutung ist „oh-oh“ ein sehr gutes frühes Wort.
  steps:
    - Setz dich auf den Boden, stell ein Knie auf und lass ein Kuscheltier zum Gipfel spazieren.
    - Es wankt und purzelt hinunter.
    - 'Schau dein Baby an, leg die Hände an die Wangen und sag: „Oh-oh!“'
    - Stell es wieder hinauf, so nah, dass dein Baby es schubsen kann.
    - Mach nach ein paar Stürzen nur die Hände und den runden Mund und überlass ihm den Ton.
  tip: Hör mehr auf die Melodie als auf das Wort. Ein hoher Laut und dann ein tiefer, das ist es schon.
  easier: Genieß einfach euren Blick nach jedem Sturz.
  harder: Lass das Tier später nebenbei fallen und schau, ob ein Kommentar kommt.
- id: 30214
  source: 'c1a389b0'
  title: Ein Geräusch für jeden Ärmel
  why: Wenn zu jeder Bewegung immer derselbe Laut gehört, kann dein Baby dem Anziehen folgen.
  steps:
    - 'Zieh dein Baby am Boden an. Kommt der Kopf aus dem T-Shirt, sag: „Plopp!“'
    - Schick jeden Arm mit einem langen „Huiii“ durch den Ärmel.
    - Lass jedes Bein mit „Dum, dum, dum“ in die Hose marschieren.
    - Mach beim zweiten Ärmel und zweiten Bein erst das Geräusch und warte kurz auf ein Schieben oder ein Echo.
  tip: Nimm Geräusche, die dir auch um sechs Uhr früh einfallen. Der Spaß wächst, wenn sie immer gleich bleiben.
  easier: Beginn mit den Ärmeln und nimm den Rest in einer anderen Woche dazu.
  harder: Zieh einen Ärmel stumm an und schau, ob es ergänzt, was fehlt.
- id: 30215
  source: '0411eec4'
  title: Ruf mich heran
  why: Dein Baby holt dich allein mit seiner Stimme zu sich.
  steps:
    - Ist dein Baby zufrieden am Boden, knie dich davor und lehn dich weit zurück, aber noch in Reichweite.
    - Leg die Hand ans Ohr. „Hat mich jemand gerufen?“
    - Wiederhol jeden seiner Laute und komm mit dem Gesicht etwas näher.
    - Beim dritten Laut kommst du mit einem Nasenstups an. „Du hast gerufen, und da bin ich!“
    - Lehn dich zurück und lass dich wieder rufen.
  tip: Das Spiel ist für fröhliche Rufe gedacht. Wird daraus Quengeln, nimm dein Baby sofort hoch.
  easier: Komm schon beim ersten Laut ganz heran.
  harder: Komm sofort angesaust, wenn etwas wie dein Name klingt.
- id: 30216
  source: '0d4b9f6b'
  title: Wau, macht der Hund
  why: Du machst aus den Geräuschen im Park solche, die ein kleiner Mund probieren kann.
  steps:
    - Schieb den Kinderwagen durch den Park, bis etwas bellt, krächzt oder brummt.
    - Stell die Bremse fest und geh dorthin, wo dein Baby dich sieht.
    - Gib ihm die Babyfassung. „Wau, wau, macht der Hund.“
    - Bleib ein paar Atemzüge und stimm allem herzlich zu, was es dazu sagt.
    - Geht weiter und sucht, wer sich als Nächstes meldet.
  tip: Die Antwort kommt vielleicht eine Minute später, wenn der Hund längst weg ist. Bell trotzdem zurück.
  easier: Parkt bei einem verlässlichen Geräusch und bleibt dabei.
  harder: Geh kurz vor zu Hause alle Geräusche durch und schau, bei welchem es grinst.
- id: 30217
  source: '45fcfe94'
  title: Ein Wort, fünfmal anders
  why: Der Text dieses kleinen Stücks hat nur ein Wort. Das ist kaum zu überhören.
  steps:
    - 'Hol einen Ball hinter dem Rücken hervor und verkünde: „Ball!“'
    - 'Lass ihn über deine Schulter gucken und flüstere: „Ball.“'
    - 'Roll ihn langsam das Bein deines Babys hinauf, „Baaaall“, und lass ihn das andere hinunterhüpfen: „Ball, Ball, Ball.“'
    - Verlier ihn unter deinem Knie. „Ball?“
    - Gib ihn zum Finale deinem Baby und sag es noch einmal, wenn es zugreift.
  tip: Sprich dann, wenn sein Blick auf dem Ball ist, auch wenn du dafür warten musst.
  easier: Der Ball bleibt die ganze Zeit zu sehen.
  harder: Leg ihn zur Seite, warte etwas, sag dann das Wort und folge seinem Blick.
- id: 30218
  source: '9d001da3'
  title: Ein Zeichen bringt das Frühstück
  needs: Sitzt aufrecht und bekommt schon Beikost
  why: Dein Baby sieht, dass eine kleine Handbewegung etwas bedeuten kann und sogar ein Löffel sie versteht.
  steps:
    - Setz dich vor den Hochstuhl und halte einen Löffel lauwarmen Brei knapp unter die Tischkante.
    - 'Tipp dir mit den Fingerspitzen der freien Hand an die Lippen und sag: „Essen.“'
    - Der Löffel taucht auf wie gerufen. Biete ihn an und warte, bis der Mund aufgeht.
    - Ist der Brei geschluckt, mach das Zeichen wieder. Suchen seine Augen den Löffel?
    - Esst nach vier, fünf Runden wie gewohnt weiter.
  tip: 'Babys erkennen ein Zeichen Wochen oder Monate, bevor sie es machen. Auch ein weggedrehter Kopf ist ein Zeichen und heißt: fertig.'
  easier: Lass den Löffel beim Zeichen in Sicht.
  harder: Frag „Essen?“ und lass jede Hand, die Richtung Mund geht, den Löffel rufen.
- id: 30219
  source: '418ba32f'
  title: Folge meinem Finger
  needs: Sitzt sicher
  why: Anfangs schauen Babys auf den zeigenden Finger selbst. Hier merken sie, dass es um etwas dahinter geht.
  steps:
    - Setz ein Kuscheltier auf die eine Seite deines Babys und stell einen Becher auf die andere.
    - Lass deinen Zeigefinger vor ihm summen, hinüberfliegen und auf dem Tier landen. „Teddy!“
    - Flieg zum Becher, lande auch dort, tipp ihn an und benenn ihn.
    - Halte beim nächsten Flug eine Handlänge vorher an und zeig nur.
    - Springt sein Blick über die Lücke, juble und hol das Ding her.
  tip: Dreh den Kopf mit dem Finger. Babys folgen einer Nase früher als einer Hand.
  easier: Lande jedes Mal.
  harder: Zeig auf etwas am anderen Ende des Zimmers.
- id: 30223
  source: 'e4cefa0f'
  title: Hab einen!
  needs: Sitzt auf deinem Schoß
  why: Wenn sich seine Laute aus der Luft pflücken lassen, schickt dein Baby gern noch mehr los.
  steps:
    - Setz dein Baby im Wartezimmer oder auf einer Bank seitlich auf deinen Schoß und halte es mit einem Arm.
    - Macht es einen Laut, folge ihm mit den Augen durch die Luft und schnapp ihn mit der freien Hand. „Hab einen!“
    - Horch an deiner Faust und halte sie ihm zum Patschen hin.
    - Öffne einen Finger nach dem anderen und lass jedes Mal ein Stück heraus. „Da. Da. Da. Da.“
    - Halte die Hand bereit und schau dich nach dem nächsten um.
  tip: Ist dein Baby still, lass dir selbst einen Laut entwischen und fang den zuerst.
  easier: Lass den Laut gleich wieder frei.
  harder: Fang zwei verschiedene Laute und lass sie gemischt heraus.
- id: 30226
  source: '422a6d1a'
  title: Dreimal Gute Nacht
  why: Drei Namen, jeden Abend in derselben Reihenfolge, werden zu Wörtern, die dein Baby kommen hört.
  steps:
    - Wähl im Schlafzimmer drei große Dinge, etwa die Tür, den Vorhang und ein Bild.
    - Trag dein Baby zu jedem, murmle „Gute Nacht, Tür“ und wink ein bisschen.
    - Nenn vor dem Weitergehen das nächste und achte darauf, ob es den Kopf dorthin dreht.
    - Heb das vierte und leiseste Gute Nacht für dein Baby auf.
  tip: Nimm etwas dazu, das jedes Zimmer hat. Dann klappt das Ritual auch, wenn ihr woanders schlaft.
  easier: Besucht jeden Abend nur ein Ding.
  harder: Stell dich in die Mitte, nenn jedes Ding und lass dich von seinem Blick hinführen.
