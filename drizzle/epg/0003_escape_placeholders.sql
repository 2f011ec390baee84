-- Version 1.0 stored a guide's own `{password}` unchanged.
UPDATE programmes SET catchup_id = replace(catchup_id, '{password}', '%7Bpassword%7D')
WHERE instr(catchup_id, '{password}');
