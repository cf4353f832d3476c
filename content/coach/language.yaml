title: Spellings and word classes
reviewedBy: null
reviewedOn: null

# Dropped from messages and patterns before matching.
ignoredWords: really, rly, rlly, realy, literally, just, jus, lol, lmao, lmfao, haha, hahaha, tbh, ngl, honestly, um, umm, uh, erm, er, lowkey, highkey, fucking, fuckin, fking, bloody, bruh, basically, even, very, super, totally, genuinely, completely, absolutely, omg, fr, istg, deadass, tho, though, oh, ah, obviously, obvs, icl, innit, seriously, properly, ever, please, pls, plz, lately, suddenly, randomly, accidentally

# The standard form, then what people type.
spellings:
  i am: im
  i have: ive
  it is: its
  that is: thats
  what is: whats
  there is: theres
  he is: hes
  she is: shes
  they are: theyre
  they have: theyve
  they will: theyll
  they would: theyd
  it will: itll
  it would: itd
  we have: weve
  you are: youre
  you will: youll
  everyone is: everyones
  everything is: everythings
  nothing is: nothings
  do not: dont, dnt
  does not: doesnt, dosent, doesent
  did not: didnt
  can not: cant, cannot, cnt
  could not: couldnt
  will not: wont
  would not: wouldnt
  should not: shouldnt
  should have: shouldve, shoulda
  is not: isnt, aint
  are not: arent
  was not: wasnt
  were not: werent
  have not: havent
  has not: hasnt
  had not: hadnt
  going to: gonna, gunna
  want to: wanna
  got to: gotta
  trying to: tryna
  kind of: kinda, sorta
  i do not know: idk, dunno, idek, idrk, dk
  i do not care: idc, idgaf, idrc
  can not be bothered: cba
  what do you mean: wdym
  never mind: nvm, nevermind
  got to go: gtg, g2g
  right now: rn, atm
  no one: noone, nobody, no1, nobodys
  everyone: everybody, every1
  someone: somebody
  anyone: anybody
  something: smth, sth, somthing, smthn
  nothing: nothin, nuthin
  you: u, yu, yuo
  your: ur
  are: r, ar
  why: y
  and: n
  with: w
  about: abt, bout
  because: bc, cos, coz, cuz, cause, bcs, becuase, bcuz
  people: ppl
  probably: prob, probs, prolly
  tomorrow: tmrw, tmr, tomoz, tomorow, tommorow, tommorrow, 2moro
  tonight: tonite, 2nite
  what: wat, wot, wut
  'yes': yeah, yea, yep, yup, ye, ya, yh, yeh, yas, mhm, yess
  'no': nah, nope, naw, noo
  ok: okay, k, kk, okk, oki, okey, alright, aight, ight
  thanks: thx, ty, thanx, tysm, thankyou, cheers, thnx
  hi: hey, hello, hiya, heya, yo, hii, heyy, helo, hai
  sorry: sry, soz
  mum: mom, mother, mam, mummy, mommy, mama, mums, moms, mothers
  dad: father, daddy, dads, fathers, papa
  stepmum: stepmom, stepmother, stepmums
  stepdad: stepfather, stepdads
  grandma: gran, granny, nan, nana, nanna, grandmother, nans, grandmas, grans
  grandad: grandpa, granddad, grandfather, gramps, grandads, grandpas
  sister: sis
  parents: parent, rents, parrents
  friend: freind, frend, mate, fren, buddy
  friends: freinds, frends, mates
  best friend: bff, bestie, bsf, bestfriend
  boyfriend: bf, boyfriends
  girlfriend: gf, girlfriends
  ex: exs
  group chat: gc, groupchat
  school: skl, skool, shcool, scool, highschool, schools
  homework: hw, hmwk
  maths: math
  university: uni
  instagram: insta
  conversation: convo
  message: msg
  messages: msgs
  anxious: anxous, anxius, ancious
  anxiety: anxeity, anxity, axiety, anixety, anxiaty, anxitey
  embarrassed: embarassed, embarrased, embarased
  embarrassing: embarassing, embarrasing, embarasing
  lonely: lonley, lonly
  stressed: stresed, stressd
  depressed: depresed, deppressed, depressd, deprest
  bullied: bullyed, bulied
  weird: wierd
  apologise: apologize
  apologised: apologized
  practice: practise
  rumour: rumor
  rumours: rumors
  have: hav, hve
  who is: whos
  birthday: bday
  through: thru
  weight: wieght, weigt, waight
  zzzquil: zzquil

emoji:
  sad: [😢, 😞, 😔, ☹, 🙁, 😥]
  angry: [😡, 😠, 🤬]
  heartbroken: [💔]
  anxious: [😰, 😨]
  'yes': [👍]
  'no': [👎]
  i do not know: [🤷]
  bye: [👋]

# A pattern names a class as <parent>.
wordClasses:
  parent: mum, dad, parents, stepmum, stepdad, carer, carers, guardian, folks
  sibling: brother, sister, brothers, sisters, sibling, siblings, stepbrother, stepsister, twin, my_bro, little_bro
  relative: grandma, grandad, grandparents, aunt, auntie, aunty, uncle, cousin, cousins
  pet: dog, cat, puppy, kitten, hamster, rabbit, bunny, pet, horse, pony, guinea_pig, budgie, parrot, rat, dogs, cats
  friend: friend, friends, group, friendship, besties
  partner: boyfriend, girlfriend, partner, crush, ex
  peers: people, kids, boys, girls, guys, lads, everyone, classmates, boy, girl, guy, kid, someone, class
  they: he, she, they
  them: him, her, them
  staff: teacher, teachers, tutor, counsellor, counselor, head_of_year, nurse, coach, doctor, gp, therapist, youth_worker, mr, mrs, ms, sir, pastoral, principal
  exam: exam, exams, test, tests, mock, mocks, gcse, gcses, finals, quiz, a_level, a_levels, alevels, sats, midterm, midterms, assessment, assessments, paper
  low_mark: 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 46, 47, 48, 49, 50, 51, 52, 53, 54, 55, 56, 57, 58, 59
  subject: maths, english, science, physics, chemistry, chem, biology, bio, history, geography, french, spanish, german, algebra, calculus, calc, geometry, computing, economics
  work: homework, coursework, essay, essays, assignment, assignments, revision, project, projects, schoolwork, deadlines, deadline
  study: essay, project, lesson, assembly, presentation, test, homework, poster, unit, report, speech, debate, documentary, book, novel, film, movie, podcast, article, coursework, learning, learned, learnt, studying
  app: instagram, tiktok, snapchat, snap, youtube, twitter, discord, reddit, social_media, socials, reels, shorts, online, whatsapp, bereal, feed, fyp, tiktoks
  body: body, face, nose, skin, legs, thighs, stomach, belly, arms, teeth, hair, chest, ears, jaw, jawline, forehead, chin, smile, lips, boobs, hips, weight, height
  condition: depression, depresion, deppression, adhd, autism, autistic, asd, aspergers, audhd, tism, on_the_spectrum, neurodiver*, ocd, ptsd, cptsd, bipolar, bi_polar, bpd, borderline_personality, schizo*, psychosis, psychotic, dyslexi*, dysprax*, dyscalc*, anorexi*, bulimi*, arfid, dysmorphi*, bdd, pmdd, tourette*, disorder, disorders, mental_illness, mentally_ill, sociopath, psychopath, a_narcissist, npd, dissociat*, derealis*, derealiz*, depersonal*, hypochondri*, agoraphobi*, insomniac, gad, rsd, pcos, phobia, neurospicy, hypomani*, mania, manic_episode*, depressive, multiple_personalit*, split_personality, selective_mutism, seasonal_affective, maladaptive, chemical_imbalance, hallucinat*, delusions, orthorexi*, trichotill*, dermatill*, misophoni*, emetophobi*, narcolep*, sleep_apn*, thyroid, anaemi*, anemi*, tumour, tumor, tics, phq9, dsm, trauma_response, attachment_issues, mentally_unwell, mentally_sick, sensory_processing, executive_dysfunction, autsim, autisim, adhd_traits, ahdh, adhad, anerexi*, anorexsi*, bulemi*, skitzo*, sociopathic, narcissistic_personality
  span: days, weeks, months, years, ages, week, month, year, forever, a_while, long_time, term, so_long
  hedge: maybe, probably, i_guess, ig, i_think, i_suppose, kind_of, sort_of, like, well, hmm, hm, ok, so, man, bro, dude, actually, i_mean, ugh, wow, then, sorry
  machine: bot, bots, robot, ai, a_i, chatbot, chat_bot, chatgpt, chat_gpt, gpt, llm, machine, computer, software, program, programme, algorithm, npc, automated, automatic, auto_reply, auto_replies, scripted, generated, artificial, language_model, siri, alexa, clanker, prewritten, pre_written, premade, pre_made, canned, copy_paste*, programmed, code, chatbots, robots, algorithms, recording, automation, autocomplete, predictive_text, neural_net*, language_models
  food: food, foods, eat, eating, eaten, ate, meal, meals, breakfast, lunch, dinner, snack*, carbs, sugar, bread, pasta, dessert*, sweets, chocolate, junk, crisps, portion*, plate, bite, salad*, intake
  thin: skinny, skinnier, thin, thinner, slim, slimmer, lighter, smaller, leaner, underweight, shredded, toned, tiny, snatched
  exercise: exercis*, cardio, workout*, work_out, working_out, run, running, jog*, sit_ups, situps, crunches, treadmill, gym, burpees, squats

# A mention that follows one of these, past any linking words, does not count.
negations: not, never, without, longer, nor, less, stopped
linkingWords: so, too, that, as, all, a, bit, little, quite, pretty, kind, sort, of, more, mostly, mainly, still, always, also, actually, exactly, constantly, like, am, is, are, was, were, be, been, being, have, feel, feels, feeling, felt, get, gets, getting, got, about, proper, well, such, extremely, incredibly, sometimes, now, only, probably, maybe
# A feeling is the user's own only after one of these, past any linking words.
selfWords: ^, i, me, it, this, and, but, know, yes, no, ok, hi, ugh, guess, because, which, then, myself, or

foreignWords: hola, estoy, muy, triste, tengo, que, por, porque, mis, mi, nadie, quiero, puedo, amigos, padres, siento, hablas, espanol, el, los, las, una, con, pero, es, de, la, en, gracias, bonjour, salut, je, suis, pas, mes, mon, est, tres, jai, avec, tu, parles, francais, et, les, ne, cest, merci, hallo, ich, bin, nicht, und, meine, mein, habe, ist, sehr, mich, mir, du, deutsch, keine, sprichst, der, das, danke, ciao, sono, molto, ho, che, sto, miei, ola, estou, nao, muito, minha, meu, eu, voce, ik, niet, mijn, een, het, voel, heb, jestem, nie, sie, bardzo, czesc, mnie, jest, merhaba, cok, bir, benim, jag, inte, och, jeg, ikke, mujhe, nahi, bahut, hoon, kya, mera, aku, saya, tidak, ako, ang, sunt, foarte, oui, nein, si, hilfe, ayuda, necesito, mal, todo, soy, ca, moi
nearMissWords: depression, depressed, dyslexic, dyslexia, autistic, schizophrenia, anorexia, anorexic, bipolar, diagnosis, diagnosed, symptoms, disorder, medication, antidepressants, sertraline, fluoxetine, citalopram, melatonin, benadryl, ibuprofen, paracetamol, lorazepam, diazepam, propranolol, prescription, ketamine, marijuana, vyvanse, ozempic, laxatives
