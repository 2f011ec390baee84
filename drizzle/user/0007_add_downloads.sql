CREATE TABLE `downloads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`reference_id` integer NOT NULL,
	`base_name` text NOT NULL,
	`status` text NOT NULL,
	`queue_position` integer NOT NULL,
	`failure` text,
	`other_categories` text NOT NULL,
	`extension` text,
	`validator` text,
	`total_bytes` integer,
	`received_bytes` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`reference_id`) REFERENCES `item_references`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `downloads_referenceId_unique` ON `downloads` (`reference_id`);--> statement-breakpoint
CREATE INDEX `downloads_by_status` ON `downloads` (`status`,`queue_position`);