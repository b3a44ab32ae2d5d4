CREATE TABLE `appointment_note_tokens` (
	`token` text NOT NULL,
	`appointment_id` text NOT NULL,
	PRIMARY KEY(`token`, `appointment_id`)
);
--> statement-breakpoint
CREATE INDEX `appointment_note_tokens_appointment` ON `appointment_note_tokens` (`appointment_id`);--> statement-breakpoint
CREATE TABLE `appointment_services` (
	`appointment_id` text NOT NULL,
	`service_id` text NOT NULL,
	PRIMARY KEY(`appointment_id`, `service_id`)
);
--> statement-breakpoint
CREATE INDEX `appointment_services_service` ON `appointment_services` (`service_id`);--> statement-breakpoint
CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`client_id` text NOT NULL,
	`schedule_id` text NOT NULL,
	`series_id` text,
	`start_at` text NOT NULL,
	`end_at` text NOT NULL,
	`service_ids` text NOT NULL,
	`service_prices_minor` text NOT NULL,
	`price_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`status` text DEFAULT 'booked' NOT NULL,
	`source` text DEFAULT 'app' NOT NULL,
	`reminder_status` text DEFAULT 'none' NOT NULL,
	`telegram_chat_id` text,
	`confirmation` text,
	`previous_starts` text DEFAULT '[]' NOT NULL,
	`known_overlap_ids` text DEFAULT '[]' NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`materials` text DEFAULT '[]' NOT NULL,
	`fee_minor` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `appointments_start` ON `appointments` (`start_at`);--> statement-breakpoint
CREATE INDEX `appointments_client` ON `appointments` (`client_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `appointments_created` ON `appointments` (`created_at`);--> statement-breakpoint
CREATE INDEX `appointments_schedule` ON `appointments` (`schedule_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `appointments_series` ON `appointments` (`series_id`,`start_at`) WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX `appointments_open` ON `appointments` (`status`,`start_at`) WHERE status = 'booked' or status = 'pending_online';--> statement-breakpoint
CREATE TABLE `attachment_files` (
	`attachment_id` text PRIMARY KEY NOT NULL,
	`local_path` text,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`drive_file_id` text,
	`is_deleted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachment_files_state` ON `attachment_files` (`is_deleted`,`sync_state`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`remote_file_id` text
);
--> statement-breakpoint
CREATE INDEX `attachments_owner` ON `attachments` (`owner_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `client_balances` (
	`client_id` text NOT NULL,
	`currency` text NOT NULL,
	`balance_minor` integer NOT NULL,
	PRIMARY KEY(`client_id`, `currency`)
);
--> statement-breakpoint
CREATE INDEX `client_balances_nonzero` ON `client_balances` (`client_id`,`currency`,`balance_minor`) WHERE balance_minor <> 0;--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`source_id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`occurred_at` text NOT NULL,
	`currency` text NOT NULL,
	`amount_minor` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_client` ON `ledger_entries` (`client_id`,`date`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `ledger_entries_visits` ON `ledger_entries` (`client_id`,`kind`,`date`) WHERE kind = 'appointment';--> statement-breakpoint
CREATE INDEX `ledger_entries_date` ON `ledger_entries` (`date`,`client_id`,`currency`,`kind`,`amount_minor`);--> statement-breakpoint
CREATE TABLE `posting_time_zones` (
	`time_zone` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `booking_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`request_id` text NOT NULL,
	`phone` text NOT NULL,
	`email` text,
	`initial_status` text NOT NULL,
	`created_client_id` text
);
--> statement-breakpoint
CREATE TABLE `booking_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`enabled` integer DEFAULT false NOT NULL,
	`schedule_id` text NOT NULL,
	`service_ids` text,
	`auto_accept` integer DEFAULT false NOT NULL,
	`notice_period_min` integer DEFAULT 120 NOT NULL,
	`max_advance_days` integer DEFAULT 60 NOT NULL,
	`slot_padding_min` integer DEFAULT 0 NOT NULL,
	`block_other_schedules` integer DEFAULT true NOT NULL,
	`logo_id` text
);
--> statement-breakpoint
CREATE TABLE `personal_busy_times` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`intervals` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `client_search_tokens` (
	`token` text NOT NULL,
	`client_id` text NOT NULL,
	PRIMARY KEY(`token`, `client_id`)
);
--> statement-breakpoint
CREATE INDEX `client_search_tokens_client` ON `client_search_tokens` (`client_id`,`token`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`phones` text DEFAULT '[]' NOT NULL,
	`email` text,
	`telegram_username` text,
	`telegram_chat_id` text,
	`birthday` text,
	`reminders_enabled` integer DEFAULT true NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`contact_ref` text,
	`normalized_name` text DEFAULT '' NOT NULL,
	`last_visit_id` text,
	`last_visit_at` text
);
--> statement-breakpoint
CREATE INDEX `clients_name` ON `clients` (`archived`,`normalized_name`,`id`);--> statement-breakpoint
CREATE INDEX `clients_last_visit` ON `clients` (`archived`,"last_visit_at" desc,`normalized_name`,`id`);--> statement-breakpoint
CREATE INDEX `clients_last_visit_id` ON `clients` (`last_visit_id`);--> statement-breakpoint
CREATE INDEX `clients_updated` ON `clients` (`updated_at`);--> statement-breakpoint
CREATE TABLE `contact_links` (
	`source` text NOT NULL,
	`contact_id` text NOT NULL,
	`client_id` text NOT NULL,
	`contact_snapshot` text,
	`client_snapshot` text NOT NULL,
	`client_updated_at` text NOT NULL,
	PRIMARY KEY(`source`, `contact_id`)
);
--> statement-breakpoint
CREATE INDEX `contact_links_client` ON `contact_links` (`client_id`,`source`);--> statement-breakpoint
CREATE TABLE `account_movements` (
	`transaction_id` text NOT NULL,
	`account_id` text NOT NULL,
	`amount_minor` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `account_movements_transaction` ON `account_movements` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `account_totals` (
	`account_id` text PRIMARY KEY NOT NULL,
	`total_minor` integer NOT NULL,
	`movement_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`opening_balance_minor` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`parent_id` text,
	`name` text NOT NULL,
	`sort_order` integer DEFAULT 0 NOT NULL,
	`kind` text NOT NULL,
	`default_for` text
);
--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`parent_id` text,
	`name` text NOT NULL,
	`sort_order` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`parent_id` text,
	`name` text NOT NULL,
	`sort_order` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transaction_splits` (
	`transaction_id` text NOT NULL,
	`split_index` integer NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`scope` text NOT NULL,
	`currency` text NOT NULL,
	`usd_rate` text,
	`account_id` text NOT NULL,
	`account_amount_minor` integer NOT NULL,
	`category_id` text,
	`project_id` text,
	`place_id` text,
	`amount_minor` integer NOT NULL,
	PRIMARY KEY(`transaction_id`, `split_index`)
);
--> statement-breakpoint
CREATE INDEX `transaction_splits_date` ON `transaction_splits` (`date`,`transaction_id`,`split_index`,`kind`,`scope`,`currency`,`amount_minor`,`usd_rate`,`account_id`,`account_amount_minor`,`category_id`,`project_id`,`place_id`);--> statement-breakpoint
CREATE INDEX `transaction_splits_category` ON `transaction_splits` (`category_id`);--> statement-breakpoint
CREATE INDEX `transaction_splits_project` ON `transaction_splits` (`project_id`) WHERE "transaction_splits"."project_id" is not null;--> statement-breakpoint
CREATE INDEX `transaction_splits_place` ON `transaction_splits` (`place_id`) WHERE "transaction_splits"."place_id" is not null;--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`type` text NOT NULL,
	`scope` text DEFAULT 'business' NOT NULL,
	`date` text NOT NULL,
	`currency` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`usd_rate` text,
	`account_id` text NOT NULL,
	`account_amount_minor` integer NOT NULL,
	`to_account_id` text,
	`to_amount_minor` integer,
	`client_id` text,
	`document_id` text,
	`appointment_id` text,
	`splits` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`normalized_note` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `transactions_currency` ON `transactions` (`currency`);--> statement-breakpoint
CREATE INDEX `transactions_client` ON `transactions` (`client_id`,`date`);--> statement-breakpoint
CREATE INDEX `transactions_document` ON `transactions` (`document_id`);--> statement-breakpoint
CREATE INDEX `transactions_appointment` ON `transactions` (`appointment_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`client_id` text NOT NULL,
	`appointment_id` text,
	`channel` text NOT NULL,
	`body` text NOT NULL,
	`auto` integer DEFAULT false NOT NULL,
	`status` text DEFAULT 'opened_external' NOT NULL,
	`error` text,
	`kind` text,
	`appointment_start_at` text
);
--> statement-breakpoint
CREATE INDEX `messages_client` ON `messages` (`client_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `messages_appointment` ON `messages` (`appointment_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `messages_created` ON `messages` (`created_at`);--> statement-breakpoint
CREATE INDEX `messages_status` ON `messages` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `messages_channel` ON `messages` (`channel`,`created_at`);--> statement-breakpoint
CREATE TABLE `reminder_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`lead_times_min` text NOT NULL,
	`reminder_template` text NOT NULL,
	`sms_enabled` integer NOT NULL,
	`telegram_enabled` integer NOT NULL,
	`sent_alerts_enabled` integer NOT NULL,
	`message_templates` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`kind` text NOT NULL,
	`appointment_id` text NOT NULL,
	`client_name` text,
	`start_at` text NOT NULL,
	`previous_start_at` text,
	`channel` text,
	`error` text,
	`read_at` text,
	`alert_handled` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notifications_created` ON `notifications` (`created_at`);--> statement-breakpoint
CREATE INDEX `notifications_unread` ON `notifications` (`read_at`,`alert_handled`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`business_name` text DEFAULT '' NOT NULL,
	`business_address` text DEFAULT '' NOT NULL,
	`time_zone` text NOT NULL,
	`region` text NOT NULL,
	`locale` text NOT NULL,
	`base_currency` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exchange_rates` (
	`currency` text NOT NULL,
	`date` text NOT NULL,
	`per_usd` text NOT NULL,
	PRIMARY KEY(`currency`, `date`)
);
--> statement-breakpoint
CREATE TABLE `rate_downloads` (
	`currency` text PRIMARY KEY NOT NULL,
	`requested_start_date` text NOT NULL,
	`requested_at` text NOT NULL,
	`resume_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `typed_rates` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`currency` text NOT NULL,
	`date` text NOT NULL,
	`usd_rate` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `schedule_overrides` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`schedule_id` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`working_intervals` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `schedule_overrides_end_date` ON `schedule_overrides` (`end_date`);--> statement-breakpoint
CREATE TABLE `work_schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`weekly_hours` text NOT NULL,
	`slot_step_min` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `services` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`price_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`duration_min` integer NOT NULL,
	`color` text NOT NULL,
	`materials` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`kind` text NOT NULL,
	`adjustment_reason` text,
	`client_id` text,
	`supplier_name` text DEFAULT '' NOT NULL,
	`appointment_id` text,
	`date` text NOT NULL,
	`currency` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_client` ON `documents` (`client_id`,`date`);--> statement-breakpoint
CREATE INDEX `documents_created` ON `documents` (`created_at`);--> statement-breakpoint
CREATE INDEX `documents_date` ON `documents` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `documents_appointment` ON `documents` (`appointment_id`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`icon` text DEFAULT 'box' NOT NULL,
	`sale_price_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`low_stock_qty` text
);
--> statement-breakpoint
CREATE TABLE `stale_products` (
	`product_id` text PRIMARY KEY NOT NULL,
	`from_date` text NOT NULL,
	`has_incoming_change` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`source_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`product_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`occurred_at` text NOT NULL,
	`qty_milli` integer NOT NULL,
	`value_minor` integer,
	`total_minor` integer DEFAULT 0 NOT NULL,
	`currency` text NOT NULL,
	`qty_change_milli` integer DEFAULT 0 NOT NULL,
	`value_change_minor` integer DEFAULT 0 NOT NULL,
	`stock_qty_milli` integer DEFAULT 0 NOT NULL,
	`stock_value_minor` integer DEFAULT 0 NOT NULL,
	`average_qty_milli` integer DEFAULT 0 NOT NULL,
	`average_value_minor` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`source_id`, `line_index`)
);
--> statement-breakpoint
CREATE INDEX `stock_movements_product` ON `stock_movements` (`product_id`,`date`,`occurred_at`,`source_id`,`line_index`);--> statement-breakpoint
CREATE INDEX `stock_movements_date` ON `stock_movements` (`date`,`kind`,`product_id`,`currency`,`total_minor`,`qty_change_milli`,`value_change_minor`);--> statement-breakpoint
CREATE TABLE `sync_ops` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table` text NOT NULL,
	`row_id` text NOT NULL,
	`op` text NOT NULL,
	`payload` text,
	`created_at` text NOT NULL,
	`error` text,
	`error_detail` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_ops_row` ON `sync_ops` (`table`,`row_id`);--> statement-breakpoint
CREATE INDEX `sync_ops_error` ON `sync_ops` (`error`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`schema_signature` text NOT NULL,
	`user` text NOT NULL,
	`last_synced_at` text
);
