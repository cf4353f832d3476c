title: 'Common things people say'
reviewedBy: null
reviewedOn: null

# Recognized under any topic. A reflection treats self-criticism as a thought and never repeats it as
# a fact. `questions` replace the topic's when the named stage comes next.
# A cue with `isMinor` is reflected only when there is nothing more specific to say.
cues:
  self_label:
    patterns: i am|feel|felt|look|sound|must_be so|too|such|like|probably|kind_of? a|an|the? stupid|dumb|idiot|failure|loser|useless|worthless|pathetic|thick|mess|disappointment|waste|joke|freak|unlovable|unlikeable, i hate myself, i am|feel like? a|an|the bad|terrible|horrible|awful|worst person|friend|son|daughter|sister|brother, i am so|too|probably? annoying|boring|weird|too_much|lazy $|and|or|i|so|because, ^ like a|an loser|idiot|failure|freak|joke
    exceptions: think|thinks|say|says|said i, how lazy i, acts|act|treat|treats ... like i
    reflections:
      - That's a harsh thing to hear from your own mind. Feeling it strongly doesn't make it a fact.
      - Your inner critic is being very loud about this.
    questions:
      evidence:
        - What's one thing you've done that this label leaves out?
        - When was a time that word clearly didn't fit you?
  not_enough:
    patterns: not|never be|going_to_be? good|smart|pretty|cool|clever|interesting? enough, nothing i do is, not worth, i dont matter
    exceptions: not enough time|money|sleep|hours, it is not worth
    reflections:
      - The sense of never being enough is exhausting, because the bar keeps moving.
      - That not-enough feeling can colour everything.
    questions:
      evidence:
        - Who decides what counts as enough, and would you hold a friend to that?
  self_blame:
    patterns: my fault, blame myself, because of me, i should_have, i shouldnt have, if only i, i did|done|said something wrong, i am the problem, something ... wrong with me, what is wrong with me, think|maybe|probably it is me $, is it me, i always? ruin|ruined|mess_up|screw_up everything
    reflections:
      - You're putting a lot of this on yourself.
      - It sounds like your mind keeps pointing the finger at you.
    questions:
      evidence:
        - What else played a part, apart from you?
        - Which parts were really in your control, knowing only what you knew then?
  burden:
    patterns: burden|bothering, want to worry|bother|upset|annoy|stress <them>|anyone|people|my, has|have|got enough going|on|to, be annoying|needy|clingy, seem|look|sound needy|clingy|desperate, want <them>|anyone|my_mum|my_dad|my_parents to worry
    reflections:
      - You're being careful not to ask too much of people. Your needs count too.
    exceptions: bothering me
  disappointing:
    patterns: let|letting ... down, disappoint|disappointing|dissapoint my|<them>|everyone|people, be|are|is|was|were|looked so? disappointed
    reflections:
      - The idea of letting someone down adds a whole extra weight.
    questions:
      evidence:
        - How have they reacted before when things didn't go to plan?
  mind_reading:
    patterns: everyone|they|people|she|he all|probably|secretly|must|will|is_going_to|are_going_to|would? hate|hates|judge|judges|judging|laugh_at me, everyone|people ... think|thinks i, they|she|he ... will|would|probably|must|might|going_to think|thinks i, shell|hell think i, ^ that <they> think|thinks i, no_one actually? likes|wants, what people|they|everyone|others will? think|thinks, everyone|people is|are? staring|looking|judging|watching|stare|stares
    reflections:
      - A lot of this is about how you might be coming across.
      - It's hard to relax when you're unsure what someone thinks of you.
    questions:
      evidence:
        - What have you actually seen or heard, and what is your mind filling in?
        - Which part did someone really say, and which part is a guess?
  feeling_disliked:
    patterns: they|she|he dont|doesnt actually? like|want me, <they> is|are bored|sick|tired of me
    reflections:
      - It hurts to feel unwanted by someone, whatever is really going on for them.
  catastrophe:
    patterns: life|future is|will_be|would_be over|ruined, ruin|ruined|ruining everything|my_life|my_future|my_whole, ill|i_will|going_to never|fail|end_up|mess|screw|flop, never going to, will never get|be|change|find|have, wont get into|a_job|anywhere, im cooked|screwed|doomed, alone|this forever, always be like|alone|this, never forgive_me|speak_to_me_again|talk_to_me_again|trust_me_again
    reflections:
      - Your mind is jumping ahead to the worst version, and that's frightening to picture.
      - From here, it's hard to imagine it turning out okay.
    questions:
      evidence:
        - If that's the worst case, what's the most likely one?
        - When you've feared the worst before, how did things turn out?
  comparison:
    patterns: everyone|everyone_is|others else ... better|fine|gets|has|have|knows|seems|can|finds|is, better|smarter|prettier|cooler|funnier than me|i, i am the only one, compare|comparing myself
    reflections:
      - It's hard not to measure yourself against other people.
      - From where you stand, everyone else seems to have it easier.
    questions:
      evidence:
        - What might be going on for other people that you don't get to see?
    exceptions: better than i thought|expected|used|did|was
  unheard:
    patterns: never|dont|doesnt|wont|didnt|no_one listen|listens|understand|understands|gets_it|get_it|believes|believe_me|asks|asked_me, brush* it|me off, overreacting|dramatic|too_sensitive
    exceptions: i never|dont|didnt|wont listen|understand|get_it, i still dont get_it|understand, no_one asked me $|to
    reflections:
      - Not feeling heard can hurt as much as the problem itself.
      - It's lonely when your side doesn't seem to get through.
  uncared_for:
    patterns: no_one actually? cares|notices|noticed|checks|checked|would_notice, <they> dont|doesnt|didnt care|notice, like i dont exist|matter, like im not there|invisible|nothing, <they> is|are not bothered|interested
    reflections:
      - It hurts to feel that you're not being noticed.
      - You want to matter to people, and right now it doesn't feel that way.
    exceptions: hope ... doesnt|dont care
  effort_unrewarded:
    patterns: tried|try|trying|worked|studied|revised so|for? hard|everything|much|loads|weeks|hours|ages, no matter what|how, tried|trying my best, nothing works|worked, already tried
    exceptions: no matter how early|late|much_i_sleep
    reflections:
      - You've been putting real effort in, which makes this harder to take.
      - It's discouraging to try that hard and not see it pay off.
  unfair:
    patterns: unfair, not fair, didnt do anything $|wrong|to, gets away with, <they> get away with, double standard*, did nothing wrong
    reflections:
      - It feels unfair, and that's hard to let go of.
      - The unfairness of it is a big part of what stings.
  masking:
    patterns: pretend|pretending|act|acting ... fine|ok|happy|normal|dont_care|nothing, fake|faking ... smile|it, laugh along|it_off, bottle|bottling ... up, keep|keeping|hold|holding it|everything all? in|to_myself|together, be strong
    exceptions: <they>|everyone ... pretend|pretending|act|acting
    reflections:
      - Keeping it hidden takes a lot of energy.
      - So what people see isn't what's going on inside.
  others_unbothered:
    patterns: <they>|everyone ... act|acts|acting|pretend* like? ... fine|normal|nothing, <they>|everyone has|is? moved on
    reflections:
      - It's strange when other people carry on as if nothing has changed.
  fear_of_worse:
    patterns: make|makes|making|made it|things|everything worse|weird|awkward, start|because drama|a_fight|an_argument
    reflections:
      - You're wary of making things worse, which can leave you feeling cornered.
  fear_of_loss:
    patterns: want|scared|afraid|going to|of lose|losing <them>|my|our, losing <them>, ruin ... friendship, have no_one else|left
    reflections:
      - Underneath, you don't want to lose someone who matters.
  missing:
    patterns: i still? miss, missing <them>|my|how
    reflections:
      - Missing someone, or how things were, can catch you at any moment.
      - There's a gap where something good used to be.
  history:
    patterns: friends|together|known_her|known_him|known_them|had_him|had_her|close|dating ... since|years, we used to, we were so? close|best|inseparable, everything together, tell|told each_other|<them> everything, <they> used to, we always|would
    reflections:
      - There's a lot of shared history there.
    isMinor: true
  regret:
    patterns: i regret, i wish i had|hadnt|didnt|never|could_take|said|was_nicer, i wish id, didnt mean it|to, take it back
    reflections:
      - You wish you could go back and do that part differently.
    exceptions: wish i had a|an|more|someone|friends|better|her|his|their|no|some|people
  crying:
    patterns: i ... cry|cried|crying|sobbing, ^ crying|cried, in tears, me cry|want_to_cry, been|keep|still|hours|mostly crying, crying $
    exceptions: <them>|<they>|<parent>|<sibling> is|was|started? cry|cried|crying, not|never cry|cried|crying
    reflections:
      - Tears are a sign of how much this is affecting you.
      - Tears make sense when something hits this hard.
  other_upset:
    patterns: <them>|<they>|<parent>|<sibling> is|was|started|keeps|looked|looks? so? cry|cried|cries|crying|upset|sad|scared
    reflections:
      - Seeing someone else upset is hard, on top of your own feelings.
  other_angry:
    patterns: <they>|<parent>|shell|hell will|would|is_going_to|are_going_to? be|get|go so? mad|angry|furious|mental|crazy, <they>|<parent> ... going_to|will kill_me|flip|freak|lose_it
    reflections:
      - So you're bracing for someone's reaction as well.
  body_signs:
    patterns: feel|felt|feeling|me so? sick|nauseous|dizzy, heart ... racing|pounding|races|fast|pounds, shaking|shaky|shake|shakes|sweating|sweaty, stomach ... hurts|knots|drops|ache|dropped, chest ... tight|hurts|heavy, tight chest, go|went|turn red, headache|headaches, face ... hot|red|burns, get|go|feel hot, clench*
    reflections:
      - Your body is reacting to this too.
      - So it shows up physically, and not only in your thoughts.
  blank_mind:
    patterns: go|goes|went|going blank, i freeze|froze|blank|blanked, forget everything|what|my_words|my_lines
    reflections:
      - Minds can go blank under pressure. It says little about what you really know.
  avoiding:
    patterns: i ... avoid|avoiding|avoided|hide|hiding|hid, stay|stayed|staying in my room, cant face, stopped going, long way
    reflections:
      - So you've been keeping out of the way to get through it.
  cannot_stop_thinking:
    patterns: cant stop thinking, keep thinking|replaying|going_over|wondering, out of my head, it over and over, all i can? think about
    reflections:
      - It keeps pulling your attention back.
      - Your mind won't leave it alone.
  checking:
    patterns: keep|always|cant_stop checking|refreshing|looking_at|stalking
    reflections:
      - Checking promises relief, and then the urge comes straight back.
  losing_sleep:
    patterns: cant|couldnt|barely|not sleep|sleeping, keeps|keeping me up|awake, lie|lying|lay awake
    reflections:
      - It's reaching into your sleep, which makes the days harder too.
  losing_focus:
    patterns: cant|couldnt focus|concentrate, zone|zoning out
    reflections:
      - It's hard to get anything done when your attention keeps slipping.
  not_knowing_why:
    patterns: dont know|understand|get why|what_i_did|what_happened|what_changed, no explanation|warning|reason, out of nowhere|the_blue, wont tell me why|what, no idea why
    reflections:
      - Not knowing why leaves your mind with nothing to hold on to.
      - It's harder when there's no clear reason.
  not_knowing_how:
    patterns: dont know what to do, dont know how to, dont know what to say to, dont know where to start|begin
    reflections:
      - It's uncomfortable not to know what your next move is.
    isMinor: true
  seeing_them:
    patterns: see|seeing <them> every|everyday|at_school|in_class|around|all|together, same class|classes|lessons|bus, sit|sits next to, <they> is|are in all|most_of? my class|classes|lessons
    reflections:
      - It's hard to get any distance when you keep crossing paths.
  in_public:
    patterns: in front of, whole class|school|year ... saw|knows|laughed|heard|seen, everyone has? saw|laughed|heard|seen|laughs|knows_now, everyone|people was|were staring|looking|watching
    reflections:
      - Having other people see it adds another layer.
  in_the_middle:
    patterns: in the middle $|and|of_it|of_them, pick|choose|take a? side|sides, choose between them, pass* messages
    reflections:
      - Being caught between people is an unfair place to stand.
  protecting_sibling:
    patterns: look|looking|take|taking|protect|distract|comfort ... little|younger|baby <sibling>, little|younger <sibling> gets_scared|gets_upset|is_scared|comes_to|cries, with my little|younger|baby <sibling>
    reflections:
      - You're looking out for someone younger, as well as coping yourself.
  too_much:
    patterns: it is all? too much, cant cope|handle|keep_up|deal, all at once, on top of that|everything, piling up, no time, never ends|stops, never get a break
    reflections:
      - That's a lot landing on one person at once.
    exceptions: had|have no time for|to
  no_say:
    patterns: no say|choice|control, nothing i can do, cant do anything about, out of my hands|control
    reflections:
      - It's hard when something affects you this much and you get so little say.
  money:
    patterns: cant afford, no money, too expensive, money is tight
    reflections:
      - Money worries narrow your options, and that's not your doing.
    exceptions: no money in
  wanting_it_over:
    patterns: want|need it|this|<them> all? to stop|end|be_over|go_away, sick of it|this, had enough
    reflections:
      - You've had enough of this, and you want it to stop.
  fitting_in:
    patterns: look|seem|be lame|boring|uncool|the_odd_one|a_baby, want to fit in, to fit in
    reflections:
      - Not wanting to be the odd one out is a strong pull.
  not_at_home:
    patterns: not my house|home, doesnt feel like home, like a guest|stranger|outsider
    reflections:
      - It's unsettling to feel out of place somewhere that should be yours.
  worsening:
    patterns: getting|got|gotten|gets worse
    reflections:
      - So there are times it's been getting harder, not easier.
    isMinor: true
  long_lasting:
    patterns: for|been|about|like|over|nearly|almost|^ a|two|three|four|few|a_few|2|3|4|5|6|six|a_couple|a_couple_of? weeks|months|years|ages|a_month|a_year|a_while|a_long_time|forever, since year|last|i_was|september|october|november|christmas|summer|the_summer|primary|the_start|middle, all year|term
    exceptions: weeks|months|years ago|old|away|left|older|younger, in ... weeks|months|a_month|a_year
    reflections:
      - That's a fair stretch of time.
    isMinor: true
  frequent:
    patterns: every single? day|night|morning|time|lesson|lunch|evening|week, everyday|constantly|daily|nonstop, all the time, most days|nights, 24 7
    exceptions: talk*|call*|text*|facetim*|practic*|train* ... every
    reflections:
      - When it's that often, you don't get much of a break.
      - So it's a regular thing, and not a one-off.
    isMinor: true
  at_night:
    patterns: at night, in bed, when i try to sleep, ^ <hedge>? night|nights|nighttime|night_time|evenings|bedtime <hedge>? $
    reflections:
      - Things often get louder when everything else goes quiet.
    isMinor: true
  on_and_off:
    patterns: comes and goes, on and off, some days, in waves, up and down
    reflections:
      - So some days are heavier than others.
    isMinor: true
  recent:
    patterns: ^ it is new, ^ <hedge>? yesterday|today|recently|last_night|this_morning|last_week $, few|two|three|2|3|couple days ago|$, happened today|yesterday
    reflections:
      - So it's all still fresh.
    isMinor: true
  wanting_sleep:
    isMinor: true
    patterns: want|need to sleep
    reflections:
      - Right now, what you want most is some rest.
