title: 'Feelings'
reviewedBy: null
reviewedOn: null

# A feeling is reflected only when the user has named it as their own.
feelings:
  heartbroken:
    phrase: heartbroken
    patterns: heartbroken|devastated|crushed|heart_broken
    reflections:
      - Feeling heartbroken can take over your whole body, not only your thoughts.
      - It hurts this much because it mattered.
  betrayed:
    phrase: betrayed
    patterns: betrayed|backstabbed
    reflections:
      - Feeling betrayed cuts deep, because it comes from someone you trusted.
      - Betrayed is a strong word, and you get to use it.
  humiliated:
    phrase: humiliated
    patterns: humiliat*|mortif*
    reflections:
      - Humiliation is one of the hardest feelings to sit with.
      - Feeling humiliated can linger long after the moment has passed.
  ashamed:
    phrase: ashamed
    patterns: ashamed|shame
    reflections:
      - Shame tells people to hide, so saying it here takes some nerve.
      - Feeling ashamed is heavy, and it isn't a verdict on who you are.
  guilty:
    phrase: guilty
    patterns: guilty|guilt
    reflections:
      - Guilt is uncomfortable to carry, whether or not it's earned.
      - Feeling guilty can make it hard to see the whole picture.
  overwhelmed:
    phrase: overwhelmed
    patterns: overwhelm*|overwelm*|swamped
    reflections:
      - When you're overwhelmed, even small things can feel like too much.
      - Feeling overwhelmed makes it hard to know where to begin.
  jealous:
    phrase: jealous
    patterns: jealous|envious|jealousy
    reflections:
      - Jealousy is hard to admit to, and nearly everyone feels it.
      - Feeling jealous often points at something you want or fear losing.
  lonely:
    phrase: lonely
    patterns: lonely|isolated|loneliness
    reflections:
      - Loneliness aches, and it's far more common than it looks.
      - Feeling lonely is hard, and it doesn't mean there's something wrong with you.
  embarrassed:
    phrase: embarrassed
    patterns: embarrass*, cringe $
    reflections:
      - Embarrassment can feel enormous from the inside.
      - Feeling embarrassed has a way of sticking around.
    exceptions: i am so|too? embarrassing
  scared:
    phrase: scared
    patterns: scared|terrified|afraid|frightened|scary|terrifying|petrified|fear, terror
    reflections:
      - Feeling scared is a lot to carry around.
      - So there's real fear in this for you.
    exceptions: i am so|too? scary
  panicky:
    phrase: panicky
    patterns: panic*|panik*|freaking_out
    reflections:
      - Panic makes it hard to think about anything else.
      - That panicky feeling is horrible while it lasts.
  anxious:
    phrase: anxious
    patterns: anxious|anxiety|on_edge|uneasy|dread|dreading, paranoid
    reflections:
      - Feeling anxious uses up a lot of energy.
      - It's hard to settle when you're feeling anxious.
  nervous:
    phrase: nervous
    patterns: nervous|nerves
    reflections:
      - Nerves tend to show up around things that matter to you.
      - Feeling nervous can make the waiting the worst part.
  angry:
    phrase: angry
    patterns: angry|mad|furious|fuming|livid|raging|pissed|anger|rage
    reflections:
      - Anger often shows up when something important has been stepped on.
      - You're angry, and you're allowed to say so here.
    exceptions: <they>|<parent> ... and angry|mad
  frustrated:
    phrase: frustrated
    patterns: frustrat*
    reflections:
      - Frustration builds when you want something to shift and it won't.
      - Feeling that frustrated is wearing.
  annoyed:
    phrase: fed up
    patterns: annoyed|irritated|fed_up|sick_of|tired_of, annoying $
    reflections:
      - You sound properly fed up with it.
      - It's been getting under your skin.
    exceptions: i am|was so|too|probably|being? annoying, me annoying
  hurt:
    phrase: hurt
    patterns: hurt|hurts|hurting|stings|stung
    exceptions: i hurt my|<them>|someone|his|their|people
    reflections:
      - It hurt, and there's no need to play that down.
      - Feeling hurt shows that this isn't small to you.
  exposed:
    phrase: exposed
    patterns: violated|exposed|invaded
    reflections:
      - It feels like a line was crossed, and that's hard to shake.
  rejected:
    phrase: unwanted
    patterns: unwanted|unloved|abandoned|forgotten
    reflections:
      - Feeling unwanted is one of the sharpest hurts there is.
      - That's a painful way to feel, and it isn't a measure of your worth.
  disappointed:
    phrase: disappointed
    patterns: disappointed|dissapointed|gutted|let_down
    exceptions: i disappointed|let_down my|<them>|everyone, <they>|<parent> ... and disappointed
    reflections:
      - Disappointment stings most when you'd really hoped.
      - You wanted this to go differently, and you're disappointed.
  stressed:
    phrase: stressed
    patterns: stress*|pressured|under_pressure|tense
    reflections:
      - That much stress can follow you through the whole day.
      - Being stressed makes it hard to switch off.
    exceptions: <they>|<parent>|everyone ... and stress*
  worried:
    phrase: worried
    patterns: worried|worry|worrying
    reflections:
      - Worry can hum away behind everything else you do.
      - So this has you worried, and that's tiring.
  insecure:
    phrase: insecure
    patterns: insecure|self_conscious
    reflections:
      - Feeling insecure can make ordinary moments feel like tests.
      - It's hard to relax when you feel that unsure of yourself.
  numb:
    phrase: numb
    patterns: numb|empty|hollow|flat
    reflections:
      - Feeling nothing much can be as hard as feeling too much.
      - That blank feeling counts, even if it's hard to describe.
  sad:
    phrase: sad
    patterns: sad|sadness|unhappy|miserable
    reflections:
      - You're feeling sad, and you don't have to hurry past that.
      - Sadness can make everything feel slower and heavier.
  low:
    phrase: low
    patterns: down|low|depressed|depressing
    reflections:
      - Feeling that low makes ordinary things take more effort.
      - It's hard going when you feel this low.
    exceptions: me|it|this|myself|and down, i am|got|get|was|have a? low on|mark|grade|score|battery, i am down for|to
  upset:
    phrase: upset
    patterns: upset|upsetting
    exceptions: i upset my|<them>|someone|everyone|people, <they>|<parent> ... and upset
    reflections:
      - This has really upset you.
      - You're upset, and that deserves some attention.
  shocked:
    phrase: shocked
    patterns: shock|shocked|in_shock|stunned|blindsided
    reflections:
      - A shock can take a while to turn into any other feeling.
  confused:
    phrase: confused
    patterns: confus*|torn|conflicted
    reflections:
      - It's unsettling when you can't make it add up.
      - Feeling confused is a fair response to something complicated.
  stuck:
    phrase: stuck
    patterns: stuck|trapped|helpless|powerless, lost $|and|i
    reflections:
      - Feeling stuck is draining, even when nothing seems to be happening.
      - It's hard when you can't see which way to go.
    exceptions: get|got|getting stuck, stuck on|in|at|with|behind|up, it stuck
  tired:
    phrase: worn out
    patterns: tired|exhaust*|drained|draining|shattered|knackered|burnt_out|burned_out|worn_out|tiring
    reflections:
      - Being that tired makes everything else harder.
      - You sound worn out by it.
  awful:
    phrase: awful
    patterns: awful|terrible|horrible|rubbish|shit|shitty|crap|crappy|bad $|about|and|after|for|because|now|i|but|today
    exceptions: am|is|was|are so|a_bit|pretty|kind_of|actually|that|too|getting|quite? awful|terrible|horrible|rubbish|shit|crap|bad, gets|got|getting|been so|pretty? bad
    reflections:
      - That's a rotten way to be feeling.
      - It's left you feeling pretty bad.
  mixed:
    phrase: mixed up
    patterns: mix|mixture, mixed $|feelings|up|emotions, of them|those|the_above $
    reflections:
      - Several feelings at once is normal, even ones that clash.
  proud:
    phrase: proud
    isPleasant: true
    patterns: proud
    reflections:
      - Feeling proud is worth stopping to notice.
  relieved:
    phrase: relieved
    isPleasant: true
    patterns: relieved|relief
    reflections:
      - Relief shows how much you'd been carrying.
  excited:
    phrase: excited
    isPleasant: true
    patterns: excited|buzzing|hyped|stoked|gassed
    reflections:
      - That excitement comes through.
  happy:
    phrase: happy
    isPleasant: true
    patterns: happy|chuffed|thrilled|ecstatic|grateful
    reflections:
      - Feeling happy deserves as much attention as the hard stuff.
    exceptions: happy birthday
