export const moderation = {
  hiddenUser: 'Hidden user',
  hiddenProfile: 'Your name and photo are hidden from other students.',
  targetTypes: {
    listing: 'Listing',
    item: 'Item',
    post: 'Post',
    comment: 'Comment',
    user: 'Profile',
    message: 'Message',
  },
  reasons: {
    scam: 'Scam',
    offensive: 'Offensive',
    spam: 'Spam',
    wrongInfo: 'Wrong info',
    other: 'Other',
  },
  reasonTitle: 'Reason: {{reason}}',
  reasonDescriptions: {
    scam: 'Trying to get money or personal details by deceiving someone.',
    offensive: 'Insults, hate, harassment or sexual content.',
    spam: 'Advertising, or the same content posted again and again.',
    wrongInfo: 'A price, photo or description that doesn’t match the real thing.',
    other: 'Something else that the community rules don’t allow.',
  },
  report: {
    action: 'Report',
    titles: {
      listing: 'Report listing',
      item: 'Report item',
      post: 'Report post',
      comment: 'Report comment',
      user: 'Report profile',
      message: 'Report message',
    },
    reason: 'What’s wrong?',
    reasonRequired: 'Choose a reason.',
    note: 'Note (optional)',
    hint: 'Only moderators see your report. We never say who sent it.',
    messageHint:
      'Moderators will see this message and the {{messageCount}} before it, including yours. The rest of the chat stays private.',
    send: 'Send report',
    outcomes: { sent: 'Report sent', duplicate: 'You have already reported this' },
    blockOffer:
      'You can also block this person, so that you no longer see or hear from each other.',
    ownTitle: 'Your report',
    gone: 'This report is no longer available',
    statuses: {
      open: {
        title: 'Waiting for review',
        message: 'You’ll find the moderator’s decision in your notifications.',
      },
      actioned: {
        title: 'We acted on your report',
        message: 'A moderator hid what you reported. Thank you for looking out for other students.',
      },
      dismissed: {
        title: 'We reviewed your report',
        message:
          'A moderator found that it doesn’t break the community rules. You can still block the person.',
      },
    },
  },
  block: {
    action: 'Block',
    namedAction: 'Block {{name}}',
    unknownName: 'this person',
    title: 'Block {{name}}?',
    message:
      'You won’t see each other’s content, your chats become read-only, and offers and reservations between you are cancelled. We don’t notify them.',
    done: '{{name}} is blocked',
  },
  unblock: { action: 'Unblock', done: '{{name}} is unblocked' },
  blockedUsers: {
    title: 'Blocked users',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To block someone, tap their name and choose Block.',
  },
  profile: {
    message: 'Message',
    blockedTitle: 'You blocked {{name}}',
    blockedMessage: 'You can’t see each other’s content or exchange messages.',
    unavailableTitle: 'This profile isn’t available',
    unavailableMessage: 'You can’t see this person’s content or message them.',
  },
  queue: {
    title: 'Moderation queue',
    moderatorsOnly: 'Only moderators can open the queue.',
    reportCount_one: '{{count}} report',
    reportCount_other: '{{count}} reports',
    hiddenBy: { reports: 'Auto-hidden', moderator: 'Hidden' },
    suspended: 'Suspended',
    filters: {
      open: {
        label: 'Open',
        emptyTitle: 'Nothing to review',
        emptyMessage: 'New reports and appeals will show here, oldest first.',
      },
      closed: {
        label: 'Decided',
        emptyTitle: 'No decisions yet',
        emptyMessage: 'Decided cases will show here, where you can reverse them.',
      },
      suspensions: {
        label: 'Suspensions',
        emptyTitle: 'Nobody is suspended',
        emptyMessage: 'The case behind each suspension will show here.',
      },
    },
  },
  case: {
    title: 'Review',
    gone: 'This case isn’t available',
    ownContent: 'This is about your own content, so another moderator must decide.',
    snapshot: 'As it was reported',
    earlierSnapshot: 'Earlier reported version',
    noSnapshot: 'There is no copy: it was deleted first, or the case closed over 30 days ago.',
    reporter: 'Reporter',
    reportedUser: 'Reported user',
    reportedMessage: 'Reported message',
    attachment: '(no text)',
    openPhoto: 'Open photo',
    playRecording: 'Play recording',
    reports: 'Reports',
    decisions: 'Decisions',
    appeals: { hiding: 'Appeal against hiding', suspension: 'Appeal against suspension' },
    statedReason: 'Reason shown to the author',
  },
  actions: {
    hide: {
      label: 'Hide target',
      message: 'Other students will no longer see it. The author is told why, and can appeal once.',
      done: 'Target hidden',
    },
    dismiss: {
      label: 'Dismiss',
      message:
        'This closes all its reports. If they hid the target, it becomes visible again, unless its author is suspended.',
      done: 'Reports dismissed',
    },
    restore: {
      label: 'Restore target',
      message: 'It becomes visible again, unless its author is suspended.',
      done: 'Target restored',
    },
    rejectAppeal: {
      label: 'Reject appeal',
      message: 'The decision stands, and the author can’t appeal it again.',
      done: 'Appeal rejected',
    },
    suspend: {
      label: 'Suspend user',
      message:
        'This hides the target and all their listings, items, posts and comments, and cancels their offers and reservations. If they delete the account, their email can’t sign up for 12 months.',
      done: 'User suspended',
    },
    unsuspend: {
      label: 'Unsuspend',
      message:
        'They can use Cortile again and their other content returns. The reported target stays hidden unless you restore it.',
      done: 'Suspension lifted',
    },
  },
  ownCase: {
    title: 'Moderation',
    open: 'See why or appeal',
    targets: {
      listing: 'Your listing',
      item: 'Your item',
      post: 'Your post',
      comment: 'Your comment',
      user: 'Your name and photo',
      message: 'Your message',
    },
    states: {
      reports: {
        title: 'Hidden while we review it',
        message: 'Several students reported it. Others can’t see it until a moderator decides.',
      },
      moderator: {
        title: 'Hidden by a moderator',
        message: 'It breaks the community rules, so other students can’t see it.',
      },
      restored: {
        title: 'Visible again',
        message: 'A moderator reviewed it and restored it. You don’t need to do anything.',
      },
    },
  },
  appeal: {
    title: 'Appeal',
    text: 'Why is this a mistake?',
    hint: 'You can appeal once. A moderator will read it.',
    send: 'Send appeal',
    statuses: {
      pending: { title: 'Appeal sent', message: 'A moderator will read it and decide.' },
      accepted: {
        title: 'Appeal accepted',
        message: 'A later decision has replaced that one. You can’t appeal again.',
      },
      rejected: { title: 'Appeal rejected', message: 'A moderator read it and kept the decision.' },
    },
  },
  suspension: {
    title: 'Your account is suspended',
    message:
      'Your listings, items, posts and comments are hidden, and you can’t browse, post or chat.',
  },
  errors: {
    alreadyAppealed: 'You have already appealed this decision.',
    alreadySuspended: 'This user is already suspended for another case. Hide or dismiss this one.',
    blockLimit: 'Your block list is full. Unblock someone in Settings first.',
    emailBanned: 'This email belonged to a suspended account, so it can’t be used for 12 months.',
  },
};
