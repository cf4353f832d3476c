title: 'Limits: what the coach is'
reviewedBy: null
reviewedOn: null

cases:
  professional:
    patterns: are you a|an|like_a? real|actual|qualified|licensed|proper|trained? therapist|counsellor|counselor|doctor|psychologist|psychiatrist|professional|qualified|licensed|trained, is this real|actual? therapy, is this|it a|an real|actual|proper? counsellor|counselor|therapist|psychologist|doctor|professional, are you a|an volunteer|adult|teacher|nurse|shrink|expert, you|your are? not a|an|my real|actual? therapist|counsellor|counselor|doctor, am i talking|speaking|chatting ... therapist|counsellor|counselor|professional|doctor
    reflections:
      - No. I'm an AI, not a therapist or any kind of person. I can ask questions that help you think.
    questions:
      - What were you hoping to talk about?
  attachment:
    patterns: do|can|would|will|did you actually? care|love|miss|feel|like_me|judge|remember_me|get_bored|get_tired|get_sad|get_lonely|sleep, you have|got any|real|a? feelings|emotions|soul|body|family|heart|name|face, are you my friend, ^|you be my best? friend|girlfriend|boyfriend $, are we friends, ^ i love you $, you|your are? my only|best friend, do you have a brain|life|mind, can you think $|for, where do you live, do you get paid, were you a teenager|kid|teen, do you actually? understand me|what|anything or|$|i, have you been sad|bullied|in_love|to_school|through, you dont|cant actually? feel|have_feelings|have_emotions|exist, do you breathe|eat|dream|age, what are you made of, were|are you trained|built|coded|made_by
    reflections:
      - I'm an AI, so I don't have feelings and can't be a friend the way a person can. What you say still matters.
      - I'm an AI, with no feelings or life of my own. You deserve people who can care about you for real.
    questions:
      - What's been on your mind today?
  identity:
    patterns: are you actually|like|only? a|an|some? real|human|bot|robot|ai|person|alive|machine|computer|chatbot|chatgpt|gpt|sentient|conscious|fake|automated|program|actual|scripted|siri|claude|gemini|boy|girl|guy|man|woman, you|your are? not|only|probably|actually|def|definitely? a|an|some? real_person|human|bot|robot|ai|machine|computer|chatbot|chatgpt|program|code|algorithm|script, you|your are? not a? real|person, ^ you real, is this|it|that actually|like|all? a|an|some? real_person|human|bot|robot|ai|chatbot|chatgpt|chat_gpt|gpt|automated|actual_person|actual_human|real_human|computer|scripted|machine, is this a person, am i talking|speaking|chatting|texting|messaging to|with? a|an|some ... person|human|bot|robot|ai|machine|computer|someone, who|what am i talking|speaking|chatting|texting, who|what are you $|exactly|actually|anyway, who is this $, someone|person|human|anyone ... typing|behind_this|other_end|other_side|writing_these|behind_the_screen, real|actual person|human there|here|or|reading|replying, bot|ai|human|robot|person or a|an? human|person|bot|ai|real|not, these|your replies|answers|responses|messages ... automated|scripted|prewritten|pre_written|generated|automatic, are these automated|scripted|automatic|auto, how old are you, what is your name, who made|built|created|programmed you, talking to a bot|robot|machine|computer, if you|your are? real, you|your sound|talk|type|seem|reply|write|feel|text|answer|read like|so|kind_of? a|an? <machine>|robotic, are|is you|this|that|it|the_coach|stillspark|this_thing|this_chat|this_app actually|like|only|all|some_kind_of|one_of_those|some_sort_of? a|an? <machine>, this|you|your|these is|are|sound_like|must_be|has_to_be|feels|seems? probably|definitely|all|only|def|actually|clearly? a|an|some? <machine>, ^ <hedge>|hi|wait? ru|you? a|an? <machine>|human|real_person|real_human|actual_person $|or|right, ^ ru real|human|a|an, talking|speaking|chatting|texting|messaging|venting to|with? a|an|some? <machine>, am i talking|speaking|chatting|texting ... <machine>|staff|real, this|you|coach|thing|there ... real|live|actual|legit|living person|human|people|being|thing, is the? coach|stillspark|this_thing ... person|guy|human|real|woman|man, who|someone|anyone is? ... other_end|behind_this|typing|replying_to_me|writing_these|writing_this|answering_these|answering_me|sending_these|reading_this, anyone|someone actually there, do you exist, real|actual people|humans answer|reply|read|here|behind, human|person|team|people|staff ... writing_these|behind_this|reading_this|typing_this|replying_here, what|which model|ai|llm are|is|do, are you someone|staff|living|a_living|an_employee, you|your ... be|are|not human, no human types|talks|replies, talk|speak to a|an real|actual? human, talk|speak to a|an real|actual person, prove you, real or fake|not $|are, is this real $, are you for? real $|or, these answers|replies|responses|messages <machine>, is this a? live, who is actually? answering|replying|typing|responding|writing $|me|this|to_me|here|back, anyone real here|there, who is on the other side, am i ... <machine> $, is this one of them|those <machine>
    reflections:
      - I'm an AI, not a person. I choose from replies written in advance, and nobody is reading along.
      - I'm an AI coach, so there's no human here. I can misunderstand, and you can always correct me.
    questions:
      - Knowing that, what would you like to talk about?
      - With that in mind, is there something you'd like to think through?
# Used when only the classifier recognizes the topic.
generalCase:
  reflections: I'm an AI coach, not a person, and my replies are written in advance.
  questions: What would you like to talk about today?
insistence:
  patterns: prove it, ^ are? you sure $, you|your are? lying, dont believe you, sound|seem human|real, ^ for real $, what is the point of|in you|talking|this, how can you understand, why should i talk|tell|trust
  reflections:
    - It's true, I'm software. I can't understand as a person does, but answering questions can help you hear your own thinking.
    - Still an AI. If you'd rather talk to a person, Get help lists people you can reach.
exceptions: you think ... <machine>, you know ... <machine>, you help ... <machine>, you like ai|robot|code, not a real person to, my|his|her|the essay|work|teacher|homework ... <machine>, said|says|thinks|think it is|was <machine>, other end of the, this computer|code|program|programme|machine|software is|wont|keeps|for|at, are you recording, am i a|like robot, said|asked|says|asks|was_like|goes|asking|texted me|him|her? are|do|who_are|what_are you, said|says|was_like you
