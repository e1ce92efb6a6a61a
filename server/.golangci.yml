version: '2'
linters:
  default: standard
  enable: [bodyclose, copyloopvar, depguard, errorlint, gocritic, misspell, nilerr, rowserrcheck, sqlclosecheck, unconvert, unparam]
  settings:
    depguard:
      rules:
        production-code-excludes-dev:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test', '!**/internal/apptest/**']
          deny:
            - { pkg: zhenhao/server/dev, desc: only the development entry and tests use stand-ins }
            - { pkg: zhenhao/server/internal/apptest, desc: only tests use the test harness }
        domains-exclude-transport:
          files: ['**/server/internal/**', '!$test', '!**/internal/app/**', '!**/internal/apptest/**', '!**/internal/httpapi/**']
          deny:
            - { pkg: zhenhao/server/internal/app$, desc: the wiring imports the domains }
            - { pkg: zhenhao/server/internal/httpapi, desc: handlers import the domains }
            - { pkg: zhenhao/server/internal/openapi, desc: handlers convert between API and domain types }
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi handles requests }
        model-imports-no-domain:
          files: ['**/server/internal/model/**', '**/server/internal/apperror/**', '!$test']
          list-mode: lax
          allow: [zhenhao/server/internal/locale]
          deny:
            - { pkg: zhenhao/server, desc: model and apperror are the lowest layer }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [zhenhao/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
