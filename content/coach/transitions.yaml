title: Transitions and summaries
reviewedBy: null
reviewedOn: null

entryPrefix: I've read your entry.

statements:
  # Used when nothing else is left, so each must be harmless after any message at all.
  neutral:
    - Thanks for telling me.
    - Okay, I've taken that in.
    - Thanks for putting that into words.
    - We can take this at your pace.
    - Thanks for being straight with me.
    - Okay. There's no rush here.
    - Let's take this one piece at a time.
    - Thanks for saying it.
    - You can say as much or as little as you like.
    - Okay, thanks for explaining.
  topicUnsure:
    - I want to check I've understood.
    - Let me make sure I'm following.
  topicUnknown:
    - Thanks for telling me. I don't want to guess wrong about this.
    - I'm not sure I've understood yet, and I'd rather ask than guess.
  topicRejected:
    - My mistake.
    - Okay, I guessed wrong.
  topicSwitched:
    - Okay, let's turn to that.
    - We'll give that some room, then.
  topicKept:
    - Okay, we'll stay with {topic}.
    - Back to {topic}, then.
  entryWithTopic:
    - I've read your entry. You wrote about {summary}, and about feeling {feeling}.
    - I've read your entry, and what stands out is the part about {summary}.
    - Thanks for sharing your entry. I noticed what you wrote about {summary}.
  entryWithoutTopic:
    - I've read your entry. You mention {namedPerson}, and feeling {feeling}.
    - I've read your entry, and I noticed you wrote about feeling {feeling}.
    - I've read your entry, and I noticed {namedPerson} comes up in it.
    - I've read your entry. Thanks for showing me that piece of your day.
  adviceNeedsTopic:
    - We can look for a next step together, once I know a bit more.
    - I can help you work that out, but I need the story first.
  feelingCorrected:
    - Sorry, I had that wrong. You feel {feeling}.
    - Thanks for correcting me. So the word is {feeling}.
  valueNamed:
    - So {value} matters to you.
    - It comes back to {value}, then.
  actionRecognized:
    - Here's the closest step I know to that.
    - I know one small step along those lines.
  actionDeclined:
    - Fair enough. It has to be something that fits your life.
    - Okay, we'll leave that. You know your situation best.
  planDropped:
    - Okay, none of mine fit. You don't need a plan today, and someone who knows you may have better ideas.
    - Then we won't force a step. Knowing what wouldn't work is part of working it out.
  timeChosen:
    - Okay, {time} for the step you chose.
  summaryAccepted:
    - Thanks for talking it through. It isn't always easy to put into words.
    - Okay. Thanks for trusting me with it.
  summaryRejected:
    - Then I've missed something, sorry. Your version is the one that counts.
    - Thanks for saying so. You know this better than I do.
  continuing:
    - Okay, there's room for more.
    - Sure, we can keep going.
  stuck:
    - My questions aren't landing, and that's not your fault.
    - I don't think I'm asking the right thing, and you don't have to force an answer.
  movingOn:
    - Let's leave that one.
    - Okay, I'll try a different question.
  notFollowing:
    - I may not be catching every detail, so steer me if I drift.
    - Thanks. I might be missing some of what you mean, so correct me any time.
  noTopicNeeded:
    - Nothing has to be wrong, and you don't need a topic.
  actionChosen:
    - Okay, that's your step.
  beforeLeaving:
    - Of course. Just one question before we leave that.

summaries:
  vent:
    - You've told me about {summary}, and about feeling {feeling}. None of it has to be solved today.
    - We've talked about {summary}, and you said you felt {feeling}. It deserved some room.
    - You've told me about {summary}, and what it's been like for you.
  think:
    - You started with {summary}, feeling {feeling}. Underneath, what matters to you is {value}.
    - You looked again at {summary}, and what matters to you is {value}.
    - You came in feeling {feeling}. We talked about {summary}, and you tried looking from another side.
    - We talked about {summary}, and you tried looking at it from another side.
  plan:
    - So your plan is to {action}, starting {time}.
    - So your step is to {action}, when the moment is right.
    - We've talked it over, and left the next step open for now.

# Asked in place of the usual last question when the user leaves before the one about an adult.
adultQuestions:
  - One question to take with you, no need to answer. Which adult could you tell about this?
  - Just to think about, who is one adult you'd trust with this?

# Asked when a stage has used all its own questions within the context.
reserveQuestions:
  - What would be most useful to you right now?
  - Where would you like to go from here?
  - What feels most important to say?
  - What would you like me to understand?
  - Which way would you like to take this?
  - What's at the front of your mind now?
  - What would you like to focus on?
  - What haven't I asked that I should have?
  - What would make this chat more useful?
  - Where's your head at right now?
nextStepReply: Find a next step
