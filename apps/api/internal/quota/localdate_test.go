package quota_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ttobak/api/internal/quota"
)

func TestValidateLocalDate(t *testing.T) {
	localDate := time.Date(2026, time.March, 10, 0, 0, 0, 0, time.UTC)
	cases := map[string]struct {
		now      time.Time
		expected error
	}{
		"before the day starts at UTC+14": {localDate.Add(-14*time.Hour - time.Second), quota.ErrInvalidLocalDate},
		"the day starts at UTC+14":        {localDate.Add(-14 * time.Hour), nil},
		"late evening in São Paulo":       {time.Date(2026, time.March, 10, 23, 30, 0, 0, time.FixedZone("", -3*3600)), nil},
		"the last second at UTC-14":       {localDate.Add(38*time.Hour - time.Second), nil},
		"after the day ends at UTC-14":    {localDate.Add(38 * time.Hour), quota.ErrInvalidLocalDate},
	}

	for name, testCase := range cases {
		assert.ErrorIs(t, quota.ValidateLocalDate(localDate, testCase.now), testCase.expected, name)
	}
}
