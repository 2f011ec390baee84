ALTER TABLE `history` ADD `viewed_at` text;--> statement-breakpoint
UPDATE history SET viewed_at = updated_at WHERE position_sec >= 30;--> statement-breakpoint
-- The copies of an episode get the key of the first one. `item_id` keeps the ordinal.
UPDATE item_references SET episode_key = substr(episode_key, 1, instr(episode_key, '-') - 1)
WHERE episode_key GLOB 's[0-9]*e[0-9]*-[0-9]*';
