import type { I18n } from '@lingui/core';

export function wordsIn(i18n: I18n) {
  return {
    ownTitle: i18n._({ id: 'export.own_title', message: 'Your data' }),
    studentTitle: (name: string) =>
      i18n._({ id: 'export.student_title', message: 'School record of {name}', values: { name } }),
    staffTitle: (name: string, from: string, to: string) =>
      i18n._({ id: 'export.staff_title', message: '{name}, from {from} to {to}', values: { name, from, to } }),
    timesIn: (zone: string) => i18n._({ id: 'export.times_in', message: 'Times are in {zone}.', values: { zone } }),
    copyFor: (name: string) => i18n._({ id: 'export.copy_for', message: 'This copy is for {name}.', values: { name } }),
    leftOut: (count: number) =>
      i18n._({
        id: 'export.left_out',
        message: 'Conversations left out because they also concern another child: {count}',
        values: { count },
      }),
    missingPhotos: i18n._({ id: 'export.missing_photos', message: 'These photos could not be read on the server:' }),
    none: i18n._({ id: 'export.none', message: 'None' }),
    unsent: i18n._({ id: 'export.unsent', message: 'Unsent' }),
    erased: i18n._({ id: 'export.erased', message: 'Deleted' }),
    onPaper: i18n._({ id: 'csv.on_paper', message: 'On paper' }),
    acknowledged: i18n._({ id: 'export.acknowledged', message: 'Acknowledged' }),
    undone: i18n._({ id: 'export.undone', message: 'Undone' }),

    account: i18n._({ id: 'export.account', message: 'Account' }),
    student: i18n._({ id: 'export.student', message: 'Student' }),
    classes: i18n._({ id: 'export.classes', message: 'Classes' }),
    guardians: i18n._({ id: 'export.guardians', message: 'Guardians' }),
    links: i18n._({ id: 'export.links', message: 'Requests to join' }),
    points: i18n._({ id: 'export.points', message: 'Points' }),
    stories: i18n._({ id: 'export.stories', message: 'Stories' }),
    comments: i18n._({ id: 'export.comments', message: 'Comments' }),
    conversations: i18n._({ id: 'export.conversations', message: 'Conversations' }),
    photos: i18n._({ id: 'export.photos', message: 'Photos' }),
    devices: i18n._({ id: 'export.devices', message: 'Devices' }),
    linkedAccounts: i18n._({ id: 'export.linked_accounts', message: 'Linked accounts' }),
    answers: i18n._({ id: 'export.answers', message: 'Answers to events' }),
    slips: i18n._({ id: 'export.slips', message: 'Permission slips and acknowledgements' }),
    notes: i18n._({ id: 'export.notes', message: 'Absence notes' }),
    signups: i18n._({ id: 'export.signups', message: 'Sign-ups' }),
    claims: i18n._({ id: 'export.claims', message: 'Wishlist' }),
    likes: i18n._({ id: 'export.likes', message: 'Likes' }),
    purchases: i18n._({ id: 'export.purchases', message: 'Purchases' }),

    name: i18n._({ id: 'export.name', message: 'Name' }),
    identifier: i18n._({ id: 'export.identifier', message: 'Email or username' }),
    language: i18n._({ id: 'export.language', message: 'Language' }),
    studentId: i18n._({ id: 'export.student_id', message: 'Student id' }),
    grade: i18n._({ id: 'export.grade', message: 'Grade' }),
    school: i18n._({ id: 'export.school', message: 'School' }),
    class: i18n._({ id: 'export.class', message: 'Class' }),
    teacher: i18n._({ id: 'export.teacher', message: 'Teacher' }),
    skill: i18n._({ id: 'export.skill', message: 'Skill' }),
    date: i18n._({ id: 'export.date', message: 'Date' }),
    ended: i18n._({ id: 'export.ended', message: 'Ended' }),
    status: i18n._({ id: 'export.status', message: 'Status' }),
    text: i18n._({ id: 'export.text', message: 'Text' }),
    number: i18n._({ id: 'export.number', message: 'How many' }),
    title: i18n._({ id: 'export.title', message: 'Title' }),
    sentTo: i18n._({ id: 'export.sent_to', message: 'Sent to' }),
    sentBy: i18n._({ id: 'export.sent_by', message: 'Sent by' }),
    wording: i18n._({ id: 'export.wording', message: 'Wording' }),
    translationShown: i18n._({ id: 'export.translation_shown', message: 'Translation shown' }),
    answeredBy: i18n._({ id: 'csv.by', message: 'Answered by' }),
    given: i18n._({ id: 'csv.answer', message: 'Answer' }),
    signedAs: i18n._({ id: 'csv.signed_name', message: 'Signed as' }),
    note: i18n._({ id: 'export.note', message: 'Note' }),
    pickupBy: i18n._({ id: 'export.pickup_by', message: 'Picked up by' }),

    noteKind: {
      absent: i18n._({ id: 'export.absent', message: 'Absent' }),
      late: i18n._({ id: 'export.late', message: 'Late' }),
      pickup: i18n._({ id: 'export.pickup', message: 'Early pickup' }),
    },
    noteReason: {
      sick: i18n._({ id: 'export.sick', message: 'Illness' }),
      appointment: i18n._({ id: 'export.appointment', message: 'Appointment' }),
      family: i18n._({ id: 'export.family', message: 'Family matter' }),
      transport: i18n._({ id: 'export.transport', message: 'Transportation' }),
    },
    noteStatus: {
      waiting: i18n._({ id: 'export.pending', message: 'Waiting' }),
      confirmed: i18n._({ id: 'export.confirmed', message: 'Confirmed' }),
      withdrawn: i18n._({ id: 'export.withdrawn', message: 'Withdrawn' }),
    },
    linkStatus: {
      pending: i18n._({ id: 'export.pending', message: 'Waiting' }),
      approved: i18n._({ id: 'export.approved', message: 'Approved' }),
      rejected: i18n._({ id: 'export.rejected', message: 'Turned down' }),
      revoked: i18n._({ id: 'export.revoked', message: 'Removed' }),
    },
    answer: {
      yes: i18n._({ id: 'export.yes', message: 'Yes' }),
      no: i18n._({ id: 'export.no', message: 'No' }),
      maybe: i18n._({ id: 'export.maybe', message: 'Maybe' }),
    },
  };
}

export type Words = ReturnType<typeof wordsIn>;
