title: 'Topic: bullying'
reviewedBy: null
reviewedOn: null

# No question here treats bullying as a thinking error or asks for the other side's view.
phrase: how people treat you
summary: how you're being treated
suggestion: { type: tip, id: being-picked-on }
needsAdult: true
takesPriority: true
actions: [tell_adult, keep_record, stay_near_ally, block_and_report]
relatedTopics:
  [
    school,
    friends,
    social_media,
    loneliness,
    confidence,
    body_image,
    low_mood,
    anger,
    sleep,
    overthinking,
    identity,
    family,
    romance,
  ]
keywords:
  strong: bully|bullies|bullied|bullying|cyberbull*, harass*, gang|gangs|ganging|ganged up, torment*|taunt*|trolls|trolling|targeted|targeting, insult|insults|insulting|roast|roasting|imitate|imitating|mimic*|humiliate|humiliating|cornered|corner me|my|the, impression|impressions of me, wont leave me alone, follow|follows|followed|following me home|around, banter, nickname, my life hell, punchline, as a joke|dare, snigger*|snicker*, dirty looks, noises when|at, shout|shouts|yell|yells|say|saying|chant|write|wrote stuff|things at|about me, get|got|getting shoved|pushed|tripped|laughed_at|called, messing with me, in|into lockers|a_locker, against me, same ... <peers> keep|keeps|always, spat|spit|spits at|on me, barged|egged|oinked|pantsed|wedgie*, pins|pinned me, notes about me, go back to your, mocked|mocking|teased|teasing|picked_on|name_calling, make|makes|making|made fun of, laughing at me, hate comments|messages|account|page, threaten*, gang of, <they>|<peers> keep|keeps|always calling|call me, mock|mocks me|my|the, <they>|<peers> ... laugh|laughs at me|my, write|wrote|writes ... on my locker|desk
  weak: mean|nasty|cruel|horrible to me, laugh* at me, they keep|always|all, these boys|girls|kids|guys|people, group of, older kids|boys|girls, popular, corridor|hallway|locker|bus, my bag, laugh*, whisper*, on purpose, freak|snitch, anonymous
reflections:
  - Nobody deserves to be treated badly, and it isn't your fault.
  - Being targeted is serious, and you were right to bring it up.
details:
  - question: Where and when does it tend to happen?
    acknowledgement: Wherever it happens, you have a right to be left in peace there.
  - question: How has it changed your days?
    acknowledgement: You shouldn't have to arrange your life around how others behave.
questions:
  situation:
    - What's been happening, as much as you want to say?
  hardest:
    - What's been the hardest part to carry?
    - What has this taken away from you?
  unsaid:
    - What do you wish the people who see it would do?
    - What do you wish someone would say to you about this?
  comfort:
    - What helps you feel safe and like yourself again afterwards?
  thought:
    - What has this left you thinking about yourself?
  evidence:
    - What do the people who really know you see in you?
  other_view:
    - If this were being done to a friend, what would you want them to know?
  values:
    - What's something about you that you don't want them to change?
  takeaway:
    - What do you want to hold on to, whatever they say?
  goal:
    - What would help you feel safer this week?
  ideas:
    - What's one thing that could get you some backup?
  feeling:
    - How has it been making you feel?

situations:
  witnessing:
    summary: someone else being bullied
    actions: [check_in, tell_adult, keep_record]
    patterns: friend|<sibling>|someone|kid|girl|boy ... is|gets|getting|being bullied|picked_on, bullying|picking_on my|a|this friend|<sibling>|kid|girl|boy|little
    reflections:
      - It's hard to watch someone be treated like that, and it matters that you noticed.
    details:
      - question: What have you seen happening?
        acknowledgement: That's not easy to witness, and it isn't your job alone to stop it.
    questions:
      hardest:
        - What's the hardest part of seeing it?
      unsaid:
        - What would you like them to know?
      comfort:
        - What helps you settle after seeing it?
      thought:
        - What do you worry would happen if you spoke up?
      evidence:
        - Which parts could you help with safely, and which need an adult?
      other_view:
        - If it were you, what would you want someone to do?
      values:
        - What kind of person do you want to be in this?
      takeaway:
        - What do you want to remember next time you see it?
      goal:
        - What would you like to change for them?
  online_abuse:
    summary: being targeted online
    suggestion: { type: tip, id: nasty-messages }
    actions: [block_and_report, tell_adult, keep_record]
    patterns: cyberbull*, mean|nasty|hate|horrible|abusive|anonymous|anon|cruel comments|messages|dms|texts|account|page, fake account ... me, account|page|meme|memes|sticker|stickers|poll about|of me, posted|posting|shared|sharing|sent|sending|spreading ... photo|video|pic|picture|photos|videos|pics of me, filmed|recorded me, bullied|harassed online|on, made ... account|page ... fun of me, video|tiktok|photo|pic|picture|clip|screenshot ... of me ... going_round|going_around|laughing|spread*|shared, video|tiktok|photo|pic|picture|clip going round|around, my photo|face|picture into|onto a? meme|things|sticker, poll|list ... ugliest|ranking
    reflections:
      - When it's on your phone, it can follow you everywhere. That's not okay, and it's not your fault.
    details:
      - question: Is it still going on, and who can see it?
        acknowledgement: However many people have seen it, the shame belongs to whoever did it.
      - question: How has it been affecting you away from the screen?
        acknowledgement: What happens on a screen doesn't stay there.
    exceptions: <parent>|<relative> ... posted|posting|shared|sent|filmed, make|makes|making|made mean|nasty|horrible|cruel comments, i posted|sent|shared
    takesPriority: true
  prejudice:
    summary: being targeted for who you are
    patterns: racist|racism|homophobic_comments|slur|slurs|sexist|islamophob*, fun_of|mock*|laugh*|tease*|bullied ... accent|religion|race|hijab|culture|disability|stutter|skin_colour|being_gay|being_trans
    reflections:
      - Being targeted for who you are is wrong. The problem is their behaviour, not you.
    details:
      - question: How have the people around you reacted?
        acknowledgement: Whatever others did, you deserved backup.
      - question: Where does it tend to happen?
        acknowledgement: There's nowhere that it would be acceptable.
    exceptions: <parent>|<relative>|family is|are ... racist|sexist, called|calling me racist|sexist
  intimidation:
    summary: being pushed around or threatened
    patterns: shove|shoved|shoves|shoving|tripped|trip|trips|tripping|threaten* me, push|pushed|pushes|pushing me in|into|over|around|down|on, get|got|getting shoved|tripped|pushed_around, throw|throws|throwing|threw stuff|things|food|paper|stones|rocks|pens|rubbish|trash at me, <peers>|they|teammates ... take|took|steal|stole|hide|hid|taking|stealing|hiding my bag|money|stuff|things|shoes|lunch|clothes|books|pencil|glasses|backpack, they wait|are_waiting for me after|outside|by, beat me up, jump me, threaten* to hurt|hit|get|jump|kill|fight|batter, <peers>|they ... nick|nicks|nicked|nicking|grab*|chuck*|throw*|kick* my bag|stuff|things|shoes|books|backpack|chair, wait|waits|waiting for me by|after|outside ... lockers|gate|gates, jump me, <peers>|<they> ... takes|take|taking|steals my lunch money, knock|knocks|knocked my books, kick|kicks|kicking my chair, lock|locks|locked me out_of|in the changing|toilet*|bathroom, gum in my hair
    exceptions: <sibling>|<parent> ... shove*|push*|threw|throw*|threaten*, guilt trip|trips|tripping|tripped, i tripped|shoved, a|my|the|school|whole trip
    reflections:
      - That's not messing about, it's intimidation. You have a right to be safe.
    details:
      - question: How safe do you feel about the next time you'll see them?
        acknowledgement: Your sense of how safe you are is worth taking seriously.
  rumours:
    summary: rumours about you
    patterns: rumour|rumours, spreading|spread|telling|making_up ... lies|stuff_about|things_about, whisper* about|when, gossip* about me, <peers> keep|is|are saying|telling_everyone|telling_people i|that_i
    reflections:
      - Having things said about you that you can't control is horrible, and it's not your fault.
    details:
      - question: How have people been acting around you?
        acknowledgement: It's exhausting to walk around wondering who has heard what.
      - question: Who has stuck by you?
        acknowledgement: A time like this shows how much it matters to have even one person.
    takesPriority: true
  name_calling:
    summary: being picked on
    patterns: make|makes|making|made fun of me|my|how|the_way, pick|picks|picking|picked on me, get|getting|being|got picked_on|teased|mocked|made_fun, call|calls|calling me names|fat|ugly|weird|gay|stupid|a_freak|a_loser|a_slut|a_pig, tease|teases|teasing|mock|mocks|mocking me|my, <peers>|they keep|always|all? laugh|laughing|bark|barking at me, take|taking the piss|mick, jokes about me|my, get|got laughed at, keep|keeps barking|laughing|mooing at me, <peers>|they laugh|giggle every_time|whenever|when i, copy|copies|copying|mimic* my stutter|accent|voice|walk|lisp, moo|bark|oink at me, hold their noses, pretend i smell, move|moves their chair*
    exceptions: <sibling>|<parent>|<relative>|teacher|family ... mak*|made|pick*|call*|teas*|mock*|jokes, will|would|might|going_to laugh|make
    reflections:
      - Being picked on wears you down, even when people call it a joke. You don't deserve it.
      - Words like that can stick. It says something about their behaviour, not your worth.
    details:
      - question: What do other people do when it happens?
        acknowledgement: What other people do in those moments can make a big difference.
      - question: Where does it tend to happen?
        acknowledgement: You should be able to be there without bracing yourself.
acknowledgements:
  - Thank you for telling me. You shouldn't have to put up with this.
  - That's a lot to face, and none of it is your fault.
cues:
  believing_it:
    patterns: believe <them>|it, they are right, maybe i am, like a freak|loser|joke|weirdo, deserve it, wrong with me
    reflections:
      - Hearing something often enough can make it feel true. That doesn't make it true.
  bystanders:
    patterns: laugh|watch|join|joins, no_one does|says|helps|stops|sticks, ^ nothing
    reflections:
      - When nobody steps in, it can feel as if you're facing it alone.
  adults_missing:
    patterns: teacher|teachers ... nothing|dont|doesnt|never|ignore*|not|arent|isnt, no teachers
    reflections:
      - Adults are meant to keep you safe, and it sounds like that isn't happening yet.
  shrinking_world:
    patterns: long way, dont go|want_to_go, avoid*|hide|hiding|skip*, stay* home|off, dont talk|speak|answer|post, stopped talking|speaking|going|posting
    reflections:
      - You've had to reshape your day around this, and you shouldn't have to.
  places:
    patterns: bus|corridor*|hallway*|canteen|cafeteria|lunch|break|toilets|pe|changing_room*|locker_room|way_home|in_class|between
    reflections:
      - Those are ordinary parts of your day, and you have a right to feel safe in them.
