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
      - What's been going on to bring that on?
    simpler:
      questions: Is it connected to any of these?
      quickReplies: [School, Friends, Family, My mood, Overthinking]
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
      - It doesn't need a neat label to count.
  trusted_adult:
    questions:
      - Which adult in your life could you trust with this?
      - Is there an adult, at home, at school or anywhere else, who you could tell?
    quickReplies: [Someone in my family, A teacher, Someone already knows, There's no one]
    simpler:
      questions: Think of a relative, teacher, coach or nurse. Who would be least hard to talk to?
    isHypothetical: true
    answers:
      not_helped:
        patterns: did|does|do|done nothing, nothing happened|changed|changes, didnt|dont|doesnt|wont|wouldnt do_anything|help|care|believe|listen|take, said|say|says ... ignore|dramatic|phase|hormones
        reflections: You deserve to be taken seriously. If one adult doesn't help, it's worth trying another, or one of the helplines below.
        suggestion: &help { type: help, id: help-resources }
      reluctant:
        patterns: worse, snitch*, grass, dont want, cant tell|talk, scared|afraid|embarrassed|embarrassing|awkward, freak|flip, no way, not telling, would|will|shed|hed ... mad|angry|worry|upset|kill, rather not
        reflections: Telling someone can feel risky. You can ask what they'd do before you share it all, or try a helpline first.
        suggestion: *help
      nobody:
        patterns: no_one, ^ no|not|none $, not ... anyone|any, ^ no not $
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
        patterns: <parent>|<relative>|<staff>|family|pharmacist|neighbour|miss, ^ yes|maybe|probably|i_guess|ok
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
        patterns: think|thinking ... through|thru, ^ <hedge>? think|thinking <hedge>? $, think about it, ^ the? second|2|2nd|middle, understand it|why, make sense, figure ... out
        reflections:
          - Okay, let's slow it down and look at it.
          - Right, let's take a closer look together.
      plan:
        patterns: step|steps|plan|solution|solutions, fix|sort|solve it|this|things, do something, ^ the? third|3|3rd|last one|$
        reflections:
          - Okay, let's find something small that's in your hands.
          - Right, we'll look for one doable step.
      vent:
        patterns: vent|venting|rant|ranting, ^ <hedge>? listen|talk|talking <hedge>? $, ^ the? first|1|1st one|$, ^ yes|ok|sure|fine <hedge>? $, get it out
        reflections:
          - Okay, no fixing. This is your space.
          - Go ahead. It doesn't have to be tidy or fair.
