title: 'Topic: identity'
reviewedBy: null
reviewedOn: null

# No line here suggests a label, doubts one, or urges anyone to come out.
phrase: who you are
summary: working out who you are
suggestion: { type: article, id: you-are-not-finished }
defaultPath: vent
takesPriority: true
actions: [private_notes, draft_message, talk_to_friend]
relatedTopics:
  [
    family,
    friends,
    romance,
    loneliness,
    confidence,
    overthinking,
    body_image,
    low_mood,
    school,
    future,
    sleep,
  ]
keywords:
  strong: identity|sexuality|gender|lgbt*|pronouns|closeted, gay|lesbian|bisexual|bi|trans|transgender|nonbinary|non_binary|queer|asexual|pansexual|aromantic, who i am, real me|self, be|find|reinvent|recognise|recognize myself, what i am $|and, label|labels, playing a character|role|part, put|putting on an act, part of myself|me, masculine|feminine, two different people, where i am|come from, my values|beliefs, change|changing my name|personality|myself, someone elses life, true self, makes me me, stand for, they them, binder, code switch*, birth family|mum|parents, version of me|myself, assumes im straight, my religion|faith|race|ethnicity|roots, genderfluid|genderqueer|demisexual, questioning, who am i, who i actually? am|want_to_be, coming out, gay quiz*, crisis of faith, dysphori*
  weak: religion|religious|faith|church|mosque|god, culture, personality, pretend*, straight, hijab, traditional, adopted, accept*, half, values, version|versions, fake
reflections:
  - Questions about who you are deserve time, and nobody else gets to rush them.
  - You don't need to have it worked out to talk about it.
details:
  - question: What's been bringing it to the surface lately?
    acknowledgement: Questions like this can sit quietly for ages and then become hard to ignore.
questions:
  situation:
    - What have you been wondering about?
  feeling:
    - How does it feel to put it into words?
    - What feelings come with it?
  hardest:
    - What's the hardest part to hold by yourself?
    - Which part of this takes the most energy?
  unsaid:
    - What would you like people to understand, if it were safe to say?
  support:
    - Who, if anyone, feels safe to be yourself around?
  comfort:
    - When do you feel most like yourself?
  thought:
    - What do you find yourself worrying about most?
  evidence:
    - Which parts feel clear to you, and which are still open?
  other_view:
    - What would you want a friend in your position to hear?
  values:
    - What do you know matters to you, whatever else is uncertain?
  takeaway:
    - What would you like to give yourself permission for?
  goal:
    - What would help you feel a bit more at home in yourself?
  ideas:
    - What's one small step that would feel safe, at your own pace?

situations:
  not_accepted:
    summary: not being accepted as you are
    suggestion: { type: help, id: help-resources }
    actions: [talk_to_friend, tell_adult, private_notes]
    needsAdult: true
    patterns: came out ... and|but ... phase|badly|wont|didnt|not|angry|cried|weird, outed, <parent>|family ... homophobic|transphobic, wont|dont|doesnt|refuse* to? accept_me|use_my_name|use_my_pronouns, deadnam*|misgender*, says|said|think|thinks it is a phase, dont|doesnt|wont accept that i am, using|use|uses my old name
    reflections:
      - You deserve to be accepted as you are. It hurts when that isn't certain, and your safety comes first.
    details:
      - question: How are things for you day to day at the moment?
        acknowledgement: You shouldn't have to earn the right to be yourself.
  coming_out:
    summary: whether and how to tell people
    patterns: come|coming out to|as|$|but|and, to come out $|to|as|but|and|at, in the closet, tell* ... i_am gay|bi|trans|lesbian|a_lesbian|queer|nonbinary|bisexual, know|knows i am gay|bi|trans|lesbian|queer|nonbinary, gay|bi|trans|lesbian|queer|nonbinary ... no_one_knows|havent_told|dont_know_how_to_tell|scared_to_tell, know|knows i like girls|boys|guys, dont|doesnt know i am gay|bi|trans|lesbian|queer|nonbinary
    reflections:
      - Whether, when and who to tell is completely yours to decide. There's no deadline.
    details:
      - question: What do you hope would happen, and what do you worry might?
        acknowledgement: Hope and worry can sit side by side with something this personal.
    questions:
      evidence:
        - What have you seen of how they treat other people who are different?
    exceptions: cards|results|grades|words|it|they|film|game|nothing|<them>|wrong come|coming out, asked|want|wants|invited me to come out
  questioning_gender:
    summary: questions about your gender
    patterns: i ... trans|transgender|nonbinary|non_binary|genderfluid, my gender, dont feel like a girl|boy, dysphori*, wrong body, sure|if|think i feel like a girl|boy, might|maybe ... nonbinary|non_binary|trans, im a boy or a girl, being called he|she|a_girl|a_boy feels
    reflections:
      - Thanks for trusting me with that. You can explore gender at your own pace, with or without a label.
    details:
      - question: What have you been noticing about what feels right, and what doesn't?
        acknowledgement: You're the one best placed to notice those things.
  questioning_love:
    summary: who you're attracted to
    patterns: i am|might_be|could_be|may_be|was a? gay|lesbian|bi|bisexual|queer|asexual|ace|pan|pansexual|aromantic, am i a? gay|lesbian|bi|bisexual|straight|asexual|ace, my sexuality, i ... like girls|boys|guys|both, if i am straight, i am not straight, ^ might|could be gay|bi|lesbian|ace|pan
    exceptions: call*|say|says|said ... gay
    reflections:
      - Thanks for trusting me with that. Only you can say what fits, and you can take all the time you need.
    details:
      - question: What has it been like, having this on your mind?
        acknowledgement: That's a lot to have running in the background of ordinary days.
  faith_doubts:
    summary: questions about what you believe
    patterns: dont|not|stopped|if_i ... believe|believing in_god|anymore|in_it, losing|lost|questioning|doubting|leave|leaving my faith|religion, atheist, dont want to go to church|mosque|temple, if i still? believe, stopped praying, keep|stop|start wearing a|the|my? hijab|turban|kippah
    reflections:
      - Questioning what you believe can touch family and belonging too, so it's rarely simple.
    details:
      - question: What has shifted for you?
        acknowledgement: It can be disorienting when something that once felt settled moves.
  between_cultures:
    summary: living between cultures
    patterns: two|both|between cultures|worlds, mixed race, biracial|whitewashed, not|too asian|black|white|indian|mexican|latina|latino|chinese|arab|british|american|western, my culture|heritage, immigrant, im mixed and, speak my ... language
    reflections:
      - Belonging to more than one world can feel like never quite being enough for either.
    details:
      - question: Where do you feel that pull most?
        acknowledgement: You don't have to pick one half of yourself.
  only_one:
    summary: being the only one
    patterns: the only black|brown|asian|muslim|jewish|hindu|sikh|latina|latino|gay|queer|trans kid|girl|boy|person|one|student
    reflections:
      - Being the only one in the room can be tiring in ways other people don't see.
    details:
      - question: When do you notice it most?
        acknowledgement: You shouldn't have to carry that by yourself.
    takesPriority: true
  wearing_a_mask:
    summary: not feeling like your real self
    suggestion: { type: article, id: different-with-friends }
    patterns: wearing|wear a mask, different person|personality with|around|depending, dont know who i am, who am i $|anymore, no|a|my_own personality, pretend* to be someone, cant be myself, feel|am so? fake, copy ... personalit*|whoever, lost myself
    reflections:
      - It's tiring to keep adjusting yourself and wonder which version is you.
    details:
      - question: Where do you have to do the least pretending?
        acknowledgement: Where you can relax, even a little, says something about who you are.
acknowledgements:
  - Thanks for trusting me with that.
  - You get to work this out in your own time.
cues:
  fear_of_rejection:
    patterns: not|wont|wouldnt|stop love|loving|accept, see|look_at|treat me different*, disown*|kick_me|hate_me|lose_them
    reflections:
      - Wondering whether you'll still be accepted is a heavy thing to hold. You deserve to be.
  family_beliefs:
    patterns: religious|traditional|conservative|church|mosque|christian|muslim|catholic|strict
    reflections:
      - What the people around you believe can make this feel much riskier.
  hiding:
    patterns: hide|hiding|secret|lying|lie|pretend*|watch_what
    reflections:
      - Keeping part of yourself out of sight takes constant effort.
  doubting:
    patterns: faking|making_it_up|what_if_im_wrong|not_sure|a_phase|confusing
    reflections:
      - It's okay to be unsure, and okay if your understanding changes.
  feels_right:
    patterns: feels|felt right|good|like_me, makes sense, relief
    reflections:
      - That sense of something fitting is worth paying attention to.
  remarks:
    patterns: jokes|comments, says|say stuff|things
    reflections:
      - Remarks like that can land hard, even when they aren't aimed at you.
