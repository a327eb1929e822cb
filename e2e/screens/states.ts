import path from 'node:path';
import { createPhotoFile } from '../support/media';
import {
  attachFile,
  disconnectNetwork,
  fillSearch,
  pressControl,
  submitCode,
  submitEmail,
} from './actions';

// A row is [name, location, expected text or control name, ...actions].
// - location: a route, with the value of its parameter in brackets. `$name` is an id that the spec
//   looks up. Null continues from the previous row, with its dialogs closed.
// - The expected text is a translation key. So is an action that presses a button.

const attachPhoto = attachFile('media.fromLibrary', createPhotoFile);
const attachVideo = attachFile('chat.chooseVideo', () =>
  path.join(__dirname, '../chat/fixtures/2-seconds.mp4'),
);
const selectRadio = (key) => pressControl(key, 'radio');

// prettier-ignore
const VISITOR_STATES = [
  ['legal', '/legal/[privacy]', 'account.legal.privacy.summary'],
  ['unsubscribe', `/unsubscribe?userId=marco&token=${'0'.repeat(64)}`, 'notifications.unsubscribe.confirmTitle'],
  ['not-found', '/+not-found', 'notFound.title'],
  ['welcome', '/welcome', 'auth.tagline'],
  ['welcome-code', null, 'auth.changeEmail', submitEmail],
  ['profile-setup', null, 'profile.setupTitle', submitCode],
  ['university-sheet', null, 'profile.notEnrolled', 'profile.university'],
  ['avatar-sheet', null, 'media.fromLibrary', 'profile.addPhoto'],
];

// prettier-ignore
const UNVERIFIED_STATES = [
  ['housing', '/', 'housing.billsBadge'],
  ['city-sheet', null, 'cities.cassino', 'common.city'],
  ['housing-sort', null, 'housing.sorts.cheapest', 'housing.sort'],
  ['area-sheet', null, 'common.close', 'housing.searchArea'],
  ['housing-filters', null, 'housing.furnished', 'common.filters'],
  ['date-picker', null, 'housing.availableFrom', 'common.filters', 'housing.availableFrom'],
  ['housing-filtered', null, 'saved.saveSearch', selectRadio('housing.types.flat')],
  ['housing-offline', null, 'common.offline', disconnectNetwork],
  ['market-offline', null, 'common.noConnection', pressControl('tabs.market', 'tab')],
  ['listing', '/listings/[listing-0]', 'housing.comparison.title'],
  ['photo-viewer', null, 'media.nextPhoto', 'media.photoPosition'],
  ['share-sheet', null, 'common.copyLink', 'common.share'],
  ['report-sheet', null, 'moderation.report.send', 'moderation.report.action'],
  ['listing-scam', '/listings/[listing-scam]', 'scams.title'],
  ['listing-gone', '/listings/[missing]', 'housing.gone'],
  ['renting-guide', '/renting-guide', 'housing.guide.viewing.title'],
  ['market', '/market', 'market.free'],
  ['market-filters', null, 'market.minPrice', 'common.filters'],
  ['market-empty', null, 'market.emptyFilteredTitle', fillSearch('harpsichord')],
  ['item', '/items/[item-3]', 'market.makeOffer'],
  ['offer-sheet', null, 'market.sendOffer', 'market.makeOffer'],
  ['item-reserved', '/items/[item-1]', 'market.reservedForYou'],
  ['offers', '/offers', 'market.offerStatuses.accepted'],
  ['chats', '/chats', 'tabs.chats'],
  ['chat-scam', '/chats/[helen_marco_none]', 'scams.title'],
  ['chat-menu', null, 'chat.meeting.arrange', 'chat.threadOptions'],
  ['meeting-sheet', null, 'chat.meeting.send', 'chat.threadOptions', 'chat.meeting.arrange'],
  ['message-menu', null, 'chat.copy', 'chat.options'],
  ['chat-proposal', '/chats/[giulia_marco_listing_listing-0]', 'chat.meeting.accept'],
  ['chat-item', '/chats/[giulia_marco_item_item-1]', 'market.meetingAdvice'],
  ['hub-locked', '/hub', 'hub.lockedTitle'],
  ['verify-email', '/settings/verify-email', 'hub.verification.intro'],
  ['saved', '/saved', 'saved.removeFavorite'],
  ['saved-searches', null, 'saved.deleteSearch', selectRadio('saved.sections.searches')],
  ['public-profile', '/users/[luca]', 'moderation.profile.message'],
];

// prettier-ignore
const VERIFIED_STATES = [
  ['feed', '/feed', 'feed.postOptions'],
  ['post-menu', null, 'common.copyLink', 'feed.postOptions'],
  ['post', '/posts/[$vibeId]', 'feed.commentOptions'],
  ['comment-menu', null, 'common.close', 'feed.commentOptions'],
  ['flash', '/posts/flashes/[$flashId]', 'feed.nextFlash'],
  ['new-post', '/posts/new', 'feed.composer.vibe.submit'],
  ['photo-menu', null, 'media.removePhoto', attachPhoto, 'media.photoPosition'],
  ['hub', '/hub', 'hub.latestPosts'],
  ['boards', '/boards', 'hub.newBoard'],
  ['board-sheet', null, 'hub.addBoard', 'hub.newBoard'],
  ['board', '/boards/[$boardId]', 'feed.postOptions'],
  ['hub-post', '/posts/hub/[$hubPostId]', 'feed.commentOptions'],
  ['new-board-post', '/boards/[$boardId]/new', 'hub.postText'],
  ['chat-meeting', '/chats/[arjun_giulia_listing_listing-0]', 'chat.meeting.options'],
  ['meeting-menu', null, 'common.close', 'chat.meeting.options'],
  ['profile', '/profile', 'profile.myOffers'],
  ['notifications', '/notifications', 'notifications.kinds.listingStale'],
  ['own-listing', '/listings/[listing-12]', 'housing.stale.title'],
  ['edit-listing', '/listings/[listing-0]/edit', 'housing.rent'],
  ['new-listing', '/listings/new', 'housing.rent'],
  ['new-listing-errors', null, 'media.validation.photoRequired', 'common.save'],
  ['own-item', '/items/[item-3]', 'market.actions.acceptOffer.label'],
  ['confirmation', null, 'market.actions.acceptOffer.title', 'market.actions.acceptOffer.label'],
  ['edit-item', '/items/[item-3]/edit', 'market.price'],
  ['new-item', '/items/new', 'market.price'],
  ['editor-offline', null, 'common.needsConnection', disconnectNetwork],
  ['settings', '/settings', 'profile.language'],
  ['delete-account-sheet', null, 'account.deletion.submit', 'account.deletion.title'],
  ['edit-profile', '/settings/profile', 'profile.university'],
  ['notification-settings', '/settings/notifications', 'notifications.categoriesTitle'],
  ['delete-account', '/settings/delete-account', 'account.deletion.submit'],
];

// prettier-ignore
const MODERATOR_STATES = [
  ['queue', '/moderation', 'moderation.queue.reportCount_other'],
  ['case-listing', '/moderation/[listing_listing-scam]', 'moderation.case.snapshot'],
  ['evidence-viewer', null, 'common.close', 'moderation.case.openPhoto'],
  ['decision-sheet', null, 'moderation.case.statedReason', 'moderation.actions.hide.label'],
  ['case-message', '/moderation/[message_ines_robert_listing_listing-scam_message-3]', 'moderation.case.reportedMessage'],
  ['case-preset', '/moderation/[$presetCaseId]', 'chat.presets.contractUnregistered'],
  ['new-announcement', '/posts/new-announcement', 'hub.announcementHint'],
];

// prettier-ignore
const NEW_STUDENT_STATES = [
  ['profile-empty', '/profile', 'housing.noListings'],
  ['saved-empty', null, 'saved.noListings', 'saved.title'],
  ['offers-empty', null, 'market.noOffers', 'common.back', 'profile.myOffers'],
  ['blocked-users', '/settings/blocked-users', 'moderation.unblock.action'],
  ['own-report', '/reports/[$reportId]', 'moderation.report.statuses.open.title'],
  ['own-case', '/decisions/[$caseId]', 'moderation.ownCase.states.reports.title'],
  ['chat-empty', '/chats/[$conversationId]', 'chat.noMessages'],
  ['attach-sheet', null, 'chat.chooseVideo', 'chat.attach'],
  ['chat-video', null, 'chat.statuses.sent', 'chat.attach', attachVideo],
  ['video-viewer', null, 'common.close', 'chat.playVideo'],
];

export const STATES_BY_ACCOUNT = {
  visitor: VISITOR_STATES,
  marco: UNVERIFIED_STATES,
  giulia: VERIFIED_STATES,
  elena: MODERATOR_STATES,
  newStudent: NEW_STUDENT_STATES,
  suspended: [['suspended', '/', 'moderation.suspension.title']],
};
