-- The token that was exchanged for this one. It stays good until this one, or a sibling, is used.
ALTER TABLE refresh_tokens ADD COLUMN parent_hash text;
