title: 'Topic: friends'
reviewedBy: null
reviewedOn: null

phrase: friends
summary: how things are with friends
suggestion: { type: article, id: why-texts-sound-cold }
actions: [talk_in_person, send_message, give_space, draft_message, apologise, invite_someone]
relatedTopics: [loneliness, social_media, overthinking, confidence, anger, romance, low_mood, sleep]
personGroups: [friend]
keywords:
  strong: friend|friends|friendship|friendships|besties, best|close|closest friend, friend group, my|our|the group is|has|are|keeps|$, trio|squad|clique, fell|fallen|falling out, inside jokes, sleepover|sleepovers, bails|bailed|bailing, lunch table, didnt invite, one upping, our group, my lot, besty|bffs, the group $|and|is|has|but, we dont speak|talk $|anymore|now
  weak: drama, group chat, sleepover|party, hang|hanging|hung out, beef, silent treatment, ditch*|flak*, inseparable, everyone but|except me, my|our|the group, plans, pal|pals|homie*, we used to, took|take|taking her|his side, the girls|boys|lads
details:
  - question: Which part of that is bothering you most?
    acknowledgement: So that's the part that has really stuck with you.
  - question: What, if anything, has been said between you about it?
    acknowledgement: What's said and what's left unsaid can both weigh on a friendship.
questions:
  situation:
    - What's been happening?
    - What's been going on between you?
  hardest:
    - What hurts most about it?
    - Which moment keeps coming back to you?
  unsaid:
    - What do you wish {person} understood?
    - What would you say to them if it couldn't go wrong?
  support:
    - Who outside all this can you talk to?
  comfort:
    - What would help you feel steadier tonight, whatever they do?
    - What's something you enjoy that has nothing to do with them?
  thought:
    - What are you telling yourself this means about the friendship?
    - What do you imagine is going on in their head?
  evidence:
    - What else could explain it, even if it seems less likely?
    - What do you know for sure, and what are you having to guess?
  other_view:
    - If this were happening to someone else, what would you say to them?
    - What would someone who likes you and isn't involved say?
  values:
    - What matters most to you in a friend?
    - What do you need from a friendship for it to feel good?
  takeaway:
    - What do you want to keep in mind next time you see them?
  goal:
    - How would you like things to be with {person}?
    - How would you like things to be between you?
  ideas:
    - What's one move that's yours to make, whatever they do?
  feeling:
    - How has this left you feeling?
    - What's the main feeling when you think about them?

situations:
  worried_for_friend:
    summary: being worried about a friend
    actions: [check_in, tell_adult, write_it_down]
    needsAdult: true
    patterns: worried|worry|scared|concerned about|for my|a best? friend, friend is|seems|has_been|been so? sad|down|struggling|low|going_through, help|support my best? friend, therapist friend, friend ... vents|venting|dumps|dumping
    reflections:
      - Caring about a friend who's struggling can be heavy, and it isn't all yours to carry.
    details:
      - question: What have you noticed about them?
        acknowledgement: You've been paying close attention to your friend.
      - question: How much of this has been landing on you?
        acknowledgement: Supporting someone takes energy, and yours matters too.
    questions:
      hardest:
        - What's the hardest part of being the one who's there?
      thought:
        - What do you feel you're supposed to be doing?
      evidence:
        - Which parts can a friend help with, and which need an adult?
      goal:
        - What would you like for them, and for you?
      feeling:
        - How is it affecting you?
      unsaid:
        - What would you most like them to know?
      comfort:
        - What helps you recharge after being there for someone?
      values:
        - What kind of friend do you want to be, without wearing yourself out?
  hurt_a_friend:
    summary: having hurt a friend
    suggestion: { type: tip, id: argument-with-a-friend }
    actions: [apologise, draft_message, give_space]
    patterns: i upset|hurt|offended|betrayed|lied_to my|a best? friend, i said|did something ... friend, i was mean|horrible|rude ... friend, i told ... friends|her|his secret, i am|was|have_been a bad|terrible friend, say|saying sorry to my best? friend, apologise to my best? friend, i forgot my best? friends birthday
    reflections:
      - It's uncomfortable to think you've hurt a friend, and it takes honesty to look at it.
    details:
      - question: How have things been between you since?
        acknowledgement: It's uncomfortable not knowing whether it can be mended.
      - question: What was going on for you at the time?
        acknowledgement: Knowing what was going on for you can help when it comes to putting it right.
    questions:
      hardest:
        - Which part of it is hardest to sit with?
      evidence:
        - What else is true about the kind of friend you've been?
      comfort:
        - What would help you go a little easier on yourself tonight?
  broken_trust:
    summary: having your trust broken
    actions: [talk_in_person, draft_message, give_space]
    patterns: behind my back, told ... my secret|secrets, friend|she|he told everyone|people|the_whole, backstab*|two_faced, friend|friends ... lied|lying|betrayed, fake friend|friends, friend|friends ... fake, talking|talk|talks|talked|chatting shit|trash|crap|bad about me, bitching about me, leaked|shared|screenshotted|showed my|our messages|secret|secrets|texts|chat|private, screenshot* ... sent|showed, told the others what i
    reflections:
      - When trust gets broken, it can make you question everything else too.
      - That kind of thing hurts most from people who were meant to be on your side.
    details:
      - question: How did you find out?
        acknowledgement: There's no good way to find out something like that.
      - question: What's happened between you since?
        acknowledgement: It's hard to know how to be around someone after that.
    questions:
      thought:
        - What has this made you think about trusting people?
      evidence:
        - Who has shown you they can be trusted?
      goal:
        - What would you need from them now?
  left_on_read:
    summary: waiting for a reply that hasn't come
    suggestion: { type: tip, id: left-on-read }
    actions: [give_space, phone_away, send_message]
    patterns: on read|delivered|opened|seen, not|never|stopped been? replying|replied|reply|replies|responding|responded|answering|texting_back|text_back|texted_back|texting_me, aired|airing, ignor* my texts|messages|message|snaps|calls, hours|days|ages to reply, hasnt|havent|didnt opened|open|answered my snap|message|messages|text|texts|dm
    reflections:
      - Silence after a message leaves a lot of room for your mind to fill.
      - Waiting for a proper reply can make every buzz feel like a verdict.
    details:
      - question: What was the last thing between you before it went quiet?
        acknowledgement: It's tempting to keep rereading that for clues.
      - question: How different is this from how they usually are?
        acknowledgement: You know their usual rhythm, so you notice every gap.
    questions:
      hardest:
        - What's the worst part of the waiting?
      thought:
        - What story is your mind telling about the silence?
      evidence:
        - When you're slow to reply to someone, what's usually the reason?
  left_out:
    summary: being left out
    suggestion: { type: tip, id: feeling-left-out }
    actions: [invite_someone, talk_in_person, enjoyable_activity]
    patterns: left out, leave|leaves|leaving|left me out, wasnt|not|never|didnt get|been? invited|invite|invites|included|include, without me, uninvited|excluded|excluding|exclude, kicked|removed me? from|out|off ... group|chat, group_chat ... not_in, third wheel*, backup|second|last friend|choice|option, didnt ask|tell me to come, ditched|ditch|ditching me, they all went ... no_one asked|told|invited, went ... didnt tell|ask me, planned ... in front of me, didnt save me a seat
    exceptions: excluded from school
    reflections:
      - Being left out hurts, whether or not anyone meant it to.
      - It's a horrible feeling, being on the outside of your own people.
    details:
      - question: What, if anything, have they said about it?
        acknowledgement: Whatever gets said, it doesn't undo having been on the outside.
      - question: How do they act when you're all together?
        acknowledgement: It's hard to relax with people when you're not sure of your place.
    questions:
      thought:
        - What does your mind say about why it happened?
      goal:
        - What would help you feel more included?
  friends_feuding:
    summary: being caught between friends
    actions: [prepare_no, talk_in_person, give_space]
    patterns: friends ... hate|fighting|mad_at|talking_to|speaking_to|out_with|stand each_other, two|2 ... friends ... fighting|fell_out|arguing|not_talking, friends are fighting, friends ... pick|choose|take ... side|sides, between two|my ... friends, two|2 ... friends ... fallen_out|hate, friends ... in the middle
    reflections:
      - When friends clash, the person in between often gets the worst of both sides.
    details:
      - question: What is each of them expecting from you?
        acknowledgement: It's hard to be a good friend to two people who are pulling apart.
    questions:
      thought:
        - What do you fear would happen if you stayed out of it?
      evidence:
        - How much of this is really yours to fix?
  friend_argument:
    summary: falling out with a friend
    suggestion: { type: tip, id: argument-with-a-friend }
    actions: [send_message, apologise, give_space]
    patterns: fight|argument|argued|arguing|fighting|row|fell_out|falling_out|fallen_out|beef|fought ... friend|friends, friend|friends ... fight|argument|argued|arguing|row|fell_out|fallen_out|fought, friend|friends is|are|got|was ... mad|angry|annoyed|upset|pissed at|with me, friend and i|me had|got_in|got_into ... fight|argument|row
    exceptions: friends are|keep|have|had ... each_other
    reflections:
      - Falling out with a friend can knock everything else off balance.
      - Things being tense with a friend is hard to put down.
    details:
      - question: What set it off?
        acknowledgement: What starts an argument isn't always what it ends up being about.
      - question: How did you leave things?
        acknowledgement: That's an uncomfortable place to have left things.
    questions:
      thought:
        - Which bit of it does your mind keep replaying?
      evidence:
        - How do you think they'd tell the story?
  being_ignored:
    summary: being shut out
    suggestion: { type: tip, id: feeling-left-out }
    actions: [send_message, give_space, talk_in_person]
    patterns: friend|friends|group ... ignor*|avoiding|blanking|blanked|ghost*|blocked|silent_treatment|dropped_me|ditched|ditching, friend|friends ... not|stopped talk|talking|speaking|speak, friend|friends ... acting|being weird|off|cold|different|distant, she|he|they is|are|keeps|keep|has_been|have_been|been|all? ignoring|ignores|ignore|avoiding|blanking me, dry texts|texting|replies, being dry, one word replies|answers, friend ... havent spoken|talked, been|being|acting off|weird|funny|cold|distant with me
    reflections:
      - Being shut out by a friend is confusing as well as painful.
      - When a friend goes cold, it's hard to think about much else.
    details:
      - question: What was going on just before it changed?
        acknowledgement: It's natural to comb back through it, looking for the moment.
      - question: What happens when you're around each other now?
        acknowledgement: Being near someone who feels far away is its own kind of hard.
  friend_moving:
    summary: a friend moving away
    actions:
      - invite_someone
      - send_message
      - say_hello
    patterns: friend is|has? moving|moved to|away|schools|house|abroad|across, friend is leaving, friend|friends ... different school|schools|college|colleges
    reflections:
      - A friend going somewhere else changes your everyday life, even if you stay close.
    details:
      - question: What will be hardest to do without them?
        acknowledgement: It's often the everyday things that leave the biggest gap.
    questions:
      hardest:
        - What do you think you'll miss most?
      thought:
        - What do you worry will happen to the friendship?
      evidence:
        - What has kept you two close so far?
      comfort:
        - What helps when you're missing someone?
  drifting_apart:
    summary: a friendship that's changing
    actions: [invite_someone, send_message, say_hello]
    patterns: drift*, growing|grown|grew apart, replaced|replacing me, being|been|feel replaced, friend ... new friend|friends|group|best_friend|girl, not as? close anymore, friend is? moving|moved|leaving, outgrow*, losing my best? friend|friends, friend ... no_time|only_hangs|always_with, friends ... now she|he|they, now she|he sits|hangs|only|barely|acts, friend ... barely|hardly talks|speaks|sees, friend ... sitting|hanging ... other|new people|girls|boys|friends
    reflections:
      - A friendship changing can hurt, even when nobody's done anything wrong.
      - It's hard to feel someone slipping further away.
    details:
      - question: What do you miss most about how it was?
        acknowledgement: Things like that are what a friendship is made of.
      - question: When do you notice the distance most?
        acknowledgement: Those are the moments when the change is hardest to ignore.
    questions:
      evidence:
        - What signs are there that you still matter to them?
  peer_pressure:
    summary: feeling pushed to go along with things
    suggestion: { type: tip, id: pressure-to-say-yes }
    actions: [prepare_no, talk_in_person, tell_adult]
    patterns: peer pressure, friend|friends ... pressur*|pushing|forcing|daring|dared, friend|friends want|wants|keep_telling|make|makes me to|do, say no to ... friend|friends
    reflections:
      - It's hard when fitting in and doing what feels right pull in different directions.
    details:
      - question: What would you choose if nobody was watching?
        acknowledgement: What you'd choose on your own is worth keeping hold of.
      - question: What happens when you hesitate?
        acknowledgement: It takes a lot to hold your ground with people watching.
    questions:
      thought:
        - What do you expect would happen if you said no?
      evidence:
        - What's happened before when someone in the group said no?
      goal:
        - What would you like to be able to do next time?
  one_sided:
    summary: a friendship that doesn't feel fair
    actions: [talk_in_person, prepare_no, give_space]
    patterns: one sided, always ... text|texts|texting|message|reach_out|reaching_out first, toxic friend*, friend* ... toxic|using_me|uses_me|controlling|clingy|puts_me_down|cancel*|copies|copying|mean_to_me|bossy, only talks about herself|himself|themselves, only ... when <they> need|needs|want|wants, friend owes me, wont pay me|it back
    reflections:
      - A friendship that takes more than it gives can wear you down.
    details:
      - question: How do you usually feel after spending time with them?
        acknowledgement: How you feel afterwards can tell you a lot about a friendship.
      - question: What's a recent moment that summed it up?
        acknowledgement: One moment can bring a whole pattern into focus.
    questions:
      thought:
        - What do you tell yourself when it happens?
      evidence:
        - Looking at the last month, what have you given and what have you had back?
  doubting_friends:
    summary: being unsure where you stand with friends
    actions: [invite_someone, talk_in_person, kinder_voice]
    patterns: friend|friends|group ... find|finds me annoying|boring|weird, friend|friends|group secretly|actually|all? hate|hates|dont_like|doesnt_like|cant_stand me, friend|friends|group only? tolerate|tolerates me, if my friends actually? like me
    reflections:
      - It's hard to relax with people when you're not sure they want you there.
    details:
      - question: What has been giving you that feeling?
        acknowledgement: Once the doubt is there, even small things can feed it.
acknowledgements:
  - That helps me see how things stand with {person}.
  - That helps me see how things stand between you.
cues:
  denial:
    patterns: said|says|say ... nothing_is_wrong|it_is_fine|nothing|imagining|not_a_big|no_big, deny|denied|denies
    reflections:
      - It's confusing when what you're told doesn't match how it feels.
  excuse:
    patterns: said|says|say ... forgot|busy|last_minute|accident|thought_i|no_room|a_joke|joking, excuse|excuses
    reflections:
      - So you got an explanation, which isn't always the same as feeling better.
  silence:
    patterns: havent|not|didnt|hasnt spoken|talked|talking|speaking|said_anything|said_a_word|mentioned, walked|stormed off|away, hung up, walks|walk off|away, wont look|talk|speak
    reflections:
      - So it's been left hanging, with nothing settled.
  found_online:
    patterns: saw|found_out|seen ... story|stories|<app>|posted|pics|photos|screenshot*, they posted
    reflections:
      - Finding out through a screen makes it sting more.
  second_hand:
    patterns: someone|friend|girl|boy|guy else? told|showed me, overheard
    reflections:
      - Hearing it second-hand is a horrible way to find out.
  other_people:
    patterns: new friends|girl|group|people|friend, popular, other girls|people|friends|boys|group, sits|sitting|hangs|hanging|goes ... with
    reflections:
      - So other people have come into the picture.
  harsh_words:
    patterns: <they> called me, <they> said i was|am
    reflections:
      - Words from a friend can land harder than anyone else's.
  small_spark:
    patterns: something|so|was stupid|small|dumb|silly|petty
    reflections:
      - Small sparks can set off big feelings between friends.
  usually_quick:
    patterns: usually|normally ... replies|reply|fast|quick*|straight|talk|text|instantly
    reflections:
      - So this isn't how things normally go between you.
  initiating:
    patterns: invite myself, always ... ask|text|message|start|the_one, never ask|asks|text|texts|invite|invites
    reflections:
      - It's tiring when the effort always seems to come from your side.
reflections:
  - When something's off with {person}, it can colour the whole day.
  - When something's off with friends, it can colour the whole day.
  - Friendships matter a lot, so they can take up a lot of headspace.
