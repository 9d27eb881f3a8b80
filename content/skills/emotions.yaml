- id: 5011
  band: 0-5
  label: Settles when you speak to them or lift them up
  milestone: 2
- id: 5012
  band: 0-5
  label: Looks pleased when you come over
  milestone: 2
- id: 5013
  band: 0-5
  label: Gives a little chuckle when you try for a laugh
  milestone: 4
- id: 5014
  band: 0-5
  label: Looks away for a rest, then comes back
- id: 5015
  band: 0-5
  label: Relaxes against you when held close
- id: 5016
  band: 0-5
  label: Shows delight with arms and legs
- id: 5021
  band: 6-11
  label: Laughs out loud
  milestone: 6
- id: 5022
  band: 6-11
  label: Turns shy, wary or clingy with unfamiliar people
  milestone: 9
- id: 5023
  band: 6-11
  label: Makes several faces, such as glad, sad, cross and surprised
  milestone: 9
- id: 5024
  band: 6-11
  label: Looks, reaches or cries when you go away
  milestone: 9
- id: 5025
  band: 6-11
  label: Turns to you for comfort
- id: 5026
  band: 6-11
  label: Responds to the mood of your face and voice
- id: 5027
  band: 6-11
  label: Winds down with you after lively play
- id: 5031
  band: 12-17
  label: Claps with excitement
  milestone: 15
- id: 5032
  band: 12-17
  label: Gives a doll or other toy a hug
  milestone: 15
- id: 5033
  band: 12-17
  label: Gives you cuddles, hugs or kisses
  milestone: 15
- id: 5034
  band: 12-17
  label: Shows a clear yes or no
- id: 5035
  band: 12-17
  label: Settles with a familiar comfort or ritual
- id: 5036
  band: 12-17
  label: Has another go after a small mishap
- id: 5037
  band: 12-17
  label: Watches your face to see how you feel
- id: 5041
  band: 18-23
  label: Ventures off, checking that you are still near
  milestone: 18
- id: 5042
  band: 18-23
  label: Shows strong likes, dislikes and wants
- id: 5043
  band: 18-23
  label: Copies a happy, sad or cross look
- id: 5044
  band: 18-23
  label: Slows down and settles with your help
- id: 5045
  band: 18-23
  label: Waits a few seconds for something fun
- id: 5046
  band: 18-23
  label: Looks proud after managing something
- id: 5047
  band: 18-23
  label: Responds when your expression changes
- id: 5051
  band: 24-35
  label: Shows they have noticed that someone is hurt or unhappy
  milestone: 24
- id: 5052
  band: 24-35
  label: Checks your face for how to react to something new
  milestone: 24
- id: 5053
  band: 24-35
  label: Calls you to look at what they can do
  milestone: 30
- id: 5054
  band: 24-35
  label: Uses a first feeling word, such as happy or sad
- id: 5055
  band: 24-35
  label: Joins you in a simple way to calm down
- id: 5056
  band: 24-35
  label: Waits a moment or tries again with your help
- id: 5057
  band: 24-35
  label: Tells you what they like, want or have had enough of
- id: 5058
  band: 24-35
  label: Takes comfort from a familiar ritual
- id: 5061
  band: 36-47
  label: Settles within 10 minutes of your goodbye
  milestone: 36
- id: 5062
  band: 36-47
  label: Names happy, sad, cross and scared
- id: 5063
  band: 36-47
  label: Links a feeling to what happened
- id: 5064
  band: 36-47
  label: Reads a feeling from a face, voice or body
- id: 5065
  band: 36-47
  label: Calms their body with your help
- id: 5066
  band: 36-47
  label: Waits a short while for something they want
- id: 5067
  band: 36-47
  label: Has a go at something new or tricky
- id: 5071
  band: 48-59
  label: Picks a way to calm down
- id: 5072
  band: 48-59
  label: Talks about a worry or what helps them feel safe
- id: 5073
  band: 48-59
  label: Tries again after a mistake
- id: 5074
  band: 48-59
  label: Describes how big a feeling is or where they feel it
- id: 5075
  band: 48-59
  label: Works out how someone feels and why
- id: 5076
  band: 48-59
  label: Holds back an urge during a game
- id: 5077
  band: 48-59
  label: Says something they like about themselves
- id: 5078
  band: 48-59
  label: Shows a feeling through words, movement or pictures
- id: 5081
  band: 60-72
  label: Talks about having two feelings at once
- id: 5082
  band: 60-72
  label: Sees that people can feel differently about one thing
- id: 5083
  band: 60-72
  label: Copes with losing or a setback, with support
- id: 5084
  band: 60-72
  label: Uses finer feeling words, such as nervous or proud
- id: 5085
  band: 60-72
  label: Uses a calming trick of their own
- id: 5086
  band: 60-72
  label: Speaks up for themselves or cheers themselves on
- id: 5087
  band: 60-72
  label: Picks up small clues to how someone feels
- id: 5088
  band: 60-72
  label: Names people, places or thoughts that bring comfort
