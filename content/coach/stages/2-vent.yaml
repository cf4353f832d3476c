title: 'Stages: just vent'
reviewedBy: null
reviewedOn: null

stages:
  hardest:
    questions:
      - What's the hardest part of it for you?
      - Which bit gets to you most?
    simpler:
      questions: When does it get to you most?
      quickReplies: [In the morning, Around other people, At night, All the time]
    acknowledgements:
      - So that's the part that weighs most.
      - Out of all of it, that's the piece that gets to you.
    answers:
      mornings:
        patterns: ^ in? the? morning|mornings $
        reflections:
          - So it's there from the start of the day.
      company:
        patterns: ^ around other? people $
        reflections:
          - So it's harder with other people around.
      not_knowing:
        patterns: not knowing, the waiting|uncertainty
        reflections:
          - Not knowing can be harder than a clear answer.
      all_of_it:
        patterns: ^ <hedge>? all_of_it|everything <hedge>? $
        reflections:
          - When it's all hard, it can't be split into neat parts.
  unsaid:
    questions:
      - What do you wish people understood about this?
      - What haven't you been able to say out loud yet?
    simpler:
      questions: Which of these is closest to what you'd want people to know?
      quickReplies: [I'm trying my best, It really hurts, I need some space]
    answers:
      trying:
        patterns: i am trying|doing_my_best, i try, i do try, how hard i, not lazy
        reflections: You want the effort to be seen, not only how things turn out.
      love:
        patterns: i love|loved you|<them>
        reflections: There's a lot of love in that.
      sorry:
        patterns: im sorry, say sorry, ^ sorry
        reflections: There's a sorry you've been carrying around. That shows how much this matters to you.
      hurts:
        patterns: it|this|that actually? hurts|hurt, hurt|hurts|hurting me, i have feelings, not funny|a_joke
        reflections: You want it known that this really hurts.
      space:
        patterns: need ... space|break, leave me alone, back off, not a kid|child|baby, not a little
        reflections: You're asking for a bit of room to breathe.
      why:
        patterns: ^ like? why, ask ... why, what did i do, what i did, know why
        reflections: You've been left with a question and no proper answer.
      same_person:
        patterns: still me|the_same, same person, not a phase|choice, didnt choose
        reflections: You want to be seen as who you are, and taken at your word.
      not_on_purpose:
        patterns: on purpose, cant help|control it, dont mean to|it, not choosing, not ... rude
        reflections: You want people to know that it isn't something you're choosing.
      stop:
        patterns: ^ to? stop, to stop $
        reflections: More than anything, you want it to stop.
        exceptions: stop for now
      thanks:
        patterns: ^ thank_you|thanks $|for_everything|for_being, say thank*
        reflections: So there's a thank-you in there.
      not_ok:
        patterns: ^ no $, ^ that? im not ok|fine|$, ^ not $, struggling, need help
        reflections: It's okay to say here that you're not okay.
      nothing:
        patterns: ^ nothing
        reflections: Okay. Not everything needs saying.
    acknowledgements:
      - That's something you'd want {person} to hear.
      - That's a side of this that people don't always get to hear.
      - It can be a relief to get that into words.
  support:
    questions:
      - Who in your life knows about this?
      - Who could you talk to about this, even a little?
    simpler:
      questions: Who's easiest to be around, even if you don't talk about it?
      quickReplies: [A friend, Someone in my family, No one right now]
    isHypothetical: true
    answers:
      only_coach:
        patterns: ^ only? you <hedge>? $, only you
        reflections: Saying it here is a start. I'm an AI, though, and you deserve a person who knows as well.
      reluctant:
        patterns: dont want to, cant tell|talk, burden, wouldnt understand|get|care, dont talk
        reflections: Opening up doesn't feel simple right now. You get to choose who, and when.
      nobody:
        patterns: no_one, ^ no|not|none $, not ... anyone
        reflections:
          - So you've been holding this by yourself. That takes energy.
          - That's a lot to keep to yourself.
      partial:
        patterns: but, used to
        reflections: So there's someone, though talking to them isn't simple.
      pet:
        patterns: <pet>
        reflections: Animals can be good company, and they never interrupt.
      named:
        patterns: <parent>|<sibling>|<relative>|<friend>|<partner>|<staff>|family, ^ yes, neighbour|neighbor|classmate|teammate, teammates|classmates|team|roommate, a|this|one|the girl|boy|guy|kid|person
        reflections:
          - So there's {namedPerson}. Even one person can make it less lonely.
          - So there's someone. Even one person can make it less lonely.
    acknowledgements:
      - Thanks for thinking about who's around you.
  comfort:
    questions:
      - What would make the rest of today a little gentler?
      - What usually helps you feel a bit more like yourself?
    simpler:
      questions: Would any of these take the edge off?
      quickReplies: [Some music, Fresh air, Resting, Being with someone]
    isHypothetical: true
    answers:
      nothing:
        patterns: nothing
        reflections: When nothing seems to help, getting through the day is enough to ask of yourself.
        questions: What makes it even slightly less heavy, if only for a minute?
      music:
        patterns: music|songs|song|playlist|guitar|piano|singing|headphones|drums
        reflections: Music can keep you company without asking anything back.
        questions: What kind of music do you reach for?
      outside:
        patterns: walk|walks|walking|outside, fresh air
        reflections: A change of scene can give your head some space.
        questions: Where do you like to go that feels safe and easy?
      animal:
        patterns: my <pet>
        reflections: Animals have a way of not needing it explained.
        questions: What is it about that company that helps?
      creating:
        patterns: draw*|paint*|writing|baking|crochet*|sketch*|art
        reflections: Making something gives a feeling somewhere to go.
        questions: What do you like making most?
