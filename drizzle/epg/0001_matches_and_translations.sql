CREATE TABLE `matches` (
	`position` integer PRIMARY KEY NOT NULL,
	`group_key` text NOT NULL,
	`is_manual` integer NOT NULL,
	`is_needed` integer NOT NULL,
	`shift_sec` integer NOT NULL,
	`archive_duration_sec` integer NOT NULL,
	`channel_position` integer
);
--> statement-breakpoint
CREATE INDEX `matches_by_channel` ON `matches` (`channel_position`);--> statement-breakpoint
PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_playlist_keys` (
	`item_position` integer NOT NULL,
	`priority` integer NOT NULL,
	`key` text NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_playlist_keys`("item_position", "priority", "key") SELECT "item_position", "priority", "key" FROM `playlist_keys`;--> statement-breakpoint
DROP TABLE `playlist_keys`;--> statement-breakpoint
ALTER TABLE `__new_playlist_keys` RENAME TO `playlist_keys`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `playlist_keys_by_key` ON `playlist_keys` (`key`);--> statement-breakpoint
ALTER TABLE `channels` ADD `name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `channels` ADD `country` text;--> statement-breakpoint
ALTER TABLE `channels` ADD `search_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `channels` ADD `is_complete` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `programmes` ADD `translations` text;--> statement-breakpoint
ALTER TABLE `programmes` ADD `utc_offset_minutes` integer;