import accounts from './accounts.json';
import alarms from './alarms.json';
import audit from './audit.json';
import bank from './bank.json';
import billing from './billing.json';
import bills from './bills.json';
import bookings from './bookings.json';
import cameras from './cameras.json';
import cars from './cars.json';
import common from './common.json';
import contacts from './contacts.json';
import debtors from './debtors.json';
import documents from './documents.json';
import entryRequests from './entryRequests.json';
import events from './events.json';
import faq from './faq.json';
import files from './files.json';
import gate from './gate.json';
import home from './home.json';
import households from './households.json';
import invoices from './invoices.json';
import ledger from './ledger.json';
import legal from './legal.json';
import meters from './meters.json';
import moderation from './moderation.json';
import more from './more.json';
import notifications from './notifications.json';
import openingBalances from './openingBalances.json';
import outages from './outages.json';
import passes from './passes.json';
import payments from './payments.json';
import polls from './polls.json';
import posts from './posts.json';
import serviceOrders from './serviceOrders.json';
import serviceRequests from './serviceRequests.json';
import sharing from './sharing.json';
import spreadsheets from './spreadsheets.json';
import work from './work.json';

export const en = {
  accounts,
  alarms,
  audit,
  billing,
  bank,
  bills,
  bookings,
  cameras,
  cars,
  common,
  contacts,
  documents,
  debtors,
  entryRequests,
  events,
  faq,
  files,
  gate,
  home,
  households,
  invoices,
  ledger,
  legal,
  meters,
  moderation,
  more,
  notifications,
  openingBalances,
  outages,
  passes,
  payments,
  polls,
  posts,
  serviceOrders,
  serviceRequests,
  sharing,
  spreadsheets,
  work,
};
