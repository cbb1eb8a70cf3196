// Command api is the production entry point of the Ttobak server.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"ttobak/api/internal/config"
	"ttobak/api/internal/entitlement"
	"ttobak/api/internal/mailer"
	"ttobak/api/internal/server"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(env.ToMap(os.Environ()), logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(variables config.Variables, logger *slog.Logger) error {
	settings, serverErr := config.Load[config.Server](variables)
	aiSettings, aiErr := config.Load[config.AI](variables)
	plainSettings, plainErr := config.Load[config.PlainTranslator](variables)
	smtpSettings, smtpErr := config.Load[config.SMTP](variables)
	if err := errors.Join(serverErr, aiErr, plainErr, smtpErr); err != nil {
		return err
	}

	smtpMailer, err := mailer.NewSMTPMailer(smtpSettings)
	if err != nil {
		return err
	}
	engines := server.NewChatEngines(aiSettings)
	server.ApplyPlainTranslator(engines, plainSettings)

	return server.Run(context.Background(), settings, server.Dependencies{
		Engines:         engines,
		Mailer:          smtpMailer,
		ReceiptVerifier: entitlement.RejectingVerifier{},
		Logger:          logger,
		Now:             time.Now,
	})
}
