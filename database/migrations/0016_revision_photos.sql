ALTER TABLE edit_tasks
  ADD FOREIGN KEY (company_id, revision_file_id) REFERENCES media_files (company_id, id)
  ON DELETE SET NULL (revision_file_id);
CREATE INDEX ON edit_tasks (company_id, revision_file_id) WHERE revision_file_id IS NOT NULL;
