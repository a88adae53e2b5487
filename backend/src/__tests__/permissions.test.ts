// These lists restate the business rules on purpose. access.test.ts holds the server to the table.
import { contracts } from '@dormer/domain';

// prettier-ignore
const FOR_ALL_CREW = [
  'getCompany', 'listMembers', 'updateMember', 'listServices', 'getBriefing',
  'getPipeline', 'listJobs', 'getJob', 'moveJob', 'getTask',
  'getJobGallery', 'listSources', 'getSourceSummary',
  'startUpload', 'sendChunk', 'getUpload', 'completeUpload', 'cancelUpload',
  'listThreads', 'getThread', 'countUnreadMessages', 'listMessages', 'sendMessage', 'markThreadRead',
  'listNotifications', 'countUnreadNotifications', 'getNotification', 'markNotificationRead', 'markInboxRead',
];
// prettier-ignore
const FOR_PHOTOGRAPHERS = [
  'setJobPin', 'addVoiceNote', 'addSource', 'removeSource',
  'draftReelScript', 'createReelScript', 'updateReelScript', 'removeReelScript',
  'getScheduleMonth', 'getScheduleDay', 'listAvailability', 'updateAvailability', 'addTimeOff', 'removeTimeOff',
  'getCalendarFeed', 'createCalendarFeed', 'revokeCalendarFeed',
];
// prettier-ignore
const FOR_EDITORS = [
  'listTasks', 'commitTask', 'declineTask', 'completeTask', 'addFinal', 'removeFinals',
];
// prettier-ignore
const WRITES_AFTER_THE_TRIAL = [
  'signInClient', 'renewClientSession', 'signOutClient', 'deleteAccount', 'deleteCompany',
  'prepareDownload', 'prepareSharedDownload',
  'reportPayment', 'markInvoicePaid', 'markInvoiceUnpaid', 'voidInvoice',
  'removeMember', 'revokeInvite', 'revokeCalendarFeed', 'revokeShareLink', 'unshareOwnGallery',
  'unpublishFiles', 'cancelUpload',
  'markThreadRead', 'markNotificationRead', 'markInboxRead',
];

const namesWhere = (test) =>
  Object.keys(contracts)
    .filter((name) => test(contracts[name]))
    .sort();

test.each([
  ['photographer', FOR_PHOTOGRAPHERS],
  ['editor', FOR_EDITORS],
])('the %s role has these calls and no others', (role, own) => {
  expect(namesWhere(({ access }) => access.includes(role))).toEqual(
    [...FOR_ALL_CREW, ...own].sort(),
  );
});

test('these writes and no others go on after the trial', () => {
  expect(namesWhere(({ afterTrial }) => afterTrial)).toEqual(WRITES_AFTER_THE_TRIAL.toSorted());
});
