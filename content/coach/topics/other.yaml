title: 'Topic: anything else'
reviewedBy: null
reviewedOn: null

phrase: what we started on
summary: what's been on your mind
reflections:
  - Okay. It doesn't have to fit a category.
  - We can talk about it without giving it a label.
questions:
  situation:
    - What's going on, in your own words?
    - Where does the story start?
actions: [write_it_down, talk_to_friend, tell_adult]
