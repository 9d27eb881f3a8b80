- id: 2011
  band: 0-5
  label: Keeps their head lifted while lying on their tummy
  milestone: 2
- id: 2012
  band: 0-5
  label: Waves both arms and kicks both legs
  milestone: 2
- id: 2013
  band: 0-5
  label: Uncurls their fists for a moment
  milestone: 2
- id: 2014
  band: 0-5
  label: Keeps their head steady, unsupported, while in your arms
  milestone: 4
- id: 2015
  band: 0-5
  label: Keeps hold of a toy you place in their hand
  milestone: 4
- id: 2016
  band: 0-5
  label: Swipes at toys with an arm
  milestone: 4
- id: 2017
  band: 0-5
  label: Gets their hands up to their mouth
  milestone: 4
- id: 2018
  band: 0-5
  label: Rises onto elbows or forearms during tummy time
  milestone: 4
- id: 2021
  band: 6-11
  label: Rolls over from their front onto their back
  milestone: 6
- id: 2022
  band: 6-11
  label: Lifts their chest on straight arms during tummy time
  milestone: 6
- id: 2023
  band: 6-11
  label: Sits by propping themselves on their hands
  milestone: 6
- id: 2024
  band: 6-11
  label: Moves into sitting with no help
  milestone: 9
- id: 2025
  band: 6-11
  label: Passes things from hand to hand
  milestone: 9
- id: 2026
  band: 6-11
  label: Stays sitting with nothing holding them up
  milestone: 9
- id: 2027
  band: 6-11
  label: Crosses the floor by crawling, shuffling or rolling
- id: 2028
  band: 6-11
  label: Grabs, pokes and lets go of things on purpose
- id: 2029
  band: 6-11
  label: Pushes with their feet or takes weight on their legs
- id: 2031
  band: 12-17
  label: Manages a few steps without help
  milestone: 15
- id: 2032
  band: 12-17
  label: Pulls themselves up onto their feet
  milestone: 12
- id: 2033
  band: 12-17
  label: Steps along while holding the furniture
  milestone: 12
- id: 2034
  band: 12-17
  label: Uses thumb and first finger to pick things up
  milestone: 12
- id: 2035
  band: 12-17
  label: Bends, squats or stretches, then steadies again
- id: 2036
  band: 12-17
  label: Pushes, pulls or carries things across the room
- id: 2037
  band: 12-17
  label: Drops, bats or flings a ball on purpose
- id: 2038
  band: 12-17
  label: Fits things together and pulls them apart
- id: 2039
  band: 12-17
  label: Clambers over, under and through low things
- id: 2041
  band: 18-23
  label: Walks with no hand or furniture to hold
  milestone: 18
- id: 2042
  band: 18-23
  label: Gets onto a sofa or chair and down again unaided
  milestone: 18
- id: 2043
  band: 18-23
  label: Hurries, stops and changes direction
- id: 2044
  band: 18-23
  label: Sends a ball forwards with a hand or foot
- id: 2045
  band: 18-23
  label: Crouches, leans or lifts a foot without toppling
- id: 2046
  band: 18-23
  label: Peels, pinches and places things with their fingertips
- id: 2047
  band: 18-23
  label: Uses both hands to tear, squash or pull
- id: 2048
  band: 18-23
  label: Scoops, taps or pushes with a simple tool
- id: 2051
  band: 24-35
  label: Steadies a thing in one hand while the other works
  milestone: 24
- id: 2052
  band: 24-35
  label: Gives a ball a kick
  milestone: 24
- id: 2053
  band: 24-35
  label: Breaks into a run
  milestone: 24
- id: 2054
  band: 24-35
  label: Goes up a few stairs upright, with help or without
  milestone: 24
- id: 2055
  band: 24-35
  label: Twists things by hand, such as a lid or knob
  milestone: 30
- id: 2056
  band: 24-35
  label: Jumps so that both feet leave the floor
  milestone: 30
- id: 2057
  band: 24-35
  label: Turns single pages as you read together
  milestone: 30
- id: 2058
  band: 24-35
  label: Keeps their balance on tiptoe or in a new position
- id: 2059
  band: 24-35
  label: Throws, rolls or traps a ball with some aim
- id: 2061
  band: 36-47
  label: Threads things together, such as large pasta tubes
  milestone: 36
- id: 2062
  band: 36-47
  label: Balances briefly on one foot or along a narrow path
- id: 2063
  band: 36-47
  label: Jumps forwards or over something and lands on both feet
- id: 2064
  band: 36-47
  label: Swerves, stops and starts while running
- id: 2065
  band: 36-47
  label: Throws, kicks or bats towards a target
- id: 2066
  band: 36-47
  label: Traps a gentle throw with arms or hands
- id: 2067
  band: 36-47
  label: Works tongs, pegs, a crayon or child scissors
- id: 2068
  band: 36-47
  label: Rolls, winds or presses things with both hands
- id: 2069
  band: 36-47
  label: Crawls, rolls and wriggles in different ways
- id: 2071
  band: 48-59
  label: Catches a big ball more often than not
  milestone: 48
- id: 2072
  band: 48-59
  label: Grips a crayon or pencil with thumb and fingers, not a fist
  milestone: 48
- id: 2073
  band: 48-59
  label: Holds a tricky balance for a few seconds
- id: 2074
  band: 48-59
  label: Jumps sideways, backwards or with a turn, and tries hopping
- id: 2075
  band: 48-59
  label: Dodges, side-steps and travels in unusual ways
- id: 2076
  band: 48-59
  label: Changes the force of a throw, kick or flick
- id: 2077
  band: 48-59
  label: Cuts or tears along a line
- id: 2078
  band: 48-59
  label: Moves fingers separately for fiddly jobs
- id: 2079
  band: 48-59
  label: Carries or steers something wobbly with steady hands
- id: 2081
  band: 60-72
  label: Manages to hop on one leg
  milestone: 60
- id: 2082
  band: 60-72
  label: Skips, or links steps and jumps in a sequence
- id: 2083
  band: 60-72
  label: Stays balanced through slow moves, such as walking heel to toe
- id: 2084
  band: 60-72
  label: Bounces or tosses a ball and catches it again
- id: 2085
  band: 60-72
  label: Aims and controls a ball with hand, foot or bat
- id: 2086
  band: 60-72
  label: Folds or cuts paper with care
- id: 2087
  band: 60-72
  label: Knots, weaves or twists things together
- id: 2088
  band: 60-72
  label: Guides a pencil or small object with just the fingers
- id: 2089
  band: 60-72
  label: Changes speed, level or direction in a flash
