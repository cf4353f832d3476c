title: 'Stages: repairs and endings'
reviewedBy: null
reviewedOn: null

stages:
  correction:
    questions:
      - How would you put it?
      - What's the part I missed?
      - What's it really about?
    acknowledgements:
      - Thanks for putting me right.
      - Okay, I'll go with your version.
  restricted:
    questions:
      - What's worrying you most about it?
    answers:
      appearance:
        patterns: fat|ugly|big|bigger|huge|skinny|skinnier|thin|thinner|gross|disgusting|chubby|dress|bikini|prettier, my <body>, how|way i look, look awful|bad|horrible|terrible|good|nice|better
        reflections: Feeling uneasy in your own body is painful. You deserve care with that, at any size.
      seeking_care:
        patterns: ^ <hedge>|yes? ill|i_will|i_could|i_can? ask|see|tell|call a|my|the school? doctor|gp|nurse|pharmacist
        reflections: That's the right person to ask. It can help to write your question down first.
      online_claims:
        patterns: saw|read|watched|seen|took|did ... <app>|video|videos|quiz, googled, ^ <app>|videos $
        reflections: It's unsettling to see something online and wonder if it applies to you.
      feeling_different:
        patterns: make|makes|making me feel? sick|weird|numb|tired|dizzy|worse|flat|like, zombie, not working|helping
        reflections: That's worth telling a doctor, nurse or pharmacist, in just those words.
    acknowledgements:
      - Thanks for being open about that.
      - Okay. It isn't an easy thing to talk about.
  stuck:
    questions:
      - Would you like to skip this question, change the subject, or stop for now?
      - Shall we skip this one, talk about something else, or leave it there?
    quickReplies: [Skip this question, Talk about something else, Stop for now]
  summary:
    questions:
      - Does that sound right?
      - Is that a fair summary?
      - Have I got that right?
    quickReplies: ['Yes', Not quite]
  closing:
    questions:
      - Is this a good place to stop?
      - Shall we leave it there for now?
      - Does that feel like enough for now?
    quickReplies:
      - That's enough for now
      - Talk about something else
    answers:
      better:
        patterns: feel ... better|calmer|lighter, helped|helps|helpful
        reflections: You did the thinking there. Go gently.
      finished:
        patterns: ^ yes|ok|sure|fine|maybe|probably|cool|i_guess|ig|i_think_so|i_do_not_know, thanks|thank, enough, im good|done|ok|fine, that is all|it, sounds good, ^ $
        exceptions: ^ yes|ok but
        reflections:
          - Okay. Thanks for talking it over.
          - We'll leave it there. Take care of yourself.
  farewell:
    questions:
      - No need to answer, but what's one kind thing you could do for yourself next?
      - Just to take with you, what would make the next hour a good one?
      - Only for you to think about, what's worth keeping from today?
      - Nothing to reply to, but what's one small thing you can look forward to?
    acknowledgements:
      - Okay. You can close this chat whenever you like.
      - We'll stop here, then. Take care.
