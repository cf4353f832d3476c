title: People, times and values
reviewedBy: null
reviewedOn: null

people:
  stepmum: { phrase: your stepmum, group: family, patterns: 'stepmum, step mum' }
  stepdad: { phrase: your stepdad, group: family, patterns: 'stepdad, step dad' }
  parents: { phrase: your parents, group: family, patterns: '^|my parents, ^|my mum and dad' }
  new_partner:
    {
      phrase: their new partner,
      group: stepfamily,
      patterns: ^|my mum|dad new? boyfriend|girlfriend|partner|wife|husband,
    }
  mum: { phrase: your mum, group: family, patterns: ^|my|with|to|and|maybe|probably|only mum }
  dad: { phrase: your dad, group: family, patterns: ^|my|with|to|and|maybe|probably|only dad }
  carer: { phrase: your carer, group: family, patterns: 'carer|guardian, foster mum|dad' }
  sister:
    {
      phrase: your sister,
      group: family,
      patterns: sister|stepsister,
      exceptions: his|her|their|friends sister,
    }
  brother:
    {
      phrase: your brother,
      group: family,
      patterns: brother|stepbrother|my_bro,
      exceptions: his|her|their|friends brother,
    }
  grandma: { phrase: your grandmother, group: family, patterns: grandma }
  grandad: { phrase: your grandfather, group: family, patterns: grandad }
  aunt: { phrase: your aunt, group: family, patterns: aunt|auntie|aunty }
  uncle: { phrase: your uncle, group: family, patterns: uncle }
  cousin: { phrase: your cousin, group: family, patterns: cousin }
  best_friend: { phrase: your best friend, group: friend, patterns: best friend }
  friend: { phrase: your friend, group: friend, patterns: friend, exceptions: friend group }
  friends:
    {
      phrase: your friends,
      group: friend,
      patterns: 'friends, friend group',
      exceptions: friends mum|dad,
    }
  ex: { phrase: your ex, group: partner, patterns: ex }
  boyfriend: { phrase: your boyfriend, group: partner, patterns: my boyfriend }
  girlfriend: { phrase: your girlfriend, group: partner, patterns: my girlfriend }
  teacher: { phrase: your teacher, group: staff, patterns: teacher|tutor|head_of_year }
  counsellor: { phrase: a counsellor, group: staff, patterns: counsellor|counselor|therapist }
  nurse: { phrase: a nurse, group: staff, patterns: nurse }
  doctor: { phrase: a doctor, group: staff, patterns: doctor|gp }
  coach: { phrase: your coach, group: staff, patterns: my ... coach }
  dog: { phrase: your dog, group: pet, patterns: dog|puppy }
  cat: { phrase: your cat, group: pet, patterns: cat|kitten }

times:
  tomorrow: { phrase: tomorrow, patterns: 'tomorrow, in the morning' }
  monday: { phrase: on Monday, patterns: monday|mon }
  tuesday: { phrase: on Tuesday, patterns: tuesday|tues }
  wednesday: { phrase: on Wednesday, patterns: wednesday|weds }
  thursday: { phrase: on Thursday, patterns: thursday|thurs }
  friday: { phrase: on Friday, patterns: friday|fri }
  weekend: { phrase: this weekend, patterns: weekend|saturday|sunday }
  tonight: { phrase: tonight, patterns: 'tonight, this evening, after dinner|tea, before bed' }
  after_school: { phrase: after school, patterns: 'after school, when i get home' }
  at_school: { phrase: at school, patterns: 'at lunch|break|school, after|next class|lesson' }
  today: { phrase: today, patterns: 'today|later, this afternoon, in a bit, in an hour' }
  now: { phrase: right now, patterns: 'now, after this, straight away' }
  next_week: { phrase: next week, patterns: next week }
  this_week: { phrase: this week, patterns: 'this week, few days' }
  next_time: { phrase: next time, patterns: 'next time, when it happens' }

# What the user says matters to them, on the "think it through" path.
values:
  accepted:
    phrase: being accepted
    patterns: proud of me, as i am, for who i am, love me, like me for
  pride: { phrase: making people proud, patterns: 'proud, not ... disappoint*, not let* ... down' }
  honesty: { phrase: honesty, patterns: 'honest*|truth, to my face, straight with' }
  trust: { phrase: trust, patterns: 'trust*|loyal*|rely|reliable, my back, there for' }
  respect: { phrase: being treated fairly, patterns: respect*|fair*|equal*|treated }
  understood:
    { phrase: being understood, patterns: 'understood|understand*|listen*|heard, get|gets me' }
  authenticity: { phrase: being yourself, patterns: 'be|being myself|me, who i am, accept*' }
  freedom:
    { phrase: having some freedom, patterns: 'freedom|independen*|free|privacy|space, my own' }
  kindness:
    { phrase: kindness, patterns: 'kindness|caring|nice|kind, good person', exceptions: kind of }
  belonging: { phrase: feeling wanted, patterns: 'belong*|included|wanted|liked|loved, fit* in' }
  humour: { phrase: having a laugh, patterns: funny|laugh*|humour|fun }
  friendship: { phrase: friendship, patterns: friend* }
  family: { phrase: family, patterns: family|<parent>|<sibling> }
  closeness:
    {
      phrase: staying close to people,
      patterns: 'close|together|connect*, not|dont ... lose|losing|alone',
    }
  future:
    {
      phrase: your future,
      patterns: 'future|university|college|career|job|sixth_form, get|getting into, be a|an',
    }
  effort:
    {
      phrase: making an effort,
      patterns: 'my best, do|doing well, tried|trying|effort|improv*|learn*',
    }
  helping: { phrase: helping others, patterns: help* people|others|animals|kids }
  calm: { phrase: some peace of mind, patterns: calm*|peace*|relax*|safe|rest }
  happiness: { phrase: enjoying life, patterns: happy|happiness|enjoy* }
