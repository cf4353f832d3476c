title: 'Topic: anything else'
reviewedBy: null
reviewedOn: null

phrase: what we started on
summary: what's been on your mind
reflections:
  - Okay, we can start from there.
  - Okay, we'll take it as it comes.
questions:
  situation:
    - What's going on, in your own words?
    - Where does the story start?
actions: [write_it_down, talk_to_friend, tell_adult]
situations:
  injury:
    summary: being injured
    actions:
      - talk_to_friend
      - enjoyable_activity
      - write_it_down
    patterns: injured|injury, broke|sprained|tore|fractured|twisted|dislocated my ankle|leg|arm|wrist|knee|acl|foot|shoulder|hamstring|collarbone|finger, on crutches
    reflections:
      - An injury can take away your routine and your people in one go.
    details:
      - question: What is it keeping you from?
        acknowledgement: It's hard to be kept from that while everyone else carries on.
    questions:
      hardest:
        - What do you miss most while you're out?
  roommate_trouble:
    summary: sharing a living space
    actions: [calm_request, draft_message, talk_to_friend]
    patterns: my roommate|roommates|flatmate|flatmates|housemate|housemates|roomie
    exceptions: miss|like|love|crush_on my roommate|flatmate
    reflections:
      - Friction with someone you share a space with is hard to get away from.
    details:
      - question: Which part of living together gets to you most?
        acknowledgement: Small daily things add up when they happen where you live.
  sick_pet:
    summary: your pet being unwell
    actions: [talk_to_friend, write_it_down, tell_adult]
    patterns: my|our <pet> is|has_been|got|was so? sick|ill|unwell|poorly|hurt|missing, my|our <pet> ... vet|vets|operation|surgery, my|our <pet> he|she is sick|ill
    exceptions: <pet> ... died|passed|dead|dying|put_down
    reflections:
      - It's frightening when something's wrong with an animal you love.
    details:
      - question: What has it been like for you since you found out?
        acknowledgement: It's hard to care this much and not be able to fix it.
    takesPriority: true
  work_trouble:
    summary: things at your job
    actions:
      - draft_message
      - tell_adult
      - prepare_no
    patterns: my boss|manager|job|coworker|colleague, at my work, happened|messed_up|mistake|trouble at work, my shift|shifts
    exceptions: not|is my job
    reflections:
      - A job brings its own pressures, on top of everything else at your age.
    details:
      - question: Which part of it is bothering you most?
        acknowledgement: That's a lot to handle when you don't get much say.
    questions:
      goal:
        - What would make work feel more manageable?
  wanting_to_quit:
    summary: whether to keep going with something
    actions:
      - compare_options
      - talk_to_friend
      - draft_message
    patterns: quit|quitting|give_up|giving_up|stop_doing|stop_playing ... football|soccer|swimming|dance|ballet|piano|violin|gymnastics|team|band|basketball|rugby|netball|cheer|karate|sport
    reflections:
      - The idea of stopping something that's been part of your life is a big one.
    details:
      - question: What does it mean to you these days?
        acknowledgement: What it means to you deserves a place in the decision.
    questions:
      thought:
        - What do you fear would happen if you stopped?
      evidence:
        - What would you miss, and what would be a relief?
  made_a_mistake:
    summary: something you wish you hadn't done
    actions:
      - apologise
      - write_it_down
      - tell_adult
    patterns: ^ <hedge>? i messed|fucked|screwed up $|bad|big|so|today|and|again, i did something stupid|bad|dumb|wrong|awful|i_regret, i made a big|huge? mistake
    exceptions: like|think|if|paranoid i did something
    reflections:
      - It takes some nerve to bring up something you're not proud of.
    details:
      - question: What happened, as much as you want to say?
        acknowledgement: Thanks for being honest about it. One thing you did isn't all of who you are.
    questions:
      evidence:
        - Which parts can still be put right, and which just need time?
  hard_choice:
    summary: a decision you're facing
    actions:
      - compare_options
      - talk_to_friend
      - give_space
    patterns: need|have to make a big|hard? decision|choice, cant decide whether|if|between, torn between
    reflections:
      - When both options cost something, choosing is hard.
    details:
      - question: What are you choosing between?
        acknowledgement: Laying the options side by side is a start.
    questions:
      thought:
        - What do you fear would happen if you chose wrong?
  lost_something:
    summary: losing something that mattered
    actions:
      - tell_adult
      - talk_to_friend
      - write_it_down
    patterns: i have? lost|cracked|dropped my airpods|phone|wallet|keys|necklace|ring|bracelet|laptop|headphones|purse|watch|bike, my phone|bike|wallet|airpods ... stolen
    reflections:
      - That sinking feeling when something is lost or broken is horrible.
    details:
      - question: What's bothering you most about it?
        acknowledgement: So it's about more than the thing itself.
