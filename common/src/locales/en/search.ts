export const strings = {
  box: 'Search your groups',
  clear: 'Clear the search',
  invitation: "That café, that joke, that day at the lake. It's all in here.",
  nothing: 'Nothing matches “{{query}}”. Try fewer or shorter words.',
  everywhere: 'Search everything',
  allGroups: 'All groups',
  pickGroup: 'Search in',
  kinds: {
    post: 'Posts',
    comment: 'Comments',
    message: 'Chat',
    meetup: 'Meetups',
  },
  locked: {
    title: 'Find anything your groups have said',
    text: 'Search is part of Premium. One box looks through every group you are in.',
    action: 'See Premium',
    post: 'Titles, stories and photo captions',
    comment: 'What friends said under a post',
    message: 'Straight to the message you remember',
    meetup: 'By name, or by the place you met',
  },
};

export const errors = {};
