CREATE TABLE `episodes` (
	`position` integer PRIMARY KEY NOT NULL,
	`series_id` text NOT NULL,
	`key` text NOT NULL,
	`season` integer NOT NULL,
	`number` integer NOT NULL,
	`title` text NOT NULL,
	`stream_url` text NOT NULL,
	`duration_sec` integer,
	`image_url` text,
	`stream_options` text
);
--> statement-breakpoint
CREATE INDEX `episodes_by_series` ON `episodes` (`series_id`,`season`,`number`);--> statement-breakpoint
CREATE TABLE `provider_details` (
	`item_id` text PRIMARY KEY NOT NULL,
	`details` text
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text,
	`is_adult` integer NOT NULL,
	`item_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_id_unique` ON `categories` (`id`);--> statement-breakpoint
CREATE TABLE `guide_sources` (
	`position` integer PRIMARY KEY NOT NULL,
	`url` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`keeps_repeats` integer NOT NULL,
	`kind` text NOT NULL,
	`category_position` integer NOT NULL,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`year` integer,
	`year_sort_key` integer GENERATED ALWAYS AS (position - (coalesce(year, 0) << 32)) VIRTUAL,
	`label` text,
	`image_url` text,
	`stream_url` text NOT NULL,
	`epg_channel_id` text,
	`tmdb_id` integer,
	`stream_options` text
);
--> statement-breakpoint
CREATE INDEX `items_by_id` ON `items` (`id`);--> statement-breakpoint
CREATE INDEX `items_by_tmdb_id` ON `items` (`tmdb_id`) WHERE tmdb_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `items_by_kind` ON `items` (`kind`);--> statement-breakpoint
CREATE INDEX `items_by_category` ON `items` (`category_position`);--> statement-breakpoint
CREATE INDEX `items_by_title` ON `items` (`category_position`,`search_text`) WHERE items.kind <> 'live';--> statement-breakpoint
CREATE INDEX `items_by_year` ON `items` (`category_position`,`year_sort_key`) WHERE items.kind <> 'live';