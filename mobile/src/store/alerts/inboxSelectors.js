import { comparePlain } from "@fieldpace/rules/order";
import { createSelector } from "@reduxjs/toolkit";
import { selectPhoneSetting } from "../phone/phoneSettingsSlice";
import { selectOwnRecords } from "../records/recordSelectors";

// Messages that were read on this phone. They count as read at once, before the server has heard.
export const READ_SETTING = "readNotificationIds";

const selectMessages = (state) => selectOwnRecords(state, "notifications");
export const selectIdsReadHere = (state) => selectPhoneSetting(state, READ_SETTING);

export const selectInbox = createSelector([selectMessages, selectIdsReadHere], (messages, idsReadHere) => {
  const readHere = new Set(idsReadHere);
  return messages
    .map((message) => ({ ...message, isRead: message.readAt !== null || readHere.has(message.id) }))
    .sort((first, second) => comparePlain(second.createdAt, first.createdAt));
});

export const selectUnread = createSelector([selectInbox], (inbox) => inbox.filter((message) => !message.isRead));

export const selectUnreadCount = (state) => selectUnread(state).length;

export const selectUnreportedReadIds = createSelector([selectInbox], (inbox) =>
  inbox.filter((message) => message.isRead && message.readAt === null).map(({ id }) => id)
);
