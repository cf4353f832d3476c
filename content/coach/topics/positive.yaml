title: 'Topic: good news'
reviewedBy: null
reviewedOn: null

phrase: some good news
summary: something that went well
defaultPath: savour
relatedTopics: [confidence]
keywords:
  strong: good|great news, something good|nice|great, i|^ am|feel|feeling|felt so|actually|pretty? happy|proud|excited|great|amazing|buzzing|relieved|grateful, proud of myself, went so? well|great|amazing|brilliantly|right, going well|great, was|were so|actually? lovely|brilliant|amazing|perfect|fun|friendly|great, feel|felt|feeling so? good|great|amazing|confident|content|nice, made my day, good mood, so happy|pleased|proud|excited|glad, life is good, cant stop smiling, proud of me, personal best, helped|worked loads|a_lot|$, best birthday|weekend|night, nice|lovely|fun|good|great talk|chat|evening|day|time, had fun, looking up $, top of the class, loved it, felt amazing, went brilliantly, got through to, so relieved|grateful|thankful|chuffed, best thing, over the moon, happiest, nailed it, small|big|little win
  weak: yay|finally, amazing|awesome, happy|proud|excited|grateful|relieved|pleased|glad, good|great|nice|lovely|fun|best|sweetest|brilliant, love|loved, won|win, for once, actually, surprise*, better
reflections:
  - Good things deserve some airtime too.
  - Let's give the good stuff a moment.
details:
  - question: What was the best moment of it?
    acknowledgement: Thanks for telling me about that moment.
  - question: What makes it mean something to you?
    acknowledgement: Thanks for telling me what's behind it.
questions:
  situation:
    - What's the good thing?
    - What's been going well?

situations:
  good_result:
    summary: a result to be pleased with
    patterns: i|^ finally|actually? passed|aced|nailed, i|^ smashed it $, i|^ smashed my|the ... <exam>|interview|audition|presentation, got an a $|on|in|star|for, got a 9|8|7|distinction, got full|top marks, got a? good|great grade|grades|mark|marks|results, grades went|are_going up, <exam>|presentation|speech|interview|audition|match|game|performance went so? well|great|good, guess who passed|got|won|made|aced
    exceptions: passed out|away, if|hope|wish|whether|think i passed, passed the ball, passed <them>|a_note|by, thought|sure ... passed|aced|nailed
    reflections:
      - That's a result worth stopping to enjoy.
      - Congratulations. That's good news.
    details:
      - question: What was the moment you found out like?
        acknowledgement: Moments like that can take a while to sink in.
    takesPriority: true
  got_picked:
    summary: getting something you went for
    patterns: i|we|^ finally|actually? made the team|squad|finals|final, i|^ finally? got the|a job|part|lead|role|solo|offer|scholarship|place, i|^ got accepted|picked_for|chosen|selected, i|^ got in|into ... university|college|choice|team|$, i|we|^ won, i scored, i|we|^ finally|actually? made the ... team|squad, i|^ finally? made varsity|jv|captain|nationals|regionals, made me captain, i|^ finally? got my|the|a|an first? job|internship|callback|licence|license|permit|paycheck|apprenticeship $|today|and|at
    exceptions: got in|into ... fight|trouble|argument, thought|wish|if|hope|almost|nearly ... made|got|won|scored, made the ... lose|late|mad|angry, scored ... own_goal|low|lowest|badly
    reflections:
      - Congratulations. You went for something, and it came off.
    details:
      - question: What was that moment like?
        acknowledgement: That kind of moment tends to stay with you.
  good_connection:
    summary: a good moment with someone
    patterns: made a? new? friend|friends today|at|$|and|in, we|friend_and_i|and_my_friend|and_my_best_friend|and_my_mum finally? made up, i|^ made up with, crush|she|he said yes, crush|she|he likes me back, crush asked me out, got invited, and_i|<sibling>|<parent> finally? made up $|today|and, asked me out and i said yes, we ... ... sorted|worked|talked it|things|everything all? out
    exceptions: no_one ... asked me out, if|whether|hope|wish|think ... likes me back, never|havent|not|if|hope|wish|thought ... ... sorted|worked|talked
    reflections:
      - A good moment with another person can light up a whole week.
    details:
      - question: What was the best part of it?
        acknowledgement: Thanks for letting me in on that part.
    takesPriority: true
  was_brave:
    summary: doing something that took nerve
    patterns: i|^ finally|actually? stood up for myself, i finally|actually spoke|did_it|asked_for_help|put_my_hand|raised_my_hand, came out ... went_well|supportive|accepted|so_nice, faced my fear, i finally stood up to
    reflections:
      - That sounds like it took some nerve, and you did it anyway.
    details:
      - question: How was it, compared with what you expected?
        acknowledgement: The real thing is often different from the version you brace for.
    takesPriority: true
  good_day:
    summary: a good day
    patterns: had a|the|such_a|an pretty? good|great|best|amazing|nice|lovely day|week|weekend|time, today was|has_been|went so|actually|pretty|a? good|great|amazing|nice|fun|well, best day, feeling|feel|doing a_lot|much|so_much|way better, had the nicest|loveliest day|time
    reflections:
      - A good stretch is worth noticing while you're in it.
    details:
      - question: What's made it good?
        acknowledgement: Thanks for telling me what went into it.
    questions:
      credit:
        - What did you do that helped make it good?
  milestone:
    summary: something you managed
    patterns: i|^ finally finished|landed|learned|learnt|nailed my|the|a|that ... <work>|book|painting|drawing|song|piece|trick|flip|kickflip|routine|story|course, beat my pb|record|best, ran|swam|scored|played|landed my|our first
    reflections:
      - Getting there after working at it is worth a moment.
    details:
      - question: What was it like when you got there?
        acknowledgement: That moment belongs to you.
  new_arrival:
    summary: a new arrival
    patterns: we|i|^ got|adopted|are_getting a new? puppy|kitten|dog|cat|hamster|rabbit|bunny $|today|yesterday|called|named, <sibling>|<relative> had her|a|the baby, niece|nephew was born
    reflections:
      - That's big news.
    details:
      - question: What's been the best part so far?
        acknowledgement: Thanks for sharing that bit.
    questions:
      credit:
        - What are you looking forward to doing together?
acknowledgements:
  - Thanks for telling me about it.
cues:
  surprise:
    patterns: didnt think|expect|believe, couldnt believe, shock*|surpris*, thought i ... fail*
    reflections:
      - So it went better than you'd let yourself expect.
  celebration:
    patterns: scream*|cried|jump*|hugged|danc*|smil*|cheer*
    reflections:
      - That's a proper reaction to good news.
  long_awaited:
    patterns: ages|months|years|so_long|so_hard
    reflections:
      - It's been a long time coming, then.
