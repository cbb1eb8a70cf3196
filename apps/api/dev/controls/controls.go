// Package controls holds the dev-only routes through which the dev menu and the end-to-end tests
// drive the fakes.
package controls

import (
	"context"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/auth"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/translation"
)

const installIDHeader = "X-Install-Id"

type faultKey struct{}

// Controls keeps one engine fault per install, so parallel tests do not affect each other.
type Controls struct {
	Mailer *fakes.Mailer

	faultsByInstallID sync.Map
}

// RegisterRoutes is an httpapi.RouterOption.
func (c *Controls) RegisterRoutes(router *gin.Engine) {
	router.Use(c.attachFault)
	router.PUT("/dev/translator", c.putFault)
	router.GET("/dev/code", c.getCode)
}

// WrapEngine returns engine with the requesting install's fault applied.
func WrapEngine(engine translation.Engine) fakes.EngineFunc {
	return func(ctx context.Context, message translation.Message) (translation.Output, error) {
		fault, _ := ctx.Value(faultKey{}).(fakes.Fault)
		return fakes.InjectFault(engine, fault).Translate(ctx, message)
	}
}

func (c *Controls) attachFault(request *gin.Context) {
	if fault, isFound := c.faultsByInstallID.Load(request.GetHeader(installIDHeader)); isFound {
		request.Request = request.Request.WithContext(context.WithValue(request.Request.Context(), faultKey{}, fault))
	}
}

func (c *Controls) putFault(request *gin.Context) {
	installID := request.GetHeader(installIDHeader)
	if uuid.Validate(installID) != nil {
		request.JSON(http.StatusBadRequest, contract.Error{Code: contract.ErrorCodeInvalidRequest, Message: "header X-Install-Id is not a UUID"})
		return
	}
	var fault fakes.Fault
	if err := request.ShouldBindJSON(&fault); err != nil {
		request.JSON(http.StatusBadRequest, contract.Error{Code: contract.ErrorCodeInvalidRequest, Message: err.Error()})
		return
	}
	c.faultsByInstallID.Store(installID, fault)
	request.Status(http.StatusNoContent)
}

func (c *Controls) getCode(request *gin.Context) {
	email, err := auth.NormalizeEmail(request.Query("email"))
	if err != nil {
		request.JSON(http.StatusBadRequest, contract.Error{Code: contract.ErrorCodeInvalidEmail, Message: err.Error()})
		return
	}
	code, isFound := c.Mailer.GetLastCode(email)
	if !isFound {
		request.JSON(http.StatusNotFound, contract.Error{Code: contract.ErrorCodeNotFound, Message: "the fake mailer has sent no code to this email"})
		return
	}
	request.JSON(http.StatusOK, gin.H{"code": code})
}
