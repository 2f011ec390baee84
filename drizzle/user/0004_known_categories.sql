CREATE TABLE `country_choices` (
	`playlist_id` text PRIMARY KEY NOT NULL,
	`codes` text,
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `known_categories` (
	`playlist_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`base_key` text NOT NULL,
	`code` text,
	`display_name` text NOT NULL,
	`tags` text,
	`import_number` integer NOT NULL,
	`item_count` integer NOT NULL,
	`needs_review` integer NOT NULL,
	`may_be_renamed_lock` integer NOT NULL,
	`is_adult` integer,
	`locked` integer,
	`hidden` integer,
	`pinned` integer,
	`moved_to` text,
	PRIMARY KEY(`playlist_id`, `name`, `kind`),
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `known_categories_by_key` ON `known_categories` (`playlist_id`,`base_key`);