- id: 5011
  source: '99dee403'
  label: Beruhigt sich, wenn du es ansprichst oder hochnimmst
- id: 5012
  source: '13d899c7'
  label: Freut sich sichtlich, wenn du kommst
- id: 5013
  source: '95661577'
  label: Gluckst, wenn du es zum Lachen bringen willst
- id: 5014
  source: 'e9fb5bb4'
  label: Schaut für eine Pause weg und wendet sich dann wieder zu
- id: 5015
  source: '62b32712'
  label: Entspannt sich, wenn du es eng im Arm hältst
- id: 5016
  source: 'ab450d38'
  label: Zeigt Freude mit Armen und Beinen
- id: 5021
  source: '54bff5b5'
  label: Lacht laut
- id: 5022
  source: '6e2b9a2e'
  label: Wird bei Fremden scheu, vorsichtig oder anhänglich
- id: 5023
  source: 'a3635568'
  label: Zeigt verschiedene Mienen, etwa froh, traurig, wütend und überrascht
- id: 5024
  source: 'c1d75533'
  label: Schaut dir nach, streckt die Arme aus oder weint, wenn du gehst
- id: 5025
  source: '375ca634'
  label: Sucht bei dir Trost
- id: 5026
  source: 'f83629d9'
  label: Reagiert auf die Stimmung in deinem Gesicht und deiner Stimme
- id: 5027
  source: '3be527e1'
  label: Kommt nach lebhaftem Spiel mit dir zur Ruhe
- id: 5031
  source: 'e49b9d6e'
  label: Klatscht vor Begeisterung
- id: 5032
  source: '3fcb415a'
  label: Umarmt eine Puppe oder ein anderes Spielzeug
- id: 5033
  source: '01aacd7a'
  label: Kuschelt mit dir, umarmt oder küsst dich
- id: 5034
  source: '4a6e5315'
  label: Zeigt deutlich Ja oder Nein
- id: 5035
  source: 'b7ee162e'
  label: Beruhigt sich durch vertrauten Trost oder ein Ritual
- id: 5036
  source: '15ef29af'
  label: Versucht es nach einem kleinen Missgeschick noch einmal
- id: 5037
  source: '1f5203f8'
  label: Schaut dir ins Gesicht, um zu sehen, wie es dir geht
- id: 5041
  source: 'a95b9ffa'
  label: Zieht los und vergewissert sich, dass du noch in der Nähe bist
- id: 5042
  source: '6cf2f7fb'
  label: Zeigt deutlich, was es mag, nicht mag und will
- id: 5043
  source: 'b3efee51'
  label: Macht ein frohes, trauriges oder wütendes Gesicht nach
- id: 5044
  source: '046d6dc2'
  label: Wird mit deiner Hilfe langsamer und ruhiger
- id: 5045
  source: '0c19acc6'
  label: Wartet ein paar Sekunden auf etwas Schönes
- id: 5046
  source: '23a07917'
  label: Schaut stolz, wenn es etwas geschafft hat
- id: 5047
  source: 'c2d057ef'
  label: Reagiert, wenn sich dein Gesichtsausdruck ändert
- id: 5051
  source: '5fe9ec27'
  label: Merkt sichtlich, wenn sich jemand wehgetan hat oder traurig ist
- id: 5052
  source: 'b34b147d'
  label: Liest bei Neuem in deinem Gesicht, wie es reagieren soll
- id: 5053
  source: '1d8a62c4'
  label: Ruft dich, damit du siehst, was es kann
- id: 5054
  source: '5a20beac'
  label: Benutzt ein erstes Gefühlswort, etwa froh oder traurig
- id: 5055
  source: '4634a227'
  label: Macht bei einer einfachen Beruhigungsübung mit
- id: 5056
  source: 'e167259c'
  label: Wartet mit deiner Hilfe kurz oder versucht es noch einmal
- id: 5057
  source: '6f018544'
  label: Sagt dir, was es mag, was es will und wann es genug hat
- id: 5058
  source: '61dc9dd4'
  label: Findet Trost in einem vertrauten Ritual
- id: 5061
  source: 'fb69d410'
  label: Beruhigt sich innerhalb von 10 Minuten nach eurem Abschied
- id: 5062
  source: 'c5495efb'
  label: Benennt Freude, Traurigkeit, Wut und Angst
- id: 5063
  source: '1c82650e'
  label: Verbindet ein Gefühl mit dem, was passiert ist
- id: 5064
  source: '3f398988'
  label: Erkennt ein Gefühl an Gesicht, Stimme oder Körper
- id: 5065
  source: '0f3cbb09'
  label: Bringt mit deiner Hilfe seinen Körper zur Ruhe
- id: 5066
  source: 'ceb848df'
  label: Wartet ein Weilchen auf etwas, das es haben möchte
- id: 5067
  source: '4c1cb051'
  label: Traut sich an etwas Neues oder Kniffliges
- id: 5071
  source: '4af36fa0'
  label: Sucht sich aus, wie es sich beruhigen will
- id: 5072
  source: '93255fe2'
  label: Spricht über eine Sorge oder darüber, was ihm Sicherheit gibt
- id: 5073
  source: 'ff4e358c'
  label: Versucht es nach einem Fehler noch einmal
- id: 5074
  source: 'aca98547'
  label: Beschreibt, wie groß ein Gefühl ist oder wo es sitzt
- id: 5075
  source: '076b7ecc'
  label: Findet heraus, wie es jemandem geht und warum
- id: 5076
  source: '8eee639a'
  label: Hält sich im Spiel zurück, auch wenn es schwerfällt
- id: 5077
  source: 'c5bb0ea3'
  label: Sagt, was es an sich mag
- id: 5078
  source: 'fbcf3be3'
  label: Drückt ein Gefühl mit Worten, Bewegung oder Bildern aus
- id: 5081
  source: 'a265d648'
  label: Spricht darüber, zwei Gefühle gleichzeitig zu haben
- id: 5082
  source: 'db846a8c'
  label: Versteht, dass Menschen dasselbe verschieden empfinden können
- id: 5083
  source: 'd1f5953d'
  label: Verkraftet mit Unterstützung Niederlagen und Rückschläge
- id: 5084
  source: '5d5c5080'
  label: Benutzt feinere Gefühlswörter, etwa nervös oder stolz
- id: 5085
  source: '25ab1c88'
  label: Hat einen eigenen Trick, um sich zu beruhigen
- id: 5086
  source: 'fdcdcc6a'
  label: Steht für sich ein oder macht sich selbst Mut
- id: 5087
  source: '7789a30c'
  label: Bemerkt kleine Zeichen dafür, wie es jemandem geht
- id: 5088
  source: '9ace4743'
  label: Nennt Menschen, Orte oder Gedanken, die es trösten
