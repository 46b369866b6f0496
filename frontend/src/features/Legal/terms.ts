import type { LegalDocument } from './legalDocument';

export const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Understory helps you reflect and take one small step a day. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Who it is for',
      paragraphs: [
        'You must be 18 or older. You sign in with a code sent to your email address, so anyone who can read your email can open your account.',
      ],
    },
    {
      heading: 'Not professional care',
      paragraphs: [
        'Understory is not therapy, diagnosis or professional care. It is not medical, legal or financial advice either.',
        'It looks for signs of a crisis in what you send to Wren and then shows places to get help, but it can miss them. Nobody is watching your messages, and it cannot call anyone for you. In an emergency, contact your local emergency services.',
      ],
    },
    {
      heading: 'Wren is an AI',
      paragraphs: [
        'Your reports, replies, reflections, goal steps and letters are written by an AI, and can be wrong. Use your own judgment, and skip anything that does not feel safe. If something Wren wrote is harmful or untrue, use "Report this" beneath it.',
      ],
    },
    {
      heading: 'What is free',
      paragraphs: [
        'The assessment, your reports, days 1 to 3 of a path, habits, the journal with its reflections, and five messages to Wren a day.',
      ],
    },
    {
      heading: 'Subscriptions',
      paragraphs: [
        'A subscription adds days 4 to 30, more messages to Wren, weekly letters and goals. You see the price and period before you buy.',
        'Your app store takes the payment, and renews the subscription until you cancel it there. Cancel at least a day before it renews. You keep access until the end of the period you paid for. Refunds are handled by the store.',
        'When a subscription ends, what you have written and done stays readable. Deleting your account or the app does not cancel a subscription.',
      ],
    },
    {
      heading: 'Your words stay yours',
      paragraphs: [
        'You own what you write. You allow Understory to store and process it to provide the app to you, as the privacy notice describes. You can export it or delete your account in Profile.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        "Don't use Understory to break the law, harm someone, or get into an account that is not yours. Requests to Wren have limits, for subscribers too, and the service may sometimes be unavailable.",
        'Nothing in these terms takes away rights that the law gives you.',
      ],
    },
  ],
};
