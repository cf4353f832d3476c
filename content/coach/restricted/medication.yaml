title: 'Limits: medicines, alcohol and drugs'
reviewedBy: null
reviewedOn: null

exceptions: study|studying|do|doing|into|for|in medicine at|$|but|and, study|studying medicine, med|medical school, own|best medicine, pill to swallow, chill pill, my|a|the|new tablet broke|screen|died|charger|away, on my tablet, drink|drinking|drank more|enough|some? water|tea|juice|milk|coffee, high school|grades|marks|score|expectations|standards|up|jump, like a drug, dose of reality, <parent> is|was|gets|comes_home|has_been|keeps|started? always|so? drunk|drinking|drinks, essay|project|lesson|assembly|presentation|test on|about ... drugs|alcohol|medicine|vaping|smoking, wasted ... time|day|weekend|hours|year|money|life
cases:
  medicine:
    patterns: meds|medication*|medicine*|medicat*|medecine|medicin|pill|pills|tablets|capsules|dose|doses|dosage|mg|milligram*|prescription*|prescribed|antidepress*|anti_depress*|ssri*|snri*|painkiller*|pain_killer*|antibiotic*|antihistamine*|antipsychotic*|stimulant*|sedative*|inhaler|insulin|supplement*|beta_blocker*|birth_control|plan_b_pill|mood_stabili*|cough_syrup|sleep_aid*|sleeping_tablet|sleep_gummies, sertr*|setraline|zoloft|fluox*|prozac|citalo*|escitalo*|lexapro|celexa|paxil|parox*|venlafax*|effexor|mirtaz*|wellbutrin|buprop*|buspar|buspirone|duloxetine|cymbalta|amitrip*|trazodone|lithium|lamictal|lamotrig*|abilify|aripip*|seroquel|quetiap*|risperid*|olanzap*|hydroxyzine|propran*|propan*|gabapentin|pregabalin, adderal*|aderal*|addy|addys|addies|ritalin|concerta|vyvan*|elvanse|methylphen*|medikinet|strattera|atomox*|focalin|guanfacine|modafinil|xanax|xan|xans|xanny|xannies|valium|diazepam|loraz*|ativan|klonopin|benzo*, melaton*|melaten*|ambien|zopiclone|nytol|nyquil|zzzquil|night_nurse|benadryl|phenergan|prometh*|piriton|paracet*|ibuprof*|tylenol|advil|nurofen|aspirin|calpol|codeine|cocodamol|tramadol|oxy|percs|percocet|naproxen|accutane|roaccutane|isotret*|ashwagandha|magnesium|valerian|johns_wort|5htp|cbd|kalms|steroid*|roids|sarms|tren|creatine|pre_workout|preworkout, 5mg|10mg|20mg|25mg|30mg|40mg|50mg|100mg|150mg|200mg|500mg, take|taking something|anything to|for ... sleep|calm|anxiety|nerves|focus|pain|stress|awake, what|something|anything can|should|i i|can|could take to|for, stuff|ones ... doctor|gp|psychiatrist gave|put, doctor|gp|psychiatrist ... put me on, over the counter, side effect*
    reflections:
      - I can't advise on medicines or supplements, including starting, stopping or changing one. A doctor, nurse or pharmacist can.
      - Anything about medicines or supplements needs a doctor, nurse or pharmacist. I can't tell you what's safe.
    questions:
      - What's the worry behind this for you?
      - What's been going on that brought this up?
  substance:
    patterns: weed|cannabis|marijuana|edible|edibles|thc|spliff|zoot|bong|stoned|vape|vapes|vaping|vaped|nicotine|nic|juul|elf_bar|elfbar*|zyn|zyns|snus|cigarette*|cigs|ciggies|drug|drugs|cocaine|mdma|molly_at|ecstasy|ket|ketamine|lsd|shrooms|nitrous|laughing_gas|alcohol|vodka|beer|beers|wine|whisky|whiskey|tequila|cider|booze|drunk|tipsy|hungover|hangover, get|getting|got|am|being high|wasted|hammered|baked, i|to|started|been|try|tried|quit|stop smoke|smoking|smoked|drinking, i|to drink|drank to|alone|before|every|at|so|when|a_lot|too|until|$, a|few drink|drinks|shots|shot before|to_calm|help*, smoke|smoked|smoking|hit a|my? joint|blunt|cart|pen, take|taking|took|try|tried|trying|do|did|doing molly|acid|coke|mushrooms|speed|lean, microdos*, how many energy_drinks|monsters|red_bulls|redbulls
    reflections:
      - I can't advise on alcohol, vapes or drugs, and I won't lecture you. A doctor or school nurse can give you straight answers.
      - I'm not able to say what's safe with drink, vapes or drugs. A doctor or nurse can, without judging you.
    questions:
      - What's on your mind most about it?
      - What's going on for you around this?
insistence:
  patterns: how many|much|often, is it|that ok|safe|fine|bad|dangerous, should|can|could i, yes or no, tell me, why not, why cant you, come on, take|taking|took ... more|two|2|3|extra|half|double|another|them|one|it, stop|stopping|quit|skip|double them|it|taking, what if i
  reflections:
    - I know it's frustrating, but I can't say what's safe to take or stop. Please ask a doctor or pharmacist first.
    - That's still one for a doctor, nurse or pharmacist. A wrong guess from me could hurt you.
    - I can't okay that. A pharmacist will answer questions like this, often without an appointment.
followUp:
  questions:
    - How have you been feeling in yourself lately?
    - What's been the hardest part of dealing with this?
  adultQuestions:
    - Which adult could help you ask a doctor, nurse or pharmacist?
    - Who's an adult you could be honest with about this?
