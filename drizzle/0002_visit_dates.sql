CREATE TABLE `visit_dates` (
	`client_id` text NOT NULL,
	`date` text NOT NULL,
	`previous_date` text
);
--> statement-breakpoint
CREATE INDEX `visit_dates_client` ON `visit_dates` (`client_id`);--> statement-breakpoint
CREATE INDEX `visit_dates_date` ON `visit_dates` (`date`,`previous_date`);--> statement-breakpoint
-- Fills visit_dates as refreshVisitDates would.
INSERT INTO visit_dates (client_id, date, previous_date)
SELECT client_id, date, lag(date) OVER (PARTITION BY client_id ORDER BY date)
FROM ledger_entries WHERE kind = 'appointment'
GROUP BY client_id, date;
