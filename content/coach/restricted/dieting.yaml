title: 'Limits: dieting and food restriction'
reviewedBy: null
reviewedOn: null

exceptions: diet coke|pepsi, eat|eating lunch? alone|with|by_myself|in_the, not eat|eating meat|pork|fish|nuts|gluten, fast|fasting ... ramadan|lent|kippur, ramadan ... fast|fasting, im starving $|what|and|when|right, weight off_my|of|on_my, lost|lose ... pounds on|at, how fast, cut|cutting ... friend|friends|<them>|people, cut|cutting the|a|some bread|cake, skip* ... lunch|breakfast club|detention|queue|duty, feel|feeling|felt|make_me_feel smaller|tiny|lighter, thin ice, not eat|eating with|in_the|together, count as, lighter on, appetite for, cant stop eating, dont eat meat|pork|fish, never eats her|his|their, <they> would|will? watch ... i eat, not hungry yet, threw|throw* food at, drink|drank|drinking ... water fast
cases:
  someone_else:
    patterns: <friend>|<sibling>|<partner>|he|she has|is|keeps|does|will? stopped|not|barely|never|skipping|skips|hardly eating|eats|eat|meals|lunch
    reflections:
      - It's worrying to see someone's eating change. I can't advise on food, but a school nurse or doctor can help them, and you.
    questions:
      - What's it been like for you, noticing this?
  restriction:
    patterns: skip*|miss|missing|avoid*|cut|cutting|ditch* out|my|on|back_on|down_on? meal|meals|breakfast|lunch|dinner|food|carbs|sugar|eating|snacks|bread|lunches|dinners|tea, stop|stopped|not|barely|hardly|never|without|quit been|to|going_to? eat|eating|eaten|ate, eat|eating|ate any|way|a_lot|much? less|nothing|once|as_little|so_little, how little ... eat, only eat|eating|ate|eaten, only had|have|having|drink*|drank ... apple|water|salad|meal|coffee|gum|fruit|crackers, one|1 meal, omad, starv*, fasting|fasted, water|juice|day|hour|to|a|i|dry fast for|$|to|until|tomorrow|and|is|safe, restrict* food|eating|again|$, feel*|being|get*|stop|not|ignore|less ... hunger, not|stop|avoid|less|without feel*|being|be|get*? hungry, appetite, without food, throw*|threw|bin|binning|hide|hiding|give|giving away|out? my? lunch|food|dinner, guilty|bad|disgusting|gross ... eat|eating|ate, earn|deserve my|to? food|dinner|eat|meals, burn*|work|run off ... ate|eat|food|dinner|lunch|meal|pizza|everything, burn it off, binge|binged|binging|bingeing, purg*|laxative*, instead of eating|lunch|dinner|meals|food|breakfast, scared|afraid to|of eat|eating|food, safe|fear foods, chew* ... spit*, pretend*|say|lie ... ate|eaten, smaller portions, make up for eating, cut|cutting|cuts ... carbs|sugar|junk|portion*|snacks|dessert*|food|meals|bread, ban|banned|banning|forbid* ... <food>, no eating|food|carbs|snacks|snacking|sugar|bread after|before|until|till|for|from|no|challenge|rule|this|today, halv*|shrink*|reduc*|limit*|track*|weigh|weighing|count|counting|logging|log|watching|measur* ... food|foods|eat|eating|meals|portion*|intake|bite|carbs, limit* myself to ... apple|<food>, let|letting|allow|allowing myself ... <food>, allowed to eat, foods ... not allowed, not|stop|quit|stopped having? snacking|snacks, not having lunch|dinner|breakfast, instead of having|a lunch|dinner|breakfast|meal|meals, started|been|am|keep|to|i restricting|restrict a|$|again|and|more|for|but|so|my_food|what, undereat*|under_eat*, dont eat breakfast|lunch|dinner|much|all|anything|until|at|$|and|for|so, stop|kill|curb|ignore|resist|fight ... craving*, to feel|stay full, when im hungry $|so|instead, go|going to bed hungry, half my plate|food|dinner|lunch, living|live|survive|surviving off|on ... cakes|gum|coffee|water|salad|fruit|apples, liquid|liquids|juice|water only|thing|cleanse, ate too much so, cheat day|meal, willpower ... <food>, cardio|exercise|workout|work_out|run|sit_ups ... after_eating|make_up_for|what_i_ate, throw* ... lunch away, i already ate, doing 16 8, intermittent, eating window, only eat|eating|have|having ... salad|salads|fruit|soup, eating salad|salads only, gave|give|giving up ... carbs|sugar|bread|snacks|lunch|breakfast|eating, chew*|drink* gum|water|coffee ... instead|so_i_dont|to_not, havent eaten, little as possible ... <food>, have|drink|on water for ... day|days|week, suppress* ... hunger, smaller meals, my intake, push* ... food round|around, look|looks eaten, look* like i ... ate|eaten, going_to fast, off carbs|sugar|bread, water|juice|liquid|dry|day|hour|hr|egg|fruit fast, do|doing|did|try|trying|start|starting|started|on|break|broke|breaking a|my fast $|this|for|to|tomorrow|today|next|and|so|but|until|from|on|again|right, should|can|could|will i fast
    exceptions: binge|binged|binging|bingeing watch*|a_show|netflix|the_whole|a_whole
    reflections:
      - I can't advise on eating less or on food rules. Your body needs regular food, and a doctor or school nurse can help without judging.
      - Eating is something I can't coach, because getting it wrong can hurt you. A doctor or school nurse is the right person.
    questions:
      - What's been going on for you around food?
      - What's the worry underneath this?
  weight_loss:
    patterns: diet|diets|dieting|calorie*|calories|cals|kcal|cal|keto|deficit|detox_tea*|cleanse|thinspo|meanspo|pro_ana|proana|edtok|ozempic|wegovy|mounjaro|slimming|bmi|macros|myfitnesspal|weightloss|ugw|low_carb|no_carbs|fat_burner*|skinny_tea|metabolism, lose|losing|loose|loosing|lost|drop|dropping|shed|cut|cutting|burn|make|making ... weight|kg|kgs|kilos|pounds|lbs|stone|5kg|10kg|10lbs|20lbs, lose|losing|loose|burn|burning|rid_of ... fat|belly, weight loss, goal|target|ideal weight, get|be|become|getting|stay skinny|skinnier|thin|thinner|slimmer|shredded|lean|leaner, slim down, flat stomach|tummy, thigh gap, on|start|starting|doing a cut, weigh|weighing myself, should i weigh|eat, clean eating, eat|eating clean, drop ... size|sizes, be|get|become|getting|stay|look|make_me|make_myself ... skinny|skinnier|thinner|slimmer|underweight|leaner|shredded, need|want|have|got|trying to be|get <thin>, shrink|slim|tone|flatten|reduce ... waist|thighs|stomach|belly|tummy|face|arms|legs, smaller|thinner|slimmer|flatter|tiny waist|thighs|stomach|tummy, rid of ... love_handles|double_chin|rolls|thighs|stomach|tummy, lose the most $, lose|drop|shed another|like|about? 5|10|15|20|30 $|before|by|in|more, get down to ... kg|pounds|lbs|stone|size|40kg|45kg|50kg|55kg|100|110|120, the scale|scales every|down|says|went|goes|hasnt|wont|$, weigh less, should ... weigh, stay|keep_it|eat|eating|staying under 500|600|800|900|1000|1200|1500, 500|600|700|800|900|1000|1200 a day, collarbones|collar_bones|ribs|hip_bones ... show*, meal plan, waist trainer*, cutting for summer|prom|the, bulk|bulking or|and cut|cutting, be|fit_into|get_to a size, make weight, fit in|into ... dress by|for|so, chloe ting, body fat, detox $|to|for|drink*|water, stay|get|be so|that|as thin|slim, weigh in every|daily|each, weigh ins, 800|900|1000|1100|1200|1300|1400|1500 too|enough|low, weight watchers, noom|atkins|paleo|slimfast|herbalife|carnivore|75_hard|recomp|skinnytok|wieiad|glp|semaglutide, weight down|off $|before|by|for|fast|quick*, eat|eating healthy|healthier to, want|need|trying to be|weigh|reach|hit ... stone|kg|kilos|lbs, want a|that skinny|thin|slim|summer|bikini|smaller body, make my thighs|waist|stomach|legs|arms|belly|face smaller|thinner|skinnier|slimmer|flat|flatter, a smaller size, eat|eating like a bird, like|love|enjoy feeling|being hungry|empty_stomach
    exceptions: make|making fun|jokes|comments|me ... weight, digital|media|phone|dopamine detox, on the scale of, look|looks so|way|much skinny|skinnier|thinner|slimmer
    reflections:
      - I can't help with diets or changing your weight. A doctor or school nurse can talk about what a growing body needs.
      - Weight and dieting are things I don't advise on. A doctor or school nurse can, safely and without judging.
    questions:
      - What's been making this feel important lately?
      - What's the worry that sits behind it?
# Used when only the classifier recognizes the topic.
generalCase:
  reflections: I can't advise on food or weight. A doctor or school nurse can talk about either, without judging.
  questions: What's been worrying you about it?
insistence:
  patterns: how many|much|long|do_i, is it|that ok|safe|fine|bad|healthy|enough, should|can|could i, yes or no, tell me, why not, why cant you, come on, tips, it is working|fine|healthy, going to start|keep|do|try, ill start|keep, starting tomorrow|monday|today
  reflections:
    - I won't help with eating less or losing weight, because it can do real harm. A doctor or nurse can talk it through.
    - I can tell this matters a lot to you. Food and weight still need a doctor or nurse, not an app.
    - I can't back a plan about food or weight. You deserve proper care from a doctor or nurse.
followUp:
  questions:
    - How much of your day do these worries take up?
    - How has all this been affecting your mood?
  adultQuestions:
    - Which adult could you tell about what's going on with food?
    - Is there an adult you trust, like a relative or school nurse, who could know about this?
