CREATE TABLE `shared_url_categories` (
	`stream_url` text NOT NULL,
	`category_position` integer NOT NULL,
	PRIMARY KEY(`stream_url`, `category_position`)
);
