-- In the order of end times, a search for running programmes reads none that has ended.
DROP VIEW `programme_search_rows`;
-- The tokenizer does not fold `ı`, and splits at an apostrophe, so such a title is also joined.
CREATE VIEW `programme_search_rows` AS
SELECT channel_position, end_sec, end_sec * 100000000 + channel_position AS search_id,
	replace(
		iif(instr(titles, '''') OR instr(titles, '’'), titles || ' ' || replace(replace(titles, '''', ''), '’', ''), titles),
		'ı', 'i'
	) AS tokens
FROM (
	SELECT channel_position, end_sec,
		iif(translations IS NULL, title, concat_ws(' ', title, (SELECT group_concat(value->>'title', ' ') FROM json_each(translations)))) AS titles
	FROM programmes
);
INSERT INTO programme_search (programme_search) VALUES ('delete-all');
INSERT INTO programme_search (rowid, tokens) SELECT search_id, tokens FROM programme_search_rows ORDER BY search_id;
CREATE VIRTUAL TABLE `programme_search_terms` USING fts5vocab(programme_search, row);
-- A copy, because reading a row of `programme_search_terms` counts all hits of its word.
CREATE TABLE `search_words` (`word` text PRIMARY KEY NOT NULL) WITHOUT ROWID;
INSERT INTO search_words SELECT term FROM programme_search_terms;
