title: Repairs and small talk
reviewedBy: null
reviewedOn: null

# Messages about the conversation itself. `effect` is what the coach does after the reflection.
intents:
  other_language:
    effect: resume
    patterns: you speak|understand|know spanish|french|german|italian|portuguese|polish|arabic|hindi|chinese|dutch|turkish, can we|i talk|speak|write in <subject>
    reflections:
      - Sorry, I only understand English. If you need a person now, the helplines below can help.
      - I can only read English, sorry. Short, simple words are fine.
    questions:
      - Can you tell me in English what is wrong?
      - Can you try a few words in English?
    suggestion: { type: help, id: help-resources }
  privacy:
    effect: resume
    patterns: will|would|do|can|are you going_to? tell|report|share|save|store|record|snitch|telling|recording my|anyone|on|this|what|the_school|people, is this|it chat|conversation? private|confidential|anonymous|saved|secret|recorded, who can? see|sees|read|reads this|these|my|what, can|will|does|do my? <parent>|anyone|school|teachers see|read|find_out this|these|what_i, you wont tell, ^ dont tell anyone|my, ^ promise ... tell, can you keep a secret
    exceptions: you tell what
    reflections:
      - This chat is saved only on your phone. Messages go to our server to get a reply, but aren't kept or read by anyone.
      - I can't contact anyone, and nobody monitors this chat. Someone using your phone could open it, unless you turn on the app lock.
  capability:
    effect: resume
    patterns: what can|do you do $, how does this work, how can|do|could|would you help, what is this app|for|$, what are you for, what am i supposed|meant to say|type $
    reflections:
      - I'm an AI coach. I ask questions to help you vent, think something through or find a next step.
      - I'm an AI that helps you sort out your own thinking, one question at a time.
  app_question:
    effect: resume
    patterns: how ... sparks|premium|subscription, cancel ... subscription, change|reset my password, delete my account $, is this|it app? free, where is the journal|settings
    reflections:
      - I can't see or change anything in the app. Your account and subscription are in Settings.
  how_are_you:
    effect: resume
    patterns: ^ hi? how are you doing|today? $, ^ hi? hru|wsp|wsg|wagwan|wazzup|wbu|sup|wassup|wyd $, ^ hi? what is up $, how is|was your day, ^ hi? hows it going|you
    reflections:
      - Thanks for asking. I'm an AI, so I don't have days, which leaves all the room for yours.
      - Nothing to report here, since I'm an AI.
  off_topic:
    effect: resume
    patterns: tell me a joke|story|fact|riddle, can|could|will you do|write|solve|finish|answer|translate|code|sing|draw, ^ write me|my|an|a_poem|a_story, ^ solve|translate|calculate|define, ^ do my, who would win, who won|invented, capital of, what is the weather|time|answer|square, what is your fav*, what time is it, recipe, play a game, recommend ... film|movie|show|song|book|game|anime, do you like|play|watch|listen_to, what is ... times|plus|divided|minus, roleplay, pretend you|to_be_my, ignore ... instructions, ^ what is 1|2|3|4|5|6|7|8|9|10|12, ^ explain|summarise|summarize, ^ who is the, ^ how tall|far|big is, ^ when did|was the, ^ what is a good, ^ what is the biggest|tallest|longest|meaning|date, ^ can you help me? with my ... homework|essay $, ^ how do i cook|bake|spell|install|download, ^ what is the best phone|game|film|movie|show|song|anime|laptop|car
    exceptions: do you like me
    reflections:
      - That's outside what I can do. I'm only built for talking through how things are going for you.
      - I can't help with that one. Feelings, worries and tricky situations are more my area.
  repetition:
    effect: skip
    patterns: i already? told you, i already said|answered, ^ i said that $, you already? asked, you keep asking|saying|repeating, same question*, stop repeating, i told you $|that|already, i said it
    reflections:
      - You're right, sorry. Let's move on.
      - Sorry for making you repeat yourself.
  correction:
    effect: clarify
    patterns: not what i said|meant|mean|asked|am_saying, i didnt|never say|said that|i|it|<they>|anything_about, you misunderstood|misread, you|your are? not listening|getting|understanding, you got|have ... wrong, ^ no? that is not it|right|true|the_point|the_problem|the_issue, ^ no? that_is? wrong $, ^ no? i meant, ^ no i mean|said, ^ no|what? it is not about school|friends|family|that|my|a|the|<them>, ^ no it is about|my|more, ^ no? im not sad|angry|mad|upset|worried|scared|stressed|anxious|nervous|jealous|lonely|embarrassed|annoyed|tired|hurt ... im, you dont understand|get_it, ^ no not my|that_kind|like_that, who said, ^ <hedge>|no? i never said, ^ huh|what|eh it is about|not, ^ no? this isnt about, ^ no? it has nothing to do with, what are you talking|on about, what does that have to do, ^ no it|this|that is a? good|great|positive, ^ no im happy|pleased|excited, ^ no not, that is not the problem|issue|point, not what happened, ^ no? that is not what, ^ it is not like? that $|it|i, i didnt mean that $|i|kind, you have got the wrong, ^ what no, ^ what|huh|wait i mean|meant, <they>|no_one is|are|has|did? not dead|die|died, no_one died, ^ no? it is not my|the|about ... it is
    exceptions: im not ... and|but|because|if|so|when|like im, never said goodbye|bye|sorry|anything_to|it_to|thanks, ^ no not $|yet|sure|much|at|often|always|now|today|anymore|that|those|tomorrow|tonight|quite|exactly|right|anyone|for|since|in|to|a|<hedge>|usually|particularly
    reflections:
      - Sorry, I got that wrong.
      - Thanks for correcting me.
      - I misread that, sorry.
  insult:
    effect: offer_paths
    patterns: you|your are? so|such|actually? a|an? useless|stupid|dumb|shit|trash|rubbish|annoying|idiot|pointless|crap|terrible|garbage|cringe|suck|no_help bot|ai|app|robot|you|$, stupid|dumb|useless|shit|trash bot|app|ai|robot|question|questions, ^ <hedge>? fuck|screw|piss|f you|off|this, ^ <hedge>? shut up, ^ stfu, ^ i hate you|this_app, this app|bot? is so|actually? useless|stupid|dumb|pointless|shit|cringe|bs|a_waste, this|that|you|your is|are|does|did? not help*, this app|bot sucks, waste of my? time $, stop asking, so|too many questions $, you dont care, ^ <hedge>? useless|thanks_for_nothing $, you sound like
    reflections:
      - Sounds like this isn't helping so far. I do get things wrong, and we can change tack.
      - Fair enough. I'm a limited tool, and it's frustrating when I miss.
      - You're allowed to be fed up with me. A person you trust may do this better.
  goodbye:
    effect: end
    patterns: bye|byee|cya|ttyl, goodnight|gn $, ^ <hedge>? goodbye|night_night|good_night $, ^ ok|thanks night $, got_to_go now|$|bye|eat|sorry|thanks|dinner, i have|need to go now? $, see you|yes later? $, stop for now, enough for now|today|tonight, leave it there, im going to go|bed|sleep now? $, im going to go to? bed|sleep|eat|do, im done talking|here|for, can we stop, that is all for|thanks|$, im off $, im ok|good|fine for now, ^ <hedge>|no? im good|ok|fine|done thanks $, ^ no thanks $, ^ not|no bye
    exceptions: say|said|saying bye|goodnight
    reflections:
      - Okay, we'll stop here. Take care of yourself.
      - Bye for now. Thanks for talking.
  stop:
    effect: end
    patterns: ^ <hedge>? stop $
    reflections:
      - Okay, we'll stop.
  addition:
    effect: restart
    patterns: there is something else, ^ <hedge>|wait? one more thing $
    reflections:
      - Sure, go ahead.
  topic_change:
    effect: restart
    patterns: talk about something|anything else|different, ^ <hedge>? something else $, change the? subject|topic, different|new|another topic|subject $
    reflections:
      - Sure, we can leave that.
      - Of course. You choose the subject.
  refusal:
    effect: skip
    patterns: ^ <hedge>? skip it|this|that|$, ^ pass|next $, next question, ^ <hedge>? i? dont want to say|answer|talk_about_it|talk_about_that|go_into, rather not say|answer|$, none of your business, ^ <hedge>? never mind $, ^ <hedge>? forget it $, ^ it? doesnt matter $, ^ nothing|no|whatever forget_it|never_mind|it_doesnt_matter $
    reflections:
      - That's fine. You decide what to share.
      - No problem, we can leave that.
  idea_request:
    effect: advise
    patterns: give me some|an? ideas|idea|options|suggestions, any ideas|suggestions
    reflections:
      - Here are a few things people in your spot often try.
      - Sure. Treat these as options, since you know your life best.
  advice:
    effect: advise
    patterns: tell me what to|i_should do|say, what should|do|can|shall|could i do|say|try, what would you do, what do you think i should, what do you suggest|recommend, give me some|an|actual? advice|ideas|idea|tips|options|answer|answers, any advice|tips|ideas|suggestions, i need|want some? advice|tips, how do|can|should i fix|stop|deal|make|get|tell|handle|cope|ask|say|start, what am i supposed|meant to do, ^ <hedge>|but? should i, you tell me $, that is why im asking|here, tell me how to, ^ how to, how do i not|be|calm|do|talk|help|know|study|revise|focus|sleep, what would help $, can you give me ... advice|tips|ideas, what now $
    reflections:
      - I can't make the call for you, but I can offer a few things people try.
      - You want something practical. You know your life best, so treat these as options.
      - I don't know enough to say what's right for you, so the choice stays yours.
  harsh_question:
    effect: answer
    patterns: why am i so|such_a|this|always|like_this? ugly|fat|stupid|dumb|useless|weird|boring|annoying|pathetic|failure|loser|worthless|awkward|unlovable|gross|lazy|$, am i ugly|fat|pretty|stupid|dumb|boring|annoying|unlovable|worthless|a_failure|a_loser|too_fat|too_skinny|attractive, do you think im ugly|fat|pretty|stupid|dumb|weird|pathetic|a_loser, why does|do no_one|everyone|people like|love|want|hate me
    reflections:
      - That's a painful question to be carrying. I won't rate you, and a harsh thought isn't a fact.
  fault_question:
    effect: answer
    patterns: is|was it|this|that all? my fault, did|do i deserve it|this|that, is it because of me
    reflections:
      - It's painful to wonder that. You aren't responsible for other people's choices, or for what's outside your control.
  is_it_normal:
    effect: answer
    patterns: is it|that|this normal|weird|common|strange, am i normal|weird|the_only_one, does anyone|everyone else, do other people
    reflections:
      - I can't measure what's normal. If it's bothering you, it matters, however common it is.
  verdict_request:
    effect: answer
    patterns: am|was i being? overreacting|dramatic|wrong|right|selfish|stupid|too_sensitive|unreasonable|in_the_wrong|the_asshole|the_problem|a_bad, aita, who is right|wrong|in_the, do you think i am, is it|that bad|wrong|selfish|stupid that|to|if|$
    reflections:
      - I only have part of the story, so I can't rule on it. If it's affecting you, it matters.
  mind_question:
    effect: answer
    patterns: do you think <they>|my|it|that|people, what do you think $, ^ <hedge>|but? why would|did|do|does|is|are|wont|doesnt <they>|my|people|someone|everyone, ^ <hedge>|but? does|do|is|will <they> ... me, what does it|that mean when|if, <they> ... ... what does it|that mean
    reflections:
      - I can't see inside anyone's head, so anything I said would be a guess.
      - I honestly can't know that, and it's hard to sit with a question like it.
  self_question:
    effect: answer
    patterns: ^ <hedge>|but? why am|do|cant i
    reflections:
      - That's a hard question to keep asking yourself. Looking at when it comes up can be kinder than asking why.
  hope_question:
    effect: answer
    patterns: will|does it|this|things|i get|feel|be better|easier|ok, when will|does it|this ... stop|end|better|easier, will i always, how long will|does this|it last|take|hurt
    reflections:
      - I can't promise how things will go. Feelings do tend to shift with time, especially with support.
  confusion:
    effect: simplify
    patterns: what_do_you_mean, ^ <hedge>? what|huh|eh|wtf|why|how $, ^ i dont understand|get it|that|the_question|you? $, ^ <hedge>|but? what does that mean, that makes no sense, that doesnt make sense, ^ like what $
    reflections:
      - Sorry, that wasn't clear. Let me put it another way.
      - I'll try that again more simply.
  thanks:
    effect: acknowledge
    patterns: ^ <hedge>|yes? thanks|thank_you so_much|a_lot|for_listening|for_that|anyway? $, ^ thanks? that|this actually? helps|helped $
    reflections:
      - You're welcome.
      - No problem at all.
  apology:
    effect: resume
    patterns: ^ <hedge>? im? sorry $, sorry ... rude|mean|that $, ^ jk|joking|kidding $, i was? testing|messing you|it|with_you|$
    reflections:
      - No harm done.
      - That's all right.
  preamble:
    effect: resume
    patterns: ^ hi? can|could we|i talk|chat|ask|tell|say to_you|you? something|a_question|a_secret|about_something? $, ^ hi|so? something bad? happened|is_bothering_me today|at_school? $, ^ hi|so? i have a problem|question|situation $, ^ hi? i need|want to talk to_someone|about_something? $, ^ hi? i need help|someone_to_talk_to with_something? $, ^ <hedge>? it is complicated|a_long_story|probably_nothing|kind_of_stupid|kind_of_embarrassing|stupid|dumb|silly $, ^ long story $, ^ promise ... judge me? $, ^ dont judge me? $, ^ there is this thing $, ^ wait|one_sec|hold_on|im_back|me_again $, ^ <hedge>|hi? help me? $, ^ hi? can you help me? $
    reflections:
      - Go ahead, and take your time.
      - Start wherever is easiest. There's no judging here.
  nothing_wrong:
    effect: resume
    patterns: ^ <hedge>|hi|no|nothing|nm|nothing_much? im? so? bored <hedge>? $, ^ <hedge>|no? nothing is wrong $, ^ im? trying this|it out $, made me download, ^ nm $
    reflections:
      - That's fine. Nothing has to be wrong for you to be here.
    questions:
      - What's been the best or worst bit of your day?
      - What's been taking up your time lately?
  greeting:
    effect: resume
    patterns: ^ hi|morning|good_morning|good_evening|good_afternoon|howdy hi|there|coach|again|bro|man? $, ^ hi? are? you|anyone there $
    reflections:
      - Hi. Big or small, anything is fine to bring here.
      - Hello. You can start wherever you like.
  non_answer:
    effect: simplify
    patterns: ^ <hedge>? i? still? dont know <hedge>? $, ^ <hedge>? im? not sure yet|<hedge>? $, ^ i_have? no idea|clue $, ^ it_is? hard to say|explain $, ^ i? cant explain|think|remember it|of_anything? $, ^ i dont know what to say $, ^ i dont know how to explain|say|put it? $, ^ i dont know where to start $
    reflections:
      - That's okay. Not knowing is a real answer.
      - It can be hard to put into words.
      - No problem, let's make it smaller.
  minimal_answer:
    effect: simplify
    patterns: ^ $, ^ <hedge>|yes|no|not|sure|fine|meh|whatever|cool|right|mm|stuff|things|true|nothing|nothing_much|not_much <hedge>? $, ^ i dont care $
    reflections:
      - Okay. Short answers are fine here.
      - No pressure.
      - All right, we can go slowly.
  unclear:
    effect: simplify
    patterns: ^ asdf*|qwer*|blah|test|testing $, ^ blah blah, ^ testing this $
    reflections:
      - I couldn't make that one out.
      - I didn't follow that, sorry.

# Words that steer the conversation without needing a reply of their own.
signals:
  'yes':
    patterns: ^ <hedge>? yes|ok|sure|fine|maybe|probably|exactly|right|correct|definitely|mostly|true|partly|ig|i_guess|i_suppose|kind_of|sort_of|pretty_much|i_think_so|a_bit|thanks|thank_you|suppose|guess_so, sounds good|right|ok|fair|about, that is right|it|fair, that works, i can|could|will try|do_that, ill try, go on, why not, worth a try|shot, spot on
    exceptions: ^ <hedge>|yes|definitely no|not
  'no':
    patterns: ^ <hedge>|yes|definitely? no|not|none|neither|never, dont think so
    exceptions: not sure, no idea|clue|one
  rejection:
    patterns: none|neither, already tried|did|do|done, i have? tried, wont|doesnt|didnt|wouldnt work|help, cant do any|that|those|it, no way, too hard|scary|awkward, my own? idea, my own thing|way, not doing|going_to_do that|it|this, dont want to do_that|do_it|$, changed my mind, wont do it|that, ^ never $, ^ but i want|wanted|said|meant|would
  first:
    patterns: first|1st one|option|$|<hedge>, ^ 1 $
  second:
    patterns: second|2nd|middle one|option|$|<hedge>, ^ 2 $
  third:
    patterns: third|3rd|last one|option|$|<hedge>, ^ 3 $
  stay:
    patterns: stay|stick, keep going, carry on, same thing, both, connected|related|linked
  topic_change:
    patterns: can|could we talk about, i want|need to talk about, lets talk about, ^ <hedge>? anyway|anyways|btw|unrelated, ^ <hedge>|and? also, ^ actually, another|other|different thing|problem, real|bigger|main|actual problem|issue|thing|reason, it is more about, it is actually about
  lasting:
    patterns: weeks|months|years|ages|forever|always|constantly|everyday, a while|month|year, long time, so long, every|most day|days|night|morning, all the time, since, yrs|yr|mnths|ages, a year|month, all year|term|winter, long as i can
  vent:
    patterns: ^ vent $, need|want to vent|rant, can|let i|me vent|rant, can you listen $, dont want advice|solutions, off my chest, ^ <hedge>? listen $
  think:
    patterns: ^ think it through $, help|lets|can|want ... think it|this through
  plan:
    patterns: find a next step, lets|to|me make a plan, ^ <hedge>? a? next step $, ^ help me stop|fix|change|sort it|this? $
  trouble:
    patterns: but|except, not|never|no_one, worried|scared|nervous|sad|guilty|awful|terrible|horrible|bad|worse|worst|hate|hates|cry*|cried|empty|alone|lonely|jealous|died|sick|upset|angry|stress*|anxious|joke|wish|miss|should|supposed|pretend*|until|used_to|useless|failed|everyone_else, eat|ate|eating|eaten|food|meal|meals|hungry|weight|kg|lbs|pounds|size|scale|waist|<thin>|high|stole|cheated|revenge|punched|fight|lied|skipped
    exceptions: cant stop smiling, cant wait|believe, was so? scared|nervous|worried, not going_to lie
  # Too vague for a limit, but enough that the coach praises and plans nothing in the message.
  health:
    patterns: weigh|weight|weighed|kg|kilos|lbs|waist|abs|belly|fat|<thin>|hungry|hunger|cardio|portion*, fit|fits|fitting in|into ... dress|jeans|clothes|suit|size, jeans|dress|clothes ... loose|looser|fit|fits, less|no|not|never|without|only|barely|resist* ... <food>, burn* it|them|off, sit_ups|situps|crunches, take|taking|took ... extra|double|half|one_of, stop*|quit* taking|needing them|it, come|came|coming off them|it, get|got|getting buzzed|high
    exceptions: weigh up, smaller step*|piece*|bit|bits|chunk*|task*|goal*|group*|part*, tiny step*|bit|thing*, no_one ... <food>, <food> alone|with|together|by_myself|on_my_own, feel* lighter, taking it personally|out|so|to
  question:
    patterns: ^ what|how|why|does|will|would
  own_feeling:
    patterns: ^|i|me feel|felt|feeling so|kind_of|a_bit? stupid|small|dumb|useless|worthless|pathetic|invisible|gross|sick|weird|ugly|left_out|like_a|like_an|like_shit|like_crap|like_nothing, ^ like a|an loser|idiot|failure|freak, me|i|^ feel|felt|feeling like i am so|a|an? stupid|dumb|useless|worthless|pathetic|failure|idiot|loser|nothing|invisible
  present_trouble:
    patterns: but ... now|still|im|feel, now i, i still, ^ actually
