/** The first element of every query key. Writes and socket events invalidate by it. */
export type Resource =
  | 'alarm'
  | 'bills'
  | 'bookings'
  | 'cameras'
  | 'comments'
  | 'devices'
  | 'downloads'
  | 'entryRequests'
  | 'events'
  | 'faq'
  | 'home'
  | 'houses'
  | 'incidents'
  | 'invites'
  | 'members'
  | 'messages'
  | 'meters'
  | 'moderation'
  | 'notificationSettings'
  | 'notifications'
  | 'orders'
  | 'outages'
  | 'passes'
  | 'polls'
  | 'posts'
  | 'profile'
  | 'requests'
  | 'serviceItems'
  | 'sharing'
  | 'town';

/** The resources that each socket event makes stale. */
export const STALE_RESOURCES_BY_EVENT: Record<string, Resource[]> = {
  'alarm:state': ['alarm', 'incidents', 'home'],
  'bill:status': ['bills', 'home'],
  'booking:changed': ['bookings'],
  'borrow:changed': ['sharing', 'home'],
  'comment:changed': ['comments', 'posts'],
  'entry-request:changed': ['entryRequests', 'passes'],
  'event:changed': ['events', 'home'],
  'incident:changed': ['incidents', 'alarm', 'home'],
  'member:changed': ['members', 'invites', 'houses', 'profile', 'home'],
  'message:new': ['messages'],
  'meter:changed': ['meters'],
  'notification:new': ['notifications', 'requests', 'home'],
  'order:changed': ['orders', 'home'],
  'outage:changed': ['outages', 'home'],
  'pass:changed': ['passes', 'home'],
  'poll:changed': ['polls', 'home'],
  'post:changed': ['posts', 'home'],
  'post:new': ['posts', 'home'],
  'report:changed': ['moderation', 'home'],
  'request:status': ['requests', 'home'],
};
