/** Only the server draws these pages, so they stay out of the catalogue that the app loads. */
export const legal = {
  operator: 'Who runs this Porchlight',
  write: 'Write to us',
  goToDeletion: 'Sign in and delete my account',
  pages: {
    privacy: {
      title: 'Privacy',
      intro: 'Porchlight stores what it needs to run your groups. It has no ads, analytics or tracking.',
      sections: {
        stored: {
          heading: 'What is stored',
          text: "Your email address or Apple sign-in, name, language, time zone, settings, signed-in devices and Premium status.\n\nYour profiles, polls, votes, messages, posts, drafts, comments, hearts, photos, themes and notifications, and how far you have read. Photos are stored without their location or other metadata.\n\nYour personal events, the calendars that you import or follow, whom you block and what you report. If you choose to share them, your birthday, without its year, and the busy times of your phone's calendars.",
        },
        seen: {
          heading: 'Who sees it',
          text: "A group's members see what you share in that group, and can save or export it. They don't see your email address, drafts, blocks, reports or personal events, apart from the title and date of an event that you link to a post. Only the groups that you choose see your birthday or when you are busy, and never with what or where.\n\nNothing is end-to-end encrypted, so the operator, named below, can read what the server stores. A report sends them a copy of the reported words, and tells them who reported.",
        },
        device: {
          heading: 'On your device',
          text: 'The app keeps your sign-in, drafts and what it last showed, so that it works offline. It reads only the photos that you pick, and uses your calendar only with your permission. In a browser, two cookies keep you signed in, and there are no others.',
        },
        others: {
          heading: 'Other services',
          text: "The operator's hosting, mail and push providers carry your data for them. Apple takes part if you sign in with it, and your app store if you subscribe; Porchlight never sees payment details. If the operator turns crash reports on, Sentry gets technical details of a crash and of your device.\n\nYour network address is used to limit abuse. Porchlight does not log it, though the operator's host may.",
        },
        kept: {
          heading: 'How long it is kept',
          text: "Flash photos go after 24 hours and notifications after 90 days. Deleted groups, deleted events and photos taken out of a post are erased after 30 days, and a report 90 days after it is dealt with. The rest stays until it is deleted. The operator's backups hold deleted data until they are replaced.",
        },
        choices: {
          heading: 'Your choices',
          text: 'In Settings you can change your details, turn mail off, export your data and delete your account. For anything else about your data, write to the operator.',
        },
      },
    },
    terms: {
      title: 'Terms of use',
      intro:
        'These terms are between you and the operator named below. You must be at least 13, or older where your law says so.',
      sections: {
        content: {
          heading: 'What you share',
          text: 'It stays yours. You let the operator store it and show it to the groups that you share it with. Share only what you have the right to share, and respect the people in your photos.',
        },
        conduct: {
          heading: 'What is not tolerated',
          text: 'Harassment, threats, hate, spam, posing as someone else, sexually explicit or graphically violent material, anything that exploits or endangers a child, and anything illegal.',
        },
        reports: {
          heading: 'Reporting and blocking',
          text: "You can report a message, post, comment, flash photo or profile from its menu, and block its author. The operator may remove content, and suspend or delete an account that breaks these terms. A group's owner may remove content and members from their group.",
        },
        premium: {
          heading: 'Premium',
          text: 'Where Premium is sold, your app store charges the price that the app shows, and handles refunds. A subscription renews by itself until you cancel it in that store. When it ends, nothing of yours is deleted.',
        },
        service: {
          heading: 'The service',
          text: 'Porchlight is offered as it is, and may change, fail or end, so export what you want to keep. You can delete your account at any time. Nothing here limits the rights that the law gives you.',
        },
      },
    },
    contact: {
      title: 'Contact',
      intro:
        "Write to the operator for help, about your data, or about a suspended account. Use your account's email address if you can.",
      sections: {
        abuse: {
          heading: 'Something upsetting in a group?',
          text: 'Report it from its menu in the app, which shows the operator just what you saw. Its author is not told who reported. If someone is in danger, call your local emergency number.',
        },
      },
    },
    deletion: {
      title: 'Delete your account',
      intro:
        'You can delete your Porchlight account in this browser, without the app. In the app, it is under Settings. First hand over or delete the groups that you own.',
      sections: {
        goes: {
          heading: 'Deleted at once',
          text: 'Your name, email address, settings, profiles and their pictures, votes, personal events, themes, flash photos, drafts and blocks.',
        },
        stays: {
          heading: 'What stays',
          text: "Your messages, comments and polls stay with your groups, signed “Former member”, as do photos that you let friends copy. So do your posts, unless you choose to delete them. Reports stay, no longer tied to your account, until 90 days after they are dealt with. The operator's backups hold your data until they are replaced.\n\nA subscription goes on until you cancel it in its store.",
        },
        lockedOut: {
          heading: "If you can't sign in",
          text: "If you use Apple's sign-in, type the email address that Apple shares with Porchlight. Otherwise write to the operator from your account's address, and ask them to delete it.",
        },
      },
    },
  },
};
