package: contract
output: internal/httpapi/contract/contract.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket handler takes over the connection, which a strict handler cannot do.
  exclude-operation-ids: [openSocket]
  # Keeps the WebSocket message types, which no generated operation references.
  skip-prune: true
