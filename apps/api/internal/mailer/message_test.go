package mailer

import (
	"encoding/json"
	"io/fs"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api"
)

// readLocales returns the keys and values of each file of locales/, by language.
func readLocales(t *testing.T) map[string]map[string]string {
	entries, err := fs.ReadDir(files, "locales")
	require.NoError(t, err)
	locales := map[string]map[string]string{}
	for _, entry := range entries {
		content, err := files.ReadFile("locales/" + entry.Name())
		require.NoError(t, err)
		var values map[string]string
		require.NoError(t, json.Unmarshal(content, &values))
		locales[strings.TrimSuffix(entry.Name(), ".json")] = values
	}
	return locales
}

func TestLocalesMatchLanguagesOfSpec(t *testing.T) {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	require.NoError(t, err)

	actual := slices.Collect(maps.Keys(readLocales(t)))

	assert.Len(t, actual, 28)
	assert.ElementsMatch(t, spec.Components.Schemas["Language"].Value.Enum, actual)
}

func TestLocalesHaveKeysAndPlaceholdersOfEnglish(t *testing.T) {
	countPlaceholders := func(values map[string]string) map[string]int {
		counts := map[string]int{}
		for key, value := range values {
			counts[key] = strings.Count(value, codePlaceholder)
		}
		return counts
	}
	locales := readLocales(t)

	for language, values := range locales {
		assert.Equal(t, countPlaceholders(locales["en"]), countPlaceholders(values), language)
	}
}

func TestLocalesHaveNoUntranslatedText(t *testing.T) {
	locales := readLocales(t)
	english := locales["en"]
	delete(locales, "en")
	delete(english, "direction")

	for language, values := range locales {
		for key, englishValue := range english {
			assert.NotContains(t, []string{"", englishValue}, values[key], "%s: %s", language, key)
		}
	}
}

func TestHTMLHasDirectionOfLanguage(t *testing.T) {
	for language := range readLocales(t) {
		expected := "ltr"
		if slices.Contains([]string{"ar", "fa", "ur"}, language) {
			expected = "rtl"
		}

		message, err := composeMessage("123456", language)
		require.NoError(t, err)
		html, err := message.GetParts()[1].GetContent()
		require.NoError(t, err)

		assert.Contains(t, string(html), `<html lang="`+language+`" dir="`+expected+`">`)
	}
}
