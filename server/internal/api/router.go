package api

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

const (
	// requestTimeout turns an unresponsive database into a 503 while a person is still waiting.
	requestTimeout = 4 * time.Second
	// slowRequestTimeout covers an SMTP exchange, or an update of every pass of a school.
	slowRequestTimeout = 10 * time.Second
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of the whole API.
func NewRouter(dependencies Dependencies) (*gin.Engine, error) {
	h := &handlers{dependencies}
	router := gin.New()
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(h.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(observeRequests(h.Metrics), gin.CustomRecoveryWithWriter(nil, respondToPanic), h.readClock)
	if len(h.Config.CORSOrigins) > 0 {
		router.Use(allowOrigins(h.Config.CORSOrigins))
	}
	router.NoRoute(func(c *gin.Context) { abortWithError(c, model.NewError(model.ErrorCodeNotFound)) })
	h.registerRoutes(router)
	return router, nil
}

// registerRoutes is the route table, grouped by the credential that a route needs.
func (h *handlers) registerRoutes(router *gin.Engine) {
	const ok, created = http.StatusOK, http.StatusCreated

	public := router.Group("", limitDuration(requestTimeout))
	public.POST("/auth/verify", respondJSON(ok, h.signInDelegate))
	public.POST("/parent/auth/verify", respondJSON(ok, h.signInParent))
	public.POST("/staff/auth/verify", respondJSON(ok, h.signInStaff))
	public.GET("/invite/:token", h.getInvitationPage)
	public.GET("/.well-known/apple-app-site-association", h.getAppleAppSiteAssociation)
	public.GET("/.well-known/assetlinks.json", h.getAssetLinks)
	public.GET("/healthz", h.getHealth)
	public.GET("/readyz", h.getReadiness)
	router.POST("/auth/code", limitDuration(slowRequestTimeout), respondNoContent(h.sendSignInCode))

	// These two set their own deadlines. The socket authenticates with its first message.
	router.GET("/events", h.streamEvents)
	router.PUT("/me/selfie", h.authenticate, requireRole(model.RoleDelegate), h.uploadSelfie)

	signedIn := public.Group("", h.authenticate)
	signedIn.POST("/auth/refresh", respondJSON(ok, h.refreshToken))
	signedIn.DELETE("/auth/session", respondNoContent(h.signOut))
	signedIn.GET("/selfies/:id", validatePath, h.getSelfie)

	delegate := signedIn.Group("", requireRole(model.RoleDelegate), validatePath)
	delegate.GET("/me", respondJSON(ok, h.getDelegate))
	delegate.PUT("/me", respondJSON(ok, h.updateDelegate))
	delegate.DELETE("/me", respondNoContent(h.deleteDelegate))
	delegate.PUT("/me/device", respondNoContent(h.registerDevice))
	delegate.GET("/passes", respondJSON(ok, h.listPasses))
	delegate.GET("/passes/:id", respondJSON(ok, h.getPass))
	delegate.DELETE("/passes/:id", respondNoContent(h.removePass))
	delegate.GET("/passes/:id/secret", respondJSON(ok, h.getPassSecret))
	delegate.GET("/invitations", respondJSON(ok, h.listInvitations))
	delegate.GET("/invitations/:token", respondJSON(ok, h.getInvitation))
	delegate.POST("/invitations/:token/accept", respondJSON(ok, h.acceptInvitation))
	delegate.POST("/invitations/:token/decline", respondNoContent(h.declineInvitation))
	delegate.GET("/pickups", respondPage(h.listPickups))

	parent := signedIn.Group("/parent", requireRole(model.RoleParent), validatePath)
	parent.GET("/families", respondJSON(ok, h.listParentFamilies))
	parent.GET("/passes", respondJSON(ok, h.listParentPasses))
	parent.POST("/passes", respondJSON(created, h.issuePass))
	parent.POST("/passes/:id/revoke", respondJSON(ok, h.revokePass))
	parent.GET("/pickups", respondPage(h.listParentPickups))

	staff := signedIn.Group("/staff", requireRole(model.RoleStaff), validatePath)
	staff.GET("/me", respondJSON(ok, h.getStaffProfile))
	staff.GET("/scans", respondPage(h.listScans))
	staff.POST("/scans", respondJSON(created, h.scanPass))
	staff.GET("/pickups", respondPage(h.listSchoolPickups))
	staff.POST("/pickups", h.recordPickup)
	staff.PUT("/pickups/:id/review", respondJSON(ok, h.reviewPickup))

	admin := router.Group("/staff", limitDuration(slowRequestTimeout), h.authenticate, requireAdmin, validatePath)
	admin.GET("/school", respondJSON(ok, h.getSchool))
	admin.PATCH("/school", respondJSON(ok, h.updateSchool))
	admin.GET("/members", respondPage(h.listStaffMembers))
	admin.POST("/members", respondJSON(created, h.createStaffMember))
	admin.DELETE("/members/:id", respondNoContent(h.removeStaffMember))
	admin.GET("/families", respondPage(h.listFamilies))
	admin.POST("/families", respondJSON(created, h.createFamily))
	admin.PATCH("/families/:id", respondJSON(ok, h.updateFamily))
	admin.DELETE("/families/:id", respondNoContent(h.removeFamily))
	admin.POST("/families/:id/children", respondJSON(created, h.createChild))
	admin.PATCH("/children/:id", respondJSON(ok, h.updateChild))
	admin.DELETE("/children/:id", respondNoContent(h.removeChild))
	admin.POST("/rotations", respondJSON(ok, h.rotateSecrets))
}
