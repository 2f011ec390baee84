-- The key of an API episode was its stream id.
UPDATE episodes SET key = printf('s%de%d', season, number) || iif(ordinal > 1, '-' || ordinal, '')
FROM (
	SELECT position, row_number() OVER (PARTITION BY series_id, season, number ORDER BY position) AS ordinal
	FROM episodes WHERE series_id GLOB 'series:*'
) AS numbered
WHERE numbered.position = episodes.position;
