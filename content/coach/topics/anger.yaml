title: 'Topic: anger'
reviewedBy: null
reviewedOn: null

phrase: anger
summary: what's been making you angry
suggestion: { type: tip, id: about-to-explode }
actions: [step_away, notice_signs, slow_breathing, apologise, short_walk]
relatedTopics:
  [family, friends, school, romance, sleep, low_mood, overthinking, social_media, confidence]
keywords:
  strong: anger|temper|rage|raging, i am|get|feel|got|was|getting so? angry|mad|furious|fuming|livid|pissed, ^ so? angry|furious|pissed|mad, makes|making me so? angry|mad, seething|livid|furious, see|saw|seeing red, blood ... boil*, lose|losing|lost my cool|head|rag|shit, i ... lost|lose it, flip|flipped|flipping out, kick|kicked|kicking off, blow|blew|blowing up at|over|on|$, to|could explode|scream|yell, storm|stormed out|off, aggressive|snappy|irritable, wound|winding|winds me? up, heated, so frustrated|annoyed, 0 to 100, hate everyone, crashed|crashing|crash out, cussed|cursed out|at, my fist, exploding|explode|exploded, picking fights, no patience, angrier|angriest|outburst*|tantrum*|enraged|infuriat*, so mad, head off, pisses me off, lose it
  weak: angry|mad|furious, annoy*|irritat*, pisses|pissing, scream, frustrat*, patience, fists, slam*|smash*|threw|chucked|punch*|kicked, shout*|yell*|swore, meltdown, snap|snapped
reflections:
  - Anger is a signal that something matters, even when it comes out louder than you'd like.
  - There's room for anger here. You don't have to tone it down.
details:
  - question: What else had been going on that day?
    acknowledgement: Anger rarely starts from zero.
  - question: Which part of it gets under your skin most?
    acknowledgement: So that's the bit with the most heat in it.
questions:
  situation:
    - What happened the last time it flared up?
    - What's been getting to you?
  hardest:
    - What's the part that gets to you most?
    - What else is in there, underneath the anger?
  unsaid:
    - What's the thing you've been wanting to say, minus the volume?
  support:
    - Who can hear you out without it turning into a row?
  comfort:
    - What helps you come back down without hurting anyone, you included?
  thought:
    - What goes through your head right as it flares?
  evidence:
    - How does it look once you've cooled down?
    - What else was going on that day that had you closer to the edge?
  other_view:
    - What would you say to a friend who'd got that angry?
  values:
    - What's the anger trying to stand up for?
  takeaway:
    - What would you like to remember in the first few seconds next time?
  goal:
    - How would you like to handle it next time?
  ideas:
    - What could buy you a few seconds before you react?
  feeling:
    - What other feelings are around when it happens?

situations:
  lashed_out:
    summary: losing your temper with someone
    actions: [apologise, step_away, notice_signs]
    patterns: i|^ keep|always? snapped|snap|snapping|yelled|shouted|screamed|swore|yelling|shouting|blew_up|went_off|exploded at|on, i|^ ... lash_out|lashed_out|lashing_out, i|^ ... lost|lose|losing my_temper|it_at|it_with, i ... take|took|taking it out on, said ... didnt mean, bit|bite|biting ... head|heads off, i cussed out, sent off for screaming|shouting|swearing, said ... when i was angry|mad
    reflections:
      - Snapping takes a second, and the feeling afterwards can last all day.
      - It takes some honesty to look back at a moment when you lost it.
    details:
      - question: What had been building up before that moment?
        acknowledgement: A snap often has a longer story behind it than anyone sees.
      - question: How have things been since?
        acknowledgement: The time after an outburst can be as uncomfortable as the outburst.
    questions:
      hardest:
        - What's been the worst part, afterwards?
      goal:
        - What would you like to put right, or do differently?
    exceptions: didnt|not lose|snap|yell|shout
  broke_something:
    summary: anger coming out physically
    actions: [step_away, notice_signs, tell_adult]
    needsAdult: true
    patterns: i|^ ... punched|punch|kicked|smashed|threw|slammed|punching ... wall|door|controller|phone|things|stuff|desk|chair|hole, i got in|into a fight at, i hit|punched|pushed|shoved someone|him|her|a|my, want to punch|hit|break|smash|throw, i broke|smashed my headset|controller|keyboard|headphones|door ... mad|angry|rage, mad|angry ... i broke|smashed|threw
    reflections:
      - When anger gets that physical, it can be frightening for you as well. Keeping everyone safe comes first.
    details:
      - question: What was happening just before it got that strong?
        acknowledgement: That moment just before is where there's most room to change what happens next.
  short_fuse:
    summary: having a short fuse
    patterns: short fuse|temper|tempered, angry|mad|annoyed|irritated|irritable ... no_reason|all_the_time|so_easily|easily|small*|little|tiny|nothing|everything|so_fast, everything|everyone ... annoys|annoying|irritat*|pisses|pissing|nerves, always so? angry|irritable|annoyed, control my anger|temper, anger issues|problems, done with everyone, little|small|smallest things|stuff set, my fuse is, 0 to 100, on my last? nerve|nerves, cant control my temper|anger
    reflections:
      - When everything grates, it's often a sign that you were already carrying a lot.
    details:
      - question: What else has been going on for you lately?
        acknowledgement: Whatever else is going on can use up patience before the day has started.
      - question: When in the day is your fuse shortest?
        acknowledgement: Patience does run lower at some hours than others.
  wrongly_blamed:
    summary: being blamed unfairly
    actions: [draft_message, step_away, calm_request]
    patterns: blamed|blames|blame|blaming me? for something|everything|stuff|things, get|got the blame, for something i didnt do
    reflections:
      - Getting the blame when it doesn't feel deserved is infuriating.
    details:
      - question: What's your side, the one that didn't get heard?
        acknowledgement: It's hard to calm down while your version still hasn't been heard.
    questions:
      goal:
        - What would make this feel fairer?
  holding_grudge:
    summary: anger that won't fade
    suggestion: { type: article, id: does-venting-work }
    actions: [write_it_down, draft_message, talk_to_friend]
    patterns: still so? angry|mad|furious|fuming, cant forgive, cant let it go, grudge|resent*|revenge
    reflections:
      - Anger that hangs around usually means something still feels unfinished.
    details:
      - question: What would have needed to happen for it to feel settled?
        acknowledgement: So there's something you needed and didn't get.
    questions:
      goal:
        - What would it look like if this took up less of you?
  game_rage:
    summary: getting angry at games
    patterns: rage quit*, rage|raging|angry|mad|tilted ... game|games|gaming|fifa|fortnite|valorant
    reflections:
      - Games are built to make losing feel personal, and the anger is real.
    details:
      - question: What kind of moment in a game tips you over?
        acknowledgement: Those moments can go from fun to fury in a second.
acknowledgements:
  - That helps me see how it builds.
  - Thanks for being honest about it.
cues:
  sudden:
    patterns: no warning, so fast|quick*, before i know|can|realise|think, dont think, it happens $, blank|black out
    reflections:
      - It gets there before you've had a chance to choose.
  provoked:
    patterns: kept|keeps|wouldnt_stop|wont_stop, on purpose, winding
    reflections:
      - It sounds like it was one push after another.
  already_loaded:
    patterns: already ... tired|stressed|annoyed|mood|bad, bad|long day, built|building|builds up
    reflections:
      - So you were near your limit before it even started.
  aftermath:
    patterns: feel|felt ... bad|guilty|awful|terrible|horrible after*|now|$, scared of me
    reflections:
      - The feeling afterwards suggests this isn't how you want to be.
  outlet:
    patterns: shout|yell|scream|slam|swear
    reflections:
      - So it comes out loud.
