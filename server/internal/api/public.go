package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

func (h *handlers) getHealth(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

// getReadiness ignores Redis, because every route works without it.
func (h *handlers) getReadiness(c *gin.Context) {
	if err := h.Store.Ping(c.Request.Context()); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) getAppleAppSiteAssociation(c *gin.Context) {
	apps := h.Config.Apps
	if apps.AppleTeamID == "" {
		abortWithError(c, model.NewError(model.ErrorCodeNotFound))
		return
	}
	writeJSON(c, http.StatusOK, gin.H{"applinks": gin.H{"details": []gin.H{{
		"appIDs":     []string{apps.AppleTeamID + "." + apps.IOSBundleID},
		"components": []gin.H{{"/": "/invite/*"}},
	}}}})
}

func (h *handlers) getAssetLinks(c *gin.Context) {
	apps := h.Config.Apps
	if len(apps.AndroidCertFingerprints) == 0 {
		abortWithError(c, model.NewError(model.ErrorCodeNotFound))
		return
	}
	writeJSON(c, http.StatusOK, []gin.H{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": gin.H{
			"namespace":                "android_app",
			"package_name":             apps.AndroidPackage,
			"sha256_cert_fingerprints": apps.AndroidCertFingerprints,
		},
	}})
}
