import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';

import { CATEGORY_STYLES } from '../constants/categories';
import { formatCalendarDate, formatDate } from './dates';
import { getDisplayName } from './users';

const REMOVED_POST_STYLE = { icon: 'trash', tone: 'neutral' };

/** Returns the `{title, icon, tone}` of a conversation's post. */
export function getPostAppearance(post) {
  if (post.isRemoved) {
    return { title: t('postStatus.removed'), ...REMOVED_POST_STYLE };
  }
  return { title: post.title, ...CATEGORY_STYLES[post.category] };
}

/** `isOwn` is whether the current user caused the event. */
export function formatStatusEvent(messageType, { isOwn, otherUser }) {
  return t(`chat.events.${messageType}`, {
    context: isOwn ? 'own' : undefined,
    name: getDisplayName(otherUser),
  });
}

export function formatInboxTime(date) {
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount <= 0) {
    return formatDate(date, 'time');
  }
  if (dayCount === 1) {
    return t('time.yesterday');
  }
  return formatDate(date, dayCount < daysInWeek ? 'shortWeekday' : 'shortDate');
}

export function formatMessageDate(date) {
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount <= 0) {
    return t('time.today');
  }
  if (dayCount === 1) {
    return t('time.yesterday');
  }
  return dayCount < daysInWeek ? formatDate(date, 'weekday') : formatCalendarDate(date);
}

export function formatPostStatus({ post, isAssignedHelper }) {
  if (post.status === 'open') {
    return `${t('postStatus.open')} · ${t('post.offerCount', { count: post.offerCount })}`;
  }
  if (post.status === 'in_progress' && !isAssignedHelper) {
    return t('chat.events.other_helper_assigned');
  }
  return t(`postStatus.${post.status}`);
}

/** Returns what a screen reader says for a message from `otherUser`. */
export function describeReceivedMessage({ messageType, text }, otherUser) {
  if (messageType !== 'text') {
    return formatStatusEvent(messageType, { isOwn: false, otherUser });
  }
  return t('chat.receivedMessage', { name: getDisplayName(otherUser), text });
}
