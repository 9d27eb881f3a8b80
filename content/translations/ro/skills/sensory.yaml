- id: 1011
  source: '5b4f717e'
  label: Se oprește sau se foiește la o mângâiere ușoară
- id: 1012
  source: 'd1aa0c04'
  label: Privește o jucărie timp de câteva secunde
- id: 1013
  source: 'c07c70e9'
  label: Tresare, clipește sau reacționează altfel la un zgomot puternic
- id: 1014
  source: '4459796b'
  label: Privește lung modele cu contrast puternic
- id: 1015
  source: '19b20acf'
  label: Se relaxează sau se înviorează la legănatul lent
- id: 1016
  source: '8c59bf04'
  label: Observă când atinge ceva cu mâinile sau picioarele
- id: 1021
  source: '847157b7'
  label: Bate, zgârie și strânge diferite suprafețe
- id: 1022
  source: '7ba97776'
  label: Urmărește cu ochii și capul un lucru în mișcare
- id: 1023
  source: '958ef55b'
  label: Se întoarce să vadă de unde a venit un sunet
- id: 1024
  source: '68b0c8a1'
  label: Arată ce părere are despre un gust sau un miros
- id: 1025
  source: 'df9d33da'
  label: Arată că simte înclinarea, coborârea sau alunecarea
- id: 1026
  source: '4bd10afa'
  label: Se uită sau duce mâna spre locul unde simte o atingere
- id: 1027
  source: '101ba473'
  label: Descoperă lucrurile ducându-le la gură
- id: 1031
  source: '66ff4ef4'
  label: Împunge, mânjește și stropește ca să simtă lucrurile
- id: 1032
  source: '93255b73'
  label: Se oprește să privească lumina, umbrele sau ceva în mișcare
- id: 1033
  source: '18e80901'
  label: Se oprește să asculte un sunet obișnuit
- id: 1034
  source: 'c63141f6'
  label: Se apleacă spre un miros sau un gust care îi place
- id: 1035
  source: '82903927'
  label: Mai cere un joc cu legănat sau învârtit
- id: 1036
  source: '3d270c7a'
  label: Observă ce are sub tălpi sau pe piele
- id: 1041
  source: '4fe30321'
  label: Observă lucrurile ude, uscate, lipicioase, calde sau reci
- id: 1042
  source: '9a3ba8f3'
  label: Zărește lucruri mici sau îndepărtate înainte să i le arăți
- id: 1043
  source: '4d58d61a'
  label: Arată sau merge spre un sunet pe care îl aude
- id: 1044
  source: '6881131f'
  label: Arată limpede ce mirosuri și gusturi îi plac și care nu
- id: 1045
  source: '6c496958'
  label: Se rostogolește, se apleacă sau se învârte de dragul senzației
- id: 1046
  source: '6d7ead56'
  label: Simte greutatea și apăsarea, de pildă la cărat sau la îmbrățișări
- id: 1051
  source: '317427a3'
  label: Găsește două lucruri la fel sau diferite la pipăit
- id: 1052
  source: '73413064'
  label: Observă în jur o culoare, o sclipire sau o umbră
- id: 1053
  source: '3a1f71b7'
  label: Recunoaște sunete familiare fără să vadă de la ce vin
- id: 1054
  source: 'f1ec517d'
  label: Miroase sau gustă anume ca să afle ceva
- id: 1055
  source: '82deaf47'
  label: Alege ce fel de legănat, rostogolit sau purtat în brațe îi place
- id: 1056
  source: '6a9591a4'
  label: Deosebește o atingere ușoară de una apăsată
- id: 1057
  source: 'b29df138'
  label: Arată cu degetul cel puțin două părți ale corpului când îi ceri
- id: 1061
  source: '510a790c'
  label: Recunoaște un obiect familiar doar pipăindu-l
- id: 1062
  source: '6d25e91a'
  label: Recunoaște lucruri dintr-o privire, după contur sau după reflexie
- id: 1063
  source: 'd8910d72'
  label: Spune ce a făcut un sunet sau de unde a venit
- id: 1064
  source: '51138cc2'
  label: Numește câteva alimente după miros sau gust
- id: 1065
  source: 'fb7416e8'
  label: Simte viteza, panta și direcția când se mișcă
- id: 1066
  source: '530819e8'
  label: Spune în ce loc de pe corp simte ceva
- id: 1067
  source: 'f563de5b'
  label: Folosește cuvinte ca „aspru”, „neted”, „cald” și „greu”
- id: 1068
  source: '4d4e69e6'
  label: Arată schimbările de culoare și de lumină
- id: 1071
  source: 'ac5af739'
  label: Găsește mici diferențe cu vârful degetelor
- id: 1072
  source: 'd6d6f749'
  label: Privește cu atenție și descrie detalii de nuanță, formă sau lumină
- id: 1073
  source: 'f2cd9616'
  label: Deosebește sau împerechează sunete asemănătoare
- id: 1074
  source: '896db475'
  label: Compară mirosuri și gusturi cu propriile cuvinte
- id: 1075
  source: '8a881650'
  label: Simte încotro s-a mișcat fără să se uite
- id: 1076
  source: '0d1ba798'
  label: Descrie ce simte pe piele, în mușchi sau cum îi bate inima
- id: 1077
  source: 'aa9dfd08'
  label: Ordonează trei lucruri după greutate, căldură sau nuanță
- id: 1081
  source: 'c766e913'
  label: Apreciază grosimea, forma sau greutatea doar cu mâinile
- id: 1082
  source: 'd127b011'
  label: Observă când lucrurile par altfel decât sunt
- id: 1083
  source: '875b6496'
  label: Distinge un sunet dintre mai multe și îl descrie
- id: 1084
  source: '14ee1e17'
  label: Simte mirosuri și gusturi slabe sau amestecate
- id: 1085
  source: 'bb938b12'
  label: Apreciază după senzație cât s-a deplasat sau s-a rotit
- id: 1086
  source: 'aa08027f'
  label: Știe fără să se uite unde e o atingere, o mână sau un picior
- id: 1087
  source: '1f6b0c79'
  label: Observă detalii fine, ușor de trecut cu vederea
