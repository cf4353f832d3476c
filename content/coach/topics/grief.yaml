title: 'Topic: grief and loss'
reviewedBy: null
reviewedOn: null

# Grief is not a problem to solve, so the default is listening and no question disputes it.
phrase: your loss
summary: your loss
defaultPath: vent
takesPriority: true
actions: [remember_them, share_memory, write_it_down]
relatedTopics:
  [family, low_mood, sleep, school, friends, loneliness, anger, overthinking, confidence]
personGroups: [family, friend, pet]
keywords:
  strong: grief|grieving|bereave*|mourning, funeral|memorial|cremat*|cemetery|the_wake|ashes|the_grave|her_grave|his_grave, passed away, <they> died|passed $|and|i|last|in, death in, since ... died|passed, lost someone, <they>|<relative>|<pet>|<parent> is|was gone, buried, better place, miscarriage, got|was killed, rip, lost him|her in|last|to|two|a, is dead $|and, since we lost, never coming back, without him|her $, put to sleep, obituary|headstone|gravestone|urn|eulogy|condolence*|widow*, his|her death|passing, in heaven, stillborn, is no more $, <relative>|<parent> expired, still alive, died, old voicemail*, forget* ... voice|laugh, scattered ... ashes
  weak: death|dead|dying|grave|ashes|heaven, died, vet, cancer, gone, accident|crash, anniversary, miss, one more|last time, didnt make it, goodbye, would have, miss|missing my <relative>|<pet>
reflections:
  - I'm sorry. Losing someone changes things in ways other people can't always see.
  - I'm sorry. There's no right way to grieve, and no timetable.
details:
  - question: What would you like me to know about {person}?
    acknowledgement: Thank you for telling me that about {person}.
  - question: What would you like me to know about them?
    acknowledgement: Thank you for telling me about them.
questions:
  situation:
    - Would you like to tell me who you've lost?
  feeling:
    - How is it sitting with you today?
    - What's the feeling like at the moment?
  hardest:
    - When do you feel it most?
    - Which moments are hardest?
  unsaid:
    - If you could say one thing to {person}, what would it be?
    - Is there something you wish you could say to them?
  support:
    - Who can you talk about them with?
  comfort:
    - What brings you a little comfort when it hits?
  thought:
    - Which thought keeps coming back?
  evidence:
    - What do you think they'd want you to know?
  other_view:
    - What would you say to a friend going through this loss?
  values:
    - What did they give you that you want to carry on?
  takeaway:
    - What would you like to let yourself feel, or not feel, for now?
  goal:
    - What would make the next few days a little more bearable?
  ideas:
    - Is there something small you'd like to do, for them or for you?

situations:
  expecting_loss:
    summary: knowing you're going to lose someone
    actions: [draft_message, tell_adult, talk_to_friend]
    patterns: <parent>|<relative>|<sibling>|<pet> is|might|is_going_to|will dying|die, hospice|terminal|palliative, <span> left|to_live, doesnt have long, being|getting|have_to_put|has_to_be ... put_down|down_tomorrow|to_sleep_tomorrow
    exceptions: <span> left until|till|before|to_revise|of
    reflections:
      - I'm sorry. Knowing a loss is coming is its own kind of grief.
    details:
      - question: What has this time been like for you?
        acknowledgement: Living in the in-between is exhausting.
    questions:
      goal:
        - What feels important to do with the time there is?
  pet_loss:
    summary: losing your pet
    patterns: <pet> ... died|passed|dead|put_down|put_to_sleep|run_over|hit_by, put ... <pet> down|to_sleep, lost my <pet>
    reflections:
      - I'm sorry. A pet is family, and part of every ordinary day.
      - I'm sorry. Losing an animal you love is real grief.
    details:
      - question: What was {person} like?
        acknowledgement: It sounds like {person} had a place in your life that nobody else fills.
      - question: What were they like?
        acknowledgement: It sounds like they had a place in your life that nobody else fills.
    questions:
      evidence:
        - What kind of life did they get to have with you?
      support:
        - Who understands what they meant to you?
  anniversary:
    summary: a date that brings the loss back
    patterns: anniversary ... death|died|passed|passing, death anniversary, year|years since ... died|passed|lost, first christmas|birthday|holiday|eid|summer without, would have been ... birthday, mum|dad day ... without|died|hard
    reflections:
      - Certain dates can bring a loss right back up close.
    details:
      - question: What's coming back to you most?
        acknowledgement: Memories can arrive with a lot of force on days like these.
  grieving_differently:
    summary: grief not looking how you expected
    patterns: havent|didnt|cant|not cried|cry ... died|funeral|passed, died|funeral|passed ... havent|didnt|cant|dont cried|cry|feel, should be over it
    reflections:
      - Grief doesn't always look like tears, or keep to a schedule. It doesn't measure how much you cared.
    details:
      - question: What has it been like for you, on the inside?
        acknowledgement: Whatever it's like inside, it's allowed.
  no_goodbye:
    summary: things left unsaid
    patterns: never|didnt got|get to say goodbye|bye, didnt say goodbye, should_have visited, didnt visit
    reflections:
      - Not getting the goodbye you wanted is painful. A relationship is much more than its last moments.
    details:
      - question: What's a time with them that you like to remember?
        acknowledgement: That time is part of your story with them too.
  funeral:
    summary: the funeral
    patterns: funeral
    reflections:
      - I'm sorry. A funeral can make a loss feel very real, with everyone's feelings in one room.
    details:
      - question: Which part of it is on your mind most?
        acknowledgement: It's a lot to take in, on top of the loss itself.
  bereavement:
    summary: losing someone who matters to you
    patterns: <parent>|<relative>|<sibling>|friend|teacher|classmate|someone|he|she ... died|passed_away|is_dead|was_killed, <parent>|<relative> passed $|last|in|on|yesterday|and|a|two|this, lost my <parent>|<relative>|<sibling>, death of my, forgetting ... <parent>|<relative> voice, we buried my
    exceptions: phone|battery|laptop|car|nearly|almost died, died laughing, character died, lost my <parent>|<relative>|<sibling> trust|ring|necklace|keys|charger|respect|watch|money|phone|card|headphones|airpods
    reflections:
      - I'm so sorry about {person}. There's no right way to feel after a loss like that.
      - I'm so sorry. There's no right way to feel after a loss like that.
    details:
      - question: What was {person} like, if you'd like to say?
        acknowledgement: Thank you for letting me know {person} a little.
      - question: What were they like, if you'd like to say?
        acknowledgement: Thank you for letting me know them a little.
    takesPriority: true
acknowledgements:
  - Thank you for telling me that about {person}.
  - Thank you for sharing that.
cues:
  unreal:
    patterns: doesnt|dont|not feel|seem? real, cant believe, keep forgetting|expecting|thinking, sunk in, in shock
    reflections:
      - It can take a long time for a loss to feel real.
  guilt:
    patterns: should_have, my fault, wish i, guilty, if only, didnt visit|call|go
    reflections:
      - Grief often brings if-onlys. You were acting on what you knew then.
  forgetting:
    patterns: forget|forgetting ... voice|face|<them>
    reflections:
      - Being afraid of forgetting is part of how much they matter.
  being_strong:
    patterns: be|stay|being strong, upset my|<them>|anyone, no_one talks, dont talk about
    reflections:
      - Grieving quietly to protect other people can be very lonely.
  humour:
    patterns: funny|funniest|laugh|jokes|silly|goofy|cheeky|crazy
    reflections:
      - It sounds like {person} brought a lot of laughter.
      - It sounds like they brought a lot of laughter.
  warmth:
    patterns: kind|kindest|sweet|sweetest|gentle|caring|listened|understood|always_there|the_best|hugs|loved
    exceptions: kind of
    reflections:
      - It sounds like {person} meant a great deal to you.
      - It sounds like they meant a great deal to you.
  rituals:
    patterns: used to, would always, always made|took|gave|slept|waited|sat, every sunday|saturday|weekend|summer|morning|night, taught me, slept on
    reflections:
      - Those ordinary things are often what's missed most.
  absence:
    patterns: empty|quiet|chair, come|get|coming|getting home, his|her room|house|bed|stuff|things, not there
    reflections:
      - Absence can be loudest in the everyday places.
  unexpected_feeling:
    patterns: angry|mad|numb|relieved|nothing|jealous
    reflections:
      - Grief can come out as all sorts of feelings, or none. They all belong.
    exceptions: <they> was|were|got|would ... angry|mad
  self_judging:
    patterns: dumb|stupid|silly|embarrass* for|being|that|to, only a ... <pet>
    reflections:
      - There's nothing silly about grieving. It's the size of the love that counts.
