global:
  scrape_interval: 15s

rule_files: [alerts.yml]

scrape_configs:
  - job_name: dormer
    static_configs:
      - targets: ['api-1:9464', 'api-2:9464', 'worker:9464']
