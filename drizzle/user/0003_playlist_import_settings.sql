ALTER TABLE `playlists` ADD `kind_failures` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `playlists` ADD `text_encoding` text DEFAULT 'utf-8' NOT NULL;--> statement-breakpoint
ALTER TABLE `playlists` ADD `has_slow_first_byte` integer DEFAULT false NOT NULL;