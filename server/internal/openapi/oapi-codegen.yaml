package: openapi
output: openapi.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
compatibility:
  always-prefix-enum-values: true
  preserve-original-operation-id-casing-in-embedded-spec: true
