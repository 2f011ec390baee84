-- The rowid is items.position. `detail=none` rules out phrase queries: match single tokens only.
CREATE VIRTUAL TABLE `item_search` USING fts5(
	tokens,
	content='',
	detail=none,
	columnsize=0,
	prefix='1 2 3',
	tokenize='unicode61 remove_diacritics 2'
);
