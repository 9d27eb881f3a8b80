- id: 9011
  band: 0-5
  label: Turns their head to find your voice
  milestone: 4
- id: 9012
  band: 0-5
  label: Goes quiet and listens when you sing
- id: 9013
  band: 0-5
  label: Kicks or waves during a lively tune
- id: 9014
  band: 0-5
  label: Settles into a slow, steady beat
- id: 9015
  band: 0-5
  label: Notices when your voice goes high or low
- id: 9016
  band: 0-5
  label: Watches your face through a song, rhyme or story
- id: 9021
  band: 6-11
  label: Lets out high squeals
  milestone: 6
- id: 9022
  band: 6-11
  label: Knocks two objects against each other
  milestone: 9
- id: 9023
  band: 6-11
  label: Bobs, rocks or wriggles to music
- id: 9024
  band: 6-11
  label: Gets ready for the ending of a familiar rhyme
- id: 9025
  band: 6-11
  label: Pats or shakes something to make it sound
- id: 9026
  band: 6-11
  label: Reaches for a book and pats its pages
- id: 9027
  band: 6-11
  label: Joins in with sounds when you sing
- id: 9031
  band: 12-17
  label: Copies one action from a song
- id: 9032
  band: 12-17
  label: Drums, shakes or scrapes along with you
- id: 9033
  band: 12-17
  label: Bends, sways or stamps when a tune starts
- id: 9034
  band: 12-17
  label: Brings you a book or helps to open it
- id: 9035
  band: 12-17
  label: Sings or chants in babble
- id: 9036
  band: 12-17
  label: Recognises a favourite song from its opening
- id: 9041
  band: 18-23
  label: Stays to look at a few book pages with you
  milestone: 18
- id: 9042
  band: 18-23
  label: Fills in a word or sound in a familiar song
- id: 9043
  band: 18-23
  label: Dances with moves of their own
- id: 9044
  band: 18-23
  label: Asks for a favourite song or book
- id: 9045
  band: 18-23
  label: Joins in with a beat using hands or feet
- id: 9046
  band: 18-23
  label: Copies a playful change in your voice
- id: 9051
  band: 24-35
  label: Sings bits of familiar songs
- id: 9052
  band: 24-35
  label: Starts, stops or changes movement with the music
- id: 9053
  band: 24-35
  label: Tries loud and soft, fast and slow, high and low
- id: 9054
  band: 24-35
  label: Taps or steps along for a few beats
- id: 9055
  band: 24-35
  label: Repeats words just for their funny sound
- id: 9056
  band: 24-35
  label: Joins in with a well-known book
- id: 9057
  band: 24-35
  label: Notices that signs and written marks say something
- id: 9061
  band: 36-47
  label: Sings most of a short song
- id: 9062
  band: 36-47
  label: Echoes or joins in with a short rhythm
- id: 9063
  band: 36-47
  label: Marches, glides or tiptoes to suit the music
- id: 9064
  band: 36-47
  label: Changes volume, speed or pitch on purpose
- id: 9065
  band: 36-47
  label: Plays with the sounds in words
- id: 9066
  band: 36-47
  label: Pretends to read or write
- id: 9067
  band: 36-47
  label: Recognises their written name or its first letter
- id: 9071
  band: 48-59
  label: Repeats some words of a song, story or nursery rhyme
  milestone: 48
- id: 9072
  band: 48-59
  label: Keeps a simple rhythm going
- id: 9073
  band: 48-59
  label: Makes up movements that fit a tune
- id: 9074
  band: 48-59
  label: Hears and makes changes in pitch, speed and volume
- id: 9075
  band: 48-59
  label: Notices words that start or end alike
- id: 9076
  band: 48-59
  label: Breaks words into parts and joins them again
- id: 9077
  band: 48-59
  label: Picks out or forms a few familiar letters
- id: 9078
  band: 48-59
  label: Invents little tunes or new words for songs
- id: 9081
  band: 60-72
  label: Puts on a song, dance or act for you
  milestone: 60
- id: 9082
  band: 60-72
  label: Makes or spots simple rhymes, such as dog and log
  milestone: 60
- id: 9083
  band: 60-72
  label: Manages to write some letters of their own name
  milestone: 60
- id: 9084
  band: 60-72
  label: Says what some letters are called when you point
  milestone: 60
- id: 9085
  band: 60-72
  label: Holds a steady beat through a song or chant
- id: 9086
  band: 60-72
  label: Hears the syllables and separate sounds in a word
- id: 9087
  band: 60-72
  label: Makes up a verse, tune or rhythm
- id: 9088
  band: 60-72
  label: Follows how a tune rises, falls and changes
