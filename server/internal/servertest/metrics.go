package servertest

import (
	"fmt"
	"strconv"
	"strings"
)

// ParseMetric returns the value of series in the body of GET /metrics.
func ParseMetric(metrics []byte, series string) (float64, error) {
	for line := range strings.SplitSeq(string(metrics), "\n") {
		if value, isMatch := strings.CutPrefix(line, series+" "); isMatch {
			return strconv.ParseFloat(value, 64)
		}
	}
	return 0, fmt.Errorf("the metrics lack the series %s", series)
}
