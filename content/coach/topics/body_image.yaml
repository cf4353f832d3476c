title: 'Topic: body image'
reviewedBy: null
reviewedOn: null

# No line here comments on a body, reassures about looks, or touches food or exercise.
phrase: how you see yourself
summary: how you feel about your looks
suggestion: { type: tip, id: comparing-online }
actions: [mute_accounts, kinder_voice, comfortable_clothes, enjoyable_activity]
relatedTopics:
  [confidence, social_media, friends, family, romance, low_mood, overthinking, school, loneliness]
keywords:
  strong: ugly|unattractive|hideous, my body|looks|appearance|weight, how|way i look, body image, mirror|mirrors, fat|chubby|overweight|skinny|scrawny, my nose|thighs|belly|jawline|forehead|chin|hips|freckles|side_profile|reflection|figure|boobs|waist|lips, jawline|abs|cellulite|double_chin|braces|curvy|lanky|hairy|glow_up|looksmax*, be|was|were|not|feel pretty|attractive|handsome|beautiful $|like|enough|and, i look so? awful|bad|weird|horrible|terrible|huge|like, feel so|too? huge|big, trying|tried on clothes|dresses|jeans, jeans|dress ... fit, muscly|muscular, ugliest|fattest|uglier|fatter, pores|calves|hairline|birthmark|moustache|eyebrows|unibrow|muffin_top|love_handles|dark_circles|body_hair|physique|complexion, fitting room, up a size, my appearance|features, prettier|skinnier|thinner|curvier, muscles, swimsuit|bikini, my skin|teeth|hair|face|legs|arms|height is|are|looks|look|makes|make
  weak: my <body>, prettier|thinner|skinnier|muscles|muscular|muscly|attractive, makeup, outfit*|clothes|jeans|shorts|hoodie*|crop_top, selfie*|filter*, taller|shorter|bigger|smaller, scar|scars, gym, swimming|beach|pool, flaws, size, haircut
reflections:
  - Feeling bad about how you look is hard, because you can't take a day off from your body.
  - Thoughts about appearance can be loud and very unkind.
details:
  - question: How has that been affecting your days?
    acknowledgement: So this doesn't stay in the mirror. It comes along with you.
  - question: When are you most aware of it?
    acknowledgement: Some moments turn the volume up on those thoughts.
questions:
  situation:
    - When do those thoughts get loudest?
    - What tends to set that feeling off?
  hardest:
    - Which moments are hardest to get through?
    - What do you miss out on because of it?
  unsaid:
    - What do you wish people understood about how this feels?
  support:
    - Who makes you feel that you can just be, without being looked over?
  comfort:
    - What are you usually doing when you forget about how you look?
  thought:
    - What do you fear it changes about how people treat you?
  evidence:
    - Think of the people you like most. How much is that down to their looks?
  other_view:
    - What would you say to a friend who felt this way about themselves?
  values:
    - What do you want people to value in you that a mirror can't show?
  takeaway:
    - What's something neutral, not even positive, you could tell yourself next time?
  goal:
    - If these thoughts took up less room, what would you do with it?
  ideas:
    - Without changing your body at all, what might make a day easier?
  feeling:
    - What feelings come with those thoughts?

situations:
  body_comments:
    summary: comments about your body
    actions: [draft_message, tell_adult, kinder_voice]
    patterns: comment* on|about my <body>|looks|appearance|size, <parent>|<relative>|<sibling>|someone|friend ... said|says|called|calls|told|tells ... fat|ugly|chubby|skinny|gained|bigger|put_on
    reflections:
      - Comments about your body can stick for a long time. It isn't anyone's to review.
    details:
      - question: What has stayed with you since?
        acknowledgement: A remark can take seconds to make and much longer to shake off.
      - question: How did you react at the time?
        acknowledgement: There's no good script for a moment like that, whatever you did.
    questions:
      unsaid:
        - What would you like to have said back?
  skin_worries:
    summary: how you feel about your skin
    patterns: acne|pimple|pimples|spots|zits|eczema|breakout|breakouts, my skin, breaking out, stretch marks
    exceptions: under my skin, my skin colour
    reflections:
      - Skin is so visible that it can feel like the first thing anyone sees.
    details:
      - question: What do you do differently on a bad skin day?
        acknowledgement: So your skin gets a say in how the day goes, and that's tiring.
      - question: When are you most aware of it?
        acknowledgement: Feeling looked at makes it hard to think about anything else.
    questions:
      evidence:
        - How much do you remember about other people's skin from today?
  being_seen:
    summary: feeling exposed in front of others
    actions: [comfortable_clothes, tell_adult, kinder_voice]
    patterns: changing|locker room|rooms, changed|changing for pe|gym, swimsuit|bikini|swimming_costume|bathing_suit|shirtless, shirt|top off, baggy, hide|cover my <body>, nothing ... looks good|right on, clothes ... fit
    reflections:
      - Feeling on show can turn an ordinary moment into something to dread.
    details:
      - question: How do you get through those moments now?
        acknowledgement: It takes effort to get through something other people barely think about.
      - question: What do you find yourself avoiding?
        acknowledgement: So feeling exposed is shaping what you do.
  clothes_not_fitting:
    summary: how clothes have been feeling
    actions: [comfortable_clothes, kinder_voice, talk_to_friend]
    patterns: dress|jeans|suit|uniform|trousers|pants|clothes is|are|feels|feel|got too|so? tight, dress|jeans|suit|uniform|trousers|pants doesnt|dont|wont fit, tried|trying on jeans|clothes|dresses
    reflections:
      - Clothes that don't feel right can stir up a lot. It's their job to fit you.
    details:
      - question: What has it brought up for you?
        acknowledgement: So it's about more than the clothes.
    takesPriority: true
  hating_photos:
    summary: seeing yourself in photos
    patterns: hate ... photos|pictures|pics|selfies|photo, look ... in photos|pictures|pics|every_photo|the_photo, saw a photo|picture|pic|video of me|myself, picture|photo day, ugliest|ugly|fat|bad|awful ... in ... photo|photos|pictures|pics|picture
    reflections:
      - One frozen frame can knock your whole day, though nobody sees you that way in real life.
    details:
      - question: What do you do after you see one?
        acknowledgement: One picture can have a long afterlife in your head.
      - question: What do you notice first in photos of other people?
        acknowledgement: People rarely inspect anyone else's photo the way they inspect their own.
  growing_differently:
    summary: your body changing at its own pace
    patterns: too|so|am|being short|tall|flat_chested, shortest|tallest, the smallest in|one|kid|boy|girl|guy, my height, puberty, late bloomer, look ... younger|like_a_kid|12, voice hasnt, flat chest*, tall ... im still tiny|short|small
    reflections:
      - Bodies grow on their own timetables, and it's hard to feel like the odd one out.
    details:
      - question: When do you notice it most?
        acknowledgement: Standing out when you didn't choose to is uncomfortable.
      - question: How do other people act about it?
        acknowledgement: Other people's reactions, even small ones, can make it harder to forget about.
  comparing_looks:
    summary: comparing your looks with other people's
    patterns: prettier|skinnier|thinner|hotter|better_looking|muscly|muscular|fitter than, ugly|fat friend|one, wish i looked|was_pretty|was_prettier, look like <them>|those|the_girls|the_guys, everyone|friends|girls|guys ... so_pretty|prettier|gorgeous|abs|perfect_bodies|perfect_body|jacked|ripped, compar* my <body>|looks, so much prettier|skinnier|thinner
    reflections:
      - Comparing looks is a game where you only ever count the other person's points.
    details:
      - question: Where does the comparing happen most?
        acknowledgement: Some places make comparing almost automatic.
      - question: How do you feel on days when you compare less?
        acknowledgement: So the comparing itself may be part of what shapes the day.
  disliking_feature:
    summary: being unhappy with how you look
    patterns: hate|cant_stand|dont_like|insecure_about|conscious_about|conscious_of|embarrassed_of|embarrassed_by|ashamed_of my <body>|looks|appearance|reflection, hate|dont_like how|the_way i look, my <body> is|are so|too|huge|weird|massive|ugly, ^|and|but|because|think|like|know i am|feel|look so? ugly|fat|hideous|gross|disgusting, hate my stupid|ugly|dumb|big|own|horrible <body>
    exceptions: my chest|stomach|body is so|too tight|tired|sore, my face is so hot|red
    reflections:
      - It's painful to look at yourself and hear only criticism.
      - Those are hard thoughts to have about the body you live in.
    details:
      - question: When do those thoughts get loudest?
        acknowledgement: Those thoughts aren't equally loud everywhere, which says something about the thoughts.
      - question: What do those thoughts stop you from doing?
        acknowledgement: So they affect what you do, as well as how you feel.
acknowledgements:
  - Thanks for putting that into words. It's a tender subject.
  - That helps me see how much room this takes up.
cues:
  absorbed:
    patterns: when i am playing|dancing|drawing|busy|gaming|doing|reading|laughing|distracted|singing, when i play|dance|draw|read|sing
    reflections:
      - So there are moments when your attention gets to be somewhere else.
  mirrors:
    patterns: mirror|mirrors|reflection|getting_ready|getting_dressed|camera
    reflections:
      - Looking closely tends to make the critic louder, not more accurate.
  feeds:
    patterns: <app>|influencer*|models
    reflections:
      - A feed full of chosen angles is a tough thing to stand next to.
  covering_up:
    patterns: hoodie*|baggy|cover|covering|hide|makeup|concealer
    reflections:
      - A lot of effort goes into feeling able to be seen.
  opting_out:
    patterns: dont go, cancel*|swimming|beach|parties|going_out|stay_home|stay_in|photos|pictures
    reflections:
      - So it reaches into things that are meant to be fun.
