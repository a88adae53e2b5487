groups:
  - name: dormer
    rules:
      - alert: ProcessSilent
        expr: up{job="dormer"} == 0
        for: 2m
        labels: { severity: page }
        annotations:
          summary: '{{ $labels.instance }} is not answering'

      - alert: PostgresOutOfReach
        expr: dormer_database_up == 0
        for: 1m
        labels: { severity: page }
        annotations:
          summary: '{{ $labels.instance }} cannot reach PostgreSQL'

      - alert: RequestsFailing
        expr: >
          sum(rate(dormer_request_seconds_count{status=~"5.."}[5m]))
          / sum(rate(dormer_request_seconds_count[5m])) > 0.02
        for: 5m
        labels: { severity: page }
        annotations:
          summary: Over 2% of requests end in a server fault

      - alert: PipelineSlow
        expr: >
          histogram_quantile(0.95,
            sum by (le) (rate(dormer_request_seconds_bucket{route="/pipeline"}[10m]))) > 1
        for: 10m
        labels: { severity: ticket }
        annotations:
          summary: One pipeline in twenty takes over a second to load

      - alert: WorkPilingUp
        expr: max(dormer_work_longest_wait_seconds) > 600
        for: 5m
        labels: { severity: page }
        annotations:
          summary: Photos or mail have waited ten minutes for a worker

      - alert: WorkFailing
        expr: max(dormer_work_failing) > 0
        for: 15m
        labels: { severity: ticket }
        annotations:
          summary: Background work keeps failing. Check the mail server and the store
