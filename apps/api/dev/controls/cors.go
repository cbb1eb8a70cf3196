package controls

import (
	"net/netip"
	"net/url"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// AllowPreviewOrigins is an httpapi.RouterOption that lets the browser preview call the API from any
// port of this machine or its network. Public web sites stay blocked.
func AllowPreviewOrigins(router *gin.Engine) {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOriginFunc = isLocalOrigin
	corsConfig.AddAllowHeaders("Authorization", "Idempotency-Key", "If-Match", installIDHeader)
	corsConfig.AddExposeHeaders("Retry-After", "X-Request-Id")
	router.Use(cors.New(corsConfig))
}

func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	if err != nil {
		return parsed.Hostname() == "localhost"
	}
	return address.IsLoopback() || address.IsPrivate()
}
