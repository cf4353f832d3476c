title: 'Topic: family'
reviewedBy: null
reviewedOn: null

phrase: things at home
summary: how things are at home
suggestion: { type: tip, id: argument-at-home }
actions: [calm_request, draft_message, quiet_place, apologise, step_away]
relatedTopics:
  [
    school,
    anger,
    future,
    low_mood,
    overthinking,
    sleep,
    confidence,
    loneliness,
    social_media,
    friends,
  ]
personGroups: [family]
keywords:
  strong: <parent>, <sibling>, family, at home, ^ home, babysit*, foster, step dad|mum|sister|brother|siblings, in my|our house, going|go home, household, ammi|amma|appa|abba|baba|abuela|abuelo|mami|papi, old man, this house, my house my rules, the oldest|eldest|youngest, middle|only child, stepsister|stepbrother|stepparent*|half_sister|half_brother, grandparents, family*, grounded, chores
  weak: home|house, <relative>, chores, downstairs, dishes, dinner, rent|bills, relatives, my room, allowed
details:
  - question: Which part of that is on your mind most?
    acknowledgement: So that's the part that matters most here.
  - question: How has that been affecting you?
    acknowledgement: What goes on in a family can reach into everything else.
questions:
  situation:
    - What's been going on at home?
    - What's been happening lately?
  hardest:
    - What's the hardest part of it to live with?
    - When is it hardest to be at home?
  unsaid:
    - What do you wish you could tell {person}?
    - What do you wish your family could see from your side?
  support:
    - Who outside your home knows what it's been like?
  comfort:
    - What helps you get a bit of breathing space at home?
    - What could you do tonight that's just for you?
  thought:
    - What do you end up telling yourself about it?
    - When you're on your own afterwards, what goes through your head?
  evidence:
    - Which parts of this are yours, and which belong to other people?
  other_view:
    - If a friend had this going on at home, what would you tell them?
  values:
    - What do you most need from your family?
    - What matters most to you in how you all treat each other?
  takeaway:
    - What would you like to remind yourself next time it gets hard at home?
  goal:
    - What's one thing you'd like to be different at home?
    - What would make home feel a bit easier this week?
  ideas:
    - What's one small thing you could try that feels safe to do?
  feeling:
    - How does it leave you feeling?
    - What's the main feeling for you?

situations:
  parent_drinking:
    summary: an adult's drinking at home
    suggestion: { type: help, id: help-resources }
    actions: [tell_adult, quiet_place, talk_to_friend]
    needsAdult: true
    takesPriority: true
    patterns: <parent> ... drunk|drinking|drinks|alcoholic
    reflections:
      - An adult's drinking can make home feel unpredictable. It isn't your fault, or your job to fix.
    details:
      - question: How safe do you feel at home when it happens?
        acknowledgement: Feeling safe at home is something you have every right to.
    questions:
      evidence:
        - Which parts of this should be an adult's job, and not yours?
    exceptions: caught|found|knows|saw|thinks|about ... drunk|drinking, energy|fizzy|soft drinks, drinks|drinking coffee|tea|water
  parents_separating:
    summary: your parents separating
    suggestion: { type: tip, id: adults-fighting }
    actions: [draft_message, tell_adult, talk_to_friend]
    takesPriority: true
    patterns: divorc*|custody, parents|mum_and_dad ... split*|separat*|seperat*|breaking_up|broke_up, mum|dad is|has? moving_out|moved_out|left_us|walked_out|leaving_us, two houses, who|which ... to live with, mum|dad ... affair|cheating|cheated
    reflections:
      - Parents coming apart shifts the ground under you, and it's not something you caused.
      - That's a big change to your family, and one you didn't choose.
    details:
      - question: What's changing for you because of it?
        acknowledgement: That's change arriving in your life because of other people's decisions.
      - question: What have you been told so far, and what are you left wondering?
        acknowledgement: It's hard to find your feet while there are still open questions.
    questions:
      hardest:
        - Which change is hardest to get your head around?
      thought:
        - What worries you most about what comes next?
      evidence:
        - What do you think will stay the same, even with all this?
      goal:
        - What would you like to know, or have a say in?
    exceptions: scared|worried|afraid|think|what_if|might|wish|hope ... divorc*, parents might|could|should ... split*|separat*
  adults_fighting:
    summary: the arguing at home
    suggestion: { type: tip, id: adults-fighting }
    actions: [quiet_place, tell_adult, talk_to_friend]
    needsAdult: true
    patterns: parents|mum_and_dad|mum_and_stepdad|dad_and_stepmum|and_her_boyfriend ... fight*|argu*|yelling|screaming|shouting, screaming|shouting|yelling at each other, scared|worried|afraid|might ... divorc*
    exceptions: yelling|screaming|shouting at me, me and my parents, fight*|argu* with me, parents and i
    reflections:
      - Hearing the adults at home argue can keep you on edge. It isn't your job to fix.
      - It's hard to relax in a home where a row could start.
    details:
      - question: What do you do while it's going on?
        acknowledgement: You've had to find your own way of getting through those times.
      - question: What's it like in the house afterwards?
        acknowledgement: An argument can change the feel of a home for hours.
    questions:
      evidence:
        - Which parts of this are for the adults to sort out?
      goal:
        - What would make those moments easier for you to get through?
  family_illness:
    summary: illness in your family
    actions: [tell_adult, talk_to_friend, write_it_down]
    needsAdult: true
    takesPriority: true
    patterns: <parent>|<sibling>|<relative> ... cancer|hospital|chemo|surgery|dementia|stroke|is_sick|is_ill|got_sick|unwell, young carer, look|looking|care|caring after|for my mum|dad
    exceptions: died|passed ... cancer|hospital|stroke|dementia, is sick of, works|work|working ... hospital, out of hospital, beat cancer
    reflections:
      - When someone in the family is unwell, the worry comes everywhere with you.
    details:
      - question: What has it changed about your days?
        acknowledgement: Illness in a family rearranges life for everyone in it, you included.
      - question: How much have people explained to you?
        acknowledgement: You're allowed to ask questions about what's going on.
    questions:
      thought:
        - Which worry comes back most often?
      evidence:
        - What do you know so far, and what would you like to ask?
      goal:
        - What would help you cope a little better this week?
  high_expectations:
    summary: the expectations at home
    actions: [calm_request, draft_message, tell_adult]
    patterns: <parent>|family ... expect*|pressur*|pushing_me|straight_as|only_care*, never good? enough for my? <parent>, nothing i do ... <parent>, pressure from my? <parent>|family|home, <parent> ... disappointed, disappoint* my <parent>, good enough for my <parent>
    reflections:
      - It's tiring to feel measured by the people whose opinion matters most.
      - Other people's hopes can be a heavy thing to carry around.
    details:
      - question: What happens when you don't meet what they expect?
        acknowledgement: It's hard to relax when so much seems to ride on how you do.
      - question: How do their hopes compare with what you want?
        acknowledgement: What you want for yourself counts too.
    questions:
      thought:
        - What do you fear they'd think if you fell short?
      evidence:
        - When have they shown they care about you apart from results?
  compared_to_sibling:
    summary: being compared within your family
    actions: [calm_request, draft_message, note_wins]
    patterns: compar* ... <sibling>|cousin|cousins, golden child, favourite|favorite child, <sibling> is the favourite|favorite, <parent> ... favour*|favor*|prefer*, love|loves|like|likes my ... <sibling> more, more like my|your <sibling>, <sibling> gets all the attention|praise
    reflections:
      - Being measured against someone in your own family can make you feel unseen.
    details:
      - question: What gets missed about you when that happens?
        acknowledgement: A comparison can't see most of who you are.
      - question: When does the comparing tend to come up?
        acknowledgement: It's hard to be at ease when you know it might come up.
    questions:
      evidence:
        - What's true about you that the comparison leaves out?
    exceptions: compar* my <body>|looks, i|stop|keep compar*
  did_wrong:
    summary: something you did at home
    actions:
      - apologise
      - draft_message
      - calm_request
    patterns: i lied|stole|took|snuck|sneaked|broke|crashed|spent ... <parent>, <parent> caught me, <parent> found out i|about|that, lost my <parent> trust
    reflections:
      - That's not an easy thing to bring up. One choice isn't the whole of who you are.
    details:
      - question: Where do things stand with it now?
        acknowledgement: The stretch between a mistake and its mending is uncomfortable.
      - question: What was going on for you at the time?
        acknowledgement: Understanding how it happened is different from excusing it, and more useful.
    questions:
      hardest:
        - Which part of it is hardest to sit with?
      thought:
        - What do you worry they'll think of you?
      evidence:
        - How have things been mended at home before?
      goal:
        - What would putting it right look like?
  strict_rules:
    summary: the rules at home
    actions: [calm_request, draft_message, give_space]
    patterns: strict|grounded|curfew|overprotective, <parent> ... wont|dont|doesnt|never let|lets|allow|trust, <parent> ... controlling, not allowed, took|taken|takes|taking|confiscated my phone|xbox|door, treat|treats me like a kid|child|baby, treat|treats me like im five|5|a|ten|10|12
    reflections:
      - It's frustrating to feel ready for more freedom than you're given.
      - Having so little say over your own life can really grate.
    details:
      - question: What does it mean you miss out on?
        acknowledgement: So the rules have a real cost for you.
      - question: What reason do they give?
        acknowledgement: Hearing a reason isn't the same as getting a say.
    questions:
      thought:
        - What do you feel their rules say about how they see you?
      evidence:
        - What do you think they're worried about, even if you disagree?
      goal:
        - Which one bit of freedom would matter most to you?
  no_privacy:
    summary: not getting privacy at home
    actions: [calm_request, draft_message, quiet_place]
    patterns: went|goes|going|looked|looks|go through my phone|room|stuff|messages|things, read|reads|reading my diary|journal|messages|texts, no|zero|any privacy, track|tracks|tracking me|my, life360, without knocking, <parent> ... went|goes|going|looked|snoop* through|in my
    reflections:
      - Having no space that's just yours can make it hard to relax at all.
    details:
      - question: What's it done to the trust between you?
        acknowledgement: Trust and privacy tend to rise and fall together.
      - question: What's been said about it since?
        acknowledgement: Something like that doesn't simply fade, whatever gets said.
    questions:
      evidence:
        - What do you think is driving it, even if it doesn't make it okay?
    exceptions: <partner>|<friend>|teacher ... went|goes|going|read|reads|reading|track*|look*, i went|go|read|am_going|was_going|am_reading|was_reading|track
  embarrassed_at_home:
    summary: being embarrassed by your family
    actions:
      - calm_request
      - draft_message
      - quiet_place
    patterns: <parent>|<sibling>|family ... told_everyone|embarrassed_me|embarrass_me|embarrasses_me|laughed_at_me|make_fun|makes_fun|made_fun|tease|teases|mock|mocks
    reflections:
      - Being shown up by your own family stings, because home is meant to be where you can relax.
    details:
      - question: What did you do in the moment?
        acknowledgement: There's no graceful way to handle being put on the spot like that.
  reluctant_visits:
    summary: time split between homes
    actions:
      - calm_request
      - tell_adult
      - draft_message
    needsAdult: true
    patterns: dont want to go_to|see|visit|stay_at|stay_with|live_with my dad|mum, switching|swapping houses, want to live with my dad|mum
    reflections:
      - Having mixed feelings about where you spend your time is allowed, and your view matters.
    details:
      - question: What's it like for you when you're there?
        acknowledgement: How it feels to be there is worth taking seriously.
  money_worries:
    summary: money worries at home
    actions:
      - tell_adult
      - talk_to_friend
      - write_it_down
    needsAdult: true
    patterns: <parent> lost his|her|their job, money is tight, we cant afford, we are broke|poor, evicted, lose our house|home|flat, cant pay the? rent|bills, short on|of money, about bills|rent, <parent> got|was laid_off|fired
    reflections:
      - Money worries fill a whole home, and they aren't yours to solve.
    details:
      - question: What has it changed for you?
        acknowledgement: So it reaches your life as well, even though it isn't yours to fix.
  moving_house:
    summary: having to move
    actions:
      - draft_message
      - talk_to_friend
      - invite_someone
    patterns: we|family are|is|have_to|might moving|move house|away|to|again|$|and|next, <parent> ... making_us_move|making_me_move|want_to_move|wants_to_move
    reflections:
      - A move can uproot everything at once, often without you getting a vote.
    details:
      - question: What would be hardest to leave behind?
        acknowledgement: That's a real thing to lose, and it's okay to mind.
  sibling_leaving:
    summary: a brother or sister leaving home
    actions:
      - draft_message
      - reconnect
      - talk_to_friend
    patterns: <sibling> is|has? moving|moved|leaving|left|going|gone|went out|away|home|for_university|to_university|for_college|to_college|abroad
    exceptions: <sibling> is|has? going|went|gone out
    reflections:
      - A home feels different when someone who's always been in it leaves.
    details:
      - question: What will you notice most with them gone?
        acknowledgement: It's often the small, daily things that leave the gap.
    questions:
      hardest:
        - What's the hardest part of the change?
      thought:
        - What do you worry will change between you?
      evidence:
        - What do you think will stay the same?
  sibling_conflict:
    summary: clashing with your brother or sister
    actions: [step_away, calm_request, quiet_place]
    patterns: <sibling> ... annoy*|fight*|argu*|steal*|stole|takes|taking|took|broke|mean|wont_leave|winds|winding|ruin*|driving_me, fight*|argu*|hate|sick_of ... <sibling>, <sibling> and i|me had|have|got_in|got_into ... fight|fights|argument|row, screaming_match|fell_out with my ... <sibling>
    reflections:
      - Siblings know exactly where your buttons are, and you can't go home to get away.
    details:
      - question: How does it usually start?
        acknowledgement: These things often follow the same well-worn track.
      - question: What do the adults do when it happens?
        acknowledgement: How the adults handle it can matter as much as the clash itself.
    questions:
      evidence:
        - When do the two of you get on, even briefly?
  new_family:
    summary: changes in who's in your family
    actions: [calm_request, draft_message, quiet_place]
    patterns: mum|dad ... new boyfriend|girlfriend|partner|wife|husband|baby|family, remarr*, stepdad|stepmum|boyfriend|girlfriend is? moved|moving in, mum|dad is dating|pregnant, hate|dont_like my stepdad|stepmum, mum|dad is? getting? married|marrying|engaged, his|her|dad|mum fiancee|fiance, stepdad|stepmum treats|acts, mum|dad boyfriend|girlfriend acts|thinks|tells|treats, the new? baby came|gets
    reflections:
      - New people in the family can make your own place in it feel less certain.
    details:
      - question: What's different for you now?
        acknowledgement: That's an adjustment you didn't ask to make.
      - question: What do you miss about how it was before?
        acknowledgement: It's okay to miss how things were.
  absent_parent:
    summary: a parent not being there
    actions: [draft_message, tell_adult, talk_to_friend]
    patterns: <parent> ... never home|around|there|calls|visits|has_time|shows, <parent> ... always working|at_work|busy, <parent> ... cancel*|forgot_my|didnt_show|didnt_come|prison|jail, havent seen|heard ... dad|mum, <parent> doesnt|dont care|notice|love, <parent> forgot to pick|call|come, <parent> forgot about? me
    reflections:
      - Wanting more from a parent than you're getting is a deep kind of hurt.
    details:
      - question: When do you feel the gap most?
        acknowledgement: Certain moments can make an absence very noticeable.
      - question: What would you like from them that you're not getting?
        acknowledgement: It isn't too much to want things from a parent.
  parent_argument:
    summary: arguing at home
    suggestion: { type: tip, id: argument-at-home }
    actions: [calm_request, step_away, apologise]
    patterns: fight*|argu*|row|fought|fell_out ... <parent>, <parent> ... fight*|argu*|yell*|shout*|scream*|nag*|on_my_back|on_at_me|mad_at_me|angry_at_me|angry_with_me|had_a_go|criticis*|criticiz*, turn* into a row|lecture, got yelled|shouted at for, <parent> and i|me had|have|got_in|got_into ... fight|fights|argument|row, screaming|shouting match with my <parent>
    reflections:
      - Clashing with someone you live with leaves nowhere to cool off.
      - Tension at home can hang in the air long after the words stop.
    details:
      - question: How have things been between you since?
        acknowledgement: It's hard to relax at home until it feels settled.
      - question: What do you think it's really about, underneath?
        acknowledgement: Arguments at home are often about more than the thing that starts them.
    questions:
      evidence:
        - What do you think was going on for them at that moment?
  not_heard_at_home:
    summary: not feeling heard at home
    actions:
      - draft_message
      - calm_request
      - tell_adult
    patterns: <parent>|family ... never|dont|doesnt|wont listen|listens|understand|understands|get_me|hear, cant talk to my <parent>|family
    reflections:
      - It's lonely when the people closest to you don't seem to hear you.
    details:
      - question: What have you been trying to get across?
        acknowledgement: It's frustrating to have something to say and no way to land it.
      - question: What tends to happen when you try to talk?
        acknowledgement: After a few tries like that, it gets harder to start.
    questions:
      evidence:
        - When has a conversation at home gone a bit better, and what was different?
      goal:
        - What's the one thing you'd most like them to take in?
  home_duties:
    summary: how much you do at home
    actions:
      - calm_request
      - tell_adult
      - enjoyable_activity
    patterns: babysit*, have to ... look_after|watch|pick_up|cook|raise ... <sibling>, do all the chores|cooking|cleaning|housework, third|second parent, like the parent|adult, translate ... <parent>, doing all the chores|cooking|cleaning|housework, i raise|am_raising my ... <sibling>, i am the one who ... cook*
    reflections:
      - That's a lot of responsibility to hold while you're growing up yourself.
    details:
      - question: What does it leave you no time for?
        acknowledgement: Your own time matters too.
      - question: What does a normal evening look like for you?
        acknowledgement: A lot of that probably goes unseen.
    questions:
      thought:
        - What do you think would happen if you did less?
      goal:
        - Which one job would you most like help with?
acknowledgements:
  - That helps me see how things are with {person}.
  - That helps me see what it's like at home.
cues:
  compared:
    patterns: like my <sibling>|cousin, compar* me
    reflections:
      - Being held up against someone else makes it hard to feel seen as you.
  criticised:
    patterns: lazy|ungrateful|selfish|attitude|disrespectful, calls|called me
    reflections:
      - Being described like that by family can really stick.
  chores:
    patterns: chores|dishes|tidy|tidying|clean|cleaning|washing|messy|laundry
    reflections:
      - Everyday jobs can turn into the battleground for bigger things.
  grades:
    patterns: grades|marks|homework|revision|revise|studying
    reflections:
      - So school follows you into things at home.
  retreat:
    patterns: go|stay|hide|went|sit in|to my room, headphones, go|went upstairs, out of my room
    reflections:
      - So you find a bit of shelter where you can.
  cold_silence:
    patterns: silent|silence|tense|awkward|eggshells, not|havent|arent talking|speaking|spoken|talked
    reflections:
      - A tense quiet at home can be as tiring as shouting.
  missing_out:
    patterns: miss|missing|missed out|everything|parties|the, friends ... allowed|get_to|go_out, cant go
    reflections:
      - So it costs you things that other people get to do.
  no_reason:
    patterns: because i|they|she|he said so, my house my, too young, say|says|think|thinks ... dangerous|not_safe
    reflections:
      - It's hard to argue with a reason that leaves no room for you.
  moving:
    patterns: have|might|going to? move|change_school*, sell|selling the house
    reflections:
      - So where you live is up in the air too.
  kept_in_dark:
    patterns: no_one tells|told, wont|dont|havent|didnt tell|told me, not told
    reflections:
      - Being kept in the dark leaves you to imagine the rest.
  not_trusted:
    patterns: trust
    reflections:
      - So trust is at the heart of this.
  unprotected:
    patterns: lets <them>, takes|take|took his|her|their side, sides with, do|does nothing
    reflections:
      - It's hard when it feels as if nobody's taking your side.
  left_waiting:
    patterns: i waited|wait|was_waiting, promised|promises, always does this
    reflections:
      - Being let down by someone you rely on is hard to shrug off.
  home_alone:
    patterns: so it is me $, on my own, by myself, home alone
    reflections:
      - So you've been left to manage a lot by yourself.
reflections:
  - When things are hard with {person}, it tends to come with you everywhere else.
  - Family stuff is hard to get a break from, because you live in it.
  - What happens at home tends to come with you everywhere else.
