package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/auth"
	"hometime/server/internal/model"
)

func (h *handlers) listPasses(c *gin.Context) (model.PassList, error) {
	return h.Store.ListWalletPasses(c.Request.Context(), getSession(c).DelegateID, getRequestTime(c))
}

func (h *handlers) getPass(c *gin.Context) (model.PassDetail, error) {
	return h.Store.GetWalletPass(c.Request.Context(), getSession(c).DelegateID, getResourceID(c), getRequestTime(c))
}

func (h *handlers) getPassSecret(c *gin.Context) (model.PassSecret, error) {
	return h.Store.GetPassSecret(c.Request.Context(), getSession(c), getResourceID(c), getRequestTime(c))
}

func (h *handlers) removePass(c *gin.Context) error {
	return h.Store.RemoveWalletPass(c.Request.Context(), getSession(c).DelegateID, getResourceID(c), getRequestTime(c))
}

func (h *handlers) listParentPasses(c *gin.Context) (model.ParentPassList, error) {
	return h.Store.ListParentPasses(c.Request.Context(), getSession(c).Phone, getRequestTime(c))
}

func (h *handlers) issuePass(c *gin.Context) (model.IssuedPass, error) {
	request, err := decodeBody[model.PassRequest](c)
	if err != nil {
		return model.IssuedPass{}, err
	}
	if request.DelegatePhone, err = auth.ParsePhone("delegatePhone", request.DelegatePhone); err != nil {
		return model.IssuedPass{}, err
	}
	invitation, err := h.Store.IssuePass(c.Request.Context(), getSession(c).Phone, getLanguage(c), request, getRequestTime(c))
	return model.IssuedPass{
		Pass: invitation.Pass,
		Invitation: model.InvitationLink{
			Token:     invitation.Token,
			URL:       model.BuildInvitationURL(h.Config.PublicURL, invitation.Token),
			ExpiresAt: invitation.ExpiresAt,
		},
	}, err
}

func (h *handlers) revokePass(c *gin.Context) (model.Pass, error) {
	return h.Store.RevokePass(c.Request.Context(), getSession(c).Phone, getResourceID(c), getRequestTime(c))
}

func (h *handlers) rotateSecrets(c *gin.Context) (result model.RotationResult, err error) {
	var request model.RotationRequest
	if c.Request.ContentLength != 0 {
		if request, err = decodeBody[model.RotationRequest](c); err != nil {
			return result, err
		}
	}
	return h.Store.RotateSecrets(c.Request.Context(), getSession(c).SchoolID, request.PassID, getRequestTime(c))
}
