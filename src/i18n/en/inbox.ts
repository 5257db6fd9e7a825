export const inbox = {
  notifications: {
    unread: 'Unread',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    manyUnread: 'More than 99 unread',
    markAllRead: 'Mark all as read',
    emptyTitle: 'Nothing new',
    emptyMessage: "When something needs you, you'll find it here.",
    kinds: {
      job_assigned: 'New job for you',
      estimate_sent: 'An estimate needs your answer',
      estimate_approved: 'Estimate approved',
      estimate_partly_approved: 'Estimate partly approved',
      estimate_declined: 'Estimate declined',
      inspection_finished: 'Ready for an estimate',
      part_requested: 'Requested: {{name, isolate}}',
      part_issued: 'Issued: {{name, isolate}}',
      part_rejected: 'Request rejected: {{name, isolate}}',
      part_short: 'Not enough in stock: {{name, isolate}}',
      vehicle_ready: 'The car is ready',
      join_requested: '{{name, isolate}} asks to join',
    },
  },
  membershipEnded: 'You are no longer a member of {{name, isolate}}.',
  uploads: {
    title: 'Uploads',
    uploadNow: 'Upload now',
    fix: 'Fix',
    emptyTitle: 'Everything is uploaded',
    emptyMessage: 'Check-ins, photos, inspections and jobs that you save offline wait here.',
    refusedToast: "Something you saved couldn't be uploaded. Tap to review it.",
    vehicleMissing: 'Its customer, car or booking was deleted. Tap Fix to choose the car again.',
    discard: 'Discard',
    discardPrompts: {
      checkIn: {
        title: 'Discard this check-in?',
        message:
          'The check-in of {{vehicle, isolate}} and its photos will be removed from this phone and never uploaded.',
      },
      change: {
        title: 'Discard this change?',
        message:
          'This change to {{vehicle, isolate}} will be removed from this phone and never uploaded.',
      },
    },
    kinds: {
      check_in: 'Check-in',
      photo: 'Photo',
      inspection: 'Inspection',
      task_started: 'Job started',
      task_done: 'Job done',
    },
    statuses: { uploading: 'Uploading', waiting: 'Waiting', refused: 'Not accepted' },
  },
};
