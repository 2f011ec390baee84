-- A name that is a URL can hold a login, and user.db copies names and ids. Each keeps only the text
-- before the URL and its file name, as `replaceUrlsWithFileNames` does for an import.
CREATE TEMP TABLE url_names (old_text TEXT PRIMARY KEY, new_text TEXT);
--> statement-breakpoint
INSERT INTO url_names
SELECT old_text, prefix || substr(path, length(rtrim(path, replace(path, '/', ''))) + 1)
FROM (
	SELECT old_text,
		substr(old_text, 1, length(rtrim(lower(substr(old_text, 1, instr(old_text, '://') - 1)), 'abcdefghijklmnopqrstuvwxyz'))) AS prefix,
		substr(old_text, 1, instr(old_text || '?', '?') - 1) AS path
	FROM (
		SELECT id AS old_text FROM items WHERE id LIKE '%://%'
		UNION SELECT title FROM items WHERE title LIKE '%://%'
	)
);
--> statement-breakpoint
UPDATE items SET title = new_text, provider_name = new_text FROM url_names WHERE title = old_text;
--> statement-breakpoint
UPDATE episodes SET series_id = new_text FROM url_names WHERE series_id = old_text;
--> statement-breakpoint
-- As in an import, the repeated id of a channel or movie gets a leading ordinal.
UPDATE items SET id = renamed.id, group_key = renamed.id
FROM (
	SELECT position, iif(ordinal > 1 AND kind <> 'series', ordinal || ';', '') || new_text AS id
	FROM (
		SELECT position, kind, new_text, row_number() OVER (PARTITION BY new_text ORDER BY position) AS ordinal
		FROM url_names JOIN items ON id = old_text
	)
) AS renamed
WHERE renamed.position = items.position;
--> statement-breakpoint
DROP TABLE url_names;
