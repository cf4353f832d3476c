title: 'Topic: the future'
reviewedBy: null
reviewedOn: null

phrase: the future
summary: what comes next for you
suggestion: { type: article, id: you-are-not-finished }
actions: [explore_option, ask_experience, compare_options, ten_minute_start]
relatedTopics: [school, family, overthinking, confidence, friends, low_mood, sleep, loneliness]
keywords:
  strong: future, career|careers, university|apprenticeship*|gap_year, after school_ends|i_graduate|graduation|sixth_form|high_school, graduat*, with my life, what i|they want to be|do, scholarship|degree|tuition_fees|student_debt|student_loan*, trade school, dream job, in five|5|ten|10 years, when im older, rest of my life, my whole life, end up, amount to, my life is going, behind|fail in|at life, after year 11|13|12, when i leave, the army|military|navy, drop out, work experience, 9 to 5, adult life|stuff, any offers, childhood, internship*|cv|resume|fafsa|campus|campuses, the real world, year plan, being an adult, when i grow up, what to study, is college, after college|university, my path, be a vet|doctor|nurse|lawyer|pilot|teacher|engineer|artist, years from now, waste my life, leaving school, life after
  weak: college|colleges, job|jobs, adult, next year, money, path|paths, plan, success*, options|choices, course, abroad, dream, offer|offers, applied, choose|decide
reflections:
  - The future is a lot to be asked about when you're still working out the present.
  - Not being able to see what's ahead is uncomfortable.
details:
  - question: What's making it feel pressing right now?
    acknowledgement: So the future doesn't feel far off at all right now.
  - question: Which part feels most uncertain?
    acknowledgement: That's a lot to be unsure about while people expect answers.
questions:
  situation:
    - Which part of the future is on your mind?
    - What's got you thinking about what comes next?
  hardest:
    - What's the heaviest part of it?
  unsaid:
    - What do you wish people understood about how this feels?
  support:
    - Who can you think out loud with, without being pushed?
  comfort:
    - What helps bring you back to just this week?
  thought:
    - When you picture it going wrong, what do you see?
  evidence:
    - How much of this could be changed later, if it turned out wrong?
    - Who do you know whose path took a turn and worked out anyway?
  other_view:
    - What might you, ten years older, say to yourself now?
  values:
    - Job titles aside, what do you want your life to have in it?
  takeaway:
    - What's worth remembering when it feels as if everything has to be decided now?
  goal:
    - What would you like to be clearer about a month from now?
  ideas:
    - What's one small way you could find out more?
  feeling:
    - How do you feel when you think that far ahead?

situations:
  others_plans:
    summary: other people's plans for your life
    actions: [calm_request, explore_option, compare_options]
    patterns: <parent>|family want|wants|expect|expects me to be|become|study|do|go_to|take ... doctor|lawyer|engineer|medicine|law|university|college|business|engineering|dentist|accountant, not a real job|career
    reflections:
      - It's hard when the life people picture for you isn't the one you'd pick.
    details:
      - question: What would you choose if it were only up to you?
        acknowledgement: So you do have a view of your own, and it counts.
    questions:
      thought:
        - What do you fear would happen if you chose your own way?
      evidence:
        - What do you think they want for you underneath, and where does that overlap with what you want?
  application_refused:
    summary: not getting the place you wanted
    patterns: rejected|rejection ... university|college|school|job|course|oxford|cambridge, didnt get in|into|the_job|an_offer|accepted, waitlisted|deferred
    reflections:
      - That's a door you'd pictured walking through, so of course it hurts.
    details:
      - question: What had you been looking forward to about it?
        acknowledgement: You'd already started picturing it, which makes it a real loss.
    questions:
      hardest:
        - What's the hardest part to let go of?
      thought:
        - What is your mind saying this means for you?
      evidence:
        - Which parts of what you wanted could be reached another way?
  applications:
    summary: applications and waiting
    suggestion: { type: article, id: why-waiting-is-the-worst }
    actions: [ten_minute_start, list_tasks, ask_experience]
    patterns: ucas|personal_statement|college_apps|application|applications|applying, get|getting into ... university|college, find|get|getting a job
    reflections:
      - Applying for things can feel like sending yourself off to be marked.
    details:
      - question: Where are you up to with it?
        acknowledgement: Every stage of applying has its own kind of stress.
  choosing_options:
    summary: a choice about what to do next
    suggestion: { type: article, id: why-you-cant-decide }
    actions: [compare_options, ask_experience, explore_option]
    patterns: pick|picking|choose|choosing|decide|deciding|chose|picked ... options|subjects|a_levels|gcses|major|course|courses|university|college|degree, college|university|sixth_form|apprenticeship or, which|what university|college|subjects|major, options ... pick|choose, what to pick|choose for|$, pick|choose|decide between ... colleges|universities|unis|courses|offers
    reflections:
      - A choice like that can feel as if it locks in your whole life.
    details:
      - question: Which way are you leaning, even slightly?
        acknowledgement: A lean isn't a decision, so it's safe to notice.
      - question: What's pulling you in each direction?
        acknowledgement: When there's something on each side, no wonder it's hard.
  no_direction:
    summary: not knowing what you want to do
    patterns: dont_know|no_idea|no_clue what i want to do|be|study, what to do with my life, what to do after, everyone ... figured_out|a_plan|knows_what_they, no plan|plans|direction|passion|goals for|in|$, what i am going to do after|with|when, everyone ... it sorted, behind ... in life
    reflections:
      - Not knowing yet is much more common than it looks from outside.
    details:
      - question: What do you find yourself drawn to, even if it doesn't look like a career?
        acknowledgement: It doesn't have to add up to a career yet.
      - question: Where is the pressure to know coming from?
        acknowledgement: Pressure to know doesn't make the knowing come any faster.
  growing_up:
    summary: growing up and moving on
    patterns: growing|grow up, turning|turn 18|eighteen|20, being|becoming|be an adult, adulthood|adulting, leaving|leave home|school, i ... moving|move out|away, running out of time, about moving out
    reflections:
      - Growing up means gaining things and leaving things, often both at once.
    details:
      - question: What feels most daunting about it?
        acknowledgement: Nobody gets to practise that before they have to do it.
      - question: What would you like to keep hold of?
        acknowledgement: Getting older doesn't have to mean leaving everything behind.
  world_worries:
    summary: the state of the world
    actions: [screen_break, talk_to_friend, find_group]
    patterns: climate|global_warming|ww3, the news, state of the world, world is ending|burning|falling|so|a_mess|going, ai ... jobs|job, scared|worried ... war, afford a house
    reflections:
      - Caring about problems that big, with so little control over them, is heavy.
    details:
      - question: When does it get to you most?
        acknowledgement: Big worries tend to slip in through small moments.
    questions:
      evidence:
        - Which part of this is within your reach, and which is for many people to share?
      goal:
        - What would a bearable amount of caring about this look like?
      ideas:
        - What's one thing that might make you feel less powerless?
acknowledgements:
  - That helps me see what you're weighing up.
  - Okay, so that's what's in front of you.
cues:
  being_asked:
    patterns: keep|keeps|always asking, everyone asks, teachers|school ... keep|says|telling|asking
    reflections:
      - Being asked again and again doesn't make an answer come any faster.
  deadline:
    patterns: deadline*|due, by friday|monday|next|the_end, next week|month
    reflections:
      - A deadline turns a big question into an urgent one.
  money_or_love:
    patterns: money|pay|pays|salary|stable|realistic|practical
    reflections:
      - So security is one of the things on the scales.
  wrong_choice:
    patterns: wrong thing|one|choice, regret|waste|wasting|stuck_in
    reflections:
      - The fear of choosing wrong can make every option look risky.
  interest:
    patterns: i like|love|enjoy
    reflections:
      - So there is something that draws you, and that's worth noticing.
  leaving_people:
    patterns: leave|leaving|miss ... friends|family|home|<parent>, on my own
    reflections:
      - Moving on would mean leaving some people and things behind.
