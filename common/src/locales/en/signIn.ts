export const words = {
  tagline: 'Plan the next get-together, and keep the ones you had. Just for your friends.',
  email: 'Email address',
  sendLink: 'Email me a link',
  typeCode: 'Type the code',
  noPassword: "New or returning, there's no password to remember.",
  invited: "You've been invited to a group. Sign in to see it and join.",
  signIn: 'Sign in',
  continue: 'Continue',
  code: {
    title: 'Check your email',
    sent: 'Open the link, or type the code that we sent to {{email}}',
    label: 'Code from the email',
    again: 'Send a new email',
    sentAgain: 'A new email is on its way.',
    otherAddress: 'Use another address',
  },
  link: {
    title: 'Come on in',
    as: "You're signing in as {{email}}",
    already: "You're already signed in here as {{email}}",
    switches: 'Another account is signed in here. Going on signs it out.',
    inBrowser: 'Continue in this browser',
    inApp: 'Open in the app',
    getNew: 'Get a new link',
  },
  name: {
    title: 'What do friends call you?',
    hint: 'You can go by a different name in each group later.',
    label: 'Your name',
    otherAccount: 'Use another account',
  },
  out: {
    title: {
      here: 'Sign out?',
      everywhere: 'Sign out everywhere?',
    },
    message: {
      here: 'Your data is cleared from this device. Your groups will be here when you sign in again.',
      everywhere:
        'Every phone and browser that you use is signed out, this one too. Your calendar subscription address is turned off.',
    },
    drafts_one: '{{count}} draft on this device will be lost.',
    drafts_other: '{{count}} drafts on this device will be lost.',
    unsent_one: '{{count}} unsent message or vote will be lost.',
    unsent_other: '{{count}} unsent messages or votes will be lost.',
    photos_one: "{{count}} waiting flash photo won't be shared.",
    photos_other: "{{count}} waiting flash photos won't be shared.",
    action: 'Sign out',
    anyway: 'Sign out anyway',
  },
  mail: {
    subject: 'Sign in to Porchlight',
    heading: 'We left the light on',
    intro: "Use this link to come in. There's no password.",
    orCode: 'Or type this code in the app:',
    lasts: "The link or the code works once, within {{minutes}} minutes. Don't pass them on.",
    ignore: "Didn't ask for this? You can ignore it. Nobody gets in without this email.",
  },
};

export const errors = {
  badEmail: 'Type an address such as name@example.com.',
  badCode: 'The code has {{limit, number}} digits.',
  wrongCode: "That's not the code. Check the email and try again.",
  codeEnded: 'This code has run out of time or tries. Ask for a new email.',
  tooManyMails:
    'No more emails can be sent for a few minutes. The link and the code in your latest one still work.',
  tooManyCodes: 'Too many wrong codes were tried. Open the link in the email instead.',
  linkEnded: 'This link has expired or was already used.',
  mailFailed: "We couldn't send the email. Check the address, or try again in a moment.",
  appleRefused: "Signing in with Apple didn't work. Try again, or use your email.",
  appleUnreachable: "Apple can't be reached just now. Try again soon, or use your email.",
};
