title: Next steps
reviewedBy: null
reviewedOn: null

# The only steps that the coach ever schedules. `label` is the quick reply that picks one.
# The coach does not ask for a time for a step with `startsNow`.
actions:
  ask_teacher:
    label: Ask a teacher one question
    phrase: ask a teacher about one thing you need
    patterns: ask|email|talk|speak|tell|see|go|message ... teacher|teachers|tutor|sir|miss, ask for help|an_extension|feedback|more_time, extension|retake|resit, move seats
    reflections: One specific question is easier to ask than "I don't get any of it". A message works too.
  ten_minute_start:
    label: Do just ten minutes
    phrase: work on one small piece for ten minutes
    patterns: ten|10|five|5|15|20|25 minutes|mins|min, timer|pomodoro, start|do|write ... first|easiest|intro|one_bit|a_bit|paragraph, ^ <hedge>? start|revise|study
    reflections: You're allowed to stop when the time is up. Starting is usually the steepest part.
  list_tasks:
    label: List it all and pick one
    phrase: list everything, then pick just one thing
    patterns: a|to_do list, timetable|schedule|planner|prioriti*, list it|everything
    reflections: A list turns one huge cloud into separate things, and only one needs you first.
  practice_questions:
    label: Test myself on one topic
    phrase: test yourself on one topic for ten minutes
    patterns: past|practice paper*|question*|test*, flashcard*|flash_cards|quizlet, test|quiz myself, record myself, mind map*, go over my notes, blurting
    reflections: Getting some wrong is useful, because it shows exactly where to look.
  review_mistakes:
    label: See where the marks went
    phrase: look at where two or three marks went
    patterns: go|look over|through|at ... wrong|mistakes|paper|test|feedback, where the marks
    reflections: You're looking for a pattern, like timing or one topic, and not for a verdict on you.
  rehearse_aloud:
    label: Practise the start out loud
    phrase: practise your first few lines out loud
    patterns: practice|practicing|practising|rehears*, cue cards
    reflections: Knowing the opening well can carry you through the shakiest part.
  phone_away:
    label: Put my phone out of reach
    phrase: put your phone out of reach for a while
    patterns: phone ... away|down|off|downstairs|outside|another|other|reach|across|kitchen, do not disturb, dnd, off my phone
    reflections: Distance does the work that willpower gets tired of.
  send_message:
    label: Send one calm message
    phrase: send one calm, honest message
    patterns: text|message|dm|snap|call|texting|messaging <them>, send ... message|text, reach out
    reflections: Short is fine. Say how it's been for you, ask one question, and then leave room for an answer.
  talk_in_person:
    label: Talk one to one
    phrase: ask for a calm one-to-one chat
    patterns: talk|speak|talking to|with <them>, ask <them>, tell <them> how|that|it|i, in person, face to face, one to|on one, be honest, bring it up
    exceptions: ask <them> to|if ... hang|come|meet|lunch|go, ask <them> about the|a|her|his|their
    reflections: Starting with "I felt" tends to go better than "You always". Pick a moment without an audience.
  apologise:
    label: Say sorry for my part
    phrase: say sorry for your part, without excuses
    patterns: apologise|apologising, say|saying|tell ... sorry, own up, come clean
    reflections: A good apology names what you did and what you'll change. They may still need time.
    exceptions: <them>|<they> to|should|could|would|will? apologise|say_sorry
  draft_message:
    label: Draft it without sending
    phrase: draft what you'd say, without sending it
    patterns: draft*, write|writing ... what_i, letter ... not|never|without send*, plan what|out, notes app
    reflections: Drafting lets you find the words with nothing at stake. You can decide later what to do with it.
  invite_someone:
    label: Invite one person to something
    phrase: invite one person to do something small
    patterns: invite|inviting, ask ... hang|come|meet|lunch, make plans, hang out with, suggest|organise|organize|plan a|something, suggest ... day, hang out
    reflections: A specific, small invitation is easiest to say yes to.
  give_space:
    label: Give it a day or two
    phrase: wait a day or two before you act
    startsNow: true
    patterns: give it|<them> a|some? day|time|space|few, ^ <hedge>? wait, sleep on it, leave it for
    reflections: Waiting on purpose is different from avoiding. Things often read differently after a night or two.
  check_in:
    label: Check in with them
    phrase: let them know you've noticed and you care
    patterns: check in|on, ask if|how <they>, be there for
    reflections: You don't have to fix anything. If you're ever worried about their safety, bring in an adult.
  prepare_no:
    label: Prepare a way to say no
    phrase: get one short way of saying no ready
    patterns: say|saying no, boundary|boundaries, stand up for myself
    reflections: '"No, not for me" is a complete answer. You don''t owe anyone a reason.'
  calm_request:
    label: Pick a calm moment to talk
    phrase: raise one thing at a calm moment
    patterns: calm moment|time, when ... calm|calmer|good_mood, sit ... down, compromise|negotiate|a_deal, explain, talk|speak to|with <them>|my_mum|my_dad|my_parents, tell|ask <them>, ask|tell my? <parent>, a sign, a rule, ask <them> to
    reflections: One topic and one request is plenty. Side by side, like on a walk, can be easier than face to face.
  quiet_place:
    label: Choose somewhere calm to go
    phrase: choose a safe, calm place for tense moments
    patterns: somewhere calm|quiet|else, go to my room, headphones, library, stay at
    reflections: You're allowed to step away from tension that isn't yours to fix.
  keep_record:
    label: Keep a record of what happens
    phrase: note down what happened, with dates and any screenshots
    patterns: screenshot*|record|evidence|proof|log
    reflections: A record makes it easier for an adult to act, and saves you from retelling it all.
  stay_near_ally:
    label: Stay near someone safe
    phrase: arrange to be near someone safe
    patterns: stay|stick|walk|sit near|with|close
    reflections: You shouldn't have to plan around this, but company can make those moments safer.
  block_and_report:
    label: Save it, block and report
    phrase: save the evidence, then block and report
    patterns: block|blocking, report the|their? account|accounts|post|video
    reflections: Screenshots come first, since blocking can hide the messages. You don't owe anyone a reply.
  say_hello:
    label: Say hi to one person
    phrase: say hi to one person and ask them something
    patterns: say hi, start a conversation, talk to ... new|person|girl|boy|guy, sit with|next, compliment, girl|boy|guy|kid|someone ... could talk to, talk to <them>
    reflections: It only has to last ten seconds. Familiar faces turn into friends through lots of small moments.
  start_small_talk:
    label: Start one small chat
    phrase: start one small, everyday chat with them
    patterns: ask <them> about|a|something|what|how, say hi, start a conversation|chat, talk|speak to <them>, small talk
    reflections: Something you both already share, like a class, is the easiest way in. Short is fine.
  find_group:
    label: Look up one club or group
    phrase: look up one club or group you might try
    patterns: club|clubs|volunteer*|society, join, football|netball|basketball|choir|drama|chess|team|band
    reflections: Doing something side by side takes the pressure off talking.
  reconnect:
    label: Message someone I miss
    phrase: message someone you'd like to hear from
    patterns: old friend|friends, someone i miss, reconnect, facetime
    reflections: '"This made me think of you" is enough. People are usually more pleased to hear than we expect.'
  small_risk:
    label: Do one slightly brave thing
    phrase: try one small, safe thing that takes some nerve
    patterns: brave, hand up, raise my hand, answer a|one question, speak up, comfort zone, order my
    reflections: Treat it as an experiment. Guess what will happen, then see what really does.
  note_wins:
    label: Note three things I managed
    phrase: note three things you managed, however small
    patterns: three|3|good things, things i managed|did_well|am_good, gratitude
    reflections: Minds keep the misses and drop the rest. This evens up the record.
  kinder_voice:
    label: Talk to myself like a friend
    phrase: answer one harsh thought as you would a friend's
    patterns: kinder|nicer|kind|nice to myself, myself like a friend, self talk
    reflections: It doesn't need to be glowing, only fair.
  mute_accounts:
    label: Mute what makes me feel worse
    phrase: mute a few accounts that leave you feeling worse
    patterns: mute|muting|unfollow*|unadd, stop looking|checking|stalking
    reflections: Muting is private, and you can undo it whenever you like.
  screen_break:
    label: Take a half-hour screen break
    phrase: take a half-hour break from your screen
    patterns: screen break, break from, log off|out
    reflections: It's easier if you decide first what you'll do with the half hour.
  limit_app:
    label: Put a limit on one app
    phrase: set a daily limit on one app
    patterns: screen time, timer|timers|limit|limits
    reflections: Pick a number you could really live with. A limit you keep beats a strict one you tap past.
  hide_app:
    label: Make one app harder to open
    phrase: remove or silence one app for a day
    patterns: delete|uninstall|remove|hide ... app|apps|it|<app>, notifications|greyscale|grayscale
    reflections: One day is enough to notice how often your thumb goes looking for it.
  worry_time:
    label: Set a ten-minute worry time
    phrase: set aside ten minutes for worries, away from bedtime
    patterns: worry time, set aside, save ... later
    reflections: When a worry turns up outside that time, jot it down and tell it when you'll be back.
  grounding:
    label: Try the five-senses exercise
    phrase: try the five-senses grounding exercise
    patterns: grounding|senses, 5 things
    reflections: It gives your attention somewhere real to stand when your thoughts are racing.
  enjoyable_activity:
    label: Do one thing I usually enjoy
    phrase: spend ten minutes on something you usually enjoy
    patterns: enjoy|hobby|draw|drawing|guitar|piano|music|bake|baking|paint|painting, distract myself
    reflections: You don't have to feel like it first. Sometimes the wanting only arrives after you start.
  wind_down:
    label: Wind down without screens
    phrase: wind down for twenty minutes without a screen
    patterns: wind down, read|reading, shower|bath, bed earlier, routine
    reflections: Dim and a bit boring is the aim. Resting still counts, even before sleep comes.
  steady_waking:
    label: Get up at the same time
    phrase: pick one waking time and set an alarm
    patterns: same time, alarm, get|wake up earlier|early|at
    reflections: A steady morning tends to pull the night into line, though it takes a few days.
  tomorrow_list:
    label: Park my to-dos on paper
    phrase: write down your to-dos before getting into bed
    patterns: to dos, to do list, park my
    reflections: Once it's on paper, your brain has less reason to keep reminding you.
  step_away:
    label: Plan how to step away
    phrase: choose a sentence for stepping away when it builds
    patterns: walk|step|walking away|out, leave the room, count to, cool off|down, take a minute|break
    reflections: Something like "I need five minutes, I'll come back" lets you leave without slamming anything.
  notice_signs:
    label: Spot my early warning signs
    phrase: note the first signs your body gives you
    patterns: warning signs, notice when, triggers|trigger
    reflections: The earlier you catch it, the more choice you have.
  share_memory:
    label: Share a memory with someone
    phrase: share one memory with someone who'd understand
    patterns: memory with, talk about <them>, share ... memories|stories
    reflections: People often stay quiet to protect each other, and are relieved when someone goes first.
  remember_them:
    label: Do something to remember them
    phrase: do one small thing to remember them
    patterns: remember <them>, photo|photos|album|scrapbook|grave|candle|flowers, memory box
    reflections: A song, a photo or a place all count. There's no right way to do it.
  explore_option:
    label: Find out about one option
    phrase: spend fifteen minutes finding out about one option
    patterns: research*|google, look up|into|at, find out, open day, work experience
    reflections: You're only collecting information. Nothing gets decided by looking.
  ask_experience:
    label: Ask someone how they chose
    phrase: ask someone older how they found their way
    patterns: how they chose, career*|advisor|adviser, ask someone who
    reflections: Most people's paths have more wrong turns than you'd guess.
  compare_options:
    label: Write what I like about each
    phrase: write what draws you to each option
    patterns: pros|cons, about each, weigh up
    reflections: Notice which list you want to make longer. That's information too.
  private_notes:
    label: Note what feels like me
    phrase: privately note moments when you feel most like yourself
    patterns: feels|feel like me|myself
    reflections: There's no deadline and no need for a conclusion. You're just noticing.
  comfortable_clothes:
    label: Wear something comfortable
    phrase: wear something you feel at ease in
    patterns: wear|wearing|outfit
    reflections: Comfort frees up attention for the rest of your day.
  tell_adult:
    label: Tell an adult I trust
    phrase: tell an adult you trust what's going on
    suitsAnyTopic: true
    patterns: adult, tell|telling|talk|talking|speak|ask|show to? my|a|the? school? <parent>|<relative>|<staff>, report it|them, ask|tell miss|sir
    reflections: You could open with "Something's been bothering me and I'd like some help." Writing it down works too.
  talk_to_friend:
    label: Talk to someone I'm close to
    phrase: talk it over with someone you're close to
    suitsAnyTopic: true
    patterns: talk|talking|speak|tell|call|text to? my|a? best|other? friend|friends|someone|<sibling>|cousin
    reflections: It can help to say first whether you want ideas or just an ear.
  write_it_down:
    label: Write it all down
    phrase: spend five minutes writing it all down
    suitsAnyTopic: true
    patterns: write|writing ... down|out|one, journal*|diary
    reflections: It doesn't need to be neat. On a page, thoughts hold still long enough to look at.
  slow_breathing:
    label: Try a minute of slow breathing
    phrase: try one minute of slow breathing
    suitsAnyTopic: true
    patterns: breath|breathe|breathing|breaths|meditat*
    reflections: Let the out-breath run a little longer than the in-breath. Quick help has a timer for it.
  write_note:
    label: Put it in a short note
    phrase: put what you want to say in a short note
    suitsAnyTopic: true
    patterns: write|writing|leave|give ... letter|note|card
    reflections: A note lets you choose your words. Read it over once before you decide whether to hand it over.
  ask_health_professional:
    label: Ask a doctor or nurse
    phrase: ask a doctor or school nurse about it
    patterns: doctor|doctors|gp|nurse|pharmacist|appointment
    reflections: You can start by asking what stays private. Bringing your question written down can make it easier.
  short_walk:
    label: Get outside for ten minutes
    phrase: get outside for ten minutes in daylight
    patterns: a walk, go|get outside, fresh air, walk the|my dog
    reflections: It doesn't have to lift your mood to count. Round the block is plenty.
