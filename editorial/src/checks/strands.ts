import type { Area } from '@daily-play/domain/areas';

export const STRANDS: Record<Area, readonly string[]> = {
'sensory': ['touch', 'sight', 'everyday-sounds', 'smell-and-taste', 'sensing-movement', 'body-awareness'],
'motor': ['posture-and-balance', 'getting-around', 'jumping', 'throwing-catching-kicking', 'grasp-and-release', 'two-hands-together', 'tools'],
'speech': ['sound-making', 'gestures', 'understanding', 'vocabulary', 'sentences', 'conversation', 'telling-stories'],
'thinking': ['attention-and-memory', 'cause-and-effect', 'sorting', 'number', 'shape-and-space', 'patterns-and-time', 'problem-solving'],
'emotions': ['feeling-safe', 'showing-feelings', 'naming-feelings', 'reading-others', 'calming', 'waiting-and-retrying', 'confidence'],
'social': ['shared-attention', 'copying', 'turn-taking', 'cooperating', 'helping-and-kindness', 'family-and-community', 'rules-and-fairness'],
'creativity': ['drawing-and-painting', 'modelling-and-collage', 'building', 'pretend-play', 'inventing-stories', 'new-uses'],
'self-care': ['eating-and-drinking', 'dressing', 'washing-and-teeth', 'body-signals-and-toilet', 'rest-and-routines', 'tidying-and-chores', 'keeping-safe'],
'language-music': ['songs', 'beat-and-rhythm', 'moving-to-music', 'loud-fast-high', 'rhyme-and-word-sounds', 'books-and-letters'],
};
