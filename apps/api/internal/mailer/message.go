package mailer

import (
	"embed"
	"encoding/json"
	"fmt"
	"html/template"
	"strings"

	"github.com/wneessen/go-mail"
)

const codePlaceholder = "{{code}}"

//go:embed locales/*.json message.html
var files embed.FS

var htmlTemplate = template.Must(template.ParseFS(files, "message.html"))

// localizedText is one file of locales/.
type localizedText struct {
	// Direction is ltr or rtl.
	Direction   string `json:"direction"`
	Subject     string `json:"subject"`
	Instruction string `json:"instruction"`
	Expiry      string `json:"expiry"`
	Disclaimer  string `json:"disclaimer"`
}

type templateData struct {
	Text     localizedText
	Language string
	Code     string
}

// composeMessage returns the sign-in e-mail, as plain text and as HTML, without its addresses.
func composeMessage(code, language string) (*mail.Msg, error) {
	text, err := loadText(language)
	if err != nil {
		return nil, err
	}
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.Subject(strings.ReplaceAll(text.Subject, codePlaceholder, code))
	message.SetGenHeader(mail.HeaderContentLang, language)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(mail.TypeTextPlain, strings.Join([]string{text.Instruction, code, text.Expiry, text.Disclaimer}, "\n\n"))
	if err := message.AddAlternativeHTMLTemplate(htmlTemplate, templateData{Text: text, Language: language, Code: code}); err != nil {
		return nil, fmt.Errorf("render message.html: %w", err)
	}
	return message, nil
}

func loadText(language string) (localizedText, error) {
	content, err := files.ReadFile("locales/" + language + ".json")
	if err != nil {
		return localizedText{}, fmt.Errorf("read e-mail text: %w", err)
	}
	var text localizedText
	if err := json.Unmarshal(content, &text); err != nil {
		return localizedText{}, fmt.Errorf("decode e-mail text: language=%s: %w", language, err)
	}
	return text, nil
}
