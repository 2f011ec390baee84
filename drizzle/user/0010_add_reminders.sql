CREATE TABLE `followed_names` (
	`playlist_id` text NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`playlist_id`, `name`),
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`reference_id` integer NOT NULL,
	`status` text NOT NULL,
	`followed_name` text,
	`title` text NOT NULL,
	`description` text,
	`language` text NOT NULL,
	`start_sec` integer NOT NULL,
	`end_sec` integer NOT NULL,
	`notify_at_sec` integer NOT NULL,
	FOREIGN KEY (`reference_id`) REFERENCES `item_references`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_by_reference` ON `reminders` (`reference_id`);