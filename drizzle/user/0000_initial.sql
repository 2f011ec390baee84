CREATE TABLE `category_preferences` (
	`playlist_id` text NOT NULL,
	`category_id` text NOT NULL,
	`is_adult` integer,
	`locked` integer,
	`hidden` integer,
	`pinned` integer,
	PRIMARY KEY(`playlist_id`, `category_id`),
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `favorites` (
	`position` integer PRIMARY KEY NOT NULL,
	`playlist_id` text NOT NULL,
	`item_type` text NOT NULL,
	`item_id` text NOT NULL,
	`added_at` text NOT NULL,
	`episode` text,
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `favorites_by_item` ON `favorites` (`playlist_id`,`item_type`,`item_id`);--> statement-breakpoint
CREATE INDEX `favorites_by_type` ON `favorites` (`playlist_id`,`item_type`);--> statement-breakpoint
CREATE TABLE `history` (
	`playlist_id` text NOT NULL,
	`item_type` text NOT NULL,
	`item_id` text NOT NULL,
	`position_sec` integer DEFAULT 0 NOT NULL,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL,
	`finished` integer DEFAULT false NOT NULL,
	`series_id` text,
	`season` integer,
	`number` integer,
	`title` text,
	PRIMARY KEY(`playlist_id`, `item_type`, `item_id`),
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `history_by_time` ON `history` (`playlist_id`,`updated_at`,`item_id`);--> statement-breakpoint
CREATE INDEX `history_by_type` ON `history` (`playlist_id`,`item_type`,`updated_at`);--> statement-breakpoint
CREATE INDEX `history_by_series` ON `history` (`playlist_id`,`series_id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `playlists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`server_url` text,
	`m3u_url` text,
	`username` text,
	`password_ref` text NOT NULL,
	`status` text DEFAULT 'new' NOT NULL,
	`item_count` integer DEFAULT 0 NOT NULL,
	`last_refreshed_at` text,
	`last_error` text,
	`catalog_generation` text,
	`epg_generation` text,
	`epg_refreshed_at` text,
	`epg_offset_minutes` integer DEFAULT 0 NOT NULL,
	`custom_user_agent` text,
	`working_user_agent` text,
	`account_expires_at` text,
	`server_time_zone` text,
	`server_utc_offset_minutes` integer,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `playlists_name_unique` ON `playlists` (`name`);--> statement-breakpoint
CREATE TABLE `subtitle_files` (
	`playlist_id` text NOT NULL,
	`item_type` text NOT NULL,
	`item_id` text NOT NULL,
	`file_id` integer NOT NULL,
	`release_name` text NOT NULL,
	`base_name` text NOT NULL,
	`offset_ms` integer NOT NULL,
	`is_applied` integer NOT NULL,
	PRIMARY KEY(`playlist_id`, `item_type`, `item_id`, `file_id`),
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `subtitle_quota` (
	`date` text PRIMARY KEY NOT NULL,
	`used` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subtitle_quota_reports` (
	`signed_in` integer PRIMARY KEY NOT NULL,
	`remaining` integer NOT NULL,
	`reset_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tmdb_cache` (
	`type` text NOT NULL,
	`tmdb_id` integer NOT NULL,
	`language` text NOT NULL,
	`fetched_at` text NOT NULL,
	`json` text NOT NULL,
	PRIMARY KEY(`type`, `tmdb_id`, `language`)
);
--> statement-breakpoint
CREATE INDEX `tmdb_cache_by_time` ON `tmdb_cache` (`fetched_at`);--> statement-breakpoint
CREATE TABLE `tmdb_matches` (
	`lookup_key` text PRIMARY KEY NOT NULL,
	`tmdb_id` integer,
	`fetched_at` text NOT NULL
);
