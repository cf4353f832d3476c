title: 'Topic: low mood'
reviewedBy: null
reviewedOn: null

phrase: your mood
summary: how low things have felt
suggestion: { type: tip, id: feeling-flat }
actions: [enjoyable_activity, short_walk, talk_to_friend, note_wins, reconnect]
relatedTopics:
  [
    school,
    friends,
    family,
    sleep,
    loneliness,
    confidence,
    overthinking,
    social_media,
    future,
    anger,
    body_image,
  ]
keywords:
  strong: my|low mood, i|^ am|feel|feeling|been|felt|have_been feeling? so|kind_of|a_bit|pretty? sad|down|low|depressed|miserable|unhappy|empty|numb|hopeless|flat|meh|blah, feel|feeling like? shit|crap|rubbish|awful|terrible, gloomy|tearful|miserable|slump|funk, dead inside, not happy|ok $|and|anymore, dont look forward, dont care ... anymore, dark place|cloud, cloud over, lost my spark, into tears, nothing matters|cheers, life ... grey|gray|sucks, sadness, my moods, feel off $|today, existing, dont want to do anything, deflated|joyless|listless|numbness|emptiness|despair|melanchol*|sadder, lump in my throat, edge|verge of tears, too much effort, no motivation|energy, feel|feeling heavy|grey|gray|nothing|blue, feel* down|low, bummed, down in the dumps, cry|crying every|all|a_lot|so_much
  weak: sad|depressed|miserable|unhappy|sadness, cry|crying|cried, motivation, energy, pointless|hopeless, heavy, grey|gray|dark, anymore, drained, meh|blah, sinking, down|low, anything, blur, broken, mood
reflections:
  - Low patches can make everything feel further away.
  - Your mood matters, whether or not there's an obvious reason for it.
details:
  - question: How long has it been like this?
    acknowledgement: However long it's been, it's long enough to matter.
  - question: What was going on in your life when it started?
    acknowledgement: A mood doesn't always have one clear starting point.
questions:
  situation:
    - What have the last few days been like?
    - How has your mood been, and for how long?
  hardest:
    - Which part of the day is heaviest?
    - What takes the most effort right now?
  unsaid:
    - When people ask if you're okay, what would the honest answer be?
  support:
    - Who has noticed that you're not yourself?
  comfort:
    - What's one small comfort that still gets through, even a little?
  thought:
    - What does the low mood tell you about yourself or your life?
  evidence:
    - When was a recent moment that felt even slightly lighter?
    - How does that thought look on one of your better days?
  other_view:
    - What would you say to someone you love who felt like this?
  values:
    - What still matters to you, even if you can't feel it much right now?
  takeaway:
    - What's a gentle thing you could tell yourself on a heavy day?
  goal:
    - If tomorrow were one notch better, what would you notice?
  ideas:
    - What's one very small thing that used to lift you a bit?
  feeling:
    - What's the closest word for how it feels?

situations:
  lost_interest:
    summary: not enjoying things as you used to
    needsAdult: true
    patterns: nothing ... fun|enjoyable|excites|interests|makes_me_happy|feels_good, dont enjoy|care_about anything|things|stuff, lost interest, used to love|enjoy|like ... but|now, dont feel like myself|doing_anything
    reflections:
      - When things you used to enjoy go grey, it can feel like losing a bit of yourself.
    details:
      - question: What did you use to look forward to?
        acknowledgement: It's a real loss when things like that stop reaching you.
      - question: When did you first notice the change?
        acknowledgement: A change like that can creep in before you've noticed it.
  feeling_numb:
    summary: things feeling flat
    suggestion: { type: tip, id: feeling-flat }
    patterns: i|^ ... numb|empty|hollow, dont|cant feel anything, feel nothing, going through the motions, autopilot, every day ... the same
    exceptions: empty house|room|seat|chair|bed, house|room ... empty
    reflections:
      - Feeling flat or empty can be harder to explain than being sad.
    details:
      - question: How long have things felt this way?
        acknowledgement: Any stretch of time feels long when everything's flat.
      - question: When, if ever, does a bit of feeling get through?
        acknowledgement: Even a flicker is worth knowing about, and it's okay if there aren't many.
  no_energy:
    summary: having no energy for anything
    patterns: cant|hard_to|struggle_to get out of bed, no|zero motivation|energy, cant be bothered, in bed all day, bed rotting, bedrot*, rotting in, everything feels|is ... effort|heavy|pointless, unmotivated, lost all|my? motivation
    reflections:
      - When your energy's gone, ordinary things turn into hills. That isn't laziness.
    details:
      - question: What are you still managing, even just about?
        acknowledgement: Whatever you're managing is costing more effort than people can see.
      - question: How long has it been this hard?
        acknowledgement: Running on empty for any length of time is hard.
  tearful:
    summary: being close to tears a lot
    suggestion: { type: tip, id: sad-for-no-reason }
    patterns: keep|cant_stop|always|been crying, cry|crying|cried ... no_reason|every_night|every_day|all_the_time|all_day|over_nothing|to_sleep|at_everything|so_much, want to cry, feel like crying, cry|crying like every night|day
    reflections:
      - Tears that keep coming usually mean you've been holding a lot.
    details:
      - question: When do the tears tend to come?
        acknowledgement: Tears often wait for a moment when your guard is down.
      - question: How long has it been like this?
        acknowledgement: That's a lot of feeling to have been holding.
  sad_without_cause:
    summary: feeling down without a clear reason
    suggestion: { type: tip, id: sad-for-no-reason }
    patterns: sad|down|low|unhappy|depressed|miserable ... no_reason|dont_know_why, should be happy, nothing is wrong but, life is fine|good but
    reflections:
      - Sadness doesn't need a reason to be real, though not having one can be confusing.
    details:
      - question: How long has it been hanging around?
        acknowledgement: It matters, whether it's been days or much longer.
      - question: Are there times of day when it's stronger?
        acknowledgement: Moods often have a rhythm, even when they don't have a reason.
  lasting_low:
    summary: feeling low for a long time
    suggestion: { type: article, id: is-it-bad-enough }
    actions: [tell_adult, enjoyable_activity, short_walk]
    needsAdult: true
    patterns: sad|down|low|unhappy|depressed|miserable ... weeks|months|all_the_time|ages|every_day|a_while|so_long, always so? sad|down|miserable|unhappy, cant remember ... happy, havent been|felt happy|ok
    reflections:
      - Feeling low for that long is wearing, and it deserves proper support.
    details:
      - question: What has it changed about your everyday life?
        acknowledgement: So it has reached into the ordinary parts of your life.
  bad_day:
    summary: a rough day
    actions: [enjoyable_activity, talk_to_friend, wind_down]
    patterns: bad|worst|awful|terrible|horrible|rough|shit|crap|rubbish|shitty day|week, today sucked, today|day was|has_been so|actually|pretty? awful|horrible|bad|shit|terrible|rubbish|crap|rough|the_worst, everything went|is_going wrong
    reflections:
      - Some days just pile one thing on top of another.
    details:
      - question: Which bit of it got to you most?
        acknowledgement: One moment like that can set the tone for all the rest.
    questions:
      hardest:
        - Which moment would you most like to erase?
      thought:
        - What is your mind making of a day like this?
      evidence:
        - Was there any part of it that went okay?
acknowledgements:
  - Thanks for telling me. It takes effort to explain when you're low.
  - That helps me see how things have been.
cues:
  no_cause:
    patterns: ^ nothing, nothing happened|changed|in_particular, no reason
    reflections:
      - Having nothing to point to can make it more confusing, but no less real.
  mornings:
    patterns: morning|mornings|waking_up|getting_up|wake_up
    reflections:
      - Starting the day can be the steepest part.
  getting_by:
    patterns: go to school, school ... bed|home|sleep, bare minimum, get through
    reflections:
      - You're getting through the days, and that's taking most of what you have.
  withdrawing:
    patterns: dont see|talk|reply|go_out, cancel*|ignoring|pushing, in my room, in bed
    reflections:
      - Low mood tends to shrink your world.
  old_pleasures:
    patterns: football|drawing|art|gaming|reading|music|dance|dancing|guitar|swimming|basketball|baking|seeing_friends|skating
    reflections:
      - That sounds like it's been a real part of you.
  duration:
    patterns: weeks|months|years|ages|a_month|a_year|forever|a_while|long_time|so_long|a_week, since
    reflections:
      - So it's been with you for a stretch now.
    questions:
      detail:
        - What was going on in your life when it started?
        - What has it changed about your days?
