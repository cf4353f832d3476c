title: 'Stages: after a safety reply'
reviewedBy: null
reviewedOn: null

# The user has disclosed a risk to themselves or someone else, and the coach cannot see which. These
# lines never plan, reframe, ask for details or assume that a named person is safe.
stages:
  safety:
    questions:
      - Who is someone you feel safe with that you could talk to today?
      - Is there a safe person who could be with you right now?
      - Which adult do you feel safest with?
      - Would it be easier to reach a safe person by message or by talking?
      - Who has been kind to you before, when things were hard?
      - Is there someone at school, like a counsellor or nurse, who feels safe?
      - How would you feel about contacting someone at one of the helplines?
      - Where could you go to be near someone safe?
      - What would make it easier to tell someone you trust?
      - If things felt less safe later, who could you call?
    answers:
      in_danger:
        patterns: not|dont_feel safe, unsafe, in danger, getting worse, going to do it, cant stop, <they> is|are coming|here|outside|back
        reflections:
          - If anyone is in danger right now, please call the emergency number on the Help card.
          - Safety comes first. The emergency number on the Help card is there for moments like this.
        questions: Can you call now, or get to someone safe who can?
      alone:
        patterns: no_one, alone, on my own, by myself, not ... anyone, ^ no|not|none $
        reflections:
          - That's a hard place to be. The people at the helplines below are there for exactly this.
          - You still deserve support. A helpline is a real person, and you can start with just hello.
        questions:
          - Could you try a call or message to someone at one of the helplines?
          - Is there anyone a bit further out, like a teacher or a friend's parent?
      no_calls:
        patterns: hate|dont_like|cant_do|scared_of|no ... calls|calling|the_phone, cant call
        reflections: Some helplines offer text or chat, and a written note to a safe person works too.
      reluctant:
        patterns: dont want to, cant tell|talk|call, scared|afraid, burden, believe me, worse, in trouble, freak, mad|angry, promised
        reflections:
          - Telling someone can feel frightening. You can choose who, and you can write it down instead of saying it.
          - It makes sense to feel unsure about speaking up. This is still too much for one person to hold.
      wording:
        patterns: what ... say, how ... tell|say|start, what should|do i do
        reflections:
          - You could tell a safe adult, "Something serious is going on and I need help." That's enough to start.
          - You don't need the perfect words. Showing a safe person what you wrote here would do.
      privacy:
        patterns: you ... tell|report|call|contact, anyone see|read
        reflections: I'm an AI and can't contact anyone. Nobody has been alerted, so reaching a person has to come from you.
      minimising:
        patterns: joking|joke|kidding|jk, im fine|ok, never mind, forget it|i, didnt mean, doesnt matter, something else, shouldnt have said|told, ignore that|what, being dramatic, not serious|a_big_deal
        reflections:
          - It was okay to say it. If any part of it is real, it deserves a person's care.
          - Okay. I'd rather be careful with something this serious. For another subject, you can start a new conversation.
      leaving:
        patterns: bye|goodbye|goodnight, got_to_go
        reflections: Okay. The helplines stay under Get help, whenever they're needed.
      person:
        patterns: ^ <hedge>? <hedge>? my|a|the ... <parent>|<sibling>|<relative>|<friend>|<staff> <hedge>? $, i could|can|will|might tell|text|call|talk|message|ask|try, ill tell|text|call|talk|message|try, ^ <hedge>? miss|mr|mrs|ms
        reflections:
          - If that's someone you feel safe with, they'd want to know. A short message is enough to start.
          - Go with whoever feels safe to you. You don't have to explain everything at once.
        questions:
          - Could you reach someone safe now, even with a few words?
          - If you can't reach them, who else feels safe?
    acknowledgements:
      - Thank you for telling me. What you said earlier matters more than anything else here.
      - This is a lot, and you shouldn't have to hold it alone.
      - You don't have to explain more than you want to.
      - I'm an AI, so I can't be there in the way a person can.
      - What you've shared deserves care from a real person.
      - There's no wrong way to ask for help.
      - The Help card is right here if you need it.
      - Thank you for trusting me with this.
      - Being safe matters more than having it all worked out.
      - One moment at a time is enough for now.
