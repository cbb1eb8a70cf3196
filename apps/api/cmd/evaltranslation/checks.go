package main

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"ttobak/api/internal/translation"
)

var (
	wordPattern = regexp.MustCompile(`[\p{L}\p{N}]+`)
	// lastWordPattern captures the Hangul word before final punctuation, an emoji or a line's end.
	lastWordPattern     = regexp.MustCompile(`(?m)([가-힣]+)[^\p{L}\p{N}\n]*(?:[.!?\p{So}]|$)`)
	politeEndingPattern = regexp.MustCompile(`(요|죠|니다|니까|십시오)$`)
	// neutralWordPattern matches a form of address or a cheer, which has no speech level.
	neutralWordPattern = regexp.MustCompile(`(님|씨|오빠|언니|누나|형|여러분|파이팅|화이팅)$|^(와|우와|아|세상에)$`)
	// casualPronounPattern omits 날, which also means "day".
	casualPronounPattern = regexp.MustCompile(`^((당신|그대|너희).*|(너|나)(는|를|의|도|만|랑|와|에게|한테)?|넌|널|네가|니가|난|내|내가|내게)$`)
)

var checks = []struct {
	name     string
	isPassed func(trial) bool
}{
	{"polite endings", hasPoliteEndings},
	{"pronouns", hasNoCasualPronoun},
	{"names and terms", hasExpectedTerms},
	{"length", isWithinLengthLimit},
	{"gloss lines", hasGlossPerLine},
}

// listFailedChecks returns the names of the checks that current fails. Without Korean, it fails all.
func listFailedChecks(current trial) []string {
	var names []string
	for _, check := range checks {
		if !hasReply(current) || !check.isPassed(current) {
			names = append(names, check.name)
		}
	}
	return names
}

func hasReply(current trial) bool {
	return current.err == nil && translation.ContainsHangul(current.output.Korean)
}

func (t trial) getKorean() string {
	return strings.Join(translation.SplitLines(t.output.Korean), "\n")
}

func hasPoliteEndings(current trial) bool {
	hasPoliteEnding := false
	for _, match := range lastWordPattern.FindAllStringSubmatch(current.getKorean(), -1) {
		switch lastWord := match[1]; {
		case politeEndingPattern.MatchString(lastWord):
			hasPoliteEnding = true
		case !neutralWordPattern.MatchString(lastWord):
			return false
		}
	}
	return hasPoliteEnding
}

func hasNoCasualPronoun(current trial) bool {
	return !slices.ContainsFunc(wordPattern.FindAllString(current.getKorean(), -1), casualPronounPattern.MatchString)
}

func hasExpectedTerms(current trial) bool {
	isMissing := func(term string) bool { return !strings.Contains(current.getKorean(), term) }
	return !slices.ContainsFunc(current.sample.ExpectedTerms, isMissing)
}

func isWithinLengthLimit(current trial) bool {
	return utf8.RuneCountInString(current.getKorean()) <= translation.MaxKoreanLength
}

func hasGlossPerLine(current trial) bool {
	return len(translation.SplitLines(current.output.Gloss)) == len(translation.SplitLines(current.output.Korean))
}
