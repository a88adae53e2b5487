CREATE INDEX ON uploads (company_id, member_id) WHERE NOT claimed;
