version: "2"
run:
  allow-parallel-runners: true
  build-tags: [redis]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, rowserrcheck, unconvert]
  settings:
    depguard:
      rules:
        production:
          files: ["**/cmd/**", "**/internal/**", "!$test"]
          deny:
            - pkg: adret/server/dev
              desc: production code must not import dev
        features:
          files: ["**/internal/**", "!**/internal/httpapi/**", "!$test"]
          deny:
            - pkg: github.com/gofiber
              desc: only httpapi handles HTTP
        cee:
          files: ["**/internal/cee/**", "!$test"]
          deny:
            - pkg: adret/server/internal/store
              desc: cee does no I/O
            - pkg: gorm.io
              desc: cee does no I/O
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
