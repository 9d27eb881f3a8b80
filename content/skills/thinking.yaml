- id: 4011
  band: 0-5
  label: Follows you with their eyes when you move
  milestone: 2
- id: 4012
  band: 0-5
  label: Studies their own hands
  milestone: 4
- id: 4013
  band: 0-5
  label: Repeats a movement that made something happen
- id: 4014
  band: 0-5
  label: Looks longer at something new
- id: 4015
  band: 0-5
  label: Goes still or wriggles just before a familiar moment
- id: 4016
  band: 0-5
  label: Keeps looking at the spot where something disappeared
- id: 4021
  band: 6-11
  label: Stretches out a hand to take a wanted toy
  milestone: 6
- id: 4022
  band: 6-11
  label: Searches for something that has fallen out of view
  milestone: 9
- id: 4023
  band: 6-11
  label: Uncovers a toy that is partly hidden
- id: 4024
  band: 6-11
  label: Does something again to get the same result
- id: 4025
  band: 6-11
  label: Takes things out of a container
- id: 4026
  band: 6-11
  label: Moves one thing to get at another
- id: 4027
  band: 6-11
  label: Looks ahead to where something is about to appear
- id: 4031
  band: 12-17
  label: Places an object inside a cup, tub or box
  milestone: 12
- id: 4032
  band: 12-17
  label: Searches for something after watching you hide it
  milestone: 12
- id: 4033
  band: 12-17
  label: Has a go at using everyday things for their purpose
  milestone: 15
- id: 4034
  band: 12-17
  label: Makes a stack of two or more small things
  milestone: 15
- id: 4035
  band: 12-17
  label: Tips, pushes or drops things and watches the result
- id: 4036
  band: 12-17
  label: Tries another way when a toy is hard to get
- id: 4037
  band: 12-17
  label: Remembers where something is or what happens next
- id: 4041
  band: 18-23
  label: Puts things that are alike together
- id: 4042
  band: 18-23
  label: Tries out what fits inside what
- id: 4043
  band: 18-23
  label: Keeps searching when the first place is empty
- id: 4044
  band: 18-23
  label: Uses one thing to reach or move another
- id: 4045
  band: 18-23
  label: Puts one thing in each place
- id: 4046
  band: 18-23
  label: Changes an action to see what happens
- id: 4047
  band: 18-23
  label: Notices when something familiar has changed
- id: 4051
  band: 24-35
  label: Has a go at working a toy's buttons, knobs or switches
  milestone: 24
- id: 4052
  band: 24-35
  label: Uses two or more toys together in play
  milestone: 24
- id: 4053
  band: 24-35
  label: Finds a way round a simple problem
  milestone: 30
- id: 4054
  band: 24-35
  label: Carries out a request that has two steps
  milestone: 30
- id: 4055
  band: 24-35
  label: Picks out at least one colour when you name it
  milestone: 30
- id: 4056
  band: 24-35
  label: Groups things by size or kind
- id: 4057
  band: 24-35
  label: Tells one, two and lots apart
- id: 4058
  band: 24-35
  label: Turns or moves a piece until it fits
- id: 4059
  band: 24-35
  label: Remembers something seen a moment ago
- id: 4061
  band: 36-47
  label: Counts up to five things, one number for each
- id: 4062
  band: 36-47
  label: Sorts things by one rule
- id: 4063
  band: 36-47
  label: Recognises simple shapes and how they fit together
- id: 4064
  band: 36-47
  label: Says what comes next in a simple pattern or routine
- id: 4065
  band: 36-47
  label: Guesses what will happen, then watches to see
- id: 4066
  band: 36-47
  label: Keeps two or three things in mind during a game
- id: 4067
  band: 36-47
  label: Compares to find which is longer, bigger or more
- id: 4068
  band: 36-47
  label: Uses a clue or a second idea to solve a puzzle
- id: 4071
  band: 48-59
  label: Says what colour things are, for a few colours
  milestone: 48
- id: 4072
  band: 48-59
  label: Says what happens next in a story they know well
  milestone: 48
- id: 4073
  band: 48-59
  label: Counts to measure, compare or fetch the right amount
- id: 4074
  band: 48-59
  label: Copies, continues or mends a pattern or sequence
- id: 4075
  band: 48-59
  label: Explains why things belong together
- id: 4076
  band: 48-59
  label: Works out where things go from a model or map
- id: 4077
  band: 48-59
  label: Holds a rule or a short list in mind
- id: 4078
  band: 48-59
  label: Tries out an idea and says what happened
- id: 4079
  band: 48-59
  label: Puts clues together to reach an answer
- id: 4081
  band: 60-72
  label: Says the numbers from 1 to 10 in order
  milestone: 60
- id: 4082
  band: 60-72
  label: Names some written numbers from 1 to 5 as you point
  milestone: 60
- id: 4083
  band: 60-72
  label: Talks about time with words such as morning, yesterday or tomorrow
  milestone: 60
- id: 4084
  band: 60-72
  label: Stays with a screen-free activity for 5 to 10 minutes
  milestone: 60
- id: 4085
  band: 60-72
  label: Adds and takes away using fingers or objects
- id: 4086
  band: 60-72
  label: Finds the rule behind a group or a pattern
- id: 4087
  band: 60-72
  label: Makes a prediction and checks it
- id: 4088
  band: 60-72
  label: Reasons a step ahead in a game or puzzle
- id: 4089
  band: 60-72
  label: Pictures a shape or a route in their head
