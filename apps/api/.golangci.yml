version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - dupl
    - errorlint
    - gocognit
    - gocritic
    - godox
    - nilerr
    - noctx
    - revive
    - unconvert
    - unparam
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: ttobak/api/dev
              desc: production code must not import dev/
        domain:
          files: ['**/internal/**', '!**/internal/httpapi/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi may use Gin
    errcheck:
      # Closing something that was only read, or that is being abandoned.
      exclude-functions:
        - (io.Closer).Close
        - (io.ReadCloser).Close
        - (*ttobak/api/internal/backup.FileStore).Close
        - (*github.com/gorilla/websocket.Conn).Close
        - (*github.com/jackc/pgx/v5.Conn).Close
    gocognit:
      min-complexity: 20
  exclusions:
    rules:
      # Some providers accept only max_tokens, which the client library marks as deprecated.
      - path: internal/translation/chat/chat\.go
        linters: [staticcheck]
        text: 'SA1019: .*MaxTokens'
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [ttobak/api]
