"""The synced tables. Push, pull and the writer are generic over this list."""

from tallyday.models.appointments import Appointment
from tallyday.models.attachments import Attachment
from tallyday.models.booking import BookingRequest, BookingSettings, PersonalBusyTimes
from tallyday.models.clients import Client
from tallyday.models.finance import Account, Category, Place, Project, Transaction, TypedRate
from tallyday.models.messaging import Message, ReminderSettings
from tallyday.models.notifications import Notification
from tallyday.models.schedules import ScheduleOverride, WorkSchedule
from tallyday.models.services import Service
from tallyday.models.stock import Document, Product
from tallyday.models.users import Profile
from tallyday.sync.rows.appointments import AppointmentRow
from tallyday.sync.rows.attachments import AttachmentRow
from tallyday.sync.rows.booking import (
    BOOKING_REQUEST_COLUMNS,
    BookingRequestRow,
    BookingSettingsRow,
    PersonalBusyTimesRow,
)
from tallyday.sync.rows.clients import ClientRow
from tallyday.sync.rows.finance import (
    AccountRow,
    CategoryRow,
    TransactionRow,
    TreeNodeRow,
    TypedRateRow,
)
from tallyday.sync.rows.messaging import MessageRow, ReminderSettingsRow
from tallyday.sync.rows.notifications import NOTIFICATION_CONTENT_COLUMNS, NotificationRow
from tallyday.sync.rows.profiles import ProfileRow
from tallyday.sync.rows.schedules import ScheduleOverrideRow, WorkScheduleRow
from tallyday.sync.rows.services import ServiceRow
from tallyday.sync.rows.stock import DocumentRow, ProductRow
from tallyday.sync.synced_table import SyncedTable

SYNCED_TABLES = [
    SyncedTable(Profile, ProfileRow, is_singleton=True),
    SyncedTable(
        BookingSettings, BookingSettingsRow, server_owned_columns={"logo_id"}, is_singleton=True
    ),
    SyncedTable(BookingRequest, BookingRequestRow, server_owned_columns=BOOKING_REQUEST_COLUMNS),
    SyncedTable(PersonalBusyTimes, PersonalBusyTimesRow),
    SyncedTable(WorkSchedule, WorkScheduleRow),
    SyncedTable(ScheduleOverride, ScheduleOverrideRow),
    SyncedTable(Client, ClientRow, server_owned_columns={"telegram_chat_id"}),
    SyncedTable(Service, ServiceRow),
    SyncedTable(
        Appointment,
        AppointmentRow,
        server_owned_columns={"reminder_status", "telegram_chat_id", "confirmation"},
    ),
    SyncedTable(Product, ProductRow, is_archive_only=True),
    SyncedTable(Document, DocumentRow),
    SyncedTable(Account, AccountRow, is_archive_only=True),
    SyncedTable(Category, CategoryRow),
    SyncedTable(Project, TreeNodeRow),
    SyncedTable(Place, TreeNodeRow),
    SyncedTable(TypedRate, TypedRateRow),
    SyncedTable(Transaction, TransactionRow),
    SyncedTable(
        Message,
        MessageRow,
        server_owned_columns={"auto", "status", "error", "kind", "appointment_start_at"},
    ),
    SyncedTable(ReminderSettings, ReminderSettingsRow, is_singleton=True),
    SyncedTable(Notification, NotificationRow, server_owned_columns=NOTIFICATION_CONTENT_COLUMNS),
    SyncedTable(Attachment, AttachmentRow),
]

TABLES_BY_NAME = {table.name: table for table in SYNCED_TABLES}
TABLES_BY_MODEL = {table.model: table for table in SYNCED_TABLES}
