title: 'Stages: finding out what is going on'
reviewedBy: null
reviewedOn: null

stages:
  opening:
    questions:
      - What's on your mind?
      - What would you like to talk about?
      - What's been going on for you?
      - What's taking up the most room in your head today?
    quickReplies: &topics [School, Friends, Family, My mood, Some good news]
    simpler:
      questions:
        - Which part of life has been on your mind most, even a little?
        - If you had to pick one of these to start with, which would it be?
  cause:
    questions:
      - What do you think is behind it?
      - What's been happening to bring that on?
    simpler:
      questions: Is it connected to any of these?
      quickReplies: [School, Friends, Family, My mood, Overthinking]
    answers:
      everything:
        patterns: ^ <hedge>? everything|life|all_of_it|all_of_them|loads|lots_of_things|a_lot $|school|and|<hedge>|my|home|work|friends, not you life $, ^ school|<exam>|work|friends|family|home and my? school|<exam>|work|friends|family|home|<parent> and, ^ why is everything so
        reflections: When it's everything at once, it can help to pull out one thread.
        questions:
          - Which part is heaviest today?
          - Which piece would you most like to put down?
  entry_focus:
    questions:
      - Which part would you like to talk about?
      - Which bit of it is still on your mind?
    simpler:
      questions: Which of these is the entry closest to?
      quickReplies: *topics
  topic_menu:
    questions:
      - Which of these is it closest to?
      - What would you say it's mostly about?
      - Which part of life does it belong to?
    quickReplies: [School, Friends, Family, My mood, Something else]
  topic_check:
    questions:
      - Is this mostly about {candidateTopic}?
      - Would you say this is about {candidateTopic}?
    quickReplies: ['Yes', Not really]
  topic_switch:
    questions:
      - Do you want to switch to that, or stay with {topic}?
      - Shall we talk about that now, or stay with {topic}?
    quickReplies: [Switch to that, Stay with this]
  situation:
    questions:
      - What's been happening?
      - What happened, in your own words?
    simpler:
      questions:
        - When did you last notice it, and what were you doing?
        - What's one recent moment when it bothered you?
  detail:
    questions:
      - Which part of it is on your mind most?
      - What else should I know about it?
    simpler:
      questions:
        - Is this something new, or has it been going on a while?
        - Did this start recently, or has it been building?
      quickReplies: [It's new, It's been a while, It comes and goes]
    acknowledgements:
      - That gives me more of the picture.
      - Thanks, that helps me see what's going on.
    answers:
      nothing:
        patterns: ^ nothing|not_much|nothing_much $|yet|<hedge>|<they>|i|we|because, ^ i|we havent|didnt $|yet|said|told|talked|spoken, ^ nothing it is
        reflections: Okay. That's part of the picture too.
  feeling:
    questions:
      - How are you feeling about it all?
      - What feeling is strongest when you think about it?
      - How has all this left you feeling?
    quickReplies: [Worried, Sad, Angry, Stressed, Embarrassed, Hard to say]
    simpler:
      questions:
        - Is any of these words close, even roughly?
        - If you had to pick the nearest word, which would it be?
      quickReplies: [Worried, Sad, Angry, Tired, Numb, A mix of things]
    acknowledgements:
      - Thanks for describing it in your own way.
      - Thanks for telling me how it's been.
    answers:
      physical:
        patterns: throw up, sick|puke|vomit|shaky|knot|heavy
        reflections:
          - It's strong enough that you feel it in your body.
      small:
        patterns: small|stupid|pathetic|worthless|useless|dumb|invisible|like_nothing|gross|disgusting|ugly
        reflections:
          - That's a painful way to be left feeling, and it isn't the truth about you.
      coping:
        patterns: ^ <hedge>? im? fine|ok|not_bad|not_too_bad|not_that_bad|better|good
        reflections:
          - Okay, so you're managing at the moment.
      rough:
        patterns: bad|shit|crap|rubbish|horrible|awful|not_great|not_good|sucks
        reflections:
          - So it feels pretty rough.
      strange:
        patterns: weird|strange|odd|off|awkward
        reflections:
          - It's an odd feeling, and not an easy one to name.
      pointless:
        patterns: the point, giving|give up, quitting|quit
        reflections: It's knocked the wind out of you.
      outside:
        patterns: outsider|left_out|spare|dont_belong|unimportant|replaceable
        reflections: It's painful to feel on the edge of things.
  trusted_adult:
    questions:
      - Which adult in your life could you trust with this?
      - Is there an adult, at home, at school or anywhere else, who you could tell?
    quickReplies: [Someone in my family, A teacher, Someone already knows, No one comes to mind]
    simpler:
      questions: Think of a relative, teacher, coach or nurse. Who would be least hard to talk to?
    isHypothetical: true
    answers:
      not_helped:
        patterns: did|does|do|done nothing, nothing happened|changed|changes, didnt|dont|doesnt|wont|wouldnt do_anything|help|care|believe|listen|take, said|say|says ... ignore|dramatic|phase|hormones, thinks|think|says|said ... made_up|making_it_up|overreacting|attention|lazy|my_phone|nothing|get_over, too busy, wouldnt|wont|dont|doesnt understand|get_it, none|no_one ... would|will do_anything|help|care|believe|listen
        reflections: You deserve to be taken seriously. If one adult doesn't help, it's worth trying another, or one of the helplines below.
        suggestion: &help { type: help, id: help-resources }
      promised:
        patterns: promise|promised|secret|betray*
        reflections: That's a hard spot. If someone's safety is ever in doubt, getting help matters more than keeping a promise.
      reluctant:
        patterns: worse, snitch*, grass, dont want, cant tell|talk, scared|afraid|embarrassed|embarrassing|awkward, freak|flip, no way, not telling, would|will|shed|hed ... mad|angry|worry|upset|kill, rather not, not my <parent>, <they> would|will, shed|hed, <parent> would|will, whole thing, big deal
        reflections: Telling someone can feel risky. You can ask what they'd do before you share it all, or try a helpline first.
        suggestion: *help
      nobody:
        patterns: no_one, ^ no|not|none $, not ... anyone|any, ^ no not $, none of them, dont trust anyone|any|adults, dont have anyone|one
        reflections: It's hard when no one comes to mind. A school nurse or counsellor counts, and so do the helplines below.
        suggestion: *help
      knows:
        patterns: knows, already, i told, they know, i have told
        reflections: So someone knows some of it. It's okay to go back to them and say how things are now.
      peer:
        patterns: <friend>|<partner>|<sibling>
        exceptions: friends mum|dad
        reflections: '{namedPerson} could be a start, and might go with you to talk to an adult.'
      named:
        patterns: <parent>|<relative>|<staff>|family|pharmacist|neighbour|miss <hedge>? <hedge>? $, mr|mrs|ms|miss, <parent>|<relative>|<staff> ... nice|kind|ok|cool|listens|understand*|chill|safe, could|can|might|ill|will tell|ask|try|talk, ^ <hedge>? yes|maybe|probably|i_guess|ok <hedge>? $
        reflections:
          - Talking to {namedPerson} could be a place to start. One sentence is enough, and it can be written down.
          - If someone comes to mind, one sentence is enough to start, and it can be written down.
    acknowledgements:
      - Who you tell is your choice. You deserve to have someone in your corner.
  path:
    questions:
      - 'What would help most now: venting, thinking it through, or finding a next step?'
      - Do you want to just vent, think it through, or find a next step?
      - Shall I listen, help you think it through, or help you find a next step?
    quickReplies: [Just vent, Think it through, Find a next step]
    simpler:
      questions: We could start with you just talking, and change later. Shall we do that?
    answers:
      think:
        patterns: think|thinking ... through|thru, ^ <hedge>? think|thinking <hedge>? $, think about it, ^ the? second|2|2nd|middle, understand it|why, make sense, figure ... out, ^ both|all $|of|three|3
        reflections:
          - Okay, let's slow it down and look at it.
          - Right, let's take a closer look together.
      plan:
        patterns: step|steps|plan|solution|solutions, fix|sort|solve it|this|things, do something, ^ the? third|3|3rd|last one|$, help me stop|change|fix
        reflections:
          - Okay, let's find something small that's in your hands.
          - Right, we'll look for one doable step.
      vent:
        patterns: vent|venting|rant|ranting, ^ <hedge>? listen|talk|talking <hedge>? $, ^ the? first|1|1st one|$, ^ yes|ok|sure|fine <hedge>? $, get it out, ^ whatever|i_dont_care|any|either|you_pick|you_choose $, you pick|choose|decide
        reflections:
          - Okay, no fixing. This is your space.
          - Go ahead. It doesn't have to be tidy or fair.
    acknowledgements:
      - It sounds like there's more to say, so let's stay with that.
  day:
    questions:
      - How has today been, from start to now?
      - What's one thing that happened today, good or bad?
    simpler:
      questions: Was today mostly good or mostly bad?
      quickReplies:
        - I had a good day
        - I had a bad day
        - Stop for now
