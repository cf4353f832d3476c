title: 'Topic: sleep'
reviewedBy: null
reviewedOn: null

phrase: sleep
summary: trouble with sleep
suggestion: { type: tip, id: cant-sleep }
actions: [wind_down, tomorrow_list, steady_waking, phone_away]
relatedTopics:
  [
    overthinking,
    school,
    social_media,
    low_mood,
    family,
    future,
    friends,
    anger,
    romance,
    confidence,
  ]
keywords:
  strong: sleep|sleeping|slept|asleep|insomnia|sleepless|bedtime, awake, all nighter*, snooze, toss* and turn*, drift|nod|drop|doze off, stay|staying|stayed up, up all night, go|going|went to bed, yawn*|groggy, body clock, eyes open, rested, at the ceiling, be up in|at, still up, pillow, alarms, nodding off, counting sheep, jet lagged, wide awake, snores|snoring, sleepy, naps|napping, up till|til|until, lie|lay|lying in bed, wake|waking up, night owl, sleep*, oversleep*
  weak: tired|exhausted|sleepy|knackered, bed, nap|naps|napping, 1am|2am|3am|4am|5am, night|nights, alarm*, morning|mornings, wake|waking|woke, dream|dreams, midnight|sunrise, hours, zombie
reflections:
  - When sleep is off, everything else gets harder to handle.
  - Nights and mornings can set the tone for everything in between.
details:
  - question: What does the last hour before bed usually look like?
    acknowledgement: That last hour can set the tone for the night.
  - question: How is it affecting your days?
    acknowledgement: So the nights are spilling into the days.
questions:
  situation:
    - What have your nights been like?
    - How has your sleep been lately?
  hardest:
    - "What's the worst part: the night itself, or the day after?"
  unsaid:
    - What do you wish people understood about being this tired?
  support:
    - Who knows how little rest you've been getting?
  comfort:
    - What feels restful to you, even when it isn't sleep?
  thought:
    - What do you tell yourself when you see how late it is?
  evidence:
    - How have you got through the day after a bad night before?
  other_view:
    - What would you say to a friend who was lying awake thinking that?
  values:
    - What would you most like to have the energy for?
  takeaway:
    - What's a calmer thing you could tell yourself tonight?
  goal:
    - What would a slightly better night look like?
  ideas:
    - What's one thing you could change about your evening or morning?
  feeling:
    - How does it leave you feeling?

situations:
  nightmares:
    summary: bad dreams
    suggestion: { type: tip, id: awake-at-night }
    actions: [wind_down, grounding, tell_adult]
    patterns: nightmares, a nightmare last|about|again, bad|scary|horrible dream|dreams, night terrors, sleep paralysis, scared to|of sleep|go_to_sleep|the_dark, same nightmare, horrible|awful dreams
    reflections:
      - Frightening nights can make bed feel like the last place you want to be.
    details:
      - question: Without going into what you see, how are you when you wake up?
        acknowledgement: It can take a while for your body to believe it's over.
    questions:
      thought:
        - What goes through your mind as bedtime gets close?
      evidence:
        - What helps you know you're safe once you're awake?
  late_scrolling:
    summary: staying up on a screen
    suggestion: { type: tip, id: cant-stop-scrolling }
    actions: [phone_away, wind_down, steady_waking]
    patterns: up|awake ... on_my_phone|scrolling|gaming|watching|on_tiktok|playing, phone|scroll*|gaming|tiktok|youtube ... until|till|til ... 1|2|3|4|1am|2am|3am|4am|late, phone|scroll* ... in_bed|all_night
    reflections:
      - Late at night can feel like the only time that's yours, and screens never say stop.
    details:
      - question: What do you get from that time that you don't get in the day?
        acknowledgement: So staying up gives you something, as well as costing you something.
    questions:
      thought:
        - What do you tell yourself when you think about stopping?
      evidence:
        - How does the last hour of it compare with the first?
  thoughts_at_night:
    summary: a busy mind at night
    suggestion: { type: tip, id: cant-sleep }
    actions: [tomorrow_list, worry_time, wind_down]
    patterns: sleep|asleep|awake|in_bed ... thinking|overthink*|brain|mind|thoughts|worrying, brain|mind|thoughts|overthink* ... at_night|keep_me_up|keeps_me_up|sleep
    reflections:
      - Bed is often the first quiet moment of the day, so every thought turns up at once.
    details:
      - question: What does your mind go to when the light's off?
        acknowledgement: Thoughts like that tend to sound bigger in the dark.
    questions:
      thought:
        - Which thought is the hardest to put down at night?
      evidence:
        - How do those same thoughts look in the morning?
  waking_at_night:
    summary: waking in the night
    suggestion: { type: tip, id: awake-at-night }
    patterns: wake|waking|woke up? ... night|3am|4am|2am|5am|at_3|at_4, back to sleep, keep waking
    reflections:
      - Waking in the night is lonely, and everything looks bigger at that hour.
    details:
      - question: What do you do once you're awake?
        acknowledgement: That's a long, quiet time to be the only one awake.
  shifted_clock:
    summary: a body clock that's out of step
    suggestion: { type: article, id: your-body-clock }
    actions: [steady_waking, short_walk, wind_down]
    patterns: sleep|sleeping schedule|pattern|routine, cant wake|get up, sleep|slept|sleeping through ... alarm*, oversle*|nocturnal, sleep|sleeping all day, sleep|sleeping until|till|til
    reflections:
      - Teenage body clocks really do run late, and mornings don't make allowances.
    details:
      - question: How different are your weekdays and weekends?
        acknowledgement: A body clock notices every shift in your timings.
      - question: What are mornings like for you?
        acknowledgement: Mornings are hard when your body thinks it's still night.
  daytime_tiredness:
    summary: being tired all day
    suggestion: { type: article, id: your-body-clock }
    patterns: always|constantly so? tired|exhausted|sleepy, tired|exhausted all the|day, fall*|fell asleep in|at|during, dozed|dozing|nodding off, cant stay awake, falling|fall|fell asleep doing|over|on_the_bus
    reflections:
      - Dragging yourself through the day on empty is miserable.
    details:
      - question: What are your nights like at the moment?
        acknowledgement: Nights and days tend to feed into each other.
    questions:
      thought:
        - What do you tell yourself about being this tired?
  lying_awake:
    summary: not being able to get to sleep
    patterns: cant|couldnt get_to|fall|go_to? sleep|asleep, lie|lying|lay|laying there? awake, hours|ages|forever to fall|get asleep|to_sleep, havent|barely|hardly|not been? slept|sleeping, still|wide awake, trouble|struggling sleeping|to_sleep|falling, hours of? sleep, hours|ages|forever to drop|drift|nod off
    reflections:
      - Lying there while sleep won't come makes a night feel very long.
      - Going short of sleep wears away at everything else.
    details:
      - question: What seems to keep you awake?
        acknowledgement: Sleep can't be forced, which is what makes it so frustrating.
      - question: What do you usually do while you're lying there?
        acknowledgement: Those hours can crawl, whatever you fill them with.
acknowledgements:
  - That helps me see how your nights go.
  - Okay, so that's the pattern at the moment.
cues:
  screens:
    patterns: phone|<app>|scroll*|netflix|gaming|videos|xbox|laptop|ipad
    reflections:
      - A screen fills the time, and it can keep your brain switched on as well.
  clock_watching:
    patterns: clock, the time, count* ... hours, how many|few hours
    reflections:
      - Counting the hours left tends to wake you up more.
  busy_mind:
    patterns: think|thinking|thoughts|brain|mind|worry*|overthink*, stress*
    reflections:
      - So your body's in bed while your mind is still working.
  noise:
    patterns: noise|noisy|loud|snor*|too_hot|share_a_room
    reflections:
      - Some of this is about your surroundings, which you don't fully control.
  rough_days:
    patterns: zombie|late|grumpy|moody|snappy|cant_focus|cant_concentrate|in_class
    reflections:
      - So you pay for it the next day.
  own_time:
    patterns: only time, my time, me time, peace, no_one ... bother*
    reflections:
      - That time to yourself matters, even though it costs you sleep.
  waiting:
    patterns: lie|lay|lying|stare|staring|toss*
    reflections:
      - Just waiting for sleep is a long, dull job.
