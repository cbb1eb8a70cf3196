package main

import (
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttobak/api/dev/fakes"
	"ttobak/api/internal/httpapi/contract"
	"ttobak/api/internal/translation"
)

func TestListFailedChecks(t *testing.T) {
	expectedByKorean := map[string][]string{
		"노래가 너무 좋아요. 내일도 응원합니다!":       nil,
		"Jimin 오빠! 좋은 날 보내세요 💜 파이팅!":   nil,
		"생일 축하해! 감사해요.":                {"polite endings"},
		"사랑해 💜":                        {"polite endings"},
		"당신의 음악이 좋아요.":                 {"pronouns"},
		"너는 최고예요.":                     {"pronouns"},
		"내가 응원할게요.":                    {"pronouns"},
		strings.Repeat("가", 300) + "요": {"length"},
		"감사해요.\n사랑해요.":                 {"gloss lines"},
		"Thank you.":                   {"polite endings", "pronouns", "names and terms", "length", "gloss lines"},
	}

	for korean, expected := range expectedByKorean {
		assert.Equal(t, expected, listFailedChecks(trial{output: translation.Output{Korean: korean, Gloss: "Gloss"}}), korean)
	}
}

func TestSamplesCoverEveryLanguage(t *testing.T) {
	samples, err := loadSamples()
	require.NoError(t, err)

	languages := map[string]bool{}
	for _, current := range samples {
		assert.True(t, contract.Language(current.SourceLang).Valid(), current.Name)
		languages[current.SourceLang] = true
	}
	assert.Len(t, languages, 28)
}

func TestReportCountsFailuresAndErrors(t *testing.T) {
	engine := fakes.EngineFunc(func(ctx context.Context, message translation.Message) (translation.Output, error) {
		if message.SourceText == "fail" {
			return translation.Output{}, errors.New("status 500")
		}
		return fakes.TranslatePolitely(ctx, message)
	})
	samples := []sample{
		{Name: "first"},
		{Name: "second", ExpectedTerms: []string{"Paper Moon"}},
		{Name: "third", Message: translation.Message{SourceText: "fail"}},
	}

	actual := formatReport(runTrials(engine, samples, 2, time.Minute))

	for _, expected := range []string{"PASS  first", "FAIL  second: names and terms", "ERROR third: status 500", "pronouns         2/3", "all checks       1/3"} {
		assert.Contains(t, actual, expected)
	}
}
