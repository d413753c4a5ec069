CREATE TABLE `bookmarks` (
	`id` integer PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`season_index` integer NOT NULL,
	`moon_phase` real NOT NULL,
	`illumination` real NOT NULL,
	`night_id` text,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bookmarks_date_unique` ON `bookmarks` (`date`);--> statement-breakpoint
CREATE INDEX `bookmarks_season_index_date` ON `bookmarks` (`season_index`,`date`);--> statement-breakpoint
CREATE INDEX `bookmarks_night_id` ON `bookmarks` (`night_id`);--> statement-breakpoint
CREATE TABLE `clips` (
	`id` text PRIMARY KEY NOT NULL,
	`night_id` text NOT NULL,
	`started_at` text NOT NULL,
	`duration_sec` real NOT NULL,
	`file_path` text NOT NULL,
	`peak_db` real NOT NULL,
	`levels` text NOT NULL,
	`starred` integer NOT NULL,
	`transcript` text,
	`search_text` text,
	`transcript_state` text NOT NULL,
	`transcript_failure` text,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clips_filePath_unique` ON `clips` (`file_path`);--> statement-breakpoint
CREATE INDEX `clips_night_id_started_at` ON `clips` (`night_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `clips_started_at` ON `clips` (`started_at`);--> statement-breakpoint
CREATE INDEX `clips_starred_started_at` ON `clips` (`starred`,`started_at`);--> statement-breakpoint
CREATE TABLE `dismissed_dates` (
	`date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `motion_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`night_id` text NOT NULL,
	`at` text NOT NULL,
	`magnitude` real NOT NULL,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `motion_events_night_id_at` ON `motion_events` (`night_id`,`at`);--> statement-breakpoint
CREATE TABLE `nights` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`is_nap` integer NOT NULL,
	`nap_minutes` integer,
	`good_night_at` text NOT NULL,
	`wake_at` text NOT NULL,
	`style` text NOT NULL,
	`sleep_sound` text NOT NULL,
	`wake_sound` text NOT NULL,
	`sleep_sound_end_at` text,
	`snooze_end_at` text,
	`ring_start_at` text,
	`warbler_at` text,
	`up_at` text,
	`backup_at` text NOT NULL,
	`backup_state` text NOT NULL,
	`backup_fired` integer NOT NULL,
	`ramp_start_media_volume` real,
	`sunset_at` text,
	`sunrise_at` text,
	`polar_state` text,
	`start_utc_offset_minutes` integer NOT NULL,
	`end_utc_offset_minutes` integer NOT NULL,
	`capture_state` text NOT NULL,
	`motion_sampled_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `nights_good_night_at` ON `nights` (`good_night_at`);--> statement-breakpoint
CREATE INDEX `nights_state` ON `nights` (`state`);--> statement-breakpoint
CREATE UNIQUE INDEX `nights_single_open` ON `nights` (("state" is not null)) WHERE "state" = 'sleeping' or "state" = 'ringing';--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`wake_time` text NOT NULL,
	`style` text NOT NULL,
	`wake_sound` text NOT NULL,
	`sleep_sound` text NOT NULL,
	`night_volume` real NOT NULL,
	`sleep_timer_minutes` integer,
	`backup_days` text NOT NULL,
	`capture_enabled` integer NOT NULL,
	`lat` real,
	`lon` real,
	`tz` text,
	`knob_locked` integer NOT NULL
);
