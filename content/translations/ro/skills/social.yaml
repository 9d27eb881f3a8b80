- id: 6011
  source: '67efe348'
  label: Îți privește fața
- id: 6012
  source: '4c0065b6'
  label: Răspunde cu un zâmbet la zâmbetul sau vocea ta
- id: 6013
  source: 'ef4e620a'
  label: Zâmbește din proprie inițiativă ca să-ți atragă atenția
- id: 6014
  source: '7c3ecaf7'
  label: Îți atrage sau îți ține atenția cu priviri, mișcări sau sunete
- id: 6015
  source: '4cbc35e8'
  label: Te urmărește cu atenție când îi imiți gesturile
- id: 6016
  source: '78a53377'
  label: Se interesează de oameni și de ce fac ei
- id: 6021
  source: 'c959d2cb'
  label: Recunoaște oamenii pe care îi vede des
- id: 6022
  source: '2c09cfaa'
  label: Se privește cu plăcere în oglindă
- id: 6023
  source: '07b52f40'
  label: Întoarce capul când îi spui numele
- id: 6024
  source: 'f26d0cea'
  label: Zâmbește sau râde la „cucu-bau”
- id: 6025
  source: '9d2a1093'
  label: Continuă un joc de-a „o dată tu, o dată eu”
- id: 6026
  source: '0e10b233'
  label: Imită un gest simplu sau observă când îi imiți gesturile
- id: 6027
  source: '55b1f4b6'
  label: Se uită încotro privești sau arăți
- id: 6031
  source: 'c1bcc2a2'
  label: Se joacă cu tine, de pildă de-a bătutul din palme
- id: 6032
  source: '734abf7b'
  label: Face la joacă ce face alt copil
- id: 6033
  source: 'fe89733b'
  label: Îți arată un lucru care îi place
- id: 6034
  source: '50ffefaa'
  label: Dă un lucru și îl ia înapoi
- id: 6035
  source: '9a23a33c'
  label: Te ajută când ai nevoie de ceva
- id: 6036
  source: '3a868de1'
  label: Se interesează de familie și de vecini
- id: 6041
  source: '5bbde02e'
  label: Îți arată cu degetul ceva interesant
- id: 6042
  source: '69d91b72'
  label: Imită treburile pe care te vede făcându-le prin casă
- id: 6043
  source: '2d4a607b'
  label: Încearcă puțin, apoi te lasă și pe tine
- id: 6044
  source: '2b6550e8'
  label: Salută oamenii pe care îi cunoaște
- id: 6045
  source: '40e81163'
  label: Aduce sau duce ceva pentru altcineva
- id: 6046
  source: '70b665c8'
  label: Își potrivește mișcările cu ale tale într-un joc
- id: 6051
  source: '41aabe66'
  label: Se joacă lângă alți copii și, din când în când, cu ei
- id: 6052
  source: 'cbfb1eec'
  label: Se joacă pe rând, în ture scurte, cu ajutorul tău
- id: 6053
  source: '0ead99fc'
  label: Își face partea dintr-o treabă în doi
- id: 6054
  source: '56a344d5'
  label: Oferă ceva sau face un mic gest frumos
- id: 6055
  source: 'db873dfb'
  label: Urmează și conduce într-un joc de imitat
- id: 6056
  source: '74da3d5c'
  label: Numește sau salută oamenii din viața sa
- id: 6057
  source: '80e9475f'
  label: Își cere rândul sau propune un schimb
- id: 6058
  source: '9a7c7a00'
  label: Urmărește ce privește sau ce face altcineva
- id: 6061
  source: '7f46094b'
  label: Observă alți copii la joacă și li se alătură
- id: 6062
  source: 'e2b4c36f'
  label: Își așteaptă rândul într-un joc simplu
- id: 6063
  source: 'c1336a38'
  label: Lucrează cu un partener pentru același scop
- id: 6064
  source: 'd42e9932'
  label: Oferă ajutor sau face un gest frumos
- id: 6065
  source: '26f8cb48'
  label: Își urmărește partenerul și face la fel
- id: 6066
  source: '81e5ec56'
  label: Vorbește despre familie, prieteni și vecini
- id: 6067
  source: '00a483fd'
  label: Împarte lucruri sau respectă o regulă simplă
- id: 6071
  source: '42fb33ac'
  label: Cere să se joace cu alți copii când nu e niciunul prin preajmă
- id: 6072
  source: 'f2b63642'
  label: Consolează pe cineva care e trist sau s-a lovit
- id: 6073
  source: '0343cff8'
  label: Se bucură să dea o mână de ajutor
- id: 6074
  source: '843f739f'
  label: Se poartă diferit după loc, de pildă la bibliotecă și în parc
- id: 6075
  source: 'ba3fbee2'
  label: Trece de la a conduce la a urma și invers
- id: 6076
  source: '4115ef66'
  label: Lucrează în echipă la o sarcină grea
- id: 6077
  source: '10bb23c4'
  label: Respectă o regulă și observă ce e corect
- id: 6078
  source: 'f3ae3a11'
  label: Vrea să afle cum trăiesc alții și ce le place
- id: 6081
  source: '2ec26bd1'
  label: Respectă regulile sau își așteaptă rândul în jocurile cu alți copii
- id: 6082
  source: '03a9759e'
  label: Stabilește regulile cu ceilalți înainte de joc
- id: 6083
  source: '155dd56e'
  label: Face un plan cu un partener și îl duce la capăt
- id: 6084
  source: '8c9dea84'
  label: Caută o soluție corectă pentru toți
- id: 6085
  source: '05dfead5'
  label: Se gândește ce i-ar plăcea sau i-ar trebui altcuiva
- id: 6086
  source: 'c8102f02'
  label: Știe ce îi leagă pe oamenii din familie și din vecini
- id: 6087
  source: 'b81b9bbb'
  label: Prinde semnalele partenerului și se adaptează
