CREATE TABLE `channel_preferences` (
	`reference_id` integer PRIMARY KEY NOT NULL,
	`has_chosen_version` integer DEFAULT false NOT NULL,
	`chosen_quality` text,
	`picture_mode` text DEFAULT 'fit' NOT NULL,
	FOREIGN KEY (`reference_id`) REFERENCES `item_references`(`id`) ON UPDATE no action ON DELETE cascade
);
