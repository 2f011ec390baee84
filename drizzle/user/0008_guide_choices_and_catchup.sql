CREATE TABLE `catchup_history` (
	`reference_id` integer NOT NULL,
	`programme_start_sec` integer NOT NULL,
	`programme_duration_sec` integer NOT NULL,
	`programme_title` text,
	`position_sec` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`finished` integer NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`reference_id`, `programme_start_sec`),
	FOREIGN KEY (`reference_id`) REFERENCES `item_references`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `channel_preferences` ADD `guide_choice` text;--> statement-breakpoint
ALTER TABLE `playlists` ADD `epg_error` text;--> statement-breakpoint
ALTER TABLE `playlists` ADD `catchup_offset_minutes` integer DEFAULT 0 NOT NULL;