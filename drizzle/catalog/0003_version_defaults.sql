CREATE VIRTUAL TABLE `item_search_terms` USING fts5vocab(item_search, row);
--> statement-breakpoint
-- Each stored row is its own group until the next refresh. Its `name_key` stays empty.
UPDATE items SET provider_name = title, group_key = id, title_sort_key = search_text;
--> statement-breakpoint
UPDATE categories SET group_count = item_count;
