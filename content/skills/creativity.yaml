- id: 7011
  band: 0-5
  label: Watches a hand or toy that you bring to life
- id: 7012
  band: 0-5
  label: Looks longer at some things than at others
- id: 7013
  band: 0-5
  label: Watches as you make a mark or a shape
- id: 7014
  band: 0-5
  label: Changes something by kicking, swiping or scrunching it
- id: 7015
  band: 0-5
  label: Stills or smiles at a storytelling voice
- id: 7016
  band: 0-5
  label: Joins in your play with a wriggle or a sound
- id: 7021
  band: 6-11
  label: Tries several different actions on one thing
- id: 7022
  band: 6-11
  label: Topples or pulls apart something you have made
- id: 7023
  band: 6-11
  label: Pats or smears, then looks at the trace
- id: 7024
  band: 6-11
  label: Reaches for a puppet or a playful hand
- id: 7025
  band: 6-11
  label: Picks what to explore next
- id: 7026
  band: 6-11
  label: Repeats an action to keep your pretending going
- id: 7031
  band: 12-17
  label: Makes a mark and stops to look at it
- id: 7032
  band: 12-17
  label: Acts out something familiar, such as sipping or stirring
- id: 7033
  band: 12-17
  label: Stands things up or heaps them together
- id: 7034
  band: 12-17
  label: Takes a toy for a ride, a walk or a dance
- id: 7035
  band: 12-17
  label: Finds an unexpected use for a household thing
- id: 7036
  band: 12-17
  label: Pushes or bends something into a new shape
- id: 7037
  band: 12-17
  label: Plays along when you pretend
- id: 7041
  band: 18-23
  label: Makes scribbles
  milestone: 18
- id: 7042
  band: 18-23
  label: Uses toys in simple ways, such as rolling a car along
  milestone: 18
- id: 7043
  band: 18-23
  label: Acts out a small piece of grown-up life
- id: 7044
  band: 18-23
  label: Dabs and strokes with a brush or sponge
- id: 7045
  band: 18-23
  label: Lines up, piles or arranges things to make something
- id: 7046
  band: 18-23
  label: Adds a sound or an action to make-believe
- id: 7047
  band: 18-23
  label: Tries a familiar thing in a new way
- id: 7051
  band: 24-35
  label: Pretends one thing is another, such as a block for food
  milestone: 30
- id: 7052
  band: 24-35
  label: Tells you what a mark or shape is meant to be
- id: 7053
  band: 24-35
  label: Rolls, pats or arranges materials to make something
- id: 7054
  band: 24-35
  label: Builds a simple place for a toy
- id: 7055
  band: 24-35
  label: Acts out two or three pretend steps in a row
- id: 7056
  band: 24-35
  label: Adds an idea to a made-up story
- id: 7057
  band: 24-35
  label: Tries out different ways of making marks
- id: 7061
  band: 36-47
  label: Draws a circle after watching you draw one
  milestone: 36
- id: 7062
  band: 36-47
  label: Makes a picture and tells you about it
- id: 7063
  band: 36-47
  label: Builds walls, bridges or spaces with room inside
- id: 7064
  band: 36-47
  label: Shapes or joins pieces into a model or collage
- id: 7065
  band: 36-47
  label: Keeps a pretend scene going for a few minutes
- id: 7066
  band: 36-47
  label: Makes up what happens next
- id: 7067
  band: 36-47
  label: Sees what else an everyday thing could be
- id: 7071
  band: 48-59
  label: Plays at being someone or something else
  milestone: 48
- id: 7072
  band: 48-59
  label: Draws people with at least three body parts
  milestone: 48
- id: 7073
  band: 48-59
  label: Invents a character and tells you about them
- id: 7074
  band: 48-59
  label: Makes a prop or model to play with
- id: 7075
  band: 48-59
  label: Decides what to draw before starting
- id: 7076
  band: 48-59
  label: Builds something to do a particular job
- id: 7077
  band: 48-59
  label: Comes up with several ideas for one problem
- id: 7078
  band: 48-59
  label: Makes up a story to explain something
- id: 7081
  band: 60-72
  label: Plans a design, tries it and changes it
- id: 7082
  band: 60-72
  label: Draws a scene with several things in it
- id: 7083
  band: 60-72
  label: Makes up a short show and performs it
- id: 7084
  band: 60-72
  label: Invents a story with a problem and an ending
- id: 7085
  band: 60-72
  label: Makes a model that stands up or moves
- id: 7086
  band: 60-72
  label: Puts familiar ideas together to make a new one
- id: 7087
  band: 60-72
  label: Invents a pretend place or role and keeps to its rules
