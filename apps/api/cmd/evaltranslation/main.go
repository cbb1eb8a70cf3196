// Command evaltranslation sends sample messages to the configured chat endpoint and scores the
// Korean, so that an operator can compare models.
package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"os"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"ttobak/api/internal/config"
	"ttobak/api/internal/server"
	"ttobak/api/internal/translation"
)

//go:embed samples.json
var samplesJSON []byte

// A sample is a message, and the names and fan vocabulary that its Korean must contain.
type sample struct {
	translation.Message
	Name          string   `json:"name"`
	ExpectedTerms []string `json:"expectedTerms"`
}

// A trial is an engine's answer to one sample.
type trial struct {
	sample   sample
	output   translation.Output
	err      error
	duration time.Duration
}

func main() {
	concurrency := flag.Int("concurrency", 4, "number of requests in flight")
	timeout := flag.Duration("timeout", 20*time.Second, "timeout of one request")
	flag.Parse()
	if err := runEvaluation(max(1, *concurrency), *timeout); err != nil {
		fmt.Fprintln(os.Stderr, "evaltranslation:", err)
		os.Exit(1)
	}
}

func runEvaluation(concurrency int, timeout time.Duration) error {
	variables, err := config.ReadLocalVariables()
	if err != nil {
		return err
	}
	settings, err := config.Load[config.AI](variables)
	if err != nil {
		return err
	}
	samples, err := loadSamples()
	if err != nil {
		return err
	}

	fmt.Printf("Sending %d messages to model %s\n\n", len(samples), settings.Model)
	trials := runTrials(server.NewChatEngines(settings)[translation.ModeAI], samples, concurrency, timeout)
	fmt.Print(formatReport(trials))
	if !slices.ContainsFunc(trials, hasReply) {
		return errors.New("no request succeeded: check AI_BASE_URL, AI_API_KEY and AI_MODEL")
	}
	return nil
}

func loadSamples() ([]sample, error) {
	var samples []sample
	if err := json.Unmarshal(samplesJSON, &samples); err != nil {
		return nil, fmt.Errorf("decode samples.json: %w", err)
	}
	return samples, nil
}

func runTrials(engine translation.Engine, samples []sample, concurrency int, timeout time.Duration) []trial {
	trials := make([]trial, len(samples))
	var requests errgroup.Group
	requests.SetLimit(concurrency)
	for index, current := range samples {
		requests.Go(func() error {
			ctx, cancel := context.WithTimeout(context.Background(), timeout)
			defer cancel()
			startTime := time.Now()
			output, err := engine.Translate(ctx, current.Message)
			trials[index] = trial{sample: current, output: output, err: err, duration: time.Since(startTime)}
			return nil
		})
	}
	_ = requests.Wait() // Each error is part of its trial.
	return trials
}
