- id: 2011
  source: '5a28206e'
  label: Își ține capul ridicat când stă pe burtică
- id: 2012
  source: '7f2fb032'
  label: Dă din ambele mâini și din ambele picioare
- id: 2013
  source: '0856f093'
  label: Își desface pumnii pentru o clipă
- id: 2014
  source: 'dc320206'
  label: Își ține capul drept, fără sprijin, la tine în brațe
- id: 2015
  source: '34f01a89'
  label: Ține o jucărie pe care i-o pui în mână
- id: 2016
  source: '2b1110e4'
  label: Dă cu mâna după jucării
- id: 2017
  source: 'ca4eb5df'
  label: Își duce mâinile la gură
- id: 2018
  source: 'f4f68df0'
  label: Se ridică pe coate sau pe antebrațe când stă pe burtică
- id: 2021
  source: 'b733af47'
  label: Se rostogolește de pe burtică pe spate
- id: 2022
  source: '109e796a'
  label: Își ridică pieptul pe brațele întinse când stă pe burtică
- id: 2023
  source: '8e9f86bb'
  label: Stă în fund sprijinindu-se în mâini
- id: 2024
  source: '5b6f0fa0'
  label: Se ridică în fund fără ajutor
- id: 2025
  source: 'd8c609f1'
  label: Trece lucruri dintr-o mână în alta
- id: 2026
  source: 'a33b0170'
  label: Stă în fund fără niciun sprijin
- id: 2027
  source: '5d089136'
  label: Se deplasează de-a bușilea, târâș sau de-a rostogolul
- id: 2028
  source: '2a9b81e6'
  label: Apucă, împunge cu degetul și dă drumul lucrurilor intenționat
- id: 2029
  source: 'd05a7195'
  label: Împinge cu tălpile sau își lasă greutatea pe picioare
- id: 2031
  source: 'edb18616'
  label: Face câțiva pași fără ajutor
- id: 2032
  source: '49c6bccd'
  label: Se ridică în picioare ținându-se de ceva
- id: 2033
  source: 'c4351221'
  label: Merge ținându-se de mobilă
- id: 2034
  source: '0ab5a292'
  label: Apucă lucruri între degetul mare și arătător
- id: 2035
  source: '6b10cd69'
  label: Se apleacă, se lasă pe vine sau se întinde, apoi își recapătă echilibrul
- id: 2036
  source: 'c95d488c'
  label: Împinge, trage sau cară lucruri prin cameră
- id: 2037
  source: '7f4a7f35'
  label: Lasă să cadă, lovește sau aruncă intenționat o minge
- id: 2038
  source: '62af0b28'
  label: Îmbină și desface lucruri
- id: 2039
  source: '90db0878'
  label: Trece peste, pe sub și prin obstacole joase
- id: 2041
  source: 'c79f5332'
  label: Merge fără să se țină de mână sau de mobilă
- id: 2042
  source: 'f992eac6'
  label: Urcă pe canapea sau pe scaun și coboară fără ajutor
- id: 2043
  source: '3f4fb77f'
  label: Grăbește pasul, se oprește și schimbă direcția
- id: 2044
  source: 'd638b0e8'
  label: Trimite mingea înainte cu mâna sau cu piciorul
- id: 2045
  source: '99b08486'
  label: Se ghemuiește, se apleacă sau ridică un picior fără să cadă
- id: 2046
  source: '2f5339f2'
  label: Dezlipește, apucă și așază lucruri cu vârful degetelor
- id: 2047
  source: 'c98455b3'
  label: Folosește ambele mâini ca să rupă, să turtească sau să tragă
- id: 2048
  source: 'c24cc86a'
  label: Ia, lovește sau împinge ceva cu o unealtă simplă
- id: 2051
  source: 'ac0f837d'
  label: Ține un lucru cu o mână în timp ce lucrează cu cealaltă
- id: 2052
  source: '247f4820'
  label: Dă cu piciorul în minge
- id: 2053
  source: 'f5b9e2d8'
  label: Aleargă
- id: 2054
  source: '14ab2dec'
  label: Urcă în picioare câteva trepte, cu sau fără ajutor
- id: 2055
  source: 'a4eb98b2'
  label: Răsucește lucruri cu mâna, de pildă un capac sau un buton
- id: 2056
  source: 'd50b7798'
  label: Sare desprinzând ambele picioare de podea
- id: 2057
  source: '63fe5ffa'
  label: Dă paginile una câte una când citiți împreună
- id: 2058
  source: '678a2425'
  label: Își ține echilibrul pe vârfuri sau într-o poziție nouă
- id: 2059
  source: '708dcb67'
  label: Aruncă, rostogolește sau oprește mingea cu oarecare precizie
- id: 2061
  source: '5ad830e4'
  label: Înșiră lucruri pe ață, de pildă paste mari cu gaură
- id: 2062
  source: '9f793f7d'
  label: Își ține puțin echilibrul într-un picior sau pe o cărare îngustă
- id: 2063
  source: '45f5280d'
  label: Sare înainte sau peste ceva și aterizează pe ambele picioare
- id: 2064
  source: 'dfd5d67d'
  label: Cotește, se oprește și pornește din alergare
- id: 2065
  source: '1adab128'
  label: Aruncă, șutează sau lovește spre o țintă
- id: 2066
  source: '5d8be040'
  label: Prinde cu brațele sau cu mâinile ceva aruncat ușor
- id: 2067
  source: '7b1c3fcf'
  label: Mânuiește cleștele, cârligele, creionul cerat sau foarfeca pentru copii
- id: 2068
  source: '6d07a22e'
  label: Rulează, înfășoară sau apasă lucruri cu ambele mâini
- id: 2069
  source: '8b3eeaba'
  label: Se târăște, se rostogolește și se strecoară în mai multe feluri
- id: 2071
  source: '89f01b66'
  label: Prinde o minge mare de cele mai multe ori
- id: 2072
  source: '34541bf3'
  label: Ține creionul între degetul mare și celelalte degete, nu în pumn
- id: 2073
  source: '7532a45d'
  label: Ține câteva secunde o poziție grea de echilibru
- id: 2074
  source: 'cf6350d8'
  label: Sare în lateral, înapoi sau cu întoarcere și încearcă într-un picior
- id: 2075
  source: '6ddc9f2a'
  label: Se ferește, pășește lateral și se deplasează în feluri neobișnuite
- id: 2076
  source: 'b5ebc5c3'
  label: Își dozează forța la aruncări, șuturi sau bobârnace
- id: 2077
  source: 'fe0e856c'
  label: Taie sau rupe de-a lungul unei linii
- id: 2078
  source: '0986599a'
  label: Își mișcă degetele separat la treburi migăloase
- id: 2079
  source: '05f9c8df'
  label: Duce sau conduce cu mână sigură ceva care se clatină
- id: 2081
  source: '813f1784'
  label: Reușește să sară într-un picior
- id: 2082
  source: 'fbe41fbe'
  label: Merge cu pas săltat sau leagă pași și sărituri într-un șir
- id: 2083
  source: '50dbc13e'
  label: Își ține echilibrul în mișcări lente, ca mersul cu călcâiul lipit de vârf
- id: 2084
  source: '22159d0c'
  label: Bate mingea sau o aruncă în sus și o prinde la loc
- id: 2085
  source: 'eb4b79e5'
  label: Țintește și controlează mingea cu mâna, piciorul sau paleta
- id: 2086
  source: '3a8b7d81'
  label: Împăturește sau taie hârtia cu grijă
- id: 2087
  source: '41c0428c'
  label: Înnoadă, împletește sau răsucește lucruri laolaltă
- id: 2088
  source: 'd9809675'
  label: Conduce un creion sau un obiect mic doar din degete
- id: 2089
  source: '590a671a'
  label: Schimbă într-o clipă viteza, înălțimea sau direcția
