package: api
output: api.gen.go
generate:
  models: true
  fiber-v3-server: true
output-options:
  # The resource routes share their handlers, which are registered from the x-record schemas.
  exclude-tags: [records]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
