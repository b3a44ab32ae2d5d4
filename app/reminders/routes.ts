import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { HandRemindersScreen } from './hand-reminders-screen';
import { MessageLogScreen } from './message-log-screen';
import { MessageTemplateEditorScreen } from './message-template-editor-screen';
import { MessageTemplatesScreen } from './message-templates-screen';
import { NotificationsScreen } from './notifications-screen';
import { ReminderSettingsScreen } from './reminder-settings-screen';
import { ReminderTemplateEditorScreen } from './reminder-template-editor-screen';

export const reminderRoutes = {
  HandReminders: HandRemindersScreen,
  MessageLog: MessageLogScreen,
  MessageTemplateEditor: { screen: MessageTemplateEditorScreen, options: EDITOR_OPTIONS },
  MessageTemplates: MessageTemplatesScreen,
  Notifications: NotificationsScreen,
  ReminderSettings: ReminderSettingsScreen,
  ReminderTemplateEditor: { screen: ReminderTemplateEditorScreen, options: EDITOR_OPTIONS },
};
