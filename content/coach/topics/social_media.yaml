title: 'Topic: social media'
reviewedBy: null
reviewedOn: null

phrase: life online
summary: how life online is affecting you
suggestion: { type: tip, id: cant-stop-scrolling }
actions: [screen_break, mute_accounts, phone_away, limit_app, hide_app, enjoyable_activity]
relatedTopics:
  [friends, body_image, confidence, sleep, loneliness, overthinking, school, low_mood, romance]
keywords:
  strong: instagram|tiktok|snapchat|social_media|socials|twitter|reels|bereal|tiktoks, followers|unfollowed|influencer*, scroll*|doomscroll*, screen time, screentime, fyp|algorithm|viral|ratioed|tweet*|pinterest|twitch|youtube|brainrot|subscribers|follower|repost*, my feed|post|posts|story|account|channel|profile|comments, chronically online, on my phone, my phone less|is_ruining, check|checking my phone, app limit*, snap score, tagged, ^ my phone $, attention span, delet* the app, get|got|need|about ... likes, photo dump*, archived, following list, my edits|reels|videos|likes|bio|dms, vsco|tumblr|facebook|finsta, posted|posting, likes $|and|on|than|so|in, views, my phone all|every|too|so_much|constantly, hashtag*|livestream*|streamers|tiktoker*, unfollow*, online all
  weak: phone, online|youtube|discord|snap, post|posted|posts|posting, likes|views, story|stories, app|apps, comments, videos|video, profile*, screen|screens, notification*, internet
reflections:
  - Life online is real life, and it can get under your skin just the same.
  - Phones can be good company and hard work at once.
details:
  - question: Which part of that gets to you most?
    acknowledgement: So that's the part that gets its hooks in.
  - question: How has that been affecting you away from the screen?
    acknowledgement: So it doesn't end when you lock the screen.
questions:
  situation:
    - What's been happening online?
    - What's your time online been like lately?
  hardest:
    - What's the part that stays with you after you log off?
  unsaid:
    - If you could post the completely honest version, what would it say?
  support:
    - Who do you feel good around offline?
  comfort:
    - What feels good to do with your phone in another room?
  thought:
    - What do you end up thinking about yourself when you're on there?
  evidence:
    - What does a screen leave out of the picture?
  other_view:
    - What would you tell someone younger who felt this way about it?
  values:
    - What do you want more of in your life, on or off a screen?
  takeaway:
    - What would you like to remember next time you open the app?
  goal:
    - How would you like your time online to be different?
  ideas:
    - What's one small change that would put you more in charge of it?
  feeling:
    - How does it leave you feeling?

situations:
  regretted_post:
    summary: something you wish you hadn't sent
    suggestion: { type: tip, id: cant-stop-replaying }
    actions: [apologise, tell_adult, give_space]
    patterns: i|^ posted|sent ... regret|wrong_person|wrong_chat|wrong_group|embarrassing|stupid|by_accident|shouldnt, regret posting|sending, got|getting|being cancelled, liked ... old photo|post|pic
    reflections:
      - That lurch after something's out there and can't be unsent is horrible.
    details:
      - question: What's happened since it went out?
        acknowledgement: The time afterwards can feel like holding your breath.
    questions:
      thought:
        - What do you fear people are making of it?
      evidence:
        - How long do other people's slip-ups stay in your mind?
      goal:
        - What would help put this behind you?
  chasing_likes:
    summary: likes and follower counts
    suggestion: { type: article, id: why-checking-backfires }
    patterns: no|any|many|enough|few|more|less|only_got|barely ... likes|views|followers, no_one liked|likes|commented my, lost|losing followers, post|video flopped, delete* ... post|posts, check* ... likes|views|who_viewed, got ... likes|views, posted ... with|only ... likes
    exceptions: no one likes me
    reflections:
      - When there's a number on it, it's hard not to read it as a score for you.
    details:
      - question: What were you hoping the response would be?
        acknowledgement: Posting something is a small way of putting yourself out there.
      - question: How often do you find yourself checking?
        acknowledgement: Each check is another little roll of the dice.
    questions:
      evidence:
        - When you scroll past a friend's post, what does it say about how much you like them?
  comparing_lives:
    summary: comparing your life with people's posts
    suggestion: { type: tip, id: comparing-online }
    actions: [mute_accounts, screen_break, note_wins]
    patterns: compar* ... <app>|influencer*, <app> ... perfect|better_life|compar*|makes_me_feel|jealous, everyone ... <app> ... perfect|happy|fun|better|amazing, perfect life|lives, life|lives looks|look|seems|seem ... perfect|better|boring
    reflections:
      - It's hard to hold your ordinary day up against everyone's best bits.
    details:
      - question: Which kind of post gets to you most?
        acknowledgement: Posts like that show one chosen second of someone's day.
    questions:
      evidence:
        - What do you leave out of your own posts?
  missing_out:
    summary: seeing what you're missing
    suggestion: { type: tip, id: comparing-online }
    actions: [invite_someone, screen_break, mute_accounts]
    patterns: fomo, missing out, snap map|maps, snapmap, everyone on <app> is ... and i, everyone is posting
    reflections:
      - Watching things happen without you, as they happen, is a very modern kind of ache.
    details:
      - question: What do you feel you're missing most?
        acknowledgement: It's hard to enjoy where you are while watching somewhere else.
  always_available:
    summary: the pressure to always reply
    actions: [screen_break, prepare_no, phone_away]
    patterns: streaks|streak, pressure|have|expected to reply|post|respond, many|constant notifications, always be online|available
    reflections:
      - Being reachable all the time can feel like a job you never applied for.
    details:
      - question: What do you think would happen if you went quiet for an evening?
        acknowledgement: That's a lot riding on being reachable.
  endless_scrolling:
    summary: scrolling more than you want to
    suggestion: { type: tip, id: cant-stop-scrolling }
    actions: [phone_away, screen_break, enjoyable_activity]
    patterns: doomscroll*|doom_scroll*, cant stop scrolling|watching|checking_my_phone, addicted ... phone|<app>, phone|<app> addict*, hours ... <app>|phone|scrolling, screen_time|screentime, cant put|get ... phone, scroll* ... hours|all_day, too|so much time on, always on my phone, too long on, <app> for hours, <app> eats|takes ... evening|day|time, redownload*|reinstall*, ignore ... limit|limits
    reflections:
      - Those feeds are built to be hard to leave, so it isn't only about willpower.
    details:
      - question: What's usually going on just before you pick it up?
        acknowledgement: Noticing what comes just before is a start.
      - question: What would you rather that time went to?
        acknowledgement: So there's something the scrolling is crowding out.
    questions:
      thought:
        - What do you tell yourself after a long scroll?
      evidence:
        - When is it easier to put down, and what's different then?
acknowledgements:
  - That helps me see how it works on you.
  - Okay, so that's how it tends to go.
cues:
  boredom:
    patterns: bored|boredom|nothing_to_do|habit|automatic*|without_thinking|without_realising
    reflections:
      - It slips into every gap before you've decided anything.
  escaping:
    patterns: avoid*|escape|distract*|homework|revision|dont_have_to_think
    reflections:
      - So it's partly a way to get away from something else.
  highlights:
    patterns: holiday*|vacation*|parties|party|clothes|rich|couples|perfect|pretty|gym
    reflections:
      - Those are the moments people pick out to show.
  worse_after:
    patterns: worse|wasted|waste|gross|drained
    reflections:
      - So it doesn't give you what you went there for.
  rather_do:
    patterns: drawing|reading|sleep|sleeping|guitar|outside|hobbies|studying|friends
    reflections:
      - There are other things you'd like that time and attention for.
