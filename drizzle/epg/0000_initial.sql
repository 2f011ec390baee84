CREATE TABLE `channel_keys` (
	`key` text NOT NULL,
	`channel_position` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `channel_keys_by_key` ON `channel_keys` (`key`,`channel_position`);--> statement-breakpoint
CREATE TABLE `channels` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `playlist_keys` (
	`item_position` integer NOT NULL,
	`priority` integer NOT NULL,
	`key` text NOT NULL,
	PRIMARY KEY(`item_position`, `priority`)
);
--> statement-breakpoint
CREATE INDEX `playlist_keys_by_key` ON `playlist_keys` (`key`);--> statement-breakpoint
CREATE TABLE `programmes` (
	`channel_position` integer NOT NULL,
	`start_sec` integer NOT NULL,
	`end_sec` integer NOT NULL,
	`title` text NOT NULL,
	`description` text,
	`catchup_id` text
);
--> statement-breakpoint
CREATE INDEX `programmes_by_time` ON `programmes` (`channel_position`,`start_sec`,`end_sec`);