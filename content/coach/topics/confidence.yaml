title: 'Topic: confidence'
reviewedBy: null
reviewedOn: null

phrase: confidence
summary: doubting yourself
suggestion: { type: article, id: the-inner-critic-on-trial }
actions: [small_risk, note_wins, kinder_voice, rehearse_aloud, say_hello]
relatedTopics:
  [
    school,
    friends,
    overthinking,
    body_image,
    loneliness,
    social_media,
    family,
    future,
    low_mood,
    romance,
  ]
keywords:
  strong: confidence|confident, self esteem|doubt|worth, shy|shyness, doubt* myself, believe in myself, insecure, self belief, timid|introvert*|outgoing, tongue tied, chicken|chickened|chickening out, the guts|nerve|courage, inferior|inadequate|incompetent, put|putting myself down, eye contact, blush*|stammer*|mumbl*, go|turn bright? red, speak|speaking up, braver, worthless, not ... enough $|for|to, dont like myself, hand up, scared|afraid of being judged, i am the worst, compliment|compliments, raise my hand, what it takes, cant do anything right, looking|look|sound|sounding stupid|dumb, talk myself out, weakest link, side character, second guess myself, unconfident|insecurity|insecurities, too scared|shy|nervous to, embarrass myself, not good at, fraud, self conscious|critical|hatred|image, hard on myself, assertive
  weak: awkward, embarrass*, stupid|dumb|useless|failure|loser, team|audition|tryouts|match|solo, judged|judging, criticism, quiet, brave, talent*, nervous, stage, mess up, good at, suck at, myself, cringe
reflections:
  - Self-doubt can make you hold back from things you'd really like to do.
  - Confidence tends to come and go with the situation.
details:
  - question: Which part of that is staying with you most?
    acknowledgement: So that's the part that has stuck.
  - question: How has that been affecting the way you see yourself?
    acknowledgement: Doubt can take one moment and turn it into a story about who you are.
questions:
  situation:
    - Where does the doubt show up most?
    - What's a recent moment when you wished you felt surer of yourself?
  hardest:
    - What has the doubt cost you lately?
    - Which moments make you feel smallest?
  unsaid:
    - What would you like people to see in you?
    - What would you say or do if you weren't second-guessing it?
  support:
    - Who do you feel most at ease with?
  comfort:
    - What do you do that makes you forget to judge yourself?
  thought:
    - What does the critical voice in your head say, word for word?
    - What do you fear people will think?
  evidence:
    - What's something you've managed that the doubt leaves out?
    - When has that voice turned out to be wrong?
  other_view:
    - What would you say to a friend who talked about themselves that way?
  values:
    - What would you want to be known for, apart from being good at things?
  takeaway:
    - What would a fair coach say to you, in place of the critic?
  goal:
    - With a bit more confidence, what's the first thing you'd do?
  ideas:
    - What's one small thing that might build your confidence?
  feeling:
    - How does it leave you feeling?
    - What feeling comes with it?

situations:
  not_picked:
    summary: not getting picked
    suggestion: { type: article, id: you-are-not-finished }
    actions: [note_wins, talk_to_friend, kinder_voice]
    patterns: didnt make|get ... team|squad|part|role|cut|picked|callback|solo|lead, cut|dropped from ... team|squad, benched, on the bench, failed my driving|audition
    reflections:
      - Going for something and not getting it stings, because you put yourself out there.
    details:
      - question: What did getting it mean to you?
        acknowledgement: The more something means, the more missing it hurts.
      - question: What were you told about the decision?
        acknowledgement: Being on the receiving end of that decision is hard, whatever was said.
    questions:
      hardest:
        - What's the worst part of missing out?
      thought:
        - What is your mind saying this proves?
      evidence:
        - What can one decision not tell you about what you're capable of?
      goal:
        - What would you like to do about it from here?
  interview_nerves:
    summary: an interview
    actions:
      - rehearse_aloud
      - slow_breathing
      - kinder_voice
    patterns: have|got|for|about an|a|my job|first|college? interview, interview ... tomorrow|next_week|today
    reflections:
      - An interview asks you to show yourself to strangers, which can be daunting.
    details:
      - question: Which part of it is on your mind most?
        acknowledgement: It's hard to feel ready for something you can't fully predict.
    questions:
      thought:
        - What do you picture going wrong?
      goal:
        - What would you be pleased with, whatever they decide?
  performance_nerves:
    summary: nerves about performing
    suggestion: { type: article, id: stress-second-by-second }
    actions: [slow_breathing, rehearse_aloud, kinder_voice]
    patterns: nervous|scared|terrified|worried|anxious ... audition|tryouts|try_out|match|game|recital|performance|competition|solo|race, audition|tryouts|recital|competition|interview|big_game|big_match ... tomorrow|next_week|nervous|scared|saturday, stage fright, want to try_out|audition
    reflections:
      - Being watched while you do something you care about is a lot of pressure.
    details:
      - question: Which moment are you most nervous about?
        acknowledgement: So that's the moment the nerves gather around.
      - question: How does it go when nobody's watching?
        acknowledgement: An audience can change how the very same thing feels.
    questions:
      thought:
        - What do you picture going wrong?
      goal:
        - What would you be pleased with, whatever the result?
  embarrassing_moment:
    summary: an embarrassing moment
    suggestion: { type: article, id: the-embarrassing-t-shirt }
    actions: [kinder_voice, talk_to_friend, enjoyable_activity]
    patterns: embarrassed|humiliated myself, fool|idiot of myself, most|something embarrassing, i tripped|fell|slipped ... front|everyone, voice cracked, i missed ... penalty|shot|goal, cost|lost us|my_team the, own goal, called my|the teacher mum|dad, i ... farted|threw_up|fell_over|tripped_over|wet_myself|spilled ... front|class|assembly|everyone, ^ missed|dropped the|a penalty|shot|catch|ball, froze on stage, messed_up|blew|bombed|choked|flopped|ruined in|at? my|the ... audition|solo|recital|tryout|tryouts|performance|routine|race|lines, everyone|people saw me trip|fall|slip, forgot my lines
    reflections:
      - A moment like that can feel as if it's on a big screen, on repeat.
    details:
      - question: What happened straight afterwards?
        acknowledgement: The seconds after something like that can feel endless.
      - question: How have people been with you since?
        acknowledgement: After a moment like that, it's hard not to scan every face.
    questions:
      hardest:
        - Which second of it makes you wince most?
      thought:
        - What do you imagine people are thinking about it now?
      evidence:
        - How many of other people's awkward moments from last month can you remember?
      goal:
        - What would make it easier to face people again?
  shyness:
    summary: finding it hard to speak up
    suggestion: { type: tip, id: speaking-in-class }
    actions: [small_risk, say_hello, rehearse_aloud]
    patterns: too|so|am shy|quiet|awkward, socially awkward, scared|afraid|nervous|cant|struggle ... speak_up|talk_to_people|talking_to_people|hand_up|raise_my_hand|new_people|order_food|phone_calls, never know what to say, bad at talking|conversation*|small_talk, wasnt so shy, go quiet around, i never|dont|barely say_anything|talk|speak|join_in in|at|around|when, never put my hand up, cant make a phone call
    reflections:
      - Having things to say and feeling them get stuck is frustrating.
      - Speaking up can feel like stepping onto a stage.
    details:
      - question: What happens inside just before you'd speak?
        acknowledgement: A lot can go on inside during a silence that nobody else notices.
      - question: Who is it easiest to talk around?
        acknowledgement: Who's around can change how easily words come.
    exceptions: it|house|room|everything is so|too quiet|awkward, was|be|got|are so|too awkward|quiet
  perfectionism:
    summary: the fear of getting things wrong
    suggestion: { type: article, id: i-didnt-even-try }
    patterns: perfectionis*, be|is_not perfect, scared|afraid|terrified|fear|hate of|to? failing|failure|making_mistakes|mistakes|messing_up|being_wrong|getting_it_wrong|try, in case i fail|mess|get, give up ... not good, before i can fail
    reflections:
      - When mistakes don't feel allowed, even starting takes courage.
    details:
      - question: What does a mistake feel like it would mean?
        acknowledgement: So a mistake has come to feel like more than a mistake.
      - question: Where do you think that standard came from?
        acknowledgement: Standards can settle in so early that they feel like facts.
    questions:
      evidence:
        - What really happened the last time you got something wrong?
  people_pleasing:
    summary: finding it hard to say no
    suggestion: { type: tip, id: pressure-to-say-yes }
    actions: [prepare_no, small_risk, kinder_voice]
    patterns: people pleas*, cant|never|how_to say no, stand|stick up for myself, pushover|doormat, walk|walks all? over me, apologise|apologising|sorry for everything, never|cant stand|stick up for myself
    reflections:
      - Keeping everyone else happy can leave very little room for what you want.
    details:
      - question: What's something you went along with recently and wished you hadn't?
        acknowledgement: A yes can slip out before you've checked what you want.
    questions:
      thought:
        - What do you expect would happen if you said no?
      evidence:
        - How do you react when someone politely says no to you?
  feeling_inferior:
    summary: feeling that you don't measure up
    suggestion: { type: article, id: big-fish-small-pond }
    patterns: not|never good enough|at_anything, bad|suck|rubbish|terrible|useless|fail at everything, everyone ... better|smarter|talented than, no talent|talents, imposter|impostor, feel like a failure|fraud|loser, i am so|such_a|a? stupid|dumb|useless|boring|average|failure|loser, worst on|in the|my team|class, i hate myself, everyone in|at|on ... is|are so_much|way? better than
    reflections:
      - Feeling that you don't measure up is painful, and a feeling isn't the same as a fact.
      - That's a hard verdict to be handing yourself.
    details:
      - question: What tends to set that feeling off?
        acknowledgement: Knowing what sets it off helps show that it's a reaction, not a fact.
      - question: Who or what are you measuring yourself against?
        acknowledgement: Any measuring stick leaves out most of a person.
  criticised_in_public:
    summary: being told off
    actions:
      - talk_to_friend
      - kinder_voice
      - tell_adult
    patterns: coach|instructor|manager|boss|director|trainer|captain ... yelled|shouted|screamed|yells|shouts|had_a_go|called_me|embarrassed|humiliated|told_me_off
    reflections:
      - Being told off by someone in charge can sting for a long time afterwards.
    details:
      - question: Which part of what they said has stuck with you?
        acknowledgement: Words from someone in charge can echo for a long time.
      - question: What happened afterwards?
        acknowledgement: It's hard to carry on as normal after a moment like that.
    questions:
      hardest:
        - What was the worst part of that moment?
      unsaid:
        - What would you have liked to say back?
      thought:
        - What has it left you thinking about yourself?
      evidence:
        - Which part of it was fair, if any, and which wasn't?
      goal:
        - How would you like to feel next time you're there?
      ideas:
        - What's one small thing that might help with that?
acknowledgements:
  - Okay, that helps me see what you're up against.
  - Thanks for being open about it.
cues:
  holding_back:
    patterns: dont|never|wont|cant try|join|speak|say_anything|put_my|go|bother|talk, stay quiet|silent, trying out|new, joining
    reflections:
      - So the doubt ends up making some of your choices for you.
  rehearsing:
    patterns: rehears*|practice ... head, moment has? passed|gone, too late, sound stupid|dumb|weird, come|comes out wrong
    reflections:
      - By the time you've checked it in your head, the moment can be gone.
  at_ease:
    patterns: with|around my ... friend|friends|family|<sibling>, at home
    reflections:
      - So it changes depending on who's around.
  cared_a_lot:
    patterns: meant everything|a_lot|so_much, whole life, my dream|thing, trained|practiced|practised|played ... years|summer|months|since
    reflections:
      - You'd put a lot of yourself into this.
  others_made_it:
    patterns: friends|everyone ... got_in|made_it|got_picked|got_on
    reflections:
      - Watching other people get it makes it harder still.
