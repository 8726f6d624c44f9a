/** The first element of every query key. Writes and socket events invalidate by it. */
export type Resource =
  | 'alarm'
  | 'audit'
  | 'bills'
  | 'bookings'
  | 'cameras'
  | 'cars'
  | 'comments'
  | 'contacts'
  | 'devices'
  | 'dispatch'
  | 'documents'
  | 'downloads'
  | 'entryRequests'
  | 'events'
  | 'faq'
  | 'handoverNotes'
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
  | 'passEntries'
  | 'passes'
  | 'polls'
  | 'posts'
  | 'profile'
  | 'requests'
  | 'serviceItems'
  | 'sharing'
  | 'tariffs'
  | 'town';

/** A change is refetched after a random delay in this range, with those that arrive meanwhile. */
export const REFRESH_DELAYS_MS = {
  /** Emergencies and the open chat. */
  immediate: { min: 0, max: 0 },
  /** Sent to one household or to the staff. */
  direct: { min: 200, max: 200 },
  /** May reach every phone of the town at once. */
  town: { min: 2500, max: 4500 },
  /** After a power cut, every phone reconnects at once and refetches all that it shows. */
  reconnect: { min: 1000, max: 10_000 },
  /** For DEFERRED_RESOURCES. */
  deferred: { min: 20_000, max: 60_000 },
};

export type RefreshPriority = keyof typeof REFRESH_DELAYS_MS;

export interface EventRule {
  priority: RefreshPriority;
  /** The event names a record of these: lists refetch, and only that record's own queries. */
  records?: Resource[];
  /** Every query of these refetches. */
  related?: Resource[];
  /** Only a count on the named record changed: a query or page refetches if it has that record. */
  counters?: Resource[];
}

/** What each socket event makes stale. `docs/architecture.md` describes the rule. */
export const EVENT_RULES: Record<string, EventRule> = {
  'alarm:state': { priority: 'immediate', related: ['alarm', 'incidents', 'home'] },
  'attendance:changed': { priority: 'town', counters: ['events', 'home'] },
  'bank-account:changed': { priority: 'town', related: ['bills', 'home', 'audit'] },
  'bill:status': { priority: 'town', related: ['bills', 'houses', 'home', 'audit'] },
  'booking:changed': { priority: 'town', records: ['bookings'] },
  'borrow:changed': { priority: 'town', related: ['sharing', 'home'] },
  'camera:changed': { priority: 'town', records: ['cameras'], related: ['home'] },
  'car:changed': { priority: 'direct', related: ['cars'] },
  'comment:changed': {
    priority: 'town',
    records: ['comments'],
    related: ['moderation'],
    counters: ['posts'],
  },
  'contact:changed': { priority: 'town', related: ['contacts'] },
  'document:changed': { priority: 'town', related: ['documents'], counters: ['posts'] },
  'entry-request:changed': {
    priority: 'immediate',
    records: ['entryRequests'],
    related: ['passEntries'],
  },
  'event:changed': { priority: 'town', records: ['events'], related: ['home'] },
  'faq:changed': { priority: 'town', related: ['faq'] },
  'handover:changed': { priority: 'direct', related: ['handoverNotes'] },
  'house:changed': {
    priority: 'town',
    related: ['houses', 'cars', 'profile', 'passes', 'requests', 'home', 'dispatch', 'audit'],
  },
  'incident:changed': { priority: 'immediate', records: ['incidents'], related: ['alarm', 'home'] },
  'member:changed': {
    priority: 'direct',
    related: ['members', 'invites', 'houses', 'profile', 'home', 'audit'],
  },
  'message:new': { priority: 'immediate', records: ['messages'] },
  'meter:changed': { priority: 'direct', records: ['meters'] },
  'notification:new': { priority: 'town', related: ['notifications', 'requests', 'home'] },
  'notification:removed': { priority: 'town', related: ['notifications', 'home'] },
  'order:changed': { priority: 'direct', records: ['orders'], related: ['home', 'dispatch'] },
  'outage:changed': { priority: 'town', records: ['outages'], related: ['home'] },
  'pass-entry:changed': { priority: 'direct', related: ['passEntries', 'home'] },
  'pass:changed': { priority: 'direct', records: ['passes'], related: ['home'] },
  'poll:changed': { priority: 'town', records: ['polls'] },
  'post:changed': { priority: 'town', records: ['posts'], related: ['moderation', 'home'] },
  'post:new': { priority: 'town', records: ['posts'], related: ['home'] },
  'report:changed': { priority: 'direct', related: ['moderation', 'home'] },
  'request:status': { priority: 'direct', records: ['requests'], related: ['home', 'dispatch'] },
  'service:changed': { priority: 'town', records: ['serviceItems'], related: ['home'] },
  'tariff:changed': { priority: 'town', records: ['tariffs'], related: ['audit'] },
  'town:changed': { priority: 'town', related: ['town', 'profile', 'home', 'audit'] },
};

/** Refetched without delay whenever events may have been missed. */
export const URGENT_RESOURCES: Resource[] = ['alarm', 'entryRequests', 'incidents', 'messages'];

/** These rarely change, so they are refetched after the burst of a reconnection or a push. */
export const DEFERRED_RESOURCES: Resource[] = ['profile', 'town'];
