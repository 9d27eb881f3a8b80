- id: 3011
  band: 0-5
  label: Makes little noises that are not cries
  milestone: 2
- id: 3012
  band: 0-5
  label: Coos with long, open sounds such as "ooh"
  milestone: 4
- id: 3013
  band: 0-5
  label: Answers your talking with sounds of their own
  milestone: 4
- id: 3014
  band: 0-5
  label: Watches your mouth as you speak
- id: 3015
  band: 0-5
  label: Goes still to listen when you talk
- id: 3016
  band: 0-5
  label: Wriggles or kicks to keep a game going
- id: 3021
  band: 6-11
  label: Swaps sounds with you, turn by turn
  milestone: 6
- id: 3022
  band: 6-11
  label: Pokes out their tongue and blows a raspberry
  milestone: 6
- id: 3023
  band: 6-11
  label: Babbles different chains of sounds, such as "bababa" and "mamama"
  milestone: 9
- id: 3024
  band: 6-11
  label: Raises their arms to ask you to lift them
  milestone: 9
- id: 3025
  band: 6-11
  label: Asks for something with a look, a reach or a sound
- id: 3026
  band: 6-11
  label: Perks up at a familiar word or phrase
- id: 3027
  band: 6-11
  label: Watches your gestures and sometimes has a go
- id: 3031
  band: 12-17
  label: Gives a wave to say goodbye
  milestone: 12
- id: 3032
  band: 12-17
  label: Uses a special name for a parent, such as "mama"
  milestone: 12
- id: 3033
  band: 12-17
  label: Stops, or pauses for a moment, on hearing "no"
  milestone: 12
- id: 3034
  band: 12-17
  label: Attempts one or two words beyond parents' names
  milestone: 15
- id: 3035
  band: 12-17
  label: Looks towards a well-known thing on hearing its name
  milestone: 15
- id: 3036
  band: 12-17
  label: Does what you ask when you use words and a gesture
  milestone: 15
- id: 3037
  band: 12-17
  label: Asks for a thing, or for help, by pointing
  milestone: 15
- id: 3038
  band: 12-17
  label: Uses noises such as "moo" or "uh-oh" to mean something
- id: 3039
  band: 12-17
  label: Chatters with the tune of real talk
- id: 3041
  band: 18-23
  label: Attempts at least three words beyond parents' names
  milestone: 18
- id: 3042
  band: 18-23
  label: Carries out a one-step request from your words alone
  milestone: 18
- id: 3043
  band: 18-23
  label: Answers a simple question with yes or no, spoken or shown
- id: 3044
  band: 18-23
  label: Picks out several everyday things when you name them
- id: 3045
  band: 18-23
  label: Echoes a word you have just said
- id: 3046
  band: 18-23
  label: Uses a word or sign to make something happen
- id: 3047
  band: 18-23
  label: Pairs a word with a gesture or a second word
- id: 3051
  band: 24-35
  label: Finds and points to a picture in a book when asked
  milestone: 24
- id: 3052
  band: 24-35
  label: Joins two or more words, such as "big bus"
  milestone: 24
- id: 3053
  band: 24-35
  label: Makes gestures besides waving and pointing, such as nodding
  milestone: 24
- id: 3054
  band: 24-35
  label: Uses around 50 different words
  milestone: 30
- id: 3055
  band: 24-35
  label: Joins an action word to another word, such as "teddy jump"
  milestone: 30
- id: 3056
  band: 24-35
  label: Names a picture in a book when you point and ask
  milestone: 30
- id: 3057
  band: 24-35
  label: Uses "I", "me", "we" or similar words
  milestone: 30
- id: 3058
  band: 24-35
  label: Understands little words such as "in", "under" and "not"
- id: 3059
  band: 24-35
  label: Adds a describing word, such as "wet" or "tiny"
- id: 3061
  band: 36-47
  label: Chats with you for two or more turns each
  milestone: 36
- id: 3062
  band: 36-47
  label: Asks questions that start with who, what, where or why
  milestone: 36
- id: 3063
  band: 36-47
  label: Tells you what someone in a picture is doing, when asked
  milestone: 36
- id: 3064
  band: 36-47
  label: Gives their first name when someone asks
  milestone: 36
- id: 3065
  band: 36-47
  label: Speaks so that other people usually understand
  milestone: 36
- id: 3066
  band: 36-47
  label: Says where things are, with words such as "next to"
- id: 3067
  band: 36-47
  label: Describes a thing by its size, look or feel
- id: 3068
  band: 36-47
  label: Tells you about something that has just happened
- id: 3069
  band: 36-47
  label: Listens for the details in what you say
- id: 3071
  band: 48-59
  label: Speaks in sentences of at least four words
  milestone: 48
- id: 3072
  band: 48-59
  label: Tells you one or more things from their day
  milestone: 48
- id: 3073
  band: 48-59
  label: Answers simple questions, such as what a spoon is for
  milestone: 48
- id: 3074
  band: 48-59
  label: Gives a reason, using "because"
- id: 3075
  band: 48-59
  label: Describes something well enough for you to picture it
- id: 3076
  band: 48-59
  label: Follows a spoken rule or an instruction with several parts
- id: 3077
  band: 48-59
  label: Asks questions to find out more
- id: 3078
  band: 48-59
  label: Adds a part that fits to a shared story
- id: 3079
  band: 48-59
  label: Tries out new and more exact words
- id: 3081
  band: 60-72
  label: Tells a known or invented story with two or more events
  milestone: 60
- id: 3082
  band: 60-72
  label: Answers simple questions on a story they have just heard
  milestone: 60
- id: 3083
  band: 60-72
  label: Stays in a conversation for more than three turns each
  milestone: 60
- id: 3084
  band: 60-72
  label: Gives clues, directions or explanations that you can follow
- id: 3085
  band: 60-72
  label: Talks about what a word or saying means
- id: 3086
  band: 60-72
  label: Backs up an opinion with a reason
- id: 3087
  band: 60-72
  label: Asks a question that builds on your last answer
- id: 3088
  band: 60-72
  label: Changes voice, gestures or wording to suit the message
- id: 3089
  band: 60-72
  label: Builds long sentences with words such as "if" and "but"
