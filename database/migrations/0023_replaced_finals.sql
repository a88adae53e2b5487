-- The revised photo that took this one's place. It has no foreign key, because deleting the
-- replacement must not put a rejected photo back among those that wait to be published.
ALTER TABLE media_files ADD COLUMN replaced_by_id uuid CHECK (replaced_by_id IS NULL OR NOT published);
