title: 'Topic: school'
reviewedBy: null
reviewedOn: null

phrase: school
summary: how school is going
suggestion: { type: course, id: stress }
actions:
  [ask_teacher, list_tasks, ten_minute_start, practice_questions, phone_away, review_mistakes]
relatedTopics: [family, future, confidence, overthinking, sleep, social_media, anger, low_mood]
personGroups: [staff]
keywords:
  strong: ^ <hedge>? school, about|with|of school, <exam>, <work>, <subject>, grade|grades|gpa|marks, teacher|teachers, revise|revising|studying, detention*, report card, parents evening, resit*|retake*, attendance, textbook*|worksheet*|syllabus, semester, btec|epq|nea|ib|aps|ap_class*|honors|psat, top|bottom set, group project, results day, cramming, headteacher|principal|head_of_year, repeat the|a year, suspended|expelled, tutor|tutoring, school is|was|has, report cards, ^ ... school <hedge>? $, flashcard*, google classroom, sparx|seneca|quizlet|kahoot, invigilator, multiple choice, word count, extra credit, seating plan, tardy|tardies, slideshow|powerpoint, macbeth|shakespeare|quadratic*|stoichiometry|trigonometry, studied, my average, top|bottom of the class, in lessons, mr|mrs|ms ... gave|marked|handed|kept, summer school, valedictorian|honor_roll|transcript
  weak: school, class|classes|lesson|lessons, college|sixth_form, study, fail*, results, sir, notes, due, term, timetable, year 9|10|11|12|13, junior|senior|sophomore|freshman year, lab, hand|handed|turn|turned ... in, portfolio, memoris*|memoriz*, module|chapter|formula*|fractions|equations, percent, academic*
reflections:
  - School takes up so much of the week that it's hard to leave at the gate.
  - When something's up at school, there's no avoiding it for long.
details:
  - question: Which part of that is on your mind most?
    acknowledgement: So that's the part of it that's taking up space.
  - question: How is that affecting you?
    acknowledgement: So it doesn't stop when the bell goes.
questions:
  situation:
    - What's been going on?
    - What's on your mind about it?
  hardest:
    - What's the part of this that follows you home?
    - Which moment in the school day is hardest?
  unsaid:
    - What do you wish the adults around you understood about this?
    - If you could be completely honest with your teachers, what would you say?
  support:
    - Who knows how school has been for you lately?
  comfort:
    - What helps you put school down for a bit?
    - What would a proper break look like today?
  thought:
    - What does your mind say this means about you?
    - What are you afraid will happen because of this?
  evidence:
    - What's happened at school before that doesn't fit that thought?
    - How much of that is certain, and how much is a prediction?
  other_view:
    - If a classmate you liked were in this spot, what would you tell them?
    - What might you say about this a year from now?
  values:
    - Marks aside, what matters to you here?
    - What makes this matter so much to you?
  takeaway:
    - What would be a fair thing to tell yourself on the way in next time?
  goal:
    - If school felt a little better next week, what would be different?
    - What would count as a small win with this?
  ideas:
    - What's one thing you could try, maybe something that's worked for you before?
  feeling:
    - How do you feel when you think about it?
    - What feeling does all this leave you with?

situations:
  accused_of_cheating:
    summary: being accused of cheating
    actions: [draft_message, ask_teacher, tell_adult]
    patterns: accus*|think|thinks|said|says|saying ... cheat*|plagiar*|copied|copying|used_chatgpt|used_ai|using_ai|using_chatgpt, flagged ... ai|plagiar*
    exceptions: cheat* on me|her|him, <partner> ... cheat*
    reflections:
      - Being accused of that puts your honesty on the line, not only a mark.
    details:
      - question: What have you had the chance to say about it so far?
        acknowledgement: You deserve a proper chance to give your side.
      - question: What's meant to happen next?
        acknowledgement: Having that hang over you is stressful.
    questions:
      hardest:
        - What stings most about the accusation?
      goal:
        - What outcome would feel fair to you?
  awaiting_results:
    summary: waiting for results
    actions:
      - enjoyable_activity
      - worry_time
      - talk_to_friend
    patterns: results day, waiting for my? results|grades, results|grades|report_card|report_cards|report ... come|comes|coming, parents evening is
    reflections:
      - Waiting to hear how you did is hard, because there's nothing left to do about it.
    details:
      - question: What are you expecting to hear?
        acknowledgement: With nothing to do but wait, minds tend to rehearse the result.
    questions:
      thought:
        - What does your mind say will happen when you find out?
      goal:
        - What would make the wait easier?
  exam_coming:
    summary: the pressure of exams
    suggestion: { type: tip, id: exam-nerves }
    actions: [practice_questions, ten_minute_start, slow_breathing]
    patterns: <exam> ... tomorrow|soon|coming|next_week|next_month|monday|tuesday|wednesday|thursday|friday|start|starts|this_week|season, <exam> is|are? in ... days|weeks|week|month|months|may|june|hours|hour, stress*|nervous|scared|worr*|anxious|panic*|freaking|dreading|terrified ... <exam>, <exam> ... stress*|nerves|anxiety|pressure, going_to fail ... <exam>|<subject>, havent ... revis*|studied, not ready|prepared ... <exam>
    exceptions: failed|flunked|bombed ... <exam>, blood|eye|pregnancy|covid|driving|hearing test
    reflections:
      - An exam on the way can take up your whole head.
      - The run-up to an exam is often harder than the exam itself.
    details:
      - question: Which part of it do you feel least ready for?
        acknowledgement: Knowing where you feel shakiest at least tells you where to look.
      - question: What's making it hardest to feel ready?
        acknowledgement: Knowing what's in the way gives you somewhere to begin.
    questions:
      hardest:
        - What's the worst bit of the build-up for you?
      thought:
        - When you picture the exam, what does your mind say will happen?
      evidence:
        - How have tests gone before, compared with what you feared beforehand?
      goal:
        - What would help you walk in feeling a bit more ready?
  failed_test:
    summary: a result you didn't want
    suggestion: { type: tip, id: bad-grade }
    actions: [review_mistakes, ask_teacher, practice_questions]
    patterns: failed|flunked|bombed|flopped|messed_up|screwed_up|tanked ... <exam>|<subject>, bad|terrible|awful|low|worst|lowest|shit|rubbish|horrible grade|mark|result|results|score|report, got a|an d|e|f|fail, did so? bad|badly|terrible|awful|terribly|shit on|in, <exam> went so? bad|badly|terribl*|awful|horribl*, ^ i failed $, only got ... percent, got ... <exam>|results back, gave me a zero|0|d|f, got ... percent ... <exam>, got|scored a|an? <low_mark> on|in|percent|out_of, one mark off, have to retake|resit, i blanked ... <exam>|oral
    exceptions: driving test, get|getting a bad|low|terrible
    reflections:
      - A result like that can sit in your stomach all day.
      - It's a horrible moment when a test doesn't go how you hoped.
    details:
      - question: What were you hoping for?
        acknowledgement: The gap between what you hoped for and what came back is the painful part.
      - question: What do you think got in the way?
        acknowledgement: A result usually has more behind it than how able you are.
    questions:
      hardest:
        - What stings most about that result?
      thought:
        - What is your mind telling you this result says about you?
      evidence:
        - What can one result not show about you?
      goal:
        - What would you like to go differently next time?
  slipping_grades:
    summary: struggling to keep up at school
    suggestion: { type: article, id: why-learning-feels-bad }
    actions: [ask_teacher, practice_questions, list_tasks]
    patterns: grades|marks|gpa ... dropp*|slipp*|down|worse|bad|falling|tank*|terrible|suck, failing ... <subject>|class|classes|school|everything|subjects, dont|cant understand|get|do|follow ... <subject>|lessons|in_class, bad|terrible|rubbish|suck|struggling|lost at|in|with <subject>, <subject> is|makes ... hard|impossible|no_sense|confusing, bottom|lower set, moved down, moved me down, held back, lessons|class go|goes too fast, cant keep up ... class|lessons|reading|<subject>, <subject> is destroying|killing
    reflections:
      - It's stressful when lessons keep moving and you don't feel you're moving with them.
      - Struggling with schoolwork can be quietly lonely.
    details:
      - question: Where does it start to get away from you?
        acknowledgement: Finding where it starts to slip makes it less of a blur.
      - question: What happens in class when you get stuck?
        acknowledgement: Being stuck while the lesson moves on is a horrible feeling.
    questions:
      goal:
        - Which one bit would you most like to get on top of?
  group_project:
    summary: a group project
    actions:
      - send_message
      - ask_teacher
      - list_tasks
    patterns: group project|work|assignment, lab|project partner|partners, my group ... project|slides|work
    exceptions: crush on my lab partner
    reflections:
      - Group work means your mark depends on people you can't control.
    details:
      - question: How is the work being shared out at the moment?
        acknowledgement: It's hard to sort out shared work without it getting awkward.
  workload:
    summary: having too much to do
    suggestion: { type: tip, id: too-much-to-do }
    actions: [list_tasks, ten_minute_start, ask_teacher]
    patterns: much|many|loads|tons|pile|drowning|mountain|buried ... <work>|work, <work> ... due|piling|overdue|late, behind on|in|with ... <work>|work|everything|school|class|classes, so|falling|fallen behind $|and|i, missing|late|overdue <work>, too|so much to do, <work> behind, things|it_is due, catch|catching up ... work|school|class|insane
    reflections:
      - When the work stacks up, even choosing where to start is a job.
      - It's hard to rest with work hanging over you.
    details:
      - question: Which piece is pressing on you most?
        acknowledgement: So that's the one shouting loudest.
      - question: How much is on the pile altogether?
        acknowledgement: It's a lot to hold in your head at once.
    questions:
      hardest:
        - What is all this work squeezing out of your life?
      thought:
        - When you look at the pile, what goes through your head?
      evidence:
        - Which parts really can't move, and which only feel that way?
      goal:
        - Which one thing would be the biggest relief to have done?
  procrastination:
    summary: finding it hard to get started
    suggestion: { type: tip, id: cant-get-started }
    actions: [ten_minute_start, phone_away, list_tasks]
    patterns: procrast*, putting|put it|things|everything? off, cant ... start|focus|concentrate|motivate ... <work>|study*|revis*|class|work|lessons, cant make|get|bring|force myself ... <work>|study*|revis*|work|start, no|zero motivation ... <work>|study*|revis*|school, last minute, havent started, instead of revising|studying|doing
    reflections:
      - Knowing you need to start and not starting is its own kind of tiring.
      - Putting work off is usually about how the task feels, not laziness.
    details:
      - question: What happens in the moment you try to begin?
        acknowledgement: That first moment is often the highest hurdle.
      - question: Which task are you dodging most?
        acknowledgement: The most-dodged task tends to grow while it waits.
    questions:
      hardest:
        - What's it like having it hang over you?
      thought:
        - What goes through your head just before you put it off?
      evidence:
        - When you have got started in the past, how did it compare with what you expected?
      goal:
        - What would you be pleased to have started by tomorrow?
    exceptions: off going to bed
  presentation:
    summary: having to speak in class
    suggestion: { type: tip, id: speaking-in-class }
    actions: [rehearse_aloud, slow_breathing, ask_teacher]
    patterns: presentation|presentations, a|my speech, oral|speaking exam, read|reading out_loud|aloud, present|presenting|speak|speaking|talk ... front_of|assembly, public speaking
    reflections:
      - Speaking with everyone's eyes on you is one of the most common fears there is.
      - Standing up in front of people can loom over a whole week.
    details:
      - question: Which moment of it bothers you most?
        acknowledgement: So that's the moment your nerves zoom in on.
      - question: What happens for you when all eyes turn your way?
        acknowledgement: Attention like that can set off a real alarm in the body.
    questions:
      hardest:
        - What's the worst part of being up there?
      thought:
        - What do you imagine people thinking while you speak?
      evidence:
        - When someone else stumbles in class, how long do you think about it?
      goal:
        - What would getting through it well enough look like?
      feeling:
        - How do you feel when you picture it?
  teacher_conflict:
    summary: trouble with a teacher
    actions: [draft_message, tell_adult, ask_teacher]
    patterns: teacher|teachers ... hates|hate|picks|picking|yelled|shouted|shouts|yells|unfair|rude|mean|embarrassed|humiliated|singles|singled|called_me|blames|blamed|has_it_in|doesnt_like, hate my ... teacher, mr|mrs|ms|sir ... called_me_out|yelled|shouted|hates_me|embarrassed_me|picks_on
    reflections:
      - It's hard when the problem is a teacher, because they hold most of the power.
      - Things going badly with a teacher can sour a whole subject.
    details:
      - question: What's it like walking into that lesson now?
        acknowledgement: It's hard to learn when you're on guard.
      - question: How do you usually respond when it happens?
        acknowledgement: It's hard to know what to do when the other person is in charge.
    questions:
      unsaid:
        - If there were no consequences, what would you tell that teacher?
      thought:
        - What do you find yourself thinking after those lessons?
      goal:
        - How would you like that lesson to feel instead?
  in_trouble:
    summary: getting in trouble at school
    actions: [draft_message, tell_adult, apologise]
    patterns: detention|detentions|suspended|expelled|suspension, excluded from school, in trouble at school, sent|kicked out of class|lesson, in isolation, caught cheating|copying, got caught ... exam|test|class, disqualif*
    reflections:
      - Getting in trouble can leave you feeling like nobody wants your side.
      - Trouble at school tends to follow you around for a while.
    details:
      - question: What's your side of what happened?
        acknowledgement: Thanks for giving me your side.
      - question: What led up to it?
        acknowledgement: There's usually more to it than the bit that gets written down.
    questions:
      hardest:
        - What bothers you most about how it was handled?
      goal:
        - How would you like things to stand once this is over?
  dreading_school:
    summary: dreading school
    suggestion: { type: tip, id: dreading-school }
    actions: [tell_adult, stay_near_ally, slow_breathing]
    patterns: dont want to go ... school|in_tomorrow|back_tomorrow, dread* ... school|monday, hate going_to? school, cant face school|going_in, sick ... before school, skipping|missing|missed|avoiding ... school, anxious|nervous|panic*|cry|crying ... before school
    reflections:
      - It's hard to have to keep turning up somewhere you don't want to be.
      - Feeling that way about school can start the night before.
    details:
      - question: Which part of the day do you least want to face?
        acknowledgement: One part of the day can cast a shadow over all of it.
      - question: What is it about being there that gets to you?
        acknowledgement: That's a hard thing to have to walk into each morning.
    questions:
      thought:
        - What do you expect to happen when you go in?
      evidence:
        - Which parts of the day turn out a bit better than you expect?
    exceptions: dread* going home
acknowledgements:
  - Okay, that helps me see how school has been for you.
  - So that's what you're up against at school.
cues:
  parent_reaction:
    patterns: <parent> ... find|finds|found_out|see|sees|say|know|kill|mad|angry|expect*|disappoint*|want|wants|ground*, tell|telling|told my <parent>
    reflections:
      - So there's home to think about, as well as school.
  lost_in_class:
    patterns: dont|didnt understand|get it|any|anything|what|the, makes no sense, too|so fast, doesnt explain, nothing goes|sticks|stays
    reflections:
      - It's hard to build on something that hasn't clicked yet.
  afraid_to_ask:
    patterns: scared|embarrassed|afraid|dont_want|dont_like|never to? ask|asking
    reflections:
      - Asking in front of everyone can feel worse than staying stuck.
  distracted:
    patterns: my phone, <app>|gaming|xbox|netflix|distracted
    reflections:
      - Something easier is always within reach, and it's built to win.
  out_of_time:
    patterns: ran|run|running out of time, not enough time, too late, left it
    reflections:
      - The clock is a big part of the pressure.
  other_demands:
    patterns: training|football|netball|dance|rehearsal*|shifts|my_job|practice
    reflections:
      - You're fitting school around a lot of other things.
  target_grade:
    patterns: need|needed|wanted|hoping|least|predicted ... a_pass|pass|an_a|a_b|a_c|a_4|a_5|a_6|a_7|a_8|a_9
    reflections:
      - So there's a particular mark you've got in your sights.
  several:
    patterns: <subject>|<work> ... <subject> ... <subject>|<work>, all of them, every subject, ^ everything, <subject>|<work> and ... and ... <subject>|<work>
    reflections:
      - That's several things pulling at you at once.
  maths:
    patterns: maths|algebra|calculus|geometry|trig*|equations|fractions
    reflections:
      - Maths builds on itself, so one wobbly bit can shake the rest.
  science:
    patterns: chemistry|chem|physics|biology|bio|science
    reflections:
      - Science can pack a huge amount into one course.
  writing:
    patterns: essay|essays|english|history
    reflections:
      - Essay subjects are hard to feel finished with.
  languages:
    patterns: french|spanish|german|vocab
    reflections:
      - Languages ask you to hold a lot in your head at once.
  not_started:
    patterns: ^ it hasnt|isnt, ^ i havent, ^ <hedge>? bad|badly|terrible|terribly|awful|not_good|not_great|not_well
    reflections:
      - So it isn't going the way you'd like.
