package servertest

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout is how long a test waits for an asynchronous result before it fails.
	WaitTimeout  = 60 * time.Second
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls isSatisfied on the calling goroutine, so that it can use require.
func WaitUntil(t testing.TB, description string, isSatisfied func() bool) {
	t.Helper()
	timeout := time.After(WaitTimeout)
	ticks := time.Tick(pollInterval)
	for !isSatisfied() {
		select {
		case <-ticks:
		case <-timeout:
			require.FailNow(t, "timeout while waiting until "+description)
		}
	}
}

// inbox records what a test server received, by recipient. The zero value is empty.
type inbox[T any] struct {
	mutex            sync.Mutex
	itemsByRecipient map[string][]T
}

func (i *inbox[T]) addItem(recipient string, item T) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.itemsByRecipient == nil {
		i.itemsByRecipient = map[string][]T{}
	}
	i.itemsByRecipient[recipient] = append(i.itemsByRecipient[recipient], item)
}

func (i *inbox[T]) countItems(recipient string) int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return len(i.itemsByRecipient[recipient])
}

// takeItem removes and returns the oldest item of recipient that isMatch accepts.
func (i *inbox[T]) takeItem(recipient string, isMatch func(T) bool) (item T, isFound bool) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	items := i.itemsByRecipient[recipient]
	index := slices.IndexFunc(items, isMatch)
	if index >= 0 {
		item = items[index]
		i.itemsByRecipient[recipient] = slices.Delete(items, index, index+1)
	}
	return item, index >= 0
}

// waitForItem repeats takeItem until it finds an item.
func (i *inbox[T]) waitForItem(t testing.TB, recipient string, isMatch func(T) bool) (item T) {
	t.Helper()
	WaitUntil(t, "a message arrives for "+recipient, func() (isFound bool) {
		item, isFound = i.takeItem(recipient, isMatch)
		return isFound
	})
	return item
}
