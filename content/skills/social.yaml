- id: 6011
  band: 0-5
  label: Gazes at your face
  milestone: 2
- id: 6012
  band: 0-5
  label: Answers your smile or voice with a smile
  milestone: 2
- id: 6013
  band: 0-5
  label: Smiles first, to get you to notice
  milestone: 4
- id: 6014
  band: 0-5
  label: Wins or holds your attention with looks, wriggles or sounds
  milestone: 4
- id: 6015
  band: 0-5
  label: Watches closely when you copy them
- id: 6016
  band: 0-5
  label: Takes an interest in people and what they are doing
- id: 6021
  band: 6-11
  label: Recognises the people they see often
  milestone: 6
- id: 6022
  band: 6-11
  label: Enjoys their own reflection in a mirror
  milestone: 6
- id: 6023
  band: 6-11
  label: Looks round when you say their name
  milestone: 9
- id: 6024
  band: 6-11
  label: Greets peekaboo with a smile or a laugh
  milestone: 9
- id: 6025
  band: 6-11
  label: Keeps a back-and-forth game going
- id: 6026
  band: 6-11
  label: Copies a simple action, or notices being copied
- id: 6027
  band: 6-11
  label: Looks where you look or point
- id: 6031
  band: 12-17
  label: Joins in games with you, such as pat-a-cake
  milestone: 12
- id: 6032
  band: 12-17
  label: Does what another child does during play
  milestone: 15
- id: 6033
  band: 12-17
  label: Holds up something they like for you to see
  milestone: 15
- id: 6034
  band: 12-17
  label: Hands something over and takes it back
- id: 6035
  band: 12-17
  label: Lends a hand when you need something
- id: 6036
  band: 12-17
  label: Takes an interest in family and neighbours
- id: 6041
  band: 18-23
  label: Points out something interesting for you to see
  milestone: 18
- id: 6042
  band: 18-23
  label: Imitates the household jobs they see you do
  milestone: 18
- id: 6043
  band: 18-23
  label: Takes a quick turn, then lets you have one
- id: 6044
  band: 18-23
  label: Greets people they know
- id: 6045
  band: 18-23
  label: Fetches or carries something for someone
- id: 6046
  band: 18-23
  label: Fits their movements to yours in a game
- id: 6051
  band: 24-35
  label: Plays alongside other children, and now and then with them
  milestone: 30
- id: 6052
  band: 24-35
  label: Takes short turns with your help
- id: 6053
  band: 24-35
  label: Does their part in a job for two
- id: 6054
  band: 24-35
  label: Offers something or does a small kindness
- id: 6055
  band: 24-35
  label: Follows and leads in a copying game
- id: 6056
  band: 24-35
  label: Names or greets people in their life
- id: 6057
  band: 24-35
  label: Asks for a turn or offers a swap
- id: 6058
  band: 24-35
  label: Follows what someone else is looking at or doing
- id: 6061
  band: 36-47
  label: Spots other children playing and joins in
  milestone: 36
- id: 6062
  band: 36-47
  label: Takes turns in a simple game
- id: 6063
  band: 36-47
  label: Works with a partner towards one goal
- id: 6064
  band: 36-47
  label: Offers help or does something kind
- id: 6065
  band: 36-47
  label: Watches a partner and matches what they do
- id: 6066
  band: 36-47
  label: Talks about family, friends and neighbours
- id: 6067
  band: 36-47
  label: Shares things out or keeps a simple rule
- id: 6071
  band: 48-59
  label: Asks to play with other children when none are there
  milestone: 48
- id: 6072
  band: 48-59
  label: Offers comfort to someone who is sad or hurt
  milestone: 48
- id: 6073
  band: 48-59
  label: Enjoys being the one who helps
  milestone: 48
- id: 6074
  band: 48-59
  label: Acts differently in different places, such as library and playground
  milestone: 48
- id: 6075
  band: 48-59
  label: Swaps between leading and following
- id: 6076
  band: 48-59
  label: Works as a team on a tricky task
- id: 6077
  band: 48-59
  label: Keeps to a rule and notices what is fair
- id: 6078
  band: 48-59
  label: Shows curiosity about other people's lives and likes
- id: 6081
  band: 60-72
  label: Keeps rules or takes turns in games with other children
  milestone: 60
- id: 6082
  band: 60-72
  label: Agrees the rules before a game starts
- id: 6083
  band: 60-72
  label: Makes a plan with a partner and carries it out
- id: 6084
  band: 60-72
  label: Looks for a solution that is fair to everyone
- id: 6085
  band: 60-72
  label: Thinks of what someone else would like or need
- id: 6086
  band: 60-72
  label: Knows how people in the family and neighbourhood are connected
- id: 6087
  band: 60-72
  label: Picks up a partner's signals and adjusts to them
