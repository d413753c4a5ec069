CREATE TABLE `bookmarks` (
	`id` integer PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`seasonIndex` integer NOT NULL,
	`moonPhase` real NOT NULL,
	`illumination` real NOT NULL,
	`nightId` text,
	FOREIGN KEY (`nightId`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bookmarks_date_unique` ON `bookmarks` (`date`);--> statement-breakpoint
CREATE INDEX `bookmarks_season_index_date` ON `bookmarks` (`seasonIndex`,`date`);--> statement-breakpoint
CREATE INDEX `bookmarks_night_id` ON `bookmarks` (`nightId`);--> statement-breakpoint
CREATE TABLE `clips` (
	`id` text PRIMARY KEY NOT NULL,
	`nightId` text NOT NULL,
	`startedAt` text NOT NULL,
	`durationSec` real NOT NULL,
	`filePath` text NOT NULL,
	`peakDb` real NOT NULL,
	`levels` text NOT NULL,
	`starred` integer NOT NULL,
	`transcript` text,
	`searchText` text,
	`transcriptState` text NOT NULL,
	`transcriptFailure` text,
	FOREIGN KEY (`nightId`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clips_filePath_unique` ON `clips` (`filePath`);--> statement-breakpoint
CREATE INDEX `clips_night_id_started_at` ON `clips` (`nightId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `clips_started_at` ON `clips` (`startedAt`);--> statement-breakpoint
CREATE INDEX `clips_starred_started_at` ON `clips` (`starred`,`startedAt`);--> statement-breakpoint
CREATE TABLE `dismissals` (
	`date` text PRIMARY KEY NOT NULL,
	`expiresAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `motion_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`nightId` text NOT NULL,
	`at` text NOT NULL,
	`magnitude` real NOT NULL,
	FOREIGN KEY (`nightId`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `motion_events_night_id_at` ON `motion_events` (`nightId`,`at`);--> statement-breakpoint
CREATE TABLE `nights` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`isNap` integer NOT NULL,
	`napMinutes` integer,
	`goodNightAt` text NOT NULL,
	`wakeAt` text NOT NULL,
	`style` text NOT NULL,
	`sleepSound` text NOT NULL,
	`wakeSound` text NOT NULL,
	`sleepSoundEndAt` text,
	`snoozeEndAt` text,
	`ringStartAt` text,
	`warblerAt` text,
	`upAt` text,
	`backupAt` text NOT NULL,
	`backupState` text NOT NULL,
	`backupFired` integer NOT NULL,
	`rampStartMediaVolume` real,
	`sunsetAt` text,
	`sunriseAt` text,
	`polarState` text,
	`startUtcOffsetMinutes` integer NOT NULL,
	`endUtcOffsetMinutes` integer NOT NULL,
	`captureState` text NOT NULL,
	`motionSampledSec` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `nights_good_night_at` ON `nights` (`goodNightAt`);--> statement-breakpoint
CREATE INDEX `nights_state` ON `nights` (`state`);--> statement-breakpoint
CREATE UNIQUE INDEX `nights_single_open` ON `nights` (("state" is not null)) WHERE "state" = 'sleeping' or "state" = 'ringing';--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`wakeTime` text NOT NULL,
	`style` text NOT NULL,
	`wakeSound` text NOT NULL,
	`sleepSound` text NOT NULL,
	`nightVolume` real NOT NULL,
	`sleepTimerMinutes` integer,
	`backupDays` text NOT NULL,
	`captureEnabled` integer NOT NULL,
	`lat` real,
	`lon` real,
	`tz` text,
	`knobLocked` integer NOT NULL
);
