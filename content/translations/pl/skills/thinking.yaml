- id: 4011
  source: '03636275'
  label: Wodzi za tobą wzrokiem, gdy się poruszasz
- id: 4012
  source: 'b19b93a6'
  label: Ogląda swoje rączki
- id: 4013
  source: 'f97d7812'
  label: Powtarza ruch, po którym coś się stało
- id: 4014
  source: '397d9ee9'
  label: Dłużej patrzy na coś nowego
- id: 4015
  source: '2ebc0984'
  label: Nieruchomieje albo wierci się tuż przed znanym momentem
- id: 4016
  source: '5c8edce5'
  label: Patrzy dalej w miejsce, w którym coś zniknęło
- id: 4021
  source: 'e07103e4'
  label: Wyciąga rękę po upatrzoną zabawkę
- id: 4022
  source: '326d8c10'
  label: Szuka rzeczy, która spadła i zniknęła z oczu
- id: 4023
  source: '6a5e4dda'
  label: Odkrywa częściowo schowaną zabawkę
- id: 4024
  source: 'caac32ff'
  label: Robi coś jeszcze raz, żeby uzyskać ten sam efekt
- id: 4025
  source: '51c04e6a'
  label: Wyjmuje przedmioty z pojemnika
- id: 4026
  source: '5292ac13'
  label: Odsuwa jedną rzecz, żeby dostać się do drugiej
- id: 4027
  source: 'c5476d2a'
  label: Patrzy tam, gdzie coś zaraz się pojawi
- id: 4031
  source: '233bb08c'
  label: Wkłada przedmiot do kubka, pojemnika albo pudełka
- id: 4032
  source: '71bfbcec'
  label: Szuka rzeczy, gdy zobaczy, jak ją chowasz
- id: 4033
  source: 'a1098600'
  label: Próbuje używać codziennych przedmiotów zgodnie z przeznaczeniem
- id: 4034
  source: '2c464cc7'
  label: Ustawia wieżę z co najmniej dwóch małych przedmiotów
- id: 4035
  source: '216e03eb'
  label: Przechyla, popycha albo upuszcza rzeczy i patrzy, co się stanie
- id: 4036
  source: '70ab8a06'
  label: Próbuje inaczej, gdy trudno dostać się do zabawki
- id: 4037
  source: '0e56265e'
  label: Pamięta, gdzie coś jest albo co będzie dalej
- id: 4041
  source: '3074610d'
  label: Kładzie podobne rzeczy razem
- id: 4042
  source: '12e7e130'
  label: Sprawdza, co się w czym mieści
- id: 4043
  source: '3cb912e3'
  label: Szuka dalej, gdy w pierwszym miejscu nic nie ma
- id: 4044
  source: '90a32157'
  label: Używa jednej rzeczy, żeby dosięgnąć drugiej albo ją przesunąć
- id: 4045
  source: '78eff17a'
  label: Kładzie po jednej rzeczy w każde miejsce
- id: 4046
  source: '4b1fe77b'
  label: Robi coś inaczej, żeby zobaczyć, co się stanie
- id: 4047
  source: 'c7e866de'
  label: Zauważa zmianę w czymś dobrze znanym
- id: 4051
  source: 'a9e958b6'
  label: Próbuje obsługiwać przyciski, pokrętła albo przełączniki w zabawce
- id: 4052
  source: '95371fe4'
  label: Łączy w zabawie co najmniej dwie zabawki
- id: 4053
  source: 'f756d115'
  label: Znajduje sposób na prosty kłopot
- id: 4054
  source: '4e41a14e'
  label: Spełnia polecenie złożone z dwóch kroków
- id: 4055
  source: '6f748d58'
  label: Wskazuje co najmniej jeden kolor, gdy go nazwiesz
- id: 4056
  source: '482ee6eb'
  label: Grupuje przedmioty według wielkości albo rodzaju
- id: 4057
  source: '9a4a84b5'
  label: Rozróżnia „jeden”, „dwa” i „dużo”
- id: 4058
  source: '4055dab2'
  label: Obraca albo przesuwa element, aż będzie pasował
- id: 4059
  source: 'efa10264'
  label: Pamięta coś, co było widać przed chwilą
- id: 4061
  source: 'f10cb0fe'
  label: Przelicza do pięciu przedmiotów, po jednej liczbie na każdy
- id: 4062
  source: '36bf6839'
  label: Sortuje przedmioty według jednej zasady
- id: 4063
  source: '14cfa24f'
  label: Rozpoznaje proste kształty i widzi, jak do siebie pasują
- id: 4064
  source: 'df9e03e3'
  label: Mówi, co będzie dalej w prostym wzorze albo stałym porządku dnia
- id: 4065
  source: '4d2e7922'
  label: Zgaduje, co się stanie, a potem obserwuje
- id: 4066
  source: 'f1d174e5'
  label: Pamięta w trakcie zabawy o dwóch lub trzech rzeczach
- id: 4067
  source: '7d65d9a9'
  label: Porównuje, co jest dłuższe, większe albo czego jest więcej
- id: 4068
  source: 'f6436b08'
  label: Korzysta z podpowiedzi albo nowego pomysłu, żeby rozwiązać zagadkę
- id: 4071
  source: '2a07f019'
  label: Nazywa kilka kolorów przedmiotów
- id: 4072
  source: '104b6458'
  label: Mówi, co będzie dalej w dobrze znanej bajce
- id: 4073
  source: '9e0db11c'
  label: Liczy, żeby coś zmierzyć, porównać albo przynieść tyle, ile trzeba
- id: 4074
  source: '4a7e1920'
  label: Odtwarza, kontynuuje albo naprawia wzór lub sekwencję
- id: 4075
  source: '359ae342'
  label: Wyjaśnia, dlaczego rzeczy do siebie pasują
- id: 4076
  source: '777c5472'
  label: Odczytuje z modelu albo mapy, gdzie co powinno być
- id: 4077
  source: 'b6799f99'
  label: Pamięta zasadę albo krótką listę
- id: 4078
  source: 'bd1454d5'
  label: Sprawdza pomysł i mówi, co z tego wyszło
- id: 4079
  source: '3742fd36'
  label: Łączy wskazówki, żeby dojść do odpowiedzi
- id: 4081
  source: '919264fb'
  label: Liczy po kolei od 1 do 10
- id: 4082
  source: '563aca92'
  label: Nazywa niektóre cyfry od 1 do 5, gdy je wskazujesz
- id: 4083
  source: '15f9c426'
  label: Mówi o czasie, używając słów takich jak „rano”, „wczoraj” albo „jutro”
- id: 4084
  source: '3895ac12'
  label: Skupia się na zajęciu bez ekranu przez 5–10 minut
- id: 4085
  source: 'ab6d8b04'
  label: Dodaje i odejmuje na palcach albo przedmiotach
- id: 4086
  source: 'c7911586'
  label: Odkrywa zasadę rządzącą zbiorem albo wzorem
- id: 4087
  source: '1ec95545'
  label: Przewiduje, co się stanie, i to sprawdza
- id: 4088
  source: '5cd558c5'
  label: Myśli o krok naprzód w grze albo łamigłówce
- id: 4089
  source: '993224aa'
  label: Wyobraża sobie kształt albo trasę
