title: 'Stages: think it through'
reviewedBy: null
reviewedOn: null

stages:
  thought:
    questions:
      - What's the thought that keeps coming back?
      - When it's at its worst, what does your mind tell you?
    simpler:
      questions: Does your mind say anything like one of these?
      quickReplies:
        [It's my fault, People will judge me, It'll never get better, I'm not good enough]
    acknowledgements:
      - Okay, so that's the thought. It's easier to look at once it's written down.
      - So that's what goes through your head, and it leaves you feeling {feeling}.
  evidence:
    questions:
      - Which parts do you know for sure, and which are guesses?
      - What's one thing that doesn't quite fit that thought?
    simpler:
      questions: Is it more something you know, or something you fear?
      quickReplies: [I know it for sure, It's more of a fear, A bit of both]
    isHypothetical: true
    answers:
      both:
        patterns: both, half
        reflections: So some of it is fact and some is fear. It helps to keep the two apart.
      reversible:
        patterns: i could|can ... later|change|switch|retake|resit|again|always, most of it could|can, not forever|permanent
        reflections: So it may be less final than it feels.
      guess:
        patterns: guessing, a guess|fear, guesses, assuming, in my head, dont actually? know for|that|if, no proof|evidence, overthinking, no_one ... said, not for sure, filling, most of it, making it up, imagining, havent|never|didnt|hasnt actually? heard|seen|said|say
        reflections: So part of this isn't certain, even though it feels that way.
      certain:
        patterns: ^ <hedge>? nothing|none|never <hedge>? $, ^ i know it, it is true|a_fact, cant think of, there isnt
        reflections: Right now it feels certain, and that's hard. I can't tell from here what's true.
      milder_outcome:
        patterns: it|that is|will_be|would_be probably? fine|ok, ill|id probably? be fine|ok, probably ... pass|fine|ok|nothing
        reflections: So the likely version may be gentler than the feared one.
      strength:
        patterns: i am actually? funny|kind|creative|loyal|caring|good_with|a_good
        reflections: So there's more to you than that thought lets in.
      someone:
        patterns: ^ <hedge>? my best|older|big? <parent>|<relative>|<sibling>|<friend>|<staff> <hedge>? $
        reflections:
          - So {namedPerson} comes to mind. That's worth setting beside the thought.
          - So someone comes to mind. That's worth setting beside the thought.
      other_reason:
        patterns: maybe|might|could|probably|guess ... busy|stressed|tired|worried|forgot|scared|upset|jealous|stress|work, going through, <they> is|are|was|has|have ... busy|stressed|tired|worried|a_lot|stuff|problems, <them>|his|their parents|job|mum|dad, <they> worry|worries|care|cares, money|work stuff|stress, had much money, want|wants the best, be secure|safe|happy
        reflections: So there may be more going on for them than it first seems.
      exception:
        patterns: i ... passed|did_ok|did_well|did_fine|managed|good_at|ok_at|decent, was|went|been|turned_out fine|ok|well|good, i did get, i got a|an, i help|helped, i ... stood_up|looked_after|was_there_for, says|said|told_me i am|was good|talented|smart
        reflections: So there's some evidence on the other side too. Worry tends to leave that out.
      ordinary_reason:
        patterns: ^ <hedge>? im? busy|asleep|forget|distracted, ^ <hedge>? i forget|forgot
        reflections: So for you, it isn't usually about the other person at all.
      not_noticing:
        patterns: i dont|wouldnt ... notice|care|remember|judge, i ... forget, not much|long, not many, ^ like? none|one|two $|<hedge>, two|2|five|5|ten|10 seconds|secs|minutes|mins
        reflections: So it may look smaller from outside than it feels from inside.
      double_standard:
        patterns: ^ no? i wouldnt, ^ no i guess not
        reflections: So you may be holding yourself to a harder standard than anyone else.
      another_reading:
        patterns: ^ maybe|i_guess|i_suppose|perhaps <they>|it, ^ <they> might|could|may, ^ <they> probably|maybe|must
        reflections: So there may be more than one way to read it.
    acknowledgements:
      - Thanks for stopping to weigh that up.
      - That's something to set beside the first thought.
  other_view:
    questions:
      - If a friend were in your place, what would you tell them?
      - What would someone who's on your side say about this?
    simpler:
      questions: Picture a friend with the same problem. Would you tell them any of these?
      quickReplies: [It's not your fault, It will get easier, You're doing your best]
    isHypothetical: true
    answers:
      double_standard:
        patterns: different when|for|with, it|that is different, but ... not me, easier said, dont believe
        reflections: It's often harder to offer yourself what you'd give someone else.
      not_fault:
        patterns: not ... fault|job|responsibility|problem, not about|on you|them|me, couldnt have known, not ... blame
        reflections: You wouldn't put it all on someone else's shoulders. The same fairness can go for you.
      perspective:
        patterns: one test|grade|exam|mistake|day|game|time|person|bad|match|thing|result, not the end, not ... big_deal|that_deep|everything|define, no_one ... cares|remember*|notic*|looking, everyone ... mistakes|messes, forget|forgotten, doesnt matter, wont|not ... remember|matter|thinking_about, overthinking
        reflections: From the outside, you can see it as one piece of a much bigger picture.
      hope:
        exceptions: get better friends
        patterns: be|is ok|fine, get|gets better|easier, will pass, wont last, give it time, have|got|is time, takes time, work out, not to worry, dont worry, calm down, chill|relax|breathe, figure it out, worked|works out, blow over
        reflections: That's a steadier voice than the one worry uses.
      effort:
        patterns: your|their|my|her|his best, you|they tried, keep going|trying, proud
        reflections: You'd look at the effort, and not only the result.
      worth:
        patterns: deserve*, their|his|her loss, good enough, are|is enough|beautiful|pretty|amazing|great, not stupid|ugly|dumb|true|a_failure|boring, look|looks fine|good|great, better friends, worth, <they> like|likes|love|loves you
        reflections: That's kinder than the way people tend to talk to themselves.
      talk:
        patterns: talk|speak to, ask, tell someone|a|an, be honest, get help
        reflections: So your advice would be to get it out in the open.
    acknowledgements:
      - So that's how it looks from a step away.
      - Thanks for trying it from the outside.
  values:
    questions:
      - What matters most to you in all this?
      - What does this show you care about?
    simpler:
      questions: Which of these matters most to you here?
      quickReplies: [Being understood, Doing my best, Feeling close to people, Feeling calm]
    isHypothetical: true
    acknowledgements:
      - Thanks for spelling out what's at stake for you.
      - That helps explain why this has been on your mind.
  takeaway:
    questions:
      - Looking at it now, what would be a fair thing to tell yourself?
      - What do you want to remember next time this comes up?
    simpler:
      questions: Would any of these be worth remembering?
      quickReplies: [One thing at a time, I can ask for help, I'm allowed to find it hard]
    isHypothetical: true
