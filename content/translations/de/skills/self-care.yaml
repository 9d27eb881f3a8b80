- id: 8011
  source: '97da3a76'
  label: Öffnet bei Hunger den Mund, wenn es Brust oder Flasche sieht
- id: 8012
  source: 'a6a00d4c'
  label: Zeigt frühe Hungerzeichen, sucht etwa oder saugt an der Faust
- id: 8013
  source: '1b687e48'
  label: Schaut und hört dir bei der täglichen Pflege zu
- id: 8014
  source: '8917891d'
  label: Lässt sich entspannt waschen und abwischen
- id: 8015
  source: '5c6855de'
  label: Lässt sich Arme und Beine in die Kleidung führen
- id: 8016
  source: '0f1e7799'
  label: Wird ruhig, wenn ein vertrauter Ablauf beginnt
- id: 8021
  source: '6c8494b3'
  label: Schließt die Lippen, wenn es nichts mehr essen will
- id: 8022
  source: '7af1ad3e'
  label: Holt Essen mit den Fingern wie mit einem Rechen heran
- id: 8023
  source: '22981efb'
  label: Greift beim Essen nach Löffel oder Becher
- id: 8024
  source: 'e5cc6796'
  label: Macht mit, wenn du Gesicht, Zähne oder Haare pflegst
- id: 8025
  source: '2fd5d112'
  label: Hilft beim Umziehen, zieht etwa eine Socke aus
- id: 8026
  source: 'f8cca045'
  label: Erwartet den nächsten Schritt eines täglichen Ablaufs
- id: 8031
  source: 'e6aa88de'
  label: Trinkt aus einem offenen Becher, den du hältst
- id: 8032
  source: 'a384d72f'
  label: Nimmt etwas Essen in die Finger und isst es
- id: 8033
  source: 'cac0cd24'
  label: Schiebt oder zieht beim Umziehen an der Kleidung
- id: 8034
  source: '11f3e07d'
  label: Versucht sich an Waschlappen oder Zahnbürste
- id: 8035
  source: '5758f4d4'
  label: Holt etwas oder räumt es mit dir weg
- id: 8036
  source: '025c0a57'
  label: Macht bei einem Schritt vor dem Rausgehen oder Schlafen mit
- id: 8041
  source: '82a177ae'
  label: Hält die Hände zum Waschen hin
- id: 8042
  source: '0591ef89'
  label: Hebt beim Anziehen den Fuß oder schiebt den Arm in den Ärmel
- id: 8043
  source: 'd6122cb6'
  label: Trinkt selbst aus einem offenen Becher, auch wenn etwas danebengeht
- id: 8044
  source: '2f28581f'
  label: Isst Häppchen ohne Hilfe mit den Fingern
- id: 8045
  source: 'af89009b'
  label: Versucht, einen Löffel zu benutzen
- id: 8046
  source: '3030d9bb'
  label: Hilft bei kleinen Aufgaben, wischt etwa etwas auf
- id: 8047
  source: '66f5e8d8'
  label: Interessiert sich für Windeln oder das Töpfchen
- id: 8048
  source: 'bce9d243'
  label: Hilft beim Zähneputzen, Kämmen oder Abendritual mit
- id: 8049
  source: 'ed58dc78'
  label: Nimmt deine Hand oder wartet, wenn du darum bittest
- id: 8051
  source: '94be7535'
  label: Isst mit dem Löffel
- id: 8052
  source: '3725615d'
  label: Folgt einem einfachen Ablauf, wenn du darum bittest, etwa beim Aufräumen
- id: 8053
  source: '67caa7ab'
  label: Zieht manches allein aus, etwa eine weite Hose oder offene Jacke
- id: 8054
  source: '881ea749'
  label: Übernimmt einen Teil beim Waschen, Abtrocknen oder Zähneputzen
- id: 8055
  source: '505c91d2'
  label: Sagt dir, wenn es hungrig oder müde ist, ihm warm ist oder es mal muss
- id: 8056
  source: '3e1aa19f'
  label: Bleibt stehen, wartet oder kommt zurück, wenn du rufst
- id: 8057
  source: '40a0f544'
  label: Hilft, Kleidung auszusuchen und anzuziehen
- id: 8058
  source: '1c696a28'
  label: Hilft beim Zubereiten und probiert neues Besteck aus
- id: 8061
  source: 'b8884a8b'
  label: Hält sich nach deiner Warnung von Heißem fern
- id: 8062
  source: 'b8581474'
  label: Zieht manches allein an, etwa eine weite Hose oder eine Jacke
- id: 8063
  source: '0556827f'
  label: Isst mit der Gabel
- id: 8064
  source: '6aa128c0'
  label: Merkt, wenn es zur Toilette muss, Durst hat oder eine Pause braucht
- id: 8065
  source: 'e3cac46f'
  label: Versucht sich am Waschen, Zähneputzen oder Niesen in die Armbeuge
- id: 8066
  source: 'db8e17fe'
  label: Arbeitet im Haushalt an deiner Seite mit
- id: 8067
  source: 'f9a2f399'
  label: Weiß beim Losgehen, Heimkommen oder Zubettgehen, was als Nächstes kommt
- id: 8068
  source: '90a9a15f'
  label: Hilft, einen Imbiss zu machen oder den Tisch zu decken
- id: 8069
  source: '2500ea20'
  label: Denkt beim Spielen an eine einfache Sicherheitsregel
- id: 8071
  source: '58352c62'
  label: Meidet Gefahren, etwa Sprünge aus großer Höhe auf dem Spielplatz
- id: 8072
  source: '47e6558c'
  label: Nimmt sich Essen oder gießt Wasser ein, während du zuschaust
- id: 8073
  source: 'f97ef1a5'
  label: Öffnet einige Knöpfe
- id: 8074
  source: '07211051'
  label: Geht beim Waschen, Abwischen oder Zähneputzen Schritt für Schritt vor
- id: 8075
  source: 'ff7e8c48'
  label: Richtet Kleidung, die verdreht, schief oder verkehrt herum sitzt
- id: 8076
  source: 'ec25c940'
  label: Sagt, wenn es hungrig oder satt ist, ihm zu warm ist oder es Ruhe braucht
- id: 8077
  source: '0031dc78'
  label: Bringt eine kleine Aufräumarbeit zu Ende
- id: 8078
  source: '9db43da5'
  label: Schafft einen vertrauten Ablauf fast ohne Erinnerung
- id: 8079
  source: 'd37250cb'
  label: Zeigt, was zu tun ist, wenn es verloren geht, unsicher ist oder sich unwohl fühlt
- id: 8081
  source: '6bfaec5a'
  label: Erledigt leichte Hausarbeit, etwa Socken sortieren oder Teller abräumen
- id: 8082
  source: '316a63a0'
  label: Schließt einige Knöpfe
- id: 8083
  source: '0bd4697b'
  label: Fädelt einen Reißverschluss ein oder versucht sich an Schnürsenkeln
- id: 8084
  source: '1dc2441e'
  label: Legt seine Sachen für einen Ausflug, den Morgen oder die Nacht bereit
- id: 8085
  source: '06b7df28'
  label: Weiß, wen es um Hilfe bitten kann und was es dann sagt
- id: 8086
  source: '532aa4e8'
  label: Macht oder schneidet sich einen einfachen Imbiss
- id: 8087
  source: 'e6daabc0'
  label: Wäscht sich und putzt Zähne, während du nachschaust
- id: 8088
  source: 'f8096a5f'
  label: Sagt, was sein Körper braucht, und kümmert sich darum
- id: 8089
  source: 'ed22dfa8'
  label: Erkennt zu Hause eine Gefahr und weiß, was zu tun ist
