package main

import (
	"fmt"
	"slices"
	"strings"
	"time"
)

// formatReport lists each trial, then the pass count of each check.
func formatReport(trials []trial) string {
	var report strings.Builder
	var durations []time.Duration
	failureCounts, failedTrialCount := map[string]int{}, 0
	for _, current := range trials {
		failedChecks := listFailedChecks(current)
		for _, name := range failedChecks {
			failureCounts[name]++
		}
		if len(failedChecks) > 0 {
			failedTrialCount++
		}
		durations = append(durations, current.duration.Round(time.Millisecond))
		report.WriteString(formatTrial(current, failedChecks) + "\n")
	}

	const scoreFormat = "%-16s %d/%d\n"
	for _, check := range checks {
		fmt.Fprintf(&report, scoreFormat, check.name, len(trials)-failureCounts[check.name], len(trials))
	}
	fmt.Fprintf(&report, scoreFormat, "all checks", len(trials)-failedTrialCount, len(trials))
	slices.Sort(durations)
	fmt.Fprintf(&report, "%-16s median %s, maximum %s\n", "latency", durations[len(durations)/2], slices.Max(durations))
	return report.String()
}

func formatTrial(current trial, failedChecks []string) string {
	if current.err != nil {
		return fmt.Sprintf("ERROR %s: %v\n", current.sample.Name, current.err)
	}
	heading := "PASS  " + current.sample.Name
	if len(failedChecks) > 0 {
		heading = fmt.Sprintf("FAIL  %s: %s", current.sample.Name, strings.Join(failedChecks, ", "))
	}
	return fmt.Sprintf("%s\n  source: %q\n  korean: %q\n  gloss:  %q\n", heading, current.sample.SourceText, current.output.Korean, current.output.Gloss)
}
