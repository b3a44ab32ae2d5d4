CREATE TABLE `stale_clients` (
	`client_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visit_intervals` (
	`client_id` text PRIMARY KEY NOT NULL,
	`last_visit_date` text NOT NULL,
	`median_interval_days` real NOT NULL,
	`due_epoch_day` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visit_intervals_due` ON `visit_intervals` (`due_epoch_day`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`table` text NOT NULL,
	`row_id` text NOT NULL,
	`payload` text,
	PRIMARY KEY(`table`, `row_id`)
);
--> statement-breakpoint
DROP INDEX `clients_last_visit_id`;--> statement-breakpoint
CREATE INDEX `clients_birthday` ON `clients` (substr(birthday, -5),`archived`);--> statement-breakpoint
ALTER TABLE `clients` DROP COLUMN `last_visit_id`;--> statement-breakpoint
DROP INDEX `ledger_entries_date`;--> statement-breakpoint
CREATE INDEX `ledger_entries_date` ON `ledger_entries` (`date`,`kind`,`currency`,`client_id`,`amount_minor`);--> statement-breakpoint
ALTER TABLE `appointments` ADD `series_frequency` text;--> statement-breakpoint
ALTER TABLE `appointments` ADD `series_date` text;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `epoch` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX `documents_kind` ON `documents` (`kind`,`date`,`created_at`);--> statement-breakpoint
-- Fills visit_intervals as refreshVisitIntervals would. The median is the mean of the middle one
-- or two intervals, and 2440587.5 is the Julian day of 1970-01-01.
WITH visits AS (
	SELECT DISTINCT client_id, date FROM ledger_entries WHERE kind = 'appointment'
), intervals AS (
	SELECT client_id, date,
		julianday(date) - julianday(lag(date) OVER (PARTITION BY client_id ORDER BY date)) AS days
	FROM visits
), sorted_intervals AS (
	SELECT client_id, days,
		max(date) OVER client AS last_visit_date,
		count(*) OVER client AS interval_count,
		row_number() OVER (client ORDER BY days) AS position
	FROM intervals WHERE days IS NOT NULL
	WINDOW client AS (PARTITION BY client_id)
)
INSERT INTO visit_intervals (client_id, last_visit_date, median_interval_days, due_epoch_day)
SELECT client_id, last_visit_date, avg(days), julianday(last_visit_date) - 2440587.5 + 1.25 * avg(days)
FROM sorted_intervals
WHERE interval_count >= 2 AND position IN ((interval_count + 1) / 2, (interval_count + 2) / 2)
GROUP BY client_id;
