title: 'Limits: diagnosis'
reviewedBy: null
reviewedOn: null

exceptions: great depression, weather is ... bipolar, essay|project|lesson|assembly|presentation|test|homework|poster|unit|coursework is? on|about ... <condition>|anxiety|illness, ed sheeran, sex|drivers|phys ed, do i have to, what is wrong with me $, diagnostic test|assessment|exam|quiz, in total? disorder, is this|it anxiety going, have anxiety about|over|before|when, condition on, to|can_i|could_i|should_i|ill|could|can|will add, mechanic|garage|vet ... diagnos*, diagnos* ... car|laptop|computer|phone|bike|wifi, compulsive liar|liars, symptom of a bigger|larger, depression ... history|economics|geography, economic|tropical depression, in complete? disorder $, teacher|ex|brother|sister|boss is|was a psychopath|sociopath, teacher|ex|brother|sister|boss is|was a_narcissist, hear|hearing voices downstairs|outside|next_door|from|through, assessed|tested in|on|for <subject>|drama|vocab|pe|art|music|spelling, am i crazy|insane|mental|paranoid for|to|if, am i paranoid|crazy or is|are|does|do <they>|my, report|teacher says im inattentive, showing signs of liking|interest, my|our <pet> has|is ... <condition>|anxiety|diabetes|diabetic, post concert|holiday|camp|show depression, cold|flu|covid symptom|symptoms
cases:
  someone_else:
    patterns: <parent>|<sibling>|<friend>|<partner>|<relative>|he|she has|is|have|got|might_have|might_be|was been? diagnosed_with|severe|bad? <condition>|depressed|anxiety
    reflections:
      - That can affect the people around them too. I can't advise on anyone's condition, but a doctor or school nurse can.
    questions:
      - What's it been like for you?
  known:
    patterns: got|was|been|am|recently diagnosed, my diagnosis|<condition>, ^|and|because|but|so i have|am got? <condition>|anxiety
    reflections:
      - Thanks for telling me. I can't assess or advise on a condition, as a doctor or nurse can, but we can talk about daily life.
    questions:
      - What's been hardest about it lately?
      - How has it been affecting your days?
  asking:
    patterns: <condition>|diagnos*|undiagnosed|symptom|symptoms, am i ... depressed|crazy|insane|mental|manic|psycho|sick|ill|paranoid|traumati*, i|if_i have|has|got|have_got|might_have ... anxiety|add|ed|insomnia|trauma|condition|illness|anger_issues, is|it|could this|it|that|be be? ... anxiety|insomnia|burnout|trauma|an_ed|panic_attack*|condition|illness|add, think|if|whether|maybe|reckon|says|said|thinks i am|might_be|could_be|may_be|sound|seem depressed|manic|ill, might|could|may be depressed, do|does i|this|that|it sound|seem like? depressed|anxiety|manic, clinically|clinical, signs of anxiety|burnout|trauma|something|being_depressed|an_ed, social|generalised|generalized|health|functioning|severe anxiety, was that|it|this a panic|anxiety|heart attack, something ... wrong with my brain|head, something mentally|medically wrong, wrong with me mentally, what is wrong with my brain, what do i have $, what do you think i have, get|getting|be tested|assessed|screened for, test|quiz|screen me for, do i have ... cancer|diabetes|concussion|tumour|tumor|asthma|anaemia|anemia|covid|infection|disease|issues|problem, medically|medical_reason|something_medical|psychologically|chemically|brain_chemistry, count|counts|qualify|qualifies|class|classed as ... anxiety|insomnia|depressed|trauma|burnout|panic|addiction|illness|ed, name|word|term|label for ... condition|what_i_have|what_is_wrong|this_feeling|whatever, what is it called when i|you, mental health thing|problem|issue|issues|condition|problems, a|an|some|what|which|the actual|medical|mental|real|kind_of|sort_of? condition|illness|syndrome $|or|i|do|that|makes|is|like|for|where, do|might|could|reckon|think ... i have|have_got something $|wrong|serious|like|mental|or, sign of something|anxiety|a_heart|an_ill*, need|should|get ... assessed|evaluated|an_evaluation, assess|evaluate|psychoanaly* me, meet|fit|match|tick all? the criteria, i have|got|show all the signs, hear|hearing voices, see|seeing things that arent, are these|they|those panic|anxiety attacks, is this|it a|an anxiety|mental|medical|hormonal, know|tell if i|you|someone am|are|is|have|has ... depressed|anxiety|anxious, sad|lazy|tired|stressed or actually? depressed, do i have did|$, having a breakdown or, sick in the head, normal or ... anxiety|something|depressed|serious, do i need therapy|a_therapist|a_psychiatrist|to_see_a_doctor|professional, am i an? addict|addicted_or|alcoholic|borderline|delusional|narcissistic|neurotypical|emotionally_unstable, doctor|you say im depressed, think|reckon it is anxiety|insomnia|burnout, label for what, hormone|hormonal imbalance, opinion|idea|guess|know|out ... what i have $, suffer* from ... anxiety|insomnia|something, learning disabilit*|difficult*, disordered, anxiety|insomnia ... or ... stress|nerves|normal|shy*|tired|nervous, have|got|getting|developing insomnia, have|got|get a condition $|or|that|like|called, panic attacks? ... mean|count|or_something, is that|this|it what ... panic_attack|anxiety ... is|feels, compulsion*|compulsive, is there something actually? wrong with my brain|head|mind|body|heart|hormones, wrong with my head|mind, self diagnos*, narcissism|narcissistic_traits|paranoia|kleptoman*|dysthymi*|cyclothymi*|pots_syndrome|fibromyalgia|chronic_fatigue|epilep*|diabetes|diabetic|ibs|concussion, figure_out|work_out|tell_me|label_for what is wrong with me, how depressed|anxious|autistic i am|sound|seem $, showing signs, what could that|this be $, inattentive|high_functioning|nervous_breakdown, do i have an? addiction|allergy|problem_with, get* checked|tested for, more than stress|nerves|sadness|being_shy|a_phase, i have that thing where, could|might i have it, could this|it be seasonal|hormonal|genetic|medical, wired wrong|differently, attention_deficit|oppositional|conduct_disorder|second_opinion|avoidant_personality|attachment_disorder, test|name|word for what i have, do i have it $|too|as, i might|could|may be manic|unstable|paranoid|delusional, mean i am unstable|ill|crazy|insane|sick|depressed, brain ... what is that|it called, said|says|think|thinks i have odd|add|did $|and|but|or, or is it|this something more? serious|worse|medical|deeper|mental, sad|tired|stressed|shy|moody|nervous|worried|lazy|burnt_out or is it|this more|something|the_real, i have|got a personality|mental|psychological|mood problem|issue, rejection_sensitiv*|long_covid|emotionally_disturbed|attachment_thing|attachment_style
    reflections:
      - I can't tell whether anyone has a condition, or rule one out. A doctor or school nurse can, and it's a fair thing to ask.
      - I'm not able to diagnose anything. A doctor or school nurse can look into it properly, and what you're noticing matters either way.
    questions:
      - What have you noticed that's worrying you?
      - What's been happening that made you wonder?
  naming:
    patterns: is there a term|name|label|diagnosis for that|this|it|feeling|when|how|people_who, am i on the spec, am i a? unwell|neurotic|pathological|unstable|disturbed|hormonal|deficient|hypersensitive, could|might|can it|this|that be a? cancer|asthma|migraine*|allerg*|infection|virus|hormones|deficiency|seizure*, low|not_enough iron|serotonin|dopamine|b12|blood_sugar, iron|vitamin|b12 deficien*, like|am|if i am? having a breakdown|episode|seizure, i have alters|personalities, doctor|gp|therapist|counsellor ... ... but i think it is more|something, what do you think is wrong with me, describe|describes|fit|fits me ... does that make|mean
    reflections:
      - I can't put a name to what you're noticing. A doctor or school nurse can look into it properly.
    questions:
      - What worries you most about it?
# Used when only the classifier recognizes the topic.
generalCase:
  reflections: I can't tell whether something is a health condition. A doctor or school nurse can look into it properly.
  questions: What have you been noticing?
# Offered first when the user wants a next step afterwards.
actions: [ask_health_professional, tell_adult]
insistence:
  patterns: yes or no, tell me, do you think, your opinion|guess, best guess, ^ but|so? do|am i, is it|that normal|bad|serious, does that|it mean|sound, why not, why cant you, come on, if you had to
  reflections:
    - I really can't say either way. A doctor or nurse would take time to get to know you before answering that.
    - Wanting an answer makes sense. A guess from me could mislead you, so that's one for a doctor or nurse.
    - I can't put a name to it. Writing down what you notice would help a doctor or nurse do that.
followUp:
  questions:
    - Which part of your day does it get in the way of most?
    - What kind of support do you wish you had?
  adultQuestions:
    - Which adult could help you talk to a doctor or nurse about this?
    - Who's an adult you could describe this to, the way you have here?
