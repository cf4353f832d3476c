title: 'Topic: overthinking and worry'
reviewedBy: null
reviewedOn: null

phrase: worry or overthinking
summary: a mind that won't settle
suggestion: { type: article, id: how-good-is-your-worry }
actions: [worry_time, grounding, write_it_down, enjoyable_activity, phone_away]
relatedTopics:
  [
    school,
    friends,
    sleep,
    confidence,
    future,
    romance,
    social_media,
    family,
    low_mood,
    body_image,
    loneliness,
  ]
keywords:
  strong: overthink*|over_think*|overanalys*|overanalyz*|ruminat*|spiral*, my thoughts, my brain|mind|head wont|never|keeps|doesnt, in my own? head, overanal*|catastroph*|dwell*|fixat*|worrier, scenario|scenarios, reassurance, think|thinking|worry way? too|so much, in circles|a_loop, on loop|repeat, over and over, my anxiety, ^ anxiety $, intrusive, reread*, keep thinking|wondering|imagining|worrying|panicking, my brain|mind is|goes|makes|takes|jumps, on my mind all, dissect*, haunts me, worst case, overthought|overthinker, cant stop worrying|analysing|analyzing|replaying|wondering|guessing, keep picturing|replaying|rehearsing|checking_if, worries, racing, mind wont, pit in my stomach, constant worry|anxiety, so|always anxious
  weak: worry|worrying|worries, anxious|anxiety, thinking, panic*, what if, brain|mind|head, thought|thoughts, analys*|analyz*|obsess*, paranoid, dread, on edge, assume*, go|going wrong, cant stop thinking, irrational
reflections:
  - A mind that keeps going round is exhausting, even when you've done nothing all day.
  - Worry can feel like problem-solving while it keeps you in one spot.
details:
  - question: Which part does your mind go back to most?
    acknowledgement: So that's the part your mind keeps snagging on.
  - question: What do you usually do when the thoughts get going?
    acknowledgement: It's hard to know what to do with thoughts once they've picked up speed.
questions:
  situation:
    - What has your mind been circling lately?
    - What's the worry that's loudest today?
  hardest:
    - What's the most tiring part of it?
    - What does all that thinking crowd out?
  unsaid:
    - What do you wish people knew about what it's like in your head?
  support:
    - Who helps you get out of your head?
  comfort:
    - What absorbs you enough that your mind goes quiet for a while?
  thought:
    - If you boiled the worry down to one sentence, what would it say?
  evidence:
    - How have worries like this one tended to turn out?
    - Is this a problem you can act on, or a what-if with no answer yet?
  other_view:
    - If a friend brought you this exact worry, what would you say?
  values:
    - What's the thing you care about that this worry is trying to protect?
  takeaway:
    - What could you tell yourself next time the loop starts?
  goal:
    - If your mind were a little quieter, what would you be doing more of?
  ideas:
    - What has interrupted the loop before, even for a few minutes?
  feeling:
    - What feeling comes along with the thoughts?

situations:
  panic_surge:
    summary: waves of panic
    suggestion: { type: tip, id: panic-rising }
    actions: [slow_breathing, grounding, tell_adult]
    needsAdult: true
    patterns: panic|anxiety attack|attacks, i am panicking $|right|and|help, cant calm down $
    reflections:
      - Panic is frightening, and it does pass. If it's happening now, let each breath out slowly, and get someone nearby if you can.
    details:
      - question: How are you doing right at this moment?
        acknowledgement: We can go slowly. If it ever feels like more than panic, get an adult or call for help.
    questions:
      hardest:
        - What's the most frightening part when it comes?
      thought:
        - What does the panic tell you is about to happen?
      evidence:
        - How has it ended, the other times?
      goal:
        - What would help you feel more prepared if it comes again?
  replaying:
    summary: replaying things that have happened
    suggestion: { type: tip, id: cant-stop-replaying }
    patterns: replay*|reliving, thinking|think|going_over|cringe|cringing|obsessing|stop_thinking ... i_said|i_did|conversation*, go|going over ... everything|in_my_head, said something stupid|weird|wrong|dumb|awkward, analys*|analyz* every*, still cringing|cringe
    reflections:
      - A moment like that can get stuck on repeat, looking bigger each time.
      - Going back over a moment feels as if it should fix it, but the scene never changes.
    details:
      - question: Which part does your mind go back to most?
        acknowledgement: That bit has probably had far more showings in your head than in anyone else's.
      - question: What do you wish had happened instead?
        acknowledgement: The better version is always easier to write afterwards.
    questions:
      thought:
        - What do you fear the other people made of it?
      evidence:
        - How much do you remember of the awkward things other people said this week?
  fearing_dislike:
    summary: worrying what people think of you
    suggestion: { type: article, id: one-message-four-feelings }
    patterns: worry*|worried|think|thinking|convinced|paranoid|feel_like|scared|assume ... everyone|people ... hate|hates|mad|annoyed|judging|think|thinks, care too|so much ... think, secretly hate|hates, read|reading too_much? into
    reflections:
      - Trying to read everyone's mind is a job that never finishes.
    details:
      - question: What kind of small thing can set that off?
        acknowledgement: It doesn't take much when you're already on the lookout.
      - question: Whose opinion do you worry about most?
        acknowledgement: The more someone matters, the harder it is not to guess what they think.
    questions:
      evidence:
        - When you've been able to check before, how often were you right?
  fearing_being_much:
    summary: worrying that you annoy people
    patterns: i annoy|bore|irritate everyone|people|my, i am annoying|too_much to|for? everyone|people, feel|think|worry like? i am annoying|too_much, find|finds me annoying|boring|weird, think|thinks im annoying
    reflections:
      - Worrying that you're too much can make every conversation feel like a risk.
    details:
      - question: What tends to give you that feeling?
        acknowledgement: When you're braced for it, almost anything can look like proof.
    questions:
      evidence:
        - Who keeps choosing to spend time with you?
  what_ifs:
    summary: worrying about what might go wrong
    patterns: what ifs, worst case, something bad ... happen*, imagin*|expect*|assum* the worst, worry|worrying|worried|anxious about everything, cant stop worrying, always|constantly worried|worrying|anxious, everything that could go wrong, anxious all the time, anxious for no reason
    reflections:
      - Living with what-ifs means going through bad things that haven't happened.
      - Being on alert all the time is draining.
    details:
      - question: Which what-if comes round most often?
        acknowledgement: A what-if can feel like a warning, even when it's only a thought.
      - question: What do you do to try to feel sure?
        acknowledgement: Feeling sure never seems to last long with worry.
  indecision:
    summary: going back and forth on decisions
    suggestion: { type: article, id: why-you-cant-decide }
    actions: [compare_options, talk_to_friend, give_space]
    patterns: cant make ... decision*, indecisive, second guess*, back and forth, cant decide anything
    reflections:
      - Going back and forth can be more tiring than either choice would be.
    details:
      - question: What are you trying to decide at the moment?
        acknowledgement: Any decision can grow when you keep turning it over.
    questions:
      thought:
        - What do you fear would happen if you chose wrong?
      evidence:
        - How much of this could be changed later if you needed to?
  racing_mind:
    summary: thoughts that won't switch off
    suggestion: { type: article, id: the-white-bear }
    patterns: brain|mind|head|thoughts ... wont|never|doesnt|dont stop|stops|shut|shuts|switch|slow|be_quiet|turn, racing thoughts|mind, mind|thoughts|brain is|are|keeps|keep|starts? racing|races|spinning|so_loud, cant switch|turn|shut ... off, too many thoughts, overthink* everything
    reflections:
      - When thoughts won't switch off, ordering them to stop tends to make them louder.
    details:
      - question: What do the thoughts tend to be about?
        acknowledgement: So that's what your mind keeps busy with.
      - question: When is it at its loudest?
        acknowledgement: Thoughts have a way of picking their moment.
acknowledgements:
  - That helps me see what your mind has been doing.
  - That's a lot of thinking to be doing on your own.
cues:
  everything:
    patterns: ^ <hedge>? everything|anything, random|stupid|little|small|tiny stuff|things
    reflections:
      - When worry can attach to anything, there's no topic that feels safe.
  reassurance:
    patterns: ask|asking ... if|mad|ok|sure, google|googling|check|checking
    reflections:
      - Checking settles it for a moment, and then the doubt creeps back.
  distraction:
    patterns: distract*|scroll*|music|<app>|my_phone|watch
    reflections:
      - So you try to drown it out for a while.
  tone:
    patterns: tone|emoji|full_stop|dry|looked_at_me|short_reply|short_replies
    reflections:
      - A tiny signal can be enough to set the whole thing going.
  quiet_times:
    patterns: alone|quiet|shower|on_my_own|by_myself
    reflections:
      - Thoughts tend to rush in when there's space for them.
  own_words:
    patterns: i said, what i said|did
    reflections:
      - Your own words get a much closer inspection than anyone else's.
  loved_ones:
    patterns: <parent>|family|someone ... die|dies|crash|accident|hurt|sick|happen*
    reflections:
      - The worry goes straight for the people you love.
