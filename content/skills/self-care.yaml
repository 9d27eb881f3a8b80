- id: 8011
  band: 0-5
  label: Greets breast or bottle with an open mouth when hungry
  milestone: 4
- id: 8012
  band: 0-5
  label: Shows early hunger signs, such as rooting or sucking a fist
- id: 8013
  band: 0-5
  label: Watches and listens to you during everyday care
- id: 8014
  band: 0-5
  label: Settles into being washed and wiped
- id: 8015
  band: 0-5
  label: Lets you guide arms and legs into clothes
- id: 8016
  band: 0-5
  label: Quietens at the start of a familiar routine
- id: 8021
  band: 6-11
  label: Keeps lips shut to turn down more food
  milestone: 6
- id: 8022
  band: 6-11
  label: Drags food closer with a raking hand
  milestone: 9
- id: 8023
  band: 6-11
  label: Takes hold of a spoon or cup at meals
- id: 8024
  band: 6-11
  label: Joins in as you wipe or brush face, teeth or hair
- id: 8025
  band: 6-11
  label: Takes part in changing, such as by tugging off a sock
- id: 8026
  band: 6-11
  label: Expects the next step of a daily routine
- id: 8031
  band: 12-17
  label: Sips from an open cup that you are holding
  milestone: 12
- id: 8032
  band: 12-17
  label: Picks up and eats some food by hand
  milestone: 15
- id: 8033
  band: 12-17
  label: Pushes or tugs at clothes during a change
- id: 8034
  band: 12-17
  label: Has a go with a washcloth or toothbrush
- id: 8035
  band: 12-17
  label: Fetches something or puts it away with you
- id: 8036
  band: 12-17
  label: Joins in with one step of going out or bedtime
- id: 8041
  band: 18-23
  label: Offers hands to be washed
  milestone: 18
- id: 8042
  band: 18-23
  label: Lifts a foot or pushes through a sleeve to help with dressing
  milestone: 18
- id: 8043
  band: 18-23
  label: Manages a drink from an open cup, perhaps with spills
  milestone: 18
- id: 8044
  band: 18-23
  label: Eats finger food without help
  milestone: 18
- id: 8045
  band: 18-23
  label: Has a go at using a spoon
  milestone: 18
- id: 8046
  band: 18-23
  label: Helps with a small job, such as wiping a spill
- id: 8047
  band: 18-23
  label: Shows interest in nappies or the potty
- id: 8048
  band: 18-23
  label: Plays a part in teeth, hair or bedtime routines
- id: 8049
  band: 18-23
  label: Takes your hand or holds back when you ask
- id: 8051
  band: 24-35
  label: Uses a spoon to eat
  milestone: 24
- id: 8052
  band: 24-35
  label: Follows a simple routine when asked, such as picking up toys
  milestone: 30
- id: 8053
  band: 24-35
  label: Removes some clothes unaided, such as loose trousers or an open coat
  milestone: 30
- id: 8054
  band: 24-35
  label: Does part of washing, drying or brushing
- id: 8055
  band: 24-35
  label: Tells you about feeling hungry, warm, tired or ready for the potty
- id: 8056
  band: 24-35
  label: Stops, waits or comes back when you call
- id: 8057
  band: 24-35
  label: Helps to choose clothes and pull them on
- id: 8058
  band: 24-35
  label: Lends a hand with food and tries new mealtime tools
- id: 8061
  band: 36-47
  label: Keeps away from hot things after your warning
  milestone: 36
- id: 8062
  band: 36-47
  label: Gets into some clothes unaided, such as loose trousers or a coat
  milestone: 36
- id: 8063
  band: 36-47
  label: Eats with a fork
  milestone: 36
- id: 8064
  band: 36-47
  label: Notices needing the toilet, a drink or a rest
- id: 8065
  band: 36-47
  label: Takes a turn at washing, brushing or catching a sneeze
- id: 8066
  band: 36-47
  label: Works beside you on a household job
- id: 8067
  band: 36-47
  label: Knows what comes next when going out, coming home or at bedtime
- id: 8068
  band: 36-47
  label: Helps get a snack or the table ready
- id: 8069
  band: 36-47
  label: Remembers a simple safety rule during play
- id: 8071
  band: 48-59
  label: Steers clear of danger, such as big drops at the playground
  milestone: 48
- id: 8072
  band: 48-59
  label: Dishes up own food or pours water as you watch
  milestone: 48
- id: 8073
  band: 48-59
  label: Undoes some buttons
  milestone: 48
- id: 8074
  band: 48-59
  label: Goes through the steps of washing, wiping or brushing
- id: 8075
  band: 48-59
  label: Sorts out clothes that are twisted, crooked or back to front
- id: 8076
  band: 48-59
  label: Says when hungry, full, too warm or ready to rest
- id: 8077
  band: 48-59
  label: Sees a small tidying job through to the end
- id: 8078
  band: 48-59
  label: Gets through a familiar routine with few reminders
- id: 8079
  band: 48-59
  label: Shows what to do when lost, unsure or uncomfortable
- id: 8081
  band: 60-72
  label: Does easy household jobs, such as pairing socks or clearing plates
  milestone: 60
- id: 8082
  band: 60-72
  label: Does up some buttons
  milestone: 60
- id: 8083
  band: 60-72
  label: Starts a zip or has a go at laces
- id: 8084
  band: 60-72
  label: Gets own things ready for an outing, the morning or bed
- id: 8085
  band: 60-72
  label: Knows whom to ask for help and what to tell them
- id: 8086
  band: 60-72
  label: Puts together or cuts up a simple snack
- id: 8087
  band: 60-72
  label: Washes and brushes with you there to check
- id: 8088
  band: 60-72
  label: Describes what their body needs and does something about it
- id: 8089
  band: 60-72
  label: Spots a risk at home and knows what to do
