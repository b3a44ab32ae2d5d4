import appointments from './appointments.json';
import attachments from './attachments.json';
import auth from './auth.json';
import balances from './balances.json';
import booking from './booking.json';
import calendar from './calendar.json';
import calls from './calls.json';
import clients from './clients.json';
import common from './common.json';
import contacts from './contacts.json';
import drive from './drive.json';
import errors from './errors.json';
import finance from './finance.json';
import google from './google.json';
import imports from './imports.json';
import insights from './insights.json';
import messaging from './messaging.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import personalCalendars from './personal-calendars.json';
import rates from './rates.json';
import recurrence from './recurrence.json';
import reminders from './reminders.json';
import reports from './reports.json';
import schedules from './schedules.json';
import services from './services.json';
import settings from './settings.json';
import stock from './stock.json';
import subscription from './subscription.json';
import sync from './sync.json';
import telegram from './telegram.json';
import trees from './trees.json';
import validation from './validation.json';
import widget from './widget.json';

export const en = {
  appointments,
  attachments,
  auth,
  balances,
  booking,
  calendar,
  calls,
  clients,
  common,
  contacts,
  drive,
  errors,
  finance,
  google,
  imports,
  insights,
  messaging,
  notifications,
  onboarding,
  rates,
  recurrence,
  reminders,
  reports,
  personalCalendars,
  schedules,
  services,
  settings,
  stock,
  subscription,
  sync,
  telegram,
  trees,
  validation,
  widget,
};
