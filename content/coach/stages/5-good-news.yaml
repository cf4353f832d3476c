title: 'Stages: good news'
reviewedBy: null
reviewedOn: null

stages:
  credit:
    questions:
      - What did you do that helped it go this way?
      - What was your own part in it?
    simpler:
      questions: Did any of these play a part?
      quickReplies: [I kept trying, I took a chance, I asked for help, Just luck]
    isHypothetical: true
    answers:
      luck:
        patterns: luck|lucky|fluke|nothing
        reflections: Luck may have helped, and you were still the one who was there for it.
      effort:
        patterns: practic*|practis*|revis*|studied|study*|trained|training|worked|prepared, kept trying|going, didnt give up, past papers
        reflections: So there was real effort behind it, and that part is yours.
      courage:
        patterns: brave|chance|courage|scared|nervous, went for it, pushed|made|forced myself, said hi|yes, spoke, asked <them>
        reflections: So you went ahead without knowing how it would turn out.
      help:
        patterns: i asked for, helped me, with help
        reflections: Letting other people in is a skill too.
    acknowledgements:
      - Thanks for telling me about your part in it.
  share:
    questions:
      - Who would you like to share this with?
      - Who in your life would be pleased to hear about it?
    isHypothetical: true
    answers:
      nobody:
        patterns: no_one, myself
        reflections: It's fine to keep a good thing for yourself.
      named:
        patterns: <parent>|<sibling>|<relative>|<friend>|<partner>|<staff>|family|everyone
        reflections:
          - Sharing it with {namedPerson} can make it last a bit longer.
          - Good news tends to grow when it's shared.
  keep:
    questions:
      - What do you want to remember about this on a harder day?
      - If you kept one moment from this, which would it be?
    isHypothetical: true
    answers:
      capable:
        patterns: i can, pays|paid off, worth it, i am capable|not
        reflections: That could be worth a line in your journal, for a day when you doubt it.
    acknowledgements:
      - Thanks for telling me about all this.
