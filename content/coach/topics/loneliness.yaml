title: 'Topic: loneliness'
reviewedBy: null
reviewedOn: null

phrase: feeling alone
summary: feeling on your own
suggestion: { type: article, id: everyone-has-more-friends }
actions: [say_hello, reconnect, find_group, invite_someone]
relatedTopics: [friends, confidence, low_mood, school, social_media, overthinking, family]
keywords:
  strong: lonely|loneliness|isolated|loner|friendless|outcast|outsider, feel|am|always|so|all alone, i have no_one, dont have anyone, no social life, on the outside, disconnected|cut_off, no_one ... texts|calls|picks|waits|talks|sits|wants|knows_my, fit in, click|connect with anyone, wish i had ... friend|friends|someone, single friend, by myself|on_my_own every|all|again|a_lot|$, without speaking|talking to anyone, like a ghost, i want friends, no_one to, not one person, a single person, lonelier|loneliest|lonesome|solitary, by myself, on my own, no_one knows me|mine, empty seat, plus one, anyones favourite|favorite|first_choice|best_friend, make friends, no_one ... noticed|notices|asked|invites|signed|remembers
  weak: alone, no_one, by myself, on my own, anyone, belong*, unwanted|forgotten, homeschool*, everyone has
reflections:
  - Feeling alone is painful, and far more people feel it than show it.
  - Wanting more connection is about as human as it gets.
details:
  - question: What kind of company do you miss most?
    acknowledgement: That's a very human thing to miss.
  - question: Which part of the day feels loneliest?
    acknowledgement: Some parts of the day show the gap more than others.
questions:
  situation:
    - When do you feel it most?
    - What does a lonely day look like for you?
  hardest:
    - Which part of the day feels emptiest?
    - What's the hardest part about it?
  unsaid:
    - What do you wish people knew about you?
    - What would people find out if they got to know you?
  support:
    - Who have you felt even a little bit close to, now or before?
  comfort:
    - What makes time on your own feel a bit better?
  thought:
    - What does your mind give as the reason you're on your own?
    - What do you expect would happen if you reached out?
  evidence:
    - When has someone seemed pleased to have you around, even briefly?
    - How much of this could be circumstances, and not you?
  other_view:
    - If you found out someone near you felt this way, what would you tell them?
  values:
    - What would you most want from a friendship?
  takeaway:
    - What would be a fairer thing to tell yourself when the loneliness hits?
  goal:
    - What would a slightly less lonely week have in it?
  ideas:
    - What's one low-pressure way you could be around someone?
  feeling:
    - What feelings come with it?

situations:
  new_place:
    summary: starting again somewhere new
    actions: [say_hello, find_group, reconnect]
    patterns: new school|town|city|country|college, i am the? new kid|girl|here|at, i|we|^ moved|changed|switched|transferred schools|school|house|here|to|away|countries, since we|i moved, dont know anyone, we|i moved in ... still, still havent met anyone, still know no_one
    reflections:
      - Starting again where everyone already seems to have their people is hard.
      - A new place can take a long time to feel like yours.
    details:
      - question: What do you miss from before?
        acknowledgement: You didn't only change places. You left part of your life there.
      - question: Who, if anyone, has seemed friendly so far?
        acknowledgement: It takes a while to tell who might become a friend.
    questions:
      evidence:
        - How long did it take to feel at home in the last place?
  alone_at_lunch:
    summary: spending breaks on your own
    actions: [find_group, say_hello, tell_adult]
    patterns: sit|sat|sitting|eat|ate|eating|spend|lunch|break ... alone|by_myself|on_my_own, no_one to sit|eat|partner|pair, lunch|break in the toilet*|bathroom|library, alone at lunch|break|school, picked last, hide in the bathroom|toilet*|library at lunch|break
    reflections:
      - Breaks can be the longest part of the day when there's no one to spend them with.
    details:
      - question: How do you get through that time at the moment?
        acknowledgement: That's a stretch of the day you have to get through, when it should be a rest.
      - question: Who seems like they might be easy to sit near?
        acknowledgement: Even picturing sitting somewhere new can take nerve.
  no_friends:
    summary: not having people to call friends
    patterns: no|zero real|close|actual? friends, dont have any|many? real|close? friends, cant|how_to|how_do_i|hard_to|struggle_to|want_to make new|any? friends, making friends, lost all my friends, no_one wants to be my friend, no_one likes me, havent spoken|talked to anyone, havent made any|a friend|friends|single, dont have a|one single? real|close? friend, never had a best|real? friend, i want a best|real? friend
    reflections:
      - Not having your people yet is lonely, and it isn't proof that you won't.
      - Going through the days without a friend beside you is hard.
    details:
      - question: Who do you talk to in a normal day, even briefly?
        acknowledgement: Passing contact isn't the same as having someone.
      - question: What tends to happen when you're around people your age?
        acknowledgement: It's hard to be at ease when connecting feels so high-stakes.
  unseen:
    summary: feeling invisible
    patterns: invisible, no_one notices|noticed|talks_to|sees_me|texts|messages|checks_on|remembers|remembered|invites|asks_how|came_to|showed_up, everyone forgot|forgets, forgot my birthday, background character, no_one wished|said ... birthday|bday, no_one has texted|messaged|called|invited
    exceptions: <parent> forgot
    reflections:
      - Feeling overlooked can hurt as much as being pushed away.
      - It's painful when it seems that nobody's thinking of you.
    details:
      - question: What would you like someone to notice?
        acknowledgement: Wanting to be noticed isn't asking for too much.
      - question: Who were you hoping would reach out?
        acknowledgement: Waiting for someone to think of you is a lonely feeling.
  alone_in_crowd:
    summary: feeling alone even around people
    suggestion: { type: article, id: when-everyone-is-pretending }
    actions: [talk_to_friend, invite_someone, reconnect]
    patterns: lonely|alone ... with_friends|with_my_friends|around_people|with_people|surrounded|crowd|room_full, have friends but, dont fit in, dont belong, no_one actually? gets|knows|understands me
    reflections:
      - You can be around people all day and still not feel known.
    details:
      - question: Which side of you doesn't get to come out?
        acknowledgement: It's lonely when part of you never gets any company.
      - question: When did you last feel that someone really got you?
        acknowledgement: Feeling understood is rare enough that you notice when it's missing.
  no_confidant:
    summary: having no one to talk to
    actions: [reconnect, tell_adult, find_group]
    patterns: no_one|anyone to talk|turn to, no_one i can talk|tell|trust, wish i had someone to talk|tell, dont have anyone to tell
    reflections:
      - Having no one to tell makes everything else weigh more.
    details:
      - question: What would you want to talk about, if someone were there?
        acknowledgement: That's been sitting with you, with nowhere to go.
  empty_weekends:
    summary: long stretches with no plans
    patterns: weekend|weekends|summer|holidays|friday_night|saturday ... alone|no_plans|in_my_room|nothing_to_do, never have plans, no_one to hang|go|play
    reflections:
      - Free time can drag when it seems everyone else has somewhere to be.
    details:
      - question: What would you like to be doing, if you had company?
        acknowledgement: So it's less about filling the time than about sharing it.
acknowledgements:
  - Thanks for telling me what it's like. It isn't an easy thing to say.
  - That helps me see what your days are like.
cues:
  old_friends:
    patterns: old friends|school|house|town, back home, my friends, knew everyone|me, knowing everyone, i had ... friends, used to have
    reflections:
      - You know what it's like to have people, which makes the gap clearer.
  looking_busy:
    patterns: library|toilet*|bathroom, my phone, headphones, walk around|round, look busy
    reflections:
      - You've found ways to get through that time, though it isn't what you'd choose.
  possible_friend:
    patterns: a|this|one girl|boy|guy|person|kid ... nice|friendly|ok|class|talks|said|seems|smiled|sometimes|in_my
    reflections:
      - So there's at least one person who might be a way in.
  closed_groups:
    patterns: already ... groups|friends|group, cliques|cliquey
    reflections:
      - Groups can look sealed from the outside.
  small_talk:
    patterns: small talk, dont know what to say, goes nowhere, run out of things, go quiet
    reflections:
      - Getting from a few words to a real friendship is the tricky part.
  wanting_someone:
    patterns: someone to|who, best friend, inside jokes
    reflections:
      - What you're describing is a very ordinary thing to want.
  times:
    patterns: lunch|lunchtime|break|weekend|weekends|evening|evenings|after_school
    reflections:
      - The unstructured times are often when it bites.
