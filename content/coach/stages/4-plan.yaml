title: 'Stages: find a next step'
reviewedBy: null
reviewedOn: null

stages:
  goal:
    questions:
      - If this got a little better, what would be different?
      - What would you most like to change about it?
    simpler:
      questions: Which of these would you want most?
      quickReplies: [To feel calmer, To be understood, To get it sorted]
    isHypothetical: true
    answers:
      normal:
        patterns: back to, normal, like before|it_was|we_used, friends|talking|close again, make up, forgive me
        reflections: You'd like things to feel the way they did before.
      stop:
        patterns: it|<them> to stop, <they>|they_would would? stop*, leave|left me? alone
        reflections: You want it to stop, and that's a fair thing to want.
      calm:
        patterns: calm*|relax*|peace*, less stress*|worr*|anxious|pressure, not|stop|without ... panic*|worry*|stress*|freak*|overthink*|shaking, less tense|awkward|scary|nervous
        reflections: You'd like some breathing room from all this.
      heard:
        patterns: understood|listen*|heard, <them> to understand, trust me
        reflections: You want your side to be taken seriously.
      clarity:
        patterns: know|knowing|find_out why|what|where|if|how
        reflections: Not knowing is a big part of it, and you'd like something clearer.
      one_task:
        patterns: ^ <hedge>? the|my? <subject>|<work>|lab_report|report <work>|<hedge>? $
        reflections: So that one comes first, and the rest can wait its turn.
      joining_in:
        patterns: go|going|hang|hanging ... friends|out|swimming|party|parties, join in
        reflections: You'd like to be out there taking part.
      privacy:
        patterns: knock*|privacy, my own? space, some|more space|freedom
        reflections: You'd like a bit more room that's yours.
      getting_up:
        patterns: get|getting up|out_of_bed
        reflections: So an easier start to the day would be a sign.
      progress:
        patterns: sorted|done|finish*|pass|passing|started, catch|caught up, on top of, better grade*|mark*
        reflections: You'd like to feel that it's moving and under control.
      company:
        patterns: someone|people|person to sit|talk|hang|walk|eat|text|be|go|play, one|a friend, included|invited
        reflections: You'd like someone there, and to feel counted in.
      sleep:
        patterns: asleep|sleep|sleeping|rested|energy
        reflections: You'd like some proper rest.
      speaking:
        patterns: say no, speak|speaking up, talk|talking to, hand up, stand up, conversation, not|without freez*|stutter*|stumbl*
        reflections: You'd like it to be easier to say what you want to say.
      less_conflict:
        patterns: less|no|stop|not|without|fewer ... shout*|argu*|fight*|yell*|nag*, get on|along
        reflections: You'd like things to be more peaceful.
      prepared:
        patterns: know|knowing|understand|understanding|remember* the|at_least|some|it|enough, ready|prepared
        reflections: You'd like something solid to stand on.
      control:
        patterns: not|stop|without ... break*|shout*|snap*|yell*|losing_it|explod*|punch*, stay calm, walk away
        reflections: You'd like to stay in charge of what you do, even when it's intense.
      less_screen:
        patterns: less time, hour|hours instead|max|less, off my phone
        reflections: You'd like some of that time back.
    acknowledgements:
      - Thanks for telling me what you're hoping for.
      - Okay, that tells me what's on your mind here.
  ideas:
    questions:
      - What's one small thing you could try?
      - What ideas have you had so far, even half-formed ones?
    quickReplies: [Give me some ideas]
    isHypothetical: true
    answers:
      retaliation:
        patterns: punch*|hit|slap*|revenge|expose|batter|smash, fight <them>|back, beat <them>, get <them> back, make <them> pay|jealous|feel, spread|leak, key his|her|their
        reflections: I won't help plan getting back at someone, because it tends to land on you. There are other options.
      escape:
        patterns: run away, skip*|bunk*|skive, fake|pretend ... sick|ill, cheat|lie|steal, sneak out, stay up all, all nighter, stop going, not go
        reflections: I can see why a way out appeals, but that could cost you more later, so I won't plan it.
      tried:
        patterns: tried, nothing works|helps
        reflections: It's draining when you've tried and it hasn't shifted. I have a few other options.
      none_yet:
        patterns: ^ <hedge>? i_do_not_know|nothing|none|not_sure|no_idea|no_clue|no, cant think
        reflections: Ideas are hard to find from inside a problem, so here are a few.
    acknowledgements:
      - I can't judge that idea from here, so I'll offer a few that I know.
      - I can only vouch for steps I know, so here are some that people often try.
  action:
    questions:
      - Which of these feels most doable?
      - Could you see yourself trying one of these?
      - Which of these is closest to something you'd do?
    quickReplies: [None of these]
    isHypothetical: true
    acknowledgements: &unknownAction
      - I can only help plan steps that I recognise.
  other_action:
    questions:
      - Would one of these suit you better?
      - How about one of these instead?
    quickReplies: [None of these]
    isHypothetical: true
    acknowledgements: *unknownAction
  action_check:
    questions:
      - Would it work for you to {action}?
      - Shall we say you'll {action}?
    quickReplies: ['Yes', Not that]
    isHypothetical: true
  # Every question of `time` and `obstacle` names the confirmed action, so that it cannot be read as
  # scheduling something else that the user has typed.
  time:
    questions:
      - When could you {action}?
      - When's a good time to {action}?
    quickReplies: [Today, Tomorrow, This weekend, Not sure yet]
    isHypothetical: true
    answers:
      open:
        patterns: not sure|yet, i_do_not_know, sometime, eventually, at some point, when i am ready, never
        reflections: That's okay, the timing can stay open.
      own_moment:
        patterns: ^ <hedge>? when|after|before|once|during|at|on|next
        reflections: So you have a moment in mind for the step you chose.
    acknowledgements:
      - Let's stay with the step you chose, and leave the timing open.
  obstacle:
    questions:
      - What might make it hard to {action}?
      - What could derail your plan to {action}?
    quickReplies: [Nerves, I might forget, No energy, Nothing really]
    isHypothetical: true
    answers:
      reaction:
        patterns: <they>|shell|hell|people|<parent> ... angry|mad|laugh|ignore*|listen|say|says|shout*|judge|reply|think|thinks|annoyed|care|find|finds|upset, what if, ^ <they>|shell|hell|him|her|them, guilt trip*, reaction
        reflections: You can't control how someone else reacts, only your own part.
        questions: If it doesn't go how you hope, how could you look after yourself afterwards?
      nerves:
        patterns: nerves|nervous|scared|anxious|awkward|embarrass*|chicken*|freeze|shy|fear|panic*|cry|crying, bottle|wimp|back it|out
        reflections: Nerves are likely to turn up. You can feel them and still take a small step.
        questions: What would make the first ten seconds easier?
        quickReplies: [Planning my first words, A slow breath, Having someone nearby]
      forgetting:
        patterns: forget*|remember*
        reflections: Forgetting is an easy one to plan around.
        questions: What could remind you at the right moment?
        quickReplies: [An alarm, A note where I'll see it]
      distraction:
        patterns: phone|distract*|<app>|gaming|games|xbox|scroll*|netflix|bored|boredom|fomo|notifications
        reflections: That pull is strong, and it's easier to plan around than to resist.
        questions: What could you set up beforehand, so that it takes less willpower?
      energy:
        patterns: tired|energy|lazy|laziness|motivat*|bothered|exhausted|procrastinat*
        reflections: Low energy is a real obstacle, so the step can shrink to fit.
        questions: What would a two-minute version of your step look like?
      time:
        patterns: busy, no time, enough time
        reflections: Finding a free moment can be the hardest bit.
        questions: Where in the day is there usually a quiet five minutes?
      none:
        patterns: ^ nothing|none|no|not_much|i_do_not_know
        reflections: Okay, the way looks clear.
  follow_up:
    questions:
      - What would help with that part?
    isHypothetical: true
    answers:
      unsure:
        patterns: ^ i_do_not_know|not_sure|nothing|ok|yes|no
        reflections: That can stay open.
