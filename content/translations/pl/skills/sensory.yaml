- id: 1011
  source: '5b4f717e'
  label: Nieruchomieje albo wierci się przy delikatnym głaskaniu
- id: 1012
  source: 'd1aa0c04'
  label: Zatrzymuje wzrok na zabawce przez kilka sekund
- id: 1013
  source: 'c07c70e9'
  label: Wzdryga się, mruga albo inaczej reaguje na głośny dźwięk
- id: 1014
  source: '4459796b'
  label: Wpatruje się w wyraźne, kontrastowe wzory
- id: 1015
  source: '19b20acf'
  label: Rozluźnia się albo ożywia przy powolnym kołysaniu
- id: 1016
  source: '8c59bf04'
  label: Zauważa, gdy rączki lub stópki czegoś dotkną
- id: 1021
  source: '847157b7'
  label: Klepie, drapie i ściska różne powierzchnie
- id: 1022
  source: '7ba97776'
  label: Wodzi oczami i głową za tym, co się porusza
- id: 1023
  source: '958ef55b'
  label: Odwraca się, szukając źródła dźwięku
- id: 1024
  source: '68b0c8a1'
  label: Pokazuje, co sądzi o smaku albo zapachu
- id: 1025
  source: 'df9d33da'
  label: Daje poznać, że czuje przechylanie, opuszczanie albo przesuwanie
- id: 1026
  source: '4bd10afa'
  label: Patrzy albo sięga tam, gdzie czuje dotyk
- id: 1027
  source: '101ba473'
  label: Poznaje przedmioty, biorąc je do buzi
- id: 1031
  source: '66ff4ef4'
  label: Dotyka palcem, rozmazuje i chlapie, żeby sprawdzić, jakie coś jest
- id: 1032
  source: '93255b73'
  label: Zatrzymuje się, żeby popatrzeć na światło, cienie albo ruch
- id: 1033
  source: '18e80901'
  label: Przerywa zajęcie, żeby posłuchać codziennego odgłosu
- id: 1034
  source: 'c63141f6'
  label: Nachyla się do zapachu albo smaku, który lubi
- id: 1035
  source: '82903927'
  label: Prosi o więcej kołysania albo obracania
- id: 1036
  source: '3d270c7a'
  label: Zauważa, co ma pod stopami albo co dotyka skóry
- id: 1041
  source: '4fe30321'
  label: Zauważa, że coś jest mokre, suche, lepkie, ciepłe albo chłodne
- id: 1042
  source: '9a3ba8f3'
  label: Dostrzega małe albo dalekie rzeczy, zanim je wskażesz
- id: 1043
  source: '4d58d61a'
  label: Wskazuje, skąd dobiega dźwięk, albo idzie w tę stronę
- id: 1044
  source: '6881131f'
  label: Wyraźnie pokazuje, które zapachy i smaki lubi, a których nie
- id: 1045
  source: '6c496958'
  label: Turla się, przechyla albo obraca dla samej przyjemności
- id: 1046
  source: '6d7ead56'
  label: Zauważa ciężar i nacisk, na przykład przy dźwiganiu i uściskach
- id: 1051
  source: '317427a3'
  label: Znajduje dwie rzeczy podobne albo różne w dotyku
- id: 1052
  source: '73413064'
  label: Wypatruje wokół siebie kolor, błysk albo cień
- id: 1053
  source: '3a1f71b7'
  label: Rozpoznaje znane dźwięki, nie widząc ich źródła
- id: 1054
  source: 'f1ec517d'
  label: Celowo wącha albo smakuje, żeby coś poznać
- id: 1055
  source: '82deaf47'
  label: Wybiera ulubiony sposób kołysania, turlania albo noszenia
- id: 1056
  source: '6a9591a4'
  label: Odróżnia lekki dotyk od mocnego
- id: 1057
  source: 'b29df138'
  label: Wskazuje na prośbę co najmniej dwie części ciała
- id: 1061
  source: '510a790c'
  label: Rozpoznaje znany przedmiot samym dotykiem
- id: 1062
  source: '6d25e91a'
  label: Rozpoznaje rzeczy po jednym zerknięciu, zarysie albo odbiciu
- id: 1063
  source: 'd8910d72'
  label: Mówi, co wydało dźwięk albo skąd on dobiegł
- id: 1064
  source: '51138cc2'
  label: Nazywa kilka rzeczy do jedzenia po zapachu albo smaku
- id: 1065
  source: 'fb7416e8'
  label: Wyczuwa w ruchu prędkość, nachylenie i kierunek
- id: 1066
  source: '530819e8'
  label: Mówi, w którym miejscu ciała coś czuje
- id: 1067
  source: 'f563de5b'
  label: Używa słów takich jak „szorstki”, „gładki”, „ciepły” i „ciężki”
- id: 1068
  source: '4d4e69e6'
  label: Zwraca uwagę na zmiany koloru i światła
- id: 1071
  source: 'ac5af739'
  label: Wyczuwa opuszkami drobne różnice
- id: 1072
  source: 'd6d6f749'
  label: Przygląda się uważnie i opisuje szczegóły odcienia, kształtu albo światła
- id: 1073
  source: 'f2cd9616'
  label: Rozróżnia podobne dźwięki albo łączy je w pary
- id: 1074
  source: '896db475'
  label: Porównuje zapachy i smaki własnymi słowami
- id: 1075
  source: '8a881650'
  label: Wyczuwa bez patrzenia, w którą stronę się przemieszcza
- id: 1076
  source: '0d1ba798'
  label: Opisuje, co czuje na skórze i w mięśniach albo jak bije serce
- id: 1077
  source: 'aa9dfd08'
  label: Układa trzy rzeczy według ciężaru, ciepła albo odcienia
- id: 1081
  source: 'c766e913'
  label: Ocenia grubość, kształt albo ciężar samymi dłońmi
- id: 1082
  source: 'd127b011'
  label: Zauważa, że coś wygląda inaczej, niż jest naprawdę
- id: 1083
  source: '875b6496'
  label: Wyławia jeden dźwięk spośród kilku i go opisuje
- id: 1084
  source: '14ee1e17'
  label: Wyczuwa słabe albo zmieszane zapachy i smaki
- id: 1085
  source: 'bb938b12'
  label: Ocenia na wyczucie, o ile się przesuwa albo obraca
- id: 1086
  source: 'aa08027f'
  label: Wie bez patrzenia, gdzie czuje dotyk albo gdzie ma rękę czy nogę
- id: 1087
  source: '1f6b0c79'
  label: Dostrzega drobne szczegóły, które łatwo przeoczyć
