package faulttest

import (
	"image"
	"net/http"
	"os"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestUnwritableSelfieDirectoryKeepsPreviousSelfie(t *testing.T) {
	t.Parallel()
	const dailyUploadLimit = 10
	d := startDeployment(t)
	expected := servertest.Fetch[model.Delegate](t, d.Delegate.Client, "/me")
	// Permission bits do not stop root, so the directory is moved away like an unmounted volume.
	require.NoError(t, os.Rename(d.selfieDirectory, d.selfieDirectory+".unmounted"))

	for range dailyUploadLimit {
		response := d.Delegate.PutSelfie(t, servertest.EncodeJPEG(t, 32, 32))
		assert.Contains(t, response.RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable).Message, "photo")
	}

	require.NoError(t, os.Rename(d.selfieDirectory+".unmounted", d.selfieDirectory))
	assert.Equal(t, expected, servertest.Fetch[model.Delegate](t, d.Delegate.Client, "/me"))
	d.Delegate.Get(t, *expected.SelfieURL).RequireStatus(t, http.StatusOK)
	assert.NotEqual(t, expected.SelfieURL, d.Delegate.UploadSelfie(t).SelfieURL, "failed uploads must not use up the limit")
}

// This test is not parallel, because its CPU load could make other tests' requests time out.
func TestSimultaneousLargeSelfiesUseBoundedMemory(t *testing.T) {
	const uploadCount, dimension, fileByteCount = 12, 5000, 10 << 20
	d := startDeployment(t)
	paddedPNG := make([]byte, fileByteCount)
	copy(paddedPNG, servertest.EncodeImage(t, image.NewGray(image.Rect(0, 0, dimension, dimension)), imaging.PNG))
	form, contentType := servertest.BuildSelfieForm(t, paddedPNG)
	clients := make([]*servertest.Client, uploadCount)
	for index := range clients {
		clients[index] = d.SignInDelegate(t, servertest.GeneratePhone()).WithHeader("Content-Type", contentType)
	}

	statuses := servertest.RunConcurrently(uploadCount, func(index int) int {
		return clients[index].Put(t, "/me/selfie", form).Status
	})

	// On a slow CPU, the last uploads reach the timeout of the decoder queue.
	assert.Subset(t, []int{http.StatusOK, http.StatusServiceUnavailable}, statuses)
	assert.Contains(t, statuses, http.StatusOK)
	// This metric is the heap's high-water mark. Decoding every upload at once takes over 500 MB.
	assert.Less(t, d.server.readMetric(t, "go_memstats_heap_sys_bytes"), float64(256<<20))
	temporaryFiles, err := os.ReadDir(d.temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, temporaryFiles)
}
