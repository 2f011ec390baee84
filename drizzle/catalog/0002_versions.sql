CREATE TABLE `search_words` (
	`word` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shared_urls` (
	`stream_url` text NOT NULL,
	`item_id` text NOT NULL,
	PRIMARY KEY(`stream_url`, `item_id`)
);
--> statement-breakpoint
CREATE INDEX `shared_urls_by_item` ON `shared_urls` (`item_id`);--> statement-breakpoint
DROP INDEX `items_by_id`;--> statement-breakpoint
DROP INDEX `items_by_kind`;--> statement-breakpoint
DROP INDEX `items_by_title`;--> statement-breakpoint
DROP INDEX `items_by_year`;--> statement-breakpoint
ALTER TABLE `items` ADD `provider_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `name_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `group_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `title_sort_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `added_at_sec` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `added_sort_key` integer GENERATED ALWAYS AS (-coalesce(added_at_sec, 0)) VIRTUAL;--> statement-breakpoint
ALTER TABLE `items` ADD `rating` real;--> statement-breakpoint
ALTER TABLE `items` ADD `rating_sort_key` real DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `code` text;--> statement-breakpoint
ALTER TABLE `items` ADD `quality` text;--> statement-breakpoint
ALTER TABLE `items` ADD `translation` text;--> statement-breakpoint
ALTER TABLE `items` ADD `is_backup` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `is_radio` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `is_empty_slot` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `items_by_name_key` ON `items` (`name_key`);--> statement-breakpoint
CREATE INDEX `items_by_group` ON `items` (`group_key`,`position`,`category_position`);--> statement-breakpoint
CREATE INDEX `items_by_added` ON `items` (`kind`,`added_sort_key`,`position`,`category_position`) WHERE items.kind <> 'live';--> statement-breakpoint
CREATE INDEX `items_by_rating` ON `items` (`kind`,`rating_sort_key`,`position`,`category_position`) WHERE items.kind <> 'live';--> statement-breakpoint
CREATE INDEX `items_by_id` ON `items` (`id`,`category_position`);--> statement-breakpoint
CREATE INDEX `items_by_kind` ON `items` (`kind`,`position`,`category_position`);--> statement-breakpoint
CREATE INDEX `items_by_title` ON `items` (`kind`,`title_sort_key`,`position`,`category_position`) WHERE items.kind <> 'live';--> statement-breakpoint
CREATE INDEX `items_by_year` ON `items` (`kind`,`year_sort_key`,`position`,`category_position`) WHERE items.kind <> 'live';--> statement-breakpoint
ALTER TABLE `episodes` ADD `synopsis` text;--> statement-breakpoint
ALTER TABLE `episodes` ADD `air_date` text;--> statement-breakpoint
ALTER TABLE `episodes` ADD `added_at_sec` integer;--> statement-breakpoint
ALTER TABLE `categories` ADD `group_count` integer DEFAULT 0 NOT NULL;