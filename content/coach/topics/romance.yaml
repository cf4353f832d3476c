title: 'Topic: dating and crushes'
reviewedBy: null
reviewedOn: null

phrase: dating or a crush
summary: your feelings for someone
suggestion: { type: article, id: why-waiting-is-the-worst }
actions: [draft_message, talk_to_friend, give_space, talk_in_person, send_message, mute_accounts]
relatedTopics:
  [friends, overthinking, confidence, social_media, loneliness, low_mood, sleep, anger, body_image]
personGroups: [partner]
keywords:
  strong: <partner>, dating|relationship|relationships, in love, a|first date, kiss|kissed|kissing, flirt*, situationship|talking_stage, fancy|fancies, heartbreak|heartbroken|heart_is_broken, butterflies, long distance, boy|girl problems|trouble, get|getting|got back together|with, likes|into me, i still? like|love him|her, the ick, stood_up $, my league, going out with, make it official, confess|confessed|rizz, shot my shot, we were|have_been together, hook*|made|making out with, be friends $, there is this|a girl|boy|guy on|in|at|i|who_i|and|$, held|hold|holding hands|her_hand|his_hand, on a break, fell|falling|fallen for, asked me|him|her out, got asked out, exclusive, his hoodie, anything serious, valentine*, promposal, love life, soulmate, bae, crushes|crushing, dates|dated, in a relationship, ask* ... prom, romantic*
  weak: this|a boy|girl|guy, love, prom|valentines, single, feelings, homecoming|the_dance, her|his number|snap, cute, he|she said ... love, couple|couples, miss him|her
reflections:
  - Feelings about someone can take over a lot of your head.
  - When it's about someone you have feelings for, even small things can feel big.
details:
  - question: Where do things stand at the moment?
    acknowledgement: Okay, so that's where things are for now.
  - question: Which part of it are you turning over most?
    acknowledgement: So that's the part you keep going back to.
questions:
  situation:
    - What's been happening with {person}?
    - What's the story so far?
  hardest:
    - What's the part that aches most?
    - When does it hit you hardest?
  unsaid:
    - What would you tell them if you knew it would come out right?
  support:
    - Who in your life do you trust with this kind of thing?
  comfort:
    - What helps you feel like yourself, apart from them?
    - What would give your heart a bit of a rest tonight?
  thought:
    - What are you telling yourself this says about you?
    - What's the fear underneath it?
  evidence:
    - What have they really said or done, and what are you filling in?
  other_view:
    - If your closest friend were in this position, what would you tell them?
  values:
    - How do you want to be treated by someone you're with?
    - What matters most to you in a relationship?
  takeaway:
    - What do you want to remember about yourself, however this goes?
  goal:
    - What are you hoping for, of the parts that are up to you?
  ideas:
    - What's one small move that would be fair to you and to them?
  feeling:
    - What feeling comes up most when you think about them?
    - How is all this leaving you feeling?

situations:
  pressured_by_partner:
    summary: pressure in a relationship
    suggestion: { type: help, id: help-resources }
    actions: [tell_adult, prepare_no, talk_to_friend]
    needsAdult: true
    takesPriority: true
    patterns: boyfriend|girlfriend|partner ... pressur*|pushing|controlling|wont_let|doesnt_let|checks_my|goes_through|going_through_my|went_through_my|reads_my|read_my|tracks|tells_me_what|gets_mad_when|gets_angry_when|my_password|my_location, not ready ... sex|further|do_stuff, wants to ... sex|further, asking|asked|asks|wants ... nudes|pics, boyfriend|girlfriend|partner gets ... annoyed|mad|angry|upset|moody if|when i, says|said i dont love him|her, sends ... 10|20|30|50|loads|so_many ... messages|texts, he|she|boyfriend|girlfriend gets mad|angry|upset whenever|when|if i hang|see|go|talk ... friends
    reflections:
      - You get to decide what you're comfortable with. Someone who cares about you should respect that without pushing.
    details:
      - question: What happens when you say no, or disagree?
        acknowledgement: In a healthy relationship, saying no is safe.
    questions:
      thought:
        - What do you worry would happen if you held your line?
      evidence:
        - What does your gut tell you about how you're being treated?
      goal:
        - What would you need in order to feel safe and respected?
  was_unfaithful:
    summary: having broken someone's trust
    actions:
      - draft_message
      - apologise
      - talk_in_person
    patterns: i cheated on my boyfriend|girlfriend|partner, i cheated on him|her, i kissed someone else
    reflections:
      - That's a hard thing to admit, and it's probably stirring up a lot.
    details:
      - question: Where do things stand between you now?
        acknowledgement: That's a hard place for both of you to be.
    questions:
      hardest:
        - Which part is hardest to face?
      evidence:
        - Which parts can you still do something about?
      values:
        - What kind of person do you want to be from here?
  cheated_on:
    summary: trust and cheating
    suggestion: { type: tip, id: heartbreak }
    actions: [talk_to_friend, give_space, mute_accounts]
    patterns: cheated|cheating on me, boyfriend|girlfriend|partner|ex ... cheat*, got|been cheated, boyfriend|girlfriend ... kissed|kissing someone|another|my
    reflections:
      - Cheating, or even the fear of it, shakes your trust as well as your heart.
    details:
      - question: What do you know so far?
        acknowledgement: That's a lot to take in about someone you've trusted.
      - question: Where do things stand between you now?
        acknowledgement: It's okay not to know yet what you want to happen.
    questions:
      evidence:
        - Which choices here were theirs, and not yours?
  complicated_crush:
    summary: feelings that involve a friend too
    actions:
      - give_space
      - draft_message
      - talk_in_person
    patterns: like|fancy|crush_on|love|feelings_for|dating my best? friends ex|boyfriend|girlfriend|brother|sister|crush, friend ... like|likes the same, friend is dating my ex|crush
    reflections:
      - It gets complicated when romantic feelings and a friendship overlap.
    details:
      - question: What has been said between you and your friend so far?
        acknowledgement: It's delicate when any word could affect two relationships.
    questions:
      hardest:
        - Where do you feel most pulled in two?
      thought:
        - What do you fear could happen to the friendship?
      values:
        - What do you most want to protect here?
  wanting_to_end:
    summary: wondering whether to end a relationship
    actions: [draft_message, talk_in_person, talk_to_friend]
    patterns: i ... want|need|should|going|how to? break|end up|it_with|things, should i break up, how ... break up, i dont ... like|love my boyfriend|girlfriend, i am|have? lost|losing feelings
    reflections:
      - Thinking about ending things is hard, especially when you don't want to hurt someone.
    details:
      - question: What's been telling you it isn't right?
        acknowledgement: Those signals are worth listening to.
      - question: What's holding you back?
        acknowledgement: It's possible to care about someone and still have doubts.
    questions:
      thought:
        - What do you fear would happen if you were honest?
      evidence:
        - Which of their feelings are yours to manage, and which aren't?
  breakup:
    summary: a break-up
    suggestion: { type: tip, id: heartbreak }
    actions: [mute_accounts, talk_to_friend, enjoyable_activity]
    patterns: broke|broken|breaking up, the|a|our|my break up, breakup|dumped, ended it|things with, he|she|boyfriend|girlfriend ended it|things, my ex, get over him|her, we split, boyfriend|girlfriend left me, he|she left me for
    exceptions: parents|dad|mum|school ... broke|breaking|break up, dumped it|everything|all|on, friend ... dumped
    reflections:
      - A break-up takes away a person and a whole set of daily habits at once.
      - The end of a relationship is a real loss, at any age.
    details:
      - question: What have the days been like since?
        acknowledgement: The first stretch after a break-up can feel very long.
      - question: What's been on your mind most since it ended?
        acknowledgement: Minds tend to go over and over an ending, trying to make it add up.
    questions:
      hardest:
        - What do you miss most?
      evidence:
        - What's still true about you that the break-up didn't change?
      goal:
        - What would make the next few days a little easier to get through?
  turned_down:
    summary: liking someone who doesn't feel the same
    suggestion: { type: tip, id: heartbreak }
    actions: [talk_to_friend, enjoyable_activity, mute_accounts]
    patterns: crush|he|she|girl|boy|guy rejected me, rejected by ... crush|girl|boy|guy, ^ i? got rejected $|today, friendzon*|friend_zon*, doesnt like me back, doesnt feel the same, turned me down, asked ... out ... no|laughed, crush|he|she likes someone|my|another, crush ... dating|has_a_girlfriend|has_a_boyfriend|going_out, as a friend $|and|but, told ... i like|liked <them> ... ew|eww|no|laughed|nothing|friends|sorry|doesnt|ignored, confessed ... laughed|ew|no|rejected
    reflections:
      - It hurts when feelings don't come back the way you'd hoped.
      - Wanting someone who doesn't want the same is a sore kind of disappointment.
    details:
      - question: What's it been like being around them since?
        acknowledgement: It takes a while to find a new normal around someone.
      - question: What had you been hoping for?
        acknowledgement: Letting go of what you'd pictured is its own loss.
    questions:
      evidence:
        - What can one person's feelings not tell you about yourself?
      goal:
        - What would make it easier to be around them?
  waiting_for_text:
    summary: waiting to hear back
    actions: [give_space, phone_away, send_message]
    patterns: left|leaves|leaving me on read|delivered|opened|seen
    exceptions: <friend>|group_chat|they|everyone ... left|leaves|leaving me
    reflections:
      - Waiting for a reply leaves a lot of room for your mind to fill.
    details:
      - question: How were things between you before it went quiet?
        acknowledgement: So the silence comes with a story behind it.
  mixed_signals:
    summary: not knowing where you stand
    suggestion: { type: tip, id: left-on-read }
    actions: [send_message, give_space, phone_away]
    patterns: mixed signals, hot and cold, leading|led me on, if he|she|they likes|like me, boyfriend|girlfriend|crush ... distant|ignor*|dry|on_read|on_delivered|not_repl*|hasnt_text*|acting_weird|ghost*, he|she|guy|girl|boy ... ghosted, situationship, where i|we stand, he|she is losing feelings, boyfriend|girlfriend|crush ... to reply, what we are, <they>|hell|shell|boyfriend|girlfriend ... will|going_to|might|wants_to break_up|dump, boyfriend|girlfriend|he|she is losing interest, got ghosted, make it official, not a thing, no label, needs|wants space|a_break|time_to_think, take a break $, what are we, tell|know if he|she|someone likes
    exceptions: i|could|to|maybe take a break
    reflections:
      - Not knowing where you stand with someone can be harder than a clear answer.
    details:
      - question: What have you noticed that's making you unsure?
        acknowledgement: It's tiring when every little thing might be a clue.
      - question: What happens when the two of you do talk?
        acknowledgement: It's hard to relax into a conversation while you're also trying to decode it.
    questions:
      thought:
        - What does your mind say is going on?
  jealous_in_love:
    summary: jealousy in your relationship
    suggestion: { type: article, id: why-checking-backfires }
    actions: [talk_in_person, draft_message, phone_away]
    patterns: jealous ... boyfriend|girlfriend, boyfriend|girlfriend ... jealous|other_girls|other_guys|other_boys|another_girl|another_guy|his_ex|her_ex, liked|liking|likes another|other girls|guys|boys, saw him|her with another, his girl best friend, her boy|guy best friend
    reflections:
      - Jealousy can make small things look like evidence, for either person.
    details:
      - question: What tends to set it off?
        acknowledgement: So there are particular moments that light the fuse.
      - question: What happens when the two of you talk about it?
        acknowledgement: It's a hard subject to raise without someone feeling accused.
  couple_argument:
    summary: arguing in your relationship
    actions: [talk_in_person, give_space, apologise]
    patterns: boyfriend|girlfriend|partner ... fight*|argu*|mad_at_me|upset_with, fight*|argu* ... boyfriend|girlfriend|partner, boyfriend|girlfriend and i|me had|got_in|got_into ... fight|argument|row
    reflections:
      - Arguing with someone you're that close to can make everything feel shaky.
    details:
      - question: What does it tend to be about?
        acknowledgement: The same few things can keep coming round in a relationship.
      - question: How did you leave things?
        acknowledgement: It's hard to think about much else until it's settled.
    questions:
      evidence:
        - How do you think it looked from their side?
  never_dated:
    summary: feeling behind with dating
    actions: [kinder_voice, talk_to_friend, note_wins]
    patterns: never had|been ... boyfriend|girlfriend|relationship|kiss|kissed|date, never dated|kissed, only ... single, everyone ... dating|relationship|relationships|boyfriend|girlfriend, no_one ... date_me|crush_on_me|asked_me_out|fancies, everyone ... first kiss, coupled up
    reflections:
      - It can feel as if everyone's on a timetable and you've been left off it.
    details:
      - question: When does that feeling get strongest?
        acknowledgement: Certain moments can make it feel like a race, though it isn't one.
    questions:
      unsaid:
        - What do you wish people would stop saying or assuming?
      evidence:
        - How much do you really know about where everyone else is with this?
  crush:
    summary: liking someone
    actions: [start_small_talk, draft_message, talk_to_friend]
    patterns: crush, i like|fancy this|a|my|someone boy|girl|guy|best|friend|$|in|and|but|at, caught|catching|have|got feelings, in love with, ask* <them>|someone|a_girl|a_boy|this_girl|this_guy out, tell <them> i like, boy|girl|guy|person i like, ask* <them> to prom|homecoming|the_dance, ^ ... there is this girl|boy|guy $, thinking about this|a boy|girl|guy, falling for
    exceptions: i have feelings too
    reflections:
      - Liking someone can be lovely and nerve-racking in the same minute.
      - A crush can turn the smallest moments into big events.
    details:
      - question: What do you like about them?
        acknowledgement: It's clear this person has your attention.
      - question: How are things between you at the moment?
        acknowledgement: Liking someone makes even ordinary contact feel loaded.
    questions:
      hardest:
        - What's the most nerve-racking part?
      thought:
        - What do you imagine happening if they knew?
  first_date:
    summary: nerves about a date
    actions:
      - talk_to_friend
      - slow_breathing
      - comfortable_clothes
    patterns: first date, have|got a date, going on a date
    exceptions: had|after ... date
    reflections:
      - A date can stir up excitement and nerves in equal parts.
    details:
      - question: Which part of it is on your mind most?
        acknowledgement: There's a lot you can't know until you're there.
    questions:
      hardest:
        - What's the most nerve-racking part?
      thought:
        - What do you picture going wrong?
      evidence:
        - How do you imagine they're feeling about it?
      goal:
        - What would make it feel comfortable and safe for you?
acknowledgements:
  - That helps me see where things stand between you.
  - Okay, so that's where things are with them.
cues:
  admiring:
    patterns: <they> is|are so? funny|kind|nice|sweet|cute|smart|pretty, makes me laugh|smile|feel, easy to talk, his|her smile|eyes|laugh
    reflections:
      - It's clear why this person has your attention.
  some_contact:
    patterns: we talk|text|chat|snap|speak|sit, talk|text|chat sometimes|a_lot|every
    reflections:
      - So there's some contact, and plenty of room for wondering.
  barely_talk:
    patterns: barely|never|hardly talk|talked|spoken|speak, know i exist
    reflections:
      - Liking someone from a distance leaves a lot to the imagination.
  signs:
    patterns: looks|looking|smiles|smiled|staring at me, flirt*|hugs|hugged|compliment*
    reflections:
      - Small signs can be read in so many ways.
  reminders:
    patterns: reminds me, our song|photos|pictures|place, old messages|photos|texts|pics, hoodie
    reflections:
      - Reminders can ambush you when you least want them.
  someone_new:
    patterns: someone else|new, another|new girl|guy|boy|girlfriend|boyfriend
    reflections:
      - Picturing them with someone else is its own kind of hurt.
  fear_of_no:
    patterns: say|says no, reject*, laugh at me, doesnt like me
    reflections:
      - The chance of a no is what makes it feel so risky.
  friendship_at_stake:
    patterns: we are ... friends, friendship, same friend*
    reflections:
      - So there's a friendship in the mix as well.
  shutting_down:
    patterns: nothing_is_wrong|wont_talk|changes_the_subject|shuts_down|one_word, says ... fine|busy|tired
    reflections:
      - It's hard to know where you are when you can't get a real answer.
  guilt_trip:
    patterns: sulk*|guilt_trip*, if i|you loved, gets|get angry|mad|moody|annoyed|upset
    reflections:
      - You should be able to say no or disagree without paying for it.
  unanswered:
    patterns: ^ why, wonder* why, what i did, what went wrong, to my face
    reflections:
      - You've been left with questions that haven't had a real answer.
