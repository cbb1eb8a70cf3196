// Command dev runs the server for development. It uses the real adapter of each service whose
// variables are set, and a fake for the others.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"ttobak/api/dev/controls"
	"ttobak/api/dev/devdatabase"
	"ttobak/api/dev/fakes"
	"ttobak/api/internal/auth"
	"ttobak/api/internal/config"
	"ttobak/api/internal/httpapi"
	"ttobak/api/internal/mailer"
	"ttobak/api/internal/server"
	"ttobak/api/internal/translation"
)

// hourlyLimitPerIP is high enough for end-to-end suites, whose requests all come from loopback.
const hourlyLimitPerIP = "1000000"

func main() {
	if err := runDevServer(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, "Ttobak API:", err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) error {
	variables, err := config.ReadLocalVariables()
	if err != nil {
		return err
	}
	database, err := devdatabase.ReadFromEnvironment()
	if err != nil {
		return err
	}
	if err := database.CreateIfMissing(ctx); err != nil {
		return err
	}
	settings, err := loadSettings(variables, database)
	if err != nil {
		return err
	}

	logger := slog.Default()
	engines, err := selectEngines(variables, logger)
	if err != nil {
		return err
	}
	engines[translation.ModeAI] = controls.WrapEngine(engines[translation.ModeAI])
	devControls := &controls.Controls{Mailer: &fakes.Mailer{Output: os.Stdout}}
	selectedMailer, err := selectMailer(variables, devControls.Mailer, logger)
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "receipt verifier: fake")

	return server.Run(ctx, settings, server.Dependencies{
		Engines:         engines,
		Mailer:          selectedMailer,
		ReceiptVerifier: fakes.ReceiptVerifier{Now: time.Now},
		Logger:          logger,
		Now:             time.Now,
		RouterOptions:   []httpapi.RouterOption{controls.AllowPreviewOrigins, devControls.RegisterRoutes},
	})
}

func loadSettings(variables config.Variables, database devdatabase.Database) (config.Server, error) {
	defaults := config.Variables{
		"DATABASE_URL": database.URL,
		// One directory per database: a server removes the files that its database does not reference.
		"STORAGE_DIRECTORY":      filepath.Join(".storage", database.Name),
		"JWT_SECRET":             "ttobak-development-secret-not-for-production",
		"TRANSLATE_LIMIT_PER_IP": hourlyLimitPerIP,
		"CODE_LIMIT_PER_IP":      hourlyLimitPerIP,
		"RECEIPT_LIMIT_PER_IP":   hourlyLimitPerIP,
		"EVENT_LIMIT_PER_IP":     hourlyLimitPerIP,
	}
	for name, defaultValue := range defaults {
		variables[name] = cmp.Or(variables[name], defaultValue)
	}
	return config.Load[config.Server](variables)
}

func selectEngines(variables config.Variables, logger *slog.Logger) (translation.Engines, error) {
	engines := fakes.NewEngines()
	if variables["AI_BASE_URL"] == "" {
		logger.Info("translator: fake, with fixed Korean (set AI_BASE_URL and AI_MODEL for a real one)")
	} else {
		aiSettings, err := config.Load[config.AI](variables)
		if err != nil {
			return nil, err
		}
		engines = server.NewChatEngines(aiSettings)
		logger.Info("translator: chat completions", "model", aiSettings.Model)
	}

	plainSettings, err := config.Load[config.PlainTranslator](variables)
	if err != nil {
		return nil, err
	}
	if plainSettings.URL != "" {
		logger.Info("plain translator: LibreTranslate")
	}
	server.ApplyPlainTranslator(engines, plainSettings)
	return engines, nil
}

func selectMailer(variables config.Variables, fakeMailer *fakes.Mailer, logger *slog.Logger) (auth.Mailer, error) {
	if variables["SMTP_HOST"] == "" {
		logger.Info("mailer: fake, prints sign-in codes here (set SMTP_HOST and SMTP_FROM for a real one)")
		return fakeMailer, nil
	}
	smtpSettings, err := config.Load[config.SMTP](variables)
	if err != nil {
		return nil, err
	}
	logger.Info("mailer: SMTP", "host", smtpSettings.Host)
	return mailer.NewSMTPMailer(smtpSettings)
}
