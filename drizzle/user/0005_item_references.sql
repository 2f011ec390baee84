ALTER TABLE `favorites` RENAME TO `old_favorites`;
--> statement-breakpoint
ALTER TABLE `history` RENAME TO `old_history`;
--> statement-breakpoint
ALTER TABLE `subtitle_files` RENAME TO `old_subtitle_files`;
--> statement-breakpoint
CREATE TABLE `item_references` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`playlist_id` text NOT NULL,
	`item_type` text NOT NULL,
	`item_id` text NOT NULL,
	`group_key` text,
	`provider_name` text,
	`category_name` text,
	`year` integer,
	`tmdb_id` integer,
	`epg_channel_id` text,
	`has_own_epg_channel_id` integer DEFAULT false NOT NULL,
	`series_id` text,
	`episode_key` text,
	`season` integer,
	`number` integer,
	`title` text,
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `channel_lists` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`playlist_id` text NOT NULL,
	`name` text NOT NULL,
	FOREIGN KEY (`playlist_id`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `favorites` (
	`reference_id` integer NOT NULL,
	`list_id` integer,
	`position` integer NOT NULL,
	`added_at` text NOT NULL,
	FOREIGN KEY (`reference_id`) REFERENCES `item_references`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`list_id`) REFERENCES `channel_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `history` (
	`reference_id` integer PRIMARY KEY NOT NULL,
	`position_sec` integer DEFAULT 0 NOT NULL,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`updated_at` text NOT NULL,
	`finished` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`reference_id`) REFERENCES `item_references`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `subtitle_files` (
	`reference_id` integer NOT NULL,
	`file_id` integer NOT NULL,
	`release_name` text NOT NULL,
	`base_name` text NOT NULL,
	`offset_ms` integer NOT NULL,
	`is_applied` integer NOT NULL,
	PRIMARY KEY(`reference_id`, `file_id`),
	FOREIGN KEY (`reference_id`) REFERENCES `item_references`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `item_references_by_item` ON `item_references` (`playlist_id`,`item_id`);
--> statement-breakpoint
CREATE INDEX `item_references_by_group` ON `item_references` (`playlist_id`,`group_key`,`episode_key`);
--> statement-breakpoint
-- Until its first refresh, a catalog of version 1.0 has each item's id as its group key.
INSERT INTO item_references (playlist_id, item_type, item_id, group_key, series_id, season, number, title)
SELECT playlist_id, item_type, item_id, item_id, max(series_id), max(season), max(number), max(title)
FROM (
	SELECT playlist_id, item_type, item_id, series_id, season, number, title FROM old_history
	UNION ALL
	SELECT playlist_id, item_type, item_id, episode->>'seriesId', episode->>'season', episode->>'number', episode->>'title'
	FROM old_favorites
	UNION ALL
	SELECT playlist_id, item_type, item_id, NULL, NULL, NULL, NULL FROM old_subtitle_files
)
GROUP BY playlist_id, item_type, item_id;
--> statement-breakpoint
-- Version 1.0 displayed the highest position first.
INSERT INTO favorites (reference_id, position, added_at)
SELECT reference.id, -position, added_at
FROM old_favorites JOIN item_references AS reference USING (playlist_id, item_type, item_id);
--> statement-breakpoint
INSERT INTO history (reference_id, position_sec, duration_sec, updated_at, finished)
SELECT reference.id, position_sec, duration_sec, updated_at, finished
FROM old_history JOIN item_references AS reference USING (playlist_id, item_type, item_id);
--> statement-breakpoint
INSERT INTO subtitle_files (reference_id, file_id, release_name, base_name, offset_ms, is_applied)
SELECT reference.id, file_id, release_name, base_name, offset_ms, is_applied
FROM old_subtitle_files JOIN item_references AS reference USING (playlist_id, item_type, item_id);
--> statement-breakpoint
-- An episode's id is `<series_id>;<episode_key>`. The `rtrim` leaves it up to its last ";".
UPDATE item_references SET episode_key = substr(item_id, length(rtrim(item_id, replace(item_id, ';', ''))) + 1)
WHERE item_type = 'episode';
--> statement-breakpoint
UPDATE item_references SET series_id = substr(item_id, 1, length(item_id) - length(episode_key) - 1)
WHERE item_type = 'episode';
--> statement-breakpoint
-- The key of an API episode was its stream id.
UPDATE item_references SET episode_key = numbered.episode_key || iif(ordinal > 1, '-' || ordinal, '')
FROM (
	SELECT id, printf('s%de%d', season, number) AS episode_key,
		row_number() OVER (PARTITION BY playlist_id, series_id, season, number ORDER BY CAST(episode_key AS integer)) AS ordinal
	FROM item_references WHERE series_id LIKE 'series:%' AND season IS NOT NULL
) AS numbered
WHERE numbered.id = item_references.id;
--> statement-breakpoint
UPDATE item_references SET item_id = series_id || ';' || episode_key, group_key = series_id
WHERE item_type = 'episode';
--> statement-breakpoint
DROP TABLE `old_favorites`;
--> statement-breakpoint
DROP TABLE `old_history`;
--> statement-breakpoint
DROP TABLE `old_subtitle_files`;
--> statement-breakpoint
CREATE INDEX `favorites_by_reference` ON `favorites` (`reference_id`,`list_id`);
--> statement-breakpoint
CREATE INDEX `favorites_by_position` ON `favorites` (`position`);
--> statement-breakpoint
CREATE INDEX `history_by_time` ON `history` (`updated_at`);
