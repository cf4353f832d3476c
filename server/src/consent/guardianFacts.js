/** What a guardian needs in order to decide. The consent mail and the consent page both show it. */
export const GUARDIAN_FACTS = [
  {
    term: 'What Stillspark is',
    description:
      'An app that helps 13- to 19-year-olds handle stress and feelings, with quick tips, a private journal and short daily courses. It is not a medical or diagnostic tool. It has no advertising or tracking.',
  },
  {
    term: 'What we store',
    description:
      'Their e-mail address and yours, their birth year, country, time zone, focus areas and reminder time, their subscription, which activities they finished on which day, and how many coach messages they sent. Nothing they write is stored on our server.',
  },
  {
    term: 'The coach is an AI, and nobody monitors it',
    description:
      'It asks questions from a fixed script. If a message sounds like danger, the app shows helplines, but it can miss things and it never alerts anyone, including you.',
  },
  {
    term: 'You cannot read their journal or chats',
    description: 'They are kept on their phone, encrypted. We cannot show them to you or anyone.',
  },
  {
    term: 'What it costs',
    description:
      'Agreeing costs nothing. The first 7 days are free, with no card and no automatic charge. After that, the coach and premium courses need a paid monthly or annual subscription, at the price shown in the app. Everything else stays free.',
  },
];
