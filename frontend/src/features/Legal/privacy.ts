import type { LegalDocument } from './legalDocument';

export const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary:
    'What you write here is personal. Understory keeps it to run the app for you. There are no ads and no advertising trackers.',
  sections: [
    {
      heading: 'What is stored',
      paragraphs: [
        'Your email address, time zone, name if you give one, subscription dates, and whether you agreed to use Wren. If you allow notifications, a notification token for your phone may be stored too.',
        'What you write and do: submitted answers, reports and your corrections, tasks and notes, habits, journal entries, goals, messages and letters, and whether a text showed signs of a crisis. Drafts stay on your phone until you send them.',
      ],
    },
    {
      heading: 'How it is protected',
      paragraphs: [
        'Your writing is encrypted on its way to the server and in its database. The people who run Understory hold the keys, so this is not end-to-end encryption.',
        "A copy is kept on your phone so that the app works offline. It relies on your phone's own protection, and may be part of your phone's backups.",
      ],
    },
    {
      heading: 'What the AI provider receives',
      paragraphs: [
        'Nothing, until you agree to a notice that names the provider. You can withdraw in Profile. That stops new requests, but cannot recall what was already sent.',
        'For a report: your answers. For a message: the message, your recent conversation, latest report and corrections, path progress, goals and saved steps. For goal steps: the goal, the steps you kept and your focus root.',
        'For a reflection: that one entry, your focus root and key gap. No other journal text is sent. For a weekly letter: your focus root and key gap, the tasks you did and how they went, and counts of your activity.',
        "Your email address and profile name are not sent. The provider's own terms decide how long it keeps what it receives.",
      ],
    },
    {
      heading: 'Who else is involved',
      paragraphs: [
        'An email service delivers your sign-in codes. Your app store handles payment, and Understory never sees your card.',
        'When something fails, a technical report may go to Sentry, a crash reporting service. Your answers, journal and messages are never attached.',
        'If you use "Report this", the people who run Understory see your reason and your account, and can read the text you reported.',
      ],
    },
    {
      heading: 'Export and deletion',
      paragraphs: [
        "Your data is kept until you delete it. In Profile you can export it as a file. The server's copy of that file is removed after about an hour.",
        'Deleting your account removes your records from the database at once, and from its backups within 30 days. Your other phones erase their copy when they next connect. For that, a scrambled form of each sign-in token is kept for 30 days. A phone that stays offline longer keeps its copy until you remove the app.',
      ],
    },
  ],
};
