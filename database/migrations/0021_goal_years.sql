-- A goal without a year counted for every year. It becomes the current year's.
UPDATE companies SET revenue_goal_year = extract(year FROM now())
WHERE revenue_goal_amount IS NOT NULL AND revenue_goal_year IS NULL;
