- id: 1011
  band: 0-5
  label: Goes still or wriggles when gently stroked
- id: 1012
  band: 0-5
  label: Keeps their gaze on a toy for several seconds
  milestone: 2
- id: 1013
  band: 0-5
  label: Startles, blinks or otherwise responds when a loud noise happens
  milestone: 2
- id: 1014
  band: 0-5
  label: Gazes at bold patterns of light and dark
- id: 1015
  band: 0-5
  label: Relaxes or perks up when slowly rocked
- id: 1016
  band: 0-5
  label: Notices when their hands or feet meet something
- id: 1021
  band: 6-11
  label: Pats, scratches and squeezes different surfaces
- id: 1022
  band: 6-11
  label: Follows a moving thing with eyes and head
- id: 1023
  band: 6-11
  label: Turns to find where a sound came from
- id: 1024
  band: 6-11
  label: Shows an opinion about a flavour or smell
- id: 1025
  band: 6-11
  label: Shows they notice being tilted, dipped or slid
- id: 1026
  band: 6-11
  label: Looks or reaches towards a touch on their body
- id: 1027
  band: 6-11
  label: Finds out about things by mouthing them
  milestone: 6
- id: 1031
  band: 12-17
  label: Pokes, smears and splashes to see how things feel
- id: 1032
  band: 12-17
  label: Stops to watch light, shadows or something moving
- id: 1033
  band: 12-17
  label: Pauses to listen to an everyday sound
- id: 1034
  band: 12-17
  label: Leans in for a smell or taste they like
- id: 1035
  band: 12-17
  label: Asks for more of a rocking or turning game
- id: 1036
  band: 12-17
  label: Notices what is under their feet or against their skin
- id: 1041
  band: 18-23
  label: Notices wet, dry, sticky, warm or cool things
- id: 1042
  band: 18-23
  label: Spots small or faraway things before you point
- id: 1043
  band: 18-23
  label: Points or goes towards a sound they hear
- id: 1044
  band: 18-23
  label: Shows clear likes and dislikes among smells and flavours
- id: 1045
  band: 18-23
  label: Rolls, leans or turns just for the feel of it
- id: 1046
  band: 18-23
  label: Notices weight and pressure, such as heavy loads and squeezes
- id: 1051
  band: 24-35
  label: Finds two things that feel alike or different
- id: 1052
  band: 24-35
  label: Picks out a colour, shine or shadow around them
- id: 1053
  band: 24-35
  label: Recognises familiar sounds without seeing what made them
- id: 1054
  band: 24-35
  label: Sniffs or tastes on purpose to find out about something
- id: 1055
  band: 24-35
  label: Chooses how they like to be rocked, rolled or carried
- id: 1056
  band: 24-35
  label: Tells a light touch from a firm one
- id: 1057
  band: 24-35
  label: Shows you two or more body parts by pointing, when asked
  milestone: 24
- id: 1061
  band: 36-47
  label: Knows a familiar object by touch alone
- id: 1062
  band: 36-47
  label: Recognises things from a glimpse, outline or reflection
- id: 1063
  band: 36-47
  label: Says what made a sound or where it came from
- id: 1064
  band: 36-47
  label: Names a few foods by their smell or taste
- id: 1065
  band: 36-47
  label: Notices speed, slope and direction as their body moves
- id: 1066
  band: 36-47
  label: Says where on their body they feel something
- id: 1067
  band: 36-47
  label: Uses words like rough, smooth, warm and heavy
- id: 1068
  band: 36-47
  label: Points out changes in colour and light
- id: 1071
  band: 48-59
  label: Finds small differences with their fingertips
- id: 1072
  band: 48-59
  label: Looks closely and reports details of shade, shape or light
- id: 1073
  band: 48-59
  label: Tells apart or pairs up sounds that are alike
- id: 1074
  band: 48-59
  label: Compares smells and flavours in their own words
- id: 1075
  band: 48-59
  label: Senses which way they have moved without looking
- id: 1076
  band: 48-59
  label: Describes what their skin, muscles or heartbeat feel like
- id: 1077
  band: 48-59
  label: Puts three things in order of weight, warmth or shade
- id: 1081
  band: 60-72
  label: Judges thickness, shape or weight with their hands alone
- id: 1082
  band: 60-72
  label: Notices when things look different from how they really are
- id: 1083
  band: 60-72
  label: Picks out one sound among several and describes it
- id: 1084
  band: 60-72
  label: Detects faint or mixed smells and flavours
- id: 1085
  band: 60-72
  label: Judges how far they have moved or turned by feel
- id: 1086
  band: 60-72
  label: Knows where a touch or a limb is without looking
- id: 1087
  band: 60-72
  label: Spots fine details that are easy to overlook
