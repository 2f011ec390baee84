-- `detail=none` rules out phrase queries: match single tokens only.
CREATE VIRTUAL TABLE `programme_search` USING fts5(
	tokens,
	content='',
	detail=none,
	columnsize=0,
	tokenize='unicode61 remove_diacritics 2'
);
-- The tokenizer does not fold `ı`, and splits at an apostrophe, so such a title is also joined.
CREATE VIEW `programme_search_rows` AS
SELECT channel_position, end_sec, start_sec * 100000000 + channel_position AS search_id,
	replace(
		iif(instr(titles, '''') OR instr(titles, '’'), titles || ' ' || replace(replace(titles, '''', ''), '’', ''), titles),
		'ı', 'i'
	) AS tokens
FROM (
	SELECT channel_position, start_sec, end_sec,
		iif(translations IS NULL, title, concat_ws(' ', title, (SELECT group_concat(value->>'title', ' ') FROM json_each(translations)))) AS titles
	FROM programmes
);
INSERT INTO programme_search (rowid, tokens) SELECT search_id, tokens FROM programme_search_rows ORDER BY search_id;
UPDATE channels SET name = id, search_text = lower(id);
