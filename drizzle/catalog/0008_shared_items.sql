ALTER TABLE `items` ADD `is_shared` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `shared_items` ON `items` (`kind`) WHERE is_shared;--> statement-breakpoint
CREATE INDEX `empty_slots` ON `items` (`kind`) WHERE is_empty_slot;--> statement-breakpoint
UPDATE `items` SET `is_shared` = TRUE WHERE `id` IN (
	SELECT `id` FROM `items` GROUP BY `id` HAVING count(*) > 1 UNION ALL SELECT `item_id` FROM `shared_urls`
);
