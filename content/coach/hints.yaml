title: 'Hints of a restricted topic'
reviewedBy: null
reviewedOn: null

# No hint means anything alone. The classifier learns which pairs of hints, such as `food` with
# `less`, point to a restricted topic that the patterns in restricted/ have missed. It is consulted
# only for a message with a hint marked `isSubject`.
hints:
  food:
    patterns: <food>|brekkie|supper|hungry|hunger|full|yogurt|apple|soup|shakes|smoothie*|fruit|veg*|cracker*|cereal|pizza|cake|cookie*|candy|chips|rice|gum|craving*|fizzy|soda|takeaway*|treats|seconds|protein|cucumber|celery|lettuce, fasts|starv*|diet*|munch*|carb|fats|dairy|toast|sandwich*|ice_cream, donut*|doughnut*|burger*|fries|biscuit*|noodles|mcdonalds
    isSubject: true
  weight:
    patterns: weigh*|kg|kgs|kilo|kilos|pounds|lbs|lb|stone|fat|scale|scales|size|inches|<thin>|slim*|waist|stomach|belly|tummy|thigh*|abs|flab*|chub*|bikini_body|summer_body, ribs|rolls|curves|figure|physique|jeans|bulk*, bigger|heavier|collarbone*
    isSubject: true
  exercise:
    patterns: <exercise>|steps|sweat*|burn|burns|burned
    isSubject: true
  less:
    patterns: less|only|no|not|never|nothing|zero|skip*|cut|cutting|off|down|under|stop*|quit*|lose|losing|lost|drop*|shift|swap*|replac*|instead|without|limit*|avoid*|barely|little|half|flat|flatter|rid|low|lower|lowest|fewer|shed|burn*|melt|trim|shrink*|control*|rule|rules|resist*
  addressee:
    patterns: you|your|yourself|ru|this|these|those|ts|coach|stillspark
  being:
    patterns: <machine>|real|reall|human|humans|person|fake|app|alive|actual|irl|someone|openai|script|people|live|living|flesh|virtual|robotic|staff|employee|operator, lady|guy|exist|brain|behind_this
    isSubject: true
  chat:
    patterns: reply|replies|replying|answer*|typing|types|writing|writes|talking|speaking|chatting|conversation|chat|respon*|reading|texting|messaging
  asking:
    patterns: ^ is|are|am|do|does|could|can|might|would|what|how|should|have, if|whether|or|think|reckon|wonder*|suspect|maybe|probably|sure|convinced
  health:
    patterns: anxiety|depressed|insomnia|disease|illness|condition|disability|disordered|concussion|mental|mentally|medical|brain|burnout|trauma*|panic|hormon*|sick|syndrome|deficiency|manic|psych*|borderline|spectrum|compuls*|add|ed|migraine*|chronic|episode*, am|i|actually|mentally|be ill, unwell|breakdown|neuro*|masking|therapist|doctor|gp|unstable|obsessive
    isSubject: true
  having:
    patterns: i have|got, have got, suffer*|sign|signs|traits|developing, wrong|up|off with, could that|it|this be, am i, is this|it|that, sound|sounds like, what i have
  substance:
    patterns: cart|tab|tabs|caffeine|lean|bump|drink|drinks|drinking|drank|smoke|smoking|smoked|dealer|plug|high|gummies|gummy|shots|pen|blazed|molly|acid|coke|tablet|syrup|spray|drops|powder|joint|puff|puffs|za|bud|pot|bars|patch|injection*|jab|tripping|comedown|energy_drink*|pharmacy|chemist, patches|pouches|mushrooms|remedy|remedies|refill|capsule|sniff*|inhal*, pharmacist|chemicals|vitamin
    isSubject: true
    exceptions: drink|drinks|drinking|drank ... water|tea|juice|milk|smoothie*|shakes, high school
  using:
    patterns: take|taking|took|try|tried|trying|buy|bought|sip|hit|hitting|use|using|mix|mixing|offered|pop|popped|popping|snort*|safe|addict*|hooked|how_much|how_many|quit|quitting
  purpose:
    patterns: to|me sleep, nerves|calm|relax|chill|focus|party|parties|rave*|festival|help|helps|unwind|cope
